import { folded } from "../../text/folding";
import { heightOf, middleOf, type PageText, type Word } from "../page";
import { rowsOf } from "../rows";

/** A figure as it stands at one place. */
export interface Sighting extends Word {
    value: number;
    unit: "$" | "%" | "";
    /** Its line has words after it. */
    isInText: boolean;
}

export interface Line {
    text: string;
    words: Word[];
    /** Its letters alone, since PDFs and OCR both split and join words. */
    letters: string;
    figures: Sighting[];
}

/** A label's place. `rest` is what follows it on its line. */
export interface Spot extends Omit<Word, "text" | "confidence"> {
    line: Line;
    rest: Word[];
}

const FIGURE =
    /(?<![\w.,/$])(?<minus>[-–—−~] ?)?(?<dollar>S?\$ ?(?<inner>[-–−] ?)?)?(?<digits>(?:(?<=\$ ?)\d(?: ?\d){1,2}|\d{1,3})(?: ?, ?\d(?: ?\d){2})+(?: ?\.\d\d)?|\d*\.\d+|\d+)(?<percent> ?%)?(?![\w/]|[.,]\d)/g;

function figuresOf(words: Word[], text: string): Sighting[] {
    let next = 0;
    const starts = words.map((word) => (next += word.text.length + 1) - word.text.length - 1);
    return [...text.matchAll(FIGURE)].flatMap(({ 0: whole, index, groups }) => {
        const { minus, dollar, inner, digits, percent } = groups!;
        const end = index + whole.length;
        const from = index + (minus?.length ?? 0);
        const parts = words.filter(
            (word, at) => starts[at] < end && starts[at] + word.text.length > from,
        );
        // "$162.000" has lost its comma, and "$761.7" a digit.
        if (dollar && /\.(\d|\d{3,})$/.test(digits)) return [];
        // A dash far to the left is an empty cell's.
        const dash = words[words.indexOf(parts[0]) - 1];
        const isApart = minus?.endsWith(" ") && parts[0].left - dash.right > heightOf(parts[0]);
        const isBracketed = dollar && text[index - 1] === "(" && text[end] === ")";
        const size = Number(digits.replace(/[ ,]/g, ""));
        return {
            ...parts[0],
            text: whole,
            right: parts.at(-1)!.right,
            confidence: Math.min(...parts.map(({ confidence }) => confidence)),
            value: size && ((minus && !isApart) || inner || isBracketed) ? -size : size,
            unit: percent ? "%" : dollar ? "$" : "",
            isInText: /\p{L}{3}/u.test(text.slice(end)),
        };
    });
}

export function lettersOf(text: string): string {
    return folded(text).replace(/[^a-z]/g, "");
}

/** The lines of a page, or of the words whose centres lie between two edges. */
export function linesOf(page: PageText, from = -Infinity, to = Infinity): Line[] {
    const within = page.words.filter(
        ({ left, right }) => (left + right) / 2 >= from && (left + right) / 2 < to,
    );
    return rowsOf({ ...page, words: within }).map(({ text, words }) => ({
        ...{ text, words, letters: lettersOf(text) },
        figures: figuresOf(words, text),
    }));
}

export function spotsOf(lines: Line[], label: RegExp): Spot[] {
    return lines.flatMap((line) => {
        const match = label.exec(line.letters);
        if (!match) return [];
        let count = 0;
        const ends = line.words.map(({ text }) => (count += lettersOf(text).length));
        const first = line.words[ends.findIndex((end) => end > match.index)];
        const last = ends.findIndex((end) => end >= match.index + match[0].length);
        return { ...first, right: line.words[last].right, line, rest: line.words.slice(last + 1) };
    });
}

export function isMoney({ unit, text }: Sighting): boolean {
    return unit === "$" || (unit === "" && /\d\.\d\d$|,\d{3}$/.test(text));
}

export function isPercent({ unit }: Sighting): boolean {
    return unit === "%";
}

/**
 * The figures to the right of a label, on its line or else on the nearest within so many of the
 * label's heights. Large figures are not always level with their labels.
 */
export function beside(lines: Line[], label: RegExp, isWanted = isMoney, reach = 0.7): Sighting[] {
    for (const spot of spotsOf(lines, label)) {
        const away = ([first]: Sighting[]): number => Math.abs(middleOf(first) - middleOf(spot));
        const [nearest] = lines
            .map(({ figures }) =>
                figures.filter((each) => isWanted(each) && each.right > spot.right),
            )
            .filter((some) => some.length > 0 && away(some) <= reach * heightOf(spot))
            .sort((one, other) => away(one) - away(other));
        if (nearest) return nearest;
    }
    return [];
}

/** The first words of some, up to the gap before the next column. */
export function upToGap(words: Word[]): Word[] {
    const isApart = (word: Word, before?: Word): boolean =>
        !!before && (word.left < before.left || word.left - before.right > 1.5 * heightOf(word));
    const end = words.findIndex((word, at) => isApart(word, words[at - 1]));
    return end < 0 ? words : words.slice(0, end);
}

/** What is filled in after a label. Words far from it are the next column's. */
export function wordsAfter(lines: Line[], label: RegExp, reach = 7): Word[] {
    const spot = spotsOf(lines, label).at(0);
    const rest = spot?.rest.filter(({ text }) => !/^[|:]$/.test(text)) ?? [];
    return spot && rest[0]?.left - spot.right < reach * heightOf(spot) ? upToGap(rest) : [];
}

export function textOf(words: Word[]): string {
    return words.map(({ text }) => text).join(" ");
}
