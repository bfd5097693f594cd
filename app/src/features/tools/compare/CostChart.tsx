import type { CompareResult, Crossing } from "@mortgage/core/finance/compare/comparison";
import {
    countOf,
    formatCompactDollars,
    formatWholeDollars,
} from "@mortgage/core/finance/money/format";
import { describeCrossing } from "@mortgage/core/finance/compare/tradeOff";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Text } from "react-native-svg";
import { Divider, Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useTextScale } from "@/device/accessibility/textSize";
import { useLoanMarks } from "@/theme/charts";
import { usePalette } from "@/theme/ThemeScope";
import { SPACE } from "@/theme/tokens";
import { FONT } from "@/theme/typography";
import { useCardWidth } from "./columns";

const HEIGHT = 200;
const MARGIN = { left: 44, right: 14, top: 10, bottom: 22 };
/** The room for a label of the time axis, at the usual text size. */
const TICK_WIDTH = 32;
const SPANS = [10, 15, 20, 30];

/** An SVG's text ignores the phone's text size, so it and its margins are enlarged here. */
function useAxes(): { scale: number; margin: typeof MARGIN } {
    const scale = Math.min(useTextScale(), 2);
    const sides = Object.entries(MARGIN).map(([side, size]) => [side, size * scale]);
    return { scale, margin: Object.fromEntries(sides) };
}

/** A round step that divides `most` into at most four. */
function stepFor(most: number): number {
    const power = 10 ** Math.floor(Math.log10(most / 4));
    return power * ([1, 2, 2.5, 5].find((factor) => factor * power * 4 >= most) ?? 10);
}

function LoanLine({ column, d }: { column: number; d: string }): ReactElement {
    const loanMarks = useLoanMarks();
    const { color, dashes } = loanMarks[column];
    return (
        <Path
            d={d}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeDasharray={dashes}
            strokeLinecap="round"
        />
    );
}

/** Which of the two crossing loans is the cheaper, and when. Close lines do not show it. */
function Leads({
    result,
    crossing,
    share,
}: {
    result: CompareResult;
    crossing: Crossing;
    share: number;
}): ReactElement {
    const loanMarks = useLoanMarks();
    const { left, right } = useAxes().margin;
    const { cheaperBefore, cheaperAfter } = crossing;
    return (
        <View aria-hidden style={{ marginLeft: left, marginRight: right, gap: 2 }}>
            <Row spread wrap gap="xs">
                {[cheaperBefore, cheaperAfter].map((column) => (
                    <Txt
                        key={column}
                        variant="caption"
                        tone="secondary"
                        style={column === cheaperAfter && styles.after}
                    >
                        {`${result.options[column].name} cheaper`}
                    </Txt>
                ))}
            </Row>
            <View style={styles.track}>
                <View
                    style={[
                        styles.lead,
                        { flex: share, backgroundColor: loanMarks[cheaperBefore].color },
                    ]}
                />
                <View style={[styles.ring, { borderColor: usePalette().colors.onSurface }]} />
                <View
                    style={[
                        styles.lead,
                        { flex: 1 - share, backgroundColor: loanMarks[cheaperAfter].color },
                    ]}
                />
            </View>
        </View>
    );
}

/** What each loan has cost so far, year by year, and the point where two of them cross. */
export function CostChart({ result }: { result: CompareResult }): ReactElement {
    const { options: loans, crossing, horizonYears } = result;
    const { colors } = usePalette();
    const width = useCardWidth() - 2 * SPACE.lg;
    const { scale, margin } = useAxes();

    const needed = Math.max(horizonYears, (crossing?.month ?? 0) / 12) + 2;
    const span = SPANS.find((years) => years >= needed) ?? 30;
    const lines = loans.map(({ costByYear }) => costByYear.slice(0, span + 1));
    const [least, most] = [Math.min(0, ...lines.flat()), Math.max(100, ...lines.flat())];
    const x = (year: number): number =>
        margin.left + (year / span) * (width - margin.left - margin.right);
    const y = (cost: number): number =>
        margin.top + ((most - cost) / (most - least)) * (HEIGHT - margin.top - margin.bottom);

    const levels = [0, 1, 2, 3, 4]
        .map((n) => n * stepFor(most - least))
        .filter((cost) => cost <= most);
    const every = [span === 30 ? 10 : 5, 10, 15, span].find(
        (years) => years === span || (span % years === 0 && x(years) - x(0) >= TICK_WIDTH * scale),
    )!;
    const ticks = Array.from({ length: span / every }, (_, at) => (at + 1) * every);
    const label = { fill: colors.onSurfaceVariant, fontSize: 11 * scale, fontFamily: FONT.regular };
    const figures = loans.map(
        ({ name, horizonCost }) => `${name} ${formatWholeDollars(horizonCost)}`,
    );

    return (
        <Stack>
            <View
                accessible
                role="img"
                aria-label={`Line chart of cost over time. After ${countOf(horizonYears, "year")}: ${figures.join(", ")}`}
            >
                <Svg width={width} height={HEIGHT}>
                    <Path
                        d={levels.map((cost) => `M${x(0)} ${y(cost)}H${x(span)}`).join("")}
                        stroke={colors.outlineVariant}
                    />
                    <Path
                        d={`M${x(horizonYears)} ${y(most)}V${y(least)}`}
                        stroke={colors.outline}
                        strokeDasharray="3 3"
                    />
                    {levels.map((cost, index) => (
                        <Text
                            key={index}
                            {...label}
                            x={margin.left - 6}
                            y={y(cost) + 4 * scale}
                            textAnchor="end"
                        >
                            {formatCompactDollars(cost)}
                        </Text>
                    ))}
                    {ticks.map((year) => (
                        <Text
                            key={year}
                            {...label}
                            x={x(year)}
                            y={HEIGHT - 4 * scale}
                            textAnchor="middle"
                        >
                            {`${year} yr`}
                        </Text>
                    ))}
                    {lines.map((costs, column) => (
                        <LoanLine
                            key={column}
                            column={column}
                            d={`M${costs.map((cost, year) => `${x(year)} ${y(cost)}`).join("L")}`}
                        />
                    ))}
                    {crossing && (
                        <Circle
                            cx={x(crossing.month / 12)}
                            cy={y(crossing.cost)}
                            r={6}
                            fill={colors.surface}
                            stroke={colors.onSurface}
                            strokeWidth={2.5}
                        />
                    )}
                </Svg>
            </View>
            <Row wrap style={styles.legend}>
                {loans.map(({ name }, column) => (
                    <Row key={column} gap="xs">
                        <Svg aria-hidden width={26} height={6}>
                            <LoanLine column={column} d="M2 3H24" />
                        </Svg>
                        <Txt variant="caption" tone="secondary">
                            {name}
                        </Txt>
                    </Row>
                ))}
            </Row>
            {crossing && (
                <Stack gap="sm">
                    <Divider />
                    <Leads result={result} crossing={crossing} share={crossing.month / 12 / span} />
                    <Txt variant="detail">{describeCrossing(result)}</Txt>
                </Stack>
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({
    legend: { justifyContent: "center", rowGap: SPACE.xs },
    ring: { width: 14, height: 14, borderRadius: 7, borderWidth: 2.5 },
    after: { marginLeft: "auto", textAlign: "right" },
    track: { flexDirection: "row", alignItems: "center", gap: 2 },
    lead: { height: 6, borderRadius: 3 },
});
