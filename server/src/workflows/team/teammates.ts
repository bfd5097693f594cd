import { isDeepStrictEqual } from "node:util";
import type { Received } from "@mortgage/core/api/routes";
import { isStaffOn } from "@mortgage/core/loan/rights";
import { nextChangeOf } from "@mortgage/core/loan/team";
import { dayOf, HOUR, MINUTE } from "@mortgage/core/time/days";
import { lenderToday } from "../../accounts/lender";
import { activeStaff, lockClients } from "../../accounts/officers";
import { broadcast, EVERYONE, tell } from "../../events/publish";
import type { Api, SignedIn, UserTx } from "../../http/call";
import { openLoan, openLoanToChange } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import { placesOf } from "../../loan/members";
import { loadLoan } from "../../loan/store";
import type { TeammateRow } from "../../loan/tables";
import { presentTeammatesOn, teammatesOn } from "../../loan/teammates";
import { conflict, invalidField, notFound } from "../../platform/errors";
import { newId } from "../../platform/ids";
import type { Job } from "../../platform/jobs";
import { transact, type Services, type Tx } from "../../platform/services";
import { finishRemovalsFor, finishTeamChanges, startTeamChange } from "./changes";
import { followTeam } from "./follow";

type Place = Pick<TeammateRow, "userId" | "loanId" | "officerId">;
type Days = Received<"PUT /me/teammates/:userId", "body">;

/** Locks whatever the place covers, makes the change, and lets each loan follow it. */
async function changePlace(tx: Tx, place: Place, change: () => Promise<unknown>): Promise<void> {
    const { userId, loanId, officerId } = place;
    if (officerId) {
        await lockClients(tx, officerId);
        await change();
        const held = placesOf(tx.db, officerId).where("part", "=", "officer");
        const loanIds = (await held.select("loanId").execute()).map((each) => each.loanId);
        await startTeamChange(tx, { kind: "teammate", officerId, userId }, loanIds);
        await tell(tx, [userId], "leadsChanged", {});
        return broadcast(tx, EVERYONE, "peopleChanged", {});
    }
    const loan = await loadLoan(tx, loanId!);
    if (!loan) return;
    const before = await presentTeammatesOn(tx, loan);
    await change();
    await followTeam(tx, loan);
    // Only the staff know of days that have yet to start.
    const isShown = !isDeepStrictEqual(before, await presentTeammatesOn(tx, loan));
    const only = (id: string): boolean => isShown || isStaffOn(id, loan);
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
    if (!row || (row.endsOn && !row.dueOn)) return false;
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

/** Whoever comes second to the same day finds nothing left to do. */
async function settlePlace(tx: Tx, place: Place): Promise<void> {
    await (place.officerId ? lockClients(tx, place.officerId) : loadLoan(tx, place.loanId!));
    const row = await rowOf(tx, place);
    if (!row) return;
    const dueOn = nextChangeOf(row, await lenderToday(tx));
    if (dueOn === row.dueOn) return;
    await changePlace(tx, place, () =>
        tx.db.updateTable("teammates").set({ dueOn }).where("id", "=", row.id).execute(),
    );
}

/**
 * Gives whether any teammate's days started or ended. Looking beyond those that are due also finds
 * the ones that a clock which ran ahead started or ended too soon.
 */
async function settleDays(services: Services, which: "due" | "all"): Promise<boolean> {
    const today = await lenderToday(services);
    const rows = await services.db
        .selectFrom("teammates")
        .selectAll()
        .where((eb) => {
            const due = eb("dueOn", "<=", today);
            return which === "due" ? due : due.or("startsOn", ">", today).or("endsOn", ">=", today);
        })
        .orderBy("id")
        .execute();
    const places = rows.filter((row) => row.dueOn !== nextChangeOf(row, today));
    for (const place of places) await transact(services, (tx) => settlePlace(tx, place));
    return places.length > 0;
}

export async function settleTeams(services: Services): Promise<void> {
    await settleDays(services, "all");
    await finishTeamChanges(services);
}

/** No time zone's day is further ahead of UTC's. */
const FURTHEST_AHEAD = 14 * HOUR;

/**
 * Each request does this first, so that nothing depends on a job being on time. Of a change that is
 * under way, only the two whom it concerns wait for the end.
 */
export async function settleTeamsFor(services: Services, user: SignedIn): Promise<void> {
    const { teamsDueOn, teamChangeId, removalId } = user;
    const mayBeDue = teamsDueOn && teamsDueOn <= dayOf(services.now(FURTHEST_AHEAD), "UTC");
    if ((mayBeDue && (await settleDays(services, "due"))) || teamChangeId)
        await finishTeamChanges(services);
    else if (removalId) await finishRemovalsFor(services, user.id);
}

export const teammateDays: Job = {
    name: "start and end teammates' days",
    every: MINUTE,
    run: settleTeams,
};

export function teammateRoutes(api: Api): void {
    api.staged("PUT /me/teammates/:userId", (ctx, { params: { userId }, body, commit }) =>
        commit(async (tx) => {
            const { id, name } = tx.user;
            await lockClients(tx, id);
            if (await givePlace(tx, { userId, officerId: id, loanId: null }, body)) {
                const { startsOn = null, endsOn = null } = body;
                await tell(tx, [userId], "putOnAllLoans", { name, startsOn, endsOn }, id);
            }
            return { ok: true as const };
        }).finally(() => finishTeamChanges(ctx)),
    );

    api.staged("DELETE /me/teammates/:userId", (ctx, { params: { userId }, commit }) =>
        commit(async (tx) => {
            const { id, name } = tx.user;
            if (await endPlace(tx, { userId, officerId: id, loanId: null }))
                await tell(tx, [userId], "takenOffAllLoans", { name }, id);
            return { ok: true as const };
        }).finally(() => finishTeamChanges(ctx)),
    );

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
