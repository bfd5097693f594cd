import type { Condition } from "@mortgage/core/api/conditions";
import type { Loan } from "@mortgage/core/api/loans";
import type { ApiError } from "@/data/api/errors";
import { useApiQuery } from "@/data/api/queries";

export interface LoanConditions {
    loan: Loan;
    conditions: Condition[];
}

export interface LoanConditionsQuery {
    data: LoanConditions | undefined;
    error: ApiError | null;
    refetch: () => Promise<unknown>;
}

/** A loan with its conditions, as one query. */
export function useLoanConditions(loanId: string): LoanConditionsQuery {
    const params = { id: loanId };
    const loan = useApiQuery("GET /loans/:id", { params });
    const list = useApiQuery("GET /loans/:id/conditions", { params });
    return {
        data: loan.data && list.data && { loan: loan.data, conditions: list.data.items },
        error: loan.error ?? list.error,
        refetch: () => Promise.all([loan.refetch(), list.refetch()]),
    };
}
