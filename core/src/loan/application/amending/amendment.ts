import { isRespelling } from "../../../text/respelling";
import { valueAt } from "../../../text/typed";
import type { Day } from "../../../time/days";
import { shortName } from "../applicants";
import { type Problems, stepProblems } from "../problems";
import type { Application } from "../schema";
import { isSameSsn } from "../ssn";
import {
    applicantKeys,
    type ApplicationDraft,
    type Step,
    STEP_KEYS,
    type StepPayload,
} from "../steps";

export const AMENDMENT_NOTE_LENGTH = 500;

/** An officer's version of one step. What the borrowers agreed to and signed stays theirs. */
export function withAmendedStep(
    application: Application,
    step: Step,
    payload: StepPayload,
): ApplicationDraft {
    if (step !== 6) return { ...application, [STEP_KEYS[step]]: payload };
    const sent: ApplicationDraft["statements"] = payload;
    const corrected = applicantKeys(application).map((who) => [
        who,
        { ...application.statements[who], declarations: sent[who]?.declarations ?? {} },
    ]);
    return {
        ...application,
        statements: { ...application.statements, ...Object.fromEntries(corrected) },
    };
}

/** The path of an answer that is missing, with each card's id in place of its index. */
function blankAt(draft: ApplicationDraft, path: string): string | undefined {
    const keys = path.split(".");
    if (valueAt(draft, keys) !== undefined) return undefined;
    return keys.map((key, at) => valueAt(draft, [...keys.slice(0, at + 1), "id"]) ?? key).join();
}

/** Typed over the co-borrower, they would inherit that person's sign-in, consents and private answers. */
function namesAnother(before: Application, draft: ApplicationDraft): boolean {
    const [was, now] = [before.people.coBorrower, draft.people?.coBorrower];
    if (!was || !now?.ssn) return false;
    return (
        !isRespelling(shortName(was), shortName(now)) &&
        !isSameSsn(was.ssn, now.ssn) &&
        was.birthDate !== now.birthDate
    );
}

export function amendmentProblems(
    before: Application,
    step: Step,
    draft: ApplicationDraft,
    today: Day,
): Problems {
    if (applicantKeys(draft).length > applicantKeys(before).length) {
        return {
            "people.coBorrower": "To add a co-borrower, invite them: they sign their own part",
        };
    }
    if (namesAnother(before, draft)) {
        return {
            "people.coBorrower.firstName":
                "This is another person. Remove the co-borrower, then add the new one, who signs their own part",
        };
    }
    // A question that is newer than the application may stay unanswered.
    const neverAsked = Object.keys(stepProblems(step, before, today)).map((path) =>
        blankAt(before, path),
    );
    const isExcused = (blank?: string): boolean =>
        blank !== undefined && neverAsked.includes(blank);
    // A corrected name no longer matches the signature, which stands all the same.
    const problems = Object.entries(stepProblems(step, draft, today));
    return Object.fromEntries(
        problems.filter(
            ([path]) => !path.endsWith(".signature") && !isExcused(blankAt(draft, path)),
        ),
    );
}
