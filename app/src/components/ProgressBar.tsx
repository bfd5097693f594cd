import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, type Tone } from "@/theme/tokens";

interface ProgressBarProps {
    /** From 0 to 1. Anything beyond is clamped. */
    fraction: number;
    /** What a screen reader calls it. */
    label: string;
    tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = "accent" }: ProgressBarProps): ReactElement {
    const { colors, tones } = usePalette();
    const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.bar, { backgroundColor: colors.border }]}
        >
            <View
                style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].bar }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
