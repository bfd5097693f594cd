import { applicable, withSkipped } from "@mortgage/core/loan/application/questions/applicable";
import {
    INVITE_PATHS,
    otherThan,
    OWN_STEPS,
    partToFill,
    withPart,
} from "@mortgage/core/loan/application/joint/ownParts";
import { type Problems, stepProblems } from "@mortgage/core/loan/application/problems";
import { isQuestionOfStep6, problemsFor } from "@mortgage/core/loan/application/joint/progress";
import { stepPayload } from "@mortgage/core/loan/application/questions/asked";
import { hasLapsed, marksOf, tieSignature } from "@mortgage/core/loan/application/signatures";
import {
    applicantKeys,
    type ApplicationDraft,
    type Step,
    STEPS,
    type Who,
} from "@mortgage/core/loan/application/steps";
import { dayOf } from "@mortgage/core/time/days";
import { useSession } from "@/data/session/session";
import { answersOf, drafts, type Place, type StoredDraft } from "./storage/drafts";
import { saveStep } from "./storage/sync";
import { withAnswer } from "./form/answers";
import type { AnswerStore } from "./form/useQuestionForm";
import type { Follow } from "./form/useArrivals";
import { withSsnMarks } from "./ssnMarks";
import { firstPageAsking } from "./questions/pages";
import type { PagesFor } from "./hooks/usePages";

export const REVIEW: Place = { step: 6, page: "review" };

export function currentDraft(): StoredDraft {
    return drafts.useStore.getState().value;
}

export function currentAnswers(): ApplicationDraft {
    return answersOf(currentDraft());
}

/** The one part that the user fills in, or null where they fill in all. */
export function currentPart(answers = currentAnswers()): Who | null {
    return partToFill(answers, currentDraft().yours);
}

/** The problems that are the user's to put right. Of someone whom they invite, that is a name and an address. */
function problemsIn(step: Step, answers: ApplicationDraft): Problems {
    const all = stepProblems(step, answers, dayOf(new Date()));
    const part = currentPart(answers);
    const own = problemsFor(part, all);
    if (!part || step !== 2 || currentDraft().yours) return own;
    const [firstName, , email] = INVITE_PATHS;
    for (const path of [firstName, email]) if (all[path]) own[path] = all[path];
    const address = answers.people?.coBorrower?.email?.trim().toLowerCase();
    if (address && address === useSession.getState().user?.email)
        own[email] = "That is your address. They need their own to sign in.";
    return own;
}

function faultsIn(step: Step, answers: ApplicationDraft): string[] {
    return Object.keys(problemsIn(step, answers));
}

/** A signature that was stored before signatures were tied belongs to the answers as they stand. */
function tieOldSignatures(): void {
    const answers = currentAnswers();
    const tied = applicantKeys(answers).reduce(tieSignature, answers);
    if (tied !== answers) keepStep(6, tied);
}

/** A lapsed signature has to be typed again, so its field starts empty. */
function withoutLapsed(answers: ApplicationDraft): ApplicationDraft {
    return applicantKeys(answers)
        .filter((who) => answers.statements?.[who]?.signature)
        .filter((who) => hasLapsed(answers, who))
        .reduce(
            (draft, who) => withAnswer(draft, `statements.${who}.signature`, undefined),
            answers,
        );
}

/** Typing one's name signs the answers as they are now. */
function withNewSignatures(answers: ApplicationDraft): ApplicationDraft {
    const { statements: before } = withoutLapsed(currentAnswers());
    return applicantKeys(answers)
        .filter((who) => answers.statements?.[who]?.signature !== before?.[who]?.signature)
        .reduce((draft, who) => {
            const marks =
                draft.statements?.[who]?.signature && marksOf(applicable(draft), who).join(".");
            return withAnswer(draft, `statements.${who}.signedFor`, marks);
        }, answers);
}

