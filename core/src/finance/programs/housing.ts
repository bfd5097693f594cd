import { type Cents, toCents, toDollars } from "../money/cents";
import { twelfthOf } from "../money/rounding";

/** A month's house payment. */
export interface PaymentParts {
    principalAndInterest: number;
    mortgageInsurance: number;
    tax: number;
    insurance: number;
    hoa: number;
    total: number;
}

export const PAYMENT_PARTS = [
    { part: "principalAndInterest", label: "Principal and interest" },
    { part: "mortgageInsurance", label: "Mortgage insurance" },
    { part: "tax", label: "Property tax" },
    { part: "insurance", label: "Home insurance" },
    { part: "hoa", label: "HOA dues" },
] as const;

/** What a home costs beside its loan, in dollars. */
export interface HomeCosts {
    taxPerYear?: number;
    insurancePerYear?: number;
    hoaPerMonth?: number;
}

export interface MonthlyHomeCosts {
    tax: Cents;
    insurance: Cents;
    hoa: Cents;
}

export function monthlyHomeCosts(costs: HomeCosts): MonthlyHomeCosts {
    return {
        tax: twelfthOf(toCents(costs.taxPerYear ?? 0)),
        insurance: twelfthOf(toCents(costs.insurancePerYear ?? 0)),
        hoa: toCents(costs.hoaPerMonth ?? 0),
    };
}

/** Adds up a payment. It takes cents and gives dollars. */
export function paymentParts(
    principalAndInterest: Cents,
    mortgageInsurance: Cents,
    { tax, insurance, hoa }: MonthlyHomeCosts,
): PaymentParts {
    return {
        principalAndInterest: toDollars(principalAndInterest),
        mortgageInsurance: toDollars(mortgageInsurance),
        tax: toDollars(tax),
        insurance: toDollars(insurance),
        hoa: toDollars(hoa),
        total: toDollars(principalAndInterest + mortgageInsurance + tax + insurance + hoa),
    };
}
