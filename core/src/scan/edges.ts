import type { Size } from "./geometry";
import type { Planes } from "./planes";

/** Where colour changes. Each plane has one value a pixel. */
export interface Edges extends Size {
    /** From 0 to 1: how far the change stands out from the texture around it. Zero off an edge's crest. */
    strength: Float32Array;
    /** On a crest, the unit vector across the edge. It never points up. */
    acrossX: Float32Array;
    acrossY: Float32Array;
    /** The pixels on a crest that are strong enough to suggest a line. */
    strong: number[];
}

/** A step of this many levels on a plain ground has half strength. */
const FAINT_STEP = 3;
const NOISE_STEP = 1.5;
const STRONG = 0.33;
const TEXTURE_CELL = 8;
/** The sine and cosine of the angle at which a vector is nearer the next of the eight neighbours. */
const SLIGHT = 0.385;
const STEEP = 0.923;

export function findEdges(planes: Planes): Edges {
    const { width, height } = planes;
    const { sqrt } = Math;
    const { step, acrossX, texture } = findSteps(planes);
    const acrossY = new Float32Array(step.length);
    const strength = new Float32Array(step.length);
    const strong: number[] = [];
    const cellsWide = Math.ceil(width / TEXTURE_CELL);
    for (let y = 1; y < height - 1; y++) {
        const row = y * width;
        const cellRow = ((y / TEXTURE_CELL) | 0) * cellsWide;
        for (let at = row + 1, end = row + width - 1; at < end; at++) {
            const here = step[at];
            if (here < NOISE_STEP) continue;
            const x = acrossX[at];
            const next =
                x > SLIGHT
                    ? x > STEEP
                        ? 1
                        : width + 1
                    : x < -SLIGHT
                      ? x < -STEEP
                          ? 1
                          : width - 1
                      : width;
            if (here < step[at + next] || here <= step[at - next]) continue;
            const around = texture[cellRow + (((at - row) / TEXTURE_CELL) | 0)];
            const stands = here / (here + FAINT_STEP + 2 * around);
            strength[at] = stands;
            acrossY[at] = x * x < 1 ? sqrt(1 - x * x) : 0;
            if (stands >= STRONG) strong.push(at);
        }
    }
    return { width, height, strength, acrossX, acrossY, strong };
}

type Steps = Record<"step" | "acrossX", Float32Array>;

/** The steeper of red's and yellow's gradients, at the top left corner of each of their values. */
function findHueSteps({ red, yellow, hueWidth }: Planes): Steps {
    const { sqrt } = Math;
    const step = new Float32Array(red.length + 2 * hueWidth);
    const acrossX = new Float32Array(step.length);
    for (let row = hueWidth, all = red.length; row < all; row += hueWidth) {
        let redAbove = red[row - hueWidth],
            redHere = red[row];
        let yellowAbove = yellow[row - hueWidth],
            yellowHere = yellow[row];
        for (let at = row + 1, end = row + hueWidth; at < end; at++) {
            const up = at - hueWidth;
            let falling = -redAbove,
                rising = -redHere;
            falling += redHere = red[at];
            rising += redAbove = red[up];
            let yellowFalling = -yellowAbove,
                yellowRising = -yellowHere;
            yellowFalling += yellowHere = yellow[at];
            yellowRising += yellowAbove = yellow[up];
            let squared = falling * falling + rising * rising;
            const yellowSquared = yellowFalling * yellowFalling + yellowRising * yellowRising;
            if (yellowSquared > squared) {
                squared = yellowSquared;
                falling = yellowFalling;
                rising = yellowRising;
            }
            const steepness = sqrt(squared / 2);
            step[at] = steepness;
            acrossX[at] = (falling + rising) / (falling < rising ? -2 : 2) / steepness;
        }
    }
    return { step, acrossX };
}

/**
 * Scharr's gradient of brightness, or hue's where that is steeper. `texture` is the typical step in
 * each cell: a harmonic mean, which one strong edge through the cell hardly raises.
 */
function findSteps(planes: Planes): Steps & { texture: Float32Array } {
    const { faded, width, height, hueWidth } = planes;
    const { sqrt, ceil } = Math;
    const { step: hueStep, acrossX: hueAcrossX } = findHueSteps(planes);
    const step = new Float32Array(width * height);
    const acrossX = new Float32Array(step.length);
    const cellsWide = ceil(width / TEXTURE_CELL);
    const inverses = new Float32Array(cellsWide * ceil(height / TEXTURE_CELL));
    const counts = new Float32Array(inverses.length);

    // Each column of three pixels gives a smoothed sum and a fall, which serve three pixels in turn.
    let sum = 0.1875 * (faded[0] + faded[2 * width]) + 0.625 * faded[width];
    let fall = faded[2 * width] - faded[0];
    let sumBefore = sum,
        fallBefore = fall;
    for (let y = 0; y < height; y++) {
        const row = y * width;
        const isInner = y > 0 && y < height - 1;
        const toHue = 2 * ((y + 1) >> 1) * hueWidth - row;
        let cell = ((y / TEXTURE_CELL) | 0) * cellsWide;
        for (let left = 0; left < width; left += TEXTURE_CELL, cell++) {
            const count = left + TEXTURE_CELL < width ? TEXTURE_CELL : width - left;
            let inverse = isInner ? 0 : count;
            for (let at = row + left, end = isInner ? at + count : 0; at < end;) {
                const after = at + 1;
                const above = faded[after - width];
                const below = faded[after + width];
                const sumAfter = 0.1875 * (above + below) + 0.625 * faded[after];
                const fallAfter = below - above;
                const dx = sumAfter - sumBefore;
                const dy = 0.1875 * (fallBefore + fallAfter) + 0.625 * fall;
                sumBefore = sum;
                sum = sumAfter;
                fallBefore = fall;
                fall = fallAfter;

                const hueAt = (after + toHue) >> 1;
                const squared = dx * dx + dy * dy;
                let steepest = hueStep[hueAt];
                if (squared > steepest * steepest) {
                    steepest = sqrt(squared);
                    acrossX[at] = (dy < 0 ? -dx : dx) / steepest;
                } else if (steepest > 0) acrossX[at] = hueAcrossX[hueAt];
                step[at] = steepest;
                inverse += 1 / (1 + steepest);
                at = after;
            }
            inverses[cell] += inverse;
            counts[cell] += count;
        }
    }
    return { step, acrossX, texture: counts.map((count, cell) => count / inverses[cell] - 1) };
}
