import { accountMay } from "@mortgage/core/loan/rights";
import { ALL_STAFF, broadcast } from "../events/publish";
import type { Tx } from "../platform/services";
import type { UserRow } from "./tables";

/** Any of the staff may be shown a lead. */
export function announceLeads(tx: Tx): Promise<void> {
    return broadcast(tx, ALL_STAFF, "leadsChanged", {});
}

export async function addLead({ db }: Tx, user: Pick<UserRow, "id" | "role">): Promise<void> {
    if (accountMay(user, "apply"))
        await db.insertInto("leads").values({ userId: user.id }).execute();
}

/** After a change to someone that a list of leads could show: to a lead, or to a lead's agent. */
export async function followLeadsOf(tx: Tx, { id, removedAt }: UserRow): Promise<void> {
    const { db } = tx;
    const shown = await db
        .selectFrom("users")
        .innerJoin("leads", "leads.userId", "users.id")
        .select("users.id")
        .where((eb) => eb("users.id", "=", id).or("users.agentId", "=", id))
        .limit(1)
        .executeTakeFirst();
    if (!shown) return;
    if (removedAt) await db.deleteFrom("leads").where("userId", "=", id).execute();
    await announceLeads(tx);
}
