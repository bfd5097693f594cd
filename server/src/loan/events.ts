import { ruleOf, type EventData, type EventType } from "@mortgage/core/loan/events/table";
import { isBorrower, membersWith } from "@mortgage/core/loan/rights";
import { deliveryTo } from "../events/deliver";
import { publish } from "../events/publish";
import { idAfter } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import { refreshCopies } from "./listCopies";
import type { LoanRecord } from "./store";

type Follower = (tx: Tx, loan: LoanRecord, type: EventType) => Promise<void>;

/** Steps of the floors above, which follow every event in its transaction. `product.ts` adds them. */
export const followers = new Set<Follower>();

/** The most frequent events, which touch none of the records that `talliesOf` counts. */
const LEAVE_TALLIES: EventType[] = ["messageSent", "draftSaved"];

/** The version that the loan's next event will give it. Facts that must be ordered carry it. */
export function nextVersion(loan: LoanRecord): number {
    return loan.version + 1;
}

/**
 * Ends every change to a locked loan. Its history, notifications, mail, counters, lists and open
 * screens all follow from here. `only` narrows those who learn of it.
 */
export async function recordEvent<Type extends EventType>(
    tx: Tx,
    loan: LoanRecord,
    type: Type,
    data: EventData<Type>,
    { refId = loan.id, only }: { refId?: string; only?: (userId: string) => boolean } = {},
): Promise<void> {
    const version = nextVersion(loan);
    await refreshCopies(
        tx,
        loan,
        { version, lastEventId: idAfter(loan.lastEventId) },
        { recount: !LEAVE_TALLIES.includes(type) },
    );
    const readers = membersWith(loan, ruleOf(type).seenBy ?? "follow").filter(
        ({ userId }) => only?.(userId) ?? true,
    );
    await publish(tx, { type, data, refId, loanId: loan.id, position: version }, readers);
    for (const { userId } of loan.changedForAll ? membersWith(loan, "talk") : [])
        deliveryTo(tx, userId).makeStale(["loan"], loan.id);
    loan.changedForAll = false;
    for (const follow of followers) await follow(tx, loan, type);
}

/** For what only staff may know of. It leaves the loan's row be, so that nobody else can tell. */
export function tellStaff(
    tx: Tx,
    loan: LoanRecord,
    type: "noteChanged" | "leadsChanged",
): Promise<void> {
    const staff = membersWith(loan, "confide").filter(({ part }) => !isBorrower(part));
    return publish(tx, { type, data: {}, refId: loan.id, loanId: loan.id }, staff);
}

/** The loan's version at the last event of these types, or 0. */
export async function lastVersionOf(
    { db }: Services,
    loan: LoanRecord,
    types: EventType[],
): Promise<number> {
    const last = await db
        .selectFrom("events")
        .select("position")
        .where("loanId", "=", loan.id)
        .where("type", "in", types)
        .orderBy("position", "desc")
        .limit(1)
        .executeTakeFirst();
    return last?.position ?? 0;
}
