import { less, total } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { estimateLoan, type LoanEstimate } from "../../finance/programs/estimate";
import type { CountyLimits } from "../../finance/programs/loanLimits";
import { familyOf, ratioOf } from "../../finance/programs/programs";
import { typicalTaxRate } from "../../finance/programs/propertyTax";
import type { RateSheet } from "../../finance/programs/rateSheet";
import type { OwnCosts } from "../../finance/terms/schema";
import type { Day } from "../../time/days";
import { type LoanFigures, loanFigures, placeOf } from "../application/figures";
import { figure } from "../application/income";
import { applicantKeys, type ApplicationDraft } from "../application/steps";
import type { Program } from "../kinds";
import { judgePeople, judgeSeasoning, loanScore, type Scores } from "./credit";
import { type Deal, isCashOut, valueOf } from "./deal";
import { alimonyPaid, debtsOf, judgeShortDebts } from "./debts";
import {
    type Finding,
    finding,
    pointOf,
    type Verdict,
    VERDICTS,
    worstFirst,
    worstOf,
} from "./findings";
import { fundsAtHand, fundsNeeded, judgeFunds } from "./funds";
import { incomeOf } from "./income";
import { judge } from "./judge";
import { newHomeRent, realEstateOf } from "./rents";
import { isStrong, judgeResidual, otherTaxes, type Residual, residualOf } from "./residual";
import { judgeUnanswered, openQuestions } from "./unanswered";
import { judgeUnaskedOfPeople } from "./unasked";
import { counted, type Line, ownHomeOf, type Reading, willLiveThere } from "./worksheet";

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
    /** Once the loan has terms. */
    own?: OwnCosts;
    /** Some of the steps with figures are still to be finished. */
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
    /** A month, beside the estimate's. */
    secondPayment: number;
    residual: Residual | null;
    worksheet: Record<"income" | "debts" | "fundsNeeded" | "fundsAvailable", Line[]>;
}

/** Until the declarations say, it is whoever owns nothing now. */
function isFirstTimeBuyer(draft: ApplicationDraft): boolean {
    return applicantKeys(draft).some((who) => {
        const ownedHome = draft.statements?.[who]?.declarations?.ownedHome;
        const owns = who === "borrower" && draft.assets?.properties?.length;
        if (ownHomeOf(draft, who)?.housing === "own") return false;
        return ownedHome === undefined ? !owns : !ownedHome;
    });
}

/** VA compensation brings exemption from the funding fee. */
function isExempt(draft: ApplicationDraft): boolean {
    return applicantKeys(draft).some((who) =>
        draft.income?.[who]?.otherIncome?.some(({ kind }) => kind === "va_compensation"),
    );
}

/** The loan that an application asks for. */
export function dealOf(
    draft: ApplicationDraft,
    { sheet, countyLimits, verified }: Omit<Setting, "today">,
    program = draft.property?.program ?? "conventional30",
): Deal {
    const { purpose, occupancy, type, vaUse, cashOut, secondLoan } = draft.property ?? {};
    const { price, amount } = loanFigures(draft);
    const cashBack = purpose === "refinance" ? figure(cashOut) : 0;
    const everyone = applicantKeys(draft);
    return {
        program,
        purpose,
        occupancy,
        type,
        price,
        downPayment: less(price, amount),
        cashBack,
        takesCashOut: isCashOut(cashBack, amount),
        tiedToSeller:
            purpose !== "refinance" &&
            everyone.some((who) => draft.statements?.[who]?.declarations?.tiedToSeller),
        secondLoan: figure(secondLoan?.amount),
        firstTimeBuyer: isFirstTimeBuyer(draft),
        nonOccupant: everyone.some((who) => !willLiveThere(draft, who)),
        creditScore: loanScore(draft, verified?.scores),
        vaUse: vaUse ?? (isExempt(draft) ? "exempt" : undefined),
        appraisal: verified?.appraisal,
        state: placeOf(draft).state,
        countyLimits,
        conformingLimit: sheet.conformingLimit,
        fhaLimit: sheet.fhaLimit,
    };
}

/** Percent of the price a year, where no tax is stated. */
export function taxRateOf(draft: ApplicationDraft, sheet: RateSheet): number {
    return (draft.property?.area?.state && typicalTaxRate(placeOf(draft).state!)) || sheet.taxRate;
}

function estimateOf(draft: ApplicationDraft, deal: Deal, { sheet, own }: Setting): LoanEstimate {
    const property = own ?? draft.property ?? {};
    const priced = own?.program === deal.program ? own : undefined;
    const { armIndex = sheet.armIndex, armMargin = sheet.armMargin } = priced ?? {};
    const stated = (cost: unknown): number | undefined =>
        typeof cost === "number" ? figure(cost) : undefined;
    const taxRate = taxRateOf(draft, sheet);
    return estimateLoan(
        {
            taxPerYear: stated(property.taxPerYear),
            insurancePerYear: stated(property.insurancePerYear),
            hoaPerMonth: stated(property.hoaPerMonth),
            rate: priced?.rate,
            mortgageInsuranceRate: priced?.mortgageInsuranceRate,
            ...deal,
        },
        { ...sheet, taxRate, armIndex, armMargin },
    );
}

