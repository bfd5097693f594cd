import { whoOf } from "@mortgage/core/loan/rights";
import { removeLoanFiles } from "../../documents/store";
import { afterDelivery } from "../../events/deliver";
import type { Api, UserTx } from "../../http/call";
import { forgetReplies } from "../../http/replays";
import { openLoanToChange } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import { dropMembers } from "../../loan/members";
import { updateLoan, type LoanRecord } from "../../loan/store";
import { conflict, forbidden } from "../../platform/errors";
import type { Tx } from "../../platform/services";
import { removeFromDraft, unseat } from "../coBorrower/seat";

async function setWithdrawal(tx: UserTx, loan: LoanRecord, asked: boolean): Promise<void> {
    if (asked === (loan.withdrawalAskedAt !== null)) return;

    await updateLoan(tx, loan, { withdrawalAskedAt: asked ? tx.now() : null });
    await recordEvent(tx, loan, asked ? "withdrawalAsked" : "withdrawalDropped", {});
}

async function discardDraft(tx: Tx, loan: LoanRecord): Promise<void> {
    await unseat(tx, loan, { discarded: true });
    await dropMembers(tx, loan, () => true);
    await recordEvent(tx, loan, "draftDiscarded", {});
    await removeLoanFiles(tx, loan.id);
    await forgetReplies(tx, "loanId", [loan.id]);
    afterDelivery(tx, () => tx.db.deleteFrom("loans").where("id", "=", loan.id).execute());
}

/** The borrower's draft goes with them. A co-borrower only leaves it. */
export function giveUpDraft(tx: Tx, draft: LoanRecord, userId: string): Promise<void> {
    return (whoOf(userId, draft) === "borrower" ? discardDraft : removeFromDraft)(tx, draft);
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
        if (whoOf(tx.user.id, loan) !== "borrower")
            throw forbidden(`Only ${loan.borrowerName} can discard this draft. You can leave it.`);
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
