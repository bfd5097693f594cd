import { z } from "zod";
import { ADDED_STATES } from "../loan/application/joint/addedPart";
import { AMENDMENT_NOTE_LENGTH } from "../loan/application/amending/amendment";
import { SIGNATURE_STATES } from "../loan/application/joint/progress";
import { GIVEN_FROM } from "../loan/application/consents";
import { oneOf } from "../loan/application/questions/kinds";
import { STEPS } from "../loan/application/steps";
import { ANSWERS_VERSION } from "../loan/application/upgrades";
import type { RouteTable } from "./routeSpec";
import { deviceId, done, id, revision, text } from "./fields";

const answers = z.record(z.string(), z.record(z.string(), z.unknown()));

export const additionSummary = z.object({
    name: z.string(),
    state: z.enum(ADDED_STATES),
    joined: z.boolean(),
    agreed: z.boolean().describe("The first borrower has agreed to apply jointly"),
    isYours: z.boolean(),
});
export type AdditionSummary = z.infer<typeof additionSummary>;

const addedPart = additionSummary.extend({
    id: id.describe("New for each person who is invited"),
    toDo: z.array(z.literal(STEPS)),
    signature: z.enum(SIGNATURE_STATES),
    jointConsent: z.string().describe("The words that the first borrower agrees to"),
    note: z.string().nullable().describe("Why it was sent back. Not for the first borrower"),
    obstacle: z.string().nullable().describe("For the officer: why a sent part can't be accepted"),
    givenFrom: oneOf(GIVEN_FROM).optional().describe("For the officer, of a sent part's signature"),
    shown: z
        .object({ answers, application: answers, revision, loanRevision: revision })
        .nullable()
        .describe(
            "The part and the application that it would join, with SSNs masked. Until it is sent, only for its owner",
        ),
});
export type AddedPart = z.infer<typeof addedPart>;

const seen = z.object({
    loanRevision: revision.describe("As shown. If the part or the application has changed, 409"),
});

export const sendingBack = z.object({
    note: text(AMENDMENT_NOTE_LENGTH, "Say what they should change"),
});

export const addedPartRoutes = {
    "GET /loans/:id/added-part": {
        summary: "The part of a co-borrower who is being added after Submit, until it is accepted",
        response: z.object({ part: addedPart.nullable() }),
    },
    "PUT /loans/:id/added-part": {
        summary: "Added co-borrower: save one's part. A change takes back a part that was sent.",
        body: z.object({
            answers: answers.describe(
                "`coBorrower` of `people`, `income` and `statements`, and one's own cards in `assets.accounts`, `assets.properties` and `debts.debts`. An empty list says none",
            ),
            version: z
                .int()
                .min(1)
                .max(ANSWERS_VERSION, "These answers are newer than the server")
                .default(ANSWERS_VERSION),
            partId: id.optional().describe("As shown. For a part that has ended, 409"),
            baseRevision: revision.optional().describe("A newer one answers 409"),
            deviceId,
        }),
        response: z.object({ answers, revision }),
    },
    "POST /loans/:id/added-part/send": {
        summary: "Added co-borrower: send one's signed part to the officer",
        body: z.object({ revision: revision.optional().describe("As reviewed, or else 409") }),
        response: done,
    },
    "POST /loans/:id/added-part/agree": {
        summary: "First borrower: agree to apply jointly with the added co-borrower",
        body: z.object({
            partId: id.optional().describe("As shown. For another person, 409"),
            deviceId,
        }),
        response: done,
    },
    "POST /loans/:id/added-part/accept": {
        summary: "Officer: accept a sent part, as one amendment",
        body: seen.partial(),
        response: done,
    },
    "POST /loans/:id/added-part/return": {
        summary: "Officer: send a part back with a note",
        body: sendingBack.extend(seen.partial().shape),
        response: done,
    },
} as const satisfies RouteTable;
