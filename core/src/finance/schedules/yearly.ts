import { toDollars } from "../money/cents";
import type { Projection } from "../programs/quote";
import { sumOf } from "./schedule";

/** A month or a year of a loan, in dollars. `balance` is what is owed at its end. */
export interface Period {
    /** Counted from 1 over the whole loan. */
    number: number;
    principal: number;
    interest: number;
    mortgageInsurance: number;
    balance: number;
}

export interface LoanYear extends Period {
    months: Period[];
}

export function scheduleByYear({ schedule, premiums, note }: Projection): LoanYear[] {
    const period = (index: number, length: number): Period => {
        const [start, end] = [index * length, (index + 1) * length];
        const interest = sumOf(schedule.interest, start, end);
        return {
            number: index + 1,
            principal: toDollars(sumOf(schedule.payments, start, end) - interest),
            interest: toDollars(interest),
            mortgageInsurance: toDollars(sumOf(premiums, start, end)),
            balance: toDollars(schedule.balances[end - 1]),
        };
    };
    return Array.from({ length: note.months / 12 }, (_, year) => ({
        ...period(year, 12),
        months: Array.from({ length: 12 }, (__, month) => period(year * 12 + month, 1)),
    }));
}
