import { z } from "zod";
import { day, email, optionalText, text } from "../../api/fields";
import { PROGRAM_NAMES } from "../kinds";
import * as names from "./choices";
import * as consents from "./consents";
import * as parts from "./parts";
import type { Context, Question } from "./parts";

const { address, addressFields, ask, asking, between, cards, choice, gate, id } = parts;
const { money, moneyOrZero, month, phone, several, ssn, tick, words, yesNo } = parts;

// Every question of the application, in the order asked. docs/application.md says how to add one.

const isPurchase = ({ all }: Context): boolean => all.property?.purpose !== "refinance";
const isJoint = ({ all }: Context): boolean => Boolean(all.people?.coBorrower);
const WHOLE = "Enter a whole number";

const mortgage = {
    lender: words("Current lender", text(100, "Enter the lender's name")),
    balance: money("Mortgage balance"),
    payment: money("Mortgage payment a month", { hint: "Principal and interest" }),
};

const purpose: Question = {
    kind: "choice",
    label: "I want to",
    options: names.PURPOSE_NAMES,
    page: "purpose",
    heading: "The home",
};
const home = {
    type: choice("Kind of home", names.PROPERTY_TYPES),
    occupancy: choice("How it will be used", names.OCCUPANCIES),
};
const pricePage = { page: "price", heading: "The loan" };
const knowsCosts = ({ here }: Context): unknown =>
    here.address || (here.taxPerYear ?? here.insurancePerYear ?? here.hoaPerMonth) !== undefined;
const cost = { page: "costs", heading: "The home", when: knowsCosts };
const terms = {
    program: choice("Loan program", PROGRAM_NAMES, { page: "program" }),
    vaUse: choice("Your VA benefit", names.VA_USES, {
        when: ({ here }) => here.program === "va",
        needed: "Choose one",
    }).optional(),
    taxPerYear: moneyOrZero("Property tax a year", cost).optional(),
    insurancePerYear: moneyOrZero("Home insurance a year", cost).optional(),
    hoaPerMonth: moneyOrZero("HOA dues a month", cost).optional(),
};
const purchase = z.object({
    purpose: ask(z.literal("purchase"), purpose),
    ...home,
    address: gate("Have you found a home?", addressFields, {
        page: "address",
        labels: ["I have an address", "Still looking"],
        hint: "You can be pre-approved first and add the address later.",
    }),
    price: money("Purchase price", pricePage),
    downPayment: moneyOrZero("Down payment", { kind: "downPayment", page: "price" }),
    ...terms,
});
const refinance = z.object({
    purpose: ask(z.literal("refinance"), purpose),
    ...home,
    address: ask(address, { page: "address" }),
    price: money("Home value", pricePage),
    currentLoan: ask(z.object(mortgage), { page: "price" }),
    cashOut: moneyOrZero("Cash to take out").default(0),
    ...terms,
});
const property = z.discriminatedUnion("purpose", [purchase, refinance], "Choose one");

const residence = z.object({
    id,
    address,
    since: month("Moved in"),
    housing: choice("Rent or own", names.HOUSING_KINDS),
    costPerMonth: moneyOrZero("Rent a month", {
        when: ({ here }) => here.housing === "rent",
        needed: "Enter the rent",
    }).optional(),
});
const residences = cards("address", residence, {
    page: "homes",
    when: ({ here, who }) => who === "borrower" || here.livesWithBorrower === false,
    needed: "Add the current address",
}).describe("Homes of the last two years; the latest is current");

const partOf = "Name";
const details = {
    firstName: words("First name", text(60, "Enter the first name"), {
        page: "name",
        heading: "details",
        partOf,
        paired: true,
    }),
    lastName: words("Last name", text(60, "Enter the last name"), { partOf }),
    middleName: words("Middle name", optionalText(60), { partOf, paired: true }).optional(),
    suffix: words("Suffix", optionalText(10), { partOf }).optional(),
    phone: phone("Phone"),
    email: ask(email, { kind: "email", label: "E-mail" }),
    birthDate: ask(day, { kind: "date", label: "Date of birth", page: "identity" }),
    ssn: ssn("Social Security number", { hint: "Or an ITIN" }),
    ssnMark: z
        .string()
        .optional()
        .describe("Random, and new whenever the SSN changes. Leave it out"),
    citizenship: choice("Citizenship", names.CITIZENSHIPS),
    maritalStatus: choice("Marital status", names.MARITAL_STATUSES, { page: "household" }),
    dependents: asking("count", between(0, 20).int(WHOLE))("Dependents", {
        hint: ({ who }) => (who === "borrower" ? "" : "Leave out any that are already counted"),
    }).default(0),
    military: choice("U.S. military service", names.MILITARY_SERVICES),
    language: choice("Preferred language", names.LANGUAGES).optional(),
};
const livesWithBorrower = yesNo("Same addresses as the first borrower?", { page: "homes" });
const person = z.object({ ...details, residences });
const people = z.object({
    borrower: person,
    coBorrower: gate(
        "Who is borrowing",
        { ...details, livesWithBorrower, residences },
        { page: "together", heading: "Borrowers", labels: ["With a co-borrower", "Just me"] },
    ),
});

