import { DEPOSIT_POINTS } from "@mortgage/core/conditions/explanation";
import { dayOf, shiftDay } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { loanWithCondition } from "../../test/documents";
import { inboxOf } from "../../test/loans";
import { newTeam, serverForFile } from "../../test/server";
import { seatCoBorrower } from "../demo/couple";
import { sampleStatement, sampleStub } from "../demo/sampleDocuments";

const server = await serverForFile();

const stub = (person: string, age: number) =>
    sampleStub(person, shiftDay(dayOf(server.services.now()), -age));

async function loanWithList() {
    const team = await newTeam(server);
    const { loan, params } = await loanWithCondition(team);
    const { items } = await team.borrower.call("GET /loans/:id/conditions", { params });
    const idOf = (template: string) => items.find((each) => each.template === template)!.id;
    async function send(file: File, more: object = {}, who = team.borrower) {
        const { id } = await who.call("POST /documents", {
            form: { loanId: loan.id, file, ...more },
        });
        await server.readFiles();
        return { params: { id } };
    }
    const { name } = await team.borrower.call("GET /me", {});
    return { ...team, params, idOf, send, name };
}

test("findings follow a file to the condition that it fits, and only staff get the facts", async () => {
    const { borrower, officer, params, idOf, send, name } = await loanWithList();
    const sent = await send(await stub(name, 100), { conditionId: idOf("w2") });
    const before = await borrower.call("GET /documents/:id/reading", sent);
    expect(before).toMatchObject({
        state: "done",
        kind: "pay_stub",
        facts: [],
        rejectReason: null,
    });
    expect(before.findings).toMatchObject([
        {
            message: "This looks like a pay stub, and a W-2 is needed.",
            fixes: ["move", "replace"],
            conditionId: idOf("payStub"),
        },
    ]);

    await borrower.call("POST /documents/:id/move", {
        ...sent,
        body: { conditionId: idOf("payStub") },
    });
    const [after] = (await officer.call("GET /loans/:id/readings", { params })).items;
    expect(after.findings.map(({ code }) => code)).toEqual(["out_of_date"]);
    expect(after.rejectReason).toEqual({ reason: "Out of date", note: after.findings[0].message });
    expect(after.facts).toMatchObject([
        { label: "Name", agrees: true },
        { label: "Pay date" },
        { read: "$4,555.27", stated: "$9,870 a month at Brightline Health" },
    ]);
});

test("staff see the large deposits, and a second copy is pointed out", async () => {
    const { borrower, officer, idOf, send, name } = await loanWithList();
    const file = await sampleStatement(name, dayOf(server.services.now()));
    const first = await send(file, { conditionId: idOf("statements") });
    const second = await send(file, { conditionId: idOf("statements") });
    expect(await officer.call("GET /documents/:id/reading", first)).toMatchObject({
        findings: [],
        deposits: [{ amount: 12000, description: "Counter deposit", page: 1 }],
    });
    expect(await borrower.call("GET /documents/:id/reading", second)).toMatchObject({
        findings: [{ code: "duplicate", fixes: ["remove"] }],
        deposits: [],
    });
});

test("a borrower who has put the phone away is told of a finding, until it is dealt with", async () => {
    const { borrower, officer, agent, idOf, send, name } = await loanWithList();
    const told = async (who = borrower) =>
        (await inboxOf(who)).filter(({ type }) => type === "finding");
    const under = { conditionId: idOf("payStub") };
    const old = await send(await stub(name, 100), { unplaced: "true" });
    await borrower.call("POST /documents/:id/move", { ...old, body: under });
    const misplaced = await send(await stub(name, 2), { conditionId: idOf("w2") }, agent);
    expect(await told()).toMatchObject([
        { refId: misplaced.params.id, title: "Check a file", read: false },
        { refId: old.params.id, body: "It seems too old. Open it to send a newer one." },
    ]);
    expect([await told(agent), await told(officer)]).toEqual([[], []]);

    const body = { codes: ["wrong_kind" as const] };
    await borrower.call("POST /documents/:id/send-anyway", { ...misplaced, body });
    expect(await told()).toMatchObject([{ refId: old.params.id }]);
    await send(await stub(name, 1), under);
    expect(await told()).toEqual([]);
});

