import { create } from "zustand";

interface Connection {
    /** The phone has a network. */
    connected: boolean;
    /** The last request got a reply. */
    reachable: boolean;
    /**
     * The channel's last poll got a reply. Retries wait for this one: if they followed
     * `reachable`, a request that always fails would restart itself without a pause.
     */
    listening: boolean;
    foreground: boolean;
}

export const useConnection = create<Connection>(() => ({
    connected: true,
    reachable: true,
    listening: true,
    foreground: true,
}));

function online({ connected, reachable }: Connection): boolean {
    return connected && reachable;
}

export function isOnline(): boolean {
    return online(useConnection.getState());
}

export function useOnline(): boolean {
    return useConnection(online);
}

/** Calls back when the connection returns, or the app comes back to the front. */
export function onResume(callback: () => void): () => void {
    return useConnection.subscribe((now, before) => {
        const parts = ["connected", "listening", "foreground"] as const;
        if (now.connected && parts.some((part) => now[part] && !before[part])) callback();
    });
}

/** Milliseconds to wait after this many failures in a row: up to 1, 2, 4 ... 30 seconds. */
export function backoff(failures: number): number {
    return Math.min(1000 * 2 ** (failures - 1), 30_000) * (0.75 + Math.random() / 4);
}
