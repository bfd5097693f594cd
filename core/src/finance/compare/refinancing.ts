import { sentence } from "../../text/sentences";
import type { Payoff } from "../calculators/inputs";
import { type Cents, toCents, toDollars } from "../money/cents";
import { countOf, formatWholeDollars } from "../money/format";
import { programYears } from "../programs/programs";
import type { Home, Quote } from "../programs/quote";
import { cashOutOf } from "../programs/rules";
import { annualPercentageRate } from "../schedules/apr";
import type { ComparedLoan, CompareResult, Refinancing } from "./comparison";
import { allowedOf, lowest, titleOf } from "./tradeOff";

export const TODAY_LEAVES_OUT =
    "Tax and home insurance stay as they are, and any mortgage insurance paid now is left out. The monthly change needs your present payment, and the lifetime cost needs the rate of everything that is paid off.";

type Owed = Pick<Payoff, "balance" | "rate"> & { payment?: number };

/** The interest still due at a level payment. Null without the payment or the rate; Infinity if it is never paid off. */
export function interestLeft({ balance, payment, rate }: Owed): Cents | null {
    if (balance === 0 || rate === 0) return 0;
    if (payment === undefined || rate === undefined) return null;
    const [owed, paid, monthly] = [toCents(balance), toCents(payment), rate / 1200];
    if (paid <= owed * monthly) return Infinity;
    const growth = Math.log1p(monthly);
    const whole = Math.floor(-Math.log1p((-owed * monthly) / paid) / growth);
    const rest = owed - (paid / monthly - owed) * Math.expm1(whole * growth);
    return Math.round(whole * paid + rest * (1 + monthly)) - owed;
}

/** The rate at which so many payments clear a debt, if they can. */
export function rateOf({ balance, payment }: Payoff, paymentsLeft: number): number | undefined {
    if (payment * paymentsLeft < balance || balance <= 0) return undefined;
    const payments = [{ amount: toCents(payment), count: paymentsLeft }];
    return annualPercentageRate(toCents(balance), payments);
}

function interestLeftOnAll(debts: Owed[]): Cents | null {
    const each = debts.map(interestLeft);
    return each.includes(null) ? null : (each as Cents[]).reduce((sum, due) => sum + due, 0);
}

export function totalOf(debts: readonly Payoff[], figure: "balance" | "payment"): Cents {
    return debts.reduce((sum, debt) => sum + toCents(debt[figure]), 0);
}

export function refinancingOf(home: Home, loan: Quote): Refinancing | undefined {
    const { purpose, currentLoan, payoffs = [], credits = 0 } = home;
    if (purpose !== "refinance" || !currentLoan) return undefined;
    const cashOut = cashOutOf(home, loan.baseLoan);
    const debts = totalOf(payoffs, "balance");
    const payment = toCents(loan.principalAndInterest + loan.mortgageInsurance);
    const financedFee = loan.loanAmount - loan.baseLoan;
    const cost = toCents(
        loan.totalInterest + loan.mortgageInsuranceTotal + financedFee + loan.cashToClose,
    );
    const [dueOnAll, dueOnDebts] = [[currentLoan, ...payoffs], payoffs].map(interestLeftOnAll);
    const debtShare = Math.min(debts / toCents(loan.loanAmount), 1);
    return {
        cashOut,
        cashInHand: toDollars(toCents(cashOut - loan.cashToClose + credits) - debts),
        monthlyChange:
            currentLoan.payment === undefined
                ? null
                : toDollars(payment - toCents(currentLoan.payment) - totalOf(payoffs, "payment")),
        lifetimeChange: dueOnAll === null ? null : toDollars(cost - dueOnAll),
        debtInterest: toDollars(toCents(loan.totalInterest * debtShare)),
        debtInterestNow: dueOnDebts === null ? null : toDollars(dueOnDebts),
    };
}

/** Whether there is more to tell of a refinance than its closing costs. */
export function changesToday(loans: ComparedLoan[]): boolean {
    return loans.some(
        ({ refinancing: it }) =>
            it && (it.monthlyChange !== null || it.cashOut !== 0 || it.debtInterest > 0),
    );
}

function describeChanges(loan: ComparedLoan, changes: Refinancing): string {
    const { monthlyChange: monthly, lifetimeChange: lifetime, cashInHand } = changes;
    const size = (dollars: number): string => formatWholeDollars(Math.abs(dollars));
    const cash =
        cashInHand < 0
            ? `needs ${size(cashInHand)} from you at closing`
            : `leaves you ${size(cashInHand)} in hand`;
    if (monthly === null) return `${titleOf(loan)} ${cash}`;
    const lead = `${titleOf(loan)} ${monthly > 0 ? "raises" : "lowers"} your payments by ${size(monthly)} a month and ${cash}`;
    if (lifetime === null) return lead;
    const turn = lifetime > 0 === monthly > 0 ? "and" : "but";
    return `${lead}, ${turn} over its life it costs ${size(lifetime)} ${lifetime > 0 ? "more" : "less"} than what you have now`;
}

function describeDebts({ program }: ComparedLoan, changes: Refinancing): string {
    const { debtInterest, debtInterestNow } = changes;
    const against =
        debtInterestNow === null
            ? "which may be far more than they cost now"
            : `against ${formatWholeDollars(debtInterestNow)} as they stand`;
    return `spread over ${countOf(programYears(program), "year")}, the debts cost ${formatWholeDollars(debtInterest)} in interest, ${against}, and your home then secures them`;
}

export interface RefinanceAdvice {
    text: string;
    /** It costs more in the end, or stretches debts that may. */
    isWarning: boolean;
}

/** What a refinance changes, told of the loan with the lowest payment, since that is the one that tempts. */
export function describeRefinancing({ options }: CompareResult): RefinanceAdvice | null {
    const loans = allowedOf(options);
    if (!changesToday(loans)) return null;
    const loan = lowest(loans, "total");
    const changes = loan.refinancing!;
    const { lifetimeChange, debtInterest, debtInterestNow } = changes;
    const told = [describeChanges(loan, changes), debtInterest > 0 && describeDebts(loan, changes)];
    return {
        text: told.flatMap((each) => (each ? sentence(each) : [])).join(" "),
        isWarning: (lifetimeChange ?? 0) > 0 || debtInterest > (debtInterestNow ?? 0),
    };
}
