import type { Milestone } from "@mortgage/core/api/milestones";
import { DEFAULT_MILESTONES, withProgress } from "@mortgage/core/loan/milestones";
import { hasReached } from "@mortgage/core/loan/status";
import type { LoanRecord } from "../loan/store";
import type { Db } from "../platform/database/types";
import { newId } from "../platform/ids";
import type { Tx } from "../platform/services";
import type { MilestoneRow } from "./tables";

export type StoredMilestone = Omit<MilestoneRow, "position">;

export function storedMilestones(db: Db, loanId: string): Promise<StoredMilestone[]> {
    return db
        .selectFrom("milestones")
        .selectAll()
        .where("loanId", "=", loanId)
        .orderBy("position")
        .execute();
}

export async function milestonesOf(db: Db, loan: LoanRecord): Promise<Milestone[]> {
    return withProgress(await storedMilestones(db, loan.id), loan.status);
}

export function newMilestone(
    loan: LoanRecord,
    step: Pick<StoredMilestone, "name" | "doneBy">,
): StoredMilestone {
    return {
        id: newId(),
        loanId: loan.id,
        doneAt: null,
        formerDoneAt: null,
        reopenedAt: null,
        ...step,
    };
}

/** Replaces the loan's list with this one, in this order. An event must follow. */
export async function saveMilestones(
    tx: Tx,
    loan: LoanRecord,
    steps: StoredMilestone[],
): Promise<void> {
    await tx.db.deleteFrom("milestones").where("loanId", "=", loan.id).execute();
    await tx.db
        .insertInto("milestones")
        .values(steps.map((step, position) => ({ ...step, position })))
        .execute();
}

async function saveReached(tx: Tx, loan: LoanRecord, steps: StoredMilestone[]): Promise<void> {
    for (const step of steps) {
        if (step.doneBy !== "officer" && hasReached(loan.status, step.doneBy))
            step.doneAt ??= tx.now();
    }
    await saveMilestones(tx, loan, steps);
}

/** Gives a loan the default list. Call it once its status is `submitted`. */
export function startMilestones(tx: Tx, loan: LoanRecord): Promise<void> {
    const steps = DEFAULT_MILESTONES.map((step) => newMilestone(loan, step));
    return saveReached(tx, loan, steps);
}

/** Completes the milestones that the loan's status has reached. */
export async function completeReachedMilestones(tx: Tx, loan: LoanRecord): Promise<void> {
    await saveReached(tx, loan, await storedMilestones(tx.db, loan.id));
}
