import type { Right } from "../loan/rights";
import { isFinal, type LoanStatus } from "../loan/status";
import { type Day, formatDay } from "../time/days";

/** In the order that lists show them. */
export const CONDITION_STATUSES = ["rejected", "open", "submitted", "cleared"] as const;
export type ConditionStatus = (typeof CONDITION_STATUSES)[number];

export const MAX_CONDITIONS = 200;
export const REMIND_DAYS_BEFORE = 1;

/** All that an agent reads of a personal condition. */
export const NEUTRAL_TITLE = "Supporting document";

export function waitsForBorrower(status: ConditionStatus): boolean {
    return status === "open" || status === "rejected";
}

/** Nobody can tell which file answers a condition whose words are kept from them. */
export function isWithheld(
    loan: { rights: Right[] },
    { personal }: { personal: boolean },
): boolean {
    return personal && !loan.rights.includes("finances");
}

/** Whether this reader's screens offer to add a file to it. */
export function takesFiles(
    loan: { rights: Right[]; status: LoanStatus },
    condition: { personal: boolean; status: ConditionStatus },
): boolean {
    return !isFinal(loan.status) && condition.status !== "cleared" && !isWithheld(loan, condition);
}

interface Listed {
    id: string;
    status: ConditionStatus;
    dueDate: Day | null;
}

/** Rejected ones first, then by due date, then in the order asked. */
export function byUrgency(a: Listed, b: Listed): number {
    const rank = ({ status, dueDate, id }: Listed): string =>
        `${CONDITION_STATUSES.indexOf(status)} ${dueDate ?? "none"} ${id}`;
    return rank(a) < rank(b) ? -1 : 1;
}

/** A lender may not require documents before the Loan Estimate, which an approval presupposes. */
export function isVoluntary(loan: { status: LoanStatus; estimateSentAt: string | null }): boolean {
    return !loan.estimateSentAt && (loan.status === "submitted" || loan.status === "processing");
}

export function describeDue(dueDate: Day, voluntary: boolean): string {
    return `${voluntary ? "Helpful by" : "Due"} ${formatDay(dueDate)}`;
}

/** What an agent may read of a condition's title. One that is gone has none. */
export function sharedTitle(condition?: { title: string; personal: unknown }): string {
    return !condition || condition.personal ? NEUTRAL_TITLE : condition.title;
}
