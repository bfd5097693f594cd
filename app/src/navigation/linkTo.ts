import type { QueryRoute } from "@mortgage/core/api/staleRoutes";
import { isOnline } from "@/data/api/connection";
import { prefetchPages, prefetchQuery } from "@/data/api/queries";
import { navigate } from "./navigate";
import type { Destination, ScreenName } from "./params";

interface Reads {
    replies?: QueryRoute[];
    pages?: QueryRoute[];
    query?: object;
}

/** What each screen waits for before it can draw. Nothing that counts as a receipt belongs here. */
const READS: { [Name in ScreenName]?: Reads } = {
    LoanHome: { replies: ["GET /loans/:id/home"] },
    LoanDetail: { replies: ["GET /loans/:id/overview"], pages: ["GET /loans/:id/notes"] },
    LoanHistory: { pages: ["GET /loans/:id/history"] },
    Conditions: { replies: ["GET /loans/:id/conditions"] },
    Upload: { replies: ["GET /loans/:id/conditions"] },
    Documents: { pages: ["GET /loans/:id/documents"], query: { order: "newest" } },
    Letters: { replies: ["GET /loans/:id/letter-limits"], pages: ["GET /loans/:id/letters"] },
    Thread: { replies: ["GET /loans/:id/thread"], pages: ["GET /loans/:id/messages"] },
    Terms: { replies: ["GET /loans/:id/terms"] },
    Contract: { replies: ["GET /loans/:id/contract"] },
    ContractForm: { replies: ["GET /loans/:id/contract"] },
    Notes: { pages: ["GET /loans/:id/notes"] },
    LetterLimits: { replies: ["GET /loans/:id/letter-limits", "GET /loans/:id/application"] },
    VerifiedFigures: { replies: ["GET /loans/:id/application"] },
    Disclosures: { replies: ["GET /loans/:id/signing"] },
    ApplicationCopy: { replies: ["GET /loans/:id/application"] },
    CoBorrower: { replies: ["GET /loans/:id/co-borrower"] },
    ArrangeClosing: { replies: ["GET /loans/:id/closing"] },
    LoanTeam: { replies: ["GET /loans/:id/teammates"] },
    Sharing: { replies: ["GET /loans"] },
    PastLoans: { pages: ["GET /loans"] },
    Partner: { pages: ["GET /partnerships"] },
    Notifications: { pages: ["GET /notifications/inbox"] },
    NewsList: { pages: ["GET /news"] },
    Leads: { pages: ["GET /leads"] },
    Team: { replies: ["GET /me/teammates", "GET /officers"] },
    Handover: { replies: ["GET /me/handover"] },
    SavedSearches: { replies: ["GET /saved-searches"] },
};

function prefetch(...[name, given]: Destination): void {
    const { replies = [], pages = [], query } = READS[name] ?? {};
    const parts = { query, params: given && "loanId" in given ? { id: given.loanId! } : {} };
    if (!isOnline()) return;
    for (const route of replies) prefetchQuery(route, parts as object);
    for (const route of pages) prefetchPages(route, parts as object);
}

/** Props for a control that opens a screen, whose data is fetched as the finger comes down. */
export function linkTo(...destination: Destination): {
    onPress: () => void;
    onPressIn: () => void;
} {
    return {
        onPress: () => navigate(...destination),
        onPressIn: () => prefetch(...destination),
    };
}