function workOut(reading: Reading, deal: Deal, setting: Setting): Qualification {
    const { sheet, own, verified = {} } = setting;
    const { draft, family } = reading;
    const figures = loanFigures(draft);
    const hasLoan = figures.amount > 0 && figures.price > 0;
    const estimate = hasLoan ? estimateOf(draft, deal, setting) : null;
    const secondPayment = figure(draft.property?.secondLoan?.payment);
    const payment = total([estimate?.qualifyingPayment, secondPayment]);

    const earned = incomeOf(reading);
    const estate = realEstateOf(reading);
    const rent = newHomeRent(reading, payment);
    const alimony = reading.alimonyCutsIncome ? alimonyPaid(reading) : [];
    const income = [...earned.lines, ...estate.income, ...rent.income, ...alimony];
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

    const closingCosts = own?.closingCosts ?? shareOf(figures.price, sheet.closingCostRate);
    const purchase = { draft, deal, payment, closingCosts, debtRatio: burden?.total ?? 0 };
    const needs = hasLoan ? fundsNeeded(purchase) : { lines: [], certain: 0 };
    const atHand = fundsAtHand(draft);
    const funds = verified.funds ?? counted(atHand);

    const hasNoIncome = draft.income !== undefined && incomePerMonth === 0;
    const findings = [
        ...(hasLoan ? judge(deal, burden) : []),
        ...(hasNoIncome ? [finding("no_income", "does_not_fit", "No income counts yet.")] : []),
        ...(residual
            ? judgeResidual(residual, burden?.total, otherTaxes(draft, received, deal.state))
            : []),
        ...(burden && verified.debtsPerMonth === undefined
            ? judgeShortDebts(reading, incomePerMonth, outgoings)
            : []),
        ...(hasLoan && draft.assets ? judgeFunds(purchase, needs, funds) : []),
        ...judgeSeasoning(reading, deal),
        ...judgePeople(reading),
        ...judgeUnaskedOfPeople(draft, deal, verified.debtsPerMonth !== undefined),
        ...(verified.incomePerMonth === undefined ? [...earned.findings, ...estate.findings] : []),
        ...rent.findings,
        ...judgeUnanswered(draft, hasLoan),
    ];
    return {
        price: figures.price,
        downPayment: figures.downPayment,
        amount: figures.amount,
        program: deal.program,
        verdict: worstOf(findings),
        findings: worstFirst(findings),
        incomePerMonth,
        debtsPerMonth,
        ltv: hasLoan ? ratioOf(figures.amount, valueOf(figures.price, deal)) : null,
        housingRatio: burden?.housing ?? null,
        debtRatio: burden?.total ?? null,
        fundsNeeded: counted(needs.lines),
        fundsAvailable: Math.max(funds, 0),
        estimate,
        secondPayment,
        residual,
        worksheet: { income, debts, fundsNeeded: needs.lines, fundsAvailable: atHand },
    };
}

function ratiosRank({ findings }: Qualification): number {
    return VERDICTS.indexOf(worstOf(findings.filter(({ code }) => code.endsWith("_ratio"))));
}

/** On the answers as they are, which takes those that are missing at their most cautious. */
export function asAnswered(
    draft: ApplicationDraft,
    setting: Setting,
    deal = dealOf(draft, setting),
): Qualification {
    const { today, verified } = setting;
    const reading = { draft, family: familyOf(deal.program), today };
    const plain = workOut(reading, deal, setting);
    const canMoveAlimony =
        (reading.family === "conventional" || reading.family === "fha") &&
        (verified?.incomePerMonth ?? verified?.debtsPerMonth) === undefined;
    if (!canMoveAlimony || ratiosRank(plain) === 0 || alimonyPaid(reading).length === 0)
        return plain;
    const moved = workOut({ ...reading, alimonyCutsIncome: true }, deal, setting);
    return moved.debtRatio !== null && ratiosRank(moved) < ratiosRank(plain) ? moved : plain;
}

/** Where an application stands in its own program, or in another. An estimate, never an approval. */
export function qualify(
    draft: ApplicationDraft,
    setting: Setting,
    program?: Program,
): Qualification {
    const deal = dealOf(draft, setting, program);
    const cautious = asAnswered(draft, setting, deal);
    if (cautious.verdict !== "does_not_fit") return cautious;

    // Only what would not fit whatever the missing answers are is said not to fit.
    const { kindest, asksFor } = openQuestions(
        { draft, deal },
        cautious.estimate?.qualifyingPayment ?? 0,
    );
    const isOpen = kindest.draft !== draft || kindest.deal !== deal;
    const hopeful = isOpen ? asAnswered(kindest.draft, setting, kindest.deal) : cautious;
    const dependsOn = ({ code }: Finding): string | undefined => {
        const { amounts, sums } = pointOf(code);
        const { purpose, downPayment } = draft.property ?? {};
        if (!(program ?? draft.property?.program)) return "the program that is chosen";
        if (amounts && purpose !== "refinance" && typeof downPayment !== "number")
            return "the down payment";
        const stays = hopeful.findings.some(
            (each) => each.code === code && each.verdict === "does_not_fit",
        );
        if (!stays) return asksFor(code);
        return setting.unfinished && sums ? "the steps still to finish" : undefined;
    };
    const findings = cautious.findings.map((found): Finding => {
        const open = found.verdict === "does_not_fit" && dependsOn(found);
        if (!open) return found;
        return {
            ...found,
            verdict: "review",
            message: `${found.message} That may change with ${open}.`,
        };
    });
    return { ...cautious, verdict: worstOf(findings), findings: worstFirst(findings) };
}
