import { z } from "zod";
import { FEE_SECTIONS } from "../../finance/terms/sections";
import { DISCLOSURE_KINDS } from "../../loan/clocks/disclosures";
import { PURPOSES } from "../../loan/kinds";

export const LOAN_TYPES = ["conventional", "fha", "va", "usda"] as const;

/** What sets a loan apart from one with a fixed rate and a level payment. */
const LOAN_FEATURES = [
    "adjustable",
    "stepRate",
    "interestOnly",
    "balloon",
    "negativeAmortization",
    "stepPayment",
    "seasonalPayment",
    "notMonthly",
] as const;
export type LoanFeature = (typeof LOAN_FEATURES)[number];

const figure = z.number().nullable();

const terms = z.object({
    loanAmount: figure,
    rate: figure,
    principalAndInterest: figure,
    originationCharges: figure.describe("Section A, with the points"),
    closingCosts: figure,
    cashToClose: figure.describe("As printed. See `isCashBack`"),
    apr: figure,
});

const details = z.object({
    price: figure.describe("In a refinance, the home's value"),
    years: figure,
    points: figure.describe("In dollars"),
    lenderCredits: figure,
    upfrontFee: figure.describe("FHA's, VA's or USDA's"),
    mortgageInsurance: figure.describe("The first month's"),
    highestPayment: figure.describe("Of principal and interest that can rise, or a balloon"),
    paidInFiveYears: figure,
    principalInFiveYears: figure,
    margin: figure,
    taxPerMonth: figure,
    insurancePerMonth: figure,
    prepaidTaxMonths: figure,
    prepaidInsuranceMonths: figure,
    escrowTaxMonths: figure,
    escrowInsuranceMonths: figure,
});

const fee = z.object({
    section: z.enum(FEE_SECTIONS),
    name: z.string(),
    amount: z.number(),
    paidBefore: z.boolean(),
});
export type PrintedFee = z.infer<typeof fee>;

/** A Loan Estimate or Closing Disclosure, in dollars and percent. Null is what could not be read for certain. */
export const estimateSchema = z.object({
    kind: z.enum(DISCLOSURE_KINDS).nullable().describe("Null if it is neither form"),
    terms,
    details,
    isCashBack: z.boolean().nullable().describe("The cash to close goes to the borrower"),
    purpose: z.enum(PURPOSES).nullable(),
    loanType: z.enum(LOAN_TYPES).nullable(),
    product: z.string().nullable().describe('As printed, such as "Fixed Rate"'),
    features: z.array(z.enum(LOAN_FEATURES)).nullable(),
    hasPrepaymentPenalty: z.boolean().nullable(),
    lender: z.string().nullable(),
    borrowers: z.string().nullable().describe("Their names, as printed"),
    otherBorrowers: z
        .array(z.string())
        .default([])
        .describe("Those of the file's further forms, where they differ"),
    issuedOn: z.string().nullable(),
    fees: z.array(fee).describe("The lines of `feeSections`, but for those that are worked out"),
    feeSections: z.array(z.enum(FEE_SECTIONS)).describe("Those whose lines add up to their total"),
    missingPages: z.array(z.int()).describe("Of those that hold figures"),
    isMixed: z.boolean().describe("It holds several forms, of which only the first was read"),
});
export type Estimate = z.infer<typeof estimateSchema>;
