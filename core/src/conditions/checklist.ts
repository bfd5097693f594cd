import { applicantsOf, type Applicant } from "../loan/application/applicants";
import { ACCOUNT_KINDS, INCOME_KINDS } from "../loan/application/choices";
import type { Application } from "../loan/application/schema";
import { TEMPLATES, type Template, type TemplateName } from "./templates";

export interface Wanted extends Template {
    /** What is asked for. Two accounts of one name share it, and so one condition. */
    key: string;
    /** The jobs or accounts that it is about, by their ids. It follows them when they are renamed. */
    about: string[];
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

/** `names` tell apart several of one kind, and `scope` does so without showing. */
function want(name: TemplateName, names: string[] = [], scope = "", id = scope): Wanted {
    const template = TEMPLATES[name];
    const title = names.length > 0 ? `${template.title}: ${names.join(", ")}` : template.title;
    return { ...template, title, key: `${name}/${scope}`, about: [`${name}/${id}`] };
}

function forApplicant(applicant: Applicant, alone: boolean): Wanted[] {
    const { who, firstName, jobs, otherIncome, declarations, citizenship } = applicant;
    const own = (name: TemplateName, source?: string, id = source): Wanted => {
        const names = source ? [source] : [];
        return want(
            name,
            alone ? names : [firstName, ...names],
            [who, ...names].join(),
            `${who},${id}`,
        );
    };
    const current = jobs.filter((job) => job.until === null);
    const businesses = current.filter((job) => job.kind === "self_employed");
    const employers = current.filter((job) => job.kind === "employed");
    const { bankruptcy, foreclosure, shortSale, deedInLieu } = declarations;
    return [
        own("photoId"),
        ...employers.map((job) => own("payStub", job.employer, job.id)),
        ...(employers.length > 0 ? [own("w2")] : []),
        ...(businesses.length > 0 ? [own("personalReturns")] : []),
        ...businesses.flatMap((job) => [
            own("businessReturns", job.employer, job.id),
            own("profitAndLoss", job.employer, job.id),
        ]),
        ...otherIncome
            .filter(({ kind }) => BENEFITS.includes(kind))
            .map(({ kind }) => own("awardLetter", INCOME_KINDS[kind])),
        ...(bankruptcy || foreclosure || shortSale || deedInLieu
            ? [own("discharge"), own("explanation")]
            : []),
        ...(citizenship === "us_citizen" ? [] : [own("residency")]),
    ];
}

function forLoan({ property, assets, debts }: Application, applicants: Applicant[]): Wanted[] {
    const purchase = property.purpose === "purchase";
    const incomes = applicants.flatMap(({ otherIncome }) => otherIncome);
    const needs: [boolean, ...TemplateName[]][] = [
        [assets.gifts.length > 0, "giftLetter"],
        [assets.gifts.some(({ kind }) => kind !== "equity_gift"), "giftTransfer"],
        [assets.properties.some(({ rentPerMonth }) => rentPerMonth > 0), "leases"],
        [incomes.some(isSupport) || debts.debts.some(isSupport), "supportOrder"],
        [property.program === "va", "vaCertificate", "vaService"],
        [property.program === "usda", "householdIncome"],
        [purchase && property.address !== null, "contract", "earnestMoney"],
        [!purchase, "mortgageStatement", "taxBill"],
        [property.address !== null, "insurance"],
    ];
    return [
        ...assets.accounts.map(({ id, institution, kind, lastFour }) => {
            const account = `${institution} ${ACCOUNT_KINDS[kind].toLowerCase()}`;
            const name = lastFour ? `${account} ending ${lastFour}` : account;
            return want(purchase ? "statements" : "latestStatement", [name], name, id);
        }),
        ...needs.flatMap(([applies, ...names]) => (applies ? names.map((name) => want(name)) : [])),
    ];
}

/** The documents that this application calls for. */
export function documentsToAsk(application: Application): Wanted[] {
    const applicants = applicantsOf(application);
    const wanted = [
        ...applicants.flatMap((applicant) => forApplicant(applicant, applicants.length === 1)),
        ...forLoan(application, applicants),
    ];
    const about = (key: string): string[] =>
        wanted.flatMap((item) => (item.key === key ? item.about : []));
    return [
        ...new Map(wanted.map((item) => [item.key, { ...item, about: about(item.key) }])).values(),
    ];
}

/** For each document wanted now, the one wanted before that it continues. */
export function pairWanted(before: Wanted[], now: Wanted[]): Map<Wanted, Wanted> {
    const sameThing = (a: Wanted, b: Wanted): boolean => a.about.some((id) => b.about.includes(id));
    const sameName = (a: Wanted, b: Wanted): boolean => a.key === b.key;
    const pairs = new Map<Wanted, Wanted>();
    for (const tests of [[sameThing, sameName], [sameThing], [sameName]]) {
        for (const item of now.filter((each) => !pairs.has(each))) {
            const free = before.filter((old) => ![...pairs.values()].includes(old));
            const was = free.find((old) => tests.every((agree) => agree(old, item)));
            if (was) pairs.set(item, was);
        }
    }
    return pairs;
}
