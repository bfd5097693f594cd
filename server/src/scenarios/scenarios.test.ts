import type { CompareInputs } from "@mortgage/core/finance/calculators/inputs";
import { LOAN_LIMITS } from "@mortgage/core/finance/programs/loanLimits";
import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { describe, expect, it } from "vitest";
import { hudFile, hudUpload } from "../../test/hudFiles";
import { readPdf } from "../../test/pdf";
import { newTeam, serverForFile } from "../../test/server";

const server = await serverForFile();
const payment = {
    kind: "payment",
    name: "A loan",
    inputs: { amount: 300_000, rate: 6, years: 30 },
} as const;

describe("a scenario", () => {
    it.each([
        ["payment", payment.inputs, { principalAndInterest: 1798.65, mortgageInsurance: 0 }],
        [
            "refi",
            { oldPayment: 2000, newPayment: 1800, closingCosts: 4000 },
            { monthlySavings: 200, breakEvenMonths: 20, lifetimeDifference: null },
        ],
        [
            "afford",
            { incomePerMonth: 5000, debtsPerMonth: 0, downPayment: 200_000, rate: 0, years: 30 },
            { affordable: true, maxPayment: 1400, maxPrice: 704_001 },
        ],
        [
            "compare",
            { price: 300_000, options: [{ program: "va", downPayment: 0, rate: 6 }] },
            { options: [{ loanAmount: 306_450, upfrontFee: 6450, mortgageInsuranceMonths: 0 }] },
        ],
    ])("of kind %s is worked out by the server", async (kind, inputs, result) => {
        const user = await server.person("borrower");
        const body: any = { kind, name: "Mine", inputs, result: { total: 1 } };
        const saved = await user.call("POST /scenarios", { body });
        expect(saved).toMatchObject({ kind, name: "Mine", ownerId: user.user.id, inputs, result });
        expect((await user.call("GET /scenarios")).items).toEqual([saved]);
    });

    it("names the field at fault", async () => {
        const user = await server.person("agent");
        const options = [{ program: "fha" as const, downPayment: 300_000, rate: 6 }];
        const reply = await user.attempt("POST /scenarios", {
            body: { kind: "compare", name: "All cash", inputs: { price: 300_000, options } },
        });
        expect(reply.statusCode).toBe(400);
        expect(reply.json().fields).toEqual({
            "inputs.options.0.downPayment": "The down payment must be less than the price",
        });
    });

    it("is saved under the caller's id, renamed in place, and deleted", async () => {
        const { borrower, agent } = await newTeam(server);
        const params = { id: "made-offline" };
        const first = await borrower.call("PUT /scenarios/:id", { params, body: payment });
        const second = await borrower.call("POST /scenarios", { body: payment });
        await borrower.call("PUT /scenarios/:id", {
            params,
            body: { ...payment, name: "Renamed" },
        });
        await agent.call("PUT /scenarios/:id", { params, body: { ...payment, name: "Another's" } });

        expect((await borrower.call("GET /scenarios")).items).toEqual([
            second,
            { ...first, name: "Renamed" },
        ]);
        await borrower.call("DELETE /scenarios/:id", { params });
        expect((await borrower.call("GET /scenarios")).items).toEqual([second]);
        expect((await agent.call("GET /scenarios/:id", { params })).name).toBe("Another's");
    });

    const dearer = { kind: "payment", inputs: { ...payment.inputs, rate: 7 } } as const;

    it("takes one phone's name and another's figures, in either order, and stays deleted", async () => {
        const user = await server.person("borrower");
        const { id, revision } = await user.call("POST /scenarios", { body: payment });
        const params = { id };
        const rename = (name: string) =>
            user.attempt("PATCH /scenarios/:id", { params, body: { name } });

        await rename("First");
        const body = { ...dearer, sheet: EXAMPLE_RATE_SHEET, baseRevision: revision };
        const edited = await user.call("PUT /scenarios/:id", { params, body });
        expect(edited).toMatchObject({
            name: "First",
            sheet: body.sheet,
            result: { total: 1995.91 },
        });
        expect((await rename("Second")).json()).toEqual({ ...edited, name: "Second" });

        await user.call("DELETE /scenarios/:id", { params });
        expect((await rename("Third")).statusCode).toBe(404);
        const late = await user.attempt("PUT /scenarios/:id", {
            params,
            body: { ...payment, ...body },
        });
        expect([late.statusCode, (await user.call("GET /scenarios")).items]).toEqual([404, []]);
    });

    it("takes one of two edits of a revision, and the edit that builds on it", async () => {
        const user = await server.person("borrower");
        const { id, revision } = await user.call("POST /scenarios", { body: payment });
        const edit = async (rate: number, baseRevision: string) => {
            const inputs = { ...payment.inputs, rate };
            const body = { ...payment, inputs, baseRevision, newRevision: `at-${rate}` };
            return (await user.attempt("PUT /scenarios/:id", { params: { id }, body })).statusCode;
        };
        const race = await Promise.all([edit(7, revision), edit(8, revision)]);
        expect([...race].sort()).toEqual([200, 409]);
        const [winner, loser] = race[0] === 200 ? ["at-7", "at-8"] : ["at-8", "at-7"];
        expect([await edit(9, loser), await edit(9, winner)]).toEqual([409, 200]);
    });

    it("keeps its form and today's sheet, and takes a change of form alone for an edit", async () => {
        const user = await server.person("borrower");
        const form = { veteran: true, choices: [{ rate: null }], typed: [] };
        const saved = await user.call("POST /scenarios", { body: { ...payment, form } });
        expect(saved).toMatchObject({ form, sheet: EXAMPLE_RATE_SHEET });
        const edit = async (next: Record<string, unknown>) => {
            const body = { ...payment, form: next, baseRevision: saved.revision };
            return (await user.attempt("PUT /scenarios/:id", { params: { id: saved.id }, body }))
                .statusCode;
        };
        expect(await edit({ note: "x".repeat(8000) })).toBe(400);
        expect([await edit({ veteran: false }), await edit({ rural: true })]).toEqual([200, 409]);
    });

    it("keeps the result of an earlier release through a rename, by either route", async () => {
        const user = await server.person("borrower");
        const { id, ownerId, result } = await user.call("POST /scenarios", { body: payment });
        const { db, cipher } = server.services;
        const old = { ...payment, result: { ...result, total: 1234 } };
        const sealed = cipher.seal(old, `scenario/${ownerId}/${id}`);
        await db.updateTable("scenarios").set({ sealed }).where("id", "=", id).execute();

        const params = { id };
        await user.call("PATCH /scenarios/:id", { params, body: { name: "New" } });
        const body = { ...payment, name: "Newer" };
        const renamed = await user.call("PUT /scenarios/:id", { params, body });
        expect(renamed).toMatchObject({ name: "Newer", result: old.result, revision: "0" });
        await user.call("PUT /scenarios/:id", { params, body: { ...dearer, baseRevision: "0" } });
    });

    it("is listed page by page, and stored encrypted", async () => {
        const user = await server.person("borrower");
        const names = Array.from({ length: 53 }, (_, index) => `Plan ${index}`);
        for (const name of names)
            await user.call("POST /scenarios", { body: { ...payment, name } });

        const page = await user.call("GET /scenarios");
        const rest = await user.call("GET /scenarios", { query: { cursor: page.nextCursor! } });
        expect([...page.items, ...rest.items].map(({ name }) => name)).toEqual(names.reverse());
        const rows = await server.services.db.selectFrom("scenarios").selectAll().execute();
        expect(JSON.stringify(rows)).not.toContain("Plan 1");
    });
});

