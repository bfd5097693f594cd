import { canCopyPages, joinPdf } from "./join";
import { appendPages, checkSignable } from "./pdfium";
import { pictureOf } from "./picture";
import { prepare, shrinkPhoto } from "./prepare";
import { answerTasks } from "./tasks";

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

answerTasks(TASKS);
