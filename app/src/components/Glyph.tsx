import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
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

interface IconSquareProps {
    icon: Icon;
    size?: number;
    tone?: Tone;
    solid?: boolean;
    round?: boolean;
}

export function IconSquare({
    icon,
    size = 44,
    tone = "accent",
    solid,
    round,
}: IconSquareProps): ReactElement {
    const colors = usePalette().tones[tone];
    // Amber that is dark enough for white text is brown, and an icon needs no such contrast.
    const fill = tone === "warn" ? colors.bar : colors.solid;
    return (
        <View
            style={{
                width: size,
                height: size,
                borderRadius: round ? RADIUS.pill : RADIUS.field,
                alignItems: "center",
                justifyContent: "center",
                backgroundColor: solid ? fill : colors.tint,
            }}
        >
            <Glyph
                icon={icon}
                size={Math.round(size * 0.48)}
                color={solid ? WHITE : colors.onTint}
            />
        </View>
    );
}
