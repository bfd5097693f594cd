import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import type { KeyboardRiderProps, KeyboardScrollProps } from "./keyboard";

// A browser makes room for its own keyboard.

export function KeyboardScroll({
    clearance: _,
    style,
    contentContainerStyle,
    ...rest
}: KeyboardScrollProps): ReactElement {
    // Focusable, so that a page with nothing but text can be scrolled from the keyboard.
    return (
        <ScrollView
            tabIndex={0}
            {...rest}
            keyboardDismissMode="none"
            style={[styles.scroller, style]}
            contentContainerStyle={[styles.content, contentContainerStyle]}
        />
    );
}

export function showWholeField(field: View): void {
    const element = field as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) return;
    element.style.scrollMarginBlock = `${SPACE.sm}px`;
    element.scrollIntoView({ block: "nearest" });
}

export function KeyboardDock({ children }: KeyboardRiderProps): ReactElement {
    return <View>{children}</View>;
}

export function KeyboardFit({ children }: KeyboardRiderProps): ReactElement {
    return <View style={layout.fill}>{children}</View>;
}

const styles = StyleSheet.create({
    // As a flex column it would have the browser lay the whole page out again for each key.
    scroller: { display: "block" } as object,
    content: { minHeight: "100%" },
});
