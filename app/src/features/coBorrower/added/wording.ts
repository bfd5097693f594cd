import type { AdditionSummary } from "@mortgage/core/api/addedPart";

const STATES = {
    open: "Filling in their part",
    returned: "Correcting their part",
    lapsed: "To sign again, after an amendment",
    sent: "Their part is with the loan officer",
};

export function standingInWords({ joined, state, agreed }: AdditionSummary): string {
    if (!joined) return "Has not joined yet";
    return state === "sent" && !agreed
        ? "Has signed. The borrower has yet to agree"
        : STATES[state];
}
