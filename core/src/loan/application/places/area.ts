import { floorOf } from "../../../finance/programs/loanLimits";
import { unitsOf } from "../choices";
import { loanFigures, placeOf } from "../figures";
import { HOME_STATES } from "./states";
import type { ApplicationDraft } from "../steps";

/** Under the lowest of the limits, every county gives the same answer. */
export function countyMatters(draft: ApplicationDraft): boolean {
    return loanFigures(draft).amount > floorOf("fha", unitsOf(draft.property?.type));
}

/**
 * An edit with its area brought into step: a typed address gives its state, and another state drops
 * the county. An edit of anything else adds no area, so that it lapses no signature.
 */
export function withArea(edited: ApplicationDraft, before: ApplicationDraft): ApplicationDraft {
    const { area: given, ...property } = edited.property ?? {};
    const { state = "" } = placeOf(edited);
    const was = before.property?.area;
    const isNewCounty = given?.county !== was?.county;
    if (Object.hasOwn(HOME_STATES, state) && (isNewCounty || state !== placeOf(before).state)) {
        const area = isNewCounty || state === was?.state ? { ...given, state } : { state };
        return { ...edited, property: { ...property, area } };
    }
    return given && !given.state ? { ...edited, property } : edited;
}
