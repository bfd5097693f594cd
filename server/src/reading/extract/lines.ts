import { clamp } from "@mortgage/core/scan/geometry";
import {
    centerOf,
    heightOf,
    median,
    middleOf,
    widthOf,
    type Blob,
    type Box,
    type Ink,
} from "./ink";
import type { Raster } from "./raster";

/** Words that stand close together, cut out level, black on white and without what is around them. */
export interface Line extends Box {
    picture: Raster;
    /** Where the picture's left edge is on the page. */
    start: number;
    /** How far it falls for each pixel to the right. Its top and bottom are those at its center. */
    slope: number;
    letters: number;
    /** Between its ink and its ground, in shades of grey. */
    contrast: number;
}

/** A line shorter than so many times its height shows no slope of its own. */
export const LONG = 8;

/** Joins each letter to the chain that ends just before it, at its level and of its size. */
function chainsOf(letters: Blob[]): Blob[][] {
    const chains: { letters: Blob[]; right: number; middle: number; height: number }[] = [];
    let open: typeof chains = [];
    for (const letter of letters.toSorted((one, other) => one.left - other.left)) {
        const [height, middle] = [heightOf(letter), middleOf(letter)];
        open = open.filter((chain) => letter.left - chain.right < 2 * chain.height);
        let [best, least] = [undefined as (typeof chains)[number] | undefined, 0.45];
        for (const chain of open) {
            const taller = Math.max(height, chain.height);
            const offset = Math.abs(middle - chain.middle) / taller;
            if (
                offset < least &&
                taller < 2.2 * Math.min(height, chain.height) &&
                letter.left - chain.right < 1.4 * taller
            )
                [best, least] = [chain, offset];
        }
        if (!best) {
            best = { letters: [], right: 0, middle, height };
            chains.push(best);
            open.push(best);
        }
        best.letters.push(letter);
        best.right = Math.max(best.right, letter.right);
        best.middle += (middle - best.middle) / 3;
        best.height += (height - best.height) / (height > best.height ? 2 : 6);
    }
    return chains.map((chain) => chain.letters);
}

/** The slope of the straight line that fits points best, each given as x, y and its weight. */
export function fit(points: [number, number, number][]): { slope: number; x: number; y: number } {
    const sum = (term: (x: number, y: number) => number): number =>
        points.reduce((total, [x, y, weight]) => total + weight * term(x, y), 0);
    const weight = sum(() => 1) || 1;
    const [meanX, meanY] = [sum((x) => x) / weight, sum((_, y) => y) / weight];
    const slope = sum((x, y) => (x - meanX) * (y - meanY)) / sum((x) => (x - meanX) ** 2);
    return { slope: slope || 0, x: meanX, y: meanY };
}

/** The box around letters once their slope is taken out. */
function bandOf(letters: Blob[]): Box & { slope: number } {
    const [left, right] = [letters[0].left, Math.max(...letters.map((each) => each.right))];
    const isLong = right - left > LONG * median(letters.map(heightOf));
    const slope = isLong
        ? fit(letters.map((each) => [centerOf(each), middleOf(each), 1])).slope
        : 0;
    const drop = (letter: Blob): number => slope * (centerOf(letter) - (left + right) / 2);
    const top = Math.min(...letters.map((each) => each.top - drop(each)));
    return {
        left,
        right,
        slope,
        top,
        bottom: Math.max(...letters.map((each) => each.bottom - drop(each))),
    };
}

