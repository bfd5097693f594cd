import { applicationSchema, type Application } from "./schema";
import type { Program } from "../kinds";

export const SAMPLE_KINDS = ["salaried", "selfEmployedCouple", "vaRefinance", "newcomer"] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

export interface SampleOptions {
    name?: string;
    email?: string;
    coBorrowerEmail?: string;
    price?: number;
    downPayment?: number;
    program?: Program;
    shareWithAgent?: boolean;
    /** For a purchase: no address yet. */
    stillLooking?: boolean;
    /** For a purchase: the home to buy. */
    address?: Application["property"]["address"];
}

const HOME = { street: "418 Alder Court", city: "Round Rock", state: "TX", zip: "78664" };
const FLAT = { street: "92 Lamar Boulevard", city: "Austin", state: "TX", zip: "78704" };
const ABROAD = {
    country: "CA",
    street: "18 Larch Row",
    city: "Guelph",
    region: "ON",
    postalCode: "N1H 3A4",
};
const RENTAL = { street: "7 Pecan Lane", city: "Waco", state: "TX", zip: "76706" };

function person(name: string, email: string, more: object = {}): object {
    const [firstName, ...rest] = name.split(" ");
    return {
        firstName,
        ...(rest.length > 0 ? { lastName: rest.join(" ") } : { oneName: true }),
        birthDate: "1991-04-17",
        ssn: "512448391",
        citizenship: "us_citizen",
        maritalStatus: "unmarried",
        phone: "5125550142",
        email,
        residences: [{ address: FLAT, since: "2021-06", housing: "rent", costPerMonth: 1650 }],
        military: "none",
        ...more,
    };
}

function statement(name: string, { owner = false, joint = false } = {}): object {
    return {
        declarations: {
            ownedHome: owner ? { occupancy: "primary", title: "sole" } : null,
            tiedToSeller: false,
            borrowedMoney: null,
            otherMortgage: false,
            newCredit: false,
            priorityLien: false,
            coSigner: false,
            judgments: false,
            federalDebt: false,
            lawsuit: false,
            deedInLieu: false,
            shortSale: false,
            foreclosure: false,
            bankruptcy: null,
        },
        demographics: { ethnicity: ["not_hispanic"], race: ["declined"], sex: ["declined"] },
        electronicRecords: true,
        creditCheck: true,
        jointApplication: joint,
        signature: name,
    };
}

const HOUSE = { type: "single_family", occupancy: "primary", address: HOME };
const PURCHASE = { ...HOUSE, purpose: "purchase", program: "conventional30" };
const CHECKING = { kind: "checking", institution: "Lone Star Credit Union", balance: 58400 };
const CARD = { kind: "revolving", creditor: "Harbor Visa", balance: 1800, payment: 55 };
const SALARIED_JOB = {
    kind: "employed",
    employer: "Brightline Health",
    title: "Nurse manager",
    since: "2020-03",
    pay: 118437,
    payPeriod: "year",
};

const BUSINESS = {
    kind: "self_employed",
    employer: "Juniper Woodworks",
    title: "Owner",
    since: "2018-01",
    ownershipPercent: 100,
    profitPerYear: 96000,
};

type Parts = Record<keyof Application, object>;

