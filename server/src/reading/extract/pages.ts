import type { FileKind } from "@mortgage/core/documents/fileKind";
import type { PageText } from "@mortgage/core/reading/page";
import sharp from "sharp";
import { drawPage } from "../../documents/media/pdfium";
import { recognize } from "./ocr";
import { readPdfText } from "./pdfText";

/** What stands on each page of a kept file. */
export async function readPages(bytes: Uint8Array, mime: FileKind): Promise<PageText[]> {
    if (mime !== "application/pdf") return [await recognize(sharp(bytes))];
    const pages = readPdfText(bytes);
    for (const [index, { words }] of pages.entries()) {
        if (words.length >= 10) continue;
        pages[index] = await recognize(
            drawPage(bytes, index, ({ width, height }) => ({
                width: 1700,
                height: Math.round((1700 * height) / width),
            })),
        );
    }
    return pages;
}
