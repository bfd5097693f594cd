import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, type Tone } from "@/theme/tokens";
import { FONT } from "@/theme/typography";
import { Glyph, type Icon } from "./Glyph";
import { Txt } from "./Txt";

/** What a badge says, and in which colour. */
export interface Mark {
    label: string;
    tone: Tone;
}

interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: Icon;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps): ReactElement {
    const { tint, ink } = usePalette().tones[tone];
    return (
        <View style={styles.holder}>
            <View style={[styles.pill, { backgroundColor: tint }]}>
                {icon && <Glyph icon={icon} size={13} color={ink} />}
                <Txt variant="caption" style={[styles.text, { color: ink }]}>
                    {label}
                </Txt>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    holder: { flexDirection: "row", flexShrink: 1 },
    pill: {
        flexDirection: "row",
        flexShrink: 1,
        alignItems: "center",
        gap: SPACE.xs,
        paddingHorizontal: SPACE.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.field,
    },
    text: { fontFamily: FONT.semibold, flexShrink: 1 },
});
