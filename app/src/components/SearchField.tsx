import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SheetAwareInput } from "@/device/controls/SheetFrame";
import { useScaledText } from "@/device/accessibility/textSize";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS } from "@/theme/tokens";
import { Glyph } from "./Glyph";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
    /** The placeholder, and what a screen reader calls it. */
    label: string;
    value: string;
    onChange: (text: string) => void;
    onSubmit?: () => void;
}

export function SearchField({ label, value, onChange, onSubmit }: SearchFieldProps): ReactElement {
    const styles = useStyles();
    const { colors } = usePalette();
    return (
        <View style={styles.holder}>
            <SheetAwareInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.secondary}
                value={value}
                onChangeText={onChange}
                onSubmitEditing={() => onSubmit?.()}
                enterKeyHint="search"
                autoCorrect={false}
                maxLength={100}
                maxFontSizeMultiplier={1.5}
                style={useScaledText(styles.input, 1.5)}
            />
            <View style={styles.icon}>
                <Glyph icon={Search} size={18} />
            </View>
            {value !== "" && (
                <View style={styles.clear}>
                    <IconButton
                        icon={X}
                        tone="neutral"
                        label="Clear search"
                        onPress={() => onChange("")}
                    />
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    holder: { justifyContent: "center" },
    input: {
        minHeight: 48,
        paddingHorizontal: 42,
        borderRadius: RADIUS.field,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        color: colors.text,
        fontSize: 16,
    },
    icon: { position: "absolute", left: 14, pointerEvents: "none" },
    clear: { position: "absolute", right: 2 },
}));
