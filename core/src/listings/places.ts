import { folded } from "../text/folding";
import { stateCode, STATES } from "../loan/application/states";

export interface Place {
    address: string;
    city: string;
    state: string;
    zip: string;
    neighborhood?: string;
}

const SHORT_FORMS = new Map(
    Object.entries({
        avenue: "ave",
        boulevard: "blvd",
        court: "ct",
        drive: "dr",
        fort: "ft",
        lane: "ln",
        mount: "mt",
        road: "rd",
        saint: "st",
        street: "st",
    }),
);
const SHORTEST_PREFIX = 3;
const MOST_TERMS = 12;

function wordsOf(text: string): string[] {
    // Apostrophes and points stand inside a word. Other punctuation parts two.
    return folded(text.replace(/[^\p{L}\p{M}\p{N}'\u2019.]/gu, " ")).match(/\S+/g) ?? [];
}

/** The words by which a home is found, each with a space on both sides. */
export function placeWords({ address, city, state, zip, neighborhood = "" }: Place): string {
    // An address in one piece still has its state near the end.
    const code = state || (/,\s*([A-Z]{2})(?:[\s,]+[\d-]+)?$/.exec(address)?.[1] ?? "");
    const words = wordsOf([address, neighborhood, city, code, STATES[code], zip].join(" "));
    const short = words.flatMap((word) => SHORT_FORMS.get(word) ?? []);
    return ` ${[...new Set([...words, ...short])].join(" ")} @${code.toLowerCase()} `;
}

/**
 * What a home's `placeWords` must all contain to be in a typed location. The last word may be
 * unfinished. A state alone means that state, so that "CT" does not find Oak Ct.
 */
export function locationTerms(location: string): string[] {
    const state = stateCode(location);
    if (Object.hasOwn(STATES, state)) return [` @${state.toLowerCase()} `];
    const words = wordsOf(location.replace(/(\d{5})-\d{4}\b/, "$1")).slice(0, MOST_TERMS);
    return words.map((word, i) => {
        const short = SHORT_FORMS.get(word);
        const isOpen = !short && i === words.length - 1 && word.length >= SHORTEST_PREFIX;
        return isOpen ? ` ${word}` : ` ${short ?? word} `;
    });
}
