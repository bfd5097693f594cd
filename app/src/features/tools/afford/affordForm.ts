import { amount } from "@mortgage/core/api/fields";
import { type AffordResult, calculateAffordability } from "@mortgage/core/finance/afford/afford";
import {
    affordFields,
    type AffordInputs,
    debtItems,
    monthlyFromYearly,
    refuse,
    sumDebts,
} from "@mortgage/core/finance/calculators/inputs";
import { formatDollars, MAX_AMOUNT, MIN_AMOUNT } from "@mortgage/core/finance/money/cents";
import { typicalTaxRate } from "@mortgage/core/finance/programs/propertyTax";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { z } from "zod";
import type { TypedForm, Unfinished } from "@/components/form";
import { createLiveResult } from "../components/liveResult";

const shared = affordFields
    .omit({
        incomePerMonth: true,
        incomePerYear: true,
        debtsPerMonth: true,
        debtItems: true,
        pmiByScore: true,
    })
    .extend({
        income: amount,
        incomePeriod: z.enum(["year", "month"]),
        /** Copied from the price check's own form, whose faults leave the rest standing. */
        checkedPrice: amount.optional(),
        /** A reopened scenario's score that did not price its insurance. Any other score does. */
        unpricedScore: z.number().optional(),
    });

export const affordForm = z
    .discriminatedUnion("itemised", [
        shared.extend({
            itemised: z.literal(false),
            debtsPerMonth: affordFields.shape.debtsPerMonth,
        }),
        shared.extend({ itemised: z.literal(true), debtItems: debtItems.default({}) }),
    ])
    .transform((values, context): AffordInputs => {
        const isYearly = values.incomePeriod === "year";
        const incomePerMonth = isYearly ? monthlyFromYearly(values.income) : values.income;
        const debtsPerMonth = values.itemised ? sumDebts(values.debtItems) : values.debtsPerMonth;
        if (incomePerMonth < MIN_AMOUNT) {
            refuse(context, ["income"], `Enter ${formatDollars(MIN_AMOUNT * 12)} or more`);
        }
        if ((debtsPerMonth ?? 0) > MAX_AMOUNT) {
            refuse(
                context,
                ["debtItems", "other"],
                `These add up to over ${formatDollars(MAX_AMOUNT)}`,
            );
        }
        if (context.issues.length > 0) return z.NEVER;
        const incomePerYear = isYearly ? values.income : undefined;
        const { creditScore, unpricedScore } = values;
        const pmiByScore = (creditScore && creditScore !== unpricedScore) || undefined;
        return affordFields.parse({
            ...values,
            incomePerMonth,
            incomePerYear,
            debtsPerMonth,
            pmiByScore,
        });
    });

export type AffordValues = Unfinished<z.input<typeof affordForm>>;
export type AffordForm = TypedForm<z.input<typeof affordForm>, AffordInputs>;

/** All that a result is told from. */
export interface Figures {
    inputs: AffordInputs;
    result: AffordResult;
    sheet: RateSheet;
}

export const [LiveAffordability, useAffordability] = createLiveResult((inputs: AffordInputs) => ({
    inputs,
    result: calculateAffordability(inputs),
}));

export const BLANK_VALUES: AffordValues = { incomePeriod: "year", itemised: false, years: 30 };

export function fromSheet(sheet: RateSheet, values?: { state?: string | null }): AffordValues {
    const { rates, insurancePerYear, closingCostRate } = sheet;
    const taxRate = typicalTaxRate(values?.state ?? "") ?? sheet.taxRate;
    return { rate: rates.conventional30, taxRate, insurancePerYear, closingCostRate };
}

export function valuesOf(inputs: AffordInputs): AffordValues {
    const { incomePerYear, incomePerMonth, pmiByScore, ...rest } = inputs;
    return {
        ...rest,
        unpricedScore: pmiByScore ? undefined : inputs.creditScore,
        income: incomePerYear ?? incomePerMonth,
        incomePeriod: incomePerYear ? "year" : "month",
        ...(inputs.debtItems ? { itemised: true } : { itemised: false }),
    };
}
