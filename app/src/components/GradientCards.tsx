import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeScope } from "@/theme/ThemeScope";
import { HERO_GRADIENT, NAVY_GRADIENT, ON_GRADIENT, RADIUS, SPACE } from "@/theme/tokens";
import { Badge } from "./Badge";
import { Row, Stack } from "./Stack";
import { Txt } from "./Txt";

interface GradientProps {
    navy?: boolean;
    testID?: string;
    children: ReactNode;
}

/** Text, rows and bars inside it turn white by themselves. */
function Gradient({ navy, testID, children }: GradientProps): ReactElement {
    const colors = navy ? NAVY_GRADIENT : HERO_GRADIENT;
    return (
        <View testID={testID} style={[styles.lift, { backgroundColor: colors[1] }]}>
            <LinearGradient
                colors={colors}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={[styles.card, navy && styles.navy]}
            >
                <View style={styles.light} />
                <ThemeScope value={ON_GRADIENT}>{children}</ThemeScope>
            </LinearGradient>
        </View>
    );
}

interface HeroCardProps {
    eyebrow?: string;
    badge?: string;
    title: string;
    detail?: string;
    testID?: string;
    children?: ReactNode;
}

export function HeroCard({
    eyebrow,
    badge,
    title,
    detail,
    testID,
    children,
}: HeroCardProps): ReactElement {
    return (
        <Gradient testID={testID}>
            <Stack gap="sm">
                {Boolean(eyebrow ?? badge) && (
                    <Row spread wrap gap="sm">
                        {eyebrow ? <Txt variant="label">{eyebrow}</Txt> : null}
                        {badge ? <Badge label={badge} /> : null}
                    </Row>
                )}
                <Txt variant="figure" tabular>
                    {title}
                </Txt>
                {detail ? <Txt tone="secondary">{detail}</Txt> : null}
            </Stack>
            {children}
        </Gradient>
    );
}

interface FigureCardProps {
    label: string;
    figure: string;
    /** After the figure, smaller: "a month". */
    unit?: string;
    detail?: string;
    testID?: string;
    children?: ReactNode;
}

export function FigureCard({
    label,
    figure,
    unit,
    detail,
    testID,
    children,
}: FigureCardProps): ReactElement {
    return (
        <Gradient navy testID={testID}>
            <Stack gap="xs">
                <Txt variant="eyebrow" tone="neutral">
                    {label}
                </Txt>
                <Row wrap gap="sm" align="baseline">
                    <Txt variant="figure" tabular style={styles.figure}>
                        {figure}
                    </Txt>
                    {unit ? <Txt tone="neutral">{unit}</Txt> : null}
                </Row>
            </Stack>
            {detail ? <Txt tone="secondary">{detail}</Txt> : null}
            {children}
        </Gradient>
    );
}

const styles = StyleSheet.create({
    lift: { borderRadius: RADIUS.hero, boxShadow: "0 10px 24px rgba(20, 28, 90, 0.22)" },
    card: { borderRadius: RADIUS.hero, padding: SPACE.xl, gap: SPACE.lg, overflow: "hidden" },
    navy: {
        minHeight: 180,
        justifyContent: "space-between",
        borderWidth: 1,
        borderColor: "rgba(255, 255, 255, 0.08)",
    },
    figure: { flexShrink: 1 },
    light: {
        position: "absolute",
        top: -90,
        right: -70,
        width: 220,
        height: 220,
        borderRadius: RADIUS.pill,
        backgroundColor: "rgba(255, 255, 255, 0.08)",
    },
});
