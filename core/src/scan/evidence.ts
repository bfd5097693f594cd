import { area, clamp, type Point, type Quad, type Size } from "./geometry";
import type { Outline } from "./outlines";
import { project, projectionOnto } from "./perspective";
import { pixelAt, type Planes } from "./planes";

/** What speaks for or against an outline being the page. Each is roughly between -1 and 1. */
export interface Evidence {
    /** Edge strength along the sides, along the worst side, at the corners and on past them. */
    backing: number;
    worstBacking: number;
    endBacking: number;
    overrun: number;
    /** The change of colour across the sides, and across the worst side. */
    contrast: number;
    worstContrast: number;
    brighterInside: number;
    /** How much has the colour of the outline's middle: within it, just inside it, just outside it. */
    paperWithin: number;
    paperAtRim: number;
    paperOutside: number;
    paperOutsideWorst: number;
    whiteness: number;
    /** The share of the photo's print that is enclosed, and how much print lies on the margin. */
    printEnclosed: number;
    printDensity: number;
    printAtRim: number;
    /** A ruled line along the sides, and white beyond them: a table on the page, not the page. */
    inkOnSides: number;
    whiteOutside: number;
    darkerInside: number;
    size: number;
    offCentre: number;
    /** How far it is from any rectangle seen through a phone's lens. */
    skew: number;
    borderSides: number;
    /** It runs out of the photo at both ends, as a long receipt does. */
    runsThrough: number;
    wholePhoto: number;
    /** For the whole photo: how much of it has print, as a page that fills the frame does. */
    printAllOver: number;
}

interface Colour {
    light: number;
    red: number;
    yellow: number;
}

type Rim = Record<
    "contrast" | "brighter" | "paperIn" | "paperOut" | "lightOut" | "print" | "ruled",
    number
>;

const RIM_SAMPLES = 12;
const RIM_DEPTH = 4;
const GRID = 6;
const PRINT_SPOTS = 120;
const PRINT_INK = 18;

/** Prepares what all outlines of one photo share, and returns the measure of one outline. */
export function evidenceIn(planes: Planes): (outline: Outline) => Evidence {
    const { width, height } = planes;
    const white = whiteLevel(planes);
    const spots = printSpots(planes, white);
    return ({ corners, sides }) => {
        const within = gridWithin(corners, planes);
        const colour = middleColour(within, planes);
        const rims = corners.map((from, i) => rimOf(from, corners[(i + 1) % 4], colour, planes));
        const seenSides = sides.filter((side) => !side.isBorder);
        const seenRims = rims.filter((_, i) => !sides[i].isBorder);
        const middle = project(projectionOnto(corners), 0.5, 0.5);
        return {
            backing: sum(seenSides, (side) => side.backing) / 4,
            worstBacking: least(seenSides, (side) => side.backing),
            endBacking: sum(seenSides, (side) => side.endBacking) / 4,
            overrun: sum(seenSides, (side) => side.overrun) / 4,
            contrast: sum(seenRims, (rim) => rim.contrast) / 4,
            worstContrast: least(seenRims, (rim) => rim.contrast),
            brighterInside: sum(seenRims, (rim) => rim.brighter) / 4,
            paperWithin: sum(within, (at) => likeness(at, colour, planes)) / within.length,
            paperAtRim: sum(rims, (rim) => rim.paperIn) / 4,
            paperOutside: sum(seenRims, (rim) => rim.paperOut) / 4,
            paperOutsideWorst: -least(seenRims, (rim) => -rim.paperOut),
            whiteness: (colour.light - Math.hypot(colour.red, colour.yellow) / 2) / white,
            printEnclosed: sum(spots, (spot) => (encloses(corners, spot) ? 1 : 0)) / PRINT_SPOTS,
            printDensity: Math.sqrt(sum(within, (at) => printAt(at, planes)) / within.length),
            printAtRim: sum(rims, (rim) => rim.print) / 4,
            inkOnSides: sum(seenRims, (rim) => rim.ruled) / 4,
            whiteOutside: sum(seenRims, (rim) => Math.max(0, rim.lightOut / white) ** 4) / 4,
            darkerInside: sum(seenRims, (rim) => Math.max(0, -rim.brighter)) / 4,
            size: Math.log(area(corners) / (width * height)) / 3,
            offCentre: Math.hypot(middle[0] / width - 0.5, middle[1] / height - 0.5),
            skew: skewOf(corners, planes),
            borderSides: 1 - seenSides.length / 4,
            runsThrough: seenSides.length === 2 && sides[0].isBorder === sides[2].isBorder ? 1 : 0,
            wholePhoto: seenSides.length === 0 ? 1 : 0,
            printAllOver: seenSides.length === 0 ? spreadOf(spots, planes) : 0,
        };
    };
}

function sum<Item>(items: Item[], value: (item: Item) => number): number {
    let total = 0;
    for (const item of items) total += value(item);
    return total;
}

function least<Item>(items: Item[], value: (item: Item) => number): number {
    return items.length === 0 ? 0 : Math.min(...items.map(value));
}

function quantile(values: number[], share: number): number {
    return Float32Array.from(values).sort()[Math.floor(values.length * share)];
}

function whiteLevel({ paper }: Planes): number {
    const sample = [];
    for (let at = 0; at < paper.length; at += 37) sample.push(paper[at]);
    return Math.max(1, quantile(sample, 0.97));
}

function printAt(at: number, { ink }: Planes): number {
    return Math.min(1, ink[at] / (2 * PRINT_INK));
}

