import { compareLoans, loanNames } from "@mortgage/core/finance/compare/compare";
import { formatCompactDollars, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Pressable, StyleSheet, View } from "react-native";
import { useCheckedValues } from "@/components/form";
import { Txt } from "@/components/Txt";
import { layout } from "@/styles/layout";
import { useLoanMarks } from "@/theme/charts";
import { ThemeScope } from "@/theme/ThemeScope";
import { CARD_GRADIENTS, ON_GRADIENT, RADIUS, SPACE } from "@/theme/tokens";
import { NO_FIGURE } from "../calculators";
import { COLUMN_INSET } from "./columns";
import type { CompareForm } from "./compareForm";

const WIDEST_PAYMENT = 99_999;

/** Pinned, so it would otherwise cover the screen at large text. The table has the same figures. */
const FITTED = {
    center: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.3,
};

interface LoanHeadsProps {
    form: CompareForm;
    onChange: (column: number) => void;
}

/** The head of each column with its monthly payment, which stay in sight while typing and scrolling. */
export function LoanHeads({ form, onChange }: LoanHeadsProps): ReactElement {
    const loanMarks = useLoanMarks();
    const choices = useWatch({ control: form.control, name: "choices" });
    const inputs = useCheckedValues(form)?.inputs;
    const loans = inputs && compareLoans(inputs).options;
    return (
        <LinearGradient
            colors={CARD_GRADIENTS.graphite}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.card}
            testID="loan-heads"
        >
            <ThemeScope value={ON_GRADIENT}>
                {loanNames(choices.map(({ program }) => program)).map((name, column) => {
                    const loan = loans?.[column];
                    const format =
                        loan && loan.total > WIDEST_PAYMENT
                            ? formatCompactDollars
                            : formatWholeDollars;
                    const figure = loan ? format(loan.total) : NO_FIGURE;
                    const isBroken = Boolean(loan?.problems.length);
                    const note = isBroken ? "not allowed" : "a month";
                    return (
                        <Pressable
                            key={column}
                            role="button"
                            aria-label={`${name} ${figure} ${note}. Change`}
                            disabled={!loan}
                            onPress={() => onChange(column)}
                            style={({ pressed }) => [styles.head, pressed && layout.pressed]}
                        >
                            <View
                                style={[styles.mark, { backgroundColor: loanMarks[column].color }]}
                            />
                            <Txt {...FITTED} variant="detail">
                                {name}
                            </Txt>
                            <Txt {...FITTED} variant="section" tabular>
                                {figure}
                            </Txt>
                            <Txt {...FITTED} variant="caption" tone={isBroken ? "warn" : "neutral"}>
                                {note}
                            </Txt>
                        </Pressable>
                    );
                })}
            </ThemeScope>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        paddingHorizontal: COLUMN_INSET,
        borderRadius: RADIUS.large,
        borderWidth: 1,
        borderColor: "rgba(255, 255, 255, 0.08)",
    },
    head: { flex: 1, paddingVertical: 10 },
    mark: {
        alignSelf: "center",
        width: 24,
        height: 4,
        marginBottom: SPACE.xs,
        borderRadius: RADIUS.pill,
    },
});
