import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import { queryClient } from "./cache";
import { addUserPart, type UserScope } from "../session/session";
import { loadStored, saveStored } from "../storage/storage";

/** Characters of JSON. Sealed, this stays under Android's limit of about 2 MB an entry. */
const MOST_STORED = 500_000;
const MOST_IN_MEMORY = 400;
const SAVE_DELAY_MS = 300;

interface StoredQuery {
    key: QueryKey;
    data: unknown;
    updatedAt: number;
}

const sizes = new WeakMap<Query["state"], number>();

function firstPageOnly(data: unknown): unknown {
    const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
    if (!pages || !pageParams) return data;
    return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** What is on screen, then the newest. */
function byWorth(): Query[] {
    const worth = (query: Query): number => query.state.dataUpdatedAt * (query.isActive() ? 2 : 1);
    return queryClient
        .getQueryCache()
        .getAll()
        .sort((a, b) => worth(b) - worth(a));
}

function snapshot(queries: Query[]): StoredQuery[] {
    const kept: StoredQuery[] = [];
    let room = MOST_STORED;
    for (const { queryKey, state, meta } of queries) {
        if (state.data === undefined || meta?.persist === false) continue;
        const data = firstPageOnly(state.data);
        const size = sizes.get(state) ?? JSON.stringify([queryKey, data]).length;
        sizes.set(state, size);
        if (size > room) continue;
        room -= size;
        kept.push({ key: queryKey, data, updatedAt: state.dataUpdatedAt });
    }
    return kept;
}

function saveChanges(scope: UserScope): void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cache = queryClient.getQueryCache();
    const save = (): void => {
        const queries = byWorth();
        for (const query of queries.slice(MOST_IN_MEMORY)) {
            if (query.getObserversCount() === 0) cache.remove(query);
        }
        timer = undefined;
        void saveStored(scope.userId, "cache", snapshot(queries));
    };
    const stop = cache.subscribe((event) => {
        const changed =
            event.type === "removed" ||
            (event.type === "updated" && ["success", "setState"].includes(event.action.type));
        if (changed) timer ??= setTimeout(save, SAVE_DELAY_MS);
    });
    scope.ended.addEventListener("abort", () => {
        stop();
        clearTimeout(timer);
    });
}

addUserPart({
    async open(scope) {
        // The server holds all of this, so an unreadable cache only costs a fetch.
        const kept = await loadStored<StoredQuery[]>(scope.userId, "cache").catch(() => []);
        if (scope.ended.aborted) return;
        queryClient.clear();
        for (const { key, data, updatedAt } of kept ?? []) {
            queryClient.setQueryData(key, data, { updatedAt });
        }
        void queryClient.invalidateQueries({ refetchType: "none" });
        saveChanges(scope);
    },
    close: () => queryClient.clear(),
});
