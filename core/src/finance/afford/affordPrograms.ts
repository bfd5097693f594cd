import { type Program, PROGRAMS } from "../../loan/kinds";
import type { Deal } from "../../loan/qualifying/deal";
import type { Finding } from "../../loan/qualifying/findings";
import { isOverRatio, judge, ratioTiers } from "../../loan/qualifying/judge";
import type { AffordInputs } from "../calculators/inputs";
import { MAX_AMOUNT, toCents } from "../money/cents";
import { highestPassing } from "../money/search";
import { FIGURES } from "../programs/programs";
import type { RateSheet } from "../programs/rateSheet";
import { budgetOf, spareIncome } from "./afford";
import { dealAt, type Fit, fitOf, isOpenTo } from "./affordFit";

/** Each is at least as high as the one before it. */
export const TIERS = ["comfortable", "usual", "most"] as const;
export type Tier = (typeof TIERS)[number];

/** What stops a price from going higher. */
export interface Bound {
    kind: "ratio" | "cash" | "limit" | "score" | "residual" | "expenses";
    message: string;
}

export interface TierReach {
    /** At the tier's highest whole-dollar price. Null where it allows no loan. */
    fit: Fit | null;
    /** Null only at the highest price that the calculators take. */
    bound: Bound | null;
}

export interface ProgramReach extends Record<Tier, TierReach> {
    program: Program;
    isOpen: boolean;
}

function ratioBound(which: "housing" | "total", limit: number | null): Bound {
    const what = which === "housing" ? "The payment is" : "The payment and debts are";
    return { kind: "ratio", message: `${what} held to ${limit}% of income.` };
}

function brokenRule(deal: Deal): Bound | undefined {
    const findings = judge(deal);
    const found = (code: Finding["code"]): Finding | undefined =>
        findings.find((each) => each.code === code);
    const [score, cash, limit] = [
        found("credit_score"),
        found("loan_to_value"),
        found("loan_limit"),
    ];
    if (score?.verdict === "does_not_fit") return { kind: "score", message: score.message };
    if (!cash) return limit && { kind: "limit", message: limit.message };
    const atAnyScore = judge({ ...deal, creditScore: undefined }).some(
        ({ code }) => code === cash.code,
    );
    return { kind: atAnyScore ? "cash" : "score", message: cash.message };
}

function brokenRatio({ deal, burden }: Fit, tier: Tier): Bound | undefined {
    const { program } = deal;
    const name = tier === "most" ? "automated" : "usual";
    const [own, best] = [deal, { program }].map((each) => ratioTiers(each)[name]);
    const which = (["housing", "total"] as const).find((each) =>
        isOverRatio(program, burden[each], own[each]),
    );
    if (!which) return undefined;
    const bound = ratioBound(which, own[which]);
    return own[which] === best[which]
        ? bound
        : { kind: "score", message: `${bound.message} A higher score would raise that.` };
}

function brokenResidual({ residual, findings }: Fit): Bound | undefined {
    const isShort = findings.some(
        ({ code, verdict }) =>
            verdict !== "fits" && (code === "residual_income" || code === "debt_ratio"),
    );
    if (!residual || !isShort) return undefined;
    const message = `VA wants enough left each month, after tax, for a household of ${residual.household}.`;
    return { kind: "residual", message };
}

function brokenComfort({ estimate }: Fit, inputs: AffordInputs): Bound | undefined {
    const [{ payment, binding }, spare] = [budgetOf(inputs), spareIncome(inputs)];
    if (toCents(estimate.qualifyingPayment) <= Math.min(payment, spare)) return undefined;
    return spare < payment
        ? { kind: "expenses", message: "Living expenses leave no more for the payment." }
        : ratioBound(binding, FIGURES.guideline.ratios[binding]);
}

/** It looks only above a price, and has no loan where the tier stops at or under that. */
function reachOf(
    program: Program,
    tier: Tier,
    inputs: AffordInputs,
    sheet: RateSheet,
    above = 0,
): TierReach {
    const dealFor = (price: number): Deal => dealAt(program, price, inputs, sheet);
    function overBudget(deal: Deal): Bound | undefined {
        const fit = fitOf(deal, inputs, sheet);
        const comfort = tier === "comfortable" ? brokenComfort(fit, inputs) : undefined;
        return comfort ?? brokenRatio(fit, tier) ?? brokenResidual(fit);
    }
    function boundAt(price: number): Bound | undefined {
        const deal = dealFor(price);
        return brokenRule(deal) ?? overBudget(deal);
    }
    const lowest = Math.max(Math.ceil(inputs.downPayment ?? 0), above) + 1;
    const atOnce = boundAt(lowest);
    if (atOnce || lowest > MAX_AMOUNT) return { fit: null, bound: atOnce ?? null };
    // The whole income would not repay more, even free of interest.
    const highest = Math.min(Math.ceil(lowest + inputs.incomePerMonth * 360), MAX_AMOUNT);
    const price = highestPassing(lowest, highest, (each) => !boundAt(each));
    return { fit: fitOf(dealFor(price), inputs, sheet), bound: boundAt(price + 1) ?? null };
}

/** How far each program goes, those that are open to the buyer first. */
export function reachByProgram(inputs: AffordInputs, sheet: RateSheet): ProgramReach[] {
    return PROGRAMS.map((program) => ({
        program,
        isOpen: isOpenTo(program, inputs),
        comfortable: reachOf(program, "comfortable", inputs, sheet),
        usual: reachOf(program, "usual", inputs, sheet),
        most: reachOf(program, "most", inputs, sheet),
    })).sort((a, b) => Number(b.isOpen) - Number(a.isOpen));
}

export type Furthest = TierReach & { fit: Fit };

/** The program that goes furthest in a tier, of those that are open to the buyer. */
export function furthest(tier: Tier, inputs: AffordInputs, sheet: RateSheet): Furthest | undefined {
    let best: Furthest | undefined;
    for (const program of PROGRAMS.filter((each) => isOpenTo(each, inputs))) {
        const { fit, bound } = reachOf(program, tier, inputs, sheet, best?.fit.deal.price);
        if (fit) best = { fit, bound };
    }
    return best;
}
