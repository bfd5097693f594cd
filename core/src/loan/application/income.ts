import { MAX_AMOUNT, toCents, toDollars, total } from "../../finance/money/cents";
import { twelfthOf } from "../../finance/money/rounding";
import type { PayPeriod } from "./choices";
import type { Job } from "./schema";
import type { Draft } from "./steps";

const PERIODS_A_YEAR: Record<PayPeriod, number> = {
    hour: 52,
    week: 52,
    fortnight: 26,
    half_month: 24,
    month: 12,
    year: 1,
};

/** A draft's figure, or 0 while it is blank, half typed or out of range. */
export function figure(value: unknown): number {
    return typeof value === "number" && value > 0 && value <= MAX_AMOUNT ? value : 0;
}

export function monthly(perYear: number): number {
    return toDollars(Math.sign(perYear) * twelfthOf(toCents(Math.abs(perYear))));
}

/** Dollars a month. */
export interface JobIncome {
    base: number;
    overtime: number;
    bonus: number;
    commission: number;
    total: number;
}

/** What a job pays, or paid, each month. A business's profit is its `base`, and a loss is below zero. */
export function jobIncome(job: Draft<Job>): JobIncome {
    if (job.kind === "self_employed") {
        const profit = job.profitPerYear;
        const base = monthly(figure(profit) - (typeof profit === "number" ? figure(-profit) : 0));
        return { base, overtime: 0, bonus: 0, commission: 0, total: base };
    }
    const hours = job.payPeriod === "hour" ? figure(job.hoursPerWeek) : 1;
    const periods = job.payPeriod ? PERIODS_A_YEAR[job.payPeriod] : 0;
    const base = monthly(figure(job.pay) * hours * periods);
    const overtime = monthly(figure(job.overtimePerYear));
    const bonus = monthly(figure(job.bonusPerYear));
    const commission = monthly(figure(job.commissionPerYear));
    return { base, overtime, bonus, commission, total: total([base, overtime, bonus, commission]) };
}

export function isCurrentJob(job: Draft<Job>): boolean {
    return job.until === null || job.until === undefined;
}
