import { z } from "zod";
import { amountOrLoss, amount, amountOrZero, optionalText } from "../../api/fields";
import { countyCode, twoLetterState } from "../../api/loanLimits";
import {
    OCCUPANCIES,
    type Occupancy,
    PROPERTY_TYPES,
    type PropertyType,
} from "../../loan/application/choices";
import { STATES } from "../../loan/application/places/states";
import { PROGRAMS, PURPOSES } from "../../loan/kinds";
import { toCents, toDollars, total } from "../money/cents";
import { MAX_RATE, TERMS, VA_USES } from "../programs/programs";
import { twelfthOf } from "../money/rounding";

export const MAX_OPTIONS = 4;
const MAX_YEARS = Math.max(...TERMS);

const RATE_RANGE = `Enter 0 to ${MAX_RATE}%`;
export const rate = z.number("Enter a rate").min(0, RATE_RANGE).max(MAX_RATE, RATE_RANGE);
const years = z.literal(TERMS, "Choose 10, 15, 20, 25 or 30 years");

function wholeNumber(least: number, most: number): z.ZodNumber {
    const message = `Enter a whole number from ${least} to ${most}`;
    return z.number(message).int(message).min(least, message).max(most, message);
}

const extra = amountOrZero.optional();

const buyer = {
    creditScore: wholeNumber(300, 850).optional(),
    firstTimeBuyer: z.boolean().optional(),
};

const byUnits = z.array(amount).length(4, "Give the limits for one to four units").nullable();
const limitYear = z.int().nullable();

/** Where the home is. The county's limits are a copy, so that a scenario keeps them. */
const place = {
    state: twoLetterState
        .refine((code) => Object.hasOwn(STATES, code), "Choose a state")
        .optional(),
    county: countyCode.optional(),
    countyLimits: z
        .object({
            fha: byUnits,
            conforming: byUnits,
            fhaYear: limitYear,
            conformingYear: limitYear,
        })
        .optional(),
};

export function refuse(context: z.RefinementCtx, path: PropertyKey[], message: string): void {
    context.addIssue({ code: "custom", path, message });
}

export const paymentInputs = z.object({
    amount,
    rate,
    years,
    homeValue: amount.optional(),
    taxPerYear: extra,
    insurancePerYear: extra,
    hoaPerMonth: extra,
    mortgageInsuranceRate: rate.optional(),
});
export type PaymentInputs = z.infer<typeof paymentInputs>;

export const refinanceFields = z.object({
    oldPayment: amount.optional(),
    newPayment: amount.optional(),
    closingCosts: extra,
    oldMonthsLeft: wholeNumber(1, 480).optional(),
    newYears: years.optional(),
    balance: amount.optional(),
    oldRate: rate.optional(),
    newRate: rate.optional(),
});

/** Either the two payments, or `balance` with both rates and both terms. */
export const refinanceInputs = refinanceFields.superRefine((inputs, context) => {
    const fromLoan = inputs.balance !== undefined;
    const sides = [
        ["oldPayment", ["oldRate", "oldMonthsLeft"]],
        ["newPayment", ["newRate", "newYears"]],
    ] as const;
    for (const [payment, loan] of sides) {
        if (inputs[payment] !== undefined) continue;
        for (const name of fromLoan ? loan : [payment]) {
            if (inputs[name] === undefined) refuse(context, [name], "Fill this in");
        }
    }
});
export type RefinanceInputs = z.infer<typeof refinanceInputs>;

export const debtItems = z.object({ car: extra, student: extra, cards: extra, other: extra });
export type DebtItems = z.infer<typeof debtItems>;

export function sumDebts(items: DebtItems): number {
    return total(Object.values(items));
}

export function monthlyFromYearly(dollars: number): number {
    return toDollars(twelfthOf(toCents(dollars)));
}

export const affordFields = z.object({
    incomePerMonth: amount,
    debtsPerMonth: extra,
    downPayment: extra,
    rate,
    years,
    /** Percent of the price a year. */
    taxRate: rate.optional(),
    insurancePerYear: extra,
    hoaPerMonth: extra,
    mortgageInsuranceRate: rate.optional(),
    expensesPerMonth: extra,
    /** Percent of the price. */
    closingCostRate: rate.optional(),
    clientName: optionalText(120).optional(),
    /** How income and debts were typed, so that a saved scenario reopens the same way. */
    incomePerYear: amount.optional(),
    debtItems: debtItems.optional(),
    ...buyer,
    pmiByScore: z
        .boolean()
        .optional()
        .describe("With no `mortgageInsuranceRate`, `creditScore` sets it in the maximum price"),
    veteran: z.boolean().optional(),
    rural: z.boolean().optional(),
    /** For VA's residual income. */
    householdSize: wholeNumber(1, 20).optional(),
    ...place,
});

