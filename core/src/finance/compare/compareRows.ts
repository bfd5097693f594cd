import { formatPercent } from "../../text/amounts";
import type { ComparedLoan, CompareResult, Refinancing } from "./comparison";
import { countOf, formatMonths, formatToTheCent, formatWholeDollars } from "../money/format";
import { PAYMENT_PARTS } from "../programs/housing";
import type { CompareInputs } from "../calculators/inputs";
import { changesToday } from "./refinancing";
import { COST_PARTS } from "./saving";
import { allowedOf } from "./tradeOff";

export interface Cell {
    text: string;
    isBest: boolean;
}

export interface Row {
    label: string;
    /** The label in everyday words. */
    hint?: string;
    /** The figure that its section is about. */
    isMain?: boolean;
    cells: Cell[];
}

export interface Section {
    title: string;
    rows: Row[];
}

interface RowRule extends Omit<Row, "cells"> {
    value: (loan: ComparedLoan) => number;
    format?: (value: number) => string;
    best?: "lowest" | "highest";
    /** A difference below this is a tie. */
    tiesWithin?: number;
    /** Left out when it would be zero for every loan. */
    optional?: boolean;
}

/** Marks the best figure among loans that keep their program's rules, unless they all tie. */
function bestOf(loans: ComparedLoan[], { value, best, tiesWithin = 0.0005 }: RowRule): boolean[] {
    const allowed = allowedOf(loans);
    const winner = (best === "lowest" ? Math.min : Math.max)(...allowed.map(value));
    const winners = allowed.filter((loan) => Math.abs(value(loan) - winner) < tiesWithin);
    return loans.map((loan) => !!best && winners.length < allowed.length && winners.includes(loan));
}

function paymentRules(hasArm: boolean): RowRule[] {
    const armRules: RowRule[] = [
        {
            label: "Expected after year 5",
            hint: "Principal and interest, if the ARM's index stays as it is",
            value: (loan) => loan.expectedPrincipalAndInterest,
            best: "lowest",
        },
        {
            label: "Worst case after year 5",
            hint: "Principal and interest, if the ARM rises as far as it may",
            value: (loan) => loan.worstPrincipalAndInterest,
            best: "lowest",
        },
    ];
    return [
        { label: "Monthly payment", isMain: true, value: ({ total }) => total, best: "lowest" },
        ...PAYMENT_PARTS.map(({ part, label }): RowRule => ({
            label,
            value: (loan) => loan[part],
            best: "lowest",
            optional: true,
        })),
        ...(hasArm ? armRules : []),
    ];
}

function closingRules(isPurchase: boolean, credits = 0): RowRule[] {
    return [
        {
            label: isPurchase ? "Cash to close" : "Closing costs",
            hint: isPurchase
                ? `Down payment and closing costs${credits ? ", less credits" : ""}`
                : "Apart from any cash out or debts paid off",
            isMain: true,
            value: (loan) => loan.cashToClose,
            // FHA's odd cents should not lose it the row.
            tiesWithin: 1,
            best: "lowest",
        },
        { label: isPurchase ? "Down payment" : "Equity", value: (loan) => loan.downPayment },
        {
            label: isPurchase ? "Earnest money and credits" : "Credits and adjustments",
            hint: isPurchase ? undefined : "Counted in the cash in hand",
            value: () => credits,
            optional: true,
        },
        { label: "Points", value: (loan) => loan.pointsCost, best: "lowest", optional: true },
        {
            label: "Loan amount",
            hint: "With any program fee",
            value: (loan) => loan.loanAmount,
            best: "lowest",
        },
        { label: "Program fee", value: (loan) => loan.upfrontFee, best: "lowest", optional: true },
    ];
}

