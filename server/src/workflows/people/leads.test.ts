import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { DAY } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { inboxOf } from "../../../test/loans";
import { newTeam, serverForFile } from "../../../test/server";
import { submittedLoan } from "../../demo/application";
import type { Person } from "../../demo/caller";
import { seatCoBorrower } from "../../demo/couple";

const server = await serverForFile();

const leadsOf = async (officer: Person) => (await officer.call("GET /leads")).items;

test("a lead shows how to reach them, their agent and their step, until they submit", async () => {
    const { officer, borrower } = await newTeam(server);
    const { id, name, email, createdAt } = borrower.user;
    const joined = {
        ...{ id, name, email, phone: null, joinedAt: createdAt, referredBy: "Blake Rivera" },
        ...{ loanId: null, step: null, unassigned: false, nudgedAt: null },
    };
    expect(await leadsOf(officer)).toEqual([joined]);
    expect(await leadsOf(await server.person("officer"))).toEqual([]);

    const { id: loanId } = await borrower.call("POST /loans", { body: {} });
    const wakesOfficer = async (complete: boolean) => {
        const { nextCursor: since } = await officer.call("GET /notifications");
        const body = { payload: sampleApplication().property, complete };
        const params = { id: loanId, step: "1" };
        await borrower.call("PUT /loans/:id/application/:step", { params, body });
        return (await officer.call("GET /notifications", { query: { since } })).stale.length > 0;
    };
    expect([await wakesOfficer(false), await wakesOfficer(true)]).toEqual([false, true]);
    expect(await leadsOf(officer)).toEqual([{ ...joined, loanId, step: 2 }]);
    await borrower.call("DELETE /loans/:id", { params: { id: loanId } });
    expect(await leadsOf(officer)).toEqual([joined]);

    const params = { id: (await submittedLoan(borrower)).id };
    await officer.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
    expect(await leadsOf(officer)).toEqual([]);
    await borrower.call("POST /loans", { body: {} });
    expect(await leadsOf(officer)).toMatchObject([{ step: 1 }]);
    await borrower.call("DELETE /me");
    expect(await leadsOf(officer)).toEqual([]);
});

test("an open list drops a lead who joins another's loan, and gets them back when they leave", async () => {
    const { officer, borrower } = await newTeam(server);
    const noor = await server.person("borrower", { name: "Noor Haddad" });
    const { id } = await borrower.call("POST /loans", { body: {} });
    const colleague = await server.person("officer");
    const after = async (change: () => Promise<unknown>) => {
        const { nextCursor: since } = await colleague.call("GET /notifications");
        await change();
        const { stale } = await colleague.call("GET /notifications", { query: { since } });
        const isListed = (await leadsOf(officer)).some((lead) => lead.id === noor.user.id);
        return { isListed, isRefreshed: stale.length > 0 };
    };
    expect(await after(() => seatCoBorrower(borrower, id, noor))).toEqual({
        isListed: false,
        isRefreshed: true,
    });
    const leave = () => noor.call("DELETE /loans/:id/co-borrower", { params: { id } });
    expect(await after(leave)).toEqual({ isListed: true, isRefreshed: true });
    await Promise.all([noor.call("DELETE /me"), borrower.call("DELETE /me")]);
});

test("a nudge reaches them once by mail and in the app, whoever sends the next", async () => {
    const [officer, colleague] = [await server.person("officer"), await server.person("officer")];
    const borrower = await server.person("borrower");
    const nudge = async (who: Person) =>
        (await who.attempt("POST /leads/:id/nudge", { params: { id: borrower.user.id } })).json();
    expect(await leadsOf(colleague)).toMatchObject([{ unassigned: true }]);
    expect(await nudge(officer)).toEqual({ emailed: true });
    expect((await nudge(colleague)).code).toBe("nudged_lately");
    expect(await inboxOf(borrower)).toMatchObject([{ title: "A reminder from Casey Morgan" }]);

    await server.advance(3 * DAY);
    await server.runJobs();
    await borrower.call("PATCH /me", { body: { emailEnabled: false } });
    expect(await nudge(colleague)).toEqual({ emailed: false });
    await server.services.sendMail();
    expect(server.mailTo(borrower.user.email)).toHaveLength(1);
});
