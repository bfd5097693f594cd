import type { FileKind } from "@mortgage/core/documents/fileKind";
import {
    MAX_MEGAPIXELS,
    MAX_PHOTO_SIDE,
    MAX_WHOLE_MEGAPIXELS,
} from "@mortgage/core/documents/limits";
import type { Quad, Size } from "@mortgage/core/scan/geometry";
import sharp, { type Sharp } from "sharp";
import { refuseFile } from "./refusal";
import { straighten } from "./straighten";

// Its cache would hold borrowers' pages in memory for no gain.
sharp.cache(false);

/** Over 400 dots an inch for a letter page. A larger photo is shrunk to this. */
const KEPT_PIXELS = 16e6;

/** The library's own types leave out the sizes and `dispose`. */
type HeicImages = (Size & { decode(): Promise<{ data: Uint8ClampedArray }> })[] & {
    dispose(): void;
};

/** The decoder turns the photo upright itself, so its EXIF orientation must not be applied. */
async function decodeHeic(bytes: Uint8Array): Promise<Sharp> {
    const { default: heic } = await import("heic-decode");
    const images = (await heic.all({ buffer: bytes })) as unknown as HeicImages;
    try {
        const [{ width, height, decode }] = images;
        if (width * height > MAX_WHOLE_MEGAPIXELS * 1e6) throw refuseFile("file_too_many_pixels");
        return sharp((await decode()).data, { raw: { width, height, channels: 4 } });
    } finally {
        images.dispose();
    }
}

/** Encoding it afresh is what drops the location and every other trace of the camera. */
export async function preparePhoto(
    given: Uint8Array,
    kind: FileKind,
    corners?: Quad,
): Promise<{ content: Uint8Array; mime: FileKind }> {
    // Some Samsung phones write JPEGs that draw a warning, and are whole.
    const photo =
        kind === "image/heic"
            ? await decodeHeic(given)
            : sharp(given, { failOn: "truncated", limitInputPixels: false });
    const { autoOrient, isProgressive } = await photo.metadata();
    const { width, height } = autoOrient;
    const most = (isProgressive ? MAX_WHOLE_MEGAPIXELS : MAX_MEGAPIXELS) * 1e6;
    if (width * height > most || Math.max(width, height) > MAX_PHOTO_SIDE) {
        throw refuseFile("file_too_many_pixels");
    }
    if (corners) return { content: await straighten(photo, corners), mime: "image/jpeg" };
    photo.autoOrient().flatten({ background: "white" });
    const shrink = Math.sqrt(KEPT_PIXELS / (width * height));
    if (shrink < 1) photo.resize({ width: Math.ceil(width * shrink) });
    if (kind === "image/png") return { content: await photo.png().toBuffer(), mime: kind };
    const content = await photo.jpeg({ quality: 88, optimiseCoding: false }).toBuffer();
    return { content, mime: "image/jpeg" };
}

export function smallJpeg(photo: Uint8Array, longestSide: number): Promise<Uint8Array> {
    return sharp(photo)
        .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality: 80 })
        .toBuffer();
}
