import type { ScenarioKind } from "@mortgage/core/finance/calculators/scenario";
import { createStoredState } from "@/data/storage/storedState";

/** A form's values. `typed` names the fields that no longer follow the rate sheet, where that is known. */
export type CalculatorDraft = object & { typed?: string[] };

/** What was last in each calculator, finished or not. */
export const calculatorDrafts = createStoredState<Partial<Record<ScenarioKind, CalculatorDraft>>>(
    "tools",
    {},
);

export function keepCalculatorDraft(
    kind: ScenarioKind,
    draft: CalculatorDraft | undefined,
): Promise<boolean> {
    return calculatorDrafts.update((all) => ({ ...all, [kind]: draft }));
}
