import type { Program, Purpose } from "../../loan/kinds";
import { armQualifyingRate } from "../schedules/arm";
import { type HomeCosts, monthlyHomeCosts, type PaymentParts, paymentParts } from "./housing";
import { firstPremium } from "./insurance";
import { toCents, toDollars } from "../money/cents";
import { programYears, type VaUse } from "./programs";
import type { RateSheet } from "./rateSheet";
import { monthlyPercentOf } from "../money/rounding";
import { levelPayment } from "../schedules/schedule";
import { finance, type Terms } from "./terms";

/** Dollars. In a refinance `price` is the home's value and `downPayment` the equity left in it. */
export interface EstimateInputs extends HomeCosts {
    program: Program;
    purpose?: Purpose;
    creditScore?: number;
    price: number;
    downPayment: number;
    /** The sheet's if left out, as are tax and insurance. */
    rate?: number;
    mortgageInsuranceRate?: number;
    vaUse?: VaUse;
}

/** Dollars; the payment is the first month's. */
export interface LoanEstimate extends PaymentParts {
    rate: number;
    years: number;
    baseLoan: number;
    upfrontFee: number;
    /** The base loan with the financed fee. */
    loanAmount: number;
    /** The payment that debt ratios use: `total`, except that an ARM qualifies at a higher rate. */
    qualifyingPayment: number;
}

export function estimateLoan(inputs: EstimateInputs, sheet: RateSheet): LoanEstimate {
    const { program, rate = sheet.rates[program] } = inputs;
    const terms: Terms = {
        program,
        rate,
        price: toCents(inputs.price),
        down: toCents(inputs.downPayment),
        purpose: inputs.purpose,
        creditScore: inputs.creditScore,
        mortgageInsuranceRate: inputs.mortgageInsuranceRate,
        vaUse: inputs.vaUse,
    };
    const { baseLoan, upfrontFee, note } = finance(terms);
    const costs = monthlyHomeCosts({
        taxPerYear: inputs.taxPerYear,
        insurancePerYear: inputs.insurancePerYear ?? sheet.insurancePerYear,
        hoaPerMonth: inputs.hoaPerMonth,
    });
    if (inputs.taxPerYear === undefined) costs.tax = monthlyPercentOf(terms.price, sheet.taxRate);

    const premium = firstPremium(terms, note);
    const paymentAt = (percent: number): PaymentParts =>
        paymentParts(levelPayment(note.principal, percent, note.months), premium, costs);
    const payment = paymentAt(rate);
    return {
        rate,
        years: programYears(program),
        baseLoan: toDollars(baseLoan),
        upfrontFee: toDollars(upfrontFee),
        loanAmount: toDollars(note.principal),
        qualifyingPayment:
            program === "arm5_6"
                ? paymentAt(armQualifyingRate(rate, sheet.armIndex, sheet.armMargin)).total
                : payment.total,
        ...payment,
    };
}
