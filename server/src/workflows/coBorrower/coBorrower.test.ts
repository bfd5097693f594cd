import type { Joining } from "@mortgage/core/api/coBorrower";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { DAY } from "@mortgage/core/time/days";
import { describe, expect, test } from "vitest";
import { pdfOf } from "../../../test/documents";
import { inboxOf } from "../../../test/loans";
import { say } from "../../../test/messages";
import { lastCode } from "../../../test/outbox";
import { newTeam, serverForFile } from "../../../test/server";
import { draftLoan, submittedLoan } from "../../demo/application";
import type { Person } from "../../demo/caller";
import { seatCoBorrower } from "../../demo/couple";
import { giveDisclosures } from "../../demo/disclosures";
import { advanceLoan } from "../../demo/loans";
import { transact } from "../../platform/services";
import { removeOfficer } from "../team/staff";

const server = await serverForFile();

const BIRTH_DATE = sampleApplication("selfEmployedCouple").people.coBorrower!.birthDate;
const REMOVE = "DELETE /loans/:id/co-borrower";

/** A couple's loan that lists `noor`, who has an account and has not joined. */
async function listed(start = submittedLoan) {
    const team = await newTeam(server);
    const noor = await server.person("borrower", { name: "Noor Haddad" });
    const coBorrowerEmail = noor.user.email;
    const { id } = await start(team.borrower, { sample: "selfEmployedCouple", coBorrowerEmail });
    return { ...team, noor, id, params: { id } };
}

async function joined(joining?: Joining, start = submittedLoan) {
    const couple = await listed(start);
    await seatCoBorrower(couple.borrower, couple.id, couple.noor, joining);
    return couple;
}

function invite(from: Person, id: string, email: string) {
    const body = { name: "Noor Haddad", email };
    return from.call("POST /loans/:id/co-borrower", { params: { id }, body });
}

async function redeem(guest: Person, code: string, body: Joining = {}) {
    return (await guest.attempt("POST /invites/:code/redeem", { params: { code }, body })).json();
}

function join(guest: Person, loanId: string, birthDate?: string) {
    return guest.attempt("POST /me/invitations/:loanId", {
        params: { loanId },
        body: { birthDate },
    });
}

const stateOf = (reader: Person, id: string) =>
    reader.call("GET /loans/:id/co-borrower", { params: { id } });
const invitationsOf = async (guest: Person) => (await guest.call("GET /home")).invitations;
const sees = async (reader: Person, id: string) =>
    (await reader.attempt("GET /loans/:id", { params: { id } })).statusCode === 200;
const share = (giver: Person, id: string, consent: boolean) =>
    giver.call("PUT /loans/:id/consent", { params: { id }, body: { consent } });
const titlesOf = async (reader: Person) => (await inboxOf(reader)).map(({ title }) => title);

