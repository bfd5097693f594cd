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
    /** After `column` or `page`: the whole of a wide window. */
    wide: { maxWidth: "100%" },
    /** The content of a screen's scroll view or list. */
    page: { ...column, flexGrow: 1, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
});

/** A card's ground: flat, inside a hairline. */
export function hairlineCard({ colors }: Theme): ViewStyle {
    return { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant };
}
