import { applicantsOf, type Applicant } from "../loan/application/applicants";
import { ACCOUNT_KINDS, INCOME_KINDS } from "../loan/application/choices";
import type { Application } from "../loan/application/schema";
import { TEMPLATES, type Template, type TemplateName } from "./templates";

export interface Wanted extends Template {
    /** The same for the same need, so that an amendment asks only for what is new. */
    key: string;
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

/** `about` tells apart several of one kind, and `scope` does so without showing. */
function want(name: TemplateName, about: string[] = [], scope = ""): Wanted {
    const template = TEMPLATES[name];
    const title = about.length > 0 ? `${template.title}: ${about.join(", ")}` : template.title;
    return { ...template, title, key: [name, scope || about.join()].join("/") };
}

function forApplicant(applicant: Applicant, alone: boolean): Wanted[] {
    const { who, firstName, jobs, otherIncome, declarations, citizenship } = applicant;
    const own = (name: TemplateName, ...about: string[]): Wanted =>
        want(name, alone ? about : [firstName, ...about], [who, ...about].join());
    const current = jobs.filter((job) => job.until === null);
    const businesses = current.filter((job) => job.kind === "self_employed");
    const employers = current.filter((job) => job.kind === "employed");
    const { bankruptcy, foreclosure, shortSale, deedInLieu } = declarations;
    return [
        own("photoId"),
        ...employers.map((job) => own("payStub", job.employer)),
        ...(employers.length > 0 ? [own("w2")] : []),
        ...(businesses.length > 0 ? [own("personalReturns")] : []),
        ...businesses.flatMap((job) => [
            own("businessReturns", job.employer),
            own("profitAndLoss", job.employer),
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
        ...assets.accounts.map(({ institution, kind, lastFour }) => {
            const account = `${institution} ${ACCOUNT_KINDS[kind].toLowerCase()}`;
            return want(purchase ? "statements" : "latestStatement", [
                lastFour ? `${account} ending ${lastFour}` : account,
            ]);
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
    return [...new Map(wanted.map((item) => [item.key, item])).values()];
}
