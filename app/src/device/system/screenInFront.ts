import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useState } from "react";

/** For what is drawn over the navigator, and so would stay when its screen is covered. */
export function useScreenInFront(onCovered: () => unknown): boolean {
    const navigation = useContext(NavigationContext);
    const [inFront, setInFront] = useState(() => navigation?.isFocused() ?? true);
    const cover = useEffectEvent(() => {
        setInFront(false);
        onCovered();
    });
    useEffect(() => navigation?.addListener("blur", () => cover()), [navigation]);
    useEffect(() => navigation?.addListener("focus", () => setInFront(true)), [navigation]);
    return inFront;
}
