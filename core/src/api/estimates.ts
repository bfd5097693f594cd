import { z } from "zod";
import { termsSchema } from "../finance/terms/schema";
import { DISCLOSURE_KINDS } from "../loan/clocks/disclosures";
import { estimateSchema } from "../reading/estimates/schema";
import type { RouteTable } from "./routeSpec";
import { done, id } from "./fields";

const edge = z.number();

const pageText = z.object({
    source: z.enum(["text", "ocr", "skipped"]),
    height: edge,
    words: z.array(
        z.object({
            text: z.string(),
            left: edge,
            top: edge,
            right: edge,
            bottom: edge,
            confidence: z.number(),
        }),
    ),
});

const termsToConfirm = z.object({
    documentId: id,
    kind: z.enum(DISCLOSURE_KINDS),
    terms: termsSchema.describe("The loan's, with its figures in them. Nothing is recorded yet"),
    changes: z.array(z.string()),
    unread: z.array(z.string()).describe("What stays as it was"),
    unlike: z.array(z.string()).describe("Where it differs from the application"),
    printed: estimateSchema.shape.terms,
});
export type TermsToConfirm = z.infer<typeof termsToConfirm>;

const sentChecks = z.object({
    missent: z.array(
        z.object({
            documentId: id,
            code: z.enum(["other_borrower", "other_kind"]),
            message: z.string(),
            isReceived: z.boolean(),
        }),
    ),
    toConfirm: termsToConfirm
        .nullable()
        .describe("From the last disclosure, unless the terms are newer"),
});
export type SentChecks = z.infer<typeof sentChecks>;

export const estimateRoutes = {
    "GET /loans/:id/sent-checks": {
        summary:
            "Staff: disclosures sent for another borrower or under the other's name, and terms to confirm",
        response: sentChecks,
    },
    "DELETE /documents/:id/missent": {
        summary: "Staff: take back one of those, even if it was received or signed",
        response: done,
    },
    "POST /documents/:id/missent/dismiss": {
        summary: "Staff: say that it is right as it is",
        response: done,
    },
    "POST /estimates/read": {
        summary: "Read a Loan Estimate or Closing Disclosure from a PDF or photo. Nothing is kept.",
        form: z.object({
            withPages: z.stringbool().optional().describe("To read several photos as one form"),
        }),
        response: estimateSchema.extend({
            pages: z
                .array(pageText)
                .optional()
                .describe("The words on those pages that hold figures"),
        }),
    },
} as const satisfies RouteTable;
