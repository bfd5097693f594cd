import type { GivenDisclosure } from "@mortgage/core/loan/clocks/disclosures";
import type { Day } from "@mortgage/core/time/days";
import type { Flag } from "../platform/database/types";

/** One borrower's copy, from the moment that it counts as given. */
export interface DisclosureRow extends Omit<GivenDisclosure, "restartsWait"> {
    id: string;
    loanId: string;
    restartsWait: Flag;
    /** For one that went through the app, which is also its `sendingId`. */
    documentId: string | null;
    /** The day whose terms it has, if not the day of its sending. */
    termsOn: Day | null;
    /** It was for a home that the loan has left, and no longer counts. */
    voidedAt: string | null;
    createdAt: string;
}

/** One person's consent to electronic records, or its withdrawal. Rows are only added. */
export interface ConsentRow {
    id: string;
    loanId: string;
    userId: string;
    given: Flag;
    version: string;
    /** The words that they agreed to. */
    sealed: string;
    at: string;
}

declare module "../platform/database/types" {
    interface Tables {
        disclosures: DisclosureRow;
        eConsents: ConsentRow;
    }
}
