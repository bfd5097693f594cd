import type { AdditionSummary } from "@mortgage/core/api/addedPart";

const STATES = {
    open: "Filling in their part",
    returned: "Correcting their part",
    lapsed: "To sign again, after an amendment",
    sent: "Has signed and sent their part",
};

export function standingInWords({ joined, state }: AdditionSummary): string {
    return joined ? STATES[state] : "Has not joined yet";
}
