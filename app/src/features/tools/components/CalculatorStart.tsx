import { EXAMPLE_RATE_SHEET, type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import type { Calculation, ScenarioKind } from "@mortgage/core/finance/calculators/scenario";
import { type ReactElement, useMemo, useState } from "react";
import { QueryState } from "@/components/QueryView";
import { LoadingState } from "@/components/States";
import { useApiQuery } from "@/data/api/queries";
import { differingFrom, type FilledIn } from "../hooks/useFilledIn";
import { type Reopened, useReopened } from "../hooks/useReopened";
import { useRateSheet } from "../hooks/useRateSheet";
import {
    type CalculatorDraft,
    calculatorDrafts,
    keepCalculatorDraft,
} from "../storage/calculatorDrafts";
import { StackScreen } from "@/features/shell/StackScreen";
import { CALCULATORS } from "../calculators";

const GONE = { title: "This scenario has been deleted", message: "Your others are under Tools." };

type InputsOf<Kind> = Extract<Calculation, { kind: Kind }>["inputs"];

export interface Start<Values> {
    kind: ScenarioKind;
    /** The form's starting values, and those of its filled-in fields that the user has typed over. */
    values: Values;
    typed: string[];
    /** Today's, or the one that a reopened scenario was made with. */
    sheet: RateSheet;
    filledIn: FilledIn;
    /** Set while a reopened scenario holds rates older than today's. */
    takeTodaysSheet?: () => void;
    reopened?: Reopened;
    /** Starts again: blank, or from the reopened scenario as it now stands. */
    restart: () => void;
}

interface CalculatorStartProps<Kind, Values> {
    kind: Kind;
    scenarioId?: string;
    /** The fields that follow the sheet until they are typed in. */
    fromSheet: (sheet: RateSheet) => Partial<Values>;
    /** The other values to start from, given what was last here. */
    fresh: (kept: Values | undefined) => Values;
    reopen: (inputs: InputsOf<Kind>, sheet: RateSheet) => Values;
    children: (start: Start<Values>) => ReactElement;
}

/** A draft that doesn't name what was typed takes any figure for typed that no known sheet gave. */
function typedIn(draft: CalculatorDraft, filledIn: FilledIn, examples: FilledIn): string[] {
    const notExamples = differingFrom(draft, examples);
    return (
        draft.typed ??
        differingFrom(draft, filledIn).filter((name) => name in draft && notExamples.includes(name))
    );
}

function Started<Kind extends ScenarioKind, Values extends object>({
    kind,
    fromSheet,
    fresh,
    reopen,
    children,
    reopened,
    restart,
}: CalculatorStartProps<Kind, Values> & Pick<Start<Values>, "reopened" | "restart">): ReactElement {
    const today = useRateSheet();
    const [ownSheet, setOwnSheet] = useState(reopened && (reopened.scenario.sheet ?? today));
    const sheet = ownSheet ?? today;
    const filledIn: FilledIn = useMemo(() => fromSheet(sheet), [fromSheet, sheet]);

    const [first] = useState(() => {
        if (reopened) {
            const values = reopen(reopened.scenario.inputs as InputsOf<Kind>, sheet);
            return { values, typed: differingFrom(values, filledIn) };
        }
        const draft = fresh(calculatorDrafts.useStore.getState().value[kind] as Values | undefined);
        const typed = typedIn(draft, filledIn, fromSheet(EXAMPLE_RATE_SHEET));
        const following = Object.entries(filledIn).filter(([name]) => !typed.includes(name));
        return { values: { ...draft, ...Object.fromEntries(following) }, typed };
    });

    const made = reopened?.scenario;
    const isOlder = made?.sheet
        ? sheet.updatedAt !== today.updatedAt
        : (made?.createdAt ?? "") < (today.updatedAt ?? "");
    const takeTodaysSheet =
        ownSheet && today.updatedAt && isOlder ? () => setOwnSheet(undefined) : undefined;
    return children({ ...first, kind, sheet, filledIn, takeTodaysSheet, reopened, restart });
}

function Ready<Kind extends ScenarioKind, Values extends object>({
    saved,
    ...props
}: CalculatorStartProps<Kind, Values> & { saved?: ReturnType<typeof useReopened> }): ReactElement {
    const { kind } = props;
    const [round, setRound] = useState(0);
    const sheet = useApiQuery("GET /rate-sheet");
    const isSheetKnown = sheet.isFetched || Boolean(sheet.data?.updatedAt);
    const isDraftKnown = calculatorDrafts.useStore(({ status }) => status !== "loading");
    const reopened = saved?.opened?.scenario.kind === kind ? saved.opened : undefined;

    const isWaiting = saved && !saved.opened;
    if (isWaiting || !isDraftKnown || !(isSheetKnown || reopened?.scenario.sheet)) {
        return (
            <StackScreen title={CALCULATORS[kind].title} gone={GONE}>
                {isWaiting ? <QueryState query={saved.query} /> : <LoadingState />}
            </StackScreen>
        );
    }

    function restart(): void {
        if (reopened) saved?.takeLatest();
        else void keepCalculatorDraft(kind, undefined);
        setRound(round + 1);
    }

    return <Started key={round} {...props} reopened={reopened} restart={restart} />;
}

function Reopening<Kind extends ScenarioKind, Values extends object>(
    props: CalculatorStartProps<Kind, Values> & { scenarioId: string },
): ReactElement {
    return <Ready {...props} saved={useReopened(props.scenarioId)} />;
}

/** Holds a calculator back until its starting values are known. Only a saved one follows the list of scenarios. */
export function CalculatorStart<Kind extends ScenarioKind, Values extends object>(
    props: CalculatorStartProps<Kind, Values>,
): ReactElement {
    const { scenarioId } = props;
    return scenarioId ? <Reopening {...props} scenarioId={scenarioId} /> : <Ready {...props} />;
}
