import { STATES } from "../loan/application/places/states";
import { folded } from "../text/folding";

export interface Place {
    address: string;
    city: string;
    state: string;
    zip: string;
    neighborhood?: string;
}

/** Stands for the street of a home whose seller hides it. */
export const HIDDEN_ADDRESS = "Address on request";

const STREET_KINDS = {
    ...{ avenue: "ave", boulevard: "blvd", circle: "cir", court: "ct", drive: "dr" },
    ...{ highway: "hwy", lane: "ln", parkway: "pkwy", path: "path", place: "pl", road: "rd" },
    ...{ row: "row", street: "st", terrace: "ter", trail: "trl", way: "way" },
};
const SHORT_FORMS = new Map(
    Object.entries({
        ...STREET_KINDS,
        ...{ fort: "ft", mount: "mt", saint: "st", north: "n", south: "s", east: "e", west: "w" },
        ...{ northeast: "ne", northwest: "nw", southeast: "se", southwest: "sw" },
    }),
);
const LONG_FORMS = [...SHORT_FORMS].filter(([full, cut]) => full !== cut);
const NEW_YORK_CITY = /^(?:new york|manhattan|brooklyn|queens|(?:the )?bronx|staten island)$/;
const STATE_NAMES = Object.entries(STATES).map(([code, name]) =>
    [code, name, `${name} state`].map(folded),
);

/** What a word of `placeWords` starts with, to say what it names. */
const [AREA, STATE, ZIP] = ["@", "#", "="];

export const UNIT_SIGN = /\b(?:unit|apt|apartment|suite|ste)\b\.?|#/i;
const BEFORE_UNIT = new RegExp(`(?:, ?)?(?:${UNIT_SIGN.source})`, "gi");

const short = (word: string): string => SHORT_FORMS.get(word) ?? word;
const isStreetKind = (word: string): boolean => Object.values(STREET_KINDS).includes(short(word));

/** The words between each two commas. Apostrophes and points stand inside a word. */
function partsOf(text: string): string[][] {
    return text
        .replace(BEFORE_UNIT, " ")
        .split(",")
        .map((part) => folded(part.replace(/[^\p{L}\p{M}\p{N}'\u2019.]/gu, " ")).match(/\S+/g))
        .filter((words) => words !== null);
}

/** The same however a place is spelled: `12 Oak Street, Apt 4` and `12 oak st #4`. */
export function plainName(text: string): string {
    return partsOf(text).flat().map(short).join(" ");
}

/** An address in one piece still has its town, state and ZIP code at its end. */
function withParts(place: Place): Place {
    const [, city = "", state = "", zip = ""] =
        /,([^,]+)[, ] ?([A-Z]{2})(?:[ ,]+(\d{5})[\d-]*)?$/.exec(place.address) ?? [];
    return {
        ...place,
        city: place.city || city,
        state: place.state || state,
        zip: place.zip || zip,
    };
}

/** Every word that an address may be searched by, written out and cut short, apart and run together. */
export function spellingsOf(address: string): string[] {
    const typed = folded(address).match(/\S+/g) ?? [];
    return [...typed, ...withLongForms(partsOf(address).flat().map(short))];
}

/** So that an unfinished "Moun" finds Mt Vernon. */
function withLongForms(words: string[]): string[] {
    const long = LONG_FORMS.filter(([, cut]) => words.includes(cut));
    return words.concat(long.map(([full]) => full));
}

/** What a search reads of a home: the plain name of its town, and its words between spaces. */
export function placeWords(place: Place): { town: string; words: string } {
    const { address, city, state, zip, neighborhood = "" } = withParts(place);
    const town = plainName(city);
    const alias = state === "NY" && NEW_YORK_CITY.test(town) ? " new york city nyc" : "";
    const area = `${town} ${neighborhood && plainName(neighborhood)}${alias}`.match(/\S+/g) ?? [];
    const words = [
        ...withLongForms([...plainName(address).split(" "), ...area, zip.toLowerCase()]),
        ...withLongForms(area).map((word) => AREA + word),
        STATE + state.toLowerCase(),
        ZIP + zip,
    ];
    return { town, words: ` ${words.join(" ")} ` };
}

/** `lastIsArea` keeps "Austin" from finding Austin St. With `isOpen` the last word may be unfinished. */
function termsOf(parts: string[][], lastIsArea: boolean, isOpen: boolean): string[] {
    return parts.flatMap((words, index) => {
        const isLast = index === parts.length - 1;
        const isStreet = words.some((word, at) => /^\d/.test(word) || (at && isStreetKind(word)));
        const mark = isLast && lastIsArea && !isStreet ? AREA : "";
        const terms = words.map((word) => ` ${mark}${short(word)} `);
        const last = words[words.length - 1];
        // Alone, "St" or "Fr" would fit nearly any home, so it must follow the word before it.
        const follows = words.length > 1 && (last.length < 3 || isStreetKind(last));
        const isUnfinished = isLast && isOpen && (!follows || short(last) === last);
        const end = terms.pop()!;
        const lead = follows ? terms.pop()!.trimEnd() : "";
        return [...terms, lead + (isUnfinished ? ` ${mark}${last}` : end)];
    });
}

/** The states that the end of a location may name, and the parts before that. */
function statesAtEnd(parts: string[][]): { codes: string[]; before: string[][] } {
    const words = parts[parts.length - 1];
    for (const start of words.keys()) {
        const end = words.slice(start).join(" ");
        const mayBeUnfinished = start === 0 && (parts.length > 1 || end.length > 2);
        const exact = STATE_NAMES.filter((names) => names.includes(end));
        const begun = STATE_NAMES.filter(([, name]) => mayBeUnfinished && name.startsWith(end));
        const codes = (exact.length > 0 ? exact : begun).map(([code]) => code);
        const before = [...parts.slice(0, -1), words.slice(0, start)].filter((part) => part[0]);
        if (codes.length > 0) return { codes, before };
    }
    return { codes: [], before: parts };
}

/**
 * The ways to read a typed location: "Washington" is a state or a town, and "Mill Ct" a street or in
 * Connecticut. A home is there if its `placeWords` hold every term of one reading. `isTown` says
 * that a listed home's town has this very name.
 */
export function readLocation(location: string, isTown: boolean): string[][] {
    const text = location.trim().replace(/[\s,]+(?:u\.?s\.?(?:a\.?)?|united states)$/i, "");
    const [, rest = text, digits = ""] = /^(|.*[\s,])(\d{3,5})(?:-\d*)?$/.exec(text) ?? [];
    const zip = digits ? [digits.length === 5 ? ` ${ZIP}${digits}` : ` ${digits}`] : [];
    const parts = partsOf(rest);
    if (parts.length === 0) return [zip];

    const { codes, before } = statesAtEnd(parts);
    const readings = codes.map((code) => [...termsOf(before, true, false), ` ${STATE}${code} `]);
    const end = parts[parts.length - 1].join(" ");
    if (!codes.includes(end)) {
        const isName = isTown || STATE_NAMES.some(([, name]) => name === end);
        readings.push(termsOf(parts, isName || parts.length > 1, !isName && !digits));
    }
    return readings.map((terms) => [...terms, ...zip]);
}

export function isAt(words: string, readings: string[][]): boolean {
    return readings.some((terms) => terms.every((term) => words.includes(term)));
}
