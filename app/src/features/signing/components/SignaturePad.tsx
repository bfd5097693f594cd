import { PAD, pathOf, type Stroke } from "@mortgage/core/documents/signature";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { DrawingArea } from "@/device/controls/DrawingArea";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS } from "@/theme/tokens";

interface SignaturePadProps {
    strokes: Stroke[];
    invalid: boolean;
    onStroke: (stroke: Stroke) => void;
}

/** In the pad's units. Closer points add nothing but size. */
const LEAST_STEP = 3;
const BASELINE = PAD.height * 0.78;

function within(value: number, most: number): number {
    return Math.round(Math.min(Math.max(value, 0), most));
}

export function SignaturePad({ strokes, invalid, onStroke }: SignaturePadProps): ReactElement {
    const styles = useStyles();
    const { colors } = usePalette();
    const scale = useRef(1);
    // Several moves can come between two drawings of the screen.
    const pen = useRef<Stroke | null>(null);
    const [wet, setWet] = useState<Stroke | null>(null);

    function extend(stroke: Stroke | null, x: number, y: number): void {
        if (!stroke) return;
        const to: Stroke[number] = [
            within(x * scale.current, PAD.width),
            within(y * scale.current, PAD.height),
        ];
        const from = stroke.at(-1);
        if (from && Math.hypot(to[0] - from[0], to[1] - from[1]) < LEAST_STEP) return;
        pen.current = [...stroke, to];
        setWet(pen.current);
    }

    function lift(): void {
        if (pen.current) onStroke(pen.current);
        pen.current = null;
        setWet(null);
    }

    return (
        <View style={[styles.frame, invalid && styles.invalid]}>
            <DrawingArea
                onDown={(x, y) => extend([], x, y)}
                onMove={(x, y) => extend(pen.current, x, y)}
                onUp={lift}
            >
                <View
                    accessible
                    role="img"
                    aria-label={strokes.length > 0 ? "Your drawn signature" : "Signature pad"}
                    accessibilityHint="With a screen reader, choose Type instead"
                    style={styles.pad}
                    onLayout={({ nativeEvent }) => {
                        scale.current = PAD.width / nativeEvent.layout.width;
                    }}
                >
                    <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
                        <Line
                            x1={30}
                            x2={PAD.width - 30}
                            y1={BASELINE}
                            y2={BASELINE}
                            stroke={colors.outline}
                            strokeDasharray="4 8"
                        />
                        <Path
                            d={pathOf(wet ? [...strokes, wet] : strokes)}
                            fill="none"
                            stroke={colors.onSurface}
                            strokeWidth={4}
                            strokeLinecap="round"
                            strokeLinejoin="round"
                        />
                    </Svg>
                </View>
            </DrawingArea>
        </View>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    frame: {
        maxWidth: 480,
        overflow: "hidden",
        borderRadius: RADIUS.field,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    invalid: { borderColor: tones.bad.ink },
    pad: { aspectRatio: PAD.width / PAD.height },
}));
