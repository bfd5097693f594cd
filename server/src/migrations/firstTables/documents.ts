import type { Db } from "../../platform/database/types";

export async function createDocumentTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("documents")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("conditionId", "text", (c) => c.references("conditions.id").onDelete("cascade"))
        .addColumn("uploaderId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("uploaderRole", "text", (c) => c.notNull())
        .addColumn("storageKey", "text", (c) => c.notNull())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("mime", "text", (c) => c.notNull())
        .addColumn("sizeBytes", "integer", (c) => c.notNull())
        .addColumn("pages", "integer", (c) => c.notNull())
        .addColumn("status", "text", (c) => c.notNull())
        .addColumn("notice", "text")
        .addColumn("attachment", "integer", (c) => c.notNull())
        .addColumn("acknowledgedAt", "text")
        .addColumn("createdAt", "text", (c) => c.notNull())
        .execute();
    await schema.createIndex("documentsByLoan").on("documents").columns(["loanId", "id"]).execute();
    await schema
        .createIndex("documentsByCondition")
        .on("documents")
        .column("conditionId")
        .execute();
    await schema.createIndex("documentsByFile").on("documents").column("storageKey").execute();
}
