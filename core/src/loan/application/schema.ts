import { z } from "zod";
import { amount, amountOrZero, day, email, optionalText, phone, text } from "../../api/fields";
import { PROGRAM_NAMES } from "../kinds";
import * as choices from "./choices";
import { CONSENT_VERSION, CONSENT_VERSIONS } from "./consents";
import {
    address,
    addressFields,
    between,
    cards,
    month,
    oneOf,
    orNone,
    someOf,
    ssn,
    yesOrNo,
} from "./parts";

const extra = amountOrZero.default(0);

const mortgageFields = {
    lender: text(100, "Enter the lender's name"),
    balance: amount,
    payment: amount.describe("Monthly principal and interest"),
};

const homeFields = {
    type: oneOf(choices.PROPERTY_TYPES),
    occupancy: oneOf(choices.OCCUPANCIES),
    price: amount.describe("The price, or for a refinance the home's value"),
    program: oneOf(PROGRAM_NAMES),
    vaUse: oneOf(choices.VA_USES).optional().describe("Needed for a VA loan"),
    taxPerYear: amountOrZero.optional(),
    insurancePerYear: amountOrZero.optional(),
    hoaPerMonth: amountOrZero.optional(),
};

const property = z.discriminatedUnion(
    "purpose",
    [
        z.object({
            purpose: z.literal("purchase"),
            address: orNone(addressFields).describe("Null while still looking"),
            downPayment: amountOrZero,
            ...homeFields,
        }),
        z.object({
            purpose: z.literal("refinance"),
            address,
            currentLoan: z.object(mortgageFields),
            cashOut: extra,
            ...homeFields,
        }),
    ],
    "Choose one",
);

const residence = z.object({
    address,
    since: month,
    housing: oneOf(choices.HOUSING_KINDS),
    costPerMonth: amountOrZero.optional().describe("Needed when renting"),
});

const personFields = {
    firstName: text(60, "Enter the first name"),
    middleName: optionalText(60).optional(),
    lastName: text(60, "Enter the last name"),
    suffix: optionalText(10).optional(),
    birthDate: day,
    ssn,
    citizenship: oneOf(choices.CITIZENSHIPS),
    maritalStatus: oneOf(choices.MARITAL_STATUSES),
    dependents: between(0, 20).int("Enter a whole number").default(0),
    phone,
    email,
    residences: cards(residence).describe("Homes of the last two years; the latest is current"),
    military: oneOf(choices.MILITARY_SERVICES),
    language: oneOf(choices.LANGUAGES).optional(),
};
const person = z.object(personFields);

const people = z.object({
    borrower: person,
    coBorrower: orNone({
        ...personFields,
        livesWithBorrower: yesOrNo.describe("If true, the borrower's residences stand for both"),
    }),
});

const jobFields = {
    employer: text(100, "Enter the name"),
    title: text(100, "Enter the job title"),
    phone: phone.optional(),
    since: month,
    until: month.nullable().default(null).describe("YYYY-MM, or null for a current job"),
};

const job = z.discriminatedUnion(
    "kind",
    [
        z.object({
            kind: z.literal("employed"),
            ...jobFields,
            pay: amount.describe("Base pay before tax, for each payPeriod"),
            payPeriod: oneOf(choices.PAY_PERIODS),
            hoursPerWeek: between(1, 100).optional().describe("Needed for pay by the hour"),
            overtimePerYear: extra,
            bonusPerYear: extra,
            commissionPerYear: extra,
        }),
        z.object({
            kind: z.literal("self_employed"),
            ...jobFields,
            ownershipPercent: between(25, 100),
            profitPerYear: amountOrZero.describe("The borrower's share, after expenses"),
        }),
    ],
    "Choose one",
);

const otherIncome = z.object({ kind: oneOf(choices.INCOME_KINDS), perMonth: amount });
const earnings = z.object({ jobs: cards(job), otherIncome: cards(otherIncome) });
const income = z.object({ borrower: earnings, coBorrower: earnings.nullable().default(null) });

const account = z.object({
    kind: oneOf(choices.ACCOUNT_KINDS),
    institution: text(100, "Enter the bank or firm"),
    balance: amountOrZero,
    lastFour: z
        .string()
        .regex(/^\d{4}$/, "Enter the last 4 digits")
        .optional(),
});

const gift = z.object({
    kind: oneOf(choices.GIFT_KINDS),
    source: oneOf(choices.GIFT_SOURCES),
    amount,
    deposited: yesOrNo.describe("Already part of a listed account's balance"),
});

const ownedProperty = z.object({
    address,
    value: amount,
    occupancy: oneOf(choices.OCCUPANCIES),
    plan: oneOf(choices.PROPERTY_PLANS),
    costsPerMonth: extra.describe("Tax, insurance and dues"),
    rentPerMonth: extra,
    mortgage: orNone(mortgageFields),
});

const assets = z.object({
    accounts: cards(account),
    gifts: cards(gift),
    earnestMoney: extra,
    properties: cards(ownedProperty).describe("Real estate owned, other than the one refinanced"),
});

const debt = z.object({
    kind: oneOf(choices.DEBT_KINDS),
    creditor: text(100, "Enter who is paid"),
    balance: amountOrZero.optional().describe("Needed for a card or a loan"),
    payment: amountOrZero.optional().describe("Monthly. Only a card may leave it out"),
    paymentsLeft: between(1, 600).int("Enter a whole number").optional(),
    paidOffAtClosing: z.boolean().default(false),
});
const debts = z.object({ debts: cards(debt) });

const declarations = z.object({
    willLiveThere: yesOrNo.optional().describe("A. Follows the occupancy if left out"),
    ownedHome: orNone({
        occupancy: oneOf(choices.OCCUPANCIES),
        title: oneOf(choices.TITLE_KINDS),
    }).describe("A. A home owned in the last three years"),
    tiedToSeller: yesOrNo.optional().describe("B. Needed for a purchase"),
    borrowedMoney: orNone({ amount }).describe("C"),
    otherMortgage: yesOrNo.describe("D"),
    newCredit: yesOrNo.describe("D"),
    priorityLien: yesOrNo.describe("E"),
    coSigner: yesOrNo.describe("F"),
    judgments: yesOrNo.describe("G"),
    federalDebt: yesOrNo.describe("H"),
    lawsuit: yesOrNo.describe("I"),
    deedInLieu: yesOrNo.describe("J"),
    shortSale: yesOrNo.describe("K"),
    foreclosure: yesOrNo.describe("L"),
    bankruptcy: orNone({ chapters: someOf(choices.BANKRUPTCY_CHAPTERS) }).describe("M"),
});

const demographics = z.object({
    ethnicity: someOf(choices.ETHNICITIES),
    race: someOf(choices.RACES),
    sex: someOf(choices.SEXES),
});

const agreed = z.literal(true, "This is needed to apply");
const statement = z.object({
    declarations,
    demographics,
    electronicRecords: agreed,
    creditCheck: agreed,
    jointApplication: z.boolean().default(false).describe("Must be true with a co-borrower"),
    signature: text(200, "Type your name to sign").describe("Holds the first and last name"),
});

const statements = z.object({
    borrower: statement,
    coBorrower: statement.nullable().default(null),
    shareWithAgent: z.boolean().default(false),
    consentVersion: z.enum(CONSENT_VERSIONS).default(CONSENT_VERSION),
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
export type Declarations = z.infer<typeof declarations>;
export type Demographics = z.infer<typeof demographics>;
export type Statement = z.infer<typeof statement>;
