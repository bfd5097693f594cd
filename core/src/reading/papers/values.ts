import { readDay } from "../../text/dates";
import { daysBetween, type Day } from "../../time/days";
import { joined, labelsOn, matchesIn, type Match, type Phrase, type Sheet } from "./sheet";

/** Below this, OCR's digits are wrong too often to act on. */
export const TRUSTED = 0.6;

export interface Value<Type> extends Match {
    value: Type;
}

export const MONTH =
    "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|" +
    "sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";
const DATE =
    `\\d{4}-\\d\\d-\\d\\d|\\d\\d?[/.-]\\d\\d?[/.-](?:\\d{4}|\\d\\d)|` +
    `${MONTH}\\.? ?\\d\\d?(?:st|nd|rd|th)?(?:, ?| )\\d{4}|\\d\\d?[ -]?${MONTH},?[ -]?(?:\\d{4}|\\d\\d)`;
/** A day whose year is left to the reader. */
export const SHORT_DATE = `${MONTH}\\.? ?\\d\\d?|\\d\\d?[/-]\\d\\d?`;

const UNTIL = " ?(?:-|to|through|thru):? ?";
const DATES = new RegExp(`(?<![\\d/])(?:${DATE})(?![\\d/])`, "gi");
const PERIODS = new RegExp(
    `(?<![\\d/])(?:(${DATE}|${SHORT_DATE})${UNTIL}(${DATE})|` +
        `(${MONTH}) (\\d\\d?)${UNTIL}(\\d\\d?), ?(\\d{4})|(\\d\\d?)-(\\d\\d?)( ${MONTH} \\d{2,4}))(?![\\d/])`,
    "gi",
);
const CENTS = /(?<![\d.,/])(\d{1,3}(?: ?, ?\d{3}){1,2}|\d{1,8})\.(\d\d)(?![\d%/]|\.\d)/g;
const DOLLARS =
    /(?<![\d.,/])(\d{1,3}(?: ?, ?\d{3}){1,2}|(?<=\$ ?)\d{1,8}|\d{1,8}(?=\.\d\d))(?:\.(\d\d))?(?![\d%/]|[.,]\d)/g;
const FILLER = new RegExp(
    `${DATE}|${SHORT_DATE}|\\([^()]{0,40}\\)|\\b(as of|as at|on|of|is|for|from|usd|this period)\\b`,
    "gi",
);

export function dayFrom(text: string): Day | null {
    const read = readDay(text.replace(/(?<=\D)(\d\d)$/, "20$1"));
    return "value" in read && /^(19|20)/.test(read.value) ? read.value : null;
}

/** The last such day, up to `until`. */
export function dayBefore(text: string, until: Day): Day | null {
    const year = Number(until.slice(0, 4));
    const days = [text, `${text} ${year}`, `${text} ${year - 1}`];
    const candidates = new RegExp(`^(${SHORT_DATE})$`, "i").test(text) ? days.slice(1) : [text];
    return candidates.map(dayFrom).find((day) => day && day <= until) ?? null;
}

function valuesOf<Type>(
    pattern: RegExp,
    read: (parts: RegExpExecArray) => Type | null,
): (phrase: Phrase) => Value<Type>[] {
    return (phrase) =>
        matchesIn(phrase, pattern).flatMap((match) => {
            const value = read(match.parts);
            return value === null ? [] : { ...match, value };
        });
}

function dollarsFrom([, whole, cents = "0"]: RegExpExecArray): number {
    return Number(`${whole.replace(/\D/g, "")}.${cents}`);
}

export interface Period {
    from: Day;
    until: Day;
}

function periodFrom(parts: RegExpExecArray): Period | null {
    const [, start, end, month, first, last, year, fromDay, untilDay, monthAndYear] = parts;
    const ends = month
        ? [`${month} ${first}`, `${month} ${last}, ${year}`]
        : monthAndYear
          ? [fromDay + monthAndYear, untilDay + monthAndYear]
          : [start, end];
    const until = dayFrom(ends[1]);
    const from = until && dayBefore(ends[0], until);
    return from && daysBetween(from, until) <= 366 ? { from, until } : null;
}

export const datesIn = valuesOf(DATES, ([text]) => dayFrom(text));
export const periodsIn = valuesOf(PERIODS, periodFrom);
/** Amounts with cents, as tables print them. */
export const amountsIn = valuesOf(CENTS, dollarsFrom);
/** Whole dollars too. */
export const dollarsIn = valuesOf(DOLLARS, dollarsFrom);

/** For each such label, the values that follow it in its line, or else the one beneath it. */
export function valuesBy<Type>(
    sheet: Sheet,
    label: RegExp,
    find: (phrase: Phrase) => Value<Type>[],
): Type[][] {
    return labelsOn(sheet, label).flatMap(({ box, after, below }) => {
        const line = joined(after);
        const leadsTo = ({ text }: Phrase, { parts }: Match): boolean =>
            !/[a-z]{2}/i.test(text.slice(0, parts.index).replace(FILLER, ""));
        let found = find(line).filter((value) => leadsTo(line, value));
        if (found.length === 0 && below.length > 0) {
            found = find(below[0])
                .filter(({ left, right }) => left < box.right && right > box.left)
                .filter((value) => leadsTo(below[0], value))
                .slice(0, 1);
        }
        const isTrusted = found.length > 0 && found.every((each) => each.confidence >= TRUSTED);
        return isTrusted ? [found.map(({ value }) => value)] : [];
    });
}

/** The first value of each such label. */
export function firstsBy<Type>(...asked: Parameters<typeof valuesBy<Type>>): Type[] {
    return valuesBy(...asked).map(([first]) => first);
}
