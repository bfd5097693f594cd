import { expect, test } from "vitest";
import { formatDollars, isWholeCents, toCents } from "./cents";

test.each([
    [1798.65, "$1,798.65"],
    [300000, "$300,000"],
    [0.5, "$0.50"],
    [-1200.05, "-$1,200.05"],
    [-0.001, "$0"],
])("%d reads %s", (dollars, text) => expect(formatDollars(dollars)).toBe(text));

test("dollars become whole cents", () => {
    expect(toCents(20000.6)).toBe(2000060);
    expect([19.99, 1.005].map(isWholeCents)).toEqual([true, false]);
});
