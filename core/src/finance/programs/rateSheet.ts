import type { Program } from "../../loan/kinds";
import { dayOf, formatDay } from "../../time/days";
import { FIGURES } from "./programs";

/** The lender's rates and local figures. Rates are percent a year, amounts dollars. */
export interface RateSheet {
    rates: Record<Program, number>;
    armIndex: number;
    armMargin: number;
    /** Property tax, percent of the price a year. */
    taxRate: number;
    insurancePerYear: number;
    /** Title, appraisal, prepaids and the like, percent of the price. */
    closingCostRate: number;
    /** The county's one-unit limits, where the officer has set them. */
    conformingLimit: number | null;
    fhaLimit: number | null;
    /** When an officer last saved it. Null means that every figure is only an example. */
    updatedAt: string | null;
}

/** Where the rates come from, for the small print. */
export function rateSource({ updatedAt }: RateSheet): string {
    return updatedAt ? `Lender's rates of ${formatDay(dayOf(updatedAt))}` : "Example rates only";
}

export const EXAMPLE_RATE_SHEET: RateSheet = {
    rates: {
        conventional30: 6.5,
        conventional15: 5.75,
        fha: 6.25,
        va: 6.125,
        usda: 6.25,
        arm5_6: 6,
    },
    armIndex: 4,
    armMargin: FIGURES.arm.defaultMargin,
    taxRate: 1.1,
    insurancePerYear: 1800,
    closingCostRate: 2.5,
    conformingLimit: null,
    fhaLimit: null,
    updatedAt: null,
};
