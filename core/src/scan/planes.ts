// Phones interpret this folder's code. There a call or an array's element costs as much as ten sums,
// so the loops over pixels keep what they need in variables, and touch each array once.
import type { Size } from "./geometry";

/** The long side, in pixels, of the copy of a photo in which corners are looked for. */
export const FINDER_SIDE = 256;

/** Red, green, blue and alpha bytes, row by row. */
export interface Pixels extends Size {
    data: Uint8Array | Uint8ClampedArray;
}

/** A photo split into what the corner finder looks at. Each plane has one value a pixel. */
export interface Planes extends Size {
    words: Int32Array;
    /** Brightness with thin dark marks painted over, so that a page of text is plain paper. */
    paper: Float64Array;
    /**
     * Three values in one number, so that one sum filters them all: brightness with print faded but
     * not gone (a white page on a white desk has only a thin shadow), red in units of `RED_UNIT`,
     * and twice yellow in units of `YELLOW_UNIT`. It has one value to spare at its end.
     */
    blend: Float64Array;
    /** The pixels that are over `PRINT_INK` darker than their paper. */
    marks: number[];
}

export const RED_UNIT = 2 ** 14;
export const YELLOW_UNIT = 2 ** 28;
/** A shadow changes brightness and hardly hue, so hue is the better witness of a page's edge. */
export const HUE_WEIGHT = 1.5;
export const PRINT_INK = 18;

const FADED_INK = 14;
const ABOVE_WHITE = 256;

/** Each pixel as one number, with red in its lowest byte. */
export function wordsOf({ data, width, height }: Pixels): Int32Array {
    const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
    return new Int32Array(aligned.buffer, aligned.byteOffset, width * height);
}

export function brightnessOf(word: number): number {
    return 0.3 * (word & 255) + 0.55 * ((word >> 8) & 255) + 0.15 * ((word >> 16) & 255);
}

/** Spreading the light by two pixels, and then the dark, removes only what is thin and dark. */
export function splitPlanes(photo: Pixels): Planes {
    const { width, height } = photo;
    const words = wordsOf(photo);
    const paper = new Float64Array(words.length);
    const planes = {
        width,
        height,
        words,
        paper,
        blend: new Float64Array(words.length + 1),
        marks: [],
    };
    spreadLightAcross(planes);
    spreadBothDown(planes);
    spreadDarkAndBlend(planes);
    return planes;
}

/** The index of the pixel under a point, or -1 outside the photo. */
export function pixelAt({ width, height }: Size, x: number, y: number): number {
    return x < 0 || y < 0 || x >= width || y >= height ? -1 : (y | 0) * width + (x | 0);
}

// In each pass `one` to `four` are the extremes of that many values behind the one just read.

function spreadLightAcross({ words, paper, width }: Planes): void {
    for (let row = 0, all = words.length; row < all; row += width) {
        let one = 0,
            two = 0,
            three = 0,
            four = 0;
        for (let at = row, end = row + width; at < end + 2; at++) {
            const word = at < end ? words[at] : 0;
            const light =
                0.3 * (word & 255) + 0.55 * ((word >> 8) & 255) + 0.15 * ((word >> 16) & 255);
            if (at >= row + 2) paper[at - 2] = four > light ? four : light;
            four = three > light ? three : light;
            three = two > light ? two : light;
            two = one > light ? one : light;
            one = light;
        }
    }
}

function spreadBothDown({ paper, width, height }: Planes): void {
    const lag = 4 * width;
    for (let x = 0; x < width; x++) {
        let one = 0,
            two = 0,
            three = 0,
            four = 0;
        let darkOne = ABOVE_WHITE,
            darkTwo = darkOne,
            darkThree = darkOne,
            darkFour = darkOne;
        for (let y = 0, at = x; y < height + 4; y++, at += width) {
            const light = y < height ? paper[at] : 0;
            const lit = y < 2 || y > height + 1 ? ABOVE_WHITE : four > light ? four : light;
            if (y >= 4) paper[at - lag] = darkFour < lit ? darkFour : lit;
            four = three > light ? three : light;
            three = two > light ? two : light;
            two = one > light ? one : light;
            one = light;
            darkFour = darkThree < lit ? darkThree : lit;
            darkThree = darkTwo < lit ? darkTwo : lit;
            darkTwo = darkOne < lit ? darkOne : lit;
            darkOne = lit;
        }
    }
}

function spreadDarkAndBlend({ words, paper, blend, marks, width }: Planes): void {
    const [redUnit, yellowUnit, printInk] = [RED_UNIT, YELLOW_UNIT, PRINT_INK];
    for (let row = 0, all = words.length; row < all; row += width) {
        let one = paper[row + 1];
        let two = paper[row] < one ? paper[row] : one;
        let three = two,
            four = two;
        for (let at = row, end = row + width - 2; at < end + 2; at++) {
            const lit = at < end ? paper[at + 2] : ABOVE_WHITE;
            const plain = four < lit ? four : lit;
            four = three < lit ? three : lit;
            three = two < lit ? two : lit;
            two = one < lit ? one : lit;
            one = lit;

            const word = words[at];
            const red = word & 255,
                green = (word >> 8) & 255,
                blue = (word >> 16) & 255;
            const ink = plain - (0.3 * red + 0.55 * green + 0.15 * blue);
            const faded = plain - (FADED_INK * ink) / (FADED_INK + ink);
            paper[at] = plain;
            blend[at] = faded + (red - green) * redUnit + (red + green - 2 * blue) * yellowUnit;
            if (ink > printInk) marks.push(at);
        }
    }
}
