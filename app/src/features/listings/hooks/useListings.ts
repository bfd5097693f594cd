import type { Criteria } from "@mortgage/core/listings/search";
import { useEffect } from "react";
import { queryClient, readKey } from "@/data/api/cache";
import { type PagedQuery, usePagedQuery } from "@/data/api/queries";
import { createStoredState } from "@/data/storage/storedState";

type Narrowing = { [Name in keyof Criteria]: NonNullable<Criteria[Name]> };
type Results = PagedQuery<"GET /listings">;

/** What is being looked for, and the last search that the server answered. */
const searches = createStoredState<{ wanted: Narrowing; answered: Narrowing }>("listings", {
    wanted: {},
    answered: {},
});

/** Only what narrows the search, so that the same search always has the same cache entry. */
function narrowing({ location, minPrice, maxPrice, minBeds, type }: Criteria): Narrowing {
    const given = Object.entries({
        location: location?.trim(),
        minPrice,
        maxPrice,
        minBeds,
        type: type !== "any" && type,
    });
    return Object.fromEntries(given.filter(([, value]) => value));
}

export function useCriteria(): Criteria {
    return searches.useStore(({ value }) => value.wanted);
}

export function searchFor(criteria: Criteria): void {
    // Nothing of worth is lost with the last search, and searching must go on.
    if (searches.useStore.getState().status === "unreadable") void searches.reset();
    void searches.update((value) => ({ ...value, wanted: narrowing(criteria) }));
}

export interface Listings {
    query: Results;
    /** Set when the call failed, and `query` holds earlier results: of which search, and from when. */
    earlier?: { criteria: Criteria; foundAt: string };
}

export function useListings(): Listings {
    const { wanted, answered } = searches.useStore(({ value }) => value);
    const enabled = searches.useStore(({ status }) => status !== "loading");
    const query = usePagedQuery("GET /listings", { query: wanted, keepPrevious: true, enabled });
    const last = usePagedQuery("GET /listings", { query: answered, enabled: false });
    const isAnswered = enabled && query.isSuccess && !query.isPlaceholderData;
    useEffect(() => {
        if (isAnswered) void searches.update((value) => ({ ...value, answered: wanted }));
    }, [isAnswered, wanted]);
    // Other searches that an import has put out of date would show its sold homes when next offline.
    const pages = isAnswered && query.data;
    useEffect(() => {
        if (!pages) return;
        queryClient.removeQueries({
            type: "inactive",
            predicate: ({ queryKey, state }) =>
                state.isInvalidated && readKey(queryKey).route === "GET /listings",
        });
    }, [pages]);

    const [shown, criteria] = query.data ? [query, wanted] : [last, answered];
    if (!query.error || query.isFetchNextPageError || !shown.data) return { query };
    return {
        query: { ...shown, refetch: query.refetch },
        earlier: { criteria, foundAt: new Date(shown.dataUpdatedAt).toISOString() },
    };
}
