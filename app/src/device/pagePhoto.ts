import { type Box, cropAround, ENCODINGS, MOST_PAGE_BYTES } from "@mortgage/core/scan/crop";
import { findPage } from "@mortgage/core/scan/findPage";
import { type Quad, type Size, WHOLE_PHOTO, withLongSide } from "@mortgage/core/scan/geometry";
import { FINDER_SIDE, type Pixels } from "@mortgage/core/scan/planes";
import {
    busiestPatch,
    type PageWarning,
    PATCH_SIDE,
    warningFor,
} from "@mortgage/core/scan/quality";
import type { PictureRef } from "expo-camera";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { decode } from "jpeg-js";
import { discardSavedImage } from "./cameraPlatform";
import { readPicked } from "./files";
import { jpegAddress } from "./jpeg";

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

export interface StudiedPhoto {
    /** Upright JPEGs with no metadata: the photo, and a copy for the screen. */
    photo: Uint8Array;
    preview: Uint8Array;
    size: Size;
    /** Null when no page was found. */
    corners: Quad | null;
    warning: PageWarning | null;
}

const PREVIEW_SIDE = 1024;

/** Runs `work` with a way to make images, and frees them after: the garbage collector is too late for 48 MB each. */
async function withImages<Result>(
    work: (
        render: (
            source: Source,
            change?: { from: Size | Box; longSide: number },
        ) => Promise<ImageRef>,
    ) => Promise<Result>,
): Promise<Result> {
    const made: { release: () => void }[] = [];
    try {
        return await work(async (source, change) => {
            const context = ImageManipulator.manipulate(source);
            made.push(context);
            if (change) {
                const { from, longSide } = change;
                if ("originX" in from) context.crop(from);
                // Android skips pixels when it shrinks by more than half, which turns print into noise.
                for (let side = Math.max(from.width, from.height); side !== longSide;) {
                    side = Math.max(longSide, Math.ceil(side / 2));
                    context.resize(withLongSide(from, side));
                }
            }
            const image = await context.renderAsync();
            made.push(image);
            return image;
        });
    } finally {
        for (const shared of made) shared.release();
    }
}

async function jpegOf(image: ImageRef, quality: number): Promise<Uint8Array> {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return readPicked(uri).finally(() => discardSavedImage(uri));
}

/** The image library gives no pixels, only files. */
async function pixelsOf(image: ImageRef): Promise<Pixels> {
    return decode(await jpegOf(image, 0.95), { useTArray: true });
}

/** Takes over the camera's picture, and frees it. */
export function studyPhoto(picture: PictureRef): Promise<StudiedPhoto> {
    return withImages(async (render) => {
        // The size that the camera reports can be that of the photo before it was turned upright.
        // In a browser the picture is plain data, with nothing to free.
        const upright = await render(picture).finally(() => picture.release?.());
        const size = { width: upright.width, height: upright.height };
        const previewSide = Math.min(PREVIEW_SIDE, Math.max(size.width, size.height));
        const preview = await render(upright, { from: size, longSide: previewSide });
        const small = await pixelsOf(
            await render(preview, { from: preview, longSide: FINDER_SIDE }),
        );
        const corners = findPage(small);
        const page = corners ?? WHOLE_PHOTO;
        const patch = await render(upright, {
            from: busiestPatch(small, page, size),
            longSide: PATCH_SIDE,
        });
        return {
            photo: await jpegOf(upright, 0.88),
            preview: await jpegOf(preview, 0.8),
            size,
            corners,
            warning: warningFor(small, page, await pixelsOf(patch)),
        };
    });
}

/** The page's surroundings cut away and the rest made small enough to send, with its new corners. */
export function cropForUpload(
    photo: Uint8Array,
    size: Size,
    page: Quad,
): Promise<{ bytes: Uint8Array; corners: Quad }> {
    const { box, corners } = cropAround(page, size);
    return withImages(async (render) => {
        const source = await render(jpegAddress(photo));
        let bytes = photo;
        for (const { longSide, quality } of ENCODINGS) {
            const side = Math.min(longSide, Math.max(box.width, box.height));
            bytes = await jpegOf(await render(source, { from: box, longSide: side }), quality);
            if (bytes.length <= MOST_PAGE_BYTES) break;
        }
        return { bytes, corners };
    });
}
