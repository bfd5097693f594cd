import { DAY, shiftDay, type Day } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { pdfOf } from "../../test/documents";
import { inboxOf, loanIn } from "../../test/loans";
import { serverForFile } from "../../test/server";
import type { SampleLoan } from "../demo/application";
import type { Person } from "../demo/caller";
import { reportOffer, underContract } from "../demo/contracts";
import { advanceLoan } from "../demo/loans";
import { giveConsent } from "../demo/signing";
import { lockRate, recordTerms } from "../demo/terms";
import { moveDates } from "../loan/clocks";
import { loadLoan } from "../loan/store";
import { transact } from "../platform/services";

const server = await serverForFile();

async function loanWithTerms(options?: SampleLoan) {
    const team = await loanIn(server, "processing", options);
    const { officer, params, id } = team;
    await recordTerms(officer, id, { rate: 6.5 });
    const read = () => officer.call("GET /loans/:id/terms", { params });
    const { today } = await read();
    return {
        ...team,
        today,
        read,
        recorded: async () => (await read()).recorded!,
        needs: async () => (await officer.call("GET /loans/:id/overview", { params })).loan.needs,
        timeline: () => officer.call("GET /loans/:id/timeline", { params }),
        closeOn: (closingDate: Day) =>
            transact(server.services, async (tx) =>
                moveDates(tx, (await loadLoan(tx, id))!, { closingDate }),
            ),
        give: (kind: "loan_estimate" | "closing_disclosure", sentOn = today) =>
            officer.call("POST /loans/:id/disclosures", {
                params,
                body: { kind, by: "hand", sentOn },
            }),
    };
}

async function titles(person: Person, about: RegExp): Promise<string[]> {
    return (await inboxOf(person)).map(({ title }) => title).filter((title) => about.test(title));
}

test("the figures follow the application and the closing date, and say what was amended", async () => {
    const { officer, borrower, id, params, read, recorded, needs, closeOn } = await loanWithTerms();
    const first = await read();
    expect((await borrower.call("GET /loans/:id/home", { params })).terms).toMatchObject({
        ...{ payment: 2802.5, cashToClose: 45_037.41, lockState: "floating" },
    });
    expect((await borrower.call("GET /loans/:id/terms", { params })).starting).toBeNull();

    const year = new Date().getFullYear() + 1;
    await closeOn(`${year}-03-30`);
    const interest = (await recorded()).figures.costs.find((cost) => cost.id === "interest");
    expect(interest?.detail).toBe(`$61.75 a day for 2 days from Mar 30, ${year}`);

    const { items } = await officer.call("GET /loans/:id/application", { params });
    const payload = { ...items[0].payload, downPayment: 76_000 };
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 1, payload } });
    expect(await recorded()).toMatchObject({
        amended: ["the loan amount from $342,000 to $304,000"],
        figures: { loanAmount: 304_000, mortgageInsuranceMonths: 0 },
    });
    expect(await needs()).toContain("terms");
    const body = { terms: first.recorded!.terms, baseRevision: first.revision };
    const stale = await officer.attempt("PUT /loans/:id/terms", { params, body });
    expect(stale.json().code).toBe("changed");

    await recordTerms(officer, id);
    expect((await recorded()).amended).toEqual([]);
    expect(await needs()).not.toContain("terms");
    // The same save again, as after a lost reply.
    const { revision } = await read();
    expect(await officer.call("PUT /loans/:id/terms", { params, body })).toEqual({ revision });
});

test("qualifying takes the loan's own rate and costs, and letter limits do not lapse for them", async () => {
    const { officer, borrower, id, params, recorded } = await loanWithTerms();
    await officer.call("PATCH /loans/:id", { params, body: { letterMaxPrice: 400_000 } });
    await recordTerms(officer, id, { rate: 9.875, taxPerYear: 9000, mortgageInsuranceRate: 0.3 });
    const { figures } = await recorded();
    expect(await borrower.call("GET /loans/:id/qualification", { params })).toMatchObject({
        estimate: { rate: 9.875, total: figures.payment },
        fundsNeeded: figures.cashToClose,
    });
    expect((await officer.call("GET /loans/:id/letter-limits", { params })).lapsed).toBe(false);
});

