export interface Template {
    title: string;
    /** What is wanted, then why. It never commands, since it may be read before the Loan Estimate. */
    detail: string;
    /** It concerns the borrower and not the property, so the agent gets a neutral label. */
    personal: boolean;
}

function aboutBorrower(title: string, detail: string): Template {
    return { title, detail, personal: true };
}

function aboutProperty(title: string, detail: string): Template {
    return { title, detail, personal: false };
}

export const TEMPLATES = {
    photoId: aboutBorrower(
        "Photo ID",
        "Both sides of a driver's license, or a passport's photo page. It confirms who is applying.",
    ),
    payStub: aboutBorrower(
        "Pay stub",
        "One from the last 30 days, with year-to-date totals. It confirms your current pay.",
    ),
    w2: aboutBorrower(
        "W-2 forms",
        "From every employer of the last two years. They show that your income is steady.",
    ),
    personalReturns: aboutBorrower(
        "Personal tax returns",
        "Federal returns for the last two years, with their schedules. They show what you earn working for yourself.",
    ),
    businessReturns: aboutBorrower(
        "Business tax returns",
        "The last two years, if the business files its own. They show that it can keep paying you.",
    ),
    profitAndLoss: aboutBorrower(
        "Profit and loss statement",
        "For this year so far, signed. It covers the time since your last return.",
    ),
    awardLetter: aboutBorrower(
        "Award letter or 1099",
        "The latest one. It confirms the amount, and that it will continue.",
    ),
    statements: aboutBorrower(
        "Account statements",
        "The last two months, every page, even blank ones. They show where the money for closing comes from.",
    ),
    latestStatement: aboutBorrower(
        "Latest account statement",
        "The last month, every page, even blank ones. It shows your savings.",
    ),
    giftLetter: aboutBorrower(
        "Gift letter",
        "Signed by the giver, with the amount and a line that no repayment is expected. It shows that the money isn't a loan.",
    ),
    giftTransfer: aboutBorrower(
        "Proof of gift transfer",
        "A wire receipt, or the check and its deposit slip. It traces the money from the giver to you.",
    ),
    contract: aboutProperty(
        "Purchase contract",
        "Signed by the buyer and the seller, with any addenda. It confirms the price and the closing date.",
    ),
    earnestMoney: aboutProperty(
        "Proof of earnest money",
        "The escrow receipt or the cleared check. The deposit counts toward the down payment.",
    ),
    insurance: aboutProperty(
        "Homeowner's insurance",
        "A quote, binder or declarations page. It shows that the home will be covered, and the premium.",
    ),
    mortgageStatement: aboutBorrower(
        "Current mortgage statement",
        "The latest one. It gives the balance that the new loan pays off.",
    ),
    taxBill: aboutProperty(
        "Property tax bill",
        "The latest one. It sets the tax part of the new payment.",
    ),
    vaCertificate: aboutBorrower(
        "VA Certificate of Eligibility",
        "From VA.gov, or your loan officer can order it. It confirms your VA entitlement.",
    ),
    vaService: aboutBorrower(
        "Proof of service",
        "A DD-214, or a statement of service if you are serving now. It confirms that you qualify for a VA loan.",
    ),
    householdIncome: aboutBorrower(
        "Income of every adult in the home",
        "Pay stubs or benefit letters, also for adults who aren't on the loan. USDA limits count the whole household.",
    ),
    leases: aboutBorrower(
        "Leases",
        "The current signed lease for each unit that you rent out. They let the rent count as income.",
    ),
    homeLeases: aboutBorrower(
        "Leases for this home",
        "The signed lease for each rented unit. They let its rent count. For an empty unit, the appraiser estimates the rent.",
    ),
    sale: aboutBorrower(
        "Proof of your sale",
        "The signed contract, and the settlement statement once it closes. They show what the sale brings, and that its mortgage is paid off.",
    ),
    supportOrder: aboutBorrower(
        "Support order",
        "The court order or agreement for alimony or child support. It confirms the amount and how long it lasts.",
    ),
    discharge: aboutBorrower(
        "Discharge papers",
        "The papers that closed the bankruptcy, foreclosure or sale. They show the date on which it ended.",
    ),
    explanation: aboutBorrower(
        "Letter of explanation",
        "A few signed lines on what happened and what has changed since. It gives the underwriter your side.",
    ),
    residency: aboutBorrower(
        "Proof of residency",
        "Both sides of a green card, or a visa and work permit. It confirms that you may live and work in the U.S.",
    ),
    largeDeposit: aboutBorrower(
        "Source of a large deposit",
        "A receipt, bill of sale or transfer record. It shows that the money wasn't borrowed.",
    ),
    associationDues: aboutProperty(
        "HOA statement",
        "The latest statement, with the association's contact. It confirms the dues.",
    ),
    repairs: aboutProperty(
        "Proof of repairs",
        "Paid invoices and photos of the finished work. They answer the appraiser's notes.",
    ),
} as const satisfies Record<string, Template>;

export type TemplateName = keyof typeof TEMPLATES;
export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as [TemplateName, ...TemplateName[]];

/** As release 0.1.0 stored them. */
const FORMER_DETAILS: Partial<Record<TemplateName, string>> = {
    contract:
        "Signed by you and the seller, with any addenda. It confirms the price and the closing date.",
    earnestMoney:
        "The escrow receipt or the cleared check. The deposit counts toward your down payment.",
    taxBill: "The latest one. It sets the tax part of your new payment.",
};

/** Whether a condition's detail is its template's, and so holds nothing that an officer typed. */
export function isTemplateDetail(name: TemplateName, detail: string | undefined): boolean {
    return [TEMPLATES[name].detail, FORMER_DETAILS[name]].some((each) => each && each === detail);
}

/** What an agent may know of a condition's kind. A new title does not make a personal kind public. */
export function sharedTemplate(condition: {
    template: TemplateName | null;
    personal: unknown;
}): TemplateName | null {
    const { template, personal } = condition;
    return !template || personal || TEMPLATES[template].personal ? null : template;
}
