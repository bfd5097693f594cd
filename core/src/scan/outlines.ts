import type { Edges } from "./edges";
import { area, clamp, turn, type Point, type Quad } from "./geometry";
import { crossing, type Line } from "./lines";

/** A stretch of a line between two corners. */
export interface Side {
    /** It lies on the photo's own border, where a page that runs out of the picture is cut. */
    isBorder: boolean;
    /** From 0 to 1: how much of an edge there is along it, near its ends, and on past its ends. */
    backing: number;
    endBacking: number;
    overrun: number;
}

/** Four lines that could be a page. Side i runs clockwise from corner i, in pixels. */
export interface Outline {
    corners: Quad;
    sides: Side[];
}

interface Track extends Line {
    isBorder: boolean;
    /** The running total of edge strength along the line, one entry a pixel. */
    totals: Float32Array;
}

/** A side that joins two opposite lines. */
interface Rung {
    line: number;
    side: Side;
    from: Point;
    to: Point;
}

const MOST_OUTLINES = 60;
const SHORTEST_SIDE = 24;
const LEAST_BACKING = 0.15;
const LEAST_PAGE_SHARE = 0.04;
/** How far outside the photo a corner may be, in pixels. */
const CORNER_REACH = 24;
const SQUAREST_MISS = Math.cos(Math.PI / 4);
const PAST_END = 12;
/** What is assumed where the photo cannot show an edge. */
const UNSEEN_BACKING = 0.35;

/** The best-backed four-sided shapes among the lines and the photo's border. */
export function findOutlines(lines: Line[], edges: Edges): Outline[] {
    const { width, height } = edges;
    const border = [
        { nx: 0, ny: 1, offset: 0 },
        { nx: 1, ny: 0, offset: width },
        { nx: 0, ny: 1, offset: height },
        { nx: 1, ny: 0, offset: 0 },
    ];
    const tracks = [...border, ...lines].map((line, i) => follow(line, edges, i < border.length));
    const meetings: (Point | null)[][] = tracks.map(() => []);
    for (let a = 0; a < tracks.length; a++) {
        for (let b = 0; b <= a; b++)
            meetings[b][a] = meetings[a][b] = cornerOf(tracks[a], tracks[b], edges);
    }
    const known: (Side | null | undefined)[] = new Array(tracks.length ** 3);
    const sideOn = (line: number, from: number, to: number): Side | null => {
        const key = (line * tracks.length + from) * tracks.length + to;
        if (known[key] === undefined) {
            known[key] = sideBetween(tracks[line], meetings[line][from]!, meetings[line][to]!);
        }
        return known[key];
    };

    const found: (Outline & { merit: number })[] = [];
    for (let a = 0; a < tracks.length; a++) {
        const onA = meetings[a];
        const crossers = tracks.map((_, b) => b).filter((b) => b > a && onA[b]);
        for (let c = a + 1; c < tracks.length; c++) {
            const onC = meetings[c];
            const rungs: Rung[] = [];
            for (let i = 0; i < crossers.length; i++) {
                const line = crossers[i];
                const side = onC[line] && sideOn(line, a, c);
                if (side) rungs.push({ line, side, from: onA[line]!, to: onC[line]! });
            }
            for (let i = 0; i < rungs.length; i++) {
                for (let j = 0; j < i; j++) {
                    const first = sideOn(a, rungs[j].line, rungs[i].line);
                    const third = first && sideOn(c, rungs[j].line, rungs[i].line);
                    if (!first || !third) continue;
                    const isClockwise = turn(rungs[j].from, rungs[i].from, rungs[i].to) > 0;
                    const b = rungs[isClockwise ? i : j];
                    const d = rungs[isClockwise ? j : i];
                    const corners: Quad = [d.from, b.from, b.to, d.to];
                    const sides = [first, b.side, third, d.side];
                    const merit = meritOf(corners, sides, width * height);
                    if (merit > 0) found.push({ corners, sides, merit });
                }
            }
        }
    }
    const isWhole = ({ sides }: Outline): boolean => sides.every((side) => side.isBorder);
    return found
        .sort((one, other) => other.merit - one.merit)
        .filter((outline, rank) => rank < MOST_OUTLINES || isWhole(outline));
}

