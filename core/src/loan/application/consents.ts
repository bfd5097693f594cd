export const CONSENT_VERSIONS = ["2027-01"] as const;
export type ConsentVersion = (typeof CONSENT_VERSIONS)[number];
export const CONSENT_VERSION: ConsentVersion = "2027-01";

export const CONSENT_NAMES = {
    electronicRecords: "Electronic records",
    creditCheck: "Credit check",
    jointApplication: "Applying together",
    shareWithAgent: "Sharing with the agent",
    signature: "Signature",
} as const;
export type ConsentKind = keyof typeof CONSENT_NAMES;

/** Where a co-borrower's signature came from, if the first borrower could have typed it there. */
export const GIVEN_FROM = {
    borrowers_sign_in: "the first borrower's sign-in",
    borrowers_device: "the device that the first borrower signed on",
} as const;
export type GivenFrom = keyof typeof GIVEN_FROM;

/** People have signed these words. To change one, add a version and leave the old in place. */
export const CONSENT_TEXTS: Record<ConsentVersion, Record<ConsentKind, string>> = {
    "2027-01": {
        electronicRecords:
            "I agree to sign and receive this loan's records electronically, and I can open PDF files on this device. I can ask my loan officer for a free paper copy of any record, or withdraw this consent, at any time.",
        creditCheck:
            "I allow the lender to get my credit report and to verify my employment, income and assets for this application.",
        jointApplication: "I intend to apply for this loan jointly with the other borrower.",
        shareWithAgent:
            "My real-estate agent may see my loan's amount, progress, conditions and letters, but never my income, assets or debts. I can withdraw this at any time.",
        signature:
            "This application is true and complete, and I will tell the lender if anything in it changes before closing. I understand that a false statement can be a federal crime. My typed name is my signature.",
    },
};
