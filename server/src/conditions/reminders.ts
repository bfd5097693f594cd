import { waitsForBorrower } from "@mortgage/core/conditions/rules";
import { isFinal } from "@mortgage/core/loan/status";
import { MINUTE } from "@mortgage/core/time/days";
import { lenderMorning } from "../accounts/lender";
import { loadLoan } from "../loan/store";
import type { Job } from "../platform/jobs";
import { transact, type Tx } from "../platform/services";
import { findCondition, recordOnCondition } from "./store";

async function remind(tx: Tx, loanId: string, id: string, today: string): Promise<void> {
    const loan = await loadLoan(tx, loanId);
    const claimed = await tx.db
        .updateTable("conditions")
        .set({ remindOn: null })
        .where("id", "=", id)
        .where("remindOn", "<=", today)
        .returning("id")
        .executeTakeFirst();
    if (!loan || !claimed || isFinal(loan.status)) return;
    const condition = await findCondition(tx, loan, id);
    if (waitsForBorrower(condition.status))
        await recordOnCondition(tx, loan, id, "conditionDue", {});
}

/** One reminder for each due date, on the lender's morning before it. */
export const reminders: Job = {
    name: "condition reminders",
    every: 10 * MINUTE,
    async run(services) {
        const today = await lenderMorning(services);
        const due = await services.db
            .selectFrom("conditions")
            .select(["id", "loanId"])
            .where("remindOn", "<=", today)
            .execute();
        for (const { id, loanId } of due) {
            await transact(services, (tx) => remind(tx, loanId, id, today));
        }
    },
};
