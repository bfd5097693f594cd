import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, type Theme, TOUCH_TARGET, WHITE } from "@/theme/tokens";
import { Glyph, type Icon } from "./Glyph";
import { Txt } from "./Txt";

/** `light` is for the gradient cards. */
type ButtonKind = "primary" | "tinted" | "outline" | "text" | "light";

export interface ButtonProps {
    label: string;
    onPress: () => unknown;
    kind?: ButtonKind;
    size?: "small" | "regular" | "large";
    /** Red, for what cannot be undone. */
    danger?: boolean;
    icon?: Icon;
    busy?: boolean;
    disabled?: boolean;
    /** What a screen reader says, where the label alone is not enough. */
    "aria-label"?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

const HEIGHTS = { small: TOUCH_TARGET, regular: 50, large: 56 };

function colorsOf(theme: Theme, kind: ButtonKind, danger?: boolean): [string, string] {
    const tone = theme.tones[danger ? "bad" : "accent"];
    const groundAndInk: Record<ButtonKind, [string, string]> = {
        primary: [tone.solid, WHITE],
        tinted: [tone.tint, tone.onTint],
        outline: [theme.colors.card, danger ? tone.ink : theme.colors.text],
        text: ["transparent", tone.ink],
        light: [WHITE, "#1E2A8A"],
    };
    return groundAndInk[kind];
}

export function Button({
    label,
    onPress,
    kind = "primary",
    size = "regular",
    danger,
    icon,
    busy,
    disabled,
    style,
    ...rest
}: ButtonProps): ReactElement {
    const theme = usePalette();
    const [backgroundColor, color] = colorsOf(theme, kind, danger);
    return (
        <TouchableRipple
            role="button"
            aria-label={label}
            aria-busy={busy}
            aria-disabled={disabled}
            {...rest}
            borderless
            disabled={disabled}
            // A busy button stays enabled, so that it keeps the focus.
            onPress={() => busy || onPress()}
            rippleColor="rgba(120, 124, 170, 0.24)"
            style={[
                styles.button,
                { backgroundColor, minHeight: HEIGHTS[size] },
                size === "large" && styles.large,
                kind === "outline" && { borderWidth: 1, borderColor: theme.colors.border },
                disabled && styles.disabled,
                style,
            ]}
        >
            <>
                {busy ? (
                    <ActivityIndicator aria-hidden color={color} />
                ) : (
                    icon && <Glyph icon={icon} size={size === "small" ? 18 : 20} color={color} />
                )}
                <Txt
                    center
                    variant={size === "small" ? "label" : "strong"}
                    style={{ color, flexShrink: 1 }}
                >
                    {label}
                </Txt>
            </>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        maxWidth: "100%",
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.field,
    },
    large: { borderRadius: RADIUS.card },
    disabled: { opacity: 0.45 },
});
