import type { ComparedLoan, CompareResult } from "@mortgage/core/finance/compare/comparison";
import { leadOf, whyItSaves } from "@mortgage/core/finance/compare/saving";
import { titleOf } from "@mortgage/core/finance/compare/tradeOff";
import { countOf, formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { Tone } from "@/theme/tokens";
import { capitalized } from "@mortgage/core/text/sentences";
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

export function verdictOf(result: CompareResult): Verdict {
    const { horizonYears, tradeOff } = result;
    const lead = leadOf(result);
    if (!lead)
        return {
            label: "No loan fits yet",
            figure: NO_FIGURE,
            detail: `${tradeOff[0]} What would fix each is below.`,
        };

    const { cheapest, rival, saving } = lead;
    const subject = capitalized(titleOf(cheapest));
    const unit = `over ${countOf(horizonYears, "year")}`;
    if (!rival || saving === 0) {
        const parts = "in interest, mortgage insurance and fees";
        return {
            label: `${subject} costs`,
            figure: formatWholeDollars(cheapest.horizonCost),
            unit,
            detail: rival
                ? `${parts}, the same as ${titleOf(rival)}.`
                : (tradeOff[0] ?? `${parts}. Add a loan to compare it.`),
        };
    }
    const extra = cheapest.total - rival.total;
    const payment =
        extra > 0
            ? `but its payment is ${extra < 1 ? "a few cents" : formatWholeDollars(extra)} a month higher`
            : "and it has the lowest payment too";
    return {
        label: `${subject} saves`,
        figure: formatWholeDollars(saving),
        unit,
        detail: `against ${titleOf(rival)}, ${whyItSaves(lead)}, ${payment}.`,
        tone: "good",
        cheapest,
    };
}
