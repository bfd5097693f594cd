import { amount } from "@mortgage/core/api/fields";
import {
    columnName,
    compareOption,
    MAX_OPTIONS,
    printedTerms,
    refuse,
} from "@mortgage/core/finance/calculators/inputs";
import {
    baseOfPrinted,
    optionOfPrinted,
    paymentFollows,
} from "@mortgage/core/finance/compare/printed";
import { less } from "@mortgage/core/finance/money/cents";
import { familyOf } from "@mortgage/core/finance/programs/programs";
import { PROGRAMS, PURPOSES } from "@mortgage/core/loan/kinds";
import { printedOf, programOf, vaUseOf } from "@mortgage/core/reading/estimates/asCompared";
import type { Estimate } from "@mortgage/core/reading/estimates/schema";
import { z } from "zod";
import type { TypedForm, Unfinished } from "@/components/form";
import { changeChoices, onEqualTerms, suggestedBeside } from "../changeLoans";
import { type Choice, type CompareForm, type Comparison, owedOn } from "../compareForm";

const fields = printedTerms.extend({
    name: columnName.min(1, "Name the lender"),
    program: z.enum([...PROGRAMS, "other"], "Choose the kind of loan"),
    vaUse: compareOption.shape.vaUse,
    purpose: z.enum(PURPOSES),
    loanAmount: amount,
    /** Whose price and loan amount every column then has. */
    size: z.enum(["its", "mine"]),
    /** The column that makes room for it. */
    replaces: z.number().optional(),
});

function check(values: EstimateValues, context: z.RefinementCtx, ownPrice?: number): void {
    const { program, price = ownPrice, loanAmount, originationCharges, points = 0, size } = values;
    const fault = (name: keyof typeof values, message: string): void =>
        refuse(context, [name], message);
    const isFeeFinanced = program !== "other" && familyOf(program) !== "conventional";
    if (size === "its" && price === undefined) fault("price", "Enter the price, from page 1");
    if (size === "its" && loanAmount > (price ?? Infinity) * (isFeeFinanced ? 1.05 : 1))
        fault("loanAmount", "The loan can't be more than the home's price");
    if (program === "other") return;
    if (values.rate === undefined) fault("rate", "Enter the rate, from page 1");
    if (originationCharges === undefined)
        fault("originationCharges", "Enter section A of page 2, or 0");
    else if (originationCharges > loanAmount / 5)
        fault("originationCharges", "This is too much for that loan");
    else if (points > originationCharges)
        fault("points", "Points are part of the origination charges");
    if ((values.mortgageInsurance ?? 0) > loanAmount / 100)
        fault("mortgageInsurance", "Enter one month's");
    if (!paymentFollows(values, program))
        fault(
            "principalAndInterest",
            "This doesn't follow from the amount and rate. Check all three, and the kind of loan",
        );
}

/** `ownPrice` is the comparison's, which stands in for a price that was not read. */
export function estimateForm(ownPrice?: number): typeof fields {
    return fields.superRefine((values, context) => check(values, context, ownPrice));
}
export type EstimateValues = z.infer<typeof fields>;
export type EstimateForm = TypedForm<z.input<typeof fields>, EstimateValues>;

export function valuesOfEstimate(estimate: Estimate): Unfinished<EstimateValues> {
    const program = programOf(estimate) ?? undefined;
    return {
        ...printedOf(estimate),
        name: estimate.lender?.slice(0, columnName.maxLength!).trim(),
        purpose: estimate.purpose ?? undefined,
        program,
        vaUse: program === "va" ? vaUseOf(estimate) : undefined,
    };
}

/** Columns are counted through the worked-out loans, and then those that are only printed. */
export function valuesOfColumn(
    { inputs }: Comparison,
    column: number,
): Unfinished<EstimateValues> | undefined {
    const { options, estimates = [] } = inputs;
    const { name, printed } = options[column] ?? estimates[column - options.length] ?? {};
    const { program = "other", vaUse } = options[column] ?? {};
    return printed && { ...printed, name, program, vaUse };
}

/** The loan before any financed fee. */
export function baseOf({
    loanAmount,
    program,
    vaUse,
    price,
    purpose,
}: Pick<EstimateValues, "loanAmount" | "program" | "vaUse" | "price" | "purpose">): number {
    if (program === "other") return loanAmount;
    return baseOfPrinted(loanAmount, { program, vaUse }, { price: price ?? loanAmount, purpose });
}

function takeItsSize(form: CompareForm, values: EstimateValues, before?: Comparison): void {
    const { purpose, price = before!.inputs.price } = values;
    const base = baseOf({ ...values, price });
    form.setValue("purpose", purpose);
    form.setValue("downPercent", undefined);
    form.setValue("price", price);
    if (purpose === "purchase") return form.setValue("downPayment", less(price, base));
    const owed = before?.inputs.currentLoan ? owedOn(before.inputs) : Infinity;
    form.setValue("cashOut", owed < base ? less(base, owed) : undefined);
    if (owed <= base) return;
    form.setValue("currentLoan.balance", base);
    form.setValue("payoffs", []);
}

/** Takes a column out, and puts another in its place if it is of the same sort. */
export function replaceColumn(form: CompareForm, column: number, choice?: Choice): void {
    const count = form.getValues("choices").length;
    const estimates = form.getValues("estimates")?.filter((_, at) => at !== column - count);
    form.setValue("estimates", estimates?.length ? estimates : undefined);
    changeChoices(form, (all) => [
        ...all.slice(0, column),
        ...(choice ? [choice] : []),
        ...all.slice(column + 1),
    ]);
}

/** The column has no size of its own, so that it always borrows what the others do. */
export function placeEstimate(
    form: CompareForm,
    values: EstimateValues,
    column = values.replaces ?? MAX_OPTIONS,
): void {
    const before = form.check().data;
    const isFirst = form.getValues("choices").length === 0;
    const { name, program, vaUse, loanAmount, rate } = values;
    const printed = printedTerms.parse(values);
    const others = before?.inputs.estimates?.filter(
        (_, at) => at !== column - before.inputs.options.length,
    );
    if (program === "other" && others?.length === MAX_OPTIONS - 1)
        throw new Error("One of the loans must be of a kind that can be worked out.");
    if (values.size === "its") takeItsSize(form, values, before);
    if (program === "other") {
        replaceColumn(form, column);
        form.setValue("estimates", [...(form.getValues("estimates") ?? []), { name, printed }]);
    } else {
        const use = program === "va" ? vaUse : undefined;
        const option = optionOfPrinted(
            { ...printed, loanAmount, rate: rate! },
            { program, vaUse: use },
        );
        replaceColumn(form, column, { ...option, name });
    }
    if (isFirst || form.getValues("choices").length === 0) {
        const own = program === "other" ? [] : [program];
        const suggested = form.check().data?.suggested ?? ["conventional30"];
        changeChoices(form, () => suggestedBeside(form, [...own, ...suggested].slice(0, 1)));
    }
    changeChoices(form, onEqualTerms);
}
