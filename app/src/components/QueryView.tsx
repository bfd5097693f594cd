import type { ReactElement, ReactNode } from "react";
import { ErrorState, LoadingState, OfflineState } from "./States";

/** What these parts need of a query's result. */
export interface Loadable<Data> {
    data: Data | undefined;
    error: { message: string; code?: string; status?: number } | null;
    refetch: () => unknown;
}

/** Why a query has no data yet. */
export function QueryState({ query }: { query: Loadable<unknown> }): ReactElement {
    const { error, refetch } = query;
    if (!error) return <LoadingState />;
    if (error.code === "offline") return <OfflineState />;
    const hopeless = error.status === 403 || error.status === 404;
    return <ErrorState message={error.message} onRetry={hopeless ? undefined : () => refetch()} />;
}

interface QueryViewProps<Data> {
    query: Loadable<Data>;
    children: (data: Data) => ReactNode;
}

/** The data if there is any, even after a failed reload. Otherwise loading, error or offline. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
    return query.data === undefined ? <QueryState query={query} /> : children(query.data);
}
