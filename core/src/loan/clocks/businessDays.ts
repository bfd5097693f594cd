import { shiftDay, type Day } from "../../time/days";

const [SUNDAY, MONDAY, THURSDAY, FRIDAY] = [0, 1, 4, 5];

/** The federal holidays of 5 U.S.C. 6103: those with a date, and those with a week to fall in. */
const DATED_HOLIDAYS = ["01-01", "06-19", "07-04", "11-11", "12-25"];
const WEEKDAY_HOLIDAYS = [
    { weekday: MONDAY, from: "01-15", to: "01-21" },
    { weekday: MONDAY, from: "02-15", to: "02-21" },
    { weekday: MONDAY, from: "05-25", to: "05-31" },
    { weekday: MONDAY, from: "09-01", to: "09-07" },
    { weekday: MONDAY, from: "10-08", to: "10-14" },
    { weekday: THURSDAY, from: "11-22", to: "11-28" },
];

/** Says whether a day counts. Regulation Z has two kinds: 12 CFR 1026.2(a)(6). */
export type BusinessDays = (day: Day) => boolean;

/** When the lender does business. */
export interface OpenDays {
    /** Sunday is 0. There is at least one. */
    weekdays: number[];
    onHolidays: boolean;
}

export const USUAL_OPEN_DAYS: OpenDays = { weekdays: [1, 2, 3, 4, 5], onHolidays: false };

function weekdayOf(day: Day): number {
    return new Date(day).getUTCDay();
}

function isDatedHoliday(day: Day): boolean {
    return DATED_HOLIDAYS.includes(day.slice(5));
}

function isHoliday(day: Day): boolean {
    const date = day.slice(5);
    return (
        isDatedHoliday(day) ||
        WEEKDAY_HOLIDAYS.some(
            ({ weekday, from, to }) => date >= from && date <= to && weekday === weekdayOf(day),
        )
    );
}

/** A holiday on a weekend is observed on the weekday beside it. */
function isObservedHoliday(day: Day): boolean {
    const weekday = weekdayOf(day);
    return (
        isHoliday(day) ||
        (weekday === FRIDAY && isDatedHoliday(shiftDay(day, 1))) ||
        (weekday === MONDAY && isDatedHoliday(shiftDay(day, -1)))
    );
}

export function openOn({ weekdays, onHolidays }: OpenDays): BusinessDays {
    return (day) => weekdays.includes(weekdayOf(day)) && (onHolidays || !isObservedHoliday(day));
}

/** Every day but Sundays and holidays, on their own dates. The waiting periods count these. */
export function isSetDay(day: Day): boolean {
    return weekdayOf(day) !== SUNDAY && !isHoliday(day);
}

/** The day on which a period ends. Day one follows `start`. */
export function daysAfter(start: Day, count: number, counts: BusinessDays): Day {
    if (count === 0) return start;
    const next = shiftDay(start, 1);
    return daysAfter(next, counts(next) ? count - 1 : count, counts);
}

/** The last business day on which a period can start and still be over by `end`. */
export function lastStart(end: Day, count: number, counts: BusinessDays): Day {
    if (count === 0 && counts(end)) return end;
    return lastStart(shiftDay(end, -1), counts(end) ? count - 1 : count, counts);
}
