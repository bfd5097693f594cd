import { memo, type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, type Tone } from "@/theme/tokens";
import { clampShare } from "./charts/geometry";
import { Hatch } from "./charts/Hatch";

interface ProgressBarProps {
    /** From 0 to 1. Anything beyond is clamped. */
    fraction: number;
    /** Where a tick stands, on the same scale. Say it in words beside the bar too. */
    limit?: number;
    /** What a screen reader calls it. */
    label: string;
    tone?: Tone;
}

const HEIGHT = 10;

const Track = memo(function Track(): ReactElement {
    const hatch = useId();
    return (
        <Svg width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
            <Hatch id={hatch} />
            <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={`url(#${hatch})`} />
        </Svg>
    );
});

/** The dial as a bar: its remainder is hatched. */
export function ProgressBar({
    fraction,
    limit,
    label,
    tone = "accent",
}: ProgressBarProps): ReactElement {
    const { colors, tones } = usePalette();
    const percent = Math.round(clampShare(fraction) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
        >
            <Track />
            <View
                style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].bar }]}
            />
            {limit !== undefined && (
                <View
                    style={[
                        styles.tick,
                        { left: `${clampShare(limit) * 100}%`, backgroundColor: colors.onSurface },
                    ]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: HEIGHT, borderRadius: RADIUS.pill },
    tick: { position: "absolute", top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
