import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { Platform, type TextInput, type TextInputProps, View } from "react-native";
import { SheetAwareInput } from "@/device/controls/SheetFrame";
import { useScaledText, useTextScale } from "@/device/accessibility/textSize";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS } from "@/theme/tokens";
import { Txt } from "../Txt";

export interface TextBoxProps extends Omit<
    TextInputProps,
    "style" | "selectionColor" | "cursorColor"
> {
    invalid?: boolean;
    /** A unit before or after the text. */
    prefix?: string;
    suffix?: string;
    /** A control inside the right edge, and how wide it is. */
    accessory?: ReactNode;
    accessoryWidth?: number;
    /** The 40-point underlined figure of a sheet. */
    big?: boolean;
    ref?: Ref<TextInput>;
}

const INSET = 14;

/** The bare input. Not Paper's, which runs an animation for its unused label on every keystroke. */
export function TextBox({
    invalid,
    prefix,
    suffix,
    accessory,
    accessoryWidth = 44,
    big,
    onFocus,
    onBlur,
    ...rest
}: TextBoxProps): ReactElement {
    const { colors, tones } = usePalette();
    const styles = useStyles();
    const [focused, setFocused] = useState(false);
    const { ink } = tones[invalid ? "bad" : "accent"];
    const scale = Math.min(Math.max(useTextScale(), 1), big ? 1.2 : 2);
    const fontSize = big ? 40 : 16;
    const height = rest.multiline ? undefined : big ? 64 : 30 + 20 * scale;
    const sized = useScaledText({ fontSize, height }, scale);
    const roomFor = (unit?: string): number =>
        unit ? (unit.length * 0.55 + 0.4) * fontSize * scale : 0;
    const [left, right] = [big ? 0 : INSET, accessory ? accessoryWidth + 4 : INSET];
    const unit = (text: string, side: object): ReactElement => (
        <Txt
            aria-hidden
            tone="secondary"
            maxFontSizeMultiplier={scale}
            style={[
                styles.unit,
                side,
                { fontSize, lineHeight: fontSize * 1.25 },
                big && styles.bold,
            ]}
        >
            {text}
        </Txt>
    );
    return (
        <View style={[styles.holder, !big && styles.filled]}>
            <SheetAwareInput
                {...rest}
                aria-invalid={invalid}
                maxFontSizeMultiplier={scale}
                placeholderTextColor={colors.secondary}
                cursorColor={ink}
                selectionColor={Platform.OS === "android" ? `${ink}80` : ink}
                underlineColorAndroid="transparent"
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    sized,
                    // Not in the style sheet, where on the web it would lose to the page's focus ring.
                    { outlineWidth: 0 },
                    { paddingLeft: left + roomFor(prefix), paddingRight: right + roomFor(suffix) },
                    rest.multiline && styles.tall,
                    big && styles.bold,
                ]}
            />
            <View
                style={[
                    styles.edge,
                    big ? styles.underline : styles.outline,
                    (focused || invalid) && [{ borderColor: ink }, !big && styles.thick],
                ]}
            />
            {prefix ? unit(prefix, { left }) : null}
            {suffix ? unit(suffix, { right }) : null}
            {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    holder: { justifyContent: "center" },
    filled: { borderRadius: RADIUS.field, backgroundColor: colors.card },
    edge: {
        position: "absolute",
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        borderColor: colors.outline,
        pointerEvents: "none",
    },
    outline: { borderWidth: 1, borderRadius: RADIUS.field },
    thick: { borderWidth: 2 },
    underline: { borderBottomWidth: 2 },
    input: { width: "100%", paddingTop: 0, paddingBottom: 0, color: colors.text },
    tall: { minHeight: 104, paddingTop: INSET, paddingBottom: INSET, textAlignVertical: "top" },
    bold: { fontWeight: "700" },
    unit: { position: "absolute", pointerEvents: "none" },
    accessory: { position: "absolute", right: 3 },
}));
