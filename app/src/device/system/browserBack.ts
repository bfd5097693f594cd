import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** While there is a `handle`, the browser's Back calls it and leaves the screen open. */
export function useBrowserBack(handle: (() => void) | undefined): void {
    const navigation = useContext(NavigationContext);
    const wanted = Platform.OS === "web" && handle !== undefined;
    const onBack = useEffectEvent(() => handle?.());
    useEffect(() => {
        if (!wanted) return undefined;
        return navigation?.addListener("beforeRemove", (event) => {
            // The header's arrow sends the same action, but not from within a `popstate`.
            if (event.data.action.type !== "GO_BACK" || window.event?.type !== "popstate") return;
            event.preventDefault();
            onBack();
        });
    }, [navigation, wanted]);
}
