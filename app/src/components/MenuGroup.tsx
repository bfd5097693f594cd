import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { touchDown } from "@/device/controls/touchDown";
import { layout } from "@/styles/layout";
import { SPACE, type Tone, TOUCH_TARGET } from "@/theme/tokens";
import { Glyph, type Icon, IconCircle } from "./Glyph";
import { GroupCell } from "./GroupCell";
import { RowWords } from "./RowWords";

/** Grouped rows: one card of MenuRows, SwitchRows, ListCards or ValueRows. Each child is a row. */
export function MenuGroup({ children }: { children: ReactNode }): ReactElement {
    const rows = Children.toArray(children);
    return (
        <View>
            {rows.map((row, index) => (
                <GroupCell
                    key={(row as ReactElement).key}
                    first={index === 0}
                    last={index === rows.length - 1}
                >
                    {row}
                </GroupCell>
            ))}
        </View>
    );
}

interface MenuRowProps {
    label: string;
    detail?: string;
    icon?: Icon;
    tone?: Tone;
    /** In place of the chevron. */
    trailing?: ReactNode;
    onPress: () => unknown;
    onPressIn?: () => void;
}

export function MenuRow({
    label,
    detail,
    icon,
    tone,
    trailing,
    onPress,
    onPressIn,
}: MenuRowProps): ReactElement {
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            {...touchDown(onPressIn)}
            style={({ pressed }) => [styles.row, pressed && layout.pressed]}
        >
            {icon && <IconCircle icon={icon} tone={tone} />}
            <RowWords label={label} detail={detail} danger={tone === "bad"} />
            {trailing ?? <Glyph icon={ChevronRight} size={16} />}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: TOUCH_TARGET },
});
