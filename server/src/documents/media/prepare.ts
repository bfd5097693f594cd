import { checkFile, pdfStart, type FileKind } from "@mortgage/core/documents/fileKind";
import { MAX_FILE_PAGES } from "@mortgage/core/documents/limits";
import type { Quad } from "@mortgage/core/scan/geometry";
import { countPages } from "./pdfium";
import { refuseFile } from "./refusal";
import { loaded } from "./tasks";

export interface Prepared {
    /** What to keep, or for a PDF, which is kept as it came, where in the upload that begins. */
    content: Uint8Array | number;
    mime: FileKind;
    pages: number;
}

async function preparePdf(whole: Uint8Array): Promise<Prepared> {
    const start = pdfStart(whole);
    const pages = await countPages(whole.subarray(start));
    if (pages < 1) throw refuseFile("file_damaged");
    if (pages > MAX_FILE_PAGES) throw refuseFile("file_too_many_pages");
    return { content: start, mime: "application/pdf", pages };
}

/** An upload as it is kept. */
export async function prepare(given: Uint8Array, corners?: Quad): Promise<Prepared> {
    const check = checkFile(given);
    if (check.problem) throw refuseFile(check.problem);
    if (check.kind === "application/pdf") return preparePdf(given);
    const { preparePhoto } = await loaded(import("./photo"));
    return { ...(await preparePhoto(given, check.kind, corners)), pages: 1 };
}

/** A photo as a small JPEG, after the checks that an upload gets. */
export async function shrinkPhoto(given: Uint8Array, longestSide: number): Promise<Uint8Array> {
    const { content } = await prepare(given);
    if (typeof content === "number") throw refuseFile("file_wrong_kind");
    return (await loaded(import("./photo"))).smallJpeg(content, longestSide);
}
