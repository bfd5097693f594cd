/** From best to worst. */
export const VERDICTS = ["fits", "review", "does_not_fit"] as const;
export type Verdict = (typeof VERDICTS)[number];

export const VERDICT_NAMES: Record<Verdict, string> = {
    fits: "Fits",
    review: "Needs a closer look",
    does_not_fit: "Does not fit",
};

interface Point {
    /** Ends "Your loan officer will review ...". */
    topic: string;
    /** The answer that it is about. */
    path: string;
    /** A different price, down payment or debt could settle it. */
    amounts?: true;
    /** It adds up answers from several steps. */
    sums?: true;
}

const POINTS = {
    loan_to_value: {
        topic: "the loan's size against the home's value",
        path: "property.price",
        amounts: true,
    },
    combined_loan_to_value: {
        topic: "the second loan on the home",
        path: "property.price",
        amounts: true,
    },
    loan_limit: { topic: "the loan limit", path: "property.price", amounts: true },
    occupancy: { topic: "how the home will be used", path: "property.program" },
    cash_out: { topic: "the cash to take out", path: "property.program" },
    kind_of_home: { topic: "the kind of home", path: "property.program" },
    relationship: { topic: "who is buying, and from whom", path: "property.program" },
    spouse_debts: { topic: "your spouse's debts", path: "debts.debts" },
    usda_eligibility: {
        topic: "whether USDA covers this home and household",
        path: "property.program",
    },
    self_sufficiency: {
        topic: "the building's rent",
        path: "property.rentPerMonth",
        amounts: true,
    },
    military_service: { topic: "your VA eligibility", path: "people.borrower.military" },
    residency: { topic: "your residency", path: "people.borrower.citizenship" },
    credit_score: { topic: "your credit", path: "people.borrower.creditRange" },
    no_income: { topic: "your income", path: "income.borrower.otherIncome", sums: true },
    income_not_counted: { topic: "your income", path: "income.borrower.jobs" },
    income_history: { topic: "your income", path: "income.borrower.jobs" },
    housing_ratio: {
        topic: "the payment against your income",
        path: "debts.debts",
        amounts: true,
        sums: true,
    },
    debt_ratio: {
        topic: "your debts against your income",
        path: "debts.debts",
        amounts: true,
        sums: true,
    },
    short_debt: {
        topic: "your debts against your income",
        path: "debts.debts",
        amounts: true,
        sums: true,
    },
    residual_income: {
        topic: "what is left each month",
        path: "debts.debts",
        amounts: true,
        sums: true,
    },
    funds_short: {
        topic: "your funds for closing",
        path: "assets.properties",
        amounts: true,
        sums: true,
    },
    own_funds: { topic: "your funds for closing", path: "assets.gifts", amounts: true, sums: true },
    gift_not_counted: { topic: "the gift", path: "assets.gifts" },
    financed_properties: { topic: "your other properties", path: "assets.properties" },
    waiting_period: {
        topic: "your credit history",
        path: "statements.borrower.declarations.bankruptcy",
    },
    declaration: { topic: "your declarations", path: "statements.borrower.declarations.judgments" },
    unanswered: { topic: "the answers that are missing", path: "statements" },
} satisfies Record<string, Point>;

export type FindingCode = keyof typeof POINTS;
export const FINDING_CODES = Object.keys(POINTS) as FindingCode[];

export function pointOf(code: FindingCode): Point {
    return POINTS[code];
}

/** One that `fits` is only worth knowing. No message holds a credit score, which is one person's own. */
export interface Finding {
    code: FindingCode;
    verdict: Verdict;
    message: string;
    /** The down payment, or the equity left, that would settle it. */
    downPayment?: number;
}

export function finding(code: FindingCode, verdict: Verdict, message: string): Finding {
    return { code, verdict, message };
}

export function worstOf(findings: readonly { verdict: Verdict }[]): Verdict {
    return VERDICTS[Math.max(0, ...findings.map(({ verdict }) => VERDICTS.indexOf(verdict)))];
}

export function worstFirst(findings: readonly Finding[]): Finding[] {
    return [...findings].sort((a, b) => VERDICTS.indexOf(b.verdict) - VERDICTS.indexOf(a.verdict));
}
