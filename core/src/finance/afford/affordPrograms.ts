import { type Program, PROGRAMS } from "../../loan/kinds";
import { budgetOf, highestPrice } from "./afford";
import { estimateLoan, type LoanEstimate } from "../programs/estimate";
import type { AffordInputs } from "../calculators/inputs";
import { MAX_AMOUNT } from "../money/cents";
import { loanLimit } from "../programs/loanLimits";
import type { RateSheet } from "../programs/rateSheet";
import { minimumDown } from "../../loan/qualifying/deal";
import { judge, ratioTiers } from "../../loan/qualifying/judge";
import { highestPassing } from "../money/search";

export interface ProgramReach {
    program: Program;
    maxPrice: number;
    /** The first month's payment at that price. */
    payment: number;
    rate: number;
    /** What stops the price going higher. */
    limitedBy: "housing" | "total" | "downPayment" | "loanLimit" | "creditScore";
}

function reachOf(program: Program, inputs: AffordInputs, sheet: RateSheet): ProgramReach {
    const { downPayment = 0, creditScore } = inputs;
    const local = { ...sheet, taxRate: inputs.taxRate ?? 0 };
    const estimateAt = (price: number): LoanEstimate =>
        estimateLoan(
            {
                program,
                price,
                downPayment,
                creditScore,
                mortgageInsuranceRate: inputs.mortgageInsuranceRate,
                insurancePerYear: inputs.insurancePerYear ?? 0,
                hoaPerMonth: inputs.hoaPerMonth,
            },
            local,
        );

    const budget = budgetOf(inputs, ratioTiers({ program, creditScore }).usual);
    const isBarred = judge({ program, creditScore, price: 1, downPayment: 1 }).some(
        ({ verdict }) => verdict === "does_not_fit",
    );
    const ceilings: [ProgramReach["limitedBy"], number][] = [
        ["creditScore", isBarred ? 0 : Infinity],
        [
            budget.binding,
            highestPrice(budget.payment, downPayment, (at) => estimateAt(at).qualifyingPayment),
        ],
        [
            "downPayment",
            highestPassing(1, MAX_AMOUNT, (at) => minimumDown(program, at, inputs) <= downPayment),
        ],
        ["loanLimit", Math.floor((loanLimit(program, sheet)?.sure ?? Infinity) + downPayment)],
    ];
    const [limitedBy, maxPrice] = ceilings.reduce((low, next) => (next[1] < low[1] ? next : low));
    return {
        program,
        maxPrice,
        payment: maxPrice > 0 ? estimateAt(maxPrice).total : 0,
        rate: sheet.rates[program],
        limitedBy,
    };
}

/** The highest price under each program's own ratios, minimum down payment, fees and limits. */
export function reachByProgram(inputs: AffordInputs, sheet: RateSheet): ProgramReach[] {
    return PROGRAMS.map((program) => reachOf(program, inputs, sheet));
}
