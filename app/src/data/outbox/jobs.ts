import { useShallow } from "zustand/react/shallow";
import { ApiError, cancelledError, offlineError } from "../api/errors";
import { useConnection } from "../api/connection";
import { isTransfer, type Job, type JobKind, type Placement } from "./kinds";
import { discardJob, enqueue, registerKind, retryPaused, useOutbox } from "./outbox";
import { currentScope } from "../session/session";

export interface JobQueue<Payload> {
    enqueue: (payload: Payload, place: Placement) => Promise<string>;
    list: () => Job<Payload>[];
    useJobs: (matches?: (payload: Payload) => boolean) => Job<Payload>[];
}

/** Declares a kind of queued work. Import its module in `backgroundWork.ts`, so that it resumes at start. */
export function defineJob<Payload>(name: string, kind: JobKind<Payload>): JobQueue<Payload> {
    registerKind(name, kind);
    const own = (jobs: Job[]): Job<Payload>[] =>
        jobs.filter((job) => job.kind === name) as Job<Payload>[];
    return {
        enqueue: (payload, place) => enqueue(name, payload, place),
        list: () => own(useOutbox.getState().jobs),
        useJobs: (matches = () => true) =>
            useOutbox(useShallow(({ jobs }) => own(jobs).filter((job) => matches(job.payload)))),
    };
}

export function useRefusedCount(): number {
    return useOutbox(({ jobs }) => jobs.filter(({ state }) => state === "refused").length);
}

/** Discards a job if that can still stop it. Once all its bytes have gone, the server's answer decides. */
export async function cancelJob(id: string): Promise<"stopped" | "sent" | "unknown"> {
    const scope = currentScope();
    const find = (): Job | undefined => useOutbox.getState().jobs.find((job) => job.id === id);
    while (find()?.state === "sending" && find()?.progress === 1) {
        await new Promise<void>((resolve) => {
            const stop = useOutbox.subscribe(() => resolve(stop()));
        });
    }
    if (!scope || scope.ended.aborted) throw cancelledError();
    const job = find();
    if (!job) return "sent";
    const mayHaveArrived = job.unanswered || (job.state === "sending" && !isTransfer(job));
    await discardJob(id);
    return mayHaveArrived ? "unknown" : "stopped";
}

/** Sends a lane now. Resolves once it is empty, and rejects at the first failure or refusal. */
export function flushLane(lane: string): Promise<void> {
    const scope = currentScope();
    const inLane = (): Job[] => useOutbox.getState().jobs.filter((job) => job.lane === lane);
    const failuresBefore = new Map(inLane().map((job) => [job.id, job.failures]));
    const failed = (job: Job): boolean =>
        job.state === "refused" || job.failures > (failuresBefore.get(job.id) ?? 0);

    function outcome(): ApiError | "sent" | undefined {
        if (!scope || scope.ended.aborted) return cancelledError();
        if (inLane().length === 0) return "sent";
        const job = inLane().find(failed);
        if (job?.problem) return new ApiError(job.state === "refused" ? 400 : 0, job.problem);
        return useConnection.getState().connected ? undefined : offlineError();
    }

    return new Promise((resolve, reject) => {
        const check = (): void => {
            const result = outcome();
            if (!result) return;
            for (const stop of stops) stop();
            if (result === "sent") resolve();
            else reject(result);
        };
        const stops = [useOutbox.subscribe(check), useConnection.subscribe(check)];
        retryPaused();
        check();
    });
}
