import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Places are in points from the area's top left corner. */
export interface DrawingAreaProps {
    onDown: (x: number, y: number) => void;
    onMove: (x: number, y: number) => void;
    onUp: () => void;
    children: ReactNode;
}

/** It takes a touch as it lands, before a scroll view, a sheet or the swipe back can. */
export function DrawingArea({ onDown, onMove, onUp, children }: DrawingAreaProps): ReactElement {
    const pen = Gesture.Pan()
        .withTestId("pen")
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .shouldCancelWhenOutside(false)
        .onBegin(({ x, y }) => onDown(x, y))
        .onUpdate(({ x, y }) => onMove(x, y))
        .onFinalize(onUp);
    return (
        <GestureDetector gesture={pen}>
            <View collapsable={false}>{children}</View>
        </GestureDetector>
    );
}
