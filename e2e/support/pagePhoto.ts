import type { Quad } from "@mortgage/core/scan/geometry";
import sharp from "sharp";

/** Where the page lies in the photo, as fractions. */
const PAGE_CORNERS: Quad = [
    [0.17, 0.11],
    [0.93, 0.17],
    [0.83, 0.91],
    [0.07, 0.85],
];

interface PhotoOptions {
    width?: number;
    /** The blur's radius as a share of the width. */
    blur?: number;
    /** From 0 to 1. */
    light?: number;
    /** How far the sensor's noise moves a value, either way. */
    noise?: number;
}

/**
 * A JPEG of a hatched page, askew on a desk. A fake camera takes it as `.mjpeg`. It has no
 * print, which would cost each upload seconds of OCR.
 */
export async function photoOfPage({
    width = 1200,
    blur = 0,
    light = 1,
    noise = 0,
}: PhotoOptions = {}) {
    const height = (width * 4) / 3;
    const [[x0, y0], [x1, y1], , [x3, y3]] = PAGE_CORNERS.map(([x, y]) => [x * width, y * height]);
    // The page is drawn in points: a letter is 612 by 792.
    const onPage = [(x1 - x0) / 612, (y1 - y0) / 612, (x3 - x0) / 792, (y3 - y0) / 792, x0, y0];
    const lines = Array.from({ length: 21 }, (_, at) => `M206 ${146 + at * 15}l200 200`);
    const drawn = await sharp(
        Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
            <rect width="100%" height="100%" fill="#8a6644"/>
            <g transform="matrix(${onPage})">
                <rect width="612" height="792" fill="#ecebe6"/>
                <path d="${lines.join("")}" stroke="#222"/>
            </g>
        </svg>`),
    )
        .removeAlpha()
        .blur(Math.max(0.3, blur * width))
        .raw()
        .toBuffer();
    const values = new Uint8ClampedArray(drawn.length);
    for (let at = 0, seed = 1; at < values.length; at++) {
        seed = (Math.imul(seed, 1_664_525) + 1_013_904_223) | 0;
        values[at] = drawn[at] * light + (noise * seed) / 2 ** 31;
    }
    return sharp(values, { raw: { width, height, channels: 3 } })
        .jpeg({ quality: 92 })
        .toBuffer();
}

/** A photo as a `.y4m` film of two frames a second. A fake camera decodes `.mjpeg` thirty times a second. */
export async function slowFilmOf(photo: Buffer): Promise<Buffer> {
    const { width, height } = await sharp(photo).metadata();
    /** One plane of BT.601. */
    async function plane(shrink: number, offset: number, [red, green, blue]: number[]) {
        const rgb = await sharp(photo)
            .resize(width / shrink)
            .raw()
            .toBuffer();
        const values = Buffer.alloc(rgb.length / 3);
        for (let at = 0; at < rgb.length; at += 3)
            values[at / 3] = offset + red * rgb[at] + green * rgb[at + 1] + blue * rgb[at + 2];
        return values;
    }
    return Buffer.concat([
        Buffer.from(`YUV4MPEG2 W${width} H${height} F2:1 Ip A1:1 C420jpeg\nFRAME\n`),
        await plane(1, 16, [0.257, 0.504, 0.098]),
        await plane(2, 128, [-0.148, -0.291, 0.439]),
        await plane(2, 128, [0.439, -0.368, -0.071]),
    ]);
}
