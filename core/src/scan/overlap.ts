import { area, turn, type Point } from "./geometry";

/** Intersection over union of two convex, clockwise outlines. */
export function overlap(one: Point[], other: Point[]): number {
    const shared = other.reduce(
        (kept, from, i) => cut(kept, from, other[(i + 1) % other.length]),
        one,
    );
    return area(shared) / (area(one) + area(other) - area(shared));
}

/** The part of an outline on the clockwise side of a line. */
function cut(outline: Point[], from: Point, to: Point): Point[] {
    const kept: Point[] = [];
    for (let i = 0; i < outline.length; i++) {
        const point = outline[i];
        const next = outline[(i + 1) % outline.length];
        const here = turn(from, to, point);
        const there = turn(from, to, next);
        if (here >= 0) kept.push(point);
        if (here * there >= 0) continue;
        const share = here / (here - there);
        kept.push([
            point[0] + share * (next[0] - point[0]),
            point[1] + share * (next[1] - point[1]),
        ]);
    }
    return kept;
}