test("a request names the rate that was seen, and can be taken back, declined or confirmed", async () => {
    const { officer, borrower, id, params, today, recorded, needs } = await loanWithTerms();
    const ask = (rate: number) =>
        borrower.attempt("POST /loans/:id/lock-request", { params, body: { rate } });
    const confirm = (askedAt: string) =>
        officer.attempt("PUT /loans/:id/lock", {
            params,
            body: { rate: 6.625, endsOn: shiftDay(today, 30), askedAt },
        });
    expect((await ask(6.25)).json().message).toBe("The rate is now 6.5%.");
    await ask(6.5);
    expect(await needs()).toContain("lockRequest");
    const { askedAt } = (await recorded()).request!;
    await borrower.call("DELETE /loans/:id/lock-request", { params });
    expect(await needs()).not.toContain("lockRequest");
    expect((await confirm(askedAt)).json().code).toBe("request_gone");

    await ask(6.5);
    const reason = "There is no contract yet.";
    await officer.call("POST /loans/:id/lock-request/decline", { params, body: { reason } });
    expect(await recorded()).toMatchObject({ request: null, declinedFor: reason });

    await ask(6.5);
    await recordTerms(officer, id, { rate: 6.625 });
    const { request } = await recorded();
    expect(request?.rate).toBe(6.5);
    await confirm(request!.askedAt);
    expect((await confirm(request!.askedAt)).statusCode).toBe(200);
    expect((await inboxOf(borrower))[0].body).toBe("The request was for 6.5%.");
    expect(await recorded()).toMatchObject({ declinedFor: null, summary: { lockState: "locked" } });
    expect((await ask(6.625)).json().code).toBe("rate_locked");
});

test("a locked rate, its points and its days change only with a reason that the borrower reads", async () => {
    const { officer, borrower, id, params, today, recorded } = await loanWithTerms();
    await lockRate(officer, id, 30);
    const { terms } = await recorded();
    const endsOn = shiftDay(today, 30);
    for (const change of [{ rate: 6.75 }, { points: 1 }]) {
        const body = { terms: { ...terms, ...change } };
        const refused = await officer.attempt("PUT /loans/:id/terms", { params, body });
        expect(refused.json().code).toBe("rate_locked");
    }
    for (const change of [{ rate: 6.75 }, { points: 1 }, { endsOn: today }]) {
        const body = { rate: 6.5, endsOn, ...change };
        const refused = await officer.attempt("PUT /loans/:id/lock", { params, body });
        expect(refused.json().code).toBe("rate_locked");
    }
    await officer.call("PUT /loans/:id/terms", {
        params,
        body: { terms: { ...terms, rate: 6.25 }, lockChangeReason: "Rates fell." },
    });
    expect((await inboxOf(borrower)).map(({ body }) => body)).toContainEqual(
        expect.stringMatching(/^It was 6.5% until .* Rates fell.$/),
    );
    expect((await recorded()).summary).toMatchObject({ rate: 6.25, lockEndsOn: endsOn });
});

test("a lock that is too short is raised once, whichever date moved, and an agent learns nothing", async () => {
    const { officer, borrower, agent, id, params, today, needs, closeOn } = await loanWithTerms();
    await closeOn(shiftDay(today, 40));
    const seen = () =>
        Promise.all([
            agent.call("GET /loans/:id/home", { params }),
            agent.call("GET /loans/:id/timeline", { params }),
            agent.call("GET /notifications", { query: {} }),
        ]);
    const before = await seen();
    await lockRate(officer, id, 30);
    expect(await needs()).toContain("lockTooShort");
    await lockRate(officer, id, 40);
    expect(await needs()).not.toContain("lockTooShort");
    const after = await seen();
    expect([after[0], after[1].lockEndsOn, after[2]]).toEqual([before[0], null, before[2]]);

    for (const days of [41, 42]) {
        await server.advance(120_000);
        await closeOn(shiftDay(today, days));
    }
    expect(await needs()).toContain("lockTooShort");
    for (const person of [borrower, officer])
        expect(await titles(person, /before the loan can close/)).toHaveLength(2);
    expect((await borrower.call("GET /loans/:id/home", { params })).terms?.lockTooShort).toBe(true);
});

test("a lock makes a revised estimate due until a disclosure follows it", async () => {
    const { officer, id, params, today, needs, timeline, give } = await loanWithTerms();
    await give("loan_estimate");
    await lockRate(officer, id);
    await give("loan_estimate", shiftDay(today, -1));
    expect((await timeline()).revisedEstimateDue).not.toBeNull();
    expect(await needs()).toContain("revisedEstimate");
    const { sendingId } = await give("loan_estimate", (await timeline()).today);
    await lockRate(officer, id, 60);
    expect((await timeline()).revisedEstimateDue).toBeNull();
    await officer.call("DELETE /loans/:id/disclosures/:sendingId", {
        params: { ...params, sendingId },
    });
    expect(await needs()).toContain("revisedEstimate");
});

