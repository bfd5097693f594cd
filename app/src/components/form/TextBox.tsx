import { createContext, memo, type ReactElement, type ReactNode, type Ref, use } from "react";
import { Platform, StyleSheet, type TextInput, type TextInputProps, View } from "react-native";
import { TextInput as PaperInput } from "react-native-paper";
import { SheetAwareInput } from "@/device/controls/SheetFrame";
import { useScaledText, useTextScale } from "@/device/accessibility/textSize";
import { usePalette } from "@/theme/ThemeScope";
import { FONT, mostGrowthOf } from "@/theme/typography";
import { Glyph, type Icon } from "../Glyph";
import { Txt } from "../Txt";

export interface TextBoxProps extends Omit<
    TextInputProps,
    "style" | "maxFontSizeMultiplier" | "selectionColor" | "cursorColor"
> {
    invalid?: boolean;
    icon?: Icon;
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

/** These pass by Paper's outline, which is slow to draw and the same after each key. */
const InputProps = createContext<TextInputProps>({});

/** Paper measures the input only for its label, and has to know of the focus. */
function Input({ onLayout: _, ...paper }: TextInputProps): ReactElement {
    const own = use(InputProps);
    return (
        <SheetAwareInput
            {...paper}
            value={undefined}
            {...own}
            onFocus={(event) => {
                paper.onFocus?.(event);
                own.onFocus?.(event);
            }}
            onBlur={(event) => {
                paper.onBlur?.(event);
                own.onBlur?.(event);
            }}
        />
    );
}

interface OutlineProps extends Pick<
    TextBoxProps,
    "invalid" | "big" | "multiline" | "editable" | "ref"
> {
    height: number | undefined;
    scale: number;
}

const Outline = memo(function Outline({
    invalid,
    big,
    height,
    scale,
    ...rest
}: OutlineProps): ReactElement {
    const { colors, tones } = usePalette();
    const { ink } = tones[invalid ? "bad" : "accent"];
    return (
        <PaperInput
            {...rest}
            value=""
            mode="outlined"
            error={invalid}
            aria-invalid={invalid}
            maxFontSizeMultiplier={scale}
            selectionColor={Platform.OS === "android" ? `${ink}80` : ink}
            style={{ height, backgroundColor: big ? "transparent" : colors.surfaceVariant }}
            outlineStyle={big && styles.underline}
            render={(input) => <Input {...(input as TextInputProps)} />}
        />
    );
});

/** Paper's input without its floating label: FieldFrame puts ours above. */
export function TextBox({
    invalid,
    icon,
    prefix,
    suffix,
    accessory,
    accessoryWidth = 44,
    big,
    ref,
    ...rest
}: TextBoxProps): ReactElement {
    const { colors } = usePalette();
    const fontSize = big ? 40 : 16;
    const scale = Math.min(Math.max(useTextScale(), 1), mostGrowthOf(fontSize));
    const fontFamily = big ? FONT.light : FONT.regular;
    const height = rest.multiline ? undefined : big ? 64 : 30 + 20 * scale;
    const sized = useScaledText({ fontSize, fontFamily, height }, scale);
    const roomFor = (unit?: string): number =>
        unit ? (unit.length * 0.55 + 0.4) * fontSize * scale : 0;
    const left = big ? 0 : icon ? 42 : INSET;
    const right = accessory ? accessoryWidth + 4 : INSET;
    const unit = (text: string, side: object): ReactElement => (
        <Txt
            aria-hidden
            tone="secondary"
            maxFontSizeMultiplier={scale}
            style={[styles.unit, side, { fontSize, fontFamily, lineHeight: fontSize * 1.35 }]}
        >
            {text}
        </Txt>
    );
    const textStyle = [
        styles.input,
        sized,
        // Not in the style sheet, where on the web it would lose to the page's focus ring.
        { color: colors.onSurface, outlineWidth: 0 },
        { paddingLeft: left + roomFor(prefix), paddingRight: right + roomFor(suffix) },
        Boolean(prefix ?? suffix) && styles.figures,
        rest.multiline && [styles.tall, { minHeight: 104 * scale }],
    ];
    return (
        <View style={styles.holder}>
            <InputProps
                value={{ ...rest, placeholderTextColor: colors.onSurfaceVariant, style: textStyle }}
            >
                <Outline
                    {...{ ref, invalid, big, height, scale }}
                    multiline={rest.multiline}
                    editable={rest.editable}
                />
            </InputProps>
            {icon && (
                <View style={[styles.unit, styles.icon]}>
                    <Glyph icon={icon} size={18} />
                </View>
            )}
            {prefix ? unit(prefix, { left }) : null}
            {suffix ? unit(suffix, { right }) : null}
            {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    holder: { justifyContent: "center" },
    underline: { borderWidth: 0, borderBottomWidth: 2, borderRadius: 0 },
    // Relative, or on the web the outline's fill would be drawn over it.
    input: { position: "relative", width: "100%", paddingTop: 0, paddingBottom: 0 },
    // Manrope kerns "1.1" until it reads as 11.
    figures: { fontVariant: ["tabular-nums"] },
    tall: { paddingTop: INSET, paddingBottom: INSET, textAlignVertical: "top" },
    unit: { position: "absolute", pointerEvents: "none" },
    icon: { left: INSET },
    accessory: { position: "absolute", right: 3 },
});
