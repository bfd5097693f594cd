import type { Program, Purpose } from "../../loan/kinds";
import { expectedResets } from "../schedules/arm";
import type { Cents } from "../money/cents";
import { FIGURES, programYears, type VaUse } from "./programs";
import { exceedsShare, percentOf, scale } from "../money/rounding";
import type { Note } from "../schedules/schedule";

/** A loan under one program. In a refinance `price` is the home's value and `down` the equity. */
export interface Terms {
    program: Program;
    price: Cents;
    down: Cents;
    rate: number;
    purpose?: Purpose;
    /** Private mortgage insurance only: FHA and USDA set their own. */
    mortgageInsuranceRate?: number;
    creditScore?: number;
    vaUse?: VaUse;
    vaStreamline?: boolean;
    armIndex?: number;
    armMargin?: number;
}

export interface Financing {
    /** The loan before any financed fee. Loan-to-value and limits use it. */
    baseLoan: Cents;
    upfrontFee: Cents;
    /** The part of the fee that is paid at closing: FHA's odd cents. */
    feeInCash: Cents;
    note: Note;
}

export function baseLoanOf({ price, down }: Pick<Terms, "price" | "down">): Cents {
    return Math.max(price - down, 0);
}

export function vaFeeRate(terms: Omit<Terms, "program" | "rate">): number {
    const { price, down, purpose, vaUse = "first", vaStreamline } = terms;
    const { fee, reducedFees } = FIGURES.va;
    if (vaUse === "exempt") return 0;
    if (purpose === "refinance") return vaStreamline ? fee.streamline : fee[vaUse];
    return (
        reducedFees.find(({ fromDown }) => !exceedsShare(price - down, price, 100 - fromDown))
            ?.fee ?? fee[vaUse]
    );
}

function upfrontFeeOf(terms: Terms, baseLoan: Cents): Cents {
    switch (terms.program) {
        case "fha":
            return percentOf(baseLoan, FIGURES.fha.upfront);
        case "va":
            return percentOf(baseLoan, vaFeeRate(terms));
        case "usda":
            // The fee is a share of the whole note, itself included.
            return scale(baseLoan, 100, 100 - FIGURES.usda.upfront) - baseLoan;
        default:
            return 0;
    }
}

function armPricing(terms: Terms): { index: number; margin: number } {
    return { index: terms.armIndex ?? 0, margin: terms.armMargin ?? FIGURES.arm.defaultMargin };
}

export function finance(terms: Terms): Financing {
    const { program, rate } = terms;
    const baseLoan = baseLoanOf(terms);
    const upfrontFee = upfrontFeeOf(terms, baseLoan);
    const feeInCash = program === "fha" ? (baseLoan + upfrontFee) % 100 : 0;
    const months = programYears(program) * 12;
    const { index, margin } = armPricing(terms);
    return {
        baseLoan,
        upfrontFee,
        feeInCash,
        note: {
            principal: baseLoan + upfrontFee - feeInCash,
            rate,
            months,
            resets: program === "arm5_6" ? expectedResets(rate, index, margin, months) : [],
        },
    };
}
