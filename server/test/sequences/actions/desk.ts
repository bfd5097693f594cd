import { expect } from "vitest";
import { isDraft, isUnderway, seesFinances, borrowersOf, waits } from "../model";
import { action, type Actions } from "../walk";

const REVIEW = "POST /documents/:id/review";
const UNDO = "POST /documents/:id/review/undo";
const NOTE = "POST /loans/:id/notes";
const REMOVE_NOTE = "DELETE /loans/:id/notes/:noteId";
const NUDGE = "POST /leads/:id/nudge";

export default {
    "give a verdict and undo it": action(2, [REVIEW, UNDO], async (walk) => {
        const loan = walk.pickLoan((each) => isUnderway(each) && each.files.some(waits));
        const params = { id: walk.pickRecent(loan.files.filter(waits)).id };
        const shown = async (): Promise<unknown> => [
            await walk.read(loan.borrower, "GET /loans/:id/conditions", loan.id),
            await walk.read(loan.borrower, "GET /loans/:id/documents", loan.id),
            // A verdict ends the request to check the file, for good.
            (await walk.read(loan.borrower, "GET /notifications/inbox")).items.filter(
                ({ type }) => type !== "finding",
            ),
        ];
        const before = await shown();
        const reason = walk.secrets.plant("a reason that was taken back", () => false);
        const body = walk.pick([{ decision: "accept" }, { decision: "reject", reason }] as const);
        await walk.send(loan.officer, REVIEW, { loan, params, body });
        // Its kept reply holds the reason, for the officer who typed it.
        walk.sent.pop();
        await walk.send(loan.officer, UNDO, { loan, params, body: {} });
        expect(await shown()).toEqual(before);
    }),

    "write a staff note": action(1.5, [NOTE, REMOVE_NOTE], async (walk) => {
        const loan = walk.pickLoan((each) => !isDraft(each));
        const body = walk.secrets.plant(
            "a staff note",
            (user) => seesFinances(user, loan) && !borrowersOf(loan).includes(user),
        );
        const { id: noteId } = await walk.send(loan.officer, NOTE, { loan, body: { body } });
        if (walk.chance(0.3))
            await walk.send(loan.officer, REMOVE_NOTE, { loan, params: { noteId } });
        walk.isPrivate = true;
    }),

    "nudge a lead": action(1, NUDGE, async (walk) => {
        const officer = walk.pickUser("officer");
        const { id } = walk.pick((await walk.read(officer, "GET /leads")).items);
        await walk.attempt(officer, NUDGE, { params: { id } }, ["nudged_lately"]);
    }),
} satisfies Actions;
