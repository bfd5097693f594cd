import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
    anyDollars,
    anyRate,
    anyYears,
    everyNumber,
    exactPayment,
    halfUp,
    maybe,
    SEEDED,
    share,
} from "../../../test/exactLoans";
import { BUYER as buyer } from "../../../test/buyer";
import { calculateAffordability } from "./afford";
import { checkPrice, leversOf } from "./affordAdvice";
import { reachByProgram } from "./affordPrograms";
import { affordInputs } from "../calculators/inputs";
import { toCents } from "../money/cents";
import { EXAMPLE_RATE_SHEET } from "../programs/rateSheet";

const small = maybe(fc.integer({ min: 0, max: 3000_00 }).map((cents) => cents / 100));
const anyBuyer = fc.record({
    incomePerMonth: fc.oneof(anyDollars, fc.integer({ min: 2000, max: 30_000 })),
    debtsPerMonth: fc.oneof(small, maybe(anyDollars)),
    downPayment: maybe(anyDollars),
    rate: anyRate,
    years: anyYears,
    taxRate: maybe(anyRate),
    insurancePerYear: small,
    hoaPerMonth: small,
    mortgageInsuranceRate: maybe(anyRate),
    expensesPerMonth: small,
});

const cents = (dollars = 0) => BigInt(toCents(dollars));

function exactTotal(inputs, dollars) {
    const price = cents(dollars);
    const loan = price > cents(inputs.downPayment) ? price - cents(inputs.downPayment) : 0n;
    return (
        exactPayment(loan, inputs.rate, inputs.years * 12) +
        (loan * 5n > price * 4n ? share(loan, inputs.mortgageInsuranceRate ?? 0.5, 12n) : 0n) +
        share(price, inputs.taxRate ?? 0, 12n) +
        halfUp(cents(inputs.insurancePerYear), 12n) +
        cents(inputs.hoaPerMonth)
    );
}

describe("the maximum", () => {
    it.each([
        [500, 2240, "housing"],
        [1500, 1940, "total"],
    ])("payment with $%d of debts is $%d, set by the %s ratio", (debts, maxPayment, binding) => {
        expect(calculateAffordability({ ...buyer, debtsPerMonth: debts })).toMatchObject({
            maxPayment,
            binding,
        });
    });

    it.each([{ debtsPerMonth: 3440 }, { debtsPerMonth: 9000 }, { hoaPerMonth: 2240 }])(
        "is nothing with %o",
        (change) => {
            expect(calculateAffordability({ ...buyer, ...change })).toMatchObject({
                affordable: false,
                maxPrice: 0,
            });
        },
    );

    it("stops at 80% when mortgage insurance would break the budget", () => {
        const result = calculateAffordability({ ...buyer, downPayment: 68_000 });
        expect(result.maxPrice).toBe(340_000);
        expect(result.atMaxPrice?.payment.total).toBeLessThan(result.maxPayment - 50);
    });

    it("price fits, and a dollar more does not", () => {
        const nearTheStep = fc
            .integer({ min: 60_000, max: 75_000 })
            .map((downPayment) => ({ ...buyer, downPayment }));
        fc.assert(
            fc.property(fc.oneof(anyBuyer, nearTheStep), (inputs) => {
                const { maxPrice, maxPayment } = calculateAffordability(inputs);
                if (maxPayment === 0) return void expect(maxPrice).toBe(0);
                expect(exactTotal(inputs, maxPrice + 1)).toBeGreaterThan(cents(maxPayment));
                if (maxPrice === 0) return;
                expect(exactTotal(inputs, maxPrice)).toBeLessThanOrEqual(cents(maxPayment));
            }),
            SEEDED,
        );
    });

    it("price never falls with more income", () => {
        fc.assert(
            fc.property(anyBuyer, fc.oneof(fc.constant(0.01), anyDollars), (inputs, more) => {
                const richer = { ...inputs, incomePerMonth: inputs.incomePerMonth + more };
                expect(calculateAffordability(richer).maxPrice).toBeGreaterThanOrEqual(
                    calculateAffordability(inputs).maxPrice,
                );
            }),
            SEEDED,
        );
    });
});

