import { formatToTheCent } from "@mortgage/core/finance/money/format";
import {
    type PaymentInputs,
    paymentInputs,
    refuse,
} from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { calculatePayment, type PaymentResult } from "@mortgage/core/finance/calculators/payment";
import type { Calculation } from "@mortgage/core/finance/calculators/scenario";
import { FIGURES } from "@mortgage/core/finance/programs/programs";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import { memo, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { MoneyField, type TypedForm, type Unfinished } from "@/components/form";
import { Story } from "@/components/Story";
import { Section } from "@/components/Section";
import { Divider } from "@/components/Stack";
import { ValueRow } from "@/components/ValueRow";
import type { ScreenProps } from "@/navigation/params";
import { CalculatorFrame, LiveFigure } from "../components/CalculatorFrame";
import { NO_FIGURE } from "../calculators";
import { CalculatorStart, type Start } from "../components/CalculatorStart";
import { Details } from "../components/Details";
import { PmiField, RateAndTermFields, UpkeepFields } from "../components/fields";
import { PaymentRing } from "../components/PaymentRing";
import { useFaultsInside } from "../hooks/useFaultsInside";
import { createLiveResult } from "../components/liveResult";

type Values = Unfinished<PaymentInputs>;
type Props = { form: TypedForm<PaymentInputs, PaymentInputs> };

const paymentForm = paymentInputs.superRefine(({ amount, homeValue = Infinity }, context) => {
    if (context.issues.length === 0 && homeValue < amount)
        refuse(context, ["homeValue"], "The home's value can't be less than the loan");
});

const [LivePayment, usePayment] = createLiveResult((inputs: PaymentInputs) => ({
    inputs,
    result: calculatePayment(inputs),
}));

function Headline(): ReactElement {
    const { inputs, result } = usePayment() ?? {};
    return (
        <Story
            testID="headline"
            label="Monthly payment"
            figure={result ? formatToTheCent(result.total) : NO_FIGURE}
            detail={
                inputs
                    ? `${inputs.years} years at ${formatPercent(inputs.rate)}`
                    : "Finish the figures below"
            }
        />
    );
}

function Live(): ReactElement {
    const { inputs, result } = usePayment() ?? {};
    const isLeftOut = inputs?.mortgageInsuranceRate && !result?.mortgageInsurance;
    return (
        <LiveFigure
            label={isLeftOut ? "Without mortgage insurance" : "Monthly payment"}
            figure={result && formatToTheCent(result.total)}
        />
    );
}

/** Says why a typed rate of mortgage insurance adds nothing. */
function UnusedInsurance(): ReactElement | null {
    const { inputs, result } = usePayment() ?? {};
    if (!inputs?.mortgageInsuranceRate || result?.mortgageInsurance) return null;
    return inputs.homeValue === undefined ? (
        <Banner
            tone="warn"
            title="Mortgage insurance isn't counted yet"
            message="Enter the home's value, which decides whether it applies."
        />
    ) : (
        <Banner
            message={`No mortgage insurance is due: the loan is ${FIGURES.pmi.aboveLtv}% of the home's value or less.`}
        />
    );
}

function Breakdown(): ReactElement {
    return <Details of={usePayment()}>{(payment) => <WhereItGoes {...payment} />}</Details>;
}

const WhereItGoes = memo(function WhereItGoes({
    inputs,
    result,
}: {
    inputs: PaymentInputs;
    result: PaymentResult;
}): ReactElement {
    return (
        <Section title="Where it goes">
            <PaymentRing payment={result} loanAmount={inputs.amount} rate={inputs.rate} />
            <Divider />
            <ValueRow
                label={`Interest over ${inputs.years} years`}
                value={formatToTheCent(result.totalInterest)}
            />
        </Section>
    );
});

function Extras({ form }: Props): ReactElement {
    // The loan can put the home's value at fault.
    useWatch({ control: form.control, name: "amount" });
    const held = useFaultsInside(form, [
        "homeValue",
        "taxPerYear",
        "insurancePerYear",
        "hoaPerMonth",
        "mortgageInsuranceRate",
    ]);
    return (
        <Fold
            {...held}
            title="Tax, insurance and HOA dues"
            detail="Add them to see your whole payment"
        >
            <MoneyField form={form} name="taxPerYear" label="Property tax a year" />
            <UpkeepFields form={form} />
            <MoneyField
                form={form}
                name="homeValue"
                label="Home value"
                hint="Shows whether mortgage insurance applies"
            />
            <PmiField form={form} />
        </Fold>
    );
}

function PaymentCalculator({ start, form }: Props & { start: Start<PaymentInputs> }): ReactElement {
    return (
        <LivePayment form={form}>
            <CalculatorFrame start={start} form={form} live={<Live />}>
                <Headline />
                <MoneyField form={form} name="amount" label="Loan amount" />
                <RateAndTermFields form={form} sheet={start.sheet} />
                <MenuGroup>
                    <Extras form={form} />
                </MenuGroup>
                <UnusedInsurance />
                <Breakdown />
            </CalculatorFrame>
        </LivePayment>
    );
}

function toScenario(inputs: PaymentInputs): Calculation & { name: string } {
    const name = `${formatDollars(inputs.amount)} at ${formatPercent(inputs.rate)}`;
    return { kind: "payment", inputs, name };
}

function fromSheet({ rates }: RateSheet): Values {
    return { rate: rates.conventional30 };
}

export default function PaymentScreen({ scenarioId }: ScreenProps<"Payment">): ReactElement {
    return (
        <CalculatorStart
            schema={paymentForm}
            toScenario={toScenario}
            kind="payment"
            scenarioId={scenarioId}
            fromSheet={fromSheet}
            fresh={(kept) => ({ years: 30 as const, ...kept })}
            reopen={(inputs) => inputs}
        >
            {(start, form) => <PaymentCalculator start={start} form={form} />}
        </CalculatorStart>
    );
}
