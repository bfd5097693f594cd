import type { ComparedLoan } from "@mortgage/core/finance/compare/comparison";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { PAYMENT_PARTS } from "@mortgage/core/finance/programs/housing";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { layout } from "@/styles/layout";
import { usePartColors } from "@/theme/charts";
import { SPACE } from "@/theme/tokens";
import { Swatch } from "../components/PaymentBreakdown";
import { COLUMN_INSET, useCardWidth } from "./columns";

const HEIGHT = 150;
const BAR_WIDTH = 44;
const GAP = 1.5;

function block(x: number, top: number, height: number): string {
    const corner = Math.min(height / 2, 4);
    const [across, down] = [BAR_WIDTH - 2 * corner, height - 2 * corner];
    const turn = (dx: number, dy: number): string =>
        `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
    return `M${x + corner} ${top}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** Each loan's payment as a stacked bar. The table under it has the same figures as text. */
export function PaymentChart({ loans }: { loans: ComparedLoan[] }): ReactElement {
    const partColors = usePartColors();
    const width = useCardWidth() - 2 * COLUMN_INSET;
    const perDollar = HEIGHT / Math.max(...loans.map(({ total }) => total), 1);
    const parts = PAYMENT_PARTS.filter(({ part }) => loans.some((loan) => loan[part] > 0));

    function pathOf(layer: number): string {
        const blocks = loans.map((loan, column) => {
            const height = loan[parts[layer].part] * perDollar;
            const upTo = parts.slice(0, layer + 1).reduce((sum, { part }) => sum + loan[part], 0);
            const x = ((column + 0.5) * width) / loans.length - BAR_WIDTH / 2;
            return height > 0 ? block(x, HEIGHT - upTo * perDollar, Math.max(height - GAP, 1)) : "";
        });
        return blocks.join("");
    }

    const figures = loans.map(({ name, total }) => `${name} ${formatWholeDollars(total)}`);
    return (
        <Card style={styles.card}>
            <View
                accessible
                role="img"
                aria-label={`Bar chart of monthly payments: ${figures.join(", ")}`}
            >
                <Svg width={width} height={HEIGHT}>
                    {parts.map(({ part }, layer) => (
                        <Path key={part} d={pathOf(layer)} fill={partColors[part]} />
                    ))}
                </Svg>
                <View style={styles.names}>
                    {loans.map(({ name }) => (
                        <Txt key={name} center variant="caption" style={layout.grow}>
                            {name}
                        </Txt>
                    ))}
                </View>
            </View>
            <Row wrap style={styles.legend}>
                {parts.map(({ part, label }) => (
                    <Row key={part} gap="xs">
                        <Swatch color={partColors[part]} />
                        <Txt variant="caption" tone="secondary">
                            {label}
                        </Txt>
                    </Row>
                ))}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: COLUMN_INSET },
    names: { flexDirection: "row", paddingTop: SPACE.xs },
    legend: { justifyContent: "center", paddingHorizontal: SPACE.md, rowGap: SPACE.xs },
});
