import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { useEffect, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useCountyLimits } from "@/features/places/hooks/useCounties";
import type { Start } from "../components/CalculatorStart";
import { fingerprint } from "../drafts";
import type { FilledIn } from "../hooks/useFilledIn";
import { type AffordForm, fromSheet } from "./affordForm";

/**
 * Keeps the county's limits among the values, and gives what is filled in for the state. A reopened
 * scenario keeps the limits that it was saved with while its county stands.
 */
export function usePlace(form: AffordForm, { sheet, reopened }: Start<AffordInputs>): FilledIn {
    const [state, county] = useWatch({ control: form.control, name: ["state", "county"] });
    const saved = reopened?.scenario.kind === "afford" ? reopened.scenario.inputs : undefined;
    const todays = useCountyLimits(state, county);
    const isAsSaved =
        saved?.countyLimits && saved.state === state && saved.county === (county ?? undefined);
    const limits = isAsSaved ? saved.countyLimits : todays;
    useEffect(() => {
        // With no connection the county's limits may be unknown, and the last ones stand.
        if (county && !limits) return;
        if (fingerprint(limits ?? null) !== fingerprint(form.getValues("countyLimits") ?? null))
            form.setValue("countyLimits", limits);
    }, [form, county, limits]);
    return useMemo(() => fromSheet(sheet, { state }) as FilledIn, [sheet, state]);
}
