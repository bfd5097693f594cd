import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, SPACE } from "@/theme/tokens";

/** A table keeps only this far from its card's edges, to leave room for four columns. */
export const COLUMN_INSET = SPACE.xs;

/** The width of a card on this screen. */
export function useCardWidth(): number {
    const { left, right } = useSafeAreaInsets();
    return Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 2 * SPACE.gutter;
}
