import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { cancelledError, toApiError } from "../api/errors";
import { backoff, onResume, useConnection } from "../api/connection";
import { addUserPart, currentScope, type UserScope } from "../session/session";
import { listStored, loadStored, READ_FAILED, removeStored, saveStored } from "../storage/storage";
import { JOB_VERSIONS } from "../storage/storageKeys";
import { upgrade, type Upgrades } from "../storage/upgrades";

/** A browser allows six connections to a server, and the screens and the channel need theirs. */
const MOST_AT_ONCE = 4;
const MOST_BULKY_AT_ONCE = 2;

export interface Job<Payload = unknown> {
    /** Also its idempotency key. */
    id: string;
    kind: string;
    lane: string;
    /** Milliseconds since 1970, made strictly rising: the order of sending. */
    queuedAt: number;
    payload: Payload;
    /** Of its payload. A job stored without one has version 1. */
    version?: number;
    mergeKey?: string;
    /** `refused` waits for the user to retry or discard it, and holds nothing up. */
    state: "waiting" | "sending" | "refused";
    failures: number;
    /** Why the last try failed. */
    problem: { code: string; message: string } | null;
    progress: number;
    /** A try may have reached the server, and no answer to it has come. */
    unanswered?: boolean;
}

export interface Attempt {
    idempotencyKey: string;
    signal: AbortSignal;
    onProgress: (share: number) => void;
}

/** `replaced` is the app's own doing, where `discarded` is the user's. */
type Outcome = "sent" | "discarded" | "replaced";

export interface JobKind<Payload> {
    /** Pass `attempt` on to `request`. A temporary `ApiError` is retried; anything else refuses. */
    send: (payload: Payload, attempt: Attempt) => Promise<unknown>;
    /** How the list of unsent work names it. */
    describe: (payload: Payload) => { title: string; detail?: string };
    /** Frees what the job kept, such as a file, once it has left the queue for good. */
    release?: (payload: Payload, outcome: Outcome) => unknown;
    /** Another form in which it could go, after a refusal with this code. */
    otherWay?: (payload: Payload, code: string) => { label: string; payload: Payload } | undefined;
    /** A slow transfer, which must leave room for small jobs. */
    bulky?: boolean;
    /** For a payload that was queued under an older version in `JOB_VERSIONS`. */
    upgrades?: Upgrades;
}

export interface Placement {
    /** Jobs of one lane go one at a time, in order. */
    lane: string;
    /** Takes the place of a job with the same key, unless that one is being sent. */
    mergeKey?: string;
}

export const useOutbox = create<{ jobs: Job[] }>(() => ({ jobs: [] }));

const kinds = new Map<string, JobKind<unknown>>();
const attempts = new Map<string, AbortController>();
const pauses = new Map<string, ReturnType<typeof setTimeout>>();
const unsaved = new Set<string>();
let loaded: UserScope | null = null;

const allJobs = (): Job[] => useOutbox.getState().jobs;
const findJob = (id: string): Job | undefined => allJobs().find((job) => job.id === id);
const kindOf = (job: Job): JobKind<unknown> | undefined => kinds.get(job.kind);

function change(id: string, changes: Partial<Job>): void {
    useOutbox.setState({
        jobs: allJobs().map((job) => (job.id === id ? { ...job, ...changes } : job)),
    });
}

/** A record is named by its place in the queue, so that a merge replaces it in one write. */
function store(scope: UserScope, id: string): Promise<boolean> {
    const job = findJob(id)!;
    // The system may finish an upload after the app has been killed.
    const killed = { state: "waiting", progress: 0, unanswered: true };
    const atRest = job.state === "sending" ? { ...job, ...killed } : job;
    return saveStored(scope.userId, `outbox/${job.queuedAt}`, atRest);
}

function endPause(id: string): void {
    clearTimeout(pauses.get(id));
    pauses.delete(id);
}

async function remove(scope: UserScope, job: Job, outcome: Outcome): Promise<void> {
    endPause(job.id);
    const removing = removeStored(scope.userId, `outbox/${job.queuedAt}`);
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
    if (kind.bulky) void store(scope, id);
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
        if (!temporary || kind.bulky) void store(scope, id);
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
    const saving = saveStored(scope.userId, `outbox/${job.queuedAt}`, job);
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
    if (job.state === "refused") void store(loaded, id);
    pump();
}

/** Not where the same bytes, or anything at all, would be turned down again. */
export function mayRetry({ state, problem, payload }: Job): boolean {
    return (
        problem !== null &&
        state !== "sending" &&
        payload !== null &&
        !/^(file_|loan_finished|invalid)/.test(problem.code)
    );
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

/** Whether its progress tells how much of it the server has. */
export function isTransfer(job: Job): boolean {
    return Boolean(kindOf(job)?.bulky) || job.progress > 0;
}

export function describeJob(job: Job): { title: string; detail?: string } {
    return kindOf(job)?.describe(job.payload) ?? { title: "Unsent item" };
}

export function retryPaused(): void {
    for (const id of [...pauses.keys()]) endPause(id);
    pump();
}

function upgradeJob(job: Job | undefined): Job | undefined {
    if (!job) return undefined;
    const version = JOB_VERSIONS[job.kind] ?? 1;
    const payload = upgrade(job.payload, job.version ?? 1, version, kindOf(job)?.upgrades);
    return { ...job, payload, version };
}

/** A record that cannot be read is listed as refused, so that it does not vanish unseen. */
async function loadJob(userId: string, queuedAt: number): Promise<Job | undefined> {
    return loadStored<Job>(userId, `outbox/${queuedAt}`)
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

onResume(retryPaused);

addUserPart({
    async open(scope) {
        const keys = await listStored(scope.userId, "outbox");
        const places = keys.map((key) => Number(key.split("/")[1])).sort((a, b) => a - b);
        const jobs = await Promise.all(places.map((place) => loadJob(scope.userId, place)));
        if (scope !== currentScope()) return;
        useOutbox.setState({ jobs: jobs.filter((job) => job !== undefined) });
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