it("gives example rates until an officer saves a whole sheet", async () => {
    const { officer, borrower } = await newTeam(server);
    expect(await borrower.call("GET /rate-sheet")).toEqual({ ...EXAMPLE_RATE_SHEET, revision: 0 });

    const partial: any = { ...EXAMPLE_RATE_SHEET, rates: { fha: 5 } };
    expect((await officer.attempt("PUT /rate-sheet", { body: partial })).statusCode).toBe(400);

    const rates = { ...EXAMPLE_RATE_SHEET.rates, fha: 5.875 };
    await officer.call("PUT /rate-sheet", { body: { ...EXAMPLE_RATE_SHEET, rates } });
    expect(await borrower.call("GET /rate-sheet")).toMatchObject({
        rates,
        updatedAt: expect.any(String),
    });
});

it("publishes one of two officers' sheets that began from the same one", async () => {
    const officers = [await server.person("officer"), await server.person("officer")];
    const seen = await officers[0].call("GET /rate-sheet");
    const replies = await Promise.all(
        officers.map((officer, taxRate) =>
            officer.attempt("PUT /rate-sheet", {
                body: { ...seen, taxRate, baseRevision: seen.revision },
            }),
        ),
    );
    const statuses = replies.map(({ statusCode }) => statusCode);
    expect([...statuses].sort()).toEqual([200, 409]);
    expect((await officers[0].call("GET /rate-sheet")).taxRate).toBe(statuses.indexOf(200));
    // A program that sends back what it read names no revision by that.
    await officers[0].call("PUT /rate-sheet", { body: seen });
});

