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
