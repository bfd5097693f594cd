// Phones interpret this folder's code, so every operation counts and a call costs several. The loops
// over pixels therefore keep what they need in variables, and share work between neighbours.
import type { Size } from "./geometry";

/** The long side, in pixels, of the copy of a photo in which corners are looked for. */
export const FINDER_SIDE = 256;

/** A picture as a JPEG holds it, row by row: brightness, and two chromas with a value for each 2 by 2 pixels. */
export interface Ycc extends Size {
    luma: Uint8ClampedArray;
    cb: Uint8ClampedArray;
    cr: Uint8ClampedArray;
}

/** That, or red, green, blue and alpha bytes. */
export type Pixels = Ycc | (Size & { data: ArrayLike<number> });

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

export function yccOf(photo: Pixels): Ycc {
    if ("luma" in photo) return photo;
    const { data, width, height } = photo;
    const luma = new Uint8ClampedArray(width * height);
    const hueWidth = (width + 1) >> 1;
    const [blues, reds, counts] = [0, 1, 2].map(
        () => new Float32Array(hueWidth * ((height + 1) >> 1)),
    );
    for (let at = 0; at < luma.length; at++) {
        const light = 0.299 * data[at * 4] + 0.587 * data[at * 4 + 1] + 0.114 * data[at * 4 + 2];
        const cell = ((at / width) >> 1) * hueWidth + ((at % width) >> 1);
        luma[at] = light;
        blues[cell] += (data[at * 4 + 2] - light) / 1.772;
        reds[cell] += (data[at * 4] - light) / 1.402;
        counts[cell]++;
    }
    const [cb, cr] = [blues, reds].map((sums) =>
        Uint8ClampedArray.from(sums, (sum, cell) => 128 + sum / counts[cell]),
    );
    return { width, height, luma, cb, cr };
}

export function splitPlanes(photo: Pixels): Planes {
    const { width, height, luma, cb, cr } = yccOf(photo);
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
    // Red less green, and their mean less blue.
    const red = new Float32Array(cb.length);
    const yellow = new Float32Array(cb.length);
    for (let at = 0, all = cb.length; at < all; at++) {
        const bluer = HUE_WEIGHT * (cb[at] - 128);
        const redder = HUE_WEIGHT * (cr[at] - 128);
        red[at] = 0.344 * bluer + 2.116 * redder;
        yellow[at] = 0.344 * redder - 1.944 * bluer;
    }
    return { width, height, luma, paper, faded, marks, red, yellow, hueWidth: (width + 1) >> 1 };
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
