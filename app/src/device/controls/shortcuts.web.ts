import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import type { Shortcuts } from "./shortcuts";

export const HAS_SHORTCUTS = matchMedia("(any-pointer: fine)").matches;

function isPlainPress(event: KeyboardEvent): boolean {
    const { repeat, isComposing, ctrlKey, metaKey, altKey, target } = event;
    const isTyping = target instanceof Element && target.closest("input, textarea, select");
    return !(repeat || isComposing || ctrlKey || metaKey || altKey || isTyping);
}

/** Single keys, for the screen in front while nothing covers it, or for the one sheet that is open on it. */
export function useShortcuts(keys: Shortcuts, layer: "screen" | "sheet" = "screen"): void {
    const navigation = useContext(NavigationContext);
    const onKey = useEffectEvent((event: KeyboardEvent) => {
        const run = keys[event.key?.toLowerCase()];
        if (!run || !isPlainPress(event) || navigation?.isFocused() === false) return;
        if (document.querySelectorAll("[aria-modal=true]").length !== (layer === "sheet" ? 1 : 0))
            return;
        event.preventDefault();
        run();
    });
    useEffect(() => {
        const listener = (event: KeyboardEvent): void => onKey(event);
        addEventListener("keydown", listener);
        return () => removeEventListener("keydown", listener);
    }, []);
}
