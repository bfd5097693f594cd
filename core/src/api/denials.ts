import { z } from "zod";
import { WHO } from "../loan/application/steps";
import { MAX_DENIAL_REASONS, MAX_SCORE_FACTORS, USUAL_SCORE_RANGE } from "../loan/denial";
import type { RouteTable } from "./routeSpec";
import { day, phone, text } from "./fields";

export const denialReason = text(200, "Give the reason");
export const denialReasons = z
    .array(denialReason, "Give the reasons as a list")
    .min(1, "Give at least one reason")
    .max(MAX_DENIAL_REASONS, `Give at most ${MAX_DENIAL_REASONS} reasons`);

export const creditBureau = z.object({
    name: text(120, "Enter the agency's name"),
    address: text(240, "Enter the agency's address"),
    phone,
});

const points = z
    .int("Enter a whole number")
    .min(1, "Enter 1 or more")
    .max(999, "Enter 999 or less");
export const scoreFactor = text(120);

export const scoreUsed = z
    .object({
        score: points,
        date: day,
        provider: text(120, "Say who provided the score"),
        lowest: points.default(USUAL_SCORE_RANGE.lowest),
        highest: points.default(USUAL_SCORE_RANGE.highest),
        factors: z
            .array(scoreFactor)
            .max(MAX_SCORE_FACTORS, `Give at most ${MAX_SCORE_FACTORS} factors`)
            .default([]),
        inquiries: z.boolean().default(false).describe("Their number hurt it: a fifth factor"),
    })
    .refine(({ score, lowest, highest }) => score >= lowest && score <= highest, {
        path: ["score"],
        error: "The score must be within its range",
    });

const creditReport = z.object({
    bureaus: z.array(creditBureau).min(1, "Name the agency whose report was used").max(4),
    scores: z
        .object({ borrower: scoreUsed.optional(), coBorrower: scoreUsed.optional() })
        .optional(),
});

/** The part of `PATCH /loans/:id` that concerns a denial. */
export const denialFields = {
    reasons: denialReasons.optional().describe("Required with the status `denied`"),
    creditReport: creditReport.nullish().describe("If one played any part in the denial"),
    otherSource: z.boolean().optional().describe("Other outside information played a part"),
};
export type DenialFields = z.infer<z.ZodObject<typeof denialFields>>;

const query = z.object({
    who: z.enum(WHO).optional().describe("For the officer: whose copy. A borrower gets their own."),
});

export const denialRoutes = {
    "GET /loans/:id/denial": {
        summary: "Borrower or officer: the written notice of a denial",
        query,
        response: z.object({
            parts: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
            scoreByMail: z
                .boolean()
                .optional()
                .describe("The co-borrower's score is only in the copy that the officer mails"),
        }),
    },
    "GET /loans/:id/denial/pdf": {
        summary: "That notice as a PDF",
        query,
        produces: "application/pdf",
    },
} as const satisfies RouteTable;
