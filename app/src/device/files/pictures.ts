import type { Box } from "@mortgage/core/scan/crop";
import type { Size } from "@mortgage/core/scan/geometry";

import type { Pixels } from "@mortgage/core/scan/planes";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { decode } from "jpeg-js";
import { discardSavedImage } from "../camera/cameraPlatform";
import { readPicked } from "./files";

export type Picture = ImageRef;
export type PictureSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** An upright copy, cropped and then shrunk to each size in turn. The caller releases it. */
export async function drawPicture(
    source: PictureSource,
    crop: Box | undefined,
    sizes: Size[],
): Promise<Picture> {
    const context = ImageManipulator.manipulate(source);
    try {
        if (crop) context.crop(crop);
        for (const size of sizes) context.resize(size);
        return await context.renderAsync();
    } finally {
        context.release();
    }
}

export async function jpegOf(picture: Picture, quality: number): Promise<Uint8Array> {
    const { uri } = await picture.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return readPicked(uri).finally(() => discardSavedImage(uri));
}

/** The image library gives no pixels, only files. */
export async function pixelsOf(picture: Picture): Promise<Pixels> {
    return decode(await jpegOf(picture, 0.95), { useTArray: true });
}
