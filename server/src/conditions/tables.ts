import type { TemplateName } from "@mortgage/core/conditions/templates";
import type { Who } from "@mortgage/core/loan/application/steps";
import type { Day } from "@mortgage/core/time/days";
import type { Flag } from "../platform/database/types";

export interface ConditionRow {
    id: string;
    loanId: string;
    /** Its `ConditionWords`, which can name an employer or an account. */
    sealed: string;
    personal: Flag;
    /** Null where it is the borrowers' together. */
    who: Who | null;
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
    template: TemplateName | null;
    /** Names the deposit that it asks about. */
    deposit?: string;
    /** Where its words come from a file or a former co-borrower's answers: the loan's version then. */
    quotes?: number;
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
