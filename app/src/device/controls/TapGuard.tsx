import type { ReactElement, ReactNode } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { layout } from "@/styles/layout";
import { beginTap, isStrayTap } from "./strayTaps";

function takesTouch({ nativeEvent }: GestureResponderEvent): boolean {
    beginTap({ x: nativeEvent.pageX, y: nativeEvent.pageY, time: nativeEvent.timestamp });
    return isStrayTap();
}

/** Keeps a stray tap from every control below it. Touches in a Modal pass through here too. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
    return (
        <View
            style={layout.fill}
            onStartShouldSetResponderCapture={takesTouch}
            // On Android this keeps it from native controls too, such as a text field.
            onResponderGrant={() => true}
        >
            {children}
        </View>
    );
}
