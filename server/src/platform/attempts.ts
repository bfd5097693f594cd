import { sql } from "kysely";
import { waitIsOver } from "./database/waits";
import { Refusal } from "./errors";
import type { Services } from "./services";

export interface AttemptLimit {
    name: string;
    most: number;
    /** Milliseconds. */
    window: number;
    /** Stands for "Too many tries." */
    refusal?: string;
}

/**
 * Counts one attempt by `who`, across all processes, and refuses it past the limit. Call it
 * outside the transaction that may fail, or the rollback would take the count with it.
 */
export async function countAttempt(
    services: Services,
    limit: AttemptLimit,
    who: string,
): Promise<void> {
    const { db, cipher, now } = services;
    const lapsed = waitIsOver(services, "attempts.resetAt", limit.window);
    const { count, resetAt } = await db
        .insertInto("attempts")
        .values({ key: cipher.digest(limit.name, who), count: 1, resetAt: now(limit.window) })
        .onConflict((clash) =>
            clash.column("key").doUpdateSet({
                count: sql`case when ${lapsed} then 1 else "attempts"."count" + 1 end`,
                resetAt: sql`case when ${lapsed} then "excluded"."resetAt" else "attempts"."resetAt" end`,
            }),
        )
        .returning(["count", "resetAt"])
        .executeTakeFirstOrThrow();
    if (count <= limit.most) return;
    const minutes = Math.ceil((Date.parse(resetAt) - Date.parse(now())) / 60_000);
    const wait =
        minutes > 90
            ? `${Math.ceil(minutes / 60)} hours`
            : minutes > 1
              ? `${minutes} minutes`
              : "a minute";
    throw new Refusal(
        429,
        "too_many_attempts",
        `${limit.refusal ?? "Too many tries."} Try again in ${wait}.`,
    );
}

/** Takes back an attempt that succeeded, so that only failures add up. */
export async function refundAttempt(
    { db, cipher }: Services,
    limit: AttemptLimit,
    who: string,
): Promise<void> {
    await db
        .updateTable("attempts")
        .set((eb) => ({ count: eb("count", "-", 1) }))
        .where("key", "=", cipher.digest(limit.name, who))
        .execute();
}
