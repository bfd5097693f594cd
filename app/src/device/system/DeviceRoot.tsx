import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { layout } from "@/styles/layout";
import { useAnySheetOpen } from "../controls/openSheets";

/** TalkBack knows no modal view, so what a sheet covers has to be hidden from it. */
function UnderSheets({ children }: { children: ReactNode }): ReactElement {
    return (
        <View aria-hidden={useAnySheetOpen()} collapsable={false} style={layout.fill}>
            {children}
        </View>
    );
}

/** Sheets are drawn here, so a context that they read must be provided above it. */
export function DeviceRoot({ children }: { children: ReactNode }): ReactElement {
    return (
        <GestureHandlerRootView style={layout.fill}>
            <KeyboardProvider>
                <BottomSheetModalProvider>
                    <UnderSheets>{children}</UnderSheets>
                </BottomSheetModalProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
