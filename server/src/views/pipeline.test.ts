import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { daysAfter, openOn, USUAL_OPEN_DAYS } from "@mortgage/core/loan/clocks/businessDays";
import type { PipelineView } from "@mortgage/core/loan/needs";
import { DAY, daysBetween, shiftDay } from "@mortgage/core/time/days";
import { describe, expect, test } from "vitest";
import { pdfOf } from "../../test/documents";
import { loanIn } from "../../test/loans";
import { say } from "../../test/messages";
import { newTeam, serverForFile } from "../../test/server";
import { draftLoan, submittedLoan } from "../demo/application";
import type { Person } from "../demo/caller";
import { clearConditions } from "../demo/conditions";
import { advanceLoan } from "../demo/loans";

const server = await serverForFile();

async function applicant(officer: Person, name: string) {
    return submittedLoan(await server.person("borrower", { name, officerId: officer.user.id }));
}

async function names(officer: Person, query: object) {
    return (await officer.call("GET /pipeline", { query })).items.map((loan) => loan.borrowerName);
}

test("views and counts hold the officer's own submitted loans, and a search reads names as typed", async () => {
    const { officer, borrower } = await newTeam(server);
    await draftLoan(borrower);
    await loanIn(server, "submitted");
    const [jose, ann, li] = ["José O’Brien", "Ann-Marie Đặng", "李 小龙"];
    await applicant(officer, jose);
    await advanceLoan(officer, (await applicant(officer, ann)).id, "closed");
    await applicant(officer, li);

    expect(await officer.call("GET /pipeline/counts")).toEqual({
        ...{ needs_me: 2, closing_this_week: 0, all: 3, submitted: 2, closed: 1 },
        ...{ processing: 0, approved: 0, clear_to_close: 0, withdrawn: 0, denied: 0 },
    });
    expect(await names(officer, {})).toEqual([li, ann, jose]);
    expect(await names(officer, { view: "needs_me" })).toEqual([jose, li]);
    expect(await names(officer, { view: "closed" })).toEqual([ann]);
    const searches = {
        "o'brien, JOSE": [jose],
        marie: [ann],
        dang: [ann],
        小龙: [li],
        "j_se%": [],
    };
    for (const [search, found] of Object.entries(searches))
        expect(await names(officer, { search }), search).toEqual(found);
});

test("a search finds the address and the agent, as they are now", async () => {
    const { officer, agent, borrower, params } = await loanIn(server, "processing");
    const finds = async (...searches: string[]) =>
        Promise.all(searches.map(async (search) => (await names(officer, { search })).length));
    const { property } = sampleApplication();
    const old = property.address!.street;
    await agent.call("PATCH /me", { body: { name: "Søren Vale" } });
    expect(await finds(old, `soren ${old}`, "quill")).toEqual([1, 1, 0]);

    const payload = { ...property, address: { ...property.address, street: "410 Quill St." } };
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 1, payload } });
    await agent.call("PATCH /me", { body: { name: "Søren Okafor" } });
    expect(await finds(old, "410 quill st", "vale", "okafor")).toEqual([0, 1, 0, 1]);
    expect(await finds("410 Qui", "410 Quill Street,", "uill")).toEqual([1, 1, 0]);
    const { db } = server.services;
    const loan = await db.selectFrom("loans").selectAll().where("id", "=", params.id).execute();
    const members = db.selectFrom("loanMembers").selectAll().where("loanId", "=", params.id);
    expect(JSON.stringify([loan, await members.execute()])).not.toMatch(/410 quill/i);
    expect(await members.where("searchAddress", "!=", "").execute()).toMatchObject([
        { userId: officer.user.id },
    ]);
    await borrower.call("DELETE /me/agent");
    expect(await finds("okafor")).toEqual([0]);
});

test("a message waits until staff reply where its writer can read, or say that it needs none", async () => {
    const { officer, agent, borrower, id, params } = await loanIn(server, "processing");
    const waiting = async () =>
        (await officer.call("GET /loans/:id/overview", { params })).loan.unanswered?.preview;
    const settle = (messageId: string) =>
        officer.call("POST /loans/:id/messages/:messageId/settle", { params: { id, messageId } });
    const asked = await say(agent, id, "The seller wants to close Friday");
    await officer.call("POST /loans/:id/messages/read", { params, body: { messageId: asked.id } });
    await say(officer, id, "Can you?", { hiddenFromAgent: true });
    expect(await waiting()).toBe("The seller wants to close Friday");
    await say(officer, id, "Friday works");
    expect(await waiting()).toBeUndefined();

    const thanks = await say(borrower, id, "Thanks");
    const more = await say(borrower, id, "One more thing");
    await settle(thanks.id);
    expect(await waiting()).toBe("One more thing");
    await settle(more.id);
    await settle(thanks.id);
    expect(await waiting()).toBeUndefined();
});

