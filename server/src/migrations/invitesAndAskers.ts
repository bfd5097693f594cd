import { dayOf } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import type { Cipher } from "../platform/cipher";
import { rowsOf, type OldDb } from "./loanRecord/rows";

export const COLUMNS = [
    ["invites", "lastDay"],
    ["invites", "cancelledAt"],
    ["letters", "requestedById"],
    ["users", "phoneSetAt"],
];

async function setLastDays(db: OldDb): Promise<void> {
    const { timeZone } = await loadLender(db);
    for await (const { id, expiresAt } of rowsOf(db, "invites")) {
        const lastDay = dayOf(expiresAt, timeZone);
        await db.updateTable("invites").set({ lastDay }).where("id", "=", id).execute();
    }
}

/** A request kept only its asker's name. */
async function findAskers(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    const candidates = await db
        .selectFrom("letters")
        .innerJoin("loanMembers", "loanMembers.loanId", "letters.loanId")
        .innerJoin("users", "users.id", "loanMembers.userId")
        .select(["letters.id", "letters.sealed", "users.id as userId", "users.name"])
        .where("letters.status", "=", "requested")
        .execute();
    let cipher: Cipher | undefined;
    for (const { id, sealed, userId, name } of candidates) {
        cipher ??= await openCipher();
        if (cipher.open<{ requestedByName: string }>(sealed, id).requestedByName !== name) continue;
        await db
            .updateTable("letters")
            .set({ requestedById: userId })
            .where("id", "=", id)
            .execute();
    }
}

/** Accepting one request now withdraws the agent's others. */
async function endOvertakenRequests(db: OldDb): Promise<void> {
    const chosenSince = db
        .selectFrom("partnerships as chosen")
        .select("chosen.id")
        .where("chosen.status", "=", "active")
        .whereRef("chosen.agentId", "=", "partnerships.agentId")
        .whereRef("chosen.id", ">", "partnerships.id");
    await db
        .updateTable("partnerships")
        .set({ status: "ended" })
        .where("status", "=", "pending")
        .where((eb) => eb.exists(chosenSince))
        .execute();
}

export async function recordInvitesAndAskers(
    db: OldDb,
    openCipher: () => Promise<Cipher>,
): Promise<void> {
    for (const [table, column] of COLUMNS)
        await db.schema.alterTable(table).addColumn(column, "text").execute();
    await setLastDays(db);
    await findAskers(db, openCipher);
    await endOvertakenRequests(db);
}
