import { parentPort } from "node:worker_threads";
import type { FileProblem } from "@mortgage/core/documents/limits";
import sharp from "sharp";
import { Refusal } from "../../platform/errors";
import { canCopyPages, joinPdf } from "./join";
import { appendPages, checkSignable } from "./pdfium";
import { pictureOf } from "./picture";
import { prepare, shrinkPhoto } from "./prepare";

export type Answer = { value: unknown; problem?: undefined } | { problem: FileProblem };

const TASKS = {
    prepare,
    shrinkPhoto,
    pictureOf,
    canCopyPages,
    joinPdf,
    appendPages,
    checkSignable,
};
export type Tasks = typeof TASKS;

// Its cache would hold borrowers' pages in memory for no gain.
sharp.cache(false);

async function answer([name, ...inputs]: [keyof Tasks, ...never[]]): Promise<Answer> {
    try {
        return {
            value: await (TASKS[name] as (...inputs: never[]) => Promise<unknown>)(...inputs),
        };
    } catch (error) {
        return { problem: error instanceof Refusal ? (error.code as FileProblem) : "file_damaged" };
    }
}

parentPort?.on("message", async (task) => {
    parentPort?.postMessage(await answer(task));
    setImmediate(() => globalThis.gc?.());
});
