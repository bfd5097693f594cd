import type { Program } from "../../loan/kinds";
import { formatPercent } from "../../text/amounts";
import { minimumDown, minimumDownPercent } from "./estimate";
import type { CompareOption } from "../calculators/inputs";
import { formatDollars, toCents, toDollars } from "../money/cents";
import { familyOf, FIGURES } from "./programs";
import type { Home } from "./quote";

/** A program rule that a loan breaks. */
export interface Problem {
    rule: "minimumDown" | "loanLimit" | "creditScore";
    message: string;
    fix: string;
    /** The down payment that would settle it, where one would. */
    downPayment: number | null;
}

export interface LoanLimit {
    /** Dollars that are allowed for certain. */
    sure: number;
    /** Dollars allowed in the costliest counties; equal to `sure` once the local limit is known. */
    most: number;
}

type Choice = Pick<CompareOption, "program" | "downPayment" | "armIndex">;

/** Null for VA and USDA, which set no limit. */
export function loanLimit(
    program: Program,
    local: { conformingLimit?: number | null; fhaLimit?: number | null },
): LoanLimit | null {
    const family = familyOf(program);
    if (family === "va" || family === "usda") return null;
    const known = family === "fha" ? local.fhaLimit : local.conformingLimit;
    const { everywhere, costlyCounties } = FIGURES[family].limit;
    return { sure: known ?? everywhere, most: known ?? costlyCounties };
}

export function isScoreTooLow(program: Program, creditScore = Infinity): boolean {
    return program === "fha" && creditScore < FIGURES.fha.minimumScore;
}

/** A difference of dollars, free of float noise. */
export function less(dollars: number, others: number): number {
    return toDollars(toCents(dollars) - toCents(others));
}

function raiseDown(home: Home, downPayment: number): Pick<Problem, "fix" | "downPayment"> {
    return {
        fix:
            home.purpose === "refinance"
                ? `Borrow ${formatDollars(less(home.price, downPayment))} or less`
                : `Put down ${formatDollars(downPayment)}`,
        downPayment,
    };
}

export function problemsOf(home: Home, { program, downPayment = 0 }: Choice): Problem[] {
    const problems: Problem[] = [];
    const least = minimumDown(program, home.price, home);
    if (downPayment < least) {
        const share = formatPercent(minimumDownPercent(program, home));
        problems.push({
            rule: "minimumDown",
            message: `Needs at least ${share} ${home.purpose === "refinance" ? "equity" : "down"}.`,
            ...raiseDown(home, least),
        });
    }

    const limit = loanLimit(program, home);
    if (limit && less(home.price, downPayment) > limit.most) {
        const where = limit.sure === limit.most ? "here" : "even in the costliest counties";
        problems.push({
            rule: "loanLimit",
            message: `The loan is over the limit, which is ${formatDollars(limit.most)} ${where}.`,
            ...raiseDown(home, less(home.price, limit.most)),
        });
    }

    if (isScoreTooLow(program, home.creditScore)) {
        problems.push({
            rule: "creditScore",
            message: `Needs a credit score of ${FIGURES.fha.minimumScore} or more.`,
            fix: "Ask your loan officer how to raise your score",
            downPayment: null,
        });
    }
    return problems;
}

export const ELIGIBILITY: Partial<Record<Program, string>> = {
    va: "For eligible veterans, service members and surviving spouses.",
    usda: "Needs an eligible rural address and a household income under the area's cap.",
};

/** What a loan depends on that these figures cannot settle. */
export function cautionsOf(home: Home, { program, downPayment = 0, armIndex }: Choice): string[] {
    const limit = loanLimit(program, home);
    const loan = less(home.price, downPayment);
    const lowestPriced = Math.min(...FIGURES.pmi.scores);
    return [
        ELIGIBILITY[program],
        program === "arm5_6" &&
            armIndex === undefined &&
            "No index was given, so the APR and the payments after year 5 assume an index of 0%.",
        limit &&
            loan > limit.sure &&
            loan <= limit.most &&
            `Over ${formatDollars(limit.sure)}, so it depends on the county's loan limit.`,
        familyOf(program) === "conventional" &&
            (home.creditScore ?? Infinity) < lowestPriced &&
            `Hard to get with a credit score under ${lowestPriced}.`,
    ].filter((caution) => typeof caution === "string");
}
