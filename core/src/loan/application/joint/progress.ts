import { listInWords } from "../../../text/sentences";
import type { Day } from "../../../time/days";
import { isFor, OWN_STEPS, ownerOf, seenBy } from "./ownParts";
import { type Problems, stepProblems } from "../problems";
import { hasLapsed } from "../signatures";
import { type ApplicationDraft, type Step, STEP_NAMES, type Who } from "../steps";

export const SIGNATURE_STATES = ["unsigned", "signed", "lapsed"] as const;

/** How far one borrower is with their own part. */
export interface PartProgress {
    /** Of step 6 only the questions count here, not the consents and the signature. */
    toDo: Step[];
    signature: (typeof SIGNATURE_STATES)[number];
}

export const PART_NAMES: Record<Step, string> = {
    ...STEP_NAMES,
    2: "Details",
    6: "Declarations",
};

/** The problems that the person with that part can put right. */
export function problemsFor(part: Who | null, problems: Problems): Problems {
    return Object.fromEntries(Object.entries(problems).filter(([path]) => isFor(part, path)));
}

/** As against a consent or the signature. */
export function isQuestionOfStep6(path: string): boolean {
    return /\.(declarations|demographics)\b/.test(path);
}

/** `passed` holds the steps whose own part they have called complete. */
export function progressOf(
    draft: ApplicationDraft,
    who: Who,
    passed: readonly Step[],
    today: Day,
): PartProgress {
    const seen = seenBy(draft, who);
    const faults = (step: Step): string[] =>
        Object.keys(stepProblems(step, seen, today)).filter((path) => ownerOf(path) === who);
    const isDone = (step: Step): boolean => passed.includes(step) && faults(step).length === 0;
    const isAnswered = !faults(6).some(isQuestionOfStep6);
    return {
        toDo: OWN_STEPS.filter((step) => !(step === 6 ? isAnswered : isDone(step))),
        signature: hasLapsed(seen, who) ? "lapsed" : isDone(6) ? "signed" : "unsigned",
    };
}

/** What is left, in words: "details, income and declarations". Empty once they have signed. */
export function leftInWords({ toDo, signature }: PartProgress): string {
    const names = toDo.map((step) => PART_NAMES[step].toLowerCase());
    if (signature !== "signed") names.push("signature");
    return listInWords(names);
}
