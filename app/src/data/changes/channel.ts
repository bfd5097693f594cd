import { POLL_SECONDS } from "@mortgage/core/api/limits";
import type { Notification } from "@mortgage/core/api/notifications";
import type { Staleness } from "@mortgage/core/loan/events/topics";
import { create } from "zustand";
import { keyOf, queryClient, setCached } from "../api/cache";
import { type Reply, request, type Transport } from "../api/client";
import { backoff, useConnection } from "../api/connection";
import { addUserPart, currentScope, type UserScope } from "../session/session";
import { followAccess } from "./lostLoans";
import { refreshStale } from "./staleQueries";

const POLL = "GET /notifications";
const EVERYTHING: Staleness[] = [{ topic: "everything", loanId: null }];
/** Keeps a proxy that answers held polls at once from making a busy loop. */
const LEAST_EMPTY_POLL_MS = 1000;
const LONGEST_RETRY_MS = 10_000;

export interface NotificationChannel {
    register(): Promise<void>;
    /** Every new or changed notification. The user's own actions come as already read. */
    onEvent(callback: (event: Notification) => void): () => void;
}

type Poll = Reply<typeof POLL>;

/** The last reply, without its lists. It is stored with the cache, which is as new as its cursor. */
const useLastPoll = create<{ last?: Poll }>(() => ({}));
const listeners = new Set<(event: Notification) => void>();
let polling: UserScope | null = null;
/** False while what came when the app was closed is read, which is not news to raise. */
let caughtUp = false;
let reloading: Promise<unknown> = Promise.resolve();

function lastPoll(): Poll | undefined {
    return useLastPoll.getState().last ?? queryClient.getQueryData(keyOf(POLL));
}

/** False if nothing of the server's is stored, as after a first sign-in. */
export function hasCursor(): boolean {
    return lastPoll() !== undefined;
}

export function useUnreadCount(): number {
    return useLastPoll(({ last }) => last?.unread ?? 0);
}

/** Marks these, or those about `refId`, or all as read. */
export async function markNotificationsRead(
    which: { ids?: string[]; refId?: string } = {},
): Promise<void> {
    await request("POST /notifications/read", { body: which });
    await catchUp();
}

function deliver(reply: Poll): void {
    const before = lastPoll();
    const last = { ...reply, items: [], stale: [] };
    useLastPoll.setState({ last });
    if (JSON.stringify(last) !== JSON.stringify(before)) setCached(POLL, {}, last);
    void followAccess(reply, before?.accessVersion);
    // With no cursor, nothing says what changed after the first queries were answered.
    const stale = before ? reply.stale : EVERYTHING;
    if (stale.length > 0) {
        reloading = Promise.all([reloading, refreshStale(stale)]).then(() => {});
    }
    if (caughtUp)
        for (const event of reply.items) for (const listener of listeners) listener(event);
    caughtUp ||= !before || reply.items.length === 0;
}

/** Gives null if another request moved the cursor meanwhile, so that nothing is delivered twice. */
async function ask(wait: number, transport?: Transport): Promise<Poll | null> {
    const since = lastPoll()?.nextCursor;
    const reply = await request(POLL, { query: { since, wait, changes: "true" }, ...transport });
    const cursor = lastPoll()?.nextCursor;
    if (cursor === since) deliver(reply);
    return cursor === since || cursor === reply.nextCursor ? reply : null;
}

/**
 * Resolves once the screens show all that the server has done so far, such as one's own write.
 * Call it after a write, in place of naming what to reload. It never rejects.
 */
export async function catchUp(): Promise<void> {
    try {
        while (!(await ask(0)));
    } catch {
        // The next poll starts from the same cursor.
    }
    // A later change cancels a reload and starts its own.
    for (let awaited; awaited !== reloading;) await (awaited = reloading);
}

/** Aborts when the scope ends or the connection changes, including when another request fails. */
function untilInterrupted(scope: UserScope, held: boolean): AbortController {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const stop = useConnection.subscribe((now, before) => {
        const moved = now.connected !== before.connected || now.foreground !== before.foreground;
        if (moved || (held && !now.reachable)) abort();
    });
    scope.ended.addEventListener("abort", abort);
    controller.signal.addEventListener("abort", () => {
        stop();
        scope.ended.removeEventListener("abort", abort);
    });
    return controller;
}

function pause(signal: AbortSignal, ms?: number): Promise<void> {
    return new Promise((resolve) => {
        if (signal.aborted) return resolve();
        const timer = ms === undefined ? undefined : setTimeout(resolve, ms);
        signal.addEventListener("abort", () => resolve(clearTimeout(timer)));
    });
}

async function poll(scope: UserScope): Promise<void> {
    let failures = 0;
    while (!scope.ended.aborted) {
        const { connected, reachable, listening, foreground } = useConnection.getState();
        // After a failure the poll is not held: its reply is what takes the Offline banner down.
        const held = caughtUp && reachable && listening;
        const wait = held ? POLL_SECONDS : 0;
        const round = untilInterrupted(scope, held);
        const { signal } = round;
        const began = Date.now();
        try {
            if (connected && foreground) {
                const reply = await ask(wait, { signal, patienceMs: (wait + 15) * 1000 });
                useConnection.setState({ listening: true });
                failures = 0;
                if (held && reply?.items.length === 0 && reply.stale.length === 0) {
                    await pause(signal, began + LEAST_EMPTY_POLL_MS - Date.now());
                }
            } else await pause(signal);
        } catch {
            if (!signal.aborted) {
                useConnection.setState({ listening: false });
                await pause(signal, Math.min(backoff(++failures), LONGEST_RETRY_MS));
            }
        }
        round.abort();
    }
}

/** Held polls against our own server. A push service would be another `NotificationChannel`. */
export const notificationChannel: NotificationChannel = {
    async register() {
        const scope = currentScope();
        if (!scope || polling === scope) return;
        polling = scope;
        useLastPoll.setState({ last: lastPoll() });
        void poll(scope);
    },
    onEvent(callback) {
        listeners.add(callback);
        return () => void listeners.delete(callback);
    },
};

addUserPart({
    close() {
        useLastPoll.setState({ last: undefined });
        caughtUp = false;
    },
});
