import type { Step } from "@mortgage/core/loan/application/steps";
import type { ColumnDefinitionBuilder } from "kysely";
import type { Db, Flag } from "../platform/database/types";

export interface StepRow {
    loanId: string;
    step: Step;
    sealed: string;
    complete: Flag;
    revision: number;
    /** The run of edits that wrote it, and the place in that run. */
    editSeries: string | null;
    editNumber: number | null;
    updatedAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        applicationSteps: StepRow;
        /** What was signed, with its consents. It is never updated. */
        submissions: { loanId: string; sealed: string };
        amendments: { id: string; loanId: string; sealed: string };
    }
}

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
