import type { Loan } from "@mortgage/core/api/loans";
import { useApiQuery } from "@/data/api/queries";
import { drafts } from "../storage/drafts";

/** The loan of this phone's draft, once the server has one. It may have been submitted since. */
export function useDraftLoan(): Loan | undefined {
    const id = drafts.useStore(({ value }) => value.loanId);
    return useApiQuery("GET /loans/:id", { params: { id: id ?? "" }, enabled: id !== null }).data;
}