function costRules(span: string): RowRule[] {
    return [
        {
            label: `Cost over ${span}`,
            hint: "Interest, mortgage insurance and fees",
            isMain: true,
            value: (loan) => loan.horizonCost,
            best: "lowest",
        },
        ...COST_PARTS.map(({ part, label }): RowRule => ({
            label: `${label} over ${span}`,
            value: ({ costParts }) => costParts[part],
            best: "lowest",
            optional: true,
        })),
        {
            label: `Equity after ${span}`,
            hint: "What you own, at today's price",
            value: (loan) => loan.horizonEquity,
            best: "highest",
        },
        {
            label: "Interest rate",
            value: ({ rate }) => rate,
            format: (rate) => formatPercent(rate),
            best: "lowest",
        },
        {
            label: "APR",
            hint: "The rate with fees and mortgage insurance",
            value: ({ apr }) => apr,
            format: (apr) => `${apr.toFixed(3)}%`,
            best: "lowest",
        },
        {
            label: "Mortgage insurance ends after",
            value: (loan) => loan.mortgageInsuranceMonths,
            format: (months) => (months === 0 ? "None" : formatMonths(months, "short")),
            best: "lowest",
            optional: true,
        },
        {
            label: "Mortgage insurance in all",
            value: (loan) => loan.mortgageInsuranceTotal,
            best: "lowest",
            optional: true,
        },
        { label: "Lifetime interest", value: (loan) => loan.totalInterest, best: "lowest" },
    ];
}

function refinancingRules(
    { monthlyChange, lifetimeChange, debtInterestNow }: Refinancing,
    formatSum: (dollars: number) => string,
): RowRule[] {
    const of = (figure: keyof Refinancing) => (loan: ComparedLoan) => loan.refinancing![figure]!;
    const signed = (format: typeof formatSum) => (dollars: number) =>
        `${dollars > 0 ? "+" : ""}${format(dollars)}`;
    const asTheyStand =
        debtInterestNow === null ? "" : `, against ${formatWholeDollars(debtInterestNow)} if kept`;
    const rules: (RowRule | false)[] = [
        monthlyChange !== null && {
            label: "Change in monthly payments",
            hint: "The new loan's, less the mortgage and debts that it pays off",
            isMain: true,
            value: of("monthlyChange"),
            format: signed(formatToTheCent),
            best: "lowest",
        },
        {
            label: "Cash in hand",
            hint: "After debts and closing costs. Below zero, you bring it",
            isMain: true,
            value: of("cashInHand"),
        },
        lifetimeChange !== null && {
            label: "Change in lifetime cost",
            hint: "Interest, insurance and fees to the last payment",
            isMain: true,
            value: of("lifetimeChange"),
            format: signed(formatWholeDollars),
            best: "lowest",
        },
        {
            label: "Interest on the debts",
            hint: `Inside the new loan${asTheyStand}`,
            value: of("debtInterest"),
            format: formatWholeDollars,
            best: "lowest",
            optional: true,
        },
    ];
    return rules.filter((rule) => rule !== false);
}

/** The comparison as a table, for the screen and the PDF alike. Payments always show cents. */
export function compareSections(
    { purpose, credits }: Pick<CompareInputs, "purpose" | "credits">,
    { options: loans, horizonYears }: CompareResult,
    formatSum = formatToTheCent,
): Section[] {
    const section = (title: string, rules: RowRule[], formatMoney = formatSum): Section => ({
        title,
        rows: rules
            .filter(({ optional, value }) => !optional || loans.some((loan) => value(loan) !== 0))
            .map((rule) => {
                const { label, hint, isMain, value, format = formatMoney } = rule;
                const best = bestOf(loans, rule);
                const cells = loans.map((loan, index) => ({
                    text: format(value(loan)),
                    isBest: best[index],
                }));
                return { label, hint, isMain, cells };
            }),
    });
    const today = changesToday(loans) && refinancingRules(loans[0].refinancing!, formatSum);
    return [
        section(
            "Each month",
            paymentRules(loans.some(({ program }) => program === "arm5_6")),
            formatToTheCent,
        ),
        section(
            purpose === "refinance" ? "Cost to close" : "At closing",
            closingRules(purpose !== "refinance", credits),
        ),
        section("Over time", costRules(countOf(horizonYears, "year"))),
        ...(today ? [section("Against today", today)] : []),
    ];
}
