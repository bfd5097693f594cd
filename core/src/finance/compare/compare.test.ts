import { describe, expect, it } from "vitest";
import { compareLoans, loanNames, suggestPrograms } from "./compare";
import { compareSections } from "./compareRows";
import { type CompareInputs } from "../calculators/inputs";
import { compareInputs } from "./compareInputs";
import { checkChoice } from "../programs/rules";
import { PROGRAMS } from "../../loan/kinds";
import { toCents } from "../money/cents";
import { amortize, sumOf } from "../schedules/schedule";
import { describeRefinancing, interestLeft, rateOf } from "./refinancing";
import { describeSaving } from "./saving";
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
        expect(loanNames([{ program: "fha" }, { program: "va" }, { program: "fha" }])).toEqual([
            "FHA A",
            "VA",
            "FHA B",
        ]);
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

describe("the kind of home and its place", () => {
    const told = (home, program, downPayment) =>
        checkChoice({ price: 400_000, ...home }, { program, downPayment }).problems.map(
            ({ message, fix }) => `${message} ${fix}`,
        );

    it.each([
        [{ occupancy: "investment" }, "Needs at least 15% down on a rental. Put down $60,000"],
        [
            { occupancy: "second_home" },
            "Needs at least 10% down on a second home. Put down $40,000",
        ],
        [{ type: "four_unit" }, "Needs at least 5% down on 4 units. Put down $20,000"],
        [
            { type: "manufactured" },
            "Needs at least 5% down on a manufactured home. Put down $20,000",
        ],
    ])("holds a first-time buyer's low down payment on %o to its rule", (home, problem) => {
        expect(told({ ...home, firstTimeBuyer: true }, "conventional30", 12_000)).toEqual([
            problem,
        ]);
    });

    it("suggests for a rental only what a larger down payment would open", () => {
        const rental = { price: 400_000, occupancy: "investment" } as const;
        expect(suggestPrograms(rental, 20_000, { veteran: true })).toEqual([
            "conventional30",
            "conventional15",
        ]);
    });

    it("takes the county's limit for the number of units", () => {
        const fha = [600_000, 760_000, 900_000, 1_100_000];
        const countyLimits = { fha, fhaYear: 2100, conforming: null, conformingYear: null };
        const home = { price: 700_000, state: "TX", countyLimits };
        expect(told(home, "fha", 50_000)).toEqual([expect.stringContaining("$600,000 here")]);
        expect(told({ ...home, type: "two_unit" }, "fha", 50_000)).toEqual([]);
    });

    it.each([
        [250_000, "conventional30", 0, "Borrow $320,000 or less"],
        [250_000, "fha", 60_000, "Borrow $320,000 or less"],
        [250_000, "va", 0, "so that the funding fee fits"],
        [250_000, "usda", 100_000, "USDA allows no cash out. Take no cash out"],
        // Owing more than the cap for cash out, taking none allows more.
        [340_000, "conventional30", 40_000, "Borrow $340,000 or less"],
        [390_000, "conventional30", 0, "Borrow $380,000 or less"],
    ])("owing $%d, %s that leaves $%d of equity says %s", (balance, program, equity, problem) => {
        const home = { purpose: "refinance", currentLoan: { balance } };
        expect(told(home, program, equity)).toEqual([expect.stringContaining(problem)]);
    });

    it("takes a little cash back as no cash out, even on a VA streamline", () => {
        const home = {
            price: 400_000,
            purpose: "refinance",
            currentLoan: { balance: 357_000 },
        } as const;
        const streamline = { program: "va", vaStreamline: true } as const;
        expect(told(home, "conventional30", 40_000)).toEqual([]);
        expect(checkChoice(home, { ...streamline, downPayment: 40_000 }).problems).toEqual([]);
        expect(checkChoice(home, { ...streamline, downPayment: 30_000 }).problems).toMatchObject([
            { message: "A VA streamline allows no cash out." },
        ]);
    });
});

