import type { Loan } from "@mortgage/core/api/loans";
import { toDollars, type Cents } from "@mortgage/core/finance/money/cents";
import { needsOf } from "@mortgage/core/loan/needs";
import { OPEN_STATUSES } from "@mortgage/core/loan/status";
import type { UserRow } from "../accounts/tables";
import { flag, type Db } from "../platform/database/types";
import { newId } from "../platform/ids";
import type { Tx } from "../platform/services";
import type { LoanRow } from "./tables";

function dollars(cents: Cents | null): number | null {
    return cents === null ? null : toDollars(cents);
}

export function presentLoan(row: LoanRow): Loan {
    return {
        ...row,
        agentConsent: row.agentConsent === 1,
        amount: dollars(row.amountCents),
        price: dollars(row.priceCents),
        downPayment: dollars(row.downPaymentCents),
        letterMaxPrice: dollars(row.letterMaxPriceCents),
        letterMinDown: dollars(row.letterMinDownCents),
    };
}

export function openLoanOf(db: Db, borrowerId: string): Promise<LoanRow | undefined> {
    return db
        .selectFrom("loans")
        .selectAll()
        .where("borrowerId", "=", borrowerId)
        .where("status", "in", OPEN_STATUSES)
        .executeTakeFirst();
}

/** A name without case, accents or punctuation, so that "obrien" finds O’Brien. */
export function searchable(name: string): string {
    return name
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[^\p{L}\p{N}\s]/gu, "");
}

/** Stores the changes and applies them to `loan` too, so that every holder of the row sees them. */
export async function updateLoan(
    tx: Tx,
    loan: LoanRow,
    changes: Partial<LoanRow>,
): Promise<LoanRow> {
    const needsOfficer = flag(needsOf({ ...loan, ...changes }).length);
    const stamped = { ...changes, needsOfficer, updatedAt: tx.now() };
    if (changes.borrowerName !== undefined) stamped.searchName = searchable(changes.borrowerName);
    await tx.db.updateTable("loans").set(stamped).where("id", "=", loan.id).execute();
    return Object.assign(loan, stamped);
}

/** Adds a line to the loan's history, which the borrower and the officer read. */
export async function recordChange(tx: Tx, loanId: string, summary: string): Promise<void> {
    const id = newId();
    await tx.db
        .insertInto("history")
        .values({
            id,
            loanId,
            actorId: tx.actorId,
            sealed: tx.cipher.seal({ summary }, id),
            at: tx.now(),
        })
        .execute();
}

/** Someone whom a loan names, also after their account has gone. */
export function personOn(db: Db, id: string): Promise<UserRow> {
    return db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}

/** A draft goes by the account's name. From Submit on, a loan goes by the application's. */
export async function renameDraft(tx: Tx, { id, name }: UserRow): Promise<void> {
    await tx.db
        .updateTable("loans")
        .set({ borrowerName: name, searchName: searchable(name) })
        .where("borrowerId", "=", id)
        .where("status", "=", "draft")
        .execute();
}