it("prints a comparison under Regulation Z's warning, with the rule that a loan breaks", async () => {
    const user = await server.person("borrower");
    const options = (["conventional30", "fha", "va", "arm5_6"] as const).map((program) => ({
        program,
        downPayment: 7000,
        rate: 6,
    }));
    const body = { price: 200_000, options };
    const { text } = await readPdf(await user.call("POST /comparisons/pdf", { body }));
    expect(text).toMatch(/^Your actual rate, payment, and costs could be higher\. Get an official/);
    expect(text).toContain("Loan amount $193,000.00 $196,377.00 $197,149.50 $193,000.00");
    expect(text).toContain(
        "30-year: Not allowed as entered. Needs at least 5% down. Put down $10,000.",
    );
});

it("keeps a comparison's names and county limits, and prints why it wins and what it pays off", async () => {
    const { officer, borrower } = await newTeam(server);
    await officer.call("POST /loan-limits/files", hudUpload(hudFile({ year: LOAN_LIMITS.year })));
    const name = "<b>(Žlutý)</b> \\ 銀行";
    const inputs: CompareInputs = {
        purpose: "refinance",
        price: 1_200_000,
        state: "TX",
        county: "453",
        currentLoan: { balance: 880_000, payment: 6000, rate: 7 },
        payoffs: [{ name: "Car", balance: 40_000, payment: 900, rate: 7 }],
        options: [
            { program: "conventional30", downPayment: 280_000, rate: 6, name },
            { program: "conventional30", downPayment: 280_000, rate: 6.5 },
            { program: "fha", downPayment: 280_000, rate: 5 },
        ],
    };
    const body = { kind: "compare", name: "Refinance", inputs } as const;
    expect(await borrower.call("POST /scenarios", { body })).toMatchObject({
        inputs: { countyLimits: { fhaYear: LOAN_LIMITS.year }, options: [{ name }, {}, {}] },
        result: { options: [{ name }, {}, { problems: [{ rule: "loanLimit" }] }] },
    });

    const { text } = await readPdf(await borrower.call("POST /comparisons/pdf", { body: inputs }));
    const told = text.replace(/\s+/g, " ");
    expect(told).toMatch(
        /“<b>\(Žlutý\)<\/b> \\ ?銀行 ?” saves (\$[\d,]+) .*?, with \1 less interest\./,
    );
    expect(told).toContain("It pays off the mortgage, $880,000; Car, $40,000.");
    expect(told).toContain("Spread over 30 years, the debts cost");
    expect(told).toContain("The loan is over the limit, which is $900,000 here.");
});

it("prints lenders' estimates as printed, beside the loans that are worked out", async () => {
    const user = await server.person("borrower");
    const loan = { program: "conventional30", downPayment: 40_000 } as const;
    const printed = { loanAmount: 160_000, rate: 6, principalAndInterest: 959.28, apr: 6.274 };
    const interestOnly = { ...printed, principalAndInterest: 800, product: "5 Year Interest Only" };
    const body = {
        price: 200_000,
        options: [
            { ...loan, rate: 6.5 },
            { ...loan, rate: 6, name: "Juniper", printed: { ...printed, cashToClose: 46_054 } },
        ],
        estimates: [{ name: "Ficus", printed: interestOnly }],
    };
    const { text } = await readPdf(await user.call("POST /comparisons/pdf", { body }));
    const told = text.replace(/\s+/g, " ");
    expect(told).toContain("Ficus: 5 Year Interest Only. This kind of loan can't be worked out");
    expect(told).toMatch(
        /As printed .*Juniper Ficus Principal and interest \$1,011\.31 \$959\.28 \$800\.00 .*6\.274% 6\.274% Cash to close — \$46,054 —/,
    );
});
