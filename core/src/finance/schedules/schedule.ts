import type { Cents } from "../money/cents";
import {
    divideHalfUp,
    FLOAT_ERROR,
    isNearHalf,
    monthlyPercentOf,
    scale,
    toRateUnits,
    WHOLE,
} from "../money/rounding";

/** From this payment on (the first is 1) the balance is re-amortized at this rate. */
export interface Reset {
    payment: number;
    rate: number;
}

export interface Note {
    principal: Cents;
    /** Percent a year. */
    rate: number;
    months: number;
    resets?: readonly Reset[];
}

/** One entry for each month. A balance is what is owed after that month's payment. */
export interface Schedule {
    payments: Cents[];
    interest: Cents[];
    balances: Cents[];
}

const MONTHLY_WHOLE = 12 * WHOLE;

/** `L·r / (1 − (1 + r)^−n)`, rounded half up to the cent. */
export function levelPayment(principal: Cents, rate: number, months: number): Cents {
    const units = toRateUnits(rate);
    if (units === 0) return scale(principal, 1, months);

    const monthly = units / MONTHLY_WHOLE;
    const nearly = (principal * monthly) / -Math.expm1(-months * Math.log1p(monthly));
    if (!isNearHalf(nearly)) return Math.round(nearly);

    const whole = BigInt(MONTHLY_WHOLE);
    const grown = (whole + BigInt(units)) ** BigInt(months);
    return divideHalfUp(
        BigInt(principal) * BigInt(units) * grown,
        whole * (grown - whole ** BigInt(months)),
    );
}

/** The first `count` months of a loan. The last payment of the term clears the balance. */
export function amortize(note: Note, count = note.months): Schedule {
    const { months, resets = [] } = note;
    const payments = new Array<Cents>(count);
    const interest = new Array<Cents>(count);
    const balances = new Array<Cents>(count);
    let balance = note.principal;
    let month = 0;
    // From here up a float has no fraction, so adding it rounds.
    const rounder = 2 ** 52;

    for (let period = 0; month < count; period++) {
        const rate = period === 0 ? note.rate : resets[period - 1].rate;
        const end = period < resets.length ? Math.min(resets[period].payment - 1, count) : count;
        const monthly = toRateUnits(rate) / MONTHLY_WHOLE;
        const level = levelPayment(balance, rate, months - month);
        const clearOfHalf = 0.5 - balance * monthly * FLOAT_ERROR;

        // Hermes interprets, so this loop calls nothing.
        for (; month < end; month++) {
            const nearly = balance * monthly;
            let due = nearly + rounder - rounder;
            if (nearly - due > clearOfHalf || due - nearly > clearOfHalf)
                due = monthlyPercentOf(balance, rate);
            const owed = balance + due;
            const paid = month === months - 1 || owed < level ? owed : level;
            balance = owed - paid;
            payments[month] = paid;
            interest[month] = due;
            balances[month] = balance;
        }
    }
    return { payments, interest, balances };
}

/** The sum of the months from `start` up to, but not including, `end`. */
export function sumOf(monthly: readonly Cents[], start = 0, end = monthly.length): Cents {
    let sum = 0;
    const stop = Math.min(end, monthly.length);
    for (let month = start; month < stop; month++) sum += monthly[month];
    return sum;
}
