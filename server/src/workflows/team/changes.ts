// A change to all of an officer's loans is stored whole and then made a few loans at a time, so
// that other requests get in between. After a kill it goes on from where it stopped.
import { setImmediate } from "node:timers/promises";
import { isFinal } from "@mortgage/core/loan/status";
import { holdOfficer, lockClients, lockStaff } from "../../accounts/officers";
import { personOn } from "../../accounts/users";
import { holderOf, loadLoan } from "../../loan/store";
import type { TeamChangeRow } from "../../loan/tables";
import type { Db } from "../../platform/database/types";
import { newId } from "../../platform/ids";
import { transact, type Services, type Tx } from "../../platform/services";
import { followTeam, handOver } from "./follow";

export const LOANS_AT_ONCE = 8;

type TeamChange = Pick<TeamChangeRow, "officerId" | "userId" | "kind">;

async function changeSomeLoans(
    tx: Tx,
    { id, officerId, userId, kind }: TeamChangeRow,
): Promise<void> {
    const { db } = tx;
    if (kind === "handover") await lockStaff(tx);
    await lockClients(tx, officerId);
    const row = await db
        .selectFrom("teamChanges")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirst();
    if (!row) return;
    // If the heir has been removed meanwhile, the rest stay where they are.
    const isOff = kind === "handover" && !(await holdOfficer(tx, undefined, userId));
    const left: string[] = isOff ? [] : JSON.parse(row.loanIds);
    const colleague = await personOn(db, userId);
    for (const loanId of left.splice(0, LOANS_AT_ONCE)) {
        const loan = await loadLoan(tx, loanId);
        if (!loan || holderOf(loan, "officer") !== officerId) continue;
        if (kind === "teammate") await followTeam(tx, loan);
        else if (!isFinal(loan.status)) await handOver(tx, loan, colleague, row.loanCount > 1);
    }
    const rest = db.updateTable("teamChanges").set({ loanIds: JSON.stringify(left) });
    if (left.length > 0) await rest.where("id", "=", id).execute();
    else await db.deleteFrom("teamChanges").where("id", "=", id).execute();
}

/** Changes the first loans. Call `finishTeamChanges` once the transaction has committed. */
export async function startTeamChange(tx: Tx, change: TeamChange, ids: string[]): Promise<void> {
    const loanIds = JSON.stringify(ids.toSorted());
    const row = { ...change, id: newId(), actorId: tx.actorId, loanIds, loanCount: ids.length };
    await tx.db.insertInto("teamChanges").values(row).execute();
    await changeSomeLoans(tx, row);
}

/** Gives whether there was anything to do. */
async function takeTurn(services: Services): Promise<boolean> {
    const oldest = services.db.selectFrom("teamChanges").selectAll().orderBy("id").limit(1);
    const row = await oldest.executeTakeFirst();
    if (!row) return false;
    // SQLite answers without a turn of the event loop, in which other requests are read.
    await setImmediate();
    await transact(services, (tx) => changeSomeLoans(tx, row), row.actorId);
    return true;
}

/** However many requests wait, one turn is under way. */
const turns = new WeakMap<Db, Promise<boolean>>();

export async function finishTeamChanges(services: Services): Promise<void> {
    const { db } = services;
    for (let isLeft = true; isLeft;) {
        // A turn that someone else began may have looked before this caller's change was stored.
        while (turns.has(db)) await turns.get(db);
        const turn = takeTurn(services).finally(() => turns.delete(db));
        turns.set(db, turn);
        isLeft = await turn;
    }
}
