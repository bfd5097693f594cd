// Phones interpret this folder's code, so every operation counts and a call costs several. The loops
// over pixels therefore keep what they need in variables, and share work between neighbours.
import type { Size } from "./geometry";

/** The long side, in pixels, of the copy of a photo in which corners are looked for. */
export const FINDER_SIDE = 256;

/** Red, green, blue and alpha bytes, row by row. */
export interface Pixels extends Size {
    data: ArrayLike<number>;
}

/** A photo split into what the corner finder looks at. */
export interface Planes extends Size {
    luma: Uint8ClampedArray;
    /** Brightness with thin dark marks painted over, so that a page of text is plain paper. */
    paper: Uint8Array;
    /** Brightness with print faded but not gone: a white page on a white desk has only a thin shadow. */
    faded: Float32Array;
    /** The pixels that are over `PRINT_INK` darker than their paper. */
    marks: number[];
    /** These two have a value for each 2 by 2 pixels, and `hueWidth` of them in a row. */
    red: Float32Array;
    yellow: Float32Array;
    hueWidth: number;
}

export const PRINT_INK = 18;

const FADED_INK = 14;
/** A shadow changes brightness and hardly hue, so hue is the better witness of a page's edge. */
const HUE_WEIGHT = 1.5;

export function lumaOf({ data, width, height }: Pixels): Uint8ClampedArray {
    const luma = new Uint8ClampedArray(width * height);
    for (let at = 0, from = 0, all = luma.length; at < all; at++, from += 4)
        luma[at] = 0.299 * data[from] + 0.587 * data[from + 1] + 0.114 * data[from + 2];
    return luma;
}

/** Red less green, and their mean less blue. A JPEG has one hue for each 2 by 2 pixels, so two of them tell it. */
function huesOf({ data, width, height }: Pixels): Pick<Planes, "red" | "yellow" | "hueWidth"> {
    const hueWidth = (width + 1) >> 1;
    const red = new Float32Array(hueWidth * ((height + 1) >> 1));
    const yellow = new Float32Array(red.length);
    for (let y = 0, cell = 0, weight = HUE_WEIGHT / 2; y < height; y += 2) {
        const below = y + 1 < height ? 4 * width : 0;
        for (let at = 4 * y * width, end = at + 4 * width; at < end; at += 8, cell++) {
            const other = at + below + (at + 4 < end ? 4 : 0);
            const reds = data[at] + data[other];
            const greens = data[at + 1] + data[other + 1];
            red[cell] = weight * (reds - greens);
            yellow[cell] = weight * ((reds + greens) / 2 - data[at + 2] - data[other + 2]);
        }
    }
    return { red, yellow, hueWidth };
}

export function splitPlanes(photo: Pixels): Planes {
    const { width, height } = photo;
    const luma = lumaOf(photo);
    // Spreading the light and then, on the negative, the dark removes only what is thin and dark.
    const paper = new Uint8Array(luma);
    for (let pass = 0; pass < 2; pass++) {
        spread(paper, [height, width], [width, 1], 0);
        spread(paper, [width, 1], [height, width], 255);
    }
    const faded = new Float32Array(luma.length + 1);
    const marks: number[] = [];
    for (let at = 0, all = luma.length, printInk = PRINT_INK; at < all; at++) {
        const plain = paper[at];
        const ink = plain - luma[at];
        faded[at] = plain - (FADED_INK * ink) / (FADED_INK + ink);
        if (ink > printInk) marks.push(at);
    }
    return { width, height, luma, paper, faded, marks, ...huesOf(photo) };
}

/** The index of the pixel under a point, or -1 outside the photo. */
export function pixelAt({ width, height }: Size, x: number, y: number): number {
    return x < 0 || y < 0 || x >= width || y >= height ? -1 : (y | 0) * width + (x | 0);
}

/** So many things, so far apart in a plane. */
export type Run = [count: number, stride: number];

/** Gives each pixel the value of the brightest within two along its line, negated if `flip` is 255. */
function spread(
    plane: Uint8Array,
    [lines, lineStride]: Run,
    [length, stride]: Run,
    flip: number,
): void {
    for (let line = 0; line < lines; line++) {
        let at = line * lineStride;
        const end = at + length * stride;
        let behind = 0,
            here = plane[at],
            next = plane[at + stride],
            pairBefore = here;
        // Two pixels at a time, which have four of their five neighbours in common.
        while (at < end) {
            const second = at + stride;
            const third = second + stride;
            const fourth = third + stride;
            const ahead = third < end ? plane[third] : 0;
            const far = fourth < end ? plane[fourth] : 0;
            const pair = next > ahead ? next : ahead;
            const shared = pair > pairBefore ? pair : pairBefore;
            plane[at] = (shared > behind ? shared : behind) ^ flip;
            if (second < end) plane[second] = (shared > far ? shared : far) ^ flip;
            behind = here;
            here = ahead;
            next = far;
            pairBefore = pair;
            at = third;
        }
    }
}
