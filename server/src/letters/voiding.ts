import { whyNoLetters } from "@mortgage/core/loan/letters";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import type { Tx } from "../platform/services";
import { offerOf, updateLetter } from "./store";
import type { LetterRow } from "./tables";

export async function declineLetter(
    tx: Tx,
    loan: LoanRecord,
    row: LetterRow,
    message: string,
): Promise<void> {
    await updateLetter(tx, row, { status: "declined" }, { message });
    await recordEvent(tx, loan, "letterDeclined", { ...offerOf(row), message }, { refId: row.id });
}

export async function revokeLetter(tx: Tx, loan: LoanRecord, row: LetterRow): Promise<void> {
    await updateLetter(tx, row, { voidedAt: tx.now() });
    await recordEvent(tx, loan, "letterRevoked", offerOf(row), { refId: row.id });
}

/** Once a loan is finished its waiting requests end, and unless it closed, letters are void. */
export async function voidLetters(tx: Tx, loan: LoanRecord): Promise<void> {
    const reason = whyNoLetters(loan.status);
    if (!reason) return;
    const waiting = await tx.db
        .selectFrom("letters")
        .selectAll()
        .where("loanId", "=", loan.id)
        .where("status", "=", "requested")
        .execute();
    for (const row of waiting) await declineLetter(tx, loan, row, reason);
    if (loan.status === "closed") return;
    await tx.db
        .updateTable("letters")
        .set({ voidedAt: tx.now() })
        .where("loanId", "=", loan.id)
        .where("status", "=", "issued")
        .where("voidedAt", "is", null)
        .execute();
}
