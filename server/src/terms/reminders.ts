import { isFinal } from "@mortgage/core/loan/status";
import { type Day, MINUTE, shiftDay } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { lenderMorning } from "../accounts/lender";
import { recordEvent } from "../loan/events";
import { loadLoan } from "../loan/store";
import type { Tables } from "../platform/database/types";
import type { Job } from "../platform/jobs";
import { transact, type Services, type Tx } from "../platform/services";
import { remindOn } from "./lock";

function dueBy(
    { db }: Services,
    today: Day,
): SelectQueryBuilder<Tables, "loanTerms", { id: string }> {
    return db.selectFrom("loanTerms").select("id").where("remindOn", "<=", today);
}

async function remind(tx: Tx, loanId: string, today: Day): Promise<void> {
    const loan = await loadLoan(tx, loanId);
    if (!loan || !(await dueBy(tx, today).where("id", "=", loanId).executeTakeFirst())) return;
    const endsOn = isFinal(loan.status) ? null : loan.lockEndsOn;
    const holds = endsOn !== null && endsOn >= today;
    await remindOn(tx, loanId, holds ? shiftDay(endsOn, 1) : null);
    if (!endsOn) return;
    const refId = `reminder-${loanId}`;
    await recordEvent(tx, loan, holds ? "lockEnding" : "lockEnded", { endsOn }, { refId });
}

/** On the lender's morning a few days before a lock ends, and on the one after. */
export const lockReminders: Job = {
    name: "lock reminders",
    every: 10 * MINUTE,
    async run(services) {
        const today = await lenderMorning(services);
        for (const { id } of await dueBy(services, today).execute())
            await transact(services, (tx) => remind(tx, id, today));
    },
};
