import { startTransition, useEffect, useState } from "react";

const TRAIL_MS = 60;

/**
 * A value that follows a moment behind, for the long part of a screen. `useDeferredValue` would
 * start drawing it at once, and so hold up the paint of the keystroke itself.
 */
export function useTrailing<Value>(value: Value): Value {
    const [trailing, setTrailing] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setTrailing(value)), TRAIL_MS);
        return () => clearTimeout(timer);
    }, [value]);
    return trailing;
}
