import type { Page } from "@mortgage/core/api/fields";
import type { Milestone } from "@mortgage/core/api/milestones";
import { MAX_MILESTONES } from "@mortgage/core/loan/milestones";
import { openLoan, openLoanToChange } from "../loan/access";
import type { Area, UserTx } from "../http/call";
import { announce } from "../loans/announce";
import { recordChange } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { conflict, notFound } from "../platform/errors";
import { milestonesOf, newStep, saveSteps, stepsOf, type Step } from "./store";

/** Takes the milestone out of the list. */
function takeStep(steps: Step[], id: string): { step: Step; index: number } {
    const index = steps.findIndex((step) => step.id === id);
    if (index < 0) throw notFound("milestone");
    return { step: steps.splice(index, 1)[0], index };
}

async function saveEdit(
    tx: UserTx,
    loan: LoanRow,
    steps: Step[],
    changes: string[],
): Promise<Page<Milestone>> {
    const items = await saveSteps(tx, loan, steps);
    for (const change of changes) await recordChange(tx, loan.id, change);
    if (changes.length > 0) announce(tx, loan, changes[changes.length - 1]);
    return { items, nextCursor: null };
}

export const milestonesArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/milestones", async (ctx, { params }) => ({
            items: await milestonesOf(ctx.db, await openLoan(ctx, params.id, "follow")),
            nextCursor: null,
        }));

        api.on("POST /loans/:id/milestones", async (tx, { params, body: { name, order } }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const steps = await stepsOf(tx.db, loan.id);
            if (steps.length >= MAX_MILESTONES) {
                throw conflict(
                    "too_many_milestones",
                    `A loan has at most ${MAX_MILESTONES} milestones. Remove one first.`,
                );
            }
            steps.splice((order ?? steps.length) - 1, 0, newStep(loan, { name, doneBy: "closed" }));
            return saveEdit(tx, loan, steps, [`Added the milestone “${name}”`]);
        });

        api.on("PATCH /loans/:id/milestones/:milestoneId", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const steps = await stepsOf(tx.db, loan.id);
            const { step, index } = takeStep(steps, params.milestoneId);
            const { name = step.name, order = index + 1, done = step.doneAt !== null } = body;
            const place = Math.min(order - 1, steps.length);
            const changes = [
                name !== step.name && `Renamed the milestone “${step.name}” to “${name}”`,
                place !== index && `Moved the milestone “${name}” to step ${place + 1}`,
                done && !step.doneAt && `Completed the milestone “${name}”`,
                !done && step.doneAt !== null && `Reopened the milestone “${name}”`,
            ].filter((change) => change !== false);
            const doneAt = done ? (step.doneAt ?? tx.now()) : null;
            steps.splice(place, 0, { ...step, name, doneAt });
            return saveEdit(tx, loan, steps, changes);
        });

        api.on("DELETE /loans/:id/milestones/:milestoneId", async (tx, { params }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const steps = await stepsOf(tx.db, loan.id);
            const { step } = takeStep(steps, params.milestoneId);
            if (steps.length === 0)
                throw conflict("last_milestone", "A loan keeps at least one milestone.");
            return saveEdit(tx, loan, steps, [`Removed the milestone “${step.name}”`]);
        });
    },
};
