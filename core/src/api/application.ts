import { z } from "zod";
import { AMENDMENT_NOTE_LENGTH } from "../loan/application/amending/amendment";
import { CONSENT_NAMES, GIVEN_FROM } from "../loan/application/consents";
import { oneOf } from "../loan/application/questions/kinds";
import { SIGNATURE_STATES } from "../loan/application/joint/progress";
import { applicationSchema } from "../loan/application/schema";
import { STEP_KEYS, STEP_NAMES, STEPS, WHO } from "../loan/application/steps";
import { ANSWERS_VERSION } from "../loan/application/upgrades";
import type { RouteTable } from "./routeSpec";
import { deviceId, done, id, instant, optionalText, revision } from "./fields";
import { copyQuery, loanSchema } from "./loans";

const step = z.literal(STEPS, "A step is a number from 1 to 6");
const version = z
    .int()
    .min(1)
    .max(ANSWERS_VERSION, "These answers are newer than the server")
    .default(1)
    .describe("Of the payload's shape. Older ones are upgraded");
const anyPayload = z.record(z.string(), z.unknown(), "The payload is an object");

/** Which shape applies depends on the step, so the route checks it and this only documents it. */
const payload = anyPayload.meta({
    description: "The step's answers, in dollars. Until it is complete, any may be left out.",
    anyOf: STEPS.map((number) => ({
        title: `Step ${number}: ${STEP_NAMES[number]}`,
        ...z.toJSONSchema(applicationSchema.shape[STEP_KEYS[number]], { io: "input" }),
        $schema: undefined,
    })),
});

const yours = z
    .enum(WHO)
    .nullable()
    .default(null)
    .describe(
        "Once both borrowers have signed in, the reader's part of steps 2, 3 and 6. They can write only that, and get none of the other's private answers",
    );

const savedStep = z.object({
    loanId: id,
    step,
    payload: anyPayload.describe("As it was sent, with each SSN masked and an id on each card"),
    version,
    complete: z.boolean(),
    revision,
    updatedAt: instant,
    yours,
});
export type SavedStep = z.infer<typeof savedStep>;

const consentRecord = z.object({
    kind: oneOf(CONSENT_NAMES),
    who: z.enum(WHO),
    name: z.string(),
    version: z.string(),
    text: z.string(),
    givenAt: instant,
    givenFrom: oneOf(GIVEN_FROM).optional().describe("Of a co-borrower. Absent, it proves nothing"),
});
export type ConsentRecord = z.infer<typeof consentRecord>;

const amendment = z.object({
    id,
    step,
    officerName: z.string(),
    note: z.string(),
    changes: z.array(
        z.object({
            label: z.string(),
            before: z.string().nullable(),
            after: z.string().nullable(),
            card: z.enum(["added", "removed"]).optional(),
        }),
    ),
    createdAt: instant,
    consents: z.array(consentRecord).default([]).describe("Of one that adds a co-borrower"),
});
export type Amendment = z.infer<typeof amendment>;

const rows = z.array(
    z.object({ label: z.string(), value: z.string(), note: z.string().optional() }),
);
const groups = z.array(z.object({ title: z.string(), rows }));
const signedCopy = z.object({
    summary: rows,
    sections: z.array(z.object({ step, title: z.string(), groups })),
});

const savedApplication = z.object({
    items: z.array(savedStep).describe("The steps saved so far, in order"),
    nextCursor: z.null(),
    submittedAt: instant.nullable(),
    consents: z.array(consentRecord),
    amendments: z.array(amendment),
    signedCopy: signedCopy.nullable().default(null).describe("Its figures and words at signing"),
    yours,
    other: z
        .object({ toDo: z.array(step), signature: z.enum(SIGNATURE_STATES) })
        .nullable()
        .default(null)
        .describe("In a draft that each fills in for themselves, what the other borrower has left"),
});
export type SavedApplication = z.infer<typeof savedApplication>;

export const applicationRoutes = {
    "GET /loans/:id/application": {
        summary: "The application, for its borrower and, from Submit on, the officer",
        query: copyQuery,
        response: savedApplication,
    },
    "PUT /loans/:id/application/:step": {
        summary: "Save step 1 to 6 of a draft. A step marked complete must be valid.",
        body: z.object({
            payload,
            version,
            complete: z.boolean().default(false),
            baseRevision: revision
                .optional()
                .describe("The revision that was edited, 0 for none. A newer one answers 409."),
            edit: z
                .object({ series: id, number: revision })
                .optional()
                .describe(
                    "Numbers a device's run of edits, so that a lost reply makes no conflict",
                ),
            deviceId,
        }),
        response: savedStep,
    },
    "POST /loans/:id/application/reuse": {
        summary: "Fill a draft's empty steps from the last application, but for its declarations",
        response: savedApplication,
    },
    "POST /loans/:id/application/nudge": {
        summary: "Remind the other borrower of their part of a draft, at most once in four hours",
        response: done,
    },
    "POST /loans/:id/submit": {
        summary: "Submit a complete draft. Submitting again changes nothing.",
        body: z.object({
            revisions: z
                .array(revision)
                .length(STEPS.length)
                .optional()
                .describe("Of the six steps as they were reviewed. Any other answers 409."),
        }),
        response: loanSchema,
    },
    "POST /loans/:id/amendments": {
        summary: "Officer: correct a step after Submit. Of step 6, only the declarations change.",
        body: z.object({
            step,
            payload,
            version,
            baseRevision: revision.optional(),
            note: optionalText(AMENDMENT_NOTE_LENGTH).default(""),
        }),
        response: amendment,
    },
    "POST /loans/:id/application/ssn": {
        summary: "Officer: reveal a borrower's SSN. The loan's history records it.",
        body: z.object({ who: z.enum(WHO).default("borrower") }),
        response: z.object({ ssn: z.string() }),
    },
} as const satisfies RouteTable;
