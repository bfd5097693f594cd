import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, SPACE } from "@/theme/tokens";

/** The heads, bars and table all keep this far from their card's edges, so that columns line up. */
export const COLUMN_INSET = SPACE.xs;

/** The width of a card on this screen. */
export function useCardWidth(): number {
    const { left, right } = useSafeAreaInsets();
    return Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 2 * SPACE.gutter;
}
