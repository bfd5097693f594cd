import type { CreateTableBuilder } from "kysely";
import type { OldDb } from "./loanRecord/rows";

function underLoan(
    { schema }: OldDb,
    name: string,
    required: string[],
): CreateTableBuilder<string, string> {
    let table: CreateTableBuilder<string, string> = schema
        .createTable(name)
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"));
    for (const column of required) table = table.addColumn(column, "text", (c) => c.notNull());
    return table;
}

export async function addSigning(db: OldDb): Promise<void> {
    const { schema } = db;
    for (const name of ["asks", "sentTo", "cancelledAt", "voidedAt"])
        await schema.alterTable("documents").addColumn(name, "text").execute();
    for (const [table, name] of [
        ["documents", "restartsWait"],
        ["loans", "paperOwed"],
    ])
        await schema
            .alterTable(table)
            .addColumn(name, "integer", (c) => c.notNull().defaultTo(0))
            .execute();
    // Only the first borrower could sign in.
    await db
        .updateTable("documents")
        .set({ asks: "receipt", sentTo: "borrower" })
        .where("notice", "is not", null)
        .execute();

    await underLoan(db, "eConsents", ["userId", "version", "sealed", "at"])
        .addColumn("given", "integer", (c) => c.notNull())
        .execute();
    await underLoan(db, "signatures", ["userId", "sealed", "at"])
        .addColumn("documentId", "text", (c) =>
            c.notNull().references("documents.id").onDelete("cascade"),
        )
        .addColumn("storageKey", "text")
        .execute();
    await underLoan(db, "intents", ["who", "name", "by", "givenOn"]).execute();
    await underLoan(db, "waivers", [])
        .addColumn("signedOn", "text")
        .addForeignKeyConstraint("waivers_document", ["id"], "documents", ["id"], (key) =>
            key.onDelete("cascade"),
        )
        .execute();
    for (const table of ["eConsents", "signatures", "intents", "waivers"])
        await schema.createIndex(`${table}_loanId`).on(table).column("loanId").execute();
    await schema
        .createIndex("signatures_documentId")
        .on("signatures")
        .column("documentId")
        .execute();
}
