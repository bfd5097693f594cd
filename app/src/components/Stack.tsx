import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { SPACE } from "@/theme/tokens";

interface StackProps extends ViewProps {
    gap?: keyof typeof SPACE;
}

/** Children one under another. */
export function Stack({ gap = "md", style, ...rest }: StackProps): ReactElement {
    return <View {...rest} style={[{ gap: SPACE[gap] }, style]} />;
}

interface RowProps extends StackProps {
    wrap?: boolean;
    /** Pushes the first and last child to the edges. */
    spread?: boolean;
    align?: ViewStyle["alignItems"];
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
    const row: ViewStyle = {
        flexDirection: "row",
        alignItems: align,
        gap: SPACE[gap],
        flexWrap: wrap ? "wrap" : "nowrap",
        justifyContent: spread ? "space-between" : "flex-start",
    };
    return <View {...rest} style={[row, style]} />;
}

export function Divider(): ReactElement {
    return <View style={{ height: 1, backgroundColor: usePalette().colors.border }} />;
}
