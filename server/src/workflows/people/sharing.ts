import { CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { isShared, whoOf } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import type { UserRow } from "../../accounts/tables";
import { activeUser, lockUser, presentUser, updateUser } from "../../accounts/users";
import { setSharingTick, sharingTick, untickSharing } from "../../application/steps";
import type { Api } from "../../http/call";
import { openLoan } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import { loansOf, openLoanOf, setMember, setSharing } from "../../loan/members";
import { holderOf, presentLoan, type LoanRecord } from "../../loan/store";
import { conflict } from "../../platform/errors";
import type { Tx } from "../../platform/services";

function hasAgreed(loan: LoanRecord, { id }: UserRow): boolean {
    return loan.members.some(({ userId, shares }) => userId === id && shares);
}

/** On a draft, consent is a tick in the wizard's last step, and counts from Submit. */
async function tick(tx: Tx, draft: LoanRecord, { id }: UserRow, shares: boolean): Promise<void> {
    const who = whoOf(id, draft)!;
    const was = await sharingTick(tx, draft.id, who);
    if (shares && was === undefined)
        throw conflict("loan_draft", "Choose whether to share in the application's last step.");
    if (Boolean(was) === shares) return;
    await setSharingTick(tx, draft.id, who, shares);
    await recordEvent(tx, draft, "draftSaved", {});
}

async function withdrawConsent(tx: Tx, loan: LoanRecord, borrower: UserRow): Promise<void> {
    if (loan.status === "draft") return tick(tx, loan, borrower, false);
    if (!hasAgreed(loan, borrower)) return;
    await setSharing(tx, loan, borrower.id, false);
    const isJoint = holderOf(loan, "coBorrower") !== null;
    await recordEvent(tx, loan, "sharingStopped", { isJoint });
}

/** The open loan, if the wizard will not be asking whether to share it and it is not shared. */
export async function loanToShare(tx: Tx, borrower: UserRow): Promise<string | null> {
    const loan = await openLoanOf(tx, borrower.id);
    if (!loan) return null;
    const agreed =
        loan.status === "draft"
            ? await sharingTick(tx, loan.id, whoOf(borrower.id, loan)!)
            : hasAgreed(loan, borrower);
    return agreed === false ? loan.id : null;
}

async function giveConsent(tx: Tx, loan: LoanRecord, borrower: UserRow): Promise<void> {
    const agentId = holderOf(loan, "agent");
    const isTheirs = whoOf(borrower.id, loan) === "coBorrower" || agentId === borrower.agentId;
    const agent = isTheirs && (await activeUser(tx.db, agentId));
    if (!agent) throw conflict("no_agent", "This loan has no agent to share it with.");
    if (loan.status === "draft") return tick(tx, loan, borrower, true);
    if (hasAgreed(loan, borrower)) return;
    await setSharing(tx, loan, borrower.id, true);
    await recordEvent(tx, loan, isShared(loan) ? "sharingStarted" : "sharingAgreed", {
        name: agent.name,
        wording: CONSENT_VERSION,
    });
}

/** Gives the agent's part of an open loan to another, or to nobody. An event must follow. */
export async function replaceAgent(
    tx: Tx,
    loan: LoanRecord,
    agentId: string | null,
): Promise<void> {
    if (loan.status === "draft") await untickSharing(tx, loan.id);
    for (const { userId, shares } of loan.members)
        if (shares) await setSharing(tx, loan, userId, false);
    await setMember(tx, loan, "agent", agentId);
}

/**
 * Consent is given to one agent, so a change ends it on every loan. Only a loan's first borrower
 * changes its agent. Call with the borrower locked.
 */
export async function changeAgent(
    tx: Tx,
    borrower: UserRow,
    agent: UserRow | null,
): Promise<UserRow> {
    const agentId = agent?.id ?? null;
    const isSame = borrower.agentId === agentId;
    if (agent && isSame) return borrower;
    for (const loan of await loansOf(tx, borrower.id)) {
        const isFirst = whoOf(borrower.id, loan) === "borrower";
        const ends = isFirst ? loan.status !== "draft" : holderOf(loan, "agent") !== agentId;
        if (ends) await withdrawConsent(tx, loan, borrower);
        if (!isFirst || isSame || isFinal(loan.status)) continue;
        await replaceAgent(tx, loan, agentId);
        await recordEvent(tx, loan, "agentChanged", { name: agent?.name ?? null });
    }
    return isSame ? borrower : updateUser(tx, borrower.id, { agentId });
}

export function sharingRoutes(api: Api): void {
    // A finished loan can't be changed, but who sees it can.
    api.on("PUT /loans/:id/consent", async (tx, { params, body }) => {
        const borrower = await lockUser(tx, tx.user.id);
        const loan = await openLoan(tx, params.id, "own");
        if (body.consent && body.agentId && body.agentId !== holderOf(loan, "agent"))
            throw conflict("changed", "Your agent has just changed, so nothing was shared.");
        await (body.consent ? giveConsent : withdrawConsent)(tx, loan, borrower);
        return presentLoan(tx, loan);
    });

    api.on("DELETE /me/agent", async (tx) =>
        presentUser(await changeAgent(tx, await lockUser(tx, tx.user.id), null)),
    );
}
