import type { RefinanceInputs } from "./inputs";
import { type Cents, toCents, toDollars } from "../money/cents";
import { levelPayment } from "../schedules/schedule";

export interface RefinanceResult {
    oldPayment: number;
    newPayment: number;
    /** Negative when the new payment is the higher one. */
    monthlySavings: number;
    breakEvenMonths: number | null;
    /** The three lifetime figures are null unless both terms are given. */
    oldLifetime: number | null;
    /** The new payments and the closing costs. */
    newLifetime: number | null;
    /** Positive when refinancing saves money over the life of the loans. */
    lifetimeDifference: number | null;
}

export function calculateRefinance(inputs: RefinanceInputs): RefinanceResult {
    const { balance = 0, oldMonthsLeft = 0, newYears = 0 } = inputs;
    const paymentOf = (given: number | undefined, rate = 0, months = 0): Cents =>
        given === undefined ? levelPayment(toCents(balance), rate, months) : toCents(given);

    const oldPayment = paymentOf(inputs.oldPayment, inputs.oldRate, oldMonthsLeft);
    const newPayment = paymentOf(inputs.newPayment, inputs.newRate, newYears * 12);
    const costs = toCents(inputs.closingCosts ?? 0);
    const savings = oldPayment - newPayment;

    const oldLifetime = oldPayment * oldMonthsLeft;
    const newLifetime = newPayment * newYears * 12 + costs;
    const withTerms = (cents: Cents): number | null =>
        oldMonthsLeft > 0 && newYears > 0 ? toDollars(cents) : null;
    return {
        oldPayment: toDollars(oldPayment),
        newPayment: toDollars(newPayment),
        monthlySavings: toDollars(savings),
        breakEvenMonths: savings > 0 ? Math.ceil(costs / savings) : null,
        oldLifetime: withTerms(oldLifetime),
        newLifetime: withTerms(newLifetime),
        lifetimeDifference: withTerms(oldLifetime - newLifetime),
    };
}
