import { less } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { estimateLoan, type LoanEstimate } from "../../finance/programs/estimate";
import { type CountyLimits, LOAN_LIMITS } from "../../finance/programs/loanLimits";
import { familyOf, ratioOf } from "../../finance/programs/programs";
import { typicalTaxRate } from "../../finance/programs/propertyTax";
import type { RateSheet } from "../../finance/programs/rateSheet";
import type { Day } from "../../time/days";
import { type LoanFigures, loanFigures, placeOf } from "../application/figures";
import { figure, total } from "../application/income";
import { applicantKeys, type ApplicationDraft } from "../application/steps";
import type { Program } from "../kinds";
import { judgePeople, loanScore, type Scores } from "./credit";
import { type Deal, isCashOut, valueOf } from "./deal";
import { debtsOf } from "./debts";
import { type Finding, finding, pointOf, type Verdict, worstFirst, worstOf } from "./findings";
import { fundsAtHand, fundsNeeded, judgeFunds } from "./funds";
import { incomeOf } from "./income";
import { judge } from "./judge";
import { newHomeRent, realEstateOf } from "./rents";
import { isStrong, judgeResidual, type Residual, residualOf } from "./residual";
import { counted, type Line, type Reading, willLiveThere } from "./worksheet";

/** What the lender has confirmed. Each stands in for what the application states. Dollars. */
export interface Verified {
    scores?: Scores;
    incomePerMonth?: number;
    debtsPerMonth?: number;
    funds?: number;
    appraisal?: number;
}

/** What qualifying needs beside the answers. */
export interface Setting {
    sheet: RateSheet;
    today: Day;
    countyLimits?: CountyLimits | null;
    verified?: Verified;
    /** Some of the steps are still to be finished. */
    unfinished?: boolean;
}

/** Dollars, and percentages to two decimals. Null is what the answers do not give yet. */
export interface Qualification extends LoanFigures {
    program: Program;
    verdict: Verdict;
    findings: Finding[];
    /** What counts. Debts leave out the new house payment. */
    incomePerMonth: number;
    debtsPerMonth: number;
    ltv: number | null;
    housingRatio: number | null;
    debtRatio: number | null;
    fundsNeeded: number;
    fundsAvailable: number;
    estimate: LoanEstimate | null;
    residual: Residual | null;
    worksheet: Record<"income" | "debts" | "fundsNeeded" | "fundsAvailable", Line[]>;
}

/** Until the declarations say, it is whoever owns nothing now. */
function isFirstTimeBuyer(draft: ApplicationDraft): boolean {
    return applicantKeys(draft).some((who) => {
        const ownedHome = draft.statements?.[who]?.declarations?.ownedHome;
        const owns = who === "borrower" && draft.assets?.properties?.length;
        return ownedHome === undefined ? !owns : !ownedHome;
    });
}

/** The loan that an application asks for. */
export function dealOf(
    draft: ApplicationDraft,
    { sheet, countyLimits, verified }: Omit<Setting, "today">,
    program = draft.property?.program ?? "conventional30",
): Deal {
    const { purpose, occupancy, type, vaUse, cashOut, secondLoan } = draft.property ?? {};
    const { price, amount } = loanFigures(draft);
    return {
        program,
        purpose,
        occupancy,
        type,
        price,
        downPayment: less(price, amount),
        takesCashOut: purpose === "refinance" && isCashOut(figure(cashOut), amount),
        secondLoan: figure(secondLoan?.amount),
        firstTimeBuyer: isFirstTimeBuyer(draft),
        nonOccupant: applicantKeys(draft).some((who) => !willLiveThere(draft, who)),
        creditScore: loanScore(draft, verified?.scores),
        vaUse,
        appraisal: verified?.appraisal,
        state: placeOf(draft).state,
        countyLimits,
        conformingLimit: sheet.conformingLimit,
        fhaLimit: sheet.fhaLimit,
    };
}

function estimateOf(
    { property = {} }: ApplicationDraft,
    deal: Deal,
    sheet: RateSheet,
): LoanEstimate {
    const stated = (cost: unknown): number | undefined =>
        typeof cost === "number" ? figure(cost) : undefined;
    const taxRate = (property.area?.state && typicalTaxRate(deal.state!)) || sheet.taxRate;
    return estimateLoan(
        {
            ...deal,
            taxPerYear: stated(property.taxPerYear),
            insurancePerYear: stated(property.insurancePerYear),
            hoaPerMonth: stated(property.hoaPerMonth),
        },
        { ...sheet, taxRate },
    );
}

