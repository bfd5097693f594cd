import { compareLoans } from "@mortgage/core/finance/compare/compare";
import { countOf } from "@mortgage/core/finance/money/format";
import type { CompareInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { lowest } from "@mortgage/core/finance/compare/tradeOff";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { Stack } from "@/components/Stack";
import { Button } from "@/components/Button";
import { useCheckedValues } from "@/components/form";
import { Txt } from "@/components/Txt";
import { setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { CalculatorFrame, LiveFigure } from "../components/CalculatorFrame";
import { CalculatorStart, type Start } from "../components/CalculatorStart";
import {
    BLANK_VALUES,
    changeChoices,
    type CompareForm,
    compareForm,
    type CompareValues,
    type Comparison,
    fromSheet,
    suggestLoans,
    valuesOf,
} from "./compareForm";
import { HomeFields } from "./HomeFields";
import { LoanSheet } from "./LoanSheet";
import { Details } from "../components/Details";
import { CompareDetails } from "./CompareDetails";
import { CompareStory } from "./CompareStory";
import { WithForm } from "../components/WithForm";

function Live({ form }: { form: CompareForm }): ReactElement {
    const inputs = useCheckedValues(form)?.inputs;
    if (!inputs) return <LiveFigure label="Lowest cost" />;
    const { options, horizonYears } = compareLoans(inputs);
    const allowed = options.filter(({ problems }) => problems.length === 0);
    return (
        <LiveFigure
            label={`Lowest cost over ${countOf(horizonYears, "year")}`}
            figure={allowed.length > 0 ? lowest(allowed, "horizonCost").name : undefined}
        />
    );
}

function LiveDetails(props: {
    form: CompareForm;
    onChange: (column: number) => void;
}): ReactElement {
    return (
        <Details of={useCheckedValues(props.form)}>
            {(comparison) => <CompareDetails {...props} comparison={comparison} />}
        </Details>
    );
}

function scenarioOf(inputs: CompareInputs): {
    kind: "compare";
    inputs: CompareInputs;
    name: string;
} {
    const what = inputs.purpose === "refinance" ? "refinance" : "home";
    return { kind: "compare", inputs, name: `${formatDollars(inputs.price)} ${what}` };
}

function CompareCalculator({
    start,
    form,
    linkedPrice,
}: {
    start: Start<CompareValues>;
    form: CompareForm;
    linkedPrice?: number;
}): ReactElement {
    const hasLoans = useWatch({ control: form.control, name: "choices" }).length > 0;
    const [editing, setEditing] = useState<{ column: number; comparison: Comparison } | null>(null);
    const edit = useCallback(
        (column: number) => void form.submit((comparison) => setEditing({ column, comparison }))(),
        [form],
    );
    useEffect(() => {
        if (linkedPrice) setScreenParams({ price: undefined });
    }, [linkedPrice]);

    return (
        <CalculatorFrame
            start={start}
            form={form}
            toScenario={({ inputs }) => scenarioOf(inputs)}
            scrollKey={hasLoans ? "answer" : undefined}
            dropRates={() =>
                changeChoices(form, (all) =>
                    all.map((each) => ({
                        ...each,
                        rate: undefined,
                        armIndex: undefined,
                        armMargin: undefined,
                    })),
                )
            }
            live={<Live form={form} />}
            footer={
                !hasLoans && (
                    <Button icon={Sparkles} label="Compare loans" onPress={suggestLoans(form)} />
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
            <HomeFields form={form} sheet={start.sheet} hasLoans={hasLoans} />
            {hasLoans && <LiveDetails form={form} onChange={edit} />}
            {editing && <LoanSheet {...editing} form={form} onClose={() => setEditing(null)} />}
        </CalculatorFrame>
    );
}

export default function CompareScreen({ scenarioId, price }: ScreenProps<"Compare">): ReactElement {
    function fresh(kept = BLANK_VALUES): CompareValues {
        return price ? { ...BLANK_VALUES, price } : kept;
    }
    return (
        <CalculatorStart
            kind="compare"
            scenarioId={scenarioId}
            fromSheet={fromSheet}
            fresh={fresh}
            reopen={valuesOf}
        >
            {(start) => (
                <WithForm schema={compareForm} initial={start.values}>
                    {(form) => <CompareCalculator start={start} linkedPrice={price} form={form} />}
                </WithForm>
            )}
        </CalculatorStart>
    );
}
