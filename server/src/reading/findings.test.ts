import { dayAsTyped } from "@mortgage/core/text/dates";
import { dayOf, shiftDay } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { loanWithCondition } from "../../test/documents";
import { newTeam, serverForFile } from "../../test/server";
import { samplePdf } from "../demo/sampleDocuments";

const server = await serverForFile();

const daysAgo = (days: number) => dayAsTyped(shiftDay(dayOf(server.services.now()), -days));

function stub(person: string, age: number) {
    const rows: [string, string][] = [
        ["Employee name", person],
        ["Pay date", daysAgo(age)],
        ["Gross pay", "$4,555.27"],
        ["Net pay", "$3,310.02"],
    ];
    return samplePdf({ title: "Earnings Statement", issuer: "Brightline Health", rows });
}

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
    const rows: [string, string][] = [
        ["Account holder", name],
        ["Statement date", daysAgo(5)],
        ["Beginning balance", "$40,000.00"],
        ["Ending balance", "$58,400.00"],
        [`${daysAgo(20)} Payroll deposit`, "$6,400.00"],
        [`${daysAgo(12)} Counter deposit`, "$12,000.00"],
    ];
    const file = await samplePdf({
        title: "Account Statement",
        issuer: "Lone Star Credit Union",
        rows,
    });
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

test("what is wrong with a notice is told to staff alone", async () => {
    const { borrower, officer, send, name } = await loanWithList();
    const sent = await send(await stub(name, 1), { notice: "loan_estimate" }, officer);
    const { findings } = await officer.call("GET /documents/:id/reading", sent);
    expect(findings.map(({ code }) => code)).toEqual(["wrong_kind"]);
    expect((await borrower.call("GET /documents/:id/reading", sent)).findings).toEqual([]);
});
