import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import type { Start } from "../components/CalculatorStart";
import type { FilledIn } from "../hooks/useFilledIn";
import { useLimitsInForm } from "../hooks/useLimitsInForm";
import { type AffordForm, fromSheet } from "./affordForm";

/** Keeps the county's limits among the values, and gives what is filled in for the state. */
export function usePlace(form: AffordForm, { sheet, reopened }: Start<AffordInputs>): FilledIn {
    useLimitsInForm(form, reopened);
    const state = useWatch({ control: form.control, name: "state" });
    return useMemo(() => fromSheet(sheet, { state }) as FilledIn, [sheet, state]);
}
