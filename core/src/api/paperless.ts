import { z } from "zod";
import { MAX_EXPLANATION_LENGTH } from "../conditions/explanation";
import { GIFT_LINK_STATES } from "../conditions/giftLetter";
import { signatureSchema } from "../documents/signature";
import { GIFT_KINDS, GIFT_SOURCES } from "../loan/application/choices";
import { phoneAbroad, tidyPhone } from "../text/phone";
import type { RouteTable } from "./routeSpec";
import { documentSchema } from "./documents";
import { day, done, email, id, instant, optionalText, personName, phone, text } from "./fields";

const HTML = "text/html; charset=utf-8";

const seenVerdict = id
    .optional()
    .describe("The condition's `verdict` as the caller saw it. This does not answer a later one.");

const explanationSchema = z.object({
    conditionId: id,
    points: z.array(z.string()).describe("What the letter should cover"),
    lastText: z.string().nullable().describe("Of the caller's own last letter"),
    inReview: z.boolean().describe("That letter waits for the officer"),
    obstacle: z.string().nullable().describe("Why the caller cannot sign one in the app"),
});
export type Explanation = z.infer<typeof explanationSchema>;

const giftLinkSchema = z.object({
    id,
    state: z
        .enum(GIFT_LINK_STATES)
        .describe("`outdated` also once a signed letter is no longer true"),
    giver: z.string(),
    email: z.string().nullable().describe("Null for one that was shared by hand"),
    lastDay: day,
    signedAt: instant.nullable(),
    inReview: z.boolean().describe("The signed letter waits for the officer"),
});
export type GiftLink = z.infer<typeof giftLinkSchema>;

const askedGiftSchema = z.object({
    conditionId: id,
    giftId: z.string(),
    letter: z.object({
        kind: z.enum(Object.keys(GIFT_KINDS) as (keyof typeof GIFT_KINDS)[]),
        source: z.enum(Object.keys(GIFT_SOURCES) as (keyof typeof GIFT_SOURCES)[]),
        amount: z.number(),
        giver: z.string().nullable(),
        borrowers: z.array(z.string()),
        property: z.string().nullable(),
    }),
    link: giftLinkSchema.nullable().describe("The latest"),
});
export type AskedGift = z.infer<typeof askedGiftSchema>;

const paperlessSchema = z.object({
    loanNumber: z.string(),
    mortgageeClause: z.string().nullable().describe("Null until the lender's address is set"),
    explanations: z.array(explanationSchema).optional().describe("Not for an agent"),
    gifts: z.array(askedGiftSchema).optional().describe("Not for an agent"),
});
export type Paperless = z.infer<typeof paperlessSchema>;

export const explanationFields = z.object({
    text: text(MAX_EXPLANATION_LENGTH, "Write your letter"),
    signature: signatureSchema,
});
export type ExplanationFields = z.infer<typeof explanationFields>;

export const giftLinkFields = z.object({
    giver: personName.optional().describe("Needed, and used, only if the application names nobody"),
    email: email.optional().describe("Mail it there. Left out, the reply has the link to share."),
});

/** What a giver fills in. The route takes any text, so that the page can show it again beside a fault. */
export const giverFields = z.object({
    relation: optionalText(60),
    address: text(200, "Enter your address"),
    phone: z
        .string("Enter a phone number")
        .overwrite((typed) => phoneAbroad(typed) ?? tidyPhone(typed))
        .refine(
            (tidied) => phoneAbroad(tidied) || phone.safeParse(tidied).success,
            "Enter a 10-digit number or, outside the US, one that starts with + and the country code",
        ),
    institution: text(100, "Enter the bank or other institution"),
    agrees: z.literal("yes", "Tick this to sign here, or ask for a paper letter"),
    signature: optionalText(120).regex(/\p{L}/u, "Type your full name to sign"),
});
export type GiverField = keyof typeof giverFields.shape;

export const paperlessRoutes = {
    "GET /loans/:id/paperless": {
        summary: "What it takes to answer a loan's conditions with no paper",
        response: paperlessSchema,
    },
    "POST /loans/:id/conditions/:conditionId/explanation": {
        summary: "Borrower: write and sign a letter of explanation, which answers the condition",
        body: explanationFields.extend({ seenVerdict }),
        response: documentSchema,
    },
    "POST /loans/:id/conditions/:conditionId/gift-link": {
        summary:
            "Make the link by which a giver signs. Any earlier one for that gift stops working.",
        body: giftLinkFields.extend({ giftId: text(100) }),
        response: z.object({ id, url: z.string().nullable().describe("Given only here") }),
    },
    "DELETE /loans/:id/gift-links/:linkId": { summary: "Cancel a giver's link", response: done },
    "GET /gift/:token": {
        summary: "The giver's page. Opening it changes nothing.",
        access: "public",
        produces: HTML,
    },
    "POST /gift/:token": {
        summary: "The giver signs, once. It also takes the page's own form encoding.",
        access: "public",
        body: z.partialRecord(giverFields.keyof(), z.string()),
        produces: HTML,
    },
    "GET /gift/:token/pdf": {
        summary: "The giver's copy, for a week after they sign",
        access: "public",
        produces: "application/pdf",
    },
    "POST /loans/:id/messages/:messageId/file": {
        summary:
            "Its sender, a borrower or the officer: file a copy of a message's file under a condition",
        body: z.object({
            conditionId: id,
            longFile: z.boolean().optional().describe("A PDF uses none of the condition's pages"),
            seenVerdict,
        }),
        response: documentSchema,
    },
} as const satisfies RouteTable;
