import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { layout } from "@/styles/layout";
import { SPACE, type Tone, TOUCH_TARGET } from "@/theme/tokens";
import { Card } from "./Card";
import { Glyph, type Icon, IconSquare } from "./Glyph";
import { RowWords } from "./RowWords";
import { Divider } from "./Stack";

/** A card of MenuRows or SwitchRows, divided by lines. */
export function MenuGroup({ children }: { children: ReactNode }): ReactElement {
    return (
        <Card style={styles.group}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={(row as ReactElement).key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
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
}

export function MenuRow({
    label,
    detail,
    icon,
    tone,
    trailing,
    onPress,
}: MenuRowProps): ReactElement {
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [styles.row, pressed && layout.pressed]}
        >
            {icon && <IconSquare icon={icon} tone={tone} size={36} />}
            <RowWords label={label} detail={detail} danger={tone === "bad"} />
            {trailing ?? <Glyph icon={ChevronRight} size={18} />}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    group: { paddingVertical: SPACE.sm, gap: SPACE.sm },
    row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: TOUCH_TARGET },
});
