import { DAY, MINUTE, SECOND } from "@mortgage/core/time/days";
import { Secret, URI } from "otpauth";
import { describe, expect, test } from "vitest";
import { LENDER } from "../../../test/access/accounts";
import { lastCode } from "../../../test/outbox";
import { appCode, nextAppCode, setUpApp, startAppSetup } from "../../../test/secondStep";
import { serverForFile, startServer } from "../../../test/server";
import { Caller, type Person } from "../../demo/caller";
import { transact } from "../../platform/services";
import { setupToken } from "../officers";
import { personOn } from "../users";
import { stepOfCode } from "./authenticator";
import { resetSecondStep } from "./enrolment";

const server = await serverForFile();
const { nobody, services } = server;
const PROXIED = { "x-forwarded-for": "192.0.2.7" };

type Headers = Record<string, string>;

async function firstStep({ user: { email } }: Person, headers: Headers = PROXIED) {
    await nobody.call("POST /auth/code", { body: { email } });
    const body = { email, code: lastCode(server.dataDir, email) };
    const send = () => nobody.attempt("POST /auth/verify", { body, headers });
    return { ...(await send()).json<{ ticket: string; token?: string; code?: string }>(), send };
}

async function enrolmentFor(ticket: string) {
    return (await nobody.call("POST /auth/second-step/enrolment", { body: { ticket } })).enrolment;
}

function finish(ticket: string, code: string, headers?: Headers) {
    return nobody.attempt("POST /auth/second-step", { body: { ticket, code }, headers });
}

async function signIn(officer: Person, code: string) {
    return finish((await firstStep(officer)).ticket, code);
}

async function statusOf(token: string | undefined, headers: Headers = PROXIED) {
    return (await new Caller(server.app, token).attempt("GET /me", { headers })).statusCode;
}

async function enrolled() {
    const officer = await server.person("officer");
    return { officer, ...(await setUpApp(server, officer)) };
}

/** Six digits that the app shows at no time near now. */
function wrongFor(key: string): string {
    const near = Array.from({ length: 9 }, (_, at) => appCode(server, key, (at - 2) * 30 * SECOND));
    return Array.from("0123456789", (digit) => digit.repeat(6)).find(
        (code) => !near.includes(code),
    )!;
}

describe("a code", () => {
    const key = Secret.fromUTF8("12345678901234567890").base32;
    const at = (seconds: number) => ({ now: () => new Date(seconds * SECOND).toISOString() });

    test.each([
        [59, "94287082"],
        [1111111109, "07081804"],
        [1111111111, "14050471"],
        [1234567890, "89005924"],
        [2000000000, "69279037"],
        [20000000000, "65353130"],
    ])("at %i s is the end of RFC 6238's %s", (seconds, vector) => {
        expect(stepOfCode(at(seconds), key, vector.slice(-6))).toBe(Math.floor(seconds / 30));
    });

    test("may be one step early or late, and no more", () => {
        const check = (drift: number) => () => stepOfCode(at(1234567890 + drift), key, "005924");
        expect([-30, 59].map((drift) => check(drift)())).toEqual([41152263, 41152263]);
        for (const drift of [-31, 60]) expect(check(drift)).toThrow(/wrong/);
    });

    test("works once, also for two who race with it", async () => {
        const { officer, key } = await enrolled();
        const tickets = [await firstStep(officer), await firstStep(officer)];
        const code = nextAppCode(server, key).replace(/^.../, " $& ");
        const replies = await Promise.all(tickets.map(({ ticket }) => finish(ticket, code)));
        expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
        expect(replies.find(({ statusCode }) => statusCode === 400)!.body).toMatch(/has been used/);
    });

    test("can be guessed at five times, whatever the ticket, and a recovery code still works", async () => {
        const { officer, key, recoveryCodes } = await enrolled();
        for (let tries = 0; tries < 5; tries++)
            expect((await signIn(officer, wrongFor(key))).statusCode).toBe(400);
        expect((await signIn(officer, nextAppCode(server, key))).statusCode).toBe(429);
        const typed = recoveryCodes[0].toLowerCase().replaceAll("-", " – ");
        expect(await statusOf((await signIn(officer, typed)).json().token)).toBe(200);
        expect((await signIn(officer, typed)).statusCode).toBe(400);
        expect((await officer.call("GET /me/second-step")).recoveryCodesLeft).toBe(9);
    });
});

