import { notifyLoan } from "../notifications/notify";
import type { Tx } from "../platform/services";
import type { LoanRow } from "../loan/tables";

/** Tells everyone on the loan of its progress. The agent reads `title` too; `advice` is the borrower's. */
export function announce(tx: Tx, loan: LoanRow, title: string, advice?: string): void {
    const named = { title, body: loan.borrowerName };
    notifyLoan(
        tx,
        loan,
        { type: "milestone", refId: loan.id },
        { borrower: { title, body: advice }, agent: named, officer: named },
    );
}
