import { DAY, shiftDay } from "@mortgage/core/time/days";
import { isUnderway, seesFinances } from "../model";
import { action, type Actions } from "../walk";

const KINDS = ["loan_estimate", "closing_disclosure"] as const;

export default {
    "arrange the closing": action(2, "PUT /loans/:id/closing", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const { today } = await walk.read(loan.officer, "GET /loans/:id/timeline", loan.id);
        const bring = walk.secrets.plant("what to bring", (user) => seesFinances(user, loan));
        const closingDate = shiftDay(today, walk.pick([2, 20]));
        const body = { closingDate, time: walk.pick(["10:00", null]), place: "Elm Street", bring };
        await walk.send(walk.pickStaff(loan), "PUT /loans/:id/closing", { loan, body });
    }),

    "record a disclosure on paper": action(3, "POST /loans/:id/disclosures", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const kind = walk.pick(KINDS.filter((one) => !loan.paper.some((has) => has.kind === one)));
        const sentOn = walk.server.services.now(-30 * DAY).slice(0, 10);
        const body = { kind, by: "hand", sentOn } as const;
        const given = await walk.send(walk.pickStaff(loan), "POST /loans/:id/disclosures", {
            loan,
            body,
        });
        loan.paper.push({ kind, ...given });
    }),

    // Only a walk to the closing takes it, by name.
    "give a new Closing Disclosure and wait": action(
        Number.EPSILON,
        "POST /loans/:id/disclosures",
        async (walk) => {
            const loan = walk.pickLoan((each) => isUnderway(each) && each.paper.length === 2);
            const { today } = await walk.read(loan.officer, "GET /loans/:id/timeline", loan.id);
            const body = { kind: "closing_disclosure", by: "hand", sentOn: today } as const;
            await walk.send(walk.pickStaff(loan), "POST /loans/:id/disclosures", { loan, body });
            walk.day += 15;
            await walk.server.advance(15 * DAY);
        },
    ),

    "take that record back": action(
        0.5,
        "DELETE /loans/:id/disclosures/:sendingId",
        async (walk) => {
            const loan = walk.pickLoan((each) => isUnderway(each) && each.paper.length > 0);
            const { sendingId } = loan.paper.pop()!;
            await walk.send(walk.pickStaff(loan), "DELETE /loans/:id/disclosures/:sendingId", {
                loan,
                params: { sendingId },
            });
        },
    ),
} satisfies Actions;
