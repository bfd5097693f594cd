import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { EXAMPLE_RATE_SHEET } from "../../finance/programs/rateSheet";
import { armQualifyingRate } from "../../finance/schedules/arm";
import { withValueAt } from "../../text/typed";
import { sampleApplication } from "../application/samples";
import { PROGRAMS } from "../kinds";
import { atOffer, highestPrice, smallestChanges } from "./changes";
import { loanScore, middleScore } from "./credit";
import { eligibleLtv, minimumDown } from "./deal";
import { sellerCreditCap } from "./funds";
import { judge } from "./judge";
import { qualify } from "./qualify";
import { residualNeeded, residualOf } from "./residual";
import { asToldAfterSubmit, standingOf } from "./standing";

const SETTING = { sheet: EXAMPLE_RATE_SHEET, today: "2027-01-10" };
const JOB = { kind: "employed", employer: "Acme", since: "2020-03", pay: 8000, payPeriod: "month" };
const BUSINESS = { kind: "self_employed", employer: "Juniper", since: "2018-01" };
const SAID = "statements.borrower.declarations";
const VETERAN = { "property.program": "va", "people.borrower.military": "veteran" };

/** $8,000 a month, a $400,000 house, $80,000 down, $120,000 in the bank, $1,650 rent, no debts. */
function draft(changes: Record<string, unknown> = {}) {
    return Object.entries({
        "income.borrower.jobs": [JOB],
        "assets.accounts": [{ balance: 120_000 }],
        "debts.debts": [],
        ...changes,
    }).reduce(
        (all, [path, value]) => withValueAt(all, path.split("."), value),
        sampleApplication("salaried", { price: 400_000, downPayment: 80_000 }) as any,
    );
}
const stand = (changes?: Record<string, unknown>, program?: any, setting = {}) =>
    qualify(draft(changes), { ...SETTING, ...setting }, program);
const found = (result: ReturnType<typeof stand>) =>
    Object.fromEntries(result.findings.map(({ code, verdict }) => [code, verdict]));
const said = (result: ReturnType<typeof stand>) =>
    result.findings.map(({ message }) => message).join(" ");
const owing = (...debts: object[]) => ({ "debts.debts": debts });
const earning = (...others: object[]) => ({ "income.borrower.otherIncome": others });
const refinance = (balance: number, cashOut: number) => ({
    "property.purpose": "refinance",
    "property.currentLoan": { balance, payment: 1500 },
    "property.cashOut": cashOut,
});
const rental = (rentPerMonth: number, payment: number, more = {}) => ({
    address: { street: "7 Pecan Lane", zip: "76706" },
    occupancy: "investment",
    plan: "retained",
    rentPerMonth,
    mortgage: { payment, balance: 100_000 },
    ...more,
});

test("the plain case fits, with nothing to say", () => {
    expect(stand()).toMatchObject({
        verdict: "fits",
        findings: [],
        incomePerMonth: 8000,
        debtsPerMonth: 0,
        ltv: 80,
        debtRatio: 31.74,
        fundsNeeded: 90_000,
        fundsAvailable: 120_000,
    });
});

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
        expect(found(result)).toEqual({ combined_loan_to_value: "review" });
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

