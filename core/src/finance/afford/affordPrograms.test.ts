import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BUYER } from "../../../test/buyer";
import { maybe, SEEDED } from "../../../test/exactLoans";
import { judge } from "../../loan/qualifying/judge";
import { asAnswered } from "../../loan/qualifying/qualify";
import { affordInputs } from "../calculators/inputs";
import { EXAMPLE_RATE_SHEET as sheet } from "../programs/rateSheet";
import { calculateAffordability } from "./afford";
import { answersFrom, figuresFrom } from "./affordAnswers";
import { outlookAt } from "./affordFit";
import { furthest, reachByProgram, TIERS } from "./affordPrograms";

const today = "2027-01-10";
const buyer = { ...BUYER, pmiByScore: true };
const costlyCounty = {
    fha: [900_000, 1e6, 1.1e6, 1.2e6],
    conforming: [1e6, 1.2e6, 1.4e6, 1.7e6],
    fhaYear: 2027,
    conformingYear: 2027,
};

const upTo = (max, min = 0) => fc.integer({ min, max });
const anyBuyer = fc
    .record({
        incomePerMonth: fc.oneof(upTo(4000, 1), upTo(15_000, 3000), upTo(90_000, 15_000)),
        debtsPerMonth: fc.oneof(fc.constant(0), upTo(1500), upTo(8000)),
        downPayment: fc.oneof(fc.constant(0), upTo(8000), upTo(90_000), upTo(2_000_000)),
        rate: fc.constantFrom(3, 6.5, 9),
        insurancePerYear: fc.constantFrom(0, 1800, 4000),
        hoaPerMonth: maybe(upTo(600)),
        expensesPerMonth: maybe(upTo(7000)),
        creditScore: maybe(upTo(850, 300)),
        firstTimeBuyer: fc.boolean(),
        veteran: fc.boolean(),
        rural: fc.boolean(),
        householdSize: maybe(upTo(9, 1)),
        state: fc.constantFrom(undefined, "CA", "HI", "NY"),
        countyLimits: fc.constantFrom(undefined, costlyCounty),
    })
    .map((figures) => ({ ...buyer, ...figures }));

function holdsForAnyBuyer(check) {
    fc.assert(fc.property(anyBuyer, check), { ...SEEDED, numRuns: 100 });
}

function applicationFor(inputs, { program, price, downPayment }) {
    const answers = answersFrom(inputs, { program, price }, sheet);
    return {
        ...answers,
        property: { ...answers.property, purpose: "purchase", program, price, downPayment },
        statements: { borrower: { declarations: { ownedHome: !inputs.firstTimeBuyer } } },
    } as const;
}

describe("each program's reach", () => {
    const reach = (change, tier = "most") =>
        Object.fromEntries(
            reachByProgram({ ...buyer, ...change }, sheet).map((row) => [
                row.program,
                [row[tier].fit?.deal.price ?? 0, row[tier].bound?.kind],
            ]),
        );
    const some = expect.any(Number);

    it("names what binds", () => {
        expect(reach({ downPayment: 10_500 })).toMatchObject({
            conventional30: [expect.closeTo(210_000, -3), "cash"],
            fha: [300_000, "cash"],
            usda: [some, "ratio"],
        });
        expect(reach({ downPayment: 0 }).fha).toEqual([0, "cash"]);
        expect(reach({ debtsPerMonth: 7000 }).fha).toEqual([0, "ratio"]);
        expect(reach({ creditScore: 480 }).fha).toEqual([0, "score"]);
        expect(reach({ creditScore: 550, downPayment: 10_500 }).fha).toEqual([105_000, "score"]);
        expect(reach({ creditScore: 550, downPayment: 90_000 }).fha).toEqual([some, "score"]);
        expect(reach({ expensesPerMonth: 6000 }, "comfortable").fha).toEqual([some, "expenses"]);
    });

    it("stops at the lowest loan limit, or at the county's own", () => {
        const rich = { incomePerMonth: 30_000 };
        expect(reach(rich).fha).toEqual([596_010, "limit"]);
        expect(reach({ ...rich, countyLimits: costlyCounty }).fha).toEqual([940_000, "limit"]);
    });

    it("counts VA's residual income", () => {
        const [alone, family] = [1, 6].map(
            (householdSize) => reach({ incomePerMonth: 4000, householdSize }).va,
        );
        expect([alone[1], family[1]]).toEqual(["ratio", "residual"]);
        expect(family[0]).toBeLessThan(alone[0]);
    });

    it("has the headline as a 30-year loan's comfortable price, at the lender's rate", () => {
        const { maxPrice } = calculateAffordability({ ...buyer, creditScore: 700 });
        expect(reach({ creditScore: 700 }, "comfortable").conventional30[0]).toBe(maxPrice);
    });

    it("rises by tier, passes the program's rules, and is what the application would be told", () => {
        holdsForAnyBuyer((inputs) => {
            const setting = { sheet, today, countyLimits: inputs.countyLimits };
            for (const row of reachByProgram(inputs, sheet)) {
                const prices = TIERS.map((tier) => row[tier].fit?.deal.price ?? 0);
                expect(prices).toEqual([...prices].sort((a, b) => a - b));
                for (const fit of TIERS.flatMap((tier) => row[tier].fit ?? [])) {
                    const verdicts = judge(fit.deal, fit.burden).map(({ verdict }) => verdict);
                    expect(verdicts).not.toContain("does_not_fit");
                    const told = asAnswered(applicationFor(inputs, fit.deal), setting);
                    expect(told.estimate).toEqual(fit.estimate);
                    expect([told.debtRatio, told.residual]).toEqual([
                        fit.burden.total,
                        fit.residual,
                    ]);
                    expect(told.findings).toEqual(expect.arrayContaining(fit.findings));
                }
            }
        });
    });
});

