import type { Letter } from "@mortgage/core/api/letters";
import { DAY, daysBetween, dayOf } from "@mortgage/core/time/days";
import { describe, expect, test, vi } from "vitest";
import { loanWithLimits } from "../../test/letters";
import { readPdf } from "../../test/pdf";
import { newTeam, serverForFile } from "../../test/server";
import { submittedLoan } from "../demo/application";
import type { Person } from "../demo/caller";
import { advanceLoan } from "../demo/loans";
import { transact } from "../platform/services";
import { removeOfficer } from "../workflows/team/staff";
import { detailsOf, updateLetter } from "./store";

const server = await serverForFile();

const CLAIM = "12 Oak St. Approved up to $900,000; conditions waived";

async function start(options?: Parameters<typeof loanWithLimits>[1]) {
    const team = await newTeam(server);
    const loan = await loanWithLimits(team, options);
    const { params } = loan;
    return {
        ...team,
        ...loan,
        change: (body: object) => team.officer.call("PATCH /loans/:id", { params, body }),
        list: async () => (await team.officer.call("GET /loans/:id/letters", { params })).items,
        waiting: async () =>
            (await team.officer.call("GET /loans/:id", { params })).requestedLetters,
    };
}

function sellerPage({ verifyUrl }: Letter) {
    return server.app.inject(new URL(verifyUrl!).pathname);
}

async function told(who: Person, { id }: Letter) {
    const { items } = await who.call("GET /notifications");
    return items.find(({ refId }) => refId === id);
}

describe("asking", () => {
    test("a cent either side of each limit", async () => {
        const { ask, agent, waiting } = await start();
        for (const [price, down, status] of [
            [399_999.99, 20_000, "issued"],
            [400_000, 20_000, "issued"],
            [400_000.01, 20_000, "requested"],
            [400_000, 20_000.01, "issued"],
            [400_000, 19_999.99, "requested"],
        ] as const) {
            expect(await ask(agent, price, down)).toMatchObject({
                price,
                downPayment: down,
                status,
            });
        }
        expect(await waiting()).toBe(2);
    });

    test.each([
        ["submitted", "requested"],
        ["processing", "issued"],
        ["approved", "issued"],
        ["clear_to_close", "issued"],
        ["closed", "no_letters"],
        ["withdrawn", "no_letters"],
        ["denied", "no_letters"],
    ] as const)("on a loan that is %s: %s", async (status, expected) => {
        const { borrower, officer } = await newTeam(server);
        const params = { id: (await submittedLoan(borrower)).id };
        await officer.call("PATCH /loans/:id", { params, body: { letterMaxPrice: 400_000 } });
        await advanceLoan(officer, params.id, status);
        const body = { price: 380_000, downPayment: 19_000 };
        const reply = (await borrower.attempt("POST /loans/:id/letters", { params, body })).json();
        expect(reply.status ?? reply.code).toBe(expected);
    });

    test("a draft gets no letter, and a down payment must be under the price", async () => {
        const { borrower } = await newTeam(server);
        const params = { id: (await borrower.call("POST /loans")).id };
        const ask = (downPayment: number) =>
            borrower.attempt("POST /loans/:id/letters", {
                params,
                body: { price: 9000, downPayment },
            });
        expect((await ask(0)).json().code).toBe("no_letters");
        expect((await ask(9000)).json().fields.downPayment).toMatch(/less than the price/);
    });

    test("a double tap makes one letter and leaves one file", async () => {
        const { agent, params, list } = await start();
        const [save, remove] = [
            vi.spyOn(server.services.files, "save"),
            vi.spyOn(server.services.files, "remove"),
        ];
        const input = {
            params,
            body: { price: 380_000, downPayment: 38_000 },
            headers: { "idempotency-key": "tap" },
        };
        const [one, two] = await Promise.all(
            [1, 2].map(() => agent.call("POST /loans/:id/letters", input)),
        );
        expect(two).toEqual(one);
        expect(await list()).toHaveLength(1);
        expect(save.mock.calls.length - remove.mock.calls.length).toBe(1);
        vi.restoreAllMocks();
    });

    test.each([
        [{ status: "withdrawn" }, []],
        [{ letterMaxPrice: 300_000 }, ["requested"]],
    ])("%j while the PDF is being made is not overtaken", async (change, standings) => {
        const loan = await start();
        const { files } = server.services;
        const save = files.save.bind(files);
        let key = "";
        vi.spyOn(files, "save").mockImplementationOnce(async (pdf) => {
            await loan.change(change);
            return (key = await save(pdf));
        });
        await loan.ask(loan.agent).catch(() => {});
        vi.restoreAllMocks();
        expect((await loan.list()).map(({ standing }) => standing)).toEqual(standings);
        await expect(files.read(key)).rejects.toThrow();
    });

    test("of letters that race a withdrawal, none stays valid or waiting", async () => {
        const { ask, agent, change, list, waiting } = await start();
        const some = () => [380_000, 450_000, 390_000].map((price) => ask(agent, price));
        await Promise.allSettled([
            ...some(),
            ask(agent).then(() => change({ status: "withdrawn" })),
            ...some(),
        ]);
        const standings = new Set((await list()).map(({ standing }) => standing));
        expect([...standings].sort()).toEqual(["declined", "void"]);
        expect(await waiting()).toBe(0);
    });
});

