import { z } from "zod";
import { CONDITION_STATUSES } from "../conditions/rules";
import { TEMPLATE_NAMES } from "../conditions/templates";
import { WHO } from "../loan/application/steps";
import type { RouteTable } from "./routeSpec";
import { day, done, id, instant, optionalText, pageOf, text } from "./fields";

export const conditionSchema = z.object({
    id,
    loanId: id,
    title: z.string(),
    detail: z.string(),
    /** For borrower and officer alone, as is `rejectNote`. */
    note: z.string().nullable(),
    /** The agent gets a neutral title and no detail. */
    personal: z.boolean(),
    who: z
        .enum(WHO)
        .nullable()
        .default(null)
        .describe("Whose it is, on a loan with two borrowers. Either may upload."),
    whoName: z.string().nullable().default(null),
    template: z
        .enum(TEMPLATE_NAMES)
        .nullable()
        .default(null)
        .describe("What kind it is. An agent is told only a kind that concerns the property."),
    status: z.enum(CONDITION_STATUSES),
    rejectReason: z.string().nullable(),
    rejectNote: z.string().nullable(),
    dueDate: day.nullable(),
    /** The Loan Estimate is not out yet, so this is a way to get ahead and not a demand. */
    voluntary: z.boolean(),
    /** Pages that count toward the limit. */
    pages: z.number(),
    /** Files that wait for review. */
    waiting: z.number(),
    verdict: z
        .string()
        .default("")
        .describe("A mark that changes when it is rejected, cleared or reopened"),
    createdAt: instant,
});
export type Condition = z.infer<typeof conditionSchema>;

export const conditionFields = z.object({
    title: text(200, "Say what is needed"),
    detail: optionalText(2000).nullish(),
    note: optionalText(2000).nullish().describe("For borrower and officer alone"),
    personal: z.boolean().optional().describe("Give the agent a neutral label instead"),
    who: z.enum(WHO).nullish().describe("The borrower whose it is. Null for both."),
    dueDate: day.nullish(),
    template: z.enum(TEMPLATE_NAMES).nullish().describe("What kind it is, which stays so"),
});
export type ConditionFields = z.infer<typeof conditionFields>;

export const conditionRoutes = {
    "GET /loans/:id/conditions": {
        summary: "Every condition in one page: rejected, open, submitted, then cleared",
        response: pageOf(conditionSchema),
    },
    "POST /loans/:id/conditions": {
        summary: "Officer: ask for a document",
        body: conditionFields,
        response: conditionSchema,
    },
    "PATCH /loans/:id/conditions/:conditionId": {
        summary: "Officer: edit, clear or reopen a condition. Clearing accepts its waiting files.",
        body: conditionFields
            .omit({ template: true })
            .partial()
            .extend({ status: z.enum(["open", "cleared"]).optional() }),
        response: conditionSchema,
    },
    "DELETE /loans/:id/conditions/:conditionId": {
        summary: "Officer: remove a condition that has no files",
        response: done,
    },
} as const satisfies RouteTable;
