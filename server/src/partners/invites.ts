import type { Invite, InviteOutlook } from "@mortgage/core/api/partners";
import {
    INVITE_CODE_LENGTH,
    INVITE_DAYS,
    INVITE_RULES,
    mayInvite,
    readInviteCode,
    type InviteKind,
} from "@mortgage/core/loan/invites";
import { DAY, formatDay, MINUTE, shiftDay, type Day } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { lenderToday } from "../accounts/lender";
import type { UserRow } from "../accounts/tables";
import { personOn } from "../accounts/users";
import { tell } from "../events/publish";
import type { Api, UserTx } from "../http/call";
import { clientAddress } from "../http/clientAddress";
import { countAttempt, refundAttempt, type AttemptLimit } from "../platform/attempts";
import { mapPage, newestFirst } from "../platform/database/paging";
import type { Db, Tables } from "../platform/database/types";
import { conflict, forbidden, Refusal } from "../platform/errors";
import { newCode, newId } from "../platform/ids";
import { locksRows, type Services, type Tx } from "../platform/services";
import type { InviteRow } from "./tables";

const GUESSES_BY_ACCOUNT: AttemptLimit = { name: "invites", most: 10, window: 15 * MINUTE };
const GUESSES_FROM_ADDRESS: AttemptLimit = { name: "invites from", most: 30, window: 15 * MINUTE };

const WRONG_KIND = {
    borrower: "That code is for a home buyer or owner. Ask for one that is meant for you.",
    agent: "That code is for a real-estate agent. Ask for one that is meant for you.",
};

export function hashOfCode({ cipher }: Services, typed: string): string {
    return cipher.digest("invite", readInviteCode(typed));
}

export function presentInvite({ cipher, publicUrl }: Services, row: InviteRow): Invite {
    const { code, name } = cipher.open<Pick<Invite, "code" | "name">>(row.sealed, row.id);
    return { ...row, code, name, link: `${publicUrl()}/app/invite/${code}` };
}

