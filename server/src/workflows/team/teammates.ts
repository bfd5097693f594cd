import { isDeepStrictEqual } from "node:util";
import type { Received } from "@mortgage/core/api/routes";
import { hasRight, isStaffOn } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { nextChangeOf, staffTitle } from "@mortgage/core/loan/team";
import { dayOf, HOUR, MINUTE, type Day } from "@mortgage/core/time/days";
import { lenderToday } from "../../accounts/lender";
import { activeStaff, lockClients } from "../../accounts/officers";
import { personOn } from "../../accounts/users";
import { broadcast, EVERYONE, tell } from "../../events/publish";
import type { Api, UserTx } from "../../http/call";
import { lapseLimits, loadLimits } from "../../letters/limits";
import { openLoan, openLoanToChange } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import { loansOf } from "../../loan/members";
import { holderOf, loadLoan, type LoanRecord } from "../../loan/store";
import type { TeammateRow } from "../../loan/tables";
import { presentOn, seatTeammates, teammatesOn } from "../../loan/teammates";
import { conflict, invalidField, notFound } from "../../platform/errors";
import { newId } from "../../platform/ids";
import type { Job } from "../../platform/jobs";
import { transact, type Services, type Tx } from "../../platform/services";

type Place = Pick<TeammateRow, "userId" | "loanId" | "officerId">;
type Days = Received<"PUT /me/teammates/:userId", "body">;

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

/** Locks whatever the place covers, makes the change, and lets each loan follow it. */
async function changePlace(tx: Tx, place: Place, change: () => Promise<unknown>): Promise<void> {
    const { loanId, officerId } = place;
    if (officerId) {
        await lockClients(tx, officerId);
        await change();
        for (const loan of await loansOf(tx, officerId))
            if (holderOf(loan, "officer") === officerId) await followTeam(tx, loan);
        await tell(tx, [place.userId], "leadsChanged", {});
        return broadcast(tx, EVERYONE, "peopleChanged", {});
    }
    const loan = await loadLoan(tx, loanId!);
    if (!loan) return;
    const before = await presentOn(tx, loan);
    await change();
    await followTeam(tx, loan);
    // Only the staff know of days that have yet to start.
    const isShown = !isDeepStrictEqual(before, await presentOn(tx, loan));
    const only = (userId: string): boolean => isShown || isStaffOn(userId, loan);
    await recordEvent(tx, loan, "teammateDaysSet", {}, { only });
}

function rowOf({ db }: Tx, { userId, loanId, officerId }: Place): Promise<TeammateRow | undefined> {
    return db
        .selectFrom("teammates")
        .selectAll()
        .where("userId", "=", userId)
        .where(loanId ? "loanId" : "officerId", "=", loanId ?? officerId)
        .executeTakeFirst();
}

/** Gives whether there was one to end. */
async function endPlace(tx: Tx, place: Place): Promise<boolean> {
    const row = await rowOf(tx, place);
    if (!row) return false;
    await changePlace(tx, place, () =>
        tx.db.deleteFrom("teammates").where("id", "=", row.id).execute(),
    );
    return true;
}

/** Gives whether anything changed. Call with the loan or the officer locked. */
async function givePlace(tx: UserTx, place: Place, given: Days): Promise<boolean> {
    const { db } = tx;
    const days = { startsOn: given.startsOn ?? null, endsOn: given.endsOn ?? null };
    if (!(await activeStaff(db).where("id", "=", place.userId).executeTakeFirst()))
        throw notFound("colleague");
    if (place.userId === tx.user.id) throw invalidField("userId", "Choose a colleague.");
    const today = await lenderToday(tx);
    if (days.endsOn && days.endsOn < today) throw invalidField("endsOn", "That day has passed");
    const before = await rowOf(tx, place);
    if (before?.startsOn === days.startsOn && before.endsOn === days.endsOn) return false;
    const row = { id: before?.id ?? newId(), ...place, ...days, dueOn: nextChangeOf(days, today) };
    await changePlace(tx, place, () =>
        db
            .insertInto("teammates")
            .values(row)
            .onConflict((clash) => clash.column("id").doUpdateSet(row))
            .execute(),
    );
    return true;
}

/** No time zone's day is further ahead of UTC's. */
const FURTHEST_AHEAD = 14 * HOUR;

/**
 * Starts and ends what is due. Each request and each job does this first, so that nothing depends
 * on a job being on time. `dueOn` is the earliest such day, where the caller has it at hand.
 */
export async function settleTeams(services: Services, dueOn?: Day | null): Promise<void> {
    if (dueOn === null || (dueOn && dueOn > dayOf(services.now(FURTHEST_AHEAD), "UTC"))) return;
    const today = await lenderToday(services);
    const due = services.db.selectFrom("teammates").selectAll().where("dueOn", "<=", today);
    for (const place of await due.orderBy("id").execute()) {
        await transact(services, (tx) =>
            changePlace(tx, place, async () => {
                const row = await rowOf(tx, place);
                if (!row) return;
                const next = nextChangeOf(row, today);
                const change =
                    next && next <= today
                        ? tx.db.deleteFrom("teammates").where("id", "=", row.id)
                        : tx.db
                              .updateTable("teammates")
                              .set({ dueOn: next })
                              .where("id", "=", row.id);
                await change.execute();
            }),
        );
    }
}

export const teammateDays: Job = {
    name: "start and end teammates' days",
    every: MINUTE,
    run: (services) => settleTeams(services),
};

export function teammateRoutes(api: Api): void {
    api.on("PUT /me/teammates/:userId", async (tx, { params: { userId }, body }) => {
        const { id, name } = tx.user;
        await lockClients(tx, id);
        if (await givePlace(tx, { userId, officerId: id, loanId: null }, body)) {
            const { startsOn = null, endsOn = null } = body;
            await tell(tx, [userId], "putOnAllLoans", { name, startsOn, endsOn }, id);
        }
        return { ok: true };
    });

    api.on("DELETE /me/teammates/:userId", async (tx, { params: { userId } }) => {
        const { id, name } = tx.user;
        if (await endPlace(tx, { userId, officerId: id, loanId: null }))
            await tell(tx, [userId], "takenOffAllLoans", { name }, id);
        return { ok: true };
    });

    api.on("PUT /loans/:id/teammates/:userId", async (tx, { params: { id, userId }, body }) => {
        await openLoanToChange(tx, id, "assign");
        await givePlace(tx, { userId, loanId: id, officerId: null }, body);
        return { ok: true };
    });

    api.on("DELETE /loans/:id/teammates/:userId", async (tx, { params: { id, userId } }) => {
        const loan = await openLoan(tx, id, "assign");
        if (await endPlace(tx, { userId, loanId: id, officerId: null })) return { ok: true };
        const stays = (await teammatesOn(tx, loan)).find((each) => each.id === userId);
        if (!stays) return { ok: true };
        const message = `${stays.name} is on all of your loans. Change that under More, Team.`;
        throw conflict("on_all_loans", message);
    });
}
