import type { PlacedTeammate } from "@mortgage/core/api/team";
import { isLicensed, isTeammate } from "@mortgage/core/loan/rights";
import { isInForce, presentAmong } from "@mortgage/core/loan/team";
import type { SelectQueryBuilder } from "kysely";
import { lenderToday } from "../accounts/lender";
import type { Db, Tables } from "../platform/database/types";
import type { Services, Tx } from "../platform/services";
import { addMember, dropMembers, setMember } from "./members";
import { holderOf, type LoanRecord } from "./store";

/** Whom to find: those on a loan, those on all of an officer's, or the officers whom a user helps. */
type Scope = { loanId?: string; officerId: string } | { userId: string };

/** Those who are on it or will be. Of two entries for one person, the one that lasts longer is first. */
export async function teammatesIn(services: Services, scope: Scope): Promise<PlacedTeammate[]> {
    const isHelper = "userId" in scope;
    const rows = await services.db
        .selectFrom("teammates as t")
        .innerJoin("users", "users.id", isHelper ? "t.officerId" : "t.userId")
        .select(["users.id", "role", "name", "email", "phone", "nmls"])
        .select(["startsOn", "endsOn", "loanId"])
        .where((eb) =>
            isHelper
                ? eb("t.userId", "=", scope.userId)
                : eb("t.officerId", "=", scope.officerId).or("loanId", "=", scope.loanId ?? ""),
        )
        .where("removedAt", "is", null)
        .orderBy("name")
        .orderBy("endsOn", (order) => order.desc().nullsFirst())
        .orderBy("t.id")
        .execute();
    if (rows.length === 0) return [];
    const today = await lenderToday(services);
    return rows
        .filter(({ endsOn }) => (endsOn ?? today) >= today)
        .map(({ loanId, ...row }) => ({
            ...row,
            startsOn: isInForce(row, today) ? null : row.startsOn,
            onAllLoans: loanId === null,
        }));
}

/** The officers on all of whose loans someone is today. Until it starts, a row is due on its first day, and once it has ended on none. */
export function officersHelpedBy(
    db: Db,
    userId: string,
): SelectQueryBuilder<Tables, "teammates", { officerId: string | null }> {
    return db
        .selectFrom("teammates")
        .select("teammates.officerId")
        .where("teammates.userId", "=", userId)
        .where((eb) =>
            eb.or([
                eb("dueOn", "is", null).and("endsOn", "is", null),
                eb("dueOn", ">", eb.fn.coalesce("startsOn", eb.val(""))),
            ]),
        );
}

export function teammatesOn(services: Services, loan: LoanRecord): Promise<PlacedTeammate[]> {
    return teammatesIn(services, { loanId: loan.id, officerId: holderOf(loan, "officer") });
}

/** Asks nothing of the database for a loan that has none. */
export async function presentTeammatesOn(
    services: Services,
    loan: LoanRecord,
): Promise<PlacedTeammate[]> {
    return loan.members.some(({ part }) => isTeammate(part))
        ? presentAmong(await teammatesOn(services, loan))
        : [];
}

/** A newcomer has no need to catch up on what the officer has read. */
async function readAsOfficer({ db }: Tx, loan: LoanRecord, userId: string): Promise<void> {
    const read = await db
        .selectFrom("threadReads")
        .select(["loanId", "messageId"])
        .where("loanId", "=", loan.id)
        .where("userId", "=", holderOf(loan, "officer"))
        .executeTakeFirst();
    if (!read) return;
    await db
        .insertInto("threadReads")
        .values({ ...read, userId })
        .onConflict((clash) => clash.columns(["loanId", "userId"]).doUpdateSet(read))
        .execute();
}

/** Makes a locked loan's members follow its teammates of today. An event must follow. */
export async function seatTeammates(
    tx: Tx,
    loan: LoanRecord,
): Promise<{ joined: PlacedTeammate[]; left: string[] }> {
    const wanted = presentAmong(await teammatesOn(tx, loan));
    const joined = wanted.filter(({ id }) => !loan.members.some(({ userId }) => userId === id));
    const left = loan.members
        .filter(({ part, userId }) => isTeammate(part) && !wanted.some(({ id }) => id === userId))
        .map(({ userId }) => userId);
    await dropMembers(tx, loan, ({ userId }) => left.includes(userId));
    for (const teammate of joined) {
        await addMember(tx, loan, isLicensed(teammate) ? "teammate" : "processor", teammate.id);
        await readAsOfficer(tx, loan, teammate.id);
    }
    return { joined, left };
}

/**
 * Those on all of the last officer's loans leave, and the new one's join. Those who were put on
 * this loan stay. An event must follow.
 */
export async function setOfficer(tx: Tx, loan: LoanRecord, officerId: string): Promise<void> {
    await setMember(tx, loan, "officer", officerId);
    await tx.db
        .deleteFrom("teammates")
        .where("loanId", "=", loan.id)
        .where("userId", "=", officerId)
        .execute();
    await seatTeammates(tx, loan);
}
