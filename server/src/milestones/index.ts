import type { Page } from "@mortgage/core/api/fields";
import type { Milestone } from "@mortgage/core/api/milestones";
import type { Received } from "@mortgage/core/api/routes";
import { MAX_MILESTONES } from "@mortgage/core/loan/milestones";
import { DAY, dayOf, middayOf } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import type { Area, Ctx, UserTx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { checkNotTooEarly } from "../loan/clocks";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { conflict, invalidField, notFound } from "../platform/errors";
import {
    milestonesOf,
    newMilestone,
    saveMilestones,
    storedMilestones,
    type StoredMilestone,
} from "./store";

type Edit = Received<"PATCH /loans/:id/milestones/:milestoneId", "body">;

/** Takes the milestone out of the list. */
function takeMilestone(
    steps: StoredMilestone[],
    id: string,
): { step: StoredMilestone; index: number } {
    const index = steps.findIndex((step) => step.id === id);
    if (index < 0) throw notFound("milestone");
    return { step: steps.splice(index, 1)[0], index };
}

async function listOf({ db }: Ctx, loan: LoanRecord): Promise<Page<Milestone>> {
    return { items: await milestonesOf(db, loan), nextCursor: null };
}

/** Completing it again within a day of reopening it is an undo, so its date comes back. */
async function doneAtAfter(
    tx: UserTx,
    step: StoredMilestone,
    { done, doneOn }: Edit,
): Promise<string | null> {
    if (done === false || (!done && !doneOn && !step.doneAt)) return null;
    const known =
        step.doneAt ?? ((step.reopenedAt ?? "") > tx.now(-DAY) ? step.formerDoneAt : null);
    if (!doneOn) return known ?? tx.now();
    const { timeZone } = await loadLender(tx.db);
    if (doneOn > dayOf(tx.now(), timeZone))
        throw invalidField("doneOn", "Choose today or an earlier day.");
    return known && dayOf(known, timeZone) === doneOn ? known : middayOf(doneOn, timeZone);
}

async function edit(tx: UserTx, loan: LoanRecord, id: string, changes: Edit): Promise<void> {
    const steps = await storedMilestones(tx.db, loan.id);
    const { step, index } = takeMilestone(steps, id);
    const { name = step.name } = changes;
    const order = Math.min(changes.order ?? index + 1, steps.length + 1);
    if (changes.doneOn) checkNotTooEarly(loan, "doneOn", changes.doneOn);
    const doneAt = await doneAtAfter(tx, step, changes);
    const reopened = step.doneAt && !doneAt && { formerDoneAt: step.doneAt, reopenedAt: tx.now() };
    steps.splice(order - 1, 0, { ...step, name, doneAt, ...reopened });
    await saveMilestones(tx, loan, steps);

    if (name !== step.name)
        await recordEvent(tx, loan, "milestoneRenamed", { from: step.name, name });
    if (order !== index + 1) await recordEvent(tx, loan, "milestoneMoved", { name, order });
    if (doneAt === step.doneAt) return;
    const type = reopened
        ? "milestoneReopened"
        : step.doneAt
          ? "milestoneDated"
          : "milestoneCompleted";
    await recordEvent(tx, loan, type, { name });
}

export const milestonesArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/milestones", async (ctx, { params }) =>
            listOf(ctx, await openLoan(ctx, params.id, "follow")),
        );

        api.on("POST /loans/:id/milestones", async (tx, { params, body: { name, order } }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const steps = await storedMilestones(tx.db, loan.id);
            if (steps.length >= MAX_MILESTONES) {
                throw conflict(
                    "too_many_milestones",
                    `A loan has at most ${MAX_MILESTONES} milestones. Remove one first.`,
                );
            }
            steps.splice(
                (order ?? steps.length) - 1,
                0,
                newMilestone(loan, { name, doneBy: "officer" }),
            );
            await saveMilestones(tx, loan, steps);
            await recordEvent(tx, loan, "milestoneAdded", { name });
            return listOf(tx, loan);
        });

        api.on("PATCH /loans/:id/milestones/:milestoneId", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            await edit(tx, loan, params.milestoneId, body);
            return listOf(tx, loan);
        });

        api.on("DELETE /loans/:id/milestones/:milestoneId", async (tx, { params }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const steps = await storedMilestones(tx.db, loan.id);
            const { step } = takeMilestone(steps, params.milestoneId);
            if (steps.length === 0)
                throw conflict("last_milestone", "A loan keeps at least one milestone.");
            await saveMilestones(tx, loan, steps);
            await recordEvent(tx, loan, "milestoneRemoved", { name: step.name });
            return listOf(tx, loan);
        });
    },
};
