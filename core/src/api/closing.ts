import { z } from "zod";
import { DISCLOSURE_KINDS } from "../loan/clocks/disclosures";
import type { RouteTable } from "./contract";
import { day } from "./fields";

const date = day.nullable().default(null);

const timeline = z.object({
    today: day.describe("In the lender's time zone"),
    estimateDue: date,
    estimateLapses: date.describe("Without a borrower's intent to proceed"),
    revisedEstimateDue: date,
    estimateSendBy: date.describe("For the closing date to hold"),
    disclosureMailBy: date,
    disclosureReceiveBy: date,
    earliestClosing: date.describe("Null until both disclosures are sent"),
    closingDate: date,
    financingDate: date,
    decisionDue: date,
    lockEndsOn: date,
    appraisalCopyBy: date,
    rescissionEnds: date,
    fundingDate: date,
    firstPayment: date,
    clash: z
        .object({ soonest: day, cause: z.enum(DISCLOSURE_KINDS), lastDay: day })
        .nullable()
        .default(null)
        .describe("Set when the clocks cannot meet the closing date"),
    lockTooShort: z.boolean().default(false),
});
export type LoanTimeline = z.infer<typeof timeline>;

export const closingRoutes = {
    "GET /loans/:id/timeline": {
        summary: "The loan's dates. An agent gets only the contract's.",
        response: timeline,
    },
} as const satisfies RouteTable;
