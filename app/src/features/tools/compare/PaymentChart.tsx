import type { ComparedLoan } from "@mortgage/core/finance/compare/comparison";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { PAYMENT_PARTS } from "@mortgage/core/finance/programs/housing";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/theme/ThemeScope";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { usePartColors } from "@/theme/charts";
import { RADIUS, SPACE } from "@/theme/tokens";
import { useCardWidth } from "./columns";

const HEIGHT = 132;
const BAR_WIDTH = 52;
const GAP = 1;

/** One layer of a bar. Only the bar's own ends are rounded. */
function block(x: number, top: number, height: number, isTop = true, isBottom = true): string {
    const corner = Math.min(isTop && isBottom ? height / 2 : height, 8);
    const [above, below] = [isTop ? corner : 0, isBottom ? corner : 0];
    const [right, bottom] = [x + BAR_WIDTH, top + height];
    return [
        `M${x} ${top + above}Q${x} ${top} ${x + above} ${top}`,
        `H${right - above}Q${right} ${top} ${right} ${top + above}`,
        `V${bottom - below}Q${right} ${bottom} ${right - below} ${bottom}`,
        `H${x + below}Q${x} ${bottom} ${x} ${bottom - below}z`,
    ].join("");
}

interface PaymentChartProps {
    names: string[];
    /** Left out while a field is at fault. The bars are then blank. */
    loans?: ComparedLoan[];
    /** The bars' labels. */
    children: ReactNode;
}

/** Each loan's payment as a stacked bar. */
export function PaymentChart({ names, loans = [], children }: PaymentChartProps): ReactElement {
    const partColors = usePartColors();
    const { colors } = usePalette();
    const width = useCardWidth();
    const leftOf = (column: number): number =>
        ((column + 0.5) * width) / names.length - BAR_WIDTH / 2;
    const perDollar = HEIGHT / Math.max(...loans.map(({ total }) => total), 1);
    const parts = PAYMENT_PARTS.filter(({ part }) => loans.some((loan) => loan[part] > 0));

    function pathOf(layer: number): string {
        const blocks = loans.map((loan, column) => {
            const height = loan[parts[layer].part] * perDollar;
            const upTo = parts.slice(0, layer + 1).reduce((sum, { part }) => sum + loan[part], 0);
            const isTop = parts.slice(layer + 1).every(({ part }) => loan[part] === 0);
            const top = HEIGHT - upTo * perDollar;
            return height > 0
                ? block(leftOf(column), top, Math.max(height - GAP, 1), isTop, layer === 0)
                : "";
        });
        return blocks.join("");
    }

    const figures = loans.map(({ name, total }) => `${name} ${formatWholeDollars(total)}`);
    return (
        <Stack gap="sm">
            <View
                accessible
                role="img"
                aria-label={`Bar chart of monthly payments: ${figures.join(", ") || "none yet"}`}
            >
                <Svg width={width} height={HEIGHT}>
                    {loans.length === 0 && (
                        <Path
                            d={names.map((_, column) => block(leftOf(column), 0, HEIGHT)).join("")}
                            fill={colors.surfaceVariant}
                        />
                    )}
                    {parts.map(({ part }, layer) => (
                        <Path key={part} d={pathOf(layer)} fill={partColors[part]} />
                    ))}
                </Svg>
            </View>
            {children}
            <Row wrap style={styles.legend}>
                {parts.map(({ part, label }) => (
                    <Row key={part} gap="xs">
                        <View style={[styles.swatch, { backgroundColor: partColors[part] }]} />
                        <Txt variant="caption" tone="secondary">
                            {label}
                        </Txt>
                    </Row>
                ))}
            </Row>
        </Stack>
    );
}

const styles = StyleSheet.create({
    swatch: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
    legend: { justifyContent: "center", rowGap: 2 },
});
