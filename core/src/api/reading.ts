import { z } from "zod";
import { FINDING_CODES, FIXES, PAPER_KINDS } from "../reading/kinds";
import { conditionSchema } from "./conditions";
import type { RouteTable } from "./routeSpec";
import { day, done, id } from "./fields";

const finding = z.object({
    code: z.enum(FINDING_CODES),
    message: z.string(),
    fixes: z.array(z.enum(FIXES)).describe("The likeliest first"),
    conditionId: id.nullable().describe("With `move`, the condition that it fits"),
    sentAnyway: z.boolean().describe("A borrower saw it, and left the file as it is"),
});
export type Finding = z.infer<typeof finding>;

const fact = z.object({
    label: z.string(),
    read: z.string(),
    stated: z.string().nullable().describe("What the application states"),
    agrees: z.boolean().nullable().describe("Null where the two cannot be compared"),
});
export type Fact = z.infer<typeof fact>;

const largeDeposit = z.object({
    id: id.describe("Its own within the document"),
    date: day.nullable(),
    amount: z.number(),
    description: z.string(),
    page: z.number(),
    conditionId: id.nullable().describe("The condition that asks for its explanation"),
});
export type LargeDeposit = z.infer<typeof largeDeposit>;

const readingSchema = z.object({
    documentId: id,
    conditionId: id.nullable().describe("The condition that the file answers now"),
    state: z.enum(["waiting", "done"]),
    kind: z.enum(PAPER_KINDS).nullable().describe("Null while it waits, or if it can't be read"),
    findings: z.array(finding),
    suggestedConditionId: id.nullable().describe("Where a loose or misplaced file seems to go"),
    facts: z.array(fact).describe("For staff"),
    deposits: z.array(largeDeposit).describe("For staff: those that need a source"),
    rejectReason: z
        .object({ reason: z.string(), note: z.string() })
        .nullable()
        .describe("For staff. The agent reads `reason`, so what was read is in `note` alone."),
});
export type CheckedDocument = z.infer<typeof readingSchema>;

export const readingRoutes = {
    "GET /documents/:id/reading": {
        summary: "What a document is, and whether it will do. Never for an agent.",
        response: readingSchema,
    },
    "GET /loans/:id/readings": {
        summary: "The same for each upload that waits for review",
        response: z.object({ items: z.array(readingSchema) }),
    },
    "POST /documents/:id/send-anyway": {
        summary:
            "Borrower: leave a file as it is, in spite of these findings. Staff still see them.",
        body: z.object({ codes: z.array(z.enum(FINDING_CODES)).min(1).max(50) }),
        response: done,
    },
    "POST /documents/:id/deposits/:depositId/ask": {
        summary: "Staff: ask for a letter that explains a large deposit. A repeat asks no more.",
        response: conditionSchema,
    },
} as const satisfies RouteTable;