/** A quick first judgement, good enough to keep the true page among the outlines. Zero rules one out. */
function meritOf(corners: Quad, sides: Side[], photoArea: number): number {
    const share = area(corners) / photoArea;
    if (share < LEAST_PAGE_SHARE) return 0;
    let merit = Math.sqrt(share);
    for (let i = 0; i < 4; i++) {
        if (turn(corners[i], corners[(i + 1) % 4], corners[(i + 2) % 4]) <= 0) return 0;
        merit += sides[i].backing + (sides[i].endBacking - sides[i].overrun) / 2;
    }
    return merit;
}

function cornerOf(a: Line, b: Line, { width, height }: Edges): Point | null {
    if (Math.abs(a.nx * b.nx + a.ny * b.ny) > SQUAREST_MISS) return null;
    const corner = crossing(a, b);
    const outside = Math.max(-corner[0], -corner[1], corner[0] - width, corner[1] - height);
    return outside > CORNER_REACH ? null : corner;
}

/** Paper curls, so an edge counts a little way off the line too, as long as it runs the same way. */
function follow({ nx, ny, offset }: Line, edges: Edges, isBorder: boolean): Track {
    const { width, height, strength, acrossX, acrossY } = edges;
    const reach = Math.ceil(Math.hypot(width, height)) + 2 * CORNER_REACH;
    const totals = new Float32Array(2 * reach + 1);
    let x = nx * offset + ny * reach;
    let y = ny * offset - nx * reach;
    for (let i = 1, total = 0; i <= 2 * reach; i++, x -= ny, y += nx) {
        const isSeen = !isBorder && x >= 0 && y >= 0 && x < width && y < height;
        let best = isSeen ? 0 : UNSEEN_BACKING;
        const isDeep = x > 2 && y > 2 && x < width - 2 && y < height - 2;
        for (let off = isSeen ? -2 : 3; off <= 2; off++) {
            const nearX = x + off * nx;
            const nearY = y + off * ny;
            if (!isDeep && (nearX < 0 || nearY < 0 || nearX >= width || nearY >= height)) continue;
            const at = (nearY | 0) * width + (nearX | 0);
            const stands = strength[at];
            if (stands <= best) continue;
            let agreement = acrossX[at] * nx + acrossY[at] * ny;
            agreement *= agreement;
            agreement *= agreement;
            const counts = stands * agreement * agreement * (1 - 0.04 * off * off);
            if (counts > best) best = counts;
        }
        totals[i] = total += best;
    }
    return { nx, ny, offset, isBorder, totals };
}

function sideBetween(track: Track, one: Point, other: Point): Side | null {
    const { nx, ny, totals, isBorder } = track;
    const middle = totals.length / 2;
    const first = (middle + one[1] * nx - one[0] * ny) | 0;
    const second = (middle + other[1] * nx - other[0] * ny) | 0;
    const start = first < second ? first : second;
    const end = first + second - start;
    if (end - start < SHORTEST_SIDE) return null;
    const backing = (totals[end] - totals[start]) / (end - start);
    if (backing < LEAST_BACKING) return null;
    return {
        isBorder,
        backing,
        endBacking: (onFrom(totals, start + 1) + onFrom(totals, end - 1 - PAST_END)) / 2,
        overrun: (onFrom(totals, start - 3 - PAST_END) + onFrom(totals, end + 3)) / 2,
    };
}

function onFrom(totals: Float32Array, from: number): number {
    const at = clamp(from, 0, totals.length - 1 - PAST_END);
    return (totals[at + PAST_END] - totals[at]) / PAST_END;
}
