import type { Size } from "./geometry";
import type { Planes } from "./planes";

/** Where colour changes. Each plane has one value a pixel. */
export interface Edges extends Size {
    /** From 0 to 1: how far the change stands out from the texture around it. Zero off an edge's crest. */
    strength: Float32Array;
    /** The unit vector across the edge. */
    acrossX: Float32Array;
    acrossY: Float32Array;
}

/** A step of this many levels on a plain ground has half strength. */
const FAINT_STEP = 3;
const NOISE_STEP = 1.5;
const TEXTURE_CELL = 8;

export function findEdges(planes: Planes): Edges {
    const { width, height } = planes;
    const [step, acrossX, acrossY, strength] = [0, 1, 2, 3].map(
        () => new Float32Array(width * height),
    );
    for (const plane of [planes.faded, planes.red, planes.yellow]) {
        keepSteeper(plane, width, step, acrossX, acrossY);
    }
    const cellsWide = Math.ceil(width / TEXTURE_CELL);
    const texture = textureByCell(step, planes);
    for (let y = 1; y < height - 1; y++) {
        const cellRow = ((y / TEXTURE_CELL) | 0) * cellsWide;
        for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
            if (step[at] < NOISE_STEP) continue;
            const next = wholeStep(acrossY[at]) * width + wholeStep(acrossX[at]);
            if (step[at] < step[at + next] || step[at] <= step[at - next]) continue;
            const around = texture[cellRow + ((x / TEXTURE_CELL) | 0)];
            strength[at] = step[at] / (step[at] + FAINT_STEP + 2 * around);
        }
    }
    return { width, height, strength, acrossX, acrossY };
}

/** One part of a unit vector, rounded so that the vector points at one of the eight neighbours. */
function wholeStep(part: number): number {
    return Number(part > 0.385) - Number(part < -0.385);
}

/** Scharr's gradient, kept wherever it is steeper than that of the planes before. */
function keepSteeper(
    plane: Float32Array,
    width: number,
    step: Float32Array,
    acrossX: Float32Array,
    acrossY: Float32Array,
): void {
    for (let at = width + 1; at < plane.length - width - 1; at++) {
        const falling = plane[at + width + 1] - plane[at - width - 1];
        const rising = plane[at - width + 1] - plane[at + width - 1];
        const dx = (3 * (falling + rising) + 10 * (plane[at + 1] - plane[at - 1])) / 16;
        const dy = (3 * (falling - rising) + 10 * (plane[at + width] - plane[at - width])) / 16;
        const squared = dx * dx + dy * dy;
        if (squared <= step[at] * step[at]) continue;
        step[at] = Math.sqrt(squared);
        acrossX[at] = dx / step[at];
        acrossY[at] = dy / step[at];
    }
}

/** The typical step in each cell. A harmonic mean, which one strong edge through the cell hardly raises. */
function textureByCell(step: Float32Array, { width, height }: Size): Float32Array {
    const cellsWide = Math.ceil(width / TEXTURE_CELL);
    const inverses = new Float32Array(cellsWide * Math.ceil(height / TEXTURE_CELL));
    const counts = new Float32Array(inverses.length);
    for (let y = 0; y < height; y++) {
        const cellRow = ((y / TEXTURE_CELL) | 0) * cellsWide;
        for (let x = 0; x < width; x++) {
            const cell = cellRow + ((x / TEXTURE_CELL) | 0);
            inverses[cell] += 1 / (1 + step[y * width + x]);
            counts[cell]++;
        }
    }
    return counts.map((count, cell) => count / inverses[cell] - 1);
}
