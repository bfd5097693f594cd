import { CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { isShared } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import type { UserRow } from "../accounts/tables";
import { activeUser, lockUser, presentUser, updateUser } from "../accounts/users";
import { untickSharing } from "../application/steps";
import { readSteps, writeStep, type StoredStep } from "../application/store";
import type { Api } from "../http/call";
import { openLoan } from "../loan/access";
import { recordEvent } from "../loan/events";
import { loansOf, openLoanOf, setMember, setSharing } from "../loan/members";
import { holderOf, presentLoan, type LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import type { Tx } from "../platform/services";

async function withdrawConsent(tx: Tx, loan: LoanRecord, borrower: UserRow): Promise<void> {
    if (!isShared(loan)) return;
    await setSharing(tx, loan, borrower.id, false);
    await recordEvent(tx, loan, "sharingStopped", {});
}

/** The step that holds a draft's tick to share, once the borrower has come that far. */
async function sharingStep(tx: Tx, draft: LoanRecord): Promise<StoredStep | undefined> {
    return (await readSteps(tx, draft.id)).find(({ step }) => step === 6);
}

/** The open loan, if the wizard will not be asking whether to share it and it is not shared. */
export async function loanToShare(tx: Tx, borrower: UserRow): Promise<string | null> {
    const loan = await openLoanOf(tx, borrower.id);
    if (!loan || isShared(loan)) return null;
    if (loan.status !== "draft") return loan.id;
    const step = await sharingStep(tx, loan);
    return step && !step.payload.shareWithAgent ? loan.id : null;
}

/** The tick counts from Submit, like one made in the wizard. */
async function tickSharing(tx: Tx, draft: LoanRecord): Promise<void> {
    const step = await sharingStep(tx, draft);
    if (!step)
        throw conflict("loan_draft", "Choose whether to share in the application's last step.");
    if (step.payload.shareWithAgent) return;
    const payload = { ...step.payload, shareWithAgent: true };
    await writeStep(tx, { ...step, payload, revision: step.revision + 1, edit: undefined });
    await recordEvent(tx, draft, "draftSaved", {});
}

async function giveConsent(tx: Tx, loan: LoanRecord, borrower: UserRow): Promise<void> {
    const agent =
        holderOf(loan, "agent") === borrower.agentId && (await activeUser(tx.db, borrower.agentId));
    if (!agent) throw conflict("no_agent", "This loan has no agent to share it with.");
    if (loan.status === "draft") return tickSharing(tx, loan);
    if (isShared(loan)) return;
    await setSharing(tx, loan, borrower.id, true);
    await recordEvent(tx, loan, "sharingStarted", { name: agent.name, wording: CONSENT_VERSION });
}

/** Gives the agent's part of an open loan to another, or to nobody. An event must follow. */
export async function replaceAgent(
    tx: Tx,
    loan: LoanRecord,
    agentId: string | null,
): Promise<void> {
    if (loan.status === "draft") await untickSharing(tx, loan.id);
    await setMember(tx, loan, "agent", agentId);
}

/** Consent is given to one agent, so a change ends it on every loan. Call with the borrower locked. */
export async function changeAgent(
    tx: Tx,
    borrower: UserRow,
    agent: UserRow | null,
): Promise<UserRow> {
    const agentId = agent?.id ?? null;
    if (borrower.agentId === agentId) return borrower;
    for (const loan of await loansOf(tx, borrower.id)) {
        await withdrawConsent(tx, loan, borrower);
        if (isFinal(loan.status)) continue;
        await replaceAgent(tx, loan, agentId);
        await recordEvent(tx, loan, "agentChanged", { name: agent?.name ?? null });
    }
    return updateUser(tx, borrower.id, { agentId });
}

export function sharingRoutes(api: Api): void {
    // A finished loan can't be changed, but who sees it can.
    api.on("PUT /loans/:id/consent", async (tx, { params, body }) => {
        const borrower = await lockUser(tx, tx.user.id);
        const loan = await openLoan(tx, params.id, "own");
        if (body.consent && body.agentId && body.agentId !== borrower.agentId)
            throw conflict("changed", "Your agent has just changed, so nothing was shared.");
        await (body.consent ? giveConsent : withdrawConsent)(tx, loan, borrower);
        return presentLoan(tx, loan);
    });

    api.on("DELETE /me/agent", async (tx) =>
        presentUser(await changeAgent(tx, await lockUser(tx, tx.user.id), null)),
    );
}