describe("the invite", () => {
    test("is mailed, works for one address, and signs up a newcomer with no role", async () => {
        const { borrower, officer } = await newTeam(server);
        const { id } = await borrower.call("POST /loans");
        const email = "noor.new@example.com";
        const { code, link } = await invite(borrower, id, " Noor.New@Example.com ");
        expect(server.mailTo(email)[0]).toContain(link);
        expect((await invite(borrower, id, email)).code).toBe(code);
        expect((await borrower.call("GET /invites")).items).toEqual([]);
        const { items } = await borrower.call("GET /loans/:id/application", { params: { id } });
        expect(items[0].payload).toEqual({
            coBorrower: { firstName: "Noor", lastName: "Haddad", email, separately: true },
        });
        const stranger = await server.person("borrower");
        expect((await redeem(stranger, code)).code).toBe("invite_other_address");

        await server.nobody.call("POST /auth/code", { body: { email } });
        const body = { email, code: lastCode(server.dataDir, email), inviteCode: code };
        const { user } = await server.nobody.call("POST /auth/verify", { body });
        expect(user).toMatchObject({
            role: "borrower",
            name: "Noor Haddad",
            officerId: officer.user.id,
        });
        expect(await stateOf(borrower, id)).toMatchObject({ state: "joined", email, code: null });
        expect(await titlesOf(borrower)).toEqual(["Your co-borrower joined"]);
    });

    test("dies with a corrected address, a cancellation, time, or the draft's Just me", async () => {
        const { borrower, noor, id, params } = await listed(draftLoan);
        const typo = await server.person("borrower");
        const first = await invite(borrower, id, typo.user.email);
        const second = await invite(borrower, id, noor.user.email);
        expect((await redeem(typo, first.code)).code).toBe("invite_cancelled");
        expect(await invitationsOf(typo)).toEqual([]);
        expect(await invitationsOf(noor)).toEqual([{ loanId: id, fromName: "Avery Stone" }]);

        await borrower.call(REMOVE, { params, query: { only: "invite" } });
        expect((await redeem(noor, second.code)).code).toBe("invite_cancelled");
        expect(await stateOf(borrower, id)).toMatchObject({ state: "none", name: "Noor Haddad" });

        await invite(borrower, id, noor.user.email);
        await server.advance(16 * DAY);
        expect((await stateOf(borrower, id)).state).toBe("expired");
        const last = await invite(borrower, id, noor.user.email);
        await draftLoan(borrower, {}, 2);
        expect((await redeem(noor, last.code)).code).toBe("invite_cancelled");
    });

    test("refuses one's own address and a new co-borrower after Submit, and hides who has an account", async () => {
        const { borrower, agent, id, params } = await listed();
        const body = { name: "Noor", email: borrower.user.email };
        const own = await borrower.attempt("POST /loans/:id/co-borrower", { params, body });
        expect(own.json().fields.email).toMatch(/their own/);

        const { state, code } = await invite(borrower, id, agent.user.email);
        expect(state).toBe("invited");
        expect((await redeem(agent, code)).message).toMatch(/personal address/);
        await agent.call("DELETE /me/invitations/:loanId", { params: { loanId: id } });
        expect((await stateOf(borrower, id)).state).toBe("declined");
        expect(await titlesOf(borrower)).toContain("Your co-borrower declined the invite");

        const stranger = await server.person("borrower", { name: "Pat Lund" });
        await invite(borrower, id, stranger.user.email);
        await stranger.call("DELETE /me/invitations/:loanId", { params: { loanId: id } });
        const { items } = await borrower.call("GET /loans/:id/history", { params });
        expect(items.slice(0, 2)).toMatchObject([
            { actorName: "Someone outside the loan" },
            { actorName: borrower.user.name },
        ]);
    });

    test("goes only on purpose: Submit and an amendment mail the address no name and no way in", async () => {
        const { officer, borrower, noor, id, params } = await listed();
        expect(await stateOf(borrower, id)).toMatchObject({ state: "none", code: null });
        const [mail] = server.mailTo(noor.user.email);
        expect(mail).toContain("date of birth");
        expect(mail).not.toMatch(/Avery|Noor|invite/);
        expect((await join(noor, id)).statusCode).toBe(400);

        const { code } = await invite(borrower, id, noor.user.email);
        const { items } = await officer.call("GET /loans/:id/application", { params });
        const payload = items[1].payload as { coBorrower: { email: string } };
        payload.coBorrower.email = "corrected@example.com";
        await officer.call("POST /loans/:id/amendments", { params, body: { step: 2, payload } });
        expect(await invitationsOf(noor)).toEqual([]);
        expect((await redeem(noor, code)).code).toBe("invite_cancelled");
        expect(server.mailTo("corrected@example.com")).toHaveLength(1);
        const corrected = await server.person("borrower", { email: "corrected@example.com" });
        expect(await invitationsOf(corrected)).toEqual([{ loanId: id, fromName: null }]);
    });
});

describe("joining", () => {
    test("with no invite takes the birth date, five guesses a day, and shows no name before", async () => {
        const { borrower, noor, id, params } = await listed();
        await invite(borrower, id, noor.user.email);
        await borrower.call(REMOVE, { params });
        expect((await borrower.call("GET /loans/:id", { params })).coBorrowerName).toBeTruthy();
        expect(await invitationsOf(noor)).toEqual([{ loanId: id, fromName: null }]);
        const outlook = await noor.call("GET /me/invitations/:loanId", { params: { loanId: id } });
        expect(JSON.stringify(outlook)).not.toMatch(/Avery|Blake/);

        expect((await join(noor, id)).statusCode).toBe(400);
        for (let guess = 1; guess <= 5; guess++)
            expect((await join(noor, id, `1990-01-0${guess}`)).statusCode).toBe(400);
        expect((await join(noor, id, BIRTH_DATE)).statusCode).toBe(429);
        await server.advance(DAY);
        expect((await join(noor, id, BIRTH_DATE)).statusCode).toBe(200);
        expect(await sees(noor, id)).toBe(true);
        expect(await invitationsOf(noor)).toEqual([]);
    });

    test("asks before it discards one's own draft, and waits for one's own loan to end", async () => {
        const { borrower, officer, id } = await listed();
        const guest = await server.person("borrower", { officerId: officer.user.id });
        const { code } = await invite(borrower, id, guest.user.email);
        const own = await submittedLoan(guest);
        expect((await redeem(guest, code, { discardDraft: true })).code).toBe("invite_loan_open");
        await advanceLoan(officer, own.id, "withdrawn");
        const draft = await guest.call("POST /loans");
        expect((await redeem(guest, code)).code).toBe("invite_draft_open");
        await redeem(guest, code, { discardDraft: true });
        expect(await sees(guest, draft.id)).toBe(false);
        // The loan that they joined is older than the one that they had.
        expect(await guest.call("GET /home")).toMatchObject({
            latest: { loan: { id } },
            earlierLoans: 1,
        });
    });

    test("a finished loan leaves one's own draft and officer alone", async () => {
        const { officer, noor, id } = await listed();
        await advanceLoan(officer, id, "withdrawn");
        const draft = await noor.call("POST /loans");
        await join(noor, id, BIRTH_DATE);
        expect([await sees(noor, id), await sees(noor, draft.id)]).toEqual([true, true]);
        expect((await noor.call("GET /me")).officerId).toBe(draft.officerId);
    });
});

