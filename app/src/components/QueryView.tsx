import type { ReactElement, ReactNode } from "react";
import { ErrorState, type Gone, GoneState, LoadingState, OfflineState } from "./States";

/** What these parts need of a query's result. */
export interface Loadable<Data> {
    data: Data | undefined;
    error: { message: string; code?: string; status?: number } | null;
    refetch: () => unknown;
}

interface QueryStateProps<Data> {
    query: Loadable<Data>;
    /** What to say after a 404, in place of the screen's words. */
    gone?: Gone;
}

/** Why a query has no data. */
export function QueryState({ query, gone }: QueryStateProps<unknown>): ReactElement {
    const { error, refetch } = query;
    if (!error) return <LoadingState />;
    if (error.code === "offline") return <OfflineState />;
    if (error.status === 404) return <GoneState {...gone} />;
    if (error.status === 403)
        return <GoneState title="This isn't open to you" message={error.message} />;
    return <ErrorState message={error.message} onRetry={() => refetch()} />;
}

interface QueryViewProps<Data> extends QueryStateProps<Data> {
    children: (data: Data) => ReactNode;
}

/** The data if there is any, even after a failed reload. Otherwise loading, gone, error or offline. */
export function QueryView<Data>({ query, gone, children }: QueryViewProps<Data>): ReactNode {
    return query.data === undefined ? (
        <QueryState query={query} gone={gone} />
    ) : (
        children(query.data)
    );
}
