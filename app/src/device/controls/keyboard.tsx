import type { ReactElement, ReactNode, Ref } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/styles/layout";

export interface KeyboardScrollProps extends ScrollViewProps {
    /** How far above the keyboard the caret stays. */
    clearance: number;
    ref?: Ref<ScrollView>;
}

export interface KeyboardRiderProps {
    /** Whether its last child is padded for the home bar, which the keyboard covers. */
    padded: boolean;
    children: ReactNode;
}

export function KeyboardScroll({ clearance, ref, ...rest }: KeyboardScrollProps): ReactElement {
    return <KeyboardAwareScrollView {...rest} ref={ref as never} bottomOffset={clearance} />;
}

/** Rides on top of the keyboard. */
export function KeyboardDock({ padded, children }: KeyboardRiderProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardStickyView enabled={padded} offset={{ opened: bottom }}>
            {children}
        </KeyboardStickyView>
    );
}

/** Fills the screen, and shrinks to what the keyboard leaves. */
export function KeyboardFit({ padded, children }: KeyboardRiderProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={padded ? -bottom : 0}
            style={layout.fill}
        >
            {children}
        </KeyboardAvoidingView>
    );
}
