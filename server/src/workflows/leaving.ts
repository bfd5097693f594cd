import { openLoanToChange } from "../loan/access";
import { removeLoanFiles } from "../documents/store";
import type { Api, UserTx } from "../http/call";
import { accessEnded, notifyLoan } from "../notifications/notify";
import { conflict } from "../platform/errors";
import type { Tx } from "../platform/services";
import { recordChange, updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";

const WORDS = {
    asked: ["Asked to withdraw the loan", "You asked to withdraw the loan", "Withdrawal requested"],
    dropped: ["Dropped the request to withdraw", "Your loan goes on", "Withdrawal request dropped"],
};

/** The agent is not told: until the officer acts, it is between the two of them. */
async function setWithdrawal(tx: UserTx, loan: LoanRow, asked: boolean): Promise<void> {
    if (asked === (loan.withdrawalAskedAt !== null)) return;
    const [history, borrower, officer] = WORDS[asked ? "asked" : "dropped"];
    await updateLoan(tx, loan, { withdrawalAskedAt: asked ? tx.now() : null });
    await recordChange(tx, loan.id, history);
    notifyLoan(
        tx,
        loan,
        { type: "milestone", refId: loan.id },
        { borrower: { title: borrower }, officer: { title: officer, body: loan.borrowerName } },
    );
}

export async function discardDraft(tx: Tx, loan: LoanRow): Promise<void> {
    for (const id of [loan.borrowerId, loan.officerId]) await accessEnded(tx, id, loan.id);
    await removeLoanFiles(tx, loan.id);
    await tx.db.deleteFrom("loans").where("id", "=", loan.id).execute();
}

/** The borrower's two ways out: a draft is discarded, a submitted loan withdrawn by the officer. */
export function leavingRoutes(api: Api): void {
    api.on("DELETE /loans/:id", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "own");
        if (loan.status !== "draft") {
            throw conflict(
                "not_a_draft",
                "This application has been submitted. Ask your loan officer to withdraw it.",
            );
        }
        await discardDraft(tx, loan);
        return { ok: true };
    });

    api.on("POST /loans/:id/withdrawal", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "own");
        if (loan.status === "draft")
            throw conflict("not_submitted", "This is still a draft, so you can just discard it.");
        await setWithdrawal(tx, loan, true);
        return { ok: true };
    });

    api.on("DELETE /loans/:id/withdrawal", async (tx, { params }) => {
        await setWithdrawal(tx, await openLoanToChange(tx, params.id, "finances"), false);
        return { ok: true };
    });
}
