import { type Program, PROGRAMS } from "../../loan/kinds";
import { type Deal, highestLtv } from "../../loan/qualifying/deal";
import { type Finding, type Verdict, worstFirst, worstOf } from "../../loan/qualifying/findings";
import { type Burden, judge } from "../../loan/qualifying/judge";
import { isStrong, judgeResidual, type Residual, residualOf } from "../../loan/qualifying/residual";
import type { AffordInputs } from "../calculators/inputs";
import { less, total } from "../money/cents";
import { estimateLoan, type LoanEstimate } from "../programs/estimate";
import { ratioOf } from "../programs/programs";
import type { RateSheet } from "../programs/rateSheet";

/** How one program takes one price, at the lender's rate for it. */
export interface Fit {
    deal: Deal;
    estimate: LoanEstimate;
    burden: Burden;
    residual: Residual | null;
    verdict: Verdict;
    /** The worst first. */
    findings: Finding[];
}

/** VA and USDA count only for someone who has said that they could have them. */
export function isOpenTo(program: Program, { veteran, rural }: AffordInputs): boolean {
    return Boolean(program === "va" ? veteran : program !== "usda" || rural);
}

/** The home is taken for a main home of one unit. */
export function dealAt(
    program: Program,
    price: number,
    inputs: AffordInputs,
    sheet: RateSheet,
): Deal {
    return {
        program,
        price,
        downPayment: inputs.downPayment ?? 0,
        state: inputs.state,
        creditScore: inputs.creditScore,
        firstTimeBuyer: inputs.firstTimeBuyer,
        countyLimits: inputs.countyLimits,
        conformingLimit: sheet.conformingLimit,
        fhaLimit: sheet.fhaLimit,
    };
}

/** The income is taken for wages. */
export function fitOf(deal: Deal, inputs: AffordInputs, sheet: RateSheet): Fit {
    const { incomePerMonth: income, debtsPerMonth = 0 } = inputs;
    const { program, price, downPayment, creditScore, state } = deal;
    const estimate = estimateLoan(
        {
            program,
            price,
            downPayment,
            creditScore,
            mortgageInsuranceRate: inputs.mortgageInsuranceRate,
            insurancePerYear: inputs.insurancePerYear ?? 0,
            hoaPerMonth: inputs.hoaPerMonth,
        },
        { ...sheet, taxRate: inputs.taxRate ?? 0 },
    );
    const outgoings = total([estimate.qualifyingPayment, debtsPerMonth]);
    const residual =
        program === "va"
            ? residualOf(
                  { draft: { property: { householdSize: inputs.householdSize } } },
                  { cash: income, untaxed: 0, fromWork: income },
                  { outgoings, loan: estimate.baseLoan, state },
              )
            : null;
    const burden = {
        housing: ratioOf(estimate.qualifyingPayment, income),
        total: ratioOf(outgoings, income),
        strongResidual: residual !== null && isStrong(residual),
    };
    const findings = worstFirst([
        ...judge(deal, burden),
        ...(residual ? judgeResidual(residual, burden.total) : []),
    ]);
    return { deal, estimate, burden, residual, verdict: worstOf(findings), findings };
}

/** What keeps the nearest program from simply taking a price. Down payments are dollars. */
export type Obstacle =
    | { kind: "cash"; downPayment: number; percent: number }
    | { kind: "limit"; downPayment: number }
    | { kind: "county" | "score" | "area" | "ratio" };

/** Whether a price can be had with a loan that is open to the buyer. */
export interface Outlook {
    /** The best of the programs' verdicts. */
    verdict: Verdict | "no_loan";
    fits: Fit[];
    obstacle: Obstacle | null;
}

/** The down payment that would settle all that gives a program its verdict, or Infinity. */
function downToSettle({ verdict, findings }: Fit): number {
    const deciding = findings.filter((found) => found.verdict === verdict);
    return Math.max(...deciding.map(({ downPayment = Infinity }) => downPayment));
}

function obstacleOf(alike: Fit[]): Obstacle {
    const nearest = alike.reduce((a, b) => (downToSettle(b) < downToSettle(a) ? b : a));
    const { deal, verdict, findings, estimate } = nearest;
    const downPayment = downToSettle(nearest);
    const { code } = findings.find(
        (found) => found.verdict === verdict && (found.downPayment ?? Infinity) === downPayment,
    )!;
    if (code === "loan_to_value") {
        const percent = 100 - highestLtv(deal.program, deal, estimate.baseLoan);
        return { kind: "cash", downPayment, percent };
    }
    if (code === "loan_limit")
        return verdict === "review" ? { kind: "county" } : { kind: "limit", downPayment };
    if (code === "credit_score") return { kind: "score" };
    return { kind: code === "usda_eligibility" ? "area" : "ratio" };
}

export function outlookAt(price: number, inputs: AffordInputs, sheet: RateSheet): Outlook {
    if (less(price, inputs.downPayment ?? 0) < 1)
        return { verdict: "no_loan", fits: [], obstacle: null };
    const fits = PROGRAMS.filter((program) => isOpenTo(program, inputs)).map((program) =>
        fitOf(dealAt(program, price, inputs, sheet), inputs, sheet),
    );
    const having = (verdict: Verdict): Fit[] => fits.filter((fit) => fit.verdict === verdict);
    if (having("fits").length > 0) return { verdict: "fits", fits, obstacle: null };
    const verdict = having("review").length > 0 ? "review" : "does_not_fit";
    return { verdict, fits, obstacle: obstacleOf(having(verdict)) };
}
