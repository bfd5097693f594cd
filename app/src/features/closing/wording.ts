import { countOf } from "@mortgage/core/finance/money/format";
import { type Day, daysBetween } from "@mortgage/core/time/days";

/** `today`, `in 12 days` or `3 days ago`. */
export function fromToday(day: Day, today: Day): string {
    const days = daysBetween(today, day);
    if (days < 0) return `${countOf(-days, "day")} ago`;
    return ["today", "tomorrow"][days] ?? `in ${days} days`;
}
