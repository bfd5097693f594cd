import { shiftDay } from "@mortgage/core/time/days";
import { isUnderway, seesFinances, type Loan } from "../model";
import { action, NothingToPick, type Actions, type Walk } from "../walk";

async function pickTerms(walk: Walk) {
    const loan = walk.pickLoan(isUnderway);
    const { recorded, today, revision } = await walk.read(
        loan.officer,
        "GET /loans/:id/terms",
        loan.id,
    );
    if (!recorded) throw new NothingToPick();
    walk.isPrivate = true;
    return { loan, today, baseRevision: revision, ...recorded };
}

function secret(walk: Walk, loan: Loan): string {
    return walk.secrets.plant(`the terms of ${loan.label}`, (user) => seesFinances(user, loan));
}

export default {
    "record the terms": action(2, "PUT /loans/:id/terms", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const name = secret(walk, loan);
        const fee = { id: "fee", section: "required", name, amount: walk.step } as const;
        const terms = { rate: walk.pick([6, 6.25]), fees: [fee] };
        walk.isPrivate = true;
        await walk.send(loan.officer, "PUT /loans/:id/terms", {
            loan,
            body: { terms, lockChangeReason: name },
        });
    }),

    "ask to lock, or take that back": action(
        1.5,
        ["POST /loans/:id/lock-request", "DELETE /loans/:id/lock-request"],
        async (walk) => {
            const { loan, terms, request } = await pickTerms(walk);
            const [asker, body] = [loan.borrower, { rate: terms.rate, points: terms.points }];
            if (request) await walk.send(asker, "DELETE /loans/:id/lock-request", { loan });
            else
                await walk.attempt(asker, "POST /loans/:id/lock-request", { loan, body }, [
                    "rate_locked",
                ]);
        },
    ),

    "lock the rate": action(1.5, "PUT /loans/:id/lock", async (walk) => {
        const { loan, terms, today, baseRevision } = await pickTerms(walk);
        const endsOn = shiftDay(today, walk.pick([1, 10, 60]));
        await walk.send(loan.officer, "PUT /loans/:id/lock", {
            loan,
            body: { rate: terms.rate, endsOn, baseRevision, lockChangeReason: secret(walk, loan) },
        });
    }),

    "decline or release a lock": action(
        1,
        ["POST /loans/:id/lock-request/decline", "POST /loans/:id/lock/release"],
        async (walk) => {
            const { loan, request } = await pickTerms(walk);
            await walk.attempt(
                loan.officer,
                request ? "POST /loans/:id/lock-request/decline" : "POST /loans/:id/lock/release",
                { loan, body: { reason: secret(walk, loan) } },
                ["not_locked"],
            );
        },
    ),
} satisfies Actions;
