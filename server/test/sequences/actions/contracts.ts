import { shiftDay } from "@mortgage/core/time/days";
import type { LoanContracts } from "@mortgage/core/api/contracts";
import { expect } from "vitest";
import { OFFERED_HOME } from "../../../src/demo/contracts";
import { isStaffOn, follows, isUnderway, membersOf, seesFinances, type Loan } from "../model";
import { action, type Actions, type Walk } from "../walk";
import { learnChecklist } from "./application";

function contractsOf(walk: Walk, loan: Loan): Promise<LoanContracts> {
    return walk.read(loan.officer, "GET /loans/:id/contract", loan.id);
}

async function pickContracts(
    walk: Walk,
    fits: (contracts: LoanContracts) => unknown,
): Promise<LoanContracts & { loan: Loan }> {
    const found = [];
    for (const loan of walk.loans.filter((each) => isUnderway(each) && follows(each.officer, each)))
        found.push({ loan, ...(await contractsOf(walk, loan)) });
    return walk.pick(found.filter(fits));
}

function words(walk: Walk, loan: Loan): string {
    return walk.secrets.plant("words on a contract", (user) => follows(user, loan));
}

/** Whether a home keeps the limits is for the qualifying tests, so the model takes it from the product. */
async function learnOutcome(walk: Walk, loan: Loan): Promise<void> {
    await learnChecklist(walk, loan);
    const { lapsed } = await walk.read(loan.officer, "GET /loans/:id/letter-limits", loan.id);
    if (loan.limits) loan.limits.lapsed = lapsed;
    const { current, applied } = await contractsOf(walk, loan);
    const { closingDate } = await walk.read(loan.officer, "GET /loans/:id", loan.id);
    expect(applied?.address).toEqual(current?.address);
    expect(closingDate).toBe(current?.closingDate ?? null);
    if (current) return;
    // The next home needs disclosures of its own.
    Object.assign(loan, { estimateMarked: false, paper: [] });
    for (const file of loan.files) file.notice &&= "other";
}

export default {
    "report an offer or a change": action(3, "POST /loans/:id/contract", async (walk) => {
        const { loan, applied } = await pickContracts(walk, () => true);
        const sender = walk.pick(membersOf(loan));
        const { today } = await walk.read(sender, "GET /loans/:id/timeline", loan.id);
        const body = {
            address: applied?.address ?? OFFERED_HOME,
            price: walk.pick([380_000, 400_000]),
            downPayment: 80_000,
            closingDate: shiftDay(today, walk.pick([400, 414])),
            earnestMoney: 5000,
            titleCompany: words(walk, loan),
        };
        await walk.send(sender, "POST /loans/:id/contract", { loan, body });
        const shown = await walk.read(sender, "GET /loans/:id/contract", loan.id);
        expect(shown.waiting).toMatchObject(body);
        if (!seesFinances(sender, loan)) expect(shown.applied).toBeNull();
    }),

    "accept a contract": action(4, "POST /loans/:id/contract/accept", async (walk) => {
        const { loan } = await pickContracts(walk, ({ waiting }) => waiting);
        await walk.send(walk.pickStaff(loan), "POST /loans/:id/contract/accept", {
            loan,
            body: {},
        });
        await learnOutcome(walk, loan);
    }),

    "decline a contract": action(0.7, "POST /loans/:id/contract/decline", async (walk) => {
        const { loan } = await pickContracts(walk, ({ waiting }) => waiting);
        const body = { reason: words(walk, loan) };
        await walk.send(walk.pickStaff(loan), "POST /loans/:id/contract/decline", { loan, body });
    }),

    "take an offer back": action(0.7, "POST /loans/:id/contract/withdraw", async (walk) => {
        const { loan } = await pickContracts(walk, ({ waiting }) => waiting);
        await walk.send(loan.borrower, "POST /loans/:id/contract/withdraw", { loan, body: {} });
    }),

    "say that a contract fell through": action(
        1.5,
        "POST /loans/:id/contract/end",
        async (walk) => {
            const { loan } = await pickContracts(walk, ({ current }) => current);
            const sender = walk.pick(membersOf(loan));
            const body = { reason: words(walk, loan) };
            await walk.send(sender, "POST /loans/:id/contract/end", { loan, body });
            if (isStaffOn(sender, loan)) await learnOutcome(walk, loan);
        },
    ),
} satisfies Actions;
