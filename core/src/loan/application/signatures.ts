import { applicable } from "./questions/applicable";
import { withoutOthersPrivate } from "./joint/ownParts";
import { tidyStep } from "./questions/asked";
import { maskSsn } from "./ssn";
import { type ApplicationDraft, type Step, STEP_KEYS, STEPS, type Who } from "./steps";

function hash(text: string): string {
    let sum = 0;
    for (const letter of text) sum = (sum * 65_599 + letter.codePointAt(0)!) % 68_719_476_731;
    return sum.toString(36);
}

function seen(key: string, value: unknown): unknown {
    return ["id", "sameSsn", "separately"].includes(key) || value === ""
        ? undefined
        : key === "ssn"
          ? maskSsn(`${value}`)
          : value;
}

/** Each keystroke of a signature asks for the marks of all the other steps. */
const KNOWN = {
    borrower: new WeakMap<object, string>(),
    coBorrower: new WeakMap<object, string>(),
};

/**
 * A mark for each step of what one borrower signs: steps 1 to 5, and their own declarations. A phone
 * that holds SSNs masked, answers untidied, or none of the other borrower's private ones, comes to the
 * same marks as the server. An SSN's hidden digits count through `ssnMark`, since any hash of them
 * could be guessed.
 */
export function marksOf(draft: ApplicationDraft, who: Who): string[] {
    const known = KNOWN[who];
    return STEPS.map((step) => {
        const { declarations = {} } = draft.statements?.[who] ?? {};
        const part = step < 6 ? (draft[STEP_KEYS[step]] ?? {}) : declarations;
        if (!known.has(part)) {
            const tidy = tidyStep(
                step,
                step < 6 ? withoutOthersPrivate(step, part, who) : { borrower: { declarations } },
            );
            known.set(
                part,
                hash(JSON.stringify(step < 6 ? tidy : tidy.borrower.declarations, seen)),
            );
        }
        return known.get(part)!;
    });
}

/** The steps that have changed since this borrower signed. Any makes the signature lapse. */
export function changedSinceSigning(draft: ApplicationDraft, who: Who): Step[] {
    const signed = draft.statements?.[who]?.signedFor?.split(".");
    if (!signed) return [];
    const differing = (answers: ApplicationDraft): Step[] => {
        const marks = marksOf(answers, who);
        return STEPS.filter((_, index) => signed[index] && signed[index] !== marks[index]);
    };
    // Answers that do not apply may come and go.
    const changed = differing(draft);
    const inEffect = changed.length > 0 ? differing(applicable(draft, changed)) : [];
    return changed.filter((step) => inEffect.includes(step));
}

export function hasLapsed(draft: ApplicationDraft, who: Who): boolean {
    return changedSinceSigning(draft, who).length > 0;
}

/** Ties a signature to each begun step that it is not yet tied to. */
export function tieSignature(draft: ApplicationDraft, who: Who): ApplicationDraft {
    const statement = draft.statements?.[who];
    const signed = statement?.signedFor?.split(".") ?? [];
    if (!statement?.signature || STEPS.every((_, index) => signed[index])) return draft;
    const signedFor = marksOf(draft, who)
        .map((mark, index) => signed[index] || (draft[STEP_KEYS[STEPS[index]]] ? mark : ""))
        .join(".");
    return { ...draft, statements: { ...draft.statements, [who]: { ...statement, signedFor } } };
}
