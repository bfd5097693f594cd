import { findEdges } from "./edges";
import { evidenceIn, type Evidence } from "./evidence";
import { clamp, isPageShape, mapQuad, startingAt, type Quad } from "./geometry";
import { findLines } from "./lines";
import { findOutlines, type Outline } from "./outlines";
import { overlap } from "./overlap";
import { splitPlanes, type Pixels } from "./planes";
import { refineCorners } from "./refine";
import { WEIGHTS } from "./weights";

type Scored = Outline & { score: number; evidence: Evidence };

const KINDS = Object.keys(WEIGHTS) as (keyof Evidence)[];
const CLEAR_CONTRAST = 0.4;
const FINALISTS = 16;
/** An outline that scores this much under the best has too little weight to sway anything. */
const HOPELESS = 5;
const LEAST_AGREEMENT = 0.4;

/**
 * The corners of the page in a photo whose long side is `FINDER_SIDE`, as fractions of the photo.
 * Null when the page fills the photo, or no outline is convincing.
 */
export function findPage(photo: Pixels): Quad | null {
    const planes = splitPlanes(photo);
    const edges = findEdges(planes);
    const evidenceFor = evidenceIn(planes);
    const scored = findOutlines(findLines(edges), edges).map((outline) => {
        const evidence = evidenceFor(outline);
        const score = KINDS.reduce((total, kind) => total + WEIGHTS[kind] * evidence[kind], 0);
        return { ...outline, score, evidence };
    });
    const best = consensusOf(scored);
    if (!best || best.evidence.wholePhoto) return null;
    // With no print in it and no clear edge, it is wood grain or a shadow.
    if (best.evidence.printEnclosed === 0 && best.evidence.contrast < CLEAR_CONTRAST) return null;
    const corners = mapQuad(refineCorners(best, edges), ([x, y]) => [
        clamp(x / photo.width, 0, 1),
        clamp(y / photo.height, 0, 1),
    ]);
    return isPageShape(corners) ? fromTopLeft(corners) : null;
}

/**
 * The outline with the best expected overlap. One page gives many outlines that differ by a hair
 * and share its odds, so the highest single score can lose to their agreement.
 */
function consensusOf(scored: Scored[]): Scored | null {
    const finalists = scored
        .sort((a, b) => b.score - a.score)
        .filter(({ score }, rank) => rank < FINALISTS && score > scored[0].score - HOPELESS);
    const odds = finalists.map(({ score }) => Math.exp(score - finalists[0].score));
    const agreement = [...odds];
    for (let i = 0; i < finalists.length; i++) {
        for (let j = 0; j < i; j++) {
            const shared = overlap(finalists[i].corners, finalists[j].corners) ** 2;
            agreement[i] += odds[j] * shared;
            agreement[j] += odds[i] * shared;
        }
    }
    const most = Math.max(...agreement);
    const isSure = most >= LEAST_AGREEMENT * odds.reduce((a, b) => a + b, 0);
    return isSure ? finalists[agreement.indexOf(most)] : null;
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
    return startingAt(corners, first);
}
