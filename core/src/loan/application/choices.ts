/** The fixed answers of the application, each with the words that people read. */

export const PURPOSE_NAMES = { purchase: "Buy a home", refinance: "Refinance" } as const;

export const PROPERTY_TYPES = {
    single_family: "House",
    townhouse: "Townhouse",
    condo: "Condo",
    manufactured: "Manufactured home",
    two_unit: "2-unit building",
    three_unit: "3-unit building",
    four_unit: "4-unit building",
} as const;
export type PropertyType = keyof typeof PROPERTY_TYPES;

const UNITS: Partial<Record<PropertyType, number>> = { two_unit: 2, three_unit: 3, four_unit: 4 };

export function unitsOf(type: PropertyType = "single_family"): number {
    return UNITS[type] ?? 1;
}

export const OCCUPANCIES = {
    primary: "Main home",
    second_home: "Second home",
    investment: "Rental or investment",
} as const;
export type Occupancy = keyof typeof OCCUPANCIES;

export { VA_USE_NAMES as VA_USES } from "../../finance/programs/programs";

export const CITIZENSHIPS = {
    us_citizen: "U.S. citizen",
    permanent_resident: "Permanent resident",
    non_permanent_resident: "Non-permanent resident",
} as const;

export const MARITAL_STATUSES = {
    married: "Married",
    unmarried: "Unmarried",
    separated: "Separated",
} as const;

export const MILITARY_SERVICES = {
    none: "No service",
    active_duty: "On active duty",
    veteran: "Veteran or retired",
    reserve_or_guard: "Reserve or National Guard",
    surviving_spouse: "Surviving spouse",
} as const;

export const LANGUAGES = {
    english: "English",
    spanish: "Spanish",
    chinese: "Chinese",
    korean: "Korean",
    tagalog: "Tagalog",
    vietnamese: "Vietnamese",
    other: "Another language",
    declined: "Prefer not to say",
} as const;

/** Each key holds its lowest score. The steps are those at which a price or a rule changes. */
export const CREDIT_RANGES = {
    from_760: "760 or more",
    from_740: "740 to 759",
    from_720: "720 to 739",
    from_700: "700 to 719",
    from_680: "680 to 699",
    from_660: "660 to 679",
    from_640: "640 to 659",
    from_620: "620 to 639",
    from_580: "580 to 619",
    from_500: "500 to 579",
    from_300: "Under 500",
    unknown: "Not sure",
} as const;

export const HOUSING_KINDS = { rent: "Rent", own: "Own", rent_free: "Rent-free" } as const;

export const JOB_KINDS = { employed: "Employee", self_employed: "Self-employed" } as const;

export const PAY_PERIODS = {
    hour: "Per hour",
    week: "Per week",
    fortnight: "Every two weeks",
    half_month: "Twice a month",
    month: "Per month",
    year: "Per year",
} as const;
export type PayPeriod = keyof typeof PAY_PERIODS;

export const INCOME_KINDS = {
    social_security: "Social Security",
    retirement: "Pension or retirement",
    disability: "Disability",
    va_compensation: "VA compensation",
    public_assistance: "Public assistance",
    unemployment: "Unemployment",
    interest_dividends: "Interest and dividends",
    alimony: "Alimony",
    child_support: "Child support",
    other: "Other income",
} as const;

export const ACCOUNT_KINDS = {
    checking: "Checking",
    savings: "Savings",
    money_market: "Money market",
    certificate_of_deposit: "Certificate of deposit",
    stocks: "Stocks",
    mutual_fund: "Mutual fund",
    retirement: "Retirement",
    trust: "Trust",
} as const;

export const GIFT_KINDS = {
    cash_gift: "Cash gift",
    equity_gift: "Gift of equity",
    grant: "Grant",
} as const;

export const GIFT_SOURCES = {
    relative: "Relative",
    unmarried_partner: "Unmarried partner",
    employer: "Employer",
    nonprofit: "Nonprofit",
    state_agency: "State agency",
    local_agency: "Local agency",
    other: "Someone else",
} as const;

export const PROPERTY_PLANS = {
    retained: "Keeping it",
    pending_sale: "Selling before closing",
} as const;

export const DEBT_KINDS = {
    revolving: "Credit card",
    installment: "Car or personal loan",
    student: "Student loan",
    lease: "Lease",
    alimony: "Alimony",
    child_support: "Child support",
} as const;

export const STUDENT_PLANS = {
    standard: "Standard, or not sure",
    income_driven: "Income-driven",
    deferred: "Deferred for a year or more",
} as const;

export const SECOND_LOAN_KINDS = {
    mortgage: "Second mortgage",
    credit_line: "Credit line",
} as const;

export const TITLE_KINDS = {
    sole: "Alone",
    joint_with_spouse: "With a spouse",
    joint_with_other: "With someone else",
} as const;

export const BANKRUPTCY_CHAPTERS = {
    chapter_7: "Chapter 7",
    chapter_11: "Chapter 11",
    chapter_12: "Chapter 12",
    chapter_13: "Chapter 13",
} as const;

const DECLINED = "Prefer not to say";

export const ETHNICITIES = {
    hispanic: "Hispanic or Latino",
    mexican: "Mexican",
    puerto_rican: "Puerto Rican",
    cuban: "Cuban",
    other_hispanic: "Other Hispanic or Latino",
    not_hispanic: "Not Hispanic or Latino",
    declined: DECLINED,
} as const;

export const RACES = {
    american_indian: "American Indian or Alaska Native",
    asian: "Asian",
    asian_indian: "Asian Indian",
    chinese: "Chinese",
    filipino: "Filipino",
    japanese: "Japanese",
    korean: "Korean",
    vietnamese: "Vietnamese",
    other_asian: "Other Asian",
    black: "Black or African American",
    pacific_islander: "Native Hawaiian or Other Pacific Islander",
    native_hawaiian: "Native Hawaiian",
    guamanian: "Guamanian or Chamorro",
    samoan: "Samoan",
    other_pacific_islander: "Other Pacific Islander",
    white: "White",
    declined: DECLINED,
} as const;

export const SEXES = { female: "Female", male: "Male", declined: DECLINED } as const;
