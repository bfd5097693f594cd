import { dayOf, daysBetween, formatDay } from "@mortgage/core/time/days";
import { format } from "date-fns/format";

/** `Today, 3:04 PM`, `Yesterday, 3:04 PM` or `Jan 4, 2027`, in the phone's time zone. */
export function formatMoment(instant: string): string {
    const day = dayOf(instant);
    const nearby = ["Today", "Yesterday"][daysBetween(day, dayOf(new Date()))];
    return nearby ? `${nearby}, ${format(instant, "h:mm a")}` : formatDay(day);
}
