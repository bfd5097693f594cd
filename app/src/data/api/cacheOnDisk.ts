import {
    type PersistedClient,
    type Persister,
    persistQueryClientRestore,
    persistQueryClientSubscribe,
} from "@tanstack/query-persist-client-core";
import type { InfiniteData, Query } from "@tanstack/react-query";
import debounce from "debounce";
import { addUserPart, type UserScope } from "../session/session";
import { loadStored, removeStored, saveStored } from "../storage/storage";
import { queryClient, readKey } from "./cache";
import { cacheUpgrades } from "./cacheUpgrades";

/** Characters of JSON. Sealed, this stays under Android's limit of about 2 MB an entry. */
const MOST_STORED = 500_000;
const MOST_IN_MEMORY = 400;
const SAVE_DELAY_MS = 300;

type StoredQuery = PersistedClient["clientState"]["queries"][number];

const cache = queryClient.getQueryCache();
const sizes = new WeakMap<object, number>();

/** What is on screen, then the newest. */
function byWorth<Some extends Pick<Query, "queryHash" | "state">>(queries: Some[]): Some[] {
    const worth = ({ queryHash, state }: Some): number =>
        state.dataUpdatedAt * (cache.get(queryHash)?.isActive() ? 2 : 1);
    return [...queries].sort((a, b) => worth(b) - worth(a));
}

/** Its first page, without the failure of a later reload. */
function trimmed(query: StoredQuery): StoredQuery {
    const list = query.state.data as InfiniteData<unknown>;
    const data = readKey(query.queryKey).paged
        ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) }
        : query.state.data;
    const settled = { status: "success", error: null, fetchFailureReason: null } as const;
    return { ...query, state: { ...query.state, ...settled, data } };
}

function whatFits(queries: StoredQuery[]): StoredQuery[] {
    let room = MOST_STORED;
    return byWorth(queries).flatMap((query) => {
        const { state } = cache.get(query.queryHash) ?? query;
        const size = sizes.get(state) ?? JSON.stringify(trimmed(query)).length;
        sizes.set(state, size);
        if (size > room) return [];
        room -= size;
        return trimmed(query);
    });
}

function persisterFor({ userId, ended }: UserScope): Persister {
    const persistClient = debounce((client: PersistedClient): void => {
        const clientState = { mutations: [], queries: whatFits(client.clientState.queries) };
        void saveStored(userId, "cache", { ...client, clientState });
        for (const query of byWorth(cache.getAll()).slice(MOST_IN_MEMORY)) {
            if (query.getObserversCount() === 0) cache.remove(query);
        }
    }, SAVE_DELAY_MS);
    ended.addEventListener("abort", () => persistClient.clear());
    return {
        persistClient,
        async restoreClient() {
            // The server holds all of this, so an unreadable cache only costs a fetch.
            const kept = await loadStored<PersistedClient>(
                userId,
                "cache",
                cacheUpgrades(userId),
            ).catch(() => undefined);
            return ended.aborted ? undefined : kept;
        },
        removeClient: () => removeStored(userId, "cache"),
    };
}

addUserPart({
    async open(scope) {
        const persister = persisterFor(scope);
        queryClient.clear();
        await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
        if (scope.ended.aborted) return;
        void queryClient.invalidateQueries({ refetchType: "none" });
        const shouldDehydrateQuery = ({ state, meta }: Query): boolean =>
            state.data !== undefined && meta?.persist !== false;
        scope.ended.addEventListener(
            "abort",
            persistQueryClientSubscribe({
                queryClient,
                persister,
                dehydrateOptions: { shouldDehydrateQuery },
            }),
        );
    },
    close: () => queryClient.clear(),
});
