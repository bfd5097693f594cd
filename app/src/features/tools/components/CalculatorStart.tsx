import { EXAMPLE_RATE_SHEET, type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import type { Calculation, ScenarioKind } from "@mortgage/core/finance/calculators/scenario";
import { checkTyped } from "@mortgage/core/text/typed";
import { type ReactElement, useMemo, useState } from "react";
import type { FieldValues } from "react-hook-form";
import type { z } from "zod";
import type { TypedForm, Unfinished } from "@/components/form";
import { QueryState } from "@/components/QueryView";
import { LoadingState } from "@/components/States";
import { useApiQuery } from "@/data/api/queries";
import { fillIn, fingerprint, typedIn } from "../drafts";
import { differingFrom, type FilledIn } from "../hooks/useFilledIn";
import { type Reopened, useReopened } from "../hooks/useReopened";
import { useRateSheet } from "../hooks/useRateSheet";
import {
    type CalculatorDraft,
    calculatorDrafts,
    type DraftKey,
    keepCalculatorDraft,
} from "../storage/calculatorDrafts";
import type { SavedScenario } from "../storage/scenarios";
import { StackScreen } from "@/features/shell/StackScreen";
import { CALCULATORS } from "../calculators";
import { WithForm } from "./WithForm";

const GONE = { title: "This scenario has been deleted", message: "Your others are under Tools." };

type InputsOf<Kind> = Extract<Calculation, { kind: Kind }>["inputs"];

export interface Start<Checked> {
    kind: ScenarioKind;
    draftKey: DraftKey;
    /** What to save, and a name for it. */
    toScenario: (checked: Checked) => Calculation & { name: string };
    /** Those of the filled-in fields that the user had typed over when it opened. */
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

type FormSchema = z.ZodType<unknown, FieldValues>;
type ValuesOf<Schema> = Unfinished<z.input<Schema>>;

interface CalculatorStartProps<Kind, Schema extends FormSchema> {
    kind: Kind;
    schema: Schema;
    toScenario: Start<z.output<Schema>>["toScenario"];
    scenarioId?: string;
    /** Where its figures are kept between visits, if not under its kind. */
    draftKey?: DraftKey;
    /** The fields that follow the sheet, or the other values, until they are typed in. */
    fromSheet: (sheet: RateSheet, values?: ValuesOf<Schema>) => ValuesOf<Schema>;
    /** The other values to start from, given what was last here. */
    fresh: (
        kept: (ValuesOf<Schema> & CalculatorDraft) | undefined,
        sheet: RateSheet,
    ) => ValuesOf<Schema>;
    /** For a scenario that has no form of its own. */
    reopen: (inputs: InputsOf<Kind>, sheet: RateSheet) => ValuesOf<Schema>;
    children: (
        start: Start<z.output<Schema>>,
        form: TypedForm<z.input<Schema>, z.output<Schema>>,
    ) => ReactElement;
}

function Started<Kind extends ScenarioKind, Schema extends FormSchema>({
    kind,
    schema,
    toScenario,
    draftKey = kind,
    fromSheet,
    fresh,
    reopen,
    children,
    reopened,
    restart,
}: CalculatorStartProps<Kind, Schema> &
    Pick<Start<unknown>, "reopened" | "restart">): ReactElement {
    const today = useRateSheet();
    const [ownSheet, setOwnSheet] = useState(reopened && (reopened.scenario.sheet ?? today));
    const sheet = ownSheet ?? today;
    const filledIn = useMemo(() => fromSheet(sheet) as FilledIn, [fromSheet, sheet]);
    const filledInFor = (values: object): FilledIn => fromSheet(sheet, values as never) as FilledIn;

    /** Another program may have changed the inputs, and sent the form back as it was. */
    function fromScenario({ form, inputs }: SavedScenario): CalculatorDraft {
        const checked =
            Array.isArray(form?.typed) && checkTyped(schema, fillIn(form, filledInFor(form))).data;
        if (checked && fingerprint(toScenario(checked).inputs) === fingerprint(inputs)) return form;
        const values = reopen(inputs as InputsOf<Kind>, sheet) as object;
        return { ...values, typed: differingFrom(values, filledInFor(values)) };
    }

    function fromLastVisit(): CalculatorDraft {
        const kept = calculatorDrafts.useStore.getState().value[draftKey];
        const draft = fresh(kept as never, sheet) as object;
        const examples = fromSheet(EXAMPLE_RATE_SHEET) as FilledIn;
        return { ...draft, typed: typedIn(draft, filledIn, examples) };
    }

    const [{ values, typed }] = useState(() => {
        const draft = reopened ? fromScenario(reopened.scenario) : fromLastVisit();
        return {
            values: fillIn(draft, filledInFor(draft)) as ValuesOf<Schema>,
            typed: draft.typed ?? [],
        };
    });

    const made = reopened?.scenario;
    const isOlder = made?.sheet
        ? sheet.updatedAt !== today.updatedAt
        : (made?.createdAt ?? "") < (today.updatedAt ?? "");
    const takeTodaysSheet =
        ownSheet && today.updatedAt && isOlder ? () => setOwnSheet(undefined) : undefined;
    const start = {
        kind,
        draftKey,
        toScenario,
        typed,
        sheet,
        filledIn,
        takeTodaysSheet,
        reopened,
        restart,
    };
    return (
        <WithForm schema={schema} initial={values}>
            {(form) => children(start, form)}
        </WithForm>
    );
}

function Ready<Kind extends ScenarioKind, Schema extends FormSchema>({
    saved,
    ...props
}: CalculatorStartProps<Kind, Schema> & { saved?: ReturnType<typeof useReopened> }): ReactElement {
    const { kind, draftKey = kind } = props;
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
        else void keepCalculatorDraft(draftKey, undefined);
        setRound(round + 1);
    }

    return <Started key={round} {...props} reopened={reopened} restart={restart} />;
}

function Reopening<Kind extends ScenarioKind, Schema extends FormSchema>(
    props: CalculatorStartProps<Kind, Schema> & { scenarioId: string },
): ReactElement {
    return <Ready {...props} saved={useReopened(props.scenarioId)} />;
}

/** Holds a calculator back until its starting values are known. Only a saved one follows the list of scenarios. */
export function CalculatorStart<Kind extends ScenarioKind, Schema extends FormSchema>(
    props: CalculatorStartProps<Kind, Schema>,
): ReactElement {
    const { scenarioId } = props;
    return scenarioId ? <Reopening {...props} scenarioId={scenarioId} /> : <Ready {...props} />;
}
