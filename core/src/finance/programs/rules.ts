import type { Program } from "../../loan/kinds";
import type { Deal } from "../../loan/qualifying/deal";
import type { Finding, FindingCode } from "../../loan/qualifying/findings";
import { judge, USDA_NEEDS } from "../../loan/qualifying/judge";
import type { CompareOption } from "../calculators/inputs";
import { formatDollars, less } from "../money/cents";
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
    "program" | "downPayment" | "armIndex" | "vaUse" | "vaStreamline"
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

function dealFor(home: Home, choice: Choice): Deal {
    return { ...home, ...choice, downPayment: choice.downPayment ?? 0 };
}

function fixFor(home: Home, { code, downPayment }: Finding): string {
    if (code === "credit_score") return "Ask your loan officer how to raise your score";
    if (downPayment === undefined) return "Choose another program";
    return home.purpose === "refinance"
        ? `Borrow ${formatDollars(less(home.price, downPayment))} or less`
        : `Put down ${formatDollars(downPayment)}`;
}

/** The rules that a compared loan breaks, and what it depends on that these figures cannot settle. */
export function checkChoice(
    home: Home,
    choice: Choice,
): { problems: Problem[]; cautions: string[] } {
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
            .map((found) => ({
                rule: RULES[found.code] ?? "eligibility",
                message: found.message,
                fix: fixFor(home, found),
                downPayment: found.downPayment ?? null,
            })),
        cautions: cautions.filter((caution) => typeof caution === "string"),
    };
}
