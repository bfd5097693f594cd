import { type Program, PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import type { Verdict } from "@mortgage/core/loan/qualifying/findings";
import type { Tone } from "@/theme/tokens";

export const VERDICT_TONES: Record<Verdict, Tone> = {
    fits: "good",
    review: "warn",
    does_not_fit: "bad",
};

const OUTLOOKS: Record<Verdict, string> = {
    fits: "looks like a fit",
    review: "needs a closer look",
    does_not_fit: "doesn't fit as it stands",
};

export function verdictSentence(program: Program, verdict: Verdict): string {
    return `By our estimate, the ${PROGRAM_NAMES[program]} loan ${OUTLOOKS[verdict]}.`;
}
