import { type Box, cropAround, ENCODINGS, MOST_PAGE_BYTES } from "@mortgage/core/scan/crop";
import { findPage } from "@mortgage/core/scan/findPage";
import { type Quad, type Size, WHOLE_PHOTO, withLongSide } from "@mortgage/core/scan/geometry";
import { FINDER_SIDE } from "@mortgage/core/scan/planes";
import {
    busiestPatch,
    type PageWarning,
    PATCH_SIDE,
    warningFor,
} from "@mortgage/core/scan/quality";
import type { PictureRef } from "expo-camera";
import { jpegAddress } from "./jpeg";
import { drawPicture, jpegOf, type Picture, type PictureSource, pixelsOf } from "../files/pictures";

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

/** Android and Firefox skip pixels when they shrink by more than half, which turns print into noise. */
function halvings(from: Size, longSide: number): Size[] {
    const sizes: Size[] = [];
    for (let side = Math.max(from.width, from.height); side !== longSide;) {
        side = Math.max(longSide, Math.ceil(side / 2));
        sizes.push(withLongSide(from, side));
    }
    return sizes;
}

type Render = (
    source: PictureSource,
    change?: { from: Size | Box; longSide: number },
) => Promise<Picture>;

/** Runs `work` with a way to make images, and frees them after: the garbage collector is too late for 48 MB each. */
async function withImages<Result>(work: (render: Render) => Promise<Result>): Promise<Result> {
    const made: Picture[] = [];
    try {
        return await work(async (source, change) => {
            const crop = change && "originX" in change.from ? change.from : undefined;
            const sizes = change ? halvings(change.from, change.longSide) : [];
            const picture = await drawPicture(source, crop, sizes);
            made.push(picture);
            return picture;
        });
    } finally {
        for (const picture of made) picture.release();
    }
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
