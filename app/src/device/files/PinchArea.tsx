import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { layout } from "@/styles/layout";

export interface PinchAreaProps {
    /** Two fingers are down, so whatever scrolls inside must keep still. */
    onBegin: () => void;
    /** How many times as far apart they are as when they began. */
    onPinch: (scale: number) => void;
    onEnd: () => void;
    children: ReactNode;
}

/** Raw touches would not do: a native scroll view takes them away as soon as it moves. */
export function PinchArea({ onBegin, onPinch, onEnd, children }: PinchAreaProps): ReactElement {
    const pinch = Gesture.Pinch()
        .withTestId("pinch")
        .runOnJS(true)
        .onTouchesDown(({ numberOfTouches }) => {
            if (numberOfTouches === 2) onBegin();
        })
        .onStart(onBegin)
        .onUpdate(({ scale }) => onPinch(scale))
        .onFinalize(onEnd);
    return (
        <GestureDetector gesture={pinch}>
            <View collapsable={false} style={layout.fill}>
                {children}
            </View>
        </GestureDetector>
    );
}
