import { HOUR, MINUTE } from "@mortgage/core/time/days";
import { expect, onTestFinished, test, vi } from "vitest";
import { submittedLoan } from "../../src/demo/application";
import { queueMail } from "../../src/platform/mail";
import { transact } from "../../src/platform/services";
import { codeIn, startRelay, type RelayRules } from "../relay";
import { newTeam, startServer } from "../server";

async function withRelay(rules: RelayRules = {}) {
    const { received, port } = await startRelay(rules);
    const server = await startServer({
        SMTP_URL: `smtp://lender:p%40ss@127.0.0.1:${port}`,
        MAIL_FROM: "Harbor Loans <loans@example.com>",
        LOG_LEVEL: "silent",
    });
    onTestFinished(() => server.close());
    const queue = (...names: string[]) =>
        transact(server.services, async (tx) => {
            for (const name of names)
                await queueMail(tx, {
                    to: `${name}@example.com`,
                    subject: "Updates",
                    text: "News",
                });
        });
    /** Whom the relay has taken mail for, once all that is due was tried. */
    async function sent() {
        await server.services.sendMail();
        return received.map(({ to }) => to.split("@")[0]);
    }
    return { server, received, queue, sent };
}

test("a code that came through the relay signs in, and unread news follows in one digest", async () => {
    const password = vi.fn();
    const { server, received, sent } = await withRelay({ password });
    const email = "zoe@example.com";
    await server.nobody.call("POST /auth/code", { body: { email } });
    expect(await sent()).toEqual(["zoe"]);
    expect([received[0].from, password.mock.calls]).toEqual(["loans@example.com", [["p@ss"]]]);
    const body = { email, code: codeIn(received[0]), role: "agent", name: "Zoë Hale" } as const;
    expect((await server.nobody.call("POST /auth/verify", { body })).user.email).toBe(email);

    const { borrower, officer } = await newTeam(server);
    const params = { id: (await submittedLoan(borrower)).id };
    await officer.call("PATCH /loans/:id", { params, body: { status: "processing" } });
    await officer.call("POST /loans/:id/messages", { params, body: { body: "Rate is 6.125%" } });
    for (let hours = 0; hours < 2; hours++) {
        await server.advance(HOUR);
        await server.runJobs();
        await sent();
    }
    const digests = received.filter(({ to }) => to === borrower.user.email);
    expect(digests).toHaveLength(1);
    expect(digests[0].message).toMatch(/^Subject: Updates from [^]*^- .*message[^]*\/app\//m);
    expect(digests[0].message).not.toContain("6.125");
});

test("a code goes ahead of the digests that wait", async () => {
    let [reached, release] = [() => {}, () => {}];
    const isSending = new Promise<void>((resolve) => (reached = resolve));
    const held = new Promise<void>((resolve) => (release = resolve));
    const { server, queue, sent } = await withRelay({ message: () => (reached(), held) });
    await queue("a", "b", "c", "d");
    await isSending;
    await server.nobody.call("POST /auth/code", { body: { email: "zoe@example.com" } });
    release();
    expect((await sent()).indexOf("zoe")).toBe(1);
});

test.each([
    ["recipient", 550, ["b"]],
    ["message", 554, ["b"]],
    ["recipient", 450, ["b", "a"]],
    ["message", 451, ["b", "a"]],
] as const)(
    "a %s refused with %i holds up no other mail, and in the end %j is sent",
    async (step, code, all) => {
        const rules: RelayRules = {
            [step]: (to: string) => (to.startsWith("a@") ? code : undefined),
        };
        const { server, queue, sent } = await withRelay(rules);
        const logged = (["warn", "error"] as const).map((level) =>
            vi.spyOn(server.services.log, level),
        );
        await queue("a", "b");
        expect(await sent()).toEqual(["b"]);
        const log = JSON.stringify(logged.map(({ mock }) => mock.calls));
        expect([log.includes(`"responseCode":${code}`), log.includes("a@")]).toEqual([true, false]);
        delete rules[step];
        await server.advance(MINUTE);
        expect(await sent()).toEqual(all);
    },
);

test.each([
    ["password", 535],
    ["sender", 553],
    ["recipient", 530],
] as const)(
    "while the relay answers any %s with %i, mail waits for that to be put right",
    async (step, code) => {
        const rules: RelayRules = { [step]: () => code };
        const { server, queue, sent } = await withRelay(rules);
        await queue("a", "b");
        expect(await sent()).toEqual([]);
        delete rules[step];
        await server.advance(MINUTE);
        expect((await sent()).sort()).toEqual(["a", "b"]);
    },
);
