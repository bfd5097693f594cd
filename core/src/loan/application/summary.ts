import { estimateLoan, type LoanEstimate } from "../../finance/programs/estimate";
import { ratioOf } from "../../finance/programs/programs";
import type { RateSheet } from "../../finance/programs/rateSheet";
import { debtCounts, debtPayment, figure, isCurrentJob, jobIncome, netRent, total } from "./income";
import { applicantKeys, type ApplicationDraft } from "./steps";

/** Dollars. In a refinance `price` is the home's value and `downPayment` the equity left in it. */
export interface LoanFigures {
    price: number;
    downPayment: number;
    /** Before any financed fee. */
    amount: number;
}

/** Dollars, and percentages to two decimals. Null is what the answers do not give yet. */
export interface Summary extends LoanFigures {
    incomePerMonth: number;
    debtsPerMonth: number;
    /** Accounts, gifts that are not in them yet, and earnest money. */
    assets: number;
    estimate: LoanEstimate | null;
    ltv: number | null;
    housingRatio: number | null;
    debtRatio: number | null;
}

export function loanFigures({ property = {} }: ApplicationDraft): LoanFigures {
    const price = figure(property.price);
    const amount =
        property.purpose === "refinance"
            ? total([figure(property.currentLoan?.balance), figure(property.cashOut)])
            : Math.max(total([price, -figure(property.downPayment)]), 0);
    return { price, amount, downPayment: Math.max(total([price, -amount]), 0) };
}

function netRents(draft: ApplicationDraft): number[] {
    return (draft.assets?.properties ?? []).map(netRent);
}

export function incomePerMonth(draft: ApplicationDraft): number {
    const earned = applicantKeys(draft).flatMap((who) => {
        const { jobs = [], otherIncome = [] } = draft.income?.[who] ?? {};
        return [
            ...jobs.filter(isCurrentJob).map((job) => jobIncome(job).total),
            ...otherIncome.map(({ perMonth }) => figure(perMonth)),
        ];
    });
    return total([...earned, ...netRents(draft).filter((net) => net > 0)]);
}

/** Whether any income is listed, even one that nets to a loss. A rental being financed has its rent. */
export function listsIncome(draft: ApplicationDraft): boolean {
    const earns = applicantKeys(draft).some((who) => {
        const { jobs = [], otherIncome = [] } = draft.income?.[who] ?? {};
        return jobs.some(isCurrentJob) || otherIncome.length > 0;
    });
    const lets = draft.assets?.properties?.some(({ rentPerMonth }) => figure(rentPerMonth));
    return earns || lets || draft.property?.occupancy === "investment";
}

export function debtsPerMonth(draft: ApplicationDraft): number {
    return total([
        ...(draft.debts?.debts ?? []).filter(debtCounts).map(debtPayment),
        ...netRents(draft).map((net) => Math.max(-net, 0)),
    ]);
}

export function assetsOf({ assets = {}, property }: ApplicationDraft): number {
    return total([
        ...(assets.accounts ?? []).map(({ balance }) => figure(balance)),
        ...(assets.gifts ?? []).map((gift) => (gift.deposited ? 0 : figure(gift.amount))),
        property?.purpose === "refinance" ? 0 : figure(assets.earnestMoney),
    ]);
}

function estimateOf(draft: ApplicationDraft, sheet: RateSheet): LoanEstimate | null {
    const { price, downPayment, amount } = loanFigures(draft);
    const { program, purpose, vaUse, ...costs } = draft.property ?? {};
    if (!program || amount === 0 || amount > price) return null;
    const stated = (cost: unknown): number | undefined =>
        typeof cost === "number" ? figure(cost) : undefined;
    return estimateLoan(
        {
            program,
            purpose,
            vaUse,
            price,
            downPayment,
            taxPerYear: stated(costs.taxPerYear),
            insurancePerYear: stated(costs.insurancePerYear),
            hoaPerMonth: stated(costs.hoaPerMonth),
        },
        sheet,
    );
}

function percent(part: number, whole: number): number | null {
    return whole > 0 ? ratioOf(part, whole) : null;
}

export function summarize(draft: ApplicationDraft, sheet: RateSheet | null): Summary {
    const figures = loanFigures(draft);
    const income = incomePerMonth(draft);
    const debts = debtsPerMonth(draft);
    const estimate = sheet && estimateOf(draft, sheet);
    return {
        ...figures,
        incomePerMonth: income,
        debtsPerMonth: debts,
        assets: assetsOf(draft),
        estimate,
        ltv: percent(figures.amount, figures.price),
        housingRatio: estimate && percent(estimate.qualifyingPayment, income),
        debtRatio: estimate && percent(estimate.qualifyingPayment + debts, income),
    };
}
