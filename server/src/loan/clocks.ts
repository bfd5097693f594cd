import type { Application } from "@mortgage/core/loan/application/schema";
import type { Tx } from "../platform/services";
import { updateLoan, type LoanRecord } from "./store";

/** Call at Submit and after an amendment. The clock starts once there is an address, and never again. */
export async function startEstimateClock(
    tx: Tx,
    loan: LoanRecord,
    application: Application,
): Promise<void> {
    if (application.property.address && !loan.estimateClockAt)
        await updateLoan(tx, loan, { estimateClockAt: tx.now() });
}
