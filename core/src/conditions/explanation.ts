import { formatDollars } from "../finance/money/cents";
import type { Applicant } from "../loan/application/applicants";
import { formatMonth } from "../loan/application/months";
import type { Deposit } from "../reading/reading";
import { formatDay } from "../time/days";
import type { Template } from "./templates";

export const MAX_EXPLANATION_LENGTH = 5000;

const ANY_MATTER = ["What happened, and when", "Why it happened", "Where it stands today"];

export const DEPOSIT_POINTS = [
    "Who paid it to you, and for what",
    "Whether any of it has to be paid back",
    "What shows it, such as a receipt or a transfer record",
];

/** The request to explain a deposit. An agent reads none of it. */
export function depositRequest({ date, amount, description }: Deposit): Template {
    const sum = `${formatDollars(amount)}${date ? ` on ${formatDay(date)}` : ""}`;
    const printed = description ? `, as "${description.slice(0, 200)}"` : "";
    return {
        title: `Explain a deposit of ${sum}`,
        detail: `Your statement shows ${sum}${printed}. A few signed lines on where it came from show that the money wasn't borrowed.`,
        personal: true,
    };
}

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

/** The same on any copy of a statement. Equal deposits of one day are told apart by their order. */
export function depositKey(deposit: Deposit, all: Deposit[]): string {
    const lineOf = ({ date, amount, description }: Deposit): string =>
        `${date} ${amount} ${description.toLowerCase().replace(/[^a-z\d]/g, "")}`;
    const line = lineOf(deposit);
    return `${line} ${all.filter((other) => lineOf(other) === line).indexOf(deposit)}`;
}