/** A step is complete once the borrower has passed its last page, and while it stays valid. */
export function keepStep(
    step: Step,
    answers: ApplicationDraft,
    passed = currentDraft().steps[step]?.passed,
): void {
    if (step !== 6) tieOldSignatures();
    const complete = Boolean(passed) && faultsIn(step, answers).length === 0;
    const whole = stepPayload(step, withSkipped(step, answers));
    const { yours, steps } = currentDraft();
    const part = step === 2 ? yours : OWN_STEPS.includes(step) && currentPart(answers);
    const payload = part ? withPart(whole, otherThan(part), steps[step]?.payload) : whole;
    void saveStep({ step, payload, complete });
}

export function isDone(step: Step, draft: StoredDraft): boolean {
    return Boolean(draft.steps[step]?.complete) && faultsIn(step, answersOf(draft)).length === 0;
}

export function isSigningPage(id: string): boolean {
    return id.endsWith("-sign");
}

/** Where each signs for themselves, they review the whole first. */
export function signsAfterReview(): boolean {
    return currentPart() !== null && !isDone(6, currentDraft());
}

/** Whether a step has questions left to answer. A co-borrower who has just come also looks over the shared ones. */
function isAhead(step: Step, after?: Step): boolean {
    const draft = currentDraft();
    const answers = answersOf(draft);
    if (step === 6 && signsAfterReview()) return faultsIn(step, answers).some(isQuestionOfStep6);
    const declared = Object.values(answers.statements?.coBorrower?.declarations ?? {});
    const isNew = draft.yours === "coBorrower" && declared.every((answer) => answer === null);
    return !isDone(step, draft) || (isNew && after !== undefined && !OWN_STEPS.includes(step));
}

export function firstStepToDo(after?: Step): Step | undefined {
    return STEPS.slice(after).find((step) => isAhead(step, after));
}

function following(view: (answers: ApplicationDraft) => ApplicationDraft): Follow {
    return (listener) =>
        drafts.useStore.subscribe(({ value }, { value: before }) => {
            if ((value.arrivals ?? 0) > (before.arrivals ?? 0))
                listener(view(answersOf(value)), view(answersOf(before)));
        });
}

export const followAnswers = following((answers) => answers);
const followStatements = following(withoutLapsed);

export function draftAnswers(step: Step): AnswerStore {
    if (step === 6) {
        return {
            follow: followStatements,
            read: () => withoutLapsed(currentAnswers()),
            problems: (answers) => problemsIn(6, withNewSignatures(answers)),
            write: (answers) => keepStep(6, withNewSignatures(answers)),
        };
    }
    return {
        follow: followAnswers,
        read: currentAnswers,
        problems: (answers) => problemsIn(step, answers),
        write(answers) {
            const lostCoBorrower =
                applicantKeys(answers).length < applicantKeys(currentAnswers()).length;
            keepStep(step, step === 2 ? withSsnMarks(answers, currentAnswers()) : answers);
            if (!lostCoBorrower) return;
            for (const later of [3, 6] as const)
                if (currentDraft().steps[later]) keepStep(later, applicable(answers));
        },
    };
}

/** The first page of a step that has something wrong or missing, or else its first page. */
export function placeToResume(step: Step, pagesFor: PagesFor): Place {
    const answers = currentAnswers();
    const pages = pagesFor(step, answers).filter(
        ({ id }) => !isSigningPage(id) || !signsAfterReview(),
    );
    const faults = currentDraft().steps[step] ? faultsIn(step, answers) : [];
    return { step, page: firstPageAsking(pages, faults).id };
}

export function goTo(place: Place): void {
    void drafts.update((draft) => ({ ...draft, place }));
}

/** Two devices' halves of a step, each unfinished while the other typed, can be whole together. */
export function completeMergedSteps(): void {
    const { steps } = currentDraft();
    const answers = currentAnswers();
    for (const step of STEPS.filter((each) => each < 6)) {
        const { passed, complete, theirs } = steps[step] ?? {};
        if (passed && !complete && !theirs && faultsIn(step, answers).length === 0)
            keepStep(step, answers);
    }
}
