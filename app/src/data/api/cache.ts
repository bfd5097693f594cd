import type { RouteKey } from "@mortgage/core/api/routes";
import { QueryClient, type QueryKey } from "@tanstack/react-query";
import type { Reply } from "./client";
import type { ApiError } from "./errors";

declare module "@tanstack/react-query" {
    interface Register {
        defaultError: ApiError;
    }
}

export interface KeyParts {
    params?: Record<string, string>;
    query?: object;
    /** Files a route that is not under `/loans/:id` with that loan. */
    loanId?: string;
}

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            // Offline, a query fails with an error to show. By default it would hang.
            networkMode: "always",
            staleTime: 5_000,
            gcTime: Infinity,
            retry: (failures, error) => failures < 1 && error.status >= 500,
        },
    },
});

/** `["loan", loanId, route, ...]` under a loan, and otherwise its path's first word, then `route`. */
export function keyOf(route: RouteKey, parts: KeyParts = {}): QueryKey {
    const loanId = route.includes(" /loans/:id") ? parts.params?.id : parts.loanId;
    const start = loanId ? ["loan", loanId] : [route.split("/")[1]];
    return [...start, route, parts.params ?? {}, parts.query ?? {}];
}

export function pagedKeyOf(route: RouteKey, parts?: KeyParts): QueryKey {
    return [...keyOf(route, parts), "pages"];
}

/** The reverse of `keyOf` and `pagedKeyOf`. */
export function readKey(key: QueryKey): KeyParts & { route: RouteKey; paged: boolean } {
    const loanId = key[0] === "loan" ? (key[1] as string) : undefined;
    const [route, params, query, pages] = key.slice(loanId ? 2 : 1);
    return {
        ...({ route, params, query } as { route: RouteKey }),
        loanId,
        paged: pages === "pages",
    };
}

/** Puts a reply where `useApiQuery` of the same route finds it. */
export function setCached<Key extends RouteKey>(
    route: Key,
    parts: KeyParts,
    reply: Reply<Key>,
): void {
    queryClient.setQueryData<unknown>(keyOf(route, parts), reply);
}
