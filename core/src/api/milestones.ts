import { z } from "zod";
import { MAX_MILESTONES, MILESTONE_STATUSES } from "../loan/milestones";
import type { RouteTable } from "./routeSpec";
import { day, id, instant, pageOf, text } from "./fields";

export const milestoneSchema = z.object({
    id,
    loanId: id,
    name: z.string(),
    order: z.number(),
    status: z.enum(MILESTONE_STATUSES),
    doneAt: instant.nullable(),
    isClosing: z.boolean().default(false).describe("Closing the loan completes it"),
});
export type Milestone = z.infer<typeof milestoneSchema>;

const place = "Give a place in the list, from 1";
const order = z.int(place).min(1, place).max(MAX_MILESTONES, place);
export const milestoneForm = z.object({ name: text(60, "Name the milestone"), order });

const list = pageOf(milestoneSchema);

export const milestoneRoutes = {
    "GET /loans/:id/milestones": { summary: "The loan's milestones, in order", response: list },
    "POST /loans/:id/milestones": {
        summary: "Officer: add a milestone, before the last one unless `order` says otherwise",
        body: milestoneForm.partial({ order: true }),
        response: list,
    },
    "PATCH /loans/:id/milestones/:milestoneId": {
        summary:
            "Officer: rename, move, complete, date or reopen a milestone. One that is completed again " +
            "within a day of being reopened gets its date back.",
        body: milestoneForm
            .extend({
                done: z.boolean("Give true or false"),
                doneOn: day.describe("Completes it on that day"),
            })
            .partial(),
        response: list,
    },
    "DELETE /loans/:id/milestones/:milestoneId": {
        summary: "Officer: remove a milestone",
        response: list,
    },
} as const satisfies RouteTable;
