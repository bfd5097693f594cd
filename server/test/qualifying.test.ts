import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import type { Application } from "@mortgage/core/loan/application/schema";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import type { Verified } from "@mortgage/core/loan/qualifying/qualify";
import { expect, test } from "vitest";
import { coveredLetters } from "../src/letters/issuing";
import { runDueJobs } from "../src/platform/jobs";
import { everythingStored } from "./decrypted";
import { readPdf } from "./pdf";
import { newTeam, serverForFile } from "./server";

const server = await serverForFile();

type Edit = (application: Application) => unknown;

async function setUp(edit: Edit = () => {}, limits: object = { letterMaxPrice: 400_000 }) {
    const team = await newTeam(server);
    const { borrower, officer, agent } = team;
    const application = sampleApplication("salaried", { shareWithAgent: true });
    edit(application);
    const params = { id: (await borrower.call("POST /loans")).id };
    for (const step of STEPS) {
        await borrower.call("PUT /loans/:id/application/:step", {
            params: { ...params, step: String(step) },
            body: { payload: application[STEP_KEYS[step]], complete: true },
        });
    }
    await borrower.call("POST /loans/:id/submit", { params });
    await officer.call("PATCH /loans/:id", { params, body: { status: "processing", ...limits } });
    return {
        ...team,
        params,
        application,
        limit: (body: object) => officer.attempt("PATCH /loans/:id", { params, body }),
        ask: (price: number, downPayment: number) =>
            agent.call("POST /loans/:id/letters", { params, body: { price, downPayment } }),
        verify: (verified: Verified) =>
            officer.call("PUT /loans/:id/verified", { params, body: { verified } }),
        amend: (step: 1 | 2 | 3 | 4 | 5, payload: object) =>
            officer.call("POST /loans/:id/amendments", { params, body: { step, payload } }),
    };
}

const home =
    (changes: object): Edit =>
    ({ property }) =>
        Object.assign(property, changes);
const ownedBefore: Edit = ({ statements }) =>
    Object.assign(statements.borrower.declarations, {
        ownedHome: { occupancy: "primary", title: "sole" },
    });

test.each([
    [{}, 12_000],
    [{ program: "fha" }, 14_000],
    [{ type: "manufactured" }, 20_000],
    [{ occupancy: "second_home" }, 40_000],
    [{ occupancy: "investment" }, 60_000],
])("with no least down payment set, %j takes %i dollars down", async (changes, least) => {
    const { ask } = await setUp(home(changes));
    expect(await ask(400_000, least - 0.01)).toMatchObject({
        status: "requested",
        message: expect.stringMatching(/^An instant letter in this program needs at least/),
    });
    expect((await ask(400_000, least)).status).toBe("issued");
});

test("no limit goes under the program's least, and an agent cannot tell a score from it", async () => {
    const { ask } = await setUp(ownedBefore, { letterMaxPrice: 400_000, letterMinDownPercent: 3 });
    expect((await ask(400_000, 12_000)).message).toContain("needs at least 5% down");

    const limits = { letterMaxPrice: 400_000, letterMinDownPercent: 10 };
    const bands = async (creditRange: string) => {
        const { agent, params } = await setUp(({ property, people }) => {
            property.program = "fha";
            Object.assign(people.borrower, { creditRange });
        }, limits);
        return (await agent.call("GET /loans/:id/letter-limits", { params })).bands;
    };
    expect(await bands("from_500")).toEqual(await bands("from_760"));
});

test("a score that needs 10% down lapses the limits, which then must ask for it", async () => {
    const { verify, ask, limit } = await setUp(home({ program: "fha" }));
    expect(await verify({ scores: { borrower: [560, 571, 640] } })).toMatchObject({
        limitsLapsed: true,
    });
    expect((await ask(400_000, 14_000)).message).toBe("The limits have yet to be confirmed.");
    expect((await limit({ letterDays: 90 })).statusCode).toBe(400);
    await limit({ letterMinDownPercent: 10 });
    expect((await ask(400_000, 15_000)).message).toBe(
        "The down payment is below the approved 10%.",
    );
});

test("raising the percentage can revoke the letters under it", async () => {
    const { ask, limit, officer, params } = await setUp();
    const [lean, small] = [await ask(400_000, 24_000), await ask(200_000, 20_000)];
    expect(await officer.call("GET /loans/:id/letter-limits", { params })).toMatchObject({
        widest: { price: 400_000, downPayment: 20_000 },
        leanest: { price: 400_000, downPayment: 24_000 },
    });
    await limit({ letterMinDownPercent: 7.25, revokeAbove: true });
    const standing = async (letter: { id: string }) =>
        (await officer.call("GET /letters/:id", { params: letter })).standing;
    expect([await standing(lean), await standing(small)]).toEqual(["void", "valid"]);
});

