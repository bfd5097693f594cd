export const ROLES = ["borrower", "agent", "officer"] as const;
export type Role = (typeof ROLES)[number];

export const PURPOSES = ["purchase", "refinance"] as const;
export type Purpose = (typeof PURPOSES)[number];

export const PROGRAMS = [
    "conventional30",
    "conventional15",
    "fha",
    "va",
    "usda",
    "arm5_6",
] as const;
export type Program = (typeof PROGRAMS)[number];

export const PROGRAM_NAMES: Record<Program, string> = {
    conventional30: "Conventional 30-year",
    conventional15: "Conventional 15-year",
    fha: "FHA 30-year",
    va: "VA 30-year",
    usda: "USDA 30-year",
    arm5_6: "5/6 ARM",
};
