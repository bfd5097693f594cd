import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { layout } from "@/styles/layout";
import type { PinchAreaProps } from "./PinchArea";

function spreadOf({ nativeEvent }: GestureResponderEvent): number | null {
    if (nativeEvent.touches.length !== 2) return null;
    const [first, second] = Array.from(nativeEvent.touches);
    return Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
}

export function PinchArea({ onBegin, onPinch, onEnd, children }: PinchAreaProps): ReactElement {
    const first = useRef<number | null>(null);
    function end(): void {
        first.current = null;
        onEnd();
    }
    return (
        <View
            style={layout.fill}
            onTouchStart={(event) => {
                first.current = spreadOf(event);
                if (first.current) onBegin();
            }}
            onTouchMove={(event) => {
                const spread = spreadOf(event);
                if (spread && first.current) onPinch(spread / first.current);
            }}
            onTouchEnd={end}
            onTouchCancel={end}
        >
            {children}
        </View>
    );
}
