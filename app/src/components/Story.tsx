import { memo, type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { usePalette } from "@/theme/ThemeScope";
import { SPACE, type Tone } from "@/theme/tokens";
import { Money } from "./Money";
import { Row, Stack } from "./Stack";
import { Txt } from "./Txt";

interface StatProps {
    label: string;
    value: string;
}

interface StoryProps {
    /** The lead-in: "You can afford". */
    label: string;
    figure: string;
    /** After the figure, smaller: "a month". */
    unit?: string;
    /** One sentence. */
    detail?: string;
    /** Ink if left out: an ordinary cost has no colour. */
    tone?: Tone;
    testID?: string;
    /** The picture: a Dial, a Ring, a chart. Without one, the words stand over a soft curve. */
    children?: ReactNode;
}

const LONGEST_FIGURE = 12;
const CURVE = "M0 38C70 38 100 26 160 28S250 34 300 18 360 4 390 3";

const Curve = memo(function Curve({ tone }: { tone: Tone }): ReactElement {
    const { bar } = usePalette().tones[tone];
    const fade = useId();
    return (
        <View aria-hidden style={styles.curve}>
            <Svg width="100%" height="100%" viewBox="0 0 390 40" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
                        <Stop offset={0} stopColor={bar} stopOpacity={0.16} />
                        <Stop offset={1} stopColor={bar} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Path d={`${CURVE}V40H0z`} fill={`url(#${fade})`} />
                <Path d={CURVE} fill="none" stroke={bar} strokeOpacity={0.4} strokeWidth={1.5} />
            </Svg>
        </View>
    );
});

/** A smaller figure, beside or under the picture. */
export function Stat({ label, value }: StatProps): ReactElement {
    return (
        <View accessible>
            <Txt variant="caption" tone="secondary">
                {label}
            </Txt>
            <Money variant="section">{value}</Money>
        </View>
    );
}

/** A result told on the bare page: a lead-in, the figure, a sentence. */
export function Story({
    label,
    figure,
    unit,
    detail,
    tone,
    testID,
    children,
}: StoryProps): ReactElement {
    return (
        <Stack gap="lg" testID={testID}>
            <View>
                <Txt variant="heading">{label}</Txt>
                <Row wrap gap="sm" align="baseline">
                    <Money
                        variant={figure.length > LONGEST_FIGURE ? "figure" : "display"}
                        tone={tone}
                        style={styles.figure}
                    >
                        {figure}
                    </Money>
                    {unit ? <Txt tone="secondary">{unit}</Txt> : null}
                </Row>
                {detail ? <Txt tone="secondary">{detail}</Txt> : null}
                {!children && <Curve tone={tone ?? "accent"} />}
            </View>
            {children}
        </Stack>
    );
}

const styles = StyleSheet.create({
    figure: { flexShrink: 1 },
    curve: { height: 40, marginTop: -SPACE.sm, marginHorizontal: -SPACE.gutter, zIndex: -1 },
});
