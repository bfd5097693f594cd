import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { Platform, View } from "react-native";
import { layout } from "@/styles/layout";

/** The name of the tab that is chosen, also while a screen covers it. */
export const ChosenTab = createContext("");

/** Out of the Tab key's reach, yet laid out, so that showing it takes only a paint. */
const HIDDEN = Platform.select({
    web: { visibility: "hidden" } as object,
});

export function TabScene({ name, children }: { name: string; children: ReactNode }): ReactElement {
    return <View style={[layout.fill, useContext(ChosenTab) !== name && HIDDEN]}>{children}</View>;
}