const jobKind: Question = {
    kind: "choice",
    label: "Kind of work",
    hint: "Self-employed means owning 25% or more of the business.",
    options: names.JOB_KINDS,
};
const position = {
    title: words("Job title", text(100, "Enter the job title")),
    since: month("Started"),
    until: month("Left", { unless: "Still working there?" }).nullable().default(null),
};
const workPhone = phone("Work phone").optional();
const employment = z.object({
    id,
    kind: ask(z.literal("employed"), jobKind),
    employer: words("Employer", text(100, "Enter the name")),
    ...position,
    pay: money("Base pay before tax"),
    payPeriod: choice("Pay period", names.PAY_PERIODS),
    hoursPerWeek: asking("count", between(1, 100))("Hours a week", {
        when: ({ here }) => here.payPeriod === "hour",
        needed: "Enter the usual hours",
    }).optional(),
    overtimePerYear: moneyOrZero("Overtime a year").default(0),
    bonusPerYear: moneyOrZero("Bonus a year").default(0),
    commissionPerYear: moneyOrZero("Commission a year").default(0),
    phone: workPhone,
});
const business = z.object({
    id,
    kind: ask(z.literal("self_employed"), jobKind),
    employer: words("Business name", text(100, "Enter the name")),
    ...position,
    ownershipPercent: ask(between(25, 100), { kind: "percent", label: "Share owned" }),
    profitPerYear: moneyOrZero("Profit a year", {
        hint: "That share, after expenses, as on the last tax return",
    }),
    phone: workPhone,
});
const job = z.discriminatedUnion("kind", [employment, business], "Choose one");
const otherIncome = z.object({
    id,
    kind: choice("Kind of income", names.INCOME_KINDS),
    perMonth: money("Amount a month"),
});
const earnings = z.object({
    jobs: cards("job", job, { page: "jobs" }),
    otherIncome: cards("income", otherIncome, { page: "other" }),
});
const income = z.object({
    borrower: earnings,
    coBorrower: ask(earnings, { when: isJoint }).nullable().default(null),
});

const lastFour = z.string().regex(/^\d{4}$/, "Enter the last 4 digits");
const account = z.object({
    id,
    kind: choice("Kind of account", names.ACCOUNT_KINDS),
    institution: words("Bank or firm", text(100, "Enter the bank or firm")),
    balance: moneyOrZero("Balance"),
    lastFour: words("Last 4 digits", lastFour, { kind: "digits" }).optional(),
});
const gift = z.object({
    id,
    kind: choice("Kind", names.GIFT_KINDS),
    source: choice("From", names.GIFT_SOURCES),
    amount: money("Amount"),
    deposited: yesNo("Is it already in an account that you listed?"),
});
const ownedProperty = z.object({
    id,
    address,
    value: money("What it is worth"),
    occupancy: choice("How it is used", names.OCCUPANCIES),
    plan: choice("Your plan for it", names.PROPERTY_PLANS),
    rentPerMonth: moneyOrZero("Rent received a month", {
        when: ({ here }) => here.occupancy === "investment",
    }).default(0),
    costsPerMonth: moneyOrZero("Tax, insurance and dues a month").default(0),
    mortgage: gate("Does it have a mortgage?", mortgage),
});
const assets = z.object({
    accounts: cards("account", account, { page: "accounts", heading: "Paid toward the home" }),
    earnestMoney: moneyOrZero("Earnest money paid", {
        hint: "The deposit that went with your offer",
        when: (context) => isPurchase(context) && context.all.property?.address,
    }).default(0),
    gifts: cards("gift or grant", gift, {
        page: "gifts",
        when: (context) => isPurchase(context) || context.here.gifts?.length,
    }),
    properties: cards("property", ownedProperty, { page: "properties" }).describe(
        "Real estate owned, other than the one refinanced",
    ),
});

const isCard = ({ here }: Context): boolean => here.kind === "revolving";
const isBorrowed = ({ here }: Context): boolean =>
    ["revolving", "installment", "student"].includes(here.kind);
const debt = z.object({
    id,
    kind: choice("Kind of debt", names.DEBT_KINDS),
    creditor: words("Paid to", text(100, "Enter who is paid")),
    balance: moneyOrZero("Balance", { when: isBorrowed, needed: "Enter what is owed" }).optional(),
    payment: moneyOrZero("Payment a month", {
        hint: (debt) => (isCard(debt) ? "The minimum. If blank, 5% of the balance counts." : ""),
        needed: (debt) => !isCard(debt) && "Enter the monthly payment",
    }).optional(),
    paymentsLeft: asking("count", between(1, 600).int(WHOLE))("Payments left", {
        hint: "With 10 or fewer, it does not count against you.",
        when: ({ here }) => here.kind === "installment",
    }).optional(),
    paidOffAtClosing: tick("It will be paid off at closing", { when: isBorrowed }).default(false),
});
const debts = z.object({ debts: cards("debt", debt, { page: "debts" }) });

