import { z } from "zod";
import { affordInputs, paymentInputs, rate, refinanceInputs } from "../finance/calculators/inputs";
import { compareInputs } from "../finance/compare/compareInputs";
import { PROGRAMS } from "../loan/kinds";
import type { RouteTable } from "./routeSpec";
import { amount, amountOrZero, done, id, instant, pageOf, pageQuery, text } from "./fields";
import { FIRST_REVISION } from "./limits";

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

const datedSheet = rateSheetBody.extend({ updatedAt: z.iso.datetime().nullable() });
const rateSheetSchema = datedSheet.extend({ revision: z.int().default(0) });
export type PublishedRateSheet = z.infer<typeof rateSheetSchema>;

export const scenarioName = text(120, "Give it a name");

const LONGEST_FORM = 8000;

const named = z.object({
    name: scenarioName,
    /** The rate sheet that it was made with. Left out of a request, it is today's. */
    sheet: datedSheet.nullish(),
    /** The app's fields as they were left. It reopens from them while they still give `inputs`. */
    form: z
        .record(z.string(), z.unknown())
        .refine((form) => JSON.stringify(form).length <= LONGEST_FORM, "That is too long")
        .optional(),
});
const payment = named.extend({ kind: z.literal("payment"), inputs: paymentInputs });
const refi = named.extend({ kind: z.literal("refi"), inputs: refinanceInputs });
const afford = named.extend({ kind: z.literal("afford"), inputs: affordInputs });
const compare = named.extend({ kind: z.literal("compare"), inputs: compareInputs });

const KINDS = "Choose payment, refi, afford or compare";
const scenarioBody = z.discriminatedUnion("kind", [payment, refi, afford, compare], KINDS);
export type ScenarioBody = z.infer<typeof scenarioBody>;

/** A phone names the revision that it makes, so that offline its next edit can build on it. */
const edit = {
    name: scenarioName.optional(),
    baseRevision: id.optional(),
    newRevision: id.optional(),
};
const scenarioEdit = z.discriminatedUnion(
    "kind",
    [payment.extend(edit), refi.extend(edit), afford.extend(edit), compare.extend(edit)],
    KINDS,
);
export type ScenarioEdit = z.infer<typeof scenarioEdit>;

/** `revision` changes with the figures, and not with the name. */
const saved = { id, ownerId: id, createdAt: instant, revision: id.default(FIRST_REVISION) };
const figure = z.number();
const monthly = { principalAndInterest: figure, mortgageInsurance: figure, total: figure };

/** A result names its main figures here. docs/calculators.md names the types that have the rest. */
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
        summary:
            "Change a scenario, or save one under an id that the caller made. With `baseRevision`: 409 if its figures have changed since, 404 if it is gone.",
        body: scenarioEdit,
        response: scenarioSchema,
    },
    "PATCH /scenarios/:id": {
        summary: "Rename a scenario",
        body: named.pick({ name: true }),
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
        summary: "Replace the lender's rates. With `baseRevision`: 409 if they have changed since.",
        access: ["officer"],
        licensed: true,
        body: rateSheetBody.extend({ baseRevision: z.int().optional() }),
        response: rateSheetSchema,
    },
} as const satisfies RouteTable;
