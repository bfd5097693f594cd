import type { QrCode as Drawing } from "@mortgage/core/api/qrCode";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS, WHITE } from "@/theme/tokens";

/** The blank squares that a scanner needs on each side. */
const MARGIN = 4;

interface QrCodeProps extends Drawing {
    label: string;
    maxWidth: number;
}

/** Black on white in either theme, since not every scanner reads the reverse. */
export function QrCode({ size, path, label, maxWidth }: QrCodeProps): ReactElement {
    const side = size + 2 * MARGIN;
    return (
        <View accessible role="img" aria-label={label} style={[styles.ground, { maxWidth }]}>
            <Svg width="100%" height="100%" viewBox={`-${MARGIN} -${MARGIN} ${side} ${side}`}>
                <Path d={path} fill="#000000" />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    ground: {
        width: "100%",
        aspectRatio: 1,
        alignSelf: "center",
        borderRadius: RADIUS.card,
        backgroundColor: WHITE,
    },
});
