import {
    inPixels,
    type Point,
    type Quad,
    type Size,
    withCornerAt,
} from "@mortgage/core/scan/geometry";
import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { DARK, LIGHT, RADIUS, WHITE } from "@/theme/tokens";

export const HANDLE = 48;

interface CornerEditorProps {
    corners: Quad;
    size: Size;
    /** The corner that the arrow buttons move. */
    chosen?: number;
    onChange: (corners: Quad) => void;
    onDragging: (dragging: boolean) => void;
}

/** The page's outline over its photo. The handles are for a finger; `CornerArrows` does the same without dragging. */
export function CornerEditor({
    corners,
    size,
    chosen,
    onChange,
    onDragging,
}: CornerEditorProps): ReactElement {
    const [drag, setDrag] = useState<{ index: number; corners: Quad } | null>(null);
    const grip = useRef<Point>([0, 0]);
    const shown = drag?.corners ?? corners;
    const points = inPixels(shown, size);
    const outline = `M${points.join("L")}Z`;

    function take(index: number, { nativeEvent }: GestureResponderEvent): boolean {
        grip.current = [nativeEvent.pageX - points[index][0], nativeEvent.pageY - points[index][1]];
        setDrag({ index, corners });
        onDragging(true);
        // True keeps Android's scroll view from taking the gesture.
        return true;
    }

    function move(index: number, { nativeEvent }: GestureResponderEvent): void {
        const to: Point = [
            (nativeEvent.pageX - grip.current[0]) / size.width,
            (nativeEvent.pageY - grip.current[1]) / size.height,
        ];
        setDrag({ index, corners: withCornerAt(shown, index, to) });
    }

    function letGo(): void {
        onChange(shown);
        setDrag(null);
        onDragging(false);
    }

    return (
        <View aria-hidden style={styles.overlay}>
            <Svg {...size} style={styles.drawing}>
                <Path
                    d={`M0,0H${size.width}V${size.height}H0Z${outline}`}
                    fillRule="evenodd"
                    fill={LIGHT.colors.scrim}
                />
                <Path
                    d={outline}
                    fill="none"
                    stroke={DARK.tones.accent.bar}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
            </Svg>
            {points.map(([x, y], index) => (
                <View
                    key={index}
                    testID={`corner-${index}`}
                    style={[styles.handle, { left: x, top: y }]}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={(event) => take(index, event)}
                    onResponderMove={(event) => move(index, event)}
                    onResponderTerminationRequest={() => false}
                    onResponderRelease={letGo}
                    onResponderTerminate={letGo}
                >
                    <View style={[styles.knob, index === (drag?.index ?? chosen) && styles.held]} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // Wider than the photo, since Android gives a child no touches outside its parent.
    overlay: { position: "absolute", inset: -HANDLE / 2 },
    drawing: { margin: HANDLE / 2 },
    handle: {
        position: "absolute",
        width: HANDLE,
        height: HANDLE,
        alignItems: "center",
        justifyContent: "center",
        cursor: "pointer",
        userSelect: "none",
        touchAction: "none",
    } as ViewStyle,
    knob: {
        width: 22,
        height: 22,
        borderRadius: RADIUS.pill,
        borderWidth: 3,
        borderColor: WHITE,
        backgroundColor: LIGHT.tones.accent.solid,
        pointerEvents: "none",
    },
    held: { width: 40, height: 40, backgroundColor: "rgba(0, 102, 255, 0.35)" },
});
