import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { draftLoan, submittedLoan } from "../../src/demo/application";
import { Caller, type Person } from "../../src/demo/caller";
import { seatCoBorrower } from "../../src/demo/couple";
import { queueMail } from "../../src/platform/mail";
import { transact } from "../../src/platform/services";
import { removeOfficer } from "../../src/workflows/team/staff";
import { ACCESS_TABLE } from "../access/table";
import { ON_POSTGRES } from "../database";
import { everythingStored } from "../decrypted";
import { say } from "../messages";
import { lastCode } from "../outbox";
import { newTeam, serverForFile } from "../server";

const server = await serverForFile();
const headers = { "idempotency-key": "the same" };

const WRITES_TO_A_LOAN = (Object.keys(routes) as RouteKey[]).filter(
    (key) => /^(?!GET)\w+ \/(loans\/|documents|letters)/.test(key) && !key.endsWith("/handover"),
);
const CASES = WRITES_TO_A_LOAN.flatMap((key) =>
    (["officer", "agent"] as const)
        .filter((role) => ACCESS_TABLE[key]![role] === 200)
        .map((role) => [key, role] as const),
);

test.each(CASES)("%s is not answered again to an %s who has lost the loan", async (key, role) => {
    const team = await newTeam(server);
    const { borrower, officer, [role]: caller } = team;
    const input = { ...(await ACCESS_TABLE[key]!.prepare!({ ...team, server, caller })), headers };
    const send = async () => (await caller.attempt(key, input as never)).statusCode;
    expect([await send(), await send()]).toEqual([200, 200]);

    const params = { id: (await borrower.call("GET /loans")).items[0].id };
    const { id: officerId } = (await server.person("officer")).user;
    await (role === "agent"
        ? borrower.call("PUT /loans/:id/consent", { params, body: { consent: false } })
        : officer.call("POST /loans/:id/handover", { params, body: { officerId } }));
    expect(await send()).toBe(404);
});

test("a repeat does not start a discarded draft again", async () => {
    const { borrower } = await newTeam(server);
    const params = { id: (await borrower.call("POST /loans", { headers })).id };
    const discard = () => borrower.call("DELETE /loans/:id", { params, headers });
    expect([await discard(), await discard()]).toEqual([{ ok: true }, { ok: true }]);
    expect((await borrower.attempt("POST /loans", { headers })).statusCode).toBe(404);
    expect((await borrower.call("GET /loans")).items).toEqual([]);
});

async function rowsWith(pattern: RegExp): Promise<string[]> {
    return (await everythingStored(server.services)).split("\n").filter((row) => pattern.test(row));
}

let requests = 0;
const keyed = {
    inject: (request: any) =>
        server.app.inject({
            ...request,
            headers: { ...request.headers, "idempotency-key": String(++requests) },
        }),
};

/** The same person, whose every write is kept for a repeat. */
function keeping({ token, user }: Pick<Person, "token" | "user">): Person {
    return Object.assign(new Caller(keyed, token), { user });
}

async function signUp(role: "borrower" | "agent", email: string, inviteCode: string) {
    await new Caller(keyed).call("POST /auth/code", { body: { email } });
    const body = {
        email,
        role,
        name: "Zed Quill",
        inviteCode,
        code: lastCode(server.dataDir, email),
    };
    const person = keeping(await new Caller(keyed).call("POST /auth/verify", { body }));
    await person.call("PATCH /me", { body: { phone: "6145550166" } });
    await person.call("POST /saved-searches", { body: { location: "Zedville" } });
    // As if the relay were down.
    await transact(server.services, async (tx) => {
        await queueMail(tx, { to: email, subject: "Updates", text: "News" });
        await tx.db
            .updateTable("mail")
            .set({ dueAt: tx.now(60_000) })
            .execute();
    });
    return person;
}

