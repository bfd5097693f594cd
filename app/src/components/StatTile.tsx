import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, type Tone } from "@/theme/tokens";
import { Card, type CardProps } from "./Card";
import { Columns } from "./Columns";
import { type Icon, IconCircle } from "./Glyph";
import { Money } from "./Money";
import { Txt } from "./Txt";

interface StatTileProps extends Pick<CardProps, "onPress" | "onPressIn" | "aria-label" | "testID"> {
    icon: Icon;
    label: string;
    value: string;
    tone?: Tone;
}

/** Two or three StatTiles side by side. */
export function StatTiles({ children }: { children: ReactNode }): ReactElement {
    return <Columns least={85}>{children}</Columns>;
}

export function StatTile({ icon, label, value, tone, ...card }: StatTileProps): ReactElement {
    return (
        <Card {...card} style={styles.tile}>
            <IconCircle icon={icon} tone={tone} size={30} />
            <View>
                <Txt variant="caption" tone="secondary">
                    {label}
                </Txt>
                <Money variant="label">{value}</Money>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, padding: SPACE.md, paddingRight: SPACE.xs, gap: SPACE.sm },
});
