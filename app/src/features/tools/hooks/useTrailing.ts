import { startTransition, useEffect, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

/** Longer than the gap between keys, so that a figure is drawn once and not for each digit. */
const TRAIL_MS = 250;

/**
 * A value that follows a moment behind, for the long part of a screen. `useDeferredValue` would
 * start drawing it at once, and so hold up the paint of the keystroke itself.
 */
export function useTrailing<Value>(value: Value): Value {
    const [trailing, setTrailing] = useState(value);
    const follow = useDebouncedCallback(
        (next: Value) => startTransition(() => setTrailing(next)),
        TRAIL_MS,
    );
    useEffect(() => void follow(value), [follow, value]);
    return trailing;
}
