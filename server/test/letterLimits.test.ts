import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { DAY } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { submittedLoan } from "../src/demo/application";
import type { Person } from "../src/demo/caller";
import { transact } from "../src/platform/services";
import { removeOfficer } from "../src/workflows/team/staff";
import { loanWithLimits } from "./letters";
import { newTeam, serverForFile } from "./server";

const server = await serverForFile();
const UNCONFIRMED = {
    status: "requested",
    message: "The limits have yet to be confirmed.",
};

async function setUp() {
    const team = await newTeam(server);
    const { params, ask } = await loanWithLimits(team);
    const heir = await server.person("officer", { name: "Robin Vale" });
    return {
        ...team,
        params,
        ask,
        heir,
        handOver: (from: Person, to: Person) =>
            from.call("POST /loans/:id/handover", { params, body: { officerId: to.user.id } }),
        reread: (letter: { id: string }) => team.agent.call("GET /letters/:id", { params: letter }),
    };
}

test("a waiting request gives today's reason, and is issued once processing and limits cover it", async () => {
    const { borrower, officer } = await newTeam(server);
    const params = { id: (await submittedLoan(borrower)).id };
    const asked = await borrower.call("POST /loans/:id/letters", {
        params,
        body: { price: 380_000, downPayment: 38_000 },
    });
    const after = async (body: object) => {
        await officer.call("PATCH /loans/:id", { params, body });
        return borrower.call("GET /letters/:id", { params: asked });
    };
    expect(asked.message).toBe("The loan isn't in processing yet.");
    expect((await after({ status: "processing" })).message).toBe(
        "No limits for instant letters are set.",
    );
    expect((await after({ letterMaxPrice: 350_000 })).message).toBe(
        "The price is above the approved $350,000.",
    );
    expect(await after({ letterMaxPrice: 380_000 })).toMatchObject({
        standing: "valid",
        message: null,
        approvedByName: officer.user.name,
    });
});

test("a loan reads as pre-approved only while its limits stand", async () => {
    const { borrower, officer, heir, params, handOver } = await setUp();
    const shown = async () =>
        (await borrower.call("GET /loans/:id/home", { params })).preApprovedUpTo;
    expect(await shown()).toBe(400_000);
    await handOver(officer, heir);
    expect(await shown()).toBeNull();
    await heir.call("PATCH /loans/:id", { params, body: { letterMaxPrice: 425_000 } });
    expect((await heir.call("GET /loans/:id/overview", { params })).preApprovedUpTo).toBe(425_000);
    await heir.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
    expect(await shown()).toBeNull();
});

test("after a handover requests wait, until the new officer confirms the limits and signs for them", async () => {
    const { officer, heir, agent, params, ask, handOver, reread } = await setUp();
    const out = await ask(agent);
    await handOver(officer, heir);
    const asked = await ask(agent, 390_000);
    expect(asked).toMatchObject(UNCONFIRMED);
    expect((await agent.call("GET /loans/:id/letter-limits", { params })).lapsed).toBe(true);
    expect(
        (await heir.call("GET /pipeline", { query: { view: "needs_me" } })).items[0].needs,
    ).toContain("limits");
    await server.runJobs();
    expect(await reread(asked)).toMatchObject(UNCONFIRMED);

    await heir.call("PATCH /loans/:id", { params, body: { letterMaxPrice: 400_000 } });
    expect(await reread(asked)).toMatchObject({ standing: "valid", approvedByName: "Robin Vale" });
    expect(await reread(out)).toMatchObject({
        standing: "valid",
        approvedByName: officer.user.name,
    });
    expect((await heir.call("GET /loans/:id/overview", { params })).loan.needs).not.toContain(
        "limits",
    );
});

test("limits stay lapsed when the loan is handed back, and for a renewal", async () => {
    const { officer, heir, agent, params, ask, handOver } = await setUp();
    await officer.call("PATCH /loans/:id", { params, body: { letterDays: 1 } });
    const old = await ask(agent);
    await officer.call("PATCH /loans/:id", { params, body: { letterDays: 90 } });
    await server.advance(3 * DAY);
    await handOver(officer, heir);
    await handOver(heir, officer);
    expect(await agent.call("POST /letters/:id/renew", { params: old })).toMatchObject(UNCONFIRMED);
});

test("removing the officer by command lapses their limits", async () => {
    const { officer, heir, borrower, ask } = await setUp();
    await transact(server.services, (tx) => removeOfficer(tx, officer.user.email, heir.user.email));
    expect(await ask(borrower)).toMatchObject(UNCONFIRMED);
});

const { property, income, assets, debts } = sampleApplication();
const debt = { ...debts.debts[0], payment: 15_000 };
const job = (changes: object) => ({
    borrower: { jobs: [{ ...income.borrower.jobs[0], ...changes }] },
});
const named = (edit: (name: string) => string) => (name: string) =>
    sampleApplication("salaried", { name: edit(name) }).people;
const found = {
    ...property,
    address: { street: "9 Elm Street", city: "Waco", state: "TX", zip: "76706" },
    price: 399_000,
    taxPerYear: 7200,
    insurancePerYear: 2100,
    hoaPerMonth: 60,
};

test.each([
    ["another program", 1, { ...property, program: "fha" }, "requested"],
    ["a heavy debt", 5, { ...debts, debts: [debt] }, "requested"],
    ["heavy dues", 1, { ...property, hoaPerMonth: 15_000 }, "requested"],
    ["a price above them", 1, { ...property, price: 3_000_000 }, "requested"],
    ["a down payment beyond the assets", 1, { ...property, downPayment: 200_000 }, "requested"],
    ["a manufactured home", 1, { ...property, type: "manufactured" }, "requested"],
    ["another employer at the same pay", 3, job({ employer: "Taco Hut" }), "requested"],
    ["a job only just begun", 3, job({ since: "2026-10" }), "requested"],
    ["another person", 2, named((name) => name.replace(/\w+/, "Robert")), "requested"],
    ["a home found within them", 1, found, "issued"],
    ["its earnest money", 4, { ...assets, earnestMoney: 5000 }, "issued"],
    ["a respelled employer", 3, job({ employer: "Bright Line Health Inc" }), "issued"],
    ["a respelled name", 2, named((name) => name.replace(" ", "h ")), "issued"],
] as const)("only a material amendment lapses the limits: %s", async (_, step, sent, status) => {
    const { officer, agent, borrower, params, ask } = await setUp();
    const payload = sent instanceof Function ? sent(borrower.user.name) : sent;
    await officer.call("POST /loans/:id/amendments", { params, body: { step, payload } });
    expect((await ask(agent)).status).toBe(status);
});

test("limits are not confirmed by an officer who has not seen the latest amendment", async () => {
    const { officer, agent, params } = await setUp();
    const limits = (who = officer) => who.call("GET /loans/:id/letter-limits", { params });
    const confirm = (limitsRevision: number) =>
        officer.attempt("PATCH /loans/:id", { params, body: { letterDays: 30, limitsRevision } });
    const seen = await limits();
    await officer.call("POST /loans/:id/amendments", {
        params,
        body: { step: 1, payload: sampleApplication("salaried", { program: "fha" }).property },
    });
    expect((await confirm(seen.revision)).json()).toMatchObject({ code: "changed" });
    expect(await limits(agent)).toMatchObject({ lapsed: true, revision: 0 });
    await confirm((await limits()).revision);
    expect(await limits()).toMatchObject({ lapsed: false, days: 30 });
});
