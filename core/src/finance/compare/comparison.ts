import type { Quote } from "../programs/quote";
import type { Problem } from "../programs/rules";

/** A refinance against what is paid today, in dollars. Null is what the inputs do not tell. */
export interface Refinancing {
    /** What is borrowed beyond the present mortgage, for debts too. */
    cashOut: number;
    /** Left once the debts and closing costs are paid. Below zero, it must be brought. */
    cashInHand: number;
    /** The new principal, interest and mortgage insurance, less the payments that end. */
    monthlyChange: number | null;
    /** The new loan's interest, insurance, fees and closing costs, less the interest still due on what it pays off. */
    lifetimeChange: number | null;
    /** The share of the new loan's interest that falls on the debts. */
    debtInterest: number;
    /** What the debts would cost in interest if they were kept. */
    debtInterestNow: number | null;
}

export interface ComparedLoan extends Quote {
    /** The one given, or its program's. Loans that share one are lettered. */
    name: string;
    isNamed: boolean;
    /** Set in a refinance that says what it replaces. */
    refinancing?: Refinancing;
    problems: Problem[];
    cautions: string[];
    /** The cost so far at closing and at the end of each of 30 years. */
    costByYear: number[];
}

/** The month from which, of two loans, the one that was the cheaper stays the dearer. */
export interface Crossing {
    month: number;
    cost: number;
    cheaperBefore: number;
    cheaperAfter: number;
}

export interface CompareResult {
    horizonYears: number;
    options: ComparedLoan[];
    crossing: Crossing | null;
    tradeOff: string[];
}
