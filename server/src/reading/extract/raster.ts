import type { Size } from "@mortgage/core/scan/geometry";
import sharp, { type Sharp } from "sharp";

/** One byte of grey for each pixel. */
export interface Raster extends Size {
    data: Uint8Array;
}

export async function rasterOf(picture: Sharp): Promise<Raster> {
    const { data, info } = await picture
        .toColourspace("b-w")
        .raw()
        .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
}

export function pictureOf({ data, width, height }: Raster): Sharp {
    return sharp(data, { raw: { width, height, channels: 1 } });
}

export async function scaled(raster: Raster, scale: number): Promise<Raster> {
    return scale === 1
        ? raster
        : rasterOf(pictureOf(raster).resize(Math.ceil(raster.width * scale)));
}

export function negative({ data, ...size }: Raster): Raster {
    const inverted = new Uint8Array(data.length);
    for (let at = 0; at < data.length; at++) inverted[at] = ~data[at];
    return { ...size, data: inverted };
}

export function upsideDown({ data, ...size }: Raster): Raster {
    return { ...size, data: data.toReversed() };
}
