import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import type { Application } from "@mortgage/core/loan/application/schema";
import { draftFrom } from "@mortgage/core/loan/application/steps";
import type { Setting, Verified } from "@mortgage/core/loan/qualifying/qualify";
import { useMemo } from "react";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { useSetting } from "@/features/application/hooks/useSetting";

/** A submitted application with all that the lender knows of it. */
export interface LoanFile {
    application: Application;
    setting: Setting & { verified: Verified };
    /** Of the verified figures. */
    revision: number;
}

/** For the officer. It holds credit scores, so it is never kept on the phone. */
export function useLoanFile(loanId: string): Loadable<LoanFile> {
    const params = { id: loanId };
    const saved = useApiQuery("GET /loans/:id/application", { params });
    const figures = useApiQuery("GET /loans/:id/verified", { params, persist: false });
    const rates = useApiQuery("GET /rate-sheet");
    const queries = [saved, figures, rates];
    const [steps, recorded, sheet] = [saved.data?.items, figures.data, rates.data];
    const application = useMemo(() => steps && finishDraft(draftFrom(steps)), [steps]);
    const { today, countyLimits } = useSetting(application);
    const data = useMemo(() => {
        if (!application || !recorded || !sheet) return undefined;
        const { revision, ...known } = recorded;
        return { application, revision, setting: { sheet, today, countyLimits, ...known } };
    }, [application, recorded, sheet, today, countyLimits]);
    return {
        data,
        error: saved.error ?? figures.error ?? rates.error,
        refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
    };
}
