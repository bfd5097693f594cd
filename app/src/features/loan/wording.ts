import type { Loan } from "@mortgage/core/api/loans";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { closingHold, statusLabel } from "@mortgage/core/loan/needs";
import { isFinal, type LoanStatus } from "@mortgage/core/loan/status";
import type { Mark } from "@/components/Badge";
import type { Tone } from "@/theme/tokens";

export const STATUS_TONES: Record<LoanStatus, Tone> = {
    draft: "neutral",
    submitted: "accent",
    processing: "accent",
    approved: "good",
    clear_to_close: "good",
    closed: "good",
    withdrawn: "neutral",
    denied: "neutral",
};

/** Under a screen's title: whose loan it is, unless it is the reader's own. */
export function whoseLoan(loan: Loan | undefined): string | undefined {
    return loan?.rights.includes("own") ? undefined : loan?.borrowerName;
}

/** Whether the reader can still make the lender's decisions on it. */
export function canManage({ rights, status }: Loan): boolean {
    return rights.includes("manage") && !isFinal(status);
}

export function statusMark(loan: Loan): Mark {
    return {
        label: statusLabel(loan),
        tone: closingHold(loan) ? "warn" : STATUS_TONES[loan.status],
    };
}

/** `$342,000 · FHA 30-year`. */
export function loanLine({ amount, program }: Loan): string {
    return `${formatDollars(amount ?? 0)} · ${PROGRAM_NAMES[program]}`;
}
