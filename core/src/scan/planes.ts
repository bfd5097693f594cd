import type { Size } from "./geometry";

/** The long side, in pixels, of the copy of a photo in which corners are looked for. */
export const FINDER_SIDE = 256;

/** Red, green, blue and alpha bytes, row by row. */
export interface Pixels extends Size {
    data: ArrayLike<number>;
}

/** A photo split into what the corner finder looks at. Each plane has one value a pixel. */
export interface Planes extends Size {
    /** Brightness with thin dark marks painted over, so that a page of text is plain paper. */
    paper: Float32Array;
    /** How much darker than that each pixel really is. */
    ink: Float32Array;
    /** Brightness with print faded but not gone: a white page on a white desk has only a thin shadow. */
    faded: Float32Array;
    red: Float32Array;
    yellow: Float32Array;
}

const FADED_INK = 14;
/** A shadow changes brightness and hardly hue, so hue is the better witness of a page's edge. */
const HUE_WEIGHT = 1.5;

export function brightnessOf({ data, width, height }: Pixels): Float32Array {
    const plane = new Float32Array(width * height);
    for (let i = 0; i < plane.length; i++) {
        plane[i] = 0.3 * data[i * 4] + 0.55 * data[i * 4 + 1] + 0.15 * data[i * 4 + 2];
    }
    return plane;
}

export function splitPlanes(photo: Pixels): Planes {
    const { data, width, height } = photo;
    const brightness = brightnessOf(photo);
    // Spreading the light and then, on the negative, the dark removes only what is thin and dark.
    const paper = spreadAndNegate(spreadAndNegate(brightness, photo), photo);
    const [ink, faded, red, yellow] = [0, 1, 2, 3].map(() => new Float32Array(paper.length));
    for (let i = 0; i < paper.length; i++) {
        ink[i] = paper[i] - brightness[i];
        faded[i] = paper[i] - (FADED_INK * ink[i]) / (FADED_INK + ink[i]);
        red[i] = HUE_WEIGHT * (data[i * 4] - data[i * 4 + 1]);
        yellow[i] = HUE_WEIGHT * ((data[i * 4] + data[i * 4 + 1]) / 2 - data[i * 4 + 2]);
    }
    return { width, height, paper, ink, faded, red, yellow };
}

/** The index of the pixel under a point, or -1 outside the photo. */
export function pixelAt({ width, height }: Size, x: number, y: number): number {
    return x < 0 || y < 0 || x >= width || y >= height ? -1 : (y | 0) * width + (x | 0);
}

/** The negative of each pixel's brightest neighbour within two pixels. */
function spreadAndNegate(plane: Float32Array, { width, height }: Size): Float32Array {
    return spreadAcross(spreadAcross(plane, width, height, 1), height, width, -1);
}

/** Works along rows and writes columns, so that doing it twice covers both directions. */
function spreadAcross(
    plane: Float32Array,
    width: number,
    height: number,
    sign: number,
): Float32Array {
    const result = new Float32Array(plane.length);
    for (let y = 0; y < height; y++) {
        const row = y * width;
        let next = plane[row + 1];
        let two = plane[row] > next ? plane[row] : next;
        let three = two;
        let four = two;
        for (let x = 0; x < width; x++) {
            const ahead = x + 2 < width ? plane[row + x + 2] : next;
            result[x * height + y] = sign * (four > ahead ? four : ahead);
            four = three > ahead ? three : ahead;
            three = two > ahead ? two : ahead;
            two = next > ahead ? next : ahead;
            next = ahead;
        }
    }
    return result;
}
