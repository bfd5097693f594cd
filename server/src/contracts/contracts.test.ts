import { DAY, shiftDay } from "@mortgage/core/time/days";
import { describe, expect, test } from "vitest";
import { pdfOf } from "../../test/documents";
import { inboxOf, loanIn } from "../../test/loans";
import { serverForFile } from "../../test/server";
import type { SampleLoan } from "../demo/application";
import { OFFERED_HOME, reportOffer, underContract } from "../demo/contracts";

const server = await serverForFile();
const OTHER_HOME = { street: "9 Pecan Ct", city: "Tulsa", state: "OK", zip: "74103" };
const OF_THE_HOME = ["Purchase contract", "Proof of earnest money", "Homeowner's insurance"];
const ACCEPT = "POST /loans/:id/contract/accept";
const END = "POST /loans/:id/contract/end";

async function searching(options: SampleLoan = { stillLooking: true }) {
    const team = await loanIn(server, "processing", options);
    const { officer, params } = team;
    const { today } = await officer.call("GET /loans/:id/contract", { params });
    const conditions = async () =>
        (await officer.call("GET /loans/:id/conditions", { params })).items;
    return {
        ...team,
        today,
        conditions,
        titles: async () => (await conditions()).map(({ title }) => title),
        accept: (offerId?: string) => officer.call(ACCEPT, { params, body: { offerId } }),
        contracts: (who = officer) => who.call("GET /loans/:id/contract", { params }),
        overview: async () => (await officer.call("GET /loans/:id/overview", { params })).loan,
        application: () => officer.call("GET /loans/:id/application", { params }),
        giveEstimate: () =>
            officer.call("POST /loans/:id/disclosures", {
                params,
                body: { kind: "loan_estimate", by: "hand", sentOn: today },
            }),
        upload: async (pages: number, who = team.agent) =>
            who.call("POST /documents", { form: { loanId: team.id, file: await pdfOf(pages) } }),
    };
}

