import { renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DAY, MINUTE } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { submittedLoan } from "../../src/demo/application";
import { inboxOf } from "../loans";
import { say } from "../messages";
import { emptyInstallation, inspect, serve, testFolder } from "../operations/installation";
import { lastCode, mailTo } from "../outbox";

const PRELOAD = new URL("shiftedClock.mjs", import.meta.url);
const PATIENCE = { timeout: 60_000, interval: 100 };

test.each(["the same process", "a restart", "a second process"])(
    "order, jobs, mail, codes and limits hold when a clock that ran a day ahead is corrected, with %s",
    { timeout: 240_000 },
    async (after) => {
        const CLOCK_FILE = path.join(testFolder(), "clock");
        const setClock = (ahead: number): void => {
            writeFileSync(`${CLOCK_FILE}.new`, String(ahead));
            renameSync(`${CLOCK_FILE}.new`, CLOCK_FILE);
        };
        setClock(0);
        const env = await emptyInstallation({ CLOCK_FILE, NODE_OPTIONS: `--import=${PRELOAD}` });
        const [first, second] = await Promise.all([
            serve(env),
            after === "a second process" && serve(env),
        ]);
        const { db, now } = await inspect(env);
        let officer = await first.person("officer");
        let borrower = await first.person("borrower");
        const { email } = borrower.user;

        setClock(DAY);
        const ended = { id: (await submittedLoan(borrower)).id };
        await officer.call("POST /news", { body: { title: "Ahead", body: "Rates fell." } });
        const early = await say(officer, ended.id, "Ahead");
        await borrower.call("POST /loans/:id/messages/read", {
            params: ended,
            body: { messageId: early.id },
        });
        await officer.call("PATCH /loans/:id", { params: ended, body: { status: "processing" } });
        await first.nobody.call("POST /auth/code", { body: { email } });
        const staleCode = lastCode(env.DATA_DIR, email);
        const guess = async (server = first) =>
            (
                await server.nobody.attempt("POST /auth/verify", {
                    body: { email, password: "guess" },
                })
            ).statusCode;
        await expect.poll(guess, { ...PATIENCE, interval: 1 }).toBe(429);
        const jobsAhead = async () =>
            (
                await db
                    .selectFrom("jobRuns")
                    .selectAll()
                    .where("dueAt", ">", now(DAY / 2))
                    .execute()
            ).length;
        await expect.poll(jobsAhead, PATIENCE).toBeGreaterThan(3);

        if (after === "a restart") await first.stop();
        setClock(0);
        const server = second || (after === "a restart" ? await serve(env) : first);
        [officer, borrower] = [server.as(officer), server.as(borrower)];

        await officer.call("POST /news", { body: { title: "Corrected", body: "Rates rose." } });
        expect((await borrower.call("GET /news")).items[0].title, "news").toBe("Corrected");
        await say(officer, ended.id, "Corrected");
        const { items } = await borrower.call("GET /loans/:id/messages", { params: ended });
        expect(items.map(({ body }) => body)).toEqual(["Corrected", "Ahead"]);
        expect(await borrower.call("GET /loans/:id/thread", { params: ended })).toMatchObject({
            unread: 1,
            latest: { preview: "Corrected" },
        });
        await officer.call("PATCH /loans/:id", { params: ended, body: { status: "withdrawn" } });
        const history = await borrower.call("GET /loans/:id/history", { params: ended });
        expect(history.items[0].summary).toBe("Moved the loan to Withdrawn");
        expect((await inboxOf(borrower)).filter(({ loanId }) => loanId).slice(0, 2)).toMatchObject([
            { title: "The loan was withdrawn", read: false },
            { type: "message", read: false },
        ]);
        const draft = await borrower.call("POST /loans");
        expect((await borrower.call("GET /home")).latest!.loan.id, "the open loan").toBe(draft.id);

        expect(await guess(server), "the limit on tries").toBe(401);
        const signIn = async (code: string) =>
            (await server.nobody.attempt("POST /auth/verify", { body: { email, code } }))
                .statusCode;
        expect(await signIn(staleCode), "a code that would last a day").toBe(400);
        const earlier = mailTo(env.DATA_DIR, email);
        await server.nobody.call("POST /auth/code", { body: { email } });
        const mail = mailTo(env.DATA_DIR, email).filter((each) => !earlier.includes(each));
        expect(await signIn(/code is (\d{6})/.exec(mail.join())![1]), "a new code").toBe(200);

        await expect.poll(jobsAhead, PATIENCE).toBe(0);
        setClock(16 * MINUTE);
        const digests = () =>
            mailTo(env.DATA_DIR, email)
                .filter((mail) => mail.includes("Updates from"))
                .join();
        await expect.poll(digests, PATIENCE).toContain("You have a new message");
    },
);
