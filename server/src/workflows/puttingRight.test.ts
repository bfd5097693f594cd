import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { describe, expect, test } from "vitest";
import { pdfOf } from "../../test/documents";
import { inboxOf, loanIn } from "../../test/loans";
import { newTeam, serverForFile, startServer } from "../../test/server";
import { draftLoan, submittedLoan } from "../demo/application";
import { becomePartners } from "../demo/partners";
import { transact } from "../platform/services";
import { advanceLoan } from "../demo/loans";
import { removeOfficer } from "./team/staff";

const server = await serverForFile();

test("a discarded draft leaves no answer, message or file, and another can start", async () => {
    const { borrower, officer } = await newTeam(server);
    const { id } = await draftLoan(borrower);
    const params = { id };
    const file = await borrower.call("POST /documents", {
        form: { loanId: id, attachment: "true", file: await pdfOf() },
    });
    await borrower.call("POST /loans/:id/messages", { params, body: { attachmentKey: file.id } });
    await borrower.call("DELETE /loans/:id", { params });

    for (const table of ["applicationSteps", "messages", "documents", "events"] as const) {
        const rows = server.services.db.selectFrom(table).selectAll().where("loanId", "=", id);
        expect(await rows.execute(), table).toEqual([]);
    }
    expect(await inboxOf(officer)).toEqual([]);
    expect((await borrower.call("POST /loans")).id).not.toBe(id);
});

test("a submitted loan is not discarded: the borrower asks, once, and only the officer hears", async () => {
    const { borrower, officer, agent, params } = await loanIn(server, "processing");
    expect((await borrower.attempt("DELETE /loans/:id", { params })).json().code).toBe(
        "not_a_draft",
    );
    await borrower.call("POST /loans/:id/withdrawal", { params });
    await borrower.call("POST /loans/:id/withdrawal", { params });

    expect((await inboxOf(officer))[0]).toMatchObject({
        title: "Withdrawal requested",
        read: false,
    });
    expect(JSON.stringify(await inboxOf(agent))).not.toMatch(/withdraw/i);
    const { items } = await officer.call("GET /loans/:id/history", { params });
    expect(items.filter(({ summary }) => summary.includes("withdraw"))).toHaveLength(1);
    expect((await borrower.call("GET /loans/:id", { params })).status).toBe("processing");
});

test("a draft goes by the account's name, and a submitted loan by the application's", async () => {
    const { borrower, officer } = await newTeam(server);
    const params = { id: (await draftLoan(borrower, { name: "Alexandra Stone" })).id };
    const name = async () => (await borrower.call("GET /loans/:id", { params })).borrowerName;
    await borrower.call("PATCH /me", { body: { name: "Alex" } });
    expect(await name()).toBe("Alex");
    await borrower.call("POST /loans/:id/submit", { params });
    await borrower.call("PATCH /me", { body: { name: "Someone Else" } });
    expect(await name()).toBe("Alexandra Stone");

    const payload = sampleApplication("salaried", { name: "Alexandra Quill" }).people;
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 2, payload } });
    const { items } = await officer.call("GET /pipeline", { query: { search: "quill" } });
    expect(items.map((loan) => loan.borrowerName)).toEqual(["Alexandra Quill"]);
});

describe("handing over", () => {
    test("moves the loan, its thread and its borrower, and the old officer keeps nothing", async () => {
        const { borrower, officer, params } = await loanIn(server, "processing");
        const heir = await server.person("officer", { name: "Robin Vale" });
        await borrower.call("POST /loans/:id/messages", { params, body: { body: "Hello" } });
        await officer.call("POST /loans/:id/handover", {
            params,
            body: { officerId: heir.user.id },
        });

        expect((await officer.attempt("GET /loans/:id", { params })).statusCode).toBe(404);
        expect(await inboxOf(officer)).toEqual([]);
        expect((await officer.call("GET /threads")).items).toEqual([]);
        expect((await heir.call("GET /threads")).items).toMatchObject([{ loanId: params.id }]);
        expect((await heir.call("GET /pipeline/counts")).processing).toBe(1);
        expect((await borrower.call("GET /me/team")).officer?.name).toBe("Robin Vale");
        expect((await inboxOf(borrower))[0].title).toBe("Robin Vale is now your loan officer");
    });

    test("takes only another officer", async () => {
        const { officer, agent, params } = await loanIn(server, "processing");
        for (const officerId of [officer.user.id, agent.user.id, "nobody"]) {
            const reply = await officer.attempt("POST /loans/:id/handover", {
                params,
                body: { officerId },
            });
            expect(reply.statusCode).toBe(400);
        }
    });
});

describe("removing an officer", () => {
    test("ends their sign-ins and partnerships, and hands over every loan", async () => {
        const officer = await server.person("officer");
        const heir = await server.person("officer", { name: "Robin Vale" });
        const agent = await server.person("agent");
        await becomePartners(officer, agent);
        const borrower = await server.person("borrower", { officerId: officer.user.id });
        await advanceLoan(officer, (await submittedLoan(borrower)).id, "denied");
        const draft = await draftLoan(borrower, {}, 1);

        const removal = await transact(server.services, (tx) =>
            removeOfficer(tx, officer.user.email, heir.user.email),
        );
        expect(removal).toMatchObject({ heirName: "Robin Vale", loans: 2 });
        expect((await officer.attempt("GET /me")).statusCode).toBe(401);
        expect((await heir.call("GET /pipeline/counts")).denied).toBe(1);
        expect(
            (await borrower.call("GET /loans/:id", { params: { id: draft.id } })).officerId,
        ).toBe(heir.user.id);
        expect((await borrower.call("GET /me")).officerId).toBe(heir.user.id);
        expect(
            (await agent.call("GET /partnerships")).items.filter(
                ({ status }) => status !== "ended",
            ),
        ).toEqual([]);
        expect((await heir.call("GET /officers")).items.map(({ id }) => id)).not.toContain(
            officer.user.id,
        );
    });

    test("changes nothing if nobody can take their loans", async ({ onTestFinished }) => {
        const small = await startServer();
        onTestFinished(() => small.close());
        const { officer, agent } = await loanIn(small, "submitted");
        const remove = (email: string) =>
            transact(small.services, (tx) => removeOfficer(tx, email));
        await expect(remove(officer.user.email)).rejects.toThrow("Add another officer");
        await expect(remove(agent.user.email)).rejects.toThrow("No loan officer or processor has");
        expect((await officer.call("GET /pipeline/counts")).all).toBe(1);
    });
});
