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

interface Voter extends WeightedPoint {
    angle: number;
}

const MOST_LINES = 36;
/** Wood grain or ruled paper must not use up every line on one direction. */
const MOST_ALIKE = 13;
const ALIKE = Math.cos(Math.PI / 12);
const ANGLES = 90;
const ANGLE_SPREAD = 3;
const OFFSET_STEP = 2;
const FEWEST_VOTES = 6;
const WEAKEST_VOTER = 0.25;
const BACKER_SPREAD = 9;

const COSINES = Float32Array.from({ length: ANGLES }, (_, i) => Math.cos((i * Math.PI) / ANGLES));
const SINES = Float32Array.from({ length: ANGLES }, (_, i) => Math.sin((i * Math.PI) / ANGLES));

/** The photo's straight edges, best first: a Hough transform in which a pixel backs one line only. */
export function findLines(edges: Edges): Line[] {
    const reach = Math.hypot(edges.width, edges.height);
    const offsets = Math.ceil((2 * reach) / OFFSET_STEP) + 2;
    const votes = new Float32Array(ANGLES * offsets);
    const vote = (voter: Voter, weight: number): void => {
        for (let turned = -ANGLE_SPREAD; turned <= ANGLE_SPREAD; turned++) {
            const angle = (voter.angle + turned + ANGLES) % ANGLES;
            const place = (voter.x * COSINES[angle] + voter.y * SINES[angle] + reach) / OFFSET_STEP;
            const below = place | 0;
            votes[angle * offsets + below] += weight * (1 - place + below);
            votes[angle * offsets + below + 1] += weight * (place - below);
        }
    };
    const byAngle: Voter[][] = Array.from({ length: ANGLES }, () => []);
    for (const voter of votersOf(edges)) {
        vote(voter, voter.weight);
        byAngle[voter.angle].push(voter);
    }
    let cells: number[] = [];
    for (let cell = 0; cell < votes.length; cell++) {
        if (votes[cell] >= FEWEST_VOTES) cells.push(cell);
    }

    const lines: Line[] = [];
    while (lines.length < MOST_LINES && cells.length > 0) {
        const peak = cells.reduce((best, cell) => (votes[cell] > votes[best] ? cell : best));
        const angle = Math.floor(peak / offsets);
        const offset = (peak % offsets) * OFFSET_STEP - reach;
        const rough = { nx: COSINES[angle], ny: SINES[angle], offset };
        const near: Voter[] = [];
        for (let turned = -BACKER_SPREAD; turned <= BACKER_SPREAD; turned++) {
            near.push(...backersOf(rough, byAngle[(angle + turned + ANGLES) % ANGLES], 6));
        }
        const line = fitLine(backersOf(rough, near, 2)) ?? rough;
        const backers = backersOf(line, near, 2);
        lines.push(fitLine(backers) ?? line);
        for (const voter of backers) {
            vote(voter, -voter.weight);
            voter.weight = 0;
        }
        votes[peak] = 0;
        const isAlike = (nx: number, ny: number): boolean =>
            Math.abs(nx * line.nx + ny * line.ny) > ALIKE;
        if (lines.filter(({ nx, ny }) => isAlike(nx, ny)).length >= MOST_ALIKE) {
            COSINES.forEach((nx, full) => {
                if (isAlike(nx, SINES[full])) votes.fill(0, full * offsets, (full + 1) * offsets);
            });
        }
        cells = cells.filter((cell) => votes[cell] >= FEWEST_VOTES);
    }
    return lines;
}

function votersOf({ width, strength, acrossX, acrossY }: Edges): Voter[] {
    const voters: Voter[] = [];
    for (let at = 0; at < strength.length; at++) {
        if (strength[at] < WEAKEST_VOTER) continue;
        voters.push({
            x: (at % width) + 0.5,
            y: Math.floor(at / width) + 0.5,
            weight: strength[at] * strength[at],
            angle:
                Math.round((Math.atan2(acrossY[at], acrossX[at]) / Math.PI + 1) * ANGLES) % ANGLES,
        });
    }
    return voters;
}

function backersOf({ nx, ny, offset }: Line, voters: Voter[], within: number): Voter[] {
    return voters.filter(
        ({ x, y, weight }) => weight > 0 && Math.abs(x * nx + y * ny - offset) <= within,
    );
}

/** The line nearest to the points, by least squares, or null when there are too few. */
export function fitLine(points: WeightedPoint[]): Line | null {
    if (points.length < 4) return null;
    let total = 0;
    let meanX = 0;
    let meanY = 0;
    for (const { x, y, weight } of points) {
        total += weight;
        meanX += weight * x;
        meanY += weight * y;
    }
    meanX /= total;
    meanY /= total;
    let shared = 0;
    let wider = 0;
    for (const { x, y, weight } of points) {
        shared += weight * (x - meanX) * (y - meanY);
        wider += weight * ((x - meanX) ** 2 - (y - meanY) ** 2);
    }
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
