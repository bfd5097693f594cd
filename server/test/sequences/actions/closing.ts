import { isUnderway } from "../model";
import { action, type Actions } from "../walk";

const KINDS = ["loan_estimate", "closing_disclosure"] as const;

export default {
    "record a disclosure on paper": action(3, "POST /loans/:id/disclosures", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const kind = walk.pick(KINDS.filter((one) => !loan.paper.some((has) => has.kind === one)));
        const body = { kind, by: "hand", sentOn: "2025-06-02" } as const;
        const given = await walk.send(loan.officer, "POST /loans/:id/disclosures", { loan, body });
        loan.paper.push({ kind, ...given });
    }),

    "take that record back": action(
        0.5,
        "DELETE /loans/:id/disclosures/:sendingId",
        async (walk) => {
            const loan = walk.pickLoan((each) => isUnderway(each) && each.paper.length > 0);
            const { sendingId } = loan.paper.pop()!;
            await walk.send(loan.officer, "DELETE /loans/:id/disclosures/:sendingId", {
                loan,
                params: { sendingId },
            });
        },
    ),
} satisfies Actions;
