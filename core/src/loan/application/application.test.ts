import { describe, expect, test } from "vitest";
import { EXAMPLE_RATE_SHEET } from "../../finance/programs/rateSheet";
import { finishDraft } from "./questions/applicable";
import { applicantsOf } from "./applicants";
import { findChanges } from "./amending/changes";
import { describeApplication } from "./describe";
import { draftSchemas } from "./questions/draftSchema";
import { findGaps, monthsMissing } from "./gaps";
import { jobIncome } from "./income";
import { readMonth } from "./months";
import { findProblems } from "./problems";
import { SAMPLE_KINDS, sampleApplication, type SampleKind } from "./samples";
import { STEP_KEYS, STEPS } from "./steps";
import { qualify } from "../qualifying/qualify";

const TODAY = "2027-01-06";

function changed(path: string, value: unknown, kind?: SampleKind) {
    const draft: any = sampleApplication(kind);
    const keys = path.split(".");
    const last = keys.pop()!;
    keys.reduce((inner, key) => inner[key], draft)[last] = value;
    return draft;
}

const summarize = (draft: any) => qualify(draft, { sheet: EXAMPLE_RATE_SHEET, today: TODAY });

test.each(SAMPLE_KINDS)("the %s sample is a valid draft with no problem and no gap", (kind) => {
    const application = sampleApplication(kind);
    expect(findProblems(application, TODAY)).toEqual({});
    expect(findGaps(application, TODAY)).toEqual([]);
    expect(summarize(application).verdict).toBe("fits");
    for (const step of STEPS) draftSchemas[step].parse(application[STEP_KEYS[step]]);
});

describe("problems", () => {
    test.each<[string, unknown, string, SampleKind?]>([
        ["property.downPayment", 380000, "The down payment must be less than the price"],
        ["property.price", "3,00", "Enter an amount"],
        ["property.address.state", "Texs", "Enter a state, like TX"],
        [
            "property.cashOut",
            200000,
            "The new loan cannot be more than the home is worth",
            "vaRefinance",
        ],
        ["property.vaUse", undefined, "Choose one", "vaRefinance"],
        ["people.borrower.birthDate", "2009-01-07", "A borrower must be 18 or older"],
        ["people.borrower.ssn", "000-12-3456", "Check this number"],
        ["people.borrower.residences", [], "Add the current address"],
        ["people.borrower.residences.0.since", "2027-02", "That is in the future"],
        [
            "people.coBorrower.ssn",
            "512 44 8391",
            "This is the first borrower's number",
            "selfEmployedCouple",
        ],
        ["people.borrower.residences.0.since", "1991-03", "That is before the date of birth"],
        ["people.borrower.residences.0.address.zip", undefined, "Enter a 5-digit ZIP code"],
        ["people.borrower.lastName", undefined, "Enter the last name"],
        ["income.borrower.jobs.0.since", "1981-06", "That is before the date of birth"],
        ["income.borrower.jobs.0.until", "2019-01", "That is before the job began", "vaRefinance"],
        ["income.borrower.jobs.0.hoursPerWeek", undefined, "Enter the usual hours", "vaRefinance"],
        ["debts.debts.0.payment", undefined, "Enter the monthly payment", "selfEmployedCouple"],
        ["statements.borrower.creditCheck", false, "This is needed to apply"],
        ["statements.borrower.demographics.sex", ["male", "declined"], "Either answer or decline"],
        [
            "statements.coBorrower.jointApplication",
            false,
            "This is needed to apply together",
            "selfEmployedCouple",
        ],
    ])("%s = %j", (path, value, message, kind) => {
        expect(findProblems(changed(path, value, kind), TODAY)).toEqual({ [path]: message });
    });

    test.each([
        ["people.borrower.birthDate", "2009-01-06"],
        ["people.borrower.ssn", "912-70-1234"],
        ["statements.borrower.signature", " dána q. WHITFIELD "],
    ])("%s = %j is fine", (path, value) => {
        expect(findProblems(changed(path, value), TODAY)).toEqual({});
    });

    test("a co-borrower must sign, and one who is removed leaves nothing behind", () => {
        const unsigned = findProblems(
            changed("statements.coBorrower", null, "selfEmployedCouple"),
            TODAY,
        );
        expect(unsigned).toHaveProperty(["statements.coBorrower.signature"]);
        const alone = finishDraft(changed("people.coBorrower", null, "selfEmployedCouple"));
        expect(JSON.stringify(alone)).not.toContain("Haddad");
    });

    test("rent alone is income, and having none stops only the step that asks for rent", () => {
        const draft = changed("income.borrower.jobs", []);
        expect(Object.keys(findProblems(draft, TODAY))).toEqual(["assets.properties"]);
        draft.assets.properties = sampleApplication("selfEmployedCouple").assets.properties;
        expect(findProblems(draft, TODAY)).toEqual({});
    });

    test("an address is tidied as it was pasted", () => {
        const address = { street: " 1 Elm St ", city: "Waco", state: "texas", zip: "767061234" };
        expect(finishDraft(changed("property.address", address)).property.address).toEqual({
            street: "1 Elm St",
            city: "Waco",
            state: "TX",
            zip: "76706-1234",
        });
    });
});

