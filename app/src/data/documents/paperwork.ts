import type { Condition } from "@mortgage/core/api/conditions";
import type { Loan } from "@mortgage/core/api/loans";
import type { ApiError } from "../errors";
import { useApiQuery } from "../queries";

export interface Paperwork {
    loan: Loan;
    conditions: Condition[];
}

export interface PaperworkQuery {
    data: Paperwork | undefined;
    error: ApiError | null;
    refetch: () => Promise<unknown>;
}

/** A loan with its conditions, as one query. */
export function usePaperwork(loanId: string): PaperworkQuery {
    const params = { id: loanId };
    const loan = useApiQuery("GET /loans/:id", { params });
    const list = useApiQuery("GET /loans/:id/conditions", { params });
    return {
        data: loan.data && list.data && { loan: loan.data, conditions: list.data.items },
        error: loan.error ?? list.error,
        refetch: () => Promise.all([loan.refetch(), list.refetch()]),
    };
}
