import { formatDollars, toCents, toDollars } from "../../finance/money/cents";
import { levelPayment } from "../../finance/schedules/schedule";
import type { DisclosureKind } from "../../loan/clocks/disclosures";
import type { PageText } from "../page";

/** Texts with their left edges, in thousandths of the page's width. A figure in a column gives its right edge, negated. */
export type SampleRow = [x: number, text: string][];

const USUAL = {
    kind: "loan_estimate" as DisclosureKind,
    lender: "Juniper Bank",
    borrowers: "Dana Whitfield and Omar Haddad",
    product: "Fixed Rate",
    type: "x Conventional FHA VA",
    years: 30,
    price: 400_000,
    amount: 360_000,
    rate: 6.375,
    payment: undefined as number | undefined,
    insurance: 114,
    apr: "6.712%",
    points: 1800,
    underwriting: 1150,
    required: [["Appraisal Fee", 650]] as [string, number][],
    credits: 500,
    /** Makes it a refinance. */
    payoff: undefined as number | undefined,
};
export type SampleChanges = Partial<typeof USUAL>;

type Item = [name: string, dollars: number, column?: "before" | "seller"];

function signed(dollars: number): string {
    return `${dollars < 0 ? "– " : ""}${formatDollars(Math.abs(dollars))}`;
}

function sum(items: Item[]): number {
    return items.reduce((all, [, dollars, column]) => all + (column === "seller" ? 0 : dollars), 0);
}

