import type { InviteKind } from "@mortgage/core/loan/invites";
import { DAY, MINUTE } from "@mortgage/core/time/days";
import { describe, expect, test } from "vitest";
import { lastCode } from "../../test/outbox";
import { newTeam, serverForFile } from "../../test/server";
import { draftLoan, submittedLoan } from "../demo/application";
import type { Person } from "../demo/caller";
import { advanceLoan } from "../demo/loans";
import { becomePartners, invite } from "../demo/partners";

const server = await serverForFile();

async function codeOf(host: Person, kind: InviteKind = "client") {
    return (await host.call("POST /invites", { body: { kind } })).code;
}

function redeem(guest: Person, code: string) {
    return guest.attempt("POST /invites/:code/redeem", { params: { code } });
}

describe("invites", () => {
    test("a code is read without case, spaces or dashes, and links agent and officer", async () => {
        const { agent, officer } = await newTeam(server);
        const code = await codeOf(agent);
        const typed = ` ${code.slice(0, 4)} – ${code.slice(4)} `.toLowerCase();
        const { user } = (await redeem(await server.person("borrower"), typed)).json();
        expect(user).toMatchObject({ agentId: agent.user.id, officerId: officer.user.id });
        expect((await agent.call("GET /invites")).items).toEqual([]);
    });

    test("used, expired, unknown and wrong-kind codes each have their own message", async () => {
        const { officer, agent, borrower } = await newTeam(server);
        const [used, late, forAgent] = [
            await codeOf(officer, "agent"),
            await codeOf(officer),
            await codeOf(officer, "agent"),
        ];
        await redeem(await server.person("agent"), used);
        expect((await redeem(agent, used)).json().message).toBe("Invite already used");
        expect((await redeem(agent, "22222222")).json().message).toMatch(/No invite has that code/);
        expect((await redeem(borrower, forAgent)).json().message).toMatch(
            /for a real-estate agent/,
        );
        await server.advance(14 * DAY - MINUTE);
        expect((await redeem(agent, forAgent)).statusCode).toBe(200);
        await server.advance(MINUTE);
        expect((await redeem(borrower, late)).json().message).toMatch(/expired/);
    });

    test("of people who race for one code, exactly one wins", async () => {
        const code = await codeOf((await newTeam(server)).agent);
        const guests = await Promise.all([1, 2, 3, 4].map(() => server.person("borrower")));
        const replies = await Promise.all(guests.map((guest) => redeem(guest, code)));
        expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409, 409, 409]);
    });

    test("guessing is limited, signed in or not, until a quarter of an hour has passed", async () => {
        const { agent, borrower } = await newTeam(server);
        const code = await codeOf(agent);
        const preview = (code: string) =>
            server.nobody.attempt("GET /invites/:code", { params: { code } });
        for (let tries = 0; tries < 10; tries++) await redeem(borrower, "22222222");
        for (let tries = 0; tries < 30; tries++) await preview("22222222");
        expect([
            (await redeem(borrower, code)).statusCode,
            (await preview(code)).statusCode,
        ]).toEqual([429, 429]);
        await server.advance(15 * MINUTE);
        expect((await preview(code)).json()).toEqual({
            kind: "client",
            fromName: agent.user.name,
            fromRole: "agent",
            role: "borrower",
        });
    });

    test("a bad invite at sign-in makes no account and leaves the sign-in code usable", async () => {
        const { officer, agent } = await newTeam(server);
        const email = "newcomer@example.com";
        await server.nobody.call("POST /auth/code", { body: { email } });
        const body = { email, code: lastCode(server.dataDir, email), role: "borrower" } as const;
        const verify = async (inviteCode: string) =>
            (
                await server.nobody.attempt("POST /auth/verify", { body: { ...body, inviteCode } })
            ).json();
        expect((await verify("22222222")).code).toBe("invite_unknown");
        expect((await verify(await codeOf(officer, "agent"))).code).toBe("invite_wrong_kind");
        expect((await verify(await codeOf(agent))).user.agentId).toBe(agent.user.id);
    });

    test("an inviting officer outranks the agent's partner, and takes a draft but no submitted loan", async () => {
        const { agent, borrower } = await newTeam(server);
        const [second, third] = [await server.person("officer"), await server.person("officer")];
        const params = await borrower.call("POST /loans");
        await invite(second, "client", borrower);
        await invite(agent, "client", borrower);
        expect((await borrower.call("GET /loans/:id", { params })).officerId).toBe(second.user.id);
        await submittedLoan(borrower);
        expect((await redeem(borrower, await codeOf(third))).json().code).toBe(
            "invite_other_officer",
        );
    });
});

