import type { Point } from "./geometry";
import type { Projection } from "./perspective";
import { type Planes, PRINT_INK } from "./planes";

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
export interface Rim extends Record<
    "contrast" | "brighter" | "lightOut" | "print" | "ruled",
    number
> {
    insides: Sample[];
    outsides: Sample[];
}

const RIM_SAMPLES = 12;
const RIM_DEPTH = 4;
export const GRID = 6;
const FULL_INK = 2 * PRINT_INK;

function quantile(values: Float32Array, share: number): number {
    return values.sort()[Math.floor(values.length * share)];
}

export function whiteLevel({ paper }: Planes): number {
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

const LIGHTS = new Float32Array(GRID * GRID);
const REDS = new Float32Array(GRID * GRID);
const YELLOWS = new Float32Array(GRID * GRID);

/** An even spread of samples in an outline, with their middle colour and their mean print. */
export function gridWithin(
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
export function likeness(samples: Colour[], { light, red, yellow }: Colour): number {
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

export function rimOf(from: Point, to: Point, planes: Planes): Rim {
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
