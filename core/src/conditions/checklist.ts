import { formatDollars } from "../finance/money/cents";
import { applicantsOf, type Applicant } from "../loan/application/applicants";
import { ACCOUNT_KINDS, INCOME_KINDS } from "../loan/application/choices";
import type { Application } from "../loan/application/schema";
import { earnsRent } from "../loan/application/sections/property";
import { WHO, type Who } from "../loan/application/steps";
import {
    homeSubject,
    isSameSubject,
    jobSubject,
    personSubject,
    type Subject,
} from "../loan/application/amending/subjects";
import { rentOf } from "../loan/qualifying/rents";
import { TEMPLATES, type Template, type TemplateName } from "./templates";

export interface Wanted extends Template {
    template: TemplateName;
    /** The kind of document, and whose it is. */
    kind: string;
    /** Left out where it concerns the home or what the borrowers share. */
    who?: Who;
    /** What it vouches for. Anything else needs a document of its own. */
    subject?: Subject;
    key: string;
    /** What release 0.1.0 stored it under, where all gifts, or accounts of one name, shared one. */
    formerKey: string;
}

interface Owner {
    who: Who;
    /** Given where there are two borrowers to tell apart. */
    firstName?: string;
}

type IncomeKind = keyof typeof INCOME_KINDS;

const BENEFITS: IncomeKind[] = [
    "social_security",
    "retirement",
    "disability",
    "va_compensation",
    "public_assistance",
    "unemployment",
];

function isSupport({ kind }: { kind: string }): boolean {
    return kind === "alimony" || kind === "child_support";
}

/** `names` tell apart several of one kind. */
function want(name: TemplateName, subject?: Subject, names: string[] = [], owner?: Owner): Wanted {
    const template = TEMPLATES[name];
    const shown = owner?.firstName ? [owner.firstName, ...names] : names;
    const title = shown.length > 0 ? `${template.title}: ${shown.join(", ")}` : template.title;
    const kind = `${name}/${owner?.who ?? ""}`;
    const key = kind + (subject ? JSON.stringify({ ...subject, label: undefined }) : "");
    const formerKey = `${name}/${(owner ? [owner.who, ...names] : names).join()}`;
    return { ...template, template: name, title, kind, who: owner?.who, subject, key, formerKey };
}

function forApplicant(applicant: Applicant, alone: boolean): Wanted[] {
    const { who, firstName, jobs, otherIncome, declarations, citizenship } = applicant;
    const own = (name: TemplateName, subject?: Subject, ...names: string[]): Wanted =>
        want(name, subject, names, alone ? { who } : { who, firstName });
    const current = jobs.filter((job) => job.until === null);
    const businesses = current.filter((job) => job.kind === "self_employed");
    const employers = current.filter((job) => job.kind === "employed");
    const { bankruptcy, foreclosure, shortSale, deedInLieu } = declarations;
    const claims = [bankruptcy, foreclosure, shortSale, deedInLieu].map((yes) => (yes ? 1 : 0));
    const setbacks = { name: "setbacks", claims };
    return [
        own("photoId", personSubject(applicant)),
        ...employers.map((job) => own("payStub", jobSubject(job), job.employer)),
        ...(employers.length > 0 ? [own("w2")] : []),
        ...(businesses.length > 0 ? [own("personalReturns")] : []),
        ...businesses.flatMap((job) => [
            own("businessReturns", jobSubject(job), job.employer),
            own("profitAndLoss", jobSubject(job), job.employer),
        ]),
        ...otherIncome
            .filter(({ kind }) => BENEFITS.includes(kind))
            .map(({ id, kind }) => own("awardLetter", { id, name: kind }, INCOME_KINDS[kind])),
        ...(claims.includes(1) ? [own("discharge", setbacks), own("explanation", setbacks)] : []),
        ...(citizenship === "us_citizen"
            ? []
            : [own("residency", { name: "status", exact: [citizenship] })]),
    ];
}

function forFunds({ property, assets }: Application): Wanted[] {
    const statements = property.purpose === "purchase" ? "statements" : "latestStatement";
    return [
        ...assets.accounts.map(({ id, institution, kind, lastFour, balance }) => {
            const account = `${institution} ${ACCOUNT_KINDS[kind].toLowerCase()}`;
            const name = lastFour ? `${account} ending ${lastFour}` : account;
            const label = `the account with ${formatDollars(balance)}`;
            return want(statements, { id, name: institution, exact: [kind, lastFour], label }, [
                name,
            ]);
        }),
        ...assets.gifts.flatMap(({ id, kind, source, giver, amount }) => {
            const label = `the gift of ${formatDollars(amount)}`;
            const gift = { id, name: source, from: giver, exact: [kind], claims: [amount], label };
            const names = giver ? [giver] : [];
            // The letter states the amount, whereas proof of more also proves less.
            const letter = want("giftLetter", { ...gift, exact: [kind, `${amount}`] }, names);
            return kind === "equity_gift" ? [letter] : [letter, want("giftTransfer", gift, names)];
        }),
        ...assets.properties.flatMap((owned) => {
            const home = { id: owned.id, ...homeSubject(owned.address) };
            if (owned.plan === "pending_sale") return want("sale", home);
            return rentOf(owned) > 0 ? want("leases", home) : [];
        }),
    ];
}

function forLoan({ property, debts }: Application, applicants: Applicant[]): Wanted[] {
    const home = property.address ? homeSubject(property.address) : undefined;
    const supports = [
        ...applicants.flatMap(({ who, otherIncome }) =>
            otherIncome
                .filter(isSupport)
                .map(({ id, kind }) => ({ id, name: kind, exact: [who as string] })),
        ),
        ...debts.debts
            .filter(isSupport)
            .map(({ id, kind }) => ({ id, name: kind, exact: ["paid"] })),
    ];
    return [
        ...supports.map((support) => ({
            ...want("supportOrder", support),
            who: WHO.find((who) => support.exact.includes(who)),
        })),
        ...(property.program === "va" ? [want("vaCertificate"), want("vaService")] : []),
        ...(property.program === "usda" ? [want("householdIncome")] : []),
        ...(property.purpose === "refinance"
            ? [
                  want("mortgageStatement", { ...home, name: property.currentLoan.lender }),
                  want("taxBill", home),
              ]
            : home
              ? [want("contract", home), want("earnestMoney", home)]
              : []),
        ...(home && earnsRent(property) && property.rentPerMonth ? [want("homeLeases", home)] : []),
        ...(home ? [want("insurance", home)] : []),
    ];
}

/** The documents that this application calls for. */
export function documentsToAsk(application: Application): Wanted[] {
    const applicants = applicantsOf(application);
    return [
        ...applicants.flatMap((applicant) => forApplicant(applicant, applicants.length === 1)),
        ...forFunds(application),
        ...forLoan(application, applicants),
    ];
}

/** For each document wanted now, the one wanted before that vouches for the same thing. */
export function pairWanted(before: Wanted[], now: Wanted[]): Map<Wanted, Wanted> {
    const pairs = new Map<Wanted, Wanted>();
    const free = new Set(before);
    for (const byId of [true, false]) {
        for (const item of now.filter((each) => !pairs.has(each))) {
            const was = [...free].find(
                ({ kind, subject }) =>
                    kind === item.kind &&
                    (!byId || subject?.id === item.subject?.id) &&
                    (!subject || isSameSubject(subject, item.subject!)),
            );
            if (was && free.delete(was)) pairs.set(item, was);
        }
    }
    return pairs;
}
