import type { Letter } from "@mortgage/core/api/letters";
import { toDollars } from "@mortgage/core/finance/money";
import { letterStanding, type Offer } from "@mortgage/core/loan/letters";
import { dayOf, type Day } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { updateLoan } from "../loans/store";
import type { LoanRow } from "../loans/tables";
import type { Services, Tx } from "../platform/services";
import type { LetterContent } from "./content";
import type { LetterRow } from "./tables";

export interface LetterDetails extends Pick<
    Letter,
    "address" | "message" | "requestedByName" | "approvedByName"
> {
    content: LetterContent | null;
}

/** Letters and limits expire by the lender's calendar. */
export async function lenderToday({ db, now }: Services): Promise<Day> {
    return dayOf(now(), (await loadLender(db)).timeZone);
}

export function detailsOf({ cipher }: Services, row: LetterRow): LetterDetails {
    return cipher.open(row.sealed, row.id);
}

export function offerOf(row: LetterRow): Offer {
    return { price: toDollars(row.priceCents), downPayment: toDollars(row.downPaymentCents) };
}

export function presentLetter(services: Services, row: LetterRow, today: Day): Letter {
    const { content, ...details } = detailsOf(services, row);
    return {
        ...row,
        ...details,
        ...offerOf(row),
        standing: letterStanding(row, today),
        verifyUrl: content?.verifyUrl ?? null,
    };
}

/** Stores the changes and applies them to `row` too. */
export async function updateLetter(
    tx: Tx,
    row: LetterRow,
    changes: Partial<LetterRow>,
    details: Partial<LetterDetails> = {},
): Promise<void> {
    const sealed = tx.cipher.seal({ ...detailsOf(tx, row), ...details }, row.id);
    await tx.db
        .updateTable("letters")
        .set({ ...changes, sealed })
        .where("id", "=", row.id)
        .execute();
    Object.assign(row, changes, { sealed });
}

export function countWaiting(tx: Tx, loan: LoanRow, change: 1 | -1): Promise<LoanRow> {
    return updateLoan(tx, loan, { requestedLetters: loan.requestedLetters + change });
}

export function validLetters({ db }: Services, loanId: string, today: Day): Promise<LetterRow[]> {
    return db
        .selectFrom("letters")
        .selectAll()
        .where("loanId", "=", loanId)
        .where("voidedAt", "is", null)
        .where("expiresOn", ">=", today)
        .execute();
}
