import {
    type AffordInputs,
    type CompareInputs,
    type CompareOption,
    MAX_OPTIONS,
} from "@mortgage/core/finance/calculators/inputs";
import { suggestPrograms } from "@mortgage/core/finance/compare/compare";
import { less } from "@mortgage/core/finance/money/cents";
import { shareOf } from "@mortgage/core/finance/money/rounding";
import { MAX_RATE } from "@mortgage/core/finance/programs/programs";
import { DEFAULT_HORIZON_YEARS } from "@mortgage/core/finance/programs/quote";
import { EXAMPLE_RATE_SHEET, type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import type { Program } from "@mortgage/core/loan/kinds";
import { asNumber } from "@/components/form";
import type { CalculatorDraft } from "../storage/calculatorDrafts";
import { choiceOf, type CompareValues, owedOn, unless, usualTaxRate } from "./compareForm";

export const BLANK_VALUES: CompareValues = {
    purpose: "purchase",
    horizonYears: DEFAULT_HORIZON_YEARS,
    choices: [],
};

export function fromSheet(sheet: RateSheet): CompareValues {
    return { sheet, insurancePerYear: sheet.insurancePerYear };
}

/** A draft that doesn't name what was typed holds a copy of the sheet's ARM figures in each changed loan. */
export function withoutCopies(draft: CompareValues, sheet: RateSheet): CompareValues {
    const choices = draft.choices?.map((each) => ({
        ...each,
        armIndex: unless(each?.armIndex, sheet.armIndex, EXAMPLE_RATE_SHEET.armIndex),
        armMargin: unless(each?.armMargin, sheet.armMargin, EXAMPLE_RATE_SHEET.armMargin),
    }));
    return { ...draft, choices };
}

/** A refinance that says only how much is borrowed is taken to owe its largest loan, so that none takes cash out. */
export function withBalance(draft: CompareValues & { loanAmount?: unknown }): CompareValues {
    const { loanAmount, choices = [], ...rest } = draft;
    if (loanAmount === undefined) return draft;
    const own = (choices ?? []).map((each) => asNumber(each?.loanAmount) ?? 0);
    const isRaised = typeof loanAmount === "number" && Math.max(...own) > loanAmount;
    return {
        ...rest,
        currentLoan: { balance: isRaised ? Math.max(...own) : loanAmount },
        choices: isRaised
            ? choices!.map((each, at) => ({ ...each, loanAmount: own[at] || loanAmount }))
            : choices,
    } as CompareValues;
}

/** Dollars that are a round percentage of the price are taken to have come from it, and follow it. */
function shareOrDollars(
    price: number,
    dollars = 0,
    usual: number,
): [share?: number, dollars?: number] {
    const shares = [usual, Math.round((dollars / price) * 100_000) / 1000];
    const share = shares.find((each) => each <= MAX_RATE && shareOf(price, each) === dollars);
    return share === undefined ? [undefined, dollars] : [unless(share, usual)];
}

/** The down payment that most of the loans have, and of those the lowest. */
function usualDown(options: CompareOption[]): number {
    const downs = options.map(({ downPayment = 0 }) => downPayment);
    const count = (down: number): number => downs.filter((other) => other === down).length;
    return [...downs].sort((a, b) => count(b) - count(a) || a - b)[0];
}

/** The likeliest form behind a comparison of which only the inputs are known. */
export function valuesOf({ options, ...home }: CompareInputs, sheet: RateSheet): CompareValues {
    const { price } = home;
    const usual = usualDown(options);
    const isRefinance = home.purpose === "refinance";
    const leastEquity = Math.min(...options.map(({ downPayment = 0 }) => downPayment));
    const { currentLoan = { balance: less(price, isRefinance ? leastEquity : usual) } } = home;
    const equity = less(price, owedOn({ ...home, currentLoan }));
    const cashOut = Math.max(less(equity, usual), 0);
    const downPayment = isRefinance ? less(equity, cashOut) : usual;
    const [taxRate, taxPerYear] = shareOrDollars(
        price,
        home.taxPerYear,
        usualTaxRate(home.state, sheet),
    );
    const [closingCostRate, closingCosts] = shareOrDollars(
        price,
        home.closingCosts,
        sheet.closingCostRate,
    );
    return {
        purpose: "purchase",
        horizonYears: DEFAULT_HORIZON_YEARS,
        ...home,
        sheet,
        taxRate,
        taxPerYear,
        closingCostRate,
        closingCosts,
        conformingLimit: unless(home.conformingLimit ?? null, sheet.conformingLimit),
        fhaLimit: unless(home.fhaLimit ?? null, sheet.fhaLimit),
        veteran: options.some(({ program }) => program === "va"),
        rural: options.some(({ program }) => program === "usda"),
        downPayment,
        currentLoan,
        cashOut: cashOut || undefined,
        payoffs: home.payoffs ?? [],
        choices: options.map((option) => choiceOf(option, home, downPayment, sheet)),
    };
}

/** A comparison at a price that the affordability calculator found for one program. */
export function valuesForBuyer(
    buyer: AffordInputs,
    program: Program,
    price: number,
    sheet: RateSheet,
): CompareValues & CalculatorDraft {
    const { downPayment = 0, creditScore, firstTimeBuyer, mortgageInsuranceRate } = buyer;
    const { state, county, countyLimits, veteran, rural } = buyer;
    const home = { price, creditScore, firstTimeBuyer, state, county, countyLimits };
    const programs = [...new Set([program, ...suggestPrograms(home, downPayment, buyer)])];
    return {
        ...home,
        veteran,
        rural,
        purpose: "purchase",
        downPayment,
        horizonYears: DEFAULT_HORIZON_YEARS,
        taxRate: unless(buyer.taxRate ?? 0, usualTaxRate(state, sheet)),
        closingCostRate: unless(buyer.closingCostRate ?? 0, sheet.closingCostRate),
        typed: buyer.insurancePerYear === sheet.insurancePerYear ? [] : ["insurancePerYear"],
        insurancePerYear: buyer.insurancePerYear,
        hoaPerMonth: buyer.hoaPerMonth,
        choices: programs
            .slice(0, MAX_OPTIONS)
            .map((each) => ({ program: each, mortgageInsuranceRate })),
    };
}