describe("debts", () => {
    const counts = (debt: object, more = {}) =>
        ["conventional30", "fha", "va", "usda"].map(
            (program) => stand({ ...owing(debt), ...more }, program).debtsPerMonth,
        );
    const student = { kind: "student", balance: 120_000, payment: 0 };
    const car = { kind: "installment", balance: 10_000, paymentsLeft: 9 };

    test.each([
        [student, [1200, 600, 500, 600]],
        [{ ...student, studentPlan: "income_driven" }, [0, 600, 0, 600]],
        [{ ...student, studentPlan: "deferred" }, [1200, 600, 0, 600]],
        [{ ...student, payment: 300 }, [300, 300, 500, 300]],
        [{ ...car, payment: 1200 }, [0, 1200, 0, 1200]],
        [{ ...car, payment: 400 }, [0, 0, 0, 0]],
        [{ ...car, payment: 400, paymentsLeft: 11 }, [400, 400, 400, 400]],
        [{ kind: "lease", payment: 400, paymentsLeft: 2 }, [400, 400, 400, 400]],
        [{ kind: "child_support", payment: 900, paymentsLeft: 6 }, [0, 900, 900, 900]],
        [{ kind: "revolving", balance: 1801 }, [90.05, 90.05, 90.05, 90.05]],
        [{ kind: "revolving", balance: 50 }, [10, 10, 10, 10]],
        [{ kind: "revolving", balance: 0 }, [0, 0, 0, 0]],
    ])("%o counts %j", (debt, expected) => {
        expect(counts(debt)).toEqual(expected);
    });

    test("FHA adds up the debts that end soon, and USDA takes each alone", () => {
        const two = owing({ ...car, payment: 300 }, { ...car, payment: 300 });
        expect([stand(two, "fha"), stand(two, "usda")].map((each) => each.debtsPerMonth)).toEqual([
            600, 0,
        ]);
    });

    test("rent that goes on counts, once", () => {
        const second = { "property.occupancy": "second_home" };
        const together = { "people.coBorrower": { livesWithBorrower: true } };
        expect(stand({ ...second, ...together })).toMatchObject({
            debtRatio: 52.37,
            verdict: "does_not_fit",
        });
        const elsewhere = {
            "people.coBorrower": { residences: [{ housing: "rent", costPerMonth: 900 }] },
            "statements.coBorrower.declarations": { willLiveThere: false },
        };
        expect(stand(elsewhere).debtsPerMonth).toBe(900);
    });

    test("a debt paid at closing leaves the ratio and joins the cash needed", () => {
        const paid = owing({ ...car, balance: 45_000, payment: 800, paidOffAtClosing: true });
        const result = stand({ ...paid, "assets.accounts": [{ balance: 80_000 }] });
        expect(result).toMatchObject({
            debtsPerMonth: 0,
            fundsNeeded: 135_000,
            verdict: "does_not_fit",
        });
        expect(said(result)).toContain("$45,000 short before closing costs and reserves");
        expect(stand({ ...paid, ...refinance(200_000, 50_000) }).fundsNeeded).toBe(5000);
    });
});

describe("ratios", () => {
    const lease = (payment: number) => owing({ kind: "lease", payment });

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
});

describe("income", () => {
    const working = (...jobs: object[]) => ({ "income.borrower.jobs": jobs });
    const business = { ...BUSINESS, profitPerYear: 60_000 };
    const loss = { ...BUSINESS, profitPerYear: -12_000 };

    test.each([
        [working(JOB, { ...business, since: "2026-11" }), 8000],
        [working({ ...business, since: "2025-12" }), 0],
        [working({ ...JOB, until: "2025-11" }, { ...business, since: "2025-12" }), 5000],
        [working({ ...JOB, until: "2025-11" }, { ...business, since: "2026-02" }), 0],
        [working({ ...business, profitYearBefore: 36_000 }), 4000],
        [working({ ...business, profitYearBefore: 90_000 }), 5000],
        [working({ ...business, profitYearBefore: -12_000 }), 2000],
        [working(JOB, loss), 8000],
        [{ ...working(JOB, loss), "property.program": "fha" }, 7000],
        [working({ ...JOB, bonusPerYear: 12_000 }), 9000],
        [working({ ...JOB, bonusPerYear: 12_000, variablePayYearBefore: 0 }), 8500],
        [working({ ...JOB, bonusPerYear: 12_000, since: "2026-06" }), 8000],
        [earning({ kind: "unemployment", perMonth: 900 }), 8000],
        [earning({ kind: "unemployment", perMonth: 900, seasonal: true }), 8900],
        [earning({ kind: "child_support", perMonth: 1000 }), 9250],
        [earning({ kind: "child_support", perMonth: 1000, lasting: false }), 8000],
        [
            {
                ...earning({ kind: "disability", perMonth: 1000, untaxed: true }),
                "property.program": "fha",
            },
            9150,
        ],
    ])("case %# counts what the rules allow", (changes, income) => {
        expect(stand(changes).incomePerMonth).toBe(income);
    });

    test("what is not counted says why", () => {
        const result = stand(working(JOB, { ...business, since: "2026-11" }));
        expect(result.worksheet.income[1]).toMatchObject({ stated: 5000, counts: 0 });
        expect(said(result)).toContain("Juniper is not counted. A business counts after two years");
    });

    test("the home being left only offsets its payment, however it is labelled", () => {
        const { address } = draft().people.borrower.residences[0];
        const left = {
            "people.borrower.residences": [{ address, housing: "own" }],
            "assets.properties": [rental(3600, 1200, { address })],
        };
        expect(stand(left)).toMatchObject({ incomePerMonth: 8000, debtsPerMonth: 0 });
    });

    test("FHA wants three or four units to pay for themselves", () => {
        const units = (rentPerMonth?: number) =>
            found(
                stand(
                    { "property.type": "four_unit", "property.rentPerMonth": rentPerMonth },
                    "fha",
                ),
            );
        expect([2400, undefined, 3000].map((rent) => units(rent).self_sufficiency)).toEqual([
            "does_not_fit",
            "review",
            undefined,
        ]);
    });
});

