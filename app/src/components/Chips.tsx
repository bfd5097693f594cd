import type { ReactElement } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { COLUMN_WIDTH, RADIUS, SPACE, TOUCH_TARGET, WHITE } from "@/theme/tokens";
import { pressOnSpace } from "@/device/accessibility/pressOnSpace";
import type { Icon } from "./Glyph";
import { Txt } from "./Txt";

export interface Option<Value> {
    value: Value;
    label: string;
    /** Shown by radio rows and selects, not by chips. */
    detail?: string;
    icon?: Icon;
}

export interface ChooserProps<Value> {
    /** What a screen reader calls the group. */
    label: string;
    options: readonly Option<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

interface ChipProps {
    label: string;
    chosen: boolean;
    onPress: () => void;
    role?: "radio" | "checkbox";
}

export function Chip({ label, chosen, onPress, role = "checkbox" }: ChipProps): ReactElement {
    const styles = useStyles();
    return (
        <Pressable
            role={role}
            aria-checked={chosen}
            onPress={onPress}
            {...pressOnSpace(onPress)}
            style={({ pressed }) => [
                styles.chip,
                chosen && styles.chosen,
                pressed && layout.pressed,
            ]}
        >
            <Txt center variant="label" style={chosen && styles.chosenText}>
                {label}
            </Txt>
        </Pressable>
    );
}

interface ChipsProps<Value> extends ChooserProps<Value> {
    /** One line that scrolls to the screen's edges, for filters. Otherwise they wrap. */
    scroll?: boolean;
}

export function Chips<Value>({
    label,
    options,
    value,
    onChange,
    scroll: wanted,
}: ChipsProps<Value>): ReactElement {
    // A mouse cannot scroll sideways, and a wide window has room to wrap.
    const scroll = useWindowDimensions().width <= COLUMN_WIDTH && wanted;
    const styles = useStyles();
    const group = (
        <View role="radiogroup" aria-label={label} style={[styles.group, scroll && styles.line]}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    chosen={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    if (!scroll) return group;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {group}
        </ScrollView>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
    line: { flexWrap: "nowrap", paddingHorizontal: SPACE.gutter },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
    chip: {
        minHeight: TOUCH_TARGET,
        minWidth: 56,
        maxWidth: "100%",
        justifyContent: "center",
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.hero,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    chosen: { backgroundColor: tones.accent.solid, borderColor: tones.accent.solid },
    chosenText: { color: WHITE },
}));
