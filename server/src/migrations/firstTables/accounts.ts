import type { Db } from "../../platform/database/types";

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
