import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { usePalette } from "@/theme/ThemeScope";
import { CARD_GRADIENTS, RADIUS, SPACE, type Theme, TOUCH_TARGET, WHITE } from "@/theme/tokens";
import { Glyph, type Icon } from "./Glyph";
import { Txt } from "./Txt";

/** `light` is for the blue card. */
const MODES = {
    primary: "contained",
    tinted: "contained-tonal",
    outline: "outlined",
    text: "text",
    light: "contained",
} as const;

type ButtonKind = keyof typeof MODES;

export interface ButtonProps {
    label: string;
    onPress: () => unknown;
    onPressIn?: () => void;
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

function colorsOf(theme: Theme, kind: ButtonKind, danger?: boolean): [string, string] {
    const { colors, tones } = theme;
    const tone = tones[danger ? "bad" : "accent"];
    const quietInk = danger ? tone.ink : colors.onSurface;
    const groundAndInk: Record<ButtonKind, [string, string]> = {
        primary: [tone.solid, WHITE],
        tinted: [danger ? tone.tint : colors.surfaceVariant, quietInk],
        outline: [colors.surface, quietInk],
        text: ["transparent", tone.ink],
        light: [WHITE, CARD_GRADIENTS.blue[1]],
    };
    return groundAndInk[kind];
}

const PaperPill = memo(function PaperPill({
    label,
    onPress,
    onPressIn,
    kind = "primary",
    size = "regular",
    danger,
    icon,
    busy,
    disabled,
    "aria-label": spoken = label,
    style,
    testID,
}: ButtonProps): ReactElement {
    const theme = usePalette();
    const [ground, ink] = colorsOf(theme, kind, danger);
    const color = disabled ? theme.colors.outline : ink;
    const borderColor = kind === "outline" ? theme.colors.pillEdge : "transparent";
    const face = (): ReactElement => (
        <View style={[styles.face, styles[size], kind === "text" && styles.tight]}>
            {busy ? (
                <ActivityIndicator aria-hidden color={color} />
            ) : (
                icon && <Glyph icon={icon} size={18} color={color} />
            )}
            <Txt
                center
                selectable={false}
                variant={size === "small" ? "label" : "strong"}
                style={[styles.label, { color }]}
            >
                {label}
            </Txt>
        </View>
    );
    return (
        <PaperButton
            compact
            mode={MODES[kind]}
            buttonColor={ground}
            textColor={ink}
            // Paper's white one would pale the blue below 4.5:1.
            rippleColor={kind === "primary" ? "rgba(0, 0, 0, 0.2)" : undefined}
            accessibilityLabel={spoken}
            aria-busy={busy}
            testID={testID}
            disabled={disabled}
            // A busy button stays enabled, so that it keeps the focus.
            onPress={() => busy || onPress()}
            onPressIn={onPressIn}
            // Paper's own label is cut off after one line, so ours, which wraps, is in the icon's slot.
            icon={face}
            labelStyle={styles.unused}
            contentStyle={styles.content}
            style={[styles.button, { borderColor }, style]}
        >
            {null}
        </PaperButton>
    );
});

/** Paper's button is slow to draw, so a new `onPress` alone does not draw it again. */
export function Button({ onPress, onPressIn, ...rest }: ButtonProps): ReactElement {
    const latest = useRef({ onPress, onPressIn });
    useLayoutEffect(() => void (latest.current = { onPress, onPressIn }));
    const press = useCallback(() => latest.current.onPress(), []);
    const pressIn = useCallback(() => latest.current.onPressIn?.(), []);
    return <PaperPill {...rest} onPress={press} onPressIn={onPressIn && pressIn} />;
}

/** What Paper leaves before a compact button's icon. */
const ICON_MARGIN = 8;

const styles = StyleSheet.create({
    button: { maxWidth: "100%", borderRadius: RADIUS.pill, borderWidth: 1 },
    content: { flexDirection: "column", alignItems: "stretch" },
    unused: { display: "none" },
    face: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        paddingLeft: SPACE.lg - ICON_MARGIN,
        paddingRight: SPACE.lg,
        paddingVertical: SPACE.sm,
    },
    tight: { paddingLeft: SPACE.md - ICON_MARGIN, paddingRight: SPACE.md },
    small: { minHeight: TOUCH_TARGET },
    regular: { minHeight: 46 },
    large: { minHeight: 50 },
    label: { flexShrink: 1 },
});
