import type { Db } from "../../platform/database/types";

export async function createPlatformTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("facts")
        .addColumn("name", "text", (c) => c.primaryKey())
        .addColumn("value", "text", (c) => c.notNull())
        .execute();
    await schema
        .createTable("attempts")
        .addColumn("key", "text", (c) => c.primaryKey())
        .addColumn("count", "integer", (c) => c.notNull())
        .addColumn("resetAt", "text", (c) => c.notNull())
        .execute();
    await schema
        .createTable("replies")
        .addColumn("key", "text", (c) => c.primaryKey())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("createdAt", "text", (c) => c.notNull())
        .execute();
    await schema.createIndex("repliesByAge").on("replies").column("createdAt").execute();
    await schema
        .createTable("mail")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("tries", "integer", (c) => c.notNull())
        .addColumn("dueAt", "text", (c) => c.notNull())
        .addColumn("expiresAt", "text", (c) => c.notNull())
        .execute();
    await schema.createIndex("mailByDue").on("mail").column("dueAt").execute();
    await schema
        .createTable("jobRuns")
        .addColumn("name", "text", (c) => c.primaryKey())
        .addColumn("dueAt", "text", (c) => c.notNull())
        .execute();
}
