import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { type ApplicationDraft, type Step } from "@mortgage/core/loan/application/steps";
import { summarize } from "@mortgage/core/loan/application/summary";
import type { Program } from "@mortgage/core/loan/kinds";
import { useRateSheet } from "@/features/tools/hooks/useRateSheet";
import { pagesOf } from "../questions/pages";
import type { Page, Setting } from "../questions/question";

export type PagesFor = (step: Step, answers: ApplicationDraft) => Page[];

function paymentUnder(
    program: Program,
    { property }: ApplicationDraft,
    sheet: RateSheet,
): string | undefined {
    const { estimate } = summarize({ property: { ...property, program } }, sheet);
    return estimate ? `About ${formatWholeDollars(estimate.total)} a month` : undefined;
}

export function usePages(setting: Omit<Setting, "answers" | "paymentFor">): PagesFor {
    const sheet = useRateSheet();
    return (step, answers) =>
        pagesOf(step, {
            ...setting,
            answers,
            paymentFor: (program) => paymentUnder(program, answers, sheet),
        });
}
