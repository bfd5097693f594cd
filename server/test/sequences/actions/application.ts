import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS, WHO } from "@mortgage/core/loan/application/steps";
import {
    borrowersOf,
    isDraft,
    isFinished,
    isStaffOn,
    isUnderway,
    lapseLimits,
    seesFinances,
    type Loan,
    type User,
} from "../model";
import { action, NothingToPick, type Actions, type Walk } from "../walk";

const SAVE = "PUT /loans/:id/application/:step";

function answer(walk: Walk, loan: Loan): string {
    return walk.secrets.plant(`an answer on ${loan.label}`, (user) => seesFinances(user, loan));
}

/** The product makes the list, so the model takes it from there. */
export async function learnChecklist(walk: Walk, loan: Loan): Promise<void> {
    const { items } = await walk.read(loan.officer, "GET /loans/:id/conditions", loan.id);
    const ids = items.map(({ id }) => id).sort();
    const hasFiles = (id: string): boolean =>
        loan.files.some(({ delivery }) => delivery.condition?.id === id);
    loan.conditions = loan.conditions.filter(
        ({ id, title }) => ids.includes(id) || title || hasFiles(id),
    );
    for (const id of ids) {
        if (!loan.conditions.some((known) => known.id === id))
            loan.conditions.push({ id, personal: true });
    }
}

async function savedStep(walk: Walk, loan: Loan, step: number) {
    const { items } = await walk.read(loan.officer, "GET /loans/:id/application", loan.id);
    return items[step - 1] as { payload: Record<string, any>; revision: number };
}

