import { folded } from "../../text/folding";
import { CODED, LOOKS, type Cues, type Look } from "./looks";
import { cellsBelow, isProse, joined, type Sheet } from "./sheet";

const WEIGHTS = { titles: 3, marks: 2, hints: 1, doubts: -3 };
const ENOUGH = 6;
const CERTAIN = 9;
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

export function likenessOf(sheet: Sheet): Likeness {
    const { rows, isScan } = sheet;
    const cells = rows.flat();
    const texts = cells.map(({ text }) => text);
    const words = texts.join(" ").match(/\p{L}{3,}/gu)?.length ?? 0;
    const labels = labelsIn(sheet);
    const showsAmounts = isScan || texts.some((text) => /\d\.\d\d|\$ ?\d/.test(text));
    const isCoded = rows.some((row) =>
        /[A-Z]< ?<[A-Z]{2}|\d[MF]\d{7}.{0,20}<</.test(joined(row).text),
    );
    const [inLabels, anywhere] = [labels, [texts.join(" ")]].map((some) =>
        finderIn(isCoded ? [...some, CODED] : some),
    );
    const [best, ...rest] = WEIGHED.map(({ look, cues, isProse, isSmall, hasAmounts }) => {
        if ((isSmall && words > CARD_WORDS) || (hasAmounts && !showsAmounts))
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
    return { ...best, isSure: best.score >= CERTAIN && best.score >= 1.5 * rival.score };
}
