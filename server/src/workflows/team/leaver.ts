import { lockUser, updateUser } from "../../accounts/users";
import { placesOf } from "../../loan/members";
import { holderOf, loadLoan } from "../../loan/store";
import type { TeamChangeRow } from "../../loan/tables";
import type { Db } from "../../platform/database/types";
import type { Tx } from "../../platform/services";
import { followTeam, handOver } from "./follow";

interface Left {
    clients: { id: string }[];
    places: { loanId: string }[];
}

/** Up to so many of the borrowers and loans that a leaver still has, or of those that concern one user. */
export async function leftBy(
    db: Db,
    leaverId: string,
    most: number,
    userId?: string,
): Promise<Left> {
    const clients = db
        .selectFrom("users")
        .select("id")
        .where("officerId", "=", leaverId)
        .where("role", "=", "borrower")
        .$if(userId !== undefined, (query) => query.where("id", "=", userId!));
    const places = placesOf(db, userId ?? leaverId)
        .select("loanId")
        .where(({ exists, selectFrom }) =>
            exists(
                selectFrom("loanMembers as leaver")
                    .select("leaver.id")
                    .whereRef("leaver.loanId", "=", "loanMembers.loanId")
                    .where("leaver.userId", "=", leaverId)
                    .where("leaver.leftAt", "is", null),
            ),
        );
    return {
        clients: await clients.limit(most).execute(),
        places: await places.limit(most).execute(),
    };
}

export function isNothing({ clients, places }: Left): boolean {
    return clients.length + places.length === 0;
}

/** Finished loans go to the heir too, so that somebody can still read them. */
export async function passOn(
    tx: Tx,
    { officerId, userId, loanCount }: TeamChangeRow,
    { clients, places }: Left,
): Promise<void> {
    const heir = userId === officerId ? undefined : await lockUser(tx, userId);
    for (const { id } of clients) await updateUser(tx, id, { officerId: heir?.id ?? null });
    for (const { loanId } of places) {
        const loan = await loadLoan(tx, loanId);
        if (!loan) continue;
        if (holderOf(loan, "officer") === officerId) await handOver(tx, loan, heir!, loanCount > 1);
        else await followTeam(tx, loan);
    }
}
