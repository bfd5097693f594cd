import { folded } from "../text/folding";
import { readEstimate } from "./estimates/readEstimate";
import type { PaperKind } from "./kinds";
import type { PageText } from "./page";
import { depositsOn, isTransaction } from "./papers/deposits";
import { accountsIn, fieldsOn, type Fields } from "./papers/fields";
import { holdersOn } from "./papers/holders";
import { guessLook, likenessOf, type Likeness } from "./papers/likeness";
import { describeLook } from "./papers/looks";
import { numberOn, type PageNumber } from "./papers/numbering";
import { sheetOf, type Sheet } from "./papers/sheet";
import { READING_VERSION, type DocumentReading, type Paper } from "./reading";

/** Whose a paper is, and its main figures, stand within this many pages of its start. */
const FIRST_PAGES = 3;
const MOST_WORDS = 1200;

interface Page extends Likeness {
    sheet: Sheet;
    /** In the file, from 1. */
    place: number;
    kind: PaperKind;
    number: PageNumber | null;
    fields: Fields;
}

function pageOf(sheet: Sheet, likeness: Likeness, index: number): Page {
    const { kind } = describeLook(likeness.look);
    const number = numberOn(sheet);
    // A statement's later pages may show little but their number and its period.
    const fields = fieldsOn(sheet, number && !likeness.look ? "bank_statement" : kind);
    return { ...likeness, sheet, place: index + 1, kind, number, fields };
}

/** Where no page shows what the file is, its first pages may together. */
function pagesOf(texts: PageText[]): Page[] {
    const sheets = texts.map(sheetOf);
    const likenesses = sheets.map(likenessOf);
    if (sheets.length > 0 && likenesses.every(({ look }) => !look))
        likenesses[0].look = guessLook(sheets.slice(0, FIRST_PAGES));
    return sheets.map((sheet, at) => pageOf(sheet, likenesses[at], at));
}

function differ<Type>(one: Type | null | undefined, other: Type | null): boolean {
    return Boolean(one && other && one !== other);
}

function continues(run: Page[], { number, look, fields, sheet }: Page): boolean {
    const numbers = run.flatMap((page) => page.number ?? []);
    const lead = run.find((page) => page.look);
    const isRedated =
        differ(lead?.fields.date, fields.date) || differ(lead?.fields.year, fields.year);
    if (number && numbers.length > 0) {
        const isNew = numbers.every(({ page, of }) => of === number.of && page !== number.page);
        return isNew && (sheet.isScan || !isRedated || number.page === numbers.at(-1)!.page + 1);
    }
    if (number?.page === 1) return false;
    return !look || !lead || (look === lead.look && !isRedated);
}

/** The look with the most evidence over some pages. A cover letter does not decide it. */
function leadOf(pages: Page[]): Page {
    const totals = new Map<Page["look"], number>();
    for (const { look, score } of pages)
        totals.set(look, (totals.get(look) ?? 0) + (look === "letter" ? score / 2 : score));
    const [[look]] = [...totals].sort((a, b) => b[1] - a[1]);
    return pages.find((page) => page.look === look)!;
}

function wordsIn(rows: Sheet["rows"]): string[] {
    const text = rows.flatMap((cells) => cells.map((cell) => cell.text)).join(" ");
    const words = folded(text.replace(/[-/<,.:]/g, " ")).match(/\p{L}{2,}/gu);
    return [...new Set(words)].slice(0, MOST_WORDS);
}

function paperOf(run: Page[]): Paper {
    const lead = leadOf(run);
    const { kind, look } = lead;
    const first = run.slice(run.indexOf(lead)).slice(0, FIRST_PAGES);
    const fields = first.map((page) =>
        page.look === look ? page.fields : fieldsOn(page.sheet, kind),
    );
    const firstRead = <Name extends keyof Fields>(name: Name): Fields[Name] | null =>
        fields.find((each) => each[name] !== null)?.[name] ?? null;
    const numbers = run.flatMap(({ number }) => number ?? []);
    const isStatement = kind === "bank_statement" || !look;
    const rows = first
        .flatMap(({ sheet }) => sheet.rows)
        .filter((cells) => !isStatement || !isTransaction(cells));
    const sheets = run.map(({ sheet }) => sheet);
    const date = firstRead("date");
    return {
        kind,
        look,
        isSure: run.some((page) => page.look === look && page.isSure),
        isScan: sheets.some(({ isScan }) => isScan),
        names: holdersOn(lead.sheet, kind),
        words: wordsIn(rows),
        accounts: isStatement ? accountsIn(rows) : [],
        date,
        period: firstRead("period"),
        year: firstRead("year"),
        figure: look && firstRead("figure"),
        numbered: numbers[0] ? { pages: numbers.map(({ page }) => page), of: numbers[0].of } : null,
        unnumbered: run.length - numbers.length,
        deposits: isStatement ? depositsOn(sheets, run[0].place, date) : [],
    };
}

const CLEAR_WORD = 0.75;
const FEW_WORDS = 8;
const LEAST_CLEAR_SHARE = 0.25;

function printOf(pages: PageText[]): DocumentReading["print"] {
    const words = pages.flatMap((page) => page.words).filter(({ text }) => /\w{3}/.test(text));
    const clear = words.filter(({ confidence }) => confidence >= CLEAR_WORD).length;
    if (words.length >= FEW_WORDS)
        return clear < words.length * LEAST_CLEAR_SHARE ? "blurred" : "clear";
    return clear < 3 && pages.every(({ source }) => source === "ocr") ? "empty" : "clear";
}

/** What a file is and says, from the words on its pages. */
export function readDocument(texts: PageText[]): DocumentReading {
    const pages = pagesOf(texts);
    const runs: Page[][] = [];
    for (const [at, page] of pages.entries()) {
        // Many forms leave the number off their first page.
        const next = pages[at + 1]?.number;
        if (next?.page === 2 && pages[at - 1]?.number?.page !== 1)
            page.number ??= { ...next, page: 1 };
        const run = runs.at(-1);
        if (run && continues(run, page)) run.push(page);
        else runs.push([page]);
    }
    const kind = pages.length > 0 ? leadOf(pages).kind : "other";
    // A package of disclosures may hold one among many other pages.
    const estimate = readEstimate(texts);
    return {
        version: READING_VERSION,
        kind,
        kinds: [...new Set(pages.map((page) => page.kind))],
        isWhole: texts.every(({ source }) => source !== "skipped"),
        papers: runs.map(paperOf),
        print: pages.some(({ isSure }) => isSure) ? "clear" : printOf(texts),
        ...(estimate.kind && { estimate }),
    };
}
