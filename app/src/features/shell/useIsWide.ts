import { useWindowDimensions } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";

const WIDE_FROM = 1180;

/** Whether two panes fit side by side, at the user's text size. */
export function useIsWide(): boolean {
    return useWindowDimensions().width / useTextScale() >= WIDE_FROM;
}
