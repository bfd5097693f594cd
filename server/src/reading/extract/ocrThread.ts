import { answerTasks } from "../../documents/media/tasks";
import { MEANINGS, type Meanings } from "./meanings";
import { recognizePage, recognizePhoto } from "./pages";

async function readPhoto(bytes: Uint8Array, as: keyof Meanings): Promise<Meanings[typeof as]> {
    return MEANINGS[as]([await recognizePhoto(bytes)]);
}

const TASKS = { readPhoto, recognizePage };
export type OcrTasks = typeof TASKS;

answerTasks(TASKS);
