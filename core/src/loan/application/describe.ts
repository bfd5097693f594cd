import { formatPhone } from "../../text/phone";
import { formatSsn } from "../../text/ssn";
import { formatDay } from "../../time/days";
import { PROGRAM_NAMES } from "../kinds";
import { formatAddress, fullName } from "./applicants";
import * as names from "./choices";
import { CONSENT_NAMES } from "./consents";
import { DECLARATION_QUESTIONS } from "./declarations";
import { isCurrentJob, jobIncome } from "./income";
import { formatMonth } from "./months";
import { type Answer, extra, group, type Group, money, named, yesNo } from "./rows";
import type { Declarations, Job, OwnedProperty, Residence } from "./schema";
import { maskSsn } from "./ssn";
import {
    applicantKeys,
    STEP_NAMES,
    STEPS,
    type ApplicationDraft,
    type Draft,
    type Step,
    type Who,
} from "./steps";
import { loanFigures } from "./summary";

export interface Section {
    step: Step;
    title: string;
    groups: Group[];
}

export interface DescribeOptions {
    /** Prints a whole SSN where the application holds one. It is masked otherwise. */
    showSsn?: boolean;
}

export const SSN_LABEL = "SSN or ITIN";

function mortgageRows(loan: Draft<OwnedProperty>["mortgage"]): Record<string, Answer> {
    return {
        Lender: loan?.lender,
        "Mortgage balance": money(loan?.balance),
        "Mortgage payment": money(loan?.payment),
    };
}

function propertyGroups(draft: ApplicationDraft): Group[] {
    const home = draft.property ?? {};
    const refinance = home.purpose === "refinance";
    return [
        group("The home", {
            Purpose: named(names.PURPOSE_NAMES, home.purpose),
            Address: home.address === null ? "Still looking" : formatAddress(home.address),
            Type: named(names.PROPERTY_TYPES, home.type),
            Units: home.type && String(names.unitsOf(home.type)),
            Use: named(names.OCCUPANCIES, home.occupancy),
            "Property tax a year": money(home.taxPerYear),
            "Insurance a year": money(home.insurancePerYear),
            "HOA dues a month": money(home.hoaPerMonth),
        }),
        group("The loan", {
            Program: named(PROGRAM_NAMES, home.program),
            "VA benefit": home.program === "va" && named(names.VA_USES, home.vaUse),
            [refinance ? "Home value" : "Price"]: money(home.price),
            "Down payment": !refinance && money(home.downPayment),
            "Cash out": refinance && extra(home.cashOut),
            "Loan amount": extra(loanFigures(draft).amount),
        }),
        group("Current loan", refinance ? mortgageRows(home.currentLoan) : {}),
    ];
}

/** Two of one first name go by their parts: an amendment finds its changes by these titles. */
function nameOf({ people }: ApplicationDraft, who: Who): string {
    const differ = people?.borrower?.firstName !== people?.coBorrower?.firstName;
    return (
        (differ && people?.[who]?.firstName) || (who === "borrower" ? "Borrower" : "Co-borrower")
    );
}

function residenceRows(home: Draft<Residence>): Record<string, Answer> {
    return {
        Address: formatAddress(home.address),
        "Moved in": home.since && formatMonth(home.since),
        Housing: named(names.HOUSING_KINDS, home.housing),
        "Rent a month": home.housing === "rent" && money(home.costPerMonth),
    };
}

function peopleGroups(draft: ApplicationDraft, { showSsn }: DescribeOptions): Group[] {
    return applicantKeys(draft).flatMap((who) => {
        const person = draft.people?.[who] ?? {};
        const { birthDate = "", ssn, phone, residences = [] } = person;
        const sharesHome = who === "coBorrower" && draft.people?.coBorrower?.livesWithBorrower;
        return [
            group(who === "borrower" ? "Borrower" : "Co-borrower", {
                Name: fullName(person),
                Born:
                    /^\d{4}-/.test(birthDate) && Date.parse(birthDate)
                        ? formatDay(birthDate)
                        : birthDate,
                [SSN_LABEL]: ssn && (showSsn ? formatSsn(ssn) : maskSsn(ssn)),
                Citizenship: named(names.CITIZENSHIPS, person.citizenship),
                "Marital status": named(names.MARITAL_STATUSES, person.maritalStatus),
                Dependents: person.dependents?.toString(),
                Phone: phone && formatPhone(phone),
                "E-mail": person.email,
                "Military service": named(names.MILITARY_SERVICES, person.military),
                Language: named(names.LANGUAGES, person.language),
                Address: sharesHome && `Same as ${nameOf(draft, "borrower")}`,
            }),
            ...(sharesHome ? [] : residences).map((home, index) =>
                group(`${nameOf(draft, who)}'s address ${index + 1}`, residenceRows(home)),
            ),
        ];
    });
}

export function describeJobDates(job: Draft<Job>): string {
    if (!job.since) return "";
    const since = formatMonth(job.since);
    return isCurrentJob(job) ? `Since ${since}` : `${since} to ${formatMonth(job.until ?? "")}`;
}

function jobRows(job: Draft<Job>): Record<string, Answer> {
    const employed = job.kind !== "self_employed";
    const period = named(names.PAY_PERIODS, job.payPeriod).toLowerCase();
    return {
        [employed ? "Employer" : "Own business"]: job.employer,
        Title: job.title,
        Phone: job.phone && formatPhone(job.phone),
        Dates: describeJobDates(job),
        ...(employed
            ? {
                  "Base pay": job.pay !== undefined && `${money(job.pay)} ${period}`,
                  "Hours a week": job.payPeriod === "hour" && job.hoursPerWeek?.toString(),
                  "Overtime a year": extra(job.overtimePerYear),
                  "Bonus a year": extra(job.bonusPerYear),
                  "Commission a year": extra(job.commissionPerYear),
              }
            : {
                  "Share owned": job.ownershipPercent !== undefined && `${job.ownershipPercent}%`,
                  "Profit a year": money(job.profitPerYear),
              }),
        "Income a month": extra(jobIncome(job).total),
    };
}

