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
