import type { Criteria } from "@mortgage/core/listings/search";
import { useIsFetching } from "@tanstack/react-query";
import { useEffect } from "react";
import { pagedKeyOf, queryClient, readKey } from "@/data/api/cache";
import { useOnline } from "@/data/api/connection";
import { type PagedQuery, usePagedQuery } from "@/data/api/queries";
import { createTypingState } from "@/data/storage/storedState";

type Narrowing = { [Name in keyof Criteria]: NonNullable<Criteria[Name]> };
type Results = PagedQuery<"GET /listings">;

/** What is being looked for, and the last search that the server answered. */
const searches = createTypingState<{ wanted: Narrowing; answered: Narrowing }>("listings", {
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
    void searches.update((value) => ({ ...value, wanted: narrowing(criteria) }));
}

export interface Listings {
    query: Results;
    /** Of which search its results are, and from when. They are old if the server cannot renew them. */
    found?: { criteria: Criteria; at: string; isOld: boolean };
}

export function useListings(): Listings {
    const { wanted, answered } = searches.useStore(({ value }) => value);
    const enabled = searches.useStore(({ status }) => status !== "loading");
    const query = usePagedQuery("GET /listings", { query: wanted, enabled });
    const last = usePagedQuery("GET /listings", { query: answered, enabled: false });
    const isAnswered = enabled && query.isSuccess;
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

    // A reload that brings nothing new still renews the time.
    useIsFetching({ queryKey: pagedKeyOf("GET /listings", { query: wanted }) });
    const isOld = !useOnline() || (query.isError && !query.isFetchNextPageError);
    const [shown, criteria] = query.data || !isOld ? [query, wanted] : [last, answered];
    if (!shown.data) return { query };
    return {
        query: { ...shown, refetch: query.refetch },
        found: { criteria, at: new Date(shown.dataUpdatedAt).toISOString(), isOld },
    };
}
