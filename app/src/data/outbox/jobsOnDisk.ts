import { listStored, loadStored, READ_FAILED, removeStored, saveStored } from "../storage/storage";
import { JOB_VERSIONS, type StoredKey } from "../storage/storageKeys";
import { upgrade } from "../storage/upgrades";
import { type Job, kindOf } from "./kinds";

/** A record is named by its place in the queue, so that a merge replaces it in one write. */
function keyAt(queuedAt: number): StoredKey {
    return `outbox/${queuedAt}`;
}

export function saveJob(userId: string, job: Job): Promise<boolean> {
    // The system may finish an upload after the app has been killed.
    const killed = { state: "waiting", progress: 0, unanswered: true };
    const atRest = job.state === "sending" ? { ...job, ...killed } : job;
    return saveStored(userId, keyAt(job.queuedAt), atRest);
}

export function eraseJob(userId: string, job: Job): Promise<void> {
    return removeStored(userId, keyAt(job.queuedAt));
}

function upgradeJob(job: Job | undefined): Job | undefined {
    if (!job) return undefined;
    const version = JOB_VERSIONS[job.kind] ?? 1;
    const payload = upgrade(job.payload, job.version ?? 1, version, kindOf(job)?.upgrades);
    return { ...job, payload, version };
}

/** A record that cannot be read is listed as refused, so that it does not vanish unseen. */
async function loadJob(userId: string, queuedAt: number): Promise<Job | undefined> {
    return loadStored<Job>(userId, keyAt(queuedAt))
        .then(upgradeJob)
        .catch(() => ({
            id: String(queuedAt),
            kind: "unreadable",
            lane: "unreadable",
            queuedAt,
            payload: null,
            state: "refused",
            failures: 0,
            problem: { code: "unreadable", message: READ_FAILED },
            progress: 0,
        }));
}

/** In the order of sending. */
export async function loadJobs(userId: string): Promise<Job[]> {
    const keys = await listStored(userId, "outbox");
    const places = keys.map((key) => Number(key.split("/")[1])).sort((a, b) => a - b);
    const jobs = await Promise.all(places.map((place) => loadJob(userId, place)));
    return jobs.filter((job) => job !== undefined);
}
