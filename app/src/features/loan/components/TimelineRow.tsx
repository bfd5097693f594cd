import type { MilestoneStatus } from "@mortgage/core/loan/milestones";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useTextScale } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE, WHITE } from "@/theme/tokens";

interface TimelineRowProps {
    number: number;
    title: string;
    detail: string;
    status: MilestoneStatus;
    last: boolean;
    /** Controls, at the right. */
    children?: ReactNode;
}

export function TimelineRow({
    number,
    title,
    detail,
    status,
    last,
    children,
}: TimelineRowProps): ReactElement {
    const styles = useStyles();
    const flexBasis = 110 * useTextScale();
    return (
        <Row align="stretch" testID="timeline-row">
            <View aria-hidden style={styles.rail}>
                <View style={[styles.dot, styles[status]]}>
                    {status === "done" ? (
                        <Glyph icon={Check} size={16} color={WHITE} />
                    ) : (
                        <Txt
                            variant="label"
                            tone="secondary"
                            allowFontScaling={false}
                            style={status === "current" && styles.currentNumber}
                        >
                            {number}
                        </Txt>
                    )}
                </View>
                {!last && <View style={[styles.line, status === "done" && styles.done]} />}
            </View>
            <View
                style={[styles.middle, !last && (children ? styles.underControls : styles.spaced)]}
            >
                <View accessible style={[styles.words, { flexBasis }]}>
                    <Txt variant="label">{title}</Txt>
                    <Txt variant="caption" tone="secondary">
                        {detail}
                    </Txt>
                </View>
                {children}
            </View>
        </Row>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    middle: { ...layout.grow, flexDirection: "row", flexWrap: "wrap" },
    words: { flexGrow: 1, flexShrink: 1 },
    rail: { alignItems: "center" },
    dot: {
        width: 30,
        height: 30,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
    },
    done: { backgroundColor: tones.good.solid },
    current: { backgroundColor: tones.accent.solid },
    pending: { borderWidth: 2, borderColor: colors.pillEdge },
    currentNumber: { color: WHITE },
    line: { flexGrow: 1, width: 2, backgroundColor: colors.pillEdge },
    underControls: { paddingBottom: SPACE.md },
    spaced: { paddingBottom: SPACE.gutter },
}));
