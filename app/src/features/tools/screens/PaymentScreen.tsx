import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { type PaymentInputs, paymentInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { calculatePayment } from "@mortgage/core/finance/calculators/payment";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { MoneyField, type TypedForm, type Unfinished, useCheckedValues } from "@/components/form";
import { Story } from "@/components/Story";
import { Section } from "@/components/Section";
import { Divider } from "@/components/Stack";
import { ValueRow } from "@/components/ValueRow";
import type { ScreenProps } from "@/navigation/params";
import { CalculatorFrame, LiveFigure } from "../components/CalculatorFrame";
import { NO_FIGURE } from "../calculators";
import { CalculatorStart, type Start } from "../components/CalculatorStart";
import { PmiField, RateAndTermFields, UpkeepFields } from "../components/fields";
import { PaymentRing } from "../components/PaymentRing";
import { useFaultsInside } from "../hooks/useFaultsInside";
import { WithForm } from "../components/WithForm";

type Values = Unfinished<PaymentInputs>;
type Props = { form: TypedForm<PaymentInputs, PaymentInputs> };

function Headline({ form }: Props): ReactElement {
    const inputs = useCheckedValues(form);
    const result = inputs && calculatePayment(inputs);
    return (
        <Story
            testID="headline"
            label="Monthly payment"
            figure={result ? formatToTheCent(result.total) : NO_FIGURE}
            detail={
                inputs
                    ? `${inputs.years} years at ${formatPercent(inputs.rate)}`
                    : "Fill in the loan below"
            }
        />
    );
}

function Live({ form }: Props): ReactElement {
    const inputs = useCheckedValues(form);
    return (
        <LiveFigure
            label="Monthly payment"
            figure={inputs && formatToTheCent(calculatePayment(inputs).total)}
        />
    );
}

function Breakdown({ form }: Props): ReactElement | null {
    const inputs = useCheckedValues(form);
    if (!inputs) return null;
    const result = calculatePayment(inputs);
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
}

function Extras({ form }: Props): ReactElement {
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

function PaymentCalculator({ start, form }: Props & { start: Start<Values> }): ReactElement {
    return (
        <CalculatorFrame
            start={start}
            form={form}
            live={<Live form={form} />}
            toScenario={(inputs) => ({
                kind: "payment",
                inputs,
                name: `${formatDollars(inputs.amount)} at ${formatPercent(inputs.rate)}`,
            })}
        >
            <Headline form={form} />
            <MoneyField form={form} name="amount" label="Loan amount" />
            <RateAndTermFields form={form} sheet={start.sheet} />
            <MenuGroup>
                <Extras form={form} />
            </MenuGroup>
            <Breakdown form={form} />
        </CalculatorFrame>
    );
}

function fromSheet({ rates }: RateSheet): Values {
    return { rate: rates.conventional30 };
}

export default function PaymentScreen({ scenarioId }: ScreenProps<"Payment">): ReactElement {
    return (
        <CalculatorStart<"payment", Values>
            kind="payment"
            scenarioId={scenarioId}
            fromSheet={fromSheet}
            fresh={(kept) => ({ years: 30, ...kept })}
            reopen={(inputs) => inputs}
        >
            {(start) => (
                <WithForm schema={paymentInputs} initial={start.values}>
                    {(form) => <PaymentCalculator start={start} form={form} />}
                </WithForm>
            )}
        </CalculatorStart>
    );
}
