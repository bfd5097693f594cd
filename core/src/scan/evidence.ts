import { area, type Point, type Quad, type Size } from "./geometry";
import type { Outline } from "./outlines";
import { project, type Projection, projectionOnto } from "./perspective";
import { type Planes, PRINT_INK } from "./planes";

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

/** A pixel's paper, and from 0 to 1 the print on it. */
interface Sample extends Colour {
    print: number;
}

/** What lies along one side, whichever outline it is part of. */
interface Rim extends Record<"contrast" | "brighter" | "lightOut" | "print" | "ruled", number> {
    insides: Sample[];
    outsides: Sample[];
}

type Spot = { x: number; y: number };

const RIM_SAMPLES = 12;
const RIM_DEPTH = 4;
const GRID = 6;
const PRINT_SPOTS = 120;
const FULL_INK = 2 * PRINT_INK;
const ZOOMS = [0.7, 1, 1.5];

/** Prepares what all outlines of one photo share, and returns the measure of one outline. */
export function evidenceIn(planes: Planes): (outline: Outline) => Evidence {
    const { width, height } = planes;
    const white = whiteLevel(planes);
    const spots = printSpots(planes, white);
    const rims = new Map<Point, Map<Point, Rim>>();
    function rimBetween(from: Point, to: Point): Rim {
        const known = rims.get(from) ?? new Map<Point, Rim>();
        const rim = known.get(to) ?? rimOf(from, to, planes);
        rims.set(from, known.set(to, rim));
        return rim;
    }
    return ({ corners, sides }) => {
        const projection = projectionOnto(corners);
        const { within, colour, print } = gridWithin(projection, planes);
        const middle = project(projection, 0.5, 0.5);
        const seen = sides.filter((side) => !side.isBorder).length;
        const worst = seen === 0 ? 0 : Infinity;
        const found: Evidence = {
            backing: 0,
            worstBacking: worst,
            endBacking: 0,
            overrun: 0,
            contrast: 0,
            worstContrast: worst,
            brighterInside: 0,
            paperWithin: likeness(within, colour),
            paperAtRim: 0,
            paperOutside: 0,
            paperOutsideWorst: 0,
            whiteness: (colour.light - Math.hypot(colour.red, colour.yellow) / 2) / white,
            printEnclosed: countEnclosed(corners, spots) / PRINT_SPOTS,
            printDensity: Math.sqrt(print),
            printAtRim: 0,
            inkOnSides: 0,
            whiteOutside: 0,
            darkerInside: 0,
            size: Math.log(area(corners) / (width * height)) / 3,
            offCentre: Math.hypot(middle[0] / width - 0.5, middle[1] / height - 0.5),
            skew: skewOf(projection, planes),
            borderSides: 1 - seen / 4,
            runsThrough: seen === 2 && sides[0].isBorder === sides[2].isBorder ? 1 : 0,
            wholePhoto: seen === 0 ? 1 : 0,
            printAllOver: seen === 0 ? spreadOf(spots, planes) : 0,
        };
        sides.forEach((side, i) => {
            const rim = rimBetween(corners[i], corners[(i + 1) % 4]);
            found.paperAtRim += likeness(rim.insides, colour) / 4;
            found.printAtRim += rim.print / 4;
            if (side.isBorder) return;
            const paperOut = likeness(rim.outsides, colour);
            found.backing += side.backing / 4;
            found.worstBacking = Math.min(found.worstBacking, side.backing);
            found.endBacking += side.endBacking / 4;
            found.overrun += side.overrun / 4;
            found.contrast += rim.contrast / 4;
            found.worstContrast = Math.min(found.worstContrast, rim.contrast);
            found.brighterInside += rim.brighter / 4;
            found.paperOutside += paperOut / 4;
            found.paperOutsideWorst = Math.max(found.paperOutsideWorst, paperOut);
            found.inkOnSides += rim.ruled / 4;
            found.whiteOutside += Math.max(0, rim.lightOut / white) ** 4 / 4;
            found.darkerInside += Math.max(0, -rim.brighter) / 4;
        });
        return found;
    };
}

function quantile(values: Float32Array, share: number): number {
    return values.sort()[Math.floor(values.length * share)];
}

function whiteLevel({ paper }: Planes): number {
    const counts = new Uint16Array(256);
    for (let at = 0; at < paper.length; at += 37) counts[paper[at]]++;
    let level = 255;
    for (let above = counts[level]; above < (0.03 * paper.length) / 37 && level > 1;)
        above += counts[--level];
    return level;
}

/** Null outside the photo. */
function sampleAt(planes: Planes, x: number, y: number): Sample | null {
    if (x < 0 || y < 0 || x >= planes.width || y >= planes.height) return null;
    const at = (y | 0) * planes.width + (x | 0);
    const hueAt = (y >> 1) * planes.hueWidth + (x >> 1);
    const light = planes.paper[at];
    const print = (light - planes.luma[at]) / FULL_INK;
    return {
        light,
        red: planes.red[hueAt],
        yellow: planes.yellow[hueAt],
        print: print < 1 ? print : 1,
    };
}

/** An even sample of the dark marks that lie on something pale. */
function printSpots({ marks, paper, yellow, width, hueWidth }: Planes, white: number): Spot[] {
    const pale: number[] = [];
    for (let i = 0, all = marks.length; i < all; i++) {
        const at = marks[i];
        const y = (at / width) | 0;
        const tint = yellow[(y >> 1) * hueWidth + ((at - y * width) >> 1)];
        if (paper[at] - (tint < 0 ? -tint : tint) / 2 > 0.6 * white) pale.push(at);
    }
    const count = Math.min(PRINT_SPOTS, pale.length >> 1);
    return Array.from({ length: count }, (_, i) => {
        const at = pale[Math.floor((i * pale.length) / count)];
        return { x: at % width, y: Math.floor(at / width) };
    });
}

