import { EXAMPLE_RATE_SHEET } from "../src/finance/programs/rateSheet";
import { sampleApplication } from "../src/loan/application/samples";
import { qualify } from "../src/loan/qualifying/qualify";
import { withValueAt } from "../src/text/typed";

export const SETTING = { sheet: EXAMPLE_RATE_SHEET, today: "2027-01-10" };
export const JOB = {
    kind: "employed",
    employer: "Acme",
    since: "2020-03",
    pay: 8000,
    payPeriod: "month",
};
export const BUSINESS = { kind: "self_employed", employer: "Juniper", since: "2018-01" };
export const SAID = "statements.borrower.declarations";
export const VETERAN = { "property.program": "va", "people.borrower.military": "veteran" };

/** $8,000 a month, a $400,000 house, $80,000 down, $120,000 in the bank, $1,650 rent, no debts. */
export function draft(changes: Record<string, unknown> = {}) {
    return Object.entries({
        "income.borrower.jobs": [JOB],
        "assets.accounts": [{ balance: 120_000 }],
        "debts.debts": [],
        ...changes,
    }).reduce(
        (all, [path, value]) => withValueAt(all, path.split("."), value),
        sampleApplication("salaried", { price: 400_000, downPayment: 80_000 }) as any,
    );
}
export const stand = (changes?: Record<string, unknown>, program?: any, setting = {}) =>
    qualify(draft(changes), { ...SETTING, ...setting }, program);
export const found = (result: ReturnType<typeof stand>) =>
    Object.fromEntries(result.findings.map(({ code, verdict }) => [code, verdict]));
export const said = (result: ReturnType<typeof stand>) =>
    result.findings.map(({ message }) => message).join(" ");
export const owing = (...debts: object[]) => ({ "debts.debts": debts });
export const earning = (...others: object[]) => ({ "income.borrower.otherIncome": others });
export const refinance = (balance: number, cashOut: number) => ({
    "property.purpose": "refinance",
    "property.currentLoan": { balance, payment: 1500 },
    "property.cashOut": cashOut,
});
export const rental = (rentPerMonth: number, payment: number, more = {}) => ({
    address: { street: "7 Pecan Lane", zip: "76706" },
    occupancy: "investment",
    plan: "retained",
    rentPerMonth,
    mortgage: { payment, balance: 100_000 },
    ...more,
});

export const working = (...jobs: object[]) => ({ "income.borrower.jobs": jobs });
export const lease = (payment: number) => owing({ kind: "lease", payment });
