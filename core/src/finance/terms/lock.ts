import { formatPercent } from "../../text/amounts";
import { formatDay, type Day } from "../../time/days";
import { countOf } from "../money/format";

export const LOCK_STATES = ["floating", "asked", "locked", "ended"] as const;
export type LockState = (typeof LOCK_STATES)[number];

export const LOCK_REMINDER_DAYS = 5;
export const LONGEST_LOCK_DAYS = 366;

export interface Pricing {
    rate: number;
    points: number;
}

/** A lock holds through its last day. */
export function lockStateOf(endsOn: Day | null, isAsked: boolean, today: Day): LockState {
    if (endsOn && endsOn >= today) return "locked";
    if (isAsked) return "asked";
    return endsOn ? "ended" : "floating";
}

export function isSamePricing(one: Pricing, other: Pricing): boolean {
    return one.rate === other.rate && one.points === other.points;
}

/** `6.5%`, or `6.25% with 1 point`. */
export function formatPricing({ rate, points }: Pricing): string {
    return formatPercent(rate) + (points > 0 ? ` with ${countOf(points, "point")}` : "");
}

export function describeLock(state: LockState, endsOn: Day | null): string {
    if (state === "locked") return `Locked until ${formatDay(endsOn!)}`;
    if (state === "ended") return `Lock ended ${formatDay(endsOn!)}`;
    return state === "asked" ? "Floating, lock requested" : "Floating";
}
