import { describe, expect, test } from "vitest";
import {
    earning,
    found,
    JOB,
    lease,
    refinance,
    SAID,
    said,
    stand,
    VETERAN,
    working,
} from "../../../test/qualifying";
import { PROGRAMS } from "../kinds";
import { minimumDown } from "./deal";
import { judge } from "./judge";
import { summaryRows } from "./summaryRows";

describe("loan-to-value", () => {
    test.each(PROGRAMS)("cash out to 100%% of the value does not fit %s", (program) => {
        const changes = { ...VETERAN, "property.vaUse": "first", ...refinance(200_000, 200_000) };
        const code = program === "usda" ? "cash_out" : "loan_to_value";
        expect(found(stand(changes, program))[code]).toBe("does_not_fit");
    });

    test.each([
        ["conventional30", 120_000, 0, undefined],
        ["conventional30", 120_100, 0, "does_not_fit"],
        ["fha", 120_000, 0, undefined],
        ["fha", 120_000.01, 0, "does_not_fit"],
        ["conventional30", 3000, 170_000, undefined],
        ["conventional30", 4000, 170_000, "does_not_fit"],
        ["va", 191_500, 0, undefined],
        ["va", 191_600, 0, "does_not_fit"],
    ])("%s with %d out, on a balance of 200,000 and %d more", (program, cash, more, verdict) => {
        const changes = { "property.vaUse": "first", ...refinance(200_000 + more, cash) };
        expect(found(stand(changes, program)).loan_to_value).toBe(verdict);
    });

    test.each([
        [{}, 400_000, 12_000],
        [{ firstTimeBuyer: false }, 400_000, 20_000],
        [{ nonOccupant: true }, 400_000, 20_000],
        [{ occupancy: "investment" }, 400_000, 60_000],
        [{ occupancy: "investment", type: "two_unit" }, 400_000, 100_000],
        [{ occupancy: "second_home" }, 400_000, 40_000],
        [{ type: "four_unit" }, 400_000, 20_000],
        [{ type: "manufactured" }, 400_000, 20_000],
        [{}, 1_000_000, 50_000],
        [{}, 890_000, 34_600],
        [{ state: "HI" }, 1_000_000, 30_000],
        [{ type: "two_unit" }, 1_500_000, 225_000],
        [{ appraisal: 380_000 }, 400_000, 31_400],
    ] as const)("a first-time buyer's least down for %o at $%d is $%d", (more, price, down) => {
        const deal = { program: "conventional30", firstTimeBuyer: true, price, ...more } as const;
        const verdictAt = (downPayment: number) =>
            judge({ ...deal, downPayment }).find(({ code }) => code === "loan_to_value")?.verdict;
        expect(minimumDown(deal.program, price, deal)).toBe(down);
        expect([verdictAt(down), verdictAt(down - 200)]).toEqual([undefined, "does_not_fit"]);
    });

    test("one first-time borrower is enough for 3% down", () => {
        const joint = {
            "property.downPayment": 12_000,
            [`${SAID}.ownedHome`]: { occupancy: "primary" },
            "people.coBorrower": { livesWithBorrower: true },
        };
        const other = (ownedHome: unknown) =>
            stand({ ...joint, "statements.coBorrower.declarations": { ownedHome } }).verdict;
        expect([other(null), other({})]).toEqual(["fits", "does_not_fit"]);
    });

    test("a second loan counts toward the down payment, the ratio and the combined value", () => {
        const result = stand({ "property.secondLoan": { amount: 76_000, payment: 400 } });
        expect(result).toMatchObject({ fundsNeeded: 14_000, debtRatio: 36.74 });
        expect(summaryRows(result, null)).toContainEqual({
            label: "Second loan a month",
            value: "$400",
        });
        expect(found(result)).toEqual({ combined_loan_to_value: "review" });
    });

    test("two loans past the cap do not fit, unless the second could be an assistance loan", () => {
        const second = (amount: number) => ({ "property.secondLoan": { amount, payment: 0 } });
        const verdicts = [
            { ...refinance(200_000, 50_000), ...second(100_000) },
            { ...refinance(300_000, 0), ...second(130_000) },
            { "property.occupancy": "second_home", ...second(60_000) },
            { ...refinance(300_000, 0), ...second(100_000) },
        ].map((changes) => found(stand(changes)).combined_loan_to_value);
        expect(verdicts).toEqual(["does_not_fit", "does_not_fit", "does_not_fit", "review"]);
    });

    test.each([
        [
            { "property.price": 1_000_000, "property.downPayment": 30_000 },
            "5% down on a loan this large.",
        ],
        [
            {
                "property.program": "fha",
                "property.downPayment": 20_000,
                "people.borrower.creditRange": "from_500",
            },
            "10% down at this level of credit.",
        ],
        [
            { "property.program": "fha", "property.downPayment": 0, "property.type": "two_unit" },
            "3.5% down.",
        ],
    ])("the down payment that is needed comes with its true cause, case %#", (changes, words) => {
        expect(said(stand(changes))).toContain(words);
    });

    test("whoever owns the home that they live in is no first-time buyer", () => {
        const owner = {
            "property.downPayment": 12_000,
            "people.borrower.residences": [{ housing: "own" }],
        };
        expect(found(stand(owner)).loan_to_value).toBe("does_not_fit");
    });

    test("cash out within a year of moving in gets a closer look", () => {
        const movedIn = (since: string) =>
            found(
                stand({
                    ...refinance(200_000, 50_000),
                    "people.borrower.residences": [{ housing: "own", since }],
                }),
            );
        expect([movedIn("2026-02"), movedIn("2026-01")]).toEqual([{ cash_out: "review" }, {}]);
    });
});

