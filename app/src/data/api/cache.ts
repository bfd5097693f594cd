import type { RouteKey } from "@mortgage/core/api/routes";
import { type Query, QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { type Reply, request } from "./client";
import { ApiError } from "./errors";

declare module "@tanstack/react-query" {
    interface Register {
        defaultError: ApiError;
    }
}

/** Topics that no change to a loan affects. A topic is the first part of a route's path. */
const APART_FROM_LOANS: unknown[] = ["listings", "news", "scenarios", "lender"];

export interface KeyParts {
    params?: Record<string, string>;
    query?: object;
    /** Files a route that is not under `/loans/:id` with that loan. */
    loanId?: string;
}

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        onError(error, query) {
            if (error.status !== 404) return;
            query.setState({ data: undefined });
            if (query.queryKey[0] === "loan") void dropIfLost(query.queryKey[1] as string);
        },
    }),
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

function topicOf(route: string): string {
    return route.split("/")[1];
}

function loanOf(route: string, { params, loanId }: KeyParts): string | undefined {
    return route.includes(" /loans/:id") ? params?.id : loanId;
}

/** `["loan", loanId, route, ...]` under a loan, and `[topic, route, ...]` otherwise. */
export function keyOf(route: RouteKey, parts: KeyParts = {}): QueryKey {
    const loanId = loanOf(route, parts);
    const start = loanId ? ["loan", loanId] : [topicOf(route)];
    return [...start, route, parts.params ?? {}, parts.query ?? {}];
}

export function pagedKeyOf(route: RouteKey, parts?: KeyParts): QueryKey {
    return [...keyOf(route, parts), "pages"];
}

/** Puts a reply where `useApiQuery` of the same route finds it. */
export function setCached<Key extends RouteKey>(
    route: Key,
    parts: KeyParts,
    reply: Reply<Key>,
): void {
    queryClient.setQueryData<unknown>(keyOf(route, parts), reply);
}

export async function refreshWhere(matches: (key: QueryKey) => boolean): Promise<void> {
    const predicate = (query: Query): boolean => matches(query.queryKey);
    // A first load that is under way would otherwise stand, though it began before the change.
    await queryClient.cancelQueries({ predicate, type: "active" });
    await queryClient.invalidateQueries({ predicate });
}

/** Reloads these routes, whatever their parameters. */
export function refresh(...routes: RouteKey[]): Promise<void> {
    return refreshWhere((key) => routes.some((route) => key.includes(route)));
}

function mayListLoans([topic]: QueryKey): boolean {
    return topic !== "loan" && !APART_FROM_LOANS.includes(topic);
}

/** Reloads all that is under the loan, and the lists that may show it. With no id, every loan. */
export function refreshLoan(loanId?: string | null): Promise<void> {
    return refreshWhere(
        (key) => mayListLoans(key) || (key[0] === "loan" && (!loanId || key[1] === loanId)),
    );
}

/** Reloads what a write to this route may have changed. */
export function refreshAfter(route: RouteKey, parts: KeyParts): Promise<void> {
    const topic = topicOf(route);
    return APART_FROM_LOANS.includes(topic)
        ? refreshWhere((key) => key[0] === topic)
        : refreshLoan(loanOf(route, parts));
}

const lossListeners = new Set<(loanId: string) => void>();

/** For whatever keeps its own copy of something under a loan, such as a PDF. */
export function onLoanLost(listener: (loanId: string) => void): void {
    lossListeners.add(listener);
}

/** Resolves to false if the server could not say. Queries on screen meet their own 404. */
async function dropIfLost(loanId: string): Promise<boolean> {
    try {
        await request("GET /loans/:id", { params: { id: loanId } });
    } catch (error) {
        if (!(error instanceof ApiError) || error.status !== 404) return false;
        queryClient.removeQueries({ queryKey: ["loan", loanId], type: "inactive" });
        for (const listener of lossListeners) listener(loanId);
    }
    return true;
}

/** Access also changes when a message is hidden, and the server does not say which. */
function holdsMessages([topic, , route]: QueryKey): boolean {
    return topic === "loan" && String(route).startsWith("GET /loans/:id/messages");
}

/** Checks every cached loan with the server. Resolves to whether each was answered for. */
export async function dropLostLoans(): Promise<boolean> {
    const underLoans = queryClient.getQueryCache().findAll({ queryKey: ["loan"] });
    queryClient.removeQueries({
        predicate: ({ queryKey }) => mayListLoans(queryKey) || holdsMessages(queryKey),
        type: "inactive",
    });
    void refreshLoan();
    for (const loanId of new Set(underLoans.map(({ queryKey }) => queryKey[1] as string))) {
        if (!(await dropIfLost(loanId))) return false;
    }
    return true;
}
