import type { Step } from "@mortgage/core/loan/application/steps";
import type { Flag } from "../platform/database/types";

export interface StepRow {
    loanId: string;
    step: Step;
    sealed: string;
    /** Of the answers' shape. */
    version: number;
    complete: Flag;
    revision: number;
    /** The run of edits that wrote it, and the place in that run. */
    editSeries: string | null;
    editNumber: number | null;
    /** JSON: where each borrower's own part stands. */
    parts: string | null;
    updatedAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        applicationSteps: StepRow;
        /** What was signed, with its consents. It is never updated. */
        submissions: { loanId: string; sealed: string };
        verifiedFigures: { loanId: string; sealed: string };
        amendments: { id: string; loanId: string; sealed: string };
    }
}
