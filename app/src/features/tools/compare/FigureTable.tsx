import type { Row } from "@mortgage/core/finance/compare/compareRows";
import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { CELL_PADDING } from "@/components/GroupCell";
import { Txt } from "@/components/Txt";
import { useLargeText } from "@/device/accessibility/largeText";
import { useScaledText, useTextScale } from "@/device/accessibility/textSize";
import { themedStyles } from "@/styles/themedStyles";
import { SPACE } from "@/theme/tokens";
import { FONT } from "@/theme/typography";
import { COLUMN_INSET, useCardWidth } from "./columns";

/** A generous width for one character of a figure. */
const CHARACTER = 7.4;

interface FigureProps {
    text: string;
    isBest: boolean;
    isMain?: boolean;
    /** Given when columns do not fit, and figures are listed under their loans' names. */
    name?: string;
}

// Plain `Text` with ready styles: some seventy of these are drawn again at every keystroke.
const Figure = memo(function Figure({ text, isBest, isMain, name }: FigureProps): ReactElement {
    const styles = useStyles();
    return (
        <Text
            style={useScaledText([
                styles.figure,
                isMain && styles.main,
                isBest && styles.best,
                !!name && styles.listed,
            ])}
        >
            {name ? `${name}\n${text}` : text}
        </Text>
    );
});

const Label = memo(function Label({ label, hint, isMain }: Omit<Row, "cells">): ReactElement {
    const styles = useStyles();
    return (
        <Text style={useScaledText(styles.hint)}>
            <Text style={useScaledText(isMain ? styles.mainLabel : styles.label)}>{label}</Text>
            {hint ? `\n${hint}` : null}
        </Text>
    );
});

/** Each row's label stands above its figures, which leaves the whole width to four columns. */
export function FigureTable({ rows, names }: { rows: Row[]; names: string[] }): ReactElement {
    const styles = useStyles();
    const room = (useCardWidth() - 2 * COLUMN_INSET) / names.length / useTextScale();
    // Large heads would not fit side by side, so each figure then carries its loan's name.
    const hasHeads = !useLargeText();
    return (
        <View style={styles.table}>
            {hasHeads && (
                <View aria-hidden style={styles.names}>
                    {names.map((name, column) => (
                        <Txt
                            key={column}
                            center
                            variant="caption"
                            maxFontSizeMultiplier={1.2}
                            style={styles.name}
                        >
                            {name}
                        </Txt>
                    ))}
                </View>
            )}
            {rows.map(({ cells, ...row }) => {
                const fits =
                    hasHeads &&
                    cells.every(
                        ({ text }) => text.replace(/[ ,.]/g, "").length * CHARACTER + 12 <= room,
                    );
                const spoken = cells.map(
                    ({ text, isBest }, column) =>
                        `${names[column]} ${text}${isBest ? ", best" : ""}`,
                );
                return (
                    <View
                        key={row.label}
                        accessible
                        role="group"
                        aria-label={`${row.label}: ${spoken.join("; ")}`}
                        accessibilityHint={row.hint}
                        style={styles.row}
                    >
                        <Label {...row} />
                        <View style={styles.figures}>
                            {cells.map((cell, column) => (
                                <Figure
                                    key={column}
                                    {...cell}
                                    isMain={row.isMain}
                                    name={fits ? undefined : names[column]}
                                />
                            ))}
                        </View>
                    </View>
                );
            })}
        </View>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    table: { marginHorizontal: COLUMN_INSET - CELL_PADDING.horizontal },
    names: { flexDirection: "row", paddingBottom: SPACE.sm },
    name: { flex: 1, fontFamily: FONT.bold },
    row: {
        paddingVertical: SPACE.sm,
        gap: SPACE.xs,
        borderTopWidth: 1,
        borderTopColor: colors.separator,
    },
    hint: {
        fontFamily: FONT.regular,
        paddingHorizontal: SPACE.sm,
        fontSize: 12,
        lineHeight: 18,
        color: colors.onSurfaceVariant,
    },
    label: { fontSize: 13, fontFamily: FONT.semibold },
    mainLabel: { fontSize: 15, fontFamily: FONT.bold, color: colors.onSurface },
    figures: { flexDirection: "row", flexWrap: "wrap", gap: 2 },
    figure: {
        flex: 1,
        paddingVertical: SPACE.xs,
        borderRadius: SPACE.sm,
        overflow: "hidden",
        textAlign: "center",
        fontSize: 13,
        lineHeight: 20,
        fontFamily: FONT.regular,
        fontVariant: ["tabular-nums"],
        color: colors.onSurface,
    },
    listed: { flexBasis: "48%" },
    main: { fontFamily: FONT.semibold },
    best: { fontFamily: FONT.bold, color: tones.good.ink, backgroundColor: tones.good.tint },
}));
