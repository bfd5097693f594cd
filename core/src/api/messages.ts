import { z } from "zod";
import { ROLES } from "../loan/kinds";
import { RIGHTS } from "../loan/rights";
import { LOAN_STATUSES } from "../loan/status";
import { MAX_MESSAGE_LENGTH } from "./limits";
import { contactSchema } from "./accounts";
import type { RouteTable } from "./routeSpec";
import { done, id, instant, optionalText, pageOf, pageQuery } from "./fields";

const messageSchema = z.object({
    id,
    loanId: id,
    senderId: id,
    senderName: z.string(),
    senderRole: z.enum(ROLES),
    senderNmls: z.string().nullish().describe("Null for a processor, and for all but staff"),
    body: z.string(),
    attachmentKey: id.nullable(),
    attachment: z
        .object({ name: z.string(), mime: z.string(), sizeBytes: z.number(), pages: z.number() })
        .nullable(),
    /** An agent could read it when it was sent, and it has not been hidden since. */
    sharedWithAgent: z.boolean(),
    hiddenFromAgent: z.boolean(),
    clientId: id.nullable(),
    sentAt: instant,
    /** True only of a message that is still on a phone. */
    pending: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

const threadSchema = z.object({
    loanId: id,
    borrowerName: z.string(),
    coBorrowerName: z.string().nullable(),
    toJoin: z
        .string()
        .nullable()
        .describe("A co-borrower who has not signed in, and will read all of it once they do"),
    status: z.enum(LOAN_STATUSES),
    /** Everyone who reads what is sent now. */
    readers: z.array(contactSchema),
    rights: z.array(z.enum(RIGHTS)).describe("What the caller may do on the loan"),
    unread: z.number(),
    latest: z
        .object({ senderId: id, senderName: z.string(), preview: z.string(), sentAt: instant })
        .nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const messageRoutes = {
    "GET /threads": {
        summary: "The user's threads, one for each loan, the most recently active first",
        query: pageQuery,
        response: pageOf(threadSchema),
    },
    "GET /loans/:id/thread": { summary: "Who reads a loan's thread", response: threadSchema },
    "GET /loans/:id/messages": {
        summary: "Messages, newest first. An agent gets those sent while they had access.",
        query: pageQuery,
        response: pageOf(messageSchema),
    },
    "POST /loans/:id/messages": {
        summary: "Send a message, also on a draft or a finished loan",
        body: z
            .object({
                body: optionalText(MAX_MESSAGE_LENGTH).default(""),
                attachmentKey: id.nullish().describe("The id that `POST /documents` gave"),
                hiddenFromAgent: z.boolean().default(false),
                readers: z
                    .array(id)
                    .max(20)
                    .optional()
                    .describe(
                        "The readers whom its writer was shown. An agent who is not among them never gets it.",
                    ),
                clientId: id.nullish().describe("Sent back, to match it with its pending copy"),
            })
            .refine(({ body, attachmentKey }) => body || attachmentKey, {
                message: "Write a message or attach a file",
                path: ["body"],
            }),
        response: messageSchema,
    },
    "GET /loans/:id/messages/:messageId": { summary: "One message", response: messageSchema },
    "POST /loans/:id/messages/read": {
        summary: "Mark the thread as read up to a message",
        body: z.object({ messageId: id }),
        response: done,
    },
    "POST /loans/:id/messages/:messageId/hide": {
        summary: "Hide a sent message and its attachment from the agent",
        response: messageSchema,
    },
    "GET /loans/:id/messages/:messageId/attachment": {
        summary: "A message's file, for whoever can read the message",
        produces: "application/octet-stream",
    },
    "GET /loans/:id/messages/:messageId/attachment/pages/:page": {
        summary: "A picture of one page of a message's file, counted from 1",
        produces: "image/jpeg",
    },
} as const satisfies RouteTable;
