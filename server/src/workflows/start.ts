import { holdOfficer, officerFor } from "../accounts/officers";
import { lockUser } from "../accounts/users";
import type { UserTx } from "../http/call";
import { conflict } from "../platform/errors";
import { newId } from "../platform/ids";
import { openLoanOf, recordChange, searchable } from "../loan/store";
import type { LoanRow } from "../loan/tables";

export async function startDraft(tx: UserTx): Promise<LoanRow> {
    const borrower = await lockUser(tx, tx.user.id);
    const open = await openLoanOf(tx.db, borrower.id);
    if (open?.status === "draft") return open;
    if (open) throw conflict("loan_open", "You already have a loan in progress.");
    const officer = await officerFor(tx.db, borrower);
    if (!officer)
        throw conflict("no_officer", "The lender has no loan officer yet. Try again later.");
    if (!(await holdOfficer(tx, borrower, officer.id))) return startDraft(tx);
    const loan: LoanRow = {
        id: newId(),
        borrowerId: borrower.id,
        borrowerName: borrower.name,
        searchName: searchable(borrower.name),
        agentId: borrower.agentId,
        agentConsent: 0,
        officerId: officer.id,
        purpose: "purchase",
        program: "conventional30",
        amountCents: null,
        priceCents: null,
        downPaymentCents: null,
        status: "draft",
        letterMaxPriceCents: null,
        letterMinDownCents: null,
        currentMilestone: null,
        openConditions: 0,
        submittedConditions: 0,
        clearedConditions: 0,
        requestedLetters: 0,
        needsOfficer: 0,
        threadActivity: null,
        createdAt: tx.now(),
        submittedAt: null,
        estimateClockAt: null,
        estimateSentAt: null,
        withdrawalAskedAt: null,
        updatedAt: tx.now(),
    };
    await tx.db.insertInto("loans").values(loan).execute();
    await tx.db
        .updateTable("users")
        .set({ officerId: officer.id })
        .where("id", "=", borrower.id)
        .execute();
    await recordChange(tx, loan.id, "Started the application");
    return loan;
}