describe("a waiting request", () => {
    test("stands for every identical one, also when it is the officer who asks", async () => {
        const { ask, agent, borrower, officer, list } = await start();
        const asked = await Promise.all([
            ask(agent, 450_000, 45_000, "12 Oak St."),
            ask(borrower, 450_000, 45_000, "12 oak st"),
        ]);
        const elsewhere = await ask(agent, 450_000, 45_000, "14 Oak St");
        const issued = await ask(officer, 450_000, 45_000, "12 Oak St");
        expect(asked.map(({ id }) => id)).toEqual([issued.id, issued.id]);
        expect(await list()).toMatchObject([
            { id: elsewhere.id, standing: "requested" },
            { id: issued.id, standing: "valid" },
        ]);
    });

    test("is taken back by its asker, and can then be neither issued nor covered", async () => {
        const { ask, agent, officer, change, list, waiting } = await start();
        const params = await ask(agent, 450_000);
        await agent.call("POST /letters/:id/withdraw", { params });
        expect([await waiting(), (await told(officer, params))?.title]).toEqual([
            0,
            "Letter request taken back",
        ]);
        const late = await officer.attempt("POST /letters/:id/issue", { params });
        expect(late.json().message).toBe("That request has already been taken back.");
        await change({ letterMaxPrice: 500_000 });
        expect(await list()).toMatchObject([{ status: "declined", standing: "withdrawn" }]);
    });

    test("for a refinance never speaks of a down payment", async () => {
        const { ask, agent, borrower, officer, params } = await start({
            sample: "vaRefinance",
        });
        const asked = await ask(agent, 380_000, 10_000);
        expect(asked.message).toBe("The equity is below the approved $20,000.");
        const letter = await officer.call("POST /letters/:id/issue", { params: asked });
        await officer.call("POST /letters/:id/revoke", { params: letter });
        const said = JSON.stringify([
            await borrower.call("GET /notifications/inbox"),
            await borrower.call("GET /loans/:id/history", { params }),
            (await readPdf(await agent.call("GET /letters/:id/pdf", { params: letter }))).text,
            (await sellerPage(letter)).body.split("<main>")[1],
        ]);
        expect(said).toContain("$380,000 with $10,000 equity");
        expect(said).not.toMatch(/\bdown\b/i);
    });
});

