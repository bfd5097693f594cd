import { applicable } from "@mortgage/core/loan/application/questions/applicable";
import { OWN_STEPS, partToFill } from "@mortgage/core/loan/application/joint/ownParts";
import type { PartProgress } from "@mortgage/core/loan/application/joint/progress";
import {
    type ApplicationDraft,
    draftFrom,
    type Step,
    type Who,
} from "@mortgage/core/loan/application/steps";
import type { StepAnswers } from "@mortgage/core/loan/application/upgrades";
import { hasItsFigures, promptsOf } from "@mortgage/core/loan/qualifying/prompts";
import { findGaps, type Gap } from "@mortgage/core/loan/application/gaps";
import { type Standing, standingOf } from "@mortgage/core/loan/qualifying/standing";
import { useMemo } from "react";
import { drafts } from "../storage/drafts";
import { useSetting } from "./useSetting";
import { useDraftLoan } from "./useDraftLoan";

/** The steps that are complete for both borrowers. */
export function completeSteps(
    steps: readonly (StepAnswers & { step: Step; complete: boolean })[],
    { yours, other }: { yours?: Who | null; other?: PartProgress | null },
): Step[] {
    const awaited = partToFill(draftFrom(steps), yours) ? (other?.toDo ?? OWN_STEPS) : [];
    return steps.flatMap(({ step, complete }) => (complete && !awaited.includes(step) ? step : []));
}

/** This phone can still hold the draft of a loan that went in, and that is told no verdict. */
function useIsSubmitted(): boolean {
    return Boolean(useDraftLoan()?.submittedAt);
}

/** Null until all but the declarations are done: a verdict on less would mislead either way. */
export function useDraftStanding(answers: ApplicationDraft, done: Step[]): Standing | null {
    const setting = useSetting(answers);
    const isKnown = !useIsSubmitted() && hasItsFigures(done);
    return useMemo(
        () => (isKnown ? standingOf(applicable(answers), setting) : null),
        [isKnown, answers, setting],
    );
}

export function usePrompts(answers: ApplicationDraft, done: Step[]): Gap[] {
    const setting = useSetting(answers, !hasItsFigures(done));
    return useIsSubmitted() ? [] : promptsOf(applicable(answers), setting, done);
}

export function useGaps(answers: ApplicationDraft): Gap[] {
    const yours = drafts.useStore(({ value }) => value.yours);
    return findGaps(applicable(answers), useSetting().today, partToFill(answers, yours));
}
