import { isTeammate, type Part, type Right } from "../rights";
import type { NotificationType, Topic } from "./topics";

export interface Wording {
    title: string;
    body?: string;
}

/** What is true as a notification is read, which its event cannot know. */
export interface Present {
    borrowerName: string;
    /** The reader did it themselves. */
    isOwn: boolean;
    /** All that an agent may now read of the condition that it is about. */
    sharedTitle: string;
}

/** A member by their part, or `named` for someone whom an event apart from any loan names. */
export type Reader = Part | "named";

export type Notices<Data> = Partial<Record<Reader, (data: Data, present: Present) => Wording>>;

/** A co-borrower is told what the borrower is, and teammates what the officer is, unless they have words of their own. */
export function noticeFor<Data>(to: Notices<Data>, reader: Reader): Notices<Data>[Reader] {
    if (isTeammate(reader)) return to.teammate ?? to.officer;
    return reader === "coBorrower" ? (to.coBorrower ?? to.borrower) : to[reader];
}

export interface EventRule<Data> {
    /** On a loan, the right that it takes to learn of it. */
    seenBy?: Right;
    /** What goes stale for those who learn of it. */
    stale: Topic[];
    /** Its line in the loan's history, which the borrower and the officer read. */
    history?: (data: Data) => string;
    notifies?: {
        as: NotificationType;
        to: Notices<Data>;
        when?: (data: Data) => boolean;
        /** A recent notification of this event type that it must not take the place of. */
        yieldsTo?: (data: Data) => string | undefined;
    };
}

export function rule<Data = object>(given: EventRule<Data>): EventRule<Data> {
    return given;
}
