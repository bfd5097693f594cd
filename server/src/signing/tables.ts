import type { Signing } from "@mortgage/core/api/signing";
import type { Who } from "@mortgage/core/loan/application/steps";
import type { Day } from "@mortgage/core/time/days";

/** A loan has at most one. Either borrower's is enough. */
export type IntentRow = NonNullable<Signing["intent"]> & { id: string; loanId: string; who: Who };

export interface WaiverRow {
    /** Its document's. */
    id: string;
    loanId: string;
    /** For one on paper. Any other goes by its document's signatures. */
    signedOn: Day | null;
}

declare module "../platform/database/types" {
    interface Tables {
        intents: IntentRow;
        waivers: WaiverRow;
    }
}
