import type { Page } from "@mortgage/core/api/fields";
import type { Scenario, ScenarioBody, ScenarioEdit } from "@mortgage/core/api/scenarios";
import { FIRST_REVISION } from "@mortgage/core/api/limits";
import type { InfiniteData } from "@tanstack/react-query";
import { useMemo } from "react";
import { toast } from "@/components/toast";
import { pagedKeyOf, queryClient } from "@/data/api/cache";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { ApiError, unlessGone } from "@/data/api/errors";
import { defineJob } from "@/data/outbox/jobs";
import type { Attempt, Job } from "@/data/outbox/kinds";
import { discardJob } from "@/data/outbox/outbox";
import { type PagedQuery, usePagedQuery } from "@/data/api/queries";

/** Leaves room in a name for the words that mark a copy, though each letter be a surrogate pair. */
const COPY_NAME_LETTERS = 50;

export type SavedScenario = ScenarioBody & {
    id: string;
    createdAt: string;
    revision?: string;
    /** The server's, once it has the figures. */
    result?: object;
    /** The queued change, until the server has it. */
    unsent?: Job["state"];
};

interface Change {
    scenario: SavedScenario;
    deleted: boolean;
    /** The one part that it changes. Otherwise it writes both. */
    only?: "name" | "figures";
    /** The revision that new figures were made from. */
    baseRevision?: string;
}

export function revisionOf({ revision = FIRST_REVISION }: SavedScenario): string {
    return revision;
}

function withChange<Item extends { id: string }>(items: Item[], id: string, next?: Item): Item[] {
    if (!items.some((item) => item.id === id)) return next ? [next, ...items] : items;
    return items.flatMap((item) => (item.id === id ? (next ?? []) : item));
}

/** Edits the cached list, which may not be loaded again before the phone is next offline. */
function remember(id: string, saved?: Scenario): void {
    queryClient.setQueryData<InfiniteData<Page<Scenario>>>(
        pagedKeyOf("GET /scenarios"),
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

function put({ scenario, only, baseRevision }: Change, attempt: Attempt): Promise<Scenario> {
    const { id, name, kind, inputs, sheet, form, revision: newRevision } = scenario;
    const figures = { kind, inputs, sheet, form, baseRevision, newRevision };
    const body = { ...figures, name: only ? undefined : name } as ScenarioEdit;
    return request("PUT /scenarios/:id", { params: { id }, body, ...attempt });
}

/** An edit of a scenario that has changed or gone elsewhere is kept beside it, as a new one. */
async function sendFigures(change: Change, attempt: Attempt): Promise<Scenario> {
    try {
        return await put(change, attempt);
    } catch (error) {
        const isOvertaken = error instanceof ApiError && [404, 409].includes(error.status);
        if (!change.baseRevision || !isOvertaken) throw error;
        const { scenario } = change;
        const name = `${[...scenario.name].slice(0, COPY_NAME_LETTERS).join("")} (edited copy)`;
        const copy = { ...scenario, id: revisionOf(scenario), name };
        const saved = await put({ scenario: copy, deleted: false }, attempt);
        const what = error.status === 404 ? "deleted" : "changed";
        toast({
            tone: "warn",
            title: "Your changes were saved as a copy",
            body: `“${scenario.name}” had been ${what} on another device.`,
        });
        return saved;
    }
}

async function sendName(
    { id, name }: SavedScenario,
    attempt: Attempt,
): Promise<Scenario | undefined> {
    const input = { params: { id }, body: { name }, ...attempt };
    const saved = await request("PATCH /scenarios/:id", input).catch(unlessGone);
    if (!saved) {
        toast({
            tone: "warn",
            title: "Not renamed",
            body: `“${name}” had been deleted on another device.`,
        });
    }
    return saved;
}

const changes = defineJob<Change>("scenario", {
    async send(change, attempt) {
        const { scenario, deleted, only } = change;
        const { id } = scenario;
        if (deleted) {
            await request("DELETE /scenarios/:id", { params: { id }, ...attempt }).catch(
                unlessGone,
            );
            return remember(id);
        }
        const saved = await (only === "name"
            ? sendName(scenario, attempt)
            : sendFigures(change, attempt));
        remember(saved?.id ?? id, saved);
    },
    describe: ({ scenario, deleted, only }) => ({
        title: `${deleted ? "Delete" : only === "name" ? "Rename" : "Save"} a scenario`,
        detail: scenario.name,
    }),
});

/** Changes are never merged: each builds on the one before, which may have arrived unanswered. */
function queue(change: Change): Promise<string> {
    return changes.enqueue(change, { lane: "scenarios" });
}

/** With `earlier`, an edit of that version. Its name is sent only if it is a new one. */
export function saveScenario(scenario: SavedScenario, earlier?: SavedScenario): Promise<string> {
    const only = earlier?.name === scenario.name ? "figures" : undefined;
    return queue({ scenario, deleted: false, only, baseRevision: earlier && revisionOf(earlier) });
}

export function renameScenario(scenario: SavedScenario, name: string): Promise<string> {
    return queue({ scenario: { ...scenario, name }, deleted: false, only: "name" });
}

export function deleteScenario(scenario: SavedScenario): Promise<string> {
    for (const { id, payload, state } of changes.list()) {
        if (payload.scenario.id === scenario.id && state === "refused") void discardJob(id);
    }
    return queue({ scenario, deleted: true });
}

function withQueued(items: SavedScenario[], { payload, state }: Job<Change>): SavedScenario[] {
    const { scenario, deleted, only } = payload;
    const listed = items.find(({ id }) => id === scenario.id);
    const figures = only === "name" ? listed : scenario;
    const { name } = (only === "figures" && listed) || scenario;
    const next = figures && !deleted ? { ...figures, name, unsent: state } : undefined;
    return withChange(items, scenario.id, next);
}

/** The server's list with the queued changes applied. */
export function useSavedScenarios(): {
    query: PagedQuery<"GET /scenarios">;
    scenarios: SavedScenario[];
} {
    const query = usePagedQuery("GET /scenarios");
    const jobs = changes.useJobs();
    const scenarios = useMemo(() => jobs.reduce(withQueued, query.items), [query.items, jobs]);
    return { query, scenarios };
}
