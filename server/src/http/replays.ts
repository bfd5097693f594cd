import { DAY } from "@mortgage/core/time/days";
import type { FastifyRequest } from "fastify";
import { Refusal } from "../platform/errors";
import type { Services, Tx } from "../platform/services";

/** How long a reply is kept for a repeat. A phone can hold queued work offline for weeks. */
export const REPLY_LIFE = 90 * DAY;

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

export async function earlierReply<Reply>(
    { db, cipher }: Services,
    key: string,
): Promise<Reply | undefined> {
    const row = await db
        .selectFrom("replies")
        .select("sealed")
        .where("key", "=", key)
        .executeTakeFirst();
    return row && cipher.open(row.sealed, key);
}

/** Does the work and keeps its reply in one transaction. A repeat waits for it, and gets that reply. */
export async function once<Reply>(tx: Tx, key: string, work: () => Promise<Reply>): Promise<Reply> {
    const first = await tx.db
        .insertInto("replies")
        .values({ key, sealed: "", createdAt: tx.now() })
        .onConflict((clash) => clash.doNothing())
        .returning("key")
        .executeTakeFirst();
    if (!first) return (await earlierReply<Reply>(tx, key)) as Reply;
    const reply = await work();
    await tx.db
        .updateTable("replies")
        .set({ sealed: tx.cipher.seal(reply, key) })
        .where("key", "=", key)
        .execute();
    return reply;
}