describe("partnerships", () => {
    test("a request is pending until accepted, and a new partner replaces the old", async () => {
        const [first, second, agent] = [
            await server.person("officer"),
            await server.person("officer"),
            await server.person("agent"),
        ];
        await becomePartners(first, agent);
        await invite(second, "agent", agent);
        expect(agent.user.officerId).toBe(first.user.id);
        expect((await redeem(agent, await codeOf(second, "agent"))).json().code).toBe(
            "invite_not_needed",
        );

        const [request] = (await second.call("GET /partnerships")).items;
        expect(request).toMatchObject({ status: "pending", partner: { id: agent.user.id } });
        const set = (who: Person, status: "active" | "ended") =>
            who.attempt("PATCH /partnerships/:id", { params: request, body: { status } });
        await set(second, "active");
        expect((await agent.call("GET /me")).officerId).toBe(second.user.id);
        expect((await first.call("GET /partnerships")).items).toEqual([]);

        await set(agent, "ended");
        expect((await agent.call("GET /me")).officerId).toBeNull();
        expect((await set(second, "active")).statusCode).toBe(409);
    });
});

describe("clients and consent", () => {
    test("a client who has not applied looks the same as one who has not consented", async () => {
        const { agent, borrower } = await newTeam(server);
        const clients = async () => (await agent.call("GET /clients")).items;
        const bare = [{ id: borrower.user.id, name: borrower.user.name, loan: null }];
        expect(await clients()).toEqual(bare);
        const params = await submittedLoan(borrower, { shareWithAgent: false });
        expect(await clients()).toEqual(bare);
        await borrower.call("PUT /loans/:id/consent", { params, body: { consent: true } });
        expect((await clients())[0].loan).toMatchObject({
            id: params.id,
            currentMilestone: expect.any(String),
        });
    });

    test("a change of agent ends consent on every loan, past ones too", async () => {
        const { agent, borrower, officer } = await newTeam(server);
        const past = await submittedLoan(borrower);
        await advanceLoan(officer, past.id, "withdrawn");
        const params = await submittedLoan(borrower);
        const before = (await agent.call("GET /notifications")).accessVersion;
        const next = await server.person("agent");
        await invite(next, "client", borrower);

        const loansOf = async (who: Person) =>
            (await who.call("GET /loans")).items.map(({ id }) => id);
        expect([await loansOf(agent), await loansOf(next)]).toEqual([[], []]);
        expect((await agent.call("GET /notifications")).accessVersion).toBeGreaterThan(before);
        const consent = (params: { id: string }) =>
            borrower.attempt("PUT /loans/:id/consent", { params, body: { consent: true } });
        expect((await consent(past)).json().code).toBe("no_agent");
        await consent(params);
        expect([await loansOf(agent), await loansOf(next)]).toEqual([[], [params.id]]);

        await borrower.call("DELETE /me/agent");
        expect(await loansOf(next)).toEqual([]);
        expect((await next.call("GET /clients")).items).toEqual([]);
    });
});

test("a draft's tick to share does not pass to another agent", async () => {
    const { borrower } = await newTeam(server);
    const params = { id: (await draftLoan(borrower)).id };
    const { payload, revision } = (await borrower.call("GET /loans/:id/application", { params }))
        .items[5];
    const save = (number: number) =>
        borrower.attempt("PUT /loans/:id/application/:step", {
            params: { ...params, step: "6" },
            body: {
                payload,
                complete: true,
                baseRevision: revision,
                edit: { series: "phone", number },
            },
        });
    expect((await save(1)).json().payload.shareWithAgent).toBe(true);

    const next = await server.person("agent");
    await invite(next, "client", borrower);
    expect((await save(2)).json().code).toBe("step_changed");
    const body = { revisions: [1, 1, 1, 1, 1, revision + 1] };
    const refusal = await borrower.attempt("POST /loans/:id/submit", { params, body });
    expect(refusal.json().message).toContain("Your agent changed");
    expect(await borrower.call("POST /loans/:id/submit", { params })).toMatchObject({
        agentId: next.user.id,
        agentConsent: false,
    });
    expect((await next.attempt("GET /loans/:id", { params })).statusCode).toBe(404);
});

test("withdrawing a request does not end the partnership that it has just become", async () => {
    const [officer, agent] = [await server.person("officer"), await server.person("agent")];
    await becomePartners(officer, agent);
    const [params] = (await agent.call("GET /partnerships")).items;
    const body = { status: "ended", seenStatus: "pending" } as const;
    expect((await agent.attempt("PATCH /partnerships/:id", { params, body })).statusCode).toBe(409);
    expect((await agent.call("GET /me")).officerId).toBe(officer.user.id);
});
