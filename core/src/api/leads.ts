import { z } from "zod";
import { STEPS } from "../loan/application/steps";
import type { RouteTable } from "./routeSpec";
import { id, instant, pageOf, pageQuery } from "./fields";

/** All that staff may know before Submit. Nothing in it comes from a draft's answers. */
const leadSchema = z.object({
    id: id.describe("The person's"),
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    referredBy: z.string().nullable().describe("Their agent's name"),
    joinedAt: instant,
    loanId: id.nullable().describe("Their draft, of which staff get only the thread"),
    step: z.literal(STEPS).nullable().describe("The first that is unfinished, once they start"),
    unassigned: z.boolean().describe("They have no officer yet, so all staff see them"),
    nudgedAt: instant.nullable(),
});
export type Lead = z.infer<typeof leadSchema>;

export const leadRoutes = {
    "GET /leads": {
        summary: "Staff: people who joined or started and have not submitted, newest first",
        access: ["officer"],
        query: pageQuery,
        response: pageOf(leadSchema),
    },
    "POST /leads/:id/nudge": {
        summary: "Staff: remind a lead in the app and by e-mail, at most once in three days",
        access: ["officer"],
        response: z.object({ emailed: z.boolean().describe("False if they turned e-mail off") }),
    },
} as const satisfies RouteTable;
