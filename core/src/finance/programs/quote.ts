import type { Program } from "../../loan/kinds";
import { annualPercentageRate, runsOf } from "../schedules/apr";
import { worstResets } from "../schedules/arm";
import { monthlyHomeCosts, type PaymentParts, paymentParts } from "./housing";
import type { CompareInputs, CompareOption } from "../calculators/inputs";
import { paymentsToLtv, premiumsOf } from "./insurance";
import { type Cents, toCents, toDollars } from "../money/cents";
import { familyOf, FIGURES } from "./programs";
import { percentOf } from "../money/rounding";
import { amortize, levelPayment, type Note, type Schedule, sumOf } from "../schedules/schedule";
import { finance, type Financing, type Terms } from "./terms";

export const DEFAULT_HORIZON_YEARS = 5;

export type Home = Omit<CompareInputs, "options">;

/** What a loan costs up to the horizon. The parts add up to `horizonCost` to the cent. */
export interface CostParts {
    interest: number;
    /** Mortgage insurance. */
    insurance: number;
    /** The program's fee, points and lender fees, less credits, which can take it below zero. */
    fees: number;
}

/** One loan's figures in dollars. The payment's parts are the first month's. */
export interface Quote extends PaymentParts {
    program: Program;
    rate: number;
    apr: number;
    downPayment: number;
    baseLoan: number;
    upfrontFee: number;
    /** The base loan with the financed fee. */
    loanAmount: number;
    pointsCost: number;
    cashToClose: number;
    mortgageInsuranceMonths: number;
    mortgageInsuranceTotal: number;
    /** The payment after which private mortgage insurance can be cancelled on request. */
    mortgageInsuranceCancelMonth: number | null;
    /** Interest, mortgage insurance and fees less credits, up to the horizon. */
    horizonCost: number;
    costParts: CostParts;
    /** The price less the balance at the horizon. */
    horizonEquity: number;
    totalInterest: number;
    /** An ARM's once its rate has settled at today's index. A fixed loan's never changes. */
    expectedPrincipalAndInterest: number;
    worstPrincipalAndInterest: number;
}

export interface Projection extends Financing {
    terms: Terms;
    schedule: Schedule;
    premiums: Cents[];
}

export function optionTerms(home: Home, option: CompareOption): Terms {
    return {
        ...option,
        price: toCents(home.price),
        down: toCents(option.downPayment ?? 0),
        purpose: home.purpose,
        creditScore: home.creditScore,
    };
}

export function project(home: Home, option: CompareOption): Projection {
    const terms = optionTerms(home, option);
    const financing = finance(terms);
    const schedule = amortize(financing.note);
    return { ...financing, terms, schedule, premiums: premiumsOf(terms, financing.note, schedule) };
}

function pointsCostOf(note: Note, option: CompareOption): Cents {
    return percentOf(note.principal, option.points ?? 0);
}

function lenderCharges(note: Note, option: CompareOption): Cents {
    return pointsCostOf(note, option) + toCents(option.lenderFees ?? 0);
}

export function amountFinanced({ note, upfrontFee }: Financing, option: CompareOption): Cents {
    return note.principal - upfrontFee - lenderCharges(note, option);
}

function costAtClosing({ note, upfrontFee }: Projection, option: CompareOption): Cents {
    return upfrontFee + lenderCharges(note, option) - toCents(option.lenderCredits ?? 0);
}

/** What a loan has cost by the end of each month, from closing (0) to `months`. */
export function costsByMonth(loan: Projection, option: CompareOption, months: number): Cents[] {
    const {
        premiums,
        schedule: { interest },
    } = loan;
    const [term, insured] = [interest.length, premiums.length];
    const costs = new Array<Cents>(months + 1);
    let cost = (costs[0] = costAtClosing(loan, option));
    for (let month = 0; month < months; month++) {
        if (month < term) cost += interest[month];
        if (month < insured) cost += premiums[month];
        costs[month + 1] = cost;
    }
    return costs;
}

/** The payment from the last change of rate, or null for a fixed loan. */
function settledPayment(note: Note, { payments }: Schedule): Cents | null {
    const { resets = [] } = note;
    const settled = resets.find(({ rate }) => rate === resets[resets.length - 1].rate);
    return settled ? payments[settled.payment - 1] : null;
}

function worstPayment(note: Note): Cents | null {
    if (!note.resets?.length) return null;
    const worst = { ...note, resets: worstResets(note.rate, note.months) };
    return settledPayment(worst, amortize(worst, worst.resets[worst.resets.length - 1].payment));
}

export function quoteOf(home: Home, option: CompareOption, loan: Projection): Quote {
    const { terms, note, schedule, premiums } = loan;
    const horizon = (home.horizonYears ?? DEFAULT_HORIZON_YEARS) * 12;
    const level = levelPayment(note.principal, note.rate, note.months);
    const closing =
        lenderCharges(note, option) +
        loan.feeInCash +
        toCents(home.closingCosts ?? 0) -
        toCents(option.lenderCredits ?? 0);
    const toSeller = home.purpose === "refinance" ? 0 : terms.down - toCents(home.credits ?? 0);
    const hasPmi = familyOf(terms.program) === "conventional" && premiums.length > 0;
    const runs = runsOf(schedule.payments, premiums);
    const interest = sumOf(schedule.interest, 0, horizon);
    const insurance = sumOf(premiums, 0, horizon);
    const fees = costAtClosing(loan, option);

    return {
        program: terms.program,
        rate: terms.rate,
        apr: annualPercentageRate(amountFinanced(loan, option), runs, terms.rate),
        downPayment: toDollars(terms.down),
        baseLoan: toDollars(loan.baseLoan),
        upfrontFee: toDollars(loan.upfrontFee),
        loanAmount: toDollars(note.principal),
        pointsCost: toDollars(pointsCostOf(note, option)),
        // A lender's credits can cancel closing costs, but never pay for the down payment.
        cashToClose: toDollars(toSeller + Math.max(closing, 0)),
        ...paymentParts(level, premiums[0] ?? 0, monthlyHomeCosts(home)),
        mortgageInsuranceMonths: premiums.length,
        mortgageInsuranceTotal: toDollars(sumOf(premiums)),
        mortgageInsuranceCancelMonth: hasPmi
            ? Math.min(paymentsToLtv(schedule, terms.price, FIGURES.pmi.aboveLtv), premiums.length)
            : null,
        horizonCost: toDollars(interest + insurance + fees),
        costParts: {
            interest: toDollars(interest),
            insurance: toDollars(insurance),
            fees: toDollars(fees),
        },
        horizonEquity: toDollars(terms.price - (schedule.balances[horizon - 1] ?? 0)),
        totalInterest: toDollars(sumOf(schedule.interest)),
        expectedPrincipalAndInterest: toDollars(settledPayment(note, schedule) ?? level),
        worstPrincipalAndInterest: toDollars(worstPayment(note) ?? level),
    };
}
