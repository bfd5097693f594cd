import type { FileKind } from "@mortgage/core/documents/fileKind";
import type { Size } from "@mortgage/core/scan/geometry";
import sharp, { type Sharp } from "sharp";
import { api, withPage, withPdf } from "./pdfium";

// Its cache would hold borrowers' pages in memory for no gain.
sharp.cache(false);

/** From fpdfview.h. */
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const WHITE = 0xffffffff;

/** A letter page at 200 dots an inch. */
const AREA = 1700 * 2200;
/** A long screenshot gets more than that area, to stay legible, up to what a phone can show. */
const LEAST_WIDTH = 1000;
const MOST_LENGTH = 16_000;

function previewSize({ width, height }: Size): Size {
    const [short, long] = [Math.min(width, height), Math.max(width, height)];
    const wanted = Math.max(Math.sqrt(AREA / (width * height)), LEAST_WIDTH / short);
    const scale = Math.min(wanted, MOST_LENGTH / long);
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export function drawPage(bytes: Uint8Array, index: number): Sharp {
    function draw(page: number, form: number): Sharp {
        const { width, height } = previewSize({
            width: api.FPDF_GetPageWidthF(page),
            height: api.FPDF_GetPageHeightF(page),
        });
        const bitmap = api.FPDFBitmap_Create(width, height, 0);
        const whole = [0, 0, width, height] as const;
        api.FPDFBitmap_FillRect(bitmap, ...whole, WHITE);
        api.FPDF_RenderPageBitmap(bitmap, page, ...whole, 0, RED_FIRST | WITH_ANNOTATIONS);
        api.FPDF_FFLDraw(form, bitmap, page, ...whole, 0, RED_FIRST);
        const at = api.FPDFBitmap_GetBuffer(bitmap);
        const pixels = api.pdfium.HEAPU8.slice(at, at + width * height * 4);
        api.FPDFBitmap_Destroy(bitmap);
        return sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
    }
    return withPdf(bytes, (pdf) => withPage(pdf, index, draw));
}

/** A kept file's page as a JPEG, sharp enough to zoom into. Pages count from 1. */
export async function pictureOf(
    bytes: Uint8Array,
    mime: FileKind,
    page: number,
): Promise<Uint8Array> {
    if (mime === "application/pdf")
        return drawPage(bytes, page - 1)
            .jpeg({ quality: 85 })
            .toBuffer();
    const photo = sharp(bytes);
    const given = await photo.metadata();
    const { width } = previewSize(given);
    // Encoding it again would cost more than a little shrinking saves.
    if (given.width <= 1.25 * width && mime === "image/jpeg") return bytes;
    return photo.resize({ width, withoutEnlargement: true }).jpeg({ quality: 85 }).toBuffer();
}
