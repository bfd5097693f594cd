import { formatDollars } from "../../finance/money/cents";
import type { Row } from "../application/describe";
import type { Qualification } from "./qualify";
import { counted, type Line } from "./worksheet";

export type Sums = Pick<
    Qualification,
    "worksheet" | "incomePerMonth" | "debtsPerMonth" | "fundsNeeded" | "fundsAvailable"
>;

export interface WorksheetPart {
    title: string;
    rows: Row[];
    total: Row;
}

const PARTS = [
    ["income", "incomePerMonth", "Income a month"],
    ["debts", "debtsPerMonth", "Debts a month"],
    ["fundsNeeded", "fundsNeeded", "Funds needed"],
    ["fundsAvailable", "fundsAvailable", "Funds at hand"],
] as const;

function rowOf({ label, stated, counts, why }: Line): Row {
    const given = stated !== counts && `Stated: ${formatDollars(stated)}.`;
    return {
        label,
        value: formatDollars(counts),
        note: [given, why].filter(Boolean).join(" ") || undefined,
    };
}

/** The worksheet in words, for a screen or a page. A total that is not its lines' sum was verified. */
export function worksheetParts(sums: Sums): WorksheetPart[] {
    return PARTS.map(([part, sum, title]) => {
        const lines = sums.worksheet[part];
        const listed = counted(lines);
        const value = formatDollars(sums[sum]);
        const isListed = sums[sum] === listed || sums[sum] === Math.max(listed, 0);
        const note = `The application's figures come to ${formatDollars(listed)}.`;
        return {
            title,
            rows: lines.map(rowOf),
            total: isListed ? { label: "Total", value } : { label: "Verified total", value, note },
        };
    });
}