describe("the formula's price", () => {
    function outlook(change) {
        const inputs = { ...buyer, ...change };
        const { verdict, obstacle } = outlookAt(
            calculateAffordability(inputs).maxPrice,
            inputs,
            sheet,
        );
        return [verdict, obstacle?.kind];
    }

    it.each([
        [{}, "fits", undefined],
        [{ debtsPerMonth: 3280 }, "no_loan", undefined],
        [{ downPayment: 0 }, "does_not_fit", "cash"],
        [{ downPayment: 500 }, "does_not_fit", "cash"],
        [{ downPayment: 0, veteran: true }, "fits", undefined],
        [{ downPayment: 0, rural: true }, "review", "area"],
        [{ creditScore: 400 }, "review", "score"],
        [{ incomePerMonth: 30_000, downPayment: 100_000 }, "review", "county"],
        [{ incomePerMonth: 80_000, downPayment: 400_000 }, "does_not_fit", "limit"],
        [{ rate: 0, debtsPerMonth: 1500 }, "does_not_fit", "ratio"],
    ])("with %o: %s, for %s", (change, verdict, obstacle) => {
        expect(outlook(change)).toEqual([verdict, obstacle]);
    });

    it("is never said to fit above the programs' most, nor refused within it", () => {
        holdsForAnyBuyer((inputs) => {
            const { maxPrice } = calculateAffordability(inputs);
            const { verdict, obstacle } = outlookAt(maxPrice, inputs, sheet);
            const most = furthest("most", inputs, sheet)?.fit.deal.price ?? 0;
            if (verdict === "fits") expect(maxPrice).toBeLessThanOrEqual(most);
            if (verdict === "does_not_fit") expect(maxPrice).toBeGreaterThan(most);
            if (obstacle?.kind !== "cash") return;
            const mended = { ...inputs, downPayment: obstacle.downPayment };
            expect(outlookAt(maxPrice, mended, sheet).verdict).not.toBe("does_not_fit");
        });
    });
});

describe("an application", () => {
    const deal = { program: "fha", price: 300_000, downPayment: 40_000 } as const;
    const typed = {
        ...buyer,
        incomePerYear: 96_000,
        debtItems: { car: 300, cards: 200 },
        creditScore: 733,
        state: "TX",
        county: "453",
        taxRate: 1.4,
    };

    it("gets each figure as it was typed, but no cost that it would assume", () => {
        expect(answersFrom(typed, deal, sheet)).toEqual({
            property: { area: { state: "TX", county: "453" } },
            people: { borrower: { creditRange: "from_720" } },
            income: {
                borrower: {
                    jobs: [{ kind: "employed", until: null, pay: 96_000, payPeriod: "year" }],
                },
            },
            debts: {
                debts: [
                    { kind: "installment", payment: 300 },
                    { kind: "revolving", payment: 200 },
                ],
            },
        });
        expect(answersFrom({ ...typed, taxRate: 2 }, deal, sheet).property?.taxPerYear).toBe(6000);
    });

    it("gives back what qualifying counts", () => {
        const debts = { debts: [{ kind: "student" as const, balance: 120_000, payment: 0 }] };
        expect(figuresFrom({ ...applicationFor(typed, deal), debts }, { sheet, today })).toEqual({
            incomePerMonth: 8000,
            debtsPerMonth: 600,
            downPayment: 40_000,
            creditScore: 720,
            firstTimeBuyer: false,
            state: "TX",
            county: "453",
        });
    });
});

it("reads a state by name or code, and refuses any other", () => {
    const states = ["texas", "tx", "ZZ"].map(
        (state) => affordInputs.safeParse({ ...buyer, state }).data?.state,
    );
    expect(states).toEqual(["TX", "TX", undefined]);
});