function spreadOf(spots: Spot[], { width, height }: Size): number {
    const cells = spots.map(
        ({ x, y }) => Math.floor((y / height) * GRID) * GRID + Math.floor((x / width) * GRID),
    );
    return new Set(cells).size / (GRID * GRID);
}

function countEnclosed(corners: Quad, spots: Spot[]): number {
    const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
    let count = 0;
    for (let i = 0, all = spots.length; i < all; i++) {
        const { x, y } = spots[i];
        if (
            (x1 - x0) * (y - y0) >= (y1 - y0) * (x - x0) &&
            (x2 - x1) * (y - y1) >= (y2 - y1) * (x - x1) &&
            (x3 - x2) * (y - y2) >= (y3 - y2) * (x - x2) &&
            (x0 - x3) * (y - y3) >= (y0 - y3) * (x - x3)
        )
            count++;
    }
    return count;
}

const LIGHTS = new Float32Array(GRID * GRID);
const REDS = new Float32Array(GRID * GRID);
const YELLOWS = new Float32Array(GRID * GRID);

/** An even spread of samples in an outline, with their middle colour and their mean print. */
function gridWithin(
    { a, b, c, d, e, f, g, h }: Projection,
    planes: Planes,
): { within: Sample[]; colour: Colour; print: number } {
    const { width, height } = planes;
    const within: Sample[] = [];
    let print = 0;
    for (let i = 0; i < GRID * GRID; i++) {
        const u = ((i % GRID) + 0.5) / GRID;
        const v = (i + 0.5) / (GRID * GRID);
        const w = g * u + h * v + 1;
        const x = ((a * u + b * v + c) / w) | 0;
        const y = ((d * u + e * v + f) / w) | 0;
        const row = y < 0 ? 0 : y < height ? y : height - 1;
        const sample = sampleAt(planes, x < 0 ? 0 : x < width ? x : width - 1, row)!;
        within.push(sample);
        print += sample.print;
        LIGHTS[i] = sample.light;
        REDS[i] = sample.red;
        YELLOWS[i] = sample.yellow;
    }
    const colour = {
        light: quantile(LIGHTS, 0.6),
        red: quantile(REDS, 0.5),
        yellow: quantile(YELLOWS, 0.5),
    };
    return { within, colour, print: print / within.length };
}

/** From 0 to 1, on average. Brightness may differ more than hue, since light falls unevenly on a page. */
function likeness(samples: Colour[], { light, red, yellow }: Colour): number {
    const leeway = 0.2 * light + 5;
    const all = samples.length;
    let total = 0;
    for (let i = 0; i < all; i++) {
        const sample = samples[i];
        const lighter = (sample.light - light) / leeway;
        const redder = sample.red - red;
        const yellower = sample.yellow - yellow;
        total += 1 / (1 + lighter * lighter + (redder * redder + yellower * yellower) / (18 * 18));
    }
    return total / (all || 1);
}

function rimOf(from: Point, to: Point, planes: Planes): Rim {
    const { abs, sqrt } = Math;
    const dx = to[0] - from[0];
    const dy = to[1] - from[1];
    const depth = RIM_DEPTH / sqrt(dx * dx + dy * dy);
    const insides: Sample[] = [];
    const outsides: Sample[] = [];
    let contrast = 0,
        brighter = 0,
        lightOut = 0,
        print = 0,
        ruled = 0;
    for (let i = 1; i <= RIM_SAMPLES; i++) {
        const x = from[0] + (dx * i) / (RIM_SAMPLES + 1);
        const y = from[1] + (dy * i) / (RIM_SAMPLES + 1);
        const inside = sampleAt(planes, x - dy * depth, y + dx * depth);
        if (!inside) continue;
        insides.push(inside);
        print += inside.print;
        const outside =
            sampleAt(planes, x + dy * depth, y - dx * depth) ??
            sampleAt(planes, x + (dy * depth) / 3, y - (dx * depth) / 3);
        if (!outside) continue;
        outsides.push(outside);
        const light = inside.light - outside.light;
        const red = inside.red - outside.red;
        const yellow = inside.yellow - outside.yellow;
        const change = sqrt(light * light + red * red + yellow * yellow);
        contrast += change / (change + 20);
        brighter += light / (abs(light) + 12);
        lightOut += outside.light - (abs(outside.red) + abs(outside.yellow)) / 3;
        ruled += sampleAt(planes, x, y)!.print;
    }
    const pairs = outsides.length || 1;
    return {
        insides,
        outsides,
        contrast: contrast / pairs,
        brighter: brighter / pairs,
        lightOut: lightOut / pairs,
        ruled: ruled / pairs,
        print: print / (insides.length || 1),
    };
}

/** The cosine of the corner that the shape has in space, under the lens that makes it squarest. */
function skewOf({ a, b, d, e, g, h }: Projection, { width, height }: Size): number {
    const acrossX = a - (g * width) / 2;
    const acrossY = d - (g * height) / 2;
    const downX = b - (h * width) / 2;
    const downY = e - (h * height) / 2;
    const cosines = ZOOMS.map((zoom) => {
        const focus = zoom * Math.max(width, height);
        const product = acrossX * downX + acrossY * downY + g * h * focus * focus;
        const lengths =
            Math.hypot(acrossX, acrossY, g * focus) * Math.hypot(downX, downY, h * focus);
        return Math.abs(product) / lengths;
    });
    return Math.min(...cosines);
}
