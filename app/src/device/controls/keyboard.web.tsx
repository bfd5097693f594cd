import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { layout } from "@/styles/layout";
import type { KeyboardRiderProps, KeyboardScrollProps } from "./keyboard";

// A browser makes room for its own keyboard.

export function KeyboardScroll({ clearance: _, ...rest }: KeyboardScrollProps): ReactElement {
    // Focusable, so that a page with nothing but text can be scrolled from the keyboard.
    return <ScrollView tabIndex={0} {...rest} keyboardDismissMode="none" />;
}

export function KeyboardDock({ children }: KeyboardRiderProps): ReactElement {
    return <View>{children}</View>;
}

export function KeyboardFit({ children }: KeyboardRiderProps): ReactElement {
    return <View style={layout.fill}>{children}</View>;
}
