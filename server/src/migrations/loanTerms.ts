import type { Db } from "../platform/database/types";

export async function addLoanTerms({ schema }: Db): Promise<void> {
    for (const name of ["lockEndsOn", "lockAskedAt", "lockAlert", "changeKnownOn"])
        await schema.alterTable("loans").addColumn(name, "text").execute();
    for (const name of ["hasTerms", "termsAmended"])
        await schema
            .alterTable("loans")
            .addColumn(name, "integer", (c) => c.notNull().defaultTo(0))
            .execute();
    await schema
        .createTable("loanTerms")
        .addColumn("id", "text", (c) => c.primaryKey().references("loans.id").onDelete("cascade"))
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("remindOn", "text")
        .execute();
    await schema.createIndex("loanTerms_remindOn").on("loanTerms").column("remindOn").execute();
    await schema
        .createTable("disclosedTerms")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("sendingId", "text", (c) => c.notNull())
        .addColumn("version", "integer", (c) => c.notNull())
        .addColumn("sealed", "text", (c) => c.notNull())
        .execute();
    await schema
        .createIndex("disclosedTerms_loanId")
        .on("disclosedTerms")
        .column("loanId")
        .execute();
}
