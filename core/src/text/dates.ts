import type { Day } from "../time/days";
import { LONGEST_TYPED, type Reading, tidy } from "./reading";

const NOT_A_DAY = { problem: "Enter a date like 01/23/2027" };

const MONTHS =
    "january february march april may june july august september october november december".split(
        " ",
    );

const SHAPES = [
    /^(?<year>\d{4})[-/. ](?<month>\d\d?)[-/. ](?<day>\d\d?)$/,
    /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
    /^(?<month>\d\d?) ?[-/. ] ?(?<day>\d\d?) ?[-/. ] ?(?<year>\d{2}|\d{4})$/,
    /^(?<month>\d\d)(?<day>\d\d)(?<year>\d{4})$/,
    /^(?<month>[a-z]{3,9})\.? ?(?<day>\d\d?)(?:st|nd|rd|th)?(?:, ?| )(?<year>\d{2}|\d{4})$/,
    /^(?<day>\d\d?)(?:st|nd|rd|th)?[ -]?(?<month>[a-z]{3,9})\.?,?[ -]?(?<year>\d{2}|\d{4})$/,
];

/** A day from `1/23/2027`, `01232027`, `2027-01-23` or `Jan 23, 2027`. The month comes first. */
export function readDay(text: string): Reading<Day> {
    if (text.length > LONGEST_TYPED) return NOT_A_DAY;
    const bare = tidy(text);
    const parts = SHAPES.map((shape) => shape.exec(bare)?.groups).find(Boolean);
    if (!parts) return NOT_A_DAY;
    if (parts.year.length < 4) return { problem: "Write the year with four digits" };

    const month = Number(parts.month) || MONTHS.findIndex((m) => m.startsWith(parts.month)) + 1;
    if (month === 0) return NOT_A_DAY;
    if (month > 12) return { problem: "Write the month first, like 01/23/2027" };

    const day = `${parts.year}-${String(month).padStart(2, "0")}-${parts.day.padStart(2, "0")}`;
    const exists = new Date(day).getUTCDate() === Number(parts.day);
    return exists ? { value: day } : { problem: "That month has no such day" };
}

/** `01/23/2027`: a day as a field shows it. */
export function dayAsTyped(day: Day): string {
    return day.replace(/^(\d{4})-(\d\d)-(\d\d)$/, "$2/$3/$1");
}
