/** MISMO's name for each fixed answer of the application. */
import type * as choices from "@mortgage/core/loan/application/choices";
import type { Program } from "@mortgage/core/loan/kinds";

type Codes<Choices, Code = string> = Record<keyof Choices, Code>;

export const MORTGAGE: Record<Program, string> = {
    conventional30: "Conventional",
    conventional15: "Conventional",
    arm5_6: "Conventional",
    fha: "FHA",
    va: "VA",
    usda: "USDARuralDevelopment",
};

export const USAGE: Codes<typeof choices.OCCUPANCIES> = {
    primary: "PrimaryResidence",
    second_home: "SecondHome",
    investment: "Investment",
};

export const CITIZENSHIP: Codes<typeof choices.CITIZENSHIPS> = {
    us_citizen: "USCitizen",
    permanent_resident: "PermanentResidentAlien",
    non_permanent_resident: "NonPermanentResidentAlien",
};

export const MARITAL: Codes<typeof choices.MARITAL_STATUSES> = {
    married: "Married",
    unmarried: "Unmarried",
    separated: "Separated",
};

export const MILITARY: Codes<typeof choices.MILITARY_SERVICES, string | null> = {
    none: null,
    active_duty: "ActiveDuty",
    veteran: "Veteran",
    reserve_or_guard: "ReserveNationalGuardNeverActivated",
    surviving_spouse: null,
};

/** ISO 639-2. */
export const LANGUAGE: Codes<typeof choices.LANGUAGES, string | null> = {
    english: "eng",
    spanish: "spa",
    chinese: "zho",
    korean: "kor",
    tagalog: "tgl",
    vietnamese: "vie",
    other: "und",
    declined: null,
};

export const HOUSING: Codes<typeof choices.HOUSING_KINDS> = {
    rent: "Rent",
    own: "Own",
    rent_free: "LivingRentFree",
};

export const INCOME: Codes<typeof choices.INCOME_KINDS> = {
    social_security: "SocialSecurity",
    retirement: "Pension",
    disability: "Disability",
    va_compensation: "VABenefitsNonEducational",
    public_assistance: "PublicAssistance",
    unemployment: "Unemployment",
    interest_dividends: "DividendsInterest",
    alimony: "Alimony",
    child_support: "ChildSupport",
    other: "Other",
};

export const ACCOUNT: Codes<typeof choices.ACCOUNT_KINDS> = {
    checking: "CheckingAccount",
    savings: "SavingsAccount",
    money_market: "MoneyMarketFund",
    certificate_of_deposit: "CertificateOfDepositTimeDeposit",
    stocks: "Stock",
    mutual_fund: "MutualFund",
    retirement: "RetirementFund",
    trust: "TrustAccount",
};

export const GIFT: Codes<typeof choices.GIFT_KINDS> = {
    cash_gift: "GiftOfCash",
    equity_gift: "GiftOfPropertyEquity",
    grant: "Grant",
};

export const GIFT_SOURCE: Codes<typeof choices.GIFT_SOURCES> = {
    relative: "Relative",
    unmarried_partner: "UnmarriedPartner",
    employer: "Employer",
    nonprofit: "CommunityNonProfit",
    state_agency: "StateAgency",
    local_agency: "LocalAgency",
    other: "Other",
};

export const PLAN: Codes<typeof choices.PROPERTY_PLANS> = {
    retained: "Retain",
    pending_sale: "PendingSale",
};

/** Support is an expense in MISMO, not a liability. */
export const DEBT: Codes<typeof choices.DEBT_KINDS, { liability?: string; expense?: string }> = {
    revolving: { liability: "Revolving" },
    installment: { liability: "Installment" },
    student: { liability: "Installment" },
    lease: { liability: "LeasePayment" },
    alimony: { expense: "Alimony" },
    child_support: { expense: "ChildSupport" },
};

export const TITLE: Codes<typeof choices.TITLE_KINDS> = {
    sole: "Sole",
    joint_with_spouse: "JointWithSpouse",
    joint_with_other: "JointWithOtherThanSpouse",
};

export const CHAPTER: Codes<typeof choices.BANKRUPTCY_CHAPTERS> = {
    chapter_7: "ChapterSeven",
    chapter_11: "ChapterEleven",
    chapter_12: "ChapterTwelve",
    chapter_13: "ChapterThirteen",
};

type Demographic = { category?: string; detail?: string };

export const ETHNICITY: Codes<typeof choices.ETHNICITIES, Demographic> = {
    hispanic: { category: "HispanicOrLatino" },
    mexican: { detail: "Mexican" },
    puerto_rican: { detail: "PuertoRican" },
    cuban: { detail: "Cuban" },
    other_hispanic: { detail: "Other" },
    not_hispanic: { category: "NotHispanicOrLatino" },
    declined: {},
};

export const RACE: Codes<typeof choices.RACES, Demographic> = {
    american_indian: { category: "AmericanIndianOrAlaskaNative" },
    asian: { category: "Asian" },
    asian_indian: { detail: "AsianIndian" },
    chinese: { detail: "Chinese" },
    filipino: { detail: "Filipino" },
    japanese: { detail: "Japanese" },
    korean: { detail: "Korean" },
    vietnamese: { detail: "Vietnamese" },
    other_asian: { detail: "OtherAsian" },
    black: { category: "BlackOrAfricanAmerican" },
    pacific_islander: { category: "NativeHawaiianOrOtherPacificIslander" },
    native_hawaiian: { detail: "NativeHawaiian" },
    guamanian: { detail: "GuamanianOrChamorro" },
    samoan: { detail: "Samoan" },
    other_pacific_islander: { detail: "OtherPacificIslander" },
    white: { category: "White" },
    declined: {},
};