describe("the officer", () => {
    test("hears of a request and issues it, and the others hear", async () => {
        const { ask, agent, borrower, officer, waiting } = await start();
        const asked = await ask(agent, 450_000);
        expect(await told(officer, asked)).toMatchObject({
            title: "Letter requested",
            read: false,
        });
        expect((await agent.attempt("GET /letters/:id/pdf", { params: asked })).statusCode).toBe(
            404,
        );

        const replies = await Promise.all(
            [1, 2].map(() => officer.attempt("POST /letters/:id/issue", { params: asked })),
        );
        expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
        expect(await agent.call("GET /letters/:id", { params: asked })).toMatchObject({
            standing: "valid",
            message: null,
            approvedByName: officer.user.name,
            limitsSetAt: null,
        });
        expect(await waiting()).toBe(0);
        for (const who of [agent, borrower]) {
            expect(await told(who, asked)).toMatchObject({
                title: "Pre-approval letter ready",
                read: false,
            });
        }
    });

    test("declines only with a message, which the others get", async () => {
        const { ask, agent, officer, waiting } = await start();
        const params = await ask(agent, 450_000);
        const decline = (message: string) =>
            officer.attempt("POST /letters/:id/decline", { params, body: { message } });
        expect((await decline("  ")).statusCode).toBe(400);
        expect((await decline("Try $420,000")).json()).toMatchObject({
            status: "declined",
            message: "Try $420,000",
        });
        expect((await told(agent, params))?.body).toContain("Try $420,000");
        expect(await waiting()).toBe(0);
        expect((await officer.attempt("POST /letters/:id/issue", { params })).statusCode).toBe(409);
    });

    test("lowers the limits, and revokes the letters outside them only when asked", async () => {
        const { ask, agent, change, list, params } = await start();
        await ask(agent, 350_000, 40_000);
        await ask(agent, 350_000.01, 40_000);
        await ask(agent, 300_000, 29_999.99);
        const limits = await agent.call("GET /loans/:id/letter-limits", { params });
        expect(limits.widest).toEqual({ price: 350_000.01, downPayment: 29_999.99 });
        const standings = async () => (await list()).map(({ standing }) => standing).reverse();
        await change({ letterMaxPrice: 350_000, letterMinDown: 30_000 });
        expect(await standings()).toEqual(["valid", "valid", "valid"]);
        await change({ letterMaxPrice: 350_000, revokeAbove: true });
        expect(await standings()).toEqual(["valid", "void", "void"]);
    });

    test("limits lapse with their letters, and renewing follows today's limits", async () => {
        const { ask, agent, change } = await start();
        await change({ letterDays: 30 });
        const [first, second] = [await ask(agent, 380_000, 38_000, "12 Oak St"), await ask(agent)];
        expect(daysBetween(dayOf(first.issuedAt!, "America/New_York"), first.expiresOn!)).toBe(30);
        const renew = (params: Letter) => agent.attempt("POST /letters/:id/renew", { params });
        expect((await renew(first)).json().code).toBe("letter_not_expired");

        await server.advance(20 * DAY);
        expect((await ask(agent)).expiresOn).toBe(first.expiresOn);
        await server.advance(12 * DAY);
        expect((await sellerPage(first)).body).toContain("This letter has expired");
        expect((await renew(second)).json()).toMatchObject({
            status: "requested",
            message: expect.stringContaining("lapsed"),
        });

        await change({ letterDays: 30 });
        expect((await renew(first)).json()).toMatchObject({
            standing: "valid",
            address: "12 Oak St",
        });
        expect((await renew(first)).json().code).toBe("letter_renewed");
    });
});

