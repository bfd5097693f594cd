import { loanNames } from "@mortgage/core/finance/compare/compare";
import type { ComparedLoan } from "@mortgage/core/finance/compare/comparison";
import { NOT_WORKED_OUT } from "@mortgage/core/finance/compare/printedRows";
import { describeRefinancing } from "@mortgage/core/finance/compare/refinancing";
import { COST_PARTS, costLayers } from "@mortgage/core/finance/compare/saving";
import { countOf } from "@mortgage/core/finance/money/format";
import { type RateSheet, rateSource } from "@mortgage/core/finance/programs/rateSheet";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { memo, type ReactElement, type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { DEFAULT_HORIZON_YEARS } from "@mortgage/core/finance/programs/quote";
import { View } from "react-native";
import { Stack } from "@/components/Stack";
import { useTextScale } from "@/device/accessibility/textSize";
import { Banner } from "@/components/Banner";
import { Chips } from "@/components/Chips";
import { Insight } from "@/components/Insight";
import { Story } from "@/components/Story";
import { Txt } from "@/components/Txt";
import { usePartColors } from "@/theme/charts";
import { NO_FIGURE } from "../calculators";
import { type CompareForm, useComparison } from "./compareForm";
import { LoanHeads } from "./LoanHeads";
import { StackedBars } from "./StackedBars";
import { type Verdict, verdictOf } from "./verdict";
import { useCardWidth } from "./columns";

const HORIZONS = [3, 5, 7, 10, 15, 30];

const UNFINISHED: Verdict = {
    label: "The cheapest loan saves",
    figure: NO_FIGURE,
    detail: "Finish the home's figures below, and the loans will be compared again.",
};

const Horizon = memo(function Horizon({ form }: { form: CompareForm }): ReactElement {
    const years =
        useWatch({ control: form.control, name: "horizonYears" }) ?? DEFAULT_HORIZON_YEARS;
    const options = [...new Set([...HORIZONS, years])]
        .sort((a, b) => a - b)
        .map((value) => ({ value, label: countOf(value, "year") }));
    return (
        <View>
            <Txt variant="detail" tone="secondary">
                If the loan is kept for
            </Txt>
            <Chips
                scroll
                label="Years you expect to keep the loan"
                options={options}
                value={years}
                onChange={(value) => form.setValue("horizonYears", value)}
            />
        </View>
    );
});

/** Rates that were typed, or saved under an older sheet, are not the sheet's. */
function sourceOfRates(loans: ComparedLoan[], sheet: RateSheet): string {
    const others = loans.filter(({ program, rate }) => rate !== sheet.rates[program]);
    if (others.length === loans.length) return "";
    const except =
        others.length > 0 ? `, except ${others.map(({ name }) => name).join(" and ")}` : "";
    return ` ${rateSource(sheet)}${except}.`;
}

/** A half-typed price gives a shorter story, which must not move the field that is being typed in. */
function NeverShrinks({ children }: { children: ReactNode }): ReactElement {
    const [minHeight, setMinHeight] = useState(0);
    return (
        <Stack
            gap="lg"
            style={{ minHeight }}
            onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
        >
            {children}
        </Stack>
    );
}

interface CompareStoryProps {
    form: CompareForm;
    onChange: (column: number) => void;
}

export function CompareStory({ form, onChange }: CompareStoryProps): ReactElement {
    const choices = useWatch({ control: form.control, name: "choices" });
    const comparison = useComparison();
    const result = comparison?.result;
    const loans = result?.options;
    const names = loanNames(choices);
    const [width, scale] = [useCardWidth(), useTextScale()];
    const { cheapest, ...verdict } = result ? verdictOf(result) : UNFINISHED;
    const caveat = result?.tradeOff[1];
    const advice = result && describeRefinancing(result);
    const { principalAndInterest, mortgageInsurance, principal } = usePartColors();
    const colors = [principalAndInterest, mortgageInsurance, principal];
    return (
        <NeverShrinks key={`${width} ${scale}`}>
            <Horizon form={form} />
            <Story testID="headline" {...verdict}>
                <StackedBars
                    title="what each loan costs"
                    names={names}
                    layers={COST_PARTS.map(({ label }, at) => ({ label, color: colors[at] }))}
                    bars={loans?.map((loan) => ({
                        total: loan.horizonCost,
                        sizes: costLayers(loan.costParts),
                    }))}
                >
                    <LoanHeads
                        names={names}
                        loans={loans}
                        cheapest={cheapest}
                        onChange={onChange}
                    />
                </StackedBars>
                <Txt center variant="caption" tone="secondary">
                    {`Tap a loan to change it.${comparison && loans ? sourceOfRates(loans, comparison.sheet) : ""}`}
                </Txt>
            </Story>
            {advice && <Banner tone={advice.isWarning ? "warn" : "accent"} message={advice.text} />}
            {comparison?.inputs.estimates?.map(({ name }, at) => (
                <Banner key={at} tone="neutral" title={name} message={NOT_WORKED_OUT} />
            ))}
            {caveat && <Insight icon={Lightbulb}>{caveat}</Insight>}
        </NeverShrinks>
    );
}
