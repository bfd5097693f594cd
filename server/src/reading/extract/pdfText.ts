import type { PageText, Word } from "@mortgage/core/reading/page";
import { api, withPage, withPdf } from "../../documents/media/pdfium";
import { heightOf, widthOf, type Box } from "./ink";

interface Letter extends Box {
    text: string;
    /** Clockwise quarter turns, or a fraction for a slanting watermark. */
    turns: number;
    isHidden: boolean;
}

/** From fpdf_flatten.h and fpdf_edit.h. */
const AS_DISPLAYED = 0;
const FLATTENED = 1;
const INVISIBLE = 3;
const [PATH, IMAGE, FORM] = [2, 3, 5];

/** A scanner's stamp or a printer's header and footer have fewer words than this. */
const FEW_WORDS = 40;
/** Letters that were turned into outlines are drawn with more strokes than this. */
const MANY_STROKES = 500;
const MOST_LETTERS = 30_000;
/** Later pages are not read at all. */
export const MOST_PAGES = 60;

const { pdfium } = api;
/** Where PDFium writes a rectangle. */
const RECT = pdfium.wasmExports.malloc(16);

/** The rectangle that PDFium last wrote, with y running down. */
function lastBox(): Box {
    const [left, top, right, bottom] = pdfium.HEAPF32.subarray(RECT / 4, RECT / 4 + 4);
    return { left, top: -top, right, bottom: -bottom };
}

function turnedBack({ left, top, right, bottom }: Box, turns: number): Box {
    if (turns === 0) return { left, top, right, bottom };
    return turnedBack({ left: top, top: -right, right: bottom, bottom: -left }, turns - 1);
}

/** PDFium gives the angle of the letter's stem, so italics lean by up to 20 degrees. */
function turnsOf(radians: number): number {
    const turns = radians / (Math.PI / 2);
    return Math.abs(turns - Math.round(turns)) < 0.24 ? Math.round(turns) % 4 : turns;
}

function lettersOf(page: number): Letter[] {
    const text = api.FPDFText_LoadPage(page);
    const length = Math.min(api.FPDFText_CountChars(text), MOST_LETTERS);
    const letters = Array.from({ length }, (_, index) => {
        api.FPDFText_GetLooseCharBox(text, index, RECT);
        const isMapped = api.FPDFText_HasUnicodeMapError(text, index) !== 1;
        const code =
            api.FPDFText_IsHyphen(text, index) === 1 ? 0x2d : api.FPDFText_GetUnicode(text, index);
        return {
            ...lastBox(),
            text: isMapped && code <= 0x10ffff ? String.fromCodePoint(code) : "\ufffd",
            turns: turnsOf(api.FPDFText_GetCharAngle(text, index)),
            isHidden:
                api.FPDFTextObj_GetTextRenderMode(api.FPDFText_GetTextObject(text, index)) ===
                INVISIBLE,
        };
    });
    api.FPDFText_ClosePage(text);
    return letters;
}

function wordsOf(letters: Letter[], turns: number): Word[] {
    const words: Word[] = [];
    let word: Word | undefined;
    for (const letter of letters) {
        if (letter.turns !== turns || letter.isHidden || !letter.text.trim()) {
            word = undefined;
            continue;
        }
        const box = turnedBack(letter, turns);
        const reach = heightOf(box) / 2;
        // The letters of a ligature share one box, which is smaller than those beside it.
        if (
            word &&
            box.left >= word.left &&
            box.left - word.right < reach &&
            box.top < word.bottom &&
            box.bottom > word.top
        ) {
            word.text += letter.text;
            word.right = Math.max(word.right, box.right);
        } else words.push((word = { ...box, text: letter.text, confidence: 1 }));
    }
    return words;
}

/** A font with no table of its letters gives signs, or letters that spell nothing. */
function isGibberish(words: Word[]): boolean {
    const text = words.map((word) => word.text).join(" ");
    const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
    const spelt = count(
        /\b(?=[a-z]*[aeiouy])(?:[A-Za-z][a-z]{2,})\b|\b(?=[A-Z]*[AEIOUY])[A-Z]{3,}\b/g,
    );
    const vowels = count(/[aeiou]/gi) / count(/[a-z]/gi);
    return (
        count(/[\p{C}\ufffd]/gu) > text.length / 4 ||
        (words.length >= FEW_WORDS && (spelt < words.length / 20 || vowels < 0.25))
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

/** Whether what the page says is in a picture or a drawing, rather than in these words. */
function needsOcr(page: number, paper: Box, words: Word[]): boolean {
    if (isGibberish(words)) return true;
    const length = api.FPDFPage_CountObjects(page);
    const objects = Array.from({ length }, (_, at) => api.FPDFPage_GetObject(page, at));
    const area = widthOf(paper) * heightOf(paper);
    // Some scanners hide their text under the picture.
    const top = objects.slice(-1).filter((object) => api.FPDFPageObj_GetType(object) === IMAGE);
    if (artOf(top).pictured > 0.8 * area) return true;
    if (words.filter(({ text }) => /^[a-z]{2}/.test(text)).length >= FEW_WORDS) return false;
    const { pictured, strokes } = artOf(objects);
    // Figures that are printed over a picture of their form have no labels of their own.
    if (pictured > 0.6 * area) return true;
    // An id that is pasted onto a page covers a thirteenth of it.
    return words.length < FEW_WORDS && (pictured > 0.06 * area || strokes > MANY_STROKES);
}

function textOf(page: number): PageText {
    const letters = lettersOf(page);
    const counts = [0, 1, 2, 3].map(
        (turns) => letters.filter((each) => each.turns === turns && each.text.trim()).length,
    );
    const turns = counts.indexOf(Math.max(...counts));
    api.FPDF_GetPageBoundingBox(page, RECT);
    const paper = turnedBack(lastBox(), turns);
    const unit = 1000 / widthOf(paper);
    const height = heightOf(paper) * unit;
    const words = wordsOf(letters, turns)
        .map((word) => ({
            ...word,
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
    return needsOcr(page, paper, words)
        ? { source: "skipped", height, words: [] }
        : { source: "text", height, words };
}

/**
 * Each page's own text, with what was typed into its form fields. A page that needs OCR is
 * `skipped`. A scanner's hidden text is left out, since its mistakes would pass for certain.
 */
export function readPdfText(bytes: Uint8Array): PageText[] {
    return withPdf(bytes, (pdf) =>
        Array.from({ length: api.FPDF_GetPageCount(pdf) }, (_, index): PageText => {
            if (index >= MOST_PAGES) return { source: "skipped", height: 0, words: [] };
            // Flattening turns the answers into the page's text, once it is loaded again.
            const plain = withPage(pdf, index, (page) =>
                api.FPDFPage_Flatten(page, AS_DISPLAYED) === FLATTENED ? undefined : textOf(page),
            );
            return plain ?? withPage(pdf, index, textOf);
        }),
    );
}
