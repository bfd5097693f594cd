import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import { placeOf } from "@mortgage/core/loan/application/figures";
import type { Application } from "@mortgage/core/loan/application/schema";
import { type ApplicationDraft, draftFrom } from "@mortgage/core/loan/application/steps";
import type { Setting, Verified } from "@mortgage/core/loan/qualifying/qualify";
import { dayOf } from "@mortgage/core/time/days";
import { useMemo } from "react";
import type { ApiError } from "@/data/api/errors";
import { useApiQuery } from "@/data/api/queries";
import { useCountyLimits } from "@/features/places/hooks/useCounties";

/** A submitted application with all that the lender knows of it. */
export interface LoanFile {
    application: Application;
    setting: Setting & { verified: Verified };
    /** Of the verified figures. */
    revision: number;
}

export function useCountyLimitsOf(draft: ApplicationDraft = {}): Setting["countyLimits"] {
    const { state, county } = placeOf(draft);
    return useCountyLimits(state, county);
}

/** For the officer. It holds credit scores, so it is never kept on the phone. */
export function useLoanFile(loanId: string): {
    data: LoanFile | undefined;
    error: ApiError | null;
    refetch: () => unknown;
} {
    const params = { id: loanId };
    const saved = useApiQuery("GET /loans/:id/application", { params });
    const figures = useApiQuery("GET /loans/:id/verified", { params, persist: false });
    const rates = useApiQuery("GET /rate-sheet");
    const queries = [saved, figures, rates];
    const [steps, recorded, sheet] = [saved.data?.items, figures.data, rates.data];
    const application = useMemo(() => steps && finishDraft(draftFrom(steps)), [steps]);
    const countyLimits = useCountyLimitsOf(application);
    const today = dayOf(new Date());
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
