import { type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { touchDown } from "@/device/controls/touchDown";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, type Tone, TOUCH_TARGET, WHITE } from "@/theme/tokens";
import { formatUnread } from "@/utils/unread";
import { FONT } from "@/theme/typography";
import { Glyph, type Icon } from "./Glyph";
import { Txt } from "./Txt";

interface IconButtonProps {
    icon: Icon;
    /** What a screen reader says. */
    label: string;
    onPress: () => unknown;
    onPressIn?: () => void;
    kind?: "plain" | "quiet" | "solid";
    tone?: Tone;
    size?: number;
    /** A count on its corner. */
    count?: number;
    disabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    onPressIn,
    kind = "plain",
    tone,
    size = TOUCH_TARGET,
    count = 0,
    disabled,
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    const { colors, tones } = usePalette();
    const color = kind === "solid" ? WHITE : tone ? tones[tone].ink : colors.onSurface;
    // The count grows outwards, so that it does not hide the icon.
    const overhang = 8 - 10 * Math.min(Math.max(useTextScale(), 1), 2);
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            {...touchDown(onPressIn)}
            style={({ pressed }) => [
                styles.plain,
                styles[kind],
                { width: size, height: size },
                pressed && layout.pressed,
                disabled && styles.disabled,
            ]}
        >
            <Glyph icon={icon} size={size > 50 ? 24 : 20} color={color} />
            {count > 0 && (
                <View aria-hidden style={[styles.count, { top: overhang, right: overhang }]}>
                    <Txt variant="caption" maxFontSizeMultiplier={2} style={styles.countText}>
                        {formatUnread(count)}
                    </Txt>
                </View>
            )}
        </Pressable>
    );
}

const useStyles = themedStyles((theme) => ({
    plain: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
    quiet: { backgroundColor: theme.colors.surfaceVariant },
    solid: { backgroundColor: theme.tones.accent.solid },
    disabled: { opacity: 0.4 },
    count: {
        position: "absolute",
        minWidth: 20,
        paddingHorizontal: 5,
        paddingVertical: 4,
        borderRadius: RADIUS.pill,
        backgroundColor: theme.tones.accent.solid,
    },
    countText: {
        color: WHITE,
        fontSize: 11,
        lineHeight: 12,
        fontFamily: FONT.bold,
        textAlign: "center",
    },
}));
