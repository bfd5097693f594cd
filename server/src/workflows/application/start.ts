import { holdOfficer, officerFor } from "../../accounts/officers";
import { lockUser, updateUser } from "../../accounts/users";
import type { UserTx } from "../../http/call";
import { recordEvent } from "../../loan/events";
import { openLoanOf, setMember } from "../../loan/members";
import type { LoanRecord } from "../../loan/store";
import { setOfficer } from "../../loan/teammates";
import { conflict } from "../../platform/errors";
import { newId } from "../../platform/ids";

export async function startDraft(tx: UserTx): Promise<LoanRecord> {
    const borrower = await lockUser(tx, tx.user.id);
    const open = await openLoanOf(tx, borrower.id);
    if (open?.status === "draft") return open;
    if (open) throw conflict("loan_open", "You already have a loan in progress.");
    const officer = await officerFor(tx.db, borrower);
    if (!officer)
        throw conflict("no_officer", "The lender has no loan officer yet. Try again later.");
    if (!(await holdOfficer(tx, borrower, officer.id))) return startDraft(tx);

    const id = newId();
    const row = await tx.db
        .insertInto("loans")
        .values({
            ...{ id, version: 0, lastEventId: id, borrowerName: borrower.name, status: "draft" },
            ...{
                purpose: "purchase",
                program: "conventional30",
                limitsLapsed: 0,
                hasTerms: 0,
                termsAmended: 0,
                estimateGiven: 0,
                paperOwed: 0,
                formerTimeEnd: 0,
            },
            ...{ openConditions: 0, submittedConditions: 0, clearedConditions: 0 },
            ...{ waitingFiles: 0, requestedLetters: 0, createdAt: tx.now(), updatedAt: tx.now() },
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    const loan = { ...row, members: [] };
    await setMember(tx, loan, "borrower", borrower.id);
    await setMember(tx, loan, "agent", borrower.agentId);
    await setOfficer(tx, loan, officer.id);
    await updateUser(tx, borrower.id, { officerId: officer.id });
    await recordEvent(tx, loan, "draftStarted", {});
    return loan;
}
