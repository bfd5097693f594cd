import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls the screen to one of its views. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
