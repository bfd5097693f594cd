import type { Staleness, Topic } from "../loan/events/topics";
import type { RouteKey, Routes } from "./routes";

/** The routes whose replies a screen can hold. A file never changes. */
export type QueryRoute = {
    [Key in RouteKey]: Key extends `GET ${string}`
        ? Routes[Key] extends { response: unknown }
            ? Key
            : never
        : never;
}[RouteKey];

/** The topics that each reply depends on. A new route does not compile until it is here. */
const DEPENDS_ON: Record<QueryRoute, Topic[]> = {
    "GET /health": [],
    "GET /openapi.json": [],
    "GET /notifications": [],
    "GET /invites/:code": [],
    "GET /lender": [],
    "GET /me": ["people"],
    "GET /me/invites/:code": [],
    "GET /me/invitations/:loanId": [],
    "GET /me/password": ["people"],
    "GET /me/second-step": ["people"],
    "GET /me/invite-link": ["invites"],
    "GET /me/team": ["people", "loan"],
    "GET /me/deletion": ["loan", "thread"],
    "GET /officers": ["people"],
    "GET /me/teammates": ["people"],
    "GET /me/handover": ["loan"],
    "GET /loans/:id/teammates": ["loan", "people"],
    "GET /partnerships": ["people"],
    "GET /invites": ["invites"],
    "GET /clients": ["loan", "people"],
    "GET /notifications/inbox": ["inbox", "loan", "news", "people"],
    "GET /home": ["loan", "invites", "news", "people"],
    "GET /pipeline": ["loan", "people"],
    "GET /pipeline/counts": ["loan"],
    "GET /review-queue": ["loan"],
    "GET /leads": ["leads", "loan"],
    "GET /loans/:id/notes": ["notes", "people"],
    "GET /threads": ["thread", "loan", "people"],
    "GET /loans": ["loan"],
    "GET /loans/:id": ["loan"],
    "GET /loans/:id/home": ["loan", "people"],
    "GET /loans/:id/overview": ["loan", "people", "rates"],
    "GET /loans/:id/application": ["loan", "application"],
    "GET /loans/:id/qualification": ["loan", "application", "rates"],
    "GET /loans/:id/co-borrower": ["loan", "application", "people"],
    "GET /loans/:id/added-part": ["loan", "application"],
    "GET /loans/:id/verified": ["loan"],
    "GET /loans/:id/terms": ["loan", "people", "rates"],
    "GET /loans/:id/history": ["loan", "history", "people"],
    "GET /loans/:id/denial": ["loan"],
    "GET /loans/:id/milestones": ["loan"],
    "GET /loans/:id/conditions": ["loan"],
    "GET /loans/:id/documents": ["loan"],
    "GET /loans/:id/deliveries": ["loan"],
    "GET /documents/:id": ["loan", "people"],
    "GET /documents/:id/reading": ["loan", "application", "readings"],
    "GET /loans/:id/sent-checks": ["loan", "people", "rates", "readings"],
    "GET /loans/:id/readings": ["loan", "application", "readings"],
    "GET /loans/:id/disclosures": ["loan"],
    "GET /loans/:id/signing": ["loan", "people"],
    "GET /loans/:id/paperless": ["loan", "people"],
    "GET /loans/:id/timeline": ["loan", "people"],
    "GET /loans/:id/closing": ["loan", "people"],
    "GET /loans/:id/closing/checks": ["loan", "people"],
    "GET /loans/:id/contract": ["loan"],
    "GET /loans/:id/letters": ["loan", "rates"],
    "GET /loans/:id/letter-limits": ["loan", "people", "rates"],
    "GET /letters/:id": ["loan", "rates"],
    "GET /loans/:id/thread": ["thread", "loan", "people"],
    "GET /loans/:id/messages": ["thread", "people"],
    "GET /loans/:id/messages/:messageId": ["thread", "people"],
    "GET /news": ["news", "people"],
    "GET /news/:id": ["news", "people"],
    "GET /rate-sheet": ["rates"],
    "GET /loan-limits": ["rates"],
    "GET /loan-limits/counties": ["rates"],
    "GET /loan-limits/files": ["rates"],
    "GET /scenarios": ["scenarios"],
    "GET /scenarios/:id": ["scenarios"],
    "GET /listings": ["listings"],
    "GET /listings/:id": ["listings"],
    "GET /saved-searches": ["searches"],
};

/** Whether a reply must be fetched again. `loanId` is the loan that it is about, if it is about one. */
export function isStale(route: string, loanId: string | undefined, change: Staleness): boolean {
    const topics = DEPENDS_ON[route as QueryRoute];
    if (!topics || (loanId && change.loanId && loanId !== change.loanId)) return false;
    return change.topic === "everything" || topics.includes(change.topic);
}
