import { isStale, type QueryRoute } from "@mortgage/core/api/staleRoutes";
import type { Staleness } from "@mortgage/core/loan/events/topics";
import { accountMay } from "@mortgage/core/loan/rights";
import type { Query } from "@tanstack/react-query";
import { queryClient, readKey } from "../api/cache";
import { send } from "../api/client";
import { useSession } from "../session/session";

/** These name conditions, whose titles can be taken back from an agent. */
const NAMING_CONDITIONS: string[] = [
    "GET /notifications/inbox",
    "GET /loans/:id/conditions",
    "GET /loans/:id/home",
] satisfies QueryRoute[];

const listeners = new Set<(changes: Staleness[]) => void>();

/** For a copy of a reply that is kept outside the query cache. It returns the way to stop. */
export function onStale(route: QueryRoute, loanId: string, reload: () => void): () => void {
    function listener(changes: Staleness[]): void {
        if (changes.some((change) => isStale(route, loanId, change))) reload();
    }
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

export function staleAfter(changes: Staleness[]): (query: Query) => boolean {
    return ({ queryKey }) => {
        const { route, loanId } = readKey(queryKey);
        return changes.some((change) => isStale(route, loanId, change));
    };
}

/** Fetches a copy that no screen shows, or drops it, so that its old words never show again. */
async function replaceCopy(query: Query): Promise<void> {
    const { route, paged, ...parts } = readKey(query.queryKey);
    const options = {
        queryKey: query.queryKey,
        queryFn: ({ signal }: { signal: AbortSignal }) => send(route, { ...parts, signal }),
    };
    const firstPage = { pages: 1, initialPageParam: null, getNextPageParam: () => null };
    await (paged
        ? queryClient.prefetchInfiniteQuery({ ...options, ...firstPage })
        : queryClient.prefetchQuery(options));
    if (query.state.error && !query.isActive()) queryClient.getQueryCache().remove(query);
}

/** Reloads what is on screen and stale by core's table. The rest reloads when it is next shown. */
export async function refreshStale(changes: Staleness[]): Promise<void> {
    for (const listener of listeners) listener(changes);
    const predicate = staleAfter(changes);
    // A first load that is under way would otherwise stand, though it began before the change.
    await queryClient.cancelQueries({ predicate });
    const reloading = queryClient.invalidateQueries({ predicate });
    const { user } = useSession.getState();
    if (user && accountMay(user, "refer")) {
        const unshown = queryClient.getQueryCache().findAll({ predicate, type: "inactive" });
        for (const query of unshown) {
            const names = NAMING_CONDITIONS.includes(readKey(query.queryKey).route);
            if (names && query.state.data) void replaceCopy(query);
        }
    }
    await reloading;
}
