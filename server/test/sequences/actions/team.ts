import { shiftDay } from "@mortgage/core/time/days";
import { expect } from "vitest";
import { Caller } from "../../../src/demo/caller";
import { startSession } from "../../../src/accounts/sessions";
import { personOn } from "../../../src/accounts/users";
import { transact } from "../../../src/platform/services";
import { removeOfficer } from "../../../src/workflows/team/staff";
import { giveToOfficer, isDraft, isFinished, isUnderway, type User } from "../model";
import { action, type Actions, type Walk } from "../walk";

const FIRST_DAY = "2030-03-04";

function colleagueOf(walk: Walk, officer: User, ...roles: User["role"][]): User {
    return walk.pick(walk.present(...roles).filter((user) => user !== officer));
}

function someDays(walk: Walk) {
    const first = walk.day + walk.pick([0, 0, 0, 1]);
    const last = first + walk.pick([0, 2, Infinity, Infinity]);
    const endsOn = last === Infinity ? null : shiftDay(FIRST_DAY, last);
    const days: [number, number] = [first, last];
    return { days, body: { startsOn: shiftDay(FIRST_DAY, first), endsOn } };
}

function aManager(walk: Walk): User {
    return walk.pick(walk.present("officer").filter(({ managesStaff }) => managesStaff));
}

function leave(walk: Walk, leaver: User, heir: User): void {
    leaver.gone = true;
    heir.managesStaff ||= !walk.present().some(({ managesStaff }) => managesStaff);
    for (const loan of walk.loans) if (loan.officer === leaver) giveToOfficer(loan, heir);
}

export default {
    "put a colleague on a loan": action(2, "PUT /loans/:id/teammates/:userId", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const colleague = colleagueOf(walk, loan.officer, "officer", "processor");
        const { days, body } = someDays(walk);
        const params = { userId: colleague.id };
        await walk.send(loan.officer, "PUT /loans/:id/teammates/:userId", { loan, params, body });
        (loan.places ??= new Map()).set(colleague, days);
    }),

    "take one off a loan": action(1, "DELETE /loans/:id/teammates/:userId", async (walk) => {
        const loan = walk.pickLoan((each) => !isDraft(each) && each.places?.size);
        const [colleague, [, last]] = walk.pick([...loan.places!]);
        const input = { loan, params: { userId: colleague.id } };
        const refusals = last < walk.day ? ["on_all_loans"] : [];
        await walk.attempt(loan.officer, "DELETE /loans/:id/teammates/:userId", input, refusals);
        loan.places!.delete(colleague);
    }),

    "put a colleague on all loans": action(1, "PUT /me/teammates/:userId", async (walk) => {
        const officer = walk.pickUser("officer");
        const colleague = colleagueOf(walk, officer, "officer", "processor");
        const { days, body } = someDays(walk);
        await walk.send(officer, "PUT /me/teammates/:userId", {
            params: { userId: colleague.id },
            body,
        });
        (officer.places ??= new Map()).set(colleague, days);
    }),

    "take one off all loans": action(1, "DELETE /me/teammates/:userId", async (walk) => {
        const officer = walk.pickUser("officer");
        const colleague = walk.pick([...(officer.places?.keys() ?? [])]);
        await walk.send(officer, "DELETE /me/teammates/:userId", {
            params: { userId: colleague.id },
        });
        officer.places!.delete(colleague);
    }),

    "hand several loans over": action(0.5, "POST /me/handover", async (walk) => {
        const officer = walk.pickUser("officer");
        const heir = colleagueOf(walk, officer, "officer");
        const chosen = walk.chance(0.5) ? walk.loans.filter(() => walk.chance(0.7)) : [];
        const loanIds = chosen.length > 0 ? chosen.map(({ id }) => id) : undefined;
        const going = (loanIds ? chosen : walk.loans).filter(
            (loan) => loan.officer === officer && !isFinished(loan),
        );
        const body = { officerId: heir.id, loanIds };
        const { handed } = await walk.send(officer, "POST /me/handover", { body });
        expect(handed, "the loans that were handed over").toBe(going.length);
        for (const loan of going) giveToOfficer(loan, heir);
    }),

    "name who manages the staff": action(0.3, "PATCH /officers/:id", async (walk) => {
        const manager = aManager(walk);
        const other = colleagueOf(walk, manager, "officer");
        const body = { managesStaff: !other.managesStaff };
        await walk.send(manager, "PATCH /officers/:id", { params: { id: other.id }, body });
        Object.assign(other, body);
    }),

    "remove a colleague": action(0.3, "DELETE /officers/:id", async (walk) => {
        const manager = aManager(walk);
        const leaver = colleagueOf(walk, manager, "officer", "processor");
        const input = { params: { id: leaver.id }, query: { to: manager.id } };
        await walk.send(manager, "DELETE /officers/:id", input);
        leave(walk, leaver, manager);
    }),

    "remove an officer by a command that is killed after its first loans": action(
        0.2,
        [],
        async (walk) => {
            const officer = walk.pickUser("officer");
            const heir = colleagueOf(walk, officer, "officer");
            walk.note(`${officer.label} leaves their loans to ${heir.label}`);
            await transact(walk.server.services, (tx) =>
                removeOfficer(tx, officer.caller.user.email),
            );
            leave(walk, officer, heir);
        },
    ),

    "add a colleague": action(4, "POST /officers", async (walk) => {
        const wanted = (["officer", "processor"] as const).filter(
            (role) => walk.present(role).length < (role === "officer" ? 2 : 1),
        );
        const role = walk.pick(wanted);
        const kind = role === "officer" ? { nmls: "1234567" } : { processor: true };
        const body = { name: "Robin Vale", email: `staff${walk.step}@example.com`, ...kind };
        const { id } = await walk.send(aManager(walk), "POST /officers", { body });
        const { token, user } = await transact(walk.server.services, async (tx) =>
            startSession(tx, await personOn(tx.db, id), "code"),
        );
        walk.addUser(role, Object.assign(new Caller(walk.server.app, token), { user }));
    }),
} satisfies Actions;
