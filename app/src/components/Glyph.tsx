import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, type Tone, WHITE } from "@/theme/tokens";

export type Icon = LucideIcon;

interface GlyphProps {
    icon: Icon;
    size?: number;
    tone?: Tone;
    color?: string;
}

/** A decorative icon. The words beside it carry the meaning. */
export const Glyph = memo(function Glyph({
    icon: Shape,
    size = 20,
    tone,
    color,
}: GlyphProps): ReactElement {
    const { tones } = usePalette();
    return (
        <View aria-hidden>
            <Shape size={size} color={color ?? tones[tone ?? "neutral"].ink} />
        </View>
    );
});

interface IconCircleProps {
    icon: Icon;
    size?: number;
    tone?: Tone;
    solid?: boolean;
}

export const IconCircle = memo(function IconCircle({
    icon: Shape,
    size = 34,
    tone = "accent",
    solid,
}: IconCircleProps): ReactElement {
    const colors = usePalette().tones[tone];
    const backgroundColor = solid ? colors.solid : colors.tint;
    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            <Shape size={Math.round(size * 0.48)} color={solid ? WHITE : colors.ink} />
        </View>
    );
});

const styles = StyleSheet.create({
    circle: { borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
