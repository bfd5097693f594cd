import { z } from "zod";
import { ASKS, DOCUMENT_STATUSES, NOTICE_KINDS } from "../documents/kinds";
import { MAX_DELIVERY_FILES } from "../documents/limits";
import { WHO } from "../loan/application/steps";
import { ROLES } from "../loan/kinds";
import { cornersField } from "../scan/cornersField";
import type { RouteTable } from "./routeSpec";
import { done, id, instant, optionalText, pageOf, pageQuery, text } from "./fields";

export const documentSchema = z.object({
    id,
    loanId: id,
    conditionId: id.nullable(),
    uploaderId: id,
    uploaderRole: z.enum(ROLES),
    /** Null for someone who may not open the file. */
    name: z.string().nullable(),
    storageKey: z.string().describe("Names the stored file. Only its route gives the content."),
    mime: z.string(),
    sizeBytes: z.number(),
    pages: z.number(),
    status: z.enum(DOCUMENT_STATUSES),
    rejectReason: z.string().nullable(),
    /** For borrower and officer alone. */
    rejectNote: z.string().nullable(),
    /** Set on what the officer sent to the borrower, which is acknowledged and not reviewed. */
    notice: z.enum(NOTICE_KINDS).nullable(),
    asks: z.enum(ASKS).nullable().default(null),
    acknowledgedAt: instant.nullable(),
    createdAt: instant,
});
export type LoanDocument = z.infer<typeof documentSchema>;

const fileCount = z.coerce
    .number<number | string>("Give a whole number")
    .int()
    .min(1)
    .max(MAX_DELIVERY_FILES);

const uploadForm = z
    .object({
        loanId: id,
        conditionId: id.optional(),
        notice: z.enum(NOTICE_KINDS).optional().describe("Officer: send it to the borrowers"),
        asks: z.enum(ASKS).optional().describe("With `notice`. A receipt, unless given."),
        sentTo: z
            .enum(WHO)
            .optional()
            .describe("With `notice`. Left out, it is for every borrower."),
        restartsWait: z
            .stringbool()
            .optional()
            .describe("A corrected Closing Disclosure whose change starts the three days again"),
        attachment: z.stringbool().optional().describe("For a message, and listed nowhere else"),
        longFile: z
            .stringbool()
            .optional()
            .describe(
                "A PDF goes as a document of the loan: it answers `conditionId`, but uses none of its pages",
            ),
        unplaced: z
            .stringbool()
            .optional()
            .describe("Its sender will say later, by a move, which condition it answers"),
        replaces: id
            .optional()
            .describe(
                "The sender's own waiting file, which is deleted as this one arrives. If it was reviewed, moved or removed meanwhile, this one is only added.",
            ),
        corners: cornersField.optional(),
        seenVerdict: id
            .optional()
            .describe(
                "The condition's `verdict` when the file was chosen. It does not answer a later one.",
            ),
        deliveryId: id.optional().describe("The same for files that are sent together"),
        deliverySize: fileCount.optional().describe("How many files that delivery has"),
        deliveryPlace: fileCount.optional().describe("This file's place among them, from 1"),
    })
    .refine(
        ({ deliveryId, deliverySize = 0, deliveryPlace = Infinity }) =>
            !deliveryId || deliveryPlace <= deliverySize,
        "With a deliveryId, give deliverySize, and a deliveryPlace within it",
    )
    .refine(
        ({ conditionId, notice, attachment, unplaced }) =>
            [conditionId, notice, attachment, unplaced].filter(Boolean).length <= 1,
        "Give only one of conditionId, notice, attachment and unplaced",
    )
    .refine(
        ({ notice, asks, sentTo }) => notice || !(asks || sentTo),
        "Give asks and sentTo only with a notice",
    )
    .refine(
        ({ notice, restartsWait }) => !restartsWait || notice === "closing_disclosure",
        "Only a Closing Disclosure restarts the wait",
    );
export type UploadForm = z.infer<typeof uploadForm>;

export const rejectionFields = z.object({
    reason: text(300, "Choose or type a reason").describe("The agent reads it"),
    note: optionalText(2000).nullish().describe("For borrower and officer alone"),
});

const seenUnder = id
    .nullish()
    .describe("The condition under which it was shown. If it has moved since, this is refused.");

const seenAs = z
    .enum(DOCUMENT_STATUSES)
    .optional()
    .describe("The status that it was shown with. If it has been reviewed since, this is refused.");

const reviewedDocument = documentSchema.extend({
    reviewer: z.object({ id, name: z.string() }).nullable().describe("Given only to staff"),
});
export type Reviewer = z.infer<typeof reviewedDocument>["reviewer"];

export const documentRoutes = {
    "POST /documents": {
        summary:
            "Upload a PDF, JPEG, PNG or HEIC of up to 15 MB. The fields may come in any order.",
        form: uploadForm,
        response: documentSchema,
    },
    "GET /loans/:id/deliveries": {
        summary: "The deliveries that still have files on the way",
        response: pageOf(
            z.object({ conditionId: id.nullable(), size: z.number(), arrived: z.number() }),
        ),
    },
    "POST /loans/:id/deliveries/:deliveryId/finish": {
        summary: "Say that no more of one's delivery will come, so that it counts as whole",
        response: done,
    },
    "GET /loans/:id/documents": {
        summary: "A loan's documents, without messages' files",
        query: pageQuery.extend({
            conditionId: id.optional(),
            only: z
                .enum(["waiting", "notices", "other", "unplaced"])
                .optional()
                .describe(
                    "Waiting for review, sent by the officer, uploaded for no condition, or still to be placed",
                ),
            order: z.enum(["oldest", "newest"]).default("oldest"),
        }),
        response: pageOf(documentSchema),
    },
    "GET /documents/:id": { summary: "One document", response: reviewedDocument },
    "GET /documents/:id/file": {
        summary: "The file. An agent gets only their own uploads.",
        produces: "application/octet-stream",
    },
    "GET /documents/:id/pages/:page": {
        summary: "A picture of one page, counted from 1",
        produces: "image/jpeg",
    },
    "POST /documents/:id/review": {
        summary: "Staff: accept or reject a document. An accepted one can still be rejected.",
        body: z.discriminatedUnion(
            "decision",
            [
                z.object({ decision: z.literal("accept"), conditionId: seenUnder, seenAs }),
                rejectionFields.extend({
                    decision: z.literal("reject"),
                    conditionId: seenUnder,
                    seenAs,
                }),
            ],
            "Choose accept or reject",
        ),
        response: documentSchema,
    },
    "POST /documents/:id/move": {
        summary: "Borrowers and staff: move a file that waits for review to another condition",
        body: z.object({
            conditionId: id.nullable().describe("Null for a document that is not on the list"),
            from: seenUnder,
            seenVerdict: uploadForm.shape.seenVerdict,
            longFile: z.boolean().optional().describe("A PDF uses none of the condition's pages"),
        }),
        response: documentSchema,
    },
    "POST /documents/:id/acknowledge": {
        summary: "Borrower: confirm receipt of a document that the officer sent",
        response: documentSchema,
    },
    "DELETE /documents/:id": {
        summary: "Remove one's own upload before it is reviewed, confirmed or signed",
        response: done,
    },
    "GET /loans/:id/conditions/:conditionId/pdf": {
        summary: "A condition's files as one PDF, without the rejected ones",
        produces: "application/pdf",
    },
    "GET /loans/:id/documents/zip": {
        summary: "A loan's documents in a folder for each condition, without the rejected ones",
        produces: "application/zip",
    },
} as const satisfies RouteTable;