test("a finding that a move or a removal brings is told at once", async () => {
    const { borrower, officer, idOf, send, name } = await loanWithList();
    const told = async () => (await inboxOf(borrower)).filter(({ type }) => type === "finding");
    const under = { conditionId: idOf("payStub") };
    const tooOld = [{ body: "It seems too old. Open it to send a newer one.", read: false }];
    const old = await send(await stub(name, 100), { conditionId: idOf("w2") });
    await officer.call("POST /documents/:id/move", { ...old, body: under });
    expect(await told()).toMatchObject(tooOld);

    const recent = await send(await stub(name, 1), under);
    expect(await told()).toEqual([]);
    await borrower.call("DELETE /documents/:id", recent);
    expect(await told()).toMatchObject([{ refId: old.params.id }]);
});

test("what is wrong with a notice is told to staff alone", async () => {
    const { borrower, officer, send, name } = await loanWithList();
    const sent = await send(await stub(name, 1), { notice: "loan_estimate" }, officer);
    const { findings } = await officer.call("GET /documents/:id/reading", sent);
    expect(findings.map(({ code }) => code)).toEqual(["wrong_kind"]);
    expect((await borrower.call("GET /documents/:id/reading", sent)).findings).toEqual([]);
});

test("what is sent anyway still shows to staff, and is asked again under another condition", async () => {
    const { borrower, officer, idOf, send, name } = await loanWithList();
    const sent = await send(await stub(name, 100), { conditionId: idOf("w2") });
    const seen = async () => (await officer.call("GET /documents/:id/reading", sent)).findings;
    const body = { codes: ["wrong_kind" as const, "out_of_date" as const] };
    await borrower.call("POST /documents/:id/send-anyway", { ...sent, body });
    expect(await seen()).toMatchObject([{ code: "wrong_kind", sentAnyway: true }]);

    const to = { conditionId: idOf("payStub") };
    await borrower.call("POST /documents/:id/move", { ...sent, body: to });
    expect(await seen()).toMatchObject([{ code: "out_of_date", sentAnyway: false }]);
});

test("a deposit is asked about once, on any copy, and the agent learns nothing of it", async () => {
    const { borrower, officer, agent, params, idOf, send, name } = await loanWithList();
    const file = await sampleStatement(name, dayOf(server.services.now()));
    async function sendAndAsk() {
        const sent = await send(file, { conditionId: idOf("statements") });
        const [deposit] = (await officer.call("GET /documents/:id/reading", sent)).deposits;
        const { id } = await officer.call("POST /documents/:id/deposits/:depositId/ask", {
            params: { ...sent.params, depositId: deposit.id },
        });
        return { id, askedBefore: deposit.conditionId };
    }
    const { id, askedBefore } = await sendAndAsk();
    expect(askedBefore).toBeNull();
    const asked = { params: { ...params, conditionId: id } };
    const EDIT = "PATCH /loans/:id/conditions/:conditionId";
    const { title } = await officer.call(EDIT, { ...asked, body: { note: "By Friday, please" } });
    expect(title).toMatch(/^Explain a deposit of \$12,000 on /);
    expect(await sendAndAsk()).toEqual({ id, askedBefore: id });

    const { items } = await agent.call("GET /loans/:id/conditions", { params });
    expect(items.find((each) => each.id === id)).toMatchObject({ detail: "", template: null });
    expect(JSON.stringify([items, await inboxOf(agent)])).not.toContain("$12,000");

    const { explanations } = await borrower.call("GET /loans/:id/paperless", { params });
    expect(explanations).toMatchObject([{ conditionId: id, points: DEPOSIT_POINTS }]);
    const letter = await borrower.call("POST /loans/:id/conditions/:conditionId/explanation", {
        ...asked,
        body: { text: "I sold my car.", signature: name },
    });
    const moved = await borrower.attempt("POST /documents/:id/move", {
        params: { id: letter.id },
        body: { conditionId: null },
    });
    expect(moved.json().code).toBe("signed_here");

    await seatCoBorrower(officer, params.id, await server.person("borrower"));
    await officer.call("DELETE /loans/:id/co-borrower", { params });
    const later = await server.person("borrower");
    await seatCoBorrower(officer, params.id, later);
    const shown = await later.call("GET /loans/:id/conditions", { params });
    expect(shown.items.find((each) => each.id === id)).toMatchObject({
        title: "Supporting document",
        detail: "",
    });
});