describe("why a loan wins", () => {
    it("is told in parts that add up, to the cent and as they are shown", () => {
        for (const [at, program] of PROGRAMS.entries()) {
            for (const horizonYears of [1, 5, 30]) {
                const own = { points: 0.37 * at, lenderCredits: 1234.56 * (at % 3), armIndex: 4 };
                const options = [
                    { program, downPayment: 31_111.11, rate: 6.123, ...own },
                    { program: "fha", downPayment: 20_000.5, rate: 6.3 } as const,
                ];
                const result = compareLoans({ price: 412_345.67, horizonYears, options });
                for (const { costParts, horizonCost } of result.options) {
                    const cents = Object.values(costParts).map(toCents);
                    expect(cents[0] + cents[1] + cents[2]).toBe(toCents(horizonCost));
                }
                const [saving, ...parts] = [
                    ...describeSaving(result)!.matchAll(/\$([\d,]+) (\w+)/g),
                ].map(
                    ([, sum, word]) => Number(sum.replaceAll(",", "")) * (word === "more" ? -1 : 1),
                );
                expect(parts.reduce((sum, part) => sum + part)).toBe(saving);
            }
        }
    });

    it("names the loans as they were named, and never one that breaks a rule", () => {
        const broken = { ...thirty, downPayment: 0, rate: 1 };
        const bought = { ...thirty, rate: 6, points: 1, name: "$& Credit Union" };
        expect(describeSaving(compare(broken, thirty, bought))).toBe(
            "“$& Credit Union” saves $4,825 over 5 years against the 30-year loan B, with $8,025 less interest despite $3,200 more in fees.",
        );
    });
});

describe("a refinance that pays off debts", () => {
    const car = { name: "Car", balance: 30_000, payment: 718.39, rate: 7 };
    const inputs: CompareInputs = {
        purpose: "refinance",
        price: 400_000,
        closingCosts: 5000,
        currentLoan: { balance: 200_000, payment: 1199.1, rate: 6 },
        payoffs: [car],
        options: [{ program: "conventional30", downPayment: 160_000, rate: 6 }],
    };

    it.each([
        [30_000, 7, 48],
        [200_000, 6, 360],
        [5000, 24.99, 7],
    ])("knows the interest left on $%d at %d percent for %d months", (balance, rate, months) => {
        const { payments, interest } = amortize({ principal: toCents(balance), rate, months });
        const debt = { balance, payment: payments[0] / 100 };
        expect(Math.abs(interestLeft({ ...debt, rate })! - sumOf(interest))).toBeLessThan(100);
        expect(rateOf(debt, months)).toBeCloseTo(rate, 2);
    });

    it("shows that a lower payment can cost more", () => {
        const result = compareLoans(inputs);
        expect(result.options[0].refinancing).toMatchObject({
            cashOut: 40_000,
            cashInHand: 5000,
            monthlyChange: -478.57,
        });
        expect(describeRefinancing(result)).toEqual({
            isWarning: true,
            text: "The 30-year loan lowers your payments by $479 a month and leaves you $5,000 in hand, but over its life it costs $46,853 more than what you have now. Spread over 30 years, the debts cost $34,752 in interest, against $4,483 as they stand, and your home then secures them.",
        });
        expect(compareSections(inputs, result)[3].rows[0].cells[0].text).toBe("-$478.57");
    });

    it("claims no lifetime cost without every rate, and still warns", () => {
        const result = compareLoans({ ...inputs, payoffs: [{ ...car, rate: undefined }] });
        expect(result.options[0].refinancing!.lifetimeChange).toBeNull();
        expect(describeRefinancing(result)!.text).toContain("may be far more than they cost now");
    });

    it.each([
        [{ payoffs: [{ ...car, payment: 175 }] }, ["payoffs", 0, "payment"]],
        [{ currentLoan: undefined }, ["currentLoan"]],
        [{ county: "453" }, ["state"]],
        [{ state: "ZZ" }, ["state"]],
    ])("refuses %j", (change, path) => {
        expect(compareInputs.safeParse({ ...inputs, ...change }).error?.issues).toMatchObject([
            { path },
        ]);
    });
});
