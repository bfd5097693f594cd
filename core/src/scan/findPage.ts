import { findEdges } from "./edges";
import { evidenceIn, type Evidence } from "./evidence";
import { clamp, isPageShape, mapQuad, type Quad } from "./geometry";
import { findLines } from "./lines";
import { findOutlines } from "./outlines";
import { splitPlanes, type Pixels } from "./planes";
import { refineCorners } from "./refine";
import { WEIGHTS } from "./weights";

const KINDS = Object.keys(WEIGHTS) as (keyof Evidence)[];

/**
 * The corners of the page in a photo whose long side is `FINDER_SIDE`, as fractions of the photo.
 * Null when no outline is more convincing than the whole photo.
 */
export function findPage(photo: Pixels): Quad | null {
    const planes = splitPlanes(photo);
    const edges = findEdges(planes);
    const evidenceFor = evidenceIn(planes);
    let best = null;
    let bestScore = -Infinity;
    for (const outline of findOutlines(findLines(edges), edges)) {
        const evidence = evidenceFor(outline);
        const score = KINDS.reduce((total, kind) => total + WEIGHTS[kind] * evidence[kind], 0);
        if (score > bestScore) [best, bestScore] = [outline, score];
    }
    if (!best || best.sides.every((side) => side.isBorder)) return null;
    const corners = mapQuad(refineCorners(best, edges), ([x, y]) => [
        clamp(x / photo.width, 0, 1),
        clamp(y / photo.height, 0, 1),
    ]);
    return isPageShape(corners) ? fromTopLeft(corners) : null;
}

/** Starts the list at the side that points most nearly to the right, so the page is turned least. */
function fromTopLeft(corners: Quad): Quad {
    const rightward = corners.map(([x], i) => {
        const [next, opposite, last] = [1, 2, 3].map((ahead) => corners[(i + ahead) % 4]);
        const dx = next[0] - x + opposite[0] - last[0];
        const dy = next[1] - corners[i][1] + opposite[1] - last[1];
        return dx / Math.hypot(dx, dy);
    });
    const first = rightward.indexOf(Math.max(...rightward));
    return mapQuad(corners, (_, i) => corners[(first + i) % 4]);
}
