import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { findProblems } from "@mortgage/core/loan/application/problems";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { draftFrom } from "@mortgage/core/loan/application/steps";
import { describe, expect, test } from "vitest";
import { readPdf } from "../../test/pdf";
import { newTeam, serverForFile } from "../../test/server";
import { draftLoan, submittedLoan } from "../demo/application";
import { loadApplication } from "./store";

const server = await serverForFile();
const sample = sampleApplication("salaried", { name: "Avery Stone" });

async function withLoan(make = draftLoan, options = {}) {
    const team = await newTeam(server);
    const { id } = await make(team.borrower, options);
    const params = { id };
    return {
        ...team,
        id,
        params,
        put: (step: number, body: any) =>
            team.borrower.attempt("PUT /loans/:id/application/:step", {
                params: { id, step: String(step) },
                body,
            }),
        read: async (version?: "signed") =>
            draftFrom(
                (
                    await team.borrower.call("GET /loans/:id/application", {
                        params,
                        query: { version },
                    })
                ).items,
            ),
        submit: (body = {}) => team.borrower.attempt("POST /loans/:id/submit", { params, body }),
        amend: (body: any) => team.officer.attempt("POST /loans/:id/amendments", { params, body }),
        history: async () =>
            (await team.officer.call("GET /loans/:id/history", { params })).items
                .map(({ summary }) => summary)
                .reverse(),
    };
}

describe("saving a step", () => {
    test("a draft keeps half-typed text and foreign fields, but a complete step must be valid", async () => {
        const { put, read } = await withLoan();
        const payload = { price: "22.", note: "from another program" };
        expect((await put(1, { payload })).json()).toMatchObject({ complete: false, revision: 2 });
        const refused = await put(1, { payload: { ...sample.property, price: 0 }, complete: true });
        expect(refused.json().fields).toEqual({ price: "Enter $1 or more" });
        expect((await read()).property).toEqual(payload);
    });

    test("a card keeps the id that another program gave it, and one that is no id is replaced", async () => {
        const { put } = await withLoan();
        const { payload } = (
            await put(5, { payload: { debts: [{ id: 7 }, { id: "a b" }] } })
        ).json();
        expect(payload.debts).toEqual([{ id: "7" }, { id: expect.stringMatching(/^[\w-]+$/) }]);
    });

    test.each([
        [5, { debts: [[]] }, 400],
        [3, { borrower: { jobs: "none" } }, 400],
        [5, { debts: Array(31).fill({}) }, 400],
        [1, { program: "jumbo" }, 400],
        [2, { borrower: { firstName: "a".repeat(501) } }, 400],
        [1, [], 400],
        [7, {}, 404],
    ])("step %i refuses a misshapen payload", async (step, payload, status) => {
        const { put } = await withLoan();
        expect((await put(step, { payload })).statusCode).toBe(status);
    });

    test("of two devices editing one revision, exactly one wins", async () => {
        const { put, read } = await withLoan();
        const replies = await Promise.all(
            [1, 2].map((price) => put(1, { payload: { price }, baseRevision: 1 })),
        );
        expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
        expect((await read()).property).toEqual(
            replies.find((reply) => reply.statusCode === 200)!.json().payload,
        );
    });

    test("a lost reply makes no conflict, and a late request undoes nothing", async () => {
        const { put, read } = await withLoan();
        for (const number of [1, 3, 2]) {
            const body = {
                payload: { price: number },
                baseRevision: 1,
                edit: { series: "phone", number },
            };
            expect((await put(1, body)).statusCode).toBe(200);
        }
        expect((await read()).property).toEqual({ price: 3 });
    });

    test("a masked SSN keeps the real one, and a mask that stands for none is not taken", async () => {
        const { put, read, submit, id } = await withLoan();
        const { people } = await read();
        expect(people?.borrower?.ssn).toBe("***-**-8391");
        await put(2, { payload: people, complete: true });
        await submit();
        expect((await loadApplication(server.services, id)).application.people.borrower.ssn).toBe(
            "512448391",
        );

        const other = await withLoan();
        const withSsn = (ssn: string) => ({ ...people, borrower: { ...people!.borrower, ssn } });
        const saved = (
            await other.put(2, { payload: withSsn("***-**-0001"), complete: true })
        ).json();
        expect(saved.complete).toBe(false);
        expect((await other.submit()).json().fields).toHaveProperty(["people.borrower.ssn"]);
        expect((await other.put(2, { payload: withSsn("512-44-83") })).body).not.toContain(
            "512-44",
        );
    });

    test("the OpenAPI document gives each step's fields", async () => {
        const { paths } = (await server.app.inject("/openapi.json")).json();
        const { schema } =
            paths["/loans/{id}/application/{step}"].put.requestBody.content["application/json"];
        const steps = schema.properties.payload.anyOf;
        expect(steps).toHaveLength(6);
        expect(steps[1].properties.borrower.required).toContain("ssn");
        expect(JSON.stringify(steps)).not.toContain("$ref");
    });
});

