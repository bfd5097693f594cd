import type { PageText } from "@mortgage/core/reading/page";
import { answerTasks } from "../../documents/media/tasks";
import { MEANINGS, type Meanings } from "./meanings";
import { MOST_PAGES, readPdfText } from "./pdfText";

/** Without `scans`, a PDF that needs OCR gives only the indexes of the pages that do. */
function readPdf(
    bytes: Uint8Array,
    as: keyof Meanings,
    scans?: Map<number, PageText>,
): { reading?: Meanings[typeof as]; scanned: number[] } {
    const pages = readPdfText(bytes);
    const scanned = pages
        .slice(0, MOST_PAGES)
        .flatMap(({ source }, index) => (source === "skipped" ? [index] : []));
    if (!scans && scanned.length > 0) return { scanned };
    return {
        reading: MEANINGS[as](pages.map((page, index) => scans?.get(index) ?? page)),
        scanned,
    };
}

const TASKS = { readPdf };
export type ReaderTasks = typeof TASKS;

answerTasks(TASKS);
