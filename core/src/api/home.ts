import { z } from "zod";
import { teammateSchema } from "./accounts";
import { additionSummary } from "./addedPart";
import { closingSchema, timelineSchema } from "./closing";
import { SIGNING_STEPS } from "../documents/sent";
import { invitationSchema } from "./coBorrower";
import { conditionSchema } from "./conditions";
import type { RouteTable } from "./routeSpec";
import { contractSummary } from "./contracts";
import { day, id } from "./fields";
import { loanSchema } from "./loans";
import { milestoneSchema } from "./milestones";
import { postSchema } from "./news";
import { termsSummary } from "./terms";

const loanHome = z.object({
    loan: loanSchema,
    milestones: z.array(milestoneSchema),
    officerName: z.string(),
    teammates: z.array(teammateSchema),
    condition: z
        .object({
            id,
            title: z.string(),
            personal: z.boolean(),
            who: conditionSchema.shape.who,
            rejectReason: z.string().nullable(),
            dueDate: day.nullable(),
        })
        .nullable()
        .describe(
            "The most pressing of those that wait for the reader, else for the other borrower",
        ),
    disclosure: z
        .object({ id, name: z.string() })
        .nullable()
        .describe("A document that waits for the caller. Never given to an agent."),
    signingStep: z.enum(SIGNING_STEPS).nullable().default(null).describe("What it waits for"),
    timeline: timelineSchema.nullable().default(null),
    closing: closingSchema.nullable().default(null).describe("Once it has a date"),
    contract: contractSummary.nullable().default(null),
    addition: additionSummary
        .nullable()
        .default(null)
        .describe("A co-borrower who is being added. Never given to an agent"),
    validLetters: z.number(),
    terms: termsSummary.nullable().default(null).describe("Never given to an agent"),
    preApprovedUpTo: z.number().nullable().describe("The highest price, while the limits stand"),
    withdrawalAsked: z.boolean().describe("Always false for an agent"),
});
export type LoanHome = z.infer<typeof loanHome>;

const home = z.object({
    latest: loanHome.nullable().describe("The open loan, or else the last one"),
    earlierLoans: z.number(),
    invitations: z.array(invitationSchema).describe("Loans to join as the co-borrower"),
    news: postSchema.omit({ body: true }).nullable(),
});
export type Home = z.infer<typeof home>;

export const homeRoutes = {
    "GET /home": {
        summary: "All that the borrower's first screen shows",
        access: ["borrower"],
        response: home,
    },
    "GET /loans/:id/home": { summary: "Where one loan stands", response: loanHome },
} as const satisfies RouteTable;
