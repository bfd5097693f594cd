import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import type { Socket } from "node:net";
import { setPriority } from "node:os";
import { MINUTE, SECOND } from "@mortgage/core/time/days";
import { Refusal } from "../../platform/errors";
import { chunksIn, type Content } from "../../platform/files/store";
import type { Order, Report, ThreadLimits } from "./decoderProcess";
import { refuseFile } from "./refusal";
import type { TaskTable } from "./tasks";

/** A process holds each file to its limits itself. This is for one that has stopped altogether. */
const MOST_SILENCE = 10 * MINUTE;
/** Work that nobody waits for gets this long to end by itself, which saves starting a process. */
const GRACE = SECOND;

// A process cannot load TypeScript, so the sources use the built one too.
const SCRIPT = new URL(
    import.meta.url.endsWith(".ts") ? "../../../../dist/decoderProcess.js" : "./decoderProcess.js",
    import.meta.url,
);

interface PoolSettings extends ThreadLimits {
    /** WebAssembly never gives memory back, so an idle process is ended. Without this it stays. */
    mostIdle?: number;
    /** How far it gives way to other processes, as for `nice`. */
    niceness?: number;
}

type OtherInputs<Task> = Task extends (file: Uint8Array, ...others: infer Others) => unknown
    ? Others
    : never;

/** The file goes a chunk at a time, so that the server need never hold it whole. */
async function send(child: ChildProcess, file: Content, task: unknown[]): Promise<void> {
    let size = 0;
    for await (const chunk of chunksIn(file)) {
        const hasEnded = await new Promise((resolve) => child.stdin!.write(chunk, resolve));
        if (hasEnded) return;
        size += chunk.length;
    }
    if (child.connected) child.send({ task, size } satisfies Order);
}

/** Undefined if the process ended first. It fails only as reading the file does. */
async function ask(
    child: ChildProcess,
    file: Content,
    task: unknown[],
    signal: AbortSignal,
): Promise<Report | undefined> {
    const listening = new AbortController();
    let timer: NodeJS.Timeout | undefined;
    try {
        return await new Promise((resolve, reject) => {
            function giveUpAfter(wait: number): void {
                clearTimeout(timer);
                timer = setTimeout(resolve, wait, undefined);
            }
            const fail = (): void => resolve(undefined);
            giveUpAfter(MOST_SILENCE);
            signal.addEventListener("abort", () => giveUpAfter(GRACE), listening);
            once(child, "message", listening).then(([report]) => resolve(report), fail);
            once(child, "exit", listening).then(fail, fail);
            if (child.connected) send(child, file, task).catch(reject);
        });
    } finally {
        clearTimeout(timer);
        listening.abort();
    }
}

/** Processes that open files, so that no file can stall or end the server. */
export class ProcessPool<Tasks extends TaskTable> {
    private readonly idle = new Map<ChildProcess, NodeJS.Timeout | undefined>();
    private working = 0;
    private expectedUntil = 0;

    constructor(private readonly settings: PoolSettings) {}

    /** Runs a task until `signal` aborts. Call it in a lane, which bounds the number of processes. */
    async run<Name extends keyof Tasks>(
        signal: AbortSignal,
        name: Name,
        file: Content,
        ...others: OtherInputs<Tasks[Name]>
    ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
        signal.throwIfAborted();
        // The one that worked last, so that the others stay idle and go.
        const child = [...this.idle.keys()].at(-1) ?? this.start();
        this.stopIdling(child);
        this.working++;
        let report: Report | undefined;
        try {
            report = await ask(child, file, [name, ...others], signal);
        } finally {
            this.working--;
            if (!report || report.spent) this.end(child);
            else this.rest(child);
            if (report?.spent && Date.now() < this.expectedUntil) this.warmUp();
        }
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

    /** Keeps one process for a while longer, for work that someone is about to ask for and wait on. */
    expectWork(within: number): void {
        this.expectedUntil = Date.now() + within;
    }

    /** Starts a process if there is none. */
    warmUp(): void {
        if (this.idle.size + this.working === 0) this.rest(this.start());
    }

    private start(): ChildProcess {
        const child = fork(SCRIPT, [JSON.stringify(this.settings)], {
            // Left to itself, V8 lets several files' worth of dead buffers pile up in each thread.
            execArgv: ["--expose-gc"],
            serialization: "advanced",
            // It gets none of the server's secrets. The last setting has glibc give freed bitmaps back.
            env: { LD_LIBRARY_PATH: process.env.LD_LIBRARY_PATH, MALLOC_MMAP_THRESHOLD_: "131072" },
            stdio: ["pipe", "ignore", "inherit", "ipc"],
        });
        child.unref();
        child.channel?.unref();
        // A write fails only when the process has ended, which is noticed as that.
        (child.stdin as Socket | undefined)?.unref().on("error", () => {});
        try {
            // At once, since on Linux only threads that start later inherit it.
            if (child.pid && this.settings.niceness) setPriority(child.pid, this.settings.niceness);
        } catch {
            // The server itself runs lower still, and so does its child.
        }
        return child.on("error", () => this.end(child)).on("exit", () => this.stopIdling(child));
    }

    private rest(child: ChildProcess): void {
        const retire = (): void =>
            this.idle.size === 1 && Date.now() < this.expectedUntil
                ? this.rest(child)
                : this.end(child);
        const { mostIdle } = this.settings;
        this.idle.set(child, mostIdle ? setTimeout(retire, mostIdle).unref() : undefined);
    }

    private stopIdling(child: ChildProcess): void {
        clearTimeout(this.idle.get(child));
        this.idle.delete(child);
    }

    private end(child: ChildProcess): void {
        this.stopIdling(child);
        child.kill("SIGKILL");
    }
}
