import { hash } from "node:crypto";
import type { Session } from "@mortgage/core/api/accounts";
import { DAY } from "@mortgage/core/time/days";
import { sql } from "kysely";
import { lookup } from "../platform/database/lookup";
import { newToken } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import type { SignedIn } from "../http/call";
import type { UserRow } from "./tables";
import { presentUser } from "./users";

const SESSION_LIFE = 30 * DAY;

function hashOf(token: string): string {
    return hash("sha256", token, "base64url");
}

export async function startSession(
    tx: Tx,
    user: UserRow,
    by: "code" | "password",
): Promise<Session> {
    const token = newToken();
    const provedAt = by === "code" ? tx.now() : null;
    await tx.db
        .insertInto("sessions")
        .values({
            tokenHash: hashOf(token),
            userId: user.id,
            provedAt,
            expiresAt: tx.now(SESSION_LIFE),
        })
        .execute();
    return { token, user: presentUser(user) };
}

const sessionByHash = lookup(
    (db) =>
        db
            .selectFrom("sessions")
            .innerJoin("users", "users.id", "sessions.userId")
            .selectAll("users")
            .select(sql<string | null>`(select min("dueOn") from teammates)`.as("teamsDueOn"))
            .select(["tokenHash", "provedAt", "expiresAt"]),
    "tokenHash",
);

export async function signedInUser(
    services: Services,
    authorization = "",
): Promise<SignedIn | null> {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    if (!token) return null;
    const [user] = await sessionByHash(services, hashOf(token));
    return user && !user.removedAt && user.expiresAt > services.now() ? user : null;
}

export async function endSessions({ db }: Tx, userId: string, exceptHash = ""): Promise<void> {
    await db
        .deleteFrom("sessions")
        .where("userId", "=", userId)
        .where("tokenHash", "!=", exceptHash)
        .execute();
}
