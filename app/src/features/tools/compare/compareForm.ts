import { amount, DOWN_TOO_LARGE } from "@mortgage/core/api/fields";
import { loanNames, suggestPrograms } from "@mortgage/core/finance/compare/compare";
import {
    type AffordInputs,
    compareFields,
    type CompareInputs,
    type CompareOption,
    compareOption,
    MAX_OPTIONS,
    rate,
    refuse,
} from "@mortgage/core/finance/calculators/inputs";
import { compareInputs } from "@mortgage/core/finance/compare/compareInputs";
import { MIN_AMOUNT } from "@mortgage/core/finance/money/cents";
import { DEFAULT_HORIZON_YEARS, type Home } from "@mortgage/core/finance/programs/quote";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { shareOf } from "@mortgage/core/finance/money/rounding";
import { less } from "@mortgage/core/finance/programs/rules";
import type { Program } from "@mortgage/core/loan/kinds";
import { Keyboard } from "react-native";
import { z } from "zod";
import type { TypedForm, Unfinished } from "@/components/form";
import type { CalculatorDraft } from "../storage/calculatorDrafts";

/** A column. What it leaves out follows the home above it, or the rate sheet. */
const choice = compareOption.partial({ rate: true }).extend({ loanAmount: amount.optional() });
export type Choice = z.infer<typeof choice>;

const shared = compareFields.omit({ purpose: true, options: true }).extend({
    veteran: z.boolean().optional(),
    rural: z.boolean().optional(),
    choices: z.array(choice),
    /** Among the values, so that the rates and the date shown with them change as one. */
    sheet: z.custom<RateSheet>(),
    /** Typed in the affordability calculator, in place of the sheet's. */
    taxRate: rate.optional(),
    closingCostRate: rate.optional(),
});

const fields = z.discriminatedUnion("purpose", [
    shared.extend({ purpose: z.literal("purchase"), downPayment: compareOption.shape.downPayment }),
    shared.extend({ purpose: z.literal("refinance"), loanAmount: amount }),
]);
type Fields = z.infer<typeof fields>;

export type CompareValues = Unfinished<Fields>;

export interface Comparison {
    /** It has no options until loans have been chosen. */
    inputs: CompareInputs;
    /** The down payment, or in a refinance the equity, of a column that has none of its own. */
    downPayment: number;
    suggested: Program[];
    sheet: RateSheet;
}

export type CompareForm = TypedForm<Fields, Comparison>;

export const LOAN_TOO_LARGE = "The loan can't be more than the home's value";

function homeOf(values: Fields): Home {
    const { purpose, price, insurancePerYear, hoaPerMonth, horizonYears, sheet } = values;
    return {
        purpose,
        price,
        taxPerYear: values.taxPerYear ?? shareOf(price, values.taxRate ?? sheet.taxRate),
        insurancePerYear,
        hoaPerMonth,
        closingCosts:
            values.closingCosts ?? shareOf(price, values.closingCostRate ?? sheet.closingCostRate),
        horizonYears,
        creditScore: values.creditScore,
        firstTimeBuyer: values.firstTimeBuyer,
        conformingLimit: values.conformingLimit ?? sheet.conformingLimit ?? undefined,
        fhaLimit: values.fhaLimit ?? sheet.fhaLimit ?? undefined,
    };
}

export function optionOf(
    { loanAmount, downPayment, ...rest }: Choice,
    home: Home,
    sharedDown: number,
    sheet: RateSheet,
): CompareOption {
    const equity = loanAmount === undefined ? undefined : less(home.price, loanAmount);
    return {
        ...rest,
        downPayment: (home.purpose === "refinance" ? equity : downPayment) ?? sharedDown,
        rate: rest.rate ?? sheet.rates[rest.program],
        ...(rest.program === "arm5_6" && {
            armIndex: rest.armIndex ?? sheet.armIndex,
            armMargin: rest.armMargin ?? sheet.armMargin,
        }),
    };
}

