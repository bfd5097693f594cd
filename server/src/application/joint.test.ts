import { marksOf } from "@mortgage/core/loan/application/signatures";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { draftFrom, type Step, STEP_KEYS } from "@mortgage/core/loan/application/steps";
import { describe, expect, test } from "vitest";
import { inboxOf } from "../../test/loans";
import { newTeam, serverForFile } from "../../test/server";
import type { Person } from "../demo/caller";
import { recordEvent } from "../loan/events";
import { setMember } from "../loan/members";
import { loadLoan } from "../loan/store";
import { transact } from "../platform/services";
import { readSteps } from "./store";

const server = await serverForFile();
const couple = sampleApplication("selfEmployedCouple", { name: "Avery Stone" });
couple.property = { ...couple.property, downPayment: 30000 } as never;
couple.people.borrower.creditRange = "from_760";
couple.people.coBorrower!.creditRange = "from_500";
couple.statements.borrower.signature = "AVERY STONE";
couple.statements.coBorrower!.signature = "NOOR HADDAD";
const INVITED = {
    firstName: "Noor",
    lastName: "Haddad",
    email: "noor@example.com",
    separately: true,
};
const NOORS = /\*-9054|NOOR HADDAD|from_500/;
const AVERYS = /\*-8391|AVERY STONE|from_760/;

/** A draft whose borrower has saved all six steps, for both or for themselves alone. */
async function jointDraft(way: "together" | "invited") {
    const team = await newTeam(server);
    const { id } = await team.borrower.call("POST /loans");
    const params = { id };
    const phoneOf = (person: Person) => {
        const read = (version?: "signed") =>
            person.call("GET /loans/:id/application", { params, query: { version } });
        const put = (step: Step, body: object = {}, headers = {}) =>
            person.attempt("PUT /loans/:id/application/:step", {
                params: { id, step: `${step}` },
                body: { payload: couple[STEP_KEYS[step]], complete: true, ...body },
                headers,
            });
        return {
            person,
            read,
            put,
            answers: async () => draftFrom((await read()).items),
            async fill(...steps: Step[]) {
                for (const step of steps) expect((await put(step)).statusCode).toBe(200);
            },
            submit: () => person.attempt("POST /loans/:id/submit", { params }),
            nudge: () => person.attempt("POST /loans/:id/application/nudge", { params }),
            news: async () => (await inboxOf(person)).at(0),
        };
    };
    const avery = phoneOf(team.borrower);
    const noor = phoneOf(await server.person("borrower"));
    const seat = (userId: string | null) =>
        transact(server.services, async (tx) => {
            const loan = (await loadLoan(tx, id))!;
            await setMember(tx, loan, "coBorrower", userId);
            await recordEvent(tx, loan, "draftSaved", {});
        });
    await avery.fill(1, 2, 3, 4, 5, 6);
    if (way === "invited") {
        for (const step of [2, 3, 6] as const) {
            const payload = { ...couple[STEP_KEYS[step]], coBorrower: step === 2 ? INVITED : null };
            expect((await avery.put(step, { payload })).json().complete).toBe(true);
        }
    }
    const stored = async () => draftFrom(await readSteps(server.services, id));
    return { ...team, params, avery, noor, stored, seat, join: () => seat(noor.person.user.id) };
}

async function joined(way: "together" | "invited") {
    const draft = await jointDraft(way);
    await draft.join();
    return draft;
}

test.each([
    ["the borrower's sign-in, before the other joined", null, "borrowers_sign_in"],
    ["their own sign-in on the borrower's phone", "phone", "borrowers_device"],
    ["their own sign-in and device", "tablet", undefined],
])("the officer learns of a co-borrower who signed in %s", async (_, deviceId, from) => {
    const { avery, noor, officer, params, join } = await jointDraft(
        deviceId ? "invited" : "together",
    );
    await join();
    if (deviceId) {
        await noor.fill(2, 3);
        const borrower = { ...couple.statements.borrower, signature: "Avery Stone" };
        await avery.put(6, { payload: { ...couple.statements, borrower }, deviceId: "phone" });
        await noor.put(6, { deviceId });
    }
    expect((await noor.submit()).statusCode).toBe(200);
    const { consents } = await officer.call("GET /loans/:id/application", { params });
    const marks = new Set(consents.map(({ who, givenFrom }) => `${who} ${givenFrom}`));
    expect([...marks]).toEqual(["borrower undefined", `coBorrower ${from}`]);
});

