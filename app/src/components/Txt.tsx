import type { ReactElement, Ref } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useScaledText } from "@/device/accessibility/textSize";
import { themedStyles } from "@/styles/themedStyles";
import type { Tone } from "@/theme/tokens";
import { mostGrowthOf, TYPE_SCALE } from "@/theme/typography";

const variants = StyleSheet.create(TYPE_SCALE);

export type TxtVariant = keyof typeof variants;

export interface TxtProps extends TextProps {
    variant?: TxtVariant;
    tone?: Tone | "secondary";
    center?: boolean;
    /** Figures of equal width, for money. */
    tabular?: boolean;
    /** Announces it as a heading of this level. */
    level?: 1 | 2 | 3;
    ref?: Ref<Text>;
}

export function Txt({
    variant = "body",
    tone,
    center,
    tabular,
    level,
    style,
    maxFontSizeMultiplier = mostGrowthOf(TYPE_SCALE[variant].fontSize),
    ...rest
}: TxtProps): ReactElement {
    const ink = useInks()[tone ?? "plain"];
    const scaled = useScaledText(
        [variants[variant], ink, center && styles.center, tabular && styles.tabular, style],
        rest.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? undefined),
    );
    return (
        <Text
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            {...(level && { role: "heading", "aria-level": level })}
            {...rest}
            style={scaled}
        />
    );
}

const useInks = themedStyles(({ colors, tones }) => ({
    plain: { color: colors.onSurface },
    secondary: { color: colors.onSurfaceVariant },
    accent: { color: tones.accent.ink },
    good: { color: tones.good.ink },
    warn: { color: tones.warn.ink },
    bad: { color: tones.bad.ink },
    neutral: { color: tones.neutral.ink },
}));

const styles = StyleSheet.create({
    center: { textAlign: "center" },
    tabular: { fontVariant: ["tabular-nums"] },
});
