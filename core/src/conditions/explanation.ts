import type { Applicant } from "../loan/application/applicants";
import { formatMonth } from "../loan/application/months";

export const MAX_EXPLANATION_LENGTH = 5000;

const ANY_MATTER = ["What happened, and when", "Why it happened", "Where it stands today"];

function dated(event: string, month: string | undefined, verb = "in"): string {
    return `What led to the ${event}${month ? ` ${verb} ${formatMonth(month)}` : ""}`;
}

/** What a letter should cover: the declarations that called for it, or else what any letter should. */
export function pointsToCover(declared?: Applicant["declarations"]): string[] {
    const events = [
        declared?.bankruptcy && dated("bankruptcy", declared.bankruptcy.endedOn, "that ended in"),
        declared?.foreclosure && dated("foreclosure", declared.foreclosureOn),
        declared?.shortSale && dated("short sale", declared.shortSaleOn),
        declared?.deedInLieu && dated("handover of a home to its lender", declared.deedInLieuOn),
    ].filter((event) => typeof event === "string");
    if (events.length === 0) return ANY_MATTER;
    return [...events, "What has changed since", "Why it is unlikely to happen again"];
}
