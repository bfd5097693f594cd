import type { Edges } from "./edges";
import type { Point } from "./geometry";

/** The points (x, y) with x·nx + y·ny = offset, where (nx, ny) is a unit vector. */
export interface Line {
    nx: number;
    ny: number;
    offset: number;
}

export interface WeightedPoint {
    x: number;
    y: number;
    weight: number;
}

/** One of the angles that a line may have, in a ring with the others. */
interface Direction {
    nx: number;
    ny: number;
    /** Where its votes begin. */
    row: number;
    voters: Voter[];
    next: Direction;
}

interface Voter extends WeightedPoint {
    /** The first of the directions that it votes for. */
    first: Direction;
}

const MOST_LINES = 36;
/** Wood grain or ruled paper must not use up every line on one direction. */
const MOST_ALIKE = 13;
const ALIKE = Math.cos(Math.PI / 12);
const ANGLES = 90;
const ANGLE_SPREAD = 3;
const OFFSET_STEP = 2;
const FEWEST_VOTES = 6;
const BACKER_SPREAD = 9;
/** Cells with this share of the most votes are watched, and the rest left until those have fallen. */
const LEADING = 0.7;

/** The photo's straight edges, best first: a Hough transform in which a pixel backs one line only. */
export function findLines(edges: Edges): Line[] {
    const reach = Math.hypot(edges.width, edges.height);
    const offsets = Math.ceil((2 * reach) / OFFSET_STEP) + 2;
    const votes = new Float32Array(ANGLES * offsets);
    const directions = directionsWithVoters(edges, offsets);
    for (const { voters } of directions) vote(votes, voters, reach, 1);
    const nextPeak = peaksIn(votes);

    const lines: Line[] = [];
    for (let peak = nextPeak(); peak >= 0 && lines.length < MOST_LINES; peak = nextPeak()) {
        const angle = Math.floor(peak / offsets);
        const offset = (peak % offsets) * OFFSET_STEP - reach;
        const rough = { nx: directions[angle].nx, ny: directions[angle].ny, offset };
        const near: Voter[] = [];
        for (let turned = -BACKER_SPREAD; turned <= BACKER_SPREAD; turned++) {
            backersOf(rough, directions[(angle + turned + ANGLES) % ANGLES].voters, 6, near);
        }
        const line = fitLine(backersOf(rough, near, 2)) ?? rough;
        const backers = backersOf(line, near, 2);
        lines.push(fitLine(backers) ?? line);
        vote(votes, backers, reach, -1);
        votes[peak] = 0;
        const isAlike = ({ nx, ny }: Line | Direction): boolean =>
            Math.abs(nx * line.nx + ny * line.ny) > ALIKE;
        if (lines.filter(isAlike).length >= MOST_ALIKE) {
            for (const { row } of directions.filter(isAlike)) votes.fill(0, row, row + offsets);
        }
    }
    return lines;
}

function directionsWithVoters(edges: Edges, offsets: number): Direction[] {
    const { width, strength, acrossX, acrossY, strong } = edges;
    const { atan2, cos, sin, PI } = Math;
    const directions = Array.from({ length: ANGLES }, (_, i) => {
        const angle = (i * PI) / ANGLES;
        return {
            nx: cos(angle),
            ny: sin(angle),
            row: i * offsets,
            voters: [] as Voter[],
        } as Direction;
    });
    directions.forEach((direction, i) => (direction.next = directions[(i + 1) % ANGLES]));
    for (let i = 0; i < strong.length; i++) {
        const at = strong[i];
        const y = (at / width) | 0;
        const stands = strength[at];
        const angle = ((atan2(acrossY[at], acrossX[at]) / PI) * ANGLES + 0.5) | 0;
        directions[angle % ANGLES].voters.push({
            x: at - y * width + 0.5,
            y: y + 0.5,
            weight: stands * stands,
            first: directions[(angle + ANGLES - ANGLE_SPREAD) % ANGLES],
        });
    }
    return directions;
}

