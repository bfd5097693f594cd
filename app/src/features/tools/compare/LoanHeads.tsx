import type { ComparedLoan } from "@mortgage/core/finance/compare/comparison";
import { formatCompactDollars, formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Txt } from "@/components/Txt";
import { useLargeText } from "@/device/accessibility/largeText";
import { useTextScale } from "@/device/accessibility/textSize";
import { hairlineCard, layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import { NO_FIGURE } from "../calculators";
import { useCardWidth } from "./columns";

/** A column of this width has room for six digits. */
const WIDE_COLUMN = 82;
const WIDEST_PAYMENT = 99_999;

function fitted(dollars: number, widest: number): string {
    return dollars > widest ? formatCompactDollars(dollars) : formatWholeDollars(dollars);
}

/** Side by side, each must stay under its bar. */
const FITTED = {
    center: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.1,
};

interface LoanHeadsProps {
    names: string[];
    loans?: ComparedLoan[];
    /** The one that the headline is about. */
    cheapest?: ComparedLoan;
    onChange: (column: number) => void;
}

/** Under each bar, its loan, cost and monthly payment. A tap changes the loan. Large text goes in a list, numbered like the bars. */
export function LoanHeads({ names, loans, cheapest, onChange }: LoanHeadsProps): ReactElement {
    const styles = useStyles();
    const scale = Math.min(useTextScale(), FITTED.maxFontSizeMultiplier);
    const listed = useLargeText();
    const isWide = useCardWidth() / names.length / scale >= WIDE_COLUMN;
    const widestCost = listed || isWide ? 999_999 : 99_999;
    const fit = listed ? { center: true } : FITTED;
    return (
        <View style={listed ? styles.list : styles.heads} testID="loan-heads">
            {listed && (
                <View aria-hidden style={styles.heads}>
                    {names.map((_, column) => (
                        <Txt key={column} center variant="caption" style={layout.fill}>
                            {column + 1}
                        </Txt>
                    ))}
                </View>
            )}
            {names.map((name, column) => {
                const loan = loans?.[column];
                const cost = loan ? fitted(loan.horizonCost, widestCost) : NO_FIGURE;
                const payment = loan ? fitted(loan.total, WIDEST_PAYMENT) : NO_FIGURE;
                const isBroken = Boolean(loan?.problems.length);
                return (
                    <Pressable
                        key={column}
                        role="button"
                        aria-label={`${name} ${cost}, ${isBroken ? "not allowed" : `${payment} a month`}. Change`}
                        disabled={!loan}
                        onPress={() => onChange(column)}
                        style={({ pressed }) => [
                            styles.head,
                            !listed && layout.fill,
                            isBroken && styles.broken,
                            loan && loan === cheapest && styles.cheapest,
                            pressed && layout.pressed,
                        ]}
                    >
                        <Txt
                            {...fit}
                            {...(loan?.isNamed && !listed && { numberOfLines: 2 })}
                            variant="caption"
                            style={styles.name}
                        >
                            {listed ? `${column + 1} · ${name}` : name}
                        </Txt>
                        <Txt {...fit} variant="strong" tabular>
                            {cost}
                        </Txt>
                        <Txt
                            center
                            variant="caption"
                            maxFontSizeMultiplier={
                                listed ? undefined : FITTED.maxFontSizeMultiplier
                            }
                            tone={isBroken ? "warn" : "secondary"}
                        >
                            {isBroken ? "not allowed" : `${payment}/mo`}
                        </Txt>
                    </Pressable>
                );
            })}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    heads: { flexDirection: "row" },
    list: { gap: SPACE.xs },
    head: {
        ...hairlineCard(theme),
        marginHorizontal: 2,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.field,
    },
    name: { marginVertical: "auto" },
    cheapest: { backgroundColor: theme.tones.good.tint, borderColor: theme.tones.good.bar },
    broken: { backgroundColor: theme.tones.warn.tint },
}));