describe("when it is required", () => {
    test.each<Headers>([
        PROXIED,
        { forwarded: "for=192.0.2.7" },
        { "x-real-ip": "192.0.2.7" },
        { host: "loans.example.com" },
        { origin: "https://loans.example.com" },
    ])("a request with %o needs it, and a sign-in without it is refused there", async (headers) => {
        const officer = await server.person("officer");
        const { code, token, ticket } = await firstStep(officer, headers);
        expect([code, token]).toEqual(["second_step_required", undefined]);
        expect(await statusOf(ticket, {})).toBe(401);
        expect(await statusOf(officer.token, headers)).toBe(401);
    });

    test("on loopback only whoever has set it up needs it, and borrowers and agents never do", async () => {
        const local = { host: "[::1]:3000", origin: "http://127.0.0.1:3000" };
        const { token } = await firstStep(await server.person("officer"), local);
        expect(await statusOf(token, local)).toBe(200);
        expect((await firstStep((await enrolled()).officer, {})).code).toBe("second_step_required");
        for (const role of ["borrower", "agent"] as const)
            expect(await statusOf((await firstStep(await server.person(role))).token)).toBe(200);
    });

    test("a password needs it too, and a wrong one tells nothing of the account", async () => {
        const officer = await server.person("officer");
        const password = "three tall pines";
        await officer.call("PUT /me/password", { body: { password } });
        const tried = (email: string, password: string) =>
            nobody.attempt("POST /auth/verify", { body: { email, password }, headers: PROXIED });
        expect((await tried(officer.user.email, password)).json().code).toBe(
            "second_step_required",
        );
        expect((await tried(officer.user.email, "wrong")).body).toBe(
            (await tried("nobody@example.com", "wrong")).body,
        );
    });

    test("each setting that opens the server to others requires it, from the set-up link on", async () => {
        const open = await startServer({ PUBLIC_URL: "https://loans.example.com" });
        const body = {
            token: setupToken(open.services),
            officer: { name: "Ruth Calloway", email: "ruth@example.com", nmls: "100200" },
            lender: LENDER,
        };
        const headers = { "idempotency-key": "once" };
        const first = await open.nobody.attempt("POST /setup", { body, headers });
        expect(first.json()).toMatchObject({ code: "second_step_required" });
        expect((await open.nobody.attempt("POST /setup", { body, headers })).body).toBe(first.body);

        const officer = await open.person("officer");
        const local = { HOST: "127.0.0.1", TRUST_PROXY: false, PUBLIC_URL: undefined };
        const statuses = [];
        for (const setting of [{ HOST: "0.0.0.0" }, { TRUST_PROXY: true }, {}]) {
            Object.assign(open.services.settings, local, setting);
            statuses.push((await officer.attempt("GET /me")).statusCode);
        }
        expect(statuses).toEqual([401, 401, 200]);
        await open.close();
    });
});

