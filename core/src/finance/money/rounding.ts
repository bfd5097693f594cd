import { type Cents, toCents, toDollars } from "./cents";

/** Percentages are read to nine decimals, so that each one is an exact fraction. */
const UNITS_PER_PERCENT = 1e9;

/** The number of rate units in 100%. */
export const WHOLE = 100 * UNITS_PER_PERCENT;

export function toRateUnits(percent: number): number {
    return Math.round(percent * UNITS_PER_PERCENT);
}

/** Drops the float noise from a sum of percentages: 0.1 + 0.2 gives 0.3. */
export function tidyRate(percent: number): number {
    return toRateUnits(percent) / UNITS_PER_PERCENT;
}

/** The most that a float here is out by, as a share of itself. */
export const FLOAT_ERROR = 1e-13;

/** Whether a float is so near a half that its own error could decide the rounding. */
export function isNearHalf(value: number): boolean {
    return Math.abs(value - Math.floor(value) - 0.5) < value * FLOAT_ERROR;
}

export function divideHalfUp(numerator: bigint, denominator: bigint): Cents {
    return Number((2n * numerator + denominator) / (2n * denominator));
}

/** `cents × numerator ÷ denominator`, all whole and none negative, rounded half up exactly. */
export function scale(cents: Cents, numerator: number, denominator: number): Cents {
    const nearly = (cents * numerator) / denominator;
    return isNearHalf(nearly)
        ? divideHalfUp(BigInt(cents) * BigInt(numerator), BigInt(denominator))
        : Math.round(nearly);
}

export function percentOf(cents: Cents, percent: number): Cents {
    return scale(cents, toRateUnits(percent), WHOLE);
}

/** `percentOf` in dollars. */
export function shareOf(dollars: number, percent: number): number {
    return toDollars(percentOf(toCents(dollars), percent));
}

/** A month's share of a yearly percentage. */
export function monthlyPercentOf(cents: Cents, percent: number): Cents {
    return scale(cents, toRateUnits(percent), 12 * WHOLE);
}

export function twelfthOf(cents: Cents): Cents {
    return scale(cents, 1, 12);
}

/** Whether `part` is more than `percent` of `whole`. Exact for whole and half percentages. */
export function exceedsShare(part: Cents, whole: Cents, percent: number): boolean {
    return part * 100 > whole * percent;
}