describe("Submit", () => {
    test("happens once, fills the loan, keeps the consents and tells officer and agent", async () => {
        const { borrower, officer, agent, params, submit, history, put } = await withLoan();
        const replies = await Promise.all([submit(), submit(), submit()]);
        for (const reply of replies) {
            expect(reply.json()).toMatchObject({
                status: "submitted",
                amount: 342000,
                price: 380000,
                agentConsent: true,
            });
        }
        expect((await history()).filter((line) => line.includes("submitted"))).toHaveLength(1);
        const { consents, submittedAt } = await borrower.call("GET /loans/:id/application", {
            params,
        });
        expect(consents.map(({ kind }) => kind)).toEqual([
            "electronicRecords",
            "creditCheck",
            "shareWithAgent",
            "signature",
        ]);
        expect(consents[0]).toMatchObject({
            version: "2027-01",
            name: "Avery Stone",
            givenAt: submittedAt,
        });
        for (const person of [officer, agent]) {
            const { items } = await person.call("GET /notifications");
            expect(
                items.filter(({ title }) => title.includes("submitted an application")),
            ).toHaveLength(1);
        }
        expect((await put(1, { payload: {} })).json().code).toBe("already_submitted");
    });

    test("without consent the agent neither hears nor sees", async () => {
        const { agent, params } = await withLoan(submittedLoan, { shareWithAgent: false });
        expect((await agent.call("GET /notifications")).items).toEqual([]);
        expect((await agent.attempt("GET /loans/:id", { params })).statusCode).toBe(404);
    });

    test("is refused for an unfinished step, a rule across steps, or answers that were not reviewed", async () => {
        const { put, submit } = await withLoan();
        expect((await submit({ revisions: [1, 1, 1, 1, 1, 0] })).json().code).toBe("step_changed");
        await put(4, { payload: sample.assets, complete: false });
        const borrower = { ...sample.statements.borrower, signature: "Someone Else" };
        await put(6, { payload: { borrower }, complete: true });
        expect((await submit()).json()).toMatchObject({
            message: "Finish these steps first: Assets, Declarations and consent.",
            fields: { "statements.borrower.signature": "Type the name as given: Avery Stone" },
        });
    });
});

