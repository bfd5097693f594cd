import type { County } from "@mortgage/core/api/loanLimits";
import type { CountyLimits } from "@mortgage/core/finance/programs/loanLimits";
import { stateCode, STATES } from "@mortgage/core/loan/application/places/states";
import { useApiQuery } from "@/data/api/queries";

const NONE: County[] = [];

/** Empty while the state is unknown or half typed, and where the lender has loaded no counties. */
export function useCounties(state?: string | null): County[] {
    const code = stateCode(state ?? "");
    const enabled = Object.hasOwn(STATES, code);
    const query = { state: enabled ? code : "" };
    return useApiQuery("GET /loan-limits/counties", { query, enabled }).data?.items ?? NONE;
}

/** It reads the state's list, so that choosing another county needs no connection. */
export function useCountyLimits(
    state?: string | null,
    county?: string | null,
): CountyLimits | undefined {
    return useCounties(county ? state : null).find(({ code }) => code === county)?.limits;
}
