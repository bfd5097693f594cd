import { memo, type ReactElement, type Ref, useCallback, useEffect, useRef } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { Chip as PaperChip } from "react-native-paper";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { COLUMN_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { TYPE_SCALE } from "@/theme/typography";
import { useScaledText, useTextScale } from "@/device/accessibility/textSize";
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
    ref?: Ref<View>;
}

/** A generous guess at a letter's width, and what a screen and the chip take at the sides. */
const [LETTER_WIDTH, SIDES] = [7.6, 112];

const ChipFace = memo(function ChipFace({
    label,
    chosen,
}: Pick<ChipProps, "label" | "chosen">): ReactElement {
    const styles = useStyles();
    const ground = [styles.chip, chosen && styles.chosen];
    const ink = chosen ? styles.chosenText : styles.text;
    const text = useScaledText([TYPE_SCALE.label, ink]);
    const room = useWindowDimensions().width - SIDES;
    // Paper cuts a label off after one line.
    const fits = label.length * LETTER_WIDTH * useTextScale() <= room;
    return (
        <View aria-hidden style={styles.face}>
            {fits ? (
                <PaperChip elevation={0} accessibilityRole="none" style={ground} textStyle={text}>
                    {label}
                </PaperChip>
            ) : (
                <View style={[ground, styles.wrapping]}>
                    <Txt center variant="label" style={ink}>
                        {label}
                    </Txt>
                </View>
            )}
        </View>
    );
});

/** Paper's chip cannot say that it is checked, so it is the face of a control that can. */
export function Chip({ label, chosen, onPress, role = "checkbox", ref }: ChipProps): ReactElement {
    const styles = useStyles();
    return (
        <Pressable
            ref={ref}
            role={role}
            aria-label={label}
            aria-checked={chosen}
            onPress={onPress}
            {...pressOnSpace(onPress)}
            style={({ pressed }) => [styles.target, pressed && layout.pressed]}
        >
            <ChipFace label={label} chosen={chosen} />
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
    const { width } = useWindowDimensions();
    const scroll = width <= COLUMN_WIDTH && wanted;
    const styles = useStyles();
    const scroller = useRef<ScrollView>(null);
    const line = useRef<View>(null);
    const chosen = useRef<View>(null);
    const place = options.findIndex((option) => option.value === value);
    const reveal = useCallback(() => {
        if (!scroller.current || !line.current) return;
        chosen.current?.measureLayout(line.current, (left, _top, chipWidth) =>
            scroller.current?.scrollTo({
                x: Math.max(0, left - (width - chipWidth) / 2),
                animated: false,
            }),
        );
    }, [width]);
    useEffect(reveal, [reveal, place]);
    const group = (
        <View
            ref={line}
            role="radiogroup"
            aria-label={label}
            style={[styles.group, scroll && styles.line]}
        >
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    ref={option.value === value ? chosen : undefined}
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
            ref={scroller}
            onContentSizeChange={reveal}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {group}
        </ScrollView>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
    line: { flexWrap: "nowrap", paddingHorizontal: SPACE.gutter },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
    target: {
        minHeight: TOUCH_TARGET,
        maxWidth: "100%",
        justifyContent: "center",
        paddingVertical: 3,
        borderRadius: RADIUS.sheet,
    },
    face: { pointerEvents: "none" },
    chip: {
        paddingVertical: 2,
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        borderColor: colors.pillEdge,
        backgroundColor: colors.surface,
    },
    wrapping: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
    chosen: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
    text: { color: colors.onSurface },
    chosenText: { color: colors.inverseOnSurface },
}));
