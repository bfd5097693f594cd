import { describe, expect, test } from "vitest";
import type { CompareInputs } from "../../finance/calculators/inputs";
import { compareLoans } from "../../finance/compare/compare";
import { compareInputs } from "../../finance/compare/compareInputs";
import { baseOfPrinted, optionOfPrinted } from "../../finance/compare/printed";
import { printedSection } from "../../finance/compare/printedRows";
import type { Program } from "../../loan/kinds";
import type { PageText } from "../page";
import { printedOf, programOf, vaUseOf } from "./asCompared";
import { missentAs } from "./missent";
import { readEstimate } from "./readEstimate";
import { type SampleChanges, sampleForm, samplePage } from "./samples";

const pagesOf = (changes?: SampleChanges, confidence?: number) =>
    sampleForm(changes).map((rows) => samplePage(rows, confidence));
const read = (changes?: SampleChanges) => readEstimate(pagesOf(changes));
const FINAL = { kind: "closing_disclosure" } as const;

const TERMS = {
    ...{ loanAmount: 360_000, rate: 6.375, principalAndInterest: 2245.93 },
    ...{ originationCharges: 2950, closingCosts: 9855, cashToClose: 44_855, apr: 6.712 },
};

function changed(pages: PageText[], change: (text: string) => string): PageText[] {
    return pages.map((page) => ({
        ...page,
        words: page.words.map((word) => ({ ...word, text: change(word.text) })),
    }));
}

describe("a form's own text", () => {
    test("gives every figure of an estimate, behind a cover page and in any order", () => {
        const cover = samplePage([[[50, "This sample Loan Estimate has a loan amount of $1,000"]]]);
        expect(readEstimate([cover, ...pagesOf().reverse()])).toMatchObject({
            ...{ kind: "loan_estimate", terms: TERMS, missingPages: [], isMixed: false },
            details: {
                price: 400_000,
                points: 1800,
                lenderCredits: 500,
                mortgageInsurance: 114,
                taxPerMonth: 400,
                escrowTaxMonths: 3,
                prepaidInsuranceMonths: 12,
            },
            ...{ lender: "Juniper Bank", borrowers: "Dana Whitfield and Omar Haddad" },
            ...{ issuedOn: "2026-03-02", purpose: "purchase", isCashBack: false },
        });
    });

    test("gives a Closing Disclosure's final column, and only what the borrower pays", () => {
        const { kind, terms, fees } = read(FINAL);
        expect(kind).toBe("closing_disclosure");
        expect(terms).toEqual({ ...TERMS, closingCosts: 9155, cashToClose: 44_110 });
        expect(fees.map(({ name, amount, paidBefore }) => [name, amount, paidBefore])).toEqual([
            ["Underwriting Fee", 1150, false],
            ["Appraisal Fee", 650, false],
            ["Credit Report Fee", 45, true],
            ["Title – Title Search", 900, false],
            ["Recording Fees", 120, false],
            ["Title – Owner’s Title Policy", 1100, false],
        ]);
    });

    test.each([
        [{ payoff: 300_000 }, 50_145, true],
        [{ payoff: 355_000 }, 4855, false],
        [{ ...FINAL, payoff: 300_000 }, 50_890, true],
        [{ amount: 400_000, credits: 6000 }, -645, true],
    ])(
        "tells which way the cash goes in %o, even with no tick",
        (changes, cashToClose, isCashBack) => {
            const unticked = changed(pagesOf(changes), (text) => (text === "x" ? "" : text));
            expect(readEstimate(unticked)).toMatchObject({ terms: { cashToClose }, isCashBack });
        },
    );

    test("names the pages that are missing, and gives the rest", () => {
        expect(readEstimate(pagesOf().slice(0, 1))).toMatchObject({
            terms: { ...TERMS, originationCharges: null, apr: null },
            missingPages: [2, 3],
        });
        expect(readEstimate(pagesOf().slice(1)).missingPages).toEqual([1]);
    });

    test("never joins the pages of two forms", () => {
        const other = pagesOf({ rate: 7, underwriting: 2000, apr: "7.301%" });
        const blanks = { ...TERMS, originationCharges: null, apr: null };
        expect(readEstimate([pagesOf()[0], ...other])).toMatchObject({
            terms: blanks,
            isMixed: true,
        });
        expect(readEstimate([pagesOf()[0], ...other.slice(1)])).toMatchObject({
            terms: blanks,
            isMixed: true,
        });
        expect(readEstimate([...pagesOf(), ...pagesOf(FINAL)])).toMatchObject({
            terms: TERMS,
            isMixed: true,
        });
        expect(readEstimate([...pagesOf(), ...pagesOf()])).toMatchObject({
            terms: TERMS,
            isMixed: false,
        });
    });

    test("leaves a fixed loan's rate and payment blank if one does not follow from the other", () => {
        expect(read({ payment: 2345.93 }).terms).toEqual({
            ...TERMS,
            rate: null,
            principalAndInterest: null,
        });
    });

    test("finds nothing in another kind of page", () => {
        const note = samplePage([
            [[50, "Loan Amount $5,000"]],
            [[50, "Interest Rate 5%"]],
            [[50, "Prepayment Penalty NO"]],
        ]);
        const { kind, terms } = readEstimate([note]);
        expect([kind, ...Object.values(terms)]).toEqual(Array(8).fill(null));
    });
});

