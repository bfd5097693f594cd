import { z } from "zod";
import { FINDING_CODES, FIXES, PAPER_KINDS } from "../reading/kinds";
import type { RouteTable } from "./contract";
import { day, id } from "./fields";

const finding = z.object({
    code: z.enum(FINDING_CODES),
    message: z.string(),
    fixes: z.array(z.enum(FIXES)).describe("The likeliest first"),
    conditionId: id.nullable().describe("With `move`, the condition that it fits"),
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
});
export type LargeDeposit = z.infer<typeof largeDeposit>;

export const readingSchema = z.object({
    documentId: id,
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
} as const satisfies RouteTable;
