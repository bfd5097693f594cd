import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { cancelledError, toApiError } from "../api/errors";
import { backoff, onResume, useConnection } from "../api/connection";
import { addUserPart, currentScope, type UserScope } from "../session/session";
import { JOB_VERSIONS } from "../storage/storageKeys";
import { type Job, type JobKind, kindOf, kinds, type Outcome, type Placement } from "./kinds";
import { eraseJob, loadJobs, saveJob } from "./jobsOnDisk";

/** A browser allows six connections to a server, and the screens and the channel need theirs. */
const MOST_AT_ONCE = 4;
const MOST_BULKY_AT_ONCE = 2;

export const useOutbox = create<{ jobs: Job[] }>(() => ({ jobs: [] }));

const attempts = new Map<string, AbortController>();
const pauses = new Map<string, ReturnType<typeof setTimeout>>();
const unsaved = new Set<string>();
let loaded: UserScope | null = null;

const allJobs = (): Job[] => useOutbox.getState().jobs;
const findJob = (id: string): Job | undefined => allJobs().find((job) => job.id === id);

function change(id: string, changes: Partial<Job>): void {
    useOutbox.setState({
        jobs: allJobs().map((job) => (job.id === id ? { ...job, ...changes } : job)),
    });
}

function store(scope: UserScope, id: string): void {
    void saveJob(scope.userId, findJob(id)!);
}

function endPause(id: string): void {
    clearTimeout(pauses.get(id));
    pauses.delete(id);
}

async function remove(scope: UserScope, job: Job, outcome: Outcome): Promise<void> {
    endPause(job.id);
    const removing = eraseJob(scope.userId, job);
    useOutbox.setState({ jobs: allJobs().filter(({ id }) => id !== job.id) });
    try {
        await removing;
        if (!scope.ended.aborted) await kindOf(job)?.release?.(job.payload, outcome);
    } catch {
        // The record stays with its file, and its key makes a second sending harmless.
    }
}

async function attempt(scope: UserScope, job: Job, kind: JobKind<unknown>): Promise<void> {
    const { id } = job;
    const controller = new AbortController();
    const { signal } = controller;
    attempts.set(id, controller);
    change(id, { state: "sending", progress: 0 });
    if (kind.bulky) store(scope, id);
    try {
        const onProgress = (progress: number): void => {
            change(id, progress === 1 ? { progress, unanswered: true } : { progress });
        };
        await kind.send(job.payload, { idempotencyKey: id, signal, onProgress });
        if (!signal.aborted) await remove(scope, job, "sent");
    } catch (caught) {
        if (signal.aborted) return;
        const { code, message, temporary } = toApiError(caught);
        const failures = job.failures + 1;
        const state = temporary ? "waiting" : "refused";
        if (temporary) {
            const resume = (): void => void (endPause(id), pump());
            pauses.set(id, setTimeout(resume, backoff(failures)));
        }
        const unanswered = temporary && (!kind.bulky || findJob(id)?.unanswered);
        change(id, { state, failures, problem: { code, message }, progress: 0, unanswered });
        if (!temporary || kind.bulky) store(scope, id);
    } finally {
        if (attempts.get(id) === controller) attempts.delete(id);
        pump();
    }
}

function nextJob(): Job | undefined {
    const sending = allJobs().filter(({ state }) => state === "sending");
    if (sending.length >= MOST_AT_ONCE) return undefined;
    const roomForBulky = sending.filter((job) => kindOf(job)?.bulky).length < MOST_BULKY_AT_ONCE;
    const taken = new Set(sending.map(({ lane }) => lane));
    return allJobs().find((job) => {
        if (job.state !== "waiting" || taken.has(job.lane)) return false;
        taken.add(job.lane);
        const kind = kindOf(job);
        return kind && !pauses.has(job.id) && !unsaved.has(job.id) && (roomForBulky || !kind.bulky);
    });
}

function pump(): void {
    while (loaded && useConnection.getState().connected) {
        const job = nextJob();
        if (!job) return;
        void attempt(loaded, job, kindOf(job)!);
    }
}

export function registerKind<Payload>(name: string, kind: JobKind<Payload>): void {
    kinds.set(name, kind as JobKind<unknown>);
    pump();
}

/** The job shows at once. Resolves to its id when it is on disk, or a failed save is shown. */
export async function enqueue(kind: string, payload: unknown, place: Placement): Promise<string> {
    const scope = loaded;
    if (!scope) throw cancelledError();
    const jobs = allJobs();
    const twins = jobs.filter(
        (job) => place.mergeKey && job.kind === kind && job.mergeKey === place.mergeKey,
    );
    const replaced = twins.at(-1)?.state === "sending" ? undefined : twins.at(-1);
    const job: Job = {
        ...place,
        id: randomUUID(),
        kind,
        queuedAt: replaced?.queuedAt ?? Math.max(Date.now(), (jobs.at(-1)?.queuedAt ?? 0) + 1),
        payload,
        version: JOB_VERSIONS[kind],
        state: "waiting",
        failures: 0,
        problem: null,
        progress: 0,
    };
    unsaved.add(job.id);
    const saving = saveJob(scope.userId, job);
    if (replaced) endPause(replaced.id);
    useOutbox.setState({
        jobs: replaced ? jobs.map((old) => (old === replaced ? job : old)) : [...jobs, job],
    });
    await saving;
    unsaved.delete(job.id);
    pump();
    return job.id;
}

/** Tries a refused or paused job now. */
export function retryJob(id: string): void {
    const job = findJob(id);
    if (!loaded || !job || job.state === "sending") return;
    endPause(id);
    change(id, { state: "waiting", problem: null });
    if (job.state === "refused") store(loaded, id);
    pump();
}

/** Tries a refused job again, in another form. */
export function retryJobAs<Payload>(job: Job<Payload>, payload: Payload, lane = job.lane): void {
    if (findJob(job.id)?.state !== "refused") return;
    change(job.id, { payload, lane });
    retryJob(job.id);
}

/** What the user can do with a refused job besides trying it again, if anything. */
export function otherWayFor(job: Job): { label: string; take: () => void } | undefined {
    const way =
        job.state === "refused" &&
        job.problem &&
        kindOf(job)?.otherWay?.(job.payload, job.problem.code);
    return way ? { label: way.label, take: () => retryJobAs(job, way.payload) } : undefined;
}

/** Cancels the job if it is being sent, and forgets it. */
export async function discardJob(id: string, outcome: Outcome = "discarded"): Promise<void> {
    const job = findJob(id);
    if (!loaded || !job) return;
    attempts.get(id)?.abort();
    await remove(loaded, job, outcome);
    pump();
}

export function retryPaused(): void {
    for (const id of [...pauses.keys()]) endPause(id);
    pump();
}

onResume(retryPaused);

addUserPart({
    async open(scope) {
        const jobs = await loadJobs(scope.userId);
        if (scope !== currentScope()) return;
        useOutbox.setState({ jobs });
        loaded = scope;
        pump();
    },
    close() {
        loaded = null;
        for (const controller of attempts.values()) controller.abort();
        retryPaused();
        useOutbox.setState({ jobs: [] });
    },
});