test("a condition becomes overdue and a closing comes near with no event, and open screens hear", async () => {
    const { officer, id, params } = await loanIn(server, "processing");
    await officer.call("POST /loans/:id/estimate-sent", { params });
    const { today } = await officer.call("GET /loans/:id/timeline", { params });
    const dueDate = shiftDay(today, 1);
    await officer.call("POST /loans/:id/conditions", { params, body: { title: "W-2", dueDate } });
    await officer.call("PUT /loans/:id/closing", {
        params,
        body: { closingDate: shiftDay(today, 40) },
    });
    const list = async (view: PipelineView) =>
        (await officer.call("GET /pipeline", { query: { view } })).items;
    await server.runJobs();
    expect([await list("needs_me"), await list("closing_this_week")]).toEqual([[], []]);
    const { nextCursor: since } = await officer.call("GET /notifications");

    await server.advance(3 * DAY);
    expect(await list("needs_me")).toMatchObject([{ due: [{ need: "overdue", day: dueDate }] }]);
    await server.runJobs();
    const { stale } = await officer.call("GET /notifications", {
        query: { since, changes: "true" },
    });
    expect(stale).toContainEqual({ topic: "loan", loanId: null });
    await server.advance(33 * DAY);
    expect(await list("closing_this_week")).toMatchObject([{ id }]);
});

test("an incomplete notice stops the decision's clock until the borrower owes nothing", async () => {
    const { officer, id, params } = await loanIn(server, "processing");
    const read = async () => (await officer.call("GET /loans/:id/overview", { params })).loan;
    await server.advance(25 * DAY);
    const before = await read();
    expect(before.needs).toContain("decision");
    await officer.call("POST /loans/:id/incomplete-notice", { params });
    expect(await read()).toMatchObject({ decisionDue: null, needs: ["estimate"] });
    await officer.call("DELETE /loans/:id/incomplete-notice", { params });
    expect((await read()).decisionDue).toBe(before.decisionDue);

    await officer.call("POST /loans/:id/incomplete-notice", { params });
    await server.advance(10 * DAY);
    await clearConditions(officer, id);
    const { decisionDue, today } = await read();
    expect(daysBetween(today, decisionDue!)).toBeGreaterThan(28);
    const again = await officer.attempt("POST /loans/:id/incomplete-notice", { params });
    expect(again.json().code).toBe("nothing_missing");
});

test("the pages of a view hold each loan once", async () => {
    const officer = await server.person("officer");
    for (let n = 0; n < 61; n++)
        await submittedLoan(await server.person("borrower", { officerId: officer.user.id }));
    for (const view of ["all", "needs_me"] as const) {
        const first = await officer.call("GET /pipeline", { query: { view } });
        const second = await officer.call("GET /pipeline", {
            query: { view, cursor: first.nextCursor! },
        });
        expect(new Set([...first.items, ...second.items].map((loan) => loan.id)).size).toBe(61);
        expect([second.items.length, second.nextCursor]).toEqual([11, null]);
    }
});

test("a loan needs its officer for as long as something waits", async () => {
    const { officer, borrower, id, params } = await loanIn(server, "submitted");
    const needs = async () =>
        (await officer.call("GET /pipeline", { query: { view: "needs_me" } })).items[0]?.needs;
    expect(await needs()).toEqual(["application", "estimate"]);
    await advanceLoan(officer, id, "processing");
    await officer.call("POST /loans/:id/estimate-sent", { params });
    expect(await needs()).toBeUndefined();

    const documents = [];
    for (const { id: conditionId } of (await borrower.call("GET /loans/:id/conditions", { params }))
        .items) {
        documents.push(
            await borrower.call("POST /documents", {
                form: { loanId: id, conditionId, file: await pdfOf() },
            }),
        );
    }
    await borrower.call("POST /loans/:id/withdrawal", { params });
    expect(await needs()).toEqual(["withdrawal", "documents"]);
    await officer.call("DELETE /loans/:id/withdrawal", { params });
    for (const document of documents)
        await officer.call("POST /documents/:id/review", {
            params: { id: document.id },
            body: { decision: "accept" },
        });
    await borrower.call("POST /loans/:id/letters", {
        params,
        body: { price: 9000, downPayment: 900 },
    });
    expect(await needs()).toEqual(["letters", "cleared"]);
    await advanceLoan(officer, id, "closed");
    expect(await needs()).toBeUndefined();
});

