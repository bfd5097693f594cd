import type { InviteKind } from "@mortgage/core/loan/invites";
import { DAY, HOUR, MINUTE } from "@mortgage/core/time/days";
import { describe, expect, test } from "vitest";
import { inboxOf } from "../../test/loans";
import { say } from "../../test/messages";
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

function redeem(guest: Person, code: string, moveTo?: string) {
    return guest.attempt("POST /invites/:code/redeem", { params: { code }, body: { moveTo } });
}

function outlook(guest: Person, code: string) {
    return guest.attempt("GET /me/invites/:code", { params: { code } });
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

    test("used, cancelled, unknown and wrong-kind codes each have their own message", async () => {
        const { officer, agent, borrower } = await newTeam(server);
        const [used, cancelled, forAgent] = [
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
        await officer.call("DELETE /invites/:code", { params: { code: cancelled } });
        expect((await redeem(borrower, cancelled)).json().message).toMatch(/was cancelled/);
        expect((await officer.call("GET /invites")).items).toMatchObject([{ code: forAgent }]);
    });

    test("a code works through its last day in the lender's time zone", async () => {
        const { agent, borrower } = await newTeam(server);
        const nineInNewYork = Date.UTC(new Date().getUTCFullYear() + 1, 0, 5, 14);
        await server.advance(nineInNewYork - Date.parse(server.services.now()));
        const { code, lastDay } = await agent.call("POST /invites", { body: { kind: "client" } });
        expect(lastDay).toMatch(/-01-19$/);
        await server.advance(14 * DAY + 15 * HOUR - 5 * MINUTE);
        expect((await outlook(borrower, code)).statusCode).toBe(200);
        expect((await agent.call("GET /invites")).items).toHaveLength(1);
        await server.advance(5 * MINUTE);
        expect((await redeem(borrower, code)).json().message).toMatch(/expired.*Jan 19/);
        expect((await agent.call("GET /invites")).items).toEqual([]);
    });

    test("the link that one joined by says so for good, and typing its code does not", async () => {
        const { agent, borrower: other } = await newTeam(server);
        const [guest, code] = [await server.person("borrower"), await codeOf(agent)];
        await redeem(guest, code);
        await server.advance(20 * DAY);
        await agent.call("DELETE /me");
        expect((await outlook(guest, code)).json().joined).toBe(true);
        for (const reply of [await redeem(guest, code), await outlook(other, code)])
            expect(reply.json().message).toBe("Invite already used");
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

    test("an agent's invite moves a draft and its thread only if the borrower agrees", async () => {
        const [own, other] = [await newTeam(server), await newTeam(server)];
        const { borrower } = own;
        const params = { id: (await borrower.call("POST /loans")).id };
        await say(borrower, params.id, "About my divorce");
        const readers = async () => [
            (await own.officer.attempt("GET /loans/:id/messages", { params })).statusCode,
            (await other.officer.attempt("GET /loans/:id/messages", { params })).statusCode,
        ];
        const stranger = await server.person("officer");
        for (const moveTo of [undefined, stranger.user.id]) {
            const { user } = (await redeem(borrower, await codeOf(other.agent), moveTo)).json();
            expect(user).toMatchObject({
                agentId: other.agent.user.id,
                officerId: own.officer.user.id,
            });
            expect(await readers()).toEqual([200, 404]);
        }

        const code = await codeOf(other.agent);
        await redeem(borrower, code, (await outlook(borrower, code)).json().officerChange.toId);
        expect(await readers()).toEqual([404, 200]);
        expect(await inboxOf(own.officer)).toMatchObject([
            {
                title: "A borrower chose another loan officer",
                body: borrower.user.name,
                read: false,
            },
        ]);
        expect((await inboxOf(other.officer))[0].title).toMatch(/chose you/);
    });

    test("an officer's invite waits for that agreement too, and takes no submitted loan", async () => {
        const { borrower } = await newTeam(server);
        const [second, third] = [await server.person("officer"), await server.person("officer")];
        const code = await codeOf(second);
        expect((await redeem(borrower, code)).json().code).toBe("invite_changes_officer");
        await redeem(borrower, code, second.user.id);
        expect((await submittedLoan(borrower)).officerId).toBe(second.user.id);
        const late = await codeOf(third);
        expect((await outlook(borrower, late)).json().officerChange).toBeNull();
        expect((await redeem(borrower, late, third.user.id)).json().code).toBe(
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

    test("accepting one request withdraws the other", async () => {
        const [slow, quick] = [await server.person("officer"), await server.person("officer")];
        const agent = await server.person("agent");
        await invite(slow, "agent", agent);
        const [params] = (await slow.call("GET /partnerships")).items;
        await becomePartners(quick, agent);
        const body = { status: "active" } as const;
        expect((await slow.attempt("PATCH /partnerships/:id", { params, body })).statusCode).toBe(
            409,
        );
        expect((await inboxOf(slow))[0].title).toBe("Partner request withdrawn");
        expect((await agent.call("GET /me")).officerId).toBe(quick.user.id);
    });
});

describe("clients and consent", () => {
    test("a client who has not applied looks the same as one who has not consented", async () => {
        const { agent, borrower } = await newTeam(server);
        const clients = async () => (await agent.call("GET /clients")).items;
        const bare = [
            { id: borrower.user.id, name: borrower.user.name, loan: null, address: null },
        ];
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

test("a new agent brings the question of sharing, unless the wizard is still to ask it", async () => {
    const { borrower } = await newTeam(server);
    const takeNewAgent = async () => {
        const agent = await server.person("agent");
        const { loanToShare } = (await redeem(borrower, await codeOf(agent))).json();
        return { agentId: agent.user.id, loanToShare };
    };
    const params = { id: (await borrower.call("POST /loans")).id };
    const share = (agentId: string) =>
        borrower.attempt("PUT /loans/:id/consent", { params, body: { consent: true, agentId } });
    const first = await takeNewAgent();
    expect([first.loanToShare, (await share(first.agentId)).statusCode]).toEqual([null, 409]);

    await draftLoan(borrower);
    const second = await takeNewAgent();
    expect(second.loanToShare).toBe(params.id);
    expect((await share(first.agentId)).json().code).toBe("changed");
    expect((await share(second.agentId)).json().agentConsent).toBe(false);
    expect((await borrower.call("POST /loans/:id/submit", { params })).agentConsent).toBe(true);
    expect((await takeNewAgent()).loanToShare).toBe(params.id);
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
