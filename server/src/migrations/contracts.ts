import type { OldDb } from "./loanRecord/rows";

export async function addContracts({ schema }: OldDb): Promise<void> {
    let table = schema
        .createTable("contracts")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("decidedAt", "text");
    for (const name of ["kind", "status", "sealed", "createdAt"])
        table = table.addColumn(name, "text", (c) => c.notNull());
    await table.execute();
    await schema.createIndex("contracts_loanId").on("contracts").column("loanId").execute();
    await schema.alterTable("loans").addColumn("waitingContract", "text").execute();
    await schema.alterTable("disclosures").addColumn("voidedAt", "text").execute();
}
