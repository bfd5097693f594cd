import { z } from "zod";
import { CONSENT_CODE_DIGITS, CONSENT_STATES } from "../documents/eConsent";
import { ASKS, NOTICE_KINDS } from "../documents/kinds";
import { SIGNING_STEPS } from "../documents/sent";
import { signatureSchema } from "../documents/signature";
import { WHO } from "../loan/application/steps";
import type { RouteTable } from "./routeSpec";
import { day, done, id, instant, text, typedCode } from "./fields";

const person = { who: z.enum(WHO), name: z.string() };

const recipient = z.object({
    ...person,
    copies: z
        .array(z.object({ by: z.enum(["hand", "mail", "app"]), sentOn: day, receivedOn: day }))
        .describe("Of a disclosure, those that count as given"),
    needsPaper: z.boolean(),
    confirmedAt: instant.nullable(),
    signedAt: instant.nullable(),
    declinedAt: instant.nullable(),
    note: z.string().nullable().describe("Why they declined. For them and the officer alone."),
    step: z.enum(SIGNING_STEPS).nullable().describe("What they do next about it"),
});
export type SendingRecipient = z.infer<typeof recipient>;

const sending = z.object({
    sendingId: id,
    documentId: id.nullable().describe("Null for one that went only on paper"),
    kind: z.enum(NOTICE_KINDS),
    title: z.string(),
    asks: z.enum(ASKS).nullable(),
    sentOn: day,
    restartsWait: z.boolean(),
    cancelled: z.boolean().describe("No more signatures are taken"),
    removable: z.boolean().describe("Nobody has confirmed or signed it"),
    hasSignedCopy: z.boolean().describe("One that the caller may download"),
    recipients: z.array(recipient),
});
export type Sending = z.infer<typeof sending>;

const INTENT_WAYS = ["app", "phone", "paper"] as const;

const signing = z.object({
    today: day,
    appliedOn: day.nullable(),
    isOpen: z.boolean().describe("The loan is submitted and not finished"),
    you: z.enum(WHO).nullable(),
    borrowers: z.array(
        z.object({
            ...person,
            signedIn: z.boolean(),
            consent: z.enum(CONSENT_STATES),
            consentAt: instant.nullable().describe("When it was given or withdrawn"),
            hasEstimate: z.boolean().describe("They have received a Loan Estimate"),
        }),
    ),
    sendings: z.array(sending).describe("Oldest first"),
    intent: z.object({ name: z.string(), by: z.enum(INTENT_WAYS), givenOn: day }).nullable(),
    waiver: z
        .object({
            documentId: id,
            state: z.enum(["waiting", "counts", "lapsed"]),
            waivedOn: day.nullable(),
        })
        .nullable()
        .describe("The one that counts, or else the last"),
    waiverObstacle: z.string().nullable().describe("Why none can be signed today"),
});
export type Signing = z.infer<typeof signing>;

export const consentFields = z.object({
    code: typedCode("Enter the code from the PDF").regex(
        new RegExp(`^\\d{${CONSENT_CODE_DIGITS}}$`),
        `Enter the ${CONSENT_CODE_DIGITS} digits from the PDF`,
    ),
});

export const signFields = z.object({ signature: signatureSchema });
export const declineFields = z.object({ note: text(1000, "Tell your loan officer why") });

export const intentRecord = z.object({
    who: z.enum(WHO, "Choose who gave it"),
    by: z.enum(["phone", "paper"], "Choose by phone or on paper"),
    givenOn: day,
});

export const waiverFields = signFields.extend({
    statement: text(4000, "Describe the emergency, and say which waiting period you waive").min(
        20,
        "Say more: what the emergency is, and which waiting period you waive",
    ),
});

export const paperWaiver = z.object({
    documentId: id.describe("The scan, which the caller uploaded as an `attachment`"),
    signedOn: day.describe("The day that the last borrower signed"),
});

export const signingRoutes = {
    "GET /loans/:id/signing": {
        summary:
            "Borrowers and officer: consent, what was sent to each borrower, intent and the waiver",
        response: signing,
    },
    "GET /loans/:id/e-consent/pdf": {
        summary: "Borrower: the consent's words with the code to type, or once given, its record",
        produces: "application/pdf",
    },
    "POST /loans/:id/e-consent": {
        summary: "Borrower: consent to electronic records",
        body: consentFields.extend({
            version: text(20).optional().describe("Of the words that were shown"),
        }),
        response: done,
    },
    "DELETE /loans/:id/e-consent": {
        summary: "Borrower: withdraw that consent, or choose paper before giving it",
        response: done,
    },
    "POST /documents/:id/sign": {
        summary: "Borrower: sign a document that asks for it",
        body: signFields,
        response: done,
    },
    "POST /documents/:id/decline": {
        summary: "Borrower: decline to sign. They can still sign later.",
        body: declineFields,
        response: done,
    },
    "POST /documents/:id/cancel": {
        summary: "Officer: stop asking for the signatures that a document still lacks",
        response: done,
    },
    "GET /documents/:id/signed": {
        summary: "Its signers and the officer: the document with its record of signing",
        produces: "application/pdf",
    },
    "POST /loans/:id/intent": {
        summary: "Borrower: say that they intend to proceed, once they have the Loan Estimate",
        response: done,
    },
    "POST /loans/:id/intent/record": {
        summary: "Officer: record an intent to proceed that was given outside the app",
        body: intentRecord,
        response: done,
    },
    "DELETE /loans/:id/intent/record": {
        summary: "Officer: take back such a record",
        response: done,
    },
    "POST /loans/:id/waiver": {
        summary:
            "Borrower: write and sign an emergency waiver. The other borrower then signs its document.",
        body: waiverFields,
        response: z.object({ documentId: id }),
    },
    "POST /loans/:id/waiver/record": {
        summary: "Officer: record a waiver that every borrower signed on paper",
        body: paperWaiver,
        response: done,
    },
} as const satisfies RouteTable;
