import { parentPort } from "node:worker_threads";
import type { FileProblem } from "@mortgage/core/documents/limits";
import { Refusal } from "../../platform/errors";

export type TaskTable = Record<string, (file: Uint8Array, ...others: never[]) => unknown>;
export type Answer = { value: unknown; problem?: undefined } | { problem: FileProblem };

class NotLoaded extends Error {}

/** For an import on first use. If it fails the thread ends, since the file is not at fault. */
export function loaded<Module>(importing: Promise<Module>): Promise<Module> {
    return importing.catch((cause) => Promise.reject(new NotLoaded("", { cause })));
}

/** Makes this thread serve a `ProcessPool`. */
export function answerTasks(tasks: TaskTable): void {
    async function answer([name, ...inputs]: [string, Uint8Array, ...never[]]): Promise<Answer> {
        try {
            return { value: await tasks[name](...inputs) };
        } catch (error) {
            if (error instanceof NotLoaded) throw error.cause;
            return {
                problem: error instanceof Refusal ? (error.code as FileProblem) : "file_damaged",
            };
        }
    }

    parentPort?.on("message", async (task) => {
        parentPort?.postMessage(await answer(task));
        setImmediate(() => globalThis.gc?.());
    });
}
