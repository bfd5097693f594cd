import { z } from "zod";
import type { RouteTable } from "./routeSpec";
import { day, done, email, id, text } from "./fields";

export const inviteeFields = z.object({ name: text(60, "Enter their name"), email });

const coBorrowerSchema = z.object({
    state: z.enum(["none", "invited", "expired", "declined", "joined"]),
    name: z.string().nullable().describe("Null while the application names nobody"),
    email: z.string().nullable().describe("Their account's, else the invite's, else as listed"),
    code: z.string().nullable().describe("While they are invited, as are `link` and `lastDay`"),
    link: z.string().nullable(),
    lastDay: day.nullable(),
    byBirthDate: z
        .boolean()
        .default(false)
        .describe("The application's address can join with the birth date, and no invite"),
    staffChooses: z
        .boolean()
        .default(false)
        .describe("The caller may send a working invite again, but start no other"),
});
export type CoBorrower = z.infer<typeof coBorrowerSchema>;

/** A loan that someone may join as its co-borrower. */
export const invitationSchema = z.object({
    loanId: id,
    fromName: z
        .string()
        .nullable()
        .describe("Null where the address is only listed, so that joining takes the birth date"),
});
export type Invitation = z.infer<typeof invitationSchema>;

const invitationOutlook = invitationSchema.extend({
    obstacle: z.string().nullable().describe("Why this account cannot join, and what to do"),
    finished: z.boolean().describe("It can only be read, so no loan of one's own is in the way"),
    hasDraft: z.boolean().describe("Joining takes `discardDraft`"),
    agent: z
        .object({ id, name: z.string().nullable() })
        .nullable()
        .describe(
            "The agent to ask about, named only in an invite. A draft may ask in its last step instead.",
        ),
});
export type InvitationOutlook = z.infer<typeof invitationOutlook>;

export const joiningFields = z.object({
    shareWithAgent: z
        .boolean()
        .default(false)
        .describe("A co-borrower's consent, without which the loan's agent sees nothing"),
    agentId: id.optional().describe("The agent who was shown. No other gets that consent."),
    discardDraft: z.boolean().default(false).describe("Give up one's own draft in order to join"),
});
export type Joining = Partial<z.infer<typeof joiningFields>>;

export const coBorrowerRoutes = {
    "GET /loans/:id/co-borrower": {
        summary: "Borrowers or officer: whether the co-borrower is invited or has joined",
        response: coBorrowerSchema,
    },
    "POST /loans/:id/co-borrower": {
        summary:
            "Borrower or officer: mail the co-borrower an invite that works only for that address. " +
            "The same address gets the same code again, and another address ends the old code. " +
            "Only the officer adds one to a submitted loan: see `added-part`.",
        body: inviteeFields,
        response: coBorrowerSchema.extend({ code: z.string() }),
    },
    "DELETE /loans/:id/co-borrower": {
        summary:
            "On a draft the borrower removes the co-borrower, or they leave. After Submit the " +
            "officer removes them, as an amendment, and the borrower can only cancel an invite.",
        query: z.object({
            only: z
                .enum(["invite", "account"])
                .optional()
                .describe(
                    "Leave the application be: cancel the invite, or (officer) take off an account that joined by mistake",
                ),
        }),
        response: done,
    },
    "GET /me/invitations/:loanId": {
        summary: "What joining a loan as its co-borrower would take",
        response: invitationOutlook,
    },
    "POST /me/invitations/:loanId": {
        summary: "Join a loan that invites or lists the user's address as its co-borrower's",
        body: joiningFields.extend({ birthDate: day.optional() }),
        response: done,
    },
    "DELETE /me/invitations/:loanId": { summary: "Decline to join that loan", response: done },
} as const satisfies RouteTable;
