import { withValueAt } from "../../../text/typed";
import { type Asked, questionsOf, tidyDraft } from "./asked";
import type { Application } from "../schema";
import { type ApplicationDraft, type Step, STEPS } from "../steps";

function withAnswers(
    draft: ApplicationDraft,
    questions: Asked[],
    value: null | undefined,
): ApplicationDraft {
    return questions.reduce((all, { path }) => withValueAt(all, path.split("."), value), draft);
}

/**
 * A draft without the answers that others have ruled out. The draft itself keeps them, so that
 * undoing a change loses nothing. A card stays whole: nothing outside it decides its questions.
 */
export function applicable(
    draft: ApplicationDraft,
    steps: readonly Step[] = STEPS,
): ApplicationDraft {
    const ruledOut = steps
        .flatMap((step) => questionsOf(step, draft))
        .filter(({ hidden, value, question }) => hidden && value !== undefined && question.when);
    return withAnswers(draft, ruledOut, undefined);
}

/** Records which of a step's questions are being passed over, in case another step brings them up. */
export function withSkipped(step: Step, draft: ApplicationDraft): ApplicationDraft {
    const passedOver = questionsOf(step, draft).filter(
        ({ hidden, value, question }) => hidden && question.reopens && value === undefined,
    );
    return withAnswers(draft, passedOver, null);
}

/** A step without the answers that another step can bring up or rule out. */
export function withoutDependent(step: Step, draft: ApplicationDraft): ApplicationDraft {
    const dependent = questionsOf(step, draft).filter(
        ({ value, question }) => question.reopens && value !== undefined,
    );
    return withAnswers(draft, dependent, undefined);
}

/** The paths of the questions that were passed over and now apply. */
export function reopenedIn(step: Step, draft: ApplicationDraft): string[] {
    return questionsOf(step, draft).flatMap(({ skipped, hidden, path }) =>
        skipped && !hidden ? path : [],
    );
}

/** The clean application that a draft stands for. */
export function finishDraft(draft: ApplicationDraft): Application {
    return tidyDraft(applicable(draft));
}
