import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { Platform, View } from "react-native";
import { layout } from "@/styles/layout";

/** The name of the tab that is chosen, also while a screen covers it. */
export const ChosenTab = createContext("");

/** Out of the Tab key's reach. With `display: none` it would be measured and laid out anew on return. */
const HIDDEN = Platform.select({
    web: { contentVisibility: "hidden", visibility: "hidden" } as object,
});

export function TabScene({ name, children }: { name: string; children: ReactNode }): ReactElement {
    return <View style={[layout.fill, useContext(ChosenTab) !== name && HIDDEN]}>{children}</View>;
}
