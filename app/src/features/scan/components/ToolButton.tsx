import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Glyph, type Icon } from "@/components/Glyph";
import { Txt } from "@/components/Txt";
import { useTextScale } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";

interface ToolButtonProps {
    icon: Icon;
    label: string;
    "aria-label"?: string;
    onPress: () => unknown;
    disabled?: boolean;
}

/** An icon over its name. A wrapping row of them shares its width. */
export function ToolButton({ icon, label, onPress, ...rest }: ToolButtonProps): ReactElement {
    const minWidth = TOUCH_TARGET * useTextScale();
    return (
        <Pressable
            role="button"
            {...rest}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.tool,
                { minWidth },
                pressed && layout.pressed,
                rest.disabled && styles.disabled,
            ]}
        >
            <Glyph icon={icon} size={22} tone="accent" />
            <Txt center variant="caption">
                {label}
            </Txt>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    tool: { flexGrow: 1, alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.xs },
    disabled: { opacity: 0.4 },
});
