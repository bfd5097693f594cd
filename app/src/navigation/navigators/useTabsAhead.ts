import { dayOf, DEFAULT_TIME_ZONE } from "@mortgage/core/time/days";
import { startTransition, useEffect, useState } from "react";
import { Platform } from "react-native";
import { queryClient } from "@/data/api/cache";
import { whenIdle } from "@/device/system/idle";
import { preload } from "./LazyScreen";
import { type AnyEntry, stackFor, tabsFor } from "./registry";
import type { Persona } from "../tabs";

/** Loads screens one by one, each when nothing is being drawn or fetched. A failure ends it. */
function loadWhenIdle(entries: AnyEntry[], onLoaded: () => void): () => void {
    const waiting = [...entries];
    let stopped = false;
    let stopWaiting = whenIdle(step);
    async function step(): Promise<void> {
        const next = queryClient.isFetching() === 0 && waiting.shift();
        if (next && !(await preload(next))) return;
        if (stopped) return;
        if (waiting.length > 0) stopWaiting = whenIdle(step);
        else onLoaded();
    }
    return () => {
        stopped = true;
        stopWaiting();
    };
}

/**
 * How many tabs, from the first, to draw before anyone opens them. It rises while the app is idle.
 * The web then loads its other screens, which a phone has in its bundle.
 */
export function useTabsAhead(role: Persona): number {
    const [count, setCount] = useState(0);
    useEffect(() => {
        const next = tabsFor(role).at(count);
        // A transition gives way to a tap.
        if (next) return loadWhenIdle([next[1]], () => startTransition(() => setCount(count + 1)));
        const screens = Platform.OS === "web" ? stackFor(role).map(([, entry]) => entry) : [];
        // The first use of a time zone takes longer than a screen does to draw.
        return loadWhenIdle(screens, () => dayOf(new Date(), DEFAULT_TIME_ZONE));
    }, [role, count]);
    return count;
}
