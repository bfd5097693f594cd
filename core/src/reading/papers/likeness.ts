import { folded } from "../../text/folding";
import { heightOf } from "../page";
import { isTransaction } from "./deposits";
import { CODED, LOOKS, type Cues, type Look } from "./looks";
import { cellsBelow, isProse, joined, type Sheet } from "./sheet";
import { wordScoresOf } from "./vocabulary";

const WEIGHTS = { titles: 3, marks: 2, hints: 1, doubts: -3 };
const ENOUGH = 6;
const CERTAIN = 9;
const ENOUGH_WORDS = 4;
const HEADING_ROWS = 2;
const LEDGER_ROWS = 3;
const MOST_COLUMNS = 12;
const CARD_WORDS = 220;
const BARE_CARD_WORDS = 45;
/** A cue shorter than this must be a whole word. A longer one is found whatever OCR did to its spaces. */
const SHORT_CUE = 7;

const WEIGHED = (Object.entries(LOOKS) as [Look, Cues][]).map(([look, cues]) => ({
    ...cues,
    look,
    cues: (Object.keys(WEIGHTS) as (keyof typeof WEIGHTS)[]).flatMap((list) =>
        (cues[list]?.match(/[^,]+/g) ?? []).map((cue) => ({
            weight: WEIGHTS[list],
            wordings: cue.split("|").map((wording) => wording.trim()),
        })),
    ),
}));

function finderIn(texts: string[]): (wording: string) => boolean {
    const spaced = ` ${texts.map((text) => folded(text.replace(/[:/-](?=\D{2})/g, " "))).join(" | ")} `;
    const squashed = spaced.replaceAll(" ", "");
    return (wording) => {
        const letters = wording.replaceAll(" ", "");
        if (letters.length >= SHORT_CUE) return squashed.includes(letters);
        return spaced.includes(` ${wording} `) || spaced.includes(` ${letters} `);
    };
}

/** All but sentences, whose last line may be as short as a label. */
function labelsIn(sheet: Sheet): string[] {
    const { rows } = sheet;
    return rows.flatMap((cells, row) => {
        const [above] = rows[row - 1] ?? [];
        const goesOn =
            above && isProse(above) && /[a-z,]$/.test(above.text) && /[a-z]\.$/.test(cells[0].text);
        return cells.slice(goesOn ? 1 : 0).flatMap((cell, at) => {
            // A column's heading often breaks across two lines.
            const [rest] =
                cell.words.length < 4 && at < MOST_COLUMNS ? cellsBelow(sheet, row, cell, 1) : [];
            const isBroken = rest && rest.words.length < 4 && /^[a-z]/.test(rest.text);
            return isProse(cell) ? [] : isBroken ? `${cell.text} ${rest.text}` : cell.text;
        });
    });
}

export interface Likeness {
    look: Look | null;
    score: number;
    isSure: boolean;
}

function showsAmounts({ isScan, rows }: Sheet): boolean {
    return isScan || rows.flat().some(({ text }) => /\d\.\d\d|\$ ?\d/.test(text));
}

/** What stands first or large, and a tax form's number wherever it is. */
function headingsOn({ rows, size }: Sheet): string[] {
    return rows.flatMap((cells, row) =>
        cells.flatMap((cell) => {
            const standsOut = row < HEADING_ROWS || heightOf(cell) > 1.15 * size;
            return (standsOut || /^form \d/i.test(cell.text)) && !isProse(cell) ? cell.text : [];
        }),
    );
}

/** For pages that print too few of any look's phrases, as a layout with wordings of its own does. */
export function guessLook(sheets: Sheet[]): Look | null {
    const labels = sheets.flatMap(labelsIn);
    const scores = wordScoresOf(labels);
    const [inLabels, inHeadings] = [labels, sheets.flatMap(headingsOn)].map(finderIn);
    const entries = sheets
        .flatMap(({ rows }) => rows)
        .filter((row) => isTransaction(row) && /\d\.\d\d$/.test(row.at(-1)!.text));
    const [best, ...rest] = WEIGHED.map(({ look, kind, cues, isProse, hasAmounts }) => {
        const has = (weight: number, isFound: typeof inLabels): boolean =>
            cues.some((cue) => cue.weight === weight && cue.wordings.some(isFound));
        const isTitled = has(WEIGHTS.titles, inHeadings);
        const isLedger = look === "bank_statement" && entries.length >= LEDGER_ROWS;
        const isRuledOut =
            has(WEIGHTS.doubts, inLabels) ||
            (isProse && !isTitled) ||
            (hasAmounts && !sheets.some(showsAmounts));
        const score = (scores.get(look) ?? 0) + (isLedger ? WEIGHTS.marks : 0);
        return { look, kind, isRuledOut, score: isTitled ? 2 * score + WEIGHTS.marks : score };
    }).sort((a, b) => b.score - a.score);
    const rival = rest.find(({ kind }) => kind !== best.kind)!;
    const isClear = best.score >= Math.max(ENOUGH_WORDS, 2 * rival.score);
    return isClear && !best.isRuledOut ? best.look : null;
}

export function likenessOf(sheet: Sheet): Likeness {
    const { rows, isScan } = sheet;
    const cells = rows.flat();
    const texts = cells.map(({ text }) => text);
    const words = texts.join(" ").match(/\p{L}{3,}/gu)?.length ?? 0;
    const labels = labelsIn(sheet);
    const isCoded = rows.some((row) =>
        /[A-Z]< ?<[A-Z]{2}|\d[MF]\d{7}.{0,20}<</.test(joined(row).text),
    );
    const [inLabels, anywhere] = [labels, [texts.join(" ")]].map((some) =>
        finderIn(isCoded ? [...some, CODED] : some),
    );
    const [best, ...rest] = WEIGHED.map(({ look, cues, isProse, isSmall, hasAmounts }) => {
        if ((isSmall && words > CARD_WORDS) || (hasAmounts && !showsAmounts(sheet)))
            return { look, score: 0 };
        const isBare = isSmall && isScan && words < BARE_CARD_WORDS;
        const found = cues.filter(({ wordings }) =>
            wordings.some(isProse || isBare ? anywhere : inLabels),
        );
        const score = found.reduce((sum, { weight }) => sum + weight, 0);
        const hasTitle = found.some(({ weight }) => weight === WEIGHTS.titles);
        if (isBare && hasTitle) return { look, score: Math.max(score, ENOUGH) };
        // A few hints, even with one mark, are on many papers.
        const marks = found.filter(({ weight }) => weight > 1).length;
        const isTelling = hasTitle || marks > 1 || (marks > 0 && score > ENOUGH);
        return { look, score: isTelling ? score : Math.min(score, ENOUGH - 1) };
    }).sort((a, b) => b.score - a.score);
    if (best.score < ENOUGH) return { look: null, score: 0, isSure: false };
    const rival = rest.find(({ look }) => LOOKS[look].kind !== LOOKS[best.look].kind)!;
    // With fewer phrases, the page's other words must bear it out.
    const isBorneOut = (): boolean => best.score > ENOUGH && guessLook([sheet]) === best.look;
    return {
        ...best,
        isSure: best.score >= 1.5 * rival.score && (best.score >= CERTAIN || isBorneOut()),
    };
}
