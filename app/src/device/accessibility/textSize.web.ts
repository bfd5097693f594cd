import { type StyleProp, StyleSheet, type TextStyle } from "react-native";
import { create } from "zustand";

const USUAL_REM = 16;

const useScale = create(() => 1);

// React Native's sizes become pixels, which ignore the browser's text size. A box of 1rem follows it.
const gauge = document.body.appendChild(document.createElement("div"));
gauge.style.cssText = "position:fixed;top:0;width:1rem;visibility:hidden";
new ResizeObserver(([{ contentRect }]) =>
    useScale.setState(Math.max(contentRect.width / USUAL_REM, 1), true),
).observe(gauge);

export function useTextScale(): number {
    return useScale();
}

export function useScaledText(style: StyleProp<TextStyle>, most = Infinity): StyleProp<TextStyle> {
    const scale = Math.min(useScale(), most);
    if (scale === 1) return style;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const scaled = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
    };
    return [style, scaled];
}
