import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { SPACE } from "@/theme/tokens";

interface StackProps extends ViewProps {
    gap?: keyof typeof SPACE;
}

/** Children one under another. */
export function Stack({ gap = "md", style, ...rest }: StackProps): ReactElement {
    return <View {...rest} style={[gaps[gap], style]} />;
}

interface RowProps extends StackProps {
    wrap?: boolean;
    /** Pushes the first and last child to the edges. */
    spread?: boolean;
    align?: keyof typeof aligned;
}

/** Children side by side. */
export function Row({
    gap = "md",
    wrap,
    spread,
    align = "center",
    style,
    ...rest
}: RowProps): ReactElement {
    return (
        <View
            {...rest}
            style={[
                styles.row,
                aligned[align],
                gaps[gap],
                wrap && styles.wrap,
                spread && styles.spread,
                style,
            ]}
        />
    );
}

export function Divider(): ReactElement {
    return <View style={{ height: 1, backgroundColor: usePalette().colors.separator }} />;
}

// On the web a sheet's styles are compiled once, and an inline one on every render.
const gaps = StyleSheet.create(
    Object.fromEntries(
        Object.entries(SPACE).map(([name, gap]): [string, ViewStyle] => [name, { gap }]),
    ),
);

const aligned = StyleSheet.create({
    "flex-start": { alignItems: "flex-start" },
    "flex-end": { alignItems: "flex-end" },
    center: { alignItems: "center" },
    baseline: { alignItems: "baseline" },
    stretch: { alignItems: "stretch" },
});

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    wrap: { flexWrap: "wrap" },
    spread: { justifyContent: "space-between" },
});
