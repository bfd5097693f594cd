import { formatDollars, less } from "../../finance/money/cents";
import { loanLimit } from "../../finance/programs/loanLimits";
import { familyOf, type Ratios } from "../../finance/programs/programs";
import { formatPercent } from "../../text/amounts";
import { unitsOf } from "../application/choices";
import type { Program } from "../kinds";
import { type Deal, eligibleLtv, highestLtv, minimumDown, valueOf } from "./deal";
import { type Finding, finding } from "./findings";
import { ASSISTED_LTV, RATIO_TIERS, type RatioTiers, SCORES } from "./guidelines";
import { judgeUnaskedOfDeal } from "./unasked";

/** Percent of the income that counts: for the house payment, and for that and all debts. */
export interface Burden {
    housing: number;
    total: number;
    /** A VA borrower has well over the residual income that is needed. */
    strongResidual?: boolean;
}

export const USDA_NEEDS =
    "Needs an eligible rural address and a household income under the area's cap.";

const USES = { primary: "", second_home: " on a second home", investment: " on a rental" };

function kindOfLoan(deal: Deal, cap: number): string {
    const { program, type, occupancy = "primary", takesCashOut, creditScore = Infinity } = deal;
    const units = unitsOf(type);
    if (takesCashOut) return " when cash is taken out";
    if (program === "fha")
        return creditScore < SCORES.fhaFullLoan ? " at this level of credit" : "";
    if (occupancy !== "primary") return USES[occupancy];
    if (type === "manufactured") return " on a manufactured home";
    if (units > 1) return ` on ${units} units`;
    const isFirstHome = deal.firstTimeBuyer && deal.purpose !== "refinance";
    if (isFirstHome && deal.nonOccupant) return " when a borrower will live elsewhere";
    return isFirstHome && highestLtv(program, deal) > cap ? " on a loan this large" : "";
}

function judgeLtv(deal: Deal, loan: number): Finding | false {
    const { program, price, purpose, secondLoan = 0 } = deal;
    const value = valueOf(price, deal);
    const cap = highestLtv(program, deal, loan);
    if (eligibleLtv(program, loan, value) > cap) {
        const needs = `${formatPercent(100 - cap, 2)} ${purpose === "refinance" ? "equity" : "down"}`;
        const why =
            program === "va" && cap < 100
                ? ", so that the funding fee fits"
                : kindOfLoan(deal, cap);
        const message =
            cap < 100
                ? `Needs at least ${needs}${why}.`
                : "The loan is more than the home's value.";
        const downPayment = minimumDown(program, price, deal);
        return { ...finding("loan_to_value", "does_not_fit", message), downPayment };
    }
    const combined = eligibleLtv(program, loan + secondLoan, value);
    if (secondLoan === 0 || combined <= cap) return false;
    const over = `With the second loan, more than ${formatPercent(cap, 2)} of the value is borrowed`;
    const canBeAssisted =
        (deal.occupancy ?? "primary") === "primary" &&
        !deal.takesCashOut &&
        combined <= ASSISTED_LTV;
    return canBeAssisted || familyOf(program) !== "conventional"
        ? finding(
              "combined_loan_to_value",
              "review",
              `${over}. Only some kinds of second loan may do that.`,
          )
        : finding("combined_loan_to_value", "does_not_fit", `${over}.`);
}

function judgeLimit(deal: Deal, loan: number): Finding | false {
    const limit = loanLimit(deal.program, deal, unitsOf(deal.type));
    if (!limit || loan <= limit.sure) return false;
    const { sure, most } = limit;
    const isOver = loan > most;
    const where = sure === most ? "here" : "even in the costliest counties";
    const message = isOver
        ? `The loan is over the limit, which is ${formatDollars(most)} ${where}.`
        : `Over ${formatDollars(sure)}, so it depends on the county's loan limit.`;
    return {
        ...finding("loan_limit", isOver ? "does_not_fit" : "review", message),
        downPayment: less(deal.price, isOver ? most : sure),
    };
}

