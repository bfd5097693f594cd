import type { Loan } from "@mortgage/core/api/loans";
import type { TermsReply } from "@mortgage/core/api/terms";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";

export interface LoanWithTerms {
    loan: Loan;
    reply: TermsReply;
}

export function useTerms(loanId: string): Loadable<LoanWithTerms> {
    const params = { id: loanId };
    const loan = useApiQuery("GET /loans/:id", { params });
    const terms = useApiQuery("GET /loans/:id/terms", { params });
    const data = loan.data && terms.data && { loan: loan.data, reply: terms.data };
    return { ...(terms.data && !loan.data ? loan : terms), data };
}
