import type { FileKind } from "@mortgage/core/documents/fileKind";
import type { PageText } from "@mortgage/core/reading/page";
import sharp from "sharp";
import { drawPage } from "../../documents/media/picture";
import { recognize } from "./ocr";
import { readPdfText } from "./pdfText";

export function recognizePhoto(bytes: Uint8Array): Promise<PageText> {
    return recognize(sharp(bytes));
}

export function recognizePage(bytes: Uint8Array, index: number): Promise<PageText> {
    return recognize(drawPage(bytes, index));
}

/** Every page of a kept file, in this process and with no limits: for tests and benchmarks. */
export async function readPages(bytes: Uint8Array, mime: FileKind): Promise<PageText[]> {
    if (mime !== "application/pdf") return [await recognizePhoto(bytes)];
    const pages = readPdfText(bytes);
    for (const [index, { source }] of pages.entries())
        if (source === "skipped") pages[index] = await recognizePage(bytes, index);
    return pages;
}