test("a letter over the loan limit waits, and is issued once the limit is raised", async () => {
    const { ask, officer } = await setUp(home({ program: "fha" }), { letterMaxPrice: 700_000 });
    const asked = await ask(700_000, 70_000);
    expect(asked.message).toBe("A loan above $556,010 needs a closer look.");
    await server.runJobs();
    await officer.call("PUT /rate-sheet", { body: { ...EXAMPLE_RATE_SHEET, fhaLimit: 650_000 } });
    await runDueJobs(server.services, [coveredLetters]);
    expect((await officer.call("GET /letters/:id", { params: asked })).standing).toBe("valid");
    await officer.call("PUT /rate-sheet", { body: EXAMPLE_RATE_SHEET });
});

test.each<[Verified, boolean]>([
    [{ incomePerMonth: 50_000, scores: { borrower: [780] } }, false],
    [{ debtsPerMonth: 700 }, false],
    [{ incomePerMonth: 4000 }, true],
    [{ debtsPerMonth: 4000 }, true],
    [{ funds: 1000 }, true],
    [{ appraisal: 300_000 }, true],
    [{ scores: { borrower: [590, 700] } }, true],
])("verifying %j lapses the limits: %s", async (verified, limitsLapsed) => {
    expect(await (await setUp()).verify(verified)).toMatchObject({ limitsLapsed });
});

test("first scores in the best band do not pause limits that were set beyond a fit", async () => {
    const { verify } = await setUp(undefined, { letterMaxPrice: 800_000 });
    expect(await verify({ scores: { borrower: [801] } })).toMatchObject({ limitsLapsed: false });
    expect(await verify({ scores: { borrower: [700] } })).toMatchObject({ limitsLapsed: true });
});

test("verified figures reach the officer's worksheet and PDF, and a score reaches nobody else", async () => {
    const { verify, officer, borrower, agent, params } = await setUp();
    const standing = (who: typeof officer) => who.call("GET /loans/:id/qualification", { params });
    await verify({ incomePerMonth: 12_345 });
    const told = await standing(borrower);
    expect(told.incomePerMonth).toBe(12_345);

    await verify({ incomePerMonth: 12_345, scores: { borrower: [587, 593, 599] } });
    expect(await standing(borrower)).toEqual(told);
    expect((await standing(officer)).findings).toMatchObject([{ code: "credit_score" }]);
    const { items } = await borrower.call("GET /loans/:id/history", { params });
    expect(items.map(({ summary }) => summary)).toContain("Updated the verified figures");
    const inbox = await agent.call("GET /notifications/inbox");
    expect(JSON.stringify([items, inbox])).not.toMatch(/\b(593|12,?345)\b(?!Z)/);

    const rows = (await everythingStored(server.services)).split("\n");
    expect(rows.filter((row) => row.includes("587,593"))).toEqual([
        expect.stringMatching(/^verifiedFigures /),
    ]);

    const pdf = async (version?: "signed") => {
        const reply = await officer.attempt("GET /loans/:id/export/pdf", {
            params,
            query: { version },
        });
        return (await readPdf(reply.rawPayload)).text;
    };
    expect(await pdf()).toMatch(
        /Qualifying worksheet[^]*587, 593, 599[^]*Verified total\s+\$12,345/,
    );
    expect(await pdf("signed")).not.toContain("12,345");
});

test("an amendment clears the verified figures that it outdates, and a stale save is refused", async () => {
    const { verify, amend, application, officer, params } = await setUp();
    const { property, income, people } = application;
    const all = { incomePerMonth: 9000, debtsPerMonth: 500, funds: 90_000, appraisal: 390_000 };
    const { revision } = await verify({ ...all, scores: { borrower: [741] } });
    const left = async () => (await officer.call("GET /loans/:id/verified", { params })).verified;

    await amend(1, { ...property, price: property.price + 1000 });
    expect(await left()).toEqual({ ...all, scores: { borrower: [741] } });
    await amend(3, {
        borrower: {
            ...income.borrower,
            jobs: [{ ...income.borrower.jobs[0], employer: "Taco Hut" }],
        },
    });
    await amend(1, { ...property, address: { ...property.address, street: "9 Elm Street" } });
    await amend(2, { ...people, borrower: { ...people.borrower, ssn: "512-44-1234" } });
    expect(await left()).toEqual({ debtsPerMonth: 500, funds: 90_000, scores: {} });

    const put = async (body: { verified: Verified; baseRevision?: number }) =>
        (await officer.attempt("PUT /loans/:id/verified", { params, body })).json();
    expect(await put({ verified: all, baseRevision: revision })).toMatchObject({ code: "changed" });
    expect(await put({ verified: { scores: { coBorrower: [700] } } })).toMatchObject({
        message: "This loan has no co-borrower.",
    });
});

test("the officer's PDF gives a VA loan's residual income, also when it is enough", async () => {
    const { officer, params } = await setUp((application) => {
        Object.assign(application.property, { program: "va", vaUse: "first", householdSize: 5 });
        application.people.borrower.military = "veteran";
    });
    const reply = await officer.attempt("GET /loans/:id/export/pdf", { params });
    expect((await readPdf(reply.rawPayload)).text).toMatch(/Left each month\s+\$[^]*wants \$1,039/);
});