describe("sharing with the agent", () => {
    test("needs both, and either can stop it", async () => {
        const { borrower, agent, noor, id, params } = await joined({ shareWithAgent: false });
        expect(await sees(agent, id)).toBe(false);
        expect((await inboxOf(borrower))[0].body).toMatch(/agent no longer sees the loan/);
        const { consentMissing } = await borrower.call("GET /loans/:id", { params });
        expect(consentMissing).toEqual(["coBorrower"]);

        await share(borrower, id, false);
        expect((await share(noor, id, true)).consentMissing).toEqual(["borrower"]);
        await share(borrower, id, true);
        expect(await sees(agent, id)).toBe(true);
        await share(noor, id, false);
        expect(await sees(agent, id)).toBe(false);
        expect(await titlesOf(borrower)).toContain(
            "Your co-borrower stopped sharing with the agent",
        );
    });

    test("a new agent needs both again, and only the first borrower chooses one", async () => {
        const { borrower, agent, noor, id, params } = await joined();
        const other = await server.person("agent");
        const { code } = await other.call("POST /invites", { body: { kind: "client" } });
        expect((await redeem(noor, code)).code).toBe("invite_not_yours");
        expect((await noor.call("GET /me/team")).agent?.id).toBe(agent.user.id);

        await redeem(borrower, code);
        await share(borrower, id, true);
        expect(await sees(other, id)).toBe(false);
        await share(noor, id, true);
        expect(await sees(other, id)).toBe(true);
        await noor.call("DELETE /me/agent");
        expect(await borrower.call("GET /loans/:id", { params })).toMatchObject({
            agentId: other.user.id,
            agentConsent: false,
        });
    });

    test("of a finished loan is stopped by either", async () => {
        const { officer, agent, noor, id } = await joined();
        await advanceLoan(officer, id, "withdrawn");
        expect(await sees(agent, id)).toBe(true);
        await share(noor, id, false);
        expect(await sees(agent, id)).toBe(false);
    });

    test("does not start when the one who said no is removed", async () => {
        const { officer, agent, id, params } = await joined({ shareWithAgent: false });
        await officer.call(REMOVE, { params });
        expect(await sees(agent, id)).toBe(false);
    });
});

describe("two on a loan", () => {
    test("each has their own next step, read marks and words", async () => {
        const { borrower, officer, noor, id, params } = await joined();
        const { items } = await officer.call("GET /loans/:id/conditions", { params });
        expect(items.find(({ title }) => title === "Photo ID: Noor")?.who).toBe("coBorrower");
        for (const { id: conditionId } of items.filter(({ who }) => who !== "coBorrower")) {
            await officer.call("DELETE /loans/:id/conditions/:conditionId", {
                params: { id, conditionId },
            });
        }
        const nextOf = async (reader: Person) => (await reader.call("GET /home")).latest!.condition;
        expect((await nextOf(borrower))?.who).toBe("coBorrower");
        const body = { title: "Explain the gap", who: "borrower" } as const;
        await officer.call("POST /loans/:id/conditions", { params, body });
        expect((await nextOf(borrower))?.title).toBe(body.title);
        expect((await nextOf(noor))?.who).toBe("coBorrower");

        const message = await say(officer, id, "Hello, both");
        await noor.call("POST /loans/:id/messages/read", {
            params,
            body: { messageId: message.id },
        });
        const unread = async (reader: Person) =>
            (await reader.call("GET /loans/:id/thread", { params })).unread;
        expect([await unread(borrower), await unread(noor)]).toEqual([1, 0]);

        await noor.call("POST /loans/:id/withdrawal", { params });
        expect(await titlesOf(borrower)).toContain("Your co-borrower asked to withdraw the loan");
        const found = await officer.call("GET /pipeline", { query: { search: "noor" } });
        expect(found.items).toMatchObject([{ id }]);
    });

    test("the co-borrower's officer follows a handover and an officer's removal", async () => {
        const { officer, noor, params } = await joined();
        const [second, third] = [await server.person("officer"), await server.person("officer")];
        const officerOf = async () => (await noor.call("GET /me/team")).officer?.id;
        const body = { officerId: second.user.id };
        await officer.call("POST /loans/:id/handover", { params, body });
        expect(await officerOf()).toBe(second.user.id);
        await transact(server.services, (tx) =>
            removeOfficer(tx, second.user.email, third.user.email),
        );
        expect(await officerOf()).toBe(third.user.id);
    });
});

