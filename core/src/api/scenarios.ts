import { z } from "zod";
import { affordInputs, paymentInputs, rate, refinanceInputs } from "../finance/calculators/inputs";
import { compareInputs } from "../finance/compare/compareInputs";
import { PROGRAMS } from "../loan/kinds";
import type { RouteTable } from "./contract";
import { amount, amountOrZero, done, id, instant, pageOf, pageQuery, text } from "./fields";

export const scenarioName = text(120, "Give it a name");

const payment = z.object({ kind: z.literal("payment"), name: scenarioName, inputs: paymentInputs });
const refi = z.object({ kind: z.literal("refi"), name: scenarioName, inputs: refinanceInputs });
const afford = z.object({ kind: z.literal("afford"), name: scenarioName, inputs: affordInputs });
const compare = z.object({ kind: z.literal("compare"), name: scenarioName, inputs: compareInputs });

const scenarioBody = z.discriminatedUnion(
    "kind",
    [payment, refi, afford, compare],
    "Choose payment, refi, afford or compare",
);
export type ScenarioBody = z.infer<typeof scenarioBody>;

const saved = { id, ownerId: id, createdAt: instant };
const figure = z.number();
const monthly = { principalAndInterest: figure, mortgageInsurance: figure, total: figure };

/** A result names its main figures here. docs/calculators.md lists the rest. */
const scenarioSchema = z.discriminatedUnion("kind", [
    payment.extend({ ...saved, result: z.looseObject({ ...monthly, totalInterest: figure }) }),
    refi.extend({
        ...saved,
        result: z.looseObject({
            monthlySavings: figure,
            breakEvenMonths: figure.nullable(),
            lifetimeDifference: figure.nullable(),
        }),
    }),
    afford.extend({
        ...saved,
        result: z.looseObject({ affordable: z.boolean(), maxPayment: figure, maxPrice: figure }),
    }),
    compare.extend({
        ...saved,
        result: z.looseObject({
            options: z.array(
                z.looseObject({
                    ...monthly,
                    loanAmount: figure,
                    upfrontFee: figure,
                    mortgageInsuranceMonths: figure,
                    apr: figure,
                    worstPrincipalAndInterest: figure,
                }),
            ),
        }),
    }),
]);
export type Scenario = z.infer<typeof scenarioSchema>;

export const rateSheetBody = z.object({
    rates: z.record(z.enum(PROGRAMS), rate),
    armIndex: rate,
    armMargin: rate,
    taxRate: rate,
    insurancePerYear: amountOrZero,
    closingCostRate: rate,
    conformingLimit: amount.nullable(),
    fhaLimit: amount.nullable(),
});

const rateSheetSchema = rateSheetBody.extend({ updatedAt: instant.nullable() });

export const scenarioRoutes = {
    "POST /scenarios": {
        summary: "Work out a scenario and save it",
        body: scenarioBody,
        response: scenarioSchema,
    },
    "GET /scenarios": {
        summary: "The user's scenarios, newest first",
        query: pageQuery,
        response: pageOf(scenarioSchema),
    },
    "GET /scenarios/:id": { summary: "One of the user's scenarios", response: scenarioSchema },
    "PUT /scenarios/:id": {
        summary: "Rename or change a scenario, or save one under an id that the caller made",
        body: scenarioBody,
        response: scenarioSchema,
    },
    "DELETE /scenarios/:id": { summary: "Delete a scenario", response: done },
    "POST /comparisons/pdf": {
        summary: "A comparison as a written estimate. Nothing is saved.",
        body: compareInputs,
        produces: "application/pdf",
    },
    "GET /rate-sheet": {
        summary: "The lender's rates. They are examples while `updatedAt` is null.",
        response: rateSheetSchema,
    },
    "PUT /rate-sheet": {
        summary: "Replace the lender's rates",
        access: ["officer"],
        body: rateSheetBody,
        response: rateSheetSchema,
    },
} as const satisfies RouteTable;
