import { valueAt, withValueAt } from "../../../text/typed";
import {
    type ApplicationDraft,
    type Step,
    STEP_KEYS,
    type StepPayload,
    WHO,
    type Who,
} from "../steps";

/** The steps in which each borrower has a part of their own. The others are shared. */
export const OWN_STEPS: readonly Step[] = [2, 3, 6];

/** What of a part only its owner and the officer may read. */
const PRIVATE: Partial<Record<string, string[]>> = {
    people: ["ssn", "creditRange"],
    statements: ["demographics", "signature", "signedFor", "shareWithAgent"],
};

/** All that the borrower gives for someone who will fill in their own part. */
export const INVITE_PATHS = ["firstName", "lastName", "email"].map(
    (name) => `people.coBorrower.${name}`,
);

export function otherThan(who: Who): Who {
    return who === "borrower" ? "coBorrower" : "borrower";
}

/** Whose part a dotted path is in. Undefined for a shared answer. */
export function ownerOf(path: string): Who | undefined {
    return WHO.find((who) => who === path.split(".")[1]);
}

export function privateTo(path: string): Who | undefined {
    const [key, , name] = path.split(".");
    return PRIVATE[key]?.includes(name) ? ownerOf(path) : undefined;
}

/**
 * The one part that someone fills in, or null where they fill in both. `yours` is their part once
 * both borrowers have signed in.
 */
export function partToFill(draft: ApplicationDraft, yours?: Who | null): Who | null {
    return yours ?? (draft.people?.coBorrower?.separately ? "borrower" : null);
}

/** Whether an answer is for the person with that part to give. */
export function isFor(part: Who | null, path: string): boolean {
    return part === null || ownerOf(path) !== otherThan(part);
}

/** A step without the other borrower's private answers. */
export function withoutOthersPrivate(step: Step, payload: StepPayload, reader: Who): StepPayload {
    const other = otherThan(reader);
    // That two SSNs are the same would tell one borrower the other's.
    return [
        ...(PRIVATE[STEP_KEYS[step]] ?? []).map((name) => [other, name]),
        ["coBorrower", "sameSsn"],
    ]
        .filter((path) => valueAt(payload, path) !== undefined)
        .reduce((rest, path) => withValueAt(rest, path, undefined), payload);
}

/** A stored step as one of two borrowers reads it. `shareWithAgent` is the reader's own tick. */
export function stepSeenBy(step: Step, payload: StepPayload, reader: Who): StepPayload {
    const seen = withoutOthersPrivate(step, payload, reader);
    if (step !== 6 || reader === "borrower") return seen;
    const tick = ["coBorrower", "shareWithAgent"];
    const rest = seen.coBorrower ? withValueAt(seen, tick, undefined) : seen;
    return { ...rest, shareWithAgent: valueAt(seen, tick) ?? false };
}

export function seenBy<Answers extends ApplicationDraft>(
    draft: Answers,
    reader: Who | null,
): Answers {
    if (!reader) return draft;
    const seen = OWN_STEPS.flatMap((step) => {
        const payload = draft[STEP_KEYS[step]];
        return payload ? [[STEP_KEYS[step], stepSeenBy(step, payload, reader)]] : [];
    });
    return { ...draft, ...Object.fromEntries(seen) };
}

/** A step with one borrower's part as `from` has it, or without it. */
export function withPart(payload: StepPayload, who: Who, from: StepPayload = {}): StepPayload {
    return withValueAt(payload, [who], from[who]);
}

const ONLY_IN_ONE_PART = ["separately", "livesWithBorrower", "livesInProperty"];

/** The shared answers and one person's own, unsigned, moved to the part that they have now. */
export function ownAnswers(draft: ApplicationDraft, was: Who, is: Who): ApplicationDraft {
    const { people, income, statements } = draft;
    const sharesHome = was === "coBorrower" && people?.coBorrower?.livesWithBorrower;
    const { residences } = people?.[sharesHome ? "borrower" : was] ?? {};
    const details = Object.entries({ ...people?.[was], residences }).filter(
        ([name]) => !ONLY_IN_ONE_PART.includes(name),
    );
    const { declarations, demographics } = statements?.[was] ?? {};
    return {
        ...draft,
        people: { [is]: Object.fromEntries(details) },
        income: { [is]: income?.[was] ?? {} },
        statements: { [is]: { declarations, demographics } },
    };
}
