import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { SPACE, type Tone } from "@/theme/tokens";
import { Card, type CardProps } from "./Card";
import { Glyph, type Icon, IconCircle } from "./Glyph";
import { CELL_PADDING } from "./GroupCell";
import { Money } from "./Money";
import { RowDetail, type RowDetailProps } from "./RowDetail";
import { Row } from "./Stack";
import { Txt } from "./Txt";

interface ListCardProps
    extends
        RowDetailProps,
        Pick<CardProps, "onPress" | "onPressIn" | "aria-label" | "aria-expanded" | "testID"> {
    title: string;
    icon?: Icon;
    tone?: Tone;
    /** In place of the icon: an Avatar, a thumbnail. */
    leading?: ReactNode;
    /** A figure at the right. */
    value?: string;
    /** At the right, in place of the chevron: a Badge, or an IconButton if the card is no button. */
    trailing?: ReactNode;
    /** Under the words. */
    children?: ReactNode;
}

/** A row: an icon, a title over its detail, a value. By itself it is a group of one. */
export function ListCard({
    title,
    marks,
    detail,
    excerpt,
    icon,
    tone,
    leading,
    value,
    trailing,
    children,
    ...card
}: ListCardProps): ReactElement {
    const scale = useTextScale();
    // At the largest text sizes a long word needs the icon's room.
    const roomForIcon = scale <= 1.5;
    const indented = Boolean(leading ?? icon) && scale <= 1.25;
    return (
        <Card {...card} style={styles.card}>
            <Row>
                {leading ?? (icon && roomForIcon && <IconCircle icon={icon} tone={tone} />)}
                <View style={styles.middle}>
                    <View style={[styles.words, { flexBasis: 120 * scale }]}>
                        <Txt variant="label">{title}</Txt>
                        <RowDetail marks={marks} detail={detail} excerpt={excerpt} />
                    </View>
                    {value ? <Money>{value}</Money> : null}
                    {trailing}
                </View>
                {card.onPress && !trailing && !value && <Glyph icon={ChevronRight} size={16} />}
            </Row>
            {Children.toArray(children).length > 0 && (
                <View style={[styles.below, indented && styles.indented]}>{children}</View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: CELL_PADDING.horizontal, paddingVertical: 11, gap: 6 },
    middle: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: SPACE.sm,
        rowGap: SPACE.xs,
    },
    below: { gap: SPACE.sm },
    indented: { marginLeft: 34 + SPACE.md },
    words: { flexGrow: 1, flexShrink: 1 },
});
