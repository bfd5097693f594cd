import { formatPercent } from "../../text/amounts";
import { type Day, daysBetween, firstOfNextMonth, formatDay } from "../../time/days";
import type { CompareOption } from "../calculators/inputs";
import {
    type Cents,
    formatCents,
    formatDollars,
    less,
    toCents,
    toDollars,
    total,
} from "../money/cents";
import { countOf } from "../money/format";
import { scale, toRateUnits, twelfthOf, WHOLE } from "../money/rounding";
import { PAYMENT_PARTS } from "../programs/housing";
import { monthlyPmi } from "../programs/insurance";
import { familyOf, FIGURES } from "../programs/programs";
import { amountFinanced, type Home, project, type Quote, quoteOf } from "../programs/quote";
import {
    type Basis,
    type Cost,
    type Fee,
    type Figures,
    type Line,
    type LoanTerms,
    type OwnCosts,
    ownCostsSchema,
} from "./schema";
import { FEE_SECTIONS, isCost } from "./sections";

/** Half a month, until there is a closing date. */
const USUAL_PREPAID_DAYS = 15;

const UPFRONT_FEES: Record<string, string> = {
    fha: "FHA upfront premium",
    va: "VA funding fee",
    usda: "USDA guarantee fee",
};

export function sumOfLines(lines: { amount: number }[]): number {
    return total(lines.map(({ amount }) => amount));
}

/** From the day of funding to the month's end. A year has 360 days, and a day's is rounded first. */
export function prepaidInterest(
    loan: Cents,
    rate: number,
    fundingDate: Day | null,
): { perDay: Cents; days: number } {
    const perDay = scale(loan, toRateUnits(rate), 360 * WHOLE);
    if (!fundingDate) return { perDay, days: USUAL_PREPAID_DAYS };
    return { perDay, days: daysBetween(fundingDate, firstOfNextMonth(fundingDate)) };
}

export function needsPmi({ program, amount, price }: Basis): boolean {
    return familyOf(program) === "conventional" && monthlyPmi(toCents(amount), toCents(price)) > 0;
}

/** The loan as Compare takes it. Its payment and APR are worked out from the same. */
export function asCompared(terms: LoanTerms, basis: Basis): { home: Home; option: CompareOption } {
    const { taxPerYear, insurancePerYear, hoaPerMonth, rate, points, lenderCredits } = terms;
    const { purpose, price, program, vaUse } = basis;
    return {
        home: { purpose, price, taxPerYear, insurancePerYear, hoaPerMonth },
        option: {
            ...{ program, rate, points, lenderCredits, vaUse },
            downPayment: less(price, basis.amount),
            lenderFees: sumOfLines(terms.fees.filter(({ section }) => section === "origination")),
            mortgageInsuranceRate: terms.mortgageInsuranceRate ?? FIGURES.pmi.defaultRate,
            armIndex: terms.armIndex,
            armMargin: terms.armMargin,
        },
    };
}

/** An officer's line cannot take the id of one that is worked out. */
function lineOf({ id, name, amount, paidBefore }: Fee): Line {
    return { id: `fee:${id}`, label: name, amount, ...(paidBefore && { detail: "Already paid" }) };
}

function monthsAhead(terms: LoanTerms): Cost[] {
    const bills = [
        ["Insurance", "Home insurance", terms.insurancePerYear],
        ["Tax", "Property tax", terms.taxPerYear],
    ] as const;
    return bills.flatMap(([bill, label, perYear]) =>
        (["prepaid", "escrow"] as const).map((section) => {
            const [months, year] = [terms[`${section}${bill}Months`], toCents(perYear)];
            const cents = section === "escrow" ? twelfthOf(year) * months : scale(year, months, 12);
            const detail = countOf(months, "month");
            return { id: section + bill, section, label, amount: toDollars(cents), detail };
        }),
    );
}

function costsOf(terms: LoanTerms, { fundingDate, program }: Basis, quote: Quote): Cost[] {
    const { perDay, days } = prepaidInterest(toCents(quote.loanAmount), terms.rate, fundingDate);
    const from = fundingDate ? ` from ${formatDay(fundingDate)}` : ", until closing has a date";
    const all: Cost[] = [
        {
            ...{ id: "points", section: "origination", label: "Points" },
            amount: quote.pointsCost,
            detail: `${formatPercent(terms.points)} of the loan`,
        },
        {
            ...{ id: "upfrontFee", section: "required", label: UPFRONT_FEES[program] },
            amount: quote.upfrontFee,
        },
        {
            ...{ id: "interest", section: "prepaid", label: "Prepaid interest" },
            amount: toDollars(perDay * days),
            detail: `${formatCents(perDay, "always")} a day for ${countOf(days, "day")}${from}`,
        },
        ...monthsAhead(terms),
        ...terms.fees.flatMap((fee) => {
            const { section, ownProvider } = fee;
            return isCost(section) ? { ...lineOf(fee), section, ownProvider } : [];
        }),
    ];
    return FEE_SECTIONS.flatMap((section) =>
        all.filter((cost) => cost.section === section && cost.amount !== 0),
    );
}