/** With a `sign` of -1 their votes are taken back, and they have none from then on. */
function vote(votes: Float32Array, voters: Voter[], reach: number, sign: 1 | -1): void {
    for (let i = 0; i < voters.length; i++) {
        const voter = voters[i];
        const { x, y } = voter;
        const weight = sign * voter.weight;
        if (sign < 0) voter.weight = 0;
        for (let left = 2 * ANGLE_SPREAD, way = voter.first; left >= 0; left--, way = way.next) {
            const place = way.row + (x * way.nx + y * way.ny + reach) / OFFSET_STEP;
            const below = place | 0;
            const share = weight * (place - below);
            votes[below] += weight - share;
            votes[below + 1] += share;
        }
    }
}

/** Gives the cell with the most votes each time it is asked, or -1. Votes may only fall meanwhile. */
function peaksIn(votes: Float32Array): () => number {
    let cells: number[] = [];
    for (let cell = 0, all = votes.length; cell < all; cell++) {
        if (votes[cell] >= FEWEST_VOTES) cells.push(cell);
    }
    let leaders: number[] = [];
    let floor = Infinity;
    return () => {
        const leader = highest(votes, leaders, floor);
        if (leader >= 0) return leader;
        cells = atLeast(votes, cells, FEWEST_VOTES);
        const peak = highest(votes, cells, FEWEST_VOTES);
        if (peak < 0) return peak;
        floor = Math.max(FEWEST_VOTES, LEADING * votes[peak]);
        leaders = atLeast(votes, cells, floor);
        return peak;
    };
}

function atLeast(votes: Float32Array, cells: number[], floor: number): number[] {
    const kept: number[] = [];
    for (let i = 0, all = cells.length; i < all; i++) {
        const cell = cells[i];
        if (votes[cell] >= floor) kept.push(cell);
    }
    return kept;
}

function highest(votes: Float32Array, cells: number[], floor: number): number {
    let best = -1;
    for (let i = cells.length - 1, most = floor; i >= 0; i--) {
        const count = votes[cells[i]];
        if (count < most) continue;
        most = count;
        best = cells[i];
    }
    return best;
}

function backersOf(
    { nx, ny, offset }: Line,
    voters: Voter[],
    within: number,
    found: Voter[] = [],
): Voter[] {
    for (let i = 0, all = voters.length; i < all; i++) {
        const voter = voters[i];
        const away = voter.x * nx + voter.y * ny - offset;
        if (away <= within && away >= -within && voter.weight > 0) found.push(voter);
    }
    return found;
}

/** The line nearest to the points, by least squares, or null when there are too few. */
export function fitLine(points: WeightedPoint[]): Line | null {
    if (points.length < 4) return null;
    let total = 0,
        sumX = 0,
        sumY = 0,
        sumShared = 0,
        sumWider = 0;
    for (let i = 0; i < points.length; i++) {
        const { x, y, weight } = points[i];
        total += weight;
        sumX += weight * x;
        sumY += weight * y;
        sumShared += weight * x * y;
        sumWider += weight * (x * x - y * y);
    }
    const meanX = sumX / total;
    const meanY = sumY / total;
    const shared = sumShared - sumX * meanY;
    const wider = sumWider - sumX * meanX + sumY * meanY;
    const direction = Math.atan2(2 * shared, wider) / 2;
    const nx = -Math.sin(direction);
    const ny = Math.cos(direction);
    return { nx, ny, offset: meanX * nx + meanY * ny };
}

/** Where two lines meet. Parallel ones give a point that is not finite. */
export function crossing(a: Line, b: Line): Point {
    const sine = a.nx * b.ny - a.ny * b.nx;
    return [(a.offset * b.ny - b.offset * a.ny) / sine, (b.offset * a.nx - a.offset * b.nx) / sine];
}
