import type { DoneBy } from "@mortgage/core/loan/milestones";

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
