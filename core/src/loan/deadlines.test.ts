import { expect, test } from "vitest";
import { shiftDay } from "../time/days";
import { addBusinessDays, deadlinesOf, isBusinessDay } from "./deadlines";

test("the weekdays off in 2027 are its observed federal holidays, and New Year's Day of 2028", () => {
    const year = Array.from({ length: 365 }, (_, index) => shiftDay("2027-01-01", index));
    const off = year.filter((day) => new Date(day).getUTCDay() % 6 > 0 && !isBusinessDay(day));
    expect(off.map((day) => day.slice(5)).join(" ")).toBe(
        "01-01 01-18 02-15 05-31 06-18 07-05 09-06 10-11 11-11 11-25 12-24 12-31",
    );
});

test.each([
    ["2027-01-04", "2027-01-07"],
    ["2027-01-06", "2027-01-11"],
    ["2027-01-09", "2027-01-13"],
    ["2027-01-14", "2027-01-20"],
    ["2027-11-24", "2027-11-30"],
    ["2027-12-29", "2028-01-04"],
])("three business days after %s is %s", (day, due) => {
    expect(addBusinessDays(day, 3)).toBe(due);
});

const at = "2027-01-05T06:30:00Z";
const loan = {
    status: "submitted",
    submittedAt: at,
    estimateClockAt: at,
    estimateSentAt: null,
} as const;

test("the clocks start on the lender's day", () => {
    expect(deadlinesOf(loan, "America/New_York")).toEqual({
        estimateDue: "2027-01-08",
        decisionDue: "2027-02-04",
    });
    expect(deadlinesOf(loan, "America/Los_Angeles")).toEqual({
        estimateDue: "2027-01-07",
        decisionDue: "2027-02-03",
    });
});

test("a date that is met, or moot, is no longer due", () => {
    const none = { estimateDue: null, decisionDue: null };
    expect(deadlinesOf({ ...loan, status: "approved", estimateSentAt: at }, "UTC")).toEqual(none);
    expect(deadlinesOf({ ...loan, status: "withdrawn" }, "UTC")).toEqual(none);
});
