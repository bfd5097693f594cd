import { z } from "zod";
import { INVITE_CODE_LENGTH, INVITE_KINDS, readInviteCode } from "../loan/invites";
import { ROLES } from "../loan/kinds";
import { contactSchema, userSchema } from "./accounts";
import { joiningFields } from "./coBorrower";
import type { RouteTable } from "./routeSpec";
import { day, done, id, instant, optionalText, pageOf, pageQuery } from "./fields";
import { loanSchema } from "./loans";
import { qrCodeSchema } from "./qrCode";

export const inviteCode = z
    .string("Enter the code")
    .overwrite(readInviteCode)
    .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and digits`);

export const inviteeName = optionalText(120).nullish();

const inviteSchema = z.object({
    code: z.string(),
    kind: z.enum(INVITE_KINDS),
    fromUserId: id,
    /** Whom it is meant for: a reminder that only its maker sees. */
    name: z.string().nullable(),
    link: z.string(),
    expiresAt: instant.describe("14 days after it was made. It works to the end of that day."),
    lastDay: day.nullable().default(null).describe("That day, in the lender's time zone"),
    usedBy: id.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

const inviteLinkSchema = z.object({ link: z.string(), qrCode: qrCodeSchema });
export type InviteLink = z.infer<typeof inviteLinkSchema>;

const invitePreview = z.object({
    kind: z.enum(INVITE_KINDS),
    fromName: z.string(),
    fromRole: z.enum(ROLES),
    role: z.enum(["borrower", "agent"]).nullable(),
});

const inviteOutlook = invitePreview.extend({
    joined: z
        .boolean()
        .describe("This user used it, or scanned the link of their own agent or officer"),
    isOwn: z.boolean().describe("This user sent it"),
    loanId: id.nullable().describe("The loan that a co-borrower's invite is to"),
    officerChange: z
        .object({ fromName: z.string(), toId: id, toName: z.string() })
        .nullable()
        .describe("A move to another loan officer, which needs the borrower's agreement"),
});
export type InviteOutlook = z.infer<typeof inviteOutlook>;

const PARTNERSHIP_STATUSES = ["pending", "active", "ended"] as const;

const partnershipSchema = z.object({
    id,
    agentId: id,
    officerId: id,
    status: z.enum(PARTNERSHIP_STATUSES),
    createdAt: instant,
    /** The other of the two. */
    partner: contactSchema,
});
export type Partnership = z.infer<typeof partnershipSchema>;

const clientSchema = z.object({
    id,
    name: z.string(),
    /** Null until the client has both applied and consented. Which is missing stays private. */
    loan: loanSchema.nullable(),
    address: z
        .string()
        .nullable()
        .describe("The home of that loan's contract, or else of its last letter"),
});
export type Client = z.infer<typeof clientSchema>;

export const partnerRoutes = {
    "POST /invites": {
        summary: "Make a code that works once, for 14 days",
        body: z.object({ kind: z.enum(INVITE_KINDS), name: inviteeName }),
        response: inviteSchema,
    },
    "GET /invites": {
        summary: "The user's codes that can still be used, newest first, without those from scans",
        query: pageQuery,
        response: pageOf(inviteSchema),
    },
    "GET /invites/:code": {
        summary: "Who sent a code, and the role that may use it",
        access: "public",
        response: invitePreview,
    },
    "GET /me/invites/:code": {
        summary: "What a code would do for this user, or that they joined by it",
        response: inviteOutlook,
    },
    "DELETE /invites/:code": { summary: "Cancel one's own unused code", response: done },
    "POST /invites/:code/redeem": {
        summary:
            "Use a code: a borrower is linked to its sender, an agent asks to be a partner, a co-borrower joins the loan",
        body: joiningFields.extend({
            moveTo: id
                .optional()
                .describe("`officerChange.toId`, if the borrower was asked and agrees to the move"),
        }),
        response: z.object({
            kind: z.enum(INVITE_KINDS),
            fromName: z.string(),
            user: userSchema,
            loanToShare: id
                .nullable()
                .default(null)
                .describe(
                    "The loan that the borrower should now be asked to share with this agent",
                ),
        }),
    },
    "GET /me/invite-link": {
        summary: "The user's lasting link for an open house, with its QR code",
        access: ["agent", "officer"],
        licensed: true,
        response: inviteLinkSchema,
    },
    "GET /me/invite-link/pdf": {
        summary: "That QR code on a page to print",
        access: ["agent", "officer"],
        licensed: true,
        produces: "application/pdf",
    },
    "POST /me/invite-link": {
        summary: "Replace that link. The old one stops working, with its unused invites.",
        access: ["agent", "officer"],
        licensed: true,
        response: inviteLinkSchema,
    },
    "POST /invite-links/:key/invite": {
        summary: "Make a one-use client invite from the key that ends a lasting link",
        access: "public",
        body: z.object({
            held: optionalText(40)
                .optional()
                .describe("The code from an earlier scan, which comes back while it still works"),
        }),
        response: inviteSchema.pick({ code: true, link: true }),
    },
    "GET /partnerships": {
        summary: "The user's pending and active partnerships, newest first",
        access: ["agent", "officer"],
        query: pageQuery.extend({ status: z.enum(PARTNERSHIP_STATUSES).optional() }),
        response: pageOf(partnershipSchema),
    },
    "PATCH /partnerships/:id": {
        summary: "The officer accepts with `active`. Either declines or ends it with `ended`.",
        access: ["agent", "officer"],
        body: z.object({
            status: z.enum(["active", "ended"]),
            seenStatus: z
                .enum(PARTNERSHIP_STATUSES)
                .optional()
                .describe("As it was shown. If it has moved on, 409."),
        }),
        response: partnershipSchema,
    },
    "GET /clients": {
        summary:
            "The agent's clients, each with the latest loan that they share: loans under way, " +
            "then clients with none, then finished loans, each newest first",
        access: ["agent"],
        query: pageQuery.extend({
            search: optionalText(100).default("").describe("Words of a name or an address"),
        }),
        response: pageOf(clientSchema),
    },
    "PUT /loans/:id/consent": {
        summary: "Borrower: share a submitted loan or a finished draft with the agent, or stop",
        body: z.object({
            consent: z.boolean(),
            agentId: id
                .optional()
                .describe("Whom the borrower was shown. If that has changed, 409."),
        }),
        response: loanSchema,
    },
    "DELETE /me/agent": {
        summary:
            "Remove the agent, who loses every loan. To change agent, redeem the new one's code.",
        access: ["borrower"],
        response: userSchema,
    },
} as const satisfies RouteTable;
