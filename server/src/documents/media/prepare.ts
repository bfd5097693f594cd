import { checkFile, pdfStart, type FileKind } from "@mortgage/core/documents/fileKind";
import {
    MAX_FILE_PAGES,
    MAX_MEGAPIXELS,
    MAX_PHOTO_SIDE,
    MAX_WHOLE_MEGAPIXELS,
} from "@mortgage/core/documents/limits";
import type { Quad } from "@mortgage/core/scan/geometry";
import sharp, { type Sharp } from "sharp";
import { Refusal } from "../../platform/errors";
import { straighten } from "./straighten";
import { decode } from "./decoder";
import type { Pixels } from "./decoderThread";
import { refuseFile } from "./refusal";

/** Over 400 dots an inch for a letter page. A larger photo is shrunk to this. */
const KEPT_PIXELS = 16e6;
const PREVIEW_SIDE = 2200;

// Its cache would hold borrowers' pages in memory for no gain.
sharp.cache(false);

export interface Prepared {
    bytes: Buffer;
    mime: FileKind;
    pages: number;
}

function fromPixels({ data, width, height }: Pixels): Sharp {
    return sharp(data, { raw: { width, height, channels: 4 } });
}

async function preparePdf(whole: Buffer): Promise<Prepared> {
    const start = pdfStart(whole);
    const bytes = start > 0 ? whole.subarray(start) : whole;
    const pages = await decode("countPages", bytes);
    if (pages < 1) throw refuseFile("file_damaged");
    if (pages > MAX_FILE_PAGES) throw refuseFile("file_too_many_pages");
    return { bytes, mime: "application/pdf", pages };
}

/** Encoding it afresh is what drops the location and every other trace of the camera. */
async function preparePhoto(given: Buffer, kind: FileKind, corners?: Quad): Promise<Prepared> {
    const photo =
        kind === "image/heic"
            ? fromPixels(await decode("decodeHeic", given))
            : sharp(given, { failOn: "truncated", limitInputPixels: false });
    const { autoOrient, isProgressive } = await photo.metadata();
    const { width, height } = autoOrient;
    const most = (isProgressive ? MAX_WHOLE_MEGAPIXELS : MAX_MEGAPIXELS) * 1e6;
    if (width * height > most || Math.max(width, height) > MAX_PHOTO_SIDE) {
        throw refuseFile("file_too_many_pixels");
    }
    if (corners && kind !== "image/heic") {
        return { bytes: await straighten(given, corners), mime: "image/jpeg", pages: 1 };
    }
    photo.autoOrient().flatten({ background: "white" });
    const shrink = Math.sqrt(KEPT_PIXELS / (width * height));
    if (shrink < 1) photo.resize({ width: Math.ceil(width * shrink) });
    if (kind === "image/png") return { bytes: await photo.png().toBuffer(), mime: kind, pages: 1 };
    const bytes = await photo.jpeg({ quality: 88, optimiseCoding: false }).toBuffer();
    return {
        bytes: corners ? await straighten(bytes, corners) : bytes,
        mime: "image/jpeg",
        pages: 1,
    };
}

/** An upload as it is kept. A PDF that needs no change comes back as the same buffer. */
export async function prepare(given: Buffer, corners?: Quad): Promise<Prepared> {
    const check = checkFile(given);
    if (check.problem) throw refuseFile(check.problem);
    if (check.kind === "application/pdf") return preparePdf(given);
    return preparePhoto(given, check.kind, corners).catch((error) => {
        throw error instanceof Refusal ? error : refuseFile("file_damaged");
    });
}

/** A kept file's page as a JPEG, sharp enough to zoom into. Pages count from 1. */
export async function pictureOf(bytes: Buffer, mime: FileKind, page: number): Promise<Buffer> {
    if (mime === "application/pdf") {
        const drawn = await decode("drawPage", bytes, page - 1, PREVIEW_SIDE);
        return fromPixels(drawn).removeAlpha().jpeg({ quality: 85 }).toBuffer();
    }
    const photo = sharp(bytes);
    const { width, height } = await photo.metadata();
    // By area and not by side, so that a long screenshot stays legible.
    const shrink = Math.min(1, PREVIEW_SIDE / Math.sqrt(width * height));
    if (shrink === 1 && mime === "image/jpeg") return bytes;
    return photo
        .resize({ width: Math.ceil(width * shrink) })
        .jpeg({ quality: 85 })
        .toBuffer();
}
