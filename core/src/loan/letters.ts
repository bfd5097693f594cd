import { formatDollars, less, toCents, toDollars } from "../finance/money/cents";
import { formatPercent } from "../text/amounts";
import { type Day, earliest, formatDay, shiftDay } from "../time/days";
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
export const MAY_START_CLOCK =
    "A letter that names a property may start the three days for the Loan Estimate.";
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

/** What an officer approves. Dollars. With no `maxPrice` nothing is instant. Both minimums must be met. */
export interface OfferLimits {
    maxPrice: number | null;
    minDown: number | null;
    minDownPercent?: number | null;
}

/** Loans up to a size in dollars, and the least percent down that the program takes for them. */
export interface LoanBand {
    upTo: number | null;
    leastPercent: number;
}

export interface LetterLimits extends OfferLimits {
    /** How long letters last, and the limits with them. */
    days: number;
    /** The last day on which the limits hold. */
    expiresOn: Day | null;
    /** The loan changed hands or was amended since they were set, and no officer has confirmed them. */
    lapsed: boolean;
}

/** The officer's limits, with the program's own: smallest loans first, and none if it won't lend. */
export interface LetterRules extends LetterLimits {
    bands: LoanBand[];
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

/** A percentage of a price, rounded up to the cent. */
export function downAtPercent(price: number, percent: number): number {
    return toDollars(Math.ceil((toCents(price) * Math.round(percent * 100)) / 10_000));
}

/** The least down payment that an officer's limits take at a price. */
export function leastDownAt(price: number, { minDown, minDownPercent }: OfferLimits): number {
    return Math.max(minDown ?? 0, downAtPercent(price, minDownPercent ?? 0));
}

/** The limit that an offer breaks, if any. */
export function brokenLimit(
    { price, downPayment, purpose }: Offer,
    { maxPrice, minDown, minDownPercent }: OfferLimits,
): string | undefined {
    const words = offerWords(purpose);
    if (maxPrice !== null && toCents(price) > toCents(maxPrice)) {
        return `The ${words.price} is above the approved ${formatDollars(maxPrice)}.`;
    }
    if (minDown !== null && toCents(downPayment) < toCents(minDown)) {
        return `The ${words.downPayment} is below the approved ${formatDollars(minDown)}.`;
    }
    if (minDownPercent && downPayment < downAtPercent(price, minDownPercent)) {
        return `The ${words.downPayment} is below the approved ${formatPercent(minDownPercent)}.`;
    }
    return undefined;
}

function brokenBand(offer: Offer, bands: LoanBand[]): string | undefined {
    if (bands.length === 0) return "This program is not usually for this kind of home.";
    const band = bands.find(({ upTo }) => loanAmountOf(offer) <= (upTo ?? Infinity));
    if (!band) return `A loan above ${formatDollars(bands.at(-1)!.upTo!)} needs a closer look.`;
    if (offer.downPayment >= downAtPercent(offer.price, band.leastPercent)) return undefined;
    const least = `${formatPercent(band.leastPercent)} ${offerWords(offer.purpose).down}`;
    return `An instant letter in this program needs at least ${least}.`;
}

/** What becomes of a request. The sheet shows it while typing, and the server acts on it. */
export function letterOutcome(
    status: LoanStatus,
    limits: LetterRules,
    offer: Offer,
    today: Day,
): LetterOutcome {
    const refusal = whyNoLetters(status);
    if (refusal) return { kind: "refused", reason: refusal };
    const reason =
        whyNotInstant(status, limits, today) ??
        brokenLimit(offer, limits) ??
        brokenBand(offer, limits.bands);
    if (reason) return { kind: "officer", reason };
    const expiresOn = earliest([shiftDay(today, limits.days), limits.expiresOn])!;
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

/** "$20,000 and 5% down", if there is a minimum. */
export function describeLeastDown(
    { minDown, minDownPercent }: OfferLimits,
    purpose?: Purpose,
): string | undefined {
    const least = [
        minDown && formatDollars(minDown),
        minDownPercent && formatPercent(minDownPercent),
    ];
    const both = least.filter(Boolean).join(" and ");
    return both ? `${both} ${offerWords(purpose).down}` : undefined;
}

export function describeLimits(limits: LetterLimits & Pick<Offer, "purpose">): string {
    const { maxPrice, expiresOn, purpose } = limits;
    const least = describeLeastDown(limits, purpose);
    if (maxPrice === null) return "Every letter now goes to the loan officer.";
    const down = least ? ` with at least ${least}` : "";
    return `Letters are instant up to ${formatDollars(maxPrice)}${down}, through ${formatDay(expiresOn!)}.`;
}

export function describeOffer({ price, downPayment, purpose }: Offer): string {
    return `${formatDollars(price)} with ${describeDown(downPayment, purpose)}`;
}

/** Before any program fee that is financed. */
export function loanAmountOf({ price, downPayment }: Offer): number {
    return less(price, downPayment);
}

export function letterFileName({ price }: Pick<Offer, "price">): string {
    return `Pre-approval-${Math.floor(price)}.pdf`;
}
