import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE, type Tone } from "@/theme/tokens";
import { Card } from "./Card";
import { Divider, Stack } from "./Stack";
import { Txt } from "./Txt";

interface ScoreCardProps {
    label: string;
    figure: string;
    tone?: Tone;
    detail?: string;
    stats?: readonly { label: string; value: string; tone?: Tone }[];
    testID?: string;
    children?: ReactNode;
}

const LONGEST_SCORE = 8;

export function ScoreCard({
    label,
    figure,
    tone = "accent",
    detail,
    stats = [],
    testID,
    children,
}: ScoreCardProps): ReactElement {
    const styles = useStyles();
    const stacked = useTextScale() > 1.25;
    return (
        <Card testID={testID} style={styles.card}>
            <Stack gap="xs">
                <Txt center variant="eyebrow" tone="secondary">
                    {label}
                </Txt>
                <Txt
                    center
                    tabular
                    tone={tone}
                    variant={figure.length > LONGEST_SCORE ? "figure" : "score"}
                >
                    {figure}
                </Txt>
                {detail ? (
                    <Txt center variant="detail" tone="secondary">
                        {detail}
                    </Txt>
                ) : null}
            </Stack>
            {stats.length > 0 && <Divider />}
            {stats.length > 0 && (
                <View style={stacked ? styles.stacked : styles.stats}>
                    {stats.map((stat, index) => (
                        <View
                            key={stat.label}
                            style={!stacked && [styles.stat, index > 0 && styles.divided]}
                        >
                            <Txt center tabular variant="strong" tone={stat.tone}>
                                {stat.value}
                            </Txt>
                            <Txt center variant="caption" tone="secondary">
                                {stat.label}
                            </Txt>
                        </View>
                    ))}
                </View>
            )}
            {children}
        </Card>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    card: { borderRadius: RADIUS.hero, paddingVertical: SPACE.xl, gap: SPACE.lg },
    stats: { flexDirection: "row" },
    stacked: { gap: SPACE.md },
    stat: { flex: 1, gap: 2, paddingHorizontal: SPACE.xs },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
