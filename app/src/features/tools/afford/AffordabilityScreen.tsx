import { type AffordResult, calculateAffordability } from "@mortgage/core/finance/afford/afford";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { memo, type ReactElement, useEffect } from "react";
import { useCheckedValues, useTypedForm } from "@/components/form";
import { Story } from "@/components/Story";
import { setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { CalculatorFrame, LiveFigure } from "../components/CalculatorFrame";
import { NO_FIGURE } from "../calculators";
import { CalculatorStart, type Start } from "../components/CalculatorStart";
import { useTrailing } from "../hooks/useTrailing";
import { AffordFields } from "./AffordFields";
import {
    type AffordForm,
    affordForm,
    type AffordValues,
    BLANK_VALUES,
    fromSheet,
    valuesOf,
} from "./affordForm";
import { Levers } from "./Levers";
import { MaxPriceDetails } from "./MaxPriceDetails";
import { PriceCheckCard, type PriceForm, priceForm } from "./PriceCheckCard";
import { ProgramTable } from "./ProgramTable";

function Headline({ form, home }: { form: AffordForm; home: PriceForm }): ReactElement {
    const price = useCheckedValues(home)?.price;
    const inputs = useCheckedValues(form);
    const result = inputs && calculateAffordability(inputs);
    const purchase = result?.atMaxPrice;
    if (result && !purchase) {
        return (
            <Story
                testID="headline"
                label="Maximum price"
                figure="Not affordable at these inputs"
                tone="bad"
            />
        );
    }
    const stats = [
        { label: "Maximum payment", value: result && formatDollars(result.maxPayment) },
        { label: "Loan", value: purchase && formatWholeDollars(purchase.loanAmount) },
        { label: "Cash to close", value: purchase && formatWholeDollars(purchase.cashToClose) },
    ];
    return (
        <Story
            testID="headline"
            label={inputs?.clientName ? `Maximum price for ${inputs.clientName}` : "Maximum price"}
            figure={result ? formatDollars(result.maxPrice) : NO_FIGURE}
            detail={result ? remarkOn(result, price) : "Start with the income below"}
            stats={stats.map(({ label, value }) => ({ label, value: value ?? NO_FIGURE }))}
        />
    );
}

function remarkOn({ comfortablePrice, maxPrice }: AffordResult, price?: number): string {
    if (price && price > maxPrice) return `The ${formatDollars(price)} home is over it`;
    if (comfortablePrice === null) {
        return price ? `The ${formatDollars(price)} home fits` : "With tax and insurance counted";
    }
    return comfortablePrice > 0
        ? `Comfortable up to ${formatDollars(comfortablePrice)}`
        : "But living expenses leave no room for it";
}

function Live({ form }: { form: AffordForm }): ReactElement {
    const inputs = useCheckedValues(form);
    const result = inputs && calculateAffordability(inputs);
    const figure =
        result && (result.affordable ? formatDollars(result.maxPrice) : "Not affordable");
    return <LiveFigure label="Maximum price" figure={figure} />;
}

interface FindingsProps {
    inputs: AffordInputs;
    sheet: RateSheet;
    home: PriceForm;
}

const Findings = memo(function Findings({ inputs, sheet, home }: FindingsProps): ReactElement {
    const result = calculateAffordability(inputs);
    return (
        <>
            <MaxPriceDetails result={result} />
            <PriceCheckCard form={home} inputs={inputs} maxPrice={result.maxPrice} />
            <Levers inputs={inputs} />
            <ProgramTable inputs={inputs} sheet={sheet} />
        </>
    );
});

function LiveFindings({
    form,
    ...props
}: Omit<FindingsProps, "inputs"> & { form: AffordForm }): ReactElement | null {
    const inputs = useTrailing(useCheckedValues(form));
    return inputs ? <Findings {...props} inputs={inputs} /> : null;
}

function AffordCalculator({
    start,
    price,
}: {
    start: Start<AffordValues>;
    price?: number;
}): ReactElement {
    const form = useTypedForm(affordForm, start.values);
    const home = useTypedForm(priceForm, { price: price || undefined });
    useEffect(() => setScreenParams({ clientName: undefined }), []);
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
            <Headline form={form} home={home} />
            <AffordFields form={form} sheet={start.sheet} />
            <LiveFindings form={form} sheet={start.sheet} home={home} />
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
            {(start) => <AffordCalculator start={start} price={price} />}
        </CalculatorStart>
    );
}