/** `about` is sealed with the new code. */
export async function insertInvite(
    tx: Tx,
    about: Pick<Invite, "name">,
    columns: Pick<InviteRow, "kind" | "fromUserId"> & Partial<InviteRow>,
): Promise<InviteRow> {
    const id = newId();
    const code = newCode(INVITE_CODE_LENGTH);
    return tx.db
        .insertInto("invites")
        .values({
            id,
            codeHash: hashOfCode(tx, code),
            sealed: tx.cipher.seal({ ...about, code }, id),
            ...columns,
            expiresAt: tx.now(INVITE_DAYS * DAY),
            lastDay: shiftDay(await lenderToday(tx), INVITE_DAYS),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
}

async function makeInvite(tx: UserTx, kind: InviteKind, name: string | null): Promise<InviteRow> {
    if (!mayInvite(tx.user, kind)) {
        throw forbidden("Your account can't make that kind of invite.");
    }
    await tell(tx, [tx.user.id], "invitesChanged", {});
    return insertInvite(tx, { name }, { kind, fromUserId: tx.user.id });
}

export function unusedInvitesOf(
    db: Db,
    userId: string,
    today: Day,
): SelectQueryBuilder<Tables, "invites", InviteRow> {
    return db
        .selectFrom("invites")
        .selectAll()
        .where("fromUserId", "=", userId)
        .where("usedBy", "is", null)
        .where("cancelledAt", "is", null)
        .where("lastDay", ">=", today);
}

export type SentInvite = InviteRow & { sender: UserRow };

/**
 * The invite behind a code, in whatever state. An unknown code counts against `who`, so call this
 * outside a transaction, whose rollback would take the count with it.
 */
export async function findInvite(
    services: Services,
    typed: string,
    who: string,
    limit = GUESSES_BY_ACCOUNT,
): Promise<SentInvite> {
    await countAttempt(services, limit, who);
    const invite = await services.db
        .selectFrom("invites")
        .selectAll()
        .where("codeHash", "=", hashOfCode(services, typed))
        .executeTakeFirst();
    if (!invite) {
        throw new Refusal(404, "invite_unknown", "No invite has that code. Check it for typos.");
    }
    await refundAttempt(services, limit, who);
    return { ...invite, sender: await personOn(services.db, invite.fromUserId) };
}

/** Refuses an invite that no longer works, and says why. */
export async function checkInvite(services: Services, invite: InviteRow): Promise<void> {
    if (invite.usedBy) throw conflict("invite_used", "Invite already used");
    if (invite.declinedAt)
        throw new Refusal(410, "invite_cancelled", "That invite was declined. Ask for a new one.");
    if (invite.cancelledAt)
        throw new Refusal(410, "invite_cancelled", "That invite was cancelled. Ask for a new one.");
    if (invite.lastDay >= (await lenderToday(services))) return;
    const message = `That invite has expired. Its last day was ${formatDay(invite.lastDay)}, so ask for a new one.`;
    throw new Refusal(410, "invite_expired", message);
}

export function previewOf({
    kind,
    sender,
}: SentInvite): Omit<InviteOutlook, "joined" | "isOwn" | "loanId" | "officerChange"> {
    return { kind, fromName: sender.name, fromRole: sender.role, role: INVITE_RULES[kind].to };
}

/** Of two who race for an invite, or race its cancellation, one is refused. */
export async function spendInvite(tx: Tx, user: UserRow, { id }: InviteRow): Promise<void> {
    const invite = await tx.db
        .selectFrom("invites")
        .selectAll()
        .where("id", "=", id)
        .$if(locksRows(tx), (query) => query.forNoKeyUpdate())
        .executeTakeFirstOrThrow();
    await checkInvite(tx, invite);
    const { to } = INVITE_RULES[invite.kind];
    if (to && to !== user.role) throw conflict("invite_wrong_kind", WRONG_KIND[to]);
    await tx.db.updateTable("invites").set({ usedBy: user.id }).where("id", "=", id).execute();
    await tell(tx, [invite.fromUserId], "invitesChanged", {});
}

/** For an account that is going. The rows stay, without names, so that a code can say what happened. */
export async function cancelInvitesOf(tx: Tx, userId: string): Promise<void> {
    await tx.db.deleteFrom("inviteLinks").where("id", "=", userId).execute();
    await tx.db
        .updateTable("invites")
        .set({ cancelledAt: tx.now(), sealed: "", loanId: null, emailHash: null })
        .where("fromUserId", "=", userId)
        .execute();
}

export function inviteRoutes(api: Api): void {
    api.on("POST /invites", async (tx, { body }) =>
        presentInvite(tx, await makeInvite(tx, body.kind, body.name || null)),
    );

    api.on("GET /invites", async (ctx, { query }) => {
        const open = unusedInvitesOf(ctx.db, ctx.user.id, await lenderToday(ctx))
            .where("kind", "!=", "coBorrower")
            .where("scannedAt", "is", null);
        return mapPage(await newestFirst(open, "id", query.cursor), (row) =>
            presentInvite(ctx, row),
        );
    });

    api.on("GET /invites/:code", async (ctx, { params, request }) => {
        const invite = await findInvite(
            ctx,
            params.code,
            clientAddress(request),
            GUESSES_FROM_ADDRESS,
        );
        await checkInvite(ctx, invite);
        return previewOf(invite);
    });

    api.on("DELETE /invites/:code", async (tx, { params }) => {
        const { numUpdatedRows } = await tx.db
            .updateTable("invites")
            .set({ cancelledAt: tx.now() })
            .where("codeHash", "=", hashOfCode(tx, params.code))
            .where("fromUserId", "=", tx.user.id)
            .where("kind", "!=", "coBorrower")
            .where("usedBy", "is", null)
            .where("cancelledAt", "is", null)
            .executeTakeFirst();
        if (numUpdatedRows === 0n)
            throw new Refusal(404, "not_found", "That invite has been used or cancelled already.");
        await tell(tx, [tx.user.id], "invitesChanged", {});
        return { ok: true };
    });
}
