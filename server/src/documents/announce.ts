import type { LoanRow } from "../loan/tables";
import { notifyLoan } from "../notifications/notify";
import type { Tx } from "../platform/services";
import type { DocumentRow } from "./tables";

interface Extras {
    body?: string;
    /** For the borrower alone, in place of `body`. */
    advice?: string;
    toOfficer?: boolean;
}

/** News of a document that changes no condition. A file's name is never in it. */
export function announceDocument(
    tx: Tx,
    loan: LoanRow,
    row: DocumentRow,
    title: string,
    { body, advice = body, toOfficer }: Extras = {},
): void {
    const named = { title: `${loan.borrowerName}: ${title}`, body };
    notifyLoan(
        tx,
        loan,
        { type: "document", refId: row.id },
        { borrower: { title, body: advice }, agent: named, officer: toOfficer ? named : undefined },
    );
}
