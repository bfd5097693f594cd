import type { ReactElement, ReactNode, Ref } from "react";
import {
    StyleSheet,
    type TextInput as NativeInput,
    type TextInputProps,
    useWindowDimensions,
    View,
} from "react-native";
import { TextInput } from "react-native-paper";
import { SheetAwareInput } from "@/device/SheetFrame";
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
    ref?: Ref<NativeInput>;
}

const INSET = 14;
/** Not in the style sheet, where on the web it would lose to Paper's inline border. */
const UNDERLINE = {
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: 2,
    backgroundColor: "transparent",
};

/** The bare input, for text that belongs to no form. */
export function TextBox({
    invalid,
    prefix,
    suffix,
    accessory,
    accessoryWidth = 44,
    big,
    ref,
    ...rest
}: TextBoxProps): ReactElement {
    const { colors } = usePalette();
    const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), big ? 1.2 : 2);
    const fontSize = big ? 40 : 16;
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
        <View style={styles.holder}>
            <TextInput
                {...rest}
                ref={ref}
                mode="outlined"
                error={invalid}
                aria-invalid={invalid}
                maxFontSizeMultiplier={scale}
                placeholderTextColor={colors.secondary}
                render={(props) => <SheetAwareInput {...props} />}
                outlineStyle={big ? UNDERLINE : styles.outline}
                style={{
                    fontSize,
                    height: rest.multiline ? undefined : big ? 64 : 30 + 20 * scale,
                }}
                contentStyle={[
                    styles.content,
                    { paddingLeft: left + roomFor(prefix), paddingRight: right + roomFor(suffix) },
                    rest.multiline && styles.tall,
                    big && styles.bold,
                ]}
            />
            {prefix ? unit(prefix, { left }) : null}
            {suffix ? unit(suffix, { right }) : null}
            {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    holder: { justifyContent: "center" },
    outline: { borderRadius: RADIUS.field },

    content: { width: "100%", letterSpacing: 0, fontFamily: "System" },
    tall: { minHeight: 104, paddingTop: INSET, paddingBottom: INSET },
    bold: { fontWeight: "700" },
    unit: { position: "absolute", pointerEvents: "none" },
    accessory: { position: "absolute", right: 3 },
});
