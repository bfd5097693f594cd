import type { Edges } from "./edges";
import { area, clamp, turn, type Point, type Quad } from "./geometry";
import { crossing, type Line } from "./lines";
import { pixelAt } from "./planes";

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

const MOST_OUTLINES = 140;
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
    const meetings = tracks.map((a) => tracks.map((b) => cornerOf(a, b, edges)));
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
        for (let c = a + 1; c < tracks.length; c++) {
            const rungs = [];
            for (let b = a + 1; b < tracks.length; b++) {
                if (meetings[a][b] && meetings[c][b] && sideOn(b, a, c)) rungs.push(b);
            }
            for (const b of rungs) {
                for (const d of rungs) {
                    if (b === d) continue;
                    if (turn(meetings[a][d]!, meetings[a][b]!, meetings[c][b]!) <= 0) continue;
                    const first = sideOn(a, d, b);
                    const third = first && sideOn(c, d, b);
                    if (!first || !third) continue;
                    const corners = [
                        meetings[a][d],
                        meetings[a][b],
                        meetings[c][b],
                        meetings[c][d],
                    ];
                    const sides = [first, sideOn(b, a, c)!, third, sideOn(d, a, c)!];
                    const merit = meritOf(corners as Quad, sides, width * height);
                    if (merit > 0) found.push({ corners: corners as Quad, sides, merit });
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
    const [x, y] = crossing(a, b);
    return Math.max(-x, -y, x - width, y - height) > CORNER_REACH ? null : [x, y];
}

function follow(line: Line, edges: Edges, isBorder: boolean): Track {
    const { nx, ny, offset } = line;
    const reach = Math.ceil(Math.hypot(edges.width, edges.height)) + 2 * CORNER_REACH;
    const totals = new Float32Array(2 * reach + 1);
    for (let i = 0; i < 2 * reach; i++) {
        const x = nx * offset - ny * (i - reach);
        const y = ny * offset + nx * (i - reach);
        const isSeen = !isBorder && pixelAt(edges, x, y) >= 0;
        totals[i + 1] = totals[i] + (isSeen ? strengthNear(x, y, line, edges) : UNSEEN_BACKING);
    }
    return { nx, ny, offset, isBorder, totals };
}

/** Paper curls, so an edge counts a little way off the line too, as long as it runs the same way. */
function strengthNear(x: number, y: number, { nx, ny }: Line, edges: Edges): number {
    let best = 0;
    for (let off = -2; off <= 2; off++) {
        const at = pixelAt(edges, x + off * nx, y + off * ny);
        if (at < 0 || edges.strength[at] <= best) continue;
        const agreement = (edges.acrossX[at] * nx + edges.acrossY[at] * ny) ** 2;
        best = Math.max(best, edges.strength[at] * agreement ** 4 * (1 - 0.04 * off * off));
    }
    return best;
}

function sideBetween(track: Track, one: Point, other: Point): Side | null {
    const { nx, ny, totals, isBorder } = track;
    const middle = (totals.length - 1) / 2;
    const first = Math.round(middle + one[1] * nx - one[0] * ny);
    const second = Math.round(middle + other[1] * nx - other[0] * ny);
    const start = Math.min(first, second);
    const end = Math.max(first, second);
    if (end - start < SHORTEST_SIDE) return null;
    const backing = (totals[end] - totals[start]) / (end - start);
    if (backing < LEAST_BACKING) return null;
    const onFrom = (from: number): number => {
        const at = clamp(from, 0, totals.length - 1 - PAST_END);
        return (totals[at + PAST_END] - totals[at]) / PAST_END;
    };
    return {
        isBorder,
        backing,
        endBacking: (onFrom(start + 1) + onFrom(end - 1 - PAST_END)) / 2,
        overrun: (onFrom(start - 3 - PAST_END) + onFrom(end + 3)) / 2,
    };
}
