import type { PageText, Word } from "@mortgage/core/reading/page";
import { api, withPage, withPdf } from "../../documents/media/pdfium";
import { heightOf, widthOf, type Box } from "./ink";

/** A word in the page's own points. */
interface Run extends Box {
    text: string;
    /** Clockwise quarter turns. The box is turned back by them. */
    turns: number;
}

/** From fpdf_flatten.h and fpdf_edit.h. */
const AS_DISPLAYED = 0;
const FLATTENED = 1;
const INVISIBLE = 3;
/** What PDFium gives for a hyphen at the end of a line. */
const BREAKING_HYPHEN = 2;
const [PATH, IMAGE, FORM] = [2, 3, 5];

/** A scanner's stamp or a printer's header and footer have fewer words than this. */
const FEW_WORDS = 40;
/** Letters that were turned into outlines are drawn with more strokes than this. */
const MANY_STROKES = 500;
/** In thousandths of the page's width: 24 points on a letter. */
const TITLE_HEIGHT = 40;
const MOST_LETTERS = 30_000;
/** Later pages are not read at all. */
export const MOST_PAGES = 60;

const { pdfium } = api;
/** Where PDFium writes a rectangle. */
const RECT = pdfium.wasmExports.malloc(16);

/** The rectangle that PDFium last wrote, with y running down. */
function lastBox(): Box {
    const heap = pdfium.HEAPF32;
    const at = RECT / 4;
    return { left: heap[at], top: -heap[at + 1], right: heap[at + 2], bottom: -heap[at + 3] };
}

function turnedBack({ left, top, right, bottom }: Box, turns: number): Box {
    if (turns === 0) return { left, top, right, bottom };
    return turnedBack({ left: top, top: -right, right: bottom, bottom: -left }, turns - 1);
}

/** Undefined for text that is hidden or slants like a watermark. Italics lean by up to 20 degrees. */
function turnsOf(text: number, index: number, object: number): number | undefined {
    if (api.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) return undefined;
    const turns = api.FPDFText_GetCharAngle(text, index) / (Math.PI / 2);
    return Math.abs(turns - Math.round(turns)) < 0.24 ? Math.round(turns) % 4 : undefined;
}

/** The letters of a ligature share one box, which is smaller than those beside it. */
function continues(run: Box, box: Box): boolean {
    const isBeside = box.left >= run.left && box.left - run.right < heightOf(box) / 2;
    return isBeside && box.top < run.bottom && box.bottom > run.top;
}

/** Calls into PDFium take most of the time, so what a text object's letters share is asked once. */
function runsOf(page: number): Run[] {
    const text = api.FPDFText_LoadPage(page);
    const length = Math.min(api.FPDFText_CountChars(text), MOST_LETTERS);
    const runs: Run[] = [];
    let run: Run | undefined;
    let shared = { object: 0, turns: undefined as number | undefined, isMapped: true };
    for (let index = 0; index < length; index++) {
        const code = api.FPDFText_GetUnicode(text, index);
        const given =
            code === BREAKING_HYPHEN ? "-" : String.fromCodePoint(Math.min(code, 0x10ffff));
        const object = given.trim() ? api.FPDFText_GetTextObject(text, index) : 0;
        if (object && object !== shared.object) {
            const isMapped = api.FPDFText_HasUnicodeMapError(text, index) !== 1;
            shared = { object, turns: turnsOf(text, index, object), isMapped };
        }
        const { turns, isMapped } = shared;
        if (!object || turns === undefined) {
            run = undefined;
            continue;
        }
        api.FPDFText_GetLooseCharBox(text, index, RECT);
        const box = turnedBack(lastBox(), turns);
        if (run?.turns !== turns || !continues(run, box))
            runs.push((run = Object.assign(box, { text: "", turns })));
        run.text += isMapped ? given : "\ufffd";
        run.right = Math.max(run.right, box.right);
    }
    api.FPDFText_ClosePage(text);
    return runs;
}

function speltIn(words: Word[]): string[] {
    const text = words.map((word) => word.text).join(" ");
    return text.match(/\b(?=[a-z]*[aeiouy])[a-z]{3,}\b/gi)?.filter(isCased) ?? [];
}

function isCased(word: string): boolean {
    return /^(.[a-z]+|[A-Z]+)$/.test(word);
}

