export const E_CONSENT_VERSION = "2027-02";
export const CONSENT_CODE_DIGITS = 6;

export const CONSENT_STATES = ["none", "given", "withdrawn"] as const;
export type ConsentState = (typeof CONSENT_STATES)[number];

export interface ConsentPoint {
    title: string;
    text: string;
}

/** What 15 U.S.C. 7001(c) has a lender say. A change needs a new version, which asks everyone again. */
export const E_CONSENT_POINTS: ConsentPoint[] = [
    {
        title: "What it covers",
        text: "Every disclosure, notice and document for this loan, including the Loan Estimate and the Closing Disclosure, and your electronic signature on them. It does not cover other loans, or the note and mortgage, which you sign at the closing.",
    },
    {
        title: "You can have paper",
        text: "You do not have to agree. If you don't, your loan officer gives you these on paper, at no charge.",
    },
    {
        title: "You can withdraw",
        text: "At any time and with no fee: open Disclosures on your loan, then Electronic delivery, and choose Withdraw consent. From then on you get paper, which can take longer and so delay your closing. What you received or signed before stays valid.",
    },
    {
        title: "Paper copies are free",
        text: "Even after you agree, you can have a paper copy of any record. Message or call your loan officer.",
    },
    {
        title: "If your details change",
        text: "Change your phone number under More, Profile. For a new e-mail or mailing address, message or call your loan officer.",
    },
    {
        title: "What you need",
        text: "This app or a current web browser, an internet connection, an e-mail address, and a program that opens PDF files. To keep a record you need room to save it, or a printer. If these needs change in a way that matters, we will tell you and ask again.",
    },
];

export const E_CONSENT_STATEMENT =
    "I have read these points, I opened the PDF, and I agree to receive and sign this loan's records electronically.";

/** Consent in earlier words is no consent. */
export function consentStateOf(last?: { version: string; given: 0 | 1 }): ConsentState {
    if (last && !last.given) return "withdrawn";
    return last?.version === E_CONSENT_VERSION ? "given" : "none";
}
