import type { Application } from "@mortgage/core/loan/application/schema";
import type { Tx } from "../platform/services";
import { recordChange, updateLoan } from "./store";
import type { LoanRow } from "./tables";

/** Call at Submit and after an amendment. The clock starts once there is an address, and never again. */
export async function startEstimateClock(
    tx: Tx,
    loan: LoanRow,
    application: Application,
): Promise<void> {
    if (application.property.address && !loan.estimateClockAt)
        await updateLoan(tx, loan, { estimateClockAt: tx.now() });
}

/** The first date stands, whatever is sent later. */
export async function markEstimateSent(tx: Tx, loan: LoanRow): Promise<void> {
    if (loan.estimateSentAt) return;
    await updateLoan(tx, loan, { estimateSentAt: tx.now() });
    await recordChange(tx, loan.id, "Marked the Loan Estimate as sent");
}
