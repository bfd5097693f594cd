import type { Received } from "@mortgage/core/api/routes";
import { replacedBy } from "@mortgage/core/conditions/standing";
import { checkUncleared, findCondition, recordOnCondition } from "../conditions/store";
import { withdrawFindings } from "../events/retract";
import type { UserTx } from "../http/call";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import { joinDelivery } from "./deliveries";
import { checkRoom } from "./placement";
import { checkMayOpen, checkStillUnder, namedIn, updateDocument } from "./store";
import type { DocumentRow, DocumentWords } from "./tables";

type Move = Received<"POST /documents/:id/move", "body">;

export function checkAwaitsReview({ notice, attachment, status }: DocumentRow): void {
    if (notice || attachment)
        throw conflict("not_reviewed", "This is not a document that was uploaded for the loan.");
    if (status !== "uploaded")
        throw conflict(
            "already_reviewed",
            `This file was already ${status}, so it stays as it is.`,
        );
}

/** A letter that was signed in the app names what it answers. */
async function checkNotSignedLetter({ db }: UserTx, { id, loanId }: DocumentRow): Promise<void> {
    for (const table of ["explanations", "giftLinks"] as const) {
        const letters = db.selectFrom(table).select("id").where("loanId", "=", loanId);
        if (await letters.where("documentId", "=", id).executeTakeFirst())
            throw conflict(
                "signed_here",
                "This letter was signed for its item, so it stays there.",
            );
    }
}

/** Its old condition stands as if the file had been removed, and its new one as if it had just been sent. */
export async function move(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
    { conditionId, from, ...how }: Move,
): Promise<void> {
    checkMayOpen(tx, loan, row);
    const left = row.conditionId;
    if (left === conditionId) {
        if (!row.unplaced) return;
        await updateDocument(tx, row, { unplaced: 0 });
        return recordEvent(tx, loan, "filesChanged", {});
    }
    checkAwaitsReview(row);
    checkStillUnder(row, from);
    await checkNotSignedLetter(tx, row);

    const condition = conditionId ? await findCondition(tx, loan, conditionId) : undefined;
    if (condition) checkUncleared(condition);
    const form = { ...how, loanId: loan.id, conditionId: condition?.id };
    const delivery = await joinDelivery(tx, loan, form, condition, tx.now());
    const named = namedIn(tx, loan, row);
    // Confirming where a file goes mends nothing.
    if (!row.unplaced) await withdrawFindings(tx, [row.id]);
    await updateDocument(tx, row, {
        conditionId,
        unplaced: 0,
        begunAt: delivery.begunAt,
        longFile: checkRoom(form, condition, delivery, row),
        replacesId: (condition && replacedBy(condition, delivery, 1)?.id) ?? null,
        // What was sent anyway for one item is asked again for another.
        sealed: tx.cipher.seal(
            { name: named.name, rejection: null } satisfies DocumentWords,
            row.id,
        ),
    });
    if (left) await recordOnCondition(tx, loan, left, "answerMovedAway", {});
    if (conditionId) await recordOnCondition(tx, loan, conditionId, "answerMovedIn", named);
    else await recordEvent(tx, loan, "documentMovedIn", named, { refId: row.id });
}
