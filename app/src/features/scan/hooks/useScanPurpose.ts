import type { Condition } from "@mortgage/core/api/conditions";
import { takesFiles } from "@mortgage/core/conditions/rules";
import { isFinal } from "@mortgage/core/loan/status";
import { useIsLoanLost } from "@/data/changes/lostLoans";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import type { ScanTarget } from "../storage/scannedPages";

export interface ScanPurpose {
    title?: string;
    /** Why the pages cannot go where they were scanned for. */
    obstacle?: string;
    /** Where else they can go, if the loan still takes files. */
    others?: Condition[];
    isLoanLost?: boolean;
}

/** Until the loan has loaded, nothing is known to be in the way. */
export function useScanPurpose({ loanId, conditionId }: ScanTarget): ScanPurpose {
    const { data, error } = useLoanConditions(loanId);
    const isLoanLost = useIsLoanLost(loanId) || error?.status === 404;
    if (isLoanLost) return { isLoanLost, obstacle: "You are no longer on this loan" };
    if (!data) return {};
    const { loan, conditions } = data;
    const condition = conditions.find(({ id }) => id === conditionId);
    const title = condition?.title;
    if (isFinal(loan.status)) return { title, obstacle: "This loan is finished" };
    const others = conditions.filter((each) => each !== condition && takesFiles(loan, each));
    if (conditionId && !condition) return { others, obstacle: "The item is no longer on the list" };
    if (condition?.status === "cleared")
        return { title, others, obstacle: "The item is already cleared" };
    return { title, others };
}
