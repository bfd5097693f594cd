import { formatDay } from "../../time/days";
import type { Who } from "../application/steps";
import { closingDisclosureReceivedOn, estimateSentOn } from "./disclosures";
import { timelineOf, type Timeline, type TimelineFacts } from "./timeline";

/** Everyone has the disclosures, yet the closing date is too soon: only then would a waiver help. */
export function onlyWaitsRemain(timeline: Timeline): boolean {
    const { clash, earliestClosing, disclosureReceiveBy } = timeline;
    return clash !== null && earliestClosing !== null && disclosureReceiveBy === null;
}

/** What the disclosures put in the way of closing today, a sentence each. */
export function waitsOf(facts: TimelineFacts, borrowers: { who: Who; name: string }[]): string[] {
    const { disclosures, today } = facts;
    const { earliestClosing } = timelineOf(facts);
    const lacking = borrowers.filter(({ who }) => !closingDisclosureReceivedOn(disclosures, who));
    return [
        !estimateSentOn(disclosures) && "The Loan Estimate has not been given.",
        lacking.length > 0 &&
            `The Closing Disclosure has not been given to ${lacking.map(({ name }) => name).join(" and ")}.`,
        earliestClosing &&
            earliestClosing > today &&
            `The waiting period allows closing from ${formatDay(earliestClosing)}.`,
    ].filter((line) => typeof line === "string");
}
