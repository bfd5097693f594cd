import { createContext } from "react";
import { Platform } from "react-native";

/** How much of the bottom of a screen the floating tab bar takes, home bar included. */
export const TabBarRoom = createContext(0);

/** What a screen's own list must leave clear at its end. */
export const BottomRoom = createContext(0);

/** A browser then scrolls a focused control clear of the bar, not just into the window. */
export function scrollClearOf(room: number): object | undefined {
    return Platform.OS === "web" && room > 0 ? { scrollPaddingBottom: room } : undefined;
}
