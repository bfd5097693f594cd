import { describe, expect, it } from "vitest";
import { compareLoans, loanNames, suggestPrograms } from "./compare";
import { compareSections } from "./compareRows";
import { type CompareInputs } from "../calculators/inputs";
import { compareInputs } from "./compareInputs";
import { checkChoice } from "../programs/rules";
import { describeCrossing } from "./tradeOff";

const thirty = { program: "conventional30", downPayment: 80_000, rate: 6.5 } as const;
const compare = (...options: CompareInputs["options"]) => compareLoans({ price: 400_000, options });

function bestIn(result, label) {
    const rows = compareSections({}, result).flatMap((section) => section.rows);
    return rows.find((row) => row.label === label)?.cells.map(({ isBest }) => isBest);
}

describe("a comparison", () => {
    it("marks the best of each row and tells the trade-off", () => {
        const result = compare(thirty, { ...thirty, program: "conventional15", rate: 5.75 });
        expect(bestIn(result, "Monthly payment")).toEqual([true, false]);
        expect(bestIn(result, "Equity after 5 years")).toEqual([false, true]);
        expect(bestIn(result, "Loan amount")).toEqual([false, false]);
        expect(result.tradeOff).toEqual([
            "The 30-year loan is $635 a month lower than the 15-year loan, but costs $19,392 more over 5 years.",
        ]);
    });

    it("warns when the leader is an ARM", () => {
        const { tradeOff } = compare(thirty, { ...thirty, program: "arm5_6", rate: 6 });
        expect(tradeOff[1]).toMatch(
            /^After 5 years the ARM's rate can change.* rise by \$9\d\d a month\.$/,
        );
    });

    it("never marks or recommends a loan that breaks a rule", () => {
        const broken = { ...thirty, downPayment: 1000, rate: 1 };
        const result = compare(broken, thirty, { ...thirty, program: "fha" });
        const rows = compareSections({}, result).flatMap((section) => section.rows);
        expect(rows.some(({ cells }) => cells[0].isBest)).toBe(false);
        expect(bestIn(result, "Monthly payment")).toEqual([false, true, false]);
        expect(result.tradeOff.join()).not.toContain("loan A");
    });

    it("finds the month in which points have paid for themselves", () => {
        const result = compare(thirty, { ...thirty, rate: 6.25, points: 1 });
        expect(result.crossing).toMatchObject({ month: 48, cheaperBefore: 0, cheaperAfter: 1 });
        expect(describeCrossing(result)).toBe(
            "The 30-year loan B becomes cheaper than the 30-year loan A after 4 years.",
        );
        expect(compare(thirty, { ...thirty, rate: 7 }).crossing).toBeNull();
    });

    it("tells repeated programs apart", () => {
        expect(loanNames(["fha", "va", "fha"])).toEqual(["FHA A", "VA", "FHA B"]);
    });

    it.each([
        [{ downPayment: 400_000 }, "downPayment", "The down payment must be less than the price"],
        [{ lenderFees: 320_000 }, "lenderFees", "Points and fees must be less than the loan"],
        [{ downPayment: 1e308 }, "downPayment", "Enter $100,000,000 or less"],
    ])("refuses %o", (change, field, message) => {
        const { error } = compareInputs.safeParse({
            price: 400_000,
            options: [thirty, { ...thirty, ...change }],
        });
        expect(error?.issues[0]).toMatchObject({ path: ["options", 1, field], message });
    });
});

describe("program rules", () => {
    it.each([
        [{ price: 400_000 }, "fha", 13_999.99, "Put down $14,000"],
        [{ price: 400_000, purpose: "refinance" }, "arm5_6", 0, "Borrow $380,000 or less"],
        [{ price: 1_500_000 }, "conventional30", 100_000, "Put down $216,900"],
        [{ price: 700_000, fhaLimit: 600_000 }, "fha", 50_000, "Put down $100,000"],
    ] as const)("for %o, %s with $%d down says %s", (home, program, downPayment, fix) => {
        const [problem] = checkChoice(home, { program, downPayment }).problems;
        expect(problem.fix).toBe(fix);
        expect(checkChoice(home, { program, downPayment: problem.downPayment! }).problems).toEqual(
            [],
        );
    });

    it("leaves a loan between the two limits to the county", () => {
        const choice = { program: "fha", downPayment: 50_000 } as const;
        expect(checkChoice({ price: 700_000 }, choice).problems).toEqual([]);
        expect(checkChoice({ price: 700_000 }, choice).cautions).toEqual([
            "Over $556,010, so it depends on the county's loan limit.",
        ]);
    });

    it.each([
        [40_000, {}, ["conventional30", "fha", "conventional15", "arm5_6"]],
        [40_000, { veteran: true }, ["conventional30", "va", "fha", "conventional15"]],
        [14_000, {}, ["fha", "conventional30"]],
        [0, { veteran: true, rural: true }, ["va", "usda"]],
    ])("suggests for $%d down and %o: %o", (down, buyer, programs) => {
        expect(suggestPrograms({ price: 400_000 }, down, buyer)).toEqual(programs);
    });
});

it("an ARM with no index says that its APR rests on zero", () => {
    const arm = { program: "arm5_6", downPayment: 30_000, rate: 6 } as const;
    const { options } = compareLoans({ price: 300_000, options: [arm, { ...arm, armIndex: 4 }] });
    expect(options.map(({ cautions }) => cautions)).toEqual([
        [expect.stringMatching(/^No index/)],
        [],
    ]);
});
