import type { Bidi } from "bidi-js";
import type { Font } from "fontkit";
import type { LineBreaker } from "linebreak";
import type { Fonts, Weight } from "./fonts";

/** Text in one font and one direction. */
export interface Run {
    font: Font;
    text: string;
}

export interface Line {
    /** From left to right, as they are seen. */
    runs: Run[];
    width: number;
}

type Measure = (run: Run) => number;

const PLAIN_LATIN = /^[\x20-\x7e\xa0-\xff–—‘’“”•…]*$/;
const GRAPHEMES = new Intl.Segmenter("en");

/** Without what has no shape or could reorder the text around it. Joiners shape letters, and stay. */
function printable(text: string): string {
    return text
        .normalize("NFC")
        .replace(/\r\n?|[\u2028\u2029]/g, "\n")
        .replace(/\t/g, " ")
        .replace(/(?![\n\u200c\u200d])[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, "");
}

/** What pdfkit leaves undone: a font for every character, and right-to-left order. */
export class Typesetter {
    constructor(
        readonly fonts: Fonts,
        private readonly bidi: Bidi,
        private readonly Breaker: typeof LineBreaker,
    ) {}

    /** Wraps text to a width. A word too long for one line is split between its letters. */
    lines(text: string, weight: Weight, room: number, measure: Measure): Line[] {
        const widthOf = (part: string): number =>
            this.runs(part, weight).reduce((sum, run) => sum + measure(run), 0);
        const lines: string[] = [];
        for (const paragraph of printable(text).split("\n")) {
            let [line, used] = ["", 0];
            for (const { substring: word } of new this.Breaker(paragraph)) {
                const isLong = widthOf(word.trimEnd()) > room;
                const parts = isLong ? [...GRAPHEMES.segment(word)] : [{ segment: word }];
                for (const { segment } of parts) {
                    const needed = widthOf(segment.trimEnd());
                    if (line && needed && used + needed > room) {
                        lines.push(line);
                        [line, used] = ["", 0];
                    }
                    line += segment;
                    used += widthOf(segment);
                }
            }
            lines.push(line);
        }
        return lines
            .map((line) => line.trimEnd())
            .map((line) => ({
                runs: this.runs(line, weight),
                width: widthOf(line),
            }));
    }

    private runs(line: string, weight: Weight): Run[] {
        if (PLAIN_LATIN.test(line)) return [{ font: this.fonts.main(weight), text: line }];
        const embedding = this.bidi.getEmbeddingLevels(line, "ltr");
        const runAt: Run[] = [];
        let open: Run | undefined;
        for (const { segment, index } of GRAPHEMES.segment(line)) {
            const level = embedding.levels[index];
            const mirrored = level % 2 === 1 && this.bidi.getMirroredCharacter(segment);
            const next = this.runFor(mirrored || segment, weight);
            // fontkit turns a right-to-left word around by itself, but must not get at digits or spaces.
            const joins = level === 0 || /^\p{L}/u.test(segment);
            if (joins && open?.font === next.font && embedding.levels[index - 1] === level) {
                open.text += next.text;
            } else open = next;
            runAt[index] = open;
            if (!joins) open = undefined;
        }
        const seen = this.bidi.getReorderedIndices(line, embedding);
        return [...new Set(seen.flatMap((index) => runAt[index] ?? []))];
    }

    /** A character that no font has is given by its number, which a reader can look up. */
    private runFor(letter: string, weight: Weight): Run {
        const font = this.fonts.find(letter, weight);
        if (font) return { font, text: letter };
        const numbers = [...letter].map((one) => one.codePointAt(0)!.toString(16).toUpperCase());
        return { font: this.fonts.main(weight), text: `[U+${numbers.join(" U+")}]` };
    }
}
