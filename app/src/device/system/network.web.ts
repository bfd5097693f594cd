/** The service worker begins by fetching every screen, which would hold up the first. */
const AFTER_FIRST_SCREEN_MS = 2000;

export function configuredServer(): string | undefined {
    return location.origin;
}

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
    const report = (): void => onChange(navigator.onLine);
    addEventListener("online", report);
    addEventListener("offline", report);
    report();
    return () => {
        removeEventListener("online", report);
        removeEventListener("offline", report);
    };
}

/** Starts the service worker. Where a browser refuses one, the app still works while online. */
export function keepAppOffline(): void {
    setTimeout(() => {
        navigator.serviceWorker?.register("/app/offline-worker.js").catch(() => {});
    }, AFTER_FIRST_SCREEN_MS);
}
