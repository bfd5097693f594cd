import {
    otherThan,
    OWN_STEPS,
    ownAnswers,
    withoutOthersPrivate,
    withPart,
} from "@mortgage/core/loan/application/joint/ownParts";
import type { SavedApplication, SavedStep } from "@mortgage/core/api/application";
import { isMaskedSsn } from "@mortgage/core/loan/application/ssn";
import { STEP_KEYS, type StepPayload, type Who } from "@mortgage/core/loan/application/steps";
import { withValueAt } from "@mortgage/core/text/typed";
import { same } from "../mergeAnswers";
import {
    answersOf,
    type DraftStep,
    nextEdit,
    stepsOf,
    type StoredDraft,
    withArrivals,
    withServerSteps,
    withStep,
} from "./drafts";

function ownStepsOf(draft: StoredDraft): DraftStep[] {
    return stepsOf(draft).filter(({ step }) => OWN_STEPS.includes(step));
}

/** Changes every copy of a step that the phone holds. */
function mapCopies(entry: DraftStep, change: (payload: StepPayload) => StepPayload): DraftStep {
    const { payload, base, theirs } = entry;
    return {
        ...entry,
        payload: change(payload),
        base: base && change(base),
        theirs: theirs && { ...theirs, payload: change(theirs.payload) },
    };
}

/** The user's own answers alone, unsent and in the part that they have now. */
function withOwnMoved(draft: StoredDraft, was: Who, is: Who): StoredDraft {
    const moved = ownAnswers(answersOf(draft), was, is);
    // In its new place, a mask stands for no number.
    const isMask = isMaskedSsn(moved.people?.[is]?.ssn);
    const own = isMask ? withValueAt(moved, ["people", is, "ssn"], undefined) : moved;
    return ownStepsOf(draft)
        .map(({ step, version, unsent }) => ({
            ...{ step, version, payload: own[STEP_KEYS[step]] ?? {} },
            ...{ complete: false, revision: 0, unsent: unsent && nextEdit() },
        }))
        .reduce(withStep, { ...draft, place: undefined, generation: draft.generation + 1 });
}

/** The other borrower has signed in, so this phone lets go of what is private to them. */
function withOtherJoined(draft: StoredDraft, yours: Who): StoredDraft {
    if (yours === "coBorrower") return withOwnMoved(draft, "borrower", yours);
    const isOverruled = ownStepsOf(draft).some(
        ({ unsent, payload, base }) =>
            unsent && payload.coBorrower && !same(payload.coBorrower, base?.coBorrower),
    );
    const { place, generation } = draft;
    const isOnTheirs = /^(coBorrower|together)/.test(place?.page ?? "");
    return ownStepsOf(draft)
        .map((entry) => mapCopies(entry, (all) => withoutOthersPrivate(entry.step, all, yours)))
        .reduce(withStep, {
            ...draft,
            ...(isOnTheirs && { place: undefined, generation: generation + 1 }),
            notice: isOverruled ? "overruled" : isOnTheirs ? "joined" : undefined,
        });
}

/** The other borrower's part is always the server's, whatever waits to be sent of this one's. */
function withOthersParts(draft: StoredDraft, other: Who, saved: SavedStep[]): StoredDraft {
    const changed = ownStepsOf(draft).flatMap((entry) => {
        const { payload, revision = 0 } = saved.find(({ step }) => step === entry.step) ?? {};
        if (revision < entry.revision || same(entry.payload[other], payload?.[other])) return [];
        return mapCopies(entry, (all) => withPart(all, other, payload));
    });
    return changed.length > 0 ? withArrivals(draft, changed) : draft;
}

/** Takes in the server's copy of a draft: who is on it, how far the other is, and the newer steps. */
export function withServerCopy(draft: StoredDraft, saved: SavedApplication): StoredDraft {
    const [had, yours] = [draft.yours, saved.yours ?? undefined];
    let next = yours && !had ? withOtherJoined(draft, yours) : draft;
    if (yours !== had) next = { ...next, yours, ...(!yours && { notice: "left" as const }) };
    if (saved.submittedAt) return next;
    const other = saved.other ?? undefined;
    if (!same(other, draft.other)) next = { ...next, other };
    const part = yours ?? had;
    return withServerSteps(
        part ? withOthersParts(next, otherThan(part), saved.items) : next,
        saved.items,
    );
}

/** Of a draft that two were on, the phone keeps the shared answers and the user's own. */
export function asDiscarded(draft: StoredDraft): StoredDraft {
    if (draft.discarded) return draft;
    if (!draft.yours) return { ...draft, discarded: true };
    const own = withOwnMoved(draft, draft.yours, "borrower");
    return { ...own, discarded: true, yours: undefined, other: undefined, notice: "takenOff" };
}
