import { listInWords, sentence } from "../../text/sentences";
import { countOf, formatWholeDollars } from "../money/format";
import type { CostParts } from "../programs/quote";
import type { ComparedLoan, CompareResult } from "./comparison";
import { allowedOf, lowest, titleOf } from "./tradeOff";

export const COST_PARTS = [
    { part: "interest", label: "Interest", words: "interest" },
    { part: "insurance", label: "Mortgage insurance", words: "mortgage insurance" },
    { part: "fees", label: "Fees", words: "in fees" },
] as const;

export interface Lead {
    cheapest: ComparedLoan;
    /** The loan with the lowest payment, or else the next cheapest. */
    rival?: ComparedLoan;
    /** Whole dollars up to the horizon. */
    saving: number;
}

/** The cheapest loan that keeps its rules, and the one that it is set against. */
export function leadOf({ options }: CompareResult): Lead | undefined {
    const loans = allowedOf(options);
    if (loans.length === 0) return undefined;
    const cheapest = lowest(loans, "horizonCost");
    if (loans.length === 1) return { cheapest, saving: 0 };
    const lightest = lowest(loans, "total");
    const others = loans.filter((loan) => loan !== cheapest);
    const rival = lightest === cheapest ? lowest(others, "horizonCost") : lightest;
    const gap = rival.horizonCost - cheapest.horizonCost;
    return { cheapest, rival, saving: gap < 1 ? 0 : Math.round(gap) };
}

/** What the saving is made of, largest first: "with $900 less interest despite $400 more in fees". */
export function whyItSaves({ cheapest, rival = cheapest, saving }: Lead): string {
    const parts = COST_PARTS.map(({ part, words }) => ({
        words,
        saved: Math.round(rival.costParts[part] - cheapest.costParts[part]),
    })).sort((a, b) => b.saved - a.saved);
    // The largest takes up the rounding, so that the parts add up to the saving as it is shown.
    parts[0].saved = saving - parts[1].saved - parts[2].saved;
    const list = (sign: number, than: string): string =>
        listInWords(
            parts
                .filter(({ saved }) => saved * sign > 0)
                .map(({ saved, words }) => `${formatWholeDollars(saved * sign)} ${than} ${words}`),
        );
    const dearer = list(-1, "more");
    return `with ${list(1, "less")}${dearer && ` despite ${dearer}`}`;
}

/** Why the cheapest loan wins, in a sentence. Null where none does. */
export function describeSaving(result: CompareResult): string | null {
    const lead = leadOf(result);
    if (!lead?.rival || lead.saving === 0) return null;
    return sentence(
        `${titleOf(lead.cheapest)} saves ${formatWholeDollars(lead.saving)} over ${countOf(result.horizonYears, "year")} against ${titleOf(lead.rival)}, ${whyItSaves(lead)}`,
    );
}

/** The parts as layers of a bar as long as the cost. Credits beyond the fees come off the interest. */
export function costLayers({ interest, insurance, fees }: CostParts): number[] {
    return [Math.max(interest + Math.min(fees, 0), 0), insurance, Math.max(fees, 0)];
}
