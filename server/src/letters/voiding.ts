import { whyNoLetters } from "@mortgage/core/loan/letters";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import type { Tx } from "../platform/services";
import { offerOf, updateLetter, waitingRequests } from "./store";
import type { LetterRow } from "./tables";

export async function declineLetter(
    tx: Tx,
    loan: LoanRecord,
    row: LetterRow,
    message: string,
): Promise<void> {
    await updateLetter(tx, row, { status: "declined" }, { message });
    await recordEvent(
        tx,
        loan,
        "letterDeclined",
        { ...offerOf(row, loan), message },
        { refId: row.id },
    );
}

export async function withdrawRequest(tx: Tx, loan: LoanRecord, row: LetterRow): Promise<void> {
    await updateLetter(tx, row, { status: "declined", voidedAt: tx.now() });
    // An expired letter that it was to renew can be renewed again.
    await tx.db
        .updateTable("letters")
        .set({ renewedAs: null })
        .where("loanId", "=", loan.id)
        .where("renewedAs", "=", row.id)
        .execute();
    await recordEvent(tx, loan, "letterWithdrawn", offerOf(row, loan), { refId: row.id });
}

export async function revokeLetter(tx: Tx, loan: LoanRecord, row: LetterRow): Promise<void> {
    await updateLetter(tx, row, { voidedAt: tx.now() });
    await recordEvent(tx, loan, "letterRevoked", offerOf(row, loan), { refId: row.id });
}

/** Once a loan is finished its waiting requests end, and its letters are void. */
export async function voidLetters(tx: Tx, loan: LoanRecord): Promise<void> {
    const reason = whyNoLetters(loan.status);
    if (!reason) return;
    for (const row of await waitingRequests(tx, loan)) await declineLetter(tx, loan, row, reason);
    await tx.db
        .updateTable("letters")
        .set({ voidedAt: tx.now() })
        .where("loanId", "=", loan.id)
        .where("status", "=", "issued")
        .where("voidedAt", "is", null)
        .execute();
}