describe("a scan", () => {
    test("gives the figures that the form confirms, and an APR only if it is clear", () => {
        expect(readEstimate(pagesOf({}, 0.95)).terms).toEqual(TERMS);
        expect(readEstimate(pagesOf({}, 0.8)).terms).toEqual({ ...TERMS, apr: null });
    });

    test.each([{}, FINAL, { payoff: 300_000 }])(
        "gives no wrong figure of %o, whichever is misread",
        (changes) => {
            const truth = read(changes).terms;
            const pages = pagesOf(changes, 0.85);
            for (const word of pages
                .flatMap(({ words }) => words)
                .filter(({ text }) => /^\$|%$/.test(text))) {
                const { text } = word;
                for (const digit of [/\d/, /\d(?=\D*$)/]) {
                    word.text = text.replace(digit, (was) => String((Number(was) + 1) % 10));
                    for (const [name, value] of Object.entries(readEstimate(pages).terms))
                        expect(
                            [null, truth[name as keyof typeof truth]],
                            `${text} as ${word.text}`,
                        ).toContain(value);
                }
                word.text = text;
            }
        },
    );

    test("joins a figure that OCR split", () => {
        const split = changed(pagesOf({}, 0.95), (text) => text.replace("$360,000", "$36 0 ,000"));
        expect(readEstimate(split).terms).toEqual(TERMS);
    });
});

describe("as a column", () => {
    const FHA = {
        type: "Conventional x FHA VA",
        amount: 392_755,
        required: [["Mortgage Insurance Premium", 6755]],
    } satisfies SampleChanges;
    const VA = {
        type: "Conventional FHA VA",
        amount: 413_200,
        insurance: 0,
        required: [["VA Funding Fee", 13_200]],
    } satisfies SampleChanges;

    function compared(changes: SampleChanges, home: Partial<CompareInputs> = {}) {
        const estimate = read(changes);
        const printed = { loanAmount: 0, rate: 0, ...printedOf(estimate) };
        const choice = { program: programOf(estimate) as Program, vaUse: vaUseOf(estimate) };
        const downPayment = 400_000 - baseOfPrinted(printed.loanAmount, choice, { price: 400_000 });
        const options = [{ ...optionOfPrinted(printed, choice), downPayment }];
        const inputs = compareInputs.parse({ price: 400_000, options, ...home });
        return { printed, inputs, loan: compareLoans(inputs).options[0] };
    }

    test.each([
        [{}, "conventional30"],
        [{ years: 15, type: "Conventional FHA VA" }, "conventional15"],
        [FHA, "fha"],
        [VA, "va"],
        [{ product: "5/6 mo. Adjustable Rate" }, "arm5_6"],
    ])("%o gives back the printed amount, payment and charges", (changes, program) => {
        const { printed, loan } = compared(changes);
        expect(loan).toMatchObject({
            program,
            loanAmount: printed.loanAmount,
            principalAndInterest: printed.principalAndInterest,
            pointsCost: 1800,
            problems: [],
        });
        expect(loan.costParts.fees).toBeCloseTo(loan.upfrontFee + 2950 - 500, 2);
    });

    test("keeps the lender's mortgage insurance, and says when its amount is not the one quoted", () => {
        expect(compared({}).loan).toMatchObject({ mortgageInsurance: 114, cautions: [] });
        const { cautions, problems } = compared({}, { price: 2_000_000 }).loan;
        expect(cautions[0]).toContain("The estimate is for $360,000");
        expect(problems).not.toEqual([]);
    });

    test.each([
        { product: "5 Year Interest Only, 5/3 Adjustable Rate", payment: 1912.5 },
        { product: "Year 7 Balloon Payment, Fixed Rate", years: 7, payment: 2245.93 },
        { product: "5 Year Negative Amortization, 1/1 Adjustable Rate", payment: 1000 },
        { product: "7/6 mo. Adjustable Rate" },
        { years: 20 },
        { ...FHA, years: 15 },
    ])("%o is not modelled, and still shows what it prints", (changes) => {
        const estimate = read(changes);
        expect(programOf(estimate)).toBe("other");
        expect(Object.values(estimate.terms)).not.toContain(null);
        const { inputs } = compared(
            {},
            { estimates: [{ name: "Other", printed: printedOf(estimate) }] },
        );
        const { names, rows } = printedSection(inputs, compareLoans(inputs))!;
        expect(names).toEqual(["30-year", "Other"]);
        expect(rows.find(({ label }) => label === "APR")!.cells[1].text).toBe("6.712%");
    });
});

test.each([
    ["Dana Whitfield and Omar Haddad", "Omar Haddad", undefined],
    ["DANA M. WHITFIELD", "Dana Whitfield", undefined],
    ["Whitfield, Dana", "Dana Whitfield", undefined],
    ["Dana and Omar Haddad", "Dana Haddad", undefined],
    ["Robert King, Jr.", "Bob King", undefined],
    ["See addendum", "Dana Whitfield", undefined],
    ["Dana Whitfield and Omar Haddad", "Dana Haddad", "other_borrower"],
    ["Dana Whitfield", "Paul Whitfield", "other_borrower"],
])("a form for %s, sent to %s", (borrowers, borrowerName, code) => {
    const loan = { borrowerName, coBorrowerName: null };
    expect(missentAs("other", read({ borrowers }), loan)?.code).toBe(code);
});

test("another borrower's form is caught behind the right one", () => {
    const loan = { borrowerName: "Dana Whitfield", coBorrowerName: "Omar Haddad" };
    const withSecond = (borrowers: string) =>
        missentAs("loan_estimate", readEstimate([...pagesOf(), ...pagesOf({ borrowers })]), loan);
    expect(withSecond("Priya Raman")?.message).toContain(
        "also holds a disclosure that names Priya Raman",
    );
    expect(withSecond("Omar Haddad")).toBeNull();
});
