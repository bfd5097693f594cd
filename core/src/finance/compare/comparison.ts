import type { Quote } from "../programs/quote";
import type { Problem } from "../programs/rules";

export interface ComparedLoan extends Quote {
    /** Short, and unique within the comparison. */
    name: string;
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
