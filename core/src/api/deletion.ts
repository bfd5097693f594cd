import { z } from "zod";
import type { RouteTable } from "./routeSpec";
import { done } from "./fields";

const outlookSchema = z.object({
    /** Why the account cannot be deleted now, and what to do about it. */
    obstacle: z.string().nullable(),
    removed: z.string(),
    kept: z.string(),
});
export type DeletionOutlook = z.infer<typeof outlookSchema>;

export const deletionRoutes = {
    "GET /me/deletion": {
        summary: "What deleting the account would remove, and what the lender must keep",
        response: outlookSchema,
    },
    "DELETE /me": {
        summary: "Delete the account. A submitted loan must be finished or withdrawn first.",
        access: ["borrower", "agent"],
        response: done,
    },
} as const satisfies RouteTable;
