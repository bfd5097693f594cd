import type { Loan } from "@mortgage/core/api/loans";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import type { LoanStatus } from "@mortgage/core/loan/status";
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

/** `$342,000 · FHA 30-year`. */
export function loanLine({ amount, program }: Loan): string {
    return `${formatDollars(amount ?? 0)} · ${PROGRAM_NAMES[program]}`;
}
