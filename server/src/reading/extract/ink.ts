import type { Raster } from "./raster";

export interface Box {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

/** Ink that hangs together: a letter, a few that touch, a dot, a drawing. */
export interface Blob extends Box {
    label: number;
    area: number;
}

export interface Ink {
    picture: Raster;
    /** For each pixel, its blob's label, `RULE`, or 0 for the ground. */
    labels: Int32Array;
    blobs: Blob[];
    groundAt(x: number, y: number): number;
}

const RULE = -1;
const UNLABELLED = -2;
/** The ground's shade is judged for squares of this many pixels a side. */
const BLOCK = 8;

export const widthOf = ({ left, right }: Box): number => right - left;
export const heightOf = ({ top, bottom }: Box): number => bottom - top;
export const middleOf = ({ top, bottom }: Box): number => (top + bottom) / 2;
export const centerOf = ({ left, right }: Box): number => (left + right) / 2;

/** Each block becomes the lightest, or with a `sign` of -1 the darkest, within two blocks of it. */
function spread(blocks: Uint8Array, columns: number, sign: 1 | -1): Uint8Array {
    return [1, columns, 1, columns].reduce((from, step) => {
        const to = from.slice();
        for (let at = step; at < from.length; at++) {
            if (step === 1 && at % columns === 0) continue;
            if (sign * from[at] > sign * to[at - step]) to[at - step] = from[at];
            if (sign * from[at - step] > sign * to[at]) to[at] = from[at - step];
        }
        return to;
    }, blocks);
}

/** The lightest and the darkest grey of each block. */
function extremesOf({ data, width, height }: Raster, columns: number): [Uint8Array, Uint8Array] {
    const lightest = new Uint8Array(columns * Math.ceil(height / BLOCK));
    const darkest = new Uint8Array(lightest.length).fill(255);
    for (let y = 0, at = 0; y < height; y++) {
        const rowEnd = at + width;
        for (let block = Math.floor(y / BLOCK) * columns; at < rowEnd; block++) {
            let light = lightest[block];
            let dark = darkest[block];
            for (const end = Math.min(at + BLOCK, rowEnd); at < end; at++) {
                if (data[at] > light) light = data[at];
                if (data[at] < dark) dark = data[at];
            }
            lightest[block] = light;
            darkest[block] = dark;
        }
    }
    return [lightest, darkest];
}

/** Marks what is darker than the ground around it, so that a shadow or a tint hides nothing. */
function markInk(picture: Raster): Pick<Ink, "labels" | "groundAt"> {
    const { data, width, height } = picture;
    const columns = Math.ceil(width / BLOCK);
    const [lightest, darkest] = extremesOf(picture, columns);
    const grounds = spread(spread(lightest, columns, 1), columns, -1);
    const inks = spread(darkest, columns, -1);
    // A faded page has no true black.
    const black = darkest.reduce((least, each) => Math.min(least, each), 140);
    const labels = new Int32Array(data.length);
    grounds.forEach((ground, block) => {
        const limit = ground - Math.max(16, 0.22 * (ground - black), 0.42 * (ground - inks[block]));
        if (darkest[block] >= limit) return;
        const left = (block % columns) * BLOCK;
        const top = Math.floor(block / columns) * BLOCK;
        for (let y = top; y < Math.min(top + BLOCK, height); y++) {
            const end = y * width + Math.min(left + BLOCK, width);
            for (let at = y * width + left; at < end; at++)
                if (data[at] < limit) labels[at] = UNLABELLED;
        }
    });
    return {
        labels,
        groundAt: (x, y) => grounds[Math.floor(y / BLOCK) * columns + Math.floor(x / BLOCK)],
    };
}

/** Parts a table's lines from the letters that touch them. */
function markRules(labels: Int32Array, width: number, least: number): void {
    function markFrom(first: number, step: number): void {
        let end = first;
        while (end < labels.length && labels[end] !== 0) end += step;
        if (end - first >= least * step)
            for (let at = first; at < end; at += step) labels[at] = RULE;
    }
    for (let at = 0; at < labels.length; at++) {
        if (labels[at] === 0) continue;
        if (at === 0 || labels[at - 1] === 0) markFrom(at, 1);
        if (at < width || labels[at - width] === 0) markFrom(at, width);
    }
}

/** The dark marks of a picture. Straight strokes of `ruleLength` or more belong to none. */
export function findInk(picture: Raster, ruleLength?: number): Ink {
    const { width } = picture;
    const { labels, groundAt } = markInk(picture);
    if (ruleLength) markRules(labels, width, ruleLength);
    const blobs: Blob[] = [];
    for (let first = 0; (first = labels.indexOf(UNLABELLED, first)) >= 0;) {
        const label = blobs.length + 1;
        const blob = {
            label,
            area: 0,
            left: width,
            top: Math.floor(first / width),
            right: 0,
            bottom: 0,
        };
        for (const seeds = [first]; seeds.length > 0;) {
            const seed = seeds.pop()!;
            if (labels[seed] !== UNLABELLED) continue;
            const y = Math.floor(seed / width);
            const row = y * width;
            let from = seed;
            let to = seed;
            while (from > row && labels[from - 1] === UNLABELLED) from--;
            while (to < row + width && labels[to] === UNLABELLED) to++;
            labels.fill(label, from, to);
            blob.area += to - from;
            blob.left = Math.min(blob.left, from - row);
            blob.right = Math.max(blob.right, to - row);
            blob.bottom = Math.max(blob.bottom, y + 1);
            for (let at = Math.max(row, from - 1); at <= to && at < row + width; at++) {
                if (labels[at - width] === UNLABELLED) seeds.push(at - width);
                if (labels[at + width] === UNLABELLED) seeds.push(at + width);
            }
        }
        blobs.push(blob);
    }
    return { picture, labels, blobs, groundAt };
}

export function median(values: number[]): number {
    return Float64Array.from(values).sort()[values.length >> 1];
}
