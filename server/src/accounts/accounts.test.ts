import { DAY, MINUTE } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { LENDER } from "../../test/access/accounts";
import { lastCode } from "../../test/outbox";
import { serverForFile, startServer } from "../../test/server";
import { Caller } from "../demo/caller";
import { setupLink } from "./officers";

const server = await serverForFile();
const { nobody } = server;

async function codeFor(email: string) {
    await nobody.call("POST /auth/code", { body: { email } });
    return lastCode(server.dataDir, email.trim().toLowerCase());
}

const verify = (body) => nobody.attempt("POST /auth/verify", { body });
const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");

test("a first sign-in asks for the role, and the code lasts until it is given", async () => {
    const code = await codeFor(" Ada@Example.com ");
    expect((await verify({ email: "ada@example.com", code })).json().code).toBe("profile_required");
    const body = {
        email: "ADA@example.com",
        code: `${code.slice(0, 3)} ${code.slice(3)}`,
        role: "agent",
        name: "Ada",
    };
    expect((await verify(body)).json().user).toMatchObject({
        role: "agent",
        email: "ada@example.com",
        hasPassword: false,
    });
    expect((await verify(body)).json().code).toBe("wrong_code");
});

test("nobody signs up as an officer, or changes role by signing in", async () => {
    const email = "eve@example.com";
    expect((await verify({ email, code: await codeFor(email), role: "officer" })).statusCode).toBe(
        400,
    );
    await verify({ email, code: await codeFor(email), role: "borrower" });
    expect(
        (await verify({ email, code: await codeFor(email), role: "agent" })).json().user.role,
    ).toBe("borrower");
});

test.each([
    [4, 200],
    [5, 400],
])("after %i wrong tries at once the right code answers %i", async (tries, status) => {
    const { email } = (await server.person("borrower")).user;
    const code = await codeFor(email);
    await Promise.all(
        Array.from({ length: tries }, () => verify({ email, code: otherThan(code) })),
    );
    expect((await verify({ email, code })).statusCode).toBe(status);
});

test("a code lasts ten minutes, and of two who race with it one wins", async () => {
    const { email } = (await server.person("borrower")).user;
    const stale = await codeFor(email);
    await server.advance(10 * MINUTE);
    expect((await verify({ email, code: stale })).statusCode).toBe(400);
    const code = await codeFor(email);
    const replies = await Promise.all([verify({ email, code }), verify({ email, code })]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 400]);
});

test("replies are the same whether or not an address has an account", async () => {
    const known = await server.person("borrower");
    await known.call("PUT /me/password", { body: { password: "correct horse" } });
    const replies = [];
    for (const email of [known.user.email, "unknown@example.com"]) {
        const asked = await nobody.attempt("POST /auth/code", { body: { email } });
        const code = otherThan(lastCode(server.dataDir, email));
        const tries = [
            asked,
            await verify({ email, code }),
            await verify({ email, password: "wrong" }),
        ];
        while (tries.length < 7) tries.push(await verify({ email, code }));
        expect(tries[5].json().message).toMatch(/wrong or has expired/);
        expect(tries[6].json().message).toMatch(/five wrong tries.*Ask for a new one/);
        replies.push(tries.map((reply) => [reply.statusCode, reply.body]));
    }
    expect(replies[0]).toEqual(replies[1]);
});

test("a password needs a proved address, and setting it ends other sign-ins", async () => {
    const first = await server.person("borrower");
    const { email } = first.user;
    await first.call("PUT /me/password", { body: { password: "caf\u00e9 au lait" } });
    const second = new Caller(
        server.app,
        (await verify({ email, password: "cafe\u0301 au lait" })).json().token,
    );
    const change = (more) =>
        second.attempt("PUT /me/password", { body: { password: "a new password", ...more } });
    expect([await first.call("GET /me/password"), await second.call("GET /me/password")]).toEqual([
        { needs: "nothing" },
        { needs: "currentPassword" },
    ]);
    expect((await change({})).json().code).toBe("proof_required");
    expect((await change({ currentPassword: "wrong" })).statusCode).toBe(400);
    expect((await change({ code: await codeFor(email) })).statusCode).toBe(200);
    expect((await first.attempt("GET /me")).statusCode).toBe(401);
    expect((await verify({ email, password: "a new password" })).statusCode).toBe(200);
});

test("guessing a password stops after ten tries, for fifteen minutes", async () => {
    const person = await server.person("borrower");
    const { email } = person.user;
    await person.call("PUT /me/password", { body: { password: "correct horse" } });
    await Promise.all(Array.from({ length: 10 }, () => verify({ email, password: "guess" })));
    const refused = await verify({ email, password: "correct horse" });
    expect([refused.statusCode, refused.json().message]).toEqual([
        429,
        "Too many tries. Try again in 15 minutes.",
    ]);
    await server.advance(15 * MINUTE);
    expect((await verify({ email, password: "correct horse" })).statusCode).toBe(200);
});