describe("an accepted offer", () => {
    test("waits, starts the clock, and one tap amends, files, asks and dates", async () => {
        const loan = await searching();
        const { agent, borrower, officer, id, today } = loan;
        const file = await loan.upload(24);
        const terms = {
            price: 390_000,
            downPayment: 39_000,
            earnestMoney: 4000,
            sellerCredit: 2500,
        };
        await reportOffer(agent, id, { ...terms, documentIds: [file.id] });
        const waiting = await loan.overview();
        expect(waiting).toMatchObject({ closingDate: null, estimateDue: expect.any(String) });
        expect(waiting.needs).toContain("contract");
        expect((await inboxOf(officer))[0].title).toBe("The seller accepted the offer");

        await officer.call(ACCEPT, { params: { id } });
        const { items, amendments } = await loan.application();
        expect(amendments).toHaveLength(1);
        expect(items[0].payload).toMatchObject({ address: OFFERED_HOME, price: 390_000 });
        expect(items[3].payload).toMatchObject({ earnestMoney: 4000, sellerCredit: 2500 });
        const accepted = await loan.overview();
        expect(accepted).toMatchObject({ amount: 351_000, closingDate: shiftDay(today, 30) });
        expect(accepted.needs).not.toContain("contract");
        expect(await loan.titles()).toEqual(expect.arrayContaining(OF_THE_HOME));
        expect(await loan.conditions()).toContainEqual(
            expect.objectContaining({ title: "Purchase contract", status: "submitted", pages: 0 }),
        );
        for (const person of [borrower, agent]) {
            const titles = (await inboxOf(person)).map(({ title }) => title);
            expect(titles).toContain("The contract is on the loan");
        }
        expect((await officer.attempt(ACCEPT, { params: { id } })).statusCode).toBe(409);
    });

    test("gets a message at each field at fault", async () => {
        const { agent, params, today } = await searching();
        const good = { address: OFFERED_HOME, price: 3e5, downPayment: 3e4, closingDate: today };
        for (const bad of [
            { closingDate: shiftDay(today, -2) },
            { financingDate: shiftDay(today, 1) },
            { financingDate: shiftDay(today, -350) },
            { downPayment: 3e5 },
            { earnestMoney: 300_001 },
            { sellerCredit: 300_001 },
            { letterId: "another" },
        ]) {
            const body = { ...good, closingDate: today, ...bad };
            const reply = await agent.attempt("POST /loans/:id/contract", { params, body });
            expect(Object.keys(reply.json().fields)).toEqual(Object.keys(bad));
        }
    });

    test("keeps the disclosures only if it is for the application's home", async () => {
        for (const terms of [{}, { address: OTHER_HOME }]) {
            const loan = await searching({});
            await loan.giveEstimate();
            await underContract(loan, loan.id, terms);
            expect((await loan.overview()).needs.includes("estimate")).toBe("address" in terms);
        }
    });

    test("is not taken for a refinance", async () => {
        const { borrower, id } = await searching({ sample: "vaRefinance" });
        await expect(reportOffer(borrower, id, { downPayment: 0 })).rejects.toThrow(/refinance/);
    });

    test("gives an agent nothing of the application or of another's files", async () => {
        const loan = await searching({ sample: "selfEmployedCouple" });
        expect((await loan.contracts(loan.borrower)).applied).toMatchObject({ earnestMoney: 5000 });
        expect((await loan.contracts(loan.agent)).applied).toBeNull();
        const documentIds = [(await loan.upload(1, loan.borrower)).id];
        await expect(reportOffer(loan.agent, loan.id, { documentIds })).rejects.toThrow(/file/);

        const { address } = (await loan.contracts()).applied!;
        const before = await loan.titles();
        await reportOffer(loan.agent, loan.id, { address, price: 9_000_000 });
        await loan.accept();
        expect((await loan.contracts(loan.agent)).current!.earnestMoney).toBeNull();
        expect((await loan.application()).items[3].payload.earnestMoney).toBe(5000);
        expect(await loan.titles()).toEqual(before);
    });

    test("that was corrected is not accepted unseen, and keeps its file", async () => {
        const loan = await searching();
        const { revision } = await loan.contracts();
        const documentIds = [(await loan.upload(2)).id];
        const first = await reportOffer(loan.agent, loan.id, { documentIds });
        await expect(reportOffer(loan.borrower, loan.id, { revision })).rejects.toThrow(/changed/);
        const second = await reportOffer(loan.borrower, loan.id, { price: 401_000 });
        await expect(loan.accept(first.id)).rejects.toThrow(/Check it again/);
        await loan.officer.call("POST /documents/:id/review", {
            params: { id: documentIds[0] },
            body: { decision: "accept" },
        });
        expect(await loan.accept(second.id)).toMatchObject({ price: 401_000, documentIds });
        expect(await loan.conditions()).toContainEqual(
            expect.objectContaining({ title: "Purchase contract", status: "cleared", pages: 2 }),
        );
    });

    test("keeps the clock when declined, and the next home has a clock of its own", async () => {
        const loan = await searching();
        const { params } = loan;
        await reportOffer(loan.agent, loan.id);
        const body = { reason: "It is not signed" };
        await loan.officer.call("POST /loans/:id/contract/decline", { params, body });
        expect((await inboxOf(loan.agent))[0].body).toContain(body.reason);
        expect((await loan.overview()).needs).toEqual(["estimate"]);
        await loan.giveEstimate();
        await reportOffer(loan.agent, loan.id);
        await loan.agent.call("POST /loans/:id/contract/withdraw", { params });
        expect((await loan.overview()).needs).toEqual([]);
        await reportOffer(loan.agent, loan.id, { address: OTHER_HOME });
        expect((await loan.overview()).needs).toEqual(["contract", "estimate"]);
    });
});