const SAMPLES: Record<SampleKind, (name: string, email: string) => Parts> = {
    salaried: (name, email) => ({
        property: { ...PURCHASE, price: 380000, downPayment: 38000 },
        people: { borrower: person(name, email), coBorrower: null },
        income: { borrower: { jobs: [SALARIED_JOB] } },
        assets: { accounts: [CHECKING] },
        debts: { debts: [CARD] },
        statements: { borrower: statement(name) },
    }),

    selfEmployedCouple: (name, email) => ({
        property: { ...PURCHASE, price: 520000, downPayment: 104000 },
        people: {
            borrower: person(name, email, { maritalStatus: "married", dependents: 2 }),
            coBorrower: person("Noor Haddad", "noor@example.com", {
                birthDate: "1989-11-02",
                ssn: "467219054",
                citizenship: "permanent_resident",
                maritalStatus: "married",
                phone: "5125550177",
                livesWithBorrower: true,
                residences: [],
            }),
        },
        income: {
            borrower: {
                jobs: [BUSINESS],
            },
            coBorrower: {
                jobs: [
                    {
                        kind: "self_employed",
                        employer: "Haddad Design",
                        title: "Partner",
                        since: "2019-09",
                        ownershipPercent: 50,
                        profitPerYear: 72000,
                    },
                ],
            },
        },
        assets: {
            accounts: [{ ...CHECKING, balance: 91000 }],
            gifts: [{ kind: "cash_gift", source: "relative", amount: 25000, deposited: false }],
            earnestMoney: 5000,
            properties: [
                {
                    address: RENTAL,
                    value: 240000,
                    occupancy: "investment",
                    plan: "retained",
                    costsPerMonth: 420,
                    rentPerMonth: 2000,
                    mortgage: { lender: "Brazos Bank", balance: 131000, payment: 880 },
                },
            ],
        },
        debts: {
            debts: [
                {
                    kind: "installment",
                    creditor: "Hill Country Auto",
                    balance: 14200,
                    payment: 410,
                },
            ],
        },
        statements: {
            borrower: statement(name, { owner: true, joint: true }),
            coBorrower: statement("Noor Haddad", { joint: true }),
        },
    }),

    vaRefinance: (name, email) => ({
        property: {
            ...HOUSE,
            purpose: "refinance",
            program: "va",
            vaUse: "later",
            price: 410000,
            currentLoan: { lender: "Patriot Home Loans", balance: 286000, payment: 2050 },
            cashOut: 15000,
        },
        people: {
            borrower: person(name, email, {
                military: "veteran",
                livesInProperty: true,
                residences: [{ address: HOME, since: "2019-08", housing: "own" }],
            }),
            coBorrower: null,
        },
        income: {
            borrower: {
                jobs: [
                    {
                        ...SALARIED_JOB,
                        employer: "Capitol Air Service",
                        title: "Aircraft mechanic",
                        pay: 41.5,
                        payPeriod: "hour",
                        hoursPerWeek: 40,
                        overtimePerYear: 6000,
                    },
                ],
                otherIncome: [{ kind: "retirement", perMonth: 1400 }],
            },
        },
        assets: { accounts: [{ ...CHECKING, kind: "savings", balance: 22000 }] },
        debts: { debts: [CARD] },
        statements: { borrower: statement(name, { owner: true }) },
    }),

    /** Has one name if given one, an extension, a home abroad, part hours and a business at a loss. */
    newcomer: (name, email) => ({
        ...SAMPLES.salaried(name, email),
        people: {
            borrower: person(name, email, {
                phone: "(512) 555-0188 ext. 204",
                residences: [
                    { address: FLAT, since: "2026-03", housing: "rent", costPerMonth: 1650 },
                    { address: ABROAD, since: "2019-05", housing: "rent_free" },
                ],
            }),
            coBorrower: null,
        },
        income: {
            borrower: {
                jobs: [
                    { ...SALARIED_JOB, pay: 60, payPeriod: "hour", hoursPerWeek: 37.5 },
                    { ...BUSINESS, profitPerYear: -12000 },
                ],
            },
        },
    }),
};

/** A made-up, complete application for the demo and the tests. */
export function sampleApplication(
    kind: SampleKind = "salaried",
    options: SampleOptions = {},
): Application {
    const { name = "Dana Whitfield", email = "dana@example.com", shareWithAgent } = options;
    const parts = SAMPLES[kind](name, email);
    const { price, downPayment, program, address } = options;
    const terms = Object.entries({ price, downPayment, program, address }).filter(
        ([, v]) => v !== undefined,
    );
    const application = applicationSchema.parse({
        ...parts,
        property: {
            ...parts.property,
            ...Object.fromEntries(terms),
            ...(options.stillLooking && { address: null }),
        },
        statements: { ...parts.statements, shareWithAgent },
    });
    if (application.property.program === "va") {
        application.property.vaUse ??= "first";
        application.people.borrower.military = "veteran";
    }
    const { coBorrower } = application.people;
    if (coBorrower && options.coBorrowerEmail) coBorrower.email = options.coBorrowerEmail;
    return application;
}
