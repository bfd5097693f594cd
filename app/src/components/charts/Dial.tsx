import { type ReactElement, useId } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useLargeText } from "@/device/accessibility/largeText";
import { useSpring } from "@/device/feel/useSpring";
import { usePalette } from "@/theme/ThemeScope";
import { SPACE, type Tone } from "@/theme/tokens";
import { Money } from "../Money";
import { Txt } from "../Txt";
import { clampShare } from "./geometry";
import { Hatch } from "./Hatch";

interface DialProps {
    /** From 0 to 1 of the arc. */
    fraction: number;
    /** Where the tick stands, on the same scale. */
    limit?: number;
    /** Inside the arc: "38%". */
    figure: string;
    /** Under it: "of income goes to debts". */
    label: string;
    /** The limit in words: "The limit is 45%". */
    detail?: string;
    tone?: Tone;
}

const [WIDTH, HEIGHT, RADIUS, THICKNESS] = [232, 184, 98, 22];
const CENTRE = WIDTH / 2;
const SWEEP = (4 / 3) * Math.PI;
const LENGTH = SWEEP * RADIUS;

function pointAt(share: number, radius = RADIUS): [x: number, y: number] {
    const fromTop = (share - 0.5) * SWEEP;
    return [CENTRE + Math.sin(fromTop) * radius, CENTRE - Math.cos(fromTop) * radius];
}

const ARC = `M${pointAt(0)}A${RADIUS} ${RADIUS} 0 1 1 ${pointAt(1)}`;
const STROKE = { d: ARC, fill: "none", strokeWidth: THICKNESS, strokeLinecap: "round" } as const;

const SweptPath = Animated.createAnimatedComponent(Path);

function tickAt(share: number): string {
    return `M${pointAt(share, RADIUS - 15)}L${pointAt(share, RADIUS + 15)}`;
}

/** A thick arc whose remainder is hatched, with a tick for the limit. */
export function Dial({
    fraction,
    limit,
    figure,
    label,
    detail,
    tone = "accent",
}: DialProps): ReactElement {
    const { colors, tones } = usePalette();
    const hatch = useId();
    const share = clampShare(fraction);
    const unfilled = useSpring(LENGTH * (1 - share), { from: LENGTH, native: false });
    const large = useLargeText();
    const reading = (
        <Money center variant="figure">
            {figure}
        </Money>
    );
    return (
        <View accessible style={styles.dial}>
            <View style={styles.picture}>
                <View aria-hidden style={StyleSheet.absoluteFill}>
                    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
                        <Hatch id={hatch} />
                        <Path {...STROKE} stroke={`url(#${hatch})`} />
                        {share > 0 && (
                            <SweptPath
                                {...STROKE}
                                stroke={tones[tone].bar}
                                strokeDasharray={[LENGTH, 2 * LENGTH]}
                                strokeDashoffset={unfilled}
                            />
                        )}
                        {limit !== undefined && (
                            <Path
                                d={tickAt(clampShare(limit))}
                                stroke={colors.onSurface}
                                strokeWidth={2.5}
                                strokeLinecap="round"
                            />
                        )}
                    </Svg>
                </View>
                {!large && reading}
            </View>
            {large && reading}
            <Txt center variant="label">
                {label}
            </Txt>
            {detail ? (
                <Txt center variant="detail" tone="secondary">
                    {detail}
                </Txt>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    dial: { alignItems: "center", gap: 2 },
    picture: {
        width: "100%",
        maxWidth: WIDTH,
        aspectRatio: WIDTH / HEIGHT,
        justifyContent: "center",
        paddingTop: SPACE.xxl,
    },
});
