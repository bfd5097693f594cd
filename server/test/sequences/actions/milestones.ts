import { follows, isUnderway, type Loan } from "../model";
import { action, type Actions, type Walk } from "../walk";

const EDIT = "PATCH /loans/:id/milestones/:milestoneId";
const REMOVE = "DELETE /loans/:id/milestones/:milestoneId";

function nameOn(walk: Walk, loan: Loan): string {
    return walk.secrets.plant(`a milestone of ${loan.label}`, (user) => follows(user, loan));
}

async function pickMilestone(walk: Walk, loan: Loan): Promise<{ milestoneId: string }> {
    const { items } = await walk.read(loan.officer, "GET /loans/:id/milestones", loan.id);
    return { milestoneId: walk.pick(items.filter(({ isClosing }) => !isClosing).slice(1)).id };
}

export default {
    "add a milestone": action(1, "POST /loans/:id/milestones", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const body = { name: nameOn(walk, loan), order: walk.pick([undefined, 1, 3]) };
        await walk.send(walk.pickStaff(loan), "POST /loans/:id/milestones", { loan, body });
    }),

    "edit a milestone": action(2, EDIT, async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const params = await pickMilestone(walk, loan);
        const body = walk.pick([
            { done: true },
            { done: false },
            { doneOn: walk.server.services.now(-2 * 86_400_000).slice(0, 10) },
            { order: 2 },
            { name: nameOn(walk, loan) },
        ]);
        await walk.send(walk.pickStaff(loan), EDIT, { loan, params, body });
    }),

    "remove a milestone": action(0.5, REMOVE, async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        await walk.send(walk.pickStaff(loan), REMOVE, {
            loan,
            params: await pickMilestone(walk, loan),
        });
    }),
} satisfies Actions;