test("each disclosure keeps the figures that it went out with, and closing freezes them all", async () => {
    const { officer, borrower, id, params } = await loanIn(server, "processing");
    const send = async (notice: "loan_estimate" | "closing_disclosure") =>
        officer.call("POST /documents", { form: { loanId: id, notice, file: await pdfOf() } });
    const read = () => borrower.call("GET /loans/:id/terms", { params });
    await giveConsent(borrower, id);
    await send("loan_estimate");
    await recordTerms(officer, id, { rate: 6 });
    const revised = await send("loan_estimate");
    await recordTerms(officer, id, { rate: 7 });
    const { disclosed } = await read();
    expect(disclosed.map(({ figures }) => figures?.rate)).toEqual([undefined, 6]);
    expect(disclosed[1].sendingId).toBe(revised.id);

    const { today: sentOn } = await read();
    const paper = { kind: "loan_estimate", by: "hand", sentOn } as const;
    await officer.call("POST /loans/:id/disclosures", { params, body: paper });
    await server.advance(15 * DAY);
    await lockRate(officer, id, 10);
    await advanceLoan(officer, id, "closed");
    const closed = await read();
    expect(closed.disclosed.find(({ kind }) => kind === "closing_disclosure")?.figures?.rate).toBe(
        7,
    );
    await server.advance(20 * DAY);
    await server.runJobs();
    expect(await read()).toEqual(closed);
    expect(await titles(borrower, /lock end/)).toEqual([]);
    const body = { terms: { rate: 5 } };
    expect((await officer.attempt("PUT /loans/:id/terms", { params, body })).statusCode).toBe(409);
});

test("paper keeps the figures of its own day, and closing points out a change since", async () => {
    const { officer, id, params, today, read, give } = await loanWithTerms();
    await server.advance(3 * DAY);
    await recordTerms(officer, id, { rate: 7 });
    await give("loan_estimate", shiftDay(today, -2));
    await give("closing_disclosure", shiftDay(today, 1));
    const isOutdated = async () =>
        /corrected one is due/.test(
            (await officer.call("GET /loans/:id/closing/checks", { params })).cautions.join(),
        );
    expect(await isOutdated()).toBe(true);
    await officer.call("POST /loans/:id/disclosures", {
        params,
        body: {
            kind: "closing_disclosure",
            by: "mail",
            sentOn: shiftDay(today, 1),
            hasTodaysTerms: true,
        },
    });
    expect(await isOutdated()).toBe(false);
    expect((await read()).disclosed.map(({ figures }) => figures?.rate)).toEqual([6.5, 6.5, 7]);
    const then = await officer.call("GET /loans/:id/terms", { params, query: { on: today } });
    expect(then.recorded?.figures.rate).toBe(6.5);
});

test("nothing is compared with the disclosures for a home that the loan has left", async () => {
    const { officer, id, params, read } = await loanWithTerms();
    const form = { loanId: id, notice: "closing_disclosure", file: await pdfOf() } as const;
    await officer.call("POST /documents", { form });
    const { items } = await officer.call("GET /loans/:id/application", { params });
    const payload = { ...items[0].payload, address: null };
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 1, payload } });
    expect((await read()).disclosed).toEqual([]);
});

test.each(["falls through", "gives way to another"])(
    "a lock ends when its contract %s, and not on the agent's word alone",
    async (how) => {
        const loan = await loanWithTerms({ stillLooking: true });
        const { officer, borrower, agent, id, params } = loan;
        const lockState = async () => (await loan.recorded()).summary.lockState;
        await underContract(loan, id);
        await lockRate(officer, id);
        const address = { street: "9 Pecan Ct", city: "Tulsa", state: "OK", zip: "74103" };
        const body = { reason: "Inspection" };
        if (how === "falls through")
            await agent.call("POST /loans/:id/contract/end", { params, body });
        else await reportOffer(agent, id, { address });
        expect(await lockState()).toBe("locked");
        await officer.call("POST /loans/:id/contract/accept", { params });
        expect(await lockState()).toBe("floating");
        expect(await titles(borrower, /no longer locked/)).toHaveLength(1);
        expect(await titles(agent, /lock/)).toEqual([]);
    },
);

test("both are reminded before a lock ends, and told when it has", async () => {
    const { officer, borrower, id, recorded, needs } = await loanWithTerms();
    await lockRate(officer, id, 20);
    async function after(days: number) {
        await server.advance(days * DAY);
        await server.runJobs();
        return Promise.all([borrower, officer].map((one) => titles(one, /rate lock end/)));
    }
    expect((await after(13)).flat()).toHaveLength(0);
    expect((await after(4)).flat()).toHaveLength(2);
    expect((await after(1)).flat()).toHaveLength(2);
    expect((await after(5))[0][0]).toMatch(/^Your rate lock ended/);
    expect((await recorded()).summary.lockState).toBe("ended");
    expect(await needs()).toContain("lockEnded");

    await recordTerms(officer, id, { rate: 7 });
    expect((await recorded()).summary).toMatchObject({ lockState: "floating", lockEndsOn: null });
    expect(await needs()).not.toContain("lockEnded");
});
