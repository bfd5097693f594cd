import { countOf } from "@mortgage/core/finance/money/format";
import type { Calculation } from "@mortgage/core/finance/calculators/scenario";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { leadOf } from "@mortgage/core/finance/compare/saving";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import FileSearch from "lucide-react-native/icons/file-search";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { Stack } from "@/components/Stack";
import { Button } from "@/components/Button";
import { Txt } from "@/components/Txt";
import { setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { CalculatorFrame, LiveFigure } from "../components/CalculatorFrame";
import { CalculatorStart, type Start } from "../components/CalculatorStart";
import {
    type CompareForm,
    compareForm,
    type CompareValues,
    type Comparison,
    LiveComparison,
    useComparison,
} from "./compareForm";
import { BLANK_VALUES, fromSheet, valuesOf, withBalance, withoutCopies } from "./startingValues";
import { followSheet, suggestLoans } from "./changeLoans";
import { FromApplication, StartFromApplication } from "./FromApplication";
import { EstimateSheet } from "./estimates/EstimateSheet";
import { valuesOfColumn } from "./estimates/estimateForm";
import { HomeFields } from "./HomeFields";
import { LoanSheet } from "./LoanSheet";
import { Details } from "../components/Details";
import { CompareDetails } from "./CompareDetails";
import { CompareStory } from "./CompareStory";
import { useLimitsInForm } from "../hooks/useLimitsInForm";
import { type CalculatorDraft, LINKED_COMPARISON } from "../storage/calculatorDrafts";

function Live(): ReactElement {
    const result = useComparison()?.result;
    if (!result) return <LiveFigure label="Lowest cost" />;
    return (
        <LiveFigure
            label={`Lowest cost over ${countOf(result.horizonYears, "year")}`}
            figure={leadOf(result)?.cheapest.name}
        />
    );
}

function LiveDetails(props: {
    form: CompareForm;
    onChange: (column: number) => void;
    onAddEstimate: () => void;
}): ReactElement {
    return (
        <Details of={useComparison()}>
            {(comparison) => <CompareDetails {...props} comparison={comparison} />}
        </Details>
    );
}

function toScenario({ inputs }: Comparison): Calculation & { name: string } {
    const what = inputs.purpose === "refinance" ? "refinance" : "home";
    return { kind: "compare", inputs, name: `${formatDollars(inputs.price)} ${what}` };
}

function CompareCalculator({
    start,
    form,
    linkedPrice,
}: {
    start: Start<Comparison>;
    form: CompareForm;
    linkedPrice?: number;
}): ReactElement {
    const hasLoans = useWatch({
        control: form.control,
        name: "choices",
        compute: (choices) => choices.length > 0,
    });
    useLimitsInForm(form, start.reopened);
    const [editing, setEditing] = useState<{ column: number; comparison: Comparison } | null>(null);
    const [estimate, setEstimate] = useState<{ column?: number } | null>(null);
    const edit = useCallback(
        (column: number) =>
            void form.submit((comparison) =>
                valuesOfColumn(comparison, column)
                    ? setEstimate({ column })
                    : setEditing({ column, comparison }),
            )(),
        [form],
    );
    // The home's fields start again, since an estimate may have replaced what they hold.
    const [round, setRound] = useState(0);
    function closeEstimate(): void {
        setEstimate(null);
        setRound(round + 1);
    }
    const addEstimate = useCallback(() => void form.submit(() => setEstimate({}))(), [form]);
    useEffect(() => {
        if (linkedPrice) setScreenParams({ price: undefined, linked: "yes" });
    }, [linkedPrice]);

    const fromApplication = start.draftKey === "compare" && !start.reopened && (
        <StartFromApplication hasLoans={hasLoans} />
    );
    return (
        <LiveComparison form={form}>
            <CalculatorFrame
                start={start}
                form={form}
                scrollKey={hasLoans ? "answer" : undefined}
                dropRates={() => followSheet(form)}
                live={<Live />}
                footer={
                    !hasLoans && (
                        <Button
                            icon={Sparkles}
                            label="Compare loans"
                            onPress={suggestLoans(form)}
                        />
                    )
                }
            >
                {hasLoans ? (
                    <CompareStory form={form} onChange={edit} />
                ) : (
                    <Stack gap="xs">
                        <Txt variant="heading" level={2}>
                            Which loan costs least?
                        </Txt>
                        <Txt tone="secondary">
                            Describe the home, and see up to four loans that suit it side by side.
                        </Txt>
                    </Stack>
                )}
                <HomeFields key={round} form={form} sheet={start.sheet} hasLoans={hasLoans} />
                {hasLoans ? (
                    <>
                        {fromApplication}
                        <LiveDetails form={form} onChange={edit} onAddEstimate={addEstimate} />
                    </>
                ) : (
                    <Stack gap="xs">
                        {fromApplication}
                        <Button
                            kind="text"
                            size="small"
                            icon={FileSearch}
                            label="Add a lender's estimate"
                            onPress={() => setEstimate({})}
                        />
                    </Stack>
                )}
                {estimate && <EstimateSheet {...estimate} form={form} onClose={closeEstimate} />}
                {editing && <LoanSheet {...editing} form={form} onClose={() => setEditing(null)} />}
            </CalculatorFrame>
        </LiveComparison>
    );
}

export default function CompareScreen({
    scenarioId,
    price,
    linked,
    fromApplication,
    programs,
}: ScreenProps<"Compare">): ReactElement {
    function fresh(
        kept: (CompareValues & CalculatorDraft) | undefined,
        sheet: RateSheet,
    ): CompareValues {
        if (price || !kept) return { ...BLANK_VALUES, price: price || undefined };
        return withBalance(kept.typed ? kept : withoutCopies(kept, sheet));
    }
    if (fromApplication) return <FromApplication programs={programs} />;
    return (
        <CalculatorStart
            kind="compare"
            schema={compareForm}
            toScenario={toScenario}
            scenarioId={scenarioId}
            draftKey={price || linked ? LINKED_COMPARISON : undefined}
            fromSheet={fromSheet}
            fresh={fresh}
            reopen={valuesOf}
        >
            {(start, form) => <CompareCalculator start={start} linkedPrice={price} form={form} />}
        </CalculatorStart>
    );
}
