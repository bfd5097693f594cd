import type { Clocks } from "./deadlines";
import { isFinal, LOAN_STATUSES, type LoanStatus } from "./status";

/** What a loan can want of its officer, the most pressing first. */
export const NEEDS = [
    "withdrawal",
    "letters",
    "application",
    "documents",
    "estimate",
    "cleared",
] as const;
export type Need = (typeof NEEDS)[number];

export const PIPELINE_VIEWS = [
    "needs_me",
    "all",
    ...LOAN_STATUSES.filter((status) => status !== "draft"),
] as const;
export type PipelineView = (typeof PIPELINE_VIEWS)[number];

/** Counting stops one past this, so that it costs the same however many loans there are. */
export const MOST_COUNTED = 999;

export interface Tallies {
    status: LoanStatus;
    openConditions: number;
    submittedConditions: number;
    clearedConditions: number;
    requestedLetters: number;
}

export function unclearedConditions(loan: Tallies): number {
    return loan.openConditions + loan.submittedConditions;
}

export function needsOf(loan: Tallies & Clocks & { withdrawalAskedAt: string | null }): Need[] {
    const { status } = loan;
    if (status === "draft" || isFinal(status)) return [];
    const wanted: Record<Need, boolean> = {
        withdrawal: loan.withdrawalAskedAt !== null,
        letters: loan.requestedLetters > 0,
        application: status === "submitted",
        documents: loan.submittedConditions > 0,
        estimate: loan.estimateClockAt !== null && loan.estimateSentAt === null,
        cleared:
            unclearedConditions(loan) === 0 &&
            (status === "approved" || (status === "processing" && loan.clearedConditions > 0)),
    };
    return NEEDS.filter((need) => wanted[need]);
}
