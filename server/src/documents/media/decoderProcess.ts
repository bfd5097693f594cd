// Runs the server's tasks on a thread, and stays free to hold that thread to its limits.
import { Worker } from "node:worker_threads";
import { loggable } from "../../platform/errors";
import type { Answer } from "./tasks";

export interface ThreadLimits {
    /** The entry point in `scripts/build.js` that has the tasks. */
    thread: string;
    /** Processor time, so that a busy machine does not count against a file. */
    mostTime: number;
    mostMemory: number;
    /** A process that is left larger is replaced, so that no file pays for an earlier one. */
    mostKeptMemory: number;
}

const limits: ThreadLimits = JSON.parse(process.argv[2]);

/** A task's name and inputs, but for the first: the file, which is the last `size` bytes of the input. */
export interface Order {
    task: unknown[];
    size: number;
}

/** A spent process must not be used again. */
export type Report = Answer & { spent: boolean };

// The decoders print scraps of a bad file, which must not reach the log.
const thread = new Worker(new URL(`./${limits.thread}.js`, import.meta.url), {
    stdout: true,
    stderr: true,
});
for (const output of [thread.stdout, thread.stderr]) output.resume();
let watch: NodeJS.Timeout | undefined;

function report(answer: Answer, overran = false): void {
    clearInterval(watch);
    // A decoder that failed may be left in any state.
    const spent =
        overran ||
        answer.problem === "file_damaged" ||
        process.memoryUsage.rss() > limits.mostKeptMemory;
    process.send!({ ...answer, spent } satisfies Report);
}

/** `process.exit` would wait for a decoder that is in native code. */
function die(): void {
    process.kill(process.pid, "SIGKILL");
}

thread.on("message", report).on("error", (error) => {
    const line = { level: 50, time: Date.now(), fault: loggable(error), msg: "a decoder failed" };
    process.stderr.write(`${JSON.stringify(line)}\n`, die);
});

function begin([name, ...others]: unknown[], file: Uint8Array<ArrayBuffer>): void {
    const before = process.cpuUsage();
    watch = setInterval(() => {
        const { user, system } = process.cpuUsage(before);
        if (
            (user + system) / 1000 > limits.mostTime ||
            process.memoryUsage.rss() > limits.mostMemory
        )
            report({ problem: "file_too_complex" }, true);
    }, 25);
    thread.postMessage([name, file, ...others], [file.buffer]);
    setImmediate(() => globalThis.gc?.());
}

/** The order and the end of its file come by two ways, and either may be first. */
let order: Order | undefined;
const chunks: Buffer[] = [];
let arrived = 0;

function beginIfWhole(): void {
    if (arrived !== order?.size) return;
    const file = new Uint8Array(arrived);
    for (const chunk of chunks.splice(0).reverse()) file.set(chunk, (arrived -= chunk.length));
    begin(order.task, file);
    order = undefined;
}

process.stdin.on("data", (chunk: Buffer) => {
    chunks.push(chunk);
    arrived += chunk.length;
    beginIfWhole();
});
process.on("disconnect", die).on("message", (message: Order) => {
    order = message;
    beginIfWhole();
});
// A terminal or a service manager signals every process, and the server still finishes its requests.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
if (!process.connected) die();
