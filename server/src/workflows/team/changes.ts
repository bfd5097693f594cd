// A change to all of an officer's loans is stored whole and then made a few loans at a time, so
// that other requests get in between. After a kill it goes on from where it stopped.
import { setImmediate, setTimeout as pause } from "node:timers/promises";
import { isFinal } from "@mortgage/core/loan/status";
import pLimit, { type LimitFunction } from "p-limit";
import { holdOfficer, lockClients, lockStaff, removalsUnderWay } from "../../accounts/officers";
import { personOn } from "../../accounts/users";
import { holderOf, loadLoan } from "../../loan/store";
import type { TeamChangeRow } from "../../loan/tables";
import type { Db } from "../../platform/database/types";
import { newId } from "../../platform/ids";
import { transact, type Services, type Tx } from "../../platform/services";
import { followTeam, handOver } from "./follow";
import { isNothing, leftBy, passOn } from "./leaver";

/** Another request may wait for three turns, and the first ones run code that is not yet compiled. */
export const LOANS_AT_ONCE = 4;

type TeamChange = Pick<TeamChangeRow, "officerId" | "userId" | "kind">;

/** Gives whether any are left. */
async function changeListedLoans(tx: Tx, row: TeamChangeRow): Promise<boolean> {
    const { id, officerId, userId, kind } = row;
    // If the heir has been removed meanwhile, the rest stay where they are.
    const isOff = kind === "handover" && !(await holdOfficer(tx, undefined, userId));
    const left: string[] = isOff ? [] : JSON.parse(row.loanIds);
    const colleague = await personOn(tx.db, userId);
    for (const loanId of left.splice(0, LOANS_AT_ONCE)) {
        const loan = await loadLoan(tx, loanId);
        if (!loan || holderOf(loan, "officer") !== officerId) continue;
        if (kind === "teammate") await followTeam(tx, loan);
        else if (!isFinal(loan.status)) await handOver(tx, loan, colleague, row.loanCount > 1);
    }
    const rest = tx.db.updateTable("teamChanges").set({ loanIds: JSON.stringify(left) });
    await rest.where("id", "=", id).execute();
    return left.length > 0;
}

async function changeLeaversLoans(tx: Tx, row: TeamChangeRow, userId?: string): Promise<boolean> {
    await passOn(tx, row, await leftBy(tx.db, row.officerId, LOANS_AT_ONCE, userId));
    return !isNothing(await leftBy(tx.db, row.officerId, 1));
}

async function changeSomeLoans(
    tx: Tx,
    { id, officerId, kind }: TeamChangeRow,
    forUserId?: string,
): Promise<void> {
    const { db } = tx;
    if (kind !== "teammate") await lockStaff(tx);
    await lockClients(tx, officerId);
    // What a leaver had begun comes first, so that loans go to whom they were handed.
    const row = await db
        .selectFrom("teamChanges")
        .selectAll()
        .where("officerId", "=", officerId)
        .where("id", kind === "removal" ? "<=" : "=", id)
        .orderBy("id")
        .executeTakeFirst();
    if (!row) return;
    const isLeft = await (row.kind === "removal"
        ? changeLeaversLoans(tx, row, forUserId)
        : changeListedLoans(tx, row));
    if (!isLeft) await db.deleteFrom("teamChanges").where("id", "=", row.id).execute();
}

/** Changes the first loans. Call `finishTeamChanges` once the transaction has committed. */
export async function startTeamChange(
    tx: Tx,
    change: TeamChange,
    ids: string[],
    loanCount = ids.length,
): Promise<void> {
    const loanIds = JSON.stringify(ids.toSorted());
    const row = { ...change, id: newId(), actorId: tx.actorId, loanIds, loanCount };
    await tx.db.insertInto("teamChanges").values(row).execute();
    await changeSomeLoans(tx, row);
}

/** However many requests wait, one turn is under way, and they come in order. */
const turns = new WeakMap<Db, LimitFunction>();

function takeTurn(services: Services, row: TeamChangeRow, forUserId?: string): Promise<void> {
    const inTurn = turns.get(services.db) ?? pLimit(1);
    turns.set(services.db, inTurn);
    return inTurn(async () => {
        // SQLite answers without a turn of the event loop, in which other requests are read.
        await setImmediate();
        await transact(services, (tx) => changeSomeLoans(tx, row, forUserId), row.actorId);
    });
}

/** A command `givesWay`: it rests as long as it works, so that a running server gets to write. */
export async function finishTeamChanges(
    services: Services,
    { givesWay = false } = {},
): Promise<void> {
    const oldest = services.db.selectFrom("teamChanges").selectAll().orderBy("id").limit(1);
    for (let row; (row = await oldest.executeTakeFirst());) {
        const began = performance.now();
        await takeTurn(services, row);
        if (givesWay) await pause(performance.now() - began);
    }
}

/** Takes one user's loans out of turn, so that they never meet someone who has been removed. */
export async function finishRemovalsFor(services: Services, userId: string): Promise<void> {
    const { db } = services;
    for (const row of await removalsUnderWay(db).execute()) {
        const isUnderWay = removalsUnderWay(db).where("id", "=", row.id);
        while (
            !isNothing(await leftBy(db, row.officerId, 1, userId)) &&
            (await isUnderWay.executeTakeFirst())
        )
            await takeTurn(services, row, userId);
    }
}
