import type { UseQueryResult } from "@tanstack/react-query";
import type { Loadable } from "@/components/QueryView";

/** Two queries as one, which has its data once both have theirs. */
export function together<First, Second, Data>(
    first: Loadable<First>,
    second: Loadable<Second>,
    join: (first: First, second: Second) => Data,
): Loadable<Data> {
    return {
        data: first.data && second.data ? join(first.data, second.data) : undefined,
        error: first.error ?? second.error,
        refetch: () => Promise.all([first.refetch(), second.refetch()]),
    };
}

/** Whether a screen that can do without it may stop waiting. Unlike `error`, this holds through the next try. */
export function hasSettled({ data, isFetchedAfterMount }: UseQueryResult): boolean {
    return data !== undefined || isFetchedAfterMount;
}

/** For a form, which must not start from a copy that is about to be replaced. Give the query `staleTime: 0`. */
export function onceFresh<Data>(query: UseQueryResult<Data>): Loadable<Data> {
    const { data, error, refetch, isFetchedAfterMount } = query;
    return { data: isFetchedAfterMount ? data : undefined, error, refetch };
}

/** For a list under a header that must show even when the list is out of reach. */
export function evenOffline<Query extends Loadable<unknown>>(query: Query): Query {
    return query.error?.code === "offline" ? { ...query, data: null } : query;
}
