import { DOWN_TOO_LARGE } from "../api/fields";
import type { Address } from "./application/places/addresses";
import { finishDraft } from "./application/questions/applicable";
import { formatAddress } from "./application/applicants";
import { withArea } from "./application/places/area";
import type { Application } from "./application/schema";
import type { ApplicationDraft } from "./application/steps";
import { homeSubject, isSameSubject } from "./application/amending/subjects";
import { formatDollars } from "../finance/money/cents";
import { formatPhone } from "../text/phone";
import { type Day, formatDay, shiftDay } from "../time/days";

/** A contract that stands is `accepted`. It is `replaced` once a change to it is accepted. */
export const CONTRACT_STATUSES = [
    "waiting",
    "accepted",
    "declined",
    "taken_back",
    "replaced",
    "fell_through",
] as const;
export type ContractStatus = (typeof CONTRACT_STATUSES)[number];

/** A contract for a home, a change to the one that stands, or word that it fell through. */
export const PROPOSAL_KINDS = ["offer", "change", "end"] as const;
export type ProposalKind = (typeof PROPOSAL_KINDS)[number];

export interface ContractTerms {
    address: Address;
    price: number;
    downPayment: number;
    closingDate: Day;
    financingDate: Day | null;
    earnestMoney: number | null;
    sellerCredit: number | null;
    titleCompany: string | null;
    titlePhone: string | null;
}

export const TERM_NAMES: Record<keyof ContractTerms, string> = {
    address: "Address",
    price: "Purchase price",
    downPayment: "Down payment",
    closingDate: "Closing date",
    financingDate: "Financing deadline",
    earnestMoney: "Earnest money",
    sellerCredit: "Seller's credit",
    titleCompany: "Title company",
    titlePhone: "Title company's phone",
};
export const TERMS = Object.keys(TERM_NAMES) as (keyof ContractTerms)[];

export const BLANK_TERMS = {
    financingDate: null,
    earnestMoney: null,
    sellerCredit: null,
    titleCompany: null,
    titlePhone: null,
} satisfies Partial<ContractTerms>;

/** A financing deadline may have passed when a contract is entered, but not by this much. */
export const MISTYPED_YEAR_DAYS = 180;

export function termInWords(terms: ContractTerms, name: keyof ContractTerms): string | null {
    const value = terms[name];
    if (value === null) return null;
    if (typeof value === "object") return formatAddress(value);
    if (typeof value === "number") return formatDollars(value);
    if (name === "titleCompany") return value;
    return name === "titlePhone" ? formatPhone(value) : formatDay(value);
}

export function changedTerms(was: ContractTerms, now: ContractTerms): (keyof ContractTerms)[] {
    return TERMS.filter((name) => termInWords(was, name) !== termInWords(now, name));
}

export function pickTerms(
    terms: ContractTerms,
    names: (keyof ContractTerms)[],
): Partial<ContractTerms> {
    return Object.fromEntries(names.map((name) => [name, terms[name]]));
}

/** The same, at most with its spelling corrected. */
export function isSameHome(one: Address | null | undefined, other: Address): boolean {
    return !!one && isSameSubject(homeSubject(one), homeSubject(other));
}

/** Accepting it takes the loan from the home that its application names. */
export function leavesHome({ property }: Application, proposal: Proposal): boolean {
    const isAnother = proposal.kind === "offer" && !isSameHome(property.address, proposal.address);
    return Boolean(property.address) && (isAnother || proposal.kind === "end");
}

/** A message for each term at fault. A date that `standing` already has may have passed. */
export function contractProblems(
    terms: Partial<ContractTerms>,
    today: Day,
    standing?: ContractTerms | null,
): Record<string, string> {
    const { price = Infinity, downPayment, closingDate, financingDate } = terms;
    const problems: Record<string, string> = {};
    if (downPayment && downPayment >= price) problems.downPayment = DOWN_TOO_LARGE;
    for (const name of ["earnestMoney", "sellerCredit"] as const) {
        if ((terms[name] ?? 0) > price) problems[name] = "This can't be more than the price";
    }
    if (closingDate && closingDate < today && closingDate !== standing?.closingDate)
        problems.closingDate = "That day has passed";
    if (!financingDate) return problems;
    if (closingDate && financingDate > closingDate && !problems.closingDate)
        problems.financingDate = "This must be on or before the closing date";
    const isLongPast = financingDate < shiftDay(today, -MISTYPED_YEAR_DAYS);
    if (isLongPast && financingDate !== standing?.financingDate)
        problems.financingDate = "That day is long past. Check the year";
    return problems;
}

/** The application of someone who is looking again: without the address and what hung on it. */
export function withoutHome(application: Application): Application {
    const { property } = application;
    if (!property.address) return application;
    const state = property.area?.state;
    const costs = { taxPerYear: undefined, insurancePerYear: undefined, hoaPerMonth: undefined };
    return finishDraft({
        ...application,
        property: { ...property, ...costs, address: null, area: state ? { state } : undefined },
    });
}

/** The application with these terms. What they leave out stays as it is, unless the home is another. */
function withContract(application: Application, terms: Partial<ContractTerms>): Application {
    const { address } = terms;
    const isOtherHome = address && !isSameHome(application.property.address, address);
    const base: ApplicationDraft = isOtherHome ? withoutHome(application) : application;
    const { price, downPayment, earnestMoney, sellerCredit } = {
        ...base.property,
        ...base.assets,
        ...terms,
    };
    const edited = {
        ...base,
        property: { ...base.property, price, downPayment, ...(address && { address }) },
        assets: {
            ...base.assets,
            earnestMoney: earnestMoney ?? 0,
            sellerCredit: sellerCredit ?? undefined,
        },
    };
    return finishDraft(withArea(edited, base));
}

export interface Proposal extends ContractTerms {
    kind: ProposalKind;
    /** The terms that accepting it sets. The others stay as they then are. */
    changed: (keyof ContractTerms)[];
}

/** The application as accepting would leave it. */
export function afterProposal(application: Application, proposal: Proposal): Application {
    return proposal.kind === "end"
        ? withoutHome(application)
        : withContract(application, pickTerms(proposal, proposal.changed));
}
