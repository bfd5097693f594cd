import type { PageText } from "@mortgage/core/reading/page";
import sharp from "sharp";
import { drawPage } from "../../documents/media/picture";
import { recognize } from "./ocr";

export function recognizePhoto(bytes: Uint8Array): Promise<PageText> {
    return recognize(sharp(bytes));
}

export function recognizePage(bytes: Uint8Array, index: number): Promise<PageText> {
    return recognize(drawPage(bytes, index));
}
