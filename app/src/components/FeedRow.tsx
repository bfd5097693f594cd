import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { Card, type CardProps } from "./Card";
import { Row } from "./Stack";
import { Txt, type TxtProps } from "./Txt";

interface FeedRowProps extends Pick<CardProps, "onPress" | "onPressIn" | "aria-label"> {
    leading: ReactNode;
    title: string;
    /** At the end of the title's line: a time, an amount. */
    aside?: ReactNode;
    detail: string;
    tone?: TxtProps["tone"];
    /** Cuts the detail short, where a tap shows the rest. */
    lines?: number;
    /** At the end of the detail's line. */
    mark?: ReactNode;
}

/** A row of two lines whose detail, unlike a ListCard's, runs on under what is at the right. */
export function FeedRow({
    leading,
    title,
    aside,
    detail,
    tone = "secondary",
    lines,
    mark,
    ...card
}: FeedRowProps): ReactElement {
    const scale = useTextScale();
    const words = [styles.words, { flexBasis: 80 * scale ** 1.5 }];
    return (
        <Card {...card}>
            <Row>
                {leading}
                <View style={layout.grow}>
                    <View style={styles.line}>
                        <Txt variant="label" style={words}>
                            {title}
                        </Txt>
                        {aside}
                    </View>
                    <View style={styles.line}>
                        <Txt
                            variant="caption"
                            tone={tone}
                            numberOfLines={lines && Math.round(lines * scale)}
                            testID={lines ? "excerpt" : undefined}
                            style={words}
                        >
                            {detail}
                        </Txt>
                        {mark}
                    </View>
                </View>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
    words: { flexGrow: 1, flexShrink: 1 },
});