test("the Loan Estimate's clock starts when an address is added, and stops when it is sent", async () => {
    const { officer, params } = await loanIn(server, "processing", { stillLooking: true });
    const overview = () => officer.call("GET /loans/:id/overview", { params });
    const before = await overview();
    const decisionDue = shiftDay(before.loan.today, 30);
    expect(before).toMatchObject({
        address: null,
        ratios: { ltv: 90 },
        loan: { estimateDue: null, decisionDue },
    });

    await server.advance(5 * DAY);
    const payload = sampleApplication().property;
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 1, payload } });
    const { loan } = await overview();
    expect(loan).toMatchObject({
        estimateDue: daysAfter(loan.today, 3, openOn(USUAL_OPEN_DAYS)),
        decisionDue,
    });

    const sent = await officer.call("POST /loans/:id/estimate-sent", { params });
    await server.advance(DAY);
    await officer.call("POST /loans/:id/estimate-sent", { params });
    expect((await overview()).loan).toMatchObject({
        estimateDue: null,
        estimateSentAt: sent.estimateSentAt,
    });
});

describe("Loan home", () => {
    test("is empty, then the draft, then the latest loan with those before it counted", async () => {
        const { officer, borrower } = await newTeam(server);
        expect(await borrower.call("GET /home")).toEqual({
            latest: null,
            earlierLoans: 0,
            invitations: [],
            news: null,
        });
        await advanceLoan(officer, (await submittedLoan(borrower)).id, "withdrawn");
        await officer.call("POST /news", { body: { title: "Rates fell", body: "A little." } });
        const { id } = await borrower.call("POST /loans");
        expect(await borrower.call("GET /home")).toMatchObject({
            latest: { loan: { id, status: "draft" }, milestones: [], condition: null },
            earlierLoans: 1,
            news: { title: "Rates fell" },
        });
    });

    test("tells the agent nothing that is the borrower's own", async () => {
        const { officer, agent, borrower, id, params } = await loanIn(server, "processing");
        const body = { title: "Divorce decree", dueDate: "2030-01-01", personal: true };
        await officer.call("POST /loans/:id/conditions", { params, body });
        await officer.call("POST /documents", {
            form: { loanId: id, notice: "loan_estimate", file: await pdfOf() },
        });
        await borrower.call("POST /loans/:id/withdrawal", { params });

        expect(await borrower.call("GET /loans/:id/home", { params })).toMatchObject({
            condition: { title: "Divorce decree" },
            disclosure: { name: "Loan Estimate" },
            withdrawalAsked: true,
        });
        const theirs = await agent.call("GET /loans/:id/home", { params });
        expect(theirs).toMatchObject({
            condition: { title: "Supporting document" },
            disclosure: null,
            withdrawalAsked: false,
        });
        expect(JSON.stringify(theirs)).not.toMatch(/income|ratio|debt|asset|withdrawalAskedAt/i);
    });
});

test("a loan shows the phone number that was given last", async () => {
    const { officer } = await newTeam(server);
    const borrower = await server.person("borrower", { officerId: officer.user.id });
    const inProfile = (phone: string) => borrower.call("PATCH /me", { body: { phone } });
    const shownAfter = async (change: () => Promise<unknown>) => {
        await server.advance(DAY);
        await change();
        return (await officer.call("GET /loans/:id/overview", { params })).borrower.phone;
    };
    await inProfile("6145550101");
    await server.advance(DAY);
    const params = { id: (await submittedLoan(borrower)).id };
    const { people } = sampleApplication("salaried", borrower.user);
    const amend = (more: object) => {
        const payload = {
            ...people,
            borrower: { ...people.borrower, phone: "6145550103", ...more },
        };
        return officer.call("POST /loans/:id/amendments", { params, body: { step: 2, payload } });
    };
    expect([
        await shownAfter(async () => {}),
        await shownAfter(() => inProfile("6145550102")),
        await shownAfter(() => amend({})),
        await shownAfter(() => inProfile("6145550104")),
        await shownAfter(() => amend({ middleName: "Jo" })),
    ]).toEqual([people.borrower.phone, "6145550102", "6145550103", "6145550104", "6145550104"]);
});
