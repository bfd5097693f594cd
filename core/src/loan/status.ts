import type { Purpose } from "./kinds";

export const STATUS_ORDER = [
    "draft",
    "submitted",
    "processing",
    "approved",
    "clear_to_close",
    "closed",
] as const;
export const LOAN_STATUSES = [...STATUS_ORDER, "withdrawn", "denied"] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

export const STATUS_NAMES: Record<LoanStatus, string> = {
    draft: "Draft",
    submitted: "Submitted",
    processing: "Processing",
    approved: "Approved",
    clear_to_close: "Clear to close",
    closed: "Closed",
    withdrawn: "Withdrawn",
    denied: "Denied",
};

const FINAL_STATUSES: readonly LoanStatus[] = ["closed", "withdrawn", "denied"];
export const OPEN_STATUSES: readonly LoanStatus[] = LOAN_STATUSES.filter(
    (status) => !isFinal(status),
);

export function isFinal(status: LoanStatus): boolean {
    return FINAL_STATUSES.includes(status);
}

export function hasReached(status: LoanStatus, stage: LoanStatus): boolean {
    const order: readonly LoanStatus[] = STATUS_ORDER;
    return order.indexOf(status) >= order.indexOf(stage);
}

/** Where an officer may move a loan: one step on, or out. Only the borrower moves a draft. */
export function officerMoves(status: LoanStatus): LoanStatus[] {
    if (status === "draft" || isFinal(status)) return [];
    const next = LOAN_STATUSES[LOAN_STATUSES.indexOf(status) + 1];
    return [next, "withdrawn", "denied"];
}

/**
 * Whether staff who may not decide can make a move. They withdraw a loan only at its borrower's
 * request, since any other withdrawal turns the borrower down.
 */
export function isClerical(move: LoanStatus, withdrawalAskedAt: string | null): boolean {
    return move === "withdrawn"
        ? withdrawalAskedAt !== null
        : move === "processing" || move === "closed";
}

export function whyNoContract(loan: { status: LoanStatus; purpose: Purpose }): string | undefined {
    if (loan.status === "draft") return "Submit the application first.";
    if (loan.purpose !== "purchase") return "A refinance has no purchase contract.";
    return isFinal(loan.status) ? "This loan is finished." : undefined;
}
