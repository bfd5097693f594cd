import type { Loan } from "@mortgage/core/api/loans";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { closingHold, statusLabel } from "@mortgage/core/loan/needs";
import type { LoanStatus } from "@mortgage/core/loan/status";
import type { Mark } from "@/components/Badge";
import type { Tone } from "@/theme/tokens";

export const STATUS_TONES: Record<LoanStatus, Tone> = {
    draft: "neutral",
    submitted: "accent",
    processing: "accent",
    approved: "good",
    clear_to_close: "good",
    closed: "neutral",
    withdrawn: "neutral",
    denied: "bad",
};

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
