import type { Db } from "../../platform/database/types";

export async function createNewsTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("newsPosts")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("officerId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("title", "text", (c) => c.notNull())
        .addColumn("body", "text", (c) => c.notNull())
        .addColumn("publishedAt", "text", (c) => c.notNull())
        .addColumn("editedAt", "text")
        .execute();
    await schema
        .createIndex("newsByOfficer")
        .on("newsPosts")
        .columns(["officerId", "id"])
        .execute();
}
