import type { UserRow } from "../accounts/tables";
import { lockUser, presentUser } from "../accounts/users";
import type { Api } from "../http/call";
import { findInvite, spendInvite, type LiveInvite } from "../partners/invites";
import { requestPartnership } from "../partners/partnerships";
import type { Tx } from "../platform/services";
import { linkClient } from "./linkClient";

/** Uses up an invite and links the user to its sender. Gives the user as they now are. */
export async function redeemInvite(tx: Tx, userId: string, invite: LiveInvite): Promise<UserRow> {
    const user = await lockUser(tx, userId);
    await spendInvite(tx, user, invite);
    if (invite.kind === "client") return linkClient(tx, user, invite.sender);
    if (invite.kind === "agent") await requestPartnership(tx, user, invite.sender);
    return user;
}

export function redeemRoute(api: Api): void {
    api.staged("POST /invites/:code/redeem", async (ctx, { params, commit }) => {
        const invite = await findInvite(ctx, params.code, ctx.user.email);
        return commit(async (tx) => ({
            kind: invite.kind,
            fromName: invite.sender.name,
            user: presentUser(await redeemInvite(tx, tx.user.id, invite)),
        }));
    });
}
