import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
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
export function PinchArea({ children, ...handlers }: PinchAreaProps): ReactElement {
    const latest = useRef(handlers);
    useEffect(() => void (latest.current = handlers));
    const pinch = useMemo(
        () =>
            Gesture.Pinch()
                .withTestId("pinch")
                .runOnJS(true)
                .onTouchesDown(({ numberOfTouches }) => {
                    if (numberOfTouches === 2) latest.current.onBegin();
                })
                .onStart(() => latest.current.onBegin())
                .onUpdate(({ scale }) => latest.current.onPinch(scale))
                .onFinalize(() => latest.current.onEnd()),
        [],
    );
    return (
        <GestureDetector gesture={pinch}>
            <View collapsable={false} style={layout.fill}>
                {children}
            </View>
        </GestureDetector>
    );
}