/** Undefined if it is no text: the holes in letters of the other shade, or the grain of a table top. */
function cutOut(
    { picture, labels, blobs, groundAt }: Ink,
    letters: Blob[],
    taken: Set<number>,
): Line | undefined {
    const band = bandOf(letters);
    const tall = heightOf(band);
    const [start, margin] = [Math.round(band.left - tall), Math.round(tall * 0.18) + 1];
    const [width, height] = [Math.round(widthOf(band) + 2 * tall), Math.round(tall) + 2 * margin];
    const dropAt = (x: number): number => band.slope * (x - centerOf(band));
    const own = new Map(letters.map(({ label }) => [label, true]));
    /** Dots, commas and dashes are too small to be in a chain. */
    function isOwn(label: number): boolean {
        if (label < 0) return false;
        if (!own.has(label)) {
            const blob = blobs[label - 1];
            const drop = dropAt(centerOf(blob));
            const isInside =
                Math.abs(middleOf(blob) - drop - middleOf(band)) < tall / 2 + margin / 2 &&
                heightOf(blob) < height &&
                blob.left > start &&
                blob.right < start + width;
            own.set(label, isInside && !taken.has(label));
        }
        return own.get(label)!;
    }

    const data = new Uint8Array(width * height);
    const foreign: number[] = [];
    const [inks, grounds] = [new Uint32Array(256), new Uint32Array(256)];
    for (let x = 0; x < width; x++) {
        const column = clamp(start + x, 0, picture.width - 1);
        const first = band.top - margin + dropAt(column);
        const share = first - Math.floor(first);
        const light =
            240 / Math.max(1, groundAt(column, clamp(first + height / 2, 0, picture.height - 1)));
        for (let y = 0; y < height; y++) {
            const at = clamp(Math.floor(first) + y, 0, picture.height - 2) * picture.width + column;
            const grey = Math.min(
                255,
                light * (picture.data[at] * (1 - share) + picture.data[at + picture.width] * share),
            );
            const label = labels[share < 0.5 ? at : at + picture.width];
            data[y * width + x] = grey;
            if (label === 0) grounds[grey | 0]++;
            else if (isOwn(label)) inks[grey | 0]++;
            else foreign.push(y * width + x);
        }
    }
    const [black, white] = [shadeAt(inks, 0.1), shadeAt(grounds, 0.45)];
    const grain = shadeAt(grounds, 0.85) - white;
    if (sumOf(grounds) < 0.55 * data.length || white - black < Math.max(40, 4 * grain))
        return undefined;
    for (let at = 0; at < data.length; at++)
        data[at] = clamp((255 * (data[at] - black)) / (white - black), 0, 255);
    for (const at of foreign)
        data[at] = data[at - 1] = data[at + 1] = data[at - width] = data[at + width] = 255;
    const marks = [...own].filter(([, isIn]) => isIn).map(([label]) => blobs[label - 1]);
    for (const { label } of marks) taken.add(label);
    // Tesseract reads a mark into an empty margin.
    const from = Math.max(start, Math.min(...marks.map(({ left }) => left)) - margin);
    const to = Math.min(start + width, Math.max(...marks.map(({ right }) => right)) + margin);
    const cut = new Uint8Array((to - from) * height);
    for (let y = 0; y < height; y++)
        cut.set(data.subarray(y * width + from - start, y * width + to - start), y * (to - from));
    return {
        ...band,
        start: from,
        letters: letters.length,
        contrast:
            ((white - black) / 240) *
            groundAt(centerOf(band), clamp(middleOf(band), 0, picture.height - 1)),
        picture: { data: cut, width: to - from, height },
    };
}

function sumOf(counts: Uint32Array): number {
    return counts.reduce((sum, count) => sum + count);
}

/** The grey that this share of the counted pixels is darker than. */
function shadeAt(counts: Uint32Array, share: number): number {
    let left = share * sumOf(counts);
    return counts.findIndex((count) => (left -= count) <= 0);
}

export function linesOf(ink: Ink, letterHeight: number, leastLetters: number): Line[] {
    const isLetter = (blob: Blob): boolean =>
        heightOf(blob) >= Math.max(6, letterHeight / 3) &&
        heightOf(blob) <= 8 * letterHeight &&
        widthOf(blob) <= 16 * heightOf(blob) &&
        (heightOf(blob) < 1.5 * letterHeight || widthOf(blob) > heightOf(blob) / 6) &&
        blob.area >= 0.13 * widthOf(blob) * heightOf(blob);
    /** Of one or two marks, most are specks or what is left of a table's lines. */
    const mayStandAlone = (blob: Blob): boolean =>
        heightOf(blob) >= 0.65 * letterHeight &&
        heightOf(blob) <= 5 * letterHeight &&
        widthOf(blob) >= 0.4 * heightOf(blob) &&
        blob.area < 0.85 * widthOf(blob) * heightOf(blob);
    const taken = new Set<number>();
    const lines: Line[] = [];
    // A long chain takes in the commas and broken letters that made short ones of their own.
    const chains = chainsOf(ink.blobs.filter(isLetter)).sort(
        (one, other) => other.length - one.length,
    );
    for (const chain of chains)
        if (chain.length > 2) for (const { label } of chain) taken.add(label);
    for (const chain of chains) {
        if (chain.length < leastLetters) break;
        if (chain.length <= 2 && chain.some(({ label }) => taken.has(label))) continue;
        if (chain.length <= 2 && !chain.some(mayStandAlone)) continue;
        const line = cutOut(ink, chain, taken);
        if (line) lines.push(line);
    }
    return lines;
}
