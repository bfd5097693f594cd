import type { LoanContracts } from "@mortgage/core/api/contracts";
import type { Loan } from "@mortgage/core/api/loans";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { together } from "@/data/api/loadable";

export type LoanWithContracts = LoanContracts & { loan: Loan };

export function useContracts(loanId: string): Loadable<LoanWithContracts> {
    const params = { id: loanId };
    return together(
        useApiQuery("GET /loans/:id", { params }),
        useApiQuery("GET /loans/:id/contract", { params }),
        (loan, contracts) => ({ ...contracts, loan }),
    );
}