test("a deleted borrower's name, address, phone and messages are nowhere in the database", async () => {
    const { officer } = await newTeam(server);
    const { code } = await officer.call("POST /invites", { body: { kind: "client" } });
    const borrower = await signUp("borrower", "zed@example.com", code);
    const { id } = await draftLoan(borrower);
    await say(borrower, id, "Words of Zed");
    await officer.call("POST /loans/:id/messages", {
        params: { id },
        body: { body: "Dear Zed" },
        headers,
    });
    const heir = await server.person("officer");
    await transact(server.services, (tx) => removeOfficer(tx, officer.user.email, heir.user.email));

    const traces = () => rowsWith(/\bZed|zed@|6145550166/);
    expect((await traces()).length).toBeGreaterThan(8);
    await borrower.call("DELETE /me");
    expect(await traces()).toEqual([]);
});

test.each(["stays on the draft", "has left it", "was amended off the loan"])(
    "a deleted co-borrower who %s is in no kept reply, and was told what stays",
    async (way) => {
        const { borrower, officer } = await newTeam(server);
        const email = `${way.replaceAll(" ", ".")}@example.com`;
        const noor = await server.person("borrower", { name: "Noor Haddad", email });
        const isSubmitted = way === "was amended off the loan";
        const start = isSubmitted ? submittedLoan : draftLoan;
        const inviter = keeping(borrower);
        const { id } = await start(inviter, {
            sample: "selfEmployedCouple",
            coBorrowerEmail: email,
        });
        const params = { id };
        await seatCoBorrower(inviter, id, noor);
        if (way === "has left it") await say(noor, id, "I am out");
        if (way !== "stays on the draft")
            await (isSubmitted ? officer : noor).call("DELETE /loans/:id/co-borrower", { params });

        expect((await noor.call("GET /me/deletion")).kept).toMatch(
            way === "stays on the draft" ? /^Nothing/ : /^Your name, and what you added/,
        );
        const traces = () => rowsWith(new RegExp(`^${isSubmitted ? "replies" : ""}.*${email}`));
        expect((await traces()).length).toBeGreaterThan(1);
        await noor.call("DELETE /me");
        expect(await traces()).toEqual([]);
    },
);

test("a deleted co-borrower's income is in no reply that was kept for the first borrower", async () => {
    const { borrower } = await newTeam(server);
    const noor = await server.person("borrower", { name: "Noor Haddad" });
    const options = { sample: "selfEmployedCouple", coBorrowerEmail: noor.user.email } as const;
    const { id } = await draftLoan(borrower, options);
    const payload = sampleApplication(options.sample, options).income;
    payload.coBorrower!.jobs[0].employer = "Quillon Dental";
    const save = () =>
        borrower.attempt("PUT /loans/:id/application/:step", {
            params: { id, step: "3" },
            body: { payload, complete: true },
            headers: { "idempotency-key": "income" },
        });
    await save();
    await seatCoBorrower(borrower, id, noor);
    expect(await rowsWith(/^replies.*Quillon Dental/)).toHaveLength(1);

    await noor.call("DELETE /me");
    expect(await rowsWith(/Quillon Dental/)).toEqual([]);
    expect((await save()).json().code).toBe("already_done");
});

test("a deleted agent's address and phone are nowhere in the database", async () => {
    const { officer } = await newTeam(server);
    const { code } = await officer.call("POST /invites", { body: { kind: "agent" } });
    const agent = await signUp("agent", "quill@example.com", code);
    const [{ id }] = (await agent.call("GET /partnerships")).items;
    await officer.call("PATCH /partnerships/:id", {
        params: { id },
        body: { status: "active" },
        headers,
    });

    const traces = () => rowsWith(/quill@|Zedville|6145550166/);
    expect((await traces()).length).toBeGreaterThan(4);
    await agent.call("DELETE /me");
    expect(await traces()).toEqual([]);
});

test.skipIf(ON_POSTGRES)(
    "a repeat that comes just as its old reply is forgotten gets an answer",
    async () => {
        const borrower = await server.person("borrower");
        const input = { body: { name: "Avery Hale" }, headers };
        await borrower.call("PATCH /me", input);
        const { db } = server.services;
        await sql`
        create trigger forgetting before insert on replies
        when exists (select 1 from replies where key = new.key)
        begin delete from replies where key = new.key; select raise(ignore); end`.execute(db);
        const reply = await borrower.attempt("PATCH /me", input);
        await sql`drop trigger forgetting`.execute(db);
        expect(reply.json()).toMatchObject(input.body);
    },
);
