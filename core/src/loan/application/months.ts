import { readDay } from "../../text/dates";
import { type Reading, tidy } from "../../text/reading";
import { formatDay } from "../../time/days";

export const NOT_A_MONTH = "Enter a month and year, like 06/2021";

export function isMonth(value: unknown): value is string {
    return typeof value === "string" && /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(value);
}

/** `YYYY-MM` from `6/2021`, `062021`, `2021-06`, `June 2021` or a whole date. */
export function readMonth(text: string): Reading<string> {
    const asDay = tidy(text)
        .replace(/^(\d{4})[-/. ](\d\d?)$/, "$2/$1")
        .replace(/^(\d\d?) ?[-/. ]? ?(\d{4})$/, "$1/1/$2")
        .replace(/^([a-z]+)\.?,? ?(\d{4})$/, "$1 1 $2");
    const reading = readDay(asDay);
    const month = "value" in reading && reading.value.slice(0, 7);
    return isMonth(month) ? { value: month } : { problem: NOT_A_MONTH };
}

/** `06/2021`: a month as a field shows it. */
export function monthAsTyped(month: string): string {
    return month.replace(/^(\d{4})-(\d\d)$/, "$2/$1");
}

/** `Jun 2021`. Text that is no month yet comes back as it is. */
export function formatMonth(month: string): string {
    return isMonth(month) ? formatDay(`${month}-01`).replace(" 1,", "") : month;
}

/** Counts months from the year 0, for a `YYYY-MM` or a day. */
export function monthNumber(month: string): number {
    return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));
}
