import type { Db } from "../../platform/database/types";

export async function createPartnerTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("invites")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("codeHash", "text", (c) => c.notNull().unique())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("fromUserId", "text", (c) =>
            c.notNull().references("users.id").onDelete("cascade"),
        )
        .addColumn("kind", "text", (c) => c.notNull())
        .addColumn("expiresAt", "text", (c) => c.notNull())
        .addColumn("usedBy", "text")
        .execute();
    for (const column of ["fromUserId", "usedBy"]) {
        await schema.createIndex(`invitesBy_${column}`).on("invites").column(column).execute();
    }
    await schema
        .createTable("partnerships")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("agentId", "text", (c) => c.notNull().references("users.id").onDelete("cascade"))
        .addColumn("officerId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("status", "text", (c) => c.notNull())
        .addColumn("createdAt", "text", (c) => c.notNull())
        .execute();
    for (const column of ["agentId", "officerId"]) {
        await schema
            .createIndex(`partnershipsBy_${column}`)
            .on("partnerships")
            .columns([column, "id"])
            .execute();
    }
}
