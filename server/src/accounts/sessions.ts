import { hash } from "node:crypto";
import type { Session } from "@mortgage/core/api/accounts";
import { SECOND_STEP_LIFE } from "@mortgage/core/api/limits";
import { accountMay } from "@mortgage/core/loan/rights";
import { DAY, MINUTE } from "@mortgage/core/time/days";
import type { FastifyRequest } from "fastify";
import { sql } from "kysely";
import { lookup } from "../platform/database/lookup";
import { newToken } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import type { SignedIn } from "../http/call";
import { isExposed } from "../http/exposure";
import type { UserRow } from "./tables";
import { presentUser } from "./users";

const SESSION_LIFE = 30 * DAY;
const PROOF_LASTS = 15 * MINUTE;

export type FirstStep = "code" | "password";

function hashOf(token: string): string {
    return hash("sha256", token, "base64url");
}

/** A ticket is stored as a sign-in, and so ends with them. No token can have its hash. */
function hashOfTicket(ticket: string): string {
    return `ticket/${hashOf(ticket)}`;
}

/** Whether something proved at sign-in still stands in for a fresh proof. */
export function isRecent({ now }: Services, provedAt: string | null): boolean {
    return provedAt !== null && provedAt >= now(-PROOF_LASTS) && provedAt <= now(PROOF_LASTS);
}

export async function startSession(
    tx: Tx,
    user: UserRow,
    by: FirstStep,
    secondStepAt: string | null = null,
): Promise<Session> {
    const token = newToken();
    await tx.db
        .insertInto("sessions")
        .values({
            tokenHash: hashOf(token),
            userId: user.id,
            provedAt: by === "code" ? tx.now() : null,
            secondStepAt,
            expiresAt: tx.now(SESSION_LIFE),
        })
        .execute();
    return { token, user: presentUser(user) };
}

/** Records a sign-in that waits for its second step. */
export async function issueTicket(
    tx: Tx,
    ticket: string,
    user: UserRow,
    by: FirstStep,
): Promise<void> {
    const tokenHash = hashOfTicket(ticket);
    await endSession(tx, tokenHash);
    await tx.db
        .insertInto("sessions")
        .values({
            tokenHash,
            userId: user.id,
            provedAt: by === "code" ? tx.now() : null,
            expiresAt: tx.now(SECOND_STEP_LIFE),
        })
        .onConflict((clash) => clash.doNothing())
        .execute();
}

const sessionByHash = lookup(
    (db) =>
        db
            .selectFrom("sessions")
            .innerJoin("users", "users.id", "sessions.userId")
            .selectAll("users")
            .select(sql<string | null>`(select min("dueOn") from teammates)`.as("teamsDueOn"))
            .select(
                sql<string | null>`(select min(c.id) from "teamChanges" c
                    where users.id in (c."officerId", c."userId"))`.as("teamChangeId"),
            )
            .select(
                sql<string | null>`(select min(id) from "teamChanges"
                    where kind = 'removal')`.as("removalId"),
            )
            .select(["tokenHash", "provedAt", "secondStepAt", "expiresAt"]),
    "tokenHash",
);

async function holderOf(services: Services, tokenHash: string): Promise<SignedIn | null> {
    const [user] = await sessionByHash(services, tokenHash);
    return user && !user.removedAt && user.expiresAt > services.now() ? user : null;
}

export function holderOfTicket(services: Services, ticket: string): Promise<SignedIn | null> {
    return holderOf(services, hashOfTicket(ticket));
}

/** A staff sign-in that had no second step works only while the server is out of others' reach. */
export async function signedInUser(
    services: Services,
    request: FastifyRequest,
): Promise<SignedIn | null> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const user = token ? await holderOf(services, hashOf(token)) : null;
    const lacksStep = user && accountMay(user, "lend") && !user.secondStepAt;
    return lacksStep && isExposed(services.settings, request) ? null : user;
}

export async function endSession({ db }: Tx, tokenHash: string): Promise<void> {
    await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
}

export async function endSessions({ db }: Tx, userId: string, exceptHash = ""): Promise<void> {
    await db
        .deleteFrom("sessions")
        .where("userId", "=", userId)
        .where("tokenHash", "!=", exceptHash)
        .execute();
}
