import { calculateAffordability } from "@mortgage/core/finance/afford/afford";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { type ReactElement, useEffect } from "react";
import { useCheckedValues } from "@/components/form";
import { setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { CalculatorFrame, LiveFigure } from "../components/CalculatorFrame";
import { CalculatorStart, type Start } from "../components/CalculatorStart";
import { AffordFields } from "./AffordFields";
import {
    type AffordForm,
    affordForm,
    type AffordValues,
    BLANK_VALUES,
    fromSheet,
    valuesOf,
} from "./affordForm";
import { type PriceForm, priceForm } from "./PriceCheck";
import { Details } from "../components/Details";
import { AffordDetails } from "./AffordDetails";
import { AffordStory } from "./AffordStory";
import { WithForm } from "../components/WithForm";

function Live({ form }: { form: AffordForm }): ReactElement {
    const inputs = useCheckedValues(form);
    const result = inputs && calculateAffordability(inputs);
    const figure =
        result && (result.affordable ? formatDollars(result.maxPrice) : "Not affordable");
    return <LiveFigure label="Maximum price" figure={figure} />;
}

function LiveDetails({
    form,
    ...props
}: {
    form: AffordForm;
    sheet: RateSheet;
    home: PriceForm;
}): ReactElement {
    return (
        <Details of={useCheckedValues(form)}>
            {(inputs) => <AffordDetails {...props} inputs={inputs} />}
        </Details>
    );
}

function AffordCalculator({
    start,
    form,
    home,
    linkedName,
}: {
    start: Start<AffordValues>;
    form: AffordForm;
    home: PriceForm;
    linkedName?: string;
}): ReactElement {
    useEffect(() => {
        if (linkedName) setScreenParams({ clientName: undefined });
    }, [linkedName]);
    return (
        <CalculatorFrame
            start={start}
            form={form}
            live={<Live form={form} />}
            toScenario={(inputs) => ({
                kind: "afford",
                inputs,
                name: inputs.clientName || "My budget",
            })}
        >
            <AffordStory form={form} home={home} />
            <AffordFields form={form} sheet={start.sheet} />
            <LiveDetails form={form} sheet={start.sheet} home={home} />
        </CalculatorFrame>
    );
}

export default function AffordabilityScreen({
    scenarioId,
    clientName,
    price,
}: ScreenProps<"Affordability">): ReactElement {
    function fresh(kept?: AffordValues): AffordValues {
        // One client's figures must never appear under another's name.
        const isSameClient = !clientName || clientName === kept?.clientName;
        return kept && isSameClient ? kept : { ...BLANK_VALUES, clientName };
    }
    return (
        <CalculatorStart
            kind="afford"
            scenarioId={scenarioId}
            fromSheet={fromSheet}
            fresh={fresh}
            reopen={valuesOf}
        >
            {(start) => (
                <WithForm schema={affordForm} initial={start.values}>
                    {(form) => (
                        <WithForm schema={priceForm} initial={{ price: price || undefined }}>
                            {(home) => (
                                <AffordCalculator
                                    start={start}
                                    home={home}
                                    linkedName={clientName}
                                    form={form}
                                />
                            )}
                        </WithForm>
                    )}
                </WithForm>
            )}
        </CalculatorStart>
    );
}
