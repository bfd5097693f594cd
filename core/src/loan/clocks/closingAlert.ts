import { timelineOf, type TimelineFacts } from "./timeline";

/** What a closing date wants of the officer: the Closing Disclosure, another day, or to be recorded. */
export type ClosingAlert = "disclose" | "tooSoon" | "passed";

/** No alert comes of time alone while the closing is further off than this. */
export const ALERT_WITHIN_DAYS = 14;

export function closingAlertOf(facts: TimelineFacts): ClosingAlert | null {
    const { today, status } = facts;
    const { closingDate, fundingDate, disclosureMailBy, clash } = timelineOf(facts);
    if (!closingDate || status === "closed") return null;
    const mayBeCancelled = status === "clear_to_close" && !clash && today < fundingDate!;
    if (closingDate < today && !mayBeCancelled) return "passed";
    if (clash) return "tooSoon";
    return disclosureMailBy && disclosureMailBy <= today ? "disclose" : null;
}
