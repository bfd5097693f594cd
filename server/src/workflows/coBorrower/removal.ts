import { hasRight } from "@mortgage/core/loan/rights";
import { currentApplication } from "../../application/store";
import type { Api, UserTx } from "../../http/call";
import { issueCovered } from "../../letters/issuing";
import { openLoan, openLoanToChange } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import { holderOf, isBeingAdded, type LoanRecord } from "../../loan/store";
import { dropInvite } from "../../loan/invite";
import { conflict, forbidden } from "../../platform/errors";
import { amendApplication } from "../application/amend";
import { endAddition } from "./addedPlace";
import { namedCoBorrower } from "./invite";
import { forgetDisclosures, removeFromDraft, unseat } from "./seat";

const ASK_THE_OFFICER = "Once an application is submitted, only the loan officer can do that.";

async function cancelInvite(tx: UserTx, loan: LoanRecord): Promise<void> {
    if (holderOf(loan, "coBorrower"))
        throw conflict("co_borrower_joined", "The co-borrower has joined by that invite already.");
    if (await dropInvite(tx, loan)) await recordEvent(tx, loan, "coBorrowerInviteCancelled", {});
}

async function takeOffAccount(tx: UserTx, loan: LoanRecord): Promise<void> {
    if (!hasRight(tx.user.id, loan, "manage")) throw forbidden(ASK_THE_OFFICER);
    if (!holderOf(loan, "coBorrower")) return;
    await unseat(tx, loan, { byMistake: true });
    await forgetDisclosures(tx, loan, "inApp");
    await recordEvent(tx, loan, "coBorrowerSignedOff", {});
}

async function amendWithout(tx: UserTx, loanId: string): Promise<void> {
    const loan = await openLoanToChange(tx, loanId, "manage");
    const application = await currentApplication(tx, loan);
    const people = { ...application.people, coBorrower: null };
    await amendApplication(tx, loan, { ...application, people }, { step: 2 });
}

async function remove(tx: UserTx, loanId: string, only?: "invite" | "account"): Promise<void> {
    const loan = await openLoan(tx, loanId, "finances");
    const hasJoined = holderOf(loan, "coBorrower") !== null;
    if (only === "invite") return cancelInvite(tx, loan);
    if (loan.status === "draft") {
        if (hasJoined || (await namedCoBorrower(tx, loan))) await removeFromDraft(tx, loan);
        return;
    }
    if (only === "account") return takeOffAccount(tx, loan);
    const manages = hasRight(tx.user.id, loan, "manage");
    if (isBeingAdded(tx.user.id, loan) || (manages && loan.addedPart)) return endAddition(tx, loan);
    if (manages) return amendWithout(tx, loanId);
    if (hasJoined) throw forbidden(ASK_THE_OFFICER);
    return cancelInvite(tx, loan);
}

export function removalRoute(api: Api): void {
    api.staged("DELETE /loans/:id/co-borrower", async (ctx, { params, query, commit }) => {
        const reply = await commit(async (tx) => {
            await remove(tx, params.id, query.only);
            return { ok: true };
        });
        await issueCovered(ctx, params.id);
        return reply;
    });
}
