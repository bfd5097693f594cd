import type { FileKind } from "@mortgage/core/documents/fileKind";
import type { Size } from "@mortgage/core/scan/geometry";
import sharp from "sharp";
import { drawPage } from "./pdfium";

/** A letter page at 200 dots an inch. */
const AREA = 1700 * 2200;
/** A long screenshot gets more than that area, to stay legible, up to what a phone can show. */
const LEAST_WIDTH = 1000;
const MOST_LENGTH = 16_000;

export function previewSize({ width, height }: Size): Size {
    const [short, long] = [Math.min(width, height), Math.max(width, height)];
    const wanted = Math.max(Math.sqrt(AREA / (width * height)), LEAST_WIDTH / short);
    const scale = Math.min(wanted, MOST_LENGTH / long);
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** A kept file's page as a JPEG, sharp enough to zoom into. Pages count from 1. */
export async function pictureOf(
    bytes: Uint8Array,
    mime: FileKind,
    page: number,
): Promise<Uint8Array> {
    if (mime === "application/pdf")
        return drawPage(bytes, page - 1, previewSize)
            .jpeg({ quality: 85 })
            .toBuffer();
    const photo = sharp(bytes);
    const given = await photo.metadata();
    const { width } = previewSize(given);
    // Encoding it again would cost more than a little shrinking saves.
    if (given.width <= 1.25 * width && mime === "image/jpeg") return bytes;
    return photo.resize({ width, withoutEnlargement: true }).jpeg({ quality: 85 }).toBuffer();
}
