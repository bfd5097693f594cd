import { accountMay } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import type { UserRow } from "../../accounts/tables";
import { updateUser } from "../../accounts/users";
import { recordEvent } from "../../loan/events";
import { dropInvite } from "../../loan/invite";
import { loansOf, setSharing } from "../../loan/members";
import { holderOf } from "../../loan/store";
import { cancelInvitesOf } from "../../partners/invites";
import { endPartnership, sideOf } from "../../partners/partnerships";
import { locksRows, type Tx } from "../../platform/services";
import { changeAgent, replaceAgent } from "./sharing";

/** Takes an agent off their clients' loans. A finished loan still names them, and is no longer shared. */
async function leaveClients(tx: Tx, agent: UserRow): Promise<void> {
    // Locked, so that a client who is choosing another agent just now keeps that one.
    const clients = await tx.db
        .selectFrom("users")
        .select("id")
        .where("agentId", "=", agent.id)
        .orderBy("id")
        .$if(locksRows(tx), (query) => query.forNoKeyUpdate())
        .execute();
    for (const client of clients) {
        for (const loan of await loansOf(tx, client.id)) {
            if (holderOf(loan, "agent") !== agent.id || holderOf(loan, "borrower") !== client.id)
                continue;
            await setSharing(tx, loan, client.id, false);
            if (!isFinal(loan.status)) await replaceAgent(tx, loan, null);
            await recordEvent(tx, loan, "agentLeft", {});
        }
        await updateUser(tx, client.id, { agentId: null });
    }
}

async function dropInvitesOf(tx: Tx, borrower: UserRow): Promise<void> {
    for (const loan of await loansOf(tx, borrower.id)) {
        if (holderOf(loan, "coBorrower") || !(await dropInvite(tx, loan))) continue;
        await recordEvent(tx, loan, "coBorrowerInviteCancelled", {});
    }
}

/** Ends the invites, partnerships and agent's links of an account that is going. */
export async function releasePartners(tx: Tx, user: UserRow): Promise<void> {
    if (accountMay(user, "apply")) await dropInvitesOf(tx, user);
    await cancelInvitesOf(tx, user.id);
    const partnerships = await tx.db
        .selectFrom("partnerships")
        .selectAll()
        .where(sideOf(user), "=", user.id)
        .where("status", "!=", "ended")
        .execute();
    for (const row of partnerships) await endPartnership(tx, row, user);
    await leaveClients(tx, user);
    if (accountMay(user, "apply")) await changeAgent(tx, user, null);
}
