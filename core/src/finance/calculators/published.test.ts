import { describe, expect, it } from "vitest";
import { calculateAffordability } from "../afford/afford";
import { annualPercentageRate, runsOf } from "../schedules/apr";
import { compareLoans } from "../compare/compare";
import { premiumOnAverageBalance } from "../programs/insurance";
import { toCents } from "../money/cents";
import { calculatePayment } from "./payment";
import { amortize, levelPayment, sumOf } from "../schedules/schedule";

const quote = (price, option, home = {}) =>
    compareLoans({ price, ...home, options: [{ rate: 6, ...option }] }).options[0];

const firstYearOpenings = (principal, rate) =>
    principal + sumOf(amortize({ principal, rate, months: 360 }).balances, 0, 11);

describe("CFPB sample forms H-24(B) and H-25(B), from github.com/cfpb/owning-a-home", () => {
    const loan = { amount: 162_000, rate: 3.875, years: 30 } as const;
    const escrow = { taxPerYear: 1263.6, insurancePerYear: 1209.96 };

    it("gives the projected payments with and without mortgage insurance", () => {
        expect(
            calculatePayment({
                ...loan,
                ...escrow,
                homeValue: 180_000,
                mortgageInsuranceRate: 0.61,
            }),
        ).toMatchObject({ principalAndInterest: 761.78, mortgageInsurance: 82.35, total: 1050.26 });
        expect(calculatePayment({ ...loan, ...escrow }).total).toBe(967.91);
    });

    it("gives the principal paid in five years and the last year of mortgage insurance", () => {
        const result = quote(180_000, {
            program: "conventional30",
            downPayment: 18_000,
            rate: 3.875,
            mortgageInsuranceRate: 0.61,
        });
        // The form rounds nothing until the end; a schedule in whole cents drifts by under a dollar.
        expect(Math.abs(result.horizonEquity - 18_000 - 15_773)).toBeLessThan(1);
        expect(Math.ceil(result.mortgageInsuranceMonths / 12)).toBe(7);
    });
});

describe("the tests of github.com/cfpb/loan-calc", () => {
    it.each([
        [100_000, 6, 30, 599.55],
        [200_000, 5, 15, 1581.59],
    ] as const)("$%d at %d percent for %d years is $%d", (amount, rate, years, payment) => {
        expect(calculatePayment({ amount, rate, years }).principalAndInterest).toBe(payment);
    });
});

describe("Regulation Z", () => {
    const level = (count) => Array(count).fill(230);

    it.each([
        ["(c)(1)(i)", level(24), 9.69],
        ["(c)(2)(i)", [250, ...level(23)], 10.08],
        ["(c)(3)(i)", [...level(23), 280], 10.5],
        ["(c)(4)(i)", [250, ...level(22), 280], 10.9],
    ])("Appendix J, example %s", (_, payments, apr) => {
        expect(annualPercentageRate(5000_00, runsOf(payments.map(toCents)))).toBeCloseTo(apr, 2);
    });

    it.each([
        ["no cap", { 13: 12 }, { 1: 804.62, 13: 1025.31 }, 11.63],
        ["a 2-point cap", { 13: 11, 25: 12 }, { 1: 804.62, 13: 950.09, 25: 1024.34 }, 11.53],
    ])("comment 17(c)(1)-10, a discounted ARM with %s", (_, rates, expected, apr) => {
        const resets = Object.entries(rates).map(([at, rate]) => ({ payment: Number(at), rate }));
        const { payments } = amortize({ principal: 100_000_00, rate: 9, months: 360, resets });
        for (const [at, payment] of Object.entries(expected)) {
            expect(payments[Number(at) - 1]).toBe(toCents(payment));
        }
        expect(annualPercentageRate(100_000_00, runsOf(payments))).toBeCloseTo(apr, 2);
    });

    it("sample H-14, an ARM's highest payment", () => {
        const resets = [
            { payment: 13, rate: 14.41 },
            { payment: 25, rate: 16.41 },
            { payment: 37, rate: 17.41 },
        ];
        const { payments } = amortize({ principal: 10_000_00, rate: 12.41, months: 360, resets });
        expect([payments[0], payments[36]]).toEqual([106_03, 145_34]);
    });

    it("comment 43(e)(2)(iv)-7.iii, an ARM that resets after five years", () => {
        const resets = [{ payment: 61, rate: 8 }];
        const loan = amortize({ principal: 200_000_00, rate: 6, months: 360, resets });
        const figures = [loan.balances[59], loan.payments[60], levelPayment(200_000_00, 8, 360)];
        expect(figures.map((cents) => Math.round(cents / 100))).toEqual([186_109, 1436, 1468]);
    });
});

describe("program fees", () => {
    it("HUD's monthly premium, hud.gov/program_offices/housing/comp/premiums/sfpcalc", () => {
        const openings = firstYearOpenings(106_605_00, 7.5);
        expect(openings / 1200).toBeCloseTo(106_160.654_166_67, 6);
        expect(premiumOnAverageBalance(openings, 0.5, 2.25)).toBe(43_26);
    });

    it("FHA's upfront premium, mortgage-maestro.com", () => {
        expect(quote(200_000, { program: "fha", downPayment: 7000 })).toMatchObject({
            baseLoan: 193_000,
            upfrontFee: 3377.5,
            loanAmount: 196_377,
            cashToClose: 7000.5,
        });
    });

    it("USDA's upfront fee, usdaruralhousingloan.examzify.com", () => {
        expect(quote(200_000, { program: "usda" }).loanAmount).toBe(202_020.2);
    });

    it("USDA's yearly fee, arizonamortgageteam.com", () => {
        expect(Math.round(firstYearOpenings(100_000_00, 6) / 1200)).toBe(99_443);
        expect(quote(99_000, { program: "usda" })).toMatchObject({
            loanAmount: 100_000,
            mortgageInsurance: 29,
        });
    });

    it("VA's funding fee, homepromise.com", () => {
        expect(quote(300_000, { program: "va" })).toMatchObject({
            upfrontFee: 6450,
            loanAmount: 306_450,
        });
    });
});

it("matches the National Association of Realtors' affordability index for 2021", () => {
    const loan = { rate: 3.01, years: 30 } as const;
    const payment = Math.round(calculatePayment({ ...loan, amount: 285_680 }).total);
    expect([payment, payment * 48]).toEqual([1206, 57_888]);

    // The index allows 25% of income. These debts make the 43% ratio leave exactly that.
    const incomePerMonth = 57_888 / 12;
    const { maxPayment, maxPrice } = calculateAffordability({
        ...loan,
        incomePerMonth,
        debtsPerMonth: 868.32,
        downPayment: 71_420,
        mortgageInsuranceRate: 0,
    });
    expect(maxPayment).toBe(1206);
    expect(Math.abs(maxPrice - 357_100)).toBeLessThanOrEqual(149);
});