describe("answers that depend on others", () => {
    const couple = sampleApplication("selfEmployedCouple", { name: "Avery Stone" });
    const { property: refinance } = sampleApplication("vaRefinance");
    const complete = true;

    test("a co-borrower who is added late reopens the income step", async () => {
        const { put, submit, borrower, params } = await withLoan();
        await put(2, { payload: couple.people, complete });
        await put(6, { payload: couple.statements, complete });
        const { items } = await borrower.call("GET /loans/:id/application", { params });
        expect(items.filter((each) => !each.complete)).toMatchObject([{ step: 3 }]);
        expect((await submit()).json().message).toBe("Finish these steps first: Income.");
        await put(3, { payload: sample.income, complete });
        await put(6, { payload: couple.statements, complete });
        expect((await submit()).statusCode).toBe(200);
    });

    test("a step that was reopened while it waited on a phone is saved, as unfinished", async () => {
        const { put } = await withLoan();
        const payload = { ...sample.assets, earnestMoney: null, gifts: [{ amount: "25,0" }] };
        const saved = await put(4, { payload, version: 2, complete });
        expect(saved.json()).toMatchObject({ complete: false, payload });
    });

    test("what no longer applies is not signed, counted, asked for or exported", async () => {
        const { put, submit, borrower, officer, params } = await withLoan(draftLoan, {
            sample: "selfEmployedCouple",
        });
        await put(1, { payload: refinance, complete });
        await put(2, { payload: { ...couple.people, coBorrower: null }, complete });
        const assets = { ...couple.assets, gifts: [{ kind: "cash_gift", amount: "25,0" }] };
        expect((await put(4, { payload: assets, complete })).json().complete).toBe(true);
        await put(6, { payload: couple.statements, complete });
        expect((await submit()).statusCode).toBe(200);

        const { signedCopy, consents } = await borrower.call("GET /loans/:id/application", {
            params,
        });
        expect(signedCopy?.summary).toContainEqual({ label: "Assets", value: "$91,000" });
        const everywhere = [
            JSON.stringify([signedCopy, consents]),
            JSON.stringify(await officer.call("GET /loans/:id/conditions", { params })),
            await officer.call("GET /loans/:id/export/mismo", { params }),
            (await readPdf(await officer.call("GET /loans/:id/export/pdf", { params }))).text,
        ];
        for (const text of everywhere)
            expect(String(text)).not.toMatch(/gift|earnest|together|\bjointly|Haddad|seller/i);
    });

    test("an amendment lists what it rules out in other steps, and that stays out", async () => {
        const { amend, read } = await withLoan(submittedLoan, { sample: "selfEmployedCouple" });
        const { changes } = (await amend({ step: 1, payload: refinance })).json();
        expect(changes).toContainEqual(
            expect.objectContaining({ label: "Removed: Gift or grant (Cash gift)" }),
        );
        await amend({ step: 1, payload: couple.property });
        expect((await read()).assets).toMatchObject({ gifts: [], earnestMoney: 0 });
        expect((await read("signed")).assets?.gifts).toHaveLength(1);
    });

    test("a reply says when two masks hide one SSN, and only while they do", async () => {
        const { put, read } = await withLoan(draftLoan, { sample: "selfEmployedCouple" });
        const saveWith = async (ssn: string) => {
            const { people } = await read();
            await put(2, { payload: { ...people, coBorrower: { ...people!.coBorrower, ssn } } });
            return findProblems(await read(), "2027-01-06")["people.coBorrower.ssn"];
        };
        expect(await saveWith("512-44-8391")).toBe("This is the first borrower's number");
        expect(await saveWith("401-22-8391")).toBeUndefined();
    });
});

describe("signatures", () => {
    const couple = sampleApplication("selfEmployedCouple", { name: "Avery Stone" });
    const signedDraft = () => withLoan(draftLoan, { sample: "selfEmployedCouple" });
    const dearer = { payload: { ...couple.property, price: 530000 }, complete: true };
    const lapsed = ["statements.borrower.signature", "statements.coBorrower.signature"];

    test("both lapse when the price changes, and sending step 6 signs again", async () => {
        const { put, submit, borrower, params } = await signedDraft();
        await put(1, dearer);
        expect(Object.keys((await submit()).json().fields)).toEqual(lapsed);
        const { items } = await borrower.call("GET /loans/:id/application", { params });
        expect(items[5].complete).toBe(false);
        await put(6, { payload: items[5].payload, complete: true });
        expect((await submit()).statusCode).toBe(200);
    });

    test("they stand when steps are saved again unchanged, as read or as first sent", async () => {
        const { put, read, submit } = await signedDraft();
        await put(2, { payload: (await read()).people, complete: true });
        await put(3, { payload: couple.income, complete: true });
        expect((await submit()).statusCode).toBe(200);
    });

    test("both lapse when an SSN's hidden digits change, however the old answers are sent again", async () => {
        const { put, read, submit } = await signedDraft();
        const { people } = await read();
        const changed = { ...people, borrower: { ...people!.borrower, ssn: "401228391" } };
        for (const payload of [changed, changed, people]) {
            await put(2, { payload, complete: true });
            expect(Object.keys((await submit()).json().fields)).toEqual(lapsed);
        }
        await put(6, { payload: couple.statements, complete: true });
        await put(2, { payload: changed, complete: true });
        expect((await submit()).statusCode).toBe(200);
    });

    test("one given offline does not cover what another device changed meanwhile", async () => {
        const { put, read, submit } = await signedDraft();
        const { statements } = await read();
        await put(1, dearer);
        await put(6, { payload: statements, version: 2, complete: true });
        expect(Object.keys((await submit()).json().fields)).toEqual(lapsed);
    });

    test("one sent before the other steps covers them as first saved", async () => {
        const team = await withLoan(((borrower: any) => borrower.call("POST /loans")) as never);
        for (const [index, payload] of [...Object.values(couple).entries()].reverse())
            await team.put(index + 1, { payload, complete: true });
        await team.put(1, dearer);
        expect(Object.keys((await team.submit()).json().fields)).toEqual(lapsed);
        await team.put(1, { payload: couple.property, complete: true });
        expect((await team.submit()).statusCode).toBe(200);
    });
});

