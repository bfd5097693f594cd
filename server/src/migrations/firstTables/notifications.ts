import { sql, type CreateIndexBuilder } from "kysely";
import type { Db } from "../../platform/database/types";

export async function createNotificationTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("inboxes")
        .addColumn("userId", "text", (c) =>
            c.primaryKey().references("users.id").onDelete("cascade"),
        )
        .addColumn("position", "bigint", (c) => c.notNull())
        .addColumn("accessVersion", "integer", (c) => c.notNull())
        .execute();
    await schema
        .createTable("notifications")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("userId", "text", (c) => c.notNull().references("users.id").onDelete("cascade"))
        .addColumn("position", "bigint", (c) => c.notNull())
        .addColumn("type", "text", (c) => c.notNull())
        .addColumn("refId", "text", (c) => c.notNull())
        .addColumn("loanId", "text", (c) => c.references("loans.id").onDelete("cascade"))
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("read", "integer", (c) => c.notNull())
        .addColumn("mailAt", "text")
        .addColumn("createdAt", "text", (c) => c.notNull())
        .execute();
    const index = (name: string, ...columns: string[]): CreateIndexBuilder<string> =>
        schema.createIndex(name).on("notifications").columns(columns);
    await index("notificationsInOrder", "userId", "position").execute();
    await index("notificationsByRef", "refId", "userId", "createdAt").execute();
    await index("notificationsByLoan", "loanId").execute();
    await index("notificationsUnread", "userId", "read", "mailAt").execute();
    await index("notificationsToMail", "mailAt")
        .where(sql<boolean>`"mailAt" is not null`)
        .execute();
}
