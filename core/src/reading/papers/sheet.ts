import { heightOf, type PageText, type Word } from "../page";
import { rowsOf } from "../rows";

/** Words in a line, and the box around them. */
export interface Phrase extends Word {
    words: Word[];
}

/** A page as rows of cells: the runs of words between wide gaps. */
export interface Sheet {
    isScan: boolean;
    height: number;
    /** Of its usual letters. */
    size: number;
    rows: Phrase[][];
}

/** These bounds keep the work linear in a page's words, however they are laid out. */
const LONGEST_WORD = 60;
const LONGEST_CELL = 40;
const MOST_LABELS = 12;
const WORDS_AFTER_LABEL = 14;
const ROWS_BELOW = 5;

export function phraseOf(words: Word[]): Phrase {
    const all = (side: Exclude<keyof Word, "text">): number[] => words.map((word) => word[side]);
    return {
        text: words.map(({ text }) => text).join(" "),
        left: Math.min(...all("left")),
        right: Math.max(...all("right")),
        top: Math.min(...all("top")),
        bottom: Math.max(...all("bottom")),
        confidence: Math.min(...all("confidence")),
        words,
    };
}

function cellsOf(row: Word[]): Phrase[] {
    const cells: Word[][] = [];
    for (const word of row) {
        const cell = cells.at(-1) ?? [];
        const last = cell.at(-1);
        const isNear =
            last && Math.abs(word.left - last.right) < Math.min(heightOf(word), heightOf(last));
        if (isNear && cell.length < LONGEST_CELL) cell.push(word);
        else cells.push([word]);
    }
    return cells.map(phraseOf);
}

export function sheetOf(page: PageText): Sheet {
    // Rules and leaders are read as words.
    const words = page.words
        .map((word) => ({ ...word, text: word.text.slice(0, LONGEST_WORD).replace(/[–—−]/g, "-") }))
        .filter(({ text }) => !/^[|_.[\]]*$/.test(text));
    const sizes = words.map(heightOf).sort((a, b) => a - b);
    return {
        isScan: page.source === "ocr",
        height: page.height,
        size: sizes[sizes.length >> 1] ?? 0,
        rows: rowsOf({ ...page, words }).map((row) => cellsOf(row.words)),
    };
}

export interface Match extends Phrase {
    parts: RegExpExecArray;
}

/** Each match of a global pattern, with the words that it touches. */
export function matchesIn({ text, words }: Phrase, pattern: RegExp): Match[] {
    return [...text.matchAll(pattern)].map((parts) => {
        let end = -1;
        const touched = words.filter((word) => {
            const start = end + 1;
            end = start + word.text.length;
            return end > parts.index && start < parts.index + parts[0].length;
        });
        return { ...phraseOf(touched), parts };
    });
}

/** More words than a heading or a field's label has. */
export function isProse({ words }: Phrase): boolean {
    return words.length > 11;
}

/** The cells under a box, nearest first, one for each row. */
export function cellsBelow({ rows }: Sheet, row: number, box: Word, lines = 2): Phrase[] {
    return rows.slice(row + 1, row + 1 + ROWS_BELOW).flatMap((cells) => {
        const under = cells.filter(
            (cell) =>
                cell.left < box.right &&
                cell.right > box.left &&
                cell.top > box.top + heightOf(box) / 2 &&
                cell.top < box.bottom + lines * heightOf(box),
        );
        return under.slice(0, 1);
    });
}

/** A field's label, and the places where its value can stand. */
export interface Label {
    box: Word;
    /** The rest of its line. */
    after: Phrase[];
    below: Phrase[];
}

function labelAt(sheet: Sheet, row: number, cell: Phrase, match: Match): Label {
    const last = match.words.at(-1)!;
    const rest = cell.words.slice(cell.words.indexOf(last) + 1);
    // "Date:01/02/2027" is one word.
    const [glued] = cell.text.slice(match.parts.index + match.parts[0].length).split(" ", 1);
    if (/[\p{L}\d]/u.test(glued)) rest.unshift({ ...last, text: glued });
    const beside = sheet.rows
        .slice(Math.max(row - 2, 0), row + 3)
        .flat()
        .filter(({ left }) => left > cell.right)
        .filter(
            ({ top, bottom }) => Math.abs(top + bottom - last.top - last.bottom) < heightOf(last),
        )
        .sort((a, b) => a.left - b.left)
        .slice(0, WORDS_AFTER_LABEL);
    const reach = Math.min(beside[0]?.left ?? Infinity, match.right + 6 * heightOf(last));
    const box = { ...match, right: rest.length > 0 ? match.right : reach };
    const after = rest.length > 0 ? [phraseOf(rest), ...beside] : beside;
    return { box, after, below: cellsBelow(sheet, row, box) };
}

export function labelsOn(sheet: Sheet, pattern: RegExp): Label[] {
    const labels: Label[] = [];
    for (const [row, cells] of sheet.rows.entries()) {
        for (const cell of cells) {
            for (const match of matchesIn(cell, pattern)) {
                if (labels.push(labelAt(sheet, row, cell, match)) === MOST_LABELS) return labels;
            }
        }
    }
    return labels;
}

export function joined(phrases: Phrase[], most = WORDS_AFTER_LABEL): Phrase {
    return phraseOf(phrases.flatMap(({ words }) => words).slice(0, most));
}