function incomeGroups(draft: ApplicationDraft): Group[] {
    return applicantKeys(draft).flatMap((who) => {
        const { jobs = [], otherIncome = [] } = draft.income?.[who] ?? {};
        const name = nameOf(draft, who);
        return [
            ...jobs.map((job, index) => group(`${name}'s job ${index + 1}`, jobRows(job))),
            ...otherIncome.map(({ kind, perMonth }, index) =>
                group(`${name}'s other income ${index + 1}`, {
                    Kind: named(names.INCOME_KINDS, kind),
                    "Income a month": money(perMonth),
                }),
            ),
        ];
    });
}

function assetGroups({ assets = {} }: ApplicationDraft): Group[] {
    const { accounts = [], gifts = [], properties = [] } = assets;
    return [
        ...accounts.map((account, index) =>
            group(`Account ${index + 1}`, {
                Kind: named(names.ACCOUNT_KINDS, account.kind),
                "Held at": account.institution,
                "Ends in": account.lastFour,
                Balance: money(account.balance),
            }),
        ),
        ...gifts.map((gift, index) =>
            group(`Gift or grant ${index + 1}`, {
                Kind: named(names.GIFT_KINDS, gift.kind),
                From: named(names.GIFT_SOURCES, gift.source),
                Amount: money(gift.amount),
                Deposited: yesNo(gift.deposited),
            }),
        ),
        group("Paid toward the home", { "Earnest money": extra(assets.earnestMoney) }),
        ...properties.map((owned, index) =>
            group(`Property owned ${index + 1}`, {
                Address: formatAddress(owned.address),
                Value: money(owned.value),
                Use: named(names.OCCUPANCIES, owned.occupancy),
                Plan: named(names.PROPERTY_PLANS, owned.plan),
                "Rent a month": extra(owned.rentPerMonth),
                "Tax, insurance and dues": extra(owned.costsPerMonth),
                ...mortgageRows(owned.mortgage),
            }),
        ),
    ];
}

function debtGroups({ debts }: ApplicationDraft): Group[] {
    return (debts?.debts ?? []).map((debt, index) =>
        group(`Debt ${index + 1}`, {
            Kind: named(names.DEBT_KINDS, debt.kind),
            "Paid to": debt.creditor,
            Balance: money(debt.balance),
            "Payment a month": money(debt.payment),
            "Payments left": debt.paymentsLeft?.toString(),
            "Paid off at closing": debt.paidOffAtClosing && "Yes",
        }),
    );
}

function declarationRows(answers: Draft<Declarations> = {}): Record<string, Answer> {
    const { ownedHome, borrowedMoney, bankruptcy } = answers;
    const details: Record<string, Answer[] | undefined> = {
        ownedHome: [
            named(names.OCCUPANCIES, ownedHome?.occupancy),
            named(names.TITLE_KINDS, ownedHome?.title),
        ],
        borrowedMoney: [money(borrowedMoney?.amount)],
        bankruptcy: [named(names.BANKRUPTCY_CHAPTERS, bankruptcy?.chapters)],
    };
    return Object.fromEntries(
        Object.entries(DECLARATION_QUESTIONS).map(([key, question]) => [
            question,
            [yesNo(answers[key as keyof Declarations]), ...(details[key] ?? [])]
                .filter(Boolean)
                .join(", "),
        ]),
    );
}

function statementGroups(draft: ApplicationDraft): Group[] {
    return applicantKeys(draft).flatMap((who) => {
        const { declarations, demographics = {}, ...signed } = draft.statements?.[who] ?? {};
        const name = nameOf(draft, who);
        return [
            group(`${name}'s declarations`, declarationRows(declarations)),
            group(`${name}'s demographic information`, {
                Ethnicity: named(names.ETHNICITIES, demographics.ethnicity),
                Race: named(names.RACES, demographics.race),
                Sex: named(names.SEXES, demographics.sex),
            }),
            group(`${name}'s consents`, {
                [CONSENT_NAMES.electronicRecords]: signed.electronicRecords && "Agreed",
                [CONSENT_NAMES.creditCheck]: signed.creditCheck && "Agreed",
                [CONSENT_NAMES.jointApplication]: signed.jointApplication && "Agreed",
                [CONSENT_NAMES.shareWithAgent]:
                    who === "borrower" && draft.statements?.shareWithAgent && "Agreed",
                [CONSENT_NAMES.signature]: signed.signature,
            }),
        ];
    });
}

const GROUPS: Record<Step, (draft: ApplicationDraft, options: DescribeOptions) => Group[]> = {
    1: propertyGroups,
    2: peopleGroups,
    3: incomeGroups,
    4: assetGroups,
    5: debtGroups,
    6: statementGroups,
};

/** A step in words. It has no groups where nothing is listed. */
export function describeStep(
    step: Step,
    draft: ApplicationDraft,
    options: DescribeOptions = {},
): Section {
    const groups = GROUPS[step](draft, options).filter(({ rows }) => rows.length > 0);
    return { step, title: STEP_NAMES[step], groups };
}

export function describeApplication(
    draft: ApplicationDraft,
    options: DescribeOptions = {},
): Section[] {
    return STEPS.map((step) => describeStep(step, draft, options));
}
