import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { SPACE, type Tone } from "@/theme/tokens";
import { Card, type CardProps } from "./Card";
import { Glyph, type Icon, IconSquare } from "./Glyph";
import { Row } from "./Stack";
import { Txt } from "./Txt";

interface ListCardProps extends Pick<CardProps, "onPress" | "aria-label" | "testID"> {
    title: string;
    detail?: string;
    icon?: Icon;
    tone?: Tone;
    /** In place of the icon: an Avatar, a thumbnail. */
    leading?: ReactNode;
    /** A figure at the right. */
    value?: string;
    /** At the right, in place of the chevron: a Badge, or an IconButton if the card is no button. */
    trailing?: ReactNode;
    /** Under the row, at the card's full width. */
    children?: ReactNode;
}

export function ListCard({
    title,
    detail,
    icon,
    tone,
    leading,
    value,
    trailing,
    children,
    ...card
}: ListCardProps): ReactElement {
    return (
        <Card {...card}>
            <Row>
                {leading ?? (icon && <IconSquare icon={icon} tone={tone} />)}
                <View style={styles.middle}>
                    <View style={[styles.words, { flexBasis: 120 * useTextScale() }]}>
                        <Txt variant="strong">{title}</Txt>
                        {Boolean(detail) && (
                            <Txt variant="detail" tone="secondary">
                                {detail}
                            </Txt>
                        )}
                    </View>
                    {Boolean(value) && (
                        <Txt variant="strong" tabular>
                            {value}
                        </Txt>
                    )}
                    {trailing}
                </View>
                {card.onPress && !trailing && !value && <Glyph icon={ChevronRight} />}
            </Row>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    middle: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: SPACE.sm,
        rowGap: SPACE.xs,
    },
    words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
