import { formatWholeDollars } from "@mortgage/core/finance/money/format";

import { type ApplicationDraft, type Step } from "@mortgage/core/loan/application/steps";
import { qualify } from "@mortgage/core/loan/qualifying/qualify";

import { useSetting } from "./useSetting";
import { pagesOf } from "../questions/pages";
import type { Page, PageSetting } from "../questions/question";

export type PagesFor = (step: Step, answers: ApplicationDraft) => Page[];

export function usePages(setting: Omit<PageSetting, "answers" | "paymentFor">): PagesFor {
    const qualifying = useSetting();
    return (step, answers) =>
        pagesOf(step, {
            ...setting,
            answers,
            paymentFor(program) {
                const { property, people } = answers;
                const { estimate } = qualify({ property, people }, qualifying, program);
                return estimate ? `About ${formatWholeDollars(estimate.total)} a month` : undefined;
            },
        });
}