describe("a contract that stands", () => {
    test("changes only in what is proposed, and at once for the officer", async () => {
        const loan = await searching();
        const { officer, params, today } = loan;
        const { price, downPayment } = await underContract(loan, loan.id, { sellerCredit: 900 });
        const payload = { ...(await loan.application()).items[0].payload, downPayment: 99_000 };
        await officer.call("POST /loans/:id/amendments", { params, body: { step: 1, payload } });
        await expect(reportOffer(loan.agent, loan.id, { downPayment })).rejects.toThrow(/already/);

        const closingDate = shiftDay(today, 45);
        const change = await reportOffer(loan.agent, loan.id, { downPayment, closingDate });
        expect(change).toMatchObject({
            kind: "change",
            changed: ["closingDate"],
            sellerCredit: 900,
        });
        await loan.accept();
        expect(await loan.overview()).toMatchObject({ closingDate, downPayment: 99_000 });

        const cut = {
            downPayment,
            closingDate,
            price: price - 5000,
            sellerCredit: null,
            accept: true,
        };
        await expect(reportOffer(loan.agent, loan.id, cut)).rejects.toThrow(/403/);
        expect(await reportOffer(officer, loan.id, cut)).toMatchObject({ status: "accepted" });
        expect((await loan.overview()).price).toBe(price - 5000);
        expect((await loan.application()).items[3].payload.sellerCredit).toBeUndefined();
        expect((await loan.contracts()).earlier.map(({ price: was }) => was)).toEqual([
            price,
            price,
        ]);
    });

    test("falls through: the search resumes, and a later one starts afresh", async () => {
        const loan = await searching();
        const { agent, officer, params } = loan;
        const limits = { letterMaxPrice: 450_000, letterMinDown: 20_000 };
        await officer.call("PATCH /loans/:id", { params, body: limits });
        const before = await loan.titles();
        const documentIds = [(await loan.upload(1)).id];
        await underContract(loan, loan.id, { earnestMoney: 4000, documentIds });
        await loan.giveEstimate();

        await agent.call(END, { params, body: { reason: "The roof" } });
        expect((await loan.overview()).needs).toContain("contract");
        expect(await loan.accept()).toMatchObject({ status: "fell_through", reason: "The roof" });
        expect((await loan.application()).items[0].payload.address).toBeNull();
        const resumed = { closingDate: null, financingDate: null, estimateDue: null };
        expect(await loan.overview()).toMatchObject({ ...resumed, needs: ["documents"] });
        expect((await loan.titles()).sort()).toEqual([...before, "Purchase contract"].sort());
        const body = { price: 400_000, downPayment: 80_000 };
        expect((await agent.call("POST /loans/:id/letters", { params, body })).status).toBe(
            "issued",
        );

        await underContract(loan, loan.id);
        expect(await loan.titles()).toContain("Purchase contract (2)");
        expect((await loan.overview()).needs).toContain("estimate");
        expect((await loan.contracts(agent)).earlier).toMatchObject([{ status: "fell_through" }]);
    });

    test("ends when an amendment takes its home away", async () => {
        const loan = await searching({});
        await underContract(loan, loan.id);
        await reportOffer(loan.borrower, loan.id, { price: 401_000 });
        const payload = { ...(await loan.application()).items[0].payload, address: null };
        const body = { step: 1, payload } as const;
        await loan.officer.call("POST /loans/:id/amendments", { params: loan.params, body });
        expect(await loan.contracts()).toMatchObject({ current: null, waiting: null });
        expect(await loan.overview()).toMatchObject({ closingDate: null, needs: [] });
    });

    test("gives way to another home, whose clock runs from the day that it arrived", async () => {
        const loan = await searching();
        await underContract(loan, loan.id, { earnestMoney: 4000 });
        const { payload } = (await loan.application()).items[0];
        await loan.officer.call("POST /loans/:id/amendments", {
            params: loan.params,
            body: {
                step: 1,
                payload: { ...payload, hoaPerMonth: 90, area: { state: "TX", county: "453" } },
            },
        });
        await loan.giveEstimate();
        await reportOffer(loan.agent, loan.id, { address: OTHER_HOME });
        await server.advance(12 * DAY);
        await loan.accept();
        const { items } = await loan.application();
        expect([items[0].payload.area, items[0].payload.hoaPerMonth]).toEqual([
            { state: "OK" },
            undefined,
        ]);
        expect(items[3].payload.earnestMoney).toBe(0);
        const { estimateDue, today } = await loan.overview();
        expect(estimateDue! < today).toBe(true);
        expect((await loan.contracts()).earlier).toMatchObject([{ status: "fell_through" }]);
    });
});

test("the officer is told that a letter which names a property may start the clock", async () => {
    const { agent, officer, params } = await searching();
    const body = { price: 4e5, downPayment: 8e4, address: OFFERED_HOME };
    await agent.call("POST /loans/:id/letters", { params, body });
    expect((await inboxOf(officer))[0].body).toContain("Loan Estimate");
    expect((await inboxOf(agent))[0].body).not.toContain("Loan Estimate");
});
