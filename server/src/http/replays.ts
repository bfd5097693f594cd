import { DAY } from "@mortgage/core/time/days";
import type { FastifyRequest } from "fastify";
import type { SelectQueryBuilder } from "kysely";
import type { Tables } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import type { Services, Tx } from "../platform/services";

/** How long a reply is kept for a repeat. A phone can hold queued work offline for weeks. */
export const REPLY_LIFE = 90 * DAY;

export interface KeptReply {
    /** Undefined once it has been forgotten. */
    reply: unknown;
    /** The loan that its caller must still be on to get it again. */
    loanId: string | null;
}

/** Where the reply to this request is kept, if it has an `Idempotency-Key`. */
export function replayKey(
    { cipher }: Services,
    request: FastifyRequest,
    userId: string | null,
): string | undefined {
    const key = request.headers["idempotency-key"];
    if (!key) return undefined;
    if (key.length > 200)
        throw new Refusal(400, "invalid", "An Idempotency-Key has at most 200 characters.");
    // With nobody signed in, only the same body proves that it is the same sender.
    return cipher.digest(
        userId ?? JSON.stringify(request.body ?? {}),
        request.method,
        request.url,
        String(key),
    );
}

export async function keptReply(
    { db, cipher }: Services,
    key: string,
): Promise<KeptReply | undefined> {
    const row = await db
        .selectFrom("replies")
        .select(["sealed", "loanId"])
        .where("key", "=", key)
        .executeTakeFirst();
    if (!row) return undefined;
    return { reply: row.sealed ? cipher.open(row.sealed, key) : undefined, loanId: row.loanId };
}

/** Whose contact details a reply holds, so that it can go when their account does. */
export function contactIn(reply: unknown): Tables["replies"]["contactId"] {
    if (typeof reply !== "object" || reply === null) return null;
    if ("email" in reply && "id" in reply) return reply.id as string;
    return Object.values(reply).map(contactIn).find(Boolean) ?? null;
}

/** The address in a reply that names no account. Of a couple's it is the co-borrower's, since a draft goes with its borrower. */
function addressIn(reply: unknown): string | undefined {
    if (typeof reply !== "object" || reply === null) return undefined;
    if ("email" in reply && typeof reply.email === "string") return reply.email;
    const { coBorrower, ...rest } = reply as Record<string, unknown>;
    return [coBorrower, ...Object.values(rest)].map(addressIn).find(Boolean);
}

/** What `forgetReplies` knows an address by. */
export function contactKey({ cipher }: Services, email: string): string {
    return cipher.digest("contact", email.trim().toLowerCase());
}

/** False if the key is taken. A repeat waits here until the first request has committed. */
export async function claimKey(tx: Tx, key: string): Promise<boolean> {
    const first = await tx.db
        .insertInto("replies")
        .values({ key, sealed: "", userId: tx.actorId, createdAt: tx.now() })
        .onConflict((clash) => clash.doNothing())
        .returning("key")
        .executeTakeFirst();
    return first !== undefined;
}

export async function keepReply(tx: Tx, key: string, { reply, loanId }: KeptReply): Promise<void> {
    const address = addressIn(reply);
    const contactId = contactIn(reply) ?? (address ? contactKey(tx, address) : null);
    await tx.db
        .updateTable("replies")
        .set({ sealed: tx.cipher.seal(reply, key), loanId, contactId })
        .where("key", "=", key)
        .execute();
}

/** Empties the replies that match. The keys stay, so that no repeat acts again. */
export async function forgetReplies(
    { db }: Tx,
    by: "userId" | "contactId" | "loanId",
    ids: string[] | SelectQueryBuilder<Tables, "loanMembers", { loanId: string }>,
): Promise<void> {
    await db.updateTable("replies").set({ sealed: "" }).where(by, "in", ids).execute();
}
