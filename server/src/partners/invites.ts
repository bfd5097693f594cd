import { randomInt } from "node:crypto";
import type { Invite } from "@mortgage/core/api/partners";
import {
    INVITE_ALPHABET,
    INVITE_CODE_LENGTH,
    INVITE_DAYS,
    INVITE_LIFE,
    INVITE_RULES,
    readInviteCode,
    type InviteKind,
} from "@mortgage/core/loan/invites";
import { MINUTE } from "@mortgage/core/time/days";
import type { UserRow } from "../accounts/tables";
import { activeUser } from "../accounts/users";
import { tell } from "../events/publish";
import type { Api, UserTx } from "../http/call";
import { clientAddress } from "../http/clientAddress";
import { countAttempt, refundAttempt, type AttemptLimit } from "../platform/attempts";
import { mapPage, newestFirst } from "../platform/database/paging";
import { conflict, forbidden, notFound, Refusal } from "../platform/errors";
import { newId } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import type { InviteRow } from "./tables";

const GUESSES_BY_ACCOUNT: AttemptLimit = { name: "invites", most: 10, window: 15 * MINUTE };
const GUESSES_FROM_ADDRESS: AttemptLimit = { name: "invites from", most: 30, window: 15 * MINUTE };

const WRONG_KIND = {
    borrower: "That code is for a home buyer or owner. Ask for one that is meant for you.",
    agent: "That code is for a real-estate agent. Ask for one that is meant for you.",
};

function hashOf({ cipher }: Services, typed: string): string {
    return cipher.digest("invite", readInviteCode(typed));
}

function alreadyUsed(): Refusal {
    return conflict("invite_used", "Invite already used");
}

function presentInvite({ cipher, publicUrl }: Services, row: InviteRow): Invite {
    const { code, name } = cipher.open<Pick<Invite, "code" | "name">>(row.sealed, row.id);
    return { ...row, code, name, link: `${publicUrl()}/app/invite/${code}` };
}

async function makeInvite(tx: UserTx, kind: InviteKind, name: string | null): Promise<InviteRow> {
    if (!INVITE_RULES[kind].from.includes(tx.user.role)) {
        throw forbidden("Your account can't make that kind of invite.");
    }
    const id = newId();
    const code = Array.from(
        { length: INVITE_CODE_LENGTH },
        () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
    ).join("");
    await tell(tx, [tx.user.id], "invitesChanged", {});
    return tx.db
        .insertInto("invites")
        .values({
            id,
            codeHash: hashOf(tx, code),
            sealed: tx.cipher.seal({ code, name }, id),
            fromUserId: tx.user.id,
            kind,
            expiresAt: tx.now(INVITE_LIFE),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
}

export type LiveInvite = InviteRow & { sender: UserRow };

/**
 * The invite behind a code, if it can still be used. An unknown code counts against `who`, so call
 * this outside a transaction, whose rollback would take the count with it.
 */
export async function findInvite(
    services: Services,
    typed: string,
    who: string,
    limit = GUESSES_BY_ACCOUNT,
): Promise<LiveInvite> {
    await countAttempt(services, limit, who);
    const invite = await services.db
        .selectFrom("invites")
        .selectAll()
        .where("codeHash", "=", hashOf(services, typed))
        .executeTakeFirst();
    if (!invite) {
        throw new Refusal(404, "invite_unknown", "No invite has that code. Check it for typos.");
    }
    await refundAttempt(services, limit, who);
    if (invite.usedBy) throw alreadyUsed();
    const sender = await activeUser(services.db, invite.fromUserId);
    if (!sender || invite.expiresAt <= services.now()) {
        const message = `That invite has expired. Codes last ${INVITE_DAYS} days, so ask for a new one.`;
        throw new Refusal(410, "invite_expired", message);
    }
    return { ...invite, sender };
}

/** Of two who race for an invite, one is refused. */
export async function spendInvite(tx: Tx, user: UserRow, invite: LiveInvite): Promise<void> {
    const { to } = INVITE_RULES[invite.kind];
    if (to && to !== user.role) throw conflict("invite_wrong_kind", WRONG_KIND[to]);
    const { numUpdatedRows } = await tx.db
        .updateTable("invites")
        .set({ usedBy: user.id })
        .where("id", "=", invite.id)
        .where("usedBy", "is", null)
        .executeTakeFirst();
    if (numUpdatedRows === 0n) throw alreadyUsed();
    await tell(tx, [invite.fromUserId], "invitesChanged", {});
}

export function inviteRoutes(api: Api): void {
    api.on("POST /invites", async (tx, { body }) =>
        presentInvite(tx, await makeInvite(tx, body.kind, body.name || null)),
    );

    api.on("GET /invites", async (ctx, { query }) => {
        const open = ctx.db
            .selectFrom("invites")
            .selectAll()
            .where("fromUserId", "=", ctx.user.id)
            .where("usedBy", "is", null)
            .where("expiresAt", ">", ctx.now());
        return mapPage(await newestFirst(open, "id", query.cursor), (row) =>
            presentInvite(ctx, row),
        );
    });

    api.on("GET /invites/:code", async (ctx, { params, request }) => {
        const { kind, sender } = await findInvite(
            ctx,
            params.code,
            clientAddress(request),
            GUESSES_FROM_ADDRESS,
        );
        return { kind, fromName: sender.name, fromRole: sender.role, role: INVITE_RULES[kind].to };
    });

    api.on("DELETE /invites/:code", async (tx, { params }) => {
        const { numDeletedRows } = await tx.db
            .deleteFrom("invites")
            .where("codeHash", "=", hashOf(tx, params.code))
            .where("fromUserId", "=", tx.user.id)
            .where("usedBy", "is", null)
            .executeTakeFirst();
        if (numDeletedRows === 0n) throw notFound("invite");
        await tell(tx, [tx.user.id], "invitesChanged", {});
        return { ok: true };
    });
}
