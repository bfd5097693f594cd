import { placeOf } from "@mortgage/core/loan/application/figures";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import type { Setting } from "@mortgage/core/loan/qualifying/qualify";
import { dayOf, DEFAULT_TIME_ZONE } from "@mortgage/core/time/days";
import { useMemo } from "react";
import { useApiQuery } from "@/data/api/queries";
import { useCountyLimits } from "@/features/places/hooks/useCounties";
import { useRateSheet } from "@/features/tools/hooks/useRateSheet";

/** What qualifying needs beside these answers: the server's own, as this phone last saw it. */
export function useSetting(answers: ApplicationDraft = {}, unfinished = false): Setting {
    const sheet = useRateSheet();
    const { state, county } = placeOf(answers);
    const countyLimits = useCountyLimits(state, county);
    const timeZone = useApiQuery("GET /lender").data?.lender?.timeZone ?? DEFAULT_TIME_ZONE;
    const today = dayOf(new Date(), timeZone);
    return useMemo(
        () => ({ sheet, today, countyLimits, unfinished }),
        [sheet, today, countyLimits, unfinished],
    );
}
