import { DAY } from "../time/days";

export const DAYS_BETWEEN_NUDGES = 3;

/** The wait is the lead's, whoever nudged. One set by a clock that ran far ahead counts as over. */
export function mayNudge({ nudgedAt }: { nudgedAt: string | null }, now: string): boolean {
    if (nudgedAt === null) return true;
    return Math.abs(Date.parse(now) - Date.parse(nudgedAt)) >= DAYS_BETWEEN_NUDGES * DAY;
}
