import { NavigationContext } from "@react-navigation/native";
import { useContext, useLayoutEffect } from "react";

const DOUBLE_TAP_MS = 500;
/** How far a thumb wanders between the two taps, in points. */
const DOUBLE_TAP_REACH = 32;

export interface Tap {
    x: number;
    y: number;
    time: number;
    /** A mouse's system says whether a click repeats the last. A touch is judged here. */
    repeats?: boolean;
}

let first: Tap | undefined;
let isRepeat = false;
let pageChanged = false;

/** Call it as a finger or a button goes down. */
export function beginTap(tap: Tap): void {
    isRepeat =
        tap.repeats ??
        (first !== undefined &&
            tap.time - first.time < DOUBLE_TAP_MS &&
            Math.hypot(tap.x - first.x, tap.y - first.y) < DOUBLE_TAP_REACH);
    if (!isRepeat) [first, pageChanged] = [tap, false];
}

/** Whether the tap under way is the second of a double tap, and its page has gone since the first. */
export function isStrayTap(): boolean {
    return isRepeat && pageChanged;
}

export function notePageChange(): void {
    pageChanged = true;
}

/** For whatever takes the place of what is under a finger, as it comes, changes and goes. */
export function usePageChange(page: unknown): void {
    const navigation = useContext(NavigationContext);
    useLayoutEffect(() => {
        if (!page || navigation?.isFocused() === false) return undefined;
        notePageChange();
        return notePageChange;
    }, [navigation, page]);
}
