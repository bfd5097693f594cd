import { formatDay } from "../../time/days";

export function isMonth(value: unknown): value is string {
    return typeof value === "string" && /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(value);
}

/** Counts months from the year 0, for a `YYYY-MM` or a day. */
export function monthNumber(month: string): number {
    return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));
}

/** `Jun 2021`. Text that is no month yet comes back as it is. */
export function formatMonth(month: string): string {
    return isMonth(month) ? formatDay(`${month}-01`).replace(" 1,", "") : month;
}
