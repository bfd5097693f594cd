import { monthlyHomeCosts, type PaymentParts, paymentParts } from "../programs/housing";
import type { AffordInputs } from "../calculators/inputs";
import { monthlyPmi, typicalPmiRate } from "../programs/insurance";
import { type Cents, toCents, toDollars } from "../money/cents";
import { FIGURES, ratioOf } from "../programs/programs";
import { monthlyPercentOf, percentOf } from "../money/rounding";
import { levelPayment } from "../schedules/schedule";
import { highestPassing } from "../money/search";

/** What buying at one price means, in dollars. Ratios are percent of gross income. */
export interface Purchase {
    price: number;
    loanAmount: number;
    downPayment: number;
    closingCosts: number;
    cashToClose: number;
    payment: PaymentParts;
    housingRatio: number;
    totalRatio: number;
    /** After debts, living expenses and the house payment. Null without living expenses. */
    leftPerMonth: number | null;
}

export interface AffordResult {
    affordable: boolean;
    maxPayment: number;
    maxPrice: number;
    /** Which of the two ratios sets the maximum payment. */
    binding: "housing" | "total";
    atMaxPrice: Purchase | null;
    /** The lower price that also leaves room for living expenses. Null where they do not bind. */
    comfortablePrice: number | null;
}

export interface Budget {
    payment: Cents;
    binding: "housing" | "total";
}

/** The house payment that the two ratios allow. Debts can make it negative. */
export function budgetOf(inputs: AffordInputs): Budget {
    const { ratios } = FIGURES.guideline;
    const income = toCents(inputs.incomePerMonth);
    const housing = percentOf(income, ratios.housing);
    const total = percentOf(income, ratios.total) - toCents(inputs.debtsPerMonth ?? 0);
    return { payment: Math.min(housing, total), binding: total < housing ? "total" : "housing" };
}

function loanAt(inputs: AffordInputs, price: number): Cents {
    return Math.max(toCents(price) - toCents(inputs.downPayment ?? 0), 0);
}

export function pmiRateAt(inputs: AffordInputs, price: number): number | undefined {
    const { mortgageInsuranceRate, pmiByScore, creditScore, years, downPayment = 0 } = inputs;
    if (mortgageInsuranceRate !== undefined || !pmiByScore) return mortgageInsuranceRate;
    const program = years > FIGURES.pmi.shortTermYears ? "conventional30" : "conventional15";
    return typicalPmiRate({
        program,
        creditScore,
        price: toCents(price),
        down: toCents(downPayment),
    });
}

export function paymentAt(inputs: AffordInputs, price: number): PaymentParts {
    const loan = loanAt(inputs, price);
    return paymentParts(
        levelPayment(loan, inputs.rate, inputs.years * 12),
        monthlyPmi(loan, toCents(price), pmiRateAt(inputs, price)),
        { ...monthlyHomeCosts(inputs), tax: monthlyPercentOf(toCents(price), inputs.taxRate ?? 0) },
    );
}

/** What income leaves for a house payment after debts and living expenses. */
export function spareIncome(inputs: AffordInputs): Cents {
    const { incomePerMonth, debtsPerMonth = 0, expensesPerMonth = 0 } = inputs;
    return toCents(incomePerMonth) - toCents(debtsPerMonth) - toCents(expensesPerMonth);
}

export function purchaseAt(inputs: AffordInputs, price: number): Purchase {
    const payment = paymentAt(inputs, price);
    const loan = loanAt(inputs, price);
    const down = toCents(price) - loan;
    const closingCosts = percentOf(toCents(price), inputs.closingCostRate ?? 0);
    return {
        price,
        loanAmount: toDollars(loan),
        downPayment: toDollars(down),
        closingCosts: toDollars(closingCosts),
        cashToClose: toDollars(down + closingCosts),
        payment,
        housingRatio: ratioOf(payment.total, inputs.incomePerMonth),
        totalRatio: ratioOf(payment.total + (inputs.debtsPerMonth ?? 0), inputs.incomePerMonth),
        leftPerMonth: inputs.expensesPerMonth
            ? toDollars(spareIncome(inputs) - toCents(payment.total))
            : null,
    };
}

/** The highest whole-dollar price whose payment is within the budget; or 0. */
export function maxPriceOf(inputs: AffordInputs, budget = budgetOf(inputs).payment): number {
    if (budget <= 0) return 0;
    // No loan beyond this fits, even free of interest over the longest term.
    const ceiling = Math.ceil((inputs.downPayment ?? 0) + toDollars((budget + 1) * 360));
    return highestPassing(1, ceiling, (price) => toCents(paymentAt(inputs, price).total) <= budget);
}

export function calculateAffordability(inputs: AffordInputs): AffordResult {
    const { payment, binding } = budgetOf(inputs);
    const maxPrice = maxPriceOf(inputs, payment);
    const spare = spareIncome(inputs);
    const comfortablePrice = spare < payment ? maxPriceOf(inputs, spare) : maxPrice;
    return {
        affordable: maxPrice > 0,
        maxPayment: toDollars(Math.max(payment, 0)),
        maxPrice,
        binding,
        atMaxPrice: maxPrice > 0 ? purchaseAt(inputs, maxPrice) : null,
        comfortablePrice: comfortablePrice < maxPrice ? comfortablePrice : null,
    };
}
