import { shiftDay } from "@mortgage/core/time/days";
import { expect } from "vitest";
import { follows, isDraft, isFinished, membersOf, talks } from "../model";
import type { Screens } from "../screens";
import type { Walk } from "../walk";

const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id);

/** Lists hold the loans that a person may see, each as it is on its own. */
export function checkLists(walk: Walk, screens: Screens): void {
    const { user } = screens;
    const followed = walk.loans.filter((loan) => follows(user, loan)).reverse();
    const listed = screens.get("GET /loans")!.items;
    expect(idsOf(listed), `${user.label}'s loans`).toEqual(idsOf(followed));

    const threads = screens.get("GET /threads")!.items;
    const talked = walk.loans.filter(
        (loan) => follows(user, loan) || (talks(user, loan) && loan.messages.length > 0),
    );
    expect(threads.map(({ loanId }) => loanId).sort(), `${user.label}'s threads`).toEqual(
        idsOf(talked).sort(),
    );

    for (const loan of screens.loans.filter((each) => talks(user, each))) {
        const where = `${loan.label} for ${user.label}`;
        const thread = screens.get("GET /loans/:id/thread", loan)!;
        expect(idsOf(thread.readers).sort(), `readers of ${where}`).toEqual(
            idsOf(membersOf(loan, talks)).sort(),
        );
        if (talked.includes(loan)) expect(threads, `thread of ${where}`).toContainEqual(thread);
        if (!followed.includes(loan)) continue;
        const single = screens.get("GET /loans/:id", loan);
        expect(listed, where).toContainEqual(single);
        expect(screens.get("GET /loans/:id/home", loan)!.loan, where).toEqual(single);
    }

    const home = screens.get("GET /home");
    const shown = listed.find((_, at) => !isFinished(followed[at])) ?? listed[0];
    if (home) expect(home.latest?.loan, `${user.label}'s home`).toEqual(shown);

    const clients = screens.get("GET /clients")?.items;
    if (clients) {
        const linked = walk.present("borrower").filter(({ agent }) => agent === user);
        const rankOf = (id: string): number => {
            const loan = clients.find((client) => client.id === id)?.loan;
            return loan ? (loan.finishedAt ? 2 : 0) : 1;
        };
        const liveFirst = idsOf(linked)
            .reverse()
            .sort((a, b) => rankOf(a) - rankOf(b));
        expect(idsOf(clients), `${user.label}'s clients`).toEqual(liveFirst);
        for (const { id, loan } of clients)
            expect(loan).toEqual(
                listed.find((each) => [each.borrowerId, each.coBorrowerId].includes(id)) ?? null,
            );
    }

    const pipeline = screens.get("GET /pipeline")?.items;
    if (!pipeline) return;
    expect(pipeline, `${user.label}'s pipeline`).toMatchObject(listed);
    const needy = pipeline.filter(({ needs }) => needs.length > 0);
    const needsMe = screens.get("GET /pipeline", undefined, "needs_me")!.items;
    expect([...needsMe].sort((a, b) => (a.id < b.id ? 1 : -1))).toEqual(needy);
    const closing = pipeline.filter(
        ({ closingDate, today, finishedAt }) =>
            !finishedAt && closingDate && closingDate >= today && closingDate < shiftDay(today, 7),
    );
    const { all, needs_me, closing_this_week, ...byStatus } = screens.get("GET /pipeline/counts")!;
    expect([all, needs_me, closing_this_week]).toEqual(
        [followed, needy, closing].map(({ length }) => length),
    );
    for (const [status, count] of Object.entries(byStatus)) {
        const held = followed.filter((loan) => !isDraft(loan) && loan.status === status);
        expect(count, `${user.label}'s count of ${status}`).toBe(held.length);
    }
}
