import { dayOf, shiftDay, type Day } from "../../time/days";
import { isFinal, type LoanStatus } from "../status";
import { daysAfter, openOn, USUAL_OPEN_DAYS, type OpenDays } from "./businessDays";

export const ESTIMATE_OPEN_DAYS = 3;
const DECISION_DAYS = 30;

export interface LenderCalendar {
    timeZone: string;
    openDays?: OpenDays;
}

/** What a loan's own row says of its clocks, so that a list needs nothing else. */
export interface Clocks {
    status: LoanStatus;
    submittedAt: string | null;
    estimateClockAt: string | null;
    /** A borrower has been given the Loan Estimate in a way that counts. */
    estimateGiven: 0 | 1;
    /** A notice of what is missing stops the decision's clock until that has come: 12 CFR 1002.9(c). */
    incompleteNoticeAt?: string | null;
    completedAt?: string | null;
}

/** Each is null once it is met, or while its clock has not started. */
export interface Deadlines {
    estimateDue: Day | null;
    decisionDue: Day | null;
}

export function isUndecided(status: LoanStatus): boolean {
    return status === "submitted" || status === "processing";
}

/** When the decision's clock started, while it runs. */
export function decisionClockOf(loan: Clocks): string | null {
    if (!isUndecided(loan.status)) return null;
    return loan.incompleteNoticeAt ? (loan.completedAt ?? null) : loan.submittedAt;
}

export function deadlinesOf(loan: Clocks, lender: LenderCalendar): Deadlines {
    const { status, estimateClockAt, estimateGiven } = loan;
    const { timeZone, openDays = USUAL_OPEN_DAYS } = lender;
    const start = decisionClockOf(loan);
    return {
        estimateDue:
            estimateClockAt && !estimateGiven && !isFinal(status)
                ? daysAfter(dayOf(estimateClockAt, timeZone), ESTIMATE_OPEN_DAYS, openOn(openDays))
                : null,
        decisionDue: start && shiftDay(dayOf(start, timeZone), DECISION_DAYS),
    };
}
