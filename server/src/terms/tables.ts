import type { Day } from "@mortgage/core/time/days";

declare module "../platform/database/types" {
    interface Tables {
        /** Its id is the loan's. `remindOn` is the next day on which its lock has news. */
        loanTerms: { id: string; sealed: string; remindOn: Day | null };
        /** The figures, or null, as a disclosure went out at that version of the loan. Never updated. */
        disclosedTerms: {
            id: string;
            loanId: string;
            sendingId: string;
            version: number;
            sealed: string;
        };
    }
}
