import type { Size } from "./geometry";
import { HUE_WEIGHT, type Planes, RED_UNIT, YELLOW_UNIT } from "./planes";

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
const STRONG = 0.4;
const TEXTURE_CELL = 8;
/** The sine and cosine of the angle at which a vector is nearer the next of the eight neighbours. */
const SLIGHT = 0.385;
const STEEP = 0.923;
/** Adding this and taking it away again rounds a number, with no call. */
const ROUNDER = 1.5 * 2 ** 52;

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
            acrossY[at] = sqrt(1 - x * x);
            if (stands >= STRONG) strong.push(at);
        }
    }
    return { width, height, strength, acrossX, acrossY, strong };
}

/**
 * Scharr's gradient, of brightness, red or yellow, whichever is steepest. `texture` is the typical
 * step in each cell: a harmonic mean, which one strong edge through the cell hardly raises.
 */
function findSteps({
    blend,
    width,
    height,
}: Planes): Record<"step" | "acrossX" | "texture", Float32Array> {
    const { sqrt, min, ceil } = Math;
    const step = new Float32Array(width * height);
    const acrossX = new Float32Array(step.length);
    const cellsWide = ceil(width / TEXTURE_CELL);
    const inverses = new Float32Array(cellsWide * ceil(height / TEXTURE_CELL));
    const counts = new Float32Array(inverses.length);
    const toYellows = ROUNDER * YELLOW_UNIT;
    const toReds = ROUNDER * RED_UNIT;
    const yellowScale = HUE_WEIGHT / 2 / YELLOW_UNIT;
    const redScale = HUE_WEIGHT / RED_UNIT;
    const yellowWeight = yellowScale * yellowScale;
    const redWeight = redScale * redScale;

    // Each column of three pixels gives a smoothed sum and a fall, which serve three pixels in turn.
    let sum = 3 * (blend[0] + blend[2 * width]) + 10 * blend[width];
    let fall = blend[2 * width] - blend[0];
    let sumBefore = sum,
        fallBefore = fall;
    for (let y = 0; y < height; y++) {
        const isInner = y > 0 && y < height - 1;
        for (let left = 0; left < width; left += TEXTURE_CELL) {
            const count = min(TEXTURE_CELL, width - left);
            let inverse = isInner ? 0 : count;
            for (let at = y * width + left, end = isInner ? at + count : 0; at < end; at++) {
                const after = at + 1;
                const above = blend[after - width];
                const below = blend[after + width];
                const sumAfter = 3 * (above + below) + 10 * blend[after];
                const fallAfter = below - above;
                let dx = sumAfter - sumBefore;
                let dy = 3 * (fallBefore + fallAfter) + 10 * fall;
                sumBefore = sum;
                sum = sumAfter;
                fallBefore = fall;
                fall = fallAfter;

                const yellowX = dx + toYellows - toYellows;
                const yellowY = dy + toYellows - toYellows;
                dx -= yellowX;
                dy -= yellowY;
                const redX = dx + toReds - toReds;
                const redY = dy + toReds - toReds;
                dx -= redX;
                dy -= redY;
                let squared = dx * dx + dy * dy;
                let scale = 1;
                const red = (redX * redX + redY * redY) * redWeight;
                const yellow = (yellowX * yellowX + yellowY * yellowY) * yellowWeight;
                if (red > squared || yellow > squared) {
                    const isRed = red >= yellow;
                    dx = isRed ? redX : yellowX;
                    dy = isRed ? redY : yellowY;
                    squared = isRed ? red : yellow;
                    scale = isRed ? redScale : yellowScale;
                }
                const length = sqrt(squared);
                const steepest = length / 16;
                inverse += 1 / (1 + steepest);
                // A step that is left at zero loses to any crest, as it would have anyway.
                if (steepest < NOISE_STEP) continue;
                step[at] = steepest;
                acrossX[at] = ((dy < 0 ? -dx : dx) * scale) / length;
            }
            const cell = ((y / TEXTURE_CELL) | 0) * cellsWide + left / TEXTURE_CELL;
            inverses[cell] += inverse;
            counts[cell] += count;
        }
    }
    return { step, acrossX, texture: counts.map((count, cell) => count / inverses[cell] - 1) };
}
