import { distance, type Point, type Quad, type Size } from "./geometry";

/** Takes (u, v) on the unit square to ((au + bv + c) / w, (du + ev + f) / w), w = gu + hv + 1. */
export type Projection = Record<"a" | "b" | "c" | "d" | "e" | "f" | "g" | "h", number>;

export function projectionOnto(quad: Quad): Projection {
    const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = quad;
    const skewX = x0 - x1 + x2 - x3;
    const skewY = y0 - y1 + y2 - y3;
    const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
    const g = (skewX * (y3 - y2) - (x3 - x2) * skewY) / determinant;
    const h = ((x1 - x2) * skewY - skewX * (y1 - y2)) / determinant;
    return {
        a: x1 - x0 + g * x1,
        b: x3 - x0 + h * x3,
        c: x0,
        d: y1 - y0 + g * y1,
        e: y3 - y0 + h * y3,
        f: y0,
        g,
        h,
    };
}

export function project({ a, b, c, d, e, f, g, h }: Projection, u: number, v: number): Point {
    const w = g * u + h * v + 1;
    return [(a * u + b * v + c) / w, (d * u + e * v + f) / w];
}

/** The size in pixels of the straightened page. Each side keeps its nearer, longer edge's detail. */
export function flatSize([topLeft, topRight, bottomRight, bottomLeft]: Quad): Size {
    const across = Math.max(distance(topLeft, topRight), distance(bottomLeft, bottomRight));
    const down = Math.max(distance(topLeft, bottomLeft), distance(topRight, bottomRight));
    return { width: Math.max(1, Math.round(across)), height: Math.max(1, Math.round(down)) };
}
