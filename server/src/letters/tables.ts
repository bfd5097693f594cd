import type { Cents } from "@mortgage/core/finance/money/cents";
import type { Program } from "@mortgage/core/loan/kinds";
import type { LetterStatus } from "@mortgage/core/loan/letters";
import type { Day } from "@mortgage/core/time/days";

export interface LetterRow {
    id: string;
    loanId: string;
    priceCents: Cents;
    downPaymentCents: Cents;
    program: Program;
    status: LetterStatus;
    /** Its `LetterDetails`. */
    sealed: string;
    createdAt: string;
    issuedAt: string | null;
    expiresOn: Day | null;
    /** When a letter became void, or a request was taken back. */
    voidedAt: string | null;
    requestedById: string | null;
    approvedById: string | null;
    limitsSetAt: string | null;
    pdfKey: string | null;
    tokenHash: string | null;
    renewedAs: string | null;
}

/** The two amounts are on the loan's own row. */
export interface LimitsRow {
    loanId: string;
    minDownBasisPoints: number | null;
    days: number;
    expiresOn: Day;
    setById: string;
    setAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        letters: LetterRow;
        letterLimits: LimitsRow;
    }
}