describe("funds", () => {
    const gift = (deposited: boolean) => ({ "assets.gifts": [{ amount: 30_000, deposited }] });

    test("a home being sold brings its proceeds and takes its payment away", () => {
        const sale = {
            plan: "pending_sale",
            value: 350_000,
            mortgage: { balance: 150_000, payment: 1400 },
        };
        const selling = (more = {}) =>
            stand({
                "assets.accounts": [{ balance: 15_000 }],
                "assets.properties": [{ ...sale, ...more }],
            });
        expect(selling()).toMatchObject({
            fundsAvailable: 180_000,
            debtsPerMonth: 0,
            verdict: "fits",
        });
        expect(selling({ saleProceeds: 175_000 }).fundsAvailable).toBe(190_000);
    });

    test("a gift counts once, and never for a rental", () => {
        const funds = (more: object) =>
            [false, true].map((deposited) => stand({ ...gift(deposited), ...more }).fundsAvailable);
        expect(funds({})).toEqual([150_000, 120_000]);
        expect(funds({ "property.occupancy": "investment" })).toEqual([120_000, 90_000]);
    });

    test("a duplex with little down needs 5% of the buyer's own", () => {
        const duplex = {
            "property.type": "two_unit",
            "property.downPayment": 20_000,
            ...gift(false),
        };
        const own = (balance: number) =>
            found(stand({ ...duplex, "assets.accounts": [{ balance }] }));
        expect([own(19_999).own_funds, own(20_000).own_funds]).toEqual(["does_not_fit", undefined]);
    });

    test("being short of estimated closing costs alone is a closer look, and a credit pays only those", () => {
        const tight = { "assets.accounts": [{ balance: 80_000 }] };
        expect(stand(tight).verdict).toBe("review");
        expect(stand({ ...tight, "assets.sellerCredit": 50_000 })).toMatchObject({
            verdict: "fits",
            fundsNeeded: 80_000,
        });
    });
});

describe("the borrowers", () => {
    test.each([
        ["conventional30", "2025-06", "does_not_fit", "7 years, until Jun 2032."],
        ["conventional30", "2023-06", "review", "until Jun 2030, unless a hardship"],
        ["conventional30", undefined, "review", "its date matters"],
        ["fha", "2024-02", "does_not_fit", "3 years, until Feb 2027."],
        ["fha", "2024-01", "fits", ""],
    ])("%s after a foreclosure in %s", (program, on, verdict, words) => {
        const result = stand(
            { [`${SAID}.foreclosure`]: true, [`${SAID}.foreclosureOn`]: on },
            program,
        );
        expect(result.verdict).toBe(verdict);
        expect(said(result)).toContain(words);
    });

    test.each([
        [{ chapters: ["chapter_7"] }, "review"],
        [{ chapters: ["chapter_13"] }, "fits"],
        [{ chapters: ["chapter_13"], dismissed: true }, "review"],
    ])("three years after %o, a conventional loan is %s", (bankruptcy, verdict) => {
        const changes = { [`${SAID}.bankruptcy`]: { ...bankruptcy, endedOn: "2024-01" } };
        expect(stand(changes).verdict).toBe(verdict);
    });

    test("each program has its own people", () => {
        const visa = draft({ "people.borrower.citizenship": "non_permanent_resident" });
        expect(standingOf(visa, SETTING).programs.map(({ verdict }) => verdict)).toEqual([
            "fits",
            "fits",
            "does_not_fit",
            "does_not_fit",
            "review",
            "fits",
        ]);
    });
});