function judgeUse({ program, occupancy = "primary", type }: Deal): Finding | false {
    const refuse = (message: string): Finding => finding("occupancy", "does_not_fit", message);
    if (familyOf(program) !== "conventional" && occupancy !== "primary")
        return refuse("This program is for a main home only.");
    if (unitsOf(type) > 1 && program === "usda") return refuse("USDA lends on one unit only.");
    if (unitsOf(type) > 1 && occupancy === "second_home")
        return refuse("A second home can have one unit only.");
    return (
        type === "manufactured" &&
        occupancy === "investment" &&
        refuse("A manufactured home cannot be financed as a rental.")
    );
}

function judgeUsda({ program, purpose, takesCashOut }: Deal): Finding | false {
    if (program !== "usda") return false;
    if (takesCashOut) return finding("cash_out", "does_not_fit", "USDA allows no cash out.");
    return finding(
        "usda_eligibility",
        "review",
        purpose === "refinance" ? "USDA refinances only its own loans." : USDA_NEEDS,
    );
}

function judgeStreamline({ program, vaStreamline, takesCashOut }: Deal): Finding | false {
    const isBroken = program === "va" && vaStreamline === true && takesCashOut === true;
    return isBroken && finding("cash_out", "does_not_fit", "A VA streamline allows no cash out.");
}

function judgeScore({ program, creditScore = Infinity }: Deal): Finding | false {
    if (program === "fha" && creditScore < SCORES.fhaLeast) {
        const message = `Needs a credit score of ${SCORES.fhaLeast} or more.`;
        return finding("credit_score", "does_not_fit", message);
    }
    const usual = SCORES.usual[familyOf(program)];
    return (
        creditScore < usual &&
        finding("credit_score", "review", `Hard to get with a credit score under ${usual}.`)
    );
}

/** An FHA loan with a low score is always underwritten by hand. */
export function ratioTiers({
    program,
    creditScore,
}: Pick<Deal, "program" | "creditScore">): RatioTiers {
    const tiers = RATIO_TIERS[familyOf(program)];
    if (program !== "fha" || (creditScore ?? Infinity) >= SCORES.fhaFullLoan) return tiers;
    const { usual } = tiers;
    return { usual, fits: usual, automated: usual, ceiling: usual };
}

/** VA rounds a ratio to a whole percent. */
export function isOverRatio(program: Program, ratio: number, limit: number | null): boolean {
    return (program === "va" ? Math.round(ratio) : ratio) > (limit ?? Infinity);
}

function judgeRatio(deal: Deal, burden: Burden, which: keyof Ratios): Finding | false {
    const { usual, fits, automated, ceiling } = ratioTiers(deal);
    const isOver = (tier: Ratios): boolean => isOverRatio(deal.program, burden[which], tier[which]);
    if (!isOver(usual)) return false;
    const code = which === "housing" ? "housing_ratio" : "debt_ratio";
    const what = which === "housing" ? "The house payment takes" : "The payment and debts take";
    const takes = `${what} ${formatPercent(burden[which], 2)} of income`;
    if (isOver(ceiling))
        return finding(code, "does_not_fit", `${takes}, and the most is ${ceiling[which]}%.`);
    const passed = burden.strongResidual ? automated : fits;
    if (isOver(passed))
        return finding(
            code,
            "review",
            `${takes}. Above ${passed[which]}% it takes other strengths.`,
        );
    const how = burden.strongResidual
        ? "but enough is left each month"
        : "which fits automated underwriting";
    return finding(code, "fits", `${takes}, ${how}.`);
}

/**
 * A program's rules for a loan and, where they are known, its ratios. The application, letters, the
 * comparison and affordability all ask here.
 */
export function judge(deal: Deal, burden?: Burden | null): Finding[] {
    const loan = less(deal.price, deal.downPayment);
    return [
        judgeUse(deal),
        judgeLtv(deal, loan),
        judgeLimit(deal, loan),
        judgeScore(deal),
        judgeUsda(deal),
        judgeStreamline(deal),
        ...judgeUnaskedOfDeal(deal),
        ...(burden ? [judgeRatio(deal, burden, "housing"), judgeRatio(deal, burden, "total")] : []),
    ].filter((found) => found !== false);
}