test.each([
    ["hour", 25, 4333.33],
    ["week", 1000, 4333.33],
    ["fortnight", 2000, 4333.33],
    ["half_month", 2000, 4000],
    ["month", 4000, 4000],
    ["year", 50000, 4166.67],
] as const)("pay by the %s of %d is %d a month", (payPeriod, pay, perMonth) => {
    expect(jobIncome({ kind: "employed", pay, payPeriod, hoursPerWeek: 40 }).total).toBe(perMonth);
});

test("a business's loss comes off the other income", () => {
    const draft = changed("income.borrower.jobs.0.profitPerYear", -12000, "selfEmployedCouple");
    expect(findProblems(draft, TODAY)).toEqual({});
    expect(summarize(draft).incomePerMonth).toBe(5200);
});

test("a couple's summary counts three quarters of the rent and a gift not yet deposited", () => {
    const summary = summarize(sampleApplication("selfEmployedCouple"));
    expect(summary).toMatchObject({
        amount: 416000,
        ltv: 80,
        incomePerMonth: 14200,
        debtsPerMonth: 410,
        fundsAvailable: 121000,
    });
    expect([summary.estimate?.total, summary.housingRatio, summary.debtRatio]).toEqual([
        3256.07, 22.93, 25.82,
    ]);
});

test("an empty or half-typed draft still sums up and reads", () => {
    const draft = {
        property: { price: "38o", program: "fha" },
        people: { borrower: { birthDate: "04/1" } },
    } as const;
    expect(summarize(draft)).toMatchObject({
        amount: 0,
        estimate: null,
        ltv: null,
    });
    expect(describeApplication(draft)[1].groups[0].rows).toEqual([
        { label: "Date of birth", value: "04/1" },
    ]);
});

test.each([
    [[{ since: "2025-01" }], 0],
    [[{ since: "2025-02" }], 1],
    [[{ since: "2026-07" }, { since: "2020-01", until: "2026-03" }], 3],
    [[{ since: "03/2" }], null],
])("%j leaves %s of the last 24 months uncovered", (periods, missing) => {
    expect(monthsMissing(periods, TODAY)).toBe(missing);
});

test("a short job history is pointed out", () => {
    const gaps = findGaps(changed("income.borrower.jobs.0.since", "2026-01"), TODAY);
    expect(gaps).toMatchObject([{ message: expect.stringContaining("covers 12 of the last 24") }]);
});

test.each(["6/2021", "06-2021", "062021", "2021-06", "June 2021", "jun. 2021", "6/15/2021"])(
    "%s is June 2021",
    (text) => {
        expect(readMonth(text)).toEqual({ value: "2021-06" });
    },
);

test.each(["2021", "13/2021", "6/21", "soon"])("%s is no month", (text) => {
    expect(readMonth(text)).toHaveProperty("problem");
});

test("a description masks the SSN unless asked, and a co-borrower can share the addresses", () => {
    const couple = sampleApplication("selfEmployedCouple");
    expect(JSON.stringify(describeApplication(couple))).not.toMatch(/512-?44|467-?21/);
    expect(JSON.stringify(describeApplication(couple, true))).toContain("467-21-9054");
    expect(applicantsOf(couple)[1].residences).toEqual(couple.people.borrower.residences);
});

test("a change is found where both borrowers have one first name", () => {
    const before: any = sampleApplication("selfEmployedCouple");
    before.people.coBorrower.firstName = before.people.borrower.firstName;
    const after = structuredClone(before);
    after.income.borrower.jobs[0].title = "Partner";
    expect(findChanges(3, before, after)).toMatchObject([
        { label: "Borrower's job (Juniper Woodworks): Job title", after: "Partner" },
    ]);
});
