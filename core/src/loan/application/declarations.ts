import type { Declarations } from "./schema";

/** Form 1003's declarations in plain words, in its order. */
export const DECLARATION_QUESTIONS = {
    willLiveThere: "Will you live in this home as your main home?",
    ownedHome: "Have you owned a home in the last three years?",
    tiedToSeller: "Are you related to the seller, or in business with them?",
    borrowedMoney: "Are you borrowing any money for this that you have not listed?",
    otherMortgage: "Are you applying for a mortgage on another property?",
    newCredit: "Will you apply for any other credit before closing?",
    priorityLien:
        "Will the home carry a lien that could outrank this mortgage, such as a PACE energy loan?",
    coSigner: "Have you co-signed or guaranteed a debt that you have not listed?",
    judgments: "Are there unpaid court judgments against you?",
    federalDebt: "Are you behind on a federal debt, such as taxes or a student loan?",
    lawsuit: "Are you in a lawsuit that could cost you money?",
    deedInLieu: "In the last 7 years, have you handed a home to a lender to avoid foreclosure?",
    shortSale: "In the last 7 years, have you sold a home for less than its mortgage?",
    foreclosure: "In the last 7 years, have you had a property foreclosed on?",
    bankruptcy: "In the last 7 years, have you declared bankruptcy?",
} as const satisfies Record<keyof Declarations, string>;