/** A seller's credit pays only closing costs, and no more than the program allows. */
function sellerCreditLine({ sellerCredit, sellerCreditCap }: Basis, closingCosts: number): Line {
    const usable = Math.min(sellerCredit, sellerCreditCap, closingCosts);
    const limit = usable === sellerCreditCap ? "the program allows" : "the closing costs come to";
    return {
        ...{ id: "sellerCredit", label: "Seller's credit", amount: -usable },
        ...(usable < sellerCredit && {
            detail: `${formatDollars(sellerCredit)} was agreed, but this is all that ${limit}`,
        }),
    };
}

function paidBefore({ fees }: LoanTerms): number {
    return sumOfLines(fees.filter((fee) => fee.paidBefore && isCost(fee.section)));
}

function cashLinesOf(terms: LoanTerms, basis: Basis, quote: Quote, closingCosts: number): Line[] {
    const minus = (id: string, label: string, amount: number): Line => ({
        ...{ id, label },
        amount: -amount,
    });
    const isPurchase = basis.purpose === "purchase";
    const lines = [
        isPurchase
            ? { id: "down", label: "Down payment", amount: quote.downPayment }
            : minus("loan", "The new loan", quote.loanAmount),
        ...basis.payoffs.map(({ id, name, balance }) => {
            const exact = terms.payoffs.find((payoff) => payoff.id === id)?.amount;
            return {
                ...{ id: `payoff:${id}`, label: `Paying off ${name}`, amount: exact ?? balance },
                ...(exact === undefined && { detail: "The balance, until the exact figure is in" }),
            };
        }),
        { id: "costs", label: "Closing costs", amount: closingCosts },
        minus(
            "financed",
            "Fee added to the loan",
            isPurchase ? less(quote.loanAmount, quote.baseLoan) : 0,
        ),
        minus("paid", "Costs already paid", paidBefore(terms)),
        minus("secondLoan", "From the second loan", basis.secondLoan),
        minus("earnestMoney", "Earnest money", basis.earnestMoney),
        sellerCreditLine(basis, closingCosts),
        ...terms.fees
            .filter(({ section }) => !isCost(section))
            .map((fee) => ({
                ...lineOf({ ...fee, paidBefore: false }),
                amount: fee.section === "credit" ? -fee.amount : fee.amount,
            })),
    ];
    return lines.filter(({ amount }) => amount !== 0);
}

/** The payment and the cash to close, line by line. Each list adds up to its total, to the cent. */
export function figuresOf(terms: LoanTerms, basis: Basis): Figures {
    const { home, option } = asCompared(terms, basis);
    const loan = project(home, option);
    const quote = quoteOf(home, option, loan);
    const costs = costsOf(terms, basis, quote);
    // Credits can cancel closing costs, but never pay for the down payment.
    const lenderCredits = Math.min(terms.lenderCredits, Math.max(sumOfLines(costs), 0));
    const closingCosts = less(sumOfLines(costs), lenderCredits);
    const cashLines = cashLinesOf(terms, basis, quote, closingCosts);
    return {
        program: basis.program,
        rate: terms.rate,
        points: terms.points,
        apr: amountFinanced(loan, option) > 0 ? quote.apr : null,
        loanAmount: quote.loanAmount,
        payment: quote.total,
        paymentLines: PAYMENT_PARTS.map(({ part, label }) => ({
            ...{ id: part, label },
            amount: quote[part],
        })).filter(({ amount }) => amount !== 0),
        mortgageInsuranceMonths: quote.mortgageInsuranceMonths,
        worstPayment: basis.program === "arm5_6" ? quote.worstPrincipalAndInterest : null,
        ...{ costs, lenderCredits, closingCosts, cashLines },
        cashToClose: sumOfLines(cashLines),
    };
}

/**
 * What Compare needs besides, to give this loan the same cash as its figures do. `owed` is what
 * Compare has a refinance pay off.
 */
export function comparedCosts(
    terms: LoanTerms,
    basis: Basis,
    owed: number,
): Required<Pick<Home, "closingCosts" | "credits">> {
    const { costs, cashToClose } = figuresOf(terms, basis);
    const shared = costs.filter(
        ({ id, section }) => section !== "origination" && id !== "upfrontFee",
    );
    const closingCosts = Math.max(sumOfLines(shared), 0);
    const { home, option } = asCompared(terms, basis);
    const quote = quoteOf({ ...home, closingCosts }, option, project(home, option));
    const cashOut = basis.purpose === "refinance" ? less(basis.amount, owed) : 0;
    return { closingCosts, credits: total([quote.cashToClose, -cashOut, -cashToClose]) };
}

/** The cash lines from the borrower's side when they receive cash: the loan, less what it pays. */
export function cashBackLines({ cashLines }: Figures): Line[] {
    return cashLines.map((line) => ({ ...line, amount: -line.amount }));
}

/** Its closing costs are those still to be paid in cash. */
export function ownCostsOf(terms: LoanTerms, basis: Basis): OwnCosts {
    const { program, loanAmount, closingCosts: all } = figuresOf(terms, basis);
    const { mortgageInsuranceRate = FIGURES.pmi.defaultRate } = terms;
    const closingCosts = Math.max(total([all, basis.amount, -loanAmount, -paidBefore(terms)]), 0);
    return ownCostsSchema.parse({ ...terms, mortgageInsuranceRate, program, closingCosts });
}
