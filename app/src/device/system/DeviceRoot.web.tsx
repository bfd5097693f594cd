import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { layout } from "@/styles/layout";

export function DeviceRoot({ children }: { children: ReactNode }): ReactElement {
    return <View style={layout.fill}>{children}</View>;
}
