import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import type { Calculation, ScenarioKind } from "@mortgage/core/finance/calculators/scenario";
import { Fragment, type ReactElement, useState } from "react";
import { QueryState } from "@/components/QueryView";
import { LoadingState } from "@/components/States";
import { useApiQuery } from "@/data/api/queries";
import { useRateSheet } from "../hooks/useRateSheet";
import { type SavedScenario, useSavedScenarios } from "../storage/scenarios";
import { keepCalculatorDraft, calculatorDrafts } from "../storage/calculatorDrafts";
import { StackScreen } from "@/features/shell/StackScreen";
import { CALCULATORS } from "../calculators";

type InputsOf<Kind> = Extract<Calculation, { kind: Kind }>["inputs"];

export interface Start<Values> {
    kind: ScenarioKind;
    /** Called once, for the form's starting values. */
    values: () => Values;
    sheet: RateSheet;
    /** The scenario that was reopened, if one was. */
    saved?: SavedScenario;
    restart: () => void;
}

interface CalculatorStartProps<Kind, Values> {
    kind: Kind;
    scenarioId?: string;
    /** The values to start from, given what was last typed here. */
    fresh: (sheet: RateSheet, kept: Values | undefined) => Values;
    reopen: (inputs: InputsOf<Kind>, sheet: RateSheet) => Values;
    children: (start: Start<Values>) => ReactElement;
}

/** Holds a calculator back until its starting values are known. */
export function CalculatorStart<Kind extends ScenarioKind, Values>({
    kind,
    scenarioId,
    fresh,
    reopen,
    children,
}: CalculatorStartProps<Kind, Values>): ReactElement {
    const [round, setRound] = useState(0);
    const sheet = useRateSheet();
    const isSheetKnown = useApiQuery("GET /rate-sheet").isFetched;
    const isWorkingKnown = calculatorDrafts.useStore(({ status }) => status !== "loading");
    const listed = useSavedScenarios().scenarios.find(({ id }) => id === scenarioId);
    const query = useApiQuery("GET /scenarios/:id", {
        params: { id: scenarioId ?? "" },
        enabled: Boolean(scenarioId) && !listed,
    });
    const found = listed ?? query.data;
    const saved = found?.kind === kind ? found : undefined;

    const isWaiting = scenarioId ? !found : !isWorkingKnown || !(isSheetKnown || sheet.updatedAt);
    if (isWaiting) {
        return (
            <StackScreen title={CALCULATORS[kind].title}>
                {scenarioId ? <QueryState query={query} /> : <LoadingState />}
            </StackScreen>
        );
    }

    function values(): Values {
        if (saved) return reopen(saved.inputs as InputsOf<Kind>, sheet);
        const kept = round === 0 ? calculatorDrafts.useStore.getState().value[kind] : undefined;
        return fresh(sheet, kept as Values | undefined);
    }

    function restart(): void {
        void keepCalculatorDraft(kind, undefined);
        setRound(round + 1);
    }

    return <Fragment key={round}>{children({ kind, values, sheet, saved, restart })}</Fragment>;
}
