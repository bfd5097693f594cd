import { writeFileSync } from "node:fs";
import { expect, test } from "vitest";
import { newTeam, serverForFile, startServer } from "../../test/server";
import { submittedLoan } from "../demo/application";
import { Caller } from "../demo/caller";

const server = await serverForFile();
const JSON_TYPE = { "content-type": "application/json" };

test.each([
    ["cut-off JSON", JSON_TYPE, '{"email":', 400],
    ["a list", JSON_TYPE, "[]", 400],
    ["nothing", JSON_TYPE, "", 400],
    ["a prototype", JSON_TYPE, '{"__proto__":{"a":1}}', 400],
    ["a NUL", JSON_TYPE, '{"email":"a@example.com","x":"\\u0000"}', 400],
    [
        "deep nesting",
        JSON_TYPE,
        `{"email":"a@example.com","x":${"[".repeat(100_000)}${"]".repeat(100_000)}}`,
        400,
    ],
    ["too many bytes", JSON_TYPE, JSON.stringify({ email: "a".repeat(300_000) }), 413],
    ["a web form", { "content-type": "application/x-www-form-urlencoded" }, "email=a", 415],
])("%s is refused with a message", async (_, headers, payload, status) => {
    const reply = await server.app.inject({ method: "POST", url: "/auth/code", headers, payload });
    expect(reply.statusCode).toBe(status);
    expect(reply.json()).toMatchObject({
        code: expect.any(String),
        message: expect.stringMatching(/^[A-Z]\w+:? /),
    });
});

test.each(["/nowhere", "/loans/%E0%A4%A", `/loans/${"a".repeat(500)}`])(
    "odd address %# gets an error in the usual shape",
    async (url) => {
        const reply = await server.app.inject(url);
        expect(Math.floor(reply.statusCode / 100)).toBe(4);
        expect(Object.keys(reply.json())).toEqual(["code", "message"]);
    },
);

test.each(["/gift/unknown", "/verify/unknown", "/privacy"])(
    "%s is the same page with a slash at its end",
    async (url) => {
        const { body } = await server.app.inject(url);
        for (const end of ["/", "/?from=mail"])
            expect((await server.app.inject(url + end)).body).toBe(body);
    },
);

test("a repeated Idempotency-Key returns the first result, also in a race, and is one user's alone", async () => {
    const [one, other] = [await server.person("agent"), await server.person("agent")];
    const invite = (who) =>
        who.call("POST /invites", {
            body: { kind: "client" },
            headers: { "idempotency-key": "k" },
        });
    const replies = await Promise.all([invite(one), invite(one), invite(one)]);
    expect(new Set([...replies, await invite(one)].map(({ code }) => code)).size).toBe(1);
    expect((await invite(other)).code).not.toBe(replies[0].code);
});

test("replies are never cached and carry a request id and the content policy", async () => {
    const { headers } = await (await server.person("borrower")).attempt("GET /me");
    expect(headers).toMatchObject({
        "cache-control": "no-store",
        "x-request-id": expect.stringMatching(/^[\w-]{36}$/),
        "content-security-policy": expect.stringContaining("script-src 'self';"),
    });
});

test("each user has their own allowance of requests", async () => {
    const limited = await startServer({ RATE_LIMIT: "500" });
    const [eager, calm] = [await limited.person("agent"), await limited.person("agent")];
    const replies = await Promise.all(Array.from({ length: 501 }, () => eager.attempt("GET /me")));
    expect(replies.filter((reply) => reply.statusCode === 429)).toHaveLength(1);
    expect((await calm.attempt("GET /me")).statusCode).toBe(200);
    await limited.close();
});

test("behind a proxy, HSTS is sent and what reached the proxy in plain is refused", async () => {
    const proxied = await startServer({
        TRUST_PROXY: "true",
        PUBLIC_URL: "https://loans.example.com",
    });
    const via = (protocol: string) =>
        new Caller(proxied.app).attempt("GET /lender", {
            headers: { "x-forwarded-for": "192.0.2.7", "x-forwarded-proto": protocol },
        });
    expect((await via("https")).headers["strict-transport-security"]).toContain("max-age=");
    expect((await via("http")).json().code).toBe("plain_http");
    await proxied.close();
});

test.each([
    ["127.0.0.9:#", "127.0.0.9"],
    ["127.0.0.#, 127.0.0.9:#", "127.0.0.9"],
    ["[::ffff:127.0.0.9]:#", "127.0.0.9"],
    ["[::1]:#", "::1"],
    ["::1:5000#", "::1"],
])("behind a proxy, %s counts as one address whatever # is", async (forwarded, plain) => {
    const proxied = await startServer({
        TRUST_PROXY: "true",
        PUBLIC_URL: "https://loans.example.com",
    });
    for (const address of [plain, ...["1", "2"].map((port) => forwarded.replaceAll("#", port))]) {
        await proxied.nobody.call("POST /auth/code", {
            body: { email: "a@example.com" },
            headers: { "x-forwarded-for": address, "x-forwarded-proto": "https" },
        });
    }
    const counts = await proxied.services.db.selectFrom("attempts").select("count").execute();
    expect(new Set(counts.map(({ count }) => count))).toEqual(new Set([3]));
    await proxied.close();
});

test("the files that link the phone app to this host are served once the lender gives them", async () => {
    const url = "/.well-known/assetlinks.json";
    expect((await server.app.inject(url)).statusCode).toBe(404);
    writeFileSync(`${server.dataDir}/assetlinks.json`, "[]");
    expect((await server.app.inject(url)).json()).toEqual([]);
});

test("an agent whose access has ended gets no kept reply", async () => {
    const { agent, borrower } = await newTeam(server);
    const params = { id: (await submittedLoan(borrower)).id };
    const input = { params, body: { body: "Hello" }, headers: { "idempotency-key": "k" } };
    await agent.call("POST /loans/:id/messages", input);
    await borrower.call("PUT /loans/:id/consent", { params, body: { consent: false } });
    expect((await agent.attempt("POST /loans/:id/messages", input)).statusCode).toBe(404);
});
