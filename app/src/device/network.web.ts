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
    navigator.serviceWorker?.register("/app/offline-worker.js").catch(() => {});
}
