import { isVoluntary } from "../conditions/rules";
import { countOf } from "../finance/money/format";
import type { Day } from "../time/days";
import type { ClosingAlert } from "./clocks/closingAlert";
import { decisionClockOf, type Clocks } from "./clocks/deadlines";
import { isFinal, LOAN_STATUSES, STATUS_NAMES, type LoanStatus } from "./status";

/** What a loan can want of its staff. `agenda.ts` says by when. */
export const NEEDS = [
    "withdrawal",
    "message",
    "closingTooSoon",
    "closingDisclosure",
    "closingPassed",
    "lockRequest",
    "lockEnded",
    "lockTooShort",
    "contract",
    "addedPart",
    "letters",
    "limits",
    "application",
    "documents",
    "paper",
    "estimate",
    "terms",
    "revisedEstimate",
    "decision",
    "overdue",
    "cleared",
] as const;
export type Need = (typeof NEEDS)[number];

/** Those that a processor cannot meet. */
export const DECISIONS: readonly Need[] = [
    ...(["lockRequest", "lockEnded", "lockTooShort", "terms"] as const),
    ...(["letters", "limits", "decision", "cleared"] as const),
];

export const PIPELINE_VIEWS = [
    "needs_me",
    "closing_this_week",
    "all",
    ...LOAN_STATUSES.filter((status) => status !== "draft"),
] as const;
export type PipelineView = (typeof PIPELINE_VIEWS)[number];

/** Closing this week is today and the six days after it. */
export const CLOSING_WEEK_DAYS = 7;

/** Counting stops one past this, so that it costs the same however many loans there are. */
export const MOST_COUNTED = 999;

export interface Tallies {
    status: LoanStatus;
    openConditions: number;
    submittedConditions: number;
    clearedConditions: number;
    /** Every file that waits for review, with a condition or without. */
    waitingFiles: number;
    requestedLetters: number;
}

export function unclearedConditions(loan: Tallies): number {
    return loan.openConditions + loan.submittedConditions;
}

/** What keeps a loan from being clear to close, or from closing: "2 conditions to clear and 1 file to review". */
export function blockersOf(loan: Tallies): string | undefined {
    const uncleared = unclearedConditions(loan);
    const blockers = [
        uncleared > 0 && `${countOf(uncleared, "condition")} to clear`,
        loan.waitingFiles > 0 && `${countOf(loan.waitingFiles, "file")} to review`,
    ];
    return blockers.filter(Boolean).join(" and ") || undefined;
}

/** A status never goes back, so a loan that is clear to close can have something new in its way. */
export function closingHold(loan: Tallies): string | undefined {
    const blockers = loan.status === "clear_to_close" && blockersOf(loan);
    return blockers ? `Closing waits for ${blockers}` : undefined;
}

/** For a badge. `closingHold` says what the hold is. */
export function statusLabel(loan: Tallies): string {
    return closingHold(loan) ? "Closing on hold" : STATUS_NAMES[loan.status];
}

/** What a loan's row keeps of its terms. */
export interface TermsMarks {
    lockAskedAt: string | null;
    /**
     * These three follow from the rest of the loan. The first is an amendment, or a disclosure's figures,
     * that the terms have not caught up with. The last is a lock that no disclosure has followed.
     */
    termsAmended: 0 | 1;
    lockAlert: "tooShort" | "ended" | null;
    changeKnownOn: Day | null;
}

export interface NeedFacts extends Tallies, Clocks, TermsMarks {
    withdrawalAskedAt: string | null;
    estimateSentAt: string | null;
    limitsLapsed: unknown;
    paperOwed: unknown;
    waitingContract?: unknown;
    addedPart?: string | null;
    closingAlert: ClosingAlert | null;
    /** When the last message that waits for an answer was sent. */
    unansweredAt: string | null;
    /** The earliest due date of a condition that the borrower owes. */
    conditionDue: Day | null;
}

/** What a loan needs now, or will once a day has come. */
export function pendingNeeds(loan: NeedFacts): Need[] {
    const { status } = loan;
    if (status === "draft" || isFinal(status)) return [];
    const wanted: Record<Need, boolean> = {
        withdrawal: loan.withdrawalAskedAt !== null,
        message: loan.unansweredAt !== null,
        decision: decisionClockOf(loan) !== null,
        overdue: loan.conditionDue !== null && !isVoluntary(loan),
        closingTooSoon: loan.closingAlert === "tooSoon",
        closingDisclosure: loan.closingAlert === "disclose",
        closingPassed: loan.closingAlert === "passed",
        contract: Boolean(loan.waitingContract),
        addedPart: loan.addedPart === "sent",
        letters: loan.requestedLetters > 0,
        limits: Boolean(loan.limitsLapsed),
        application: status === "submitted",
        documents: loan.waitingFiles > 0,
        paper: Boolean(loan.paperOwed),
        estimate: loan.estimateClockAt !== null && !loan.estimateGiven,
        lockRequest: loan.lockAskedAt !== null,
        lockEnded: loan.lockAlert === "ended" && loan.lockAskedAt === null,
        lockTooShort: loan.lockAlert === "tooShort",
        terms: loan.termsAmended === 1,
        revisedEstimate: loan.changeKnownOn !== null && loan.estimateGiven === 1,
        cleared:
            !blockersOf(loan) &&
            (status === "approved" || (status === "processing" && loan.clearedConditions > 0)),
    };
    return NEEDS.filter((need) => wanted[need]);
}
