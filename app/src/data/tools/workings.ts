import type { ScenarioKind } from "@mortgage/core/finance/scenario";
import { createStoredState } from "../storedState";

/** What was last typed into each calculator, finished or not. */
export const workings = createStoredState<Partial<Record<ScenarioKind, object>>>("tools", {});

export function keepWorking(kind: ScenarioKind, values: object | undefined): Promise<boolean> {
    return workings.update((all) => ({ ...all, [kind]: values }));
}
