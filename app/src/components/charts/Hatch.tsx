import type { ReactElement } from "react";
import { Defs, Pattern, Rect } from "react-native-svg";
import { usePalette } from "@/theme/ThemeScope";

/** Defines the hatching of what remains, to be used as `url(#id)`. */
export function Hatch({ id }: { id: string }): ReactElement {
    const { colors } = usePalette();
    return (
        <Defs>
            <Pattern
                id={id}
                width={6}
                height={6}
                patternUnits="userSpaceOnUse"
                patternTransform="rotate(45)"
            >
                <Rect width={6} height={6} fill={colors.surfaceVariant} />
                <Rect width={1.5} height={6} fill={colors.outline} opacity={0.45} />
            </Pattern>
        </Defs>
    );
}
