import type { Family, Ratios } from "../../finance/programs/programs";

// Who qualifies, as of January 2027. docs/qualifying.md names each rule's source and how sure it is.

export interface RatioTiers {
    /** What an underwriter allows by hand. */
    usual: Ratios;
    /** What is passed as a rule. Anything above gets a closer look. */
    fits: Ratios;
    /** The most that automated underwriting is known to pass. */
    automated: Ratios;
    /** Nothing above it is passed. */
    ceiling: Ratios;
}

function ratios(housing: number | null, total: number): Ratios {
    return { housing, total };
}

export const RATIO_TIERS: Record<Family, RatioTiers> = {
    conventional: {
        usual: ratios(null, 45),
        fits: ratios(null, 50),
        automated: ratios(null, 50),
        ceiling: ratios(null, 50),
    },
    fha: {
        usual: ratios(31, 43),
        fits: ratios(40, 50),
        automated: ratios(47, 57),
        ceiling: ratios(47, 57),
    },
    va: {
        usual: ratios(null, 41),
        fits: ratios(null, 41),
        automated: ratios(null, 50),
        ceiling: ratios(null, Infinity),
    },
    usda: {
        usual: ratios(29, 41),
        fits: ratios(29, 41),
        automated: ratios(32, 44),
        ceiling: ratios(47, 57),
    },
};

/** Each is for a purchase, a refinance and a cash-out refinance. */
export const HIGHEST_LTV = {
    mainHome: [95, 95, 80],
    mainHomeOfUnits: [95, 95, 75],
    highBalanceTwoUnits: [85, 85, 75],
    highBalanceMoreUnits: [75, 75, 75],
    secondHome: [90, 90, 75],
    rental: [85, 75, 75],
    rentalOfUnits: [75, 75, 70],
    manufactured: [95, 95, 65],
    fha: [96.5, 97.75, 80],
    fhaLowScore: [90, 90, 80],
    vaOrUsda: [100, 100, 100],
} as const;

export const FIRST_TIME_LTV = 97;

/** Both loans together on a main home, where the second is an approved assistance loan. */
export const ASSISTED_LTV = 105;

/** Dollars. No advice leads to a smaller loan than this. */
export const LEAST_LOAN = 25_000;

/** Cash back above the greater of these makes a refinance a cash-out. */
export const CASH_BACK = { percentOfLoan: 1, dollars: 2000 };

/** Percent of the value that FHA lends unless an exception holds, and dollars back from a plain refinance. */
export const FHA_CAPS = { tiedToSeller: 85, nonOccupant: 75, cashBack: 500 };

export const COMMUNITY_PROPERTY_STATES = "AZ CA ID LA NM NV TX WA WI".split(" ");

export const SCORES = {
    fhaLeast: 500,
    fhaFullLoan: 580,
    /** Under this, few lenders go on without an underwriter. */
    usual: { conventional: 620, fha: 580, va: 620, usda: 640 },
};

export const UNTAXED = {
    /** Percent added. */
    grossUp: { conventional: 25, fha: 15, va: 25, usda: 25 },
    socialSecurityShare: 15,
};

/** Percent of gross rent that counts. */
export const RENT_SHARE = { lease: 75, shortTerm: 50 };

export const DEBTS = {
    /** Percent of the balance a month, for a student loan with no payment. */
    student: { conventional: 1, fha: 0.5, va: 5 / 12, usda: 0.5 },
    card: { percent: 5, least: 10 },
    fewPaymentsLeft: 10,
    /** FHA and USDA leave out a debt that soon ends only up to this percent of income. */
    smallShare: 5,
    /** Percent of income above which debts that soon end can strain a conventional borrower's budget. */
    strainShare: 10,
    /** Dollars a month from which VA counts a debt however soon it ends. */
    vaSevere: 300,
};

