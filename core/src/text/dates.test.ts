import fc from "fast-check";
import { expect, test } from "vitest";
import { formatDay, shiftDay } from "../time/days";
import { dayAsTyped, readDay } from "./dates";

const SEEDED = { seed: 27, numRuns: 3000 };

test.each([
    "1/23/2027",
    "01-23-2027",
    "01.23.2027",
    "01 / 23 / 2027",
    "01232027",
    "20270123",
    "2027-01-23",
    "Jan. 23, 2027",
    "JANUARY 23rd 2027",
    "23-Jan-2027",
])("%s is 23 January", (text) => expect(readDay(text)).toEqual({ value: "2027-01-23" }));

test.each([
    ["1/23/27", "four digits"],
    ["23/01/2027", "month first"],
    ["2/29/2027", "no such day"],
    ["1/32/2027", "no such day"],
    ["1/0/2027", "no such day"],
    ["0/1/2027", "like 01/23/2027"],
    ["1112027", "like 01/23/2027"],
    ["Janvier 23, 2027", "like 01/23/2027"],
])("%s gets a message", (text, words) => {
    expect(readDay(text)).toEqual({ problem: expect.stringContaining(words) });
});

test("reads back every day that the app prints", () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 70_000 }), (days) => {
            const day = shiftDay("1900-01-01", days);
            const typed = dayAsTyped(day);
            for (const text of [day, typed, typed.replaceAll("/", ""), formatDay(day)]) {
                expect(readDay(text)).toEqual({ value: day });
            }
        }),
        SEEDED,
    );
});

test("any text gives a real day or a message", () => {
    const piece = fc.oneof(fc.nat(40), fc.nat(9999), fc.constantFrom("feb", "Sept", "", "x"));
    const dateish = fc
        .tuple(fc.array(piece, { maxLength: 4 }), fc.constantFrom("/", "-", " ", ""))
        .map(([pieces, between]) => pieces.join(between));
    fc.assert(
        fc.property(fc.oneof(dateish, fc.string({ unit: "binary" })), (text) => {
            const reading = readDay(text);
            if ("value" in reading) expect(shiftDay(reading.value, 0)).toBe(reading.value);
            else expect(reading.problem).toMatch(/^[A-Z]/);
        }),
        { ...SEEDED, numRuns: 20_000 },
    );
});
