import { hasRight, isStaffOn } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { staffTitle } from "@mortgage/core/loan/team";
import type { UserRow } from "../../accounts/tables";
import { personOn, updateUser } from "../../accounts/users";
import { tell } from "../../events/publish";
import { lapseLimits, loadLimits } from "../../letters/limits";
import { recordEvent } from "../../loan/events";
import { holderOf, type LoanRecord } from "../../loan/store";
import { seatTeammates, setOfficer } from "../../loan/teammates";
import { newId } from "../../platform/ids";
import type { Tx } from "../../platform/services";
import { followOfficer } from "../coBorrower/seat";

/** Seats a locked loan's teammates and records it. Limits that a leaver set go with them. */
export async function followTeam(tx: Tx, loan: LoanRecord): Promise<void> {
    const { joined, left } = await seatTeammates(tx, loan);
    const isOpen = !isFinal(loan.status);
    for (const userId of left) {
        await recordEvent(tx, loan, "teammateLeft", { name: (await personOn(tx.db, userId)).name });
        if (isOpen && (await loadLimits(tx, loan)).setById === userId) await lapseLimits(tx, loan);
    }
    for (const teammate of joined) {
        const { id, name, endsOn, onAllLoans } = teammate;
        const data = { name, endsOn, title: staffTitle(teammate), isNews: isOpen };
        // One who is put on all loans is told that once.
        const only = (userId: string): boolean =>
            userId === id ? !onAllLoans : hasRight(userId, loan, "own");
        await recordEvent(tx, loan, "teammateJoined", data, { refId: `${id}-${loan.id}`, only });
    }
}

/** Gives a locked loan to another officer. The staff hear nothing of one that is among several. */
export async function handOver(
    tx: Tx,
    loan: LoanRecord,
    heir: UserRow,
    isAmongSeveral = false,
): Promise<void> {
    const finished = isFinal(loan.status);
    const borrower = await personOn(tx.db, holderOf(loan, "borrower"));
    if (!finished && borrower.officerId !== heir.id)
        await updateUser(tx, borrower.id, { officerId: heir.id });
    await setOfficer(tx, loan, heir.id);
    await followOfficer(tx, loan);
    const only = (userId: string): boolean => !isAmongSeveral || !isStaffOn(userId, loan);
    await recordEvent(tx, loan, "handedOver", { name: heir.name, finished }, { only });
    if (!finished) await lapseLimits(tx, loan, only);
}

/** Of several open loans, the heir is told once and not for each. */
export async function announceHandover(
    tx: Tx,
    from: UserRow,
    heir: UserRow,
    count: number,
): Promise<void> {
    if (count > 1)
        await tell(tx, [heir.id], "loansHandedOver", { name: from.name, count }, newId());
}
