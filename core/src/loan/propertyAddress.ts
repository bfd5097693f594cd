import { STATES } from "./application/places/states";

// A letter prints its property in the lender's name, and the asker types it. So each part is held to
// the form of an address, which leaves no room for a sentence or an amount.

const anyOf = (words: string): RegExp => new RegExp(`^(?:${words.split(/\s+/).join("|")})$`);

/** 12, 12B, N6W23001, or the word before a lot's or a rural route's number. */
const HOUSE = anyOf(String.raw`[a-z]?\d{1,6}(?:[a-z]\d{0,5})? one two lot tract parcel rr hc tbd`);
/** 101, 42nd, 4B, PH2, C, AA. */
const SHORT = anyOf(String.raw`[a-z]{0,2}(?!000)\d{1,5}(?:st|nd|rd|th|[a-z])? ([a-z])\1?`);
const WORD = /^\p{Script=Latin}{1,20}$/u;
const STREET_TYPE = anyOf(`st street ave avenue rd road dr drive blvd boulevard ln lane ct court
    pl place way ter terrace cir circle pkwy parkway hwy highway trl trail
    crossing xing loop cove bend path trace`);
/** After these, "St" is a saint. */
const BEFORE_SAINT = anyOf("rue chemin lake bay bayou mount mt port fort ft cape pointe? old");
const DIRECTION = anyOf("(?:north|south)?(?:east|west)? [ns][ew]");
const UNIT_WORD = anyOf(`apt apartment unit suite ste bldg building fl floor rm no lot space spc box
    ph penthouse front rear upper lower garden basement bsmt`);
/** Words of a loan's terms or of a sentence, which places are not named with. */
const TERMS = new RegExp(
    String.raw`approv|waive|condition|guarant|qualif|verif|underwrit|contingen|apprais|inspect|mortgage|` +
        String.raw`\b(?:loans?|lender|financ(?:ed|ing)|fund(?:s|ed)|dollars|usd|million(?! dollar h)|hundred thousand|all cash|amount|commit\w*|` +
        String.raw`cleared|valid|offers?|buyer|seller|borrower|pays?|is|are|has|not|any|for|up ?to)\b`,
);

/** Without case, accents or an address's punctuation. Any other mark stays, and so fails every form. */
function wordsOf(text: string): string[] {
    const plain = text.normalize("NFKD").replace(/[\p{M}'’ʻ]/gu, "");
    return plain.toLowerCase().match(/[^\s.,#&/\u2010-\u2015-]+/g) ?? [];
}

const isUnitPart = (word: string): boolean => SHORT.test(word) || UNIT_WORD.test(word);

function fits(words: string[], most: number, allows: (word: string) => boolean): boolean {
    return words.length <= most && words.every(allows) && !TERMS.test(words.join(" "));
}

/** `spare` is how many words of a name may follow "St" or "Road", as in Park Avenue Plaza. */
export function isStreet(text: string, spare = 1): boolean {
    const [house = "", ...words] = wordsOf(text);
    const type = words.findLastIndex(
        (word, at) =>
            STREET_TYPE.test(word) &&
            !(word === "st" && BEFORE_SAINT.test(words[at - 1] ?? "") && at + 3 >= words.length),
    );
    const name = words.slice(0, Math.max(type, 0)).filter((word) => !DIRECTION.test(word));
    const after = name.length > 0 ? words.slice(type + 1) : [];
    return (
        HOUSE.test(house) &&
        words.length > 0 &&
        fits(words, 8 + spare, (word) => WORD.test(word) || SHORT.test(word)) &&
        after.filter((word) => !isUnitPart(word) && !DIRECTION.test(word)).length <= spare
    );
}

export function isUnit(text: string): boolean {
    return fits(wordsOf(text), 4, (word) => isUnitPart(word) || DIRECTION.test(word));
}

const CITY_WORDS = 5;

export function isCity(text: string): boolean {
    return fits(wordsOf(text), CITY_WORDS, (word) => WORD.test(word));
}

const STATE_AND_ZIP = new RegExp(
    String.raw`(?<state>[, ]+(?:${Object.entries(STATES).flat().join("|")}|D\.C)\.?)?` +
        String.raw`(?<zip>[, ]+\d{5}(?:-\d{4})?)?(?:[, ]+(?:USA?|United States))?$`,
    "i",
);

const AMOUNT = /\d,\d{3}\b/;

export function oneLine(text: string): string {
    return text.replace(/,?\s*\n\s*/g, ", ").replace(/\s+/g, " ");
}

/** Whether a line is a street, then perhaps a unit, city, state and ZIP code, and nothing else. */
export function isAddressLine(text: string): boolean {
    const line = oneLine(text);
    if (AMOUNT.test(line)) return false;
    const { index, groups } = STATE_AND_ZIP.exec(line)!;
    const [street, ...rest] = line.slice(0, index).split(",");
    if (rest.length === 0) {
        // "Ct" and "NE" are states too. With no commas, the city runs on from the street.
        return isStreet(line) || (Boolean(groups!.state) && isStreet(street, CITY_WORDS));
    }
    const last = rest.pop()!;
    return (
        isStreet(street) && rest.length <= 2 && rest.every(isUnit) && (isCity(last) || isUnit(last))
    );
}

/** A letter's line in parts, for a form to start from. A part that cannot be told is blank. */
export function addressParts(
    text: string,
): Record<"street" | "unit" | "city" | "state" | "zip", string> {
    const line = oneLine(text);
    const { index, groups = {} } = STATE_AND_ZIP.exec(line)!;
    const [street, ...rest] = line.slice(0, index).split(/, */);
    // With no comma, "Ct" and "NE" belong to the street.
    if (rest.length === 0) return { street: line, unit: "", city: "", state: "", zip: "" };
    const [state, zip] = [groups.state, groups.zip].map((part = "") => part.replace(/^[, ]+/, ""));
    const city = rest.length > 1 || !isUnit(rest[0]) ? rest.pop()! : "";
    return { street, unit: rest.join(" "), city, state, zip };
}
