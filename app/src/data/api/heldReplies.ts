import type { RouteKey } from "@mortgage/core/api/routes";
import type { InfiniteData } from "@tanstack/react-query";
import { queryClient, readKey } from "./cache";
import type { Reply } from "./client";

/** Each cached reply of a route, and each page of one, that no change has made stale. */
function held<Key extends RouteKey>(route: Key): Reply<Key>[] {
    return queryClient
        .getQueryCache()
        .getAll()
        .flatMap(({ queryKey, state: { data, isInvalidated } }) => {
            const key = readKey(queryKey);
            if (key.route !== route || isInvalidated || !data) return [];
            return (key.paged ? (data as InfiniteData<unknown>).pages : [data]) as Reply<Key>[];
        });
}

function homeOf(id: string): Reply<"GET /loans/:id/home"> | undefined {
    const homes = [
        ...held("GET /home").map(({ latest }) => latest),
        ...held("GET /loans/:id/home"),
    ];
    return homes.find((home) => home?.loan.id === id) ?? undefined;
}

function withId<Item extends { id: string }>(
    pages: { items: Item[] }[],
    id: string,
): Item | undefined {
    return pages.flatMap(({ items }) => items).find((item) => item.id === id);
}

const HOLDERS: { [Key in RouteKey]?: (id: string) => Reply<Key> | undefined } = {
    "GET /loans/:id/home": homeOf,
    "GET /loans/:id": (id) =>
        homeOf(id)?.loan ??
        held("GET /loans/:id/overview").find(({ loan }) => loan.id === id)?.loan,
    "GET /letters/:id": (id) => withId(held("GET /loans/:id/letters"), id),
    "GET /news/:id": (id) => withId(held("GET /news"), id),
};

const asItIs = <Data>(data: Data): Data => data;

/** Has a query give the reply that the screen before already holds, while it fetches its own. */
export function heldOptions(route: RouteKey, id: string | undefined): object {
    const find = HOLDERS[route];
    // Only with a `select` is a reply that equals the held one kept from drawing the screen again.
    return find && id ? { placeholderData: () => find(id), select: asItIs } : {};
}
