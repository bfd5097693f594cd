import { formatDay } from "../../time/days";
import type { Who } from "../application/steps";
import { closingDisclosureReceivedOn, estimateSentOn } from "./disclosures";
import { timelineOf, type TimelineFacts } from "./timeline";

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
