/** Safari has no idle callbacks. */
const PAUSE_MS = 100;

/** Calls back once nothing is waiting to be drawn or handled. It returns the way to stop. */
export function whenIdle(callback: () => void): () => void {
    if (typeof requestIdleCallback === "undefined") {
        const timer = setTimeout(callback, PAUSE_MS);
        return () => clearTimeout(timer);
    }
    const request = requestIdleCallback(callback);
    return () => cancelIdleCallback(request);
}
