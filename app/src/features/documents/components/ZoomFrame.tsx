import { type ReactElement, useLayoutEffect, useRef, useState } from "react";
import { Image, ScrollView, StyleSheet, View } from "react-native";
import { PinchArea } from "@/device/files/PinchArea";
import type { Picture } from "../hooks/usePagePicture";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";

interface ZoomFrameProps {
    picture: Picture;
    label: string;
    /** 1 fits the whole page. */
    zoom: number;
    quarterTurns: number;
    onZoom: (zoom: number) => void;
    onShown: () => void;
}

const MARGIN = SPACE.md;
/** A page this many times as long as it is wide, such as a long screenshot, fills the width and scrolls. */
const LONG_PAGE = 2.5;

/** A picture that pinches to zoom and scrolls both ways, by finger, wheel or arrow keys. */
export function ZoomFrame({
    picture,
    label,
    zoom,
    quarterTurns,
    onZoom,
    onShown,
}: ZoomFrameProps): ReactElement {
    const [frame, setFrame] = useState({ width: 0, height: 0 });
    const [pinch, setPinch] = useState(false);
    const zoomBefore = useRef(zoom);
    const down = useRef<ScrollView>(null);
    const across = useRef<ScrollView>(null);
    /** The point of the page that is mid-frame, as fractions, which zooming keeps there. Text starts top left. */
    const focus = useRef({ x: 0, y: 0 });

    const sideways = quarterTurns % 2 === 1;
    const [wide, high] = sideways
        ? [picture.height, picture.width]
        : [picture.width, picture.height];
    const fitsAcross = (frame.width - 2 * MARGIN) / wide;
    const fit =
        high > LONG_PAGE * wide
            ? fitsAcross
            : Math.min(fitsAcross, (frame.height - 2 * MARGIN) / high);
    const scale = Math.max(fit, 0) * zoom;
    const width = Math.max(wide * scale + 2 * MARGIN, frame.width);
    const height = Math.max(high * scale + 2 * MARGIN, frame.height);

    useLayoutEffect(() => {
        const { x, y } = focus.current;
        across.current?.scrollTo({ x: Math.max(x * width - frame.width / 2, 0), animated: false });
        down.current?.scrollTo({ y: Math.max(y * height - frame.height / 2, 0), animated: false });
    }, [frame, height, width]);

    return (
        <View
            testID="zoom-frame"
            style={styles.frame}
            onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
            <PinchArea
                onBegin={() => {
                    zoomBefore.current = zoom;
                    setPinch(true);
                }}
                onPinch={(spread) => onZoom(zoomBefore.current * spread)}
                onEnd={() => setPinch(false)}
            >
                <ScrollView
                    ref={down}
                    style={[layout.fill, styles.pans]}
                    scrollEnabled={!pinch}
                    scrollEventThrottle={32}
                    onScroll={({ nativeEvent }) => {
                        focus.current.y = (nativeEvent.contentOffset.y + frame.height / 2) / height;
                    }}
                >
                    <ScrollView
                        ref={across}
                        horizontal
                        tabIndex={0}
                        style={styles.pans}
                        scrollEnabled={!pinch}
                        scrollEventThrottle={32}
                        onScroll={({ nativeEvent }) => {
                            focus.current.x =
                                (nativeEvent.contentOffset.x + frame.width / 2) / width;
                        }}
                    >
                        <View style={[styles.stage, { width, height }]}>
                            <Image
                                accessible
                                aria-label={label}
                                source={{ uri: picture.uri }}
                                // Anything else lets Android halve a page over 2,048 pixels long.
                                resizeMethod="none"
                                fadeDuration={0}
                                onLoad={onShown}
                                style={[
                                    styles.page,
                                    {
                                        width: picture.width * scale,
                                        height: picture.height * scale,
                                        transform: [{ rotate: `${quarterTurns * 90}deg` }],
                                    },
                                ]}
                            />
                        </View>
                    </ScrollView>
                </ScrollView>
            </PinchArea>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1 },
    // Keeps a browser from zooming the whole app on a pinch.
    pans: { touchAction: "pan-x pan-y" } as object,
    stage: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
    page: { flexShrink: 0, boxShadow: "0 1px 6px rgba(21, 19, 15, 0.2)" },
});
