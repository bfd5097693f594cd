import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Makes what the system draws (keyboard, pickers, the window behind the app) match the theme. */
export function applySystemLook(forced: "light" | "dark" | null, pageColor: string): void {
    Appearance.setColorScheme(forced ?? "unspecified");
    void setBackgroundColorAsync(pageColor);
}
