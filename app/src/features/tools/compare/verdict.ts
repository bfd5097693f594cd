import type { ComparedLoan, CompareResult } from "@mortgage/core/finance/compare/comparison";
import { lowest, titleOf } from "@mortgage/core/finance/compare/tradeOff";
import { countOf, formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { Tone } from "@/theme/tokens";
import { NO_FIGURE } from "../calculators";

export interface Verdict {
    label: string;
    figure: string;
    unit?: string;
    detail: string;
    tone?: Tone;
    /** Set when it saves something. */
    cheapest?: ComparedLoan;
}

/** The cheapest loan that keeps its rules, set against the one with the lowest payment, or else the next cheapest. */
export function verdictOf({ options, horizonYears, tradeOff }: CompareResult): Verdict {
    const loans = options.filter(({ problems }) => problems.length === 0);
    if (loans.length === 0)
        return {
            label: "No loan fits yet",
            figure: NO_FIGURE,
            detail: `${tradeOff[0]} What would fix each is below.`,
        };

    const cheapest = lowest(loans, "horizonCost");
    const others = loans.filter((loan) => loan !== cheapest);
    const subject = titleOf(cheapest).replace("the", "The");
    const unit = `over ${countOf(horizonYears, "year")}`;
    const cost = {
        label: `${subject} costs`,
        figure: formatWholeDollars(cheapest.horizonCost),
        unit,
    };
    if (others.length === 0) {
        return {
            ...cost,
            detail:
                tradeOff[0] ??
                "in interest, mortgage insurance and fees. Add a loan to compare it.",
        };
    }

    const lightest = lowest(loans, "total");
    const rival = lightest === cheapest ? lowest(others, "horizonCost") : lightest;
    const saving = rival.horizonCost - cheapest.horizonCost;
    if (saving < 1) {
        return {
            ...cost,
            detail: `in interest, mortgage insurance and fees, the same as ${titleOf(rival)}.`,
        };
    }
    const extra = cheapest.total - rival.total;
    const payment =
        extra > 0
            ? `but its payment is ${extra < 1 ? "a few cents" : formatWholeDollars(extra)} a month higher`
            : "and it has the lowest monthly payment too";
    return {
        label: `${subject} saves`,
        figure: formatWholeDollars(saving),
        unit,
        detail: `against ${titleOf(rival)}, ${payment}.`,
        tone: "good",
        cheapest,
    };
}
