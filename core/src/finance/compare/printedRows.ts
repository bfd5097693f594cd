import { formatPercent } from "../../text/amounts";
import type { CompareInputs, CompareOption, Printed } from "../calculators/inputs";
import { formatDollars, total } from "../money/cents";
import { formatToTheCent } from "../money/format";
import type { Quote } from "../programs/quote";
import type { Section } from "./compareRows";
import type { CompareResult } from "./comparison";

export const NOT_WORKED_OUT =
    "This kind of loan can't be worked out here, so it shows its printed figures and isn't ranked.";

export const PRINTED_LEAVES_OUT =
    "A lender's estimate shows what it prints, and the other loans what is worked out for them. Closing costs include taxes, insurance and title, which each lender only guesses at, so the ranking counts just what the lender sets: the rate, points, origination charges, credits and mortgage insurance.";

function asPrinted(option: CompareOption, quote: Quote): Printed {
    const { loanAmount, rate, principalAndInterest, mortgageInsurance, apr } = quote;
    const worst = quote.worstPrincipalAndInterest;
    return {
        ...{ loanAmount, rate, principalAndInterest, mortgageInsurance, apr },
        highestPayment: worst > principalAndInterest ? worst : undefined,
        originationCharges: total([quote.pointsCost, option.lenderFees]),
        lenderCredits: option.lenderCredits ?? 0,
    };
}

type Figure = Exclude<keyof Printed, "product" | "hasPrepaymentPenalty">;

const ROWS: [figure: Figure, label: string, hint?: string][] = [
    ["principalAndInterest", "Principal and interest", "The first payment"],
    ["highestPayment", "Highest payment", "Once it has risen, or a balloon"],
    ["mortgageInsurance", "Mortgage insurance"],
    ["loanAmount", "Loan amount"],
    ["rate", "Interest rate"],
    ["apr", "APR", "Lenders count different charges in it"],
    ["originationCharges", "Origination charges", "With points"],
    ["lenderCredits", "Lender credits"],
    ["closingCosts", "Closing costs"],
    ["cashToClose", "Cash to close", "Below zero, you receive it"],
    [
        "paidInFiveYears",
        "Paid in 5 years",
        "Principal, interest, mortgage insurance and loan costs",
    ],
];

/** Every column in a Loan Estimate's terms, with those that cannot be worked out. Null with no estimate. */
export function printedSection(
    { options, estimates = [] }: CompareInputs,
    result: CompareResult,
): (Section & { names: string[] }) | null {
    if (estimates.length === 0 && !options.some(({ printed }) => printed)) return null;
    const columns = [
        ...options.map((option, at) => option.printed ?? asPrinted(option, result.options[at])),
        ...estimates.map(({ printed }) => printed),
    ];
    const format = (figure: Figure, value?: number): string => {
        if (value === undefined) return "—";
        if (figure === "rate" || figure === "apr") return formatPercent(value);
        return figure === "principalAndInterest" ? formatToTheCent(value) : formatDollars(value);
    };
    return {
        title: "As printed",
        names: [...result.options, ...estimates].map(({ name }) => name),
        rows: ROWS.filter(([figure]) => columns.some((column) => column[figure])).map(
            ([figure, label, hint], at) => ({
                ...{ label, hint, isMain: at === 0 },
                cells: columns.map((column) => ({
                    text: format(figure, column[figure]),
                    isBest: false,
                })),
            }),
        ),
    };
}
