import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
    anyCents,
    anyRate,
    anyYears,
    exactSchedule,
    SEEDED,
    share,
} from "../../../test/exactLoans";
import { monthlyPercentOf } from "../money/rounding";
import { amortize, levelPayment, sumOf } from "./schedule";

describe("a schedule", () => {
    it("divides a loan at 0% evenly", () => {
        expect(levelPayment(360_000_00, 0, 360)).toBe(1000_00);
    });

    it("ends in exactly 360 payments, the last of which clears the balance", () => {
        const { payments } = amortize({ principal: 427_500_00, rate: 3.875, months: 360 });
        expect(payments).toEqual([...Array(359).fill(2010_26), 2012_53]);
    });

    it("stops charging once rounding has paid a tiny loan off early", () => {
        const { payments, balances } = amortize({ principal: 200, rate: 0, months: 360 });
        expect(sumOf(payments)).toBe(200);
        expect(Math.min(...balances)).toBe(0);
    });

    it("rounds an exact half cent up where floats fall just short", () => {
        let misleading = 0;
        for (let principal = 100_000_00; principal < 100_600_00; principal += 10) {
            for (const rate of [4.6, 5.1, 7.35]) {
                const exact = Number(share(BigInt(principal), rate, 12n));
                if (Math.round(principal * (rate / 1200)) === exact) continue;
                misleading++;
                expect(monthlyPercentOf(principal, rate)).toBe(exact);
                expect(amortize({ principal, rate, months: 360 }, 1).interest).toEqual([exact]);
            }
        }
        expect(misleading).toBeGreaterThan(0);
    });

    it("rounds a payment of an exact half cent up", () => {
        expect(levelPayment(100_001_00, 6, 1)).toBe(100_501_01);
        expect(levelPayment(180, 0, 120)).toBe(2);
    });

    it("equals exact arithmetic in every month, and its principal adds up to the loan", () => {
        fc.assert(
            fc.property(anyCents, anyRate, anyYears, (principal, rate, years) => {
                const schedule = amortize({ principal, rate, months: years * 12 });
                const exact = exactSchedule(BigInt(principal), rate, years * 12);
                expect(schedule.payments.join()).toBe(exact.map((row) => row.payment).join());
                expect(schedule.interest.join()).toBe(exact.map((row) => row.interest).join());
                expect(sumOf(schedule.payments) - sumOf(schedule.interest)).toBe(principal);
            }),
            { ...SEEDED, numRuns: 1000 },
        );
    });
});
