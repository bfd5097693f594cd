import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import { Refusal } from "../../platform/errors";

type Lane = <Result>(owner: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs so many pieces of work at once but only one of each owner's, who thus cannot fill it. */
export function lane(width: number): Lane {
    const inTurn = pLimit(width);
    const lastOf = new Map<string, Promise<unknown>>();
    return (owner, work) => {
        const run = (): ReturnType<typeof work> => inTurn(work);
        const result = lastOf.get(owner)?.then(run, run) ?? run();
        lastOf.set(owner, result);
        return result.finally(() => lastOf.get(owner) === result && lastOf.delete(owner));
    };
}

/** They bound the number of decoders. Uploads never wait for a drawing, nor the reverse. */
export const uploadLane = lane(2);
export const drawingLane = lane(3);

/** Aborts once nobody waits for this reply. */
export function whileWanted({ raw }: FastifyReply): AbortSignal {
    const wanted = new AbortController();
    const abort = (): void =>
        wanted.abort(new Refusal(400, "cancelled", "The request was cancelled."));
    if (raw.destroyed) abort();
    else raw.once("close", abort);
    return wanted.signal;
}
