import type { ScenarioKind } from "@mortgage/core/finance/calculators/scenario";
import { createStoredState } from "@/data/storage/storedState";

/** What was last typed into each calculator, finished or not. */
export const calculatorDrafts = createStoredState<Partial<Record<ScenarioKind, object>>>(
    "tools",
    {},
);

export function keepCalculatorDraft(
    kind: ScenarioKind,
    values: object | undefined,
): Promise<boolean> {
    return calculatorDrafts.update((all) => ({ ...all, [kind]: values }));
}
