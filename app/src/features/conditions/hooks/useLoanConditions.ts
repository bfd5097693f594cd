import type { Condition } from "@mortgage/core/api/conditions";
import type { Loan } from "@mortgage/core/api/loans";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { together } from "@/data/api/loadable";

export interface LoanConditions {
    loan: Loan;
    conditions: Condition[];
}

/** A loan with its conditions, as one query. */
export function useLoanConditions(loanId: string): Loadable<LoanConditions> {
    const params = { id: loanId };
    return together(
        useApiQuery("GET /loans/:id", { params }),
        useApiQuery("GET /loans/:id/conditions", { params }),
        (loan, { items }) => ({ loan, conditions: items }),
    );
}