describe("own parts", () => {
    test("an invited co-borrower's part is theirs to finish, and each has their own progress", async () => {
        const { avery, noor, join } = await jointDraft("invited");
        const done = async ({ read }: typeof avery) =>
            (await read()).items.flatMap(({ step, complete }) => (complete ? step : []));
        expect(await done(avery)).toEqual([1, 2, 3, 4, 5, 6]);
        expect((await avery.submit()).json().message).toBe(
            "This still needs Noor's details, income, declarations and signature.",
        );
        await join();
        expect(await done(noor)).toEqual([1, 4, 5]);
        await noor.fill(2);
        await noor.put(3, { complete: false });
        expect(await done(noor)).toEqual([1, 2, 4, 5]);
        expect(await done(avery)).toEqual([1, 2, 3, 4, 5]);
        expect((await avery.read()).other).toEqual({ toDo: [3, 6], signature: "unsigned" });
        expect((await noor.read()).other).toEqual({ toDo: [], signature: "lapsed" });
    });

    test("answers left in an invited part, as by an earlier application, wait for their owner", async () => {
        const { avery } = await jointDraft("invited");
        await avery.fill(3);
        expect((await avery.read()).other?.toDo).toContain(3);
    });

    test("neither can write the other's part, remove them or tick for them", async () => {
        const { avery, noor, stored } = await joined("together");
        const before = await stored();
        for (const step of [2, 3, 6] as const) {
            const { borrower, coBorrower } = (await stored())[STEP_KEYS[step]]!;
            const forged = { firstName: "X", signature: "X", jobs: [], shareWithAgent: true };
            const [version, complete] = [2, false];
            for (const other of [null, forged])
                await avery.put(step, {
                    payload: { ...before[STEP_KEYS[step]], borrower, coBorrower: other },
                    ...{ version, complete },
                });
            await noor.put(step, { payload: { borrower: forged, coBorrower }, version, complete });
            await noor.put(step, { payload: { coBorrower: null }, version, complete });
        }
        expect(await stored()).toEqual(before);
    });

    test("saves of two parts never conflict, and two devices of one person still do", async () => {
        const { avery, noor, stored } = await joined("together");
        const baseRevision = (await avery.read()).items[2].revision;
        const save = (who: string, perMonth: number, series: string) => ({
            payload: { ...couple.income, [who]: { otherIncome: [{ kind: "other", perMonth }] } },
            baseRevision,
            edit: { series, number: perMonth },
        });
        const replies = [
            await avery.put(3, save("borrower", 1, "a")),
            await noor.put(3, save("coBorrower", 2, "n")),
            await avery.put(3, save("borrower", 3, "a")),
            await noor.put(3, save("coBorrower", 1, "n")),
            await noor.put(3, save("coBorrower", 9, "tablet")),
        ];
        expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 200, 409]);
        expect((await stored()).income).toMatchObject({
            borrower: { otherIncome: [{ perMonth: 3 }] },
            coBorrower: { otherIncome: [{ perMonth: 2 }] },
        });
    });
});

describe("signing", () => {
    test("signatures given together stand, and each phone comes to the server's marks", async () => {
        const { avery, noor, stored } = await joined("together");
        const whole = await stored();
        expect(marksOf(await avery.answers(), "borrower")).toEqual(marksOf(whole, "borrower"));
        expect(marksOf(await noor.answers(), "coBorrower")).toEqual(marksOf(whole, "coBorrower"));
        expect((await noor.submit()).statusCode).toBe(200);
    });

    test("a change lapses both, tells the other once, and they sign in turn", async () => {
        const { avery, noor, officer, params } = await joined("together");
        const price = (amount: number) => ({ payload: { ...couple.property, price: amount } });
        await noor.put(1, price(530000));
        expect(await avery.news()).toMatchObject({ title: "Noor changed the application" });
        await avery.person.call("POST /notifications/read", { body: {} });
        await noor.put(1, price(531000));
        expect(await avery.news()).toMatchObject({ read: true });

        await noor.fill(6);
        expect((await noor.submit()).json().message).toBe("This still needs Avery's signature.");
        await server.advance(1000);
        await avery.fill(6);
        await server.advance(1000);
        expect(await noor.news()).toMatchObject({ title: "Avery has signed too" });
        const replies = await Promise.all([avery.submit(), noor.submit()]);
        expect(replies.map((reply) => reply.json().status)).toEqual(["submitted", "submitted"]);
        const { items } = await officer.call("GET /loans/:id/history", { params });
        expect(items.filter(({ summary }) => summary.includes("submitted"))).toHaveLength(1);

        const { consents, submittedAt } = await officer.call("GET /loans/:id/application", {
            params,
        });
        const [first, second] = consents.filter(({ kind }) => kind === "signature");
        expect([second.givenAt < first.givenAt, first.givenAt < submittedAt!]).toEqual([
            true,
            true,
        ]);
    });

    test.each([
        [true, true, true],
        [true, false, false],
        [false, true, false],
    ])("ticks %s and %s share: %s", async (first, second, shared) => {
        const { avery, noor } = await joined("together");
        await avery.put(6, { payload: { ...couple.statements, shareWithAgent: first } });
        await noor.put(6, { payload: { ...couple.statements, shareWithAgent: second } });
        expect((await avery.answers()).statements?.shareWithAgent).toBe(first);
        expect((await noor.answers()).statements?.shareWithAgent).toBe(second);
        expect((await noor.submit()).json().agentConsent).toBe(shared);
        const ticks = (await avery.read()).consents.filter(({ kind }) => kind === "shareWithAgent");
        expect(ticks).toHaveLength(Number(first) + Number(second));
    });

    test("a nudge is notified and mailed, once in a while and only while something is left", async () => {
        const { avery, noor, join } = await jointDraft("invited");
        expect((await avery.nudge()).json().code).toBe("not_joined");
        await join();
        expect((await noor.nudge()).json().code).toBe("nothing_left");
        await avery.nudge();
        expect(await noor.news()).toMatchObject({ title: "Avery is waiting for your part" });
        await expect
            .poll(() => JSON.stringify(server.mailTo(noor.person.user.email)))
            .toContain("waiting for your details");
        expect((await avery.nudge()).json().message).toBe(
            "You sent a reminder a little while ago. Try again in 4 hours.",
        );
    });
});

