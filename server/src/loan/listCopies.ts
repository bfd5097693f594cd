import { membersWith, rightsOf, type Right } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { folded } from "@mortgage/core/text/folding";
import type { Expression, SelectQueryBuilder } from "kysely";
import { loadLender } from "../accounts/lender";
import { personOn } from "../accounts/users";
import { afterDelivery, deliveryTo } from "../events/deliver";
import { flag, type Db, type Tables } from "../platform/database/types";
import type { Tx } from "../platform/services";
import { addressDigests, addressOf } from "./address";
import { agendaAt, needsSinceOf, unansweredOn } from "./agenda";
import { borrowersOf, holderOf, updateLoan, type LoanRecord } from "./store";
import type { ListCopy, LoanRow } from "./tables";
import { talliesOf } from "./tallies";

/** The messages of a loan that a member with these rights may read. */
export function messagesFor(
    db: Db,
    loanId: string | Expression<string>,
    userId: string,
    rights: Right[],
): SelectQueryBuilder<Tables, "messages", object> {
    const all = db.selectFrom("messages").where("messages.loanId", "=", loanId);
    if (!rights.includes("confide")) return all.where("messages.agentId", "=", userId);
    if (!rights.includes("own")) return all;
    // What was written in a former co-borrower's time was not written for the next.
    const formerTimeEnded = db
        .selectFrom("loanMembers as place")
        .innerJoin("loans as placed", "placed.id", "place.loanId")
        .select("placed.formerTimeEnd")
        .where("place.loanId", "=", loanId)
        .where("place.userId", "=", userId)
        .where("place.part", "=", "coBorrower")
        .where("place.leftAt", "is", null);
    return all.where((eb) =>
        eb.or([
            eb("messages.loanVersion", ">=", eb.fn.coalesce(formerTimeEnded, eb.lit(0))),
            eb("messages.senderId", "=", userId),
        ]),
    );
}

function searchNameOf(loan: LoanRecord, agentName?: string): string {
    const names = borrowersOf(loan).map(({ name }) => name);
    return folded([...names, agentName].filter(Boolean).join(" "));
}

type StaffCopy = (userId: string) => Partial<ListCopy>;

/** What the copies of a loan's staff hold beyond the others'. */
async function staffCopyOf({ db, now, cipher }: Tx, loan: LoanRecord): Promise<StaffCopy> {
    if (loan.status === "draft") return () => ({});
    const agentId = holderOf(loan, "agent");
    const agent = agentId ? await personOn(db, agentId) : undefined;
    const lender = await loadLender(db);
    const searchAddress = addressDigests(cipher, addressOf(cipher, loan));
    return (userId) => {
        const { rank, changesOn } = agendaAt(now(), loan, lender, userId);
        return {
            needsRank: rank && rank + loan.id,
            closingRank: isFinal(loan.status)
                ? null
                : loan.closingDate && loan.closingDate + loan.id,
            rerankOn: changesOn,
            searchName: searchNameOf(loan, agent?.name),
            searchAddress,
        };
    };
}

async function copyFor(
    db: Db,
    loan: LoanRecord,
    userId: string,
    rights: Right[],
    staffCopy: StaffCopy,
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
        filesToReview: rights.includes("manage") && !isFinal(loan.status) ? loan.waitingFiles : 0,
        ...{ needsRank: null, closingRank: null, rerankOn: null },
        ...{ searchName: searchNameOf(loan), searchAddress: "" },
        ...(rights.includes("manage") && staffCopy(userId)),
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
    { recount = true } = {},
): Promise<void> {
    const { db } = tx;
    const tallies = recount ? await talliesOf(db, loan) : {};
    const kept = { ...changes, ...tallies, ...(await unansweredOn(db, loan)) };
    if (kept.unansweredId !== loan.unansweredId)
        for (const { userId } of membersWith(loan, "manage"))
            deliveryTo(tx, userId).makeStale(["loan"], loan.id);
    if (loan.incompleteNoticeAt && kept.openConditions === 0)
        kept.completedAt = loan.completedAt ?? tx.now();
    const needsSince = needsSinceOf({ ...loan, ...kept }, tx.now());
    await updateLoan(tx, loan, { ...kept, needsSince });
    const staffCopy = await staffCopyOf(tx, loan);
    const members = await db
        .selectFrom("loanMembers")
        .selectAll()
        .where("loanId", "=", loan.id)
        .where((eb) => eb.or([eb("leftAt", "is", null), eb("canTalk", "=", 1)]))
        .execute();
    for (const member of members) {
        const { id, userId, leftAt } = member;
        const rights = leftAt ? [] : rightsOf(userId, loan);
        const copy = await copyFor(db, loan, userId, rights, staffCopy);
        if (Object.entries(copy).every(([name, value]) => member[name as keyof ListCopy] === value))
            continue;
        await db.updateTable("loanMembers").set(copy).where("id", "=", id).execute();
        if (copy.canTalk >= member.canTalk && copy.canFollow === member.canFollow) continue;
        deliveryTo(tx, userId).changeAccess(loan.id);
        if (rightsOf(userId, loan).includes("talk")) continue;
        const told = db.deleteFrom("notifications").where("loanId", "=", loan.id);
        afterDelivery(tx, () => told.where("userId", "=", userId).execute());
    }
}