/** An even sample of the dark marks that lie on something pale. */
function printSpots({ ink, paper, yellow, width }: Planes, white: number): Point[] {
    const marks: number[] = [];
    for (let at = 0; at < ink.length; at++) {
        if (ink[at] > PRINT_INK && paper[at] - Math.abs(yellow[at]) / 2 > 0.6 * white)
            marks.push(at);
    }
    const count = Math.min(PRINT_SPOTS, marks.length >> 1);
    return Array.from({ length: count }, (_, i) => {
        const at = marks[Math.floor((i * marks.length) / count)];
        return [at % width, Math.floor(at / width)];
    });
}

function spreadOf(spots: Point[], { width, height }: Size): number {
    const cells = spots.map(
        ([x, y]) => Math.floor((y / height) * GRID) * GRID + Math.floor((x / width) * GRID),
    );
    return new Set(cells).size / (GRID * GRID);
}

function encloses(corners: Quad, spot: Point): boolean {
    for (let i = 0; i < 4; i++) {
        const a = corners[i];
        const b = corners[(i + 1) % 4];
        if ((b[0] - a[0]) * (spot[1] - a[1]) < (b[1] - a[1]) * (spot[0] - a[0])) return false;
    }
    return true;
}

function gridWithin(corners: Quad, { width, height }: Size): number[] {
    const projection = projectionOnto(corners);
    const pixels = [];
    for (let i = 0; i < GRID * GRID; i++) {
        const point = project(projection, ((i % GRID) + 0.5) / GRID, (i + 0.5) / (GRID * GRID));
        pixels.push(
            (clamp(point[1], 0, height - 1) | 0) * width + (clamp(point[0], 0, width - 1) | 0),
        );
    }
    return pixels;
}

function middleColour(pixels: number[], { paper, red, yellow }: Planes): Colour {
    const of = (plane: Float32Array, share: number): number =>
        quantile(
            pixels.map((at) => plane[at]),
            share,
        );
    return { light: of(paper, 0.6), red: of(red, 0.5), yellow: of(yellow, 0.5) };
}

/** From 0 to 1. Brightness may differ more than hue, since light falls unevenly on a page. */
function likeness(at: number, colour: Colour, { paper, red, yellow }: Planes): number {
    const light = (paper[at] - colour.light) / (0.2 * colour.light + 5);
    const hue = ((red[at] - colour.red) ** 2 + (yellow[at] - colour.yellow) ** 2) / 18 ** 2;
    return 1 / (1 + light * light + hue);
}

function rimOf(from: Point, to: Point, colour: Colour, planes: Planes): Rim {
    const { paper, red, yellow } = planes;
    const dx = to[0] - from[0];
    const dy = to[1] - from[1];
    const depth = RIM_DEPTH / Math.sqrt(dx * dx + dy * dy);
    const rim = {
        contrast: 0,
        brighter: 0,
        paperIn: 0,
        paperOut: 0,
        lightOut: 0,
        print: 0,
        ruled: 0,
    };
    let insides = 0;
    let pairs = 0;
    for (let i = 0; i < RIM_SAMPLES; i++) {
        const x = from[0] + (dx * (i + 1)) / (RIM_SAMPLES + 1);
        const y = from[1] + (dy * (i + 1)) / (RIM_SAMPLES + 1);
        const inside = pixelAt(planes, x - dy * depth, y + dx * depth);
        if (inside < 0) continue;
        insides++;
        rim.paperIn += likeness(inside, colour, planes);
        rim.print += printAt(inside, planes);
        let outside = pixelAt(planes, x + dy * depth, y - dx * depth);
        if (outside < 0) outside = pixelAt(planes, x + (dy * depth) / 3, y - (dx * depth) / 3);
        if (outside < 0) continue;
        pairs++;
        const light = paper[inside] - paper[outside];
        const hue = (red[inside] - red[outside]) ** 2 + (yellow[inside] - yellow[outside]) ** 2;
        const change = Math.sqrt(light * light + hue);
        rim.contrast += change / (change + 20);
        rim.brighter += light / (Math.abs(light) + 12);
        rim.paperOut += likeness(outside, colour, planes);
        rim.lightOut += paper[outside] - (Math.abs(red[outside]) + Math.abs(yellow[outside])) / 3;
        rim.ruled += printAt(pixelAt(planes, x, y), planes);
    }
    return {
        contrast: rim.contrast / (pairs || 1),
        brighter: rim.brighter / (pairs || 1),
        paperOut: rim.paperOut / (pairs || 1),
        lightOut: rim.lightOut / (pairs || 1),
        ruled: rim.ruled / (pairs || 1),
        paperIn: rim.paperIn / (insides || 1),
        print: rim.print / (insides || 1),
    };
}

/** The cosine of the corner that the shape has in space, under the lens that makes it squarest. */
function skewOf(corners: Quad, { width, height }: Size): number {
    const { a, b, d, e, g, h } = projectionOnto(corners);
    const acrossX = a - (g * width) / 2;
    const acrossY = d - (g * height) / 2;
    const downX = b - (h * width) / 2;
    const downY = e - (h * height) / 2;
    return least([0.7, 1, 1.5], (zoom) => {
        const focus = zoom * Math.max(width, height);
        const product = acrossX * downX + acrossY * downY + g * h * focus * focus;
        const lengths =
            Math.hypot(acrossX, acrossY, g * focus) * Math.hypot(downX, downY, h * focus);
        return Math.abs(product) / lengths;
    });
}
