import { z } from "zod";
import { LOAN_STATUSES } from "../loan/status";
import { contactSchema, teammateSchema } from "./accounts";
import type { RouteTable } from "./routeSpec";
import { day, done, email, id, nmlsId, pageOf, personName, phone } from "./fields";

export const teammateDays = z
    .object({
        startsOn: day.nullish().describe("The first day, in the lender's time zone. Else today"),
        endsOn: day.nullish().describe("The last day. Else for good"),
    })
    .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || startsOn <= endsOn, {
        path: ["endsOn"],
        message: "The last day can't be before the first",
    });

export const newStaff = z
    .object({
        name: personName,
        email,
        phone: phone.nullish(),
        nmls: nmlsId.nullish(),
        processor: z.boolean().optional().describe("In place of `nmls`"),
    })
    .refine(({ nmls, processor }) => nmls || processor, {
        path: ["nmls"],
        message: "Enter a loan officer's NMLS id, or add a processor",
    })
    .refine(({ nmls, processor }) => !nmls || !processor, {
        path: ["nmls"],
        message: "A processor has no NMLS id",
    });

const staffSchema = contactSchema.extend({ managesStaff: z.boolean() });
export type Staff = z.infer<typeof staffSchema>;

const placed = teammateSchema.extend({
    startsOn: day.nullable().describe("Null once it has begun"),
    onAllLoans: z.boolean(),
});
export type PlacedTeammate = z.infer<typeof placed>;

export const teamRoutes = {
    "GET /officers": {
        summary: "The rest of the staff. One with no NMLS id is a processor, and takes no loan.",
        access: ["officer"],
        response: pageOf(staffSchema),
    },
    "POST /officers": {
        summary: "Whoever manages the staff: add a loan officer or a processor, and mail them",
        access: ["officer"],
        body: newStaff,
        response: staffSchema,
    },
    "PATCH /officers/:id": {
        summary: "Whoever manages the staff: let another loan officer do so too, or stop that",
        access: ["officer"],
        body: z.object({ managesStaff: z.boolean() }),
        response: staffSchema,
    },
    "DELETE /officers/:id": {
        summary: "Whoever manages the staff: end another's sign-ins, and hand their loans over",
        access: ["officer"],
        query: z.object({ to: id.optional().describe("Who takes them. Else the least busy") }),
        response: done,
    },
    "GET /me/teammates": {
        summary: "Who is on all of the caller's loans, and on whose loans the caller is",
        access: ["officer"],
        response: pageOf(placed).extend({ helping: z.array(placed), managesStaff: z.boolean() }),
    },
    "PUT /me/teammates/:userId": {
        summary: "Put a colleague on all of the caller's loans, later ones too",
        access: ["officer"],
        licensed: true,
        body: teammateDays,
        response: done,
    },
    "DELETE /me/teammates/:userId": {
        summary: "End that. Where they were put on one loan, they stay.",
        access: ["officer"],
        licensed: true,
        response: done,
    },
    "GET /loans/:id/teammates": {
        summary: "The loan's officer and teammates. Staff also get those who have yet to start.",
        response: pageOf(placed).extend({ officer: contactSchema }),
    },
    "PUT /loans/:id/teammates/:userId": {
        summary: "The loan's officer: put a colleague on it, or change their days",
        body: teammateDays,
        response: done,
    },
    "DELETE /loans/:id/teammates/:userId": {
        summary:
            "The loan's officer: take them off. 409 if they are on all of the officer's loans.",
        response: done,
    },
    "POST /loans/:id/handover": {
        summary: "The loan's officer: hand it and its borrower to another officer",
        body: z.object({ officerId: id }),
        response: done,
    },
    "GET /me/handover": {
        summary: "The open loans and drafts whose officer the caller is, by borrower",
        access: ["officer"],
        licensed: true,
        response: pageOf(z.object({ id, borrowerName: z.string(), status: z.enum(LOAN_STATUSES) })),
    },
    "POST /me/handover": {
        summary: "Hand several of those over at once. One that is no longer among them is skipped.",
        access: ["officer"],
        licensed: true,
        body: z.object({
            officerId: id,
            loanIds: z.array(id).min(1, "Choose a loan").optional().describe("Else all of them"),
        }),
        response: z.object({ handed: z.int(), skipped: z.int() }),
    },
} as const satisfies RouteTable;
