import type { Loan } from "@mortgage/core/api/loans";
import { isFinal } from "@mortgage/core/loan/status";

/** Under a screen's title: whose loan it is, unless it is the reader's own. */
export function whoseLoan(loan: Loan | undefined): string | undefined {
    return loan?.rights.includes("own") ? undefined : loan?.borrowerName;
}

/** Whether the reader can still make the lender's decisions on it. */
export function canManage({ rights, status }: Loan): boolean {
    return rights.includes("manage") && !isFinal(status);
}
