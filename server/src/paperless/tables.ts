import type { GiftLetter, GiftLinkEnd } from "@mortgage/core/conditions/giftLetter";
import type { Day } from "@mortgage/core/time/days";

/** It outlives its document, so that the next letter can start from its text. */
export interface ExplanationRow {
    id: string;
    loanId: string;
    conditionId: string;
    userId: string;
    documentId: string;
    /** The text. */
    sealed: string;
}

/** It outlives its condition, so that a dead link can say why. */
export interface GiftLinkRow {
    id: string;
    loanId: string;
    conditionId: string;
    giftId: string;
    tokenHash: string;
    /** Its `GiftLinkWords`. */
    sealed: string;
    lastDay: Day;
    endedAs: GiftLinkEnd | null;
    endedAt: string | null;
    /** The loan's version at the change that ended it as `unneeded`. */
    unneededSince: number | null;
    /** Once signed: the letter under the condition, and the giver's own copy. */
    documentId: string | null;
    storageKey: string | null;
}

export interface GiftLinkWords {
    /** As the application had it. */
    letter: GiftLetter;
    /** The application's, or else the name that was typed for the link. */
    giver: string;
    email: string | null;
}

declare module "../platform/database/types" {
    interface Tables {
        explanations: ExplanationRow;
        giftLinks: GiftLinkRow;
        /** A document that is a copy of a message's file. */
        filings: { documentId: string; messageId: string };
    }
}
