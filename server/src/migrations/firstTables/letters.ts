import type { Db } from "../../platform/database/types";

export async function createLetterTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("letters")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("priceCents", "bigint", (c) => c.notNull())
        .addColumn("downPaymentCents", "bigint", (c) => c.notNull())
        .addColumn("program", "text", (c) => c.notNull())
        .addColumn("status", "text", (c) => c.notNull())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("createdAt", "text", (c) => c.notNull())
        .addColumn("issuedAt", "text")
        .addColumn("expiresOn", "text")
        .addColumn("voidedAt", "text")
        .addColumn("approvedById", "text")
        .addColumn("limitsSetAt", "text")
        .addColumn("pdfKey", "text")
        .addColumn("tokenHash", "text", (c) => c.unique())
        .addColumn("renewedAs", "text")
        .execute();
    await schema.createIndex("lettersByLoan").on("letters").columns(["loanId", "id"]).execute();
    await schema
        .createTable("letterLimits")
        .addColumn("loanId", "text", (c) =>
            c.primaryKey().references("loans.id").onDelete("cascade"),
        )
        .addColumn("days", "integer", (c) => c.notNull())
        .addColumn("expiresOn", "text", (c) => c.notNull())
        .addColumn("setById", "text", (c) => c.notNull())
        .addColumn("setAt", "text", (c) => c.notNull())
        .execute();
}
