import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { create, Font, GlyphRun } from "fontkit";

const require = createRequire(import.meta.url);

export const WEIGHTS = { regular: 400, bold: 600 } as const;
export type Weight = keyof typeof WEIGHTS;

const MAIN_FILES: Record<Weight, string> = {
    regular: "@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf",
    bold: "@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf",
};

/** For the rarer Latin, Greek and Cyrillic letters, and Hebrew. */
const SECOND_FILES: Record<Weight, string> = {
    regular: "@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf",
    bold: "@expo-google-fonts/arimo/600SemiBold/Arimo_600SemiBold.ttf",
};

/** Source Han Sans, in one weight. */
const EAST_ASIAN_FILES = [
    "@librescore/fonts/SourceHanSansCN.min.woff2",
    "@librescore/fonts/SourceHanSansKR.min.woff2",
];
const EAST_ASIAN = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]/u;

/** Noto families, tried in this order for what those lack. The last has the rare signs of Japanese names. */
const FAMILIES = [
    ...["arabic", "devanagari", "bengali", "tamil", "telugu", "kannada", "sinhala"],
    ...["gujarati", "gurmukhi", "malayalam", "oriya", "thai", "lao", "khmer"],
    ...["myanmar", "tibetan", "armenian", "georgian", "ethiopic", "jp"],
];

/** Plain to look at, but it has nearly every character that the others lack. */
export const LAST_RESORT = "@fontsource/unifontex/files/unifontex-latin-400-normal.woff";

/** Manrope's ligatures would print 501(c)(3) with a copyright sign. Figures line up in columns. */
const FEATURES = { liga: false, tnum: true };

const MOST_SHAPES = 2000;

/** One file of a family, which holds a part of its characters. */
interface Slice {
    file: string;
    characters: RegExp;
}

function slicesOf(family: string): Slice[] {
    // Tibetan has no sans face.
    const font = `noto-${family === "tibetan" ? "serif" : "sans"}-${family}`;
    const root = `@fontsource-variable/${font}`;
    const ranges: Record<string, string> = require(`${root}/unicode.json`);
    return Object.entries(ranges).map(([name, range]) => ({
        file: `${root}/files/${font}-${name.replace(/[[\]]/g, "")}-wght-normal.woff2`,
        characters: new RegExp(`^[${range.replace(/(?:,?U\+)?(\w+)/g, "\\u{$1}")}]`, "u"),
    }));
}

/** pdfkit takes fonts of one name for the same font, so each slice and weight gets its own. */
function atWeight(font: Font, wght: number, serial: number): Font {
    const value = `${font.postscriptName}-${serial}`;
    return Object.defineProperty(font.getVariation({ wght }), "postscriptName", { value });
}

/** Shaping is most of a document's time, and most words come again in the next document. */
function rememberShapes(font: Font): Font {
    const shape = font.layout.bind(font);
    const known = new Map<string, GlyphRun>();
    const value = (word: string): GlyphRun => {
        if (known.size >= MOST_SHAPES) known.clear();
        if (!known.has(word)) known.set(word, shape(word, { ...FEATURES }));
        const run = known.get(word)!;
        // pdfkit scales the positions in place.
        const positions = run.positions.map((position) => ({ ...position }));
        return Object.assign(Object.create(run), { positions });
    };
    return Object.defineProperty(font, "layout", { value });
}

/** Each font is read when a character first needs it, and kept for the life of the process. */
export class Fonts {
    private readonly opened = new Map<string, Font>();
    private slices?: Slice[];

    constructor(private readonly parse: typeof create) {}

    main(weight: Weight): Font {
        return this.load(MAIN_FILES[weight]);
    }

    /** The font that draws a letter with all its marks, if one does. */
    find(letter: string, weight: Weight): Font | undefined {
        const codes = [...letter.replace(/\p{Cf}/gu, "")].map((one) => one.codePointAt(0)!);
        for (const font of this.candidates(letter, weight)) {
            if (codes.every((code) => font.hasGlyphForCodePoint(code))) return font;
        }
        return undefined;
    }

    private *candidates(letter: string, weight: Weight): Generator<Font> {
        yield this.main(weight);
        yield this.load(SECOND_FILES[weight]);
        if (EAST_ASIAN.test(letter)) for (const file of EAST_ASIAN_FILES) yield this.load(file);
        this.slices ??= FAMILIES.flatMap(slicesOf);
        for (const { file, characters } of this.slices) {
            if (characters.test(letter)) yield this.load(file, WEIGHTS[weight]);
        }
        yield this.load(LAST_RESORT);
    }

    private load(file: string, wght?: number): Font {
        const key = `${file} ${wght}`;
        if (!this.opened.has(key)) {
            const font = this.parse(readFileSync(require.resolve(file))) as Font;
            this.opened.set(
                key,
                wght ? atWeight(font, wght, this.opened.size) : rememberShapes(font),
            );
        }
        return this.opened.get(key)!;
    }
}
