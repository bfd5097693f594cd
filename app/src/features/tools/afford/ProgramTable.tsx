import { type ProgramReach, reachByProgram } from "@mortgage/core/finance/afford/affordPrograms";
import { highestLtv } from "@mortgage/core/loan/qualifying/deal";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars, MAX_AMOUNT } from "@mortgage/core/finance/money/cents";
import { SCORES } from "@mortgage/core/loan/qualifying/guidelines";
import { ratioTiers } from "@mortgage/core/loan/qualifying/judge";
import { type RateSheet, rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { ELIGIBILITY } from "@mortgage/core/finance/programs/rules";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { formatPercent } from "@mortgage/core/text/amounts";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Divider, Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { keepCalculatorDraft, LINKED_COMPARISON } from "../storage/calculatorDrafts";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { valuesForBuyer } from "../compare/compareForm";

function reasonOf({ program, limitedBy }: ProgramReach, inputs: AffordInputs): string {
    const { housing, total } = ratioTiers({ program, creditScore: inputs.creditScore }).usual;
    return {
        housing: `Housing is held to ${housing}% of income.`,
        total: `Housing and debts are held to ${total}% of income.`,
        downPayment: `Needs ${formatPercent(100 - highestLtv(program, inputs))} down.`,
        loanLimit: "At the loan limit, which varies by county.",
        creditScore: `Needs a credit score of ${SCORES.fhaLeast}.`,
    }[limitedBy];
}

function ProgramRow({
    reach,
    inputs,
    sheet,
}: {
    reach: ProgramReach;
    sheet: RateSheet;
    inputs: AffordInputs;
}): ReactElement {
    const { program, maxPrice, payment, rate } = reach;
    const hasLoan = maxPrice >= (inputs.downPayment ?? 0) + 1 && maxPrice <= MAX_AMOUNT;

    function compare(): void {
        void keepCalculatorDraft(
            LINKED_COMPARISON,
            valuesForBuyer(inputs, program, maxPrice, sheet),
        );
        navigate("Compare", { linked: "yes" });
    }

    return (
        <Pressable
            role="button"
            disabled={!hasLoan}
            onPress={compare}
            style={({ pressed }) => [styles.row, pressed && layout.pressed]}
        >
            <View style={layout.grow}>
                <Row spread wrap gap="xs">
                    <Txt variant="label">{PROGRAM_NAMES[program]}</Txt>
                    <Txt variant="strong" tabular tone={maxPrice > 0 ? undefined : "secondary"}>
                        {maxPrice > 0 ? formatDollars(maxPrice) : "None"}
                    </Txt>
                </Row>
                {maxPrice > 0 && (
                    <Txt variant="detail" tabular>
                        {`${formatWholeDollars(payment)} a month at ${formatPercent(rate)}`}
                    </Txt>
                )}
                <Txt variant="caption" tone="secondary">
                    {[reasonOf(reach, inputs), ELIGIBILITY[program]].join(" ").trim()}
                </Txt>
            </View>
            {hasLoan && <Glyph icon={ChevronRight} size={18} />}
        </Pressable>
    );
}

export function ProgramTable({
    inputs,
    sheet,
}: {
    inputs: AffordInputs;
    sheet: RateSheet;
}): ReactElement {
    return (
        <Stack gap="sm">
            <Txt variant="detail" tone="secondary">
                {`Each has its own rules, so these are ceilings, not targets. Tap one to compare loans at that price. ${rateSource(sheet)}.`}
            </Txt>
            {reachByProgram(inputs, sheet).map((reach) => (
                <Fragment key={reach.program}>
                    <Divider />
                    <ProgramRow reach={reach} inputs={inputs} sheet={sheet} />
                </Fragment>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.sm,
        minHeight: TOUCH_TARGET,
        paddingVertical: SPACE.xs,
    },
});
