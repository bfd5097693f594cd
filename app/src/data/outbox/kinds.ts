import type { Upgrades } from "../storage/upgrades";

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
export type Outcome = "sent" | "discarded" | "replaced";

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

export const kinds = new Map<string, JobKind<unknown>>();

export function kindOf(job: Job): JobKind<unknown> | undefined {
    return kinds.get(job.kind);
}

/** Whether its progress tells how much of it the server has. */
export function isTransfer(job: Job): boolean {
    return Boolean(kindOf(job)?.bulky) || job.progress > 0;
}

export function describeJob(job: Job): { title: string; detail?: string } {
    return kindOf(job)?.describe(job.payload) ?? { title: "Unsent item" };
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
