import type { KeyboardEvent } from "react";

/** react-native-web gives the space bar to buttons only. */
export function pressOnSpace(onPress: () => void): object {
    return {
        onKeyDown(event: KeyboardEvent): void {
            if (event.key !== " " || event.repeat) return;
            event.preventDefault();
            onPress();
        },
    };
}
