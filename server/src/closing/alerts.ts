import {
    ALERT_WITHIN_DAYS,
    closingAlertOf,
    type ClosingAlert,
} from "@mortgage/core/loan/clocks/closingAlert";
import { ruleOf, type EventType } from "@mortgage/core/loan/events/table";
import { isFinal } from "@mortgage/core/loan/status";
import { HOUR, shiftDay } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import { recordEvent } from "../loan/events";
import { holderOf, loadLoan, updateLoan, type LoanRecord } from "../loan/store";
import type { Job } from "../platform/jobs";
import { transact, type Services, type Tx } from "../platform/services";
import { timelineFactsOf } from "./timeline";

async function alertOf(ctx: Services, loan: LoanRecord): Promise<ClosingAlert | null> {
    if (!loan.closingDate || isFinal(loan.status)) return null;
    return closingAlertOf(await timelineFactsOf(ctx, loan));
}

async function keepAlert(tx: Tx, loan: LoanRecord): Promise<void> {
    const alert = await alertOf(tx, loan);
    if (alert === loan.closingAlert) return;
    await updateLoan(tx, loan, { closingAlert: alert });
    const isNews = alert !== null && tx.actorId !== holderOf(loan, "officer");
    const data = { alert, closingDate: loan.closingDate, isNews };
    await recordEvent(tx, loan, "closingAlerted", data, { refId: `closing-${loan.id}` });
}

/** After any change to a loan, keeps what Needs me reads of its closing. */
export async function followClosing(tx: Tx, loan: LoanRecord, type: EventType): Promise<void> {
    if (ruleOf(type).stale.includes("loan")) await keepAlert(tx, loan);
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
        for (const { id } of near) {
            await transact(services, async (tx) => {
                const loan = await loadLoan(tx, id);
                if (loan) await keepAlert(tx, loan);
            });
        }
    },
};