function isFigure({ text }: Word): boolean {
    return /^[-+($]*\d[\d,]*\.\d\d\b|^\d\d?\/\d\d?\b/.test(text);
}

/** A font with no table of its letters gives signs, or letters that spell nothing. */
function isGibberish(words: Word[]): boolean {
    const text = words.map((word) => word.text).join(" ");
    const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
    const sound = speltIn(words).length + words.filter(isFigure).length;
    const vowels = count(/[aeiou]/gi) / count(/[a-z]/gi);
    return (
        count(/[\p{C}\ufffd]/gu) > text.length / 4 ||
        (words.length >= FEW_WORDS && (sound < words.length / 20 || vowels < 0.25))
    );
}

function isFilled(path: number): boolean {
    return api.FPDFPath_GetDrawMode(path, RECT, RECT + 4) && pdfium.HEAP32[RECT / 4] !== 0;
}

/** How much of the page is pictures, in square points, and how many strokes its filled shapes have. */
function artOf(objects: number[]): { pictured: number; strokes: number } {
    const art = { pictured: 0, strokes: 0 };
    for (const object of objects) {
        const type = api.FPDFPageObj_GetType(object);
        let isPicture = type === IMAGE;
        if (type === PATH && isFilled(object)) art.strokes += api.FPDFPath_CountSegments(object);
        if (type === FORM) {
            const length = api.FPDFFormObj_CountObjects(object);
            const inner = Array.from({ length }, (_, at) => api.FPDFFormObj_GetObject(object, at));
            const { pictured, strokes } = artOf(inner);
            art.strokes += strokes;
            isPicture = pictured > 0;
        }
        if (isPicture && api.FPDFPageObj_GetBounds(object, RECT, RECT + 12, RECT + 8, RECT + 4))
            art.pictured += widthOf(lastBox()) * heightOf(lastBox());
    }
    return art;
}

/** A title on a picture, or some lines under a logo. A scanner's stamp is short and small. */
function isCover(words: Word[], isFilledByPicture: boolean): boolean {
    const title = speltIn(words.filter((word) => heightOf(word) >= TITLE_HEIGHT));
    const hasLines = !isFilledByPicture && speltIn(words).length >= FEW_WORDS / 5;
    return !words.some(isFigure) && (title.length > 1 || hasLines);
}

/** Whether what the page says is in a picture or a drawing, rather than in these words. */
function needsOcr(page: number, paper: Box, words: Word[], mayBeCover: boolean): boolean {
    if (isGibberish(words)) return true;
    const length = api.FPDFPage_CountObjects(page);
    const objects = Array.from({ length }, (_, at) => api.FPDFPage_GetObject(page, at));
    const area = widthOf(paper) * heightOf(paper);
    // Some scanners hide their text under the picture.
    const top = objects.slice(-1).filter((object) => api.FPDFPageObj_GetType(object) === IMAGE);
    if (artOf(top).pictured > 0.8 * area) return true;
    const isProse = words.filter(({ text }) => /^[a-z]{2}/.test(text)).length >= FEW_WORDS;
    if (isProse || new Set(speltIn(words)).size >= FEW_WORDS) return false;
    const { pictured, strokes } = artOf(objects);
    if (mayBeCover && isCover(words, pictured > 0.6 * area)) return false;
    // Figures that are printed over a picture of their form have no labels of their own.
    if (pictured > 0.6 * area) return true;
    // An id that is pasted onto a page covers a thirteenth of it.
    return words.length < FEW_WORDS && (pictured > 0.06 * area || strokes > MANY_STROKES);
}

function textOf(page: number, mayBeCover: boolean): PageText {
    const runs = runsOf(page);
    const counts = [0, 0, 0, 0];
    for (const run of runs) counts[run.turns] += run.text.length;
    const turns = counts.indexOf(Math.max(...counts));
    api.FPDF_GetPageBoundingBox(page, RECT);
    const paper = turnedBack(lastBox(), turns);
    const unit = 1000 / widthOf(paper);
    const height = heightOf(paper) * unit;
    const words = runs
        .filter((run) => run.turns === turns)
        .map((word) => ({
            confidence: 1,
            text: word.text.normalize("NFKC"),
            left: (word.left - paper.left) * unit,
            top: (word.top - paper.top) * unit,
            right: (word.right - paper.left) * unit,
            bottom: (word.bottom - paper.top) * unit,
        }))
        .filter(
            ({ left, top, right, bottom }) =>
                right > 0 && left < 1000 && bottom > 0 && top < height,
        );
    return needsOcr(page, paper, words, mayBeCover)
        ? { source: "skipped", height, words: [] }
        : { source: "text", height, words };
}

/**
 * Each page's own text, with what was typed into its form fields. A page that needs OCR is
 * `skipped`. A scanner's hidden text is left out, since its mistakes would pass for certain.
 */
export function readPdfText(bytes: Uint8Array): PageText[] {
    return withPdf(bytes, (pdf) => {
        function read(index: number, mayBeCover = false): PageText {
            if (index >= MOST_PAGES) return { source: "skipped", height: 0, words: [] };
            const own = (page: number): PageText => textOf(page, mayBeCover);
            // Flattening turns the answers into the page's text, once it is loaded again.
            const plain = withPage(pdf, index, (page) =>
                api.FPDFPage_Flatten(page, AS_DISPLAYED) === FLATTENED ? undefined : own(page),
            );
            return plain ?? withPage(pdf, index, own);
        }
        const length = api.FPDF_GetPageCount(pdf) - 1;
        const rest = Array.from({ length }, (_, at) => read(at + 1));
        return [read(0, rest[0]?.words.length >= FEW_WORDS), ...rest];
    });
}
