import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, renameSync, statSync } from "node:fs";
import http from "node:http";
import https from "node:https";
import path from "node:path";
import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { certificateIn } from "../certificate";
import { lastCode } from "../outbox";
import { runCommand } from "../process";
import { setUpApp } from "../secondStep";
import { emptyInstallation, inspect, serve, teamOn, testFolder } from "./installation";

test("data and sign-ins are still there after a restart", async () => {
    const env = await emptyInstallation();
    const first = await serve(env);
    await expect.poll(() => first.printed.out).toContain("/app/setup?token=");
    await first.person("officer");
    const borrower = await first.person("borrower");
    const loan = await borrower.call("POST /loans");
    expect((await first.stop()).code).toBe(0);

    const second = await serve(env);
    expect((await second.as(borrower).call("GET /loans")).items).toEqual([loan]);
    expect((await second.stop()).out).not.toContain("setup");
});

test("a second step is reset while the server runs, whose log never held its key", async () => {
    const env = await emptyInstallation();
    const server = await serve(env);
    const { officer } = await teamOn(server);
    const { key, recoveryCodes } = await setUpApp({ services: await inspect(env) }, officer);
    const args = ["officer", "reset-second-step", "--email", officer.user.email.toUpperCase()];
    expect(await runCommand(args, env)).toMatchObject({ code: 0, err: "" });
    expect((await officer.attempt("GET /me")).statusCode).toBe(401);
    const { err } = await server.stop();
    for (const secret of [key, ...recoveryCodes]) expect(err).not.toContain(secret);
});

test("files are their owner's alone, and logs hold no address, code or token", async () => {
    const DATA_DIR = path.join(testFolder(), "data");
    const server = await serve({ DATA_DIR });
    const { user, token } = await server.person("borrower", { name: "Zelda Quill" });
    await server.nobody.attempt("GET /listings", { query: { location: "Secret Street" } });
    const modes = ["", ...readdirSync(DATA_DIR, { recursive: true })].map(
        (name) => statSync(path.join(DATA_DIR, String(name))).mode & 0o077,
    );
    expect(new Set(modes)).toEqual(new Set([0]));

    const { err } = await server.stop();
    const lines = err
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line));
    expect(lines).toContainEqual(
        expect.objectContaining({
            route: "POST /auth/verify",
            status: 200,
            reqId: expect.any(String),
        }),
    );
    expect(err).not.toMatch(
        new RegExp(
            [user.email, token, "Zelda", "Secret", `"${lastCode(DATA_DIR, user.email)}"`].join("|"),
        ),
    );
});

test("a missing or wrong key stops the start, and no new one is made", async () => {
    const env = { DATA_DIR: testFolder(), PORT: "0" };
    const keyFile = path.join(env.DATA_DIR, "data.key");
    await (await serve(env)).stop();
    expect(await runCommand(["serve"], { ...env, DATA_KEY: "x".repeat(32) })).toMatchObject({
        code: 1,
        err: expect.stringContaining("DATA_KEY is not the key that this data was encrypted with."),
    });
    renameSync(keyFile, `${keyFile}.moved`);
    expect(await runCommand(["serve"], env)).toMatchObject({
        code: 1,
        err: expect.stringContaining("its key is missing"),
    });
    expect(existsSync(keyFile)).toBe(false);
    const again = await serve({
        ...env,
        DATA_KEY: readFileSync(`${keyFile}.moved`, "utf8").trim(),
    });
    expect(await again.nobody.call("GET /health")).toEqual({ ok: true });
});

test("a port in use, a wrong setting and a wrong option each get a sentence", async () => {
    const server = await serve({ DATA_DIR: testFolder() });
    const { port } = new URL(server.url);
    const said = async (args, env) =>
        (await runCommand(args, { DATA_DIR: testFolder(), LOG_LEVEL: "error", ...env })).err;
    expect(await said(["serve"], { PORT: port })).toBe(
        `Port ${port} is in use. Stop what is using it, or set PORT to another.\n`,
    );
    expect(await said(["serve"], { PORT: "x" })).toBe(
        "PORT must be a whole number from 0 to 65535.\n",
    );
    expect(
        await said(
            ["officer", "add", "--email", "a@example.com", "--name", "A", "--nmls", "x"],
            {},
        ),
    ).toMatch(/NMLS id is up to 12 digits\n$/);
    expect((await runCommand(["--help"], {})).out).toMatch(/serve[^]*backup[^]*DATA_KEY/);
});

test("with a certificate it speaks TLS and sends HSTS", async () => {
    const DATA_DIR = testFolder();
    const { TLS_CERT, TLS_KEY } = certificateIn(DATA_DIR);
    const { url } = await serve({ DATA_DIR, TLS_CERT, TLS_KEY });
    const [response] = await once(
        https.get(`${url}/health`, { ca: readFileSync(TLS_CERT) }),
        "response",
    );
    expect(response.headers["strict-transport-security"]).toContain("max-age=");
    expect(await json(response)).toEqual({ ok: true });
});

test("shutdown answers held polls and finishes a request in flight", async () => {
    const server = await serve(await emptyInstallation());
    const person = await server.person("borrower");
    const headers = {
        authorization: `Bearer ${person.token}`,
        "content-type": "application/json",
        expect: "100-continue",
    };
    const held = http.request(`${server.url}/notifications?since=0&wait=30`, { headers }).end();
    const slow = http.request(`${server.url}/me`, { method: "PATCH", headers });
    slow.flushHeaders();
    await Promise.all([once(held, "continue"), once(slow, "continue")]);

    const ended = server.stop();
    expect(await json((await once(held, "response"))[0])).toMatchObject({ items: [] });
    const [response] = await once(slow.end(JSON.stringify({ name: "Last Word" })), "response");
    expect(await json(response)).toMatchObject({ name: "Last Word" });
    expect((await ended).code).toBe(0);
});