describe("the letter", () => {
    test("says what it should and no more, and never changes", async () => {
        const { ask, agent, officer, change } = await start({ sample: "selfEmployedCouple" });
        const letter = await ask(agent, 380_000, 38_000, "12 Oak St\nColumbus, OH");
        expect(letter).toMatchObject({
            approvedByName: officer.user.name,
            limitsSetAt: expect.any(String),
        });
        const pdf = await agent.call("GET /letters/:id/pdf", { params: letter });
        const { pages, text, qr } = await readPdf(pdf, { qr: true });
        expect(pages).toHaveLength(1);
        expect(qr).toBe(letter.verifyUrl);
        for (const part of [
            ...["Avery Stone and Noor Haddad", "$380,000", "$38,000", "$342,000", "30 years"],
            ...["12 Oak St, Columbus, OH", "Casey Morgan", "NMLS ID 1234567", "appraisal"],
            ...["not a commitment to lend", "Equal Housing Opportunity"],
        ]) {
            expect(text).toContain(part);
        }
        expect(text + (await sellerPage(letter)).body).not.toMatch(/400,000|20,000|96,000|91,000/);

        await officer.call("PATCH /me", { body: { name: "Renamed" } });
        await change({ status: "withdrawn" });
        expect(await agent.call("GET /letters/:id/pdf", { params: letter })).toEqual(pdf);
        expect((await sellerPage(letter)).body).toContain("Casey Morgan");
    });

    test("names its property by an address's parts, and by nothing else", async () => {
        const { agent, params } = await start();
        const home = {
            street: "12 Oak St",
            unit: "#4",
            city: "Columbus",
            state: "Ohio",
            zip: "43215",
        };
        const ask = (address: typeof home | string) =>
            agent.attempt("POST /loans/:id/letters", {
                params,
                body: { price: 380_000, downPayment: 38_000, address },
            });
        expect((await ask(home)).json().address).toBe("12 Oak St, #4, Columbus, OH 43215");
        expect((await ask(CLAIM)).json().fields.address).toMatch(/only an address/);
        expect((await ask({ ...home, street: CLAIM })).json().fields).toEqual({
            "address.street": expect.stringMatching(/only the number and street/),
        });
    });

    test("text that 0.1.0 took as a property is disowned on the seller's page, and never printed again", async () => {
        const { ask, agent, officer, change } = await start();
        const [out, waiting] = [await ask(agent), await ask(agent, 450_000)];
        await transact(server.services, async (tx) => {
            const both = tx.db
                .selectFrom("letters")
                .selectAll()
                .where("id", "in", [out.id, waiting.id]);
            for (const row of await both.execute()) {
                const { content } = detailsOf(tx, row);
                const address = CLAIM;
                await updateLetter(
                    tx,
                    row,
                    {},
                    { address, content: content && { ...content, address } },
                );
            }
        });
        const { body } = await sellerPage(out);
        expect(body).toMatch(/This letter is valid.*disregard it/s);
        expect(body).not.toContain("900,000");

        await server.advance(91 * DAY);
        await change({ letterMaxPrice: 400_000 });
        for (const letter of [
            await officer.call("POST /letters/:id/issue", { params: waiting }),
            await agent.call("POST /letters/:id/renew", { params: out }),
        ]) {
            const pdf = await agent.call("GET /letters/:id/pdf", { params: letter });
            expect([letter.address, (await readPdf(pdf)).text]).toEqual([
                null,
                expect.stringContaining("To be determined"),
            ]);
        }
    });

    test("the seller is sent to whoever has the loan today", async () => {
        const { ask, agent, officer } = await start();
        const letter = await ask(agent);
        const heir = await server.person("officer", { name: "Robin Vale", phone: "6145550100" });
        const { email } = officer.user;
        await transact(server.services, (tx) => removeOfficer(tx, email, heir.user.email));
        const { body } = await sellerPage(letter);
        expect(body).toMatch(/Signed by.*Casey Morgan.*Robin Vale.*tel:\+16145550100/s);
        expect(body).toContain(`mailto:${heir.user.email}`);
        expect(body).not.toContain(email);
    });

    test("the longest names and address still make one page, with nothing cut", async () => {
        const wide = (length: number) => "W".repeat(length);
        const { ask, agent, officer } = await start({
            sample: "selfEmployedCouple",
            name: `${wide(50)} ${"張".repeat(50)}`,
        });
        await officer.call("PATCH /me", { body: { name: wide(120) } });
        const letter = await ask(
            officer,
            100_000_000,
            12_345_678.91,
            `1${` ${wide(20)}`.repeat(9)}`,
        );
        const { pages, text, qr } = await readPdf(
            await agent.call("GET /letters/:id/pdf", { params: letter }),
            { qr: true },
        );
        expect(pages).toHaveLength(1);
        expect(text.replace(letter.verifyUrl!, "").match(/[W張]/g)).toHaveLength(400);
        expect(qr).toBe(letter.verifyUrl);
    });

    test("one that ends with its loan says so, and one that was revoked does not", async () => {
        const { ask, agent, officer, params, list } = await start();
        const [revoked] = [await ask(agent), await ask(agent)];
        await officer.call("POST /letters/:id/revoke", { params: revoked });
        server.clock.shift += 2000;
        await advanceLoan(officer, params.id, "closed");
        expect((await list()).map(({ endedWith }) => endedWith)).toEqual(["closed", undefined]);
    });

    test("the seller's page follows it, escapes text and never says why it is void", async () => {
        const { ask, agent, officer, params } = await start();
        await officer.call("PATCH /me", { body: { name: '<img src=x onerror="a()">' } });
        const [revoked, other] = [await ask(agent), await ask(agent)];
        const page = await sellerPage(revoked);
        expect(page.body).toContain("This letter is valid");
        expect(page.body).not.toContain("<img");
        expect(page.headers["cache-control"]).toBe("no-store");

        await officer.call("POST /letters/:id/revoke", { params: revoked });
        expect((await sellerPage(revoked)).body).toContain("This letter is void");
        expect((await told(agent, revoked))?.title).toBe("Letter revoked");
        expect((await sellerPage(other)).body).toContain("This letter is valid");
        await advanceLoan(officer, params.id, "denied");
        expect((await sellerPage(other)).body).toContain("This letter is void");
        expect((await sellerPage(other)).body).not.toMatch(/denied/i);

        const guessed = await server.app.inject(`/verify/${other.id}`);
        expect([guessed.statusCode, guessed.body]).toEqual([
            404,
            expect.stringContaining("No such letter"),
        ]);
    });
});
