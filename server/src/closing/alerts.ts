import { ALERT_WITHIN_DAYS, closingAlertOf } from "@mortgage/core/loan/clocks/closingAlert";
import { isFinal } from "@mortgage/core/loan/status";
import { HOUR, shiftDay } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import { recordEvent } from "../loan/events";
import { changeEachLoan, holderOf, type LoanRecord, updateLoan } from "../loan/store";
import type { Job } from "../platform/jobs";
import type { Tx } from "../platform/services";
import { timelineFactsOf } from "./timeline";

/** Keeps what Needs me reads of a loan's closing. */
export async function followClosing(
    tx: Tx,
    loan: LoanRecord,
    readFacts = () => timelineFactsOf(tx, loan),
): Promise<void> {
    const isPlanned = loan.closingDate && !isFinal(loan.status);
    const alert = isPlanned ? closingAlertOf(await readFacts()) : null;
    if (alert === loan.closingAlert) return;
    await updateLoan(tx, loan, { closingAlert: alert });
    const isNews = alert !== null && tx.actorId !== holderOf(loan, "officer");
    const data = { alert, closingDate: loan.closingDate, isNews };
    await recordEvent(tx, loan, "closingAlerted", data, { refId: `closing-${loan.id}` });
}

/** The same as the days pass. */
export const closingAlerts: Job = {
    name: "closing alerts",
    every: HOUR,
    async run(services) {
        const near = await services.db
            .selectFrom("loans")
            .select("id")
            .where("finishedAt", "is", null)
            .where("closingDate", "<=", shiftDay(await lenderToday(services), ALERT_WITHIN_DAYS))
            .execute();
        await changeEachLoan(
            services,
            near.map(({ id }) => id),
            followClosing,
        );
    },
};
