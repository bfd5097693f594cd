import { needsOf } from "@mortgage/core/loan/needs";
import { rightsOf, type Right } from "@mortgage/core/loan/rights";
import { folded } from "@mortgage/core/text/folding";
import type { Expression, SelectQueryBuilder } from "kysely";
import { afterDelivery, deliveryTo } from "../events/deliver";
import { flag, type Db, type Tables } from "../platform/database/types";
import type { Tx } from "../platform/services";
import { talliesOf } from "./standing";
import { borrowersOf, updateLoan, type LoanRecord } from "./store";
import type { ListCopy, LoanRow } from "./tables";

/** The messages of a loan that a member with these rights may read. */
export function messagesFor(
    db: Db,
    loanId: string | Expression<string>,
    userId: string,
    rights: Right[],
): SelectQueryBuilder<Tables, "messages", object> {
    const all = db.selectFrom("messages").where("messages.loanId", "=", loanId);
    return rights.includes("confide") ? all : all.where("messages.agentId", "=", userId);
}

async function copyFor(
    db: Db,
    loan: LoanRecord,
    userId: string,
    rights: Right[],
): Promise<ListCopy> {
    const latest = rights.includes("talk")
        ? await messagesFor(db, loan.id, userId, rights)
              .select("id")
              .orderBy("id", "desc")
              .limit(1)
              .executeTakeFirst()
        : undefined;
    return {
        canTalk: flag(rights.includes("talk")),
        canFollow: flag(rights.includes("follow")),
        status: loan.status,
        needsAction: flag(rights.includes("manage") && needsOf(loan).length),
        searchName: folded(
            borrowersOf(loan)
                .map(({ name }) => name)
                .join(" "),
        ),
        // The officer learns of a draft's thread only when someone writes in it.
        threadActivity: latest?.id ?? (rights.includes("follow") ? loan.id : null),
    };
}

/**
 * The one writer of what is kept for fast lists: the loan's tallies, and each member's place in
 * their own lists. Whoever has just lost the loan also loses what they were told of it.
 */
export async function refreshCopies(
    tx: Tx,
    loan: LoanRecord,
    changes: Partial<LoanRow>,
): Promise<void> {
    const { db } = tx;
    await updateLoan(tx, loan, { ...changes, ...(await talliesOf(db, loan)) });
    const members = await db
        .selectFrom("loanMembers")
        .selectAll()
        .where("loanId", "=", loan.id)
        .where((eb) => eb.or([eb("leftAt", "is", null), eb("canTalk", "=", 1)]))
        .execute();
    for (const member of members) {
        const { id, userId, leftAt } = member;
        const copy = await copyFor(db, loan, userId, leftAt ? [] : rightsOf(userId, loan));
        if (Object.entries(copy).every(([name, value]) => member[name as keyof ListCopy] === value))
            continue;
        await db.updateTable("loanMembers").set(copy).where("id", "=", id).execute();
        if (copy.canTalk >= member.canTalk && copy.canFollow === member.canFollow) continue;
        deliveryTo(tx, userId).changeAccess(loan.id);
        if (copy.canTalk) continue;
        const told = db.deleteFrom("notifications").where("loanId", "=", loan.id);
        afterDelivery(tx, () => told.where("userId", "=", userId).execute());
    }
}
