import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import {
    type AccessibilityProps,
    Pressable,
    type StyleProp,
    View,
    type ViewStyle,
} from "react-native";
import { Switch } from "react-native-paper";
import { pressOnSpace } from "@/device/accessibility/pressOnSpace";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, TOUCH_TARGET, WHITE } from "@/theme/tokens";
import type { ChooserProps } from "./Chips";
import { Glyph, type Icon, IconCircle } from "./Glyph";
import { RowWords } from "./RowWords";
import { Stack } from "./Stack";

export interface ToggleProps {
    label: string;
    detail?: string;
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

/** The whole row is the control, so the switch itself is out of reach. */
function SwitchFace({ on }: { on: boolean }): ReactElement {
    const styles = useStyles();
    const { colors, tones } = usePalette();
    return (
        <View aria-hidden {...({ inert: true } as object)} style={styles.inert}>
            <Switch value={on} color={tones.accent.bar} ios_backgroundColor={colors.outline} />
        </View>
    );
}

export function SwitchRow({
    label,
    detail,
    icon,
    value,
    onChange,
    disabled,
}: ToggleProps & { icon?: Icon }): ReactElement {
    return (
        <Markable
            role="switch"
            aria-label={label}
            accessibilityHint={detail}
            checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
        >
            {icon && <IconCircle icon={icon} />}
            <RowWords label={label} detail={detail} />
            <SwitchFace on={value} />
        </Markable>
    );
}

interface MarkableProps extends AccessibilityProps {
    role: "checkbox" | "radio" | "switch";
    checked: boolean;
    disabled?: boolean;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

function Markable({ checked, style, ...rest }: MarkableProps): ReactElement {
    const styles = useStyles();
    return (
        <Pressable
            {...rest}
            {...pressOnSpace(rest.onPress)}
            aria-checked={checked}
            style={({ pressed }) => [
                styles.row,
                style,
                (pressed || rest.disabled) && layout.pressed,
            ]}
        />
    );
}

export function CheckRow({ label, detail, value, onChange, disabled }: ToggleProps): ReactElement {
    const styles = useStyles();
    return (
        <Markable
            role="checkbox"
            checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
        >
            <View style={[styles.mark, styles.box, value && styles.ticked]}>
                {value && <Glyph icon={Check} size={16} color={WHITE} />}
            </View>
            <RowWords label={label} detail={detail} />
        </Markable>
    );
}

/** One choice among a few that need a sentence each. */
export function RadioRows<Value>({
    label,
    options,
    value,
    onChange,
}: ChooserProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <Stack gap="sm" role="radiogroup" aria-label={label}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Markable
                        key={String(option.value)}
                        role="radio"
                        checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.option, chosen && styles.chosenOption]}
                    >
                        {option.icon && <IconCircle icon={option.icon} solid={chosen} />}
                        <RowWords label={option.label} detail={option.detail} />
                        <View style={[styles.mark, chosen && styles.dot]} />
                    </Markable>
                );
            })}
        </Stack>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: TOUCH_TARGET },
    mark: {
        width: 24,
        height: 24,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        borderWidth: 1.5,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    inert: { pointerEvents: "none" },
    box: { borderRadius: 7, alignSelf: "flex-start", marginVertical: 10 },
    ticked: { backgroundColor: tones.accent.solid, borderColor: tones.accent.solid },
    dot: { borderWidth: 7, borderColor: tones.accent.solid, backgroundColor: WHITE },
    option: {
        minHeight: 50,
        paddingHorizontal: 14,
        paddingVertical: SPACE.md,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    chosenOption: { borderColor: tones.accent.ink },
}));