export const affordInputs = affordFields.superRefine((inputs, context) => {
    if (context.issues.length > 0) return;
    const { incomePerYear, debtItems: items } = inputs;
    if (incomePerYear !== undefined && monthlyFromYearly(incomePerYear) !== inputs.incomePerMonth) {
        refuse(context, ["incomePerYear"], "This is not twelve times the monthly income");
    }
    if (items && sumDebts(items) !== (inputs.debtsPerMonth ?? 0)) {
        refuse(context, ["debtItems"], "These do not add up to the monthly debts");
    }
});
export type AffordInputs = z.infer<typeof affordInputs>;

/** A lender's Loan Estimate, as it was read and checked. */
export const printedTerms = z.object({
    product: optionalText(80).optional(),
    price: amount.optional(),
    loanAmount: amount.optional().describe("With any financed fee"),
    rate: rate.optional(),
    principalAndInterest: amount.optional(),
    highestPayment: amount.optional(),
    mortgageInsurance: extra,
    originationCharges: extra,
    points: extra.describe("The dollars of the origination charges that are points"),
    lenderCredits: extra,
    closingCosts: amountOrLoss.optional(),
    cashToClose: amountOrLoss.optional().describe("Below zero, the borrower receives it"),
    apr: rate.optional(),
    paidInFiveYears: extra,
    hasPrepaymentPenalty: z.boolean().optional(),
});
export type Printed = z.infer<typeof printedTerms>;

export const columnName = optionalText(32);

export const compareOption = z.object({
    /** The column's heading, in place of its program's. */
    name: columnName.optional(),
    program: z.enum(PROGRAMS, "Choose a loan program"),
    /** In a refinance, the equity left in the home. */
    downPayment: extra,
    rate,
    /** Percent of the loan amount. */
    points: rate.optional(),
    lenderFees: extra,
    lenderCredits: extra,
    mortgageInsuranceRate: rate.optional(),
    vaUse: z.enum(VA_USES).optional(),
    vaStreamline: z.boolean().optional(),
    armIndex: rate.optional(),
    armMargin: rate.optional(),
    recorded: z.boolean().optional().describe("A loan's own terms: no program rule is checked"),
    printed: printedTerms.optional().describe("Its estimate. At that amount, no rule is checked"),
});
export type CompareOption = z.infer<typeof compareOption>;

export const MAX_PAYOFFS = 10;
const DEBT_RATE_RANGE = "Enter 0 to 60%";
const debtRate = z.number("Enter a rate").min(0, DEBT_RATE_RANGE).max(60, DEBT_RATE_RANGE);

/** `payment` is principal and interest. With it and `rate`, what is left to pay is known. */
export const currentLoan = z.object({
    balance: amountOrZero,
    payment: amount.optional(),
    rate: rate.optional(),
});

/** A debt that a refinance pays off. */
export const payoff = z.object({
    name: optionalText(100).optional(),
    balance: amount,
    payment: amountOrZero,
    rate: debtRate.optional(),
});
export type Payoff = z.infer<typeof payoff>;

export const OPTION_COUNT = `Compare 1 to ${MAX_OPTIONS} loans`;

export const compareFields = z.object({
    purpose: z.enum(PURPOSES).optional(),
    /** In a refinance, the home's value. */
    price: amount,
    taxPerYear: extra,
    insurancePerYear: extra,
    hoaPerMonth: extra,
    /** Title, appraisal, prepaids and the like: the same whichever loan is chosen. */
    closingCosts: extra,
    credits: amountOrLoss
        .optional()
        .describe("Earnest money and other credits, which come off every loan's cash"),
    horizonYears: wholeNumber(1, MAX_YEARS).optional(),
    conformingLimit: amount.optional(),
    fhaLimit: amount.optional(),
    occupancy: z.enum(Object.keys(OCCUPANCIES) as Occupancy[]).optional(),
    type: z.enum(Object.keys(PROPERTY_TYPES) as PropertyType[]).optional(),
    ...place,
    /** In a refinance. Whatever a loan borrows beyond its balance is cash out. */
    currentLoan: currentLoan.optional(),
    payoffs: z.array(payoff).max(MAX_PAYOFFS, `List ${MAX_PAYOFFS} debts at most`).optional(),
    options: z.array(compareOption).min(1, OPTION_COUNT).max(MAX_OPTIONS, OPTION_COUNT),
    estimates: z
        .array(z.object({ name: columnName.min(1, "Name the lender"), printed: printedTerms }))
        .max(MAX_OPTIONS - 1, OPTION_COUNT)
        .optional()
        .describe("Those of a kind that no program models. They are shown and not ranked"),
    ...buyer,
});
export type CompareInputs = z.infer<typeof compareFields>;
