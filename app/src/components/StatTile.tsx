import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone } from "@/theme/tokens";
import { Card, type CardProps } from "./Card";
import { type Icon, IconSquare } from "./Glyph";
import { Txt } from "./Txt";

interface StatTileProps extends Pick<CardProps, "onPress" | "aria-label" | "testID"> {
    icon: Icon;
    label: string;
    value: string;
    tone?: Tone;
}

/** Put two in `Columns`. */
export function StatTile({
    icon,
    label,
    value,
    tone = "accent",
    ...card
}: StatTileProps): ReactElement {
    return (
        <Card {...card} tone={tone} style={styles.tile}>
            <IconSquare icon={icon} tone={tone} size={36} solid />
            <View>
                <Txt variant="detail" tone="secondary">
                    {label}
                </Txt>
                <Txt variant="section" tabular>
                    {value}
                </Txt>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, borderRadius: RADIUS.tile } });
