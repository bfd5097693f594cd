import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatCents } from "../finance/money/cents";
import { formatPercent, readAmount, readCount, readDecimal, readPercent } from "./amounts";

const SEEDED = { seed: 27, numRuns: 5000 };
const numberish = fc.string({ unit: fc.constantFrom(..."0123456789012.,$%km -'/e½\u00a0") });

describe("readAmount", () => {
    test.each([
        ["$300,000", 300_000],
        ["300 000", 300_000],
        ["300\u202f000", 300_000],
        ["300k", 300_000],
        ["$ 300 K ", 300_000],
        ["US$300,000.00", 300_000],
        ["300000 dollars", 300_000],
        ["\u202a３００，０００\u202c", 300_000],
        ["1.1k", 1100],
        ["1.125m", 1_125_000],
        ["1,5 million", 1_500_000],
        ["1.234.567", 1_234_567],
        ["1.234,56", 1234.56],
        ["20,000.60", 20_000.6],
        ["22.", 22],
        ["22.2", 22.2],
        [".5", 0.5],
        ["-$40", -40],
        ["-0", 0],
    ])("%s is %d", (text, value) => expect(readAmount(text)).toEqual({ value }));

    test.each([
        ["300.000", "Is that 300,000?"],
        ["300,00", "three digits after a comma"],
        ["30,0000", "Check the commas"],
        ["3,00,000", "Check the commas"],
        ["1.2.3", "Check the commas"],
        ["3e5", "like 300,000"],
        ["€300", "like 300,000"],
        ["300-400", "like 300,000"],
        ["$", "like 300,000"],
        ["9".repeat(100_000), "like 300,000"],
    ])("case %# gets a message", (text, words) => {
        expect(readAmount(text)).toEqual({ problem: expect.stringContaining(words) });
    });

    test("reads back every amount that the app prints", () => {
        fc.assert(
            fc.property(fc.integer({ min: 0, max: 1e10 }), (cents) => {
                expect(readAmount(formatCents(cents))).toEqual({ value: cents / 100 });
            }),
            SEEDED,
        );
    });
});

describe("readPercent", () => {
    test.each([
        ["6,5", 6.5],
        ["6.5%", 6.5],
        [" 6.5 % ", 6.5],
        ["6,125", 6.125],
        ["6.", 6],
        ["6 1/8", 6.125],
        ["6½%", 6.5],
        ["0", 0],
    ])("%s is %d", (text, value) => expect(readPercent(text)).toEqual({ value }));

    test.each(["%", "6,5,5", "6 5", "61/2", "5/4", "six"])("%s gets a message", (text) => {
        expect(readPercent(text)).toHaveProperty("problem");
    });

    test("prints no needless decimals", () => {
        expect([6, 6.5, 6.125].map((rate) => formatPercent(rate))).toEqual([
            "6%",
            "6.5%",
            "6.125%",
        ]);
    });
});

test("readCount takes whole numbers only", () => {
    expect(["3", " 1,200 ", "3.0"].map(readCount)).toEqual(
        [3, 1200, 3].map((value) => ({ value })),
    );
    for (const text of ["2.5", "-1", "1,2", "1.000"])
        expect(readCount(text)).toHaveProperty("problem");
});

test("any text gives a finite number or a message, whatever space surrounds it", () => {
    fc.assert(
        fc.property(fc.oneof(numberish, fc.string({ unit: "binary" })), (text) => {
            for (const read of [readAmount, readPercent, readCount]) {
                const reading = read(text);
                if ("value" in reading) expect(Number.isFinite(reading.value)).toBe(true);
                else expect(reading.problem).toMatch(/^[A-Z]/);
                expect(read(` ${text}\u00a0`)).toEqual(reading);
            }
        }),
        SEEDED,
    );
});

test("hours take a fraction, and a loss its sign or brackets", () => {
    for (const text of ["37.5", "37,5", "37½"]) expect(readDecimal(text)).toEqual({ value: 37.5 });
    for (const text of ["-12,000", "−$12k", "(12,000)", "($12,000)"])
        expect(readAmount(text)).toEqual({ value: -12000 });
});
