import { dayOf, daysBetween, formatDay } from "@mortgage/core/time/days";
import { format } from "date-fns/format";

// All of these are in the phone's time zone.

function daysAgo(instant: string): number {
    return daysBetween(dayOf(instant), dayOf(new Date()));
}

function nearbyDay(instant: string): string | undefined {
    return ["Today", "Yesterday"][daysAgo(instant)];
}

/** `3:04 PM`. */
export function formatTime(instant: string): string {
    return format(instant, "h:mm a");
}

/** `Today`, `Yesterday` or `Jan 4, 2027`. */
export function formatRecentDay(instant: string): string {
    return nearbyDay(instant) ?? formatDay(dayOf(instant));
}

/** `3:04 PM`, `Yesterday` or `Jan 4, 2027`. */
export function formatTimeOrDay(instant: string): string {
    return daysAgo(instant) === 0 ? formatTime(instant) : formatRecentDay(instant);
}

/** `Today, 3:04 PM`, `Yesterday, 3:04 PM` or `Jan 4, 2027`. */
export function formatMoment(instant: string): string {
    const nearby = nearbyDay(instant);
    return nearby ? `${nearby}, ${formatTime(instant)}` : formatDay(dayOf(instant));
}

/** `Jan 4, 2027, 3:04 PM`, for a record. */
export function formatDayAndTime(instant: string): string {
    return `${formatDay(dayOf(instant))}, ${formatTime(instant)}`;
}
