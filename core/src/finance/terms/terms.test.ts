import { describe, expect, test } from "vitest";
import type { Disclosed } from "../../api/terms";
import { sampleApplication } from "../../loan/application/samples";
import { PROGRAMS } from "../../loan/kinds";
import { dealOf } from "../../loan/qualifying/qualify";
import { compareLoans } from "../compare/compare";
import { EXAMPLE_RATE_SHEET as sheet } from "../programs/rateSheet";
import { amendedSince, basisOf, CURRENT_LOAN, pricedFor } from "./basis";
import {
    changesBetween,
    checksOf,
    creditLines,
    excessesOf,
    pairFor,
    restartReasons,
} from "./disclosed";
import { asCompared, comparedCosts, figuresOf, prepaidInterest, sumOfLines } from "./figures";
import { lockStateOf } from "./lock";
import { type Basis, type Fee, type Figures, type LoanTerms, termsSchema } from "./schema";
import { COST_SECTIONS, type FeeSection } from "./sections";

function fees(sections: Partial<Record<FeeSection, Record<string, number>>>): Fee[] {
    return Object.entries(sections).flatMap(([section, lines]) =>
        Object.entries(lines).map(([name, amount]) => ({
            ...{ id: name, name, amount },
            section: section as FeeSection,
        })),
    );
}

/** The loan of the CFPB's sample forms H-24(B) and H-25(B), in Regulation Z's appendix H. */
const BASIS: Basis = {
    ...{ purpose: "purchase", program: "conventional30", address: "456 Somewhere Avenue" },
    ...{ price: 180_000, amount: 162_000, earnestMoney: 10_000, secondLoan: 0 },
    ...{ sellerCredit: 0, sellerCreditCap: 10_800, payoffs: [], fundingDate: null },
};
const TERMS = termsSchema.parse({
    ...{ rate: 3.875, mortgageInsuranceRate: 0.61, taxPerYear: 1263.6, insurancePerYear: 1209.96 },
});

function figures(terms: Partial<LoanTerms> = {}, basis: Partial<Basis> = {}): Figures {
    return figuresOf({ ...TERMS, ...terms }, { ...BASIS, ...basis });
}

function byLetter({ costs }: Figures, round = (amount: number) => amount): object {
    const sumOf = (letter: string): number =>
        sumOfLines(
            costs
                .filter(({ section }) => COST_SECTIONS[section].letter === letter)
                .map(({ amount }) => ({ amount: round(amount) })),
        );
    return Object.fromEntries([..."ABCEFGH"].map((letter) => [letter, sumOf(letter)]));
}

const MONTHS = { points: 0.25, escrowInsuranceMonths: 2, escrowTaxMonths: 2 };
const origination = { application: 300, underwriting: 1097 };

const ESTIMATE = figures({
    ...MONTHS,
    prepaidInsuranceMonths: 6,
    fees: fees({
        origination,
        required: { appraisal: 405, credit: 30, flood: 20, floodWatch: 32, tax: 75, status: 110 },
        shoppable: { pest: 135, survey: 65, binder: 700, title: 535, agent: 502, search: 1261 },
        recording: { recording: 85 },
        other: { ownersTitle: 1017 },
    }),
});

const DISCLOSURE = figures(
    {
        ...MONTHS,
        prepaidInsuranceMonths: 12,
        prepaidTaxMonths: 6,
        fees: fees({
            origination,
            required: { credit: 29.8, flood: 20, floodWatch: 31.75, tax: 75, status: 80 },
            shoppable: {
                pest: 120.5,
                survey: 85,
                binder: 650,
                title: 500,
                agent: 500,
                search: 800,
            },
            recording: { recording: 85 },
            escrow: { aggregate: -0.01 },
            other: { hoaCapital: 500, hoaProcessing: 150, inspection: 750, ownersTitle: 1000 },
            owed: { dues: 80 },
            credit: { titleRebate: 750, sellersTax: 365.04 },
        }).map((fee) => ({ ...fee, paidBefore: fee.id === "credit" })),
    },
    { sellerCredit: 2500, fundingDate: "2013-04-15" },
);

