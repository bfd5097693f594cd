import { z } from "zod";
import { DISCLOSURE_KINDS } from "../loan/clocks/disclosures";
import { looksLikeWireInstructions } from "../loan/closing";
import type { RouteTable } from "./routeSpec";
import { day, optionalText, phone, revision } from "./fields";

const date = day.nullable().default(null);

export const timelineSchema = z.object({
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
export type LoanTimeline = z.infer<typeof timelineSchema>;

const words = z.string().nullable().default(null);

export const closingSchema = z.object({
    closingDate: date,
    time: words.describe("`HH:MM` at the place. Null until it is set for that day"),
    place: words,
    titleCompany: words,
    bring: words,
    fundsDueOn: date,
    fundsDueTime: words,
    phone: words.describe("The number to call before sending money"),
    phoneOwner: words,
    revision: z.number().default(0),
});
export type Closing = z.infer<typeof closingSchema>;

const time = z.iso.time({ precision: -1, error: "Enter a time like 2:30 PM" });

function notWiring(most: number): z.ZodString {
    return optionalText(most).refine(
        (text) => !looksLikeWireInstructions(text),
        "Leave out routing and account numbers. Wire instructions never go through the app.",
    );
}

export const closingFields = z
    .object({
        closingDate: day,
        time: time.nullish(),
        place: notWiring(300).nullish(),
        bring: notWiring(600).nullish(),
        fundsDueOn: day
            .nullish()
            .describe("When the cash to close must arrive. By default, the closing date"),
        fundsDueTime: time.nullish(),
        phone: phone.nullish().describe("To check wire instructions. By default, the officer's"),
        baseRevision: revision.optional().describe("A newer one answers 409"),
    })
    .refine(({ time, place }) => !time || place, { path: ["place"], error: "Say where it is" })
    .refine(({ closingDate, fundsDueOn }) => !fundsDueOn || fundsDueOn <= closingDate, {
        path: ["fundsDueOn"],
        error: "The money must arrive by the closing date",
    });

export const closingRoutes = {
    "GET /loans/:id/timeline": {
        summary: "The loan's dates. An agent gets only the contract's.",
        query: z.object({
            closingDate: day.optional().describe("Try this date. An agent then gets `clash` too"),
        }),
        response: timelineSchema,
    },
    "GET /loans/:id/timeline/calendar": {
        summary: "The caller's coming dates, for a calendar",
        produces: "text/calendar",
    },
    "GET /loans/:id/closing": {
        summary:
            "The closing. An agent gets its day, time and place. The amounts are in the terms.",
        response: closingSchema,
    },
    "PUT /loans/:id/closing": {
        summary: "Officer: set the closing's day, and its time and place once they are known",
        body: closingFields,
        response: closingSchema,
    },
    "GET /loans/:id/closing/checks": {
        summary: "Officer: what stands between the loan and closing it today",
        response: z.object({
            blockers: z.array(z.string()),
            cautions: z.array(z.string()).describe("Missing, but no bar to closing"),
        }),
    },
} as const satisfies RouteTable;
