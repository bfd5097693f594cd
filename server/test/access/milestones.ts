import { submittedLoan } from "../../src/demo/application";
import { onLoan, type AccessCases, type World } from "./cases";

async function lastMilestone({ borrower }: World) {
    const { id } = await submittedLoan(borrower);
    const { items } = await borrower.call("GET /loans/:id/milestones", { params: { id } });
    return { params: { id, milestoneId: items.at(-1)!.id }, body: { name: "Appraisal" } };
}

export default {
    "GET /loans/:id/milestones": {
        ...onLoan("borrower", "agent", "officer"),
        prepare: async (world) => ({ params: (await lastMilestone(world)).params }),
    },
    "POST /loans/:id/milestones": { ...onLoan("officer"), prepare: lastMilestone },
    "PATCH /loans/:id/milestones/:milestoneId": { ...onLoan("officer"), prepare: lastMilestone },
    "DELETE /loans/:id/milestones/:milestoneId": {
        ...onLoan("officer"),
        prepare: async (world) => ({ params: (await lastMilestone(world)).params }),
    },
} satisfies AccessCases;
