import type { AffordResult } from "@mortgage/core/finance/afford/afford";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { FIGURES, ratioOf } from "@mortgage/core/finance/programs/programs";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { accountMay } from "@mortgage/core/loan/rights";
import { useWatch } from "react-hook-form";
import { SPACE } from "@/theme/tokens";
import { useUser } from "@/data/session/session";
import { Dial } from "@/components/charts/Dial";
import { asNumber } from "@/components/form";
import { Row, Stack } from "@/components/Stack";
import { Stat, Story } from "@/components/Story";
import { useTextScale } from "@/device/accessibility/textSize";
import { NO_FIGURE } from "../calculators";
import { type AffordForm, useAffordability } from "./affordForm";
import { RATIO_SCALE } from "./RatioBars";
import { type Headline, headlineOf } from "./wording";

const LIMIT = FIGURES.guideline.ratios.total;

function IncomeDial({
    inputs,
    result,
}: {
    inputs?: AffordInputs;
    result?: AffordResult;
}): ReactElement {
    const debts = inputs && ratioOf(inputs.debtsPerMonth ?? 0, inputs.incomePerMonth);
    const ratio = result?.atMaxPrice?.totalRatio ?? debts;
    const debtsOnly = result?.affordable === false;
    return (
        <Dial
            fraction={(ratio ?? 0) / RATIO_SCALE}
            limit={LIMIT / RATIO_SCALE}
            figure={
                ratio === undefined ? NO_FIGURE : ratio > 100 ? ">100%" : formatPercent(ratio, 0)
            }
            label={debtsOnly ? "of income on debts" : "of income on home and debts"}
            detail={`The guideline is ${LIMIT}%`}
            tone={debtsOnly && result.maxPayment === 0 ? "bad" : "accent"}
        />
    );
}

export function AffordStory({ form, sheet }: { form: AffordForm; sheet: RateSheet }): ReactElement {
    const price = asNumber(useWatch({ control: form.control, name: "checkedPrice" }));
    const { inputs, result } = useAffordability() ?? {};
    const name = useWatch({ control: form.control, name: "clientName" })?.trim();
    const mayApply = accountMay(useUser(), "apply");
    const buyer = name || (mayApply ? "You" : "Your client");
    const isBegun = useWatch({ control: form.control, name: "income", compute: Boolean });
    const scale = useTextScale();
    const purchase = result?.atMaxPrice;
    const headline: Headline =
        inputs && result
            ? headlineOf({ inputs, result, sheet }, buyer, price)
            : {
                  label: `${buyer} can afford`,
                  detail: isBegun ? "Check the figures below." : "Start with the income below.",
              };
    const whole = (dollars?: number): string =>
        dollars === undefined ? NO_FIGURE : formatWholeDollars(dollars);
    return (
        <Story testID="headline" {...headline} figure={whole(result?.maxPrice)}>
            <Row wrap gap="lg" style={styles.picture}>
                <View style={[styles.part, { flexBasis: 170 * scale }]}>
                    <IncomeDial inputs={inputs} result={result} />
                </View>
                <Stack style={[styles.part, { flexBasis: 90 * scale }]}>
                    <Stat
                        label="Maximum payment"
                        value={result ? formatDollars(result.maxPayment) : NO_FIGURE}
                    />
                    <Stat
                        label="Loan"
                        value={purchase?.loanAmount === 0 ? "None" : whole(purchase?.loanAmount)}
                    />
                    <Stat label="Cash to close" value={whole(purchase?.cashToClose)} />
                </Stack>
            </Row>
        </Story>
    );
}

const styles = StyleSheet.create({
    picture: { marginBottom: SPACE.xs },
    part: { flexGrow: 1, flexShrink: 1 },
});