/** Form 1003's declarations, in plain words. */
const declarations = z.object({
    willLiveThere: yesNo("Will you live in this home as your main home?", {
        when: ({ all, who }) =>
            who === "coBorrower" &&
            !all.people?.coBorrower?.livesWithBorrower &&
            all.property?.occupancy === "primary",
    }).optional(),
    ownedHome: gate("Have you owned a home in the last three years?", {
        occupancy: choice("How it was used", names.OCCUPANCIES),
        title: choice("How you owned it", names.TITLE_KINDS),
    }),
    tiedToSeller: yesNo("Are you related to the seller, or in business with them?", {
        when: isPurchase,
        needed: "Choose yes or no",
    }).optional(),
    borrowedMoney: gate("Are you borrowing any money for this that you have not listed?", {
        amount: money("Amount borrowed"),
    }),
    priorityLien: yesNo(
        "Will the home carry a lien that could outrank this mortgage, such as a PACE energy loan?",
    ),
    otherMortgage: yesNo("Are you applying for a mortgage on another property?", {
        page: "finances",
    }),
    newCredit: yesNo("Will you apply for any other credit before closing?"),
    coSigner: yesNo("Have you co-signed or guaranteed a debt that you have not listed?"),
    judgments: yesNo("Are there unpaid court judgments against you?"),
    federalDebt: yesNo("Are you behind on a federal debt, such as taxes or a student loan?"),
    lawsuit: yesNo("Are you in a lawsuit that could cost you money?"),
    deedInLieu: yesNo(
        "In the last 7 years, have you handed a home to a lender to avoid foreclosure?",
        { page: "past" },
    ),
    shortSale: yesNo("In the last 7 years, have you sold a home for less than its mortgage?"),
    foreclosure: yesNo("In the last 7 years, have you had a property foreclosed on?"),
    bankruptcy: gate("In the last 7 years, have you declared bankruptcy?", {
        chapters: several("Which kind", names.BANKRUPTCY_CHAPTERS),
    }),
});
const demographics = z.object({
    ethnicity: several("Ethnicity", names.ETHNICITIES),
    race: several("Race", names.RACES),
    sex: several("Sex", names.SEXES),
});

function consentText(kind: consents.ConsentKind): (context: Context) => string {
    return ({ all }) => {
        const version: consents.ConsentVersion | undefined = all.statements?.consentVersion;
        return consents.CONSENT_TEXTS[version ?? consents.CONSENT_VERSION][kind];
    };
}
function consent(kind: consents.ConsentKind, more?: Partial<Question>): Question {
    const [label, hint] = [consents.CONSENT_NAMES[kind], consentText(kind)];
    return { kind: "tick", label, hint, labels: ["Agreed", "Not agreed"], page: "sign", ...more };
}
const agreed = z.literal(true, "This is needed to apply");
const signature = text(200, "Type your name to sign").describe("Holds the first and last name");
const statement = z.object({
    declarations: ask(declarations, { page: "home", heading: "declarations" }),
    demographics: ask(demographics, { page: "demographics", heading: "demographic information" }),
    electronicRecords: ask(agreed, consent("electronicRecords", { heading: "consents" })),
    creditCheck: ask(agreed, consent("creditCheck")),
    jointApplication: ask(
        z.boolean(),
        consent("jointApplication", { when: isJoint, needed: "This is needed to apply together" }),
    ).default(false),
    signature: words(consents.CONSENT_NAMES.signature, signature, {
        preface: consentText("signature"),
    }),
    signedFor: z.string().optional().describe("Marks the answers as signed. Leave it out to sign"),
});
const statements = z.object({
    borrower: statement,
    coBorrower: ask(statement, { when: isJoint }).nullable().default(null),
    shareWithAgent: ask(
        z.boolean(),
        consent("shareWithAgent", { page: "borrower-sign", heading: "Sharing" }),
    ).default(false),
    consentVersion: z.enum(consents.CONSENT_VERSIONS).default(consents.CONSENT_VERSION),
});

/** A finished application: one part for each step. Amounts are dollars. */
export const applicationSchema = z.object({ property, people, income, assets, debts, statements });

export type Application = z.infer<typeof applicationSchema>;
export type Property = z.infer<typeof property>;
export type Person = z.infer<typeof person>;
export type Residence = z.infer<typeof residence>;
export type Job = z.infer<typeof job>;
export type OtherIncome = z.infer<typeof otherIncome>;
export type Earnings = z.infer<typeof earnings>;
export type Account = z.infer<typeof account>;
export type Gift = z.infer<typeof gift>;
export type OwnedProperty = z.infer<typeof ownedProperty>;
export type Debt = z.infer<typeof debt>;
export type Demographics = z.infer<typeof demographics>;
export type Statement = z.infer<typeof statement>;
