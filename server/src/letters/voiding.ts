import { describeOffer, whyNoLetters } from "@mortgage/core/loan/letters";
import { recordChange } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { notifyLoan } from "../notifications/notify";
import type { Tx } from "../platform/services";
import { countWaiting, offerOf, updateLetter } from "./store";
import type { LetterRow } from "./tables";

/** Tells the three on the loan. */
export function tellOfLetter(tx: Tx, loan: LoanRow, id: string, title: string, body: string): void {
    const named = { title, body: `${loan.borrowerName}: ${body}` };
    const wording = { borrower: { title, body }, agent: named, officer: named };
    notifyLoan(tx, loan, { type: "letter", refId: id }, wording);
}

export async function declineLetter(
    tx: Tx,
    loan: LoanRow,
    row: LetterRow,
    message: string,
): Promise<void> {
    const offer = describeOffer(offerOf(row));
    await updateLetter(tx, row, { status: "declined" }, { message });
    await countWaiting(tx, loan, -1);
    await recordChange(tx, loan.id, `Declined a letter for ${offer}`);
    tellOfLetter(tx, loan, row.id, "Letter request declined", `${offer}. ${message}`);
}

export async function revokeLetter(tx: Tx, loan: LoanRow, row: LetterRow): Promise<void> {
    const offer = describeOffer(offerOf(row));
    await updateLetter(tx, row, { voidedAt: tx.now() });
    await recordChange(tx, loan.id, `Revoked the letter for ${offer}`);
    tellOfLetter(tx, loan, row.id, "Letter revoked", `The letter for ${offer} is now void.`);
}

/** Once a loan is finished its waiting requests end, and unless it closed, letters are void. */
export async function voidLetters(tx: Tx, loan: LoanRow): Promise<void> {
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
