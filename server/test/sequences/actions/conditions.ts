import { filesOf, follows, isUnderway, seesFinances, waits } from "../model";
import type { Condition, Loan } from "../model";
import { action, type Actions, type Walk } from "../walk";

const EDIT = "PATCH /loans/:id/conditions/:conditionId";
const REMOVE = "DELETE /loans/:id/conditions/:conditionId";

/** An agent reads a title only while it is the title of a condition that is not personal. */
function newTitle(walk: Walk, loan: Loan, condition: Condition): string {
    const title: string = walk.secrets.plant(
        `a condition's title on ${loan.label}`,
        (user) =>
            seesFinances(user, loan) ||
            (follows(user, loan) &&
                loan.conditions.includes(condition) &&
                condition.title === title &&
                !condition.personal),
    );
    return (condition.title = title);
}

function noteToBorrower(walk: Walk, loan: Loan): string {
    return walk.secrets.plant("a condition's note", (user) => seesFinances(user, loan));
}

const dayIn = (walk: Walk, days: number): string =>
    walk.server.services.now(days * 86_400_000).slice(0, 10);

async function clear(walk: Walk, loan: Loan, condition: Condition): Promise<void> {
    const params = { conditionId: condition.id };
    await walk.send(walk.pickStaff(loan), EDIT, { loan, params, body: { status: "cleared" } });
    for (const file of filesOf(loan, condition).filter(waits)) file.status = "accepted";
    Object.assign(condition, { rejectedAt: undefined, lastDecision: "cleared" });
}

export default {
    "ask for a document": action(3, "POST /loans/:id/conditions", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const condition: Condition = { id: "", personal: walk.chance(0.3) };
        const body = {
            title: newTitle(walk, loan, condition),
            note: noteToBorrower(walk, loan),
            personal: condition.personal,
            dueDate: walk.pick([null, dayIn(walk, 1), dayIn(walk, 3)]),
        };
        const { id } = await walk.send(walk.pickStaff(loan), "POST /loans/:id/conditions", {
            loan,
            body,
        });
        loan.conditions.push(Object.assign(condition, { id }));
    }),

    "edit a condition": action(3, EDIT, async (walk) => {
        const loan = walk.pickLoan(
            (each) => isUnderway(each) && each.conditions.some((c) => c.title),
        );
        const condition = walk.pickRecent(loan.conditions.filter(({ title }) => title));
        const body = walk.pick([
            () => ({ title: newTitle(walk, loan, condition) }),
            () => ({ personal: (condition.personal = !condition.personal) }),
            () => ({ dueDate: dayIn(walk, 2) }),
            () => ({ note: noteToBorrower(walk, loan) }),
        ])();
        await walk.send(walk.pickStaff(loan), EDIT, {
            loan,
            params: { conditionId: condition.id },
            body,
        });
        walk.isPrivate = "note" in body || ("title" in body && condition.personal);
    }),

    "clear a condition": action(1, EDIT, async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        await clear(walk, loan, walk.pickRecent(loan.conditions));
    }),

    "clear every condition": action(4, EDIT, async (walk) => {
        const loan = walk.pickLoan(({ status }) => ["approved", "clear_to_close"].includes(status));
        for (const condition of loan.conditions) await clear(walk, loan, condition);
    }),

    "reopen a condition": action(1.5, EDIT, async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const condition = walk.pickRecent(
            loan.conditions.filter((each) => !filesOf(loan, each).some(waits)),
        );
        const params = { conditionId: condition.id };
        await walk.send(walk.pickStaff(loan), EDIT, { loan, params, body: { status: "open" } });
        Object.assign(condition, { rejectedAt: undefined, lastDecision: undefined });
    }),

    "remove a condition": action(1.5, REMOVE, async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const condition = walk.pickRecent(
            loan.conditions.filter((each) => filesOf(loan, each).length === 0),
        );
        await walk.send(walk.pickStaff(loan), REMOVE, {
            loan,
            params: { conditionId: condition.id },
        });
        loan.conditions = loan.conditions.filter((each) => each !== condition);
    }),
} satisfies Actions;
