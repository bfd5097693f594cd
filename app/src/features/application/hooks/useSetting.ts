import type { Setting } from "@mortgage/core/loan/qualifying/qualify";
import { dayOf } from "@mortgage/core/time/days";
import { useMemo } from "react";
import { useRateSheet } from "@/features/tools/hooks/useRateSheet";

/** What qualifying needs beside the answers, as this phone knows it. */
export function useSetting(): Setting {
    const sheet = useRateSheet();
    const today = dayOf(new Date());
    return useMemo(() => ({ sheet, today }), [sheet, today]);
}
