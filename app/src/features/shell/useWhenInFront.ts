import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/**
 * For navigation that follows a reply, since the user may have moved on by then. It happens at once
 * if this screen is in front, on their return if it is covered, and never if it has closed.
 */
export function useWhenInFront(): (go: () => void) => void {
    const navigation = useNavigation();
    return useCallback(
        (go) => {
            if (navigation.isFocused()) return go();
            const stop = navigation.addListener("focus", () => {
                stop();
                go();
            });
        },
        [navigation],
    );
}
