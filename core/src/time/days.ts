import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** A calendar day as `YYYY-MM-DD`. It has no time zone, so it reads the same everywhere. */
export type Day = string;

/** The lender's, until an officer gives its details. */
export const DEFAULT_TIME_ZONE = "America/New_York";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The day on which an instant falls in a time zone, or in the device's own. */
export function dayOf(instant: Date | string, timeZone?: string): Day {
    // The first `Intl.DateTimeFormat` takes longer than a screen does to draw.
    if (!timeZone) return format(new Date(instant), "yyyy-MM-dd");
    const calendar =
        calendars.get(timeZone) ??
        new Intl.DateTimeFormat("en-US", {
            timeZone,
            year: "numeric",
            month: "2-digit",
            day: "2-digit",
        });
    calendars.set(timeZone, calendar);
    const [month, day, year] = calendar.format(new Date(instant)).split("/");
    return `${year}-${month}-${day}`;
}

/** The latest day on which a zone's clocks have shown this hour. Not every day there has 24. */
export function lastDayAtHour(instant: string, timeZone: string, hour: number): Day {
    const clock = new Intl.DateTimeFormat("en-US", { timeZone, hour: "numeric", hourCycle: "h23" });
    return shiftDay(
        dayOf(instant, timeZone),
        Number(clock.format(new Date(instant))) < hour ? -1 : 0,
    );
}

export function shiftDay(day: Day, days: number): Day {
    return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

export function firstOfNextMonth(day: Day): Day {
    return `${shiftDay(`${day.slice(0, 7)}-01`, 31).slice(0, 7)}-01`;
}

export function daysBetween(from: Day, to: Day): number {
    return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** `Jan 23, 2027`, or `January 23, 2027` in the long style. */
export function formatDay(day: Day, style: "short" | "long" = "short"): string {
    return format(parseISO(day), style === "long" ? "MMMM d, yyyy" : "MMM d, yyyy");
}

/** An instant well inside a day of a time zone. */
export function middayOf(day: Day, timeZone: string): string {
    return [17, 5]
        .map((hour) => new Date(Date.parse(day) + hour * HOUR).toISOString())
        .find((instant) => dayOf(instant, timeZone) === day)!;
}

type MaybeDay = Day | null | undefined;

function inOrder(days: MaybeDay[]): Day[] {
    return days.filter((day) => typeof day === "string").sort();
}

export function earliest(days: MaybeDay[]): Day | null {
    return inOrder(days).at(0) ?? null;
}

export function latest(days: MaybeDay[]): Day | null {
    return inOrder(days).at(-1) ?? null;
}
