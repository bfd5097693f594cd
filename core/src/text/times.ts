import { type Reading, tidy } from "./reading";

const TIME = /^(?<hour>\d\d?)(?:[:.h ]?(?<minute>[0-5]\d))? ?(?:(?<half>[ap])\.? ?(?:m\.?)?)?$/;
const NOT_A_TIME = { problem: "Enter a time like 2:30 PM" };

/** A time of day as people type it, to `HH:MM`. */
export function readTime(text: string): Reading<string> {
    const tidied = tidy(text);
    if (tidied === "noon") return { value: "12:00" };
    const { hour, minute = "00", half } = TIME.exec(tidied)?.groups ?? {};
    const hours = Number(hour);
    if (!hour || hours > (half ? 12 : 23) || (half && hours === 0)) return NOT_A_TIME;
    if (!half && hours < 12 && !hour.startsWith("0")) return { problem: "Add AM or PM" };
    const ofDay = half ? (hours % 12) + (half === "p" ? 12 : 0) : hours;
    return { value: `${String(ofDay).padStart(2, "0")}:${minute}` };
}

/** `HH:MM` as `2:30 PM`. Anything else is given back as it is. */
export function formatTimeOfDay(time: string): string {
    const [, hour, minute] = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(time) ?? [];
    return hour ? `${Number(hour) % 12 || 12}:${minute} ${hour < "12" ? "AM" : "PM"}` : time;
}
