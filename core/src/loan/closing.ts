import { formatTimeOfDay } from "../text/times";
import { formatDay, shiftDay, type Day } from "../time/days";

export const USUAL_THINGS_TO_BRING =
    "A photo ID for each borrower, your Closing Disclosure, and proof of homeowner's insurance.";

export const WIRE_WARNING =
    "Thieves send wire instructions that look real. We never send or change them by app, e-mail or text. Before you send money, call to check them.";

/** Long enough for a home that is still to be built. */
const FURTHEST_CLOSING_DAYS = 730;

export function looksLikeWrongYear(closingDate: Day, today: Day): boolean {
    return closingDate > shiftDay(today, FURTHEST_CLOSING_DAYS);
}

/** `Jan 22, 2027 at 2:00 PM`, or the day alone. */
export function formatDayAt(day: Day, time: string | null): string {
    return time ? `${formatDay(day)} at ${formatTimeOfDay(time)}` : formatDay(day);
}

/** Ten or eleven digits may be a phone number. */
export function looksLikeWireInstructions(text: string): boolean {
    return /\b(routing|aba|swift code|iban|account (number|no\b|#)|acct)\b|\b(\d{9}|\d{12,})\b/i.test(
        text,
    );
}
