import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useState } from "react";

/** For what would stay when its screen is covered: a sheet over the navigator, or the camera. */
export function useScreenInFront(onCovered?: () => unknown): boolean {
    const navigation = useContext(NavigationContext);
    const [inFront, setInFront] = useState(() => navigation?.isFocused() ?? true);
    const cover = useEffectEvent(() => {
        setInFront(false);
        onCovered?.();
    });
    useEffect(() => navigation?.addListener("blur", () => cover()), [navigation]);
    useEffect(() => navigation?.addListener("focus", () => setInFront(true)), [navigation]);
    return inFront;
}
