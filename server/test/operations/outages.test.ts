import { execFileSync, spawnSync } from "node:child_process";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { ON_POSTGRES } from "../database";
import { loanWithCondition, pdfOf } from "../documents";
import { codeIn, startRelay } from "../relay";
import { TEST_KEY } from "../server";
import { freePort } from "../process";
import { emptyInstallation, serve, teamOn, testFolder } from "./installation";

const EVENTUALLY = { timeout: 90_000, interval: 100 };
const { POSTGRES_BIN } = process.env;

test("while the relay is down nothing fails, and then two processes send each mail once", async () => {
    const port = await freePort();
    const env = await emptyInstallation({ SMTP_URL: `smtp://127.0.0.1:${port}` });
    const both = await Promise.all([serve(env), serve(env)]);
    const addresses = ["a", "b", "c", "d"].map((name) => `${name}@example.com`);
    for (const [index, email] of addresses.entries()) {
        const asked = await both[index % 2].nobody.call("POST /auth/code", { body: { email } });
        expect(asked.sendsMail).toBe(true);
    }
    await expect
        .poll(() => both[0].printed.err + both[1].printed.err, EVENTUALLY)
        .toContain("mail delayed");

    const { received } = await startRelay({}, port);
    await expect.poll(() => received.length, EVENTUALLY).toBe(4);
    const [email, code] = [received[0].to, codeIn(received[0])];
    await both[1].nobody.call("POST /auth/verify", { body: { email, code, role: "agent" } });
    await Promise.all(both.map((server) => server.stop()));
    expect(received.map(({ to }) => to).sort()).toEqual(addresses);
});

test("a full disk gets a clear error and keeps nothing half, and space brings it back", async ({
    skip,
}) => {
    skip(ON_POSTGRES, "the database must be on that disk too");
    const env = await emptyInstallation();
    const small = spawnSync("mount", ["-t", "tmpfs", "-o", "size=24m", "tmpfs", env.DATA_DIR]);
    skip(small.status !== 0, "needs the right to mount a small disk");
    onTestFinished(() => void execFileSync("umount", ["--lazy", env.DATA_DIR]));
    const team = await teamOn(await serve(env));
    const { loan, attempt, documents } = await loanWithCondition(team);
    const file = await pdfOf();

    const filler = path.join(env.DATA_DIR, "filler");
    expect(() => writeFileSync(filler, Buffer.alloc(24 << 20))).toThrow("ENOSPC");
    expect((await attempt(file)).json()).toMatchObject({
        code: "storage_full",
        message: expect.stringContaining("out of space"),
    });
    const params = { id: loan.id };
    const send = () =>
        team.borrower.attempt("POST /loans/:id/messages", {
            params,
            body: { body: "x".repeat(3000) },
        });
    await expect
        .poll(async () => (await send()).json().code, { ...EVENTUALLY, interval: 1 })
        .toBe("storage_full");
    expect(await documents()).toEqual([]);

    rmSync(filler);
    expect([(await attempt(file)).statusCode, (await send()).statusCode]).toEqual([200, 200]);
    expect(await documents()).toHaveLength(1);
});

test.runIf(POSTGRES_BIN)(
    "while PostgreSQL is down requests get 503, and afterwards all works, held polls too",
    async () => {
        const [folder, port] = [testFolder(), await freePort()];
        const asOwner = process.getuid() === 0 ? ["runuser", "-u", "postgres", "--"] : ["env"];
        if (process.getuid() === 0) execFileSync("chown", ["postgres", folder]);
        const control = (...args: string[]) =>
            void execFileSync(
                asOwner[0],
                [
                    ...asOwner.slice(1),
                    `${POSTGRES_BIN}/pg_ctl`,
                    "-s",
                    "-D",
                    `${folder}/data`,
                    ...args,
                ],
                { cwd: folder },
            );
        const start = () =>
            control(
                "start",
                "-l",
                `${folder}/log`,
                "-o",
                `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`,
            );
        control("init", "-o", "-A trust -U postgres -E UTF8 --no-sync");
        start();
        onTestFinished(() => control("stop", "-m", "immediate"));

        const env = {
            DATA_DIR: testFolder(),
            DATA_KEY: TEST_KEY,
            DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/postgres`,
        };
        const [one, two] = await Promise.all([serve(env), serve(env)]);
        const team = await teamOn(one);
        const { loan } = await loanWithCondition(team);
        const params = { id: loan.id };
        const { nextCursor } = await team.borrower.call("GET /notifications");

        control("stop", "-m", "immediate");
        for (const route of ["GET /health", "GET /me", "POST /loans"] as const) {
            const reply = await team.borrower.attempt(route);
            expect([reply.statusCode, reply.json().code]).toEqual([503, "unavailable"]);
        }
        start();
        await expect
            .poll(async () => (await two.nobody.attempt("GET /health")).statusCode, EVENTUALLY)
            .toBe(200);
        const held = two
            .as(team.borrower)
            .call("GET /notifications", { query: { since: nextCursor, wait: 30 } });
        await team.officer.call("PATCH /loans/:id", { params, body: { status: "processing" } });
        expect((await held).items).toMatchObject([{ type: "milestone" }]);
    },
);
