import { amount } from "@mortgage/core/api/fields";
import { outlookAt } from "@mortgage/core/finance/afford/affordFit";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { type ReactElement, useEffect } from "react";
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
    LiveAffordability,
    useAffordability,
    valuesOf,
} from "./affordForm";
import { Details } from "../components/Details";
import { AffordDetails } from "./AffordDetails";
import { AffordStory } from "./AffordStory";
import { usePlace } from "./usePlace";
import { FIGURE_NAMES } from "./wording";

function Live({ sheet }: { sheet: RateSheet }): ReactElement {
    const { inputs, result } = useAffordability() ?? {};
    const outlook = inputs && result && outlookAt(result.maxPrice, inputs, sheet);
    const figure =
        result && (result.affordable ? formatDollars(result.maxPrice) : "Not affordable");
    const label = result?.affordable ? FIGURE_NAMES[outlook!.verdict] : FIGURE_NAMES.fits;
    return <LiveFigure label={label} figure={figure} />;
}

function LiveDetails(props: { form: AffordForm; sheet: RateSheet }): ReactElement {
    return (
        <Details of={useAffordability()}>
            {(figures) => <AffordDetails {...props} {...figures} />}
        </Details>
    );
}

interface AffordCalculatorProps {
    start: Start<AffordInputs>;
    form: AffordForm;
    /** Its address holds figures, which the form has now taken. */
    isLinked: boolean;
}

function AffordCalculator({ start, form, isLinked }: AffordCalculatorProps): ReactElement {
    useEffect(() => {
        if (isLinked) setScreenParams({ clientName: undefined, price: undefined });
    }, [isLinked]);
    const { sheet } = start;
    const filledIn = usePlace(form, start);
    return (
        <LiveAffordability form={form}>
            <CalculatorFrame
                start={{ ...start, filledIn }}
                form={form}
                live={<Live sheet={sheet} />}
            >
                <AffordStory form={form} sheet={sheet} />
                <AffordFields form={form} sheet={sheet} />
                <LiveDetails form={form} sheet={sheet} />
            </CalculatorFrame>
        </LiveAffordability>
    );
}

export default function AffordabilityScreen({
    scenarioId,
    clientId,
    clientName,
    price,
}: ScreenProps<"Affordability">): ReactElement {
    function fresh(kept?: AffordValues): AffordValues {
        // One client's figures must never appear under another's name.
        const isSameClient = clientId || !clientName || clientName === kept?.clientName;
        const own = kept && isSameClient ? kept : BLANK_VALUES;
        const values = { ...own, clientName: own.clientName || clientName };
        const checkedPrice = amount.safeParse(price).data;
        return checkedPrice ? { ...values, checkedPrice } : values;
    }
    return (
        <CalculatorStart
            kind="afford"
            schema={affordForm}
            toScenario={(inputs) => ({
                kind: "afford",
                inputs,
                name: inputs.clientName || "My budget",
            })}
            scenarioId={scenarioId}
            draftKey={clientId ? `afford/${clientId}` : undefined}
            fromSheet={fromSheet}
            fresh={fresh}
            reopen={valuesOf}
        >
            {(start, form) => (
                <AffordCalculator
                    start={start}
                    form={form}
                    isLinked={Boolean(clientName || price)}
                />
            )}
        </CalculatorStart>
    );
}
