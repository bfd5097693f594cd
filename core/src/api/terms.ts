import { z } from "zod";
import { LOCK_STATES } from "../finance/terms/lock";
import { basisSchema, figuresSchema, noteRate, points, termsSchema } from "../finance/terms/schema";
import { DISCLOSURE_KINDS } from "../loan/clocks/disclosures";
import type { RouteTable } from "./routeSpec";
import { day, done, id, instant, optionalText, revision, text } from "./fields";

const baseRevision = revision
    .optional()
    .describe("As shown. If the terms, the lock or the application have changed since, 409.");
const lockChangeReason = optionalText(300)
    .optional()
    .describe("Needed to change a locked rate or its points, or to shorten the lock");

export const reasonSchema = z.object({ reason: text(300, "Give the borrower a reason") });

export const lockSchema = z.object({
    rate: noteRate,
    points: points.optional().describe("Left out, they stay as they are"),
    endsOn: day.describe("Its last day"),
    lockChangeReason,
    baseRevision,
    askedAt: instant.optional().describe("The request that it answers. If that is gone, 409."),
});

export const termsSummary = z.object({
    rate: z.number(),
    payment: z.number(),
    cashToClose: z.number().describe("Below zero, the borrower receives it"),
    lockState: z.enum(LOCK_STATES),
    lockEndsOn: day.nullable(),
    lockTooShort: z.boolean(),
    isAmended: z.boolean().describe("The application has changed since the terms were set"),
});
export type TermsSummary = z.infer<typeof termsSummary>;

const disclosed = z.object({
    sendingId: id,
    kind: z.enum(DISCLOSURE_KINDS),
    sentOn: day,
    figures: figuresSchema.nullable().describe("Null if no terms were recorded by then"),
});
export type Disclosed = z.infer<typeof disclosed>;

const recorded = z.object({
    terms: termsSchema,
    figures: figuresSchema,
    summary: termsSummary,
    setAt: instant,
    amended: z.array(z.string()).describe("What has changed since the terms were set"),
    request: z
        .object({ rate: z.number(), points: z.number(), name: z.string(), askedAt: instant })
        .nullable()
        .describe("A request to lock, with the rate that the borrower saw"),
    declinedFor: z.string().nullable().describe("Why the last request was declined"),
});
export type RecordedTerms = z.infer<typeof recorded>;

const loanTerms = z.object({
    revision,
    today: day,
    basis: basisSchema,
    recorded: recorded.nullable(),
    starting: termsSchema.nullable().describe("Officer: from the rate sheet and the application"),
    estimateIsOut: z.boolean(),
    disclosed: z.array(disclosed).describe("The figures as each disclosure went out. Oldest first"),
});
export type TermsReply = z.infer<typeof loanTerms>;

export const termsRoutes = {
    "GET /loans/:id/terms": {
        summary: "Borrowers and officer: the rate, its lock, the payment and the cash to close",
        query: z.object({
            on: day.optional().describe("`recorded.figures` as they stood on that earlier day"),
        }),
        response: loanTerms,
    },
    "PUT /loans/:id/terms": {
        summary: "Officer: record the rate, points, fees and credits",
        body: z.object({
            terms: termsSchema,
            baseRevision,
            lockChangeReason,
            documentId: id
                .optional()
                .describe("The disclosure that they were read from, which then has these figures"),
        }),
        response: z.object({ revision }),
    },
    "POST /loans/:id/lock-request": {
        summary: "Borrower: ask to lock the rate",
        body: z
            .object({ rate: noteRate, points: points.default(0) })
            .describe("As shown. If they have changed since, 409."),
        response: done,
    },
    "DELETE /loans/:id/lock-request": {
        summary: "Borrower: take that request back",
        response: done,
    },
    "POST /loans/:id/lock-request/decline": {
        summary: "Officer: decline that request",
        body: reasonSchema,
        response: done,
    },
    "PUT /loans/:id/lock": {
        summary: "Officer: lock the rate, asked or not, or extend the lock",
        body: lockSchema,
        response: done,
    },
    "POST /loans/:id/lock/release": {
        summary: "Officer: let the rate float again",
        body: reasonSchema.extend({ baseRevision }),
        response: done,
    },
} as const satisfies RouteTable;
