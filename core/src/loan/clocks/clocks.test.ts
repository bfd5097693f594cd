import { expect, test } from "vitest";
import { shiftDay } from "../../time/days";
import { daysAfter, isSetDay, openOn, USUAL_OPEN_DAYS } from "./businessDays";
import { closingAlertOf } from "./closingAlert";
import { describeClash } from "./dateList";
import { deadlinesOf } from "./deadlines";
import { timelineOf } from "./timeline";
import { waitsOf } from "./waits";

const isBusinessDay = openOn(USUAL_OPEN_DAYS);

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
    expect(daysAfter(day, 3, isBusinessDay)).toBe(due);
});

const at = "2027-01-05T06:30:00Z";
const loan = {
    status: "submitted",
    submittedAt: at,
    estimateClockAt: at,
    estimateGiven: 0,
} as const;

test("the clocks start on the lender's day", () => {
    expect(deadlinesOf(loan, { timeZone: "America/New_York" })).toEqual({
        estimateDue: "2027-01-08",
        decisionDue: "2027-02-04",
    });
    expect(deadlinesOf(loan, { timeZone: "America/Los_Angeles" })).toEqual({
        estimateDue: "2027-01-07",
        decisionDue: "2027-02-03",
    });
});

test("a date that is met, or moot, is no longer due", () => {
    const none = { estimateDue: null, decisionDue: null };
    expect(
        deadlinesOf({ ...loan, status: "approved", estimateGiven: 1 }, { timeZone: "UTC" }),
    ).toEqual(none);
    expect(deadlinesOf({ ...loan, status: "withdrawn" }, { timeZone: "UTC" })).toEqual(none);
});

const given = (kind, sentOn, more = {}) => ({
    ...{ kind, sentOn, who: "borrower", by: "hand", receiptOn: null, restartsWait: false },
    sendingId: kind + sentOn,
    ...more,
});
const estimate = (sentOn, more?) => given("loan_estimate", sentOn, more);
const disclosure = (sentOn, more?) => given("closing_disclosure", sentOn, more);
const facts = (more): any => ({
    ...{ ...loan, today: "2026-06-01", lender: { timeZone: "UTC" }, borrowers: ["borrower"] },
    ...{ disclosures: [], closingDate: null, financingDate: null, canRescind: false },
    ...more,
});
const noon = (day) => `${day}T12:00:00Z`;
const early = estimate("2013-01-02");
const closed = (day) => ({ status: "closed", finishedAt: noon(day), canRescind: true });

test.each([
    [
        "comment 19(e)(1)(iii)-1",
        { estimateClockAt: noon("2026-06-01") },
        { estimateDue: "2026-06-04" },
    ],
    [
        "comment 19(e)(1)(iii)-2",
        { disclosures: [estimate("2026-06-01"), disclosure("2026-06-01")] },
        { earliestClosing: "2026-06-09" },
    ],
    ["form H-24(B)", { disclosures: [estimate("2013-02-15")] }, { estimateLapses: "2013-03-04" }],
    [
        "comments 19(f)(1)(ii)-1 and -2",
        { closingDate: "2026-06-11" },
        { disclosureReceiveBy: "2026-06-08", disclosureMailBy: "2026-06-04" },
    ],
    [
        "comment 19(e)(4)(ii)-1.v",
        {
            disclosures: [
                early,
                disclosure("2026-06-05"),
                disclosure("2026-06-09", { restartsWait: true }),
            ],
        },
        { earliestClosing: "2026-06-12" },
    ],
    [
        "comment 19(e)(4)(i)-1.ii",
        { disclosures: [early], changeKnownOn: "2026-06-01" },
        { revisedEstimateDue: "2026-06-04" },
    ],
    [
        "comment 23(a)(3)-1",
        { ...closed("2018-06-01"), disclosures: [disclosure("2018-05-31")] },
        { rescissionEnds: "2018-06-05", fundingDate: "2018-06-06", firstPayment: "2018-08-01" },
    ],
    [
        "comment 23(a)(3)-1, with late disclosures",
        { ...closed("2018-06-01"), disclosures: [disclosure("2018-06-04")] },
        { rescissionEnds: "2018-06-07" },
    ],
    [
        "1026.2(a)(6), when Christmas is a Saturday",
        {
            estimateClockAt: noon("2027-12-22"),
            submittedAt: noon("2027-12-22"),
            disclosures: [early, disclosure("2027-12-22")],
        },
        { estimateDue: "2027-12-28", earliestClosing: "2027-12-27", decisionDue: "2028-01-21" },
    ],
])("Regulation Z, %s", (_, more, dates) => {
    expect(timelineOf(facts(more))).toMatchObject(dates);
});

test("a holiday stops the set days on its own date only (comment 2(a)(6)-2)", () => {
    expect(["2026-07-03", "2026-07-04"].map(isSetDay)).toEqual([true, false]);
});

test("a lender that opens on Saturdays and holidays owes the estimate sooner", () => {
    const lender = {
        timeZone: "UTC",
        openDays: { weekdays: [1, 2, 3, 4, 5, 6], onHolidays: true },
    };
    const { estimateDue } = timelineOf(facts({ lender, estimateClockAt: noon("2027-01-14") }));
    expect(estimateDue).toBe("2027-01-18");
});

const co = { who: "coBorrower" };
const mailed = disclosure("2026-06-01", { by: "mail" });
const couple = ["borrower", "coBorrower"];

