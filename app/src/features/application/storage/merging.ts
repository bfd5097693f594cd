import type { SavedStep } from "@mortgage/core/api/application";
import type { ApplicationDraft, StepPayload } from "@mortgage/core/loan/application/steps";
import { upgraded } from "@mortgage/core/loan/application/upgrades";
import { valueAt } from "@mortgage/core/text/typed";
import { mergeAnswers } from "../mergeAnswers";

export interface StepVersion {
    payload: StepPayload;
    complete: boolean;
}

/**
 * Both devices' changes to a step, once as this one would settle any clash and once as the other
 * would. With no `base`, nothing says who changed what, and each version stays whole.
 */
export function mergeStep(
    base: StepPayload | undefined,
    mine: StepVersion,
    saved: SavedStep,
): Record<"mine" | "theirs", StepVersion> {
    const theirs = upgraded(saved);
    if (!base) return { mine, theirs };
    function settled(winner: "mine" | "theirs"): StepVersion {
        const payload = mergeAnswers(base, mine.payload, theirs.payload, winner);
        return { payload, complete: mine.complete && theirs.complete };
    }
    return { mine: settled("mine"), theirs: settled("theirs") };
}

/** Where a card stands once others have come or gone, if it is still there. */
export function movedCard(
    path: string,
    before: ApplicationDraft,
    after: ApplicationDraft,
): string | undefined {
    const keys = path.split(".");
    const id = valueAt(before, [...keys, "id"]);
    const list = keys.slice(0, -1);
    const index = ((valueAt(after, list) ?? []) as { id?: string }[]).findIndex(
        (card) => card.id === id,
    );
    return index < 0 ? undefined : [...list, index].join(".");
}
