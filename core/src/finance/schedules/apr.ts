import type { Cents } from "../money/cents";

const MOST_STEPS = 200;

/** Below this monthly rate the closed form for a run of payments cancels to noise. */
const NEARLY_FREE = 1e-7;

interface Run {
    amount: Cents;
    count: number;
}

/** Monthly payments, with equal neighbours counted once. */
export function runsOf(payments: readonly Cents[], premiums: readonly Cents[] = []): Run[] {
    const runs: Run[] = [];
    const [term, insured] = [payments.length, premiums.length];
    for (let start = 0, end = 0; start < term; start = end) {
        const amount = payments[start] + (start < insured ? premiums[start] : 0);
        do end++;
        while (end < term && payments[end] + (end < insured ? premiums[end] : 0) === amount);
        runs.push({ amount, count: end - start });
    }
    return runs;
}

/** `base ** exponent` for a whole exponent, several times faster than the operator. */
function raise(base: number, exponent: number): number {
    let result = 1;
    for (let rest = exponent, square = base; rest > 0; rest >>= 1, square *= square) {
        if (rest & 1) result *= square;
    }
    return result;
}

/**
 * The annual percentage rate by Regulation Z's actuarial method, to three decimals, with the first
 * payment a month after closing. `guess` only saves steps: give the note rate.
 */
export function annualPercentageRate(financed: Cents, runs: readonly Run[], guess = 6): number {
    let monthly = Math.max(guess / 1200, NEARLY_FREE);

    // Newton's method. The present value is convex, so from below the root it never overshoots.
    for (let steps = 0; steps < MOST_STEPS; steps++) {
        const discount = 1 / (1 + monthly);
        const perpetuity = 1 / monthly;
        let value = 0;
        let slope = 0;
        let elapsed = 0;
        let before = 1;
        for (let index = 0; index < runs.length; index++) {
            const { amount, count } = runs[index];
            const after = before * raise(discount, count);
            value += amount * (before - after);
            slope += amount * (elapsed * before - (elapsed + count) * after);
            before = after;
            elapsed += count;
        }
        value *= perpetuity;
        slope = (slope * discount + value) * perpetuity;

        const next = Math.max(monthly + (value - financed) / slope, NEARLY_FREE);
        const isSettled = Math.abs(next - monthly) <= monthly * 1e-6;
        monthly = next;
        if (isSettled) break;
    }
    return Math.round(monthly * 1_200_000) / 1000;
}
