import type { ReactElement, ReactNode, Ref } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from "react-native-keyboard-controller";
import { layout } from "@/styles/layout";

export interface KeyboardScrollProps extends ScrollViewProps {
    /** How far above the keyboard the caret stays. */
    clearance: number;
    ref?: Ref<ScrollView>;
}

export interface KeyboardRiderProps {
    /** What its last child leaves clear for the home bar or the tab bar, which the keyboard covers. */
    padding: number;
    children: ReactNode;
}

export function KeyboardScroll({ clearance, ref, ...rest }: KeyboardScrollProps): ReactElement {
    return <KeyboardAwareScrollView {...rest} ref={ref as never} bottomOffset={clearance} />;
}

/** Shows the message under a field that has the focus. On a phone, `clearance` has left room for it. */
export function showWholeField(_field: View): void {}

/** Rides on top of the keyboard. */
export function KeyboardDock({ padding, children }: KeyboardRiderProps): ReactElement {
    return <KeyboardStickyView offset={{ opened: padding }}>{children}</KeyboardStickyView>;
}

/** Fills the screen, and shrinks to what the keyboard leaves. */
export function KeyboardFit({ padding, children }: KeyboardRiderProps): ReactElement {
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-padding}
            style={layout.fill}
        >
            {children}
        </KeyboardAvoidingView>
    );
}
