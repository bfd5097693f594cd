import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/theme/ThemeScope";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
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

interface StackedBarsProps {
    /** What the bars show, for a screen reader. */
    title: string;
    names: string[];
    layers: { label: string; color: string }[];
    /** Each bar's total and its layers from the bottom up. Left out while a field is at fault: the bars are then blank. */
    bars?: { total: number; sizes: number[] }[];
    /** The bars' labels. */
    children: ReactNode;
}

export function StackedBars({
    title,
    names,
    layers,
    bars = [],
    children,
}: StackedBarsProps): ReactElement {
    const { colors } = usePalette();
    const width = useCardWidth();
    const leftOf = (column: number): number =>
        ((column + 0.5) * width) / names.length - BAR_WIDTH / 2;
    const sumOf = (sizes: number[]): number => sizes.reduce((sum, size) => sum + size, 0);
    const perDollar = HEIGHT / Math.max(...bars.map(({ sizes }) => sumOf(sizes)), 1);
    const shown = layers
        .map((layer, at) => ({ ...layer, at }))
        .filter(({ at }) => bars.some(({ sizes }) => sizes[at] > 0));

    function pathOf(at: number): string {
        const blocks = bars.map(({ sizes }, column) => {
            const height = sizes[at] * perDollar;
            const [below, above] = [sizes.slice(0, at), sizes.slice(at + 1)].map(sumOf);
            const top = HEIGHT - below * perDollar - height;
            return height > 0
                ? block(leftOf(column), top, Math.max(height - GAP, 1), above === 0, below === 0)
                : "";
        });
        return blocks.join("");
    }

    const figures = bars.map(
        ({ total }, column) => `${names[column]} ${formatWholeDollars(total)}`,
    );
    return (
        <Stack gap="sm">
            <View
                accessible
                role="img"
                aria-label={`Bar chart of ${title}: ${figures.join(", ") || "none yet"}`}
            >
                <Svg width={width} height={HEIGHT}>
                    {bars.length === 0 && (
                        <Path
                            d={names.map((_, column) => block(leftOf(column), 0, HEIGHT)).join("")}
                            fill={colors.surfaceVariant}
                        />
                    )}
                    {shown.map(({ at, color }) => (
                        <Path key={at} d={pathOf(at)} fill={color} />
                    ))}
                </Svg>
            </View>
            {children}
            <Row wrap style={styles.legend}>
                {shown.map(({ label, color }) => (
                    <Row key={label} gap="xs">
                        <View style={[styles.swatch, { backgroundColor: color }]} />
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
