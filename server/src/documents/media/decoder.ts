import { fork, type ChildProcess } from "node:child_process";
import { MINUTE, SECOND } from "@mortgage/core/time/days";
import { Refusal } from "../../platform/errors";
import type { Report } from "./decoderProcess";
import type { Tasks } from "./decoderThread";
import { refuseFile } from "./refusal";

/** WebAssembly never gives memory back, so an idle process is ended. */
const MOST_IDLE = 20 * SECOND;
/** A process holds each file to its limits itself. This is for one that has stopped altogether. */
const MOST_SILENCE = 10 * MINUTE;
/** Work that nobody waits for gets this long to end by itself, which saves starting a process. */
const GRACE = SECOND;

// A process cannot load TypeScript, so the sources use the built one too.
const SCRIPT = new URL(
    import.meta.url.endsWith(".ts") ? "../../../../dist/decoderProcess.js" : "./decoderProcess.js",
    import.meta.url,
);

const idle = new Map<ChildProcess, NodeJS.Timeout>();

function stopIdling(child: ChildProcess): void {
    clearTimeout(idle.get(child));
    idle.delete(child);
}

function end(child: ChildProcess): void {
    stopIdling(child);
    child.kill("SIGKILL");
}

let expectedUntil = 0;

/** Keeps one process for a while longer, for work that someone is about to ask for and wait on. */
export function expectWork(within: number): void {
    expectedUntil = Date.now() + within;
}

function rest(child: ChildProcess): void {
    const retire = (): void =>
        idle.size === 1 && Date.now() < expectedUntil ? rest(child) : end(child);
    idle.set(child, setTimeout(retire, MOST_IDLE).unref());
}

function start(): ChildProcess {
    const child = fork(SCRIPT, {
        // Left to itself, V8 lets several files' worth of dead buffers pile up in each thread.
        execArgv: ["--expose-gc"],
        serialization: "advanced",
        // It gets none of the server's secrets. The last setting has glibc give freed bitmaps back.
        env: { LD_LIBRARY_PATH: process.env.LD_LIBRARY_PATH, MALLOC_MMAP_THRESHOLD_: "131072" },
        stdio: ["ignore", "ignore", "inherit", "ipc"],
    });
    child.unref();
    child.channel?.unref();
    return child.on("error", () => end(child)).on("exit", () => stopIdling(child));
}

/** Undefined if the process ended first. */
function ask(
    child: ChildProcess,
    task: unknown[],
    signal: AbortSignal,
): Promise<Report | undefined> {
    return new Promise((resolve) => {
        let timer = setTimeout(settle, MOST_SILENCE);
        function abandon(): void {
            clearTimeout(timer);
            timer = setTimeout(settle, GRACE);
        }
        function fail(): void {
            settle();
        }
        function settle(report?: Report): void {
            clearTimeout(timer);
            signal.removeEventListener("abort", abandon);
            child.off("message", settle).off("exit", fail).off("error", fail);
            resolve(report);
        }
        signal.addEventListener("abort", abandon);
        child.on("message", settle).on("exit", fail).on("error", fail);
        if (child.connected) child.send(task);
    });
}

/** Runs a task in a process of its own until `signal` aborts. Call it in a lane, which bounds their number. */
export async function decode<Name extends keyof Tasks>(
    signal: AbortSignal,
    name: Name,
    ...inputs: Parameters<Tasks[Name]>
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    signal.throwIfAborted();
    // The one that worked last, so that the others stay idle and go.
    const child = [...idle.keys()].at(-1) ?? start();
    stopIdling(child);
    const report = await ask(child, [name, ...inputs], signal);
    if (!report || report.spent) end(child);
    else rest(child);
    signal.throwIfAborted();
    if (!report) {
        throw new Refusal(
            503,
            "unavailable",
            "The server can't open files right now. Try again in a moment.",
        );
    }
    if (report.problem) throw refuseFile(report.problem);
    return report.value as never;
}
