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

const PRINT_RADIUS = 2;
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
    const paper = extreme(extreme(brightness, photo, 1), photo, -1);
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

/** Each pixel's brightest neighbour, or its darkest when `sign` is -1. */
function extreme(plane: Float32Array, { width, height }: Size, sign: 1 | -1): Float32Array {
    return extremeAcross(extremeAcross(plane, width, height, sign), height, width, sign);
}

/** Works along rows and writes columns, so that doing it twice covers both directions. */
function extremeAcross(
    plane: Float32Array,
    width: number,
    height: number,
    sign: number,
): Float32Array {
    const result = new Float32Array(plane.length);
    for (let y = 0; y < height; y++) {
        const row = y * width;
        for (let x = 0; x < width; x++) {
            const last = row + (x + PRINT_RADIUS < width ? x + PRINT_RADIUS : width - 1);
            let best = -Infinity;
            for (let at = row + (x > PRINT_RADIUS ? x - PRINT_RADIUS : 0); at <= last; at++) {
                if (plane[at] * sign > best) best = plane[at] * sign;
            }
            result[x * height + y] = best * sign;
        }
    }
    return result;
}
