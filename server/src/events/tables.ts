import type { EventType } from "@mortgage/core/loan/events/table";
import type { NotificationType, Topic } from "@mortgage/core/loan/events/topics";
import type { Flag } from "../platform/database/types";

export interface EventRow {
    id: string;
    type: EventType;
    /** Its data, which can name a condition or give a reason. */
    sealed: string;
    refId: string;
    loanId: string | null;
    /** On a loan, the version that it gave the loan. With an audience, its shared position. */
    position: number;
    /** Set on one event that many users see, in place of a notification for each. */
    audience: string | null;
    /** When to mail that audience. */
    mailAt: string | null;
    actorId: string | null;
    at: string;
}

/** The position at which a topic last went stale for a user or a shared audience. */
export interface ChangeRow {
    audience: string;
    topic: Topic;
    /** Empty apart from any loan. */
    loanId: string;
    position: number;
}

export interface NotificationRow {
    id: string;
    userId: string;
    /** Its place in the user's inbox. An update moves it to the end. */
    position: number;
    type: NotificationType;
    refId: string;
    loanId: string | null;
    /** The newest event that it stands for, from which it is worded. */
    eventId: string;
    read: Flag;
    /** When to mail it if it is still unread. Null once read or mailed. */
    mailAt: string | null;
    createdAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        events: EventRow;
        changes: ChangeRow;
        notifications: NotificationRow;
        /** One row. */
        sharedPosition: { id: 1; position: number };
        /** Posts read one by one, beyond the user's `newsRead`. */
        newsReads: { userId: string; eventId: string };
        /** Its row lock makes a user's positions commit in order, so that a poll skips none. */
        inboxes: { userId: string; position: number; accessVersion: number };
    }
}
