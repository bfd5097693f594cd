import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { layout } from "@/styles/layout";

/** Sheets are drawn here, so a context that they read must be provided above it. */
export function DeviceRoot({ children }: { children: ReactNode }): ReactElement {
    return (
        <GestureHandlerRootView style={layout.fill}>
            <KeyboardProvider>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
