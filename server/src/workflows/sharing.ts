import { CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { isShared } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import type { UserRow } from "../accounts/tables";
import { activeUser, lockUser, presentUser, updateUser } from "../accounts/users";
import { untickSharing } from "../application/steps";
import type { Api } from "../http/call";
import { openLoan } from "../loan/access";
import { recordEvent } from "../loan/events";
import { loansOf, setMember, setSharing } from "../loan/members";
import { holderOf, presentLoan, type LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import type { Tx } from "../platform/services";

async function withdrawConsent(tx: Tx, loan: LoanRecord, borrower: UserRow): Promise<void> {
    if (!isShared(loan)) return;
    await setSharing(tx, loan, borrower.id, false);
    await recordEvent(tx, loan, "sharingStopped", {});
}

async function giveConsent(tx: Tx, loan: LoanRecord, borrower: UserRow): Promise<void> {
    if (loan.status === "draft") {
        throw conflict("loan_draft", "Choose whether to share in the application's last step.");
    }
    const agent =
        holderOf(loan, "agent") === borrower.agentId && (await activeUser(tx.db, borrower.agentId));
    if (!agent) throw conflict("no_agent", "This loan has no agent to share it with.");
    if (isShared(loan)) return;
    await setSharing(tx, loan, borrower.id, true);
    await recordEvent(tx, loan, "sharingStarted", { name: agent.name, wording: CONSENT_VERSION });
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
        const isLeaving = tx.actorId !== null && tx.actorId === holderOf(loan, "agent");
        if (isLeaving) await setSharing(tx, loan, borrower.id, false);
        else await withdrawConsent(tx, loan, borrower);
        if (loan.status === "draft") await untickSharing(tx, loan.id);
        if (!isFinal(loan.status)) await setMember(tx, loan, "agent", agentId);
        if (isLeaving) await recordEvent(tx, loan, "agentLeft", {});
        else if (!isFinal(loan.status))
            await recordEvent(tx, loan, "agentChanged", { name: agent?.name ?? null });
    }
    return updateUser(tx, borrower.id, { agentId });
}

export function sharingRoutes(api: Api): void {
    // A finished loan can't be changed, but who sees it can.
    api.on("PUT /loans/:id/consent", async (tx, { params, body }) => {
        const borrower = await lockUser(tx, tx.user.id);
        const loan = await openLoan(tx, params.id, "own");
        await (body.consent ? giveConsent : withdrawConsent)(tx, loan, borrower);
        return presentLoan(tx, loan);
    });

    api.on("DELETE /me/agent", async (tx) =>
        presentUser(await changeAgent(tx, await lockUser(tx, tx.user.id), null)),
    );
}
