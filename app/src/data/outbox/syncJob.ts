import debounce from "debounce";
import { addUserPart, currentScope } from "../session/session";
import { defineJob, flushLane, type JobQueue } from "./jobs";
import type { JobKind } from "./kinds";
import { discardJob } from "./outbox";

export type SyncState = "saved" | "syncing" | "refused";

interface SyncKind extends Pick<JobKind<null>, "send" | "describe"> {
    hasUnsent: () => boolean;
    /** The job only stands for the edits, so they go with it. Otherwise each start would queue them again. */
    dropUnsent: () => unknown;
    typingPauseMs: number;
}

export interface SyncJob extends Pick<JobQueue<null>, "list"> {
    /** Call it on each edit. It queues the job after a pause in typing. */
    queueSoon: () => void;
    queue: () => Promise<void>;
    /** Resolves once the server has every edit, and rejects at the first failure. */
    flush: () => Promise<void>;
    /** Takes it out of the outbox, and leaves the edits alone. */
    withdraw: () => Promise<unknown>;
    useSyncState: (hasUnsent: boolean) => SyncState;
}

/** For something that is edited on the phone. Its job carries nothing, and sends whatever is held when its turn comes. */
export function defineSyncJob(
    name: string,
    { hasUnsent, dropUnsent, typingPauseMs, ...kind }: SyncKind,
): SyncJob {
    const jobs = defineJob<null>(name, {
        ...kind,
        release: (_, outcome) => outcome === "discarded" && dropUnsent(),
    });
    // If the outbox is not open yet, the next edit or start queues it.
    const queueSoon = debounce(() => void queue().catch(() => {}), typingPauseMs);

    async function queue(): Promise<void> {
        queueSoon.clear();
        if (!currentScope()) return;
        const refused = jobs.list().filter(({ state }) => state === "refused");
        await Promise.all([
            ...refused.map(({ id }) => discardJob(id, "replaced")),
            hasUnsent() && jobs.enqueue(null, { lane: name, mergeKey: name }),
        ]);
    }

    // A kill can fall between saving an edit and queueing it.
    addUserPart({ open: () => queueSoon(), close: () => queueSoon.clear() });

    return {
        list: jobs.list,
        // `debounce` throws if one caller gives it a `this` and the next does not.
        queueSoon: () => queueSoon(),
        queue,
        flush: () => queue().then(() => flushLane(name)),
        withdraw() {
            queueSoon.clear();
            return Promise.all(jobs.list().map(({ id }) => discardJob(id, "replaced")));
        },
        useSyncState(isUnsent) {
            const isRefused = jobs.useJobs().some(({ state }) => state === "refused");
            return !isUnsent ? "saved" : isRefused ? "refused" : "syncing";
        },
    };
}
