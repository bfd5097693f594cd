import type { Edges } from "./edges";
import { distance, mapQuad, type Point, type Quad } from "./geometry";
import { crossing, fitLine, type Line, type WeightedPoint } from "./lines";
import type { Outline } from "./outlines";
import { pixelAt } from "./planes";

const SEARCH = 4;
const FARTHEST_MOVE = 7;
/** Paper is seldom flat, so a corner is placed by the part of each side that is near it. */
const NEAR_PART = 0.45;

/** Moves each corner to where the page's real edges meet, to a fraction of a pixel. */
export function refineCorners({ corners, sides }: Outline, edges: Edges): Quad {
    return mapQuad(corners, (corner, i) => {
        const before = (i + 3) % 4;
        const moved = crossing(
            edgeFrom(corner, corners[before], sides[before].isBorder, edges),
            edgeFrom(corner, corners[(i + 1) % 4], sides[i].isBorder, edges),
        );
        return distance(corner, moved) < FARTHEST_MOVE ? moved : corner;
    });
}

function edgeFrom(corner: Point, toward: Point, isBorder: boolean, edges: Edges): Line {
    const length = distance(corner, toward);
    const nx = (corner[1] - toward[1]) / length;
    const ny = (toward[0] - corner[0]) / length;
    const rough = { nx, ny, offset: corner[0] * nx + corner[1] * ny };
    if (isBorder) return rough;

    const crest: WeightedPoint[] = [];
    for (let along = 2; along < length * NEAR_PART; along++) {
        const point = crestNear(corner[0] + ny * along, corner[1] - nx * along, rough, edges);
        if (point) crest.push(point);
    }
    if (crest.length < (length * NEAR_PART) / 2) return rough;
    return [3, 1.5, 1].reduce((line, within) => {
        const close = crest.filter(
            ({ x, y }) => Math.abs(x * line.nx + y * line.ny - line.offset) < within,
        );
        return close.length > crest.length / 2 ? (fitLine(close) ?? line) : line;
    }, rough);
}

function crestNear(x: number, y: number, { nx, ny }: Line, edges: Edges): WeightedPoint | null {
    let best: WeightedPoint | null = null;
    for (let off = -SEARCH; off <= SEARCH; off++) {
        const at = pixelAt(edges, x + off * nx, y + off * ny);
        if (at < 0 || edges.strength[at] === 0) continue;
        const agreement = (edges.acrossX[at] * nx + edges.acrossY[at] * ny) ** 4;
        const weight = edges.strength[at] * agreement * (1 - 0.015 * off * off);
        if (weight > (best?.weight ?? 0.2)) {
            best = { x: (at % edges.width) + 0.5, y: Math.floor(at / edges.width) + 0.5, weight };
        }
    }
    return best;
}