function workOut(reading: Reading, deal: Deal, { sheet, verified = {} }: Setting): Qualification {
    const { draft, family } = reading;
    const figures = loanFigures(draft);
    const hasLoan = figures.amount > 0 && figures.price > 0;
    const estimate = hasLoan ? estimateOf(draft, deal, sheet) : null;
    const secondPayment = figure(draft.property?.secondLoan?.payment);
    const payment = total([estimate?.qualifyingPayment, secondPayment]);

    const earned = incomeOf(reading);
    const estate = realEstateOf(reading);
    const rent = newHomeRent(reading, payment);
    const income = [...earned.lines, ...estate.income, ...rent.income];
    const incomePerMonth = verified.incomePerMonth ?? Math.max(counted(income), 0);
    const debts = [...debtsOf(reading, incomePerMonth), ...estate.debts];
    const debtsPerMonth = verified.debtsPerMonth ?? counted(debts);

    const housing = less(payment, rent.offset);
    const outgoings = total([housing, debtsPerMonth]);
    const grossUp = less(counted(earned.lines), earned.cash);
    const received = { ...earned, cash: less(incomePerMonth, grossUp) };
    const residual =
        hasLoan && incomePerMonth > 0 && family === "va"
            ? residualOf(reading, received, { outgoings, loan: figures.amount, state: deal.state })
            : null;
    const burden =
        hasLoan && incomePerMonth > 0
            ? {
                  housing: ratioOf(housing, incomePerMonth),
                  total: ratioOf(outgoings, incomePerMonth),
                  strongResidual: residual !== null && isStrong(residual),
              }
            : null;

    const closingCosts = shareOf(figures.price, sheet.closingCostRate);
    const purchase = { draft, deal, payment, closingCosts, debtRatio: burden?.total ?? 0 };
    const needs = hasLoan ? fundsNeeded(purchase) : { lines: [], certain: 0 };
    const atHand = fundsAtHand(draft);
    const fundsAvailable = verified.funds ?? Math.max(counted(atHand), 0);

    const hasNoIncome = draft.income !== undefined && incomePerMonth === 0;
    const findings = [
        ...(hasLoan ? judge(deal, burden) : []),
        ...(hasNoIncome ? [finding("no_income", "does_not_fit", "No income counts yet.")] : []),
        ...(residual ? judgeResidual(residual) : []),
        ...(hasLoan && draft.assets ? judgeFunds(purchase, needs, fundsAvailable) : []),
        ...judgePeople(reading),
        ...(verified.incomePerMonth === undefined ? earned.findings : []),
        ...rent.findings,
    ];
    return {
        ...figures,
        program: deal.program,
        verdict: worstOf(findings),
        findings,
        incomePerMonth,
        debtsPerMonth,
        ltv: hasLoan ? ratioOf(figures.amount, valueOf(figures.price, deal)) : null,
        housingRatio: burden?.housing ?? null,
        debtRatio: burden?.total ?? null,
        fundsNeeded: counted(needs.lines),
        fundsAvailable,
        estimate,
        residual,
        worksheet: { income, debts, fundsNeeded: needs.lines, fundsAvailable: atHand },
    };
}

/** Where an application stands in its own program, or in another. An estimate, never an approval. */
export function qualify(
    draft: ApplicationDraft,
    setting: Setting,
    program?: Program,
): Qualification {
    const deal = dealOf(draft, setting, program);
    const reading = { draft, family: familyOf(deal.program), today: setting.today };
    const cautious = workOut(reading, deal, setting);
    if (cautious.verdict !== "does_not_fit")
        return { ...cautious, findings: worstFirst(cautious.findings) };

    // Only what would not fit whatever the missing answers are is said not to fit.
    const hopefulDeal = {
        ...deal,
        state: deal.state ?? LOAN_LIMITS.remote.states[0],
        vaUse: deal.vaUse ?? "exempt",
    };
    const certain = workOut({ ...reading, hopeful: true }, hopefulDeal, setting)
        .findings.filter(({ verdict }) => verdict === "does_not_fit")
        .map(({ code }) => code)
        .filter((code) => !(setting.unfinished && pointOf(code).sums));
    const findings = cautious.findings.map((found): Finding => {
        if (found.verdict !== "does_not_fit" || certain.includes(found.code)) return found;
        const message = `${found.message} An answer that is still missing may change that.`;
        return { ...found, verdict: "review", message };
    });
    return { ...cautious, verdict: worstOf(findings), findings: worstFirst(findings) };
}