/** Leaves out a figure that would be filled in anyway, so that it goes on following its source. */
function unless(figure: number | undefined, filledIn: number | null): number | undefined {
    return figure === filledIn ? undefined : figure;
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
        rate: unless(rest.rate, sheet.rates[rest.program]),
        armIndex: unless(rest.armIndex, sheet.armIndex),
        armMargin: unless(rest.armMargin, sheet.armMargin),
    };
}

export const compareForm = fields.transform((values, context): Comparison => {
    const { sheet } = values;
    const home = homeOf(values);
    const downPayment =
        values.purpose === "purchase"
            ? (values.downPayment ?? 0)
            : less(home.price, values.loanAmount);
    const options = values.choices.map((each) => optionOf(each, home, downPayment, sheet));
    const inputs = { ...home, options };

    if (downPayment < 0) refuse(context, ["loanAmount"], LOAN_TOO_LARGE);
    else if (less(home.price, downPayment) < MIN_AMOUNT)
        refuse(context, ["downPayment"], DOWN_TOO_LARGE);
    else if (options.length > 0) {
        // A column has no field on this screen, so its fault is told at the price that caused it.
        const column = compareInputs.safeParse(inputs).error?.issues[0].path[1];
        const name = loanNames(options.map(({ program }) => program))[Number(column)];
        if (name) refuse(context, ["price"], `Too low for the figures given for ${name}`);
    }
    return { inputs, downPayment, suggested: suggestPrograms(home, downPayment, values), sheet };
});

export const BLANK_VALUES: CompareValues = {
    purpose: "purchase",
    horizonYears: DEFAULT_HORIZON_YEARS,
    choices: [],
};

export function fromSheet(sheet: RateSheet): CompareValues {
    return { sheet, insurancePerYear: sheet.insurancePerYear };
}

export function valuesOf({ options, ...home }: CompareInputs, sheet: RateSheet): CompareValues {
    const downPayment = options[0].downPayment ?? 0;
    return {
        purpose: "purchase",
        horizonYears: DEFAULT_HORIZON_YEARS,
        ...home,
        sheet,
        taxPerYear: unless(home.taxPerYear ?? 0, shareOf(home.price, sheet.taxRate)),
        closingCosts: unless(home.closingCosts ?? 0, shareOf(home.price, sheet.closingCostRate)),
        conformingLimit: unless(home.conformingLimit, sheet.conformingLimit),
        fhaLimit: unless(home.fhaLimit, sheet.fhaLimit),
        downPayment,
        loanAmount: less(home.price, downPayment),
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
    const home = { price, creditScore, firstTimeBuyer };
    const programs = [...new Set([program, ...suggestPrograms(home, downPayment, {})])];
    return {
        ...home,
        purpose: "purchase",
        downPayment,
        horizonYears: DEFAULT_HORIZON_YEARS,
        taxRate: unless(buyer.taxRate ?? 0, sheet.taxRate),
        closingCostRate: unless(buyer.closingCostRate ?? 0, sheet.closingCostRate),
        typed: buyer.insurancePerYear === sheet.insurancePerYear ? [] : ["insurancePerYear"],
        insurancePerYear: buyer.insurancePerYear,
        hoaPerMonth: buyer.hoaPerMonth,
        choices: programs
            .slice(0, MAX_OPTIONS)
            .map((each) => ({ program: each, mortgageInsuranceRate })),
    };
}

export function changeChoices(form: CompareForm, change: (choices: Choice[]) => Choice[]): void {
    form.setValue("choices", change(form.getValues("choices")), { shouldDirty: true });
}

/** A handler for a button. */
export function suggestLoans(form: CompareForm): () => Promise<void> {
    return form.submit(({ suggested }) => {
        Keyboard.dismiss();
        changeChoices(form, () => suggested.map((program) => ({ program })));
    });
}
