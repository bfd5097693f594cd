import { isFormPage } from "@mortgage/core/reading/estimates/formPages";
import { readEstimate } from "@mortgage/core/reading/estimates/readEstimate";
import type { PageText } from "@mortgage/core/reading/page";
import { readDocument } from "@mortgage/core/reading/readDocument";
import { answerTasks } from "../../documents/media/tasks";
import { recognizePage, recognizePhoto } from "./pages";
import { MOST_PAGES, readPdfText } from "./pdfText";

const MEANINGS = {
    document: readDocument,
    estimate: (pages: PageText[]) => ({ ...readEstimate(pages), pages: pages.filter(isFormPage) }),
};
/** What a file is read for, and what that gives. */
export type Meanings = { [As in keyof typeof MEANINGS]: ReturnType<(typeof MEANINGS)[As]> };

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

async function readPhoto(bytes: Uint8Array, as: keyof Meanings): Promise<Meanings[typeof as]> {
    return MEANINGS[as]([await recognizePhoto(bytes)]);
}

const TASKS = { readPdf, readPhoto, recognizePage };
export type ReaderTasks = typeof TASKS;

answerTasks(TASKS);
