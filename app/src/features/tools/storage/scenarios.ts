import type { Page } from "@mortgage/core/api/fields";
import type { Scenario, ScenarioBody } from "@mortgage/core/api/scenarios";
import type { InfiniteData } from "@tanstack/react-query";
import { useMemo } from "react";
import { keyOf, queryClient } from "@/data/api/cache";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { ApiError } from "@/data/api/errors";
import { defineJob } from "@/data/outbox/jobs";
import type { Job } from "@/data/outbox/outbox";
import { type PagedQuery, usePagedQuery } from "@/data/api/queries";

export type SavedScenario = ScenarioBody & {
    id: string;
    createdAt: string;
    /** The queued change, until the server has it. */
    unsent?: Job["state"];
};

interface Change {
    scenario: SavedScenario;
    deleted: boolean;
}

function withChange<Item extends { id: string }>(items: Item[], id: string, next?: Item): Item[] {
    if (!items.some((item) => item.id === id)) return next ? [next, ...items] : items;
    return items.flatMap((item) => (item.id === id ? (next ?? []) : item));
}

/** Edits the cached list, which may not be loaded again before the phone is next offline. */
function remember(id: string, saved?: Scenario): void {
    queryClient.setQueryData<InfiniteData<Page<Scenario>>>(
        [...keyOf("GET /scenarios"), "pages"],
        (list = { pages: [{ items: [], nextCursor: null }], pageParams: [null] }) => {
            const holder =
                list.pages.find(({ items }) => items.some((item) => item.id === id)) ??
                list.pages[0];
            const changed = { ...holder, items: withChange(holder.items, id, saved) };
            return { ...list, pages: list.pages.map((page) => (page === holder ? changed : page)) };
        },
    );
    void catchUp();
}

const changes = defineJob<Change>("scenario", {
    async send({ scenario, deleted }, attempt) {
        const params = { id: scenario.id };
        if (!deleted) {
            const saved = await request("PUT /scenarios/:id", {
                params,
                body: scenario,
                ...attempt,
            });
            return remember(saved.id, saved);
        }
        await request("DELETE /scenarios/:id", { params, ...attempt }).catch((error: unknown) => {
            // It was never sent, or has gone already.
            if (!(error instanceof ApiError) || error.status !== 404) throw error;
        });
        remember(scenario.id);
    },
    describe: ({ scenario, deleted }) => ({
        title: deleted ? "Delete a scenario" : "Save a scenario",
        detail: scenario.name,
    }),
});

function queue(change: Change): Promise<string> {
    return changes.enqueue(change, { lane: "scenarios", mergeKey: change.scenario.id });
}

export function saveScenario(scenario: SavedScenario): Promise<string> {
    return queue({ scenario, deleted: false });
}

export function deleteScenario(scenario: SavedScenario): Promise<string> {
    return queue({ scenario, deleted: true });
}

/** The server's list with the queued changes applied. */
export function useSavedScenarios(): {
    query: PagedQuery<"GET /scenarios">;
    scenarios: SavedScenario[];
} {
    const query = usePagedQuery("GET /scenarios");
    const jobs = changes.useJobs();
    const scenarios = useMemo(
        () =>
            jobs.reduce<SavedScenario[]>(
                (items, { payload: { scenario, deleted }, state }) =>
                    withChange(
                        items,
                        scenario.id,
                        deleted ? undefined : { ...scenario, unsent: state },
                    ),
                query.items,
            ),
        [query.items, jobs],
    );
    return { query, scenarios };
}
