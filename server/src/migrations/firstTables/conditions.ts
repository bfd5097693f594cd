import type { Db } from "../../platform/database/types";

export async function createConditionTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("conditions")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("personal", "integer", (c) => c.notNull())
        .addColumn("status", "text", (c) => c.notNull())
        .addColumn("dueDate", "text")
        .addColumn("remindOn", "text")
        .addColumn("createdAt", "text", (c) => c.notNull())
        .execute();
    await schema.createIndex("conditionsByLoan").on("conditions").column("loanId").execute();
    await schema.createIndex("conditionsToRemind").on("conditions").column("remindOn").execute();
    await schema
        .createTable("checklist")
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("need", "text", (c) => c.notNull())
        .addColumn("conditionId", "text", (c) => c.notNull())
        .addPrimaryKeyConstraint("checklistKey", ["loanId", "need"])
        .execute();
}
