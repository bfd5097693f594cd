import { stepPayload, stepProblems } from "@mortgage/core/loan/application/problems";
import {
    applicantKeys,
    type ApplicationDraft,
    type Step,
} from "@mortgage/core/loan/application/steps";
import { dayOf } from "@mortgage/core/time/days";
import { answersOf, drafts, type Place, type StoredDraft } from "./storage/drafts";
import { saveStep } from "./storage/sync";
import type { AnswerStore } from "./form/useQuestionForm";
import { pageAsking } from "./questions/pages";
import type { PagesFor } from "./hooks/usePages";

export const REVIEW: Place = { step: 6, page: "review" };

export function currentDraft(): StoredDraft {
    return drafts.useStore.getState().value;
}

export function currentAnswers(): ApplicationDraft {
    return answersOf(currentDraft());
}

function faultsIn(step: Step, answers: ApplicationDraft): string[] {
    return Object.keys(stepProblems(step, answers, dayOf(new Date())));
}

/** A step is complete once the borrower has passed its last page, and while it stays valid. */
export function keepStep(
    step: Step,
    answers: ApplicationDraft,
    passed = currentDraft().steps[step]?.passed,
): void {
    const complete = Boolean(passed) && faultsIn(step, answers).length === 0;
    void saveStep({ step, payload: stepPayload(step, answers), complete });
}

export function isDone(step: Step, draft: StoredDraft): boolean {
    return Boolean(draft.steps[step]?.complete) && faultsIn(step, answersOf(draft)).length === 0;
}

export function draftAnswers(step: Step): AnswerStore {
    return {
        read: currentAnswers,
        problems: (answers) => stepProblems(step, answers, dayOf(new Date())),
        write(answers) {
            const lostCoBorrower =
                applicantKeys(answers).length < applicantKeys(currentAnswers()).length;
            keepStep(step, answers);
            if (!lostCoBorrower) return;
            for (const later of [3, 6] as const)
                if (currentDraft().steps[later]) keepStep(later, answers);
        },
    };
}

/** The first page of a step that has something wrong or missing, or else its first page. */
export function placeToResume(step: Step, pagesFor: PagesFor): Place {
    const answers = currentAnswers();
    const pages = pagesFor(step, answers);
    const faults = currentDraft().steps[step] ? faultsIn(step, answers) : [];
    const faulty = faults.map((path) => pageAsking(pages, path));
    return { step, page: (pages.find((page) => faulty.includes(page)) ?? pages[0]).id };
}

export function goTo(place: Place): void {
    void drafts.update((draft) => ({ ...draft, place }));
}
