import { countOf, formatToTheCent } from "@mortgage/core/finance/money/format";
import { refinanceFields, type RefinanceInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import {
    calculateRefinance,
    type RefinanceResult,
} from "@mortgage/core/finance/calculators/refinance";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { ProgressBar } from "@/components/ProgressBar";
import { Banner } from "@/components/Banner";
import { Columns } from "@/components/Columns";
import {
    ChipsField,
    IntegerField,
    MoneyField,
    PercentField,
    SelectField,
    type TypedForm,
    type Unfinished,
} from "@/components/form";
import { Stat, Story } from "@/components/Story";
import { Row, Stack } from "@/components/Stack";
import { ValueRow } from "@/components/ValueRow";
import type { ScreenProps } from "@/navigation/params";
import { CalculatorFrame, LiveFigure } from "../components/CalculatorFrame";
import { NO_FIGURE } from "../calculators";
import { CalculatorStart, type Start } from "../components/CalculatorStart";
import { rateHint, TERM_OPTIONS } from "../components/fields";
import { useFaultsInside } from "../hooks/useFaultsInside";
import { createLiveResult } from "../components/liveResult";

const { shape } = refinanceFields;
const both = refinanceFields.pick({ closingCosts: true, oldMonthsLeft: true, newYears: true });

const refinanceForm = z
    .discriminatedUnion("from", [
        both.extend({
            from: z.literal("payments"),
            oldPayment: shape.oldPayment.unwrap(),
            newPayment: shape.newPayment.unwrap(),
        }),
        both.extend({
            from: z.literal("loans"),
            balance: shape.balance.unwrap(),
            oldRate: shape.oldRate.unwrap(),
            newRate: shape.newRate.unwrap(),
            oldMonthsLeft: shape.oldMonthsLeft.unwrap(),
            newYears: shape.newYears.unwrap(),
        }),
    ])
    .transform((values): RefinanceInputs => refinanceFields.parse(values));

type Values = Unfinished<z.input<typeof refinanceForm>>;
type Props = { form: TypedForm<z.input<typeof refinanceForm>, RefinanceInputs> };

const SOURCES = [
    { value: "payments", label: "Two payments" },
    { value: "loans", label: "Two loans" },
];

const [LiveRefinance, useResult] = createLiveResult(calculateRefinance);

function headlineOf(result?: RefinanceResult): { label: string; figure: string } {
    return {
        label: result && result.monthlySavings <= 0 ? "Monthly cost" : "Monthly savings",
        figure: result ? formatDollars(Math.abs(result.monthlySavings)) : NO_FIGURE,
    };
}

function breakEvenOf({ breakEvenMonths }: RefinanceResult): string {
    if (breakEvenMonths === null) return "No break-even: the payment doesn't fall";
    if (breakEvenMonths === 0) return "You save from the first month";
    return `Break-even at ${countOf(breakEvenMonths, "month")}`;
}

function money(dollars?: number | null): string {
    return typeof dollars === "number" ? formatToTheCent(Math.abs(dollars)) : NO_FIGURE;
}

function Headline(): ReactElement {
    const result = useResult();
    const most = Math.max(result?.oldPayment ?? 0, result?.newPayment ?? 0, 1);
    return (
        <Story
            testID="headline"
            {...headlineOf(result)}
            unit={result && "a month"}
            detail={result ? breakEvenOf(result) : "Fill in the old and the new below"}
            tone={result && result.monthlySavings > 0 ? "good" : undefined}
        >
            <ProgressBar
                label="The new payment, with a tick at the old"
                fraction={(result?.newPayment ?? 0) / most}
                limit={result && result.oldPayment / most}
            />
            <Row spread wrap>
                <Stat label="New loan, a month" value={money(result?.newPayment)} />
                <Stat label="Old loan, at the tick" value={money(result?.oldPayment)} />
            </Row>
        </Story>
    );
}

function Live(): ReactElement {
    return <LiveFigure {...headlineOf(useResult())} />;
}

function HigherTotal(): ReactElement | null {
    const result = useResult();
    const difference = result?.lifetimeDifference ?? 0;
    if (!result || difference >= 0 || result.monthlySavings <= 0) return null;
    return (
        <Banner
            tone="warn"
            title="A lower payment, but a higher total"
            message={`Your payment falls, but you pay ${formatDollars(-difference)} more over the life of the loan.`}
        />
    );
}

function TermFields({ form, optional }: Props & { optional?: boolean }): ReactElement {
    return (
        <>
            <IntegerField
                form={form}
                name="oldMonthsLeft"
                label="Months left on the old loan"
                optional={optional}
            />
            <SelectField form={form} name="newYears" label="New term" options={TERM_OPTIONS} />
        </>
    );
}

/** From two payments the terms matter only to the lifetime figures, so they are asked for here. */
function Lifetime({ form, asksTerms }: Props & { asksTerms: boolean }): ReactElement {
    const held = useFaultsInside(form, ["oldMonthsLeft", "newYears"]);
    const { oldLifetime, newLifetime, lifetimeDifference } = useResult() ?? {};
    const difference = lifetimeDifference ?? undefined;
    const isDearer = (difference ?? 0) < 0;
    return (
        <Fold
            {...(asksTerms && held)}
            title="Over the life of the loan"
            detail={
                difference === undefined
                    ? "Needs the months left on the old loan"
                    : `${isDearer ? "Costs" : "Saves"} ${formatDollars(Math.abs(difference))} in all`
            }
        >
            {asksTerms && <TermFields optional form={form} />}
            <Stack gap="sm">
                <ValueRow label="Old payments left" value={money(oldLifetime)} />
                <ValueRow label="New payments and costs" value={money(newLifetime)} />
                <ValueRow
                    strong
                    label={isDearer ? "Lifetime cost" : "Lifetime savings"}
                    tone={difference && !isDearer ? "good" : undefined}
                    value={money(difference)}
                />
            </Stack>
        </Fold>
    );
}

function RefinanceCalculator({
    start,
    form,
}: Props & { start: Start<RefinanceInputs> }): ReactElement {
    const fromLoans = useWatch({ control: form.control, name: "from" }) === "loans";
    return (
        <LiveRefinance form={form}>
            <CalculatorFrame start={start} form={form} live={<Live />}>
                <Headline />
                <ChipsField form={form} name="from" label="Work it out from" options={SOURCES} />
                {fromLoans && (
                    <>
                        <MoneyField form={form} name="balance" label="Balance owed" />
                        <Columns>
                            <PercentField form={form} name="oldRate" label="Old rate" />
                            <PercentField
                                form={form}
                                name="newRate"
                                label="New rate"
                                hint={rateHint(start.sheet)}
                            />
                        </Columns>
                    </>
                )}
                {!fromLoans && (
                    <Columns>
                        <MoneyField
                            form={form}
                            name="oldPayment"
                            label="Old payment"
                            hint="Principal and interest"
                        />
                        <MoneyField
                            form={form}
                            name="newPayment"
                            label="New payment"
                            hint="Principal and interest"
                        />
                    </Columns>
                )}
                <MoneyField form={form} name="closingCosts" label="Closing costs" />
                {fromLoans && <TermFields form={form} />}
                <MenuGroup>
                    <Lifetime form={form} asksTerms={!fromLoans} />
                </MenuGroup>
                <HigherTotal />
            </CalculatorFrame>
        </LiveRefinance>
    );
}

function fromSheet({ rates }: RateSheet): Values {
    return { newRate: rates.conventional30 };
}

export default function RefinanceScreen({ scenarioId }: ScreenProps<"Refinance">): ReactElement {
    return (
        <CalculatorStart
            schema={refinanceForm}
            toScenario={(inputs) => ({ kind: "refi", inputs, name: "Refinance" })}
            kind="refi"
            scenarioId={scenarioId}
            fromSheet={fromSheet}
            fresh={(kept) => kept ?? { from: "payments", newYears: 30 as const }}
            reopen={(inputs) => {
                const { oldPayment, newPayment } = calculateRefinance(inputs);
                const fromLoans =
                    inputs.oldPayment === undefined && inputs.newPayment === undefined;
                return {
                    ...inputs,
                    oldPayment,
                    newPayment,
                    from: fromLoans ? "loans" : "payments",
                };
            }}
        >
            {(start, form) => <RefinanceCalculator start={start} form={form} />}
        </CalculatorStart>
    );
}
