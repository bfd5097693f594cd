import { expect } from "vitest";
import {
    filesOf,
    isFinished,
    isUnderway,
    limitsCover,
    statusesOf,
    waits,
    isShared,
} from "../model";
import type { Screens } from "../screens";
import type { Walk } from "../walk";

/** Nothing closes with a blocker, every waiting file is on a list, and no rejection goes unanswered. */
export function checkStanding(walk: Walk, screens: Screens): void {
    const { user } = screens;
    for (const loan of screens.loans) {
        const shown = screens.get("GET /loans/:id", loan);
        if (!shown) continue;
        const where = `${loan.label} for ${user.label}`;
        const conditions = screens.get("GET /loans/:id/conditions", loan)!.items;
        const count = (...statuses: string[]): number =>
            conditions.filter(({ status }) => statuses.includes(status)).length;
        const waitingFiles = loan.files.filter(waits).length;

        expect(shown, where).toMatchObject({
            status: loan.status,
            officerId: loan.officer.id,
            agentId: loan.agent?.id ?? null,
            agentConsent: isShared(loan),
            waitingFiles,
            openConditions: count("open", "rejected"),
            submittedConditions: count("submitted"),
            clearedConditions: count("cleared"),
        });
        expect(shown.finishedAt !== null, `${where} has a last day`).toBe(isFinished(loan));
        expect(shown.estimateSentAt !== null, `${where} has its Loan Estimate`).toBe(
            loan.estimateMarked ||
                loan.paper.some(({ kind }) => kind === "loan_estimate") ||
                loan.files.some(({ notice }) => notice === "loan_estimate"),
        );
        if (loan.status === "closed")
            expect([waitingFiles, count("cleared")], where).toEqual([0, conditions.length]);

        expect(conditions.length, `conditions of ${where}`).toBe(loan.conditions.length);
        for (const condition of loan.conditions) {
            const { status, waiting } = conditions.find(({ id }) => id === condition.id)!;
            const which = `condition ${condition.id} of ${where}`;
            expect(statusesOf(loan, condition), which).toContain(status);
            expect(waiting, which).toBe(filesOf(loan, condition).filter(waits).length);
        }

        const { items } = screens.get("GET /loans/:id/documents", loan)!;
        const documents = items.filter(({ notice, asks }) => !notice || asks === "receipt");
        const toSign = items.length - documents.length;
        if (user.role === "agent") expect(toSign, `papers to sign on ${where}`).toBe(0);
        const inOrderChosen = loan.files.toSorted(
            (a, b) => a.delivery.begunAt - b.delivery.begunAt || a.place - b.place,
        );
        const listed = documents.map(({ id }) => loan.files.find((file) => file.id === id)!);
        expect(listed.length, `files of ${where}`).toBe(Math.min(loan.files.length, 50 - toSign));
        expect(documents, `files of ${where}`).toMatchObject(
            listed.map(({ status }) => ({ status })),
        );
        const [order, chosen] = [listed, inOrderChosen].map((files) =>
            files.filter(({ mayReplace }) => !mayReplace).map(({ id }) => id),
        );
        expect(order, `order of files of ${where}`).toEqual(chosen.slice(0, order.length));

        for (const { status, price } of screens.get("GET /loans/:id/letters", loan)!.items) {
            const needNotWait = isFinished(loan) || limitsCover(loan, price, walk.day);
            expect(status === "requested" && needNotWait, `a letter waits on ${where}`).toBe(false);
        }
    }

    const needsMe = screens.get("GET /pipeline", undefined, "needs_me")?.items;
    for (const loan of walk.loans.filter((each) => each.officer === user && isUnderway(each))) {
        if (!loan.files.some(waits) && !loan.limits?.lapsed) continue;
        expect(
            needsMe!.map(({ id }) => id),
            `${loan.label} needs ${user.label}`,
        ).toContain(loan.id);
    }
}