test("a token ends with signing out, and after 30 days", async () => {
    const [leaving, staying] = [await server.person("agent"), await server.person("agent")];
    await leaving.call("POST /auth/sign-out");
    expect((await leaving.attempt("GET /me")).statusCode).toBe(401);
    await server.advance(29 * DAY, { keepSignedIn: false });
    expect((await staying.attempt("GET /me")).statusCode).toBe(200);
    await server.advance(DAY, { keepSignedIn: false });
    expect((await staying.attempt("GET /me")).statusCode).toBe(401);
});

test("no code, password or token is stored as it is", async () => {
    const person = await server.person("borrower");
    await person.call("PUT /me/password", { body: { password: "correct horse" } });
    const code = await codeFor(person.user.email);
    const tables = ["users", "sessions", "signInCodes", "mail"] as const;
    const stored = JSON.stringify(
        await Promise.all(
            tables.map((table) => server.services.db.selectFrom(table).selectAll().execute()),
        ),
    );
    for (const secret of [`"${code}"`, "correct horse", person.token])
        expect(stored).not.toContain(secret);
});

test("the set-up link makes the first officer and the lender, once", async () => {
    const fresh = await startServer();
    const token = new URL((await setupLink(fresh.services))!).searchParams.get("token")!;
    const setUp = (email: string, given = token) =>
        fresh.nobody.attempt("POST /setup", {
            body: { token: given, officer: { name: "Lee", email, nmls: "42" }, lender: LENDER },
        });
    expect((await setUp("guess@example.com", "wrong")).statusCode).toBe(403);
    const replies = await Promise.all([setUp("one@example.com"), setUp("two@example.com")]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 403]);
    expect(await fresh.nobody.call("GET /lender")).toEqual({ lender: LENDER, revision: 0 });
    expect(await setupLink(fresh.services)).toBeUndefined();
    await fresh.close();
});

test("anyone can read the privacy notice and how to delete an account, in the lender's name", async () => {
    const officer = await server.person("officer");
    await officer.call("PUT /lender", { body: { ...LENDER, name: "Smith & <Sons>" } });
    for (const [route, link] of [
        ["GET /privacy", "/delete-account"],
        ["GET /delete-account", "/app/more/delete-account"],
    ] as const) {
        const { body, headers } = await nobody.attempt(route);
        expect(headers["content-type"]).toContain("text/html");
        expect(body).toContain("Smith &#38; &#60;Sons&#62;");
        expect(body).toContain(`href="${link}"`);
    }
});

test("the lender's own privacy notice takes the place of the built-in one", async () => {
    const fresh = await startServer({ PRIVACY_URL: "https://example.com/política de privacidad" });
    const { statusCode, headers } = await fresh.nobody.attempt("GET /privacy");
    expect([statusCode, headers.location]).toEqual([
        302,
        "https://example.com/pol%C3%ADtica%20de%20privacidad",
    ]);
    await fresh.close();
});

test("a borrower gets their own officer, their agent's partner, or the least busy one", async () => {
    const fresh = await startServer();
    const [busy, idle] = [
        (await fresh.person("officer")).user.id,
        (await fresh.person("officer")).user.id,
    ];
    const agent = await fresh.person("agent", { officerId: busy });
    const officerOf = async (links) =>
        (await (await fresh.person("borrower", links)).call("POST /loans")).officerId;
    expect(await officerOf({ officerId: busy })).toBe(busy);
    expect(await officerOf({ agentId: agent.user.id })).toBe(busy);
    expect(await officerOf({})).toBe(idle);
    await fresh.close();
});

test("someone with no officer yet hears when another becomes the least busy", async () => {
    const fresh = await startServer();
    const [first, second] = [await fresh.person("officer"), await fresh.person("officer")];
    const watchers = [await fresh.person("borrower"), await fresh.person("agent")];
    const client = await fresh.person("borrower", { officerId: first.user.id });
    async function staleAfter(change: () => Promise<unknown>) {
        const polls = await Promise.all(watchers.map((who) => who.call("GET /notifications")));
        await change();
        await fresh.advance(MINUTE);
        await fresh.runJobs();
        return Promise.all(
            watchers.map(async (who, at) => {
                const query = { since: polls[at].nextCursor };
                return (await who.call("GET /notifications", { query })).stale.map(
                    ({ topic }) => topic,
                );
            }),
        );
    }
    await fresh.runJobs();
    expect(await staleAfter(async () => {})).toEqual([[], []]);
    expect(await staleAfter(() => client.call("POST /loans"))).toEqual([["people"], ["people"]]);
    expect((await watchers[0].call("GET /me/team")).officer?.id).toBe(second.user.id);
    await fresh.close();
});

test("two settings that are changed at once both stay", async () => {
    const person = await server.person("borrower");
    const changes = [{ pushEnabled: false }, { emailEnabled: false }];
    await Promise.all(changes.map((body) => person.call("PATCH /me", { body })));
    expect(await person.call("GET /me")).toMatchObject({ pushEnabled: false, emailEnabled: false });
});
