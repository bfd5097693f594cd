import { POLL_SECONDS } from "@mortgage/core/api/limits";
import type { Notification } from "@mortgage/core/api/notifications";
import { create } from "zustand";
import { dropLostLoans, refresh, refreshLoan, refreshWhere } from "../api/cache";
import { type Reply, request } from "../api/client";
import { backoff, useConnection } from "../api/connection";
import { addUserPart, currentScope, type UserScope } from "../session/session";
import { createStoredState } from "../storage/storedState";

/** Keeps a proxy that answers held polls at once from making a busy loop. */
const LEAST_EMPTY_POLL_MS = 1000;
const LONGEST_RETRY_MS = 10_000;

export interface NotificationChannel {
    register(): Promise<void>;
    /** Every new or changed notification. The user's own actions come as already read. */
    onEvent(callback: (event: Notification) => void): () => void;
}

const useUnread = create<{ count: number }>(() => ({ count: 0 }));
const checkedAccess = createStoredState<number | null>("access", null);
const listeners = new Set<(event: Notification) => void>();
let polling: UserScope | null = null;

export function useUnreadCount(): number {
    return useUnread(({ count }) => count);
}

/** After something was marked as read, of which a held poll is not told. */
export async function refreshUnreadCount(): Promise<void> {
    void refresh("GET /notifications/inbox");
    useUnread.setState({ count: (await request("GET /notifications")).unread });
}

/** Marks these, or those about `refId`, or all as read. */
export async function markNotificationsRead(
    which: { ids?: string[]; refId?: string } = {},
): Promise<void> {
    await request("POST /notifications/read", { body: which });
    await refreshUnreadCount();
}

function refreshFor(events: Notification[]): void {
    const loans = new Set<string | null>();
    const threads = new Set<unknown>();
    const topics = new Set(["notifications"]);
    for (const { type, loanId } of events) {
        if (type === "news") topics.add("news").add("home");
        else if (type === "message") threads.add(loanId);
        else if (type === "listing") topics.add("listings").add("saved-searches");
        else loans.add(loanId);
    }
    if (loans.size > 0) void refreshLoan(loans.size === 1 ? [...loans][0] : null);
    if (threads.size > 0) topics.add("threads");
    void refreshWhere(
        ([topic, loanId, route]) =>
            topics.has(topic as string) ||
            (threads.has(loanId) && route === "GET /loans/:id/messages"),
    );
}

async function checkAccess(accessVersion: number): Promise<void> {
    const { status, value } = checkedAccess.useStore.getState();
    if (value === accessVersion) return;
    if (status === "unreadable") await checkedAccess.reset();
    const firstSignIn = status === "ready" && value === null;
    if (firstSignIn || (await dropLostLoans())) await checkedAccess.update(() => accessVersion);
}

function deliver(reply: Reply<"GET /notifications">, isFirst: boolean): void {
    useUnread.setState({ count: reply.unread });
    void checkAccess(reply.accessVersion);
    if (isFirst || reply.items.length === 0) return;
    refreshFor(reply.items);
    for (const event of reply.items) for (const listener of listeners) listener(event);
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
    let since: string | undefined;
    let failures = 0;
    while (!scope.ended.aborted) {
        const { connected, reachable, listening, foreground } = useConnection.getState();
        // After a failure the poll is not held: its reply is what takes the Offline banner down.
        const held = since !== undefined && reachable && listening;
        const wait = held ? POLL_SECONDS : 0;
        const round = untilInterrupted(scope, held);
        const { signal } = round;
        const began = Date.now();
        try {
            if (connected && foreground) {
                const patienceMs = (wait + 15) * 1000;
                const query = { since, wait };
                const reply = await request("GET /notifications", { query, signal, patienceMs });
                useConnection.setState({ listening: true });
                deliver(reply, since === undefined);
                since = reply.nextCursor;
                failures = 0;
                if (held && reply.items.length === 0) {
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
        void poll(scope);
    },
    onEvent(callback) {
        listeners.add(callback);
        return () => void listeners.delete(callback);
    },
};

addUserPart({ close: () => useUnread.setState({ count: 0 }) });
