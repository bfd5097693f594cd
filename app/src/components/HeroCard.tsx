import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeScope } from "@/theme/ThemeScope";
import { CARD_GRADIENTS, ON_GRADIENT, RADIUS, SPACE } from "@/theme/tokens";
import { Badge } from "./Badge";
import { Money } from "./Money";
import { Row, Stack } from "./Stack";
import { Txt } from "./Txt";

interface HeroCardProps {
    /** Green is for a closed loan, graphite for an ended one or a second card. */
    color?: keyof typeof CARD_GRADIENTS;
    eyebrow?: string;
    badge?: string;
    title: string;
    detail?: string;
    testID?: string;
    children?: ReactNode;
}

/** The blue card. Text, rows and bars inside it turn white by themselves. */
export function HeroCard({
    color = "blue",
    eyebrow,
    badge,
    title,
    detail,
    testID,
    children,
}: HeroCardProps): ReactElement {
    const [light, deep] = CARD_GRADIENTS[color];
    const lift = { backgroundColor: light, boxShadow: `0 10px 22px -6px ${deep}73` };
    return (
        <View testID={testID} style={[styles.rounded, lift]}>
            <LinearGradient
                colors={CARD_GRADIENTS[color]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={[styles.rounded, styles.card]}
            >
                <View style={styles.arc} />
                <ThemeScope value={ON_GRADIENT}>
                    <Stack gap="xs">
                        {Boolean(eyebrow ?? badge) && (
                            <Row spread wrap gap="sm" style={styles.top}>
                                {eyebrow ? (
                                    <Txt variant="eyebrow" style={styles.eyebrow}>
                                        {eyebrow}
                                    </Txt>
                                ) : null}
                                {badge ? <Badge label={badge} /> : null}
                            </Row>
                        )}
                        <Money variant="figure">{title}</Money>
                        {detail ? (
                            <Txt variant="detail" tone="secondary">
                                {detail}
                            </Txt>
                        ) : null}
                    </Stack>
                    {children}
                </ThemeScope>
            </LinearGradient>
        </View>
    );
}

const styles = StyleSheet.create({
    rounded: { borderRadius: RADIUS.large },
    card: { padding: SPACE.gutter, gap: SPACE.lg, overflow: "hidden" },
    top: { marginBottom: SPACE.sm },
    eyebrow: { flexShrink: 1, letterSpacing: 1.4 },
    arc: {
        position: "absolute",
        top: -110,
        right: -90,
        width: 250,
        height: 250,
        borderRadius: RADIUS.pill,
        borderWidth: 34,
        borderColor: "rgba(255, 255, 255, 0.06)",
    },
});
