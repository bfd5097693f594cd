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
    return outline.flatMap((point, i) => {
        const next = outline[(i + 1) % outline.length];
        const [here, there] = [turn(from, to, point), turn(from, to, next)];
        const kept = here >= 0 ? [point] : [];
        if (here * there >= 0) return kept;
        const share = here / (here - there);
        return [
            ...kept,
            [point[0] + share * (next[0] - point[0]), point[1] + share * (next[1] - point[1])],
        ];
    });
}
