import type { Size } from "@mortgage/core/scan/geometry";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GRADIENTS, RADIUS } from "@/theme/tokens";

interface StageProps {
    /** The width over the height of what it shows. */
    shape: number;
    inset?: number;
    children: (size: Size) => ReactNode;
}

export function fitShape(shape: number, room: Size): Size {
    const width = Math.min(room.width, room.height * shape);
    return { width, height: width / shape };
}

/** The dark ground that takes a screen's spare height, with a picture as large as fits in it. */
export function Stage({ shape, inset = 0, children }: StageProps): ReactElement {
    const [room, setRoom] = useState<Size>();
    const size =
        room && fitShape(shape, { width: room.width - 2 * inset, height: room.height - 2 * inset });
    return (
        <View
            testID="stage"
            style={styles.stage}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
            {size && size.width > 0 && <View style={[styles.picture, size]}>{children(size)}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: {
        flexGrow: 1,
        minHeight: 260,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADIUS.large,
        backgroundColor: CARD_GRADIENTS.graphite[1],
    },
    picture: { position: "absolute" },
});
