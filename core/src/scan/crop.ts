import { clamp, inPixels, mapQuad, type Quad, type Size } from "./geometry";

/** A rectangle of whole pixels. */
export interface Box extends Size {
    originX: number;
    originY: number;
}

export const MOST_PAGE_BYTES = 700_000;

/**
 * Tried in order until the page is small enough. 2,300 pixels is about 200 to the inch on a
 * letter page, and 8-point print is still clear at 150.
 */
export const ENCODINGS = [
    { longSide: 2300, quality: 0.75 },
    { longSide: 2300, quality: 0.55 },
    { longSide: 2000, quality: 0.5 },
    { longSide: 1700, quality: 0.45 },
    { longSide: 1300, quality: 0.3 },
];

const MARGIN = 0.02;

/** The rectangle to send, with a margin round the page, and the corners as fractions of it. */
export function cropAround(corners: Quad, photo: Size): { box: Box; corners: Quad } {
    const quad = inPixels(corners, photo);
    const [[originX, width], [originY, height]] = [photo.width, photo.height].map((most, axis) => {
        const places = quad.map((point) => point[axis]);
        const margin = MARGIN * (Math.max(...places) - Math.min(...places));
        const start = clamp(Math.floor(Math.min(...places) - margin), 0, most);
        return [start, clamp(Math.ceil(Math.max(...places) + margin), 0, most) - start];
    });
    const fraction = (value: number): number => Number(clamp(value, 0, 1).toFixed(5));
    return {
        box: { originX, originY, width, height },
        corners: mapQuad(quad, ([x, y]) => [
            fraction((x - originX) / width),
            fraction((y - originY) / height),
        ]),
    };
}
