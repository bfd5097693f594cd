import type { ColumnDefinitionBuilder } from "kysely";
import type { Db } from "../../platform/database/types";

function ofLoan(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
    return column.notNull().references("loans.id").onDelete("cascade");
}

export async function createApplicationTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("applicationSteps")
        .addColumn("loanId", "text", ofLoan)
        .addColumn("step", "integer", (c) => c.notNull())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("complete", "integer", (c) => c.notNull())
        .addColumn("revision", "integer", (c) => c.notNull())
        .addColumn("editSeries", "text")
        .addColumn("editNumber", "bigint")
        .addColumn("updatedAt", "text", (c) => c.notNull())
        .addPrimaryKeyConstraint("applicationStepsKey", ["loanId", "step"])
        .execute();
    await schema
        .createTable("submissions")
        .addColumn("loanId", "text", (c) => ofLoan(c).primaryKey())
        .addColumn("sealed", "text", (c) => c.notNull())
        .execute();
    await schema
        .createTable("amendments")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", ofLoan)
        .addColumn("sealed", "text", (c) => c.notNull())
        .execute();
    await schema
        .createIndex("amendmentsByLoan")
        .on("amendments")
        .columns(["loanId", "id"])
        .execute();
}