describe("coming off", () => {
    test("on a draft the co-borrower leaves with their part, and cannot discard it", async () => {
        const { borrower, noor, id, params } = await joined({}, draftLoan);
        expect((await noor.attempt("DELETE /loans/:id", { params })).statusCode).toBe(403);
        await noor.call("PATCH /me", { body: { name: "Noor H" } });
        await noor.call(REMOVE, { params });
        expect(await sees(noor, id)).toBe(false);
        const { items } = await borrower.call("GET /loans/:id/application", { params });
        expect(items).toHaveLength(6);
        expect(JSON.stringify(items.map(({ payload }) => payload))).not.toMatch(/Noor/);
        expect((await borrower.call("GET /loans/:id", { params })).borrowerName).toBe(
            "Avery Stone",
        );
        expect(await titlesOf(borrower)).toContain("Your co-borrower left the application");
    });

    test("a deleted account leaves a draft, or takes it along if it was theirs", async () => {
        const left = await joined({}, draftLoan);
        await left.noor.call("DELETE /me");
        expect(await stateOf(left.borrower, left.id)).toMatchObject({ state: "none", name: null });

        const gone = await joined({}, draftLoan);
        await gone.borrower.call("DELETE /me");
        expect((await gone.noor.call("GET /home")).latest).toBeNull();
        expect(await titlesOf(gone.noor)).toEqual(["Your shared application was discarded"]);
    });

    test("a finished loan stays with the other when one deletes their account", async () => {
        const { borrower, officer, agent, noor, id } = await joined();
        expect((await noor.attempt("DELETE /me")).statusCode).toBe(409);
        await advanceLoan(officer, id, "withdrawn");
        await noor.call("DELETE /me");
        expect([await sees(borrower, id), await sees(agent, id)]).toEqual([true, false]);
        const again = await server.person("borrower", { email: noor.user.email });
        expect(await invitationsOf(again)).toEqual([]);
    });

    test.each(["the route", "an amendment"])("the officer removes one by %s", async (way) => {
        const { borrower, officer, noor, id, params } = await joined();
        await advanceLoan(officer, id, "processing");
        await officer.call("PATCH /loans/:id", { params, body: { letterMaxPrice: 400000 } });
        await giveDisclosures(officer, id);
        const body = { title: "Explain the gap", who: "coBorrower" } as const;
        await officer.call("POST /loans/:id/conditions", { params, body });
        const form = { loanId: id, notice: "other", file: await pdfOf(1) } as const;
        const sent = { params: { id: (await officer.call("POST /documents", { form })).id } };
        await borrower.call("POST /documents/:id/acknowledge", sent);
        for (const either of [borrower, noor])
            expect((await either.attempt(REMOVE, { params })).statusCode).toBe(403);

        const { items } = await officer.call("GET /loans/:id/application", { params });
        const payload = { ...items[1].payload, coBorrower: null };
        await (way === "the route"
            ? officer.call(REMOVE, { params })
            : officer.call("POST /loans/:id/amendments", { params, body: { step: 2, payload } }));

        expect(await sees(noor, id)).toBe(false);
        expect(await titlesOf(noor)).toEqual(["You were taken off a loan as its co-borrower"]);
        expect(await invitationsOf(noor)).toEqual([]);
        const now = await borrower.call("GET /loans/:id/application", { params });
        expect(now.amendments).toHaveLength(1);
        expect(JSON.stringify(now.items)).not.toContain("Noor");
        const query = { version: "signed" } as const;
        const signed = await officer.call("GET /loans/:id/application", { params, query });
        expect(JSON.stringify(signed.items)).toContain("Noor");
        expect((await officer.call("GET /loans/:id/letter-limits", { params })).lapsed).toBe(true);
        const conditions = await officer.call("GET /loans/:id/conditions", { params });
        expect(JSON.stringify(conditions)).not.toMatch(/Noor|Explain the gap/);
        const given = await officer.call("GET /loans/:id/disclosures", { params });
        expect(JSON.stringify(given)).not.toContain("coBorrower");
        expect((await officer.call("GET /documents/:id", sent)).acknowledgedAt).not.toBeNull();
        const mismo = await officer.call("GET /loans/:id/export/mismo", { params });
        expect(String(mismo)).not.toContain("Noor");
        expect((await noor.call("POST /loans")).id).not.toBe(id);
    });

    test("an amendment corrects a co-borrower, and cannot put another person in their place", async () => {
        const { officer, params } = await joined();
        const { people } = sampleApplication("selfEmployedCouple");
        const amend = (changes: object) => {
            const payload = { ...people, coBorrower: { ...people.coBorrower, ...changes } };
            return officer.call("POST /loans/:id/amendments", {
                params,
                body: { step: 2, payload },
            });
        };
        const corrected = { ssn: "467213318", birthDate: "1989-02-11" };
        await expect(amend({ ...corrected, firstName: "Pat" })).rejects.toThrow(/another person/);
        await amend(corrected);
    });

    test("the first borrower cannot give a place that was left to another mailbox", async () => {
        const { borrower, officer, id, params } = await joined();
        await officer.call(REMOVE, { params, query: { only: "account" } });
        const { email } = (await server.person("borrower")).user;
        await expect(invite(borrower, id, email)).rejects.toThrow(/only your loan officer/);
        for (const reader of [borrower, officer])
            expect(await stateOf(reader, id)).toMatchObject({
                byBirthDate: false,
                staffChooses: reader === borrower,
            });
        const { code } = await invite(officer, id, email);
        expect(await invite(borrower, id, email)).toMatchObject({ code });
    });

    test.each([
        ["nothing", 200],
        ["a file", 403],
        ["a message", 403],
    ])("once an account that sent %s is taken off, earlier files give %i", async (what, status) => {
        const { borrower, officer, noor: wrong, id, params } = await joined();
        const form = { loanId: id, file: await pdfOf() };
        const file = await (what === "a file" ? wrong : borrower).call("POST /documents", { form });
        if (what === "a message")
            await wrong.call("POST /loans/:id/messages", { params, body: { body: "My SSN is" } });
        await officer.call(REMOVE, { params, query: { only: "account" } });
        const right = await server.person("borrower");
        await seatCoBorrower(officer, id, right);
        const opened = await right.attempt("GET /documents/:id/file", { params: file });
        expect(opened.statusCode).toBe(status);
        expect((await right.call("GET /loans/:id/messages", { params })).items).toEqual([]);
    });

    test("an account that joined by mistake is taken off for good, and the right one invited", async () => {
        const { borrower, officer, noor: wrong, id, params } = await joined();
        await giveDisclosures(officer, id);
        await wrong.call("POST /loans/:id/intent", { params });
        await officer.call(REMOVE, { params, query: { only: "account" } });
        expect((await officer.call("GET /loans/:id/signing", { params })).intent).toBeNull();
        expect(await sees(wrong, id)).toBe(false);
        expect((await join(wrong, id, BIRTH_DATE)).statusCode).toBe(404);
        const right = await server.person("borrower");
        await seatCoBorrower(officer, id, right);
        expect(await sees(right, id)).toBe(true);
        expect((await borrower.call("GET /loans/:id/application", { params })).amendments).toEqual(
            [],
        );
    });
});

test("an alias of the borrower's mailbox can be neither invited nor joined from", async () => {
    const { borrower } = await newTeam(server);
    const email = borrower.user.email.replace("@", "+noor@");
    const alias = await server.person("borrower", { email });
    const sample = "selfEmployedCouple";
    const { id } = await submittedLoan(borrower, { sample, coBorrowerEmail: email });
    await expect(invite(borrower, id, email)).rejects.toThrow(/reaches the first borrower/);
    expect((await stateOf(borrower, id)).byBirthDate).toBe(false);
    expect((await join(alias, id, BIRTH_DATE)).json().code).toBe("invite_other_address");
    expect(await sees(alias, id)).toBe(false);
});
