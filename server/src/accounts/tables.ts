import type { Role } from "@mortgage/core/loan/kinds";
import type { Db, Flag } from "../platform/database/types";

export interface UserRow {
    id: string;
    role: Role;
    name: string;
    email: string;
    phone: string | null;
    nmls: string | null;
    /** A borrower's officer, or an agent's active partner. */
    officerId: string | null;
    /** A borrower's agent. */
    agentId: string | null;
    /** The officer whose posts they are notified of: their own, or else their agent's partner. */
    newsFrom: string | null;
    /** Shared positions: when that began, and how far they have read all and been mailed. */
    newsSince: number;
    newsRead: number;
    newsMailed: number;
    passwordHash: string | null;
    pushEnabled: Flag;
    emailEnabled: Flag;
    createdAt: string;
    /** Set for a removed officer or a deleted account. The row stays for the records that name it. */
    removedAt: string | null;
}

interface SessionRow {
    tokenHash: string;
    userId: string;
    /** When a code proved the address, if this sign-in was by code. */
    provedAt: string | null;
    expiresAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        users: UserRow;
        sessions: SessionRow;
        signInCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: string };
    }
}

export async function createAccountTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("users")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("role", "text", (c) => c.notNull())
        .addColumn("name", "text", (c) => c.notNull())
        .addColumn("email", "text", (c) => c.notNull().unique())
        .addColumn("phone", "text")
        .addColumn("nmls", "text")
        .addColumn("officerId", "text")
        .addColumn("agentId", "text")
        .addColumn("passwordHash", "text")
        .addColumn("pushEnabled", "integer", (c) => c.notNull())
        .addColumn("emailEnabled", "integer", (c) => c.notNull())
        .addColumn("createdAt", "text", (c) => c.notNull())
        .addColumn("removedAt", "text")
        .execute();
    for (const column of ["role", "officerId", "agentId"]) {
        await schema.createIndex(`usersBy_${column}`).on("users").columns([column, "id"]).execute();
    }
    await schema
        .createTable("sessions")
        .addColumn("tokenHash", "text", (c) => c.primaryKey())
        .addColumn("userId", "text", (c) => c.notNull().references("users.id").onDelete("cascade"))
        .addColumn("provedAt", "text")
        .addColumn("expiresAt", "text", (c) => c.notNull())
        .execute();
    await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();
    await schema
        .createTable("signInCodes")
        .addColumn("emailHash", "text", (c) => c.primaryKey())
        .addColumn("codeHash", "text", (c) => c.notNull())
        .addColumn("tries", "integer", (c) => c.notNull())
        .addColumn("expiresAt", "text", (c) => c.notNull())
        .execute();
}
