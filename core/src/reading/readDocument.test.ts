import { expect, test } from "vitest";
import * as papers from "../../test/papers";
import { pageOf, read, scan, statement, stub } from "../../test/papers";
import { readDocument } from "./readDocument";

const MORTGAGE = `
Mortgage Statement     Statement Date: 12/18/2026
Borrower: Dana and Sam Whitfield
Outstanding Principal     $264,776.43     Explanation of Amount Due
Escrow Balance     $1,204.11`;
const FORM_1099 = `
Form 1099-NEC 2025     PAYER'S TIN     RECIPIENT'S TIN
RECIPIENT'S name       1 Nonemployee compensation
Dana Whitfield         $ 24,110.00`;
const COLUMNS = `
Name               Pay Period Begin    Pay Period End    Check Date
Dana Whitfield     12/13/2026          12/26/2026        12/31/2026
           Hours Worked     Gross Pay     Deductions     Net Pay
Current    80.00            4,555.27      256.67         3,310.02
YTD        2,080.00         118,437.02    6,673.42       86,060.52`;
const SOLDIERS = `
MILITARY LEAVE AND EARNINGS STATEMENT
NAME (Last, First, MI)     PAY DATE     PERIOD COVERED
WHITFIELD DANA M           150812       1-31 DEC 26
ENTITLEMENTS     DEDUCTIONS     ALLOTMENTS
+Tot Ent 6120.60     =Net Amt 5396.04`;
const PASSPORT = "P<USAWHITFIELD<<DANA<<<<<<<<<<\n5901234567USA9104170F3103016<<<<<<";

test.each([
    ["pay_stub", stub(), { names: ["Dana Whitfield"], date: "2026-12-31", figure: 4555.27 }],
    ["pay_stub", COLUMNS, { period: { from: "2026-12-13" }, date: "2026-12-31", figure: 4555.27 }],
    ["pay_stub", SOLDIERS, { names: ["WHITFIELD DANA M"], date: "2026-12-31", figure: 6120.6 }],
    ["w2", papers.w2(), { names: ["DANA M WHITFIELD"], year: 2025, figure: 111763.6 }],
    ["1099", FORM_1099, { names: ["Dana Whitfield"], year: 2025, figure: 24110 }],
    ["tax_return", papers.TAX_RETURN, { names: ["Dana M Whitfield"], year: 2025, figure: 111764 }],
    ["bank_statement", statement(), { accounts: ["4821"], date: "2026-12-31", figure: 58400.12 }],
    [
        "mortgage_statement",
        MORTGAGE,
        { names: ["Dana Whitfield", "Sam Whitfield"], figure: 264776.43 },
    ],
    ["photo_id", papers.license(), { names: ["DANA MARIE WHITFIELD"], date: "2029-04-17" }],
    ["photo_id", PASSPORT, { names: ["DANA WHITFIELD"], date: "2031-03-01" }],
    ["insurance", papers.policy(), { names: ["Dana Whitfield"], date: "2028-02-01", figure: 1842 }],
    ["contract", papers.CONTRACT, { names: ["Dana Whitfield"], figure: 375000 }],
    ["other", papers.CARD_STATEMENT, { look: "card_statement" }],
])("reads a %s (%#)", (kind, page, paper) => {
    expect(scan(page)).toMatchObject({ kind, papers: [paper] });
});

test.each([
    "Dear Dana,\nForm W-2 Wage and Tax Statement\nPay stub with gross pay\nSincerely,",
    "My Form W-2 Wage and Tax Statement shows lower social security wages than my pay stub does.",
    "",
])("what only mentions a form is not one (%#)", (page) => {
    expect(read(page).kind).toBe("other");
});

test.each([
    [
        "pay_stub",
        "Emp 4412   Hrs 40.0\nGROSS   FWT   FICA   MCARE   NET\n1886.50   231.14   116.96   27.35   1511.05",
    ],
    ["insurance", "Insurance Binder\nInsured: Dana Whitfield\nCoverage   Deductible"],
    [
        "bank_statement",
        `Posted   Available   Balance\n${"12/04   ATM   60.00   940.00\n".repeat(3)}`,
    ],
    ["other", "Profit and Loss\nPayroll wages   1,000.00\nPayroll taxes   76.50"],
    ["other", "Purchase Agreement\nVehicle   VIN\nPurchase price   $9,000"],
])("a layout with too few known phrases is a %s, but not for certain", (kind, page) => {
    expect(read(page)).toMatchObject({ kind, papers: [{ isSure: false }] });
});