describe("the CFPB's sample forms", () => {
    test("H-24(B), whose lines are each rounded to a dollar", () => {
        expect(ESTIMATE.paymentLines.map(({ amount }) => amount)).toEqual([
            761.78, 82.35, 105.3, 100.83,
        ]);
        expect(byLetter(ESTIMATE, Math.round)).toEqual({
            ...{ A: 1802, B: 672, C: 3198, E: 85, F: 867, G: 413, H: 1017 },
        });
        // The form has 8,054 and 16,054, with $1.16 from rounding four lines up.
        expect(ESTIMATE).toMatchObject({ closingCosts: 8052.84, cashToClose: 16_052.84 });
    });

    test("H-25(B), to the cent", () => {
        expect(byLetter(DISCLOSURE)).toEqual({
            ...{ A: 1802, B: 236.55, C: 2655.5, E: 85, F: 2120.8, G: 412.25, H: 2400 },
        });
        expect(DISCLOSURE).toMatchObject({
            ...{ payment: 1050.26, closingCosts: 9712.1, cashToClose: 14_147.26 },
            mortgageInsuranceMonths: 80,
        });
        // Its printed APR leaves the lender's fees out of the amount financed.
        expect(figures().apr).toBe(4.174);
    });

    test.each([
        [null, 15],
        ["2013-04-15", 16],
        ["2013-01-31", 1],
        ["2024-02-01", 29],
        ["2013-12-30", 2],
    ])("line F: funded on %s, interest is prepaid for %i days", (day, days) => {
        expect(prepaidInterest(16_200_000, 3.875, day)).toEqual({ perDay: 1744, days });
    });

    test("the changes between the two add up, and name what came and went", () => {
        const parts = changesBetween(ESTIMATE, DISCLOSURE);
        expect(parts.map(({ change }) => change)).toEqual([0, 1659.26, -1905.58]);
        for (const { change, lines } of parts)
            expect(sumOfLines(lines.map((line) => ({ amount: line.change })))).toBe(change);
        expect(parts[1].lines).toEqual(
            expect.arrayContaining([
                expect.objectContaining({ label: "appraisal", before: 405, after: null }),
                expect.objectContaining({ label: "inspection", before: null, after: 750 }),
            ]),
        );
        expect(excessesOf([ESTIMATE], DISCLOSURE)).toEqual([]);
    });
});

test.each(PROGRAMS)("%s adds up, and has Compare's payment and APR", (program) => {
    const terms = { ...TERMS, points: 1.125, lenderCredits: 333.33, armIndex: 4, hoaPerMonth: 45 };
    const basis = { ...BASIS, program, price: 311_111, amount: 300_222.11 };
    const all = figuresOf(terms, basis);
    const { home, option } = asCompared(terms, basis);
    const [column] = compareLoans({ ...home, options: [option] }).options;
    expect([all.payment, all.apr]).toEqual([column.total, column.apr]);
    expect(sumOfLines(all.paymentLines)).toBe(all.payment);
    expect(sumOfLines([...all.costs, ...creditLines(all)])).toBe(all.closingCosts);
    // A financed fee takes no cash, but for FHA's odd cents.
    const interest = all.costs.find(({ id }) => id === "interest")!.amount;
    expect(all.cashToClose).toBeCloseTo(column.cashToClose + interest - 10_000, 2);
    expect(all.worstPayment !== null).toBe(program === "arm5_6");
});

test.each(PROGRAMS)("Compare gives %s the cash of its terms, bought or refinanced", (program) => {
    const terms = { ...TERMS, points: 1, payoffs: [{ id: "old", amount: 140_321.5 }] };
    const bought = { ...BASIS, program, sellerCredit: 900 };
    const payoffs = [{ id: "old", name: "Bank", balance: 140_000 }];
    const refinanced = {
        ...BASIS,
        program,
        purpose: "refinance",
        earnestMoney: 0,
        payoffs,
    } as const;
    for (const basis of [bought, refinanced]) {
        const { home, option } = asCompared(terms, basis);
        const [{ cashToClose, refinancing }] = compareLoans({
            ...{ ...home, ...comparedCosts(terms, basis, 140_000) },
            ...{ currentLoan: { balance: 140_000 }, options: [option] },
        }).options;
        expect(refinancing ? -refinancing.cashInHand : cashToClose).toBe(
            figuresOf(terms, basis).cashToClose,
        );
    }
});

test("Compare names no broken rule of a recorded loan, which would be a denial with no notice", () => {
    const { home, option } = asCompared(TERMS, { ...BASIS, amount: 179_000 });
    const { options } = compareLoans({ ...home, options: [option, { ...option, recorded: true }] });
    expect(options.map(({ problems }) => problems.length)).toEqual([1, 0]);
});

test("credits pay costs and never the down payment, and a seller's stops at the program's cap", () => {
    expect(figures({ lenderCredits: 5000 }, { sellerCredit: 900 }).cashToClose).toBe(8000);
    const costly = { fees: fees({ other: { all: 20_000 } }) };
    expect(figures(costly, { sellerCredit: 15_000 }).cashLines.at(-1)).toMatchObject({
        amount: -10_800,
        detail: "$15,000 was agreed, but this is all that the program allows",
    });
});

test("a cash-out refinance pays off its loan and debts, by exact figures once they are in", () => {
    const application = sampleApplication("vaRefinance");
    application.debts.debts[0].paidOffAtClosing = true;
    const basis = basisOf(application, dealOf(application, { sheet }), "2027-03-31");
    const terms = { ...TERMS, rate: 6 };
    expect(figuresOf(terms, basis).cashLines.map(({ label, amount }) => [label, amount])).toEqual([
        ["The new loan", -310_933],
        ["Paying off Patriot Home Loans", 286_000],
        ["Paying off Harbor Visa", 1800],
        ["Closing costs", 9933 + 51.82],
    ]);
    const payoffs = [{ id: CURRENT_LOAN, amount: 286_712.4 }];
    expect(figuresOf({ ...terms, payoffs }, basis).cashToClose).toBe(-12_435.78);
});

