import { PROGRAMS } from "../../loan/kinds";
import { formatPercent } from "../../text/amounts";
import { valueAt } from "../../text/typed";
import { formatDollars } from "../money/cents";
import { floorOf, LOAN_LIMITS } from "./loanLimits";
import { PROGRAM_SHORT_NAMES } from "./programs";
import type { RateSheet } from "./rateSheet";

type Figures = Omit<RateSheet, "updatedAt">;

export interface SheetFigure {
    /** Its path in the sheet. */
    name: string;
    label: string;
    format: (figure: number) => string;
    usual: readonly [least: number, most: number];
}

function percent(name: string, label: string, least: number, most: number): SheetFigure {
    return { name, label, format: formatPercent, usual: [least, most] };
}

function dollars(name: string, label: string, least: number, most: number): SheetFigure {
    return { name, label, format: formatDollars, usual: [least, most] };
}

const [CEILING] = LOAN_LIMITS.ceiling;

export const SHEET_FIGURES: SheetFigure[] = [
    ...PROGRAMS.map((each) => percent(`rates.${each}`, PROGRAM_SHORT_NAMES[each], 2, 12)),
    percent("armIndex", "The ARM index", 0.5, 10),
    percent("armMargin", "The ARM margin", 1, 5),
    percent("taxRate", "Property tax", 0.2, 4),
    percent("closingCostRate", "The share for closing costs", 0.5, 8),
    dollars("insurancePerYear", "Home insurance", 400, 15_000),
    dollars("conformingLimit", "The conforming limit", floorOf("conforming", 1), CEILING),
    dollars("fhaLimit", "The FHA limit", floorOf("fha", 1), CEILING),
];

/** A sentence for each changed figure that looks like a slip, such as 0.065 for 6.5%. */
export function unusualFigures(next: Figures, published: Figures): string[] {
    return SHEET_FIGURES.flatMap(({ name, label, format, usual: [least, most] }) => {
        const [figure, old] = [next, published].map((sheet) => valueAt(sheet, name.split(".")));
        if (typeof figure !== "number" || figure === old) return [];
        if (figure >= least && figure <= most) return [];
        return `${label} is ${format(figure)}, where ${format(least)} to ${format(most)} is usual.`;
    });
}
