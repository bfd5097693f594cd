import type { Program } from "../../loan/kinds";
import { formatPercent } from "../../text/amounts";
import type { CompareInputs, CompareOption, Printed } from "../calculators/inputs";
import { type Cents, formatDollars, less, toCents, toDollars } from "../money/cents";
import { formatToTheCent } from "../money/format";
import { monthlyPercentOf, shareOf } from "../money/rounding";
import { highestPassing } from "../money/search";
import { familyOf, programYears } from "../programs/programs";
import type { Home, Quote } from "../programs/quote";
import { finance } from "../programs/terms";
import { levelPayment } from "../schedules/schedule";
import type { Section } from "./compareRows";
import type { CompareResult } from "./comparison";

export const NOT_WORKED_OUT =
    "This kind of loan can't be worked out here, so it shows its printed figures and isn't ranked.";

export const PRINTED_LEAVES_OUT =
    "A lender's estimate shows what it prints, and the other loans what is worked out for them. Closing costs include taxes, insurance and title, which each lender only guesses at, so the ranking counts just what the lender sets: the rate, points, origination charges, credits and mortgage insurance.";

/** How many cents a first payment is from the one that its rate gives. No months is interest only. */
export function centsOff(amount: number, rate: number, payment: number, months: number): Cents {
    const loan = toCents(amount);
    const due = months ? levelPayment(loan, rate, months) : monthlyPercentOf(loan, rate);
    const off = Math.abs(due - toCents(payment));
    // A form may drop the cents.
    return Number.isInteger(payment) && off < 100 ? Math.min(off, 1) : off;
}

/** A lender may round the last cent the other way. */
export function paymentFollows(printed: Printed, program: Program): boolean {
    const { loanAmount, rate, principalAndInterest: payment } = printed;
    if (loanAmount === undefined || rate === undefined || payment === undefined) return true;
    return centsOff(loanAmount, rate, payment, programYears(program) * 12) <= 1;
}

type Choice = Pick<CompareOption, "program" | "vaUse">;

/** The printed amount includes a program's financed fee. This is the loan before it. */
export function baseOfPrinted(
    loanAmount: number,
    choice: Choice,
    { price, purpose }: Pick<Home, "price" | "purpose">,
): number {
    if (familyOf(choice.program) === "conventional") return loanAmount;
    const fits = (dollars: number): boolean => {
        const down = toCents(less(price, dollars));
        const { note } = finance({ ...choice, rate: 0, price: toCents(price), down, purpose });
        return note.principal < toCents(loanAmount) + 100;
    };
    return highestPassing(1, Math.floor(Math.min(loanAmount, price)), fits);
}

/** The column for an estimate, apart from its size. Points and mortgage insurance become shares, so that they follow that. */
export function optionOfPrinted(
    printed: Printed & Required<Pick<Printed, "loanAmount" | "rate">>,
    choice: Choice,
): Omit<CompareOption, "downPayment"> {
    const { loanAmount, rate, originationCharges = 0, mortgageInsurance } = printed;
    const share = (dollars: number): number => Math.floor((dollars / loanAmount) * 1e9) / 1e7;
    const points = share(printed.points ?? 0);
    const hasPmi = familyOf(choice.program) === "conventional" && mortgageInsurance !== undefined;
    return {
        ...{ ...choice, printed, rate, points, lenderCredits: printed.lenderCredits },
        lenderFees: Math.max(less(originationCharges, shareOf(loanAmount, points)), 0),
        ...(hasPmi && { mortgageInsuranceRate: share(mortgageInsurance * 12) }),
    };
}

/** Whether it is worked out for the amount that its lender quoted, to within a fee's rounding. */
export function isAsPrinted({ printed }: CompareOption, { loanAmount }: Quote): boolean {
    return Math.abs((printed?.loanAmount ?? Infinity) - loanAmount) < 2;
}

/** Where the column and its estimate part ways. */
export function printedCautions(option: CompareOption, quote: Quote): string[] {
    const { printed, program } = option;
    if (!printed) return [];
    const isInsuranceOff =
        printed.mortgageInsurance !== undefined &&
        Math.abs(printed.mortgageInsurance - quote.mortgageInsurance) > 1;
    const cautions = [
        !isAsPrinted(option, quote) &&
            `It is worked out for a loan of ${formatDollars(quote.loanAmount)}. The estimate is for ${formatDollars(printed.loanAmount ?? 0)}, and the lender may price another amount differently.`,
        isAsPrinted(option, quote) &&
            isInsuranceOff &&
            `Its estimate has ${formatDollars(printed.mortgageInsurance!)} a month of mortgage insurance, where the program's rules give ${formatDollars(quote.mortgageInsurance)} for this home.`,
        printed.mortgageInsurance === undefined &&
            quote.mortgageInsurance > 0 &&
            "Its mortgage insurance is the usual one, not the lender's.",
        program === "arm5_6" && "After year 5 it is worked out with the usual caps.",
        printed.hasPrepaymentPenalty && "It has a prepayment penalty, which its cost leaves out.",
    ];
    return cautions.filter((caution) => typeof caution === "string");
}

function asPrinted(option: CompareOption, quote: Quote): Printed {
    const { loanAmount, rate, principalAndInterest, mortgageInsurance, apr } = quote;
    const worst = quote.worstPrincipalAndInterest;
    return {
        ...{ loanAmount, rate, principalAndInterest, mortgageInsurance, apr },
        highestPayment: worst > principalAndInterest ? worst : undefined,
        originationCharges: toDollars(toCents(quote.pointsCost) + toCents(option.lenderFees ?? 0)),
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