test("an amendment's changes are named", () => {
    expect(amendedSince(pricedFor(BASIS), { ...BASIS, earnestMoney: 1 })).toEqual([]);
    expect(amendedSince(pricedFor(BASIS), { ...BASIS, amount: 170_000 })).toEqual([
        "the loan amount from $162,000 to $170,000",
    ]);
});

describe("tolerances, by the official comments on Regulation Z", () => {
    const charging = (sections: Parameters<typeof fees>[0]) => figures({ fees: fees(sections) });
    const over = (...all: Figures[]): number[] =>
        excessesOf(all.slice(0, -1), all.at(-1)!).map(({ excess }) => excess);

    test("19(f)(2)(v)-1: $95 and $90 make a refund of $185", () => {
        const estimate = { required: { a: 10, b: 10, c: 10, d: 10 }, shoppable: { e: 1000 } };
        const final = { required: { a: 40, b: 35, c: 35, d: 25 }, shoppable: { e: 1190 } };
        expect(over(charging(estimate), charging(final))).toEqual([30, 25, 25, 15, 90]);
    });

    test("19(e)(3)(ii)-2: only the group's sum counts, with a fee that was not listed", () => {
        const estimate = charging({ shoppable: { settlement: 300, title: 700 } });
        const final = (notary: number) =>
            charging({ shoppable: { settlement: 390, title: 700, notary } });
        expect(over(estimate, final(10))).toEqual([]);
        expect(over(estimate, final(10.01))).toEqual([0.01]);
    });

    test("19(e)(3)(i)-5: a smaller lender credit", () => {
        const giving = (lenderCredits: number) => figures({ points: 1, lenderCredits });
        expect(over(giving(750), giving(500))).toEqual([250]);
    });

    test("19(e)(3)(iv)(A)-1: what a revised estimate resets", () => {
        const [low, high] = [200, 400].map((appraisal) => charging({ required: { appraisal } }));
        expect(over(low, high, high)).toEqual([]);
        expect(over(low, high)).toEqual([200]);
        const group = (title: number) => charging({ shoppable: { title, rest: 1600 } });
        expect(over(group(400), group(500), group(650))).toEqual([50]);
        expect(over(group(400), group(650), group(700))).toEqual([]);
    });

    test("a service that was not performed, or was shopped for, leaves the baseline", () => {
        const estimate = charging({ shoppable: { survey: 500, title: 500 } });
        expect(over(estimate, charging({ shoppable: { title: 600 } }))).toEqual([50]);
        const shopped = fees({ shoppable: { survey: 900, title: 500 } });
        shopped[0].ownProvider = true;
        expect(over(estimate, figures({ fees: shopped }))).toEqual([]);
    });

    test("a line that is typed again, or moved, keeps its limit", () => {
        const estimate = charging({ required: { appraisal: 500 }, shoppable: { title: 100 } });
        expect(over(estimate, charging({ required: { APPRAISAL: 510 } }))).toEqual([10]);
        expect(over(estimate, charging({ other: { appraisal: 520, title: 140 } }))).toEqual([
            20, 30,
        ]);
    });
});

test("the wait restarts for an APR off by over an eighth, or a new product", () => {
    const sent = { ...ESTIMATE, apr: 6.1 };
    expect(restartReasons(sent, { ...sent, apr: 6.225 })).toEqual([]);
    expect(restartReasons(sent, { ...sent, apr: 6.226 })).toHaveLength(1);
    expect(restartReasons(sent, { ...sent, program: "arm5_6" })).toHaveLength(1);
});

test("a Closing Disclosure is set beside the last estimate, and checked against the one it corrects", () => {
    const sent = (sendingId: string, day: number, figures: Figures | null): Disclosed => ({
        ...{ sendingId, figures, sentOn: `2027-03-0${day}` },
        kind: sendingId.startsWith("estimate") ? "loan_estimate" : "closing_disclosure",
    });
    const disclosed = [
        sent("estimate", 1, null),
        sent("final", 2, DISCLOSURE),
        sent("estimateOfThatDay", 2, ESTIMATE),
        sent("corrected", 3, { ...DISCLOSURE, program: "fha" }),
    ];
    const reply = { disclosed, recorded: null };
    for (const id of ["final", "corrected"]) expect(pairFor(reply, id).earlier).toBe(disclosed[2]);
    expect(pairFor(reply).earlier).toBe(disclosed[3]);
    expect(checksOf(reply, "final")).toEqual({ excesses: [], restarts: null });
    expect(checksOf(reply, "corrected").restarts).toHaveLength(1);
});

test("a lock holds through its last day", () => {
    expect(lockStateOf("2027-03-01", false, "2027-03-01")).toBe("locked");
    expect(lockStateOf("2027-03-01", false, "2027-03-02")).toBe("ended");
    expect(lockStateOf("2027-03-01", true, "2027-03-02")).toBe("asked");
});
