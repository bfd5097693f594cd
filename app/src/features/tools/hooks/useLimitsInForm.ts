import type { CompareInputs } from "@mortgage/core/finance/calculators/inputs";
import { useEffect } from "react";
import { type FieldValues, type UseFormReturn, useWatch } from "react-hook-form";
import { useCountyLimits } from "@/features/places/hooks/useCounties";
import { fingerprint } from "../drafts";
import type { Reopened } from "./useReopened";

type Place = Pick<CompareInputs, "state" | "county" | "countyLimits">;

/**
 * Keeps the county's limits among the values of a form that has a place. A reopened scenario keeps
 * the limits that it was saved with while its county stands.
 */
export function useLimitsInForm<Values extends FieldValues, Output>(
    typedForm: UseFormReturn<Values, unknown, Output>,
    reopened?: Reopened,
): void {
    const form = typedForm as unknown as UseFormReturn<Place>;
    const [state, county] = useWatch({ control: form.control, name: ["state", "county"] });
    const saved = reopened?.scenario.inputs as Place | undefined;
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
}
