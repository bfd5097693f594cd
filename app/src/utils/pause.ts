/** Resolves after that time, or at once when the signal aborts. With no time, only then. */
export function pause(signal: AbortSignal, ms?: number): Promise<void> {
    return new Promise((resolve) => {
        if (signal.aborted) return resolve();
        const timer = ms === undefined ? undefined : setTimeout(resolve, ms);
        signal.addEventListener("abort", () => resolve(clearTimeout(timer)));
    });
}
