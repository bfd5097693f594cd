import { describe, expect, it } from "vitest";
import { paymentInputs, refinanceInputs } from "./inputs";
import { calculatePayment } from "./payment";
import { calculateRefinance } from "./refinance";

describe("the payment calculator", () => {
    const loan = { amount: 300_000, rate: 6, years: 30 } as const;

    it("adds tax, insurance, dues and mortgage insurance", () => {
        expect(calculatePayment(loan).total).toBe(1798.65);
        const extras = { taxPerYear: 3600, insurancePerYear: 1200, hoaPerMonth: 50 };
        expect(calculatePayment({ ...loan, ...extras, homeValue: 320_000 })).toMatchObject({
            mortgageInsurance: 125,
            total: 2373.65,
        });
    });

    it.each([
        [80_002.4, 0],
        [80_002.41, 33.33],
    ])("insures a loan of $%d on a $100,003 home for $%d", (amount, mortgageInsurance) => {
        expect(calculatePayment({ ...loan, amount, homeValue: 100_003 })).toMatchObject({
            mortgageInsurance,
        });
    });

    it.each([
        { amount: 0.99 },
        { amount: 100_000_001 },
        { rate: 25.01 },
        { rate: -1 },
        { years: 12 },
    ])("refuses %o", (change) => {
        const { error } = paymentInputs.safeParse({ ...loan, ...change });
        expect(error?.issues.map(({ path }) => path[0])).toEqual(Object.keys(change));
    });
});

describe("the refinance calculator", () => {
    const payments = { oldPayment: 2000, newPayment: 1800 };

    it.each([
        [{ closingCosts: 4000 }, 200, 20],
        [{ closingCosts: 4000.01 }, 200, 21],
        [{}, 200, 0],
        [{ newPayment: 1999.9, closingCosts: 0.3 }, 0.1, 3],
        [{ newPayment: 2000, closingCosts: 4000 }, 0, null],
        [{ newPayment: 2100, closingCosts: 4000 }, -100, null],
    ])("with %o saves %d and breaks even at %s", (change, monthlySavings, breakEvenMonths) => {
        expect(calculateRefinance({ ...payments, ...change })).toMatchObject({
            monthlySavings,
            breakEvenMonths,
            lifetimeDifference: null,
        });
    });

    it("shows a lower payment that costs more in the end", () => {
        const terms = { closingCosts: 4000, oldMonthsLeft: 300, newYears: 30 } as const;
        expect(calculateRefinance({ ...payments, ...terms }).lifetimeDifference).toBe(-52_000);
    });

    it("works the payments out from the two loans", () => {
        const loans = { balance: 200_000, oldRate: 6, oldMonthsLeft: 360, newRate: 5 };
        expect(calculateRefinance({ ...loans, newYears: 15 })).toMatchObject({
            oldPayment: 1199.1,
            newPayment: 1581.59,
        });
        expect(refinanceInputs.safeParse(loans).error?.issues[0].path).toEqual(["newYears"]);
    });
});
