import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import mark from "../../assets/mark.json";

export function BrandMark({ size, color }: { size: number; color: string }): ReactElement {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Path
                    d={`${mark.house} ${mark.tick}`}
                    fill="none"
                    stroke={color}
                    strokeWidth={9}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
}
