import { z } from "zod";
import { amountOrLoss, amountOrZero, day, id, text } from "../../api/fields";
import { PROGRAMS, PURPOSES } from "../../loan/kinds";
import { rate, refuse } from "../calculators/inputs";
import { VA_USES } from "../programs/programs";
import { FEE_SECTIONS, isCost } from "./sections";

export const MAX_FEES = 60;

const POINTS_RANGE = "Enter 0 to 10 points";
export const points = z.number("Enter a number").min(0, POINTS_RANGE).max(10, POINTS_RANGE);
export const noteRate = rate.min(0.5, "Enter the rate in percent, such as 6.5");

const MONTHS_RANGE = "Enter 0 to 24 months";
const months = z.int(MONTHS_RANGE).min(0, MONTHS_RANGE).max(24, MONTHS_RANGE).default(0);
const dollars = amountOrZero.default(0);

export const feeSchema = z
    .object({
        id: id.describe("Keep it through edits: disclosures are compared by it"),
        section: z.enum(FEE_SECTIONS, "Choose a section"),
        name: text(60, "Name this line"),
        amount: amountOrLoss,
        paidBefore: z.boolean().optional().describe("Paid before closing"),
        ownProvider: z.boolean().optional().describe("The borrower chose off the lender's list"),
    })
    .refine(({ section, amount }) => amount >= 0 || section === "escrow", {
        path: ["amount"],
        error: "Enter $0 or more",
    });
export type Fee = z.infer<typeof feeSchema>;

/** What the officer records, in dollars. The rest comes from the application. */
export const termsFields = z.object({
    rate: noteRate,
    points: points.default(0).describe("Percent of the loan amount"),
    lenderCredits: dollars,
    mortgageInsuranceRate: rate.optional().describe("Private mortgage insurance only"),
    armIndex: rate.optional(),
    armMargin: rate.optional(),
    taxPerYear: dollars,
    insurancePerYear: dollars,
    hoaPerMonth: dollars,
    prepaidInsuranceMonths: months,
    prepaidTaxMonths: months,
    escrowInsuranceMonths: months,
    escrowTaxMonths: months,
    fees: z.array(feeSchema).max(MAX_FEES, `List ${MAX_FEES} lines at most`).default([]),
    payoffs: z
        .array(z.object({ id, amount: amountOrZero.optional() }))
        .max(100)
        .default([])
        .describe("Exact figures, by the ids in the basis. Without one, the balance is used."),
});

export const termsSchema = termsFields.superRefine(({ fees }, context) =>
    fees.forEach((fee, index) => {
        if (fees.findIndex((other) => other.id === fee.id) < index)
            refuse(context, ["fees", index, "id"], "Give each line an id of its own");
    }),
);
export type LoanTerms = z.infer<typeof termsSchema>;

/** What the terms take from the application as amended, in dollars. */
export const basisSchema = z.object({
    purpose: z.enum(PURPOSES),
    program: z.enum(PROGRAMS),
    vaUse: z.enum(VA_USES).optional(),
    address: z.string(),
    price: z.number().describe("In a refinance, the home's value"),
    amount: z.number().describe("Before any financed fee"),
    secondLoan: z.number(),
    earnestMoney: z.number(),
    sellerCredit: z.number(),
    sellerCreditCap: z.number(),
    payoffs: z.array(z.object({ id, name: z.string(), balance: z.number() })),
    fundingDate: day.nullable(),
});
export type Basis = z.infer<typeof basisSchema>;

const line = z.object({
    id: z.string(),
    label: z.string(),
    amount: z.number(),
    detail: z.string().optional(),
});
export type Line = z.infer<typeof line>;

const cost = line.extend({
    section: z.enum(FEE_SECTIONS.filter(isCost)),
    ownProvider: z.boolean().optional(),
});
export type Cost = z.infer<typeof cost>;

export const figuresSchema = z.object({
    program: z.enum(PROGRAMS),
    rate: z.number(),
    points: z.number(),
    apr: z.number().nullable().describe("Null if the charges take the whole loan"),
    loanAmount: z.number(),
    payment: z.number().describe("The first month's, whole"),
    paymentLines: z.array(line),
    mortgageInsuranceMonths: z.number(),
    worstPayment: z.number().nullable().describe("An ARM's principal and interest at its cap"),
    costs: z.array(cost),
    lenderCredits: z.number(),
    closingCosts: z.number().describe("The costs less the lender's credits"),
    cashLines: z.array(line),
    cashToClose: z.number().describe("Below zero, the borrower receives it"),
});
export type Figures = z.infer<typeof figuresSchema>;

/** What qualifying takes from a loan's terms, in place of the rate sheet's figures. */
export const ownCostsSchema = termsFields
    .pick({
        ...({ rate: true, mortgageInsuranceRate: true, armIndex: true, armMargin: true } as const),
        ...({ taxPerYear: true, insurancePerYear: true, hoaPerMonth: true } as const),
    })
    .extend({ program: z.enum(PROGRAMS), closingCosts: z.number() });
export type OwnCosts = z.infer<typeof ownCostsSchema>;
