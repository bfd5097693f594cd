import { accountMay } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";

/** A borrower has one open loan at a time, and can change only a draft. */
export function useCanApply(): boolean {
    const mayApply = accountMay(useUser(), "apply");
    const latest = useApiQuery("GET /loans", { enabled: mayApply }).data?.items[0];
    return mayApply && (!latest || latest.status === "draft" || isFinal(latest.status));
}
