import type { Loan } from "@mortgage/core/api/loans";
import type { TermsReply } from "@mortgage/core/api/terms";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { together } from "@/data/api/loadable";

export interface LoanWithTerms {
    loan: Loan;
    reply: TermsReply;
}

export function useTerms(loanId: string): Loadable<LoanWithTerms> {
    const params = { id: loanId };
    return together(
        useApiQuery("GET /loans/:id", { params }),
        useApiQuery("GET /loans/:id/terms", { params }),
        (loan, reply) => ({ loan, reply }),
    );
}