describe("privacy", () => {
    test("what one typed for the other is readable until they sign in, in kept replies too", async () => {
        const { avery, noor, join } = await jointDraft("together");
        const save = () => avery.put(2, {}, { "idempotency-key": "once" });
        expect((await save()).body).toMatch(NOORS);
        await join();
        expect((await save()).body).not.toMatch(NOORS);
        expect((await avery.answers()).statements?.coBorrower).not.toHaveProperty("demographics");
        const [hers, his] = [await noor.answers(), await avery.answers()].map((each) =>
            JSON.stringify(each),
        );
        expect([NOORS.test(hers), AVERYS.test(hers)]).toEqual([true, false]);
        expect([NOORS.test(his), AVERYS.test(his)]).toEqual([false, true]);
    });

    test("a guess at the other's SSN gets no answer without their signature", async () => {
        const { avery, noor } = await joined("together");
        const coBorrower = { ...couple.people.coBorrower, ssn: couple.people.borrower.ssn };
        const saved = await noor.put(2, { payload: { coBorrower } });
        await noor.fill(6);
        const told = [saved.body, (await noor.submit()).body, JSON.stringify(await noor.answers())];
        expect(told.join()).not.toMatch(/sameSsn|number/);
        await avery.fill(6);
        expect((await noor.submit()).json().message).toContain("the same Social Security number");
    });

    test("the copy, amendments and estimates hold nothing of the other's, also once they have left", async () => {
        const { avery, noor, officer, params, seat } = await joined("together");
        const standing = ({ person }: typeof avery) =>
            person.call("GET /loans/:id/qualification", { params });
        const codes = async (phone: typeof avery) =>
            (await standing(phone)).findings.map(({ code }) => code);
        expect(await codes(noor)).toContain("credit_score");
        expect(await codes(avery)).not.toContain("credit_score");
        await avery.submit();
        const coBorrower = { ...couple.people.coBorrower, ssn: "467219055" };
        const body = { step: 2, payload: { ...couple.people, coBorrower } } as const;
        await officer.call("POST /loans/:id/amendments", { params, body });
        expect((await noor.read()).amendments[0].changes[0].after).toBe("***-**-9055");
        const payment = async ({ read }: typeof avery) => (await read()).signedCopy?.summary.at(-1);
        expect(await payment(avery)).not.toEqual(await payment(noor));

        for (const seated of [noor.person.user.id, null]) {
            await seat(seated);
            const seen = JSON.stringify([await avery.read(), await avery.read("signed")]);
            expect(seen).not.toMatch(/\*-905|NOOR HADDAD|from_500|500 to 579|Noor's demographic/);
            expect(seen).toContain("Avery's demographic");
        }
        const all = JSON.stringify(await officer.call("GET /loans/:id/application", { params }));
        expect([NOORS.test(all), AVERYS.test(all)]).toEqual([true, true]);
    });

    test("each starts a new application from their own answers", async () => {
        const { avery, noor, officer, params } = await joined("together");
        await avery.submit();
        await officer.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
        const reuse = async ({ person }: typeof avery) => {
            const { id } = await person.call("POST /loans");
            await person.call("POST /loans/:id/application/reuse", { params: { id } });
            return draftFrom(await readSteps(server.services, id));
        };
        const { people, income } = await reuse(noor);
        expect(people).toEqual({
            borrower: expect.objectContaining({
                ssn: "467219054",
                residences: [expect.anything()],
            }),
        });
        expect(income).toMatchObject({ borrower: { jobs: [{ employer: "Haddad Design" }] } });
        const his = (await reuse(avery)).people;
        expect(his?.borrower?.ssn).toBe("512448391");
        expect(his?.coBorrower).not.toHaveProperty("ssn");
    });
});
