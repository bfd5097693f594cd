import type { Page } from "@mortgage/core/api/fields";
import type { RouteKey } from "@mortgage/core/api/routes";
import type { QueryRoute } from "@mortgage/core/api/staleRoutes";
import {
    type DefaultError,
    type FetchQueryOptions,
    type InfiniteData,
    keepPreviousData,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryOptions,
    type UseInfiniteQueryResult,
    useQuery,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { type KeyParts, keyOf, pagedKeyOf, queryClient } from "./cache";
import { type Input, type Reply, send, type Trailing } from "./client";
import { heldOptions } from "./heldReplies";
import { keepUnchangedRows } from "./unchangedRows";

interface QueryChoices {
    loanId?: string;
    enabled?: boolean;
    staleTime?: number;
    /** Keep showing the last result while one for a new filter loads. */
    keepPrevious?: boolean;
    /** False keeps it off the disk, and drops it when its screen closes. */
    persist?: boolean;
}

type PageOf<Key extends RouteKey> = Extract<Reply<Key>, Page<unknown>>;

export type PagedQuery<Key extends RouteKey> = UseInfiniteQueryResult<InfiniteData<PageOf<Key>>> & {
    items: PageOf<Key>["items"];
    /** For a list's `onEndReached`. */
    loadMore: () => void;
};

function sharedOptions({ enabled, staleTime, keepPrevious, persist }: QueryChoices): object {
    return {
        enabled,
        ...(staleTime !== undefined && { staleTime }),
        ...(keepPrevious && { placeholderData: keepPreviousData }),
        ...(persist === false && { gcTime: 0, meta: { persist } }),
    };
}

function replyOptions<Key extends RouteKey>(
    route: Key,
    parts: KeyParts,
): FetchQueryOptions<Reply<Key>> {
    return {
        queryKey: keyOf(route, parts),
        queryFn: ({ signal }) => send(route, { ...parts, signal }) as Promise<Reply<Key>>,
    };
}

type PagesOptions<Some> = UseInfiniteQueryOptions<
    Some,
    DefaultError,
    InfiniteData<Some>,
    QueryKey,
    string | null
>;

function pagesOptions<Key extends RouteKey>(
    route: Key,
    parts: KeyParts,
): PagesOptions<PageOf<Key>> {
    return {
        queryKey: pagedKeyOf(route, parts),
        structuralSharing: keepUnchangedRows,
        queryFn: ({ signal, pageParam: cursor }) => {
            const query = { ...parts.query, cursor: cursor ?? undefined };
            return send(route, { ...parts, query, signal }) as Promise<PageOf<Key>>;
        },
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
    };
}

/** A reply that was fetched for a screen that did not open is dropped, before it can grow old. */
const UNUSED = { gcTime: 5_000 };

/** Starts what `useApiQuery` is about to ask for. */
export function prefetchQuery(route: QueryRoute, parts: KeyParts = {}): void {
    void queryClient.prefetchQuery({ ...replyOptions(route, parts), ...UNUSED });
}

/** Starts what `usePagedQuery` is about to ask for. */
export function prefetchPages(route: QueryRoute, parts: KeyParts = {}): void {
    void queryClient.prefetchInfiniteQuery({ ...pagesOptions(route, parts), ...UNUSED });
}

/** The cached reply first, then a fresh one. Offline, `data` and `error` can both be set. */
export function useApiQuery<Key extends RouteKey>(
    route: Key,
    ...[given]: Trailing<Input<Key> & QueryChoices>
): UseQueryResult<Reply<Key>> {
    const options = (given ?? {}) as KeyParts & QueryChoices;
    // A screen that wants nothing but a fresh reply, such as an editor, says so with `staleTime`.
    const drawsHeld = options.enabled !== false && options.staleTime !== 0;
    return useQuery({
        ...(drawsHeld && heldOptions(route, options.params?.id)),
        ...sharedOptions(options),
        ...replyOptions(route, options),
    });
}

/** The same for a route that answers `{items, nextCursor}`. */
export function usePagedQuery<Key extends RouteKey>(
    route: Key,
    ...[given]: Trailing<Input<Key> & QueryChoices>
): PagedQuery<Key> {
    const options = (given ?? {}) as KeyParts & QueryChoices;
    const queryKey = pagedKeyOf(route, options);
    const result = useInfiniteQuery({
        ...sharedOptions(options),
        ...pagesOptions(route, options),
        // A reload that brings nothing new draws nothing, so `isFetching` is not kept up to date.
        notifyOnChangeProps: ["data", "error", "isPlaceholderData", "isFetchingNextPage"],
    });
    const pages = result.data?.pages;
    const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
    const loadMore = (): void => {
        // `cancelRefetch: false` waits for a reload that is under way, and adds no page itself.
        const next = (): ReturnType<typeof result.fetchNextPage> =>
            result.fetchNextPage({ cancelRefetch: false });
        if (!result.hasNextPage || result.isFetchingNextPage) return;
        void (queryClient.isFetching({ queryKey, exact: true }) ? next().then(next) : next());
    };
    return { ...result, items, loadMore } as PagedQuery<Key>;
}
