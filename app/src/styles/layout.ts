import { StyleSheet, type ViewStyle } from "react-native";
import { COLUMN_WIDTH, SPACE, type Theme } from "@/theme/tokens";

const column = {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACE.gutter,
} as const;

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    /** Takes a row's spare width, and lets its text wrap. */
    grow: { flex: 1, minWidth: 0 },
    pressed: { opacity: 0.65 },
    column,
    /** The content of a screen's scroll view or list. */
    page: { ...column, flexGrow: 1, paddingTop: SPACE.sm, paddingBottom: SPACE.xxl },
});

/** A card's ground: lifted by a shadow in the light, by a faint edge in the dark. */
export function raised({ dark, colors }: Theme): ViewStyle {
    return {
        backgroundColor: colors.card,
        boxShadow: dark
            ? "0 0 0 1px rgba(255,255,255,0.06)"
            : "0 1px 2px rgba(17,24,39,0.06), 0 2px 10px rgba(17,24,39,0.04)",
    };
}
