import type { Application } from "@mortgage/core/loan/application/schema";
import { MISTYPED_YEAR_DAYS } from "@mortgage/core/loan/contracts";
import type { LoanDates } from "@mortgage/core/loan/events/closing";
import { daysBetween, type Day } from "@mortgage/core/time/days";
import { invalidField } from "../platform/errors";
import type { Tx } from "../platform/services";
import { recordEvent } from "./events";
import { updateLoan, type LoanRecord } from "./store";

/** Call at Submit and after an amendment. The clock starts once for a home, when there is its address. */
export async function startEstimateClock(
    tx: Tx,
    loan: LoanRecord,
    application: Application,
): Promise<void> {
    if (application.property.address && !loan.estimateClockAt)
        await updateLoan(tx, loan, { estimateClockAt: tx.now() });
}

/** The one way to set or move the closing date and the financing deadline. Everyone is told. */
export async function moveDates(tx: Tx, loan: LoanRecord, dates: LoanDates): Promise<void> {
    const changes = Object.entries(dates).filter(
        ([name, day]) => day !== undefined && day !== loan[name as keyof LoanDates],
    );
    if (changes.length === 0) return;
    const moved: LoanDates = Object.fromEntries(changes);
    await updateLoan(tx, loan, moved);
    await recordEvent(tx, loan, "datesMoved", moved);
}

/** For a day that staff type for something past. One in a mistyped year would end a wait at once. */
export function checkNotTooEarly(loan: LoanRecord, field: string, day: Day): void {
    if (daysBetween(day, loan.submittedAt!.slice(0, 10)) > MISTYPED_YEAR_DAYS)
        throw invalidField(field, "That is months before the application. Check the year.");
}
