import type { PageText } from "@mortgage/core/reading/page";
import { readDocument } from "@mortgage/core/reading/readDocument";
import type { DocumentReading } from "@mortgage/core/reading/reading";
import { answerTasks } from "../../documents/media/tasks";
import { recognizePage, recognizePhoto } from "./pages";
import { readPdfText } from "./pdfText";

/** Without `scans`, a PDF that needs OCR gives only the indexes of the pages that do. */
function readPdf(
    bytes: Uint8Array,
    scans?: Map<number, PageText>,
): { reading?: DocumentReading; scanned: number[] } {
    const pages = readPdfText(bytes);
    const scanned = pages.flatMap(({ source }, index) => (source === "skipped" ? [index] : []));
    if (!scans && scanned.length > 0) return { scanned };
    return {
        reading: readDocument(pages.map((page, index) => scans?.get(index) ?? page)),
        scanned,
    };
}

async function readPhoto(bytes: Uint8Array): Promise<DocumentReading> {
    return readDocument([await recognizePhoto(bytes)]);
}

const TASKS = { readPdf, readPhoto, recognizePage };
export type ReaderTasks = typeof TASKS;

answerTasks(TASKS);
