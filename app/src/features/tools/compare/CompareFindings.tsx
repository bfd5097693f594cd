import { compareLoans } from "@mortgage/core/finance/compare/compare";
import { type ComparedLoan, type CompareResult } from "@mortgage/core/finance/compare/comparison";
import { compareSections } from "@mortgage/core/finance/compare/compareRows";
import { countOf, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { MAX_OPTIONS } from "@mortgage/core/finance/calculators/inputs";
import { type RateSheet, rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { less } from "@mortgage/core/finance/programs/rules";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { memo, type ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { Section } from "@/components/Section";
import { download } from "@/data/api/client";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { changeChoices, type CompareForm, type Comparison } from "./compareForm";
import { CostChart } from "./CostChart";
import { FigureTable } from "./FigureTable";
import { LoanCards } from "./LoanCards";
import { PaymentChart } from "./PaymentChart";

const HORIZONS = [3, 5, 7, 10, 15, 30];

const Horizon = memo(function Horizon({
    form,
    years,
}: {
    form: CompareForm;
    years: number;
}): ReactElement {
    const options = [...new Set([...HORIZONS, years])]
        .sort((a, b) => a - b)
        .map((value) => ({ value, label: countOf(value, "year") }));
    return (
        <Chips
            scroll
            label="Years you expect to keep the loan"
            options={options}
            value={years}
            onChange={(value) => form.setValue("horizonYears", value, { shouldDirty: true })}
        />
    );
});

const SharePdf = memo(function SharePdf({ form }: { form: CompareForm }): ReactElement {
    const share = useSaveFile("Loan comparison.pdf", "application/pdf", ({ inputs }: Comparison) =>
        download("POST /comparisons/pdf", { body: inputs }),
    );
    return (
        <Button
            kind="tinted"
            icon={Share}
            label={share.online ? "Share as a PDF" : "Share as a PDF when online"}
            busy={share.pending}
            disabled={!share.online}
            onPress={form.submit(share.run)}
        />
    );
});

interface FindingsProps {
    form: CompareForm;
    comparison: Comparison;
    onChange: (column: number) => void;
}

function Problems({
    form,
    comparison,
    loans,
}: Pick<FindingsProps, "form" | "comparison"> & { loans: ComparedLoan[] }): ReactElement[] {
    const { purpose, price } = comparison.inputs;
    function fixWith(column: number, downPayment: number): void {
        const own =
            purpose === "refinance" ? { loanAmount: less(price, downPayment) } : { downPayment };
        changeChoices(form, (all) =>
            all.map((each, index) => (index === column ? { ...each, ...own } : each)),
        );
    }
    return loans.flatMap(({ name, problems }, column) =>
        problems.map(({ rule, message, fix, downPayment }) => (
            <Banner
                key={`${column} ${rule}`}
                tone="warn"
                title={`${name} isn't allowed as entered`}
                message={downPayment === null ? `${message} ${fix}.` : message}
                action={
                    downPayment === null
                        ? undefined
                        : { label: fix, onPress: () => fixWith(column, downPayment) }
                }
            />
        )),
    );
}

/** Rates that were typed, or saved under an older sheet, are not the sheet's. */
function sourceOfRates(loans: ComparedLoan[], sheet: RateSheet): string {
    const others = loans.filter(({ program, rate }) => rate !== sheet.rates[program]);
    if (others.length === loans.length) return "";
    const except =
        others.length > 0 ? `, except ${others.map(({ name }) => name).join(" and ")}` : "";
    return ` ${rateSource(sheet)}${except}.`;
}

function TradeOff({ result }: { result: CompareResult }): ReactElement | null {
    if (result.tradeOff.length === 0) return null;
    return <Banner icon={Lightbulb} title="The trade-off" message={result.tradeOff.join(" ")} />;
}

export const CompareFindings = memo(function CompareFindings({
    form,
    comparison,
    onChange,
}: FindingsProps): ReactElement {
    const { inputs, sheet } = comparison;
    const result = compareLoans(inputs);
    const loans = result.options;
    const names = loans.map(({ name }) => name);
    const [monthly, closing, overTime] = compareSections(inputs, result, formatWholeDollars);
    return (
        <>
            <TradeOff result={result} />
            <Problems form={form} comparison={comparison} loans={loans} />
            <Section
                title={monthly.title}
                detail={`Green marks the best in each row. Tap a loan at the top to change it.${sourceOfRates(loans, sheet)}`}
            >
                <PaymentChart loans={loans} />
                <FigureTable rows={monthly.rows} names={names} />
            </Section>
            <Section title={closing.title}>
                <FigureTable rows={closing.rows} names={names} />
            </Section>
            <Section title={overTime.title} detail="How long do you expect to keep the loan?">
                <Horizon form={form} years={result.horizonYears} />
                <CostChart result={result} />
                <FigureTable rows={overTime.rows} names={names} />
            </Section>
            <Section title="The loans">
                <LoanCards
                    form={form}
                    loans={loans}
                    isPurchase={inputs.purpose !== "refinance"}
                    onChange={onChange}
                />
                {loans.length < MAX_OPTIONS && (
                    <Button
                        kind="outline"
                        icon={Plus}
                        label="Add a loan"
                        onPress={() => onChange(loans.length)}
                    />
                )}
                <SharePdf form={form} />
            </Section>
        </>
    );
});
