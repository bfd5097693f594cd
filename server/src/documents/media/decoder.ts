import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { MEGABYTE } from "@mortgage/core/documents/limits";
import { SECOND } from "@mortgage/core/time/days";
import pLimit from "p-limit";
import { copyBySlices } from "../../platform/slices";
import type { Answer, Tasks } from "./decoderThread";
import { refuseFile } from "./refusal";

const MOST_TIME = 45 * SECOND;
const MOST_GROWTH = 400 * MEGABYTE;
/** WebAssembly never gives memory back, so an idle thread is ended. */
const REST_AFTER = 20 * SECOND;

// A thread cannot load TypeScript, so the sources use the built one too.
const THREAD = new URL(
    import.meta.url.endsWith(".ts") ? "../../../../dist/decoderThread.js" : "./decoderThread.js",
    import.meta.url,
);

const inTurn = pLimit(1);
let thread: Worker | undefined;
let rest: NodeJS.Timeout | undefined;

async function endThread(): Promise<void> {
    const ending = thread?.terminate();
    thread = undefined;
    await ending;
}

function startThread(): Worker {
    // The decoders print scraps of a bad file, which must not reach the log.
    const worker = new Worker(THREAD, { execArgv: [], stdout: true, stderr: true });
    return worker.on("error", endThread);
}

async function ask(name: string, [first, ...others]: unknown[]): Promise<Answer> {
    // Posting a file would copy it in one go, and hold up every other request meanwhile.
    const file = first instanceof Uint8Array ? await copyBySlices(first) : undefined;
    clearTimeout(rest);
    const worker = (thread ??= startThread());
    const overrun = new AbortController();
    const [startedAt, memory] = [performance.now(), process.memoryUsage.rss()];
    const watch = setInterval(() => {
        const growth = process.memoryUsage.rss() - memory;
        if (growth > MOST_GROWTH || performance.now() - startedAt > MOST_TIME) overrun.abort();
    }, 50);
    try {
        worker.postMessage([name, file ?? first, ...others], file && [file.buffer]);
        return (await once(worker, "message", { signal: overrun.signal }))[0];
    } catch (error) {
        if (overrun.signal.aborted) return { problem: "file_too_complex" };
        throw error;
    } finally {
        clearInterval(watch);
        worker.unref();
        rest = setTimeout(endThread, REST_AFTER).unref();
    }
}

/** Runs PDF and HEIC work off the event loop, and gives up on a file that takes too much. */
export function decode<Name extends keyof Tasks>(
    name: Name,
    ...inputs: Parameters<Tasks[Name]>
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    return inTurn(async () => {
        const answer = await ask(name, inputs);
        // A decoder that failed may be left in any state, and HEIC's holds a whole photo's memory.
        const spent = answer.problem ? answer.problem !== "file_locked" : name === "decodeHeic";
        if (spent) await endThread();
        if (answer.problem) throw refuseFile(answer.problem);
        return answer.value as never;
    }) as never;
}
