// Runs the server's tasks on a thread, and stays free to hold that thread to its limits.
import { Worker } from "node:worker_threads";
import { MEGABYTE } from "@mortgage/core/documents/limits";
import { SECOND } from "@mortgage/core/time/days";
import { loggable } from "../../platform/errors";
import type { Answer } from "./decoderThread";

/** Processor time, so that a busy machine does not count against a file. */
const MOST_TIME = 45 * SECOND;
const MOST_MEMORY = 750 * MEGABYTE;
/** A process that is left larger is replaced, so that no file pays for an earlier one. */
const MOST_KEPT_MEMORY = 250 * MEGABYTE;

/** A spent process must not be used again. */
export type Report = Answer & { spent: boolean };

// The decoders print scraps of a bad file, which must not reach the log.
const thread = new Worker(new URL("./decoderThread.js", import.meta.url), {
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
        process.memoryUsage.rss() > MOST_KEPT_MEMORY;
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
process.on("disconnect", die).on("message", (task) => {
    const before = process.cpuUsage();
    watch = setInterval(() => {
        const { user, system } = process.cpuUsage(before);
        if ((user + system) / 1000 > MOST_TIME || process.memoryUsage.rss() > MOST_MEMORY)
            report({ problem: "file_too_complex" }, true);
    }, 25);
    thread.postMessage(task);
    setImmediate(() => globalThis.gc?.());
});
// A terminal or a service manager signals every process, and the server still finishes its requests.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
if (!process.connected) die();
