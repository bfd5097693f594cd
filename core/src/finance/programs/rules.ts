import type { Program } from "../../loan/kinds";
import { type Deal, isCashOut } from "../../loan/qualifying/deal";
import type { Finding, FindingCode } from "../../loan/qualifying/findings";
import { judge, USDA_NEEDS } from "../../loan/qualifying/judge";
import type { CompareOption } from "../calculators/inputs";
import { formatDollars, less } from "../money/cents";
import { familyOf } from "./programs";
import type { Home } from "./quote";

/** A program rule that a loan breaks. */
export interface Problem {
    rule: "minimumDown" | "loanLimit" | "creditScore" | "eligibility";
    message: string;
    fix: string;
    /** The down payment that would settle it, where one would. */
    downPayment: number | null;
}

type Choice = Pick<
    CompareOption,
    "program" | "downPayment" | "armIndex" | "vaUse" | "vaStreamline" | "recorded"
>;

const RULES: Partial<Record<FindingCode, Problem["rule"]>> = {
    loan_to_value: "minimumDown",
    loan_limit: "loanLimit",
    credit_score: "creditScore",
};

export const ELIGIBILITY: Partial<Record<Program, string>> = {
    va: "For eligible veterans, service members and surviving spouses.",
    usda: USDA_NEEDS,
};

/** What a refinance borrows beyond the loan that it replaces. Below zero, the borrower makes up the rest. */
export function cashOutOf({ purpose, currentLoan }: Home, loan: number): number {
    return purpose === "refinance" && currentLoan ? less(loan, currentLoan.balance) : 0;
}

function dealFor(home: Home, choice: Choice): Deal {
    const { downPayment = 0 } = choice;
    const loan = less(home.price, downPayment);
    const cashBack = cashOutOf(home, loan);
    return { ...home, ...choice, downPayment, cashBack, takesCashOut: isCashOut(cashBack, loan) };
}

/** Where even the present balance is over the cap for cash out, taking none may allow more. */
function downToSettle(home: Home, choice: Choice, { code, downPayment }: Finding): number | null {
    if (downPayment === undefined) return null;
    if (cashOutOf(home, less(home.price, downPayment)) >= 0) return downPayment;
    const equity = Math.max(less(home.price, home.currentLoan!.balance), choice.downPayment ?? 0);
    const still = judge(dealFor(home, { ...choice, downPayment: equity })).find(
        (found) => found.code === code && found.verdict === "does_not_fit",
    );
    return still?.downPayment ?? equity;
}

function fixFor(
    home: Home,
    { program }: Choice,
    code: FindingCode,
    downPayment: number | null,
): string {
    if (code === "credit_score") return "Ask your loan officer how to raise your score";
    if (code === "cash_out") return "Take no cash out, or choose another loan";
    if (code === "occupancy" && familyOf(program) === "conventional")
        return "Check the kind of home and how it will be used";
    if (downPayment === null) return "Choose another program";
    return home.purpose === "refinance"
        ? `Borrow ${formatDollars(less(home.price, downPayment))} or less`
        : `Put down ${formatDollars(downPayment)}`;
}

/** The rules that a compared loan breaks, and what it depends on that these figures cannot settle. */
export function checkChoice(
    home: Home,
    choice: Choice,
): { problems: Problem[]; cautions: string[] } {
    if (choice.recorded) return { problems: [], cautions: [] };
    const findings = judge(dealFor(home, choice));
    const cautions = [
        choice.program === "va" && ELIGIBILITY.va,
        choice.program === "arm5_6" &&
            choice.armIndex === undefined &&
            "No index was given, so the APR and the payments after year 5 assume an index of 0%.",
        ...findings.map(({ verdict, message }) => verdict === "review" && message),
    ];
    return {
        problems: findings
            .filter(({ verdict }) => verdict === "does_not_fit")
            .map((found) => {
                const { code, message } = found;
                const downPayment = downToSettle(home, choice, found);
                const fix = fixFor(home, choice, code, downPayment);
                return { rule: RULES[code] ?? "eligibility", message, fix, downPayment };
            }),
        cautions: cautions.filter((caution) => typeof caution === "string"),
    };
}
