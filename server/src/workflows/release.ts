import type { UserRow } from "../accounts/tables";
import { locksRows, type Tx } from "../platform/services";
import { endPartnership, sideOf } from "../partners/partnerships";
import { changeAgent } from "./sharing";

/** Ends the invites, partnerships and agent's links of an account that is going. */
export async function releasePartners(tx: Tx, user: UserRow): Promise<void> {
    await tx.db.deleteFrom("invites").where("fromUserId", "=", user.id).execute();
    const partnerships = await tx.db
        .selectFrom("partnerships")
        .selectAll()
        .where(sideOf(user), "=", user.id)
        .where("status", "!=", "ended")
        .execute();
    for (const row of partnerships) await endPartnership(tx, row, user);
    // Locked, so that a client who is choosing another agent just now keeps that one.
    const clients = await tx.db
        .selectFrom("users")
        .selectAll()
        .where("agentId", "=", user.id)
        .orderBy("id")
        .$if(locksRows(tx), (query) => query.forNoKeyUpdate())
        .execute();
    for (const borrower of [user, ...clients]) await changeAgent(tx, borrower, null);
}