export default {
    "start a draft": action(6, "POST /loans", async (walk) => {
        const isBusy = (user: User): boolean =>
            walk.loans.some((loan) => borrowersOf(loan).includes(user) && !isFinished(loan));
        const borrower = walk.pick(walk.present("borrower").filter((user) => !isBusy(user)));
        const { id, officerId } = await walk.send(borrower, "POST /loans", { body: {} });
        const [officer, { agent }] = [walk.userWithId(officerId), borrower];
        const loan: Loan = {
            ...{ id, label: `loan${walk.loans.length + 1}`, status: "draft", shared: false },
            ...{ borrower, officer, agent, estimateMarked: false, paper: [], composers: new Map() },
            ...{ conditions: [], deliveries: [], files: [], messages: [], everNamed: new Set() },
            everyone: new Set([borrower, officer, ...(agent ? [agent] : [])]),
        };
        walk.loans.push(loan);
        walk.focus = walk.sent.at(-1)!.loan = loan;
    }),

    "leave a step unfinished": action(1, SAVE, async (walk) => {
        const loan = walk.pickLoan(isDraft);
        const payload = { accounts: [{ institution: answer(walk, loan) }] };
        await walk.send(loan.borrower, SAVE, { loan, params: { step: "4" }, body: { payload } });
        loan.signed = undefined;
        walk.isPrivate = true;
    }),

    "fill in and sign a draft": action(12, SAVE, async (walk) => {
        const loan = walk.pickLoan((each) => isDraft(each) && !each.signed && !each.coBorrower);
        const shareWithAgent = loan.agent !== undefined && walk.chance(0.8);
        const stillLooking = walk.chance(0.3);
        const application = sampleApplication("salaried", { shareWithAgent, stillLooking });
        application.income.borrower.jobs[0].employer = answer(walk, loan);
        application.assets.accounts[0].institution = answer(walk, loan);
        for (const step of STEPS) {
            const body = { payload: application[STEP_KEYS[step]], complete: true };
            await walk.send(loan.borrower, SAVE, { loan, params: { step: `${step}` }, body });
        }
        Object.assign(loan, { signed: { shareWithAgent }, isJoint: false, invited: undefined });
        walk.isPrivate = true;
    }),

    "each fill in and sign their own part": action(24, SAVE, async (walk) => {
        const loan = walk.pickLoan((each) => isDraft(each) && !each.signed && each.coBorrower);
        const { email } = loan.coBorrower!.caller.user;
        const ticks = WHO.map(() => loan.agent !== undefined && walk.chance(0.8));
        // Each sends a whole application, of which only their own part may count.
        const sent = WHO.map((who, index) => {
            const all = sampleApplication("selfEmployedCouple", { shareWithAgent: ticks[index] });
            all.people.coBorrower!.email = email;
            for (const part of WHO)
                all.statements[part]!.signature += ` ${walk.secrets.plant(
                    `a signature on ${loan.label}`,
                    (user) =>
                        part === who &&
                        seesFinances(user, loan) &&
                        (user === loan[who] || isStaffOn(user, loan)),
                )}`;
            return all;
        });
        for (const step of STEPS) {
            for (const index of walk.chance(0.5) ? [0, 1] : [1, 0]) {
                const body = { payload: sent[index][STEP_KEYS[step]], complete: true };
                const input = { loan, params: { step: `${step}` }, body };
                await walk.send(loan[WHO[index]]!, SAVE, input);
            }
        }
        Object.assign(loan, { signed: { shareWithAgent: ticks[0] }, coShared: ticks[1] });
        walk.isPrivate = true;
    }),

    "start from the last answers": action(1, "POST /loans/:id/application/reuse", async (walk) => {
        const loan = walk.pickLoan(isDraft);
        await walk.attempt(loan.borrower, "POST /loans/:id/application/reuse", { loan }, [
            "no_application",
        ]);
        walk.isPrivate = true;
    }),

    "nudge the other borrower": action(1, "POST /loans/:id/application/nudge", async (walk) => {
        const loan = walk.pickLoan(isDraft);
        await walk.attempt(
            walk.pick(borrowersOf(loan)),
            "POST /loans/:id/application/nudge",
            { loan },
            ["not_joined", "nothing_left", "too_many_attempts"],
        );
        walk.isPrivate = true;
    }),

    submit: action(12, "POST /loans/:id/submit", async (walk) => {
        const loan = walk.pickLoan((each) => isDraft(each) && each.signed);
        await walk.send(walk.pick(borrowersOf(loan)), "POST /loans/:id/submit", { loan, body: {} });
        loan.status = "submitted";
        loan.shared = loan.signed!.shareWithAgent;
        await learnChecklist(walk, loan);
    }),

    "discard a draft": action(1, "DELETE /loans/:id", async (walk) => {
        const loan = walk.pickLoan(isDraft);
        await walk.send(loan.borrower, "DELETE /loans/:id", { loan });
        loan.status = "discarded";
        walk.isPrivate = true;
    }),

    amend: action(3, "POST /loans/:id/amendments", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const change = walk.pick(["price", "program", "pay", "employer", "debt"] as const);
        const step = ({ price: 1, program: 1, pay: 3, employer: 3, debt: 5 } as const)[change];
        const { payload, revision: baseRevision } = await savedStep(walk, loan, step);
        if (change === "pay" && !payload.borrower.jobs[0].pay) throw new NothingToPick();
        // A price that qualifies worse would lapse the limits too.
        if (change === "price") payload.price += payload.purpose === "purchase" ? -1000 : 1000;
        if (change === "program")
            payload.program = payload.program === "fha" ? "conventional30" : "fha";
        if (change === "pay") {
            const [job] = payload.borrower.jobs;
            job[job.kind === "employed" ? "pay" : "profitPerYear"] -= 1000;
        }
        if (change === "employer") payload.borrower.jobs[0].employer = answer(walk, loan);
        if (change === "debt") payload.debts[0].payment += 100;
        const body = { step, payload, baseRevision, note: answer(walk, loan) };
        await walk.send(loan.officer, "POST /loans/:id/amendments", { loan, body });
        if (change !== "price") lapseLimits(loan);
        // Another employer brings a new condition, which the agent sees under a neutral title.
        walk.isPrivate = (change === "pay" || change === "debt") && !loan.limits;
        await learnChecklist(walk, loan);
    }),

    "record verified figures": action(2, "PUT /loans/:id/verified", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const { revision, verified: was } = await walk.read(
            loan.officer,
            "GET /loans/:id/verified",
            loan.id,
        );
        // Each is either far worse than the last, or no worse than anything before it.
        const isWorse = walk.chance(0.4);
        const verified = isWorse
            ? { ...was, debtsPerMonth: (was.debtsPerMonth ?? 0) + 20_000 }
            : { ...was, scores: { borrower: [801, 812, 823] }, funds: (was.funds ?? 900_000) + 1 };
        const body = { verified, baseRevision: revision };
        await walk.send(loan.officer, "PUT /loans/:id/verified", { loan, body });
        walk.isPrivate = !isWorse || !loan.limits;
        if (isWorse) lapseLimits(loan);
    }),

    "look at the SSN": action(1, "POST /loans/:id/application/ssn", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        await walk.send(loan.officer, "POST /loans/:id/application/ssn", { loan, body: {} });
        // Its reply is never kept, so a repeat is another look.
        walk.sent.pop();
        walk.isPrivate = true;
    }),

    "export the application": action(1, [], async (walk) => {
        walk.focus = walk.pickLoan(isUnderway);
        await walk.read(walk.focus.officer, "GET /loans/:id/export/mismo", walk.focus.id);
        walk.isPrivate = true;
    }),
} satisfies Actions;
