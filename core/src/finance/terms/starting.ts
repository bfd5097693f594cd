import type { Application } from "../../loan/application/schema";
import { dealOf, type Setting, taxRateOf } from "../../loan/qualifying/qualify";
import { toCents } from "../money/cents";
import { shareOf } from "../money/rounding";
import { typicalPmiRate } from "../programs/insurance";
import type { LoanTerms } from "./schema";
import type { FeeSection } from "./sections";

/** The lines that most loans have, to be offered by name. Their amounts are the lender's to give. */
export const USUAL_FEES: Record<FeeSection, string[]> = {
    origination: ["Underwriting", "Processing", "Application"],
    required: ["Appraisal", "Credit report", "Flood determination", "Tax service"],
    shoppable: ["Lender's title policy", "Settlement agent", "Title search", "Survey"],
    recording: ["Recording"],
    transferTax: ["Transfer tax"],
    prepaid: ["Flood insurance"],
    escrow: ["Aggregate adjustment"],
    other: ["Owner's title policy", "Home inspection", "HOA transfer"],
    owed: ["Tax prepaid by the seller", "Dues prepaid by the seller"],
    credit: ["Tax owed by the seller", "Agent's credit"],
};

export function usualFeeId(section: FeeSection, name: string): string {
    return `${section}-${name.replace(/\W+/g, "-").slice(0, 40)}`;
}

/** Where the officer starts: the rate sheet and the application. */
export function startingTerms(application: Application, setting: Setting): LoanTerms {
    const { property } = application;
    const { sheet } = setting;
    const deal = dealOf(application, setting);
    const [price, down] = [deal.price, deal.downPayment].map(toCents);
    return {
        rate: sheet.rates[deal.program],
        points: 0,
        lenderCredits: 0,
        mortgageInsuranceRate: typicalPmiRate({ ...deal, price, down }),
        armIndex: sheet.armIndex,
        armMargin: sheet.armMargin,
        taxPerYear: property.taxPerYear ?? shareOf(deal.price, taxRateOf(application, sheet)),
        insurancePerYear: property.insurancePerYear ?? sheet.insurancePerYear,
        hoaPerMonth: property.hoaPerMonth ?? 0,
        prepaidInsuranceMonths: property.purpose === "purchase" ? 12 : 0,
        prepaidTaxMonths: 0,
        escrowInsuranceMonths: 2,
        escrowTaxMonths: 2,
        fees: [],
        payoffs: [],
    };
}