export const FUNDS = {
    /** Percent of an asking price that a sale is taken to bring, before liens. */
    saleShare: 90,
    /** Percent of a retirement account that is taken to be left after tax and penalties. */
    retirementShare: 60,
    /** Percent of the price that must be the buyer's own, for a second home or 2-4 units above 80%. */
    ownShare: 5,
    /** Percent of other mortgages, by the most financed properties that it is for. */
    otherMortgages: [
        { upTo: 4, percent: 2 },
        { upTo: 6, percent: 4 },
        { upTo: Infinity, percent: 6 },
    ],
    mostFinancedProperties: 10,
    /** Percent of the price. */
    sellerCredit: {
        byLtv: [
            { above: 90, percent: 3 },
            { above: 75, percent: 6 },
            { above: -Infinity, percent: 9 },
        ],
        rental: 2,
        government: 6,
    },
};

type Waits = Record<Family | "hardship", number>;

/** Years to wait. `hardship` is a conventional loan's, with a proven cause beyond one's control. */
export const WAITS = {
    chapter7: { conventional: 4, hardship: 2, fha: 2, va: 2, usda: 3 },
    chapter13Discharged: { conventional: 2, hardship: 2, fha: 0, va: 0, usda: 0 },
    chapter13Dismissed: { conventional: 4, hardship: 2, fha: 2, va: 2, usda: 3 },
    foreclosure: { conventional: 7, hardship: 3, fha: 3, va: 2, usda: 3 },
    shortSale: { conventional: 4, hardship: 2, fha: 3, va: 2, usda: 3 },
} satisfies Record<string, Waits>;

/** Years from which an underwriter may make an exception. */
export const GOVERNMENT_EXCEPTIONS = {
    chapter7: { fha: 1, va: 1, usda: 0 },
    chapter13Discharged: { fha: 0, va: 0, usda: 0 },
    chapter13Dismissed: { fha: 0, va: 0, usda: 0 },
    foreclosure: { fha: 3, va: 1, usda: 0 },
    shortSale: { fha: 3, va: 0, usda: 0 },
} satisfies Record<keyof typeof WAITS, object>;

/** Years: a conventional loan's wait after several filings, and how long FHA underwrites by hand after Chapter 13. */
export const BANKRUPTCY = { severalFilings: 5, fhaByHand: 2 };

export const RESIDUAL = {
    smallLoanUnder: 80_000,
    /** Dollars a month for households of one to five, and for each further person up to seven. */
    regions: [
        {
            states: "CT ME MA NH NJ NY PA RI VT",
            large: [450, 755, 909, 1025, 1062],
            small: [390, 654, 788, 888, 921],
        },
        {
            states: "AK AZ CA CO HI ID MT NV NM OR UT WA WY",
            large: [491, 823, 990, 1117, 1158],
            small: [425, 713, 859, 967, 1004],
        },
    ],
    elsewhere: { large: [441, 738, 889, 1003, 1039], small: [382, 641, 772, 868, 902] },
    furtherPerson: { large: 80, small: 75 },
    mostPeople: 7,
    activeDutyPercent: 95,
    /** Percent of the need that makes up for a high debt ratio. */
    strongPercent: 120,
    /** Percent of taxed income that is allowed for a state's income tax, and the states with none. */
    stateTax: { percent: 6, none: "AK FL NH NV SD TN TX WA WY".split(" ") },
    upkeepPerSquareFoot: 0.14,
    typicalSquareFeet: 1500,
};

/** For one person, for 2026. A married couple's deduction and bands are twice these. */
export const FEDERAL_TAX = {
    deduction: 16_100,
    bands: [
        { above: 0, percent: 10 },
        { above: 12_400, percent: 12 },
        { above: 50_400, percent: 22 },
        { above: 105_700, percent: 24 },
        { above: 201_775, percent: 32 },
        { above: 256_225, percent: 35 },
    ],
    childCredit: 2200,
    payrollPercent: 7.65,
};
