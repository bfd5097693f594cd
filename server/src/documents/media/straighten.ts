import { clamp, inPixels, type Quad, type Size } from "@mortgage/core/scan/geometry";
import { flatSize, projectionOnto, type Projection } from "@mortgage/core/scan/perspective";
import sharp, { type Sharp } from "sharp";

/** Above what the phone sends, so that only a photo from another client is shrunk. */
const LONGEST_SIDE = 2600;
const CHANNELS = 3;

interface Raster extends Size {
    data: Uint8Array;
}

/**
 * The page between `corners`, fractions of the upright photo, as a flat JPEG with no metadata.
 * The first corner becomes the top left, which is how a page is rotated.
 */
export async function straighten(image: Sharp, corners: Quad): Promise<Buffer> {
    const { data, info } = await image
        .autoOrient()
        .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .toColourspace("srgb")
        .raw()
        .toBuffer({ resolveWithObject: true });
    const photo = { data, width: info.width, height: info.height };
    const quad = inPixels(corners, photo);
    const size = flatSize(quad);
    const page = { ...size, data: new Uint8Array(size.width * size.height * CHANNELS) };
    const projection = projectionOnto(quad);
    for (let row = 0; row < size.height; row++) fillRow(page, row, photo, projection);
    return sharp(page.data, { raw: { ...size, channels: CHANNELS } })
        .jpeg({ quality: 75 })
        .toBuffer();
}

function fillRow(page: Raster, row: number, photo: Raster, projection: Projection): void {
    const { a, b, c, d, e, f, g, h } = projection;
    const { data, width, height } = photo;
    const v = (row + 0.5) / page.height;
    let target = row * page.width * CHANNELS;
    for (let column = 0; column < page.width; column++) {
        const u = (column + 0.5) / page.width;
        const w = g * u + h * v + 1;
        const x = clamp((a * u + b * v + c) / w - 0.5, 0, width - 1);
        const y = clamp((d * u + e * v + f) / w - 0.5, 0, height - 1);
        const left = x | 0;
        const top = y | 0;
        const right = left < width - 1 ? CHANNELS : 0;
        const below = top < height - 1 ? width * CHANNELS : 0;
        const first = (top * width + left) * CHANNELS;
        for (let at = first; at < first + CHANNELS; at++) {
            const upper = data[at] + (data[at + right] - data[at]) * (x - left);
            const lower =
                data[at + below] + (data[at + below + right] - data[at + below]) * (x - left);
            page.data[target++] = upper + (lower - upper) * (y - top) + 0.5;
        }
    }
}
