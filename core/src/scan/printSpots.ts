import type { Quad, Size } from "./geometry";
import type { Planes } from "./planes";
import { GRID } from "./paperColours";

type Spot = { x: number; y: number };

export const PRINT_SPOTS = 120;

/** An even sample of the dark marks that lie on something pale. */
export function printSpots(
    { marks, paper, yellow, width, hueWidth }: Planes,
    white: number,
): Spot[] {
    const pale: number[] = [];
    for (let i = 0, all = marks.length; i < all; i++) {
        const at = marks[i];
        const y = (at / width) | 0;
        const tint = yellow[(y >> 1) * hueWidth + ((at - y * width) >> 1)];
        if (paper[at] - (tint < 0 ? -tint : tint) / 2 > 0.6 * white) pale.push(at);
    }
    const count = Math.min(PRINT_SPOTS, pale.length >> 1);
    return Array.from({ length: count }, (_, i) => {
        const at = pale[Math.floor((i * pale.length) / count)];
        return { x: at % width, y: Math.floor(at / width) };
    });
}

export function spreadOf(spots: Spot[], { width, height }: Size): number {
    const cells = spots.map(
        ({ x, y }) => Math.floor((y / height) * GRID) * GRID + Math.floor((x / width) * GRID),
    );
    return new Set(cells).size / (GRID * GRID);
}

export function countEnclosed(corners: Quad, spots: Spot[]): number {
    const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
    let count = 0;
    for (let i = 0, all = spots.length; i < all; i++) {
        const { x, y } = spots[i];
        if (
            (x1 - x0) * (y - y0) >= (y1 - y0) * (x - x0) &&
            (x2 - x1) * (y - y1) >= (y2 - y1) * (x - x1) &&
            (x3 - x2) * (y - y2) >= (y3 - y2) * (x - x2) &&
            (x0 - x3) * (y - y3) >= (y0 - y3) * (x - x3)
        )
            count++;
    }
    return count;
}
