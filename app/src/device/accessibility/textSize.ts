import { type StyleProp, type TextStyle, useWindowDimensions } from "react-native";

/** How much larger than usual the user wants text. */
export function useTextScale(): number {
    return useWindowDimensions().fontScale;
}

/** Wrap the style of any text that is not a `Txt` in this. A phone enlarges text by itself. */
export function useScaledText(style: StyleProp<TextStyle>, _most?: number): StyleProp<TextStyle> {
    return style;
}
