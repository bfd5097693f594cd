import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { enableScreens } from "react-native-screens";
import { layout } from "@/styles/layout";

// Otherwise a tab that is not showing stays in the page, where the Tab key reaches it.
enableScreens();

export function DeviceRoot({ children }: { children: ReactNode }): ReactElement {
    return <View style={layout.fill}>{children}</View>;
}