test("a few phrases are certain when the other words bear them out", () => {
    const phrases =
        "Pay Date   12/31/2026\nNet Pay   760.68\nGross   880.00\nMedicare   12.76\nHours   40";
    expect(read(`${phrases}\nFWT   SWT   PTO   Holiday`).papers).toMatchObject([{ isSure: true }]);
    expect(read(phrases).papers).toMatchObject([{ kind: "pay_stub", isSure: false }]);
});

test("a cover letter and attached forms leave a return a return", () => {
    const cover = "Dear Dana,\nYour return is enclosed.\nSincerely,";
    expect(read(cover, papers.TAX_RETURN, papers.TAX_RETURN, papers.w2()).kind).toBe("tax_return");
});

test.each([
    ["Page 10f5", [1]],
    ["Page 10of5", [1]],
    ["Page 1 0of5", [1]],
    ["PAGE l OF 5", [1]],
    ["Page 3/5", [3]],
    ["Continued on page 2 of 5", undefined],
    ["Fax 555-0100   Page 2 of 5", undefined],
    ["Page 1 of 5\nPage 3 of 5", undefined],
])("numbers a page that says %j", (text, pages) => {
    expect(scan(text).papers[0].numbered?.pages).toEqual(pages);
});

test.each([
    ["December 1 - December 31, 2026", "2026-12-01", "2026-12-31"],
    ["Dec 16 through Jan 15, 2027", "2026-12-16", "2027-01-15"],
    ["December 1-31, 2026", "2026-12-01", "2026-12-31"],
    ["12/01/26 thru 12/31/26", "2026-12-01", "2026-12-31"],
])("reads the period %s", (period, from, until) => {
    expect(read(statement({ period })).papers[0].period).toEqual({ from, until });
});

test("an id's state is not its holder", () => {
    const id = "Driver's License\nWEST VIRGINIA\n12 Main Street\nCharleston, WV 25301";
    expect(scan(id).papers).toMatchObject([{ kind: "photo_id", names: [] }]);
});

test("leaves out what may be misread", () => {
    expect(readDocument([pageOf(stub(), 0.5)]).papers).toMatchObject([
        { names: [], date: null, figure: null },
    ]);
    expect(scan(papers.license("4b EXP     4a ISS 03/02/2021")).papers[0].date).toBeNull();
    expect(scan(PASSPORT.replace("3103016", "2103016")).papers[0].date).toBeNull();
});

test.each([
    [
        "sections",
        `Deposits and other additions
12/11   Branch   12,000.00
Withdrawals and other subtractions
12/12   Rent   2,100.00
Daily balances
12/11   53,100.00   12/12   51,000.00`,
    ],
    [
        "columns",
        `Date     Description     Withdrawals     Deposits     Balance
12/10    Rent            2,100.00
12/11    Branch                          12,000.00    51,000.00`,
    ],
    [
        "a running balance",
        `12/01   Balance forward   41,100.00
12/11   Branch   12,000.00   53,100.00
12/12   Deposit returned   2,100.00   51,000.00`,
    ],
    [
        "a section whose amounts come first",
        "Deposits\n12/11   12,000.00   Branch\nOther deductions\n12/12   2,100.00   Rent",
    ],
    ["signs", "Dec 11   Branch   + $12,000.00\nDec 12   Deposit for the caterer   - $2,100.00"],
])("tells money in from money out by %s", (_, lines) => {
    expect(read(statement({ lines })).papers[0].deposits).toEqual([
        { date: "2026-12-11", amount: 12000, description: "Branch", page: 1 },
    ]);
});

test("a page of one endless line or word is read like any other", () => {
    const pages = [
        "Gross Pay 1,1 Page 1 ".repeat(1000),
        "1,".repeat(100_000),
        "Aa Bb\n".repeat(1000),
    ];
    expect(read(...pages).kind).toBe("other");
});
