import type { Day } from "@mortgage/core/time/days";
import type { Db, Flag } from "../platform/database/types";

export interface ConditionRow {
    id: string;
    loanId: string;
    /** Its `ConditionWords`, which can name an employer or an account. */
    sealed: string;
    personal: Flag;
    /** Versions of the loan. Its status follows from these and its files. */
    openedAt: number;
    clearedAt: number | null;
    dueDate: Day | null;
    /** Null once the reminder has gone. */
    remindOn: Day | null;
    createdAt: string;
}

export interface ConditionWords {
    title: string;
    detail: string;
    note: string | null;
}

export interface Rejection {
    reason: string;
    note: string | null;
}

declare module "../platform/database/types" {
    interface Tables {
        conditions: ConditionRow;
        /** What the application has called for. A row outlives a condition that the officer removes. */
        checklist: { loanId: string; need: string; conditionId: string };
    }
}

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
