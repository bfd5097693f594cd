import { CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { isFinal } from "@mortgage/core/loan/status";
import { openLoan } from "../loan/access";
import type { UserRow } from "../accounts/tables";
import { activeUser, lockUser, presentUser, updateUser } from "../accounts/users";
import { untickSharing } from "../application/steps";
import type { Api } from "../http/call";
import { presentLoan, recordChange, updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { accessChanged, accessEnded, notifyLoan } from "../notifications/notify";
import { conflict } from "../platform/errors";
import { locksRows, type Tx } from "../platform/services";

export function lockLoansOf(tx: Tx, borrowerId: string): Promise<LoanRow[]> {
    return tx.db
        .selectFrom("loans")
        .selectAll()
        .where("borrowerId", "=", borrowerId)
        .orderBy("id")
        .$if(locksRows(tx), (query) => query.forNoKeyUpdate())
        .execute();
}

async function withdrawConsent(tx: Tx, loan: LoanRow): Promise<void> {
    if (!loan.agentConsent || !loan.agentId) return;
    await updateLoan(tx, loan, { agentConsent: 0 });
    await recordChange(tx, loan.id, "Stopped sharing the loan with the agent");
    await accessEnded(tx, loan.agentId, loan.id);
}

async function giveConsent(tx: Tx, loan: LoanRow, borrower: UserRow): Promise<void> {
    if (loan.status === "draft") {
        throw conflict("loan_draft", "Choose whether to share in the application's last step.");
    }
    const agent = loan.agentId === borrower.agentId && (await activeUser(tx.db, loan.agentId));
    if (!agent) throw conflict("no_agent", "This loan has no agent to share it with.");
    if (loan.agentConsent) return;
    await updateLoan(tx, loan, { agentConsent: 1 });
    const summary = `Agreed to share the loan with ${agent.name} (wording of ${CONSENT_VERSION})`;
    await recordChange(tx, loan.id, summary);
    accessChanged(tx, agent.id);
    notifyLoan(
        tx,
        loan,
        { type: "milestone", refId: loan.id },
        { agent: { title: "A client shares their loan with you", body: loan.borrowerName } },
    );
}

/** Consent is given to one agent, so a change ends it on every loan. Call with the borrower locked. */
export async function changeAgent(
    tx: Tx,
    borrower: UserRow,
    agent: UserRow | null,
): Promise<UserRow> {
    const agentId = agent?.id ?? null;
    if (borrower.agentId === agentId) return borrower;
    for (const loan of await lockLoansOf(tx, borrower.id)) {
        await withdrawConsent(tx, loan);
        if (isFinal(loan.status)) continue;
        if (loan.status === "draft") await untickSharing(tx, loan.id);
        await updateLoan(tx, loan, { agentId, agentConsent: 0 });
        await recordChange(
            tx,
            loan.id,
            agent ? `Chose ${agent.name} as agent` : "Removed the agent",
        );
    }
    if (borrower.agentId) accessChanged(tx, borrower.agentId);
    return updateUser(tx, borrower.id, { agentId });
}

export function sharingRoutes(api: Api): void {
    // A finished loan can't be changed, but who sees it can.
    api.on("PUT /loans/:id/consent", async (tx, { params, body }) => {
        const borrower = await lockUser(tx, tx.user.id);
        const loan = await openLoan(tx, params.id, "own");
        await (body.consent ? giveConsent(tx, loan, borrower) : withdrawConsent(tx, loan));
        return presentLoan(loan);
    });

    api.on("DELETE /me/agent", async (tx) =>
        presentUser(await changeAgent(tx, await lockUser(tx, tx.user.id), null)),
    );
}
