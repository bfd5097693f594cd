import { createContext, type ReactElement, type ReactNode, useContext, useState } from "react";
import { Platform, View } from "react-native";
import { layout } from "@/styles/layout";

/** The name of the tab that is chosen, also while a screen covers it. */
export const ChosenTab = createContext("");

/** Out of the Tab key's reach, yet laid out, which `display: none` would leave for the tap. */
const AHEAD = Platform.select({ web: { visibility: "hidden" } as object });
/** The same, and the browser spends no work on hiding it. */
const LEFT = Platform.select({ web: { ...AHEAD, contentVisibility: "hidden" } as object });

export function TabScene({ name, children }: { name: string; children: ReactNode }): ReactElement {
    const isChosen = useContext(ChosenTab) === name;
    const [wasChosen, setWasChosen] = useState(isChosen);
    if (isChosen && !wasChosen) setWasChosen(true);
    return <View style={[layout.fill, !isChosen && (wasChosen ? LEFT : AHEAD)]}>{children}</View>;
}
