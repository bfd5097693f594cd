import type { DoneBy } from "@mortgage/core/loan/milestones";
import type { Db } from "../platform/database/types";

export interface MilestoneRow {
    id: string;
    loanId: string;
    name: string;
    position: number;
    doneBy: DoneBy;
    doneAt: string | null;
    /** The date that it had when it was last reopened, and when that was. */
    formerDoneAt: string | null;
    reopenedAt: string | null;
}

declare module "../platform/database/types" {
    interface Tables {
        milestones: MilestoneRow;
    }
}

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
