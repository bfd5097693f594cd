import { formatDollars } from "../../finance/money/cents";
import type { RateSheet } from "../../finance/programs/rateSheet";
import { formatPercent } from "../../text/amounts";
import type { Row } from "../application/describe";
import type { Qualification } from "./qualify";
import type { Residual } from "./residual";

export function residualRow({ left, needed, household }: Residual): Row {
    return {
        label: "Left each month",
        value: formatDollars(Math.floor(left)),
        note: `After taxes, debts and the home. VA wants ${formatDollars(needed)} for a household of ${household}.`,
    };
}

/** What the answers add up to, in words. With no sheet, what needs a rate is left out. */
export function summaryRows(
    { estimate, ...sums }: Qualification,
    sheet: RateSheet | null,
    { dollars = formatDollars, ratios = true } = {},
): Row[] {
    const share = (percent: number | null): unknown =>
        ratios && percent && formatPercent(percent, 2);
    const rows = Object.entries({
        "Loan amount": sums.amount && dollars(sums.amount),
        "Income a month": sums.incomePerMonth && dollars(sums.incomePerMonth),
        Assets: sums.fundsAvailable && dollars(sums.fundsAvailable),
        "Debts a month": (ratios || sums.debtsPerMonth) && dollars(sums.debtsPerMonth),
        "Second loan a month": sums.secondPayment && dollars(sums.secondPayment),
        "Loan-to-value": share(sums.ltv),
        "Housing ratio": sheet && share(sums.housingRatio),
        "Total debt ratio": sheet && share(sums.debtRatio),
    }).flatMap(([label, value]) => (value ? { label, value: `${value}` } : []));
    const label = "Estimated payment";
    if (!sheet)
        return [
            ...rows,
            { label, value: "Not on record", note: "The rate of that day was not kept." },
        ];
    if (!estimate) return rows;
    const note = `With tax and insurance, at ${sheet.updatedAt ? "the lender's" : "an example"} rate of ${formatPercent(estimate.rate)}. An estimate only, not an offer.`;
    return [...rows, { label, value: `${dollars(estimate.total)}/mo`, note }];
}
