import type { Staleness } from "@mortgage/core/loan/events/topics";
import type { Query } from "@tanstack/react-query";
import { create } from "zustand";
import { queryClient, readKey } from "../api/cache";
import { request } from "../api/client";
import { toApiError } from "../api/errors";
import { addUserPart } from "../session/session";
import { createStoredState } from "../storage/storedState";
import { staleAfter } from "./staleQueries";

const cache = queryClient.getQueryCache();
const useLostLoans = create<{ ids: string[] }>(() => ({ ids: [] }));
const checkedAccess = createStoredState<number | null>("access", null);
const lossListeners = new Set<(loanId: string) => void>();
const checks = new Map<string, Promise<boolean>>();

/** For whatever keeps its own copy of something under a loan, such as a PDF. */
export function onLoanLost(listener: (loanId: string) => void): void {
    lossListeners.add(listener);
}

/** Whether the server has said that the user is no longer on this loan. */
export function useIsLoanLost(loanId: string | undefined): boolean {
    return useLostLoans(({ ids }) => loanId !== undefined && ids.includes(loanId));
}

/** The copies that no screen shows of lists, which may name the loan, and of its messages. */
function dropListsAndMessages(loanId: string | null): void {
    const showsLoans = staleAfter([{ topic: "loan", loanId }]);
    const showsMessages = staleAfter([{ topic: "thread", loanId }]);
    const predicate = (query: Query): boolean =>
        (readKey(query.queryKey).loanId ? showsMessages : showsLoans)(query);
    queryClient.removeQueries({ predicate, type: "inactive" });
}

function drop(loanId: string): void {
    useLostLoans.setState(({ ids }) => ({ ids: [...new Set(ids).add(loanId)] }));
    queryClient.removeQueries({ queryKey: ["loan", loanId], type: "inactive" });
    for (const query of cache.findAll({ queryKey: ["loan", loanId] })) {
        query.setState({ data: undefined });
    }
    dropListsAndMessages(loanId);
    for (const listener of lossListeners) listener(loanId);
}

async function askServer(loanId: string): Promise<boolean> {
    // An officer has a draft's thread, and nothing else of it.
    for (const route of ["GET /loans/:id", "GET /loans/:id/thread"] as const) {
        const error = await request(route, { params: { id: loanId } }).then(() => null, toApiError);
        if (error?.status !== 404) return !error;
    }
    drop(loanId);
    return true;
}

/** Resolves to false if the server could not say. */
function dropIfLost(loanId: string): Promise<boolean> {
    const check = checks.get(loanId) ?? askServer(loanId).finally(() => checks.delete(loanId));
    checks.set(loanId, check);
    return check;
}

/** Access to these loans changed. With no id it may be any, so each cached loan is checked. */
async function dropLostLoans(loanIds: (string | null)[]): Promise<boolean> {
    const cached = cache.findAll({ queryKey: ["loan"] }).map(({ queryKey }) => queryKey[1]);
    loanIds.forEach(dropListsAndMessages);
    for (const loanId of new Set(cached as string[])) {
        const changed = loanIds.includes(loanId) || loanIds.includes(null);
        if (changed && !(await dropIfLost(loanId))) return false;
    }
    return true;
}

/**
 * Takes each reply of the channel. `before` is the `accessVersion` of the reply that it follows:
 * if that one was dealt with, `stale` names every loan whose access has changed since.
 */
export async function followAccess(
    { stale, accessVersion }: { stale: Staleness[]; accessVersion: number },
    before: number | undefined,
): Promise<void> {
    const { status, value } = checkedAccess.useStore.getState();
    if (value === accessVersion) return;
    const named = stale.filter(({ topic }) => topic === "everything").map(({ loanId }) => loanId);
    const loanIds = value === before && named.length > 0 ? named : [null];
    // A check that is under way may give the answer from before this change.
    if (checks.size > 0) await Promise.all(checks.values());
    // A loan may have come back. If not, its screen meets another 404.
    useLostLoans.setState(({ ids }) => ({
        ids: ids.filter((id) => !named.includes(id) && !named.includes(null)),
    }));
    if (status === "unreadable") await checkedAccess.reset();
    const firstSignIn = status === "ready" && value === null;
    if (firstSignIn || (await dropLostLoans(loanIds))) {
        await checkedAccess.update(() => accessVersion);
    }
}

cache.subscribe((event) => {
    const query = event.query as Query;
    const { loanId } = readKey(query.queryKey);
    if (event.type === "updated" && event.action.type === "error") {
        if (query.state.error?.status !== 404) return;
        query.setState({ data: undefined });
        if (loanId) void dropIfLost(loanId);
    } else if (event.type === "observerRemoved" && query.getObserversCount() === 0) {
        if (loanId && useLostLoans.getState().ids.includes(loanId)) cache.remove(query);
    }
});

addUserPart({ close: () => useLostLoans.setState({ ids: [] }) });
