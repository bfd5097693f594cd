/** What a notification is about. Within a minute, one type and `refId` make one notification. */
export const NOTIFICATION_TYPES = [
    "milestone",
    "condition",
    "document",
    "finding",
    "letter",
    "contract",
    "message",
    "news",
    "listing",
    "partner",
    "client",
    "terms",
    "team",
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** Mail is not private, so it names only the kind of news: no figure, name or title. */
export const MAIL_LINES: Record<NotificationType, string> = {
    milestone: "A loan has an update",
    condition: "A loan's list of conditions has changed",
    document: "There is news about a document",
    finding: "A file that was sent for your loan needs another look",
    letter: "There is news about a pre-approval letter",
    contract: "There is news about a purchase contract",
    message: "You have a new message",
    news: "Your loan officer posted news",
    listing: "New homes match your saved search",
    partner: "There is news about a partner",
    client: "There is news about a client",
    terms: "A loan has an update",
    team: "There is news about who works on a loan",
};

/** What an event can make stale. `api/staleRoutes.ts` says which replies each one covers. */
export const TOPICS = [
    "everything",
    "loan",
    "application",
    "history",
    "readings",
    "thread",
    "notes",
    "leads",
    "inbox",
    "people",
    "invites",
    "news",
    "rates",
    "scenarios",
    "searches",
    "listings",
] as const;
export type Topic = (typeof TOPICS)[number];

/** With a `loanId`, only that loan's replies are stale, and the lists that may show it. */
export interface Staleness {
    topic: Topic;
    loanId: string | null;
}
