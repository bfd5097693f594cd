import type { PageText, Word } from "@mortgage/core/reading/page";
import type { Sharp } from "sharp";
import { centerOf, findInk, heightOf, middleOf, widthOf, type Box } from "./ink";
import { layoutOf } from "./layout";
import { fit, linesOf, LONG, type Line } from "./lines";
import { negative, pictureOf, rasterOf, scaled, upsideDown, type Raster } from "./raster";
import { confidenceOf, expectLetters, readLines, textOf, type LineWord } from "./tesseract";

/** Pixels in which the text is looked for, and at most in which it is read. */
const [GLANCE_AREA, MOST_AREA] = [2.5e6, 7e6];
/** In pixels. Larger letters read no better. */
const LETTER_HEIGHT = 14;
/** More than the densest form has. Past it, the shortest lines are left out. */
const MOST_LETTERS = 9000;
/** Print with less confidence than this, all told, is not made out. */
const LEGIBLE = 0.5;

interface Page extends Raster {
    letterHeight: number;
}

type ReadLine = Line & { words: LineWord[] };

/** The page with its lines level and its letters of a good size. Undefined if it shows no text. */
async function levelled(whole: Raster): Promise<Page | undefined> {
    const area = whole.width * whole.height;
    const glanceScale = Math.min(1, Math.sqrt(GLANCE_AREA / area));
    const glance = await scaled(whole, glanceScale);
    const dark = layoutOf(findInk(glance).blobs);
    const light = dark && dark.share > 0.5 ? undefined : layoutOf(findInk(negative(glance)).blobs);
    const layout = (light?.letters ?? 0) > (dark?.letters ?? 0) ? light : dark;
    if (!layout) return undefined;
    expectLetters(layout.letters);
    const letterHeight = layout.letterHeight / glanceScale;
    // It never shrinks past the glance, where smaller print than most may still be made out.
    const wanted = Math.min(
        Math.max(LETTER_HEIGHT / letterHeight, glanceScale),
        Math.sqrt(MOST_AREA / area),
        3,
    );
    const scale = Math.abs(wanted - 1) < 0.15 ? 1 : wanted;
    const sized = scale === glanceScale ? glance : await scaled(whole, scale);
    const quarters = Math.round(layout.degrees / 90) * 90;
    const degrees = Math.abs(layout.degrees - quarters) < 0.25 ? quarters : layout.degrees;
    const page =
        degrees === 0
            ? sized
            : await rasterOf(pictureOf(sized).rotate(-degrees, { background: "white" }));
    return { ...page, letterHeight: letterHeight * scale };
}

/** Dark on light and light on dark, the longest first. */
function findLines(page: Page): Line[] {
    const { letterHeight } = page;
    const ruleLength = 5 * letterHeight;
    const dark = linesOf(findInk(page, ruleLength), letterHeight, 1);
    const light = linesOf(findInk(negative(page), ruleLength), letterHeight, 3);
    let room = MOST_LETTERS;
    return [...dark, ...light.filter(({ contrast }) => contrast > 50)]
        .sort((one, other) => other.letters - one.letters)
        .filter(({ picture }) => (room -= (2.5 * picture.width) / picture.height) > 0);
}

async function read(lines: Line[], isTurned: boolean): Promise<ReadLine[]> {
    const words = await readLines(
        lines.map(({ picture }) => (isTurned ? upsideDown(picture) : picture)),
    );
    return lines.map((line, index) => ({ ...line, words: words[index] }));
}

function legibilityOf(lines: ReadLine[]): number {
    return confidenceOf(lines.flatMap(({ words }) => words));
}

/** Tries a few lines both ways up, and reads the rest the better way. */
async function readUpright(lines: Line[]): Promise<{ found: ReadLine[]; isTurned: boolean }> {
    const sample = lines
        .toSorted((one, other) => Math.abs(one.letters - 16) - Math.abs(other.letters - 16))
        .slice(0, 8);
    const upright = await read(sample, false);
    const turned = legibilityOf(upright) > 0.8 ? [] : await read(sample, true);
    const isTurned = legibilityOf(turned) > legibilityOf(upright);
    const rest = await read(
        lines.filter((line) => !sample.includes(line)),
        isTurned,
    );
    return { found: [...(isTurned ? turned : upright), ...rest], isTurned };
}

function overlap(one: Box, other: Box): boolean {
    const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
    const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
    return (
        across > Math.min(widthOf(one), widthOf(other)) / 2 &&
        down > Math.min(heightOf(one), heightOf(other)) * 0.7
    );
}

/** Leaves out what was read into specks, drawings and the gaps between letters of the other shade. */
function withoutNoise(lines: ReadLine[]): ReadLine[] {
    // On a blurred page, the doubtful words are what shows that it is.
    const least = legibilityOf(lines) > LEGIBLE ? LEGIBLE : 0;
    const worth = ({ words }: ReadLine): number => confidenceOf(words) ** 2 * textOf(words).length;
    const likely = lines.filter(
        ({ words, letters }) =>
            /\d\d/.test(textOf(words)) ||
            confidenceOf(words) >= (letters > 2 && textOf(words).length > 1 ? least : least * 1.7),
    );
    return likely.filter(
        (line) => !likely.some((other) => overlap(line, other) && worth(other) > worth(line)),
    );
}

/**
 * In a photo taken at an angle the rows fan out, and a figure would seem to stand beside the wrong
 * label. This gives the height at which a line's row crosses the middle of the page.
 */
function rowFinder(lines: Line[], { width }: Raster): (line: Line) => number {
    const long = lines.filter((line) => widthOf(line) > LONG * heightOf(line));
    const heights = long.map(middleOf);
    const fan = fit(
        long.map((line) => [middleOf(line), line.slope, Math.min(line.letters, 60) ** 3]),
    );
    const change = Math.max(...heights) - Math.min(...heights) > width / 6 ? fan.slope : 0;
    return (line) =>
        middleOf(line) - (fan.y + change * (middleOf(line) - fan.x)) * (centerOf(line) - width / 2);
}

/** Reads a picture of a page, whichever way it lies. One with no text costs no OCR. */
export async function recognize(picture: Sharp): Promise<PageText> {
    const whole = await rasterOf(picture.flatten({ background: "white" }));
    const page = await levelled(whole);
    if (!page) return { source: "ocr", height: (1000 * whole.height) / whole.width, words: [] };
    const { found, isTurned } = await readUpright(findLines(page));
    const lines = withoutNoise(found);
    const rowOf = rowFinder(lines, page);
    const unit = 1000 / page.width;
    const words = lines.flatMap((line) => {
        const top = (isTurned ? page.height - rowOf(line) : rowOf(line)) - heightOf(line) / 2;
        const start = isTurned ? page.width - line.start - line.picture.width : line.start;
        return line.words.map((word): Word => ({
            ...word,
            left: (start + word.left) * unit,
            right: (start + word.right) * unit,
            top: top * unit,
            bottom: (top + heightOf(line)) * unit,
        }));
    });
    return { source: "ocr", height: page.height * unit, words };
}
