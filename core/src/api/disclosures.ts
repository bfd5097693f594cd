import { z } from "zod";
import { WHO } from "../loan/application/steps";
import { DISCLOSURE_KINDS } from "../loan/clocks/disclosures";
import type { RouteTable } from "./routeSpec";
import { day, done, id, pageOf } from "./fields";

const kind = z.enum(DISCLOSURE_KINDS, "Choose the Loan Estimate or the Closing Disclosure");

const givenDisclosure = z.object({
    sendingId: id.describe("The same for the copies that went out together"),
    kind,
    who: z.enum(WHO),
    by: z.enum(["hand", "mail", "app"]),
    sentOn: day,
    receivedOn: day.describe("By their receipt, or else as the law presumes"),
    restartsWait: z.boolean(),
    documentId: id.nullable(),
});

export const outsideDisclosure = z.object({
    kind,
    by: z.enum(["hand", "mail"], "Choose by hand or by mail"),
    sentOn: day,
    who: z.enum(WHO).optional().describe("Left out, it was given to every borrower"),
    restartsWait: z
        .boolean()
        .default(false)
        .describe("A corrected Closing Disclosure whose change starts the three days again"),
    hasTodaysTerms: z
        .boolean()
        .optional()
        .describe("Keep today's figures with it, in place of those recorded on its day"),
});

export const disclosureRoutes = {
    "GET /loans/:id/disclosures": {
        summary: "Borrowers and officer: each disclosure as each borrower was given it",
        response: pageOf(givenDisclosure),
    },
    "POST /loans/:id/disclosures": {
        summary: "Officer: record a disclosure that was given outside the app",
        body: outsideDisclosure,
        response: z.object({ sendingId: id }),
    },
    "DELETE /loans/:id/disclosures/:sendingId": {
        summary: "Officer: take back such a record",
        query: z.object({ who: z.enum(WHO).optional().describe("Only this borrower's copy") }),
        response: done,
    },
} as const satisfies RouteTable;
