import { parentPort } from "node:worker_threads";
import type { FileProblem } from "@mortgage/core/documents/limits";
import sharp from "sharp";
import { Refusal } from "../../platform/errors";

export type TaskTable = Record<string, (...inputs: never[]) => unknown>;
export type Answer = { value: unknown; problem?: undefined } | { problem: FileProblem };

/** Makes this thread serve a `ProcessPool`. */
export function answerTasks(tasks: TaskTable): void {
    // Its cache would hold borrowers' pages in memory for no gain.
    sharp.cache(false);

    async function answer([name, ...inputs]: [string, ...never[]]): Promise<Answer> {
        try {
            return { value: await tasks[name](...inputs) };
        } catch (error) {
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
