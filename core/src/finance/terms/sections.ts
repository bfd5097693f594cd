/** The sections of a Loan Estimate's second page, and how far each may rise: 12 CFR 1026.19(e)(3). */
export const COST_SECTIONS = {
    origination: { letter: "A", title: "Origination charges", tolerance: "zero" },
    required: { letter: "B", title: "Services you cannot shop for", tolerance: "zero" },
    shoppable: { letter: "C", title: "Services you can shop for", tolerance: "tenPercent" },
    recording: { letter: "E", title: "Recording fees", tolerance: "tenPercent" },
    transferTax: { letter: "E", title: "Transfer taxes", tolerance: "zero" },
    prepaid: { letter: "F", title: "Prepaids", tolerance: "unlimited" },
    escrow: { letter: "G", title: "Initial escrow", tolerance: "unlimited" },
    other: { letter: "H", title: "Other costs", tolerance: "unlimited" },
} as const;
export type CostSection = keyof typeof COST_SECTIONS;

/** The last two change the cash to close, and are not costs. */
export const SECTION_TITLES = {
    ...(Object.fromEntries(
        Object.entries(COST_SECTIONS).map(([name, { letter, title }]) => [
            name,
            `${letter}. ${title}`,
        ]),
    ) as Record<CostSection, string>),
    owed: "Adjustments owed",
    credit: "Other credits",
};
export type FeeSection = keyof typeof SECTION_TITLES;
export const FEE_SECTIONS = Object.keys(SECTION_TITLES) as FeeSection[];

export function isCost(section: FeeSection): section is CostSection {
    return section in COST_SECTIONS;
}
