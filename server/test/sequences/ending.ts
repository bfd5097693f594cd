import { expect } from "vitest";
import { isDraft, isUnderway, waits, type Loan } from "./model";
import type { Walk } from "./walk";

const MOST_STEPS = 80;

/** Taken in turn. Someone who came later may lack the disclosure, or a newer one restart the wait. */
const MOVES = [
    "move a loan on",
    "clear every condition",
    "move a loan on",
    "give a new Closing Disclosure and wait",
];

function preparations(loan: Loan): string[] | undefined {
    if (isDraft(loan)) {
        if (loan.signed) return ["submit"];
        return ["fill in and sign a draft", "each fill in and sign their own part"];
    }
    if (loan.paper.length < 2) return ["record a disclosure on paper"];
    return loan.files.some(waits) ? ["accept a file"] : undefined;
}

/** Chance alone seldom closes a loan. This closes the one with the most people, and keeps the walk to it. */
export async function closeALoan(
    walk: Walk,
    take: (names: string[]) => Promise<void>,
): Promise<void> {
    const { loans } = walk;
    if (!loans.some((loan) => isUnderway(loan) || isDraft(loan))) await take(["start a draft"]);
    const [fullest] = loans.filter(isUnderway).sort((a, b) => b.everyone.size - a.everyone.size);
    const loan = (walk.pinned = fullest ?? loans.findLast(isDraft));
    const last = walk.step + MOST_STEPS;
    for (let tries = 0; loan.status !== "closed" && walk.step < last;) {
        const { status } = loan;
        const names = preparations(loan);
        await take(names ?? [MOVES[tries++ % MOVES.length]]);
        if (loan.status !== status) tries = 0;
    }
    expect(loan.status, "a loan can always be taken to its closing").toBe("closed");
}
