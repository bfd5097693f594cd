import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "@/theme/ThemeScope";
import type { Tone } from "@/theme/tokens";
import { type Icon, IconCircle } from "./Glyph";

const [WIDTH, HEIGHT] = [168, 124];
const GROUND = "M22 74C10 40 44 6 86 8s72 24 66 60-34 52-72 50-50-18-58-44z";
const SPARKS = "M150 10v10M145 15h10M12 96v7M8.5 99.5h7";

/** Two sheets of paper, stamped with the icon of what would be here. */
export function EmptyDrawing({ icon, tone = "accent" }: { icon: Icon; tone?: Tone }): ReactElement {
    const { colors, tones } = usePalette();
    const sheet = { width: 66, height: 84, rx: 9, fill: colors.surface, strokeWidth: 1.5 };
    return (
        <View aria-hidden>
            <Svg width={WIDTH} height={HEIGHT} strokeLinecap="round">
                <Path d={GROUND} fill={colors.surfaceVariant} />
                <G transform="rotate(-9 70 64)">
                    <Rect {...sheet} x={38} y={22} stroke={colors.outline} strokeOpacity={0.4} />
                </G>
                <Rect {...sheet} x={52} y={20} stroke={colors.outline} />
                <Path d="M65 38h22" stroke={tones[tone].bar} strokeWidth={5} />
                <Path
                    d="M65 54h40M65 66h32M65 78h20"
                    stroke={colors.outlineVariant}
                    strokeWidth={5}
                />
                <Path d={SPARKS} stroke={tones.warn.bar} strokeWidth={2} />
                <Circle cx={20} cy={24} r={3} fill={tones.good.bar} />
            </Svg>
            <View style={styles.stamp}>
                <IconCircle icon={icon} tone={tone} size={44} solid />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({ stamp: { position: "absolute", left: 96, top: 68 } });
