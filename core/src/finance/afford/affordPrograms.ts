import { type Program, PROGRAMS } from "../../loan/kinds";
import { budgetOf, highestPrice } from "./afford";
import { estimateLoan, type LoanEstimate, minimumDownPercent } from "../programs/estimate";
import type { AffordInputs } from "../calculators/inputs";
import { toCents } from "../money/cents";
import { programRatios } from "../programs/programs";
import type { RateSheet } from "../programs/rateSheet";
import { isScoreTooLow, loanLimit } from "../programs/rules";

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

    const budget = budgetOf(inputs, programRatios(program));
    const share = minimumDownPercent(program, inputs);
    const ceilings: [ProgramReach["limitedBy"], number][] = [
        ["creditScore", isScoreTooLow(program, creditScore) ? 0 : Infinity],
        [
            budget.binding,
            highestPrice(budget.payment, downPayment, (at) => estimateAt(at).qualifyingPayment),
        ],
        ["downPayment", share === 0 ? Infinity : Math.floor(toCents(downPayment) / share)],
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
