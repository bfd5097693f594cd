import { expect, test } from "vitest";
import { loanWithCondition } from "../../../test/documents";
import { newTeam, serverForFile } from "../../../test/server";
import { draftLoan, submittedLoan } from "../../demo/application";
import { invite } from "../../demo/partners";

const server = await serverForFile();
const { db } = server.services;

const rowOf = (id: string) =>
    db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow();

test("a borrower who never applied leaves nothing, and can start again with the address", async () => {
    const { borrower } = await newTeam(server);
    const { id, email, name } = borrower.user;
    await borrower.call("PATCH /me", { body: { phone: "5125550142" } });
    await draftLoan(borrower);
    await borrower.call("POST /saved-searches", { body: { location: "Austin", type: "any" } });
    await borrower.call("POST /scenarios", {
        body: { kind: "payment", name: "Mine", inputs: { amount: 300_000, rate: 6, years: 30 } },
    });
    expect((await borrower.call("GET /me/deletion")).kept).toMatch(/^Nothing/);

    await borrower.call("DELETE /me");

    expect((await borrower.attempt("GET /me")).statusCode).toBe(401);
    expect(JSON.stringify(await rowOf(id))).not.toMatch(new RegExp(`${email}|${name}|5125550142`));
    const left = await Promise.all([
        db.selectFrom("loanMembers").select("id").where("userId", "=", id).execute(),
        db.selectFrom("scenarios").select("id").where("ownerId", "=", id).execute(),
        db.selectFrom("savedSearches").select("id").where("ownerId", "=", id).execute(),
    ]);
    expect(left.flat()).toEqual([]);
    const again = await server.person("borrower", { email });
    expect((await again.call("GET /loans")).items).toEqual([]);
});

test("an open loan stops it, and a finished one stays with the lender", async () => {
    const team = await newTeam(server);
    const { borrower, officer, agent } = team;
    const { params, upload, documents } = await loanWithCondition(team);
    const document = await upload();

    const refused = await borrower.attempt("DELETE /me");
    expect([refused.statusCode, JSON.parse(refused.body).code]).toEqual([409, "loan_open"]);

    await officer.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
    expect(await borrower.call("GET /me/deletion")).toMatchObject({
        obstacle: null,
        kept: expect.stringMatching(/documents and what was read from them.*25 months/),
    });
    await borrower.call("DELETE /me");

    expect((await officer.attempt("GET /loans/:id/application", { params })).statusCode).toBe(200);
    expect((await documents(officer)).map(({ id }) => id)).toContain(document.id);
    expect((await agent.attempt("GET /loans/:id", { params })).statusCode).toBe(404);
});

test("an agent's clients keep their loans and lose the link", async () => {
    const { borrower, agent } = await newTeam(server);
    const loan = await submittedLoan(borrower, { shareWithAgent: true });
    const { code } = await agent.call("POST /invites", { body: { kind: "client" } });

    await agent.call("DELETE /me");

    expect((await borrower.call("GET /me/team")).agent).toBeNull();
    expect(await borrower.call("GET /loans/:id", { params: { id: loan.id } })).toMatchObject({
        status: "submitted",
        agentId: null,
    });
    const preview = await server.nobody.attempt("GET /invites/:code", { params: { code } });
    expect(preview.json().code).toBe("invite_cancelled");
});

test("the inviter's notification does not keep a deleted name", async () => {
    const agent = await server.person("agent");
    const borrower = await server.person("borrower");
    await invite(agent, "client", borrower);
    await borrower.call("DELETE /me");
    expect((await agent.call("GET /notifications")).items).toEqual([]);
});
