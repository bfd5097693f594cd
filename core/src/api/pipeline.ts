import { z } from "zod";
import { MOST_COUNTED, NEEDS, PIPELINE_VIEWS } from "../loan/needs";
import { contactSchema } from "./accounts";
import { closingSchema, timelineSchema } from "./closing";
import { additionSummary } from "./addedPart";
import type { RouteTable } from "./routeSpec";
import { day, done, id, instant, optionalText, pageOf, pageQuery } from "./fields";
import { loanSchema } from "./loans";
import { milestoneSchema } from "./milestones";
import { termsSummary } from "./terms";

const pipelineLoan = loanSchema.extend({
    needs: z.array(z.enum(NEEDS)),
    due: z
        .array(z.object({ need: z.enum(NEEDS), day }))
        .describe("The needs with their last days, the most pressing first"),
    unanswered: z
        .object({ id, senderName: z.string(), preview: z.string() })
        .nullable()
        .describe("The last message that waits for an answer"),
    address: z.string().nullable(),
    /** Days in the lender's time zone. A due date is null once met, or before its clock starts. */
    today: day,
    estimateDue: day.nullable(),
    estimateMarkedAt: instant.nullable().describe("When the officer marked it as sent"),
    decisionDue: day.nullable(),
    incompleteNoticeAt: instant.nullable(),
    withdrawalAskedAt: instant.nullable(),
});
export type PipelineLoan = z.infer<typeof pipelineLoan>;

const percent = z.number().nullable();

const overview = z.object({
    loan: pipelineLoan,
    milestones: z.array(milestoneSchema),
    timeline: timelineSchema.nullable().default(null),
    closing: closingSchema.nullable().default(null).describe("Once it has a date"),
    validLetters: z.number(),
    preApprovedUpTo: z.number().nullable().describe("The highest price, while the limits stand"),
    borrower: contactSchema,
    addition: additionSummary.nullable().default(null),
    coBorrower: contactSchema
        .omit({ id: true })
        .nullable()
        .describe("Whether or not they have signed in"),
    /** Null unless the borrower shares the loan. */
    agent: contactSchema.nullable(),
    address: z.string().nullable(),
    terms: termsSummary.nullable().default(null),
    ratios: z.object({ ltv: percent, housingRatio: percent, debtRatio: percent }),
});
export type LoanOverview = z.infer<typeof overview>;

const view = z.enum(PIPELINE_VIEWS, "That is not a view of the pipeline");

export const pipelineRoutes = {
    "GET /pipeline": {
        summary:
            "The caller's loans: newest first, but by what is due soonest in `needs_me`, and by closing date in `closing_this_week`",
        access: ["officer"],
        query: pageQuery.extend({
            view: view.default("all"),
            search: optionalText(100)
                .default("")
                .describe(
                    "Parts of either borrower's or the agent's name, and beginnings of the address's words",
                ),
        }),
        response: pageOf(pipelineLoan),
    },
    "GET /pipeline/counts": {
        summary: `How many loans each view holds. ${MOST_COUNTED + 1} means that many or more.`,
        access: ["officer"],
        response: z.record(view, z.number()),
    },
    "POST /loans/:id/messages/:messageId/settle": {
        summary: "Staff: this message, and those before it, need no answer",
        response: done,
    },
    "POST /loans/:id/incomplete-notice": {
        summary:
            "Staff: record a written notice of what is missing. The decision is due 30 days after the borrower owes no condition.",
        response: done,
    },
    "DELETE /loans/:id/incomplete-notice": {
        summary: "Staff: take that record back",
        response: done,
    },
    "GET /loans/:id/overview": {
        summary: "Officer: the loan with its people, ratios and due dates",
        response: overview,
    },
} as const satisfies RouteTable;
