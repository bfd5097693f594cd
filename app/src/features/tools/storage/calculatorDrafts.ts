import type { ScenarioKind } from "@mortgage/core/finance/calculators/scenario";
import { createTypingState } from "@/data/storage/storedState";

/** A form's values. `typed` names the fields that no longer follow the rate sheet, where that is known. */
export type CalculatorDraft = object & { typed?: string[] };

/** A calculator's own figures, or a set kept apart from them, such as one client's. */
export type DraftKey = ScenarioKind | `${ScenarioKind}/${string}`;

/** A comparison that another screen began. */
export const LINKED_COMPARISON = "compare/linked";

/** What was last in each calculator, finished or not. */
export const calculatorDrafts = createTypingState<Partial<Record<DraftKey, CalculatorDraft>>>(
    "tools",
    {},
);

export function keepCalculatorDraft(
    key: DraftKey,
    draft: CalculatorDraft | undefined,
): Promise<boolean> {
    return calculatorDrafts.update((all) => ({ ...all, [key]: draft }));
}
