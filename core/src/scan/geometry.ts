export type Point = [x: number, y: number];

/** A page's top left, top right, bottom right and bottom left. Turning the page shifts the list. */
export type Quad = [Point, Point, Point, Point];

export interface Size {
    width: number;
    height: number;
}

/** Corners travel as fractions of the photo's width and height, so they hold at any size. */
export const WHOLE_PHOTO: Quad = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
];

const SMALLEST_PAGE_SHARE = 0.005;

export function clamp(value: number, least: number, most: number): number {
    return value < least ? least : value > most ? most : value;
}

export function distance(from: Point, to: Point): number {
    return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function mapQuad(quad: Quad, change: (point: Point, index: number) => Point): Quad {
    return quad.map(change) as Quad;
}

export function inPixels(corners: Quad, { width, height }: Size): Quad {
    return mapQuad(corners, ([x, y]) => [x * width, y * height]);
}

/** Positive when the path through the three points turns clockwise on a screen. */
export function turn(a: Point, b: Point, c: Point): number {
    return (b[0] - a[0]) * (c[1] - b[1]) - (b[1] - a[1]) * (c[0] - b[0]);
}

/** Positive for a clockwise outline. */
export function area(outline: readonly Point[]): number {
    let twice = 0;
    for (let i = 0; i < outline.length; i++) {
        const next = outline[(i + 1) % outline.length];
        twice += outline[i][0] * next[1] - next[0] * outline[i][1];
    }
    return twice / 2;
}

/** Whether these fractions could be a flat page: clockwise, with no dent or twist, and not a speck. */
export function isPageShape(corners: Quad): boolean {
    return (
        corners.every((point, i) => turn(point, corners[(i + 1) % 4], corners[(i + 2) % 4]) > 0) &&
        area(corners) >= SMALLEST_PAGE_SHARE
    );
}

/** The same outline, starting `steps` corners further on. */
export function startingAt(corners: Quad, steps: number): Quad {
    return mapQuad(corners, (_, i) => corners[(i + steps + 4) % 4]);
}

/** The corners as they lie once the photo is turned clockwise by that many quarters. */
export function turnedWithPhoto(corners: Quad, quarters: number): Quad {
    if (quarters % 4 === 0) return corners;
    return turnedWithPhoto(
        startingAt(
            mapQuad(corners, ([x, y]) => [1 - y, x]),
            -1,
        ),
        quarters - 1,
    );
}

/** Moves one corner, within the photo. A move that would fold the page is not made. */
export function withCornerAt(corners: Quad, index: number, [x, y]: Point): Quad {
    const moved = mapQuad(corners, (point, i) =>
        i === index ? [clamp(x, 0, 1), clamp(y, 0, 1)] : point,
    );
    return isPageShape(moved) ? moved : corners;
}

export function withLongSide({ width, height }: Size, side: number): Size {
    const scale = side / Math.max(width, height);
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
}
