export const PAPER_KINDS = [
    "pay_stub",
    "w2",
    "1099",
    "tax_return",
    "bank_statement",
    "mortgage_statement",
    "photo_id",
    "insurance",
    "contract",
    "loan_estimate",
    "closing_disclosure",
    "other",
] as const;

/** What a document is, by its own text. */
export type PaperKind = (typeof PAPER_KINDS)[number];

/** `one` is for the middle of a sentence. */
export const PAPER_NAMES: Record<PaperKind, { title: string; one: string }> = {
    pay_stub: { title: "Pay stub", one: "a pay stub" },
    w2: { title: "W-2", one: "a W-2" },
    "1099": { title: "1099", one: "a 1099" },
    tax_return: { title: "Tax return", one: "a tax return" },
    bank_statement: { title: "Account statement", one: "an account statement" },
    mortgage_statement: { title: "Mortgage statement", one: "a mortgage statement" },
    photo_id: { title: "Photo ID", one: "a photo ID" },
    insurance: { title: "Homeowner's insurance", one: "proof of homeowner's insurance" },
    contract: { title: "Purchase contract", one: "a purchase contract" },
    loan_estimate: { title: "Loan Estimate", one: "a Loan Estimate" },
    closing_disclosure: { title: "Closing Disclosure", one: "a Closing Disclosure" },
    other: { title: "Other document", one: "another kind of document" },
};

export const FINDING_CODES = [
    "wrong_kind",
    "other_name",
    "duplicate",
    "blurred",
    "out_of_date",
    "wrong_year",
    "expired",
    "missing_pages",
] as const;
export type FindingCode = (typeof FINDING_CODES)[number];

/** Sending it anyway is always possible, and is not listed. */
export const FIXES = ["move", "add_pages", "replace", "remove"] as const;
export type Fix = (typeof FIXES)[number];
