import { monthlyHomeCosts, type PaymentParts, paymentParts } from "../programs/housing";
import type { PaymentInputs } from "./inputs";
import { monthlyPmi } from "../programs/insurance";
import { toCents, toDollars } from "../money/cents";
import { amortize, levelPayment, sumOf } from "../schedules/schedule";

export interface PaymentResult extends PaymentParts {
    totalInterest: number;
}

export function calculatePayment(inputs: PaymentInputs): PaymentResult {
    const { rate, homeValue } = inputs;
    const principal = toCents(inputs.amount);
    const months = inputs.years * 12;
    const premium =
        homeValue === undefined
            ? 0
            : monthlyPmi(principal, toCents(homeValue), inputs.mortgageInsuranceRate);
    return {
        ...paymentParts(levelPayment(principal, rate, months), premium, monthlyHomeCosts(inputs)),
        totalInterest: toDollars(sumOf(amortize({ principal, rate, months }).interest)),
    };
}
