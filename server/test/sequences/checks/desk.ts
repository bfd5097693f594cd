import { expect } from "vitest";
import { confides, follows, isDraft, isUnderway, waits } from "../model";
import type { Screens } from "../screens";
import type { Walk } from "../walk";

/** The queue holds every file that waits for its reader, and leads hold each of their drafts. */
export function checkDesk({ loans }: Walk, screens: Screens): void {
    const { user } = screens;
    const queue = screens.get("GET /review-queue");
    if (!queue) return;
    const waiting = loans
        .filter((loan) => isUnderway(loan) && follows(user, loan))
        .flatMap(({ files }) => files.filter(waits).map(({ id }) => id));
    expect(queue.total, `${user.label}'s queue`).toBe(waiting.length);
    if (!queue.nextCursor) expect(queue.items.map(({ id }) => id).sort()).toEqual(waiting.sort());

    const leads = screens.get("GET /leads")!.items;
    const drafts = loans.filter((loan) => isDraft(loan) && confides(user, loan));
    expect(leads.flatMap(({ loanId }) => loanId ?? []).sort(), `${user.label}'s leads`).toEqual(
        drafts.map(({ id }) => id).sort(),
    );
    const left = leads.filter(({ id }) =>
        loans.some((loan) => isUnderway(loan) && loan.borrower.id === id),
    );
    expect(left, "leads who have submitted").toEqual([]);
}