describe("an unanswered question never makes a loan not fit", () => {
    const student = { kind: "student", balance: 250_000, payment: 0 };
    const investing = { "property.occupancy": "investment" };

    test.each([
        [owing(student), owing({ ...student, studentPlan: "standard" })],
        [investing, { ...investing, "property.rentPerMonth": 0 }],
    ])("case %#", (unanswered, answered) => {
        expect([stand(unanswered).verdict, stand(answered).verdict]).toEqual([
            "review",
            "does_not_fit",
        ]);
    });

    test("nor does a step that is still to be finished", () => {
        const poor = { "assets.accounts": [], "income.borrower.jobs": [] };
        expect(stand(poor).verdict).toBe("does_not_fit");
        expect(stand(poor, undefined, { unfinished: true }).verdict).toBe("review");
        expect(qualify({}, SETTING)).toMatchObject({ findings: [], debtRatio: null, ltv: null });
    });
});

describe("what would help", () => {
    const advice = (changes: Record<string, unknown>) =>
        smallestChanges(draft(changes), SETTING).map(({ message }) => message);

    test("the smallest change comes first", () => {
        const car = { kind: "installment", creditor: "Ford Credit", balance: 9000, payment: 1700 };
        expect(advice(owing(car))[0]).toBe("Pay off Ford Credit ($9,000) at closing.");
        expect(advice({ "property.downPayment": 5000 })[0]).toBe(
            "Put down $7,000 more, $12,000 in all.",
        );
        expect(advice({ "assets.accounts": [{ balance: 60_000 }] })[0]).toBe(
            "Put down $30,000 less, $50,000 in all.",
        );
        expect(advice(refinance(200_000, 150_000))).toEqual(["Take out $30,000 less."]);
    });

    test("there is none where all is well, or where no amount can help", () => {
        expect(advice({})).toEqual([]);
        expect(advice({ "property.program": "va", "assets.accounts": [] })).toEqual([]);
    });

    test("the highest price fits, and a little more does not", () => {
        const cases = fc.record({
            pay: fc.integer({ min: 2500, max: 30_000 }),
            balance: fc.integer({ min: 15_000, max: 400_000 }),
            program: fc.constantFrom("conventional30", "conventional15", "fha", "arm5_6"),
        });
        const holds = fc.property(cases, ({ pay, balance, program }) => {
            const answers = draft({
                "property.program": program,
                "income.borrower.jobs": [{ ...JOB, pay }],
                "assets.accounts": [{ balance }],
            });
            const { price, downPayment } = highestPrice(answers, SETTING)!;
            const at = (offer: number) =>
                qualify(atOffer(answers, offer, downPayment), SETTING).verdict;
            expect([at(price), at(price + 100) === "fits"]).toEqual(["fits", false]);
        });
        fc.assert(holds, { seed: 16, numRuns: 25 });
    });

    test("after Submit a borrower hears only what will be reviewed", () => {
        const told = asToldAfterSubmit(standingOf(draft({ "property.downPayment": 0 }), SETTING));
        expect(JSON.stringify(told)).not.toContain("does_not_fit");
        expect(told).toMatchObject({ verdict: "review", changes: [] });
        expect(said(told)).toBe(
            "Your loan officer will review the loan's size against the home's value.",
        );
    });
});

