import { toCents, toDollars } from "../../finance/money/cents";
import { floorOf, type Place } from "../../finance/programs/loanLimits";
import { familyOf, type VaUse } from "../../finance/programs/programs";
import { vaFeeRate } from "../../finance/programs/terms";
import { type Occupancy, type PropertyType, unitsOf } from "../application/choices";
import type { Program, Purpose } from "../kinds";
import { CASH_BACK, FIRST_TIME_LTV, HIGHEST_LTV, SCORES } from "./guidelines";

/** What decides how much of a home's value can be borrowed. Left out, it is a main home of one unit. */
export interface DealTerms extends Place {
    purpose?: Purpose;
    occupancy?: Occupancy;
    type?: PropertyType;
    /** Whether a refinance is a cash-out one: see `isCashOut`. */
    takesCashOut?: boolean;
    /** What a refinance borrows beyond the loan that it replaces. */
    cashBack?: number;
    tiedToSeller?: boolean;
    firstTimeBuyer?: boolean;
    /** One of the borrowers will live elsewhere. */
    nonOccupant?: boolean;
    creditScore?: number;
    vaUse?: VaUse;
    vaStreamline?: boolean;
    appraisal?: number;
}

/** A loan on a home, in dollars. In a refinance `price` is the home's value and `downPayment` the equity left. */
export interface Deal extends DealTerms {
    program: Program;
    price: number;
    downPayment: number;
    /** A second mortgage's balance, or a credit line's limit. */
    secondLoan?: number;
}

export function isCashOut(cashBack: number, loan: number): boolean {
    return cashBack > Math.max((loan * CASH_BACK.percentOfLoan) / 100, CASH_BACK.dollars);
}

/** What loan-to-value is measured against. */
export function valueOf(price: number, { purpose, appraisal = price }: DealTerms): number {
    return purpose === "refinance" ? appraisal : Math.min(price, appraisal);
}

/** A conventional loan's is cut to two decimals and then rounded up. The others' is exact. */
export function eligibleLtv(program: Program, loan: number, value: number): number {
    const hundredths = (toCents(loan) * 10_000) / toCents(value);
    return familyOf(program) === "conventional"
        ? Math.ceil(Math.floor(hundredths) / 100)
        : hundredths / 100;
}

function conventionalCaps(deal: DealTerms, highBalance: boolean): keyof typeof HIGHEST_LTV {
    const units = unitsOf(deal.type);
    if (deal.occupancy === "second_home") return "secondHome";
    if (deal.occupancy === "investment") return units > 1 ? "rentalOfUnits" : "rental";
    if (deal.type === "manufactured") return "manufactured";
    if (units === 1) return "mainHome";
    if (!highBalance) return "mainHomeOfUnits";
    return units === 2 ? "highBalanceTwoUnits" : "highBalanceMoreUnits";
}

function conformingFloor({ type, state }: DealTerms): number {
    return floorOf("conforming", unitsOf(type), state);
}

/** In percent of the home's value, for the loan before any financed fee. */
export function highestLtv(program: Program, deal: DealTerms = {}, loan = 0): number {
    const column = deal.purpose !== "refinance" ? 0 : deal.takesCashOut ? 2 : 1;
    if (program === "fha") {
        const isLow = (deal.creditScore ?? Infinity) < SCORES.fhaFullLoan;
        return HIGHEST_LTV[isLow ? "fhaLowScore" : "fha"][column];
    }
    if (familyOf(program) !== "conventional") {
        const feeMustFit = program === "va" && column > 0 && !deal.vaStreamline;
        const fee = feeMustFit ? vaFeeRate({ ...deal, price: 0, down: 0 }) : 0;
        return HIGHEST_LTV.vaOrUsda[column] / (1 + fee / 100);
    }
    const highBalance = loan > conformingFloor(deal);
    const caps = conventionalCaps(deal, highBalance);
    const isFirstHome = caps === "mainHome" && column === 0 && deal.firstTimeBuyer;
    const barred = highBalance || deal.nonOccupant || program === "arm5_6";
    return isFirstHome && !barred ? FIRST_TIME_LTV : HIGHEST_LTV[caps][column];
}

/** The least down payment, or equity, that the program takes at a price, in dollars. */
export function minimumDown(program: Program, price: number, deal: DealTerms = {}): number {
    const value = toCents(valueOf(price, deal));
    const mostAt = (loan: number): number =>
        Math.floor((value * highestLtv(program, deal, loan)) / 100);
    // Past the floor a lower cap may hold, and stopping at the floor may then lend more.
    const most = Math.max(mostAt(Infinity), Math.min(mostAt(0), toCents(conformingFloor(deal))));
    return toDollars(Math.max(toCents(price) - most, 0));
}
