import type { Box } from "./crop";
import { clamp, inPixels, type Point, type Quad, type Size } from "./geometry";
import { flatSize, project, projectionOnto } from "./perspective";
import { lumaOf, pixelAt, type Pixels, type Run } from "./planes";

export type PageWarning = "dark" | "blurred";

/** Blur is judged on a square this many pixels wide, cut from the page at 100 pixels to the inch. */
export const PATCH_SIDE = 192;
const PAGE_SIDE = 1100;

const DARKEST_PAPER = 80;
const LEAST_SHARPNESS = 0.28;
const FAR_STEP = 4;
/** A difference up to this is the sensor's noise. */
const NOISE = 4;
const CELLS = 7;
const SAMPLES = 10;

/** Brightness at an even grid of points in one part of the page, which runs from 0 to 1 each way. */
function sampler(small: Pixels, corners: Quad): (middle: Point, span: number) => number[] {
    const luma = lumaOf(small);
    const projection = projectionOnto(inPixels(corners, small));
    return ([u, v], span) =>
        Array.from({ length: SAMPLES * SAMPLES }, (_, i) => {
            const across = ((i % SAMPLES) + 0.5) / SAMPLES - 0.5;
            const down = (i + 0.5) / (SAMPLES * SAMPLES) - 0.5;
            const point = project(projection, u + across * span, v + down * span);
            return luma[pixelAt(small, point[0], point[1])];
        });
}

function isDark(small: Pixels, corners: Quad): boolean {
    const levels = sampler(small, corners)([0.5, 0.5], 0.9).sort((a, b) => a - b);
    return levels[Math.floor(levels.length * 0.85)] < DARKEST_PAPER;
}

/** The square of the full photo with the most print, since blank paper looks alike in and out of focus. */
export function busiestPatch(small: Pixels, corners: Quad, photo: Size): Box {
    const sample = sampler(small, corners);
    let busiest: Point = [0.5, 0.5];
    let most = 0;
    for (let cell = 0; cell < CELLS * CELLS; cell++) {
        const middle: Point = [
            ((cell % CELLS) + 1) / (CELLS + 1),
            (Math.floor(cell / CELLS) + 1) / (CELLS + 1),
        ];
        const levels = sample(middle, 1 / CELLS);
        // The root favours many small changes, as in text, over one large one, as at a shadow.
        const change = levels.reduce(
            (total, level, i) => total + Math.sqrt(Math.abs(level - levels[i ^ 1])),
            0,
        );
        if (change > most) [busiest, most] = [middle, change];
    }
    const quad = inPixels(corners, photo);
    const page = flatSize(quad);
    const wanted = Math.ceil((PATCH_SIDE / PAGE_SIDE) * Math.max(page.width, page.height));
    const side = Math.min(wanted, photo.width, photo.height);
    const [x, y] = project(projectionOnto(quad), ...busiest);
    return {
        originX: clamp(Math.round(x - side / 2), 0, photo.width - side),
        originY: clamp(Math.round(y - side / 2), 0, photo.height - side),
        width: side,
        height: side,
    };
}

/**
 * In focus, a stroke's edge is crossed in one pixel; blurred, it takes several. This is the change
 * over one pixel as a share of that over four, in the worse direction, since a shake smears only one.
 */
function sharpnessOf(patch: Pixels): number {
    const { width, height } = patch;
    const levels = lumaOf(patch);
    const across = sharpnessAlong(levels, [height, width], [width, 1]);
    return Math.min(across, sharpnessAlong(levels, [width, 1], [height, width]));
}

function sharpnessAlong(
    levels: Uint8ClampedArray,
    [lines, lineStride]: Run,
    [length, stride]: Run,
): number {
    let near = 0,
        far = 0;
    for (let line = 0; line < lines - FAR_STEP; line++) {
        let at = line * lineStride;
        let first = levels[at],
            second = levels[(at += stride)],
            third = levels[(at += stride)],
            fourth = levels[(at += stride)];
        for (let left = length - FAR_STEP; left > 0; left--) {
            const fifth = levels[(at += stride)];
            const nearChange = (second > first ? second - first : first - second) - NOISE;
            const farChange = (fifth > first ? fifth - first : first - fifth) - NOISE;
            if (nearChange > 0) near += nearChange * nearChange;
            if (farChange > 0) far += farChange * farChange;
            first = second;
            second = third;
            third = fourth;
            fourth = fifth;
        }
    }
    return Math.sqrt(near / (far + levels.length));
}

/** Darkness comes first: it blurs a photo too, and light cures both. */
export function warningFor(small: Pixels, corners: Quad, patch: Pixels): PageWarning | null {
    if (isDark(small, corners)) return "dark";
    return sharpnessOf(patch) < LEAST_SHARPNESS ? "blurred" : null;
}
