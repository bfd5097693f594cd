import type { PageText, Word } from "@mortgage/core/reading/page";
import { api, withPage, withPdf } from "../../documents/media/pdfium";

type Box = Pick<Word, "left" | "top" | "right" | "bottom">;

interface Letter extends Box {
    text: string;
    /** Clockwise quarter turns. */
    turns: number;
}

/** From fpdf_flatten.h. */
const AS_DISPLAYED = 0;
const FLATTENED = 1;

const { pdfium } = api;
/** Where PDFium writes a rectangle. */
const RECT = pdfium.wasmExports.malloc(16);

/** The rectangle that PDFium last wrote, with y running down. */
function lastBox(): Box {
    const [left, top, right, bottom] = pdfium.HEAPF32.subarray(RECT / 4, RECT / 4 + 4);
    return { left, top: -top, right, bottom: -bottom };
}

function turnedBack(box: Box, turns: number): Box {
    const { left, top, right, bottom } = box;
    if (turns === 0) return { left, top, right, bottom };
    return turnedBack({ left: top, top: -right, right: bottom, bottom: -left }, turns - 1);
}

function lettersOf(page: number): Letter[] {
    const text = api.FPDFText_LoadPage(page);
    const letters = Array.from({ length: api.FPDFText_CountChars(text) }, (_, index) => {
        api.FPDFText_GetLooseCharBox(text, index, RECT);
        return {
            ...lastBox(),
            text: String.fromCodePoint(api.FPDFText_GetUnicode(text, index)),
            turns: Math.round(api.FPDFText_GetCharAngle(text, index) / (Math.PI / 2)) % 4,
        };
    });
    api.FPDFText_ClosePage(text);
    return letters;
}

function wordsOf(letters: Letter[], turns: number): Word[] {
    const words: Word[] = [];
    let word: Word | undefined;
    for (const letter of letters) {
        if (letter.turns !== turns || /\s/.test(letter.text)) {
            word = undefined;
            continue;
        }
        const box = turnedBack(letter, turns);
        const reach = (box.bottom - box.top) / 2;
        if (
            word &&
            Math.abs(box.left - word.right) < reach &&
            // A ligature has a smaller box than the letters beside it.
            box.top < word.bottom &&
            box.bottom > word.top
        ) {
            word.text += letter.text;
            word.right = Math.max(word.right, box.right);
        } else words.push((word = { ...box, text: letter.text, confidence: 1 }));
    }
    return words;
}

function textOf(page: number): PageText {
    const letters = lettersOf(page);
    const counts = [0, 0, 0, 0];
    for (const { text, turns } of letters) if (text.trim()) counts[turns]++;
    const turns = counts.indexOf(Math.max(...counts));
    api.FPDF_GetPageBoundingBox(page, RECT);
    const paper = turnedBack(lastBox(), turns);
    const scale = 1000 / (paper.right - paper.left);
    const words = wordsOf(letters, turns).map((word) => ({
        ...word,
        left: (word.left - paper.left) * scale,
        top: (word.top - paper.top) * scale,
        right: (word.right - paper.left) * scale,
        bottom: (word.bottom - paper.top) * scale,
    }));
    return {
        source: words.length < 10 ? "skipped" : "text",
        height: (paper.bottom - paper.top) * scale,
        words,
    };
}

/** Each page's own text, with what was typed into its form fields. */
export function readPdfText(bytes: Uint8Array): PageText[] {
    return withPdf(bytes, (pdf) =>
        Array.from({ length: api.FPDF_GetPageCount(pdf) }, (_, index) => {
            const plain = withPage(pdf, index, (page) =>
                api.FPDFPage_Flatten(page, AS_DISPLAYED) === FLATTENED ? undefined : textOf(page),
            );
            return plain ?? withPage(pdf, index, textOf);
        }),
    );
}