describe("published answers", () => {
    const paying = (total: number) => ({
        sheet: {
            ...EXAMPLE_RATE_SHEET,
            rates: { conventional30: 0 },
            taxRate: 0,
            insurancePerYear: 0,
        },
        changes: {
            "property.price": 360_000,
            "property.downPayment": 180_000,
            "property.hoaPerMonth": total - 500,
        },
    });
    const atPayment = (total: number, more: object) =>
        stand({ ...paying(total).changes, ...more }, undefined, { sheet: paying(total).sheet });

    test("Fannie Mae B3-3.4-15: $1,500 of Social Security counts for $1,556", () => {
        const { incomePerMonth } = stand(earning({ kind: "social_security", perMonth: 1500 }));
        expect(Math.round(incomePerMonth - 8000)).toBe(1556);
    });

    test.each([
        ["second_home", [87_550, 142_500], [1552, 4601]],
        ["investment", [87_550, 142_500, 84_950, 30_030], [4656, 13_801]],
        ["investment", [87_550, 142_500, 84_950, 30_030, 124_500, 160_000], [4656, 37_772]],
    ])("Fannie Mae B3-4.1-01: reserves for a %s beside %j", (occupancy, balances, reserves) => {
        const main = {
            occupancy: "primary",
            mortgage: occupancy === "investment" ? { balance: 133_000 } : null,
        };
        const others = balances.map((balance) => ({
            occupancy: "investment",
            mortgage: { balance },
        }));
        const { fundsNeeded } = atPayment(776, {
            "property.occupancy": occupancy,
            "assets.properties": [main, ...others],
        }).worksheet;
        expect(fundsNeeded.slice(-2).map(({ counts }) => Math.round(counts))).toEqual(reserves);
    });

    test("Fannie Mae B3-5.1-02: the middle score, or the lower of two, of the lowest borrower", () => {
        const couple = draft({ "people.coBorrower": {} });
        const coBorrower = [661, 693, 693];
        expect(middleScore([648, 590, 605])).toBe(605);
        expect(loanScore(couple, { borrower: [590, 605, 648], coBorrower })).toBe(605);
        expect(loanScore(couple, { borrower: [605, 590], coBorrower })).toBe(590);
    });

    test("Fannie Mae B2-1.2-01: 94.01% is 95, and 80.001% is 80", () => {
        expect(
            [94_010, 80_001].map((loan) => eligibleLtv("conventional30", loan, 100_000)),
        ).toEqual([95, 80]);
    });

    test("VA Circular 26-17-02: a $25,000 student loan counts $104.17", () => {
        expect(stand(owing({ kind: "student", balance: 25_000 }), "va").debtsPerMonth).toBe(104.17);
    });

    test("HUD 4000.1, as worked by Keystone Home Finance: 9 payments left on $6,500 a month", () => {
        const counts = (payment: number) =>
            stand(
                {
                    "income.borrower.jobs": [{ ...JOB, pay: 6500 }],
                    ...owing({ kind: "installment", payment, paymentsLeft: 9 }),
                },
                "fha",
            ).debtsPerMonth;
        expect([300, 500].map(counts)).toEqual([0, 500]);
    });

    test.each([
        [true, [rental(4000, 1500), rental(2000, 3000)], 0],
        [undefined, [rental(4000, 1500), rental(2000, 3000)], 0],
        [true, [rental(3600, 1200)], 1500],
        [false, [rental(3600, 1200)], 0],
        [true, [rental(3600, 1200, { occupancy: "primary" })], 0],
    ])("Fannie Mae B3-3.8, computed: other properties, case %#", (landlord, properties, gain) => {
        const result = stand({
            "assets.properties": properties,
            "assets.landlordForAYear": landlord,
        });
        expect(result).toMatchObject({ incomePerMonth: 8000 + gain, debtsPerMonth: 0 });
    });

    test("Fannie Mae B3-3.8, computed: rent from the home being financed", () => {
        const asRental = atPayment(2412.87, {
            "property.occupancy": "investment",
            "property.rentPerMonth": 3000,
            "people.borrower.residences": [{ housing: "rent", costPerMonth: 1900 }],
        });
        const asDuplex = stand({
            "property.type": "two_unit",
            "property.rentPerMonth": 1800,
            "income.borrower.jobs": [{ ...JOB, pay: 5000 }],
        });
        expect([asRental.debtRatio, asDuplex.debtRatio]).toEqual([25.79, 39.99]);
    });

    test("VA Pamphlet 26-7, computed: residual income", () => {
        expect([
            residualNeeded("GA", 8, 150_000),
            residualNeeded("TX", 4, 285_000),
            residualNeeded("AZ", 3, 79_999),
        ]).toEqual([1199, 1003, 859]);
        const family = draft({ "people.borrower": { maritalStatus: "married", dependents: 5 } });
        expect(
            residualOf(
                { draft: family, family: "va", today: SETTING.today },
                { cash: 2600, untaxed: 0, fromWork: 2600 },
                { outgoings: 1040.42, loan: 127_687.5, state: "CA" },
            ),
        ).toEqual({ household: 7, needed: 1318, left: 1150.68 });
    });

    test("Fannie Mae B3-4.1-02, computed: the seller's credit", () => {
        const cap = (ltv: number, occupancy?: "investment") =>
            sellerCreditCap({
                program: "conventional30",
                price: 400_000,
                downPayment: 4000 * (100 - ltv),
                occupancy,
            });
        expect([cap(95), cap(90), cap(75), cap(75, "investment")]).toEqual([
            12_000, 24_000, 36_000, 8000,
        ]);
    });

    test("Fannie Mae B3-6-04, computed: the rate at which an ARM qualifies", () => {
        expect([6, 4.5].map((rate) => armQualifyingRate(rate, 4, 2.75))).toEqual([8, 6.75]);
        const { estimate, debtRatio } = stand({}, "arm5_6");
        expect([estimate!.total, debtRatio]).toEqual([2435.23, 35.81]);
    });
});
