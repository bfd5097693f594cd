import type { Program } from "../../loan/kinds";

export const TERMS = [10, 15, 20, 25, 30] as const;
export const MAX_RATE = 25;

/** What sets a VA loan's funding fee, in the words that people choose from. */
export const VA_USE_NAMES = {
    first: "First VA loan",
    later: "Used a VA loan before",
    exempt: "Exempt from the funding fee",
} as const;
export type VaUse = keyof typeof VA_USE_NAMES;
export const VA_USES = Object.keys(VA_USE_NAMES) as VaUse[];

export type Family = "conventional" | "fha" | "va" | "usda";

/** Percent of gross monthly income: for the house payment, and for that and all other debts. */
export interface Ratios {
    housing: number | null;
    total: number;
}

/**
 * Every figure that a program's payment is worked out from. Amounts are dollars and the rest percentages.
 * docs/programs.md names the source of each.
 */
export const FIGURES = {
    asOf: "January 2027",
    guideline: { ratios: { housing: 28, total: 43 } },
    pmi: {
        aboveLtv: 80,
        endsAtLtv: 78,
        defaultRate: 0.5,
        scores: [760, 740, 720, 700, 680, 660, 640, 620],
        shortTermYears: 20,
        /** Yearly rates in the order of `scores`. */
        bands: [
            {
                aboveLtv: 95,
                long: [0.58, 0.7, 0.87, 0.99, 1.21, 1.54, 1.65, 1.86],
                short: [0.4, 0.53, 0.68, 0.8, 1.01, 1.34, 1.51, 1.72],
            },
            {
                aboveLtv: 90,
                long: [0.38, 0.53, 0.66, 0.78, 0.96, 1.28, 1.33, 1.42],
                short: [0.32, 0.43, 0.52, 0.62, 0.77, 0.95, 1.08, 1.27],
            },
            {
                aboveLtv: 85,
                long: [0.28, 0.38, 0.46, 0.55, 0.65, 0.9, 0.91, 0.94],
                short: [0.25, 0.31, 0.37, 0.44, 0.51, 0.66, 0.74, 0.89],
            },
            {
                aboveLtv: 80,
                long: [0.19, 0.2, 0.23, 0.25, 0.28, 0.38, 0.4, 0.44],
                short: [0.17, 0.19, 0.23, 0.23, 0.26, 0.32, 0.34, 0.41],
            },
        ],
    },
    fha: {
        upfront: 1.75,
        yearly: { rate: 0.5, highLtv: 95, highLtvRate: 0.55, largeLoan: 726_200, largeExtra: 0.2 },
        shortPremium: { upToLtv: 90, years: 11 },
    },
    va: {
        fee: { first: 2.15, later: 3.3, streamline: 0.5 },
        reducedFees: [
            { fromDown: 10, fee: 1.25 },
            { fromDown: 5, fee: 1.5 },
        ],
    },
    usda: { upfront: 1, yearly: 0.35 },
    arm: {
        fixedMonths: 60,
        resetEvery: 6,
        caps: { first: 2, later: 1, lifetime: 5 },
        defaultMargin: 2.75,
        qualifyingExtra: 2,
    },
} as const;

/** For column heads and chips, where the full name does not fit. */
export const PROGRAM_SHORT_NAMES: Record<Program, string> = {
    conventional30: "30-year",
    conventional15: "15-year",
    fha: "FHA",
    va: "VA",
    usda: "USDA",
    arm5_6: "5/6 ARM",
};

export function familyOf(program: Program): Family {
    return program === "fha" || program === "va" || program === "usda" ? program : "conventional";
}

export function programYears(program: Program): number {
    return program === "conventional15" ? 15 : 30;
}

/** A lender's ratio, in percent to two decimals: debts to income, or a loan to the home's value. */
export function ratioOf(part: number, whole: number): number {
    return Math.round((part / whole) * 10_000) / 100;
}
