export const BUYER = {
    incomePerMonth: 8000,
    debtsPerMonth: 500,
    downPayment: 40_000,
    rate: 6.5,
    years: 30,
    taxRate: 1.1,
    insurancePerYear: 1800,
} as const;
