import type { InviteLink } from "@mortgage/core/api/partners";
import { readInviteCode } from "@mortgage/core/loan/invites";
import { DAY, HOUR } from "@mortgage/core/time/days";
import { lenderToday, loadLender } from "../accounts/lender";
import { tell } from "../events/publish";
import type { Api, Ctx } from "../http/call";
import { clientAddress } from "../http/clientAddress";
import { countAttempt, type AttemptLimit } from "../platform/attempts";
import type { Tables } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import { newCode } from "../platform/ids";
import type { Job } from "../platform/jobs";
import { qrCodeOf } from "../platform/qrCode";
import { locksRows, type Services } from "../platform/services";
import { hashOfCode, insertInvite, presentInvite, unusedInvitesOf } from "./invites";
import { posterPdf } from "./posterPdf";

const KEY_LENGTH = 12;

const refusal = "This link has been opened too often.";
/** Everyone at an open house may be on one Wi-Fi. */
const SCANS_FROM_ADDRESS: AttemptLimit = { name: "scans from", most: 200, window: HOUR, refusal };
const SCANS_A_DAY: AttemptLimit = { name: "scans a day", most: 1000, window: DAY, refusal };

function hashOfKey({ cipher }: Services, key: string): string {
    return cipher.digest("invite link", readInviteCode(key));
}

function newLink(ctx: Ctx): Tables["inviteLinks"] {
    const [{ id }, key] = [ctx.user, newCode(KEY_LENGTH)];
    return { id, keyHash: hashOfKey(ctx, key), sealed: ctx.cipher.seal(key, id) };
}

/** A user's link is made when it is first asked for. */
async function linkOf(ctx: Ctx): Promise<InviteLink> {
    const { db, user } = ctx;
    const stored = db.selectFrom("inviteLinks").select("sealed").where("id", "=", user.id);
    const { sealed } =
        (await stored.executeTakeFirst()) ??
        (await db
            .insertInto("inviteLinks")
            .values(newLink(ctx))
            .onConflict((clash) => clash.column("id").doUpdateSet({ id: user.id }))
            .returning("sealed")
            .executeTakeFirstOrThrow());
    const link = `${ctx.publicUrl()}/app/meet/${ctx.cipher.open<string>(sealed, user.id)}`;
    return { link, qrCode: qrCodeOf(link) };
}

/** In a transaction the link cannot be replaced until it ends. */
async function ownerOf(services: Services, key: string): Promise<string> {
    const link = await services.db
        .selectFrom("inviteLinks")
        .select("id")
        .where("keyHash", "=", hashOfKey(services, key))
        .$if(locksRows(services), (query) => query.forShare())
        .executeTakeFirst();
    if (link) return link.id;
    throw new Refusal(404, "invite_unknown", "This link no longer works. Ask for a new one.");
}

export const forgetUnusedScans: Job = {
    name: "forget invites that were scanned and never used",
    every: HOUR,
    async run({ db, now }) {
        await db
            .deleteFrom("invites")
            .where("scannedAt", "<", now(-30 * DAY))
            .where("usedBy", "is", null)
            .execute();
    },
};

export function inviteLinkRoutes(api: Api): void {
    api.on("GET /me/invite-link", linkOf);

    api.on("GET /me/invite-link/pdf", async (ctx) => ({
        content: await posterPdf(ctx.user, await loadLender(ctx.db), (await linkOf(ctx)).link),
        name: "Open house.pdf",
    }));

    api.on("POST /me/invite-link", async (tx) => {
        const { db, user } = tx;
        const link = newLink(tx);
        await db
            .insertInto("inviteLinks")
            .values(link)
            .onConflict((clash) => clash.column("id").doUpdateSet(link))
            .execute();
        await db
            .updateTable("invites")
            .set({ cancelledAt: tx.now() })
            .where("fromUserId", "=", user.id)
            .where("scannedAt", "is not", null)
            .where("usedBy", "is", null)
            .execute();
        await tell(tx, [user.id], "invitesChanged", {});
        return linkOf(tx);
    });

    api.staged("POST /invite-links/:key/invite", async (ctx, { params, body, request, commit }) => {
        const { key } = params;
        const fromUserId = await ownerOf(ctx, key);
        const held =
            body.held &&
            (await unusedInvitesOf(ctx.db, fromUserId, await lenderToday(ctx))
                .where("scannedAt", "is not", null)
                .where("codeHash", "=", hashOfCode(ctx, body.held))
                .executeTakeFirst());
        if (held) return presentInvite(ctx, held);
        const link = hashOfKey(ctx, key);
        await countAttempt(ctx, SCANS_FROM_ADDRESS, `${link} ${clientAddress(request)}`);
        await countAttempt(ctx, SCANS_A_DAY, link);
        return commit(async (tx) => {
            await ownerOf(tx, key);
            const columns = { kind: "client", fromUserId, scannedAt: tx.now() } as const;
            return presentInvite(tx, await insertInvite(tx, { name: null }, columns));
        });
    });
}
