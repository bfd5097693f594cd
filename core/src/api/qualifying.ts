import { z } from "zod";
import { ownCostsSchema } from "../finance/terms/schema";
import { STEPS } from "../loan/application/steps";
import { PROGRAMS } from "../loan/kinds";
import { FINDING_CODES, VERDICTS } from "../loan/qualifying/findings";
import type { RouteTable } from "./routeSpec";
import { amount, amountOrZero, revision } from "./fields";

const dollars = z.number();
const percent = z.number().nullable();
const program = z.enum(PROGRAMS);
const verdict = z.enum(VERDICTS);
const lines = z.array(
    z.object({ label: z.string(), stated: dollars, counts: dollars, why: z.string().optional() }),
);

const qualification = z.object({
    program,
    verdict,
    price: dollars,
    downPayment: dollars,
    amount: dollars,
    incomePerMonth: dollars.describe("What counts"),
    debtsPerMonth: dollars.describe("What counts, without the new house payment"),
    ltv: percent,
    housingRatio: percent,
    debtRatio: percent,
    fundsNeeded: dollars,
    fundsAvailable: dollars,
    estimate: z.object({ rate: z.number(), total: dollars, qualifyingPayment: dollars }).nullable(),
    residual: z.object({ needed: dollars, left: dollars, household: z.int() }).nullable(),
    findings: z.array(z.object({ code: z.enum(FINDING_CODES), verdict, message: z.string() })),
    worksheet: z.object({ income: lines, debts: lines, fundsNeeded: lines, fundsAvailable: lines }),
    programs: z.array(z.object({ program, verdict })),
    changes: z
        .array(z.object({ dollars, message: z.string(), step: z.literal(STEPS) }))
        .describe("Any one would settle the points that are a matter of amounts. Smallest first"),
});
export type StandingReply = z.infer<typeof qualification>;

const SCORE_RANGE = "Enter a score from 300 to 850";
export const creditScore = z.int(SCORE_RANGE).min(300, SCORE_RANGE).max(850, SCORE_RANGE);
const scores = z.array(creditScore).max(3, "Give at most three scores").optional();

export const verifiedSchema = z.object({
    scores: z.object({ borrower: scores, coBorrower: scores }).optional(),
    incomePerMonth: amountOrZero.optional().describe("What counts"),
    debtsPerMonth: amountOrZero.optional().describe("What counts, without the new house payment"),
    funds: amountOrZero.optional(),
    appraisal: amount.optional(),
});

export const qualifyingRoutes = {
    "GET /loans/:id/qualification": {
        summary:
            "An estimate of where the application stands. After Submit, a borrower is told only what will be reviewed.",
        response: qualification,
    },
    "GET /loans/:id/verified": {
        summary: "Officer: the credit scores and figures that the lender has verified",
        response: z.object({
            verified: verifiedSchema,
            revision,
            own: ownCostsSchema.optional().describe("From the loan's terms"),
        }),
    },
    "PUT /loans/:id/verified": {
        summary: "Officer: replace the verified figures. Each stands in for the stated one.",
        body: z.object({
            verified: verifiedSchema,
            baseRevision: revision
                .optional()
                .describe("As shown. If they or the application have changed since, 409."),
        }),
        response: z.object({ revision, limitsLapsed: z.boolean() }),
    },
} as const satisfies RouteTable;
