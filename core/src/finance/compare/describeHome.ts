import { OCCUPANCIES, PROPERTY_TYPES } from "../../loan/application/choices";
import { STATES } from "../../loan/application/places/states";
import type { Home } from "../programs/quote";

/** What was said of a home's kind, use and place, for a list. */
export function describeHome({
    type,
    occupancy,
    state,
}: Pick<Home, "type" | "occupancy" | "state">): string[] {
    return [
        type && PROPERTY_TYPES[type],
        occupancy && OCCUPANCIES[occupancy],
        state && STATES[state as keyof typeof STATES],
    ].flatMap((words) => words || []);
}