describe("limits", () => {
    const big = (loan: number, more = {}, setting = {}) =>
        found(stand({ "property.price": loan + 80_000, ...more }, "fha", setting)).loan_limit;
    const county = (fhaYear: number) => ({ countyLimits: { fha: [571_550], fhaYear } });

    test("2027's FHA limits hold, by units and county", () => {
        expect([556_010, 556_011, 1_283_101].map((loan) => big(loan))).toEqual([
            undefined,
            "review",
            "does_not_fit",
        ]);
        expect(big(711_900, { "property.type": "two_unit" })).toBeUndefined();
        expect(big(571_550, {}, county(2025))).toBeUndefined();
        expect(big(571_551, {}, county(2025))).toBe("review");
        expect(big(571_551, {}, county(2027))).toBe("does_not_fit");
    });

    test("with no state, only what is over every state's limit does not fit", () => {
        const looking = { "property.address": null };
        expect([big(1_500_000, looking), big(1_930_000, looking)]).toEqual([
            "review",
            "does_not_fit",
        ]);
    });
});

describe("ratios", () => {
    test("48% fits automated underwriting, and over 50% does not", () => {
        expect(stand(lease(1300))).toMatchObject({ debtRatio: 47.99, verdict: "fits" });
        expect(said(stand(lease(1300)))).toContain("fits automated underwriting");
        expect(stand(lease(1470)).verdict).toBe("does_not_fit");
    });

    test("USDA's housing ratio is named", () => {
        const result = stand({ "property.downPayment": 0 }, "usda");
        expect(found(result).housing_ratio).toBe("review");
        expect(said(result)).toContain(`${result.housingRatio}% of income. Above 29%`);
    });

    test("a low score holds FHA to the ratios by hand, and the lowest borrower's counts", () => {
        const low = { "people.borrower.creditRange": "from_500" };
        expect(found(stand(low, "fha")).housing_ratio).toBe("does_not_fit");
        expect(stand({}, "fha").verdict).toBe("fits");
        const verified = { scores: { borrower: [700, 690, 720] } };
        expect(stand(low, "fha", { verified }).verdict).toBe("fits");
    });

    test("VA weighs what is left, which can also excuse a high ratio", () => {
        const family = { ...VETERAN, "people.borrower.dependents": 5 };
        expect(found(stand({ ...family, ...lease(4000) })).residual_income).toBe("does_not_fit");
        expect(found(stand({ ...VETERAN, ...lease(1200) }))).toEqual({ debt_ratio: "fits" });
    });

    test("verified figures stand in for the stated ones", () => {
        const verified = { incomePerMonth: 5000, debtsPerMonth: 100, funds: 1, appraisal: 350_000 };
        expect(stand({}, undefined, { verified })).toMatchObject({
            debtRatio: 52.79,
            fundsAvailable: 1,
            ltv: 91.43,
        });
    });

    test("VA rounds the ratio to a whole percent, and can excuse a low residual at 41% or less", () => {
        const at = (pay: number) =>
            stand({
                ...VETERAN,
                ...working({ ...JOB, pay }),
                "property.householdSize": 7,
                "property.squareFeet": 12_000,
            });
        expect(at(6000).debtRatio).toBeGreaterThan(41);
        expect(found(at(6000))).toEqual({ residual_income: "review" });
        expect(found(at(5900))).toEqual({ residual_income: "does_not_fit", debt_ratio: "review" });
    });

    test("VA compensation waives the funding fee until the benefit is asked about", () => {
        const paid = stand(earning({ kind: "va_compensation", perMonth: 900 }), "va");
        expect(paid.estimate!.upfrontFee).toBe(0);
    });
});
