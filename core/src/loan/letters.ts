import { formatDollars, toCents, toDollars } from "../finance/money/cents";
import { formatDay, shiftDay, type Day } from "../time/days";
import type { Purpose } from "./kinds";
import type { Right } from "./rights";
import { isFinal, STATUS_NAMES, type LoanStatus } from "./status";

export const LETTER_STATUSES = ["requested", "issued", "declined"] as const;
export type LetterStatus = (typeof LETTER_STATUSES)[number];

/** What a letter is worth today. The last three are the states of an issued one. */
export const LETTER_STANDINGS = [
    "requested",
    "withdrawn",
    "declined",
    "valid",
    "expired",
    "void",
] as const;
export type LetterStanding = (typeof LETTER_STANDINGS)[number];

export const DEFAULT_LETTER_DAYS = 90;
export const MAX_LETTER_DAYS = 180;

/** Dollars. In a refinance the price is the home's value, and the down payment the equity that stays. */
export interface Offer {
    price: number;
    downPayment: number;
    /** A purchase if left out. */
    purpose?: Purpose;
}

const OFFER_WORDS: Record<Purpose, { price: string; downPayment: string; down: string }> = {
    purchase: { price: "price", downPayment: "down payment", down: "down" },
    refinance: { price: "home value", downPayment: "equity", down: "equity" },
};

export function offerWords(purpose: Purpose = "purchase"): (typeof OFFER_WORDS)[Purpose] {
    return OFFER_WORDS[purpose];
}

/** "$38,000 down", or "$38,000 equity". */
export function describeDown(dollars: number, purpose?: Purpose): string {
    return `${formatDollars(dollars)} ${offerWords(purpose).down}`;
}

/** Dollars. With no `maxPrice` nothing is instant; with no `minDown` there is no minimum. */
export interface LetterLimits {
    maxPrice: number | null;
    minDown: number | null;
    /** How long letters last, and the limits with them. */
    days: number;
    /** The last day on which the limits hold. */
    expiresOn: Day | null;
    /** The loan changed hands or was amended since they were set, and no officer has confirmed them. */
    lapsed: boolean;
}

export type LetterOutcome =
    | { kind: "instant"; expiresOn: Day }
    | { kind: "officer"; reason: string }
    | { kind: "refused"; reason: string };

/** Why a loan in this status can have no new letter, if it can't. */
export function whyNoLetters(status: LoanStatus): string | undefined {
    if (status === "draft") return "Submit the application first. Then you can ask for letters.";
    if (!isFinal(status)) return undefined;
    return `This loan is ${STATUS_NAMES[status].toLowerCase()}, so it gets no more letters.`;
}

/** Why every request waits for the officer today, whatever its figures. */
export function whyNotInstant(
    status: LoanStatus,
    { maxPrice, expiresOn, lapsed }: LetterLimits,
    today: Day,
): string | undefined {
    if (status === "submitted") return "The loan isn't in processing yet.";
    if (maxPrice === null || expiresOn === null) return "No limits for instant letters are set.";
    if (lapsed) return "The limits have yet to be confirmed.";
    return today > expiresOn ? `The limits lapsed on ${formatDay(expiresOn)}.` : undefined;
}

/** The limit that an offer breaks, if any. */
export function brokenLimit(
    { price, downPayment, purpose }: Offer,
    { maxPrice, minDown }: Pick<LetterLimits, "maxPrice" | "minDown">,
): string | undefined {
    const words = offerWords(purpose);
    if (maxPrice !== null && toCents(price) > toCents(maxPrice)) {
        return `The ${words.price} is above the approved ${formatDollars(maxPrice)}.`;
    }
    if (minDown !== null && toCents(downPayment) < toCents(minDown)) {
        return `The ${words.downPayment} is below the approved ${formatDollars(minDown)}.`;
    }
    return undefined;
}

/** What becomes of a request. The sheet shows it while typing, and the server acts on it. */
export function letterOutcome(
    status: LoanStatus,
    limits: LetterLimits,
    offer: Offer,
    today: Day,
): LetterOutcome {
    const refusal = whyNoLetters(status);
    if (refusal) return { kind: "refused", reason: refusal };
    const reason = whyNotInstant(status, limits, today) ?? brokenLimit(offer, limits);
    if (reason) return { kind: "officer", reason };
    const [expiresOn] = [shiftDay(today, limits.days), limits.expiresOn!].sort();
    return { kind: "instant", expiresOn };
}

/** A letter is good through the whole of its last day. */
export function letterStanding(
    letter: { status: LetterStatus; expiresOn: Day | null; voidedAt: string | null },
    today: Day,
): LetterStanding {
    if (letter.status !== "issued") return letter.voidedAt ? "withdrawn" : letter.status;
    if (letter.voidedAt) return "void";
    return today > letter.expiresOn! ? "expired" : "valid";
}

/** It is the borrower's loan, so they may also take back what their agent asked for. */
export function mayWithdraw(
    userId: string,
    rights: Right[],
    { requestedById }: { requestedById: string | null },
): boolean {
    return requestedById === userId || rights.includes("own");
}

export function describeLimits({
    maxPrice,
    minDown,
    expiresOn,
    purpose,
}: LetterLimits & Pick<Offer, "purpose">): string {
    if (maxPrice === null) return "Every letter now goes to the loan officer.";
    const down = minDown ? ` with at least ${describeDown(minDown, purpose)}` : "";
    return `Letters are instant up to ${formatDollars(maxPrice)}${down}, through ${formatDay(expiresOn!)}.`;
}

export function describeOffer({ price, downPayment, purpose }: Offer): string {
    return `${formatDollars(price)} with ${describeDown(downPayment, purpose)}`;
}

/** Before any program fee that is financed. */
export function loanAmountOf({ price, downPayment }: Offer): number {
    return toDollars(toCents(price) - toCents(downPayment));
}

export function letterFileName({ price }: Pick<Offer, "price">): string {
    return `Pre-approval-${Math.floor(price)}.pdf`;
}
