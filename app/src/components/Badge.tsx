import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, type Tone } from "@/theme/tokens";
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
    const { tint, onTint } = usePalette().tones[tone];
    return (
        <View style={styles.holder}>
            <View style={[styles.pill, { backgroundColor: tint }]}>
                {icon && <Glyph icon={icon} size={13} color={onTint} />}
                <Txt variant="caption" style={[styles.text, { color: onTint }]}>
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
        paddingHorizontal: 10,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.field,
    },
    text: { fontWeight: "600", flexShrink: 1 },
});