/** The pages of an invented Loan Estimate or Closing Disclosure, in the form's own layout, for tests. */
export function sampleForm(changes: SampleChanges = {}): SampleRow[][] {
    const loan = { ...USUAL, ...changes };
    const { amount, rate, price, credits, payoff, insurance } = loan;
    const isFinal = loan.kind === "closing_disclosure";
    const payment = loan.payment ?? toDollars(levelPayment(toCents(amount), rate, loan.years * 12));
    const estimated = isFinal ? "" : "Estimated ";
    const items: Record<string, Item[]> = {
        "A. Origination Charges": [
            ["% of Loan Amount (Points)", loan.points],
            ["Underwriting Fee", loan.underwriting],
        ],
        [`B. Services ${isFinal ? "Borrower Did Not" : "You Cannot"} Shop For`]: [
            ...loan.required,
            ["Credit Report Fee", 45, "before"],
        ],
        [`C. Services ${isFinal ? "Borrower Did" : "You Can"} Shop For`]: [
            ["Title – Title Search", 900],
        ],
        "E. Taxes and Other Government Fees": [
            ["Recording Fees", 120],
            ["Transfer Taxes", 700, isFinal ? "seller" : undefined],
        ],
        "F. Prepaids": [
            ["Homeowner’s Insurance Premium (12 months)", 1500],
            [`Prepaid Interest (for 15 days @ ${rate}%)`, 940],
        ],
        "G. Initial Escrow Payment at Closing": [
            ["Homeowner’s Insurance $125.00 per month for 2 mo.", 250],
            ["Property Taxes $400.00 per month for 3 mo.", 1200],
        ],
        "H. Other": [["Title – Owner’s Title Policy (optional)", 1100]],
    };
    const sections = Object.entries(items);
    const [D, I] = [sections.slice(0, 3), sections.slice(3)].map((some) =>
        sum(some.flatMap(([, each]) => each)),
    );
    const J = D + I - credits;
    const paid: Item[] = isFinal ? [["Closing Costs Paid Before Closing", payoff ? 45 : -45]] : [];
    const table: Item[] = payoff
        ? [
              ["Loan Amount", amount],
              ["Total Closing Costs (J)", -J],
              ...paid,
              [`${estimated}Total Payoffs and Payments`, -payoff],
          ]
        : [
              ["Total Closing Costs (J)", J],
              ...paid,
              ["Down Payment/Funds from Borrower", price - amount],
              ["Deposit", -5000],
          ];
    const cash = payoff ? formatDollars(Math.abs(sum(table))) : signed(sum(table));
    const boxes = !payoff ? "" : sum(table) > 0 ? " From x To Borrower" : " x From To Borrower";

    const pair = (label: string, value: string, ...more: SampleRow): SampleRow => [
        [50, label],
        [340, value],
        ...more,
    ];
    const head = (label: string, value: string, other: string, its: string): SampleRow => [
        [50, label],
        [170, value],
        [540, other],
        [650, its],
    ];
    const front: SampleRow[] = [
        isFinal
            ? [
                  [50, "Closing Disclosure"],
                  [400, "This form is a statement of final loan terms and closing costs."],
              ]
            : [
                  [50, loan.lender],
                  [400, "Save this Loan Estimate to compare with your Closing Disclosure."],
              ],
        head("Date Issued", "3/2/2026", "Loan Term", `${loan.years} years`),
        head(
            isFinal ? "Borrower" : "Applicants",
            loan.borrowers,
            "Purpose",
            payoff ? "Refinance" : "Purchase",
        ),
        head("", "18 Alder Court", "Product", loan.product),
        head(payoff ? "Prop. Value" : "Sale Price", formatDollars(price), "Loan Type", loan.type),
        [[500, "Can this amount increase after closing?"]],
        pair("Loan Amount", formatDollars(amount), [500, "NO"]),
        pair("Interest Rate", `${rate}%`, [500, "NO"]),
        pair("Monthly Principal & Interest", formatDollars(payment), [500, "NO"]),
        pair("Prepayment Penalty", "NO"),
        pair(
            "Balloon Payment",
            /Balloon/.test(loan.product) ? "YES You will have to pay $321,000" : "NO",
        ),
        pair("Principal & Interest", formatDollars(payment)),
        pair("Mortgage Insurance", `+ ${insurance}`),
        pair("Estimated Escrow", "+ 525"),
        pair(
            "Estimated Total",
            formatDollars(
                isFinal ? payment + insurance + 525 : Math.round(payment + insurance + 525),
            ),
        ),
        [
            [50, `${estimated}Closing Costs`],
            [260, signed(J)],
            [
                370,
                `Includes ${signed(D)} in Loan Costs + ${signed(I)} in Other Costs – ${signed(credits)}`,
            ],
        ],
        [
            [50, `${estimated}Cash to Close`],
            [260, cash],
            [370, `Includes Closing Costs.${boxes}`],
        ],
    ];

    const listed = (some: [string, Item[]][], x: number, edge: number): SampleRow[] =>
        some.flatMap(([title, lines]) => [
            [
                [x, title],
                [-edge - (isFinal ? 40 : 0), signed(sum(lines))],
            ] as SampleRow,
            ...lines.map(([name, dollars, column]): SampleRow => {
                const shift = isFinal && column ? { before: 110, seller: 220 }[column] : 0;
                return [
                    [x, name],
                    [-edge - shift, signed(dollars)],
                ];
            }),
        ]);
    const total =
        (x: number, edge: number) =>
        ([label, dollars]: Item): SampleRow => [
            [x, label],
            [-edge, signed(dollars)],
        ];
    const [leftEdge, x, edge] = isFinal ? [620, 50, 620] : [440, 480, 950];
    const left = [
        ...listed(sections.slice(0, 3), 50, leftEdge),
        total(50, leftEdge)(["D. TOTAL LOAN COSTS", D]),
    ];
    const totals: Item[] = [
        ["I. TOTAL OTHER COSTS", I],
        ["J. TOTAL CLOSING COSTS", J],
        ["Lender Credits", -credits],
    ];
    const right = [...listed(sections.slice(3), x, edge), ...totals.map(total(x, edge))];
    const apr: SampleRow[] = [
        pair("Annual Percentage Rate (APR)", loan.apr),
        pair("Total Interest Percentage (TIP)", "124.59%"),
    ];
    if (isFinal) {
        const final = ([label, dollars]: Item): SampleRow => [
            [50, label],
            [-480, "$1.00"],
            [-620, signed(dollars)],
        ];
        const changed: SampleRow[] = [
            [[640, "Did this change?"]],
            ...table.map(final),
            [
                [50, "Cash to Close"],
                [-480, "$2.00"],
                [-620, cash],
            ],
        ];
        return [front, [...left, ...right], changed, apr];
    }
    right.push(...table.map(total(x, edge)), [
        [x, `Estimated Cash to Close${boxes}`],
        [-edge, cash],
    ]);
    return [
        front,
        right.map((row, at) => [...(left[at] ?? []), ...row]),
        [
            [
                [50, "Lender"],
                [170, loan.lender],
            ],
            [[340, "Use these measures to compare this loan with other loans."]],
            ...apr,
        ],
    ];
}

export const SAMPLE_TYPE = { top: 60, leading: 32, size: 15 };
const LETTER = 7;

/** The words of a sample's page. Below 1, `confidence` makes it OCR's. */
export function samplePage(rows: SampleRow[], confidence = 1): PageText {
    const words = rows.flatMap((row, at) =>
        row.flatMap(([x, text]) =>
            [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
                const left = (x < 0 ? -x - text.length * LETTER : x) + index * LETTER;
                const top = SAMPLE_TYPE.top + at * SAMPLE_TYPE.leading;
                const box = {
                    left,
                    top,
                    right: left + word.length * LETTER,
                    bottom: top + SAMPLE_TYPE.size,
                };
                return { ...box, text: word, confidence };
            }),
        ),
    );
    return { source: confidence === 1 ? "text" : "ocr", height: 1294, words };
}