describe("enrolment", () => {
    test("at sign-in outlasts lost replies, ends other sign-ins, and keeps no secret in a reply", async () => {
        const officer = await server.person("officer");
        const headers = { ...PROXIED, "idempotency-key": "once" };
        const { ticket, send } = await firstStep(officer, headers);
        expect((await send()).json().ticket).toBe(ticket);
        const asked = { body: { ticket }, headers };
        const { enrolment } = await nobody.call("POST /auth/second-step/enrolment", asked);
        expect(await enrolmentFor(ticket)).toEqual(enrolment);
        const { key, link, recoveryCodes } = enrolment!;
        expect(URI.parse(link)).toMatchObject({
            label: officer.user.email,
            secret: { base32: key },
        });
        const rival = (await firstStep(officer)).ticket;
        expect((await enrolmentFor(rival))!.key).not.toBe(key);

        for (const early of [wrongFor(key), recoveryCodes[0]])
            expect((await finish(ticket, early)).statusCode).toBe(400);
        const code = appCode(server, key);
        const { token } = (await finish(ticket, code, headers)).json();
        expect((await finish(ticket, code, headers)).json().token).toBe(token);
        expect([await statusOf(token), await statusOf(officer.token, {})]).toEqual([200, 401]);
        for (const ended of [ticket, rival])
            expect((await finish(ended, recoveryCodes[0])).statusCode).toBe(410);
        expect(await enrolmentFor((await firstStep(officer)).ticket)).toBeNull();
        expect(server.mailTo(officer.user.email).join()).toMatch(/authenticator app was set up/);

        const renewed = await new Caller(server.app, token).call("POST /me/recovery-codes", {
            body: { code: nextAppCode(server, key) },
            headers,
        });
        expect((await signIn(officer, recoveryCodes[0])).statusCode).toBe(400);
        expect((await signIn(officer, renewed.recoveryCodes[0])).statusCode).toBe(200);

        const all = (table: "replies" | "authenticators" | "recoveryCodes" | "enrolments") =>
            services.db.selectFrom(table).selectAll().execute();
        const replies = await services.db.selectFrom("replies").selectAll().execute();
        const stored = JSON.stringify([
            replies.map(({ sealed, key: place }) => services.cipher.open(sealed, place)),
            ...[await all("authenticators"), await all("recoveryCodes"), await all("enrolments")],
        ]).replaceAll("-", "");
        for (const secret of [key, ...recoveryCodes, ...renewed.recoveryCodes])
            expect(stored).not.toContain(secret.replaceAll("-", ""));
    });

    test("a ticket ends after half an hour", async () => {
        const { officer, recoveryCodes } = await enrolled();
        const { ticket } = await firstStep(officer);
        await server.advance(31 * MINUTE, { keepSignedIn: false });
        expect((await finish(ticket, recoveryCodes[0])).json().code).toBe("second_step_expired");
    });

    test("a new phone takes proof, and the old one works until the new one does", async () => {
        const { officer, key, recoveryCodes } = await enrolled();
        await server.advance(DAY);
        const start = (code?: string) =>
            officer.attempt("POST /me/second-step/enrolment", { body: { code } });
        expect((await start()).json().code).toBe("proof_required");
        expect((await start(recoveryCodes[0])).statusCode).toBe(200);
        const next = (await officer.call("GET /me/second-step")).enrolment!;
        const other = (await signIn(officer, appCode(server, key))).json().token;

        await officer.call("PUT /me/second-step", { body: { code: appCode(server, next.key) } });
        expect([await statusOf(officer.token), await statusOf(other)]).toEqual([200, 401]);
        expect((await signIn(officer, recoveryCodes[1])).statusCode).toBe(400);
        expect((await signIn(officer, nextAppCode(server, next.key))).statusCode).toBe(200);
    });

    test("whoever signed in with their last recovery code can still move to a new phone", async () => {
        const { officer, recoveryCodes } = await enrolled();
        const { token, user } = (await signIn(officer, recoveryCodes[9])).json();
        const enrolment = await startAppSetup(
            Object.assign(new Caller(server.app, token), { user }),
        );
        expect(enrolment.recoveryCodes).toHaveLength(10);
    });

    test("a reset ends every sign-in, and the next one enrols again", async () => {
        const { officer, key } = await enrolled();
        await transact(services, async (tx) =>
            resetSecondStep(tx, await personOn(tx.db, officer.user.id)),
        );
        expect(await statusOf(officer.token, {})).toBe(401);
        expect((await enrolmentFor((await firstStep(officer)).ticket))!.key).not.toBe(key);
    });
});
