/** The parts of a house payment. They read on a card in both themes. */
export const PART_COLORS = {
    principalAndInterest: "#6366F1",
    mortgageInsurance: "#F87171",
    tax: "#10B981",
    insurance: "#6EE7B7",
    hoa: "#94A3B8",
} as const;

/** The loans of a comparison, by column. Their lines differ in dashes too, not by colour alone. */
export const LOAN_MARKS = [
    { color: "#0EA5E9", dashes: undefined },
    { color: "#F59E0B", dashes: "9 5" },
    { color: "#EC4899", dashes: "1 5" },
    { color: "#A78BFA", dashes: "9 5 1 5" },
] as const;
