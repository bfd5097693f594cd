import type { Page } from "@mortgage/core/api/fields";
import type { Listing } from "@mortgage/core/api/listings";
import type { InfiniteData } from "@tanstack/react-query";
import type { Loadable } from "@/components/QueryView";
import { queryClient, readKey } from "@/data/api/cache";
import { useApiQuery } from "@/data/api/queries";

function asLastFound(id: string): Listing | undefined {
    return queryClient
        .getQueryCache()
        .findAll({ predicate: ({ queryKey }) => readKey(queryKey).route === "GET /listings" })
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .flatMap(
            ({ state }) => (state.data as InfiniteData<Page<Listing>> | undefined)?.pages ?? [],
        )
        .flatMap((page) => page.items)
        .find((listing) => listing.id === id);
}

/** As a search last gave it, at once and offline too, and then as the server has it. */
export function useListing(id: string): Loadable<Listing> {
    const { data, error, refetch } = useApiQuery("GET /listings/:id", {
        params: { id },
        persist: false,
    });
    return { error, refetch, data: error?.status === 404 ? undefined : (data ?? asLastFound(id)) };
}
