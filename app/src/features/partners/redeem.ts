import { setUser } from "@/data/session/signIn";
import { catchUp } from "@/data/changes/channel";
import { type Reply, request } from "@/data/api/client";

export type InvitePreview = Reply<"GET /invites/:code">;

export async function redeemCode(code: string, idempotencyKey: string): Promise<void> {
    const { user } = await request("POST /invites/:code/redeem", {
        params: { code },
        idempotencyKey,
    });
    setUser(user);
    void catchUp();
}
