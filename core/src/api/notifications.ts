import { z } from "zod";
import type { RouteTable } from "./contract";
import { done, id, instant, pageOf } from "./fields";

export const NOTIFICATION_TYPES = [
    "milestone",
    "condition",
    "document",
    "letter",
    "message",
    "news",
    "listing",
    "partner",
    "client",
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const notificationSchema = z.object({
    id,
    userId: id,
    type: z.enum(NOTIFICATION_TYPES),
    /** The loan (milestone, message), the post (news), the saved search (listing) or the type's own record. */
    refId: id,
    loanId: id.nullable(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    createdAt: instant,
});
export type Notification = z.infer<typeof notificationSchema>;

const position = z
    .string()
    .regex(/^\d{1,15}$/, "Use the last nextCursor")
    .transform(Number)
    .optional();

export const notificationRoutes = {
    "GET /notifications": {
        summary:
            "What is new or changed after `since`, oldest first, held for up to `wait` seconds. " +
            "With no `since`, the latest page.",
        query: z.object({
            since: position,
            cursor: position,
            wait: z.coerce.number("Give seconds").min(0).optional(),
        }),
        response: z.object({
            items: z.array(notificationSchema),
            nextCursor: z.string(),
            unread: z.number(),
            /** Rises when the user gains or loses a loan or a message, so that copies are checked again. */
            accessVersion: z.number(),
        }),
    },
    "GET /notifications/inbox": {
        summary: "Every notification, newest first",
        query: z.object({ cursor: position }),
        response: pageOf(notificationSchema),
    },
    "POST /notifications/read": {
        summary: "Mark these as read, or those about `refId`, or all",
        body: z.object({ ids: z.array(id).max(200).optional(), refId: id.optional() }),
        response: done,
    },
} as const satisfies RouteTable;
