import { useState } from "react";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { setScreenParams } from "@/navigation/navigate";
import { revisionOf, type SavedScenario, useSavedScenarios } from "../storage/scenarios";

export interface Reopened {
    /** As it was opened or last saved here, under its present name. */
    scenario: SavedScenario;
    /** What another device has done to it since. */
    elsewhere?: "changed" | "deleted";
    onSaved: (saved: SavedScenario) => void;
}

/** Holds on to a scenario, so that no change from elsewhere takes the figures from under the user. */
export function useReopened(scenarioId: string): {
    query: Loadable<unknown>;
    opened?: Reopened;
    takeLatest: () => void;
} {
    /** Each version that this screen has opened or saved, the newest first. */
    const [versions, setVersions] = useState<SavedScenario[]>([]);
    const id = versions[0]?.id ?? scenarioId;
    const listed = useSavedScenarios().scenarios.find((each) => each.id === id);
    const query = useApiQuery("GET /scenarios/:id", {
        params: { id },
        enabled: !listed,
        persist: false,
    });
    const latest = listed ?? query.data;
    const takeLatest = (): void => setVersions(latest ? [latest] : versions);
    if (versions.length === 0) {
        if (latest) takeLatest();
        return { query, takeLatest };
    }

    const isChanged = latest && !versions.some((each) => revisionOf(each) === revisionOf(latest));
    const isDeleted = !listed && query.error?.status === 404;
    const opened: Reopened = {
        scenario: { ...versions[0], name: (latest ?? versions[0]).name },
        elsewhere: isDeleted ? "deleted" : isChanged ? "changed" : undefined,
        onSaved(saved) {
            setVersions([saved, ...versions]);
            setScreenParams({ scenarioId: saved.id });
        },
    };
    return { query, opened, takeLatest };
}
