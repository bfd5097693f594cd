// What needs sharp is imported on first use. It is half of a start, and a PDF is checked and signed without it.
import type { FileKind } from "@mortgage/core/documents/fileKind";
import { canCopyPages, joinPdf } from "./join";
import { appendPages, checkSignable } from "./pdfium";
import { prepare, shrinkPhoto } from "./prepare";
import { answerTasks, loaded } from "./tasks";

const TASKS = {
    prepare,
    shrinkPhoto,
    pictureOf: async (bytes: Uint8Array, mime: FileKind, page: number) =>
        (await loaded(import("./picture"))).pictureOf(bytes, mime, page),
    canCopyPages,
    joinPdf,
    appendPages,
    checkSignable,
};
export type Tasks = typeof TASKS;

answerTasks(TASKS);
