import { z } from "zod";
import { NOTIFICATION_TYPES, TOPICS } from "../loan/events/topics";
import type { RouteTable } from "./routeSpec";
import { done, id, instant, pageOf } from "./fields";

const notificationSchema = z.object({
    id,
    userId: id,
    type: z.enum(NOTIFICATION_TYPES),
    /** The loan (milestone, message), an amendment (milestone), the post (news), the saved search (listing) or the type's own record. */
    refId: id,
    loanId: id.nullable(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    createdAt: instant,
});
export type Notification = z.infer<typeof notificationSchema>;

/** A place in the user's own notifications, and in what many users share, such as news. */
const position = z
    .string()
    .regex(/^\d{1,15}(\.\d{1,15})?$/, "Use the last nextCursor")
    .transform((text) => {
        const [own, shared = 0] = text.split(".").map(Number);
        return { own, shared };
    })
    .optional();

export const notificationRoutes = {
    "GET /notifications": {
        summary:
            "What is new or changed after `since`, oldest first, held for up to `wait` seconds. " +
            "With no `since`, the latest page.",
        query: z.object({
            since: position,
            cursor: position,
            changes: z
                .stringbool()
                .optional()
                .describe("Also end the wait when `stale` has something, with no notification"),
            wait: z.coerce.number("Give seconds").min(0).optional(),
        }),
        response: z.object({
            items: z.array(notificationSchema),
            nextCursor: z.string(),
            stale: z
                .array(z.object({ topic: z.enum(TOPICS), loanId: id.nullable() }))
                .describe(
                    "What changed for this user since `since`, with a notification or without",
                ),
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
