import { expect } from "vitest";
import { isDraft, isFinished } from "../model";
import type { Screens } from "../screens";
import type { Walk } from "../walk";

/** The first value under a name is kept, and every later one must equal it. */
export function expectFrozen({ frozen }: Walk, name: string, value: unknown): void {
    if (!frozen.has(name)) frozen.set(name, value);
    else if (JSON.stringify(value) !== JSON.stringify(frozen.get(name)))
        expect(value, `${name} is frozen`).toEqual(frozen.get(name));
}

/** What was signed, sent or saved stays as it was. */
export function checkFrozen(walk: Walk, screens: Screens): void {
    const hold = (name: string, value: unknown): void =>
        void (value === undefined || expectFrozen(walk, name, value));

    for (const scenario of screens.get("GET /scenarios")!.items)
        hold(`scenario ${scenario.id}`, { ...scenario, name: null });

    for (const loan of screens.loans) {
        const signed = screens.get("GET /loans/:id/application", loan, "signed");
        if (signed && !isDraft(loan)) {
            const items = signed.items.map(({ payload }) => payload);
            // One of two borrowers reads it without the other's private answers.
            const view = signed.yours ? `${screens.user.label} since ${loan.seatedAt}` : "whole";
            hold(`signed ${loan.label}, ${view}`, { ...signed, items, amendments: null });
            for (const amendment of signed.amendments)
                hold(`amendment ${amendment.id}, ${view}`, amendment);
        }
        const terms = screens.get("GET /loans/:id/terms", loan);
        for (const { sendingId, figures } of terms?.disclosed ?? [])
            if (sendingId !== loan.id) hold(`figures of ${sendingId}`, figures);
        hold(
            `${screens.user.label}'s denial of ${loan.label}`,
            screens.get("GET /loans/:id/denial", loan),
        );
        for (const { id, summary, at } of screens.get("GET /loans/:id/history", loan)?.items ?? [])
            hold(`history ${id}, ${screens.user === loan.coBorrower}`, [summary, at]);
        for (const message of screens.get("GET /loans/:id/messages", loan)?.items ?? [])
            hold(`message ${message.id}`, [message.body, message.attachment, message.sentAt]);
        for (const letter of screens.get("GET /loans/:id/letters", loan)?.items ?? []) {
            const later = { standing: null, voidedAt: null, endedWith: null, renewedAs: null };
            if (letter.status !== "requested") hold(`letter ${letter.id}`, { ...letter, ...later });
        }

        if (!isFinished(loan)) continue;
        const shown = screens.get("GET /loans/:id", loan);
        hold(`end of ${loan.label}`, shown && [shown.finishedAt, shown.amount, shown.program]);
        hold(`terms of ${loan.label}`, terms?.recorded);
        hold(`milestones of ${loan.label}`, screens.get("GET /loans/:id/milestones", loan));
        for (const route of ["GET /loans/:id/conditions", "GET /loans/:id/documents"] as const)
            hold(`${route} of ${loan.label} for ${screens.user.label}`, screens.get(route, loan));
    }
}