it("gives no figure that is NaN or infinite", () => {
    fc.assert(
        fc.property(anyBuyer, anyDollars, (inputs, price) => {
            const results = [
                calculateAffordability(inputs),
                checkPrice(inputs, price),
                leversOf(inputs),
                reachByProgram(inputs, EXAMPLE_RATE_SHEET),
            ];
            expect(everyNumber(results).every(Number.isFinite)).toBe(true);
        }),
        { ...SEEDED, numRuns: 100 },
    );
});

it("lowers the comfortable price, and not the maximum, when living expenses bind", () => {
    const { maxPrice } = calculateAffordability(buyer);
    const frugal = calculateAffordability({ ...buyer, expensesPerMonth: 3000 });
    expect(frugal).toMatchObject({ maxPrice, comfortablePrice: null });
    expect(frugal.atMaxPrice?.leftPerMonth).toBeCloseTo(2260, 1);

    const spender = { ...buyer, expensesPerMonth: 5700 };
    const comfortable = calculateAffordability(spender).comfortablePrice!;
    const prices = [comfortable, comfortable + 1, maxPrice, maxPrice + 1];
    expect(prices.map((price) => checkPrice(spender, price).verdict)).toEqual([
        "fits",
        "tight",
        "tight",
        "over",
    ]);
});

describe("advice", () => {
    const indebted = { ...buyer, debtsPerMonth: 1600 };

    it.each([
        ["moreDown", "downPayment", 1],
        ["lessDebtPerMonth", "debtsPerMonth", -1],
        ["moreIncomePerMonth", "incomePerMonth", 1],
    ] as const)("names the least %s that closes the gap", (remedy, field, sign) => {
        const needed = checkPrice(indebted, 300_000).gap![remedy]!;
        const verdictWith = (by) =>
            checkPrice({ ...indebted, [field]: indebted[field] + sign * by }, 300_000).verdict;
        expect([verdictWith(needed - 1), verdictWith(needed)]).toEqual(["over", "fits"]);
    });

    it("does not offer less debt where the housing ratio binds", () => {
        expect(checkPrice(buyer, 400_000).gap?.lessDebtPerMonth).toBeNull();
        expect(leversOf(buyer)[0]).toMatchObject({ kind: "lessDebt", priceChange: 0 });
    });

    it("prices each lever", () => {
        expect(
            leversOf(indebted).map((lever) => [lever.value, Math.sign(lever.priceChange)]),
        ).toEqual([
            [200, 1],
            [10_000, 1],
            [6, 1],
            [7, -1],
        ]);
    });
});

it("lets a score price the mortgage insurance only when asked, and never over a typed rate", () => {
    const priceWith = (change) => calculateAffordability({ ...buyer, ...change }).maxPrice;
    const [low, high] = [630, 780].map((creditScore) =>
        priceWith({ creditScore, pmiByScore: true }),
    );
    expect(priceWith({ creditScore: 630 })).toBe(priceWith({}));
    expect(low).toBe(priceWith({ mortgageInsuranceRate: 0.94 }));
    expect(high).toBe(priceWith({ mortgageInsuranceRate: 0.28 }));
    expect(priceWith({ creditScore: 630, pmiByScore: true, mortgageInsuranceRate: 0.5 })).toBe(
        priceWith({}),
    );
});

it("refuses itemised debts or a yearly income that contradict the totals", () => {
    const typed = { incomePerYear: 96_000, debtItems: { car: 299.9, cards: 200.1 } };
    expect(affordInputs.safeParse({ ...buyer, ...typed }).success).toBe(true);
    const wrong = { incomePerYear: 90_000, debtItems: { car: 1 } };
    expect(affordInputs.safeParse({ ...buyer, ...wrong }).error?.issues).toHaveLength(2);
});