describe("after Submit", () => {
    test("the signed copy keeps its payment and ratios when rates and answers change", async () => {
        const { amend, borrower, officer, params } = await withLoan(submittedLoan);
        const copy = async () =>
            (await borrower.call("GET /loans/:id/application", { params })).signedCopy;
        const pdf = async (version?: "signed") => {
            const reply = await officer.attempt("GET /loans/:id/export/pdf", {
                params,
                query: { version },
            });
            return JSON.stringify(await readPdf(reply.rawPayload));
        };
        const signed = await copy();
        expect(signed?.summary.at(-1)?.note).toContain("6.5%");
        expect(JSON.stringify(signed)).not.toMatch(/512-?44-?8391/);
        const rates = { ...EXAMPLE_RATE_SHEET.rates, conventional30: 7.5 };
        await officer.call("PUT /rate-sheet", { body: { ...EXAMPLE_RATE_SHEET, rates } });
        expect((await pdf()).split("Qualifying worksheet")[0]).not.toContain("7.5%");
        await amend({ step: 1, payload: { ...sample.property, price: 400000 } });

        expect(await copy()).toEqual(signed);
        expect(await pdf()).toMatch(/as signed.*6\.5%.*as amended.*7\.5%.*\$400,000/);
        expect(await pdf("signed")).toContain(signed?.summary.at(-1)?.value);
        expect(await pdf("signed")).not.toMatch(/7\.5%|\$400,000/);
    });

    test("an amendment changes the loan, keeps the original and tells the borrower", async () => {
        const { amend, read, borrower, params } = await withLoan(submittedLoan);
        const body = { step: 1, payload: { ...sample.property, price: 400000 }, baseRevision: 1 };
        expect((await amend(body)).json().changes).toEqual([
            { label: "The loan: Purchase price", before: "$380,000", after: "$400,000" },
        ]);
        expect((await amend(body)).statusCode).toBe(409);
        expect((await borrower.call("GET /loans/:id", { params })).amount).toBe(362000);
        expect([(await read()).property?.price, (await read("signed")).property?.price]).toEqual([
            400000, 380000,
        ]);
        const { items } = await borrower.call("GET /notifications");
        expect(items).toContainEqual(
            expect.objectContaining({ title: "Your application was amended" }),
        );
    });

    test("a name or an SSN can be corrected, and the record never shows the number", async () => {
        const { amend, read, officer, params, history } = await withLoan(submittedLoan);
        const { people } = await read();
        const borrower = { ...people!.borrower, lastName: "Stoner", ssn: "513-44-8391" };
        const reply = await amend({ step: 2, payload: { ...people, borrower } });
        expect(reply.json().changes).toHaveLength(2);
        expect(reply.body).not.toMatch(/513-?44-?8391/);
        expect(await officer.call("POST /loans/:id/application/ssn", { params })).toEqual({
            ssn: "513448391",
        });
        expect(await history()).toContain("Viewed the SSN of Avery Stoner");
    });

    test("an officer cannot sign, consent or add a borrower", async () => {
        const { amend, read } = await withLoan(submittedLoan);
        const signed = sample.statements.borrower;
        const borrower = {
            ...signed,
            signature: "Casey",
            declarations: { ...signed.declarations, lawsuit: true },
        };
        await amend({ step: 6, payload: { borrower, shareWithAgent: false } });
        expect((await read()).statements).toMatchObject({
            shareWithAgent: true,
            borrower: { signature: "Avery Stone", declarations: { lawsuit: true } },
        });
        const couple = await amend({
            step: 2,
            payload: sampleApplication("selfEmployedCouple").people,
        });
        expect(couple.json().message).toMatch(/^To add a co-borrower, invite them/);
    });

    test("a new draft takes the last answers, SSN included, but no signature", async () => {
        const { borrower, officer, params } = await withLoan(submittedLoan);
        await officer.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
        const { id } = await draftLoan(borrower, { price: 500000 }, 1);
        const { items } = await borrower.call("POST /loans/:id/application/reuse", {
            params: { id },
        });
        expect(items.map(({ complete }) => complete)).toEqual([true, false, false, false, false]);
        expect(draftFrom(items)).toMatchObject({
            property: { price: 500000 },
            people: { borrower: { ssn: "***-**-8391" } },
        });
    });
});
