import { budgetOf, maxPriceOf, paymentAt, type Purchase, purchaseAt } from "./afford";
import type { AffordInputs } from "../calculators/inputs";
import { MAX_AMOUNT, toCents, toDollars } from "../money/cents";
import { MAX_RATE } from "../programs/programs";
import { tidyRate } from "../money/rounding";
import { highestPassing } from "../money/search";

/** Whole dollars, any one of which would make a price fit. Null where that alone cannot. */
export interface Gap {
    overPerMonth: number;
    moreDown: number | null;
    lessDebtPerMonth: number | null;
    moreIncomePerMonth: number | null;
}

export interface PriceCheck extends Purchase {
    /** `tight` is within the lender's ratios but more than living expenses leave. */
    verdict: "fits" | "tight" | "over";
    gap: Gap | null;
}

function fits(inputs: AffordInputs, price: number): boolean {
    const budget = budgetOf(inputs).payment;
    return budget > 0 && toCents(paymentAt(inputs, price).total) <= budget;
}

function gapTo(inputs: AffordInputs, { price, payment }: Purchase): Gap {
    const { incomePerMonth, debtsPerMonth = 0, downPayment = 0 } = inputs;
    const least = (most: number, change: (by: number) => Partial<AffordInputs>): number | null => {
        const short = highestPassing(1, most, (by) => !fits({ ...inputs, ...change(by) }, price));
        return short < most ? short + 1 : null;
    };
    return {
        overPerMonth: toDollars(toCents(payment.total) - Math.max(budgetOf(inputs).payment, 0)),
        moreDown: least(Math.floor(price - downPayment), (by) => ({
            downPayment: downPayment + by,
        })),
        lessDebtPerMonth: least(Math.floor(debtsPerMonth), (by) => ({
            debtsPerMonth: debtsPerMonth - by,
        })),
        moreIncomePerMonth: least(MAX_AMOUNT, (by) => ({ incomePerMonth: incomePerMonth + by })),
    };
}

export function checkPrice(inputs: AffordInputs, price: number): PriceCheck {
    const purchase = purchaseAt(inputs, price);
    if (!fits(inputs, price)) return { ...purchase, verdict: "over", gap: gapTo(inputs, purchase) };
    return { ...purchase, verdict: (purchase.leftPerMonth ?? 0) < 0 ? "tight" : "fits", gap: null };
}

export interface Lever {
    kind: "lessDebt" | "moreDown" | "lowerRate" | "higherRate";
    /** Dollars a month of debt, dollars down, or the new rate. */
    value: number;
    priceChange: number;
}

const DEBT_STEP = 200;
const DOWN_STEP = 10_000;
const RATE_STEP = 0.5;

/** How far the maximum price moves with each change. Those that cannot be made are left out. */
export function leversOf(inputs: AffordInputs): Lever[] {
    const { debtsPerMonth = 0, downPayment = 0, rate } = inputs;
    const maxPrice = maxPriceOf(inputs);
    const lever = (kind: Lever["kind"], value: number, change: Partial<AffordInputs>): Lever => ({
        kind,
        value,
        priceChange: maxPriceOf({ ...inputs, ...change }) - maxPrice,
    });

    // With nothing affordable, a small step would show no change at all.
    const debtCut = maxPrice === 0 ? debtsPerMonth : Math.min(debtsPerMonth, DEBT_STEP);
    const [lower, higher] = [tidyRate(rate - RATE_STEP), tidyRate(rate + RATE_STEP)];
    const levers = [
        debtCut > 0 && lever("lessDebt", debtCut, { debtsPerMonth: debtsPerMonth - debtCut }),
        lever("moreDown", DOWN_STEP, { downPayment: downPayment + DOWN_STEP }),
        lower >= 0 && lever("lowerRate", lower, { rate: lower }),
        higher <= MAX_RATE && lever("higherRate", higher, { rate: higher }),
    ].filter((each) => each !== false);
    return maxPrice === 0 ? levers.filter(({ priceChange }) => priceChange > 0) : levers;
}
