import type { LoanContracts } from "@mortgage/core/api/contracts";
import type { Loan } from "@mortgage/core/api/loans";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";

export type LoanWithContracts = LoanContracts & { loan: Loan };

export function useContracts(loanId: string): Loadable<LoanWithContracts> {
    const params = { id: loanId };
    const loan = useApiQuery("GET /loans/:id", { params });
    const contracts = useApiQuery("GET /loans/:id/contract", { params });
    return {
        data: loan.data && contracts.data && { ...contracts.data, loan: loan.data },
        error: loan.error ?? contracts.error,
        refetch: () => Promise.all([loan.refetch(), contracts.refetch()]),
    };
}
