import type { Db } from "../../platform/database/types";

export async function createMilestoneTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("milestones")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("name", "text", (c) => c.notNull())
        .addColumn("position", "integer", (c) => c.notNull())
        .addColumn("doneBy", "text", (c) => c.notNull())
        .addColumn("doneAt", "text")
        .execute();
    await schema
        .createIndex("milestonesByLoan")
        .on("milestones")
        .columns(["loanId", "position"])
        .execute();
}
