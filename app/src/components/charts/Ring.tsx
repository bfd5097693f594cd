import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTextScale } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Money } from "../Money";
import { Row, Stack } from "../Stack";
import { Txt } from "../Txt";
import { ValueRow } from "../ValueRow";
import { segmentsOf } from "./geometry";

export interface RingPart {
    label: string;
    value: number;
    /** The value as the legend shows it. */
    text: string;
    color: string;
}

interface RingProps {
    parts: readonly RingPart[];
    /** Inside the ring, over its label. */
    total: string;
    label: string;
}

const [SIZE, THICKNESS, GAP] = [168, 18, 3];
/** It grows with the text in it, up to the width of a card on a small phone. */
const LARGEST = 272;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - THICKNESS) / 2, fill: "none" };
const AROUND = 2 * Math.PI * CIRCLE.r;

/** The parts of a whole around their total, and the same figures as text. */
export function Ring({ parts, total, label }: RingProps): ReactElement {
    const { colors } = usePalette();
    const values = parts.map(({ value }) => value);
    const segments = segmentsOf(values, AROUND, GAP);
    const scale = useTextScale();
    const size = Math.min(SIZE * Math.max(scale, 1), LARGEST);
    const empty = segments.every(({ length }) => length === 0);
    return (
        <Row wrap gap="lg" style={styles.whole}>
            <View accessible style={[styles.ring, { width: size, height: size }]}>
                <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
                    <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
                        {empty && (
                            <Circle
                                {...CIRCLE}
                                stroke={colors.surfaceVariant}
                                strokeWidth={THICKNESS}
                            />
                        )}
                        {segments.map(({ start, length }, index) => (
                            <Circle
                                key={parts[index].label}
                                {...CIRCLE}
                                stroke={parts[index].color}
                                strokeWidth={length && THICKNESS}
                                strokeDasharray={[length, AROUND]}
                                strokeDashoffset={-start}
                            />
                        ))}
                    </Svg>
                </View>
                <Money center variant="heading">
                    {total}
                </Money>
                <Txt center variant="caption" tone="secondary">
                    {label}
                </Txt>
            </View>
            <Stack gap="sm" style={[styles.legend, { flexBasis: 240 * scale }]}>
                {parts.map((part) => (
                    <Row key={part.label} gap="sm">
                        <View style={[styles.swatch, { backgroundColor: part.color }]} />
                        <View style={layout.grow}>
                            <ValueRow label={part.label} value={part.text} />
                        </View>
                    </Row>
                ))}
            </Stack>
        </Row>
    );
}

const styles = StyleSheet.create({
    whole: { justifyContent: "center" },
    ring: { justifyContent: "center", padding: THICKNESS },
    fromTop: { transform: [{ rotate: "-90deg" }] },
    legend: { flexGrow: 1, flexShrink: 1 },
    swatch: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
});
