import { accountMay } from "@mortgage/core/loan/rights";
import { useApiQuery, usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";

/** Fetches what Tools and Messages need offline, and keeps it fresh, though neither is ever opened. */
export function KeptForOffline(): null {
    const hasOfficer = !accountMay(useUser(), "lend");
    useApiQuery("GET /rate-sheet");
    usePagedQuery("GET /scenarios");
    useApiQuery("GET /me/team", { enabled: hasOfficer });
    usePagedQuery("GET /threads", { enabled: hasOfficer });
    return null;
}
