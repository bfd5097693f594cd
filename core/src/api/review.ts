import { z } from "zod";
import { MOST_COUNTED } from "../loan/needs";
import type { RouteTable } from "./routeSpec";
import { documentSchema } from "./documents";
import { id, pageOf } from "./fields";

export const reviewRoutes = {
    "GET /review-queue": {
        summary: "Staff: the files that wait for them, loan by loan, the oldest loan first",
        access: ["officer"],
        query: z.object({
            loanId: id.optional().describe("Only this loan's"),
            cursor: z
                .string()
                .regex(/^[\w-]{1,64}\.[\w-]{1,64}$/, "Use the last nextCursor")
                .optional(),
        }),
        response: pageOf(documentSchema).extend({
            total: z.number().describe(`Of the first ${MOST_COUNTED + 1} loans`),
        }),
    },
    "POST /documents/:id/review/undo": {
        summary: "Staff: take back one's own last verdict on a file, while nothing rests on it",
        body: z.object({
            from: z
                .enum(["accepted", "rejected"], "Say accepted or rejected")
                .optional()
                .describe("The verdict that is meant. Any other is left standing."),
        }),
        response: documentSchema,
    },
} as const satisfies RouteTable;
