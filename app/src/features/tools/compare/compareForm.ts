import { amount, amountOrZero, DOWN_TOO_LARGE } from "@mortgage/core/api/fields";
import { compareLoans, loanNames, suggestPrograms } from "@mortgage/core/finance/compare/compare";
import {
    compareFields,
    type CompareInputs,
    type CompareOption,
    compareOption,
    currentLoan,
    payoff,
    rate,
    refuse,
} from "@mortgage/core/finance/calculators/inputs";
import type { CompareResult } from "@mortgage/core/finance/compare/comparison";
import { checkDebts, compareInputs } from "@mortgage/core/finance/compare/compareInputs";
import { totalOf } from "@mortgage/core/finance/compare/refinancing";
import { typicalTaxRate } from "@mortgage/core/finance/programs/propertyTax";
import { less, MIN_AMOUNT, toCents, toDollars } from "@mortgage/core/finance/money/cents";
import { type Home } from "@mortgage/core/finance/programs/quote";
import { type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { shareOf } from "@mortgage/core/finance/money/rounding";
import { checkChoice, type Problem } from "@mortgage/core/finance/programs/rules";
import type { Program } from "@mortgage/core/loan/kinds";
import { z } from "zod";
import { type TypedForm, type Unfinished } from "@/components/form";
import { createLiveResult } from "../components/liveResult";

/** A column. What it leaves out follows the home above it, or the rate sheet. */
const choice = compareOption.partial({ rate: true }).extend({
    loanAmount: amount.optional(),
    /** The rules that its down payment rises to meet, whatever the price. */
    meets: z.array(z.custom<Problem["rule"]>()).optional(),
});
export type Choice = z.infer<typeof choice>;

const shared = compareFields
    .omit({ purpose: true, options: true, currentLoan: true, payoffs: true })
    .extend({
        veteran: z.boolean().optional(),
        rural: z.boolean().optional(),
        choices: z.array(choice),
        /** Among the values, so that the rates and the date shown with them change as one. */
        sheet: z.custom<RateSheet>(),
        /** Null where a scenario was saved with none. */
        conformingLimit: amount.nullish(),
        fhaLimit: amount.nullish(),
        county: compareFields.shape.county.nullable(),
        /** From the affordability calculator or a saved scenario, in place of the state's or the sheet's. */
        taxRate: rate.optional(),
        closingCostRate: rate.optional(),
    });

/** A row that is wholly blank counts for nothing. */
const debt = z.preprocess(
    (row: Partial<z.input<typeof payoff>>) =>
        Object.values(row ?? {}).some(Boolean) ? row : undefined,
    payoff.optional(),
);

const fields = z.discriminatedUnion("purpose", [
    shared.extend({
        purpose: z.literal("purchase"),
        downPayment: compareOption.shape.downPayment,
        downPercent: z.number().optional(),
    }),
    shared.extend({
        purpose: z.literal("refinance"),
        currentLoan,
        cashOut: amountOrZero.optional(),
        payoffs: z.array(debt).optional(),
    }),
]);
type Fields = z.input<typeof fields>;

export type RefinanceValues = Extract<Fields, { purpose: "refinance" }>;
export type CompareValues = Unfinished<Fields>;

export interface Comparison {
    /** It has no options until loans have been chosen. */
    inputs: CompareInputs;
    /** The down payment, or in a refinance the equity, of a column that has none of its own. */
    downPayment: number;
    suggested: Program[];
    sheet: RateSheet;
}

export interface ComparisonResult extends Comparison {
    result: CompareResult;
}

export type CompareForm = TypedForm<Fields, Comparison>;

export const LOAN_TOO_LARGE = "The loan can't be more than the home's value";
const CASH_TOO_LARGE = "With the cash and any debts, the loan is more than the home's value";

/** Percent of the price a year, where no tax is typed. */
export function usualTaxRate(state: string | undefined, sheet: RateSheet): number {
    return typicalTaxRate(state ?? "") ?? sheet.taxRate;
}

function homeOf(values: z.output<typeof fields>): Home {
    const { purpose, price, insurancePerYear, hoaPerMonth, horizonYears, state, sheet } = values;
    const county = (state && values.county) || undefined;
    const payoffs = values.purpose === "refinance" && values.payoffs?.filter((each) => !!each);
    const { conformingLimit = sheet.conformingLimit, fhaLimit = sheet.fhaLimit } = values;
    return {
        purpose,
        price,
        taxPerYear:
            values.taxPerYear ?? shareOf(price, values.taxRate ?? usualTaxRate(state, sheet)),
        insurancePerYear,
        hoaPerMonth,
        closingCosts:
            values.closingCosts ?? shareOf(price, values.closingCostRate ?? sheet.closingCostRate),
        credits: values.credits,
        horizonYears,
        creditScore: values.creditScore,
        firstTimeBuyer: values.firstTimeBuyer,
        conformingLimit: conformingLimit ?? undefined,
        fhaLimit: fhaLimit ?? undefined,
        occupancy: values.occupancy,
        type: values.type,
        state,
        county,
        countyLimits: county ? values.countyLimits : undefined,
        currentLoan: values.purpose === "refinance" ? values.currentLoan : undefined,
        payoffs: payoffs && payoffs.length > 0 ? payoffs : undefined,
        estimates: values.estimates,
    };
}

/** The mortgage and the debts that a refinance pays off. */
export function owedOn({
    currentLoan,
    payoffs = [],
}: Pick<Home, "currentLoan" | "payoffs">): number {
    return toDollars(toCents(currentLoan?.balance ?? 0) + totalOf(payoffs, "balance"));
}

export function optionOf(
    { loanAmount, downPayment, meets, ...rest }: Choice,
    home: Home,
    sharedDown: number,
    sheet: RateSheet,
): CompareOption {
    const equity = loanAmount === undefined ? undefined : less(home.price, loanAmount);
    const given = (home.purpose === "refinance" ? equity : downPayment) ?? sharedDown;
    const needed = (meets ? checkChoice(home, { ...rest, downPayment: given }).problems : [])
        .filter(({ rule }) => meets?.includes(rule))
        .map((problem) => problem.downPayment ?? 0);
    return {
        ...rest,
        name: rest.name || undefined,
        downPayment: Math.max(given, ...needed),
        rate: rest.rate ?? sheet.rates[rest.program],
        ...(rest.program === "arm5_6" && {
            armIndex: rest.armIndex ?? sheet.armIndex,
            armMargin: rest.armMargin ?? sheet.armMargin,
        }),
    };
}

/** Leaves out a figure that would be filled in anyway, so that it goes on following its source. */
export function unless<Figure>(figure: Figure, ...filledIn: unknown[]): Figure | undefined {
    return filledIn.includes(figure) ? undefined : figure;
}

/** The reverse of `optionOf`. */
export function choiceOf(
    { downPayment = 0, ...rest }: CompareOption,
    home: Home,
    sharedDown: number,
    sheet: RateSheet,
): Choice {
    const own =
        home.purpose === "refinance"
            ? { loanAmount: less(home.price, downPayment) }
            : { downPayment };
    return {
        ...rest,
        ...(downPayment !== sharedDown && own),
        rate: rest.printed ? rest.rate : unless(rest.rate, sheet.rates[rest.program]),
        armIndex: unless(rest.armIndex, sheet.armIndex),
        armMargin: unless(rest.armMargin, sheet.armMargin),
    };
}

function checkRefinance(
    values: Extract<z.output<typeof fields>, { purpose: "refinance" }>,
    equity: number,
    isNoLoan: boolean,
    context: z.RefinementCtx,
): void {
    const balance = ["currentLoan", "balance"];
    if (values.currentLoan.balance > values.price) refuse(context, balance, LOAN_TOO_LARGE);
    else if (equity < 0) refuse(context, ["cashOut"], CASH_TOO_LARGE);
    else if (isNoLoan) refuse(context, balance, "Enter what is owed, or some cash to take out");
    checkDebts(values, context);
}

export const compareForm = fields.transform((values, context): Comparison => {
    const { sheet } = values;
    const home = homeOf(values);
    const downPayment =
        values.purpose === "purchase"
            ? (values.downPayment ?? 0)
            : less(less(home.price, owedOn(home)), values.cashOut ?? 0);
    const options = values.choices.map((each) => optionOf(each, home, downPayment, sheet));
    const inputs = { ...home, options };

    const isNoLoan = less(home.price, downPayment) < MIN_AMOUNT;
    if (values.purpose === "refinance") checkRefinance(values, downPayment, isNoLoan, context);
    else if (isNoLoan) refuse(context, ["downPayment"], DOWN_TOO_LARGE);
    if (context.issues.length === 0 && options.length > 0) {
        // A column has no field on this screen, so its fault is told at the price that caused it.
        const column = compareInputs.safeParse(inputs).error?.issues[0].path[1];
        const name = loanNames(options)[Number(column)];
        if (name) refuse(context, ["price"], `Too low for the figures given for ${name}`);
    }
    return { inputs, downPayment, suggested: suggestPrograms(home, downPayment, values), sheet };
});

export const [LiveComparison, useComparison] = createLiveResult(
    (comparison: Comparison): ComparisonResult | undefined =>
        comparison.inputs.options.length > 0
            ? { ...comparison, result: compareLoans(comparison.inputs) }
            : undefined,
);
