import { folded } from "./folding";

const FILLER = /^(the|of|and|inc|llc|ltd|co|corp|company|bank|na|credit|union|f?cu)$/;
const SHORT = 4;
const LONG = 7;

/** A name's folded words, without "the", "bank" and the like. */
export function tellingWords(text: string): string[] {
    const words = folded(text.replaceAll("-", " ")).match(/\S+/g) ?? [];
    const telling = words.filter((word) => !FILLER.test(word));
    return telling.length > 0 ? telling : words;
}

/** One letter added, dropped or changed, or two swapped. In a short word that makes another word. */
export function isTypo(a: string, b: string): boolean {
    const at = [...a, ""].findIndex((letter, index) => letter !== b[index]);
    const [x, y] = [a.slice(at), b.slice(at)];
    const ends = [x.slice(1), y.slice(1)];
    const slipped = ends[0] === ends[1] || ends[0] === y || ends[1] === x;
    const swapped = x === `${y[1]}${y[0]}${y.slice(2)}`;
    return a === b || (Math.max(a.length, b.length) >= SHORT && (slipped || swapped));
}

/** A long word's consonants as they sound, so that Briteline is Brightline. */
function soundOf(word: string): string {
    if (word.length < LONG) return word;
    return word.replace(/(?!^)(gh|[aeiouy])|c(?=k)|([a-z])(?=\2)/g, "").replaceAll("ph", "f");
}

function isAlike(a: string, b: string): boolean {
    return isTypo(a, b) || soundOf(a) === soundOf(b);
}

function abbreviates(short: string, long: string): boolean {
    return short.length <= SHORT && new RegExp(`^${[...short].join(".*")}`).test(long);
}

/** Whether two names differ only by typos, spacing, abbreviations or one word more. */
export function isRespelling(a: string, b: string): boolean {
    const [few, many] = [tellingWords(a), tellingWords(b)].sort((x, y) => x.length - y.length);
    const matches = (words: string[]): boolean =>
        words.length === few.length &&
        words.some((word, at) => isAlike(word, few[at])) &&
        words.every(
            (word, at) =>
                isAlike(word, few[at]) || abbreviates(word, few[at]) || abbreviates(few[at], word),
        );
    const lessOne = many.map((_, left) => many.filter((_word, at) => at !== left));
    return isAlike(few.join(""), many.join("")) || [many, ...lessOne].some(matches);
}