test.each([
    ["by mail", { disclosures: [early, disclosure("2026-06-04", { by: "mail" })] }, "2026-06-11"],
    [
        "with a receipt",
        { disclosures: [early, disclosure("2026-06-04", { by: "app", receiptOn: "2026-06-05" })] },
        "2026-06-09",
    ],
    [
        "with a late receipt",
        { disclosures: [early, disclosure("2026-06-04", { by: "app", receiptOn: "2026-06-20" })] },
        "2026-06-11",
    ],
    [
        "corrected with no new wait",
        { disclosures: [early, disclosure("2026-06-05"), disclosure("2026-06-09")] },
        "2026-06-09",
    ],
    ["with no estimate", { disclosures: [disclosure("2026-06-05")] }, null],
    ["to one of two", { borrowers: couple, disclosures: [early, disclosure("2026-06-05")] }, null],
    [
        "to both",
        {
            borrowers: couple,
            disclosures: [early, disclosure("2026-06-05"), disclosure("2026-06-08", co)],
        },
        "2026-06-11",
    ],
    [
        "corrected for one of two",
        {
            borrowers: couple,
            disclosures: [
                early,
                disclosure("2026-06-05"),
                disclosure("2026-06-05", co),
                disclosure("2026-06-08", { restartsWait: true }),
            ],
        },
        null,
    ],
    [
        "after a revised estimate",
        { disclosures: [early, estimate("2026-06-04", { by: "mail" }), disclosure("2026-06-05")] },
        "2026-06-12",
    ],
    [
        "after a second copy of the same estimate",
        {
            disclosures: [
                early,
                { ...early, sentOn: "2026-06-04", by: "mail" },
                disclosure("2026-06-05"),
            ],
        },
        "2026-06-09",
    ],
    [
        "waived",
        { waivedOn: "2026-06-06", disclosures: [estimate("2026-06-05"), disclosure("2026-06-05")] },
        "2026-06-06",
    ],
])("the earliest closing, with a Closing Disclosure %s", (_, more, day) => {
    expect(timelineOf(facts(more)).earliestClosing).toBe(day);
});

test.each([
    [{ closingDate: "2026-06-09" }, null],
    [
        { closingDate: "2026-06-08" },
        { soonest: "2026-06-09", cause: "loan_estimate", lastDay: "2026-05-30" },
    ],
    [
        { closingDate: "2026-06-03", disclosures: [early] },
        { soonest: "2026-06-04", cause: "closing_disclosure", lastDay: "2026-05-30" },
    ],
    [
        { closingDate: "2026-06-05", disclosures: [early, mailed] },
        { soonest: "2026-06-08", cause: "closing_disclosure", lastDay: "2026-06-02" },
    ],
    [
        { closingDate: "2026-06-05", disclosures: [estimate("2026-05-29"), mailed] },
        { soonest: "2026-06-08", cause: "loan_estimate", lastDay: "2026-05-28" },
    ],
])("a closing date that the clocks cannot meet says so: %o", (more, clash) => {
    expect(timelineOf(facts(more)).clash).toEqual(clash);
});

test("a disclosure on its way stays due, and its receipt can still save the date", () => {
    const on = (today) =>
        timelineOf(facts({ today, closingDate: "2026-06-05", disclosures: [early, mailed] }));
    const words = (today) => describeClash(on(today).clash!, today).message;
    expect(on("2026-06-02").disclosureReceiveBy).toBe("2026-06-02");
    expect(words("2026-06-02")).toMatch(/must be confirmed .* by Jun 2/);
    expect(words("2026-06-03")).toMatch(/had to be given by Jun 2/);
});

test("a deadline that is counted back falls on a business day", () => {
    expect(timelineOf(facts({ closingDate: "2026-06-17" }))).toMatchObject({
        disclosureReceiveBy: "2026-06-13",
        appraisalCopyBy: "2026-06-12",
    });
});

const signed = { status: "clear_to_close", disclosures: [early, mailed] };

test.each([
    ["2026-06-03", {}, null],
    ["2026-06-04", {}, "disclose"],
    ["2026-06-09", {}, "tooSoon"],
    ["2026-06-11", signed, null],
    ["2026-06-12", signed, "passed"],
    ["2026-06-15", { ...signed, canRescind: true }, null],
    ["2026-06-16", { ...signed, canRescind: true }, "passed"],
])("what a closing on 11 June wants of the officer on %s", (today, more, alert) => {
    const given = { today, closingDate: "2026-06-11", disclosures: [early], ...more };
    expect(closingAlertOf(facts(given))).toBe(alert);
});

test("a refinance's lock must last until it is funded", () => {
    const locked = { closingDate: "2026-06-15", lockEndsOn: "2026-06-16" };
    expect(timelineOf(facts(locked)).lockTooShort).toBe(false);
    expect(timelineOf(facts({ ...locked, canRescind: true })).lockTooShort).toBe(true);
});

test("what the disclosures put in the way is named", () => {
    const ann = [{ who: "borrower", name: "Ann" } as const];
    const disclosures = [estimate("2026-06-01"), disclosure("2026-06-01")];
    expect(waitsOf(facts({}), ann)).toEqual([
        "The Loan Estimate has not been given.",
        "The Closing Disclosure has not been given to Ann.",
    ]);
    expect(waitsOf(facts({ disclosures }), ann)).toEqual([
        "The waiting period allows closing from Jun 9, 2026.",
    ]);
    expect(waitsOf(facts({ disclosures, today: "2026-06-09" }), ann)).toEqual([]);
});
